- headword: nam
  rank: 59
  partOfSpeech: conjunction
  child: En effet, pour commencer une explication.
  senses:
    - text: car, en effet
      labels: [en tête de phrase]
    - donc (pour renforcer une question)
  etymology: Ancienne particule d'affirmation, apparentée à enim.
  etymons: [enim]
  related: [namque, enim, quisnam]

- headword: natura
  rank: 109
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: "La nature : tout ce qui existe sans avoir été fabriqué."
  senses:
    - text: nature, ordre du monde
      quotation:
        text: Hominibus prodesse natura me iubet.
        author: Sénèque
        passage: De la vie heureuse, 24.3
        translation: La nature m'ordonne d'être utile aux hommes.
    - caractère, tempérament
    - configuration (d'un lieu)
  etymology: "De natus, participe de nascor : ce que l'on est de naissance."
  etymons: [nascor]
  descendants: [nature, naturel, naturaliste]
  related: [nascor, naturalis, natio]

- headword: ne
  rank: 50
  partOfSpeech: conjunction
  child: Pour que… ne… pas, quand on veut éviter quelque chose.
  senses:
    - text: pour que… ne… pas, de peur que
      labels: [+ subjonctif]
    - ne… pas (dans une défense)
    - text: que (après un verbe de crainte)
      labels: [+ subjonctif]
    - pas même (ne… quidem)
  etymology: Forme longue de la négation indo-européenne, présente aussi dans non et nemo.
  etymons: [non, nemo]
  related: [ut, non]

- headword: nec
  rank: 21
  partOfSpeech: conjunction
  principalParts: ou neque
  morphology: { variants: [neque] }
  child: Et… ne… pas, pour ajouter une chose qui n'arrive pas.
  senses:
    - et… ne… pas
    - text: ni
      labels: [répété]
  etymology: Forme abrégée de neque, fait de la négation ne et de -que, « et ».
  descendants: [ni]
  related: [non, nego]

- headword: nemo
  rank: 60
  partOfSpeech: pronoun
  morphology: { model: nemo }
  child: "Personne : pas un seul être humain."
  senses:
    - personne, nul
  etymology: "De la négation ne et de hemo, forme ancienne de homo : « pas un homme »."
  etymons: [homo]
  related: [nihil, nullus, quisquam]

- headword: nihil
  rank: 62
  partOfSpeech: pronoun
  principalParts: ou nil
  morphology: { variants: [nil] }
  child: "Rien : pas la moindre chose."
  senses:
    - rien
    - text: en rien, nullement
      labels: [adverbe]
  etymology: De la négation ne et de hilum, « un brin, un rien ».
  etymons: [hilum]
  descendants: [annihiler, nihilisme]
  related: [nemo, nullus, nihilum]

- headword: nisi
  rank: 82
  partOfSpeech: conjunction
  child: Sauf si, comme dans « je sors, sauf s'il pleut ».
  senses:
    - si… ne… pas, à moins que
    - text: sauf, excepté
      labels: [après une négation]
  etymology: De la négation ne et de si.
  etymons: [si]
  related: [si, ni, praeter]

- headword: nomen
  rank: 96
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: nomin }
  child: Le nom que porte une personne ou une chose.
  senses:
    - text: nom
      quotation:
        text: Ipso enim nomine fatetur quid amet.
        author: Sénèque
        passage: Lettres à Lucilius, 89.4
        translation: Par son nom même, elle avoue ce qu'elle aime.
    - renom, réputation
    - titre, prétexte
  etymology: Mot indo-européen, le même que le grec ὄνομα.
  etymons: [ὄνομα]
  descendants: [nom, nommer, prénom, nominal, nomenclature]
  related: [nomino, cognomen, praenomen]

- headword: non
  rank: 5
  partOfSpeech: adverb
  child: "Ne… pas : le mot pour dire le contraire de oui."
  senses:
    - ne… pas
    - non (dans une réponse)
  etymology: "De l'ancien noenum, formé de la négation ne et de unus : « pas un »."
  etymons: [unus]
  descendants: [non, ne]
  related: [nondum, nonne, nonnullus, haud]

- headword: nos
  rank: 48
  partOfSpeech: pronoun
  morphology: { model: nos, variants: [nobiscum, nosmet] }
  child: "Nous : moi et ceux qui sont avec moi."
  senses:
    - nous
    - je (pluriel de modestie)
  etymology: Pronom indo-européen, sur lequel est formé noster.
  etymons: [noster]
  descendants: [nous]
  related: [noster, ego, vos]

- headword: noster
  rank: 55
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: nostr }
  child: "Notre : ce qui est à nous."
  senses:
    - text: notre, nôtre
      quotation:
        text: Quo usque tandem abutere, Catilina, patientia nostra?
        author: Cicéron
        passage: Catilinaires, 1.1
        translation: Jusqu'à quand enfin, Catilina, abuseras-tu de notre patience ?
    - text: les nôtres, nos soldats
      labels: [au masculin pluriel]
  etymology: De nos, avec un suffixe qui oppose deux groupes.
  etymons: [nos]
  descendants: [notre, nôtre]
  related: [nos, vester, meus]

- headword: novus
  rank: 146
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: novissimus }
  child: Nouveau, tout neuf.
  senses:
    - text: nouveau, neuf
      quotation:
        text: Iam nova progenies caelo demittitur alto.
        author: Virgile
        passage: Bucoliques, 4.7
        translation: Déjà une génération nouvelle descend du haut du ciel.
    - étrange, inouï
    - text: dernier
      labels: [au superlatif]
    - révolution (res novae)
  etymology: Mot indo-européen, le même que le grec νέος.
  etymons: [νέος]
  descendants: [nouveau, neuf, rénover, novice, innover]
  related: [novitas, renovo, vetus]

- headword: nullus
  rank: 54
  partOfSpeech: adjective
  morphology: { model: solus, stem: "null" }
  child: "Aucun : pas un seul."
  senses:
    - text: aucun, nul
      quotation:
        text: Multas enim civitates incendium vexavit, nullam abstulit.
        author: Sénèque
        passage: Lettres à Lucilius, 91.1
        translation: L'incendie a ravagé bien des cités, il n'en a fait disparaître aucune.
    - sans valeur, insignifiant
  etymology: De la négation ne et de ullus, « quelque ».
  etymons: [ullus]
  descendants: [nul, annuler, nullité]
  related: [ullus, nemo, nihil, nonnullus]

- headword: nunc
  rank: 56
  partOfSpeech: adverb
  child: Maintenant, en ce moment.
  senses:
    - maintenant, à présent
    - mais en réalité
  etymology: Apparenté au grec νῦν, « maintenant ».
  etymons: [νῦν]
  related: [tunc, jam, hodie]

- headword: omnis
  rank: 31
  partOfSpeech: adjective
  morphology: { model: fortis }
  child: Tout, sans rien laisser de côté.
  senses:
    - tout, chaque
    - text: tous, tout le monde
      labels: [au pluriel]
    - text: toutes choses (omnia)
      labels: [au neutre pluriel]
      quotation:
        text: Omnia vincit Amor.
        author: Virgile
        passage: Bucoliques, 10.69
        translation: L'Amour triomphe de tout.
  etymology: "Origine incertaine. Le français omnibus est son datif pluriel : une voiture « pour tous »."
  descendants: [omnivore, omnibus, omniprésent, omniscient]
  related: [omnino, totus, cunctus]

- headword: pars
  rank: 57
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: part }
  child: Une part, un morceau de quelque chose.
  senses:
    - partie, part
    - text: côté, direction
      quotation:
        text: Pugnatur una omnibus in partibus.
        author: César
        passage: Guerre des Gaules, 7.67.2
        translation: On se bat de tous les côtés à la fois.
    - text: parti politique
      labels: [au pluriel]
    - text: rôle d'un acteur
      labels: [au pluriel]
  etymology: Sans doute de la même famille que portio, « portion ».
  etymons: [portio]
  descendants: [part, partager, partiel, particule, participer]
  related: [partim, particeps, portio]

- headword: parvus
  rank: 147
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: minor, superlative: minimus }
  child: Petit, comme une fourmi.
  senses:
    - text: petit
      quotation:
        text: Si parva licet componere magnis.
        author: Virgile
        passage: Géorgiques, 4.176
        translation: S'il est permis de comparer les petites choses aux grandes.
    - faible, de peu d'importance
    - jeune, en bas âge
  etymology: Apparenté à paucus. Son comparatif minor et son superlatif minimus, d'une autre racine, sont seuls passés en français.
  etymons: [paucus]
  descendants: [minimum, mineur, moindre]
  related: [parum, minus, magnus]

- headword: pater
  rank: 85
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: patr }
  child: Le père, le papa.
  senses:
    - text: père
      quotation:
        text: Patri eius datum est et fratri.
        author: Sénèque
        passage: Des bienfaits, 4.31.2
        translation: C'est à son père et à son frère que cela fut accordé.
    - text: sénateurs
      labels: [au pluriel]
    - text: ancêtres
      labels: [au pluriel]
  etymology: Nom indo-européen du chef de famille, le même que le grec πατήρ.
  etymons: [πατήρ]
  descendants: [père, paternel, patrie, patron, patrimoine]
  related: [patria, patrius, patronus, mater]

- headword: per
  rank: 37
  partOfSpeech: preposition
  child: À travers, comme dans « à travers la forêt ».
  senses:
    - text: à travers, par
      labels: [+ accusatif]
    - text: pendant
      labels: [+ accusatif]
    - text: au moyen de, grâce à
      labels: [+ accusatif]
    - text: au nom de (dans un serment)
      labels: [+ accusatif]
  etymology: Apparenté au grec περί, « autour de ».
  etymons: [περί]
  descendants: [par]
  related: [pervenio, perficio, trans]

- headword: persuadeo
  rank: 1581
  partOfSpeech: verb
  morphology: { model: moneo, perfect: persuas, supine: persuas, passive: impersonal }
  child: Décider quelqu'un à faire quelque chose, en lui parlant.
  senses:
    - text: persuader (de), décider (à)
      labels: [+ datif, + ut et le subjonctif]
      quotation:
        text: Civitati persuasit ut de finibus suis cum omnibus copiis exirent.
        author: César
        passage: Guerre des Gaules, 1.2.1
        translation: Il persuada ses concitoyens de sortir de leur territoire avec toutes leurs forces.
    - text: convaincre (que)
      labels: [+ datif, + proposition infinitive]
  etymology: De per, « jusqu'au bout », et de suadeo, « conseiller ».
  etymons: [per, suadeo]
  descendants: [persuader, persuasion, persuasif]
  related: [suadeo, dissuadeo, suavis]

- headword: peto
  rank: 101
  minLevel: 2
  partOfSpeech: verb
  morphology: { model: lego, perfect: petīv, supine: petīt }
  child: Demander quelque chose que l'on veut avoir.
  senses:
    - text: demander, chercher à obtenir
      labels: [+ ab et l'ablatif]
      quotation:
        text: Nullum beneficium dabo, quod turpiter peterem.
        author: Sénèque
        passage: Des bienfaits, 2.15.2
        translation: Je n'accorderai aucun bienfait que j'aurais honte de demander.
    - gagner (un lieu), se diriger vers
    - attaquer, viser
    - briguer (une magistrature)
  etymology: D'une racine signifiant « s'élancer », celle du grec πέτομαι, « voler ».
  etymons: [πέτομαι]
  descendants: [pétition, appétit, compétition, répéter]
  related: [appeto, repeto, impetus, rogo]

- headword: pono
  rank: 135
  partOfSpeech: verb
  morphology: { model: lego, perfect: posu, supine: posit }
  child: Poser un objet quelque part.
  senses:
    - poser, placer
    - text: établir, installer
      quotation:
        text: Caesar quoque in proximo colle castra ponit.
        author: César
        passage: Guerre civile, 1.65.5
        translation: César, lui aussi, établit son camp sur la colline voisine.
    - déposer, quitter
  etymology: D'un ancien préfixe po- et de sino, « laisser ».
  etymons: [sino]
  descendants: [position, pondre, poste, positif]
  related: [compono, impono, propono, depono]

- headword: populus
  rank: 87
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: "Le peuple : tous les habitants d'un pays."
  senses:
    - text: peuple, ensemble des citoyens
      quotation:
        text: Res publica res populi.
        author: Cicéron
        passage: La République, 1.39
        translation: La république est la chose du peuple.
    - nation
    - foule, public
  etymology: De l'ancien poplos, qui désignait peut-être le peuple en armes.
  descendants: [peuple, populaire, population]
  related: [publicus, popularis, plebs, gens]

- headword: possum
  rank: 16
  partOfSpeech: verb
  morphology: { model: possum, perfect: potu }
  child: "Pouvoir : être capable de faire quelque chose."
  senses:
    - text: pouvoir, être capable de
      labels: [+ infinitif]
      quotation:
        text: Non omnia possumus omnes.
        author: Virgile
        passage: Bucoliques, 8.63
        translation: Nous ne pouvons pas tous tout faire.
    - avoir du pouvoir, de l'influence
  etymology: De potis, « capable », et de sum.
  etymons: [potis, sum]
  descendants: [pouvoir, possible, puissant]
  related: [potens, potestas, potentia]

- headword: primus
  rank: 105
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Le premier, celui qui passe avant tous les autres.
  senses:
    - text: premier
      quotation:
        text: Hi sunt extra provinciam trans Rhodanum primi.
        author: César
        passage: Guerre des Gaules, 1.10.4
        translation: C'est le premier peuple hors de la province, au-delà du Rhône.
    - principal, le plus important
    - le début de (prima luce, au point du jour)
  etymology: Superlatif formé sur le même radical que prior, « qui est en avant ».
  etymons: [prior]
  descendants: [premier, primaire, printemps, primitif]
  related: [prior, primum, princeps]

- headword: pro
  rank: 92
  partOfSpeech: preposition
  child: Pour, quand on agit en faveur de quelqu'un.
  senses:
    - text: pour, en faveur de
      labels: [+ ablatif]
      quotation:
        text: Dulce et decorum est pro patria mori.
        author: Horace
        passage: Odes, 3.2.13
        translation: Il est doux et beau de mourir pour sa patrie.
    - text: à la place de, en échange de
      labels: [+ ablatif]
    - text: devant
      labels: [+ ablatif]
    - text: en proportion de
      labels: [+ ablatif]
  etymology: Apparenté au grec πρό, « devant ».
  etymons: [πρό]
  descendants: [pour, prorata]
  related: [prosum, procedo, prae]

- headword: publicus
  rank: 145
  minLevel: 2
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui est à tout le monde, comme une place ou un jardin.
  senses:
    - text: public, de l'État
      quotation:
        text: Referunt consules de re publica infinite.
        author: César
        passage: Guerre civile, 1.1.2
        translation: Les consuls ouvrent un débat général sur les affaires publiques.
    - commun, ordinaire
  etymology: De l'ancien poplicus, dérivé de populus.
  etymons: [populus]
  descendants: [public, publier, république, publicité]
  related: [populus, respublica, privatus]

- headword: puto
  rank: 86
  minLevel: 2
  partOfSpeech: verb
  morphology: { model: amo }
  child: Penser, croire que quelque chose est vrai.
  senses:
    - text: penser, croire
      labels: [+ proposition infinitive]
      quotation:
        text: Ego vero nusquam esse illos puto.
        author: Cicéron
        passage: Tusculanes, 1.11
        translation: Pour moi, je pense qu'ils ne sont nulle part.
    - estimer, évaluer
    - tailler, élaguer
  etymology: Le sens va de « nettoyer, élaguer » à « apurer un compte », puis à « juger ». Compter vient de son composé computo.
  etymons: [computo]
  descendants: [réputation, compter, député, amputer]
  related: [computo, disputo, existimo, arbitror]

- headword: quaero
  rank: 106
  partOfSpeech: verb
  morphology: { model: lego, perfect: quaesīv, supine: quaesīt }
  child: Chercher ce que l'on veut trouver.
  senses:
    - text: chercher, rechercher
      quotation:
        text: Summum bonum extrinsecus instrumenta non quaerit.
        author: Sénèque
        passage: Lettres à Lucilius, 9.15
        translation: Le souverain bien ne cherche pas ses moyens au-dehors.
    - text: demander, questionner
      labels: [+ ab ou ex et l'ablatif]
    - enquêter
    - acquérir
  etymology: Origine incertaine. Il a donné l'ancien français querre, refait en quérir.
  descendants: [question, quête, enquête, conquérir, quérir]
  related: [quaestio, quaestor, requiro, quaeso]

- headword: quam
  rank: 28
  partOfSpeech: adverb
  child: Que, comme dans « plus grand que moi ».
  senses:
    - que (dans une comparaison)
    - text: combien, comme
      labels: [exclamatif]
    - text: le plus… possible
      labels: [+ superlatif]
  etymology: Ancien accusatif féminin du relatif qui.
  etymons: [qui]
  related: [tam, quamquam, quamvis, postquam]

- headword: qui
  rank: 3
  partOfSpeech: pronoun
  morphology: { model: qui }
  child: Qui, que, comme dans « le chat qui dort ».
  senses:
    - text: qui, que, lequel
      labels: [relatif]
    - text: quel ?
      labels: [adjectif interrogatif]
    - text: et celui-ci, or celui-ci
      labels: [relatif de liaison]
  etymology: Du même thème indo-européen que l'interrogatif quis.
  etymons: [quis]
  descendants: [qui, quorum]
  related: [quis, quidam, quicumque]

- headword: quia
  rank: 111
  partOfSpeech: conjunction
  child: Parce que, pour répondre à « pourquoi ? ».
  senses:
    - text: parce que
      labels: [+ indicatif]
  etymology: Ancien neutre pluriel de quis.
  etymons: [quis]
  related: [quod, quoniam, cur]

- headword: quidam
  rank: 95
  partOfSpeech: pronoun
  morphology: { model: quidam, suffix: dam }
  child: Quelqu'un que l'on connaît, mais dont on ne dit pas le nom.
  senses:
    - un certain, quelqu'un
    - une sorte de
    - text: quelques-uns
      labels: [au pluriel]
  etymology: De qui et de la particule -dam.
  etymons: [qui]
  descendants: [quidam]
  related: [aliquis, quondam]

- headword: quidem
  rank: 51
  partOfSpeech: adverb
  child: "C'est vrai, bien sûr : un mot pour insister."
  senses:
    - certes, à la vérité
    - du moins
    - pas même (ne… quidem)
  etymology: Formation incertaine, sans doute sur le thème de quis.
  etymons: [quis]
  related: [equidem, certe]

- headword: quis
  rank: 11
  partOfSpeech: pronoun
  morphology: { model: quis }
  child: Qui ? Le mot pour demander de quelle personne on parle.
  senses:
    - qui, quoi, quel (dans une question)
    - text: quelqu'un, quelque chose
      labels: [après si ou ne]
  etymology: Interrogatif indo-européen, le même que le grec τίς.
  etymons: [τίς]
  descendants: [quoi, quiproquo]
  related: [qui, aliquis, quisque, quisquam]

- headword: quisque
  rank: 125
  partOfSpeech: pronoun
  morphology: { model: quisque, suffix: que }
  child: Chacun, l'un après l'autre.
  senses:
    - chacun, chaque
    - text: tous les plus…
      labels: [après un superlatif]
  etymology: De quis et de la particule -que, qui généralise.
  etymons: [quis]
  related: [quis, uterque, unusquisque]

- headword: quod
  rank: 43
  partOfSpeech: conjunction
  child: Parce que, pour donner une raison.
  senses:
    - parce que
    - le fait que, quant au fait que
  etymology: Neutre du relatif qui, devenu conjonction.
  etymons: [qui]
  related: [quia, quoniam, propterea]

- headword: quoque
  rank: 76
  partOfSpeech: adverb
  child: Aussi, comme dans « moi aussi ».
  senses:
    - text: aussi, également
      labels: [après le mot qu'il souligne]
  etymology: Le second élément est la particule -que, « et ».
  related: [etiam, item]

- headword: ratio
  rank: 128
  minLevel: 2
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: ration }
  child: "La raison : ce qui nous permet de réfléchir."
  senses:
    - text: raison, raisonnement
      quotation:
        text: Sunt enim rationis et orationis expertes.
        author: Cicéron
        passage: Des devoirs, 1.50
        translation: Car elles sont privées de raison et de parole.
    - méthode, moyen, manière
    - calcul, compte
    - doctrine, théorie
  etymology: De ratus, participe de reor, « compter, penser ».
  etymons: [reor]
  descendants: [raison, ration, rationnel, ratio]
  related: [reor, mens, consilium]

- headword: relinquo
  rank: 142
  minLevel: 2
  partOfSpeech: verb
  morphology: { model: lego, perfect: reliqu, supine: relict }
  child: Laisser quelque chose derrière soi.
  senses:
    - text: laisser
      quotation:
        text: Nos eam rem in medio relinquemus.
        author: Salluste
        passage: Conjuration de Catilina, 19
        translation: Pour nous, nous laisserons la question en suspens.
    - quitter, abandonner
    - léguer
  etymology: De re- et de linquo, « laisser », apparenté au grec λείπω.
  etymons: [linquo, λείπω]
  descendants: [relique, reliquat, déréliction]
  related: [reliquus, linquo, desero]

- headword: res
  rank: 18
  partOfSpeech: noun
  gender: feminine
  morphology: { model: res }
  child: Une chose, n'importe laquelle.
  senses:
    - text: chose, affaire
      quotation:
        text: Felix qui potuit rerum cognoscere causas.
        author: Virgile
        passage: Géorgiques, 2.490
        translation: Heureux celui qui a pu connaître les causes des choses.
    - fait, réalité, événement
    - biens, fortune
    - État (res publica)
    - text: situation, circonstances
      labels: [au pluriel]
  etymology: Le sens premier est « bien, possession ». L'accusatif rem a donné rien, qui voulait d'abord dire « quelque chose ».
  descendants: [réel, rien, république, rébus]
  related: [respublica, quare, causa]

- headword: rex
  rank: 103
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: reg }
  child: Le roi, qui commande tout un pays.
  senses:
    - text: roi, souverain
      quotation:
        text: Rex ab suis appellatur.
        author: César
        passage: Guerre des Gaules, 7.4.5
        translation: Il est proclamé roi par les siens.
    - text: tyran, maître absolu
      labels: [péjoratif]
    - text: famille royale, les grands
      labels: [au pluriel]
  etymology: De la racine de rego, « diriger ». Le gaulois -rix, dans Vercingétorix, est le même mot.
  etymons: [rego]
  descendants: [roi, royal, régicide, régalien]
  related: [regina, regnum, regius, rego]

- headword: Romanus
  rank: 115
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: "Romain : qui vient de la ville de Rome."
  senses:
    - text: romain, de Rome
      quotation:
        text: Catoni populus Romanus praeturam negavit.
        author: Sénèque
        passage: Des bienfaits, 5.17.2
        translation: Le peuple romain refusa la préture à Caton.
    - text: les Romains
      labels: [au masculin pluriel]
  etymology: De Roma, avec le suffixe d'appartenance -anus.
  etymons: [Roma]
  descendants: [romain, roman, romance]
  related: [Roma, Latinus]

- headword: rosa
  rank: 2943
  minLevel: 1
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La rose, une fleur qui sent bon et qui a des épines.
  senses:
    - text: rose (la fleur)
      quotation:
        text: Urticae proxima saepe rosa est.
        author: Ovide
        passage: Remèdes à l'amour, 46
        translation: La rose est souvent toute proche de l'ortie.
    - rosier
    - couronne de roses
  etymology: Emprunt ancien à une langue de la Méditerranée, apparenté au grec ῥόδον.
  etymons: [ῥόδον]
  descendants: [rose, rosier, rosace, rosaire]
  related: [roseus, rosarium, flos]

- headword: saepe
  rank: 121
  partOfSpeech: adverb
  morphology: { comparative: saepius, superlative: saepissimē }
  child: Souvent, de nombreuses fois.
  senses:
    - souvent, fréquemment
  etymology: Sans doute le neutre d'un ancien adjectif signifiant « serré », apparenté à saepes, « haie ».
  etymons: [saepes]
  related: [semper, numquam, interdum]

- headword: scio
  rank: 119
  partOfSpeech: verb
  morphology: { model: audio, perfect: scīv, supine: scīt, forms: { imperative present active second singular: scītō, imperative present active second plural: scītōte } }
  child: Savoir quelque chose que l'on a appris.
  senses:
    - text: savoir
      quotation:
        text: Quid enim legati egerint nondum scimus.
        author: Cicéron
        passage: Philippiques, 7.26
        translation: Nous ne savons pas encore ce qu'ont fait les ambassadeurs.
    - text: être capable de, s'entendre à
      labels: [+ infinitif]
  etymology: Le sens premier était peut-être « trancher, décider ». Le français savoir vient de sapio.
  etymons: [sapio]
  descendants: [science, conscience, sciemment, escient]
  related: [scientia, nescio, conscius]

- headword: se
  rank: 20
  partOfSpeech: pronoun
  morphology: { model: se, variants: [secum, semet] }
  child: Se, soi, comme dans « il se lave ».
  senses:
    - text: se, soi
      labels: [réfléchi]
    - text: lui, elle, eux (le sujet de la principale)
      labels: [dans une subordonnée]
  etymology: Réfléchi indo-européen, de la même famille que suus.
  etymons: [suus]
  descendants: [se, soi, suicide]
  related: [suus, ipse]

- headword: sed
  rank: 15
  partOfSpeech: conjunction
  morphology: { variants: [set] }
  child: Mais, comme dans « petit mais costaud ».
  senses:
    - mais
    - text: mais au contraire
      labels: [après une négation]
  etymology: Ancienne particule de séparation, que l'on retrouve dans le préfixe se- de separo.
  etymons: [separo]
  related: [at, autem, tamen]

- headword: semper
  rank: 143
  partOfSpeech: adverb
  child: Toujours, tout le temps.
  senses:
    - toujours, sans cesse
  etymology: "De la racine de semel, « une fois », et de per : « une fois pour toutes »."
  etymons: [semel, per]
  descendants: [sempiternel]
  related: [saepe, numquam, sempiternus]

- headword: senatus
  rank: 131
  minLevel: 2
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: "Le sénat : l'assemblée des hommes importants qui dirigent Rome."
  senses:
    - text: sénat
      quotation:
        text: Senatus haec intellegit, consul videt.
        author: Cicéron
        passage: Catilinaires, 1.2
        translation: Le sénat le sait, le consul le voit.
    - séance du sénat
  etymology: "De senex, « vieillard » : c'est le conseil des anciens."
  etymons: [senex]
  descendants: [sénat, sénateur]
  related: [senator, senex, curia, consul]

- headword: sequor
  rank: 137
  partOfSpeech: verb
  morphology: { model: lego, supine: secūt }
  child: Suivre quelqu'un, marcher derrière lui.
  senses:
    - text: suivre, accompagner
      quotation:
        text: Immo vero honestas utilitatem secuta est.
        author: Cicéron
        passage: Des devoirs, 3.19
        translation: Bien au contraire, l'honnêteté a suivi l'utilité.
    - poursuivre, rechercher
    - se conformer à
    - s'ensuivre, résulter
  etymology: De la même racine que le grec ἕπομαι, « suivre ».
  etymons: [ἕπομαι]
  descendants: [suivre, séquence, conséquence, persécuter]
  related: [consequor, persequor, secundus, socius]

- headword: si
  rank: 14
  partOfSpeech: conjunction
  child: Si, comme dans « si tu veux ».
  senses:
    - text: si (condition réelle)
      labels: [+ indicatif]
    - text: si, à supposer que (condition possible ou irréelle)
      labels: [+ subjonctif]
  etymology: De l'ancien sei, « en ce cas », qui a aussi donné sic.
  etymons: [sic]
  descendants: [si]
  related: [nisi, sive, etsi, quasi]

- headword: sic
  rank: 78
  partOfSpeech: adverb
  child: Comme ceci, de cette manière.
  senses:
    - ainsi, de cette façon
    - de même (ut… sic…)
  etymology: De l'ancien sei, qui a aussi donné si, et de la particule démonstrative -ce.
  etymons: [si]
  descendants: [si, ainsi, sic]
  related: [sicut, ita, tam]

- headword: sine
  rank: 89
  partOfSpeech: preposition
  child: Sans, comme dans « sans bruit ».
  senses:
    - text: sans
      labels: [+ ablatif]
  etymology: D'une ancienne particule indo-européenne marquant la séparation.
  descendants: [sans, sinécure]
  related: [cum#1]

- headword: sum
  rank: 1
  partOfSpeech: verb
  morphology: { model: sum, perfect: fu, variants: [fore, forem, fores, foret, forent, siem, siet] }
  child: Être, comme dans « je suis ».
  senses:
    - text: être
      quotation:
        text: Gallia est omnis divisa in partes tres.
        author: César
        passage: Guerre des Gaules, 1.1.1
        translation: La Gaule, dans son ensemble, est divisée en trois parties.
    - exister, y avoir
    - text: appartenir à
      labels: [+ datif]
  etymology: D'une racine indo-européenne qui se retrouve dans le grec εἰμί. Le parfait fui vient d'une autre racine, celle de fio.
  etymons: [εἰμί, fio]
  descendants: [être, essence, futur]
  related: [possum, absum, adsum, desum, prosum]

- headword: suus
  rank: 24
  partOfSpeech: adjective
  morphology: { model: bonus, forms: { vocative masculine singular: "-" } }
  child: "Son, sa : ce qui est à lui ou à elle."
  senses:
    - text: son, leur (quand le possesseur est le sujet)
      quotation:
        text: Trahit sua quemque voluptas.
        author: Virgile
        passage: Bucoliques, 2.65
        translation: Chacun est entraîné par son plaisir.
    - text: les siens, ses proches
      labels: [au masculin pluriel]
    - text: ses biens
      labels: [au neutre pluriel]
  etymology: Adjectif tiré du thème du réfléchi se.
  etymons: [se]
  descendants: [son, sien]
  related: [se, meus, tuus]

- headword: tamen
  rank: 45
  partOfSpeech: adverb
  child: Pourtant, quand une chose arrive malgré une autre.
  senses:
    - cependant, pourtant
    - du moins
  etymology: Sans doute formé sur tam, « autant ».
  etymons: [tam]
  related: [tametsi, sed, quamquam]

- headword: tempus
  rank: 66
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: tempor }
  child: Le temps qui passe.
  senses:
    - text: temps, moment
      quotation:
        text: Fugit inreparabile tempus.
        author: Virgile
        passage: Géorgiques, 3.284
        translation: Le temps fuit sans retour.
    - occasion, moment favorable
    - text: époque, circonstances
      labels: [au pluriel]
  etymology: Origine discutée. Il désigne d'abord une portion de la durée ; le temps qu'il fait se dit tempestas.
  etymons: [tempestas]
  descendants: [temps, temporaire, contemporain, temporel]
  related: [tempestas, aetas, hora]

- headword: teneo
  rank: 117
  partOfSpeech: verb
  morphology: { model: moneo, perfect: tenu, supine: tent }
  child: Tenir quelque chose sans le lâcher.
  senses:
    - text: tenir
      quotation:
        text: Auribus teneo lupum.
        author: Térence
        passage: Phormion, 506
        translation: Je tiens le loup par les oreilles.
    - occuper, posséder
    - retenir, garder
    - se souvenir (memoria tenere)
  etymology: De la racine de tendo, « tendre », qui est aussi celle du grec τείνω.
  etymons: [tendo, τείνω]
  descendants: [tenir, tenace, contenir, ténor]
  related: [contineo, retineo, sustineo, obtineo]

- headword: terra
  rank: 104
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La terre, le sol sur lequel on marche.
  senses:
    - text: terre, sol
      quotation:
        text: Nec vero terrae ferre omnes omnia possunt.
        author: Virgile
        passage: Géorgiques, 2.109
        translation: Mais toutes les terres ne peuvent pas tout produire.
    - pays, contrée
    - text: le monde (orbis terrarum)
      labels: [au pluriel]
  etymology: Proprement « la sèche », par opposition à la mer ; de la racine de torreo, « dessécher ».
  etymons: [torreo]
  descendants: [terre, terrain, terrestre, territoire, terrasse]
  related: [terrestris, tellus, humus]

- headword: tu
  rank: 12
  partOfSpeech: pronoun
  morphology: { model: tu, variants: [tecum, tute] }
  child: "Toi : la personne à qui l'on parle."
  senses:
    - tu, toi
  etymology: Pronom indo-européen, le même que le grec σύ.
  etymons: [σύ]
  descendants: [tu, te, toi]
  related: [tuus, vos, ego]

- headword: tum
  rank: 81
  partOfSpeech: adverb
  child: Alors, à ce moment-là.
  senses:
    - alors, à ce moment
    - puis, ensuite
    - et surtout (cum… tum…)
  etymology: Tiré d'un ancien démonstratif, comme tam et talis.
  etymons: [tam, talis]
  related: [tunc, cum, deinde]

- headword: tuus
  rank: 44
  partOfSpeech: adjective
  morphology: { model: bonus, forms: { vocative masculine singular: "-" } }
  child: "Ton, ta : ce qui est à toi."
  senses:
    - text: ton, tien
      quotation:
        text: Nam tua res agitur, paries cum proximus ardet.
        author: Horace
        passage: Épîtres, 1.18.84
        translation: Car c'est ton affaire, quand le mur du voisin brûle.
    - text: les tiens, tes proches
      labels: [au masculin pluriel]
  etymology: Adjectif tiré du pronom tu.
  etymons: [tu]
  descendants: [ton, tien]
  related: [tu, meus, vester]

- headword: ubi
  rank: 134
  partOfSpeech: adverb
  child: Où, pour parler de l'endroit où l'on est.
  senses:
    - où (sans mouvement)
    - text: quand, dès que
      labels: [conjonction]
  etymology: Tiré du thème de quis, avec la même finale que ibi.
  etymons: [quis, ibi]
  descendants: [où, ubiquité]
  related: [ibi, ubique, unde, quo]

- headword: unus
  rank: 53
  partOfSpeech: numeral
  morphology: { model: solus, stem: un }
  child: "Un : le premier nombre."
  senses:
    - un, un seul
    - text: seul, unique
      quotation:
        text: Una salus victis nullam sperare salutem.
        author: Virgile
        passage: Énéide, 2.354
        translation: Le seul salut pour les vaincus est de n'espérer aucun salut.
    - un même
  etymology: De l'ancien oinos, apparenté à l'allemand ein et à l'anglais one.
  descendants: [un, unique, unité, union, unir]
  related: [ullus, universus, unicus, primus]

- headword: urbs
  rank: 100
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: urb }
  child: Une ville, avec ses rues et ses murailles.
  senses:
    - text: ville
      quotation:
        text: Urbs antiqua fuit.
        author: Virgile
        passage: Énéide, 1.12
        translation: Il y avait une ville antique.
    - Rome, la Ville par excellence
  etymology: Origine incertaine. Le français ville vient de villa, « ferme ».
  etymons: [villa]
  descendants: [urbain, urbanisme, suburbain]
  related: [urbanus, oppidum, civitas]

- headword: ut
  rank: 10
  partOfSpeech: conjunction
  morphology: { variants: [uti] }
  child: Pour que, quand on explique dans quel but on agit.
  senses:
    - text: pour que, afin que
      labels: [+ subjonctif]
    - text: comme, de même que
      labels: [+ indicatif]
    - text: de sorte que, si bien que
      labels: [+ subjonctif]
    - text: quand, dès que
      labels: [+ indicatif]
    - text: que (après un verbe de volonté ou d'effort)
      labels: [+ subjonctif]
  etymology: Forme abrégée de uti, que conserve utinam.
  etymons: [utinam]
  related: [sicut, velut, utinam, ne]

- headword: vel
  rank: 129
  partOfSpeech: conjunction
  child: Ou, si tu préfères.
  senses:
    - ou, ou si l'on veut
    - text: même
      labels: [adverbe]
  etymology: "Ancienne forme de volo : « si tu veux »."
  etymons: [volo]
  related: [aut, sive, velut]

- headword: venio
  rank: 67
  partOfSpeech: verb
  morphology: { model: audio, perfect: ven, supine: vent, passive: impersonal }
  child: Venir, arriver quelque part.
  senses:
    - text: venir, arriver
      quotation:
        text: Veni, vidi, vici.
        author: Suétone
        passage: Vie de César, 37
        translation: Je suis venu, j'ai vu, j'ai vaincu.
    - text: en venir à, tomber dans
      labels: [+ in et l'accusatif]
  etymology: De la même racine que le grec βαίνω, « marcher ».
  etymons: [βαίνω]
  descendants: [venir, avenir, aventure, événement]
  related: [advenio, invenio, pervenio, convenio]

- headword: verbum
  rank: 127
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un mot que l'on dit ou que l'on écrit.
  senses:
    - text: mot, parole
      quotation:
        text: Semel emissum volat irrevocabile verbum.
        author: Horace
        passage: Épîtres, 1.18.71
        translation: Une fois lâché, le mot s'envole sans qu'on puisse le rappeler.
    - text: discours, vaines paroles
      labels: [au pluriel]
    - text: verbe
      labels: [grammaire]
  etymology: Mot indo-européen, apparenté à l'anglais word et à l'allemand Wort.
  descendants: [verbe, proverbe, verbal, adverbe, verve]
  related: [vox, sermo, proverbium]

- headword: video
  rank: 25
  partOfSpeech: verb
  morphology: { model: moneo, perfect: vid, supine: vis }
  child: Voir avec ses yeux.
  senses:
    - text: voir
      quotation:
        text: Video meliora proboque, deteriora sequor.
        author: Ovide
        passage: Métamorphoses, 7.20
        translation: Je vois le meilleur parti et je l'approuve, mais c'est le pire que je prends.
    - text: sembler, paraître
      labels: [au passif]
    - remarquer, comprendre
    - text: veiller à
      labels: [+ ut ou ne]
  etymology: D'une racine signifiant « voir, savoir », celle du grec οἶδα, « je sais ».
  etymons: [οἶδα]
  descendants: [voir, vision, visible, vidéo, évident]
  related: [visus, provideo, invideo, viso]

- headword: vir
  rank: 72
  partOfSpeech: noun
  gender: masculine
  morphology: { model: ager }
  child: Un homme adulte.
  senses:
    - homme (par opposition à la femme)
    - mari, époux
    - text: héros, homme de cœur
      quotation:
        text: Arma virumque cano.
        author: Virgile
        passage: Énéide, 1.1
        translation: Je chante les combats et le héros.
    - text: soldats
      labels: [au pluriel]
  etymology: Nom indo-européen de l'homme, du guerrier, sur lequel est formé virtus.
  etymons: [virtus]
  descendants: [viril, triumvirat, virago]
  related: [virtus, virilis, homo, femina]

- headword: virtus
  rank: 97
  minLevel: 2
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: virtut }
  child: Le courage de celui qui ne recule pas.
  senses:
    - courage, vaillance
    - text: vertu, perfection morale
      quotation:
        text: Ea mala virtutis magnitudine obruebantur.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 5.92
        translation: Ces maux disparaissaient sous la grandeur de la vertu.
    - mérite, qualité
  etymology: "De vir : l'ensemble des qualités que l'on attend d'un homme."
  etymons: [vir]
  descendants: [vertu, virtuose, virtuel]
  related: [vir, fortitudo, vitium]

- headword: vis
  rank: 93
  partOfSpeech: noun
  gender: feminine
  principalParts: acc. vim, abl. vī, pl. virēs
  morphology: { model: vis }
  child: La force, celle qui permet de soulever ou de pousser.
  senses:
    - force, puissance
    - text: violence
      quotation:
        text: Fit via vi.
        author: Virgile
        passage: Énéide, 2.494
        translation: La violence s'ouvre un chemin.
    - text: forces physiques, troupes (vires)
      labels: [au pluriel]
    - grande quantité
    - sens d'un mot
  etymology: Nom indo-européen de la force, apparenté à violentus.
  etymons: [violentus]
  descendants: [violent, violence]
  related: [violentus, violo, robur]

- headword: vita
  rank: 83
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La vie, de la naissance à la mort.
  senses:
    - text: vie, existence
      quotation:
        text: Non vitae sed scholae discimus.
        author: Sénèque
        passage: Lettres à Lucilius, 106.12
        translation: Nous apprenons non pour la vie, mais pour l'école.
    - manière de vivre, conduite
    - biographie
  etymology: De la racine de vivo, qui est aussi celle du grec βίος.
  etymons: [vivo, βίος]
  descendants: [vie, vital, vitamine, viable]
  related: [vivo, vivus, mors]

- headword: vivo
  rank: 150
  partOfSpeech: verb
  morphology: { model: lego, perfect: vix, supine: vict, passive: impersonal }
  child: Vivre, être en vie.
  senses:
    - text: vivre, être en vie
      quotation:
        text: Vivamus, mea Lesbia, atque amemus.
        author: Catulle
        passage: Poésies, 5.1
        translation: Vivons, ma Lesbie, et aimons-nous.
    - text: se nourrir de
      labels: [+ ablatif]
    - durer, subsister
  etymology: De la même racine que le grec βίος, « vie ».
  etymons: [βίος]
  descendants: [vivre, vivant, viande, convive, survivre]
  related: [vita, vivus, convivium]

- headword: volo
  rank: 47
  partOfSpeech: verb
  morphology: { model: volo, perfect: volu }
  child: "Vouloir : avoir envie de quelque chose."
  senses:
    - text: vouloir, désirer
      quotation:
        text: Si vis amari, ama.
        author: Sénèque
        passage: Lettres à Lucilius, 9.6
        translation: Si tu veux être aimé, aime.
    - prétendre, soutenir
    - signifier (sibi velle)
  etymology: D'une racine indo-européenne que l'on retrouve dans l'anglais will et l'allemand wollen.
  descendants: [vouloir, volonté, bénévole, velléité]
  related: [nolo, malo, voluntas, vel]

- headword: vos
  rank: 98
  partOfSpeech: pronoun
  morphology: { model: vos, variants: [vobiscum, vosmet] }
  child: "Vous : les personnes à qui l'on parle."
  senses:
    - vous (toujours plusieurs personnes)
  etymology: Pronom indo-européen, sur lequel est formé vester.
  etymons: [vester]
  descendants: [vous]
  related: [vester, tu, nos]
