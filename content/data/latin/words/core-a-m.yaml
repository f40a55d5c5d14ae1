- headword: ab
  rank: 38
  partOfSpeech: preposition
  principalParts: ou a
  morphology: { variants: [a, abs] }
  child: De, pour dire d'où l'on part.
  senses:
    - text: de, en partant de, loin de
      labels: [+ ablatif]
    - text: par (complément d'agent)
      labels: [+ ablatif]
    - text: depuis
      labels: [+ ablatif]
  etymology: Apparenté au grec ἀπό, « loin de ».
  etymons: [ἀπό]
  related: [absum, abeo, ex, ad]

- headword: accipio
  rank: 114
  partOfSpeech: verb
  morphology: { model: capio, perfect: accep, supine: accept }
  child: Recevoir ce que l'on nous donne.
  senses:
    - text: recevoir, accepter
      quotation:
        text: Hic eum exercitum quem accepit amisit.
        author: Cicéron
        passage: Philippiques, 4.15
        translation: Lui, il a perdu l'armée qu'il avait reçue.
    - accueillir
    - apprendre, entendre dire
    - subir
  etymology: "De ad et de capio : « prendre à soi »."
  etymons: [ad, capio]
  descendants: [accepter, acception]
  related: [capio, recipio, excipio]

- headword: ad
  rank: 13
  partOfSpeech: preposition
  child: Vers, pour dire de quel côté on va.
  senses:
    - text: vers, à, jusqu'à
      labels: [+ accusatif]
    - text: près de, chez
      labels: [+ accusatif]
    - text: pour, en vue de
      labels: [+ accusatif]
  etymology: Mot indo-européen, apparenté à l'anglais at.
  descendants: [à]
  related: [adeo, adsum, apud, ab]

- headword: ago
  rank: 71
  minLevel: 2
  partOfSpeech: verb
  morphology: { model: lego, perfect: eg, supine: act }
  child: Agir, faire quelque chose.
  senses:
    - text: faire, agir
      quotation:
        text: Nihil agere quod non prosit fabella admonet.
        author: Phèdre
        passage: Fables, 3.17.13
        translation: Cette fable conseille de ne rien faire qui ne soit utile.
    - mener, pousser devant soi
    - passer (le temps, la vie)
    - traiter, plaider
    - text: remercier (gratias agere)
      labels: [+ datif]
  etymology: Mot de berger, « pousser un troupeau », de même origine que le grec ἄγω.
  etymons: [ἄγω]
  descendants: [agir, acteur, action, agent, agenda]
  related: [actio, agito, agmen, cogo]

- headword: aliquis
  rank: 74
  partOfSpeech: pronoun
  morphology: { model: aliquis }
  child: Quelqu'un, sans dire qui.
  senses:
    - quelqu'un, quelque chose
    - quelqu'un d'important
  etymology: Du radical de alius et de quis.
  etymons: [alius, quis]
  descendants: [aucun]
  related: [quis, quidam, aliquando, aliquot]

- headword: alius
  rank: 40
  partOfSpeech: adjective
  morphology: { model: alius }
  child: "Un autre : pas celui-ci."
  senses:
    - text: autre, différent
      quotation:
        text: Atque etiam alia divisio est officii.
        author: Cicéron
        passage: Des devoirs, 1.7
        translation: Il existe encore une autre division du devoir.
    - text: l'un… l'autre…, les uns… les autres…
      labels: [répété]
  etymology: De même origine que le grec ἄλλος, « autre ».
  etymons: [ἄλλος]
  descendants: [alias, alibi, aliéner]
  related: [alter, alienus, aliter, aliquis]

- headword: amicus
  rank: 152
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Un ami, quelqu'un que l'on aime bien.
  senses:
    - text: ami
      quotation:
        text: Amicus certus in re incerta cernitur.
        author: Cicéron
        passage: De l'amitié, 64
        translation: L'ami sûr se reconnaît quand rien n'est sûr.
    - allié, partisan
  etymology: De la famille de amo, « aimer ».
  etymons: [amo]
  descendants: [ami, amical, amitié, ennemi]
  related: [amicitia, amo, inimicus]

- headword: an
  rank: 94
  partOfSpeech: conjunction
  child: Ou bien, dans une question qui fait choisir.
  senses:
    - ou bien (dans une question double)
    - est-ce que par hasard
    - si (après un verbe de doute)
  etymology: Ancienne particule, peut-être la même que le grec ἄν.
  etymons: [ἄν]
  related: [utrum, num, aut]

- headword: animus
  rank: 41
  minLevel: 2
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: "L'esprit : ce qui, en nous, pense et ressent."
  senses:
    - text: esprit, âme
      quotation:
        text: Animum debes mutare, non caelum.
        author: Sénèque
        passage: Lettres à Lucilius, 28.1
        translation: C'est d'âme qu'il te faut changer, non de climat.
    - cœur, sentiments
    - courage, ardeur
    - intention
  etymology: Le sens premier est « souffle », comme dans le grec ἄνεμος, « vent ».
  etymons: [ἄνεμος]
  descendants: [unanime, animosité, magnanime]
  related: [anima, animal, mens]

- headword: annus
  rank: 151
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Une année, avec ses quatre saisons.
  senses:
    - text: année, an
      quotation:
        text: Itaque annos nonnulli vicenos in disciplina permanent.
        author: César
        passage: Guerre des Gaules, 6.14.3
        translation: Aussi certains restent-ils vingt ans à s'instruire.
    - text: âge
      labels: [au pluriel]
    - text: saison
      labels: [poétique]
  etymology: "D'une racine indo-européenne signifiant sans doute « aller » : le temps qui tourne."
  descendants: [an, année, annuel, anniversaire, annales]
  related: [annuus, mensis, dies]

- headword: ante
  rank: 141
  partOfSpeech: preposition
  child: Avant ou devant.
  senses:
    - text: avant
      labels: [+ accusatif]
    - text: devant
      labels: [+ accusatif]
    - text: auparavant
      labels: [adverbe]
  etymology: Apparenté au grec ἀντί, « en face de ».
  etymons: [ἀντί]
  descendants: [avant, antérieur, ancien, antan]
  related: [antea, antequam, antiquus, post]

- headword: apud
  rank: 144
  partOfSpeech: preposition
  child: Chez, comme dans « chez mon ami ».
  senses:
    - text: chez, auprès de
      labels: [+ accusatif]
    - text: devant (un juge, une assemblée)
      labels: [+ accusatif]
    - text: dans l'œuvre de
      labels: [+ accusatif]
  etymology: Origine incertaine. Avec vient du latin populaire *apud hoc.
  descendants: [avec]
  related: [ad, prope]

- headword: arma
  rank: 116
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, number: plural }
  child: "Les armes du soldat : son bouclier, son casque, son épée."
  senses:
    - text: armes
      quotation:
        text: Cedant arma togae.
        author: Cicéron
        passage: Des devoirs, 1.77
        translation: Que les armes s'effacent devant la toge.
    - guerre, combats
    - text: outils, équipement
      labels: [poétique]
  etymology: "D'une racine signifiant « ajuster », celle de ars : ce sont d'abord les armes que l'on porte sur le corps."
  etymons: [ars]
  descendants: [arme, armée, armure, armoire]
  related: [armo, armatus, telum]

- headword: at
  rank: 88
  partOfSpeech: conjunction
  child: Mais, pour répondre le contraire.
  senses:
    - mais, au contraire
    - mais, dira-t-on (objection)
    - du moins
  etymology: Ancienne particule d'opposition, apparentée au grec ἀτάρ.
  etymons: [ἀτάρ]
  related: [sed, autem, atqui]

- headword: atque
  rank: 29
  partOfSpeech: conjunction
  principalParts: ou ac
  morphology: { variants: [ac] }
  child: Et aussi, pour ajouter quelque chose.
  senses:
    - et, et de plus
    - que (après un mot marquant la ressemblance ou la différence)
  etymology: Le second élément est la particule -que, « et ».
  related: [et, nec]

- headword: audio
  rank: 120
  partOfSpeech: verb
  morphology: { model: audio, perfect: audīv, supine: audīt }
  child: Entendre avec ses oreilles.
  senses:
    - text: entendre, écouter
      quotation:
        text: Non postulo id quidem, aveo tamen audire.
        author: Cicéron
        passage: Tusculanes, 1.16
        translation: Je ne l'exige pas, mais je brûle de l'entendre.
    - entendre dire, apprendre
    - suivre les leçons de
  etymology: Sans doute apparenté au grec αἰσθάνομαι, « percevoir ».
  etymons: [αἰσθάνομαι]
  descendants: [auditeur, ouïr, audition, audience, ouïe]
  related: [auditor, auris, oboedio]

- headword: aut
  rank: 26
  partOfSpeech: conjunction
  child: Ou, quand il faut choisir entre deux choses.
  senses:
    - ou, ou bien
    - text: soit… soit…
      labels: [répété]
  etymology: Apparenté à autem et au grec αὖ, « d'un autre côté ».
  etymons: [autem, αὖ]
  descendants: [ou]
  related: [vel, sive, an]

- headword: autem
  rank: 80
  partOfSpeech: conjunction
  child: "Mais, or : un mot pour passer à la suite."
  senses:
    - text: or, mais
      labels: [en deuxième position]
    - quant à, d'autre part
  etymology: Apparenté à aut et au grec αὖ, « d'un autre côté ».
  etymons: [aut, αὖ]
  related: [sed, at, vero]

- headword: bellum
  rank: 79
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La guerre, quand deux peuples se battent.
  senses:
    - text: guerre
      quotation:
        text: Peior est bello timor ipse belli.
        author: Sénèque
        passage: Thyeste, 572
        translation: La peur de la guerre est pire que la guerre elle-même.
    - text: combat, lutte
      labels: [poétique]
  etymology: De l'ancien duellum, d'où vient duel. Le français guerre est d'origine francique.
  descendants: [belliqueux, rebelle, belligérant]
  related: [bello, bellicus, proelium, pax]

- headword: bonum
  rank: 124
  minLevel: 2
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: "Le bien : ce qui est bon et juste."
  senses:
    - text: bien
      quotation:
        text: Summum bonum est quod honestum est.
        author: Sénèque
        passage: Lettres à Lucilius, 71.4
        translation: Le souverain bien, c'est ce qui est honnête.
    - text: biens, richesses
      labels: [au pluriel]
    - avantage, profit
  etymology: Neutre de bonus, employé comme nom.
  etymons: [bonus]
  descendants: [boni]
  related: [bonus, malum]

- headword: bonus
  rank: 68
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: melior, superlative: optimus }
  child: Bon, comme un bon repas ou un bon ami.
  senses:
    - text: bon
      quotation:
        text: Laboro nihil atque optimis rebus fruor.
        author: Phèdre
        passage: Fables, 4.24.9
        translation: Je ne travaille pas et je profite des meilleures choses.
    - honnête, vertueux
    - text: les gens de bien
      labels: [au masculin pluriel]
  etymology: De l'ancien duenos. Son comparatif melior et son superlatif optimus viennent d'autres racines.
  descendants: [bon, bonté, bonus, bonifier]
  related: [bene, bonum, bonitas, malus]

- headword: capio
  rank: 139
  partOfSpeech: verb
  morphology: { model: capio, perfect: cep, supine: capt }
  child: Prendre, attraper quelque chose.
  senses:
    - prendre, saisir
    - text: s'emparer de, capturer, conquérir
      quotation:
        text: Graecia capta ferum victorem cepit.
        author: Horace
        passage: Épîtres, 2.1.156
        translation: La Grèce conquise a conquis son farouche vainqueur.
    - séduire
    - contenir
  etymology: D'une racine indo-européenne signifiant « saisir », celle de l'allemand haben.
  descendants: [capturer, captif, capable, chétif]
  related: [accipio, incipio, recipio, captivus]

- headword: causa
  rank: 58
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La raison pour laquelle une chose arrive.
  senses:
    - text: cause, raison
      quotation:
        text: Eius belli haec fuit causa.
        author: César
        passage: Guerre des Gaules, 3.7.2
        translation: Voici quelle fut la cause de cette guerre.
    - procès, affaire judiciaire
    - text: en vue de, pour
      labels: [à l'ablatif, + génitif]
    - prétexte
  etymology: Origine inconnue. Il a donné chose par évolution populaire, et cause par emprunt savant.
  descendants: [chose, cause, accuser, excuser]
  related: [accuso, excuso, ratio]

- headword: civitas
  rank: 148
  minLevel: 2
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: civitat, forms: { genitive plural: civitatum/civitatium } }
  child: "Une cité : des habitants qui vivent ensemble avec les mêmes lois."
  senses:
    - text: cité, État
      quotation:
        text: Is sibi legationem ad civitates suscipit.
        author: César
        passage: Guerre des Gaules, 1.3.3
        translation: Il se charge d'une ambassade auprès des cités.
    - droit de cité, citoyenneté
    - ville
  etymology: "De civis, « citoyen » : l'ensemble des citoyens."
  etymons: [civis]
  descendants: [cité, citoyen, citadin, citadelle]
  related: [civis, civilis, urbs]

- headword: consilium
  rank: 138
  minLevel: 2
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, variants: [consili] }
  child: "Un plan : ce que l'on a décidé de faire."
  senses:
    - text: projet, décision
      quotation:
        text: Cognito eius consilio ad arma concurritur.
        author: César
        passage: Guerre des Gaules, 7.4.2
        translation: Dès que son projet est connu, on court aux armes.
    - conseil, avis
    - assemblée, délibération
    - sagesse, prudence
  etymology: De la famille de consulo, « délibérer ».
  etymons: [consulo]
  descendants: [conseil, conseiller]
  related: [consulo, consul, sententia]

- headword: copia
  rank: 239
  minLevel: 2
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: "Une grande quantité : quand il y en a bien assez."
  senses:
    - abondance, grande quantité
    - text: troupes, forces armées (copiae)
      labels: [au pluriel]
      quotation:
        text: Civitati persuasit ut de finibus suis cum omnibus copiis exirent.
        author: César
        passage: Guerre des Gaules, 1.2.1
        translation: Il persuada ses concitoyens de sortir de leur territoire avec toutes leurs forces.
    - text: ressources, richesses
      labels: [au pluriel]
    - text: possibilité, occasion
      labels: [+ génitif]
  etymology: "De co- et de ops, « ressource ». Au Moyen Âge, transcrire un texte, c'est le rendre abondant : d'où copie."
  etymons: [ops]
  descendants: [copieux, copie, copier]
  related: [inopia, copiosus, exercitus]

- headword: corpus
  rank: 73
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: corpor }
  child: Le corps, de la tête aux pieds.
  senses:
    - text: corps
      quotation:
        text: Mens sana in corpore sano.
        author: Juvénal
        passage: Satires, 10.356
        translation: Un esprit sain dans un corps sain.
    - cadavre
    - personne, individu
    - ensemble organisé
  etymology: D'une racine indo-européenne signifiant « forme, corps ».
  descendants: [corps, corporel, corpulent, incorporer, corpus]
  related: [corporeus, membrum, animus]

- headword: credo
  rank: 113
  partOfSpeech: verb
  morphology: { model: lego, perfect: credid, supine: credit }
  child: Croire ce que quelqu'un dit.
  senses:
    - text: croire, penser
      labels: [+ proposition infinitive]
    - text: se fier à, avoir confiance en
      labels: [+ datif]
      quotation:
        text: Equo ne credite, Teucri.
        author: Virgile
        passage: Énéide, 2.48
        translation: Ne vous fiez pas à ce cheval, Troyens.
    - confier, prêter
  etymology: Vieux terme religieux indo-européen, que l'on explique par « placer son cœur ».
  descendants: [croire, crédit, crédible, crédule, créance]
  related: [credulus, incredibilis, fides]

- headword: cum
  homograph: 1
  rank: 34
  partOfSpeech: preposition
  child: Avec, comme dans « avec mes amis ».
  senses:
    - text: avec, en compagnie de
      labels: [+ ablatif]
    - text: avec (manière)
      labels: [+ ablatif]
  etymology: De l'ancien com, resté comme préfixe sous les formes com-, con- et co-.
  related: [sine, contra]

- headword: cum
  rank: 17
  partOfSpeech: conjunction
  morphology: { variants: [quom, quum] }
  child: Quand, comme dans « quand il pleut ».
  senses:
    - text: quand, lorsque
      labels: [+ indicatif]
    - text: comme, alors que
      labels: [+ subjonctif]
    - text: puisque
      labels: [+ subjonctif]
    - text: bien que
      labels: [+ subjonctif]
  etymology: De l'ancien quom, tiré du thème du relatif qui.
  etymons: [qui]
  related: [tum, quoniam, ubi]

- headword: de
  rank: 32
  partOfSpeech: preposition
  child: De, comme dans « tomber de l'arbre ».
  senses:
    - text: de, du haut de
      labels: [+ ablatif]
    - text: au sujet de, sur
      labels: [+ ablatif]
  etymology: Ancienne particule marquant l'éloignement, très employée comme préfixe.
  descendants: [de]
  related: [ab, ex, deinde]

- headword: debeo
  rank: 108
  partOfSpeech: verb
  morphology: { model: moneo, perfect: debu, supine: debit }
  child: "Devoir : être obligé de faire quelque chose."
  senses:
    - text: devoir, être obligé de
      labels: [+ infinitif]
      quotation:
        text: Sua quisque exempla debet aequo animo pati.
        author: Phèdre
        passage: Fables, 1.26.12
        translation: Chacun doit subir sans se plaindre ce dont il a donné l'exemple.
    - devoir (de l'argent), être redevable
  etymology: "De de et de habeo : « tenir quelque chose de quelqu'un »."
  etymons: [habeo]
  descendants: [devoir, dette, débiteur]
  related: [debitum, oportet, habeo]

- headword: deus
  rank: 64
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus, forms: { vocative singular: deus, nominative plural: dī/deī/diī, vocative plural: dī/deī/diī, genitive plural: deōrum/deum, dative plural: dīs/deīs/diīs, ablative plural: dīs/deīs/diīs } }
  child: Un dieu, comme Jupiter ou Neptune.
  senses:
    - text: dieu, divinité
      quotation:
        text: Deus nobis haec otia fecit.
        author: Virgile
        passage: Bucoliques, 1.6
        translation: C'est un dieu qui nous a donné ces loisirs.
  etymology: D'une racine désignant le ciel lumineux, celle de dies. Le grec θεός ne lui est pas apparenté.
  etymons: [dies]
  descendants: [dieu, déesse, adieu, déifier]
  related: [dea, divus, divinus, numen]

- headword: dico
  rank: 23
  partOfSpeech: verb
  morphology: { model: lego, perfect: dix, supine: dict, forms: { imperative present active second singular: dic } }
  child: Dire quelque chose avec des mots.
  senses:
    - text: dire, parler
      quotation:
        text: Nulli enim nisi audituro dicendum est.
        author: Sénèque
        passage: Lettres à Lucilius, 29.1
        translation: Car il ne faut parler qu'à celui qui est prêt à écouter.
    - appeler, nommer
    - plaider (causam dicere)
    - fixer, désigner
  etymology: D'une racine signifiant « montrer », celle du grec δείκνυμι.
  etymons: [δείκνυμι]
  descendants: [dire, dicter, dictionnaire, diction, dicton]
  related: [dictum, dictator, edico, judex]

- headword: dies
  rank: 63
  partOfSpeech: noun
  gender: common
  morphology: { model: dies }
  child: Le jour, du matin jusqu'au soir.
  senses:
    - text: jour, journée
      quotation:
        text: Amici, diem perdidi.
        author: Suétone
        passage: Vie de Titus, 8
        translation: Mes amis, j'ai perdu ma journée.
    - text: date fixée, délai
      labels: [souvent au féminin]
    - lumière du jour
  etymology: D'une racine désignant le ciel lumineux, celle de deus. Jour vient de son dérivé diurnus.
  etymons: [deus, diurnus]
  descendants: [midi, lundi, jour, diurne, quotidien]
  related: [hodie, meridies, cotidie, nox]

- headword: do
  rank: 33
  partOfSpeech: verb
  morphology: { model: do, perfect: ded, supine: dat }
  child: Donner quelque chose à quelqu'un.
  senses:
    - text: donner
      quotation:
        text: Da mi basia mille.
        author: Catulle
        passage: Poésies, 5.7
        translation: Donne-moi mille baisers.
    - accorder, permettre
    - remettre, confier
    - être puni (poenas dare)
  etymology: De la même racine que le grec δίδωμι, « donner ».
  etymons: [δίδωμι]
  descendants: [date, datif]
  related: [donum, dono, reddo, trado]

- headword: domus
  rank: 102
  partOfSpeech: noun
  gender: feminine
  morphology: { model: domus, forms: { locative singular: domī } }
  child: La maison où l'on habite.
  senses:
    - text: maison, demeure
      quotation:
        text: Ite domum saturae, venit Hesperus, ite capellae.
        author: Virgile
        passage: Bucoliques, 10.77
        translation: Rentrez à la maison, vous voilà repues ; l'étoile du soir paraît, rentrez, mes chèvres.
    - famille, maisonnée
    - patrie
  etymology: De la même racine que le grec δόμος, « demeure ».
  etymons: [δόμος]
  descendants: [domicile, domestique, majordome]
  related: [dominus, domesticus, villa]

- headword: dum
  rank: 118
  partOfSpeech: conjunction
  child: Pendant que, quand deux choses se passent ensemble.
  senses:
    - text: pendant que
      labels: [+ indicatif présent]
    - text: tant que
      labels: [+ indicatif]
    - jusqu'à ce que
    - text: pourvu que
      labels: [+ subjonctif]
  etymology: Ancienne particule de durée, que l'on retrouve dans nondum et interdum.
  etymons: [nondum, interdum]
  related: [donec, nondum, interdum]

- headword: ego
  rank: 9
  partOfSpeech: pronoun
  morphology: { model: ego, variants: [mecum, egomet] }
  child: "Moi, je : la personne qui parle."
  senses:
    - je, moi
  etymology: Pronom indo-européen, le même que le grec ἐγώ.
  etymons: [ἐγώ]
  descendants: [je, égoïsme, égocentrique]
  related: [meus, nos, tu]

- headword: enim
  rank: 36
  partOfSpeech: conjunction
  child: Car, pour expliquer ce qu'on vient de dire.
  senses:
    - text: car, en effet
      labels: [en deuxième position]
    - assurément
  etymology: Ancienne particule d'affirmation, apparentée à nam.
  etymons: [nam]
  related: [nam, etenim]

- headword: eo
  rank: 130
  partOfSpeech: verb
  principalParts: īs, īre, iī (īvī), itum
  morphology: { model: eo, perfect: i, supine: it, passive: impersonal }
  child: Aller quelque part.
  senses:
    - text: aller, marcher
      quotation:
        text: Ite domum saturae, venit Hesperus, ite capellae.
        author: Virgile
        passage: Bucoliques, 10.77
        translation: Allez au bercail, vous voilà repues ; l'étoile du soir paraît, allez, mes chèvres.
    - passer, s'écouler (en parlant du temps)
  etymology: De la même racine que le grec εἶμι, « aller ». Il a fourni le futur j'irai.
  etymons: [εἶμι]
  descendants: [transit, circuit, périr, subir]
  related: [abeo, adeo, exeo, redeo, transeo, iter]

- headword: ergo
  rank: 136
  partOfSpeech: conjunction
  child: Donc, pour dire ce que l'on en conclut.
  senses:
    - donc, par conséquent
  etymology: "Sans doute formé de ex et d'un nom de la famille de rego : « en partant de cette direction »."
  etymons: [ex, rego]
  descendants: [ergoter]
  related: [igitur, itaque]

- headword: et
  rank: 2
  partOfSpeech: conjunction
  child: "Et : le petit mot qui en relie deux autres."
  senses:
    - et
    - text: aussi, même
      labels: [adverbe]
    - text: à la fois… et…
      labels: [répété]
  etymology: Apparenté au grec ἔτι, « encore ».
  etymons: [ἔτι]
  descendants: [et]
  related: [etiam, atque, etsi]

- headword: etiam
  rank: 84
  partOfSpeech: adverb
  child: Aussi, même, pour en dire encore plus.
  senses:
    - aussi, même
    - encore
    - oui (dans une réponse)
  etymology: "De et et de jam : « et maintenant »."
  etymons: [et, jam]
  related: [quoque, et, etiamsi]

- headword: ex
  rank: 22
  partOfSpeech: preposition
  principalParts: ou e
  morphology: { variants: [e] }
  child: Hors de, pour dire d'où l'on sort.
  senses:
    - text: hors de, de
      labels: [+ ablatif]
    - text: depuis, à la suite de
      labels: [+ ablatif]
    - text: d'après, selon
      labels: [+ ablatif]
  etymology: Apparenté au grec ἐκ, « hors de ».
  etymons: [ἐκ]
  related: [extra, exeo, ab, de]

- headword: facio
  rank: 27
  partOfSpeech: verb
  morphology: { model: capio, perfect: fec, supine: fact, passive: perfectOnly, forms: { imperative present active second singular: fac } }
  child: Faire ou fabriquer quelque chose.
  senses:
    - text: faire, fabriquer
      quotation:
        text: Ubi solitudinem faciunt, pacem appellant.
        author: Tacite
        passage: Agricola, 30.6
        translation: Là où ils font un désert, ils appellent cela la paix.
    - text: rendre (tel), élire
      labels: [+ deux accusatifs]
    - causer, provoquer
    - text: estimer
      labels: [+ génitif de prix]
  etymology: D'une racine signifiant « poser », celle du grec τίθημι. Au présent, fio lui sert de passif.
  etymons: [τίθημι, fio]
  descendants: [faire, fait, facteur, façon, facture]
  related: [fio, factum, facilis, efficio, conficio]

- headword: fero
  rank: 49
  partOfSpeech: verb
  morphology: { model: fero, perfect: tul, supine: lāt }
  child: Porter quelque chose, dans ses bras ou sur son dos.
  senses:
    - text: porter, apporter
      quotation:
        text: Leve fit, quod bene fertur, onus.
        author: Ovide
        passage: Amours, 1.2.10
        translation: Un fardeau bien porté devient léger.
    - supporter, endurer
    - rapporter, raconter
    - proposer (une loi)
    - produire
  etymology: De la même racine que le grec φέρω. Le parfait tuli et le supin latum viennent de celle de tollo.
  etymons: [φέρω, tollo]
  descendants: [transférer, fertile, mammifère, conifère, préférer]
  related: [refero, confero, aufero, offero, infero]

- headword: fio
  rank: 91
  minLevel: 2
  partOfSpeech: verb
  morphology: { model: fio, supine: fact }
  child: Devenir, comme la chenille devient papillon.
  senses:
    - devenir
    - se produire, arriver
    - text: être fait, se faire
      labels: [passif de facio]
      quotation:
        text: Fit via vi.
        author: Virgile
        passage: Énéide, 2.494
        translation: Un chemin se fait par la force.
  etymology: D'une racine signifiant « croître », celle du grec φύω.
  etymons: [φύω]
  related: [facio, sum, accido]

- headword: fortuna
  rank: 140
  minLevel: 2
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le hasard, qui apporte la chance ou la malchance.
  senses:
    - text: sort, hasard, fortune
      quotation:
        text: Audentis Fortuna iuvat.
        author: Virgile
        passage: Énéide, 10.284
        translation: La Fortune aide ceux qui osent.
    - chance, succès
    - condition, situation
    - text: biens, richesses
      labels: [au pluriel]
  etymology: "De fors, « hasard », que l'on rattache à fero : ce que le sort apporte."
  etymons: [fors, fero]
  descendants: [fortune, fortuné, infortune]
  related: [fors, forte, fatum, casus]

- headword: genus
  rank: 126
  minLevel: 2
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: gener }
  child: Une sorte, une famille de choses qui se ressemblent.
  senses:
    - text: genre, sorte, espèce
      quotation:
        text: Novo genere poenae delectatus est.
        author: Sénèque
        passage: De la colère, 3.20.2
        translation: Il prit plaisir à un nouveau genre de châtiment.
    - naissance, origine, famille
    - race, peuple
  etymology: De la racine de gigno, « engendrer » ; c'est le même mot que le grec γένος.
  etymons: [gigno, γένος]
  descendants: [genre, général, généreux, générique]
  related: [gens, gigno, ingenium]

- headword: habeo
  rank: 35
  partOfSpeech: verb
  morphology: { model: moneo, perfect: habu, supine: habit }
  child: Avoir quelque chose à soi.
  senses:
    - text: avoir, posséder
      quotation:
        text: Non qui parum habet, sed qui plus cupit, pauper est.
        author: Sénèque
        passage: Lettres à Lucilius, 2.6
        translation: Le pauvre n'est pas celui qui a peu, mais celui qui désire davantage.
    - tenir, garder
    - text: considérer comme
      labels: [+ deux accusatifs]
    - se porter, se trouver (se habere)
  etymology: Le sens premier est « tenir ». Malgré la ressemblance, l'allemand haben ne lui est pas apparenté.
  descendants: [avoir, habit, habitude, habile]
  related: [habito, habitus, debeo, praebeo, prohibeo]

- headword: hic
  rank: 6
  partOfSpeech: pronoun
  morphology: { model: hic }
  child: "Celui-ci : celui qui est tout près de moi."
  senses:
    - celui-ci, ceci
    - text: ce, cet (proche de celui qui parle)
      labels: [adjectif]
  etymology: Formé d'un ancien démonstratif et de la particule -ce, qui sert à montrer. Le neutre hoc a donné oc et, suivi de ille, oïl, puis oui.
  etymons: [ille]
  descendants: [oui]
  related: [ille, iste, huc, hinc, hodie]

- headword: homo
  rank: 46
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: homin }
  child: Un être humain, homme ou femme.
  senses:
    - text: homme, être humain
      quotation:
        text: Homines, dum docent, discunt.
        author: Sénèque
        passage: Lettres à Lucilius, 7.8
        translation: C'est en enseignant que les hommes apprennent.
    - text: les gens
      labels: [au pluriel]
    - individu
  etymology: "Apparenté à humus, « sol » : l'homme est le « terrestre », par opposition aux dieux."
  etymons: [humus]
  descendants: [homme, on, hommage, homicide]
  related: [humanus, humanitas, nemo, vir]

- headword: hostis
  rank: 99
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: host }
  child: L'ennemi contre qui l'on fait la guerre.
  senses:
    - text: ennemi (de guerre)
      quotation:
        text: Hostis habet muros.
        author: Virgile
        passage: Énéide, 2.290
        translation: L'ennemi tient les murs.
    - text: étranger
      labels: [archaïque]
  etymology: D'abord « étranger, hôte », comme l'allemand Gast. L'ennemi personnel se dit inimicus.
  etymons: [inimicus]
  descendants: [hostile, hostilité, ost]
  related: [hostilis, hospes, inimicus]

- headword: idem
  rank: 65
  partOfSpeech: pronoun
  morphology: { model: idem }
  child: "Le même : pas un autre."
  senses:
    - le même
    - en même temps, aussi
  etymology: De is et d'une particule qui marque l'identité.
  etymons: [is]
  descendants: [identique, identité, idem]
  related: [is, ipse, item]

- headword: ille
  rank: 8
  partOfSpeech: pronoun
  morphology: { model: ille }
  child: "Celui-là : celui qui est là-bas, loin de moi."
  senses:
    - celui-là, il, lui
    - text: ce, cet (éloigné)
      labels: [adjectif]
    - ce fameux, l'illustre
  etymology: Réfection de l'ancien ollus, apparenté à olim, « autrefois ».
  etymons: [olim]
  descendants: [il, elle, le, la, lui, leur]
  related: [hic, iste, illic, illuc]

- headword: in
  rank: 4
  partOfSpeech: preposition
  child: Dans ou sur, pour dire où l'on est.
  senses:
    - text: dans, sur (lieu où l'on est)
      labels: [+ ablatif]
    - text: dans, vers (lieu où l'on va)
      labels: [+ accusatif]
    - text: contre, envers
      labels: [+ accusatif]
  etymology: Apparenté au grec ἐν, « dans ».
  etymons: [ἐν]
  descendants: [en]
  related: [inter, intra, intus]

- headword: inter
  rank: 77
  partOfSpeech: preposition
  child: Entre, au milieu de plusieurs choses.
  senses:
    - text: entre, parmi
      labels: [+ accusatif]
    - text: pendant
      labels: [+ accusatif]
    - mutuellement (inter se)
  etymology: De in, avec le suffixe -ter.
  etymons: [in]
  descendants: [entre]
  related: [interim, interea, intra, intersum]

- headword: ipse
  rank: 19
  partOfSpeech: pronoun
  principalParts: ipsa, ipsum
  morphology: { model: solus, stem: ips }
  child: "Lui-même : lui et pas un autre."
  senses:
    - lui-même, en personne
    - précisément, juste
  etymology: Formé de is et d'une particule de renforcement. Même vient du latin populaire *metipsimus.
  etymons: [is]
  descendants: [même]
  related: [is, idem, se]

- headword: is
  rank: 7
  partOfSpeech: pronoun
  morphology: { model: is }
  child: "Il, lui : celui dont on vient de parler."
  senses:
    - il, lui, celui-ci (déjà nommé)
    - text: ce, cet
      labels: [adjectif]
    - text: celui (qui)
      labels: [devant un relatif]
  etymology: D'un thème démonstratif indo-européen i-, présent aussi dans ibi et ita.
  etymons: [ibi, ita]
  related: [idem, ipse, ibi]

- headword: iste
  rank: 61
  partOfSpeech: pronoun
  morphology: { model: ille }
  child: "Celui-là : celui qui est près de toi."
  senses:
    - celui-là, ce (proche de celui à qui l'on parle)
    - text: cet individu
      labels: [péjoratif]
  etymology: Formé sur le thème de is. Renforcé par ecce, il a donné l'ancien français cist, d'où cet.
  etymons: [is, ecce]
  descendants: [cet]
  related: [hic, ille, istic]

- headword: ita
  rank: 70
  partOfSpeech: adverb
  child: Ainsi, de cette façon.
  senses:
    - ainsi, de cette manière
    - text: tellement, à tel point (que)
      labels: [+ ut]
    - oui (dans une réponse)
  etymology: Tiré du thème démonstratif de is.
  etymons: [is]
  related: [itaque, sic, item]

- headword: itaque
  rank: 149
  partOfSpeech: conjunction
  child: C'est pourquoi, pour annoncer un résultat.
  senses:
    - text: c'est pourquoi, donc
      quotation:
        text: Itaque se suaque omnia Caesari dediderunt.
        author: César
        passage: Guerre des Gaules, 3.16.4
        translation: C'est pourquoi ils se rendirent à César avec tous leurs biens.
    - et ainsi
  etymology: De ita, « ainsi », et de -que, « et ».
  etymons: [ita]
  related: [ita, ergo, igitur]

- headword: jam
  rank: 42
  partOfSpeech: adverb
  child: Déjà, comme dans « il est déjà là ».
  senses:
    - déjà
    - désormais, maintenant
    - text: ne… plus
      labels: [avec une négation]
    - bientôt
  etymology: Tiré du thème démonstratif de is. Il a donné l'ancien français ja.
  etymons: [is]
  descendants: [déjà, jamais, jadis]
  related: [etiam, nunc]

- headword: jubeo
  rank: 112
  minLevel: 2
  partOfSpeech: verb
  morphology: { model: moneo, perfect: juss, supine: juss }
  child: Donner un ordre.
  senses:
    - text: ordonner, commander
      labels: [+ proposition infinitive]
      quotation:
        text: Longo circuitu easdem omnes iubet petere regiones.
        author: César
        passage: Guerre des Gaules, 7.45.3
        translation: Il leur ordonne à tous de gagner le même secteur par un long détour.
    - inviter à, engager à
    - voter, décider (en parlant du peuple)
  etymology: D'une racine indo-européenne signifiant « mettre en mouvement ».
  related: [jussum, impero, veto]

- headword: lex
  rank: 132
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: leg }
  child: "La loi : une règle que tout le monde doit suivre."
  senses:
    - text: loi
      quotation:
        text: In tertium annum profectionem lege confirmant.
        author: César
        passage: Guerre des Gaules, 1.3.2
        translation: Ils fixent par une loi leur départ à la troisième année.
    - projet de loi
    - règle, principe
    - condition, clause
  etymology: Souvent rattaché à lego, « rassembler, lire ».
  etymons: [lego]
  descendants: [loi, légal, loyal, légitime, législatif]
  related: [legitimus, jus, mos]

- headword: locus
  rank: 52
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus, forms: { nominative plural: loca/locī, vocative plural: loca/locī, accusative plural: loca/locōs } }
  child: Un endroit, une place.
  senses:
    - text: lieu, endroit
      quotation:
        text: Acriter in eo loco pugnatum est.
        author: César
        passage: Guerre des Gaules, 2.10.1
        translation: On se battit avec acharnement en cet endroit.
    - rang, condition
    - occasion
    - text: région, contrée (loca)
      labels: [au pluriel neutre]
    - passage d'un livre
  etymology: De l'ancien stlocus, d'origine incertaine.
  descendants: [lieu, local, location, locomotive]
  related: [loco, colloco, regio]

- headword: magis
  rank: 90
  partOfSpeech: adverb
  morphology: { superlative: maximē }
  child: Plus, davantage.
  senses:
    - plus, davantage
    - plutôt
  etymology: De la racine de magnus. Son sens premier survit dans « n'en pouvoir mais ».
  etymons: [magnus]
  descendants: [mais, jamais, désormais]
  related: [maxime, magister, minus]

- headword: magnus
  rank: 30
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: major, superlative: maximus }
  child: Grand, comme une montagne ou un géant.
  senses:
    - text: grand
      quotation:
        text: Si parva licet componere magnis.
        author: Virgile
        passage: Géorgiques, 4.176
        translation: S'il est permis de comparer les petites choses aux grandes.
    - important, puissant
    - fort (en parlant de la voix)
    - text: aîné, plus âgé (major natu)
      labels: [au comparatif]
  etymology: De la même racine que le grec μέγας, « grand ».
  etymons: [μέγας]
  descendants: [magnifique, majeur, maximum, maire, magnanime]
  related: [magis, magnitudo, majores, parvus]

- headword: manus
  rank: 75
  partOfSpeech: noun
  gender: feminine
  morphology: { model: manus }
  child: La main, avec ses cinq doigts.
  senses:
    - text: main
      quotation:
        text: Manibus date lilia plenis.
        author: Virgile
        passage: Énéide, 6.883
        translation: Donnez des lis à pleines mains.
    - troupe, poignée d'hommes
    - pouvoir, autorité
  etymology: Mot commun aux langues anciennes de l'Italie, que l'on retrouve dans mando, « mettre en main, confier ».
  etymons: [mando]
  descendants: [main, manuel, manuscrit, manche, manipuler]
  related: [mando, manipulus, dextra]

- headword: meus
  rank: 69
  partOfSpeech: adjective
  morphology: { model: bonus, forms: { vocative masculine singular: mī } }
  child: "Mon, ma : ce qui est à moi."
  senses:
    - text: mon, mien
      quotation:
        text: Sic sine labore venter impletur meus.
        author: Phèdre
        passage: Fables, 3.7.24
        translation: Ainsi mon ventre se remplit sans effort.
    - text: les miens, mes proches
      labels: [au masculin pluriel]
  etymology: Adjectif tiré de me, accusatif de ego.
  etymons: [ego]
  descendants: [mon, mien]
  related: [ego, tuus, noster]

- headword: miles
  rank: 123
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: milit }
  child: Un soldat de l'armée.
  senses:
    - text: soldat
      quotation:
        text: Fabius a proximis militibus circumventus interficitur.
        author: César
        passage: Guerre civile, 2.35.2
        translation: Fabius, encerclé par les soldats les plus proches, est tué.
    - fantassin
    - text: la troupe, l'armée
      labels: [singulier collectif]
  etymology: Origine inconnue, peut-être étrusque.
  descendants: [militaire, milice, militer]
  related: [militia, militaris, legio, eques]

- headword: mitto
  rank: 110
  partOfSpeech: verb
  morphology: { model: lego, perfect: mis, supine: miss }
  child: Envoyer une lettre ou un messager.
  senses:
    - text: envoyer
      quotation:
        text: Mittuntur de his rebus ad Caesarem legati.
        author: César
        passage: Guerre des Gaules, 7.89.2
        translation: On envoie à ce sujet des ambassadeurs à César.
    - lancer, jeter
    - laisser partir, renvoyer
    - passer sous silence
  etymology: Le sens premier est « laisser aller ». Celui de « mettre » n'apparaît qu'en latin tardif.
  descendants: [mettre, mission, message, missile, émettre]
  related: [amitto, committo, dimitto, permitto]

- headword: modo
  rank: 107
  partOfSpeech: adverb
  child: Seulement, pas plus.
  senses:
    - seulement
    - à l'instant, récemment
    - text: tantôt… tantôt…
      labels: [répété]
    - text: pourvu que
      labels: [+ subjonctif]
  etymology: "Ancien ablatif de modus : « dans la mesure »."
  etymons: [modus]
  descendants: [moderne]
  related: [modus, tantum, quomodo]

- headword: modus
  rank: 133
  minLevel: 2
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: La manière, la façon de faire quelque chose.
  senses:
    - manière, façon
    - text: mesure, limite
      quotation:
        text: Est modus in rebus.
        author: Horace
        passage: Satires, 1.1.106
        translation: Il y a une mesure en toutes choses.
    - text: rythme, mélodie
      labels: [souvent au pluriel]
  etymology: D'une racine signifiant « mesurer », celle de meditor.
  etymons: [meditor]
  descendants: [mode, modèle, modeste, modérer, moule]
  related: [modo, modestus, moderor, commodus]

- headword: mors
  rank: 122
  minLevel: 2
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: mort }
  child: La mort, la fin de la vie.
  senses:
    - text: mort
      quotation:
        text: Pallida Mors aequo pulsat pede pauperum tabernas regumque turris.
        author: Horace
        passage: Odes, 1.4.13
        translation: La pâle Mort frappe du même pied aux cabanes des pauvres et aux tours des rois.
    - text: cadavre
      labels: [poétique]
  etymology: De la racine indo-européenne de morior, « mourir ».
  etymons: [morior]
  descendants: [mort, mortel, immortel, mortalité]
  related: [morior, mortalis, vita]

- headword: multus
  rank: 39
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: plurimus, variants: [plus, plures, plura, plurium, pluribus] }
  child: "Nombreux : quand il y en a beaucoup."
  senses:
    - text: nombreux, beaucoup de
      labels: [surtout au pluriel]
      quotation:
        text: Multas per gentes et multa per aequora vectus.
        author: Catulle
        passage: Poésies, 101.1
        translation: Porté à travers bien des peuples et bien des mers.
    - abondant
    - avancé (en parlant du jour, de la nuit)
  etymology: Origine discutée. Son comparatif plus et son superlatif plurimus viennent d'une autre racine.
  etymons: [plus]
  descendants: [multitude, multiple, multiplier, moult]
  related: [multum, multitudo, plus]
