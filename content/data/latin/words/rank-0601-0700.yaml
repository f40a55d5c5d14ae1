- headword: paro
  rank: 601
  partOfSpeech: verb
  morphology: { model: amo }
  child: Préparer ce qu'il faut.
  senses:
    - text: préparer, apprêter
      quotation:
        text: Huc ea quae paraverant conferunt.
        author: César
        passage: Guerre des Gaules, 7.86.4
        translation: Ils y rassemblent ce qu'ils avaient préparé.
    - se procurer, acquérir
    - text: se disposer à
      labels: [+ infinitif]
  etymology: De la même racine que pario, « produire ».
  etymons: [pario]
  descendants: [préparer, parer, réparer, appareil]
  related: [paratus, comparo, impero]

- headword: vinum
  rank: 602
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le vin, la boisson faite avec du raisin.
  senses:
    - text: vin
      quotation:
        text: Quis sit vini, quis mulsi sapor, scis.
        author: Sénèque
        passage: Lettres à Lucilius, 77.16
        translation: Tu sais quel goût a le vin, quel goût le vin miellé.
    - raisin, vigne
  etymology: Mot répandu autour de la Méditerranée, comme le grec οἶνος.
  etymons: [οἶνος]
  descendants: [vin, vinaigre, vigne, vendange]
  related: [vitis, bibo, uva]

- headword: sustineo
  rank: 603
  partOfSpeech: verb
  morphology: { model: moneo, perfect: sustinu, supine: sustent }
  child: Tenir une chose pour qu'elle ne tombe pas.
  senses:
    - text: soutenir, porter
      quotation:
        text: Nam qui aliquo auxilio sustinetur, potest cadere.
        author: Sénèque
        passage: Lettres à Lucilius, 92.2
        translation: Car celui qui est soutenu par quelque secours peut tomber.
    - supporter, résister à
    - retenir, arrêter
  etymology: "De subs-, forme de sub, et teneo : « tenir par-dessous »."
  etymons: [sub, teneo]
  descendants: [soutenir, soutien, sustenter]
  related: [teneo, fero, patior]

- headword: curo
  rank: 604
  partOfSpeech: verb
  morphology: { model: amo }
  child: Prendre soin de quelqu'un ou de quelque chose.
  senses:
    - text: prendre soin de, s'occuper de
      quotation:
        text: Pan curat ovis oviumque magistros.
        author: Virgile
        passage: Bucoliques, 2.33
        translation: Pan prend soin des brebis et des maîtres des brebis.
    - soigner, guérir
    - text: faire faire
      labels: [+ adjectif verbal]
  etymology: De cura, « soin ».
  etymons: [cura]
  descendants: [curer, procurer, curatif, incurable]
  related: [cura, neglego, medicus]

- headword: occupo
  rank: 605
  partOfSpeech: verb
  morphology: { model: amo }
  child: Prendre une place avant les autres.
  senses:
    - text: occuper, s'emparer de
      quotation:
        text: Pisaurum, Fanum, Anconam singulis cohortibus occupat.
        author: César
        passage: Guerre civile, 1.11.4
        translation: Il occupe Pisaurum, Fanum et Ancône, chacune avec une cohorte.
    - devancer, prévenir
    - absorber, accaparer
  etymology: De ob et de la racine de capio, « prendre ».
  etymons: [ob, capio]
  descendants: [occuper, occupation, préoccuper]
  related: [capio, obtineo, teneo]

- headword: tego
  rank: 606
  partOfSpeech: verb
  morphology: { model: lego, perfect: tex, supine: tect }
  child: Mettre quelque chose par-dessus pour couvrir.
  senses:
    - text: couvrir, recouvrir
      quotation:
        text: Tuque ipsa pia tege tempora vitta.
        author: Virgile
        passage: Énéide, 4.637
        translation: Et toi-même, couvre tes tempes d'une pieuse bandelette.
    - cacher, dissimuler
    - protéger, abriter
  etymology: De la racine indo-européenne « couvrir », celle du grec στέγω.
  etymons: [στέγω]
  descendants: [protéger, détecter, tuile]
  related: [tectum, toga, condo]

- headword: justus
  rank: 607
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: justior, superlative: justissimus }
  child: Juste, qui donne à chacun ce qui lui revient.
  senses:
    - text: juste, équitable
      quotation:
        text: Facile id quidem fuit iustitiam iustissimo viro defendere.
        author: Cicéron
        passage: De l'amitié, 25
        translation: Il fut certes facile à un homme très juste de défendre la justice.
    - légitime, conforme au droit
    - normal, régulier, suffisant
  etymology: De jus, « droit ».
  etymons: [jus]
  descendants: [juste, justice, justifier, ajuster]
  related: [justitia, aequus, iniquus]

- headword: adeo
  homograph: 1
  rank: 608
  partOfSpeech: verb
  morphology: { model: eo, perfect: adi/adiv, supine: adit }
  child: Aller vers quelqu'un.
  senses:
    - aller vers, aller trouver
    - affronter (un danger), entreprendre
    - text: accepter (un héritage)
      quotation:
        text: Iuravit se non aditurum hereditatem.
        author: Sénèque
        passage: De la clémence, 1.15.5
        translation: Il jura qu'il n'accepterait pas l'héritage.
  etymology: De ad, « vers », et eo, « aller ».
  etymons: [ad, eo]
  related: [accedo, aditus, abeo]

- headword: contineo
  rank: 609
  partOfSpeech: verb
  morphology: { model: moneo, perfect: continu, supine: content }
  child: Garder quelque chose à l'intérieur.
  senses:
    - contenir, renfermer
    - text: retenir, maîtriser
      quotation:
        text: Tunc petulans non linguam, non manum continet.
        author: Sénèque
        passage: Lettres à Lucilius, 83.20
        translation: Alors l'effronté ne retient ni sa langue ni sa main.
    - maintenir uni
    - text: consister en, reposer sur
      labels: [au passif]
  etymology: "De cum et teneo : « tenir ensemble »."
  etymons: [cum#1, teneo]
  descendants: [contenir, contenu, continent, continu]
  related: [teneo, retineo, contentus]

- headword: cupiditas
  rank: 610
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: cupiditat }
  child: Une très forte envie d'avoir quelque chose.
  senses:
    - text: désir, envie
      quotation:
        text: Beate enim vivendi cupiditate incensi omnes sumus.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 5.86
        translation: Car nous brûlons tous du désir de vivre heureux.
    - convoitise, cupidité
    - passion, partialité
  etymology: De cupidus, « qui désire ».
  etymons: [cupidus]
  descendants: [cupidité, convoitise]
  related: [cupio, avaritia, libido]

- headword: otium
  rank: 611
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le temps libre, quand on n'a pas de travail.
  senses:
    - text: loisir, repos
      quotation:
        text: Nullus mihi per otium dies exit.
        author: Sénèque
        passage: Lettres à Lucilius, 8.1
        translation: Aucune de mes journées ne se passe dans le repos.
    - loisir studieux
    - paix, tranquillité
  etymology: Origine incertaine.
  descendants: [oisif, oiseux]
  related: [negotium, quies, labor]

- headword: nobilis
  rank: 612
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: nobilior, superlative: nobilissimus }
  child: Connu de tous, ou né dans une grande famille.
  senses:
    - connu, célèbre
    - text: noble, de haute naissance
      quotation:
        text: Non facit nobilem atrium plenum fumosis imaginibus.
        author: Sénèque
        passage: Lettres à Lucilius, 44.5
        translation: Un atrium plein de portraits enfumés ne rend pas noble.
    - excellent, de bonne race
  etymology: "De nosco : « que l'on peut connaître »."
  etymons: [nosco]
  descendants: [noble, noblesse, ignoble]
  related: [nobilitas, clarus, notus]

- headword: murus
  rank: 613
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Le grand mur qui protège une ville.
  senses:
    - text: mur, rempart
      quotation:
        text: Lucretius et Attius de muro se deiecerunt.
        author: César
        passage: Guerre civile, 1.18.3
        translation: Lucrétius et Attius se jetèrent du haut du rempart.
    - protection, défense
  etymology: Du latin archaïque moiros, de la famille de moenia.
  etymons: [moenia]
  descendants: [mur, muraille, mural]
  related: [moenia, paries, porta]

- headword: aliquando
  rank: 614
  partOfSpeech: adverb
  child: Un jour, ou de temps en temps.
  senses:
    - un jour, une fois
    - parfois, quelquefois
    - enfin
  etymology: Du radical de alius et de quando.
  etymons: [alius, quando]
  related: [olim, quondam, interdum]

- headword: pudor
  rank: 615
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: pudor }
  child: Ce qui fait rougir quand on a peur de mal faire.
  senses:
    - text: pudeur, réserve
      quotation:
        text: Non omnis animo cessit ingenuo pudor.
        author: Sénèque
        passage: Phèdre, 250
        translation: Toute pudeur n'a pas quitté mon noble cœur.
    - sentiment de l'honneur
    - honte, déshonneur
  etymology: De la famille de pudet, « avoir honte ».
  etymons: [pudet]
  descendants: [pudeur, pudique, impudent]
  related: [pudet, verecundia, turpis]

- headword: tellus
  rank: 616
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: tellur, number: singular }
  child: La terre, le sol sous nos pieds.
  senses:
    - text: terre, sol
      labels: [poétique]
      quotation:
        text: Nox ruit et fuscis tellurem amplectitur alis.
        author: Virgile
        passage: Énéide, 8.369
        translation: La nuit tombe et enveloppe la terre de ses ailes sombres.
    - pays, contrée
    - Terre (la déesse)
  etymology: D'une racine indo-européenne désignant une surface plane.
  descendants: [tellurique]
  related: [terra, humus, orbis]

- headword: precor
  rank: 617
  partOfSpeech: verb
  morphology: { model: amo }
  child: Demander très fort, en suppliant.
  senses:
    - text: prier, supplier
      quotation:
        text: Non ego dedignor supplex humilisque precari.
        author: Ovide
        passage: Héroïdes, 4.149
        translation: Je ne dédaigne pas de prier, humble et suppliante.
    - souhaiter (du bien ou du mal)
  etymology: De prex, « prière ».
  etymons: [prex]
  descendants: [prier, précaire, imprécation]
  related: [prex, oro, rogo]

- headword: acer
  rank: 618
  partOfSpeech: adjective
  morphology: { model: acer, stem: acr, comparative: acrior, superlative: acerrimus }
  child: Vif et piquant.
  senses:
    - text: vif, ardent, acharné
      quotation:
        text: Sapiens divitiarum naturalium est quaesitor acerrimus.
        author: Sénèque
        passage: Lettres à Lucilius, 119.5
        translation: Le sage est le plus ardent à rechercher les richesses naturelles.
    - aigu, perçant, piquant
    - pénétrant (en parlant de l'esprit)
  etymology: De la racine ac-, « pointu », celle du grec ἄκρος.
  etymons: [ἄκρος]
  descendants: [aigre, âcre, vinaigre, acrimonie]
  related: [acies, acutus, asper]

- headword: pretium
  rank: 619
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Ce qu'il faut payer pour avoir quelque chose.
  senses:
    - text: prix, valeur
      quotation:
        text: Non pono utrique par pretium.
        author: Sénèque
        passage: Lettres à Lucilius, 81.8
        translation: Je n'attache pas le même prix à l'un et à l'autre.
    - "récompense, salaire (operae pretium est : cela vaut la peine)"
    - argent, rançon
  etymology: Peut-être d'un ancien adverbe signifiant « en échange ».
  descendants: [prix, précieux, apprécier, mépriser]
  related: [praemium, merces, emo]

- headword: occido
  rank: 620
  partOfSpeech: verb
  morphology: { model: lego, perfect: occid, supine: occis }
  child: Tuer.
  senses:
    - text: tuer, massacrer
      quotation:
        text: Ipse pro castris fortissime pugnans occiditur.
        author: César
        passage: Guerre des Gaules, 5.37.5
        translation: Lui-même est tué devant le camp en combattant avec le plus grand courage.
    - accabler, assommer (d'ennui)
  etymology: De ob et caedo, « frapper ».
  etymons: [ob, caedo]
  descendants: [occire]
  related: [interficio, caedo, occido#2]

- headword: postulo
  rank: 621
  partOfSpeech: verb
  morphology: { model: amo }
  child: Demander ce à quoi l'on a droit.
  senses:
    - text: demander, réclamer
      quotation:
        text: Praedator intervenit partem postulans.
        author: Phèdre
        passage: Fables, 2.1.2
        translation: Un brigand survint, réclamant sa part.
    - poursuivre en justice
  etymology: De la famille de posco, « réclamer ».
  etymons: [posco]
  descendants: [postuler, postulat]
  related: [posco, peto, rogo]

- headword: libido
  rank: 622
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: libidin, variants: [lubido] }
  child: Une envie si forte que l'on ne sait pas lui résister.
  senses:
    - text: désir, envie
      quotation:
        text: Tanta libido cum Mario eundi plerosque invaserat.
        author: Salluste
        passage: Guerre de Jugurtha, 84
        translation: Tant le désir de partir avec Marius s'était emparé de la plupart.
    - caprice, bon plaisir
    - débauche, sensualité
  etymology: De libet, « il plaît ».
  etymons: [libet]
  descendants: [libido, libidineux]
  related: [cupiditas, voluptas, libet]

- headword: praebeo
  rank: 623
  partOfSpeech: verb
  morphology: { model: moneo, perfect: praebu, supine: praebit }
  child: Tendre quelque chose à quelqu'un pour le lui donner.
  senses:
    - fournir, offrir
    - text: présenter, tendre
      quotation:
        text: Crus enim alterum non praebuit.
        author: Cicéron
        passage: Tusculanes, 2.53
        translation: Car il ne tendit pas l'autre jambe.
    - text: se montrer (se praebere)
      labels: [+ attribut]
  etymology: "De prae et habeo : « tenir devant »."
  etymons: [prae, habeo]
  descendants: [prébende, provende]
  related: [do, offero, praesto]

- headword: fateor
  rank: 624
  partOfSpeech: verb
  morphology: { model: moneo, supine: fass }
  child: Dire la vérité sur ce que l'on a fait.
  senses:
    - text: avouer, reconnaître
      quotation:
        text: Vehementer me agere fateor, iracunde nego.
        author: Cicéron
        passage: Philippiques, 8.16
        translation: J'agis avec véhémence, je l'avoue, mais avec colère, je le nie.
    - manifester, révéler
  etymology: De la famille du verbe fari, « parler », comme fama.
  etymons: [fama]
  descendants: [confesser, professer]
  related: [confiteor, nego, profiteor]

- headword: aes
  rank: 625
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: aer }
  child: Le bronze, un métal pour les statues et les pièces.
  senses:
    - text: bronze, cuivre, airain
      quotation:
        text: Aes prima statuae causa est.
        author: Sénèque
        passage: Lettres à Lucilius, 65.5
        translation: Le bronze est la première cause de la statue.
    - monnaie, argent
    - dette (aes alienum)
  etymology: Nom indo-européen du métal.
  descendants: [airain]
  related: [aerarium, aurum, ferrum]

- headword: namque
  rank: 626
  partOfSpeech: conjunction
  child: Car, pour donner une explication.
  senses:
    - car, en effet
  etymology: De nam renforcé par -que.
  etymons: [nam]
  related: [nam, enim, etenim]

- headword: imago
  rank: 627
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: imagin }
  child: Une image qui ressemble à quelqu'un.
  senses:
    - text: image, portrait
      quotation:
        text: Non facit nobilem atrium plenum fumosis imaginibus.
        author: Sénèque
        passage: Lettres à Lucilius, 44.5
        translation: Un atrium plein de portraits enfumés ne rend pas noble.
    - fantôme, apparence
    - écho, reflet
    - comparaison
  etymology: De la même racine que imitor, « imiter ».
  etymons: [imitor]
  descendants: [image, imaginer, imagination]
  related: [imitor, simulacrum, species]

- headword: sedes
  rank: 628
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: sed }
  child: L'endroit où l'on s'assoit, ou bien où l'on habite.
  senses:
    - siège, place
    - text: demeure, séjour
      quotation:
        text: Procedo et Priami sedes arcemque reviso.
        author: Virgile
        passage: Énéide, 2.760
        translation: J'avance et je revois la demeure de Priam et la citadelle.
    - fondement, emplacement
  etymology: De la racine de sedeo, « être assis ».
  etymons: [sedeo]
  related: [sedeo, domus, locus]

- headword: tergum
  rank: 629
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Le dos.
  senses:
    - text: "dos (terga vertere : prendre la fuite)"
      quotation:
        text: Tandem confecti vulneribus hostes terga verterunt.
        author: César
        passage: Guerre des Gaules, 3.21.1
        translation: Enfin, épuisés par leurs blessures, les ennemis tournèrent le dos.
    - "arrière (a tergo : par-derrière)"
    - text: peau, cuir
      labels: [poétique]
  etymology: Origine incertaine.
  descendants: [tergiverser]
  related: [frons, latus, pectus]

- headword: malo
  rank: 630
  partOfSpeech: verb
  morphology: { model: malo, perfect: malu }
  child: Aimer mieux une chose qu'une autre.
  senses:
    - text: préférer, aimer mieux
      quotation:
        text: Italiam ornare quam domum suam maluit.
        author: Cicéron
        passage: Des devoirs, 2.76
        translation: Il préféra embellir l'Italie plutôt que sa propre maison.
  etymology: "Contraction de magis et volo : « vouloir davantage »."
  etymons: [magis, volo]
  related: [volo, nolo, potius]

- headword: magnitudo
  rank: 631
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: magnitudin }
  child: La taille d'une chose très grande.
  senses:
    - text: grandeur, taille
      quotation:
        text: Stellarum autem globi terrae magnitudinem facile vincebant.
        author: Cicéron
        passage: La République, 6.16
        translation: Quant aux globes des étoiles, ils dépassaient aisément la grandeur de la terre.
    - importance, force
    - grandeur d'âme (magnitudo animi)
  etymology: De magnus, « grand ».
  etymons: [magnus]
  descendants: [magnitude]
  related: [magnus, multitudo, altitudo]

- headword: invidia
  rank: 632
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Ce que l'on ressent quand on est jaloux.
  senses:
    - text: jalousie, envie
      quotation:
        text: Tamen non effugit civium suorum invidiam.
        author: Cornélius Népos
        passage: Thémistocle, 8.1
        translation: Pourtant il n'échappa pas à la jalousie de ses concitoyens.
    - haine, impopularité
  etymology: De la famille de invideo, « regarder d'un mauvais œil ».
  etymons: [invideo]
  descendants: [envie, envieux]
  related: [invideo, odium, gratia]

- headword: falsus
  rank: 633
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Faux, qui n'est pas vrai.
  senses:
    - text: faux, mensonger
      quotation:
        text: Quaedam enim falsa veri speciem ferunt.
        author: Sénèque
        passage: De la colère, 2.22.2
        translation: Car certaines choses fausses ont l'apparence du vrai.
    - trompeur, hypocrite
    - text: mensonge, erreur (falsum)
      labels: [au neutre]
  etymology: Participe de fallo, « tromper ».
  etymons: [fallo]
  descendants: [faux, falsifier, faussaire]
  related: [fallo, verus, mendacium]

- headword: vereor
  rank: 634
  partOfSpeech: verb
  morphology: { model: moneo, supine: verit }
  child: Avoir un peu peur de quelqu'un que l'on respecte.
  senses:
    - text: craindre, appréhender
      quotation:
        text: Verebatur fortasse ne amitteret tantas clientelas.
        author: Cicéron
        passage: Philippiques, 8.26
        translation: Il craignait peut-être de perdre de si grandes clientèles.
    - respecter, révérer
  etymology: D'une racine indo-européenne signifiant « prendre garde ».
  descendants: [révérer, révérence, vergogne]
  related: [timeo, metuo, verecundia]

- headword: pateo
  rank: 635
  partOfSpeech: verb
  morphology: { model: moneo, perfect: patu, passive: none }
  child: Être grand ouvert.
  senses:
    - text: être ouvert, être accessible
      quotation:
        text: Patet omnibus veritas, nondum est occupata.
        author: Sénèque
        passage: Lettres à Lucilius, 33.11
        translation: La vérité est ouverte à tous, nul ne l'a encore accaparée.
    - s'étendre
    - "être évident (patet : il est clair que)"
  etymology: D'une racine signifiant « étendre », celle du grec πετάννυμι.
  etymons: [πετάννυμι]
  descendants: [patent, patente]
  related: [aperio, lateo, appareo]

- headword: omnino
  rank: 636
  partOfSpeech: adverb
  child: Tout à fait, complètement.
  senses:
    - tout à fait, entièrement
    - en tout, au total
    - du tout (avec une négation)
  etymology: De omnis, « tout ».
  etymons: [omnis]
  related: [omnis, prorsus, plane]

- headword: natus
  rank: 637
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus, variants: [gnatus, gnate, gnatum, gnati, gnato, gnatos, gnatis] }
  child: Le fils, l'enfant de quelqu'un.
  senses:
    - text: fils, enfant
      labels: [poétique]
      quotation:
        text: Eripe, nate, fugam, finemque impone labori.
        author: Virgile
        passage: Énéide, 2.619
        translation: Prends vite la fuite, mon fils, et mets un terme à tes épreuves.
    - text: enfants, petits (d'un animal)
      labels: [au pluriel]
  etymology: Participe de nascor, « naître », employé comme nom.
  etymons: [nascor]
  descendants: [né, aîné]
  related: [filius, liberi, nascor]

- headword: desino
  rank: 638
  partOfSpeech: verb
  morphology: { model: lego, perfect: desi/desiv, supine: desit, passive: impersonal }
  child: Arrêter de faire quelque chose.
  senses:
    - text: cesser, arrêter de
      labels: [+ infinitif]
      quotation:
        text: Desii iam de te esse sollicitus.
        author: Sénèque
        passage: Lettres à Lucilius, 82.1
        translation: J'ai cessé désormais d'être inquiet pour toi.
    - se terminer, prendre fin
  etymology: De de et sino, « laisser ».
  etymons: [de, sino]
  descendants: [désinence]
  related: [incipio, desisto, finis]

- headword: pugna
  rank: 639
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une bataille.
  senses:
    - text: combat, bataille
      quotation:
        text: Genus hoc est ex essedis pugnae.
        author: César
        passage: Guerre des Gaules, 4.33.1
        translation: Voici leur manière de livrer combat du haut des chars.
    - lutte, dispute
  etymology: Tiré de pugno, « combattre ».
  etymons: [pugno]
  descendants: [pugnace]
  related: [pugno, proelium, certamen]

- headword: negotium
  rank: 640
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum, variants: [negoti] }
  child: Un travail dont il faut s'occuper.
  senses:
    - text: affaire, occupation
      quotation:
        text: Eo celeriter confecto negotio rursus in hiberna legiones reduxit.
        author: César
        passage: Guerre des Gaules, 6.3.3
        translation: Cette affaire vite réglée, il ramena les légions dans leurs quartiers d'hiver.
    - difficulté, embarras
    - commerce
  etymology: "De nec et otium : « absence de loisir »."
  etymons: [nec, otium]
  descendants: [négoce, négocier, négociant]
  related: [otium, res, officium]

- headword: ideo
  rank: 641
  partOfSpeech: adverb
  child: Pour cette raison.
  senses:
    - pour cette raison, c'est pourquoi
    - pour la raison que (ideo quod, ideo quia)
  etymology: De id et eo, deux formes du pronom is.
  etymons: [is]
  related: [itaque, idcirco, propterea]

- headword: sacrum
  rank: 642
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Un objet ou une fête pour les dieux.
  senses:
    - objet sacré, chose sacrée
    - text: cérémonie, sacrifice, culte
      labels: [surtout au pluriel]
      quotation:
        text: Ille suos docuit Iunonia sacra Faliscos.
        author: Ovide
        passage: Amours, 3.13.35
        translation: C'est lui qui enseigna à ses chers Falisques le culte de Junon.
  etymology: Neutre de sacer, « sacré », employé comme nom.
  etymons: [sacer]
  descendants: [sacrifice, sacrilège, sacrum]
  related: [sacer, sacerdos, religio]

- headword: dictum
  rank: 643
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: Une parole que quelqu'un a dite.
  senses:
    - text: parole, mot
      quotation:
        text: Neque te teneo, neque dicta refello.
        author: Virgile
        passage: Énéide, 4.380
        translation: Je ne te retiens pas et je ne réfute pas tes paroles.
    - bon mot, maxime
    - ordre
  etymology: Participe neutre de dico, « dire », employé comme nom.
  etymons: [dico]
  descendants: [dicton, dit, verdict]
  related: [dico, verbum, factum]

- headword: item
  rank: 644
  partOfSpeech: adverb
  child: De la même façon.
  senses:
    - de même, également
  etymology: Formé sur le thème de is, comme ita.
  etymons: [is, ita]
  descendants: [item]
  related: [ita, etiam, quoque]

- headword: sedeo
  rank: 645
  partOfSpeech: verb
  morphology: { model: moneo, perfect: sed, supine: sess, passive: impersonal }
  child: Être assis.
  senses:
    - text: être assis, siéger
      quotation:
        text: Nam nec ambulare potest nec sedere.
        author: Sénèque
        passage: Lettres à Lucilius, 113.19
        translation: Car il ne peut ni marcher ni rester assis.
    - rester, demeurer inactif
    - être fixé, être arrêté
  etymology: De la racine indo-européenne « s'asseoir », celle du grec ἕζομαι.
  etymons: [ἕζομαι]
  descendants: [asseoir, séance, session, sédentaire]
  related: [sedes, sto, jaceo]

- headword: desero
  rank: 646
  partOfSpeech: verb
  morphology: { model: lego, perfect: deseru, supine: desert }
  child: Laisser quelqu'un tout seul et s'en aller.
  senses:
    - text: abandonner, délaisser
      quotation:
        text: Nova verba fingunt, deserunt usitata.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 4.7
        translation: Ils forgent des mots nouveaux et abandonnent ceux qui sont en usage.
    - déserter, manquer à (un devoir)
  etymology: "De de et du verbe serere, « attacher » : « se détacher de »."
  etymons: [de]
  descendants: [désert, déserter, déserteur]
  related: [relinquo, desum, omitto]

- headword: sidus
  rank: 647
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: sider }
  child: Une étoile, ou un groupe d'étoiles.
  senses:
    - text: astre, étoile, constellation
      quotation:
        text: Nondum quisquam sidera norat.
        author: Sénèque
        passage: Médée, 309
        translation: Personne ne connaissait encore les astres.
    - text: ciel
      labels: [au pluriel, poétique]
    - saison, climat
  etymology: Origine incertaine.
  descendants: [sidéral, sidérer, considérer]
  related: [stella, astrum, caelum]

- headword: ultimus
  rank: 648
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Le dernier de tous.
  senses:
    - text: dernier, ultime
      quotation:
        text: Venio nunc ad ultimam partem.
        author: Sénèque
        passage: Des bienfaits, 5.11.1
        translation: J'en viens maintenant à la dernière partie.
    - le plus éloigné
    - extrême, suprême
  etymology: Superlatif formé sur le radical de ultra, « au-delà ».
  etymons: [ultra]
  descendants: [ultime, ultimatum]
  related: [primus, extremus, ultra]

- headword: suscipio
  rank: 649
  partOfSpeech: verb
  morphology: { model: capio, perfect: suscep/succep, supine: suscept/succept }
  child: Accepter de s'occuper de quelque chose.
  senses:
    - text: entreprendre, se charger de
      quotation:
        text: Bellum contra Antonium sua sponte suscepit.
        author: Cicéron
        passage: Philippiques, 8.5
        translation: Il a entrepris de lui-même la guerre contre Antoine.
    - soutenir, recueillir
    - reconnaître (un enfant)
  etymology: "De subs-, forme de sub, et capio : « prendre par-dessous »."
  etymons: [sub, capio]
  descendants: [susceptible]
  related: [capio, incipio, recipio]

- headword: clamor
  rank: 650
  partOfSpeech: noun
  gender: masculine
  morphology: { model: consul, stem: clamor }
  child: Un grand cri.
  senses:
    - text: cri, clameur
      quotation:
        text: Insequitur clamorque virum stridorque rudentum.
        author: Virgile
        passage: Énéide, 1.87
        translation: Suivent les cris des hommes et le grincement des cordages.
    - acclamation, huée
    - text: fracas
      labels: [poétique]
  etymology: De clamo, « crier ».
  etymons: [clamo]
  descendants: [clameur]
  related: [clamo, vox, silentium]

- headword: animal
  rank: 651
  partOfSpeech: noun
  gender: neuter
  morphology: { model: mare, stem: animal }
  child: Un être vivant qui respire et qui bouge.
  senses:
    - text: être vivant, animal
      quotation:
        text: Itaque nullum est animal altero doctius.
        author: Sénèque
        passage: Lettres à Lucilius, 121.23
        translation: Aussi aucun animal n'est-il plus instruit qu'un autre.
    - bête (par opposition à l'homme)
  etymology: De anima, « souffle de vie ».
  etymons: [anima]
  descendants: [animal, animalier]
  related: [anima, fera, pecus]

- headword: compono
  rank: 652
  partOfSpeech: verb
  morphology: { model: lego, perfect: composu, supine: composit }
  child: Mettre des choses ensemble, bien en ordre.
  senses:
    - assembler, disposer
    - composer, rédiger
    - text: régler, apaiser
      quotation:
        text: Non nostrum inter vos tantas componere lites.
        author: Virgile
        passage: Bucoliques, 3.108
        translation: Il ne m'appartient pas de régler entre vous un si grand différend.
    - comparer, mettre aux prises
  etymology: De cum, « ensemble », et pono, « poser ».
  etymons: [cum#1, pono]
  descendants: [composer, composition, compote]
  related: [pono, confero, scribo]

- headword: dimitto
  rank: 653
  partOfSpeech: verb
  morphology: { model: lego, perfect: dimis, supine: dimiss }
  child: Laisser partir quelqu'un.
  senses:
    - text: renvoyer, congédier
      quotation:
        text: His datis mandatis eum a se dimittit.
        author: César
        passage: Guerre des Gaules, 2.5.4
        translation: Après lui avoir donné ces instructions, il le congédie.
    - envoyer de tous côtés
    - laisser échapper, abandonner
  etymology: De dis-, marquant la séparation, et mitto, « envoyer ».
  etymons: [mitto]
  related: [mitto, remitto, retineo]

- headword: consisto
  rank: 654
  partOfSpeech: verb
  morphology: { model: lego, perfect: constit, passive: impersonal }
  child: S'arrêter et rester à sa place.
  senses:
    - text: s'arrêter, prendre position
      quotation:
        text: Item equites Ariovisti pari intervallo constiterunt.
        author: César
        passage: Guerre des Gaules, 1.43.2
        translation: De même, les cavaliers d'Arioviste s'arrêtèrent à une égale distance.
    - tenir bon
    - text: consister en, reposer sur
      labels: [+ in et l'ablatif]
  etymology: De cum et sisto, « placer, arrêter ».
  etymons: [cum#1, sisto]
  descendants: [consister, consistance]
  related: [sto, consto, resisto]

- headword: regio
  rank: 655
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: region }
  child: Une région, une partie d'un pays.
  senses:
    - text: région, contrée
      quotation:
        text: Medicina aegro, non regio, quaerenda est.
        author: Sénèque
        passage: Lettres à Lucilius, 104.17
        translation: Au malade il faut chercher un remède, non une contrée.
    - direction, ligne
    - quartier (de Rome)
  etymology: De rego, « diriger en ligne droite ».
  etymons: [rego]
  descendants: [région, régional]
  related: [locus, provincia, finis]

- headword: num
  rank: 656
  partOfSpeech: adverb
  child: Le mot qui commence une question quand on attend la réponse « non ».
  senses:
    - est-ce que par hasard (la réponse attendue est non)
    - si (dans une interrogation indirecte)
  etymology: Ancien adverbe de temps, que l'on retrouve dans nunc.
  etymons: [nunc]
  related: [nonne, an, utrum]

- headword: postea
  rank: 657
  partOfSpeech: adverb
  child: Plus tard, après cela.
  senses:
    - ensuite, plus tard
  etymology: "De post et ea, forme de is : « après cela »."
  etymons: [post, is]
  related: [antea, deinde, post]

- headword: femina
  rank: 658
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une femme.
  senses:
    - text: femme
      quotation:
        text: Accedunt viris feminae, interponuntur tibiae.
        author: Sénèque
        passage: Lettres à Lucilius, 84.9
        translation: Aux hommes se joignent les femmes, et les flûtes s'y mêlent.
    - femelle
  etymology: D'une racine signifiant « allaiter », celle du grec θῆλυς, « féminin ».
  etymons: [θῆλυς]
  descendants: [femme, féminin, femelle]
  related: [mulier, vir, uxor]

- headword: dulcis
  rank: 659
  partOfSpeech: adjective
  morphology: { model: fortis, comparative: dulcior, superlative: dulcissimus }
  child: Doux et sucré comme le miel.
  senses:
    - text: doux, sucré
      quotation:
        text: Inpia sub dulci melle venena latent.
        author: Ovide
        passage: Amours, 1.8.104
        translation: Sous le doux miel se cachent d'impies poisons.
    - agréable, charmant
    - cher, chéri
  etymology: Souvent rapproché du grec γλυκύς, « doux ».
  etymons: [γλυκύς]
  descendants: [doux, douceur, adoucir, édulcorer]
  related: [suavis, amarus, jucundus]

- headword: statuo
  rank: 660
  partOfSpeech: verb
  morphology: { model: lego, perfect: statu, supine: statut }
  child: Décider pour de bon.
  senses:
    - text: décider, fixer
      quotation:
        text: Igitur utriusque consilio dies insidiis statuitur.
        author: Salluste
        passage: Guerre de Jugurtha, 70
        translation: On fixe donc, d'un commun accord, un jour pour le guet-apens.
    - dresser, placer, établir
    - juger, estimer
  etymology: "De la famille de sto : « faire tenir debout »."
  etymons: [sto]
  descendants: [statuer, statut, statue]
  related: [constituo, instituo, decerno]

- headword: parco
  rank: 661
  partOfSpeech: verb
  morphology: { model: lego, perfect: peperc/pars, supine: pars, passive: impersonal }
  child: Ne pas faire de mal à quelqu'un, alors qu'on le pourrait.
  senses:
    - text: épargner, ménager
      labels: [+ datif]
      quotation:
        text: Parcere subiectis, et debellare superbos.
        author: Virgile
        passage: Énéide, 6.853
        translation: Épargner ceux qui se soumettent et dompter les orgueilleux.
    - text: économiser
      labels: [+ datif]
    - s'abstenir de, cesser de
  etymology: Origine incertaine.
  descendants: [parcimonie]
  related: [ignosco, clementia, parcus]

- headword: arbor
  rank: 662
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: arbor, variants: [arbos] }
  child: Un arbre, avec son tronc et ses branches.
  senses:
    - text: arbre
      quotation:
        text: His sunt arbores pro cubilibus.
        author: César
        passage: Guerre des Gaules, 6.27.3
        translation: Les arbres leur tiennent lieu de lits.
    - text: mât, rame, navire
      labels: [poétique]
  etymology: De la forme plus ancienne arbos, d'origine incertaine.
  descendants: [arbre, arbuste, arborer, arboriculture]
  related: [silva, ramus, folium]

- headword: deduco
  rank: 663
  partOfSpeech: verb
  morphology: { model: lego, perfect: dedux, supine: deduct, forms: { imperative present active second singular: deduc } }
  child: Emmener quelqu'un d'un endroit à un autre.
  senses:
    - text: emmener, conduire
      quotation:
        text: In praecipitia cursus iste deducit.
        author: Sénèque
        passage: Lettres à Lucilius, 8.4
        translation: Cette course conduit aux précipices.
    - faire descendre, mettre à la mer
    - escorter
    - fonder (une colonie)
  etymology: De de et duco, « conduire ».
  etymons: [de, duco]
  descendants: [déduire, déduction]
  related: [duco, adduco, detraho]

- headword: aequor
  rank: 664
  partOfSpeech: noun
  gender: neuter
  morphology: { model: corpus, stem: aequor }
  child: La mer, quand elle est grande et plate.
  senses:
    - text: mer, flots
      labels: [poétique]
      quotation:
        text: Certatim socii feriunt mare et aequora verrunt.
        author: Virgile
        passage: Énéide, 5.778
        translation: À l'envi, les compagnons frappent la mer et balaient les flots.
    - plaine, surface unie
  etymology: De aequus, « plat, uni ».
  etymons: [aequus]
  related: [aequus, mare, campus]

- headword: adicio
  rank: 665
  partOfSpeech: verb
  morphology: { model: capio, perfect: adjec, supine: adject, variants: [adjicio] }
  child: Ajouter quelque chose.
  senses:
    - text: ajouter
      quotation:
        text: Crastinum si adiecerit deus, laeti recipiamus.
        author: Sénèque
        passage: Lettres à Lucilius, 12.9
        translation: Si le dieu nous ajoute un lendemain, recevons-le avec joie.
    - jeter vers, diriger (les yeux, l'esprit)
  etymology: De ad et jacio, « jeter ».
  etymons: [ad, jacio]
  descendants: [adjectif]
  related: [addo, jacio, obicio]

- headword: fera
  rank: 666
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: Une bête sauvage, comme le loup ou le lion.
  senses:
    - text: bête sauvage, fauve
      quotation:
        text: An tu putas venatorem irasci feris?
        author: Sénèque
        passage: De la colère, 1.11.2
        translation: Crois-tu donc que le chasseur soit en colère contre les bêtes sauvages ?
  etymology: Féminin de ferus, « sauvage », employé comme nom.
  etymons: [ferus]
  related: [ferus, bestia, animal]

- headword: oro
  rank: 667
  partOfSpeech: verb
  morphology: { model: amo }
  child: Demander en suppliant.
  senses:
    - text: prier, implorer
      quotation:
        text: Oremus pacem et dextras tendamus inertis.
        author: Virgile
        passage: Énéide, 11.414
        translation: Implorons la paix et tendons nos mains sans force.
    - plaider, parler (en public)
  etymology: Ancien terme religieux et juridique, que les Romains rattachaient à os, « bouche ».
  etymons: [os]
  descendants: [orateur, oracle, adorer, oraison]
  related: [oratio, precor, rogo]

- headword: cresco
  rank: 668
  partOfSpeech: verb
  morphology: { model: lego, perfect: crev, supine: cret, passive: none }
  child: Grandir, devenir plus grand.
  senses:
    - text: croître, grandir
      quotation:
        text: Crescere posse inperfectae rei signum est.
        author: Sénèque
        passage: Lettres à Lucilius, 66.9
        translation: Pouvoir croître est le signe d'une chose imparfaite.
    - s'élever, gagner en puissance
    - text: "naître (cretus : issu de)"
      labels: [poétique]
  etymology: De la même racine que creo, « faire naître ».
  etymons: [creo]
  descendants: [croître, croissance, croissant, crescendo]
  related: [augeo, creo, nascor]

- headword: emo
  rank: 669
  partOfSpeech: verb
  morphology: { model: lego, perfect: em, supine: empt }
  child: Acheter.
  senses:
    - text: acheter
      quotation:
        text: Superest ut scias quanti videantur posse emi.
        author: Pline le Jeune
        passage: Lettres, 3.19.7
        translation: Il te reste à savoir à quel prix il semble qu'on puisse les acheter.
    - soudoyer, corrompre
  etymology: Le sens ancien, « prendre », subsiste dans les composés comme sumo.
  etymons: [sumo]
  descendants: [exempt, rédemption, préemption]
  related: [vendo, pretium, sumo]

- headword: paulo
  rank: 670
  partOfSpeech: adverb
  child: Un peu, comme dans « un peu plus tard ».
  senses:
    - un peu (devant un comparatif)
    - "peu (paulo post : peu après, paulo ante : peu avant)"
  etymology: Ablatif neutre de l'adjectif paulus, « petit ».
  related: [multo, paulum, paulatim]

- headword: prex
  rank: 671
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: prec }
  child: Une prière, pour demander quelque chose.
  senses:
    - text: prière, supplication
      labels: [surtout au pluriel]
      quotation:
        text: Excipiet blandas comiter illa preces.
        author: Ovide
        passage: L'Art d'aimer, 1.710
        translation: Elle accueillera avec bonté tes prières caressantes.
    - souhait, imprécation
  etymology: De la racine indo-européenne « demander », celle de posco. Le nominatif singulier n'est pas en usage.
  etymons: [posco]
  descendants: [prière, précaire]
  related: [precor, votum, oro]

- headword: immortalis
  rank: 672
  partOfSpeech: adjective
  morphology: { model: fortis }
  child: Qui ne meurt jamais.
  senses:
    - text: immortel
      quotation:
        text: At ingeni egregia facinora sicuti anima immortalia sunt.
        author: Salluste
        passage: Guerre de Jugurtha, 2
        translation: Mais les belles œuvres de l'esprit sont, comme l'âme, immortelles.
    - impérissable, éternel
    - text: les dieux (immortales)
      labels: [au pluriel]
  etymology: De in- négatif et mortalis, dérivé de mors.
  etymons: [mors]
  descendants: [immortel, immortalité, immortaliser]
  related: [mortalis, aeternus, deus]

- headword: promitto
  rank: 673
  partOfSpeech: verb
  morphology: { model: lego, perfect: promis, supine: promiss }
  child: Dire que l'on fera quelque chose, c'est sûr.
  senses:
    - text: promettre, garantir
      quotation:
        text: Nihil sibi quisquam de futuro debet promittere.
        author: Sénèque
        passage: Lettres à Lucilius, 101.5
        translation: Nul ne doit rien se promettre de l'avenir.
    - laisser pousser (la barbe, les cheveux)
  etymology: "De pro et mitto : « envoyer en avant »."
  etymons: [pro, mitto]
  descendants: [promettre, promesse, compromis]
  related: [polliceor, spondeo, fides]

- headword: condo
  rank: 674
  partOfSpeech: verb
  morphology: { model: lego, perfect: condid, supine: condit }
  child: Fonder une ville.
  senses:
    - text: fonder, établir
      quotation:
        text: Tam bonis quam malis conduntur urbes.
        author: Sénèque
        passage: Des bienfaits, 4.28.4
        translation: On fonde les villes pour les méchants aussi bien que pour les bons.
    - mettre en réserve, cacher
    - ensevelir
    - composer (une œuvre)
  etymology: De cum et d'une racine signifiant « placer », celle de facio.
  etymons: [cum#1, facio]
  descendants: [abscons]
  related: [conditor, abscondo, constituo]

- headword: moror
  rank: 675
  partOfSpeech: verb
  morphology: { model: amo, supine: morat }
  child: Rester longtemps au lieu de partir.
  senses:
    - text: s'attarder, demeurer
      quotation:
        text: Invitus certe nunc moror urbe mea.
        author: Ovide
        passage: Héroïdes, 18.124
        translation: C'est bien malgré moi que je m'attarde à présent dans ma ville.
    - retarder, retenir
    - ne pas se soucier de (nihil morari)
  etymology: De mora, « retard ».
  etymons: [mora]
  descendants: [demeurer, moratoire]
  related: [mora, maneo, propero]

- headword: conficio
  rank: 676
  partOfSpeech: verb
  morphology: { model: capio, perfect: confec, supine: confect }
  child: Finir complètement un travail.
  senses:
    - text: achever, accomplir
      quotation:
        text: Ad eas res conficiendas Orgetorix deligitur.
        author: César
        passage: Guerre des Gaules, 1.3.3
        translation: Pour accomplir cette entreprise, on choisit Orgétorix.
    - épuiser, accabler
    - se procurer, réunir
  etymology: De cum, marquant l'achèvement, et facio, « faire ».
  etymons: [cum#1, facio]
  descendants: [confection, confire, confiture]
  related: [efficio, perficio, facio]

- headword: sapientia
  rank: 677
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La sagesse de celui qui sait comment bien vivre.
  senses:
    - text: sagesse
      quotation:
        text: Saepe est etiam sub palliolo sordido sapientia.
        author: Cicéron
        passage: Tusculanes, 3.56
        translation: Souvent la sagesse se trouve même sous un manteau crasseux.
    - intelligence, bon sens
    - philosophie
  etymology: De sapiens, « sage ».
  etymons: [sapiens]
  descendants: [sapience]
  related: [sapiens, prudentia, philosophia]

- headword: undique
  rank: 678
  partOfSpeech: adverb
  child: De tous les côtés à la fois.
  senses:
    - de toutes parts, de tous côtés
    - à tous égards
  etymology: De unde et de la particule généralisante -que.
  etymons: [unde]
  related: [unde, ubique]

- headword: decet
  rank: 679
  partOfSpeech: verb
  morphology: { model: moneo, perfect: decu, variants: [decent, deceant, decebant, decebunt] }
  child: C'est ce qu'il est bien de faire.
  senses:
    - text: il convient, il sied
      labels: [+ accusatif et infinitif]
      quotation:
        text: Oratorem vero irasci minime decet, simulare non dedecet.
        author: Cicéron
        passage: Tusculanes, 4.55
        translation: Il ne convient nullement à l'orateur de se mettre en colère, mais il ne lui messied pas de le feindre.
    - aller bien à (en parlant d'une parure)
  etymology: D'une racine signifiant « recevoir, agréer », celle de decus et de dignus.
  etymons: [decus, dignus]
  descendants: [décent, décence]
  related: [decus, dignus, oportet]

- headword: conjux
  rank: 680
  partOfSpeech: noun
  gender: common
  morphology: { model: consul, stem: conjug, variants: [conjunx] }
  child: La personne avec qui l'on est marié.
  senses:
    - text: épouse, époux
      quotation:
        text: Novus maritus coniuge amissa dolet.
        author: Phèdre
        passage: Fables, appendix.14.31
        translation: Le nouveau marié souffre d'avoir perdu son épouse.
    - text: fiancée, compagne
      labels: [poétique]
  etymology: "De cum et de la racine de jungo : « uni sous le même joug »."
  etymons: [cum#1, jungo]
  descendants: [conjugal]
  related: [uxor, maritus, jungo]

- headword: adversus
  homograph: 1
  rank: 681
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui est en face, ou qui est contre toi.
  senses:
    - opposé, contraire
    - situé en face, de face
    - "défavorable (res adversae : le malheur)"
  etymology: Participe de adverto, « tourner vers ».
  etymons: [adverto]
  descendants: [adverse, adversaire, adversité]
  related: [secundus, contrarius, adversus]

- headword: doleo
  rank: 682
  partOfSpeech: verb
  morphology: { model: moneo, perfect: dolu, supine: dolit, passive: impersonal }
  child: Avoir mal.
  senses:
    - text: souffrir, avoir mal
      quotation:
        text: Ac tamen hic mallet non dolere.
        author: Cicéron
        passage: Des termes extrêmes des biens et des maux, 5.94
        translation: Et pourtant celui-ci aimerait mieux ne pas souffrir.
    - s'affliger de, déplorer
  etymology: Origine incertaine.
  descendants: [doléance, condoléances, indolent, deuil]
  related: [dolor, gaudeo, patior]

- headword: ingratus
  rank: 683
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: ingratior, superlative: ingratissimus }
  child: Qui ne dit jamais merci.
  senses:
    - text: ingrat
      quotation:
        text: In quo potes me dicere ingratum?
        author: Cicéron
        passage: Philippiques, 2.6
        translation: En quoi peux-tu me dire ingrat ?
    - désagréable, déplaisant
  etymology: De in- négatif et gratus.
  etymons: [gratus]
  descendants: [ingrat, ingratitude]
  related: [gratus, gratia, beneficium]

- headword: subeo
  rank: 684
  partOfSpeech: verb
  morphology: { model: eo, perfect: subi/subiv, supine: subit }
  child: Passer dessous.
  senses:
    - text: aller sous, entrer dans
      quotation:
        text: Iungimus hospitio dextras, et tecta subimus.
        author: Virgile
        passage: Énéide, 3.83
        translation: Nous joignons nos mains en signe d'hospitalité et entrons sous son toit.
    - subir, affronter
    - s'approcher, succéder
    - venir à l'esprit
  etymology: De sub, « sous », et eo, « aller ».
  etymons: [sub, eo]
  descendants: [subir, subit]
  related: [eo, subito, patior]

- headword: exerceo
  rank: 685
  partOfSpeech: verb
  morphology: { model: moneo, perfect: exercu, supine: exercit }
  child: Entraîner, faire travailler souvent.
  senses:
    - text: exercer, entraîner
      quotation:
        text: Nam studiis animum, venatu corpus exerceo.
        author: Pline le Jeune
        passage: Lettres, 5.6.46
        translation: Car j'exerce mon esprit par l'étude, mon corps par la chasse.
    - pratiquer (un métier), faire valoir
    - tourmenter, ne pas laisser en repos
  etymology: De ex et arceo, « contenir, écarter ».
  etymons: [ex, arceo]
  descendants: [exercer, exercice]
  related: [exercitus, exercitatio, agito]

- headword: adduco
  rank: 686
  partOfSpeech: verb
  morphology: { model: lego, perfect: addux, supine: adduct, forms: { imperative present active second singular: adduc } }
  child: Amener quelqu'un avec soi.
  senses:
    - text: amener, conduire
      quotation:
        text: Quibus adductis eos in fidem recipit.
        author: César
        passage: Guerre des Gaules, 4.22.3
        translation: Quand on les lui a amenés, il prend ce peuple sous sa protection.
    - pousser à, déterminer
    - tirer à soi, tendre
  etymology: De ad, « vers », et duco, « conduire ».
  etymons: [ad, duco]
  descendants: [adduction, adducteur]
  related: [duco, deduco, impello]

- headword: mundus
  rank: 687
  partOfSpeech: noun
  gender: masculine
  morphology: { model: dominus }
  child: Le monde entier, avec la terre et le ciel.
  senses:
    - text: monde, univers
      quotation:
        text: Totius enim mundi se incolam et civem arbitrabatur.
        author: Cicéron
        passage: Tusculanes, 5.108
        translation: Car il se considérait comme habitant et citoyen du monde entier.
    - ciel, firmament
    - toilette, parure (des femmes)
  etymology: Le sens d'« univers » imite sans doute le grec κόσμος, à la fois « parure » et « monde ».
  etymons: [κόσμος]
  descendants: [monde, mondial, mondain]
  related: [orbis, caelum, terra]

- headword: dubius
  rank: 688
  partOfSpeech: adjective
  morphology: { model: bonus }
  child: Qui n'est pas sûr.
  senses:
    - text: douteux, incertain
      quotation:
        text: Expavescimus dubia pro certis.
        author: Sénèque
        passage: Lettres à Lucilius, 13.14
        translation: Nous redoutons ce qui est douteux comme si c'était certain.
    - hésitant, indécis
    - critique, dangereux
  etymology: "De la famille de duo : « partagé entre deux »."
  etymons: [duo]
  descendants: [dubitatif, indubitable]
  related: [dubito, certus, incertus]

- headword: praesens
  rank: 689
  partOfSpeech: adjective
  morphology: { model: ingens, stem: praesent, comparative: praesentior, superlative: praesentissimus }
  child: Qui est là, en ce moment.
  senses:
    - text: présent, en personne
      quotation:
        text: Quaedam non nisi a praesente monstrantur.
        author: Sénèque
        passage: Lettres à Lucilius, 22.1
        translation: Certaines choses ne se montrent que si l'on est présent.
    - actuel, immédiat
    - efficace, secourable
  etymology: "De prae et d'un ancien participe de sum : « qui est devant »."
  etymons: [prae, sum]
  descendants: [présent, présence, présenter]
  related: [adsum, absum, futurus]

- headword: orior
  rank: 690
  partOfSpeech: verb
  morphology: { model: audio, supine: ort, forms: { indicative present second singular: oreris, indicative present third singular: oritur, indicative present first plural: orimur }, variants: [oreretur, orerentur] }
  child: Se lever, comme le soleil le matin.
  senses:
    - se lever (en parlant d'un astre), naître
    - text: provenir, commencer
      quotation:
        text: Hinc orta lis est.
        author: Phèdre
        passage: Fables, 4.4.3
        translation: De là naquit une querelle.
  etymology: D'une racine signifiant « se mettre en mouvement », celle du grec ὄρνυμι.
  etymons: [ὄρνυμι]
  descendants: [orient, origine, orienter]
  related: [origo, nascor, surgo]

- headword: invitus
  rank: 691
  partOfSpeech: adjective
  morphology: { model: bonus, superlative: invitissimus }
  child: Qui fait quelque chose sans en avoir envie.
  senses:
    - text: malgré soi, à contrecœur
      quotation:
        text: Aliquando beneficium accipiendum est et invito.
        author: Sénèque
        passage: Des bienfaits, 2.18.6
        translation: Il faut parfois accepter un bienfait même à contrecœur.
    - "contre le gré de (me invito : malgré moi)"
  etymology: De in- négatif et, sans doute, d'une racine signifiant « vouloir ».
  related: [voluntas, cogo, libens]

- headword: jugum
  rank: 692
  partOfSpeech: noun
  gender: neuter
  morphology: { model: templum }
  child: La pièce de bois qui attache deux bœufs ensemble.
  senses:
    - text: joug
      quotation:
        text: Grave est tenerae cervici iugum.
        author: Sénèque
        passage: De la providence, 4.7
        translation: Le joug est lourd à une nuque tendre.
    - attelage, paire
    - crête, sommet (d'une montagne)
    - servitude
  etymology: Nom indo-européen du joug, comme le grec ζυγόν.
  etymons: [ζυγόν]
  descendants: [joug, subjuguer, conjuguer, jugulaire]
  related: [jungo, bos, mons]

- headword: decerno
  rank: 693
  partOfSpeech: verb
  morphology: { model: lego, perfect: decrev, supine: decret }
  child: Décider après avoir discuté.
  senses:
    - text: décider, décréter
      quotation:
        text: Nulla supplicatio decreta a senatu.
        author: Cicéron
        passage: Philippiques, 14.23
        translation: Aucune action de grâces ne fut décrétée par le sénat.
    - décerner, attribuer par décret
    - trancher par les armes, combattre
  etymology: De de et cerno, « trier, trancher ».
  etymons: [de, cerno]
  descendants: [décerner, décret, décréter]
  related: [cerno, statuo, censeo]

- headword: sacer
  rank: 694
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: sacr, superlative: sacerrimus }
  child: Qui appartient aux dieux.
  senses:
    - text: sacré, consacré
      quotation:
        text: Tum demum horrisono stridentes cardine sacrae panduntur portae.
        author: Virgile
        passage: Énéide, 6.573
        translation: Alors enfin, grinçant sur leurs gonds avec un bruit affreux, les portes sacrées s'ouvrent.
    - maudit, exécrable
  etymology: D'une racine sak-, que l'on retrouve dans sancio.
  etymons: [sancio]
  descendants: [sacré, sacrifice, consacrer, sacrement]
  related: [sacrum, sanctus, sacerdos]

- headword: consuetudo
  rank: 695
  partOfSpeech: noun
  gender: feminine
  morphology: { model: consul, stem: consuetudin }
  child: Ce que l'on fait toujours de la même façon.
  senses:
    - text: habitude, coutume
      quotation:
        text: Germani multum ab hac consuetudine differunt.
        author: César
        passage: Guerre des Gaules, 6.21.1
        translation: Les Germains s'écartent beaucoup de ces coutumes.
    - usage (de la langue)
    - relations, intimité
  etymology: De consuesco, « s'habituer ».
  etymons: [consuesco]
  descendants: [coutume, costume]
  related: [mos, soleo, usus]

- headword: fere
  rank: 696
  partOfSpeech: adverb
  child: Presque.
  senses:
    - presque, à peu près
    - d'ordinaire, généralement
  etymology: Origine incertaine.
  related: [paene, prope, plerumque]

- headword: lingua
  rank: 697
  partOfSpeech: noun
  gender: feminine
  morphology: { model: rosa }
  child: La langue, dans la bouche, ou celle que l'on parle.
  senses:
    - text: langue (organe)
      quotation:
        text: Nunc conde ferrum et linguam pariter futtilem.
        author: Phèdre
        passage: Fables, 5.2.10
        translation: Maintenant rengaine ton épée, et ta langue tout aussi vaine.
    - langage, parole, idiome
    - langue de terre
  etymology: De l'ancien dingua, apparenté à l'anglais tongue.
  descendants: [langue, langage, bilingue, linguiste]
  related: [sermo, os, vox]

- headword: laedo
  rank: 698
  partOfSpeech: verb
  morphology: { model: lego, perfect: laes, supine: laes }
  child: Faire mal à quelqu'un.
  senses:
    - text: blesser, endommager
      quotation:
        text: Non quicquid nos offendit, et laedit.
        author: Sénèque
        passage: Lettres à Lucilius, 47.19
        translation: Tout ce qui nous heurte ne nous blesse pas pour autant.
    - offenser, léser
  etymology: Origine incertaine.
  descendants: [léser, lésion, collision, élision]
  related: [noceo, vulnus, offendo]

- headword: paratus
  rank: 699
  partOfSpeech: adjective
  morphology: { model: bonus, comparative: paratior, superlative: paratissimus }
  child: Prêt, qui n'a plus qu'à commencer.
  senses:
    - text: prêt, préparé
      quotation:
        text: Nos ad audiendum parati sumus.
        author: Cicéron
        passage: Tusculanes, 1.17
        translation: Nous sommes prêts à écouter.
    - bien équipé, exercé
  etymology: Participe de paro, « préparer ».
  etymons: [paro]
  descendants: [paré, apparat]
  related: [paro, promptus, aptus]

- headword: integer
  rank: 700
  partOfSpeech: adjective
  morphology: { model: pulcher, stem: integr, comparative: integrior, superlative: integerrimus }
  child: Entier, pas du tout abîmé.
  senses:
    - intact, entier
    - text: frais, en pleine force
      quotation:
        text: Defatigatis in vicem integri succedunt.
        author: César
        passage: Guerre des Gaules, 7.85.5
        translation: Des soldats frais relèvent tour à tour ceux qui sont épuisés.
    - intègre, pur
  etymology: "De in- négatif et de la racine de tango : « non touché »."
  etymons: [tango]
  descendants: [entier, intègre, intégral, intégrer]
  related: [tango, totus, incolumis]
