- headword: saeculum
  rank: 1001
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, variants: [saeclum, saecla, saecli, saeclo, saeclis] }
  child: Un temps très long, comme toute une vie.
  senses:
    - text: génération, époque
      quotation:
        text: Nostri saeculi exempla non praeteribo.
        author: Sénèque
        passage: Des bienfaits, 3.26.1
        translation: Je ne passerai pas sous silence les exemples de notre époque.
    - siècle
    - esprit du temps
  etymology: Origine incertaine.
  descendants: [siècle, séculaire, séculier]
  related: [aetas, aevum, tempus]

- headword: damnum
  rank: 1002
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Ce que l'on a perdu ou qui a été abîmé.
  senses:
    - text: dommage, perte
      quotation:
        text: Esse solent magno damna minora bono.
        author: Ovide
        passage: Remèdes à l'amour, 672
        translation: De petites pertes sont souvent un grand bien.
    - amende
  etymology: Sans doute apparenté au grec δαπάνη, « dépense ».
  etymons: [δαπάνη]
  descendants: [dommage, indemne, indemnité, dam]
  related: [damno, detrimentum, lucrum]

- headword: mereo
  rank: 1003
  partOfSpeech: verb
  morphology: { model: moneo, perfect: meru, supine: merit }
  child: Mériter quelque chose grâce à ce que l'on a fait.
  senses:
    - text: mériter
      quotation:
        text: Id demum est homini turpe, quod meruit pati.
        author: Phèdre
        passage: Fables, 3.11.7
        translation: Seul est honteux pour l'homme ce qu'il a mérité de subir.
    - gagner (un salaire)
    - servir dans l'armée (stipendia merere)
    - rendre service à (bene merere de)
  etymology: D'une racine signifiant « recevoir sa part », celle du grec μέρος.
  etymons: [μέρος]
  descendants: [mériter, mérite, émérite]
  related: [meritum, dignus, praemium]

- headword: restituo
  rank: 1004
  partOfSpeech: verb
  morphology: { model: lego, perfect: restitu, supine: restitut }
  child: Remettre une chose comme elle était avant.
  senses:
    - rétablir, remettre en état
    - text: rendre, restituer
      quotation:
        text: Nemo restituet annos, nemo iterum te tibi reddet.
        author: Sénèque
        passage: De la brièveté de la vie, 8.5
        translation: Personne ne te restituera tes années, personne ne te rendra à toi-même.
  etymology: De re-, « de nouveau », et statuo, « dresser ».
  etymons: [statuo]
  descendants: [restituer, restitution]
  related: [reddo, statuo, reficio]

- headword: admitto
  rank: 1005
  partOfSpeech: verb
  morphology: { model: lego, perfect: admis, supine: admiss }
  child: Laisser entrer quelqu'un.
  senses:
    - text: admettre, laisser entrer
      quotation:
        text: Omnis aetatis homines haec schola admittit.
        author: Sénèque
        passage: Lettres à Lucilius, 76.2
        translation: Cette école admet des gens de tout âge.
    - commettre (une faute)
    - lancer (un cheval)
  etymology: "De ad et mitto : « laisser aller vers »."
  etymons: [ad, mitto]
  descendants: [admettre, admission, admissible]
  related: [mitto, recipio, committo]

- headword: accuso
  rank: 1006
  partOfSpeech: verb
  morphology: { model: amo }
  child: Dire que quelqu'un a fait quelque chose de mal.
  senses:
    - text: accuser, mettre en cause
      quotation:
        text: Tali modo accusatus ad haec respondit.
        author: César
        passage: Guerre des Gaules, 7.20.3
        translation: Accusé de la sorte, il répondit à ces griefs.
    - blâmer, reprocher
  etymology: De ad et causa, « procès ».
  etymons: [ad, causa]
  descendants: [accuser, accusation, accusatif]
  related: [causa, reus, defendo]

- headword: obtineo
  rank: 1007
  partOfSpeech: verb
  morphology: { model: moneo, perfect: obtinu, supine: obtent }
  child: Tenir bien fort ce que l'on a.
  senses:
    - tenir, occuper, gouverner
    - maintenir, conserver
    - text: obtenir, faire triompher
      quotation:
        text: Quodcumque sibi imperavit animus, obtinuit.
        author: Sénèque
        passage: De la colère, 2.12.4
        translation: Tout ce que l'âme s'est ordonné, elle l'a obtenu.
  etymology: De ob et teneo, « tenir ».
  etymons: [ob, teneo]
  descendants: [obtenir, obtention]
  related: [teneo, consequor, occupo]

- headword: libero
  rank: 1008
  partOfSpeech: verb
  morphology: { model: amo }
  child: Rendre libre.
  senses:
    - text: libérer, délivrer
      quotation:
        text: Multos fortuna liberat poena, metu neminem.
        author: Sénèque
        passage: Lettres à Lucilius, 97.15
        translation: La fortune délivre bien des gens du châtiment, personne de la crainte.
    - affranchir (un esclave)
    - acquitter, exempter
  etymology: De liber, « libre ».
  etymons: [liber]
  descendants: [libérer, livrer, délivrer]
  related: [liber, libertas, solvo]

- headword: colloco
  rank: 1009
  partOfSpeech: verb
  morphology: { model: amo, variants: [conloco] }
  child: Mettre une chose à sa place.
  senses:
    - text: placer, établir
      quotation:
        text: Copias omnes quas pro oppido collocaverat in oppidum recepit.
        author: César
        passage: Guerre des Gaules, 7.71.8
        translation: Il fit rentrer dans la place toutes les troupes qu'il avait placées devant elle.
    - donner en mariage
    - investir (de l'argent)
  etymology: De cum et du verbe locare, dérivé de locus, « lieu ».
  etymons: [cum#1, locus]
  descendants: [coucher]
  related: [pono, locus, constituo]

- headword: ignoro
  rank: 1010
  partOfSpeech: verb
  morphology: { model: amo }
  child: Ne pas savoir.
  senses:
    - text: ignorer, ne pas savoir
      quotation:
        text: Haec ad id tempus Caesar ignorabat.
        author: César
        passage: Guerre civile, 3.79.3
        translation: Jusqu'à ce moment, César ignorait cela.
    - ne pas connaître, méconnaître
  etymology: De la famille de ignarus, « qui ne sait pas ».
  etymons: [ignarus]
  descendants: [ignorer, ignorant, ignorance]
  related: [nescio, ignotus, scio]

- headword: impius
  rank: 1011
  partOfSpeech: adjective
  morphology: { model: bonus, variants: [inpius, inpia, inpium, inpio, inpii] }
  child: Qui ne respecte ni les dieux ni sa famille.
  senses:
    - text: impie, sacrilège
      quotation:
        text: Non bene caelestis inpia dextra colit.
        author: Ovide
        passage: Héroïdes, 7.130
        translation: Une main impie n'honore pas bien les dieux du ciel.
    - criminel, dénaturé
  etymology: De in- négatif et pius.
  etymons: [pius]
  descendants: [impie, impiété]
  related: [pius, pietas, scelus]

- headword: ater
  rank: 1012
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: atr, comparative: atrior }
  child: Noir et sombre.
  senses:
    - text: noir, sombre
      quotation:
        text: Sic fatus, nocti se immiscuit atrae.
        author: Virgile
        passage: Énéide, 4.570
        translation: Ayant ainsi parlé, il se fondit dans la nuit noire.
    - "funeste, sinistre (dies ater : jour de malheur)"
  etymology: Origine incertaine ; peut-être « noirci par le feu ».
  descendants: [atrabilaire, atroce]
  related: [niger, albus, atrox]

- headword: hortor
  rank: 1013
  partOfSpeech: verb
  morphology: { model: amo }
  child: Encourager quelqu'un.
  senses:
    - text: exhorter, encourager
      quotation:
        text: Hortatur ut pristinam virtutem retineat.
        author: César
        passage: Guerre des Gaules, 5.48.6
        translation: Il l'exhorte à garder son ancien courage.
    - text: conseiller, engager à
      labels: [+ ut et le subjonctif]
  etymology: Fréquentatif d'un ancien verbe horior, « stimuler ».
  descendants: [exhorter, exhortation]
  related: [moneo, suadeo, impello]

- headword: versor
  rank: 1014
  partOfSpeech: verb
  morphology: { model: amo }
  child: Se trouver souvent au même endroit.
  senses:
    - se trouver, vivre
    - text: s'occuper de, être engagé dans
      labels: [+ in et l'ablatif]
      quotation:
        text: Opificesque omnes in sordida arte versantur.
        author: Cicéron
        passage: Des devoirs, 1.150
        translation: Et tous les artisans s'occupent d'un métier vil.
    - se tourner, tourner
  etymology: Passif de verso, fréquentatif de verto.
  etymons: [verso, verto]
  descendants: [versé, converser, versatile]
  related: [verto, maneo, vivo]

- headword: maritus
  rank: 1015
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: L'homme avec qui une femme est mariée.
  senses:
    - text: mari, époux
      quotation:
        text: Maritus legato consulari, ille Caesari scripserat.
        author: Pline le Jeune
        passage: Lettres, 6.31.4
        translation: Le mari avait écrit au légat consulaire, et celui-ci à l'empereur.
    - text: prétendant, mâle
      labels: [poétique]
  etymology: "Peut-être d'un ancien nom de la jeune femme : « pourvu d'une épouse »."
  descendants: [mari, marier, mariage, marital]
  related: [uxor, conjux, vir]

- headword: deligo
  rank: 1016
  partOfSpeech: verb
  morphology: { model: lego, perfect: deleg, supine: delect }
  child: Choisir le meilleur.
  senses:
    - text: choisir, désigner
      quotation:
        text: Ad eas res conficiendas Orgetorix deligitur.
        author: César
        passage: Guerre des Gaules, 1.3.3
        translation: Pour mener à bien cette entreprise, on choisit Orgétorix.
    - cueillir
  etymology: De de et lego, « cueillir ».
  etymons: [de, lego]
  related: [eligo, lego, diligo]

- headword: stultus
  rank: 1017
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: stultior, superlative: stultissimus }
  child: Bête, qui ne réfléchit pas.
  senses:
    - text: sot, stupide
      quotation:
        text: Ergo etiam stultis acuit ingenium fames.
        author: Phèdre
        passage: Fables, appendix.20.7
        translation: Ainsi la faim aiguise l'esprit même des sots.
    - insensé (par opposition au sage)
  etymology: Sans doute de la même famille que stolidus, « lourdaud ».
  etymons: [stolidus]
  related: [stultitia, sapiens#2, prudens]
