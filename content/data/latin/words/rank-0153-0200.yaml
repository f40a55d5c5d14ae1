- headword: Caesar
  rank: 153
  partOfSpeech: properNoun
  gender: masculine
  morphology: { model: consul, stem: Caesar, number: singular }
  child: César, le général romain qui a conquis la Gaule.
  senses:
    - César (Jules César)
    - empereur (titre porté par ses successeurs)
  etymology: Surnom d'une branche de la gens Julia, d'origine incertaine.
  descendants: [César, tsar, kaiser]
  related: [imperator, princeps]

- headword: ne
  homograph: 1
  rank: 154
  partOfSpeech: adverb
  child: Même pas, pour dire non avec force.
  senses:
    - pas même, non plus (dans ne… quidem)
    - ne… pas (dans une défense ou un souhait)
  etymology: Ancienne négation indo-européenne, que l'on retrouve dans non et nec.
  etymons: [non, nec]
  related: [quidem, non, nec]

- headword: quo
  rank: 155
  partOfSpeech: adverb
  child: Le mot pour demander où l'on va.
  senses:
    - text: où, vers quel lieu
      labels: [avec mouvement]
    - dans quel but, à quoi bon
    - text: pour que (surtout devant un comparatif)
      labels: [+ subjonctif]
  etymology: Forme figée du relatif-interrogatif qui.
  etymons: [qui]
  related: [ubi, unde, qua]

- headword: igitur
  rank: 156
  partOfSpeech: conjunction
  child: Donc, pour dire ce que l'on conclut.
  senses:
    - donc, par conséquent
    - eh bien, alors (pour reprendre le fil du propos)
  etymology: Origine incertaine.
  related: [ergo, itaque, ideo]

- headword: ullus
  rank: 157
  partOfSpeech: adjective
  morphology: { model: solus, stem: ull }
  child: Un seul, même tout petit, comme dans « sans un seul bruit ».
  senses:
    - text: quelque, aucun
      labels: [dans une phrase négative ou interrogative]
      quotation:
        text: Nec ulli iuvenes sunt reperti ad ianuam.
        author: Phèdre
        passage: Fables, 4.25.30
        translation: Et l'on ne trouva aucun jeune homme à la porte.
    - text: quelqu'un, personne
      labels: [employé comme pronom]
  etymology: Diminutif de unus, « un ».
  etymons: [unus]
  related: [nullus, quisquam, unus]

- headword: post
  rank: 158
  partOfSpeech: adverb
  child: Après, plus tard.
  senses:
    - après, ensuite
    - derrière, en arrière
    - text: après, depuis, derrière
      labels: [préposition, + accusatif]
  etymology: D'une ancienne forme poste, d'origine indo-européenne.
  descendants: [puis, postérieur, postérité]
  related: [ante, postea, postquam]

- headword: gero
  rank: 159
  partOfSpeech: verb
  morphology: { model: lego, perfect: gess, supine: gest }
  child: S'occuper d'une chose et la mener jusqu'au bout.
  senses:
    - text: "accomplir, mener (bellum gerere : faire la guerre)"
      quotation:
        text: Nostri omissis pilis gladiis rem gerunt.
        author: César
        passage: Guerre des Gaules, 7.88.2
        translation: Les nôtres laissent leurs javelots et mènent le combat à l'épée.
    - porter (sur soi)
    - exercer (une charge), administrer
    - se comporter (se gerere)
  etymology: D'un radical ges-, visible dans le supin gestum, d'origine incertaine.
  descendants: [gérer, geste, gestion, digérer]
  related: [ago, fero, gestus]

- headword: exercitus
  rank: 160
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: "Une armée : beaucoup de soldats qui obéissent à un même chef."
  senses:
    - text: armée, troupes
      quotation:
        text: At exercitus Afrani omnium rerum abundabat copia.
        author: César
        passage: Guerre civile, 1.49.1
        translation: Mais l'armée d'Afranius avait de tout en abondance.
    - infanterie (par opposition à la cavalerie)
  etymology: "De exerceo, « entraîner » : d'abord l'exercice, puis la troupe exercée."
  etymons: [exerceo]
  related: [legio, acies, agmen, miles]

- headword: vinco
  rank: 161
  partOfSpeech: verb
  morphology: { model: lego, perfect: vic, supine: vict }
  child: Gagner, être le plus fort.
  senses:
    - text: vaincre, triompher de
      quotation:
        text: Omnia vincit Amor.
        author: Virgile
        passage: Bucoliques, 10.69
        translation: L'Amour triomphe de tout.
    - surpasser, l'emporter sur
    - avoir gain de cause
  etymology: D'une racine indo-européenne signifiant « combattre, vaincre ».
  descendants: [vaincre, vainqueur, invincible, convaincre]
  related: [victor, victoria, supero]

- headword: duo
  rank: 162
  partOfSpeech: numeral
  morphology: { model: duo, number: plural }
  child: "Deux : un et encore un."
  senses:
    - text: deux
      quotation:
        text: Interim proelio equestri inter duas acies contendebatur.
        author: César
        passage: Guerre des Gaules, 2.9.2
        translation: Pendant ce temps, un combat de cavalerie se livrait entre les deux lignes.
  etymology: Nom de nombre indo-européen, comme le grec δύο.
  etymons: [δύο]
  descendants: [deux, duo, dualité]
  related: [ambo, bis, uterque]

- headword: castra
  rank: 163
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, number: plural }
  child: Le camp où les soldats romains plantent leurs tentes.
  senses:
    - text: camp, campement
      quotation:
        text: Postero die castra ex eo loco movent.
        author: César
        passage: Guerre des Gaules, 1.15.1
        translation: Le lendemain, ils lèvent le camp et quittent ce lieu.
    - étape, journée de marche
    - vie militaire
  etymology: Pluriel de castrum, « lieu fortifié », dont le diminutif castellum a donné « château ».
  etymons: [castrum, castellum]
  descendants: [château]
  related: [castellum, vallum, exercitus]

- headword: refero
  rank: 164
  partOfSpeech: verb
  morphology: { model: fero, perfect: rettul/retul, supine: relat }
  child: Rapporter une chose là où elle était.
  senses:
    - rapporter, ramener
    - text: "rendre (gratiam referre : témoigner sa reconnaissance)"
      quotation:
        text: Nemo referre gratiam scit nisi sapiens.
        author: Sénèque
        passage: Lettres à Lucilius, 81.13
        translation: Nul ne sait rendre un bienfait, sinon le sage.
    - raconter, répondre
    - soumettre (une affaire au sénat)
  etymology: De re-, « en arrière », et fero, « porter ».
  etymons: [fero]
  descendants: [référer, référence, référendum, relation]
  related: [fero, reddo, narro]

- headword: gravis
  rank: 165
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: gravior, superlative: gravissimus }
  child: Lourd, difficile à porter.
  senses:
    - lourd, pesant
    - text: grave, pénible, sévère
      quotation:
        text: Haec poena apud eos est gravissima.
        author: César
        passage: Guerre des Gaules, 6.13.6
        translation: C'est chez eux le châtiment le plus sévère.
    - sérieux, digne, influent
  etymology: Adjectif indo-européen, apparenté au grec βαρύς, « lourd ».
  etymons: [βαρύς]
  descendants: [grave, gravité, aggraver, grief]
  related: [levis, gravitas, pondus]

- headword: vox
  rank: 166
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: voc }
  child: La voix, qui sert à parler et à chanter.
  senses:
    - text: voix
      quotation:
        text: Si vocem haberes, nulla prior ales foret.
        author: Phèdre
        passage: Fables, 1.13.8
        translation: Si tu avais de la voix, aucun oiseau ne te surpasserait.
    - parole, mot
    - son, cri
  etymology: De la racine indo-européenne de la parole, celle du grec ἔπος.
  etymons: [ἔπος]
  descendants: [voix, vocal, voyelle]
  related: [voco, verbum, sonus]

- headword: fides
  rank: 167
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: res, number: singular }
  child: La confiance que l'on a en quelqu'un qui tient ses promesses.
  senses:
    - confiance, foi
    - text: loyauté, fidélité, parole donnée
      quotation:
        text: Malo successum mihi quam fidem deesse.
        author: Sénèque
        passage: Lettres à Lucilius, 25.2
        translation: J'aime mieux manquer de succès que de loyauté.
    - protection
    - crédit
  etymology: De la racine de fido, « se fier », et du grec πείθω, « persuader ».
  etymons: [fido, πείθω]
  descendants: [foi, fidèle, perfide]
  related: [fidelis, foedus, credo]

- headword: patior
  rank: 168
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: capio, supine: pass }
  child: Supporter quelque chose de pénible.
  senses:
    - text: supporter, subir, souffrir
      quotation:
        text: Praesume animo multa tibi esse patienda.
        author: Sénèque
        passage: De la colère, 3.37.3
        translation: Dis-toi d'avance que tu auras beaucoup à supporter.
    - text: permettre, laisser
      labels: [+ proposition infinitive]
  etymology: Origine incertaine.
  descendants: [patient, passion, pâtir, passif]
  related: [patientia, fero, sino]

- headword: mos
  rank: 169
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: consul, stem: mor }
  child: Une habitude que tout le monde suit depuis longtemps.
  senses:
    - "coutume, usage (mos majorum : la tradition des ancêtres)"
    - text: mœurs, caractère
      labels: [au pluriel]
      quotation:
        text: In mores fortuna ius non habet.
        author: Sénèque
        passage: Lettres à Lucilius, 36.6
        translation: La fortune n'a aucun droit sur les mœurs.
    - manière, façon
  etymology: Origine incertaine.
  descendants: [mœurs, moral, morose]
  related: [consuetudo, majores, lex]

- headword: beneficium
  rank: 170
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Une bonne action faite pour aider quelqu'un.
  senses:
    - text: bienfait, service, faveur
      quotation:
        text: At beneficio sum tuo usus.
        author: Cicéron
        passage: Philippiques, 2.5
        translation: Mais j'ai profité de ton bienfait.
    - distinction, privilège
  etymology: De bene, « bien », et facio, « faire ».
  etymons: [bene, facio]
  descendants: [bénéfice, bénéficier, bénéficiaire]
  related: [officium, gratia, injuria]

- headword: quisquam
  rank: 171
  partOfSpeech: pronoun
  morphology: { model: quisquam, suffix: quam }
  child: Quelqu'un, n'importe qui, comme dans « sans voir qui que ce soit ».
  senses:
    - text: quelqu'un, quelque chose
      labels: [dans une phrase négative ou interrogative]
    - "personne, rien (nec quisquam : et personne ne)"
  etymology: De quis et de la particule quam.
  etymons: [quis, quam]
  related: [ullus, aliquis, nemo]

- headword: legio
  rank: 172
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: legion }
  child: Une grande troupe de plusieurs milliers de soldats romains.
  senses:
    - text: légion
      quotation:
        text: Cassius in Thessaliam cum legione pervenit.
        author: César
        passage: Guerre civile, 3.35.2
        translation: Cassius parvint en Thessalie avec sa légion.
    - text: troupes, armée
      labels: [au pluriel]
  etymology: "De lego, « choisir » : d'abord la levée des soldats."
  etymons: [lego]
  descendants: [légion, légionnaire]
  related: [cohors, centurio, exercitus]

- headword: tantum
  rank: 173
  partOfSpeech: adverb
  child: Seulement, pas plus.
  senses:
    - "seulement (non tantum : non seulement)"
    - tant, autant, tellement
  etymology: Neutre de tantus employé comme adverbe.
  etymons: [tantus]
  descendants: [tant, autant]
  related: [quantum, solum, modo]

- headword: imperium
  rank: 174
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum, variants: [imperi] }
  child: Le droit de commander aux autres.
  senses:
    - text: pouvoir, commandement
      quotation:
        text: Omnium consensu ad eum defertur imperium.
        author: César
        passage: Guerre des Gaules, 7.4.6
        translation: D'un accord unanime, on lui confie le commandement.
    - ordre (donné)
    - empire, domination
  etymology: De impero, « commander ».
  etymons: [impero]
  descendants: [empire, impérial, impérieux]
  related: [imperator, potestas, regnum]

- headword: dolor
  rank: 175
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: dolor }
  child: Ce que l'on sent quand on a mal.
  senses:
    - text: douleur, souffrance
      quotation:
        text: Interest aliquid inter laborem et dolorem.
        author: Cicéron
        passage: Tusculanes, 2.35
        translation: Il y a une différence entre l'effort et la douleur.
    - chagrin
    - ressentiment, dépit
  etymology: De doleo, « avoir mal ».
  etymons: [doleo]
  descendants: [douleur, douloureux, indolore]
  related: [doleo, luctus, voluptas]

- headword: sub
  rank: 176
  partOfSpeech: preposition
  child: Sous, comme le chat caché sous la table.
  senses:
    - text: sous, au pied de
      labels: [+ ablatif]
    - text: sous (avec mouvement)
      labels: [+ accusatif]
    - text: "vers, à l'approche de (sub noctem : à la tombée de la nuit)"
      labels: [+ accusatif]
  etymology: Préposition indo-européenne, apparentée au grec ὑπό.
  etymons: [ὑπό]
  related: [super, infra, subeo]

- headword: jus
  rank: 177
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: corpus, stem: jur }
  child: Ce que les règles permettent à chacun de faire.
  senses:
    - text: droit, justice
      quotation:
        text: Aequum inter omnes cives ius sit.
        author: Sénèque
        passage: Lettres à Lucilius, 86.2
        translation: Que le droit soit égal entre tous les citoyens.
    - "tribunal (in jus vocare : citer en justice)"
    - pouvoir, autorité
    - jus, sauce (mot homonyme)
  etymology: Du latin archaïque ious, terme juridique et religieux. Le nom de la sauce a une autre origine.
  descendants: [juridique, juriste, jurisprudence]
  related: [justus, judex, injuria, lex]

- headword: duco
  rank: 178
  partOfSpeech: verb
  morphology: { model: lego, perfect: dux, supine: duct, forms: { imperative present active second singular: duc } }
  child: Conduire quelqu'un en lui montrant le chemin.
  senses:
    - text: conduire, mener
      quotation:
        text: Ducunt volentem fata, nolentem trahunt.
        author: Sénèque
        passage: Lettres à Lucilius, 107.11
        translation: Les destins conduisent celui qui consent, ils traînent celui qui refuse.
    - tirer, tracer
    - estimer, considérer comme
    - épouser (uxorem ducere)
  etymology: D'une racine indo-européenne signifiant « tirer ».
  descendants: [conduire, produire, aqueduc, ductile]
  related: [dux, adduco, deduco]

- headword: miser
  rank: 179
  partOfSpeech: adjective
  morphology: { model: pulcher, comparative: miserior, superlative: miserrimus }
  child: Très malheureux, au point de faire pitié.
  senses:
    - text: malheureux, misérable
      quotation:
        text: Non ignara mali, miseris succurrere disco.
        author: Virgile
        passage: Énéide, 1.630
        translation: Connaissant le malheur, j'apprends à secourir les malheureux.
    - lamentable, pitoyable (en parlant de choses)
  etymology: Origine incertaine.
  descendants: [misère, misérable, miséricorde]
  related: [miseria, infelix, beatus]

- headword: oculus
  rank: 180
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: L'œil, qui sert à voir.
  senses:
    - text: œil
      quotation:
        text: Pleraque ante oculos posita transimus.
        author: Sénèque
        passage: Lettres à Lucilius, 94.25
        translation: Nous passons à côté de la plupart des choses placées sous nos yeux.
    - vue, regard
    - bourgeon
  etymology: De la racine indo-européenne de la vue, celle du grec ὄψις.
  etymons: [ὄψις]
  descendants: [œil, oculaire, oculiste, monocle]
  related: [video, lumen, auris]

- headword: soleo
  rank: 181
  partOfSpeech: verb
  morphology: { model: moneo, supine: solit, isSemiDeponent: true }
  child: Faire souvent la même chose, par habitude.
  senses:
    - text: avoir l'habitude de, avoir coutume de
      labels: [+ infinitif]
      quotation:
        text: Solent mendaces luere poenas malefici.
        author: Phèdre
        passage: Fables, 1.17.1
        translation: Les menteurs ont coutume de payer leurs méfaits.
    - "être habituel (ut solet : comme d'ordinaire)"
  etymology: Origine incertaine.
  descendants: [insolite]
  related: [mos, consuetudo, solitus]

- headword: amor
  rank: 182
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: amor }
  child: Ce que l'on ressent quand on aime très fort.
  senses:
    - text: amour, affection
      quotation:
        text: Philosophia sapientiae amor est et adfectatio.
        author: Sénèque
        passage: Lettres à Lucilius, 89.4
        translation: La philosophie est l'amour et la recherche de la sagesse.
    - passion, vif désir
    - Amour (le dieu Cupidon)
  etymology: De amo, « aimer ».
  etymons: [amo]
  descendants: [amour, amoureux]
  related: [amo, amicitia, odium]

- headword: reddo
  rank: 183
  partOfSpeech: verb
  morphology: { model: lego, perfect: reddid, supine: reddit }
  child: Rendre ce que l'on a reçu ou emprunté.
  senses:
    - text: rendre, restituer
      quotation:
        text: Captivorum circiter viginti milia Aeduis Arvernisque reddit.
        author: César
        passage: Guerre des Gaules, 7.90.3
        translation: Il rend aux Éduens et aux Arvernes environ vingt mille prisonniers.
    - payer, remettre, accorder
    - text: faire devenir
      labels: [+ attribut]
    - traduire, reproduire
  etymology: De red-, « en retour », et do, « donner ».
  etymons: [do]
  descendants: [rendre, reddition, rente]
  related: [do, refero, restituo]

- headword: mens
  rank: 184
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: civis, stem: ment }
  child: L'esprit, avec lequel on pense et on comprend.
  senses:
    - text: esprit, intelligence
      quotation:
        text: Mens sana in corpore sano.
        author: Juvénal
        passage: Satires, 10.356
        translation: Un esprit sain dans un corps sain.
    - pensée, intention
    - état d'âme, courage
  etymology: De la racine indo-européenne men-, « penser », celle de memini.
  etymons: [memini]
  descendants: [mental, mentalité, démence]
  related: [animus, ratio, memini]

- headword: bene
  rank: 185
  partOfSpeech: adverb
  morphology: { comparative: melius, superlative: optime }
  child: Bien, comme il faut.
  senses:
    - bien, comme il faut
    - heureusement, avec succès
    - très, tout à fait (devant un adjectif ou un adverbe)
  etymology: Adverbe de bonus.
  etymons: [bonus]
  descendants: [bien, bénir, bénévole]
  related: [male, bonus, beneficium]

- headword: deinde
  rank: 186
  partOfSpeech: adverb
  morphology: { variants: [dein] }
  child: Ensuite, juste après.
  senses:
    - ensuite, puis
    - en second lieu (dans une énumération)
  etymology: De de et inde, « à partir de là ».
  etymons: [de, inde]
  related: [primum, postea, tum]

- headword: voco
  rank: 187
  partOfSpeech: verb
  morphology: { model: amo }
  child: Appeler quelqu'un pour le faire venir.
  senses:
    - text: appeler, convoquer
      quotation:
        text: Itaque quocumque ducit ac vocat, venio.
        author: Sénèque
        passage: Lettres à Lucilius, 76.29
        translation: Aussi, partout où il me mène et m'appelle, je viens.
    - nommer
    - inviter
  etymology: De la même racine que vox, « voix ».
  etymons: [vox]
  descendants: [vocation, convoquer, vocabulaire, évoquer]
  related: [vox, appello, revoco]

- headword: os
  rank: 188
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: or }
  child: La bouche, qui sert à parler et à manger.
  senses:
    - text: bouche, gueule
      quotation:
        text: Narrantis coniunx pendet ab ore viri.
        author: Ovide
        passage: Héroïdes, 1.30
        translation: L'épouse est suspendue à la bouche de son mari qui raconte.
    - visage, air
    - ouverture, entrée, embouchure
  etymology: Nom indo-européen de la bouche.
  descendants: [oral, orifice, orée]
  related: [vultus, facies, lingua]

- headword: longus
  rank: 189
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: longior, superlative: longissimus }
  child: Long, comme le cou de la girafe.
  senses:
    - long, étendu
    - text: durable, de longue durée
      quotation:
        text: Post longum intervallum Pompeios tuos vidi.
        author: Sénèque
        passage: Lettres à Lucilius, 70.1
        translation: Après un long intervalle, j'ai revu ta chère Pompéi.
  etymology: Adjectif indo-européen, apparenté à l'allemand lang.
  descendants: [long, longueur, allonger, longitude]
  related: [longe, brevis, longitudo]

- headword: superus
  rank: 190
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus, comparative: superior, superlative: supremus }
  child: Qui se trouve en haut.
  senses:
    - d'en haut, supérieur
    - text: plus haut, précédent
      labels: [au comparatif]
      quotation:
        text: Etiamnunc est aliquid superius quam corpus.
        author: Sénèque
        passage: Lettres à Lucilius, 58.11
        translation: Il y a encore quelque chose de plus haut que le corps.
    - text: dieux du ciel (superi)
      labels: [au pluriel]
  etymology: De super, « au-dessus ».
  etymons: [super]
  descendants: [supérieur, suprême]
  related: [super, summus, inferus]

- headword: parum
  rank: 191
  partOfSpeech: adverb
  morphology: { comparative: minus, superlative: minime }
  child: Trop peu, pas assez.
  senses:
    - trop peu, pas assez
    - peu, guère
  etymology: De la famille de parvus, « petit ».
  etymons: [parvus]
  related: [satis, nimis, minus]

- headword: nox
  rank: 192
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: noct }
  child: La nuit, quand le soleil est couché.
  senses:
    - text: nuit
      quotation:
        text: Pompeius sub noctem naves solvit.
        author: César
        passage: Guerre civile, 1.28.3
        translation: Pompée leva l'ancre à la tombée de la nuit.
    - obscurité, ténèbres
    - text: mort
      labels: [poétique]
  etymology: Nom indo-européen de la nuit, comme le grec νύξ.
  etymons: [νύξ]
  descendants: [nuit, nocturne, équinoxe, noctambule]
  related: [dies, nocturnus, tenebrae]

- headword: caput
  rank: 193
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: capit }
  child: La tête, tout en haut du corps.
  senses:
    - text: tête
      quotation:
        text: Ut dolorem capitis levares, sanguinem saepe misisti.
        author: Sénèque
        passage: Lettres à Lucilius, 70.16
        translation: Pour soulager un mal de tête, tu as souvent pratiqué la saignée.
    - "personne, vie (capitis damnare : condamner à mort)"
    - sommet, extrémité, source
    - capitale, point essentiel
  etymology: Mot hérité, apparenté à l'allemand Haupt, « tête ».
  descendants: [chef, capitale, capitaine, décapiter]
  related: [praeceps, collum, frons]

- headword: mare
  rank: 194
  partOfSpeech: noun
  gender: neuter
  morphology: { model: mare, stem: mar, forms: { ablative singular: mari/mare } }
  child: La mer, immense et salée.
  senses:
    - text: "mer (terra marique : sur terre et sur mer)"
      quotation:
        text: Certatim socii feriunt mare et aequora verrunt.
        author: Virgile
        passage: Énéide, 5.778
        translation: À l'envi, les compagnons frappent la mer et balaient les flots.
    - eau de mer
  etymology: Mot hérité, apparenté à l'allemand Meer et au breton mor.
  descendants: [mer, marin, maritime, marée]
  related: [aequor, pontus, unda]

- headword: consul
  rank: 195
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: consul, stem: consul }
  child: L'un des deux chefs de Rome, élus pour un an.
  senses:
    - text: consul
      quotation:
        text: Exire ex urbe iubet consul hostem.
        author: Cicéron
        passage: Catilinaires, 1.13
        translation: Le consul ordonne à un ennemi de sortir de la ville.
  etymology: De la famille de consulo, « délibérer, consulter ».
  etymons: [consulo]
  descendants: [consul, consulat, consulaire]
  related: [consulatus, praetor, senatus]

- headword: judicium
  rank: 196
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Ce que décide le juge à la fin d'un procès.
  senses:
    - jugement, sentence
    - text: procès, tribunal
      quotation:
        text: Non nulli iudicium veriti profugerunt.
        author: César
        passage: Guerre des Gaules, 6.44.3
        translation: Quelques-uns, craignant un procès, prirent la fuite.
    - opinion, discernement, goût
  etymology: De judex, « juge ».
  etymons: [judex]
  descendants: [judiciaire, judicieux, préjudice]
  related: [judex, judico, sententia]

- headword: tantus
  rank: 197
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus }
  child: Si grand que l'on en est étonné.
  senses:
    - text: si grand, si important
      quotation:
        text: Tanta vis est et loci et temporis.
        author: Cicéron
        passage: Des devoirs, 1.144
        translation: Si grande est l'influence du lieu et du moment.
    - "aussi grand (tantus… quantus : aussi grand que)"
  etymology: De tam, « autant ».
  etymons: [tam]
  descendants: [tant]
  related: [quantus, tantum, talis]

- headword: satis
  rank: 198
  partOfSpeech: adverb
  morphology: { comparative: satius, variants: [sat] }
  child: Assez, autant qu'il en faut.
  senses:
    - assez, suffisamment
    - passablement, assez bien
  etymology: D'une racine signifiant « rassasier », celle de satur.
  etymons: [satur]
  descendants: [assez, satisfaire, satiété]
  related: [parum, nimis, satio]

- headword: honor
  rank: 199
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: consul, stem: honor, forms: { nominative singular: honor/honos } }
  child: Le respect que l'on montre à quelqu'un que l'on admire.
  senses:
    - text: honneur, hommage, considération
      quotation:
        text: Nihil horum honor est, sed honoris insigne.
        author: Sénèque
        passage: Des bienfaits, 1.5.6
        translation: Rien de cela n'est l'honneur, ce n'en est que la marque.
    - magistrature, charge publique
  etymology: De la forme plus ancienne honos, d'origine inconnue.
  descendants: [honneur, honorer, honorable, honorifique]
  related: [honestus, gloria, dignitas]

- headword: vero
  rank: 200
  partOfSpeech: adverb
  child: "Mais, ou bien : vraiment."
  senses:
    - text: mais, quant à
      labels: [après un mot]
    - vraiment, en vérité
    - oui, certainement (dans une réponse)
  etymology: Ablatif neutre de verus, « vrai », employé comme adverbe.
  etymons: [verus]
  related: [verum, autem, sed]
