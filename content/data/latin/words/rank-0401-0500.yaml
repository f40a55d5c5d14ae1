- headword: factum
  rank: 401
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Une chose que quelqu'un a faite.
  senses:
    - text: acte, action, fait
      quotation:
        text: Huius enim facta, illius dicta laudantur.
        author: Cicéron
        passage: De l'amitié, 10
        translation: Car de l'un on loue les actes, de l'autre les paroles.
    - exploit, haut fait
  etymology: Participe neutre de facio employé comme nom.
  etymons: [facio]
  descendants: [fait, factuel]
  related: [facio, dictum, facinus]

- headword: potestas
  rank: 402
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: potestat }
  child: Le pouvoir de décider.
  senses:
    - pouvoir, puissance
    - text: possibilité, permission
      quotation:
        text: Caesar iis quos in castris retinuerat discedendi potestatem fecit.
        author: César
        passage: Guerre des Gaules, 4.15.4
        translation: César donna la permission de partir à ceux qu'il avait retenus au camp.
    - magistrature
  etymology: De potis, « capable », que l'on retrouve dans possum.
  etymons: [potis, possum]
  descendants: [podestat]
  related: [imperium, potens, auctoritas]

- headword: singulus
  rank: 403
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus }
  child: Un par un, chacun à son tour.
  senses:
    - text: un par un, chacun
      labels: [surtout au pluriel]
      quotation:
        text: Singuli dies aliquid subtrahunt viribus.
        author: Sénèque
        passage: Lettres à Lucilius, 26.4
        translation: Chaque jour retire quelque chose à nos forces.
    - seul, isolé
  etymology: De la racine signifiant « un », celle de semel.
  etymons: [semel]
  descendants: [singulier, sanglier]
  related: [unus, quisque, universus]

- headword: nescio
  rank: 404
  partOfSpeech: verb
  morphology: { model: audio, perfect: nesciv/nesci, supine: nescit }
  child: Ne pas savoir.
  senses:
    - text: ne pas savoir, ignorer
      quotation:
        text: Nempe quia videntur nescire quid faciant.
        author: Sénèque
        passage: De la colère, 3.26.1
        translation: C'est qu'ils semblent ne pas savoir ce qu'ils font.
    - je ne sais qui, je ne sais quoi (nescio quis, nescio quid)
  etymology: De la négation ne et scio, « savoir ».
  etymons: [scio]
  related: [scio, ignoro, nescius]

- headword: quin
  rank: 405
  partOfSpeech: conjunction
  child: Pourquoi ne pas le faire ?
  senses:
    - text: que… ne, sans que
      labels: [après une négation, + subjonctif]
    - "que (non dubito quin : je ne doute pas que)"
    - bien plus (quin etiam)
    - pourquoi ne… pas
  etymology: De qui, « comment », ancien ablatif de quis, et de la négation ne.
  etymons: [quis]
  related: [quominus, dubito, immo]

- headword: appello
  rank: 406
  partOfSpeech: verb
  morphology: { model: amo }
  child: Donner un nom à quelqu'un ou à quelque chose.
  senses:
    - text: appeler, nommer
      quotation:
        text: Polycratem Samium felicem appellabant.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 5.92
        translation: On appelait Polycrate de Samos « l'heureux ».
    - adresser la parole à
    - faire appel à
  etymology: De ad et de la racine de pello, « pousser ».
  etymons: [ad, pello]
  descendants: [appeler, appel, appellation]
  related: [voco, nomino, nomen]

- headword: lux
  rank: 407
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: luc }
  child: La lumière, qui permet de voir.
  senses:
    - lumière, clarté
    - text: "jour (prima luce : à l'aube)"
      quotation:
        text: Pronuntiatur prima luce ituros.
        author: César
        passage: Guerre des Gaules, 5.31.3
        translation: On annonce que l'on partira au point du jour.
    - text: vie
      labels: [poétique]
  etymology: De la racine indo-européenne « briller », celle du grec λευκός, « blanc ».
  etymons: [λευκός]
  descendants: [lucide, luciole, luire, élucider]
  related: [lumen, luna, tenebrae]

- headword: memoria
  rank: 408
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Ce qui permet de se souvenir.
  senses:
    - text: mémoire, souvenir
      quotation:
        text: Meminisse est rem commissam memoriae custodire.
        author: Sénèque
        passage: Lettres à Lucilius, 33.8
        translation: Se souvenir, c'est garder une chose confiée à la mémoire.
    - époque, temps
    - tradition, histoire
  etymology: De memor, « qui se souvient ».
  etymons: [memor]
  descendants: [mémoire, mémorial, mémoriser]
  related: [memini, memor, oblivio]

- headword: socius
  rank: 409
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Celui qui est dans la même équipe que toi.
  senses:
    - allié, associé
    - text: compagnon
      quotation:
        text: Nullius boni sine socio iucunda possessio est.
        author: Sénèque
        passage: Lettres à Lucilius, 6.4
        translation: Il n'est agréable de posséder aucun bien sans un compagnon.
  etymology: De la racine de sequor, « suivre ».
  etymons: [sequor]
  descendants: [social, société, associer]
  related: [societas, comes, amicus]

- headword: unde
  rank: 410
  partOfSpeech: adverb
  child: Le mot pour demander d'où l'on vient.
  senses:
    - d'où
    - de qui, de quoi, par quel moyen
  etymology: Formé sur le thème de l'interrogatif, comme ubi.
  etymons: [ubi]
  descendants: [dont]
  related: [inde, ubi, quo]

- headword: huc
  rank: 411
  partOfSpeech: adverb
  child: Par ici, vers l'endroit où je suis.
  senses:
    - text: ici, vers ce lieu
      labels: [avec mouvement]
    - à ce point, à cela
    - çà et là (huc illuc)
  etymology: Formé sur le thème du démonstratif hic.
  etymons: [hic]
  related: [hic#2, hinc, illuc]

- headword: liber
  rank: 412
  partOfSpeech: adjective
  morphology: { model: pulcher, comparative: liberior, superlative: liberrimus }
  child: Libre, qui n'a pas de maître.
  senses:
    - text: libre, de condition libre
      quotation:
        text: Nemo liber est, qui corpori servit.
        author: Sénèque
        passage: Lettres à Lucilius, 92.33
        translation: Nul n'est libre s'il est esclave de son corps.
    - text: exempt de, délivré de
      labels: [+ ablatif]
    - franc, sans contrainte
  etymology: Apparenté au grec ἐλεύθερος, « libre ».
  etymons: [ἐλεύθερος]
  descendants: [libre, libéral, libérer]
  related: [libertas, libero, servus]

- headword: laetus
  rank: 413
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: laetior, superlative: laetissimus }
  child: Joyeux, très content.
  senses:
    - text: joyeux, content
      quotation:
        text: Ille laetus in castra Iugurthae proficiscitur.
        author: Salluste
        passage: Guerre de Jugurtha, 112
        translation: Lui, tout joyeux, part pour le camp de Jugurtha.
    - agréable, favorable
    - fertile, gras (en parlant des champs, des troupeaux)
  etymology: Origine incertaine ; c'est d'abord un mot de la langue rurale, « gras, fertile ».
  descendants: [liesse]
  related: [laetitia, gaudeo, tristis]

- headword: exemplum
  rank: 414
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un modèle que l'on peut imiter.
  senses:
    - text: exemple, modèle
      quotation:
        text: Sua quisque exempla debet aequo animo pati.
        author: Phèdre
        passage: Fables, 1.26.12
        translation: Chacun doit subir sans se plaindre l'exemple qu'il a donné.
    - précédent, châtiment exemplaire
    - copie, exemplaire
  etymology: "De eximo, « mettre à part » : d'abord l'échantillon."
  etymons: [eximo]
  descendants: [exemple, exemplaire]
  related: [exemplar, imitor, imago]

- headword: auxilium
  rank: 415
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: L'aide que l'on apporte à quelqu'un.
  senses:
    - text: aide, secours
      quotation:
        text: Qui fert malis auxilium post tempus dolet.
        author: Phèdre
        passage: Fables, 4.19.1
        translation: Qui porte secours aux méchants s'en repent ensuite.
    - text: troupes auxiliaires, renforts
      labels: [au pluriel]
  etymology: "De la racine de augeo, « augmenter » : un surcroît de forces."
  etymons: [augeo]
  descendants: [auxiliaire]
  related: [juvo, praesidium, subsidium]

- headword: forma
  rank: 416
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: "La forme d'une chose : ronde, carrée, pointue."
  senses:
    - text: forme, aspect
      quotation:
        text: Muri autem omnes Gallici hac fere forma sunt.
        author: César
        passage: Guerre des Gaules, 7.23.1
        translation: Or tous les murs gaulois ont à peu près la forme que voici.
    - beauté
    - moule, modèle
  etymology: Origine incertaine ; on l'a rapproché du grec μορφή.
  etymons: [μορφή]
  descendants: [forme, former, formule, fromage]
  related: [species, figura, formosus]

- headword: orbis
  rank: 417
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: orb }
  child: Un rond, un cercle.
  senses:
    - cercle, disque
    - text: monde, terre (orbis terrarum)
      quotation:
        text: Iam canitur toto nomen in orbe meum.
        author: Ovide
        passage: Héroïdes, 15.28
        translation: Déjà mon nom est chanté dans le monde entier.
    - cycle, révolution (d'un astre)
  etymology: Origine incertaine.
  descendants: [orbite, orbe, exorbitant]
  related: [mundus, terra, circus]

- headword: quamvis
  rank: 418
  partOfSpeech: conjunction
  child: Même si.
  senses:
    - text: bien que, quelque… que
      labels: [+ subjonctif]
    - text: autant qu'on voudra
      labels: [adverbe]
  etymology: De quam et vis, « tu veux », forme de volo.
  etymons: [quam, volo]
  related: [quamquam, etsi, licet]

- headword: praeterea
  rank: 419
  partOfSpeech: adverb
  child: En plus de cela.
  senses:
    - en outre, de plus
    - text: désormais
      labels: [poétique]
  etymology: "De praeter et ea, forme de is : « outre cela »."
  etymons: [praeter, is]
  related: [praeter, etiam, insuper]

- headword: quamquam
  rank: 420
  partOfSpeech: conjunction
  morphology: { variants: [quanquam] }
  child: Bien que, même si.
  senses:
    - text: bien que, quoique
      labels: [+ indicatif]
    - text: pourtant, du reste
      labels: [en tête de phrase]
  etymology: Redoublement de quam.
  etymons: [quam]
  related: [quamvis, etsi, tamen]

- headword: tristis
  rank: 421
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: tristior, superlative: tristissimus }
  child: Triste, qui a du chagrin.
  senses:
    - text: triste, affligé
      quotation:
        text: Pallentesque habitant morbi tristisque senectus.
        author: Sénèque
        passage: Lettres à Lucilius, 108.29
        translation: Là habitent les pâles maladies et la triste vieillesse.
    - sombre, sévère
    - funeste, amer
  etymology: Origine incertaine.
  descendants: [triste, tristesse, attrister]
  related: [laetus, maestus, tristitia]

- headword: liberi
  rank: 422
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus, number: plural, forms: { genitive plural: liberorum/liberum } }
  child: Les enfants d'un père et d'une mère.
  senses:
    - text: enfants (par rapport aux parents)
      quotation:
        text: Fructuosior est adulescentia liberorum, sed infantia dulcior.
        author: Sénèque
        passage: Lettres à Lucilius, 9.7
        translation: L'adolescence des enfants est plus féconde, mais leur petite enfance plus douce.
  etymology: "Pluriel de liber, « libre » : les enfants libres de la maison, par opposition aux esclaves."
  etymons: [liber]
  related: [filius, puer, parens]

- headword: casus
  rank: 423
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: manus }
  child: Ce qui arrive par hasard.
  senses:
    - text: hasard, événement
      quotation:
        text: Sibi quisque dat mores, ministeria casus adsignat.
        author: Sénèque
        passage: Lettres à Lucilius, 47.15
        translation: Chacun se donne ses mœurs, c'est le hasard qui assigne les emplois.
    - malheur, accident
    - chute
    - cas (en grammaire)
  etymology: De cado, « tomber ».
  etymons: [cado]
  descendants: [cas, occasion]
  related: [cado, fortuna, forte]

- headword: efficio
  rank: 424
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: capio, perfect: effec, supine: effect }
  child: Réussir à faire quelque chose jusqu'au bout.
  senses:
    - text: réaliser, exécuter, produire
      quotation:
        text: Numidae paucis diebus iussa efficiunt.
        author: Salluste
        passage: Guerre de Jugurtha, 24
        translation: En quelques jours, les Numides exécutent les ordres.
    - text: faire en sorte que
      labels: [+ ut et le subjonctif]
    - text: rendre
      labels: [+ attribut]
  etymology: "De ex et facio : « faire complètement »."
  etymons: [ex, facio]
  descendants: [effet, efficace, efficient]
  related: [facio, conficio, perficio]

- headword: silva
  rank: 425
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La forêt, pleine d'arbres.
  senses:
    - text: forêt, bois
      quotation:
        text: Habitarunt di quoque silvas, Dardaniusque Paris.
        author: Virgile
        passage: Bucoliques, 2.60
        translation: Les dieux aussi ont habité les forêts, ainsi que le Dardanien Pâris.
    - matière abondante, foule (de choses)
  etymology: Origine incertaine.
  descendants: [sauvage, sylvestre, sylviculture]
  related: [nemus, arbor, lucus]

- headword: solum
  rank: 426
  partOfSpeech: adverb
  child: Seulement, rien de plus.
  senses:
    - seulement, uniquement
    - non seulement… mais encore (non solum… sed etiam)
  etymology: Neutre de solus employé comme adverbe.
  etymons: [solus]
  related: [solus, tantum, modo]

- headword: ibi
  rank: 427
  partOfSpeech: adverb
  child: Là, à cet endroit.
  senses:
    - text: là, y
      labels: [sans mouvement]
    - alors
  etymology: Formé sur le thème du pronom is.
  etymons: [is]
  descendants: [y]
  related: [ubi, inde, illic]

- headword: juvenis
  rank: 428
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: juven }
  child: Un jeune homme, qui n'est plus un enfant.
  senses:
    - text: jeune homme, jeune
      quotation:
        text: Laetitia iuvenem, frons decet tristis senem.
        author: Sénèque
        passage: Phèdre, 453
        translation: La joie sied au jeune homme, un front sévère au vieillard.
    - text: guerriers, hommes en âge de combattre
      labels: [au pluriel]
  etymology: Mot indo-européen, apparenté à l'anglais young.
  descendants: [jeune, juvénile, junior]
  related: [adulescens, senex, juventus]

- headword: sermo
  rank: 429
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: sermon }
  child: Ce que l'on se dit quand on discute ensemble.
  senses:
    - text: conversation, entretien
      quotation:
        text: Cum libellis mihi plurimus sermo est.
        author: Sénèque
        passage: Lettres à Lucilius, 67.2
        translation: C'est avec mes livres que j'ai le plus de conversation.
    - langue, langage
    - propos, rumeur
  etymology: Sans doute de la racine du verbe serere, « enchaîner ».
  descendants: [sermon, sermonner]
  related: [oratio, lingua, loquor]

- headword: praesto
  rank: 430
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: amo, perfect: praestit, supine: praestat/praestit }
  child: Être meilleur que les autres.
  senses:
    - text: l'emporter sur, être supérieur
      labels: [+ datif]
      quotation:
        text: Non igitur patria praestat omnibus officiis?
        author: Cicéron
        passage: Des devoirs, 3.90
        translation: La patrie ne l'emporte donc pas sur tous les devoirs ?
    - fournir, procurer, faire preuve de
    - garantir
    - text: il vaut mieux (praestat)
      labels: [impersonnel]
  etymology: De prae, « devant », et sto, « se tenir ».
  etymons: [prae, sto]
  descendants: [prêter, prestation, prestance]
  related: [supero, praebeo, sto]

- headword: forte
  rank: 431
  partOfSpeech: adverb
  child: Par hasard, sans l'avoir prévu.
  senses:
    - par hasard, d'aventure
    - peut-être (après si, nisi, ne)
  etymology: Ablatif de fors, « hasard ».
  etymons: [fors]
  descendants: [fortuit]
  related: [fortasse, fortuna, casus]

- headword: prosum
  rank: 432
  partOfSpeech: verb
  morphology: { model: prosum, perfect: profu, supine: prod }
  child: Être utile à quelqu'un.
  senses:
    - text: être utile, servir
      labels: [+ datif]
      quotation:
        text: An sapiens sapienti prosit scire desideras.
        author: Sénèque
        passage: Lettres à Lucilius, 109.1
        translation: Tu désires savoir si le sage est utile au sage.
    - être efficace (en parlant d'un remède)
  etymology: De prod-, forme ancienne de pro, et sum.
  etymons: [pro, sum]
  descendants: [preux, prouesse]
  related: [noceo, juvo, utilis]

- headword: vulnus
  rank: 433
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: vulner, variants: [volnus, volneris, volnere, volnera, volneribus] }
  child: Une blessure, là où l'on s'est fait mal.
  senses:
    - text: blessure, plaie
      quotation:
        text: Tandem confecti vulneribus hostes terga verterunt.
        author: César
        passage: Guerre des Gaules, 3.21.1
        translation: Enfin, épuisés par leurs blessures, les ennemis tournèrent le dos.
    - coup, atteinte, douleur
  etymology: Origine incertaine.
  descendants: [vulnérable, invulnérable]
  related: [vulnero, ictus, sanguis]

- headword: reliquus
  rank: 434
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus }
  child: Qui reste, quand on a enlevé une partie.
  senses:
    - restant, qui reste
    - text: les autres
      labels: [au pluriel]
      quotation:
        text: Poeni foedifragi, crudelis Hannibal, reliqui iustiores.
        author: Cicéron
        passage: Des devoirs, 1.38
        translation: Les Carthaginois violaient les traités, Hannibal était cruel, les autres furent plus justes.
    - futur, à venir
  etymology: De la famille de relinquo, « laisser ».
  etymons: [relinquo]
  descendants: [relique, reliquat]
  related: [relinquo, ceterus, reliquiae]

- headword: colo
  rank: 435
  partOfSpeech: verb
  morphology: { model: lego, perfect: colu, supine: cult }
  child: Prendre soin de la terre pour y faire pousser des plantes.
  senses:
    - cultiver, soigner
    - text: honorer, vénérer
      quotation:
        text: Deum maxime Mercurium colunt.
        author: César
        passage: Guerre des Gaules, 6.17.1
        translation: Parmi les dieux, c'est surtout Mercure qu'ils honorent.
    - habiter
  etymology: D'une racine indo-européenne signifiant « tourner, circuler ».
  descendants: [culture, culte, colon, agricole]
  related: [cultus, incolo, agricola]

- headword: turba
  rank: 436
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Beaucoup de gens serrés au même endroit.
  senses:
    - text: foule, multitude
      quotation:
        text: Paulo ante vacua turbam deficiunt loca.
        author: Phèdre
        passage: Fables, 5.5.12
        translation: Des lieux vides un instant plus tôt ne suffisent plus à la foule.
    - désordre, trouble
  etymology: Apparenté ou emprunté au grec τύρβη, « tumulte ».
  etymons: [τύρβη]
  descendants: [troubler, turbulent, perturber]
  related: [multitudo, vulgus, turbo]

- headword: postquam
  rank: 437
  partOfSpeech: conjunction
  child: Après que.
  senses:
    - text: après que, quand
      labels: [+ indicatif]
    - depuis que
  etymology: De post, « après », et quam.
  etymons: [post, quam]
  related: [post, ubi, antequam]

- headword: litus
  rank: 438
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: litor }
  child: Le bord de la mer.
  senses:
    - text: rivage, côte, plage
      quotation:
        text: Sternunt se somno diversae in litore phocae.
        author: Virgile
        passage: Géorgiques, 4.432
        translation: Les phoques s'étendent çà et là sur le rivage pour dormir.
  etymology: Origine incertaine.
  descendants: [littoral]
  related: [ripa, ora, mare]

- headword: fuga
  rank: 439
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Le fait de se sauver en courant.
  senses:
    - text: fuite, déroute
      quotation:
        text: Servi occupationes tuas occasionem fugae putaverunt.
        author: Sénèque
        passage: Lettres à Lucilius, 107.1
        translation: Tes esclaves ont vu dans tes occupations une occasion de fuite.
    - exil
    - text: course rapide
      labels: [poétique]
  etymology: De la racine de fugio, comme le grec φυγή.
  etymons: [fugio, φυγή]
  descendants: [fugue, fugace]
  related: [fugio, fugo, exsilium]

- headword: lacrima
  rank: 440
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une goutte qui coule des yeux quand on pleure.
  senses:
    - text: larme, pleur
      quotation:
        text: Sic effata sinum lacrimis implevit obortis.
        author: Virgile
        passage: Énéide, 4.30
        translation: Ayant ainsi parlé, elle inonda son sein d'un flot de larmes.
    - goutte de sève
  etymology: De l'ancien dacruma, apparenté ou emprunté au grec δάκρυμα.
  etymons: [δάκρυμα]
  descendants: [larme, lacrymal, lacrymogène]
  related: [fleo, luctus, fletus]

- headword: cohors
  rank: 441
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: civis, stem: cohort }
  child: "Un groupe de soldats : il en faut dix pour faire une légion."
  senses:
    - text: cohorte (dixième de la légion)
      quotation:
        text: Pisaurum, Fanum, Anconam singulis cohortibus occupat.
        author: César
        passage: Guerre civile, 1.11.4
        translation: Il occupe Pisaurum, Fanum et Ancône, chacune avec une cohorte.
    - troupe, escorte, suite
    - enclos, cour de ferme
  etymology: "De cum et de la racine de hortus, « jardin » : d'abord l'enclos."
  etymons: [cum#1, hortus]
  descendants: [cohorte, cour, courtois]
  related: [legio, centurio, manipulus]

- headword: aurum
  rank: 442
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, number: singular }
  child: L'or, un métal jaune et précieux.
  senses:
    - text: or
      quotation:
        text: Vilius argentum est auro, virtutibus aurum.
        author: Horace
        passage: Épîtres, 1.1.52
        translation: L'argent vaut moins que l'or, l'or moins que les vertus.
    - objet d'or, monnaie d'or, richesse
  etymology: D'une ancienne forme ausom, sans doute d'une racine signifiant « briller ».
  descendants: [or, dorer, auréole, aurifère]
  related: [aureus, argentum, aes]

- headword: Roma
  rank: 443
  partOfSpeech: properNoun
  gender: feminine
  morphology: { model: rosa, number: singular }
  child: Rome, la grande ville des Romains.
  senses:
    - Rome
  etymology: Origine incertaine, peut-être étrusque. Les Anciens tiraient ce nom de celui de Romulus.
  etymons: [Romulus]
  descendants: [romain, roman]
  related: [Romanus, urbs, Italia]

- headword: aequus
  rank: 444
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: aequior, superlative: aequissimus }
  child: Égal pour tout le monde.
  senses:
    - text: égal, équitable, juste
      quotation:
        text: Aequum inter omnes cives ius sit.
        author: Sénèque
        passage: Lettres à Lucilius, 86.2
        translation: Que le droit soit égal entre tous les citoyens.
    - plat, uni
    - "calme (aequo animo : sans se troubler)"
    - favorable
  etymology: Origine incertaine.
  descendants: [équité, égal, équateur, équilibre]
  related: [iniquus, par, aequor]

- headword: male
  rank: 445
  partOfSpeech: adverb
  morphology: { comparative: pejus, superlative: pessime }
  child: Mal, pas comme il faut.
  senses:
    - mal, de travers
    - malheureusement
    - à peine, ne… guère (devant un adjectif)
  etymology: Adverbe de malus.
  etymons: [malus]
  descendants: [mal, malade, maudire]
  related: [bene, malus]

- headword: impetus
  rank: 446
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: manus }
  child: L'élan de celui qui fonce en avant.
  senses:
    - text: élan, assaut, attaque
      quotation:
        text: Gladiis destrictis in eos impetum fecerunt.
        author: César
        passage: Guerre des Gaules, 1.25.2
        translation: Ils dégainèrent et lancèrent un assaut contre eux.
    - impulsion, fougue
  etymology: De in et peto, « se diriger vers ».
  etymons: [in, peto]
  descendants: [impétueux, impétuosité]
  related: [peto, vis, impello]

- headword: beatus
  rank: 447
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: beatior, superlative: beatissimus }
  child: Très heureux.
  senses:
    - text: heureux, bienheureux
      quotation:
        text: Qui sine tristitia est, beatus est.
        author: Sénèque
        passage: Lettres à Lucilius, 85.24
        translation: Qui est sans tristesse est heureux.
    - riche, opulent
  etymology: Participe de beo, « combler ».
  etymons: [beo]
  descendants: [béat, béatitude, béatifier]
  related: [felix, miser, laetus]

- headword: confero
  rank: 448
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: fero, perfect: contul, supine: collat/conlat }
  child: Apporter plusieurs choses au même endroit.
  senses:
    - text: rassembler, apporter
      quotation:
        text: Huc ea quae paraverant conferunt.
        author: César
        passage: Guerre des Gaules, 7.86.4
        translation: Ils y rassemblent ce qu'ils avaient préparé.
    - comparer
    - se rendre (se conferre)
    - consacrer, attribuer
  etymology: De cum et fero, « porter ».
  etymons: [cum#1, fero]
  descendants: [conférer, conférence, collation]
  related: [fero, comparo, colligo]

- headword: dubito
  rank: 449
  partOfSpeech: verb
  morphology: { model: amo }
  child: Ne pas être sûr.
  senses:
    - text: douter, se demander
      quotation:
        text: De quibus non dubito quid sis sensurus.
        author: Sénèque
        passage: Lettres à Lucilius, 99.26
        translation: Là-dessus, je n'ai pas de doute sur ce que tu penseras.
    - text: hésiter
      labels: [+ infinitif]
  etymology: De la famille de dubius, « indécis ».
  etymons: [dubius]
  descendants: [douter, doute, dubitatif]
  related: [dubius, quin, credo]

- headword: adeo
  rank: 450
  partOfSpeech: adverb
  child: Tellement, à ce point.
  senses:
    - "tellement, à tel point (adeo… ut : au point que)"
    - même, bien plus (atque adeo)
  etymology: De ad, « jusqu'à », et de l'adverbe eo, « là ».
  etymons: [ad]
  related: [tam, ita, eo#2]

- headword: lumen
  rank: 451
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: lumin }
  child: La lumière d'une lampe ou du soleil.
  senses:
    - text: lumière, clarté
      quotation:
        text: Illa suo lumine inlustris est.
        author: Sénèque
        passage: Lettres à Lucilius, 21.2
        translation: Elle brille de sa propre lumière.
    - lampe, flambeau
    - text: yeux, regard
      labels: [au pluriel, poétique]
  etymology: De la même racine que lux, « lumière ».
  etymons: [lux]
  descendants: [lumière, lumineux, allumer, illuminer]
  related: [lux, fax, oculus]

- headword: qua
  rank: 452
  partOfSpeech: adverb
  child: Le mot pour demander par où l'on passe.
  senses:
    - par où
    - dans la mesure où, par quel moyen
    - tant… que (qua… qua)
  etymology: Ablatif féminin de qui.
  etymons: [qui]
  related: [quo, ubi, unde]

- headword: tres
  rank: 453
  partOfSpeech: numeral
  morphology: { model: fortis, number: plural }
  child: "Trois : deux et encore un."
  senses:
    - text: trois
      quotation:
        text: Fluminis erat altitudo pedum circiter trium.
        author: César
        passage: Guerre des Gaules, 2.18.3
        translation: La profondeur de la rivière était d'environ trois pieds.
  etymology: Nom de nombre indo-européen, comme le grec τρεῖς.
  etymons: [τρεῖς]
  descendants: [trois, trio, triple, triangle]
  related: [tertius, ter, duo]

- headword: desum
  rank: 454
  partOfSpeech: verb
  morphology: { model: sum, perfect: defu }
  child: Manquer, ne pas être là quand il le faudrait.
  senses:
    - text: manquer, faire défaut
      labels: [+ datif]
      quotation:
        text: At barbaris consilium non defuit.
        author: César
        passage: Guerre des Gaules, 5.34.1
        translation: Mais la présence d'esprit ne fit pas défaut aux barbares.
    - text: abandonner, manquer à (un ami, un devoir)
      labels: [+ datif]
  etymology: De de et sum, « être ».
  etymons: [de, sum]
  related: [absum, careo, deficio]

- headword: auctor
  rank: 455
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  morphology: { model: consul, stem: auctor }
  child: Celui qui a eu l'idée de quelque chose ou qui l'a créé.
  senses:
    - auteur, fondateur
    - instigateur, conseiller
    - text: garant, source, autorité
      quotation:
        text: Ceterum fides eius rei penes auctores erit.
        author: Salluste
        passage: Guerre de Jugurtha, 17
        translation: Du reste, la responsabilité de ce récit restera à mes sources.
  etymology: "De augeo : « celui qui fait croître »."
  etymons: [augeo]
  descendants: [auteur, autoriser]
  related: [auctoritas, augeo, scriptor]

- headword: sapiens
  rank: 456
  partOfSpeech: noun
  gender: masculine
  morphology: { model: civis, stem: sapient }
  child: Une personne très sage, qui sait comment bien vivre.
  senses:
    - text: sage, philosophe
      quotation:
        text: Nemo referre gratiam scit nisi sapiens.
        author: Sénèque
        passage: Lettres à Lucilius, 81.13
        translation: Nul ne sait témoigner sa reconnaissance, sinon le sage.
  etymology: Participe de sapio, « avoir du goût, du jugement », employé comme nom.
  etymons: [sapio]
  related: [sapiens#2, sapientia, stultus]

- headword: specto
  rank: 457
  partOfSpeech: verb
  morphology: { model: amo }
  child: Regarder longtemps, avec attention.
  senses:
    - text: regarder, contempler
      quotation:
        text: Ipse te specta, ipse te lauda.
        author: Sénèque
        passage: Lettres à Lucilius, 78.21
        translation: Regarde-toi toi-même, loue-toi toi-même.
    - considérer, avoir en vue
    - être tourné vers (en parlant d'un lieu)
  etymology: Fréquentatif de l'ancien verbe specio, « regarder ».
  descendants: [spectacle, spectateur, inspecter]
  related: [aspicio, video, spectaculum]

- headword: sanguis
  rank: 458
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: sanguin, number: singular }
  child: Le sang, rouge, qui coule dans le corps.
  senses:
    - text: sang
      quotation:
        text: Nullus in exanimi corpore sanguis erat.
        author: Ovide
        passage: L'Art d'aimer, 1.540
        translation: Il n'y avait plus de sang dans le corps inanimé.
    - parenté, race
    - vigueur
    - meurtre, carnage
  etymology: Origine incertaine.
  descendants: [sang, sanguin, saigner, sanglant]
  related: [cruor, vulnus, genus]

- headword: imperator
  rank: 459
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: imperator }
  child: Le général qui commande toute l'armée.
  senses:
    - text: général en chef, commandant
      quotation:
        text: Ad unum omnes Vercingetorigem probant imperatorem.
        author: César
        passage: Guerre des Gaules, 7.63.6
        translation: Tous, sans exception, approuvent le choix de Vercingétorix comme général en chef.
    - imperator (titre du général victorieux)
    - empereur
  etymology: De impero, « commander ».
  etymons: [impero]
  descendants: [empereur]
  related: [imperium, dux, princeps]

- headword: abeo
  rank: 460
  partOfSpeech: verb
  morphology: { model: eo, perfect: abi/abiv, supine: abit, passive: none }
  child: S'en aller.
  senses:
    - text: s'en aller, partir
      quotation:
        text: Hominem inquit quaero, et abiit festinans domum.
        author: Phèdre
        passage: Fables, 3.19.9
        translation: « Je cherche un homme », dit-il, et il s'en alla en hâte chez lui.
    - disparaître, passer
    - text: se changer en
      labels: [+ in et l'accusatif]
  etymology: De ab, « loin de », et eo, « aller ».
  etymons: [ab, eo]
  related: [discedo, redeo, exeo]

- headword: necesse
  rank: 461
  partOfSpeech: adjective
  minLevel: 3
  principalParts: indéclinable
  child: "Obligé : on ne peut pas faire autrement."
  senses:
    - text: "nécessaire, inévitable (necesse est : il faut)"
      quotation:
        text: Necesse est aut imiteris aut oderis.
        author: Sénèque
        passage: Lettres à Lucilius, 7.7
        translation: Il est inévitable que tu les imites ou que tu les haïsses.
  etymology: "Sans doute de la négation ne et de la racine de cedo : ce devant quoi l'on ne peut reculer."
  etymons: [cedo]
  descendants: [nécessaire, nécessité]
  related: [necessitas, necessarius, oportet]

- headword: flamma
  rank: 462
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La flamme, qui danse au-dessus du feu.
  senses:
    - text: flamme, feu
      quotation:
        text: Statuantur arae, flamma iam tectis sonet.
        author: Sénèque
        passage: Médée, 578
        translation: Que l'on dresse les autels, que déjà la flamme crépite dans la demeure.
    - ardeur, passion
  etymology: D'une racine signifiant « brûler », celle de flagro.
  etymons: [flagro]
  descendants: [flamme, enflammer, flambeau]
  related: [ignis, fax, ardeo]

- headword: juvo
  rank: 463
  partOfSpeech: verb
  morphology: { model: amo, perfect: juv, supine: jut }
  child: Aider quelqu'un.
  senses:
    - text: aider, seconder
      quotation:
        text: Collatio igitur ista te nihil iuvat.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 4.75
        translation: Cette comparaison ne t'aide donc en rien.
    - text: "faire plaisir (juvat : il plaît)"
      quotation:
        text: Forsan et haec olim meminisse iuvabit.
        author: Sénèque
        passage: Lettres à Lucilius, 78.15
        translation: Peut-être un jour aurons-nous plaisir à nous souvenir même de cela.
  etymology: Origine incertaine.
  descendants: [aider, adjuvant]
  related: [adjuvo, auxilium, jucundus]

- headword: solvo
  rank: 464
  partOfSpeech: verb
  morphology: { model: lego, perfect: solv, supine: solut }
  child: Défaire un nœud, détacher.
  senses:
    - délier, détacher, libérer
    - text: payer, acquitter
      quotation:
        text: Ovis damnata falso testimonio Quod non debebat solvit.
        author: Phèdre
        passage: Fables, 1.17.6
        translation: La brebis, condamnée sur un faux témoignage, paya ce qu'elle ne devait pas.
    - lever l'ancre (navem solvere)
    - dissoudre, résoudre
  etymology: De se-, marquant la séparation, et d'un verbe apparenté au grec λύω, « délier ».
  etymons: [λύω]
  descendants: [solution, résoudre, soluble, dissoudre]
  related: [libero, absolvo, jungo]

- headword: notus
  rank: 465
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: notior, superlative: notissimus }
  child: Que l'on connaît bien.
  senses:
    - text: connu, familier
      quotation:
        text: Notior in caelo fabula nulla fuit.
        author: Ovide
        passage: Amours, 1.9.40
        translation: Aucune histoire ne fut plus connue dans le ciel.
    - text: connaissances, amis (noti)
      labels: [au pluriel]
  etymology: Participe de nosco, « apprendre à connaître ».
  etymons: [nosco]
  descendants: [notoire, notifier, notice]
  related: [nosco, ignotus, nobilis]

- headword: auris
  rank: 466
  partOfSpeech: noun
  gender: feminine
  morphology: { model: civis, stem: aur }
  child: L'oreille, qui sert à entendre.
  senses:
    - text: oreille
      quotation:
        text: Nil spernat auris, nec tamen credat statim.
        author: Phèdre
        passage: Fables, 3.10.51
        translation: Que l'oreille ne dédaigne rien, sans pourtant croire aussitôt.
    - attention, jugement de l'oreille
  etymology: Nom indo-européen de l'oreille, comme le grec οὖς.
  etymons: [οὖς]
  descendants: [oreille, auriculaire]
  related: [audio, oculus, vox]

- headword: probo
  rank: 467
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: amo }
  child: Dire qu'une chose est bonne.
  senses:
    - text: approuver, apprécier
      quotation:
        text: Haec igitur Epicuri non probo, inquam.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 1.26
        translation: Je n'approuve donc pas, dis-je, ces idées d'Épicure.
    - prouver, faire admettre
    - éprouver, vérifier
  etymology: De probus, « de bonne qualité ».
  etymons: [probus]
  descendants: [prouver, preuve, probable, approuver]
  related: [laudo, improbus, experior]

- headword: caedes
  rank: 468
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: civis, stem: caed }
  child: Le fait de tuer des gens.
  senses:
    - text: meurtre, massacre
      quotation:
        text: Fit magna caedes.
        author: César
        passage: Guerre des Gaules, 7.88.3
        translation: Il se fait un grand massacre.
    - text: sang versé
      labels: [poétique]
  etymology: De caedo, « abattre, tuer ».
  etymons: [caedo]
  related: [caedo, occido, clades]

- headword: quantum
  rank: 469
  partOfSpeech: adverb
  child: Combien, pour demander la quantité.
  senses:
    - combien, à quel point
    - autant que, dans la mesure où
  etymology: Neutre de quantus employé comme adverbe.
  etymons: [quantus]
  descendants: [quant, quantum]
  related: [tantum, quantus, quanto]

- headword: eripio
  rank: 470
  partOfSpeech: verb
  morphology: { model: capio, perfect: eripu, supine: erept }
  child: Arracher une chose des mains de quelqu'un.
  senses:
    - text: arracher, enlever
      quotation:
        text: Quod non dedit fortuna, non eripit.
        author: Sénèque
        passage: Lettres à Lucilius, 59.18
        translation: Ce que la fortune n'a pas donné, elle ne l'arrache pas.
    - soustraire (à un danger), délivrer
  etymology: De ex et rapio, « saisir ».
  etymons: [ex, rapio]
  related: [rapio, aufero, detraho]

- headword: templum
  rank: 471
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La maison d'un dieu.
  senses:
    - text: temple, sanctuaire
      quotation:
        text: Adiacet templum priscum et religiosum.
        author: Pline le Jeune
        passage: Lettres, 8.8.5
        translation: Tout près se trouve un temple ancien et vénéré.
    - espace consacré (délimité par l'augure)
  etymology: Terme de la langue des augures, dont la racine est discutée.
  descendants: [temple, contempler, templier]
  related: [aedes, ara, fanum]

- headword: amitto
  rank: 472
  partOfSpeech: verb
  morphology: { model: lego, perfect: amis, supine: amiss }
  child: Perdre quelque chose que l'on avait.
  senses:
    - text: perdre
      quotation:
        text: Amittit merito proprium qui alienum adpetit.
        author: Phèdre
        passage: Fables, 1.4.1
        translation: Il perd à bon droit son bien, celui qui convoite celui d'autrui.
    - laisser partir, laisser échapper
  etymology: "De ab et mitto : « laisser aller loin de soi »."
  etymons: [ab, mitto]
  related: [perdo, mitto, invenio]

- headword: convenio
  rank: 473
  partOfSpeech: verb
  morphology: { model: audio, perfect: conven, supine: convent }
  child: Venir tous au même endroit.
  senses:
    - text: se rassembler, se réunir
      quotation:
        text: Magnus undique numerus celeriter convenit.
        author: César
        passage: Guerre des Gaules, 6.34.9
        translation: De toutes parts, un grand nombre d'hommes se rassemble rapidement.
    - text: aller trouver, rencontrer
      labels: [+ accusatif]
    - convenir, s'accorder
    - text: on est d'accord (convenit)
      labels: [impersonnel]
  etymology: De cum, « ensemble », et venio, « venir ».
  etymons: [cum#1, venio]
  descendants: [convenir, convention, couvent]
  related: [venio, conventus, cogo]

- headword: arbitror
  rank: 474
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: amo }
  child: Penser que quelque chose est vrai.
  senses:
    - text: penser, juger, croire
      quotation:
        text: Quod etiam hodie futurum arbitror.
        author: Cicéron
        passage: Philippiques, 10.6
        translation: Et je pense que cela arrivera aujourd'hui encore.
    - observer, être témoin de (sens ancien)
  etymology: De arbiter, « témoin, arbitre ».
  etymons: [arbiter]
  descendants: [arbitrer, arbitraire]
  related: [puto, existimo, censeo]

- headword: votum
  rank: 475
  partOfSpeech: noun
  gender: neuter
  minLevel: 3
  morphology: { model: templum }
  child: Une promesse faite à un dieu pour obtenir son aide.
  senses:
    - text: vœu, promesse (faite aux dieux)
      quotation:
        text: Namque dabunt veniam votis irasque remittent.
        author: Virgile
        passage: Géorgiques, 4.536
        translation: Car elles accorderont leur pardon à tes vœux et apaiseront leur colère.
    - souhait, désir
    - offrande
  etymology: De voveo, « promettre à un dieu ».
  etymons: [voveo]
  descendants: [vœu, vote, votif]
  related: [voveo, prex, opto]

- headword: perdo
  rank: 476
  partOfSpeech: verb
  morphology: { model: lego, perfect: perdid, supine: perdit }
  child: Perdre une chose pour toujours.
  senses:
    - text: perdre
      quotation:
        text: Tu non videris perdidisse quod petis.
        author: Phèdre
        passage: Fables, 1.10.9
        translation: Toi, tu ne sembles pas avoir perdu ce que tu réclames.
    - détruire, ruiner
    - gaspiller
  etymology: De per, marquant la destruction, et do. Le passif est d'ordinaire remplacé par pereo.
  etymons: [per, do, pereo]
  descendants: [perdre, perte, perdition]
  related: [amitto, pereo, perditus]

- headword: puella
  rank: 477
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une petite fille ou une jeune fille.
  senses:
    - jeune fille, fillette
    - text: bien-aimée, amie
      labels: [poétique]
      quotation:
        text: Flet mea vaesana laesa puella manu.
        author: Ovide
        passage: Amours, 1.7.4
        translation: Ma bien-aimée pleure, blessée par ma main insensée.
  etymology: Féminin de puellus, diminutif de puer.
  etymons: [puer]
  related: [puer, virgo, filia]

- headword: senex
  rank: 478
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: sen, variants: [senior, senioris, seniorem, seniore, seniores, seniorum, senioribus] }
  child: Un homme très âgé.
  senses:
    - text: vieillard, vieil homme
      quotation:
        text: Asellum in prato timidus pascebat senex.
        author: Phèdre
        passage: Fables, 1.15.4
        translation: Un vieillard craintif faisait paître un petit âne dans un pré.
    - text: vieux, âgé
      labels: [adjectif]
  etymology: De l'adjectif indo-européen signifiant « vieux ».
  descendants: [sénile, seigneur, sénat, senior]
  related: [senectus, senatus, juvenis]

- headword: tutus
  rank: 479
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: tutior, superlative: tutissimus }
  child: À l'abri du danger.
  senses:
    - text: en sécurité, à l'abri
      quotation:
        text: Contempsit illa, tuta quippe ipso loco.
        author: Phèdre
        passage: Fables, 1.28.7
        translation: Elle ne montra que mépris, car le lieu même la mettait à l'abri.
    - sûr, sans danger
  etymology: Ancien participe de tueor, « protéger ».
  etymons: [tueor]
  descendants: [tuteur, tutelle]
  related: [tueor, securus, periculum]

- headword: dignitas
  rank: 480
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  morphology: { model: consul, stem: dignitat }
  child: Ce qui rend une personne digne de respect.
  senses:
    - text: dignité, prestige
      quotation:
        text: Facilius enim crescit dignitas quam incipit.
        author: Sénèque
        passage: Lettres à Lucilius, 101.2
        translation: Car le prestige a moins de peine à grandir qu'à naître.
    - rang, charge
    - mérite
  etymology: De dignus, « digne ».
  etymons: [dignus]
  descendants: [dignité, dignitaire]
  related: [dignus, honor, auctoritas]

- headword: victor
  rank: 481
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: victor }
  child: Celui qui a gagné.
  senses:
    - text: vainqueur
      quotation:
        text: Fortuna omnia ea victoribus praemia posuit.
        author: Salluste
        passage: Conjuration de Catilina, 20
        translation: La fortune a fait de tout cela la récompense des vainqueurs.
    - text: victorieux
      labels: [adjectif]
  etymology: De vinco, « vaincre ».
  etymons: [vinco]
  descendants: [victoire, victorieux]
  related: [vinco, victoria, triumphus]

- headword: saxum
  rank: 482
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un rocher, une grosse pierre.
  senses:
    - text: rocher, roche
      quotation:
        text: Dura tamen molli saxa cavantur aqua.
        author: Ovide
        passage: L'Art d'aimer, 1.476
        translation: Pourtant, l'eau molle creuse les durs rochers.
    - pierre, bloc de pierre
  etymology: Parfois rattaché à seco, « couper ».
  etymons: [seco]
  descendants: [saxifrage]
  related: [lapis, rupes, scopulus]

- headword: excipio
  rank: 483
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: capio, perfect: excep, supine: except }
  child: Accueillir quelqu'un qui arrive.
  senses:
    - recevoir, accueillir, recueillir
    - text: excepter, mettre à part
      quotation:
        text: Erratis enim, si quem iudicatis exceptum.
        author: Sénèque
        passage: De la providence, 4.7
        translation: Car vous vous trompez, si vous jugez que quelqu'un est excepté.
    - succéder à, venir après
  etymology: De ex et capio, « prendre ».
  etymons: [ex, capio]
  descendants: [excepter, exception, exciper]
  related: [accipio, recipio, capio]

- headword: transeo
  rank: 484
  partOfSpeech: verb
  morphology: { model: eo, perfect: transi/transiv, supine: transit }
  child: Passer de l'autre côté.
  senses:
    - text: traverser, franchir
      quotation:
        text: Id Helvetii ratibus ac lintribus iunctis transibant.
        author: César
        passage: Guerre des Gaules, 1.12.1
        translation: Les Helvètes traversaient cette rivière sur des radeaux et des barques attachées ensemble.
    - passer, s'écouler
    - passer sous silence
  etymology: De trans, « au-delà », et eo, « aller ».
  etymons: [trans, eo]
  descendants: [transit, transition, transir, transitif]
  related: [eo, trans, praetereo]

- headword: mille
  rank: 485
  partOfSpeech: numeral
  principalParts: pluriel milia, ium
  morphology: { forms: { nominative plural: milia/millia, accusative plural: milia/millia, genitive plural: milium, dative plural: milibus, ablative plural: milibus } }
  child: "Mille : dix fois cent."
  senses:
    - mille
    - text: milliers (milia)
      labels: [au pluriel, + génitif]
      quotation:
        text: Quattuor milia librorum Didymus grammaticus scripsit.
        author: Sénèque
        passage: Lettres à Lucilius, 88.37
        translation: Le grammairien Didyme a écrit quatre milliers de livres.
    - "mille romain (mille passus : environ 1 480 mètres)"
    - d'innombrables
  etymology: Sans doute apparenté au grec χίλιοι, « mille ».
  etymons: [χίλιοι]
  descendants: [mille, million, millénaire, millimètre]
  related: [centum, passus, numerus]

- headword: plenus
  rank: 486
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: plenior, superlative: plenissimus }
  child: Rempli jusqu'en haut.
  senses:
    - text: plein, rempli
      labels: [+ génitif ou ablatif]
      quotation:
        text: Res est solliciti plena timoris amor.
        author: Ovide
        passage: Héroïdes, 1.12
        translation: L'amour est chose pleine de crainte inquiète.
    - complet, entier, abondant
  etymology: De la racine indo-européenne « emplir », celle du grec πλήρης.
  etymons: [πλήρης]
  descendants: [plein, plénitude, plénier]
  related: [impleo, vacuus, inanis]

- headword: mox
  rank: 487
  partOfSpeech: adverb
  child: Bientôt, dans peu de temps.
  senses:
    - bientôt
    - ensuite, peu après
  etymology: Adverbe hérité, apparenté au sanskrit maksu, « vite ».
  related: [statim, deinde, postea]

- headword: metuo
  rank: 488
  partOfSpeech: verb
  morphology: { model: lego, perfect: metu }
  child: Avoir peur de ce qui peut arriver.
  senses:
    - text: craindre, redouter
      quotation:
        text: Fortuna fortes metuit, ignavos premit.
        author: Sénèque
        passage: Médée, 159
        translation: La fortune craint les braves, elle écrase les lâches.
    - text: craindre que
      labels: [+ ne et le subjonctif]
  etymology: De metus, « crainte ».
  etymons: [metus]
  related: [metus, timeo, vereor]

- headword: spatium
  rank: 489
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La place qu'il y a entre deux choses.
  senses:
    - text: espace, distance
      quotation:
        text: Discessere omnes medii spatiumque dedere.
        author: Virgile
        passage: Énéide, 12.696
        translation: Tous s'écartèrent du milieu et laissèrent de l'espace.
    - durée, délai
    - piste, tour de piste
  etymology: Origine incertaine.
  descendants: [espace, spacieux, spatial]
  related: [intervallum, locus, tempus]

- headword: aufero
  rank: 490
  partOfSpeech: verb
  morphology: { model: fero, perfect: abstul, supine: ablat }
  child: Emporter quelque chose loin de sa place.
  senses:
    - text: emporter, enlever
      quotation:
        text: Dari bonum quod potuit, auferri potest.
        author: Sénèque
        passage: Lettres à Lucilius, 8.10
        translation: Un bien qui a pu être donné peut être enlevé.
    - dérober, ravir
    - obtenir, remporter
  etymology: De au-, « au loin », et fero, « porter ».
  etymons: [fero]
  descendants: [ablation, ablatif]
  related: [fero, tollo, eripio]

- headword: retineo
  rank: 491
  partOfSpeech: verb
  morphology: { model: moneo, perfect: retinu, supine: retent }
  child: Empêcher quelqu'un de partir.
  senses:
    - text: retenir, arrêter
      quotation:
        text: Excidunt etiam retinentibus lacrimae et animum profusae levant.
        author: Sénèque
        passage: Lettres à Lucilius, 99.15
        translation: Les larmes échappent même à qui les retient, et, une fois versées, soulagent l'âme.
    - garder, conserver
  etymology: De re-, « en arrière », et teneo, « tenir ».
  etymons: [teneo]
  descendants: [retenir, rétention, rêne]
  related: [teneo, contineo, dimitto]

- headword: saevus
  rank: 492
  partOfSpeech: adjective
  minLevel: 3
  morphology: { model: bonus, comparative: saevior, superlative: saevissimus }
  child: Très méchant, qui n'a pas de pitié.
  senses:
    - text: cruel, féroce
      quotation:
        text: Paterfamilias saevum habebat filium.
        author: Phèdre
        passage: Fables, appendix.10.1
        translation: Un père de famille avait un fils cruel.
    - furieux, déchaîné (en parlant de la mer, du vent)
  etymology: Origine incertaine.
  descendants: [sévir, sévices]
  related: [crudelis, ferus, saevio]

- headword: impero
  rank: 493
  partOfSpeech: verb
  morphology: { model: amo }
  child: Donner des ordres.
  senses:
    - text: commander, ordonner
      labels: [+ datif]
      quotation:
        text: Non enim servit, sed imperat sensibus.
        author: Sénèque
        passage: Lettres à Lucilius, 66.32
        translation: Car la raison n'est pas l'esclave des sens, elle leur commande.
    - exiger, réquisitionner
    - régner, être empereur
  etymology: "De in et paro, « préparer » : faire prendre des mesures."
  etymons: [in, paro]
  descendants: [impératif, empereur]
  related: [imperium, jubeo, pareo]

- headword: concedo
  rank: 494
  partOfSpeech: verb
  minLevel: 3
  morphology: { model: lego, perfect: concess, supine: concess }
  child: Accepter de donner ce que l'autre demande.
  senses:
    - text: accorder, concéder
      quotation:
        text: His Caesar libertatem concessit.
        author: César
        passage: Guerre des Gaules, 4.15.5
        translation: César leur accorda la liberté.
    - admettre, permettre
    - se retirer, céder la place
  etymology: De cum et cedo, « s'en aller, céder ».
  etymons: [cum#1, cedo]
  descendants: [concéder, concession]
  related: [cedo, permitto, tribuo]

- headword: disco
  rank: 495
  partOfSpeech: verb
  morphology: { model: lego, perfect: didic }
  child: Apprendre, comme à l'école.
  senses:
    - text: apprendre, étudier
      quotation:
        text: Virtutes discere vitia dediscere est.
        author: Sénèque
        passage: Lettres à Lucilius, 50.7
        translation: Apprendre les vertus, c'est désapprendre les vices.
    - être informé de
  etymology: Ancien présent à redoublement, de la racine de doceo.
  etymons: [doceo]
  related: [doceo, discipulus, cognosco]

- headword: cursus
  rank: 496
  partOfSpeech: noun
  gender: masculine
  morphology: { model: manus }
  child: Une course, quand on va très vite.
  senses:
    - text: course
      quotation:
        text: In praecipitia cursus iste deducit.
        author: Sénèque
        passage: Lettres à Lucilius, 8.4
        translation: Cette course conduit aux précipices.
    - trajet, cours, marche
    - "carrière (cursus honorum : la carrière des honneurs)"
  etymology: De curro, « courir ».
  etymons: [curro]
  descendants: [cours, course, cursus]
  related: [curro, currus, iter]

- headword: membrum
  rank: 497
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Une partie du corps, comme un bras ou une jambe.
  senses:
    - text: membre, partie du corps
      quotation:
        text: Haec reparat vires fessaque membra novat.
        author: Ovide
        passage: Héroïdes, 4.90
        translation: Le repos répare les forces et ranime les membres fatigués.
    - partie (d'un tout), membre de phrase
  etymology: D'un mot indo-européen désignant la chair.
  descendants: [membre, membrane, démembrer]
  related: [corpus, pars, pes]

- headword: tectum
  rank: 498
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le toit, qui couvre la maison.
  senses:
    - toit, plafond
    - text: maison, demeure
      quotation:
        text: Iungimus hospitio dextras, et tecta subimus.
        author: Virgile
        passage: Énéide, 3.83
        translation: Nous joignons nos mains en signe d'hospitalité et entrons dans la demeure.
  etymology: Participe neutre de tego, « couvrir ».
  etymons: [tego]
  descendants: [toit, toiture]
  related: [tego, domus, aedes]

- headword: Italia
  rank: 499
  partOfSpeech: properNoun
  gender: feminine
  morphology: { model: rosa, number: singular }
  child: L'Italie, le pays en forme de botte où se trouve Rome.
  senses:
    - Italie
  etymology: Nom d'abord réservé au sud de la péninsule. Les Anciens le rattachaient à vitulus, « veau ».
  etymons: [vitulus]
  descendants: [italien, italique]
  related: [Roma, Gallia, Latium]

- headword: fallo
  rank: 500
  partOfSpeech: verb
  morphology: { model: lego, perfect: fefell, supine: fals }
  child: Faire croire à quelqu'un une chose fausse.
  senses:
    - text: tromper, abuser
      quotation:
        text: Neque eum prima opinio fefellit.
        author: César
        passage: Guerre civile, 3.67.4
        translation: Et sa première idée ne le trompa pas.
    - échapper à, passer inaperçu
    - text: se tromper
      labels: [au passif]
  etymology: Origine incertaine.
  descendants: [faillir, falloir, faute, fallacieux]
  related: [falsus, decipio, erro]
