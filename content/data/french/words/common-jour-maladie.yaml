- headword: jour
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📅
  levels:
    1: Une case du calendrier, comme lundi ou mardi ; il y en a sept dans la semaine.
    2: Durée de vingt-quatre heures, qui va de minuit à minuit.
    3: Unité de temps correspondant à peu près à un tour de la Terre sur elle-même.
    4: Espace de vingt-quatre heures pris comme date ou comme mesure ; le pluriel évoque volontiers une époque ou la vie entière.
    5: Temps de clarté, puis cycle complet incluant la nuit. Le jour se compte et se date, tandis que la « journée » se vit et se remplit.
    6: En astronomie, période de rotation terrestre. Le jour solaire moyen dure vingt-quatre heures ; le jour sidéral, rapporté aux étoiles, compte près de quatre minutes de moins.
    7: Ancien adjectif latin devenu le nom du cycle quotidien, le mot a évincé le descendant de dies, trop bref, qui survit dans « midi » et « lundi ».
  childExample: Le mercredi est le jour de la semaine que je préfère.
  example: Une année bissextile compte un jour de plus que les autres.
  otherSenses:
    - { minLevel: 1, text: "Clarté du soleil ; temps où il ne fait pas nuit." }
    - { minLevel: 4, text: "Aspect sous lequel une personne ou une chose se présente." }
  plainEtymology: Vient d'un mot latin qui parlait du temps où il fait clair.
  etymology: Du latin diurnus, « de jour », dérivé de dies, « jour ».
  etymons: [{ dictId: latin, headword: diurnus, meaning: de jour }, { dictId: latin, headword: dies, meaning: jour }]
  synonyms: [journée, date]
  family: [journée, journal, bonjour, ajourner]
- headword: journal
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📰
  levels:
    1: De grandes feuilles imprimées qui racontent ce qui vient de se passer dans le monde.
    2: Publication qui donne les nouvelles, le plus souvent chaque jour.
    3: Publication quotidienne ou périodique qui rapporte et commente l'actualité.
    4: Organe de presse qui choisit et hiérarchise les informations selon une ligne éditoriale, parfois au service d'une opinion.
    5: Périodique d'actualité et, par métonymie, l'entreprise qui l'édite. Il suit l'événement à chaud, quand la « revue » prend du recul et que le « magazine » mise sur l'image.
    6: Pour l'historien des médias, imprimé périodique d'information, devenu produit de masse au XIXe siècle grâce à la rotative, à la publicité et au roman-feuilleton.
    7: D'abord adjectif signifiant « quotidien », le mot a désigné la terre labourée en un jour et le registre tenu jour après jour, avant de nommer la feuille d'actualité.
  childExample: Papi lit les nouvelles dans le journal.
  example: Le scandale fait la une du journal ce matin.
  otherSenses:
    - { minLevel: 1, text: "Cahier où l'on raconte sa vie, jour après jour." }
    - { minLevel: 2, text: "Émission d'information à la radio ou à la télévision." }
  plainEtymology: Vient d'un mot latin qui veut dire « de chaque jour ».
  etymology: Du bas latin diurnalis, « journalier ».
  etymons: [{ dictId: latin, headword: diurnalis, meaning: journalier }]
  synonyms: [quotidien, gazette, périodique]
  family: [jour, journaliste, journalisme]
  forms: [journaux]
- headword: journée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Tout le temps qui passe entre ton réveil et le soir.
    2: Temps compris entre le matin et le soir.
    3: Espace de temps qui s'écoule du lever au coucher du soleil.
    4: Durée du jour considérée d'après ce qui la remplit, qu'il s'agisse d'occupations, d'événements ou du temps qu'il fait.
    5: Le jour saisi dans son déroulement vécu. Le mot est à « jour » ce que « soirée » est à « soir », un contenu plutôt qu'un repère.
    6: Durée d'un jour marquée par un événement ; les historiens de la Révolution nomment ainsi les soulèvements parisiens, tel celui du 10 août 1792.
    7: Nom du contenu d'un jour, qui valait au Moyen Âge pour le travail, le combat ou le chemin accompli ; l'anglais journey, « voyage », prolonge ce dernier emploi.
  childExample: Il a plu toute la journée, du matin au soir.
  example: Les ouvriers réclamaient la journée de huit heures.
  plainEtymology: Vient de « jorn », l'ancienne forme du mot « jour ».
  etymology: Dérivé de l'ancien français jorn, issu du latin diurnus, « de jour ».
  etymons: [{ dictId: latin, headword: diurnus, meaning: de jour }]
  synonyms: [jour]
  family: [jour, journalier, demi-journée]
- headword: joyeux
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😄
  levels:
    1: Qui est si content qu'il a envie de rire et de chanter.
    2: Qui ressent de la joie et le montre.
    3: Qui éprouve, exprime ou fait naître la gaieté.
    4: Animé d'un contentement vif et communicatif, qui se lit sur le visage et s'entend dans la voix.
    5: Plein de joie, en parlant d'un être, d'un cri, d'une fête. Marque un élan plus visible qu'« heureux » et une émotion plus forte que « gai ».
    6: Qui relève de la joie. Chez les commentateurs de Spinoza, un affect joyeux accroît la puissance d'agir, que les passions tristes diminuent.
    7: Qualifiant l'allégresse depuis le Moyen Âge, l'adjectif a eu une valeur publique et rituelle, celle du « joyeux avènement » des rois, dont nos formules de vœux gardent l'écho.
  childExample: Tout le monde chante « joyeux anniversaire » devant le gâteau.
  example: Ce joyeux luron mettait toute la tablée de bonne humeur.
  plainEtymology: Est de la famille de « joie », qui vient du latin.
  etymology: Dérivé de joie, qui remonte au latin gaudium, « contentement ».
  etymons: [{ dictId: latin, headword: gaudium, meaning: contentement }]
  synonyms: [gai, enjoué, heureux]
  family: [joie, joyeusement, joyeuseté]
  forms: [joyeuse]
- headword: juge
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🧑‍⚖️
  levels:
    1: La personne qui décide, au tribunal, qui a raison et qui doit être puni.
    2: Personne dont le métier est de rendre la justice.
    3: Magistrat chargé de trancher les litiges et de sanctionner les infractions en appliquant la loi.
    4: Personne investie du pouvoir de dire le droit, dont on attend indépendance et impartialité.
    5: Celui qui tranche un procès et, par extension, quiconque apprécie. « Magistrat » est plus large, car il englobe le procureur, qui requiert sans décider.
    6: En droit français, membre d'une juridiction, tenu de statuer même quand la loi est muette ou obscure, sous peine de déni de justice.
    7: Étymologiquement « celui qui dit le droit ». Montesquieu n'y voyait que la bouche prononçant les paroles de la loi ; les théories de l'interprétation lui reconnaissent un pouvoir créateur.
  childExample: Au tribunal, le juge condamne le voleur.
  example: Le juge d'instruction a mis le suspect en examen.
  otherSenses:
    - { minLevel: 2, text: "Personne qui note les concurrents ou fait respecter les règles d'une compétition." }
  plainEtymology: Vient d'un mot latin qui veut dire « celui qui dit le droit ».
  etymology: Du latin judex, « juge », formé sur jus, « droit », et dicere, « dire ».
  etymons: [{ dictId: latin, headword: judex, meaning: juge }, { dictId: latin, headword: jus, meaning: droit }, { dictId: latin, headword: dicere, meaning: dire }]
  synonyms: [magistrat, arbitre]
  family: [juger, jugement, préjugé]
- headword: juger
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Décider, au tribunal, si quelqu'un est coupable ou innocent.
    2: Examiner une affaire et dire qui a tort ou raison.
    3: Rendre une décision de justice sur une affaire ou sur une personne.
    4: Se prononcer avec autorité après examen ; hors du tribunal, le mot suggère souvent le blâme.
    5: Trancher en droit, puis porter une appréciation quelconque. Suppose une conclusion arrêtée, là où « estimer » laisse une marge d'incertitude.
    6: En procédure, appliquer la règle de droit aux faits établis. La Cour de cassation juge en droit seulement, sans réexaminer les faits.
    7: Du prétoire, où il signifie trancher, le verbe est passé à la théorie de la connaissance ; pour Kant, c'est penser le particulier comme contenu sous l'universel.
  childExample: Le tribunal va juger le voleur et dire s'il est coupable.
  example: La cour d'assises est chargée de juger les crimes les plus graves.
  otherSenses:
    - { minLevel: 2, text: "Donner son avis sur la valeur de quelqu'un ou de quelque chose." }
    - { minLevel: 3, text: "Considérer comme, estimer que." }
  plainEtymology: Vient d'un mot latin qui veut dire « dire le droit ».
  etymology: Du latin judicare, « rendre un jugement ».
  etymons: [{ dictId: latin, headword: judicare, meaning: rendre un jugement }]
  synonyms: [statuer, trancher, arbitrer]
  childSynonyms: [décider]
  family: [juge, jugement, préjugé, adjuger]
- headword: jurer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Promettre très sérieusement, parfois en levant la main.
    2: Promettre ou affirmer quelque chose par un serment.
    3: S'engager solennellement à faire une chose, ou garantir qu'elle est vraie.
    4: Engager son honneur sur une parole, en prenant à témoin ce que l'on tient pour sacré.
    5: Attester par serment et, par affaiblissement, assurer vivement. À la différence de « promettre », peut porter sur le passé aussi bien que sur l'avenir.
    6: Prêter serment. En pragmatique, c'est un verbe performatif type, puisque dire « je le jure » dans les formes requises accomplit l'acte énoncé.
    7: Verbe du serment, lié en latin au nom du droit. Invoquer Dieu en vain étant un blasphème, la même racine a fourni le « juré » et le « juron ».
  childExample: Lève la main pour jurer que tu garderas le secret.
  example: À la barre, le témoin doit jurer de dire toute la vérité.
  otherSenses:
    - { minLevel: 2, text: "Dire des gros mots." }
    - { minLevel: 3, text: "Aller très mal ensemble, en parlant de couleurs ou de styles." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire un serment ».
  etymology: Du latin jurare, « prêter serment ».
  etymons: [{ dictId: latin, headword: jurare, meaning: prêter serment }]
  synonyms: [promettre, assurer, certifier]
  family: [juré, juron, parjure, abjurer]
- headword: juste
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui ne favorise personne, comme quand on coupe un gâteau en parts égales.
    2: Qui respecte les droits de chacun, sans faire de préférence.
    3: Qui est conforme au droit et à l'équité, ou qui agit selon eux.
    4: Qui donne à chacun ce qui lui revient, sans complaisance ni rigueur excessive.
    5: Conforme à une norme, morale ou technique. Au sens moral, dit plus que « légal », car une décision peut respecter la loi et blesser l'équité.
    6: En philosophie politique, qualifie une répartition légitime des droits et des charges ; Rawls donne au juste la priorité sur les conceptions particulières du bien.
    7: D'abord « conforme au droit », humain ou divin, l'adjectif a gagné le sens d'« exact » ; deux noms, « justice » et « justesse », se partagent ce double héritage.
  childExample: Il a eu trois bonbons et moi un seul, ce n'est pas juste !
  example: Sévère mais juste, elle ne favorisait aucun élève.
  otherSenses:
    - { minLevel: 1, text: "Exact, sans erreur." }
    - { minLevel: 2, text: "Un peu trop petit, à peine suffisant." }
    - { partOfSpeech: adverb, minLevel: 1, text: "Exactement, ou bien seulement." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui respecte le droit ».
  etymology: Du latin justus, « conforme au droit ».
  etymons: [{ dictId: latin, headword: justus, meaning: conforme au droit }]
  synonyms: [équitable, impartial, légitime]
  childSynonyms: [honnête]
  family: [justice, justesse, injuste, ajuster]
- headword: justice
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ⚖️
  levels:
    1: C'est quand les règles sont les mêmes pour tous et que chacun a sa part.
    2: Respect des droits de chaque personne.
    3: Principe moral qui exige de reconnaître et de respecter les droits et les mérites de chacun.
    4: Exigence de rendre à chacun son dû, au nom de laquelle on peut appliquer les lois ou les contester.
    5: Vertu qui attribue à chacun son droit, et institution qui y veille. Elle procède par règles générales, que l'« équité » assouplit selon les cas.
    6: Principe d'attribution du dû. La tradition aristotélicienne distingue la justice distributive, proportionnée au mérite, de la justice corrective, qui rétablit une égalité arithmétique.
    7: Définie par le droit romain comme la volonté constante de rendre à chacun son droit, elle devient rectitude devant Dieu en latin chrétien, et pouvoir de juger dans la langue féodale.
  childExample: Zorro défend les faibles et se bat pour la justice.
  example: Révolté par les inégalités, il milite pour la justice sociale.
  otherSenses:
    - { minLevel: 2, text: "Ensemble des tribunaux et des personnes qui font appliquer les lois." }
  plainEtymology: Vient d'un mot latin qui veut dire « respect du droit ».
  etymology: Emprunté au latin justitia, dérivé de justus, « juste ».
  etymons: [{ dictId: latin, headword: justitia, meaning: justice }, { dictId: latin, headword: justus, meaning: juste }]
  synonyms: [équité, impartialité, droiture]
  family: [juste, injustice, justicier]
- headword: lâcher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ouvrir la main et laisser partir ce qu'on tenait.
    2: Cesser de tenir ou de retenir.
    3: Laisser tomber ou s'échapper ce que l'on tenait, en desserrant sa prise.
    4: Cesser de retenir, par choix ou par épuisement, un objet, un animal ou même une parole.
    5: Desserrer une prise ; au figuré, céder ou abandonner. Plus brusque que « laisser », il suppose une tension antérieure qui cesse d'un coup.
    6: Cesser de retenir. Dans l'aviation, lâcher un élève, c'est l'autoriser à voler pour la première fois sans instructeur à bord.
    7: Le sens premier, « détendre », subsiste dans « lâcher la bride » ; du lien desserré on est passé à la prise abandonnée, comme « lâche » est allé du mou au poltron.
  childExample: Ton ballon va s'envoler, il ne faut pas lâcher la ficelle.
  example: À bout de forces, le grimpeur finit par lâcher prise.
  otherSenses:
    - { minLevel: 2, text: "Casser ou cesser brusquement de fonctionner." }
    - { minLevel: 2, register: familiar, text: "Abandonner quelqu'un qui comptait sur nous." }
  plainEtymology: Vient d'un mot latin qui veut dire « desserrer ».
  etymology: D'un dérivé populaire du latin laxare, « détendre ».
  etymons: [{ dictId: latin, headword: laxare, meaning: détendre }]
  synonyms: [relâcher, libérer, larguer]
  family: [lâche, relâcher, relâchement]
- headword: laisser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Partir sans prendre une chose avec soi, comme ton manteau qui reste à l'école.
    2: Ne pas prendre ou ne pas emmener avec soi.
    3: Faire qu'une personne ou une chose reste où elle est, ou dans l'état où elle est.
    4: Se séparer d'une chose ou s'abstenir d'y toucher, par choix, par oubli ou par indifférence.
    5: Ne pas emporter, d'où confier, céder ou léguer. Neutre, il n'implique ni la rupture de « quitter » ni le reproche contenu dans « abandonner ».
    6: Ne pas retenir ou ne pas empêcher. Devant un infinitif, les grammairiens y voient un semi-auxiliaire permissif, pendant du factitif « faire ».
    7: Parti de l'idée latine de relâchement, ce verbe de la non-intervention a fourni aux économistes libéraux du XVIIIe siècle leur devise, « laissez faire, laissez passer ».
  childExample: Ne mange pas tout, il faut en laisser pour ta sœur.
  example: Le cambrioleur a disparu sans laisser de traces.
  otherSenses:
    - { minLevel: 1, text: "Permettre, ne pas empêcher de faire." }
    - { minLevel: 2, text: "Donner ou confier quelque chose à quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « relâcher ».
  etymology: Du latin laxare, « relâcher ».
  etymons: [{ dictId: latin, headword: laxare, meaning: relâcher }]
  synonyms: [abandonner, quitter, déposer]
  family: [laisse, délaisser, laissez-passer]
- headword: lait
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🥛
  levels:
    1: La boisson blanche que donne la vache et qu'on verse sur les céréales.
    2: Liquide blanc avec lequel les mammifères nourrissent leurs petits.
    3: Liquide opaque et nutritif sécrété par les glandes mammaires des femelles de mammifères.
    4: Premier aliment du nouveau-né, produit par la mère, associé à la blancheur, à la douceur et à l'enfance.
    5: Sécrétion nourricière des mamelles et, par analogie, liquide blanchâtre. Au figuré, ce qu'on a « sucé avec le lait » est acquis dès le berceau.
    6: En biochimie, sécrétion mammaire formée de globules gras en émulsion dans une phase aqueuse qui contient lactose, minéraux et micelles de caséine.
    7: Le nom latin de l'aliment maternel a laissé une série populaire, dont « laitue », plante au suc blanc, et une série savante en lact- ; son cousin grec se lit dans « galaxie ».
  childExample: La fermière trait la vache pour avoir du lait.
  example: Le roquefort est fabriqué avec du lait cru de brebis.
  otherSenses:
    - { minLevel: 2, text: "Liquide blanc tiré d'une plante, ou préparé pour le soin de la peau." }
  plainEtymology: Vient du latin « lac », qui désignait la même boisson.
  etymology: Du latin lac, de même sens.
  etymons: [{ dictId: latin, headword: lac, meaning: lait }]
  family: [laitier, laitage, laiterie, allaiter]
- headword: lancer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Envoyer une balle ou un caillou loin de soi, d'un grand geste du bras.
    2: Envoyer quelque chose au loin avec force.
    3: Projeter un objet dans une direction en lui donnant une vive impulsion.
    4: Envoyer avec élan vers un but un projectile ou, par image, un regard, un appel, un défi.
    5: Projeter au loin ; au figuré, donner l'impulsion initiale. Suppose plus de visée que « jeter », qui peut n'être qu'un geste pour se débarrasser.
    6: En mécanique, communiquer à un corps une vitesse initiale ; sans frottement et dans une pesanteur uniforme, un tir oblique décrit alors une parabole.
    7: D'abord « manier la lance », le verbe s'est détaché de l'arme pour dire toute projection, puis la mise à l'eau d'un navire et la mise en vogue d'un produit.
  childExample: C'est à toi de lancer le dé.
  example: L'athlète espère lancer le javelot à plus de quatre-vingts mètres.
  otherSenses:
    - { minLevel: 2, text: "Mettre en route ou faire connaître un projet, un produit." }
    - { minLevel: 2, text: "« Se lancer », commencer avec courage." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Épreuve où l'on envoie au loin un poids, un disque ou un javelot." }
  plainEtymology: Vient d'un mot latin qui veut dire « se servir d'une lance ».
  etymology: Du bas latin lanceare, « manier la lance », de lancea, « lance ».
  etymons: [{ dictId: latin, headword: lanceare, meaning: manier la lance }, { dictId: latin, headword: lancea, meaning: lance }]
  synonyms: [jeter, projeter, envoyer]
  family: [lance, lancement, élan, relancer]
- headword: langue
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👅
  levels:
    1: La partie rose qui bouge dans ta bouche et sert à lécher une glace.
    2: Organe placé dans la bouche, qui sert à goûter et à parler.
    3: Organe charnu et mobile de la bouche, qui intervient dans le goût, la déglutition et la parole.
    4: Organe du goût et de l'articulation, souvent pris comme symbole du bavardage ou de la médisance.
    5: Organe de la parole et, par métonymie, parler d'une communauté ; en ce sens, elle se distingue du « langage », faculté commune à tous les humains.
    6: En anatomie, organe musculaire de la cavité buccale, couvert de papilles et mû par le nerf hypoglosse ; sa position détermine le timbre des voyelles.
    7: Comme en latin et en grec, un seul mot nomme l'organe buccal et l'idiome ; Saussure a fait du second sens un concept, le système social opposé à la parole individuelle.
  childExample: Ce n'est pas poli de tirer la langue.
  example: J'ai son nom sur le bout de la langue.
  otherSenses:
    - { minLevel: 1, text: "Ensemble des mots et des règles qu'un peuple utilise pour parler, comme le français." }
  plainEtymology: Vient du latin « lingua », qui avait déjà les deux sens du mot français.
  etymology: Du latin lingua, qui désigne l'organe et le parler.
  etymons: [{ dictId: latin, headword: lingua, meaning: langue }]
  family: [langage, languette, bilingue, linguiste]
- headword: laver
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧼
  levels:
    1: Enlever la saleté avec de l'eau et du savon.
    2: Rendre propre en utilisant de l'eau.
    3: Nettoyer au moyen d'un liquide, souvent additionné d'un détergent.
    4: Débarrasser par l'eau de ce qui salit, avec parfois une idée de purification.
    5: Nettoyer à l'eau ; au figuré, effacer une faute ou un affront. Implique un liquide, alors qu'on peut « nettoyer » à sec.
    6: En chimie, entraîner les impuretés d'un précipité, d'un gaz ou d'une phase organique par un liquide qui ne dissout pas le produit recherché.
    7: Le verbe dit depuis le latin le nettoyage par l'eau, profane ou rituel ; le geste de Pilate dans l'Évangile de Matthieu a donné « s'en laver les mains ».
  childExample: Prends du savon pour te laver les mains.
  example: Mieux vaut laver son linge sale en famille.
  otherSenses:
    - { minLevel: 3, text: "Innocenter quelqu'un d'un soupçon ou d'une accusation." }
  plainEtymology: Vient du latin « lavare », qui veut dire « nettoyer, baigner ».
  etymology: Du latin lavare, « laver, baigner ».
  etymons: [{ dictId: latin, headword: lavare, meaning: laver }]
  synonyms: [nettoyer, lessiver]
  family: [lavage, lavoir, laverie, délaver]
- headword: leçon
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que la maîtresse explique en classe et que tu dois apprendre.
    2: Ce qu'un élève doit étudier et retenir.
    3: Enseignement donné en une séance par un professeur ; texte à apprendre qui le résume.
    4: Enseignement reçu d'un maître ou de l'expérience, qui prend parfois le ton de la réprimande.
    5: Unité d'enseignement ; au figuré, morale tirée d'un fait. Plus délimitée que le « cours », qui peut s'étendre sur une année.
    6: En pédagogie, séance organisée autour d'une notion ; la « leçon de choses » de l'école républicaine partait de l'observation d'un objet familier.
    7: D'abord lecture faite à l'office, puis texte lu et commenté par le maître, d'où enseignement. Les philologues gardent le sens ancien en nommant ainsi ce que porte un manuscrit.
  childExample: Ce soir, je dois apprendre ma leçon de grammaire.
  example: Elle prend une leçon particulière de piano chaque mardi.
  otherSenses:
    - { minLevel: 2, text: "Ce qu'une erreur ou une aventure nous apprend." }
  plainEtymology: Vient d'un mot latin qui veut dire « lecture ».
  etymology: Du latin lectio, « lecture ».
  etymons: [{ dictId: latin, headword: lectio, meaning: lecture }]
  synonyms: [cours, enseignement]
  family: [lire, lecture]
- headword: lettre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🔤
  levels:
    1: Un signe comme A, B ou C, qui sert à écrire les mots.
    2: Chacun des signes de l'alphabet.
    3: Signe graphique qui, seul ou combiné à d'autres, note un son de la langue.
    4: Élément de l'écriture alphabétique, considéré dans son tracé ou dans sa valeur sonore, qui peut rester muette.
    5: Signe de l'alphabet et, au figuré, sens strict d'un texte, opposé à son esprit. « Caractère » est plus large et couvre chiffres et ponctuation.
    6: En linguistique, unité de l'alphabet, à distinguer du graphème ; dans « eau », trois lettres notent ensemble un seul phonème.
    7: Le latin désignait au singulier le signe d'écriture, au pluriel la missive et la culture écrite ; le français a hérité des trois sens et garde le pluriel pour le dernier.
  childExample: Z est la dernière lettre de l'alphabet.
  example: Un nom propre commence par une lettre majuscule.
  otherSenses:
    - { minLevel: 1, text: "Message écrit que l'on envoie dans une enveloppe." }
    - { minLevel: 3, text: "Au pluriel, la littérature et son étude." }
  plainEtymology: Vient d'un mot latin qui veut dire « signe d'écriture ».
  etymology: Du latin littera, « caractère d'écriture ».
  etymons: [{ dictId: latin, headword: littera, meaning: caractère d'écriture }]
  synonyms: [caractère, signe]
  family: [lettré, illettré, lettrine, littéral]
- headword: lever
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire aller vers le haut, comme ton doigt quand tu veux parler en classe.
    2: Faire bouger de bas en haut.
    3: Porter plus haut un objet ou une partie du corps, ou les diriger vers le haut.
    4: Mettre en position haute, d'un geste qui a souvent valeur de signal, de salut ou de menace.
    5: Mouvoir vers le haut ; au figuré, ôter un obstacle. « Soulever » insiste sur le poids, « élever » sur le niveau atteint.
    6: Faire monter, ou monter soi-même. En boulangerie, la pâte lève quand le gluten retient le gaz carbonique issu de la fermentation.
    7: Le latin disait « alléger », d'où porter en haut, puis ôter et recueillir ; ces valeurs expliquent qu'on lève aussi bien le bras qu'un siège ou un impôt.
  childExample: En classe, il faut lever le doigt avant de parler.
  example: Le capitaine ordonna de lever l'ancre pour quitter la baie.
  otherSenses:
    - { minLevel: 1, text: "« Se lever », se mettre debout ou sortir du lit." }
    - { minLevel: 3, text: "Mettre fin à une séance, à une interdiction, à un doute." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Moment où un astre apparaît, où l'on sort du lit." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre léger, soulever ».
  etymology: Du latin levare, « alléger, soulever ».
  etymons: [{ dictId: latin, headword: levare, meaning: soulever }]
  synonyms: [soulever, hisser, dresser]
  family: [levier, levure, élever, enlever]
- headword: libérer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Laisser sortir quelqu'un qui était enfermé, comme un oiseau de sa cage.
    2: Rendre la liberté à une personne ou à un animal.
    3: Mettre fin à la captivité d'une personne ou à l'occupation d'un pays.
    4: Soustraire à une contrainte matérielle ou morale, avec une idée de soulagement.
    5: Rendre libre ; au figuré, laisser s'exprimer ce qui était contenu. « Délivrer » évoque un secours, « affranchir » un changement de condition.
    6: En droit, dégager d'une détention ou d'une obligation ; le paiement libère le débiteur en éteignant sa dette.
    7: Doublet savant de « livrer », il a repris au latin le sens de « rendre libre », que la forme populaire perdait au profit de celui de « remettre ».
  childExample: Zoé ouvre la cage pour libérer l'oiseau.
  example: Les ravisseurs ont accepté de libérer les otages.
  otherSenses:
    - { minLevel: 2, text: "Rendre disponible une place, un passage ou du temps." }
    - { minLevel: 3, text: "Dégager une substance ou de l'énergie." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre libre ».
  etymology: Emprunté au latin liberare, « rendre libre ».
  etymons: [{ dictId: latin, headword: liberare, meaning: rendre libre }]
  synonyms: [délivrer, relâcher, affranchir]
  family: [libre, liberté, libération, libérateur]
- headword: liberté
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: C'est pouvoir aller où l'on veut, comme un oiseau sorti de sa cage.
    2: Droit d'agir, de penser et de parler sans y être forcé ni en être empêché.
    3: État d'une personne qui n'est ni captive ni soumise, et qui peut agir selon sa volonté.
    4: Pouvoir de se déterminer soi-même, borné en société par les droits d'autrui.
    5: Absence de contrainte et, par extension, aisance de ton ou d'allure. Se distingue de la « licence », qui refuse toute règle, et de l'« indépendance », simple absence de tutelle.
    6: En philosophie politique, faculté d'agir sans sujétion ; Isaiah Berlin oppose la liberté négative, absence d'ingérence, à la liberté positive, maîtrise de soi.
    7: Statut de qui n'est pas esclave à Rome, franchises d'une ville au Moyen Âge, elle devient en 1789 le droit universel de faire tout ce qui ne nuit pas à autrui.
  childExample: La tortue guérie a été remise en liberté dans la mer.
  example: La censure porte atteinte à la liberté d'expression.
  plainEtymology: Vient d'un mot latin qui désignait l'état de celui qui n'est pas esclave.
  etymology: Du latin libertas, « condition de l'homme libre ».
  etymons: [{ dictId: latin, headword: libertas, meaning: liberté }]
  synonyms: [indépendance, autonomie]
  family: [libre, libérer, libertaire]
- headword: libre
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui n'est ni enfermé ni attaché et peut aller où il veut.
    2: Qui peut choisir et agir comme il le souhaite.
    3: Qui n'est soumis ni à la captivité ni à la domination de quelqu'un.
    4: Qui décide par soi-même, sans céder aux pressions, aux préjugés ou aux convenances.
    5: Exempt de contrainte, en parlant d'un être ; sans obstacle ni occupant, en parlant d'une chose. « Autonome » ajoute l'idée d'une règle qu'on se donne.
    6: Qui échappe à la contrainte. En droit, un consentement n'est libre que s'il n'a pas été arraché par la violence ou la pression.
    7: Le mot opposait à Rome le citoyen à l'esclave ; appliqué à la volonté dans « libre arbitre », notamment par Augustin, il en vient à qualifier un pouvoir intérieur de choisir.
  childExample: Sorti de sa cage, l'oiseau est libre comme l'air.
  example: Acquitté, il est ressorti libre du tribunal.
  otherSenses:
    - { minLevel: 1, text: "Qui n'est pas occupé, en parlant d'une place, d'un moment ou d'une personne." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui n'est pas esclave ».
  etymology: Du latin liber, « de condition libre ».
  etymons: [{ dictId: latin, headword: liber, meaning: libre }]
  synonyms: [indépendant, autonome, affranchi]
  family: [liberté, librement, libérer]
- headword: lien
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🔗
  levels:
    1: Ce qui attache deux choses ou deux personnes, comme une ficelle ou l'amitié.
    2: Ce qui unit des personnes, des choses ou des idées.
    3: Relation d'affection, de parenté ou de logique qui unit deux êtres ou deux faits.
    4: Attache durable, ressentie tantôt comme un soutien, tantôt comme une dépendance.
    5: Au propre, corde qui attache ; au figuré, ce qui unit. Suppose une solidarité plus étroite que « rapport », qui peut naître d'une simple comparaison.
    6: En sociologie, relation qui attache l'individu à autrui ; Granovetter a montré que les liens faibles, ceux des simples connaissances, font circuler l'information nouvelle.
    7: Nom de l'attache matérielle, étendu à tout ce qui unit ou engage ; l'image est ancienne, le droit romain définissant déjà l'obligation comme un lien de droit.
  childExample: Un lien d'amitié très fort unit Léa et Sami.
  example: Ils portent le même nom sans avoir aucun lien de parenté.
  otherSenses:
    - { minLevel: 2, text: "Corde ou ruban servant à attacher." }
    - { minLevel: 2, text: "Mot ou image sur lesquels on clique pour ouvrir une autre page." }
  plainEtymology: Vient d'un mot latin qui veut dire « cordon ».
  etymology: Du latin ligamen, « cordon », de ligare, « attacher ».
  etymons: [{ dictId: latin, headword: ligamen, meaning: cordon }, { dictId: latin, headword: ligare, meaning: attacher }]
  synonyms: [relation, rapport, attache]
  family: [lier, liaison, relier]
- headword: lier
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Attacher des choses ensemble avec une ficelle, comme les fleurs d'un bouquet.
    2: Attacher ou réunir plusieurs choses.
    3: Entourer d'une attache pour maintenir ensemble ; unir par un rapport.
    4: Unir étroitement des choses ou des êtres, au point de les rendre dépendants les uns des autres.
    5: Serrer d'une attache ; au figuré, unir par l'affection ou engager par une promesse. Dit une union plus étroite que « relier », qui maintient la distance.
    6: Unir en un tout continu. Le cuisinier lie une sauce en l'épaississant ; le musicien lie des notes en les enchaînant sans interrompre le son.
    7: Héritier populaire du verbe latin de l'attache, il en a perdu le g, conservé dans « ligature » ; la formule évangélique « lier et délier » lui a donné une portée spirituelle.
  childExample: Prends cette ficelle pour lier les branches en fagot.
  example: Les deux voisins ont fini par se lier d'amitié.
  otherSenses:
    - { minLevel: 3, text: "Engager quelqu'un par une promesse ou un contrat." }
    - { minLevel: 3, text: "« Se lier », devenir amis." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher ».
  etymology: Du latin ligare, « attacher ».
  etymons: [{ dictId: latin, headword: ligare, meaning: attacher }]
  synonyms: [attacher, nouer, unir]
  family: [lien, liaison, délier, relier]
- headword: lieu
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📍
  levels:
    1: Un endroit, comme l'école, la plage ou la forêt.
    2: Endroit où l'on se trouve, où quelque chose se passe.
    3: Portion déterminée de l'espace.
    4: Partie de l'espace caractérisée par son usage, par son histoire ou par ce qui s'y produit.
    5: Portion d'espace identifiable. Plus abstrait et plus soutenu qu'« endroit », il s'efface dans des locutions comme « donner lieu » ou « tenir lieu ».
    6: En anthropologie, espace porteur d'identité, de relations et d'histoire, auquel Marc Augé oppose les non-lieux, tels les aéroports et les autoroutes.
    7: Nom de l'emplacement, que la rhétorique antique appliquait aussi aux rubriques où trouver des arguments ; de là vient le « lieu commun », déchu ensuite en banalité.
  childExample: Écris ta date et ton lieu de naissance.
  example: Les enquêteurs sont retournés sur le lieu du crime.
  otherSenses:
    - { minLevel: 2, text: "« Avoir lieu », se produire." }
    - { minLevel: 2, text: "« Au lieu de », à la place de." }
    - { minLevel: 3, text: "Poisson de mer voisin de la morue." }
  plainEtymology: Vient d'un mot latin qui veut dire « endroit ».
  etymology: Du latin locus, « endroit ». Le nom du poisson est d'origine scandinave.
  etymons: [{ dictId: latin, headword: locus, meaning: endroit }]
  synonyms: [endroit, emplacement, site]
  family: [milieu, chef-lieu, lieutenant, local]
  forms: [lieux]
- headword: lieutenant
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Un chef qui commande un groupe de soldats et obéit au capitaine.
    2: Officier placé juste au-dessous du capitaine.
    3: Officier de l'armée, de la police ou des pompiers, dont le grade précède celui de capitaine.
    4: Officier subalterne, souvent en début de carrière, qui commande au contact direct de la troupe.
    5: Officier subalterne et, par extension, homme de confiance d'un chef. Suggère une fidélité plus personnelle qu'« adjoint », terme administratif.
    6: Dans l'armée de terre française, officier à deux galons, ordinairement chef de section ; le lieutenant de vaisseau, dans la marine, équivaut en revanche à un capitaine.
    7: Littéralement « celui qui tient lieu » d'un autre, il désigna de puissants délégués du roi, tel le lieutenant général de police, avant de se restreindre à un grade d'officier.
  childExample: Quand le capitaine est absent, son lieutenant commande les soldats.
  example: Après quatre ans au grade de lieutenant, il fut promu capitaine.
  otherSenses:
    - { minLevel: 3, text: "Personne qui seconde un chef et agit en son nom." }
  plainEtymology: Est formé de « lieu » et de « tenant », car il tient la place du chef.
  etymology: Composé de lieu et de tenant, qui remontent au latin locus, « place », et tenere, « tenir ».
  etymons: [{ dictId: latin, headword: locus, meaning: place }, { dictId: latin, headword: tenere, meaning: tenir }]
  family: [lieu, tenir, sous-lieutenant]
  forms: [lieutenante]
- headword: ligne
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Un long trait, comme celui que tu traces avec ta règle.
    2: Trait continu, droit ou courbe.
    3: Trait allongé, réel ou imaginaire, qui joint des points ou marque une séparation.
    4: Tracé continu qui dessine un contour, fixe une limite ou indique une direction à suivre.
    5: Tracé considéré dans sa seule longueur ; au figuré, orientation d'une conduite. Elle peut être idéale, alors que le « trait » garde la marque d'un geste.
    6: En géométrie, figure à une seule dimension, qu'on peut engendrer par le déplacement d'un point ; Euclide la définit comme une longueur sans largeur.
    7: D'abord fil de lin, puis cordeau de l'artisan et trait qu'il permet de tracer ; le pêcheur conserve le sens matériel, le généalogiste l'image de la continuité.
  childExample: Avec ma règle, je trace une ligne bien droite.
  example: Le coureur lève les bras en franchissant la ligne d'arrivée.
  otherSenses:
    - { minLevel: 1, text: "Rangée de mots sur une page." }
    - { minLevel: 1, text: "Trajet régulier d'un bus, d'un train ou d'un avion." }
    - { minLevel: 2, text: "Fil muni d'un hameçon pour pêcher." }
    - { minLevel: 2, text: "Liaison électrique ou téléphonique ; « en ligne », connecté à Internet." }
  plainEtymology: Vient d'un mot latin qui veut dire « fil de lin ».
  etymology: Du latin linea, « fil de lin, cordeau ».
  etymons: [{ dictId: latin, headword: linea, meaning: fil de lin }]
  synonyms: [trait, tracé, raie]
  family: [aligner, souligner, lignée, linéaire]
- headword: limite
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: L'endroit où quelque chose s'arrête, comme le trait blanc autour d'un terrain de foot.
    2: Ligne ou point qu'on ne peut pas dépasser.
    3: Ce qui marque la fin d'un espace, d'une durée ou d'une possibilité.
    4: Point extrême au-delà duquel une chose cesse d'être possible, permise ou supportable.
    5: Ligne où finit une étendue ; au figuré, terme d'un pouvoir. Plus générale que « frontière », qui suppose deux domaines se faisant face.
    6: Terme vers lequel on tend ; en analyse mathématique, valeur dont les termes d'une suite restent aussi proches qu'on veut à partir d'un certain rang.
    7: Le mot de l'extrémité vient de l'arpentage romain, où le limes était un chemin entre deux champs, avant de désigner les confins surveillés de l'Empire.
  childExample: Cette barrière marque la limite entre les deux jardins.
  example: La date limite d'inscription est fixée au 15 mars.
  plainEtymology: Vient d'un mot latin qui désignait un chemin au bord d'un champ.
  etymology: Du latin limes, « chemin bordant un champ, lisière ».
  etymons: [{ dictId: latin, headword: limes, meaning: lisière }]
  synonyms: [frontière, borne, terme]
  family: [limiter, illimité, délimiter, limitation]
- headword: lire
  partOfSpeech: verb
  minLevel: 1
  emoji: 📖
  levels:
    1: Regarder des mots écrits et comprendre ce qu'ils racontent.
    2: Reconnaître les mots d'un texte et en comprendre le sens.
    3: Prendre connaissance d'un écrit, en silence ou à voix haute.
    4: Parcourir un texte pour en saisir le sens, y compris ce qu'il laisse seulement entendre.
    5: Comprendre un écrit ; au figuré, interpréter un visage ou des indices. Suppose une aisance que n'a pas « déchiffrer ».
    6: En psychologie cognitive, accéder au sens de l'écrit, soit en convertissant les graphèmes en sons, soit en reconnaissant directement la forme orthographique des mots.
    7: Le verbe latin signifiait « cueillir, choisir » avant de s'appliquer aux lettres que l'œil rassemble ; « élire » et « collecte » gardent la trace de ce premier sens.
  childExample: Au CP, on apprend à lire et à écrire.
  example: Pour saisir son ironie, il faut savoir lire entre les lignes.
  otherSenses:
    - { minLevel: 2, text: "Pour un appareil, restituer un son, une vidéo ou des données." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 3, text: "Monnaie de l'Italie avant l'euro." }
  plainEtymology: Vient d'un mot latin qui voulait d'abord dire « cueillir ».
  etymology: Du latin legere, « recueillir », puis « lire ».
  etymons: [{ dictId: latin, headword: legere, meaning: lire }]
  synonyms: [déchiffrer, parcourir]
  family: [lecture, lecteur, lisible, relire]
- headword: liste
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📋
  levels:
    1: Des mots écrits les uns sous les autres pour ne rien oublier.
    2: Suite de noms ou de choses notés l'un après l'autre.
    3: Série de mots, de noms ou de nombres inscrits à la suite, généralement en colonne.
    4: Relevé écrit qui sert à retenir, à classer ou à sélectionner, et parfois à exclure.
    5: Suite d'éléments juxtaposés. Elle ne prétend pas être complète comme l'« inventaire », ni descriptive comme le « catalogue ».
    6: En informatique, suite finie et ordonnée d'éléments ; elle admet les répétitions, à la différence de l'ensemble.
    7: Du sens de « bande » on est passé à la colonne de noms. Jack Goody voit dans cette énumération détachée de la phrase un outil intellectuel né de l'écriture.
  childExample: Papa ajoute le beurre sur la liste des courses.
  example: Faute de place, son nom figure sur la liste d'attente.
  plainEtymology: Vient d'un mot italien qui voulait d'abord dire « bande ».
  etymology: Emprunté à l'italien lista, issu d'un mot germanique signifiant « bordure, bande ».
  synonyms: [énumération, inventaire, relevé]
  childSynonyms: [suite, série]
  family: [lister, listage, colistier]
- headword: lit
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🛏️
  levels:
    1: Le meuble où tu te couches le soir, avec ton oreiller et ta couette.
    2: Meuble sur lequel on s'allonge pour dormir.
    3: Meuble composé d'un sommier et d'un matelas, destiné au sommeil et au repos.
    4: Meuble du sommeil, associé à l'intimité, mais aussi à la maladie et aux derniers instants.
    5: Meuble où l'on dort et, par analogie, ce sur quoi une chose repose. « Couche » en est l'équivalent littéraire, « grabat » la version misérable.
    6: Dans l'histoire du mobilier, couche souvent surmontée d'un ciel et close de rideaux, pièce d'apparat auprès de laquelle on recevait sous l'Ancien Régime.
    7: Issu d'une racine signifiant « être couché », le nom du meuble a figuré le mariage, dans « enfant d'un premier lit », et le trône, dans « lit de justice ».
  childExample: Il est tard, mets ton pyjama et va au lit !
  example: La grippe l'a cloué au lit toute la semaine.
  otherSenses:
    - { minLevel: 2, text: "Creux du sol dans lequel coule une rivière." }
    - { minLevel: 3, text: "Couche d'une matière étalée à plat." }
  plainEtymology: Vient du latin « lectus », le meuble où les Romains s'allongeaient.
  etymology: Du latin lectus, de même sens.
  etymons: [{ dictId: latin, headword: lectus, meaning: lit }]
  synonyms: [couche, couchette]
  family: [literie, litière, aliter]
- headword: livre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📕
  levels:
    1: Des pages attachées sous une couverture, où l'on peut lire une histoire.
    2: Ensemble de pages imprimées et réunies pour être lues.
    3: Assemblage de feuilles imprimées, broché ou relié ; texte qu'il contient.
    4: Écrit d'une certaine étendue destiné au public, symbole du savoir et de sa transmission.
    5: À la fois objet imprimé et texte publié. « Volume » ne retient que l'unité matérielle, « ouvrage » insiste sur le travail de l'auteur.
    6: Pour l'historien de l'écrit, support portatif d'un texte long, passé du rouleau au codex dans l'Antiquité tardive, puis du manuscrit à l'imprimé au XVe siècle.
    7: Le nom de l'ouvrage écrit fut d'abord celui d'une pellicule située sous l'écorce, sur laquelle on écrivait ; les botanistes appellent toujours ce tissu le liber.
  childExample: J'ai emprunté un livre de contes à la bibliothèque.
  example: Ce roman est devenu mon livre de chevet.
  otherSenses:
    - { gender: feminine, minLevel: 2, text: "Unité de masse valant un demi-kilo." }
    - { gender: feminine, minLevel: 2, text: "Monnaie du Royaume-Uni et de quelques autres pays." }
  plainEtymology: Vient du nom latin de la fine peau d'arbre sur laquelle on écrivait.
  etymology: Du latin liber, « pellicule sous l'écorce », puis « livre ». Le nom féminin vient de libra, unité de poids.
  etymons: [{ dictId: latin, headword: liber, meaning: livre }, { dictId: latin, headword: libra, meaning: unité de poids }]
  synonyms: [ouvrage, volume, bouquin]
  family: [livret, libraire, librairie, livresque]
- headword: livrer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🚚
  levels:
    1: Apporter chez quelqu'un ce qu'il a commandé, comme une pizza.
    2: Apporter une marchandise à la personne qui l'a achetée.
    3: Remettre à son destinataire un bien commandé.
    4: Faire passer une chose aux mains de celui qui l'attend, en exécution d'un engagement.
    5: Remettre une marchandise ; par extension, abandonner au pouvoir d'autrui. Contrairement à « confier », il implique qu'on se dessaisit sans retour.
    6: En droit des transports, remettre la marchandise au destinataire qui l'accepte, acte qui achève la mission du transporteur.
    7: Doublet populaire de « libérer », il est passé de « laisser aller » à « remettre », jusqu'à contredire son origine lorsqu'on livre un homme à ses ennemis.
  childExample: Le camion vient livrer le canapé que nous avons commandé.
  example: Elle se fait livrer ses courses à domicile.
  otherSenses:
    - { minLevel: 3, text: "Remettre quelqu'un au pouvoir de la police ou d'un ennemi." }
    - { minLevel: 3, text: "Révéler un secret ; « se livrer », se confier." }
    - { minLevel: 3, text: "Engager et mener un combat." }
  plainEtymology: Vient d'un mot latin qui veut dire « libérer ».
  etymology: Du latin liberare, « rendre libre ».
  etymons: [{ dictId: latin, headword: liberare, meaning: rendre libre }]
  synonyms: [apporter, remettre, fournir]
  family: [livraison, livreur, délivrer]
- headword: loi
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Une règle que tous les habitants d'un pays doivent respecter.
    2: Règle officielle qui dit ce qui est permis, obligatoire ou interdit.
    3: Règle générale et obligatoire établie par l'autorité souveraine d'un État.
    4: Règle commune qui, en démocratie, tire sa légitimité du vote et protège autant qu'elle contraint.
    5: Prescription de l'autorité publique et, par extension, toute nécessité qui s'impose. Édictée, elle s'oppose à la « coutume », née de l'usage.
    6: En droit français, texte voté par le Parlement ou adopté par référendum, inférieur à la Constitution et aux traités, supérieur aux décrets.
    7: D'abord commandement humain ou divin, le mot s'étend avec la science classique aux régularités de la nature ; il désigne depuis lors ce qui prescrit comme ce qui décrit.
  childExample: En France, la loi oblige à attacher sa ceinture en voiture.
  example: Les députés ont adopté le projet de loi en première lecture.
  otherSenses:
    - { minLevel: 3, text: "Énoncé scientifique d'un rapport constant entre des phénomènes." }
  plainEtymology: Vient du latin « lex », la règle votée par les Romains.
  etymology: Du latin lex, de même sens.
  etymons: [{ dictId: latin, headword: lex, meaning: loi }]
  synonyms: [règle, législation, norme]
  family: [loyal, légal, hors-la-loi]
- headword: long
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui est grand d'un bout à l'autre, comme le cou de la girafe.
    2: Dont les deux bouts sont très éloignés l'un de l'autre.
    3: Qui a une étendue supérieure à la moyenne dans sa plus grande dimension.
    4: Qui s'étend beaucoup dans l'espace ou dans le temps, parfois jusqu'à lasser.
    5: Étendu d'une extrémité à l'autre, puis étendu en durée. Suivi d'une mesure, il devient neutre, tandis qu'« allongé » décrit toujours une forme.
    6: Qui dépasse l'étendue ou la durée ordinaire. En métrique grecque et latine, une syllabe longue vaut conventionnellement deux brèves.
    7: Dès le latin, l'adjectif dit la grande étendue dans l'espace comme dans le temps ; « loin » et « longtemps », de même souche, se sont réparti ces deux domaines.
  childExample: La girafe a un très long cou.
  example: La Loire est le plus long fleuve de France.
  otherSenses:
    - { minLevel: 1, text: "Qui dure beaucoup de temps." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Longueur ; « le long de », en suivant le bord de." }
  plainEtymology: Vient du latin « longus », qui avait le même sens.
  etymology: Du latin longus, « étendu, qui dure ».
  etymons: [{ dictId: latin, headword: longus, meaning: long }]
  synonyms: [allongé, étendu, grand]
  family: [longueur, longer, allonger, longtemps]
  forms: [longue]
- headword: lumière
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 💡
  levels:
    1: Ce qui vient du soleil ou d'une lampe et permet de voir.
    2: Ce qui éclaire les objets et les rend visibles.
    3: Rayonnement émis par certains corps et perçu par l'œil.
    4: Clarté naturelle ou artificielle qui révèle les choses, symbole de vie et de vérité.
    5: Ce qui rend visible ; au figuré, ce qui rend intelligible. La « lueur » en est un degré faible, la « clarté » l'effet répandu sur les choses.
    6: En physique, rayonnement électromagnétique visible, d'environ 400 à 800 nanomètres de longueur d'onde, décrit à la fois comme onde et comme flux de photons.
    7: Issu d'un pluriel latin désignant les flambeaux, le nom de la clarté a figuré la révélation divine, puis la raison, dont le XVIIIe siècle fit son emblème.
  childExample: Il fait noir ici, allume la lumière !
  example: La lumière du Soleil met huit minutes à nous parvenir.
  otherSenses:
    - { minLevel: 3, text: "« Les Lumières », mouvement du XVIIIe siècle qui défend la raison et le progrès." }
  plainEtymology: Vient d'un mot latin qui veut dire « flambeaux ».
  etymology: Du pluriel du latin luminare, « flambeau », dérivé de lumen, « lumière ».
  etymons: [{ dictId: latin, headword: luminare, meaning: flambeau }, { dictId: latin, headword: lumen, meaning: lumière }]
  synonyms: [clarté, éclairage, lueur]
  family: [lumineux, illuminer, luminaire]
- headword: lune
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌙
  levels:
    1: Ce qui brille dans le ciel la nuit, en forme de rond ou de croissant.
    2: Astre qui tourne autour de la Terre et renvoie la lumière du Soleil.
    3: Satellite naturel de la Terre, dont l'aspect change selon un cycle d'environ un mois.
    4: Astre de la nuit, que ses phases associent au changement et sa pâleur à la rêverie.
    5: Satellite de la Terre ; au figuré, l'inaccessible que l'on promet ou demande. Le mot prend la majuscule quand il nomme l'objet astronomique.
    6: En astronomie, satellite situé en moyenne à 384 400 kilomètres de la Terre, à laquelle sa rotation synchrone lui fait toujours présenter la même face.
    7: L'astre nocturne est en latin « la lumineuse » ; l'influence qu'on lui prêtait sur les humeurs a laissé « lunatique » et « mal luné ».
  childExample: Cette nuit, un croissant de lune brille dans le ciel.
  example: Les nuits de pleine lune, on marche ici sans lampe.
  otherSenses:
    - { minLevel: 2, text: "« Être dans la lune », être distrait." }
    - { minLevel: 3, text: "Satellite naturel d'une autre planète." }
  plainEtymology: Vient du latin « luna », qui voulait dire « la brillante ».
  etymology: Du latin luna, formé sur une racine signifiant « briller ».
  etymons: [{ dictId: latin, headword: luna, meaning: lune }]
  family: [lunaire, lunatique, lundi, alunir]
- headword: lycée
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏫
  levels:
    1: L'école des grands, où l'on va après le collège.
    2: Établissement où l'on étudie de la seconde à la terminale.
    3: Établissement du second cycle de l'enseignement secondaire, qui prépare notamment au baccalauréat.
    4: Établissement secondaire général, technologique ou professionnel ; le mot évoque aussi les années d'adolescence qu'on y passe.
    5: Établissement menant au baccalauréat et, par métonymie, ses élèves. Ses proches équivalents sont l'« athénée » en Belgique et le « gymnase » en Suisse.
    6: En droit de l'éducation, établissement secondaire dont, dans le public, la région entretient les bâtiments, tandis que l'État fixe les programmes et rémunère les professeurs.
    7: Nom du gymnase d'Athènes où enseignait Aristote, repris en 1802 pour les établissements secondaires d'État par lesquels le Consulat entendait former ses élites.
  childExample: Après le collège, ma sœur ira au lycée.
  example: Le proviseur du lycée a réuni les élèves de terminale.
  plainEtymology: Vient du nom de l'école du savant grec Aristote.
  etymology: Du latin Lyceum, du grec Λύκειον, lieu d'Athènes où Aristote tenait son école.
  etymons: [{ dictId: latin, headword: Lyceum, meaning: école d'Aristote }, { dictId: greek, headword: Λύκειον, meaning: gymnase d'Athènes }]
  family: [lycéen]
- headword: machine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⚙️
  levels:
    1: Un appareil qui fait un travail à notre place, comme laver le linge.
    2: Appareil qui utilise de l'énergie pour accomplir un travail.
    3: Ensemble de mécanismes combinés pour transformer une énergie et exécuter une tâche.
    4: Dispositif au fonctionnement automatique, image de l'efficacité comme de l'absence de sentiment.
    5: Assemblage mécanique produisant un effet ; au figuré, organisation impersonnelle. Elle a son mouvement propre, tandis que l'« outil » prolonge la main.
    6: En mécanique, système qui transmet une force ou convertit une énergie ; les machines simples, comme le levier, réduisent l'effort sans diminuer le travail à fournir.
    7: Le grec nommait ainsi l'engin comme la ruse, que rappelle « machination » ; le dispositif mécanique devient chez Descartes un modèle pour penser le corps vivant.
  childExample: Mets ton linge sale dans la machine à laver.
  example: La machine à vapeur a permis la révolution industrielle.
  plainEtymology: Vient d'un mot grec qui veut dire « invention astucieuse ».
  etymology: Du latin machina, « engin », pris à une forme dorienne du grec μηχανή, « invention ingénieuse ».
  etymons: [{ dictId: latin, headword: machina, meaning: engin }, { dictId: greek, headword: μηχανή, meaning: invention ingénieuse }]
  synonyms: [appareil, engin, mécanisme]
  family: [machinal, machiniste, machination]
- headword: madame
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le mot poli que tu dis à une femme pour la saluer.
    2: Titre que l'on donne à une femme par politesse.
    3: Titre de civilité employé pour s'adresser à une femme ou pour parler d'elle, abrégé en Mme.
    4: Appellation respectueuse d'une femme, longtemps liée au mariage, aujourd'hui donnée à toute adulte.
    5: Titre de civilité féminin, placé devant un nom ou une fonction. Il sert à interpeller, alors que « dame » sert à désigner.
    6: En linguistique, terme d'adresse féminin dont le possessif, soudé et vidé de son sens, varie pourtant encore au pluriel, « mesdames ».
    7: Réservé d'abord aux femmes de haut rang, le titre désignait à la cour l'épouse du frère du roi ; il a gagné la bourgeoisie, puis toutes les femmes.
  childExample: Je dis « bonjour, madame » à la boulangère.
  example: Je vous remercie, madame la présidente, de me donner la parole.
  plainEtymology: Est formé des mots « ma » et « dame ».
  etymology: Composé de ma et de dame, du latin domina, « maîtresse de maison ».
  etymons: [{ dictId: latin, headword: domina, meaning: maîtresse de maison }]
  family: [dame, demoiselle, mademoiselle]
  forms: [mesdames]
- headword: mademoiselle
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le mot poli que l'on dit à une jeune fille pour la saluer.
    2: Titre que l'on donne par politesse à une jeune fille.
    3: Titre de civilité donné à une jeune fille et, traditionnellement, à une femme non mariée.
    4: Appellation d'une jeune fille ou d'une célibataire, en recul parce qu'elle signale l'âge ou la situation conjugale.
    5: Titre adressé aux jeunes filles. Son opposition à « madame » n'a pas d'équivalent masculin, « damoiseau » étant sorti de l'usage.
    6: Civilité des femmes non mariées, sans valeur d'état civil ; une circulaire de 2012 a demandé son retrait des formulaires administratifs français.
    7: Le titre marqua le rang avant de marquer le célibat ; sous l'Ancien Régime, il se donnait à des femmes mariées, usage longtemps conservé pour les comédiennes.
  childExample: Le serveur dit « madame » à maman et « mademoiselle » à ma grande sœur.
  example: Jamais mariée, elle tenait à ce qu'on l'appelât mademoiselle.
  plainEtymology: Est formé des mots « ma » et « demoiselle ».
  etymology: Composé de ma et de demoiselle, issu d'un diminutif du latin domina, « maîtresse de maison ».
  etymons: [{ dictId: latin, headword: domina, meaning: maîtresse de maison }]
  family: [demoiselle, madame, damoiseau]
  forms: [mesdemoiselles]
- headword: magasin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🏬
  levels:
    1: Un endroit où l'on va acheter des choses, comme des jouets ou des habits.
    2: Local où l'on vend des marchandises.
    3: Établissement de commerce où des produits sont exposés et vendus.
    4: Lieu de vente au détail, de toute taille, aménagé pour attirer le client et guider son choix.
    5: Local de vente ou de stockage. Plus vaste et plus neutre que la « boutique », qui suggère le petit commerce ou le luxe.
    6: Établissement de vente au détail ; les historiens associent le grand magasin du XIXe siècle à l'entrée libre, au prix fixe et à la rotation rapide des stocks.
    7: Venu de l'arabe par le négoce méditerranéen, il a nommé l'entrepôt avant le lieu de vente ; l'anglais en a tiré « magazine », réserve d'informations.
  childExample: La vendeuse ouvre son magasin de jouets à neuf heures.
  example: Elle est chef de rayon dans un grand magasin parisien.
  otherSenses:
    - { minLevel: 3, text: "Local où l'on conserve des réserves ou du matériel." }
  plainEtymology: Vient d'un mot arabe qui veut dire « entrepôts ».
  etymology: De l'arabe makhazin, pluriel de makhzan, « entrepôt ».
  synonyms: [boutique, commerce, échoppe]
  family: [magasinier, emmagasiner, magazine]
- headword: magie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪄
  levels:
    1: Le pouvoir des fées et des sorciers, qui font des choses impossibles d'un coup de baguette.
    2: Art de faire des choses qui semblent impossibles, par des moyens mystérieux.
    3: Ensemble de pratiques censées agir sur le monde par des forces surnaturelles.
    4: Art supposé de commander à la nature par des rites et des formules, dans un but bienfaisant ou nuisible.
    5: Art des effets surnaturels ; au figuré, charme inexplicable. Elle passe pour un savoir, là où la « sorcellerie » évoque surtout le maléfice.
    6: En anthropologie, ensemble de rites visant une efficacité directe ; Frazer les ramène à deux principes, la similitude et le contact.
    7: Nommé d'après les mages, prêtres de Perse, cet art occulte fut d'abord pour les Grecs la religion de l'étranger ; la Renaissance en réhabilita une forme dite naturelle.
  childExample: Avec sa baguette et son chapeau, il fait un tour de magie.
  example: La douleur a disparu comme par magie.
  otherSenses:
    - { minLevel: 1, text: "Spectacle où un artiste fait des tours grâce à des trucs cachés." }
    - { minLevel: 3, text: "Charme puissant d'un lieu, d'un moment ou d'une œuvre." }
  plainEtymology: Vient du nom des mages, les prêtres de la Perse d'autrefois.
  etymology: Du latin magia, du grec μαγεία, « art des mages ».
  etymons: [{ dictId: latin, headword: magia, meaning: magie }, { dictId: greek, headword: μαγεία, meaning: art des mages }]
  synonyms: [sorcellerie, enchantement]
  family: [magique, magicien, mage]
- headword: magnifique
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Très, très beau, comme un feu d'artifice.
    2: Si beau qu'on le regarde avec admiration.
    3: D'une beauté éclatante ou d'une qualité remarquable.
    4: Dont la beauté a de la grandeur ; sert aussi d'éloge enthousiaste pour une action ou une réussite.
    5: Qui joint l'éclat à l'ampleur, au physique comme au moral. « Somptueux » insiste sur la dépense, « splendide » sur le rayonnement.
    6: Qui a de la grandeur et de l'éclat. Dans l'éthique d'Aristote, se dit de l'homme qui sait dépenser largement et à propos.
    7: D'abord dit du prince fastueux et généreux, tel Laurent de Médicis, l'adjectif est passé du donateur à ses ouvrages, puis à tout ce qui est très beau.
  childExample: Ton dessin est plus que beau, il est magnifique !
  example: Du sommet, on découvre une vue magnifique sur les Alpes.
  plainEtymology: Vient d'un mot latin qui veut dire « qui fait de grandes choses ».
  etymology: Du latin magnificus, « grandiose », de magnus, « grand », et facere, « faire ».
  etymons: [{ dictId: latin, headword: magnificus, meaning: grandiose }, { dictId: latin, headword: magnus, meaning: grand }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [splendide, superbe, admirable]
  family: [magnifiquement, magnificence, magnifier]
- headword: main
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ✋
  levels:
    1: La partie du corps au bout du bras, avec cinq doigts.
    2: Partie du corps qui sert à toucher, à prendre et à tenir.
    3: Organe de la préhension et du toucher, situé à l'extrémité du bras.
    4: Extrémité du bras, instrument du travail et du geste, symbole de l'action et de l'entraide.
    5: Organe qui saisit ; au figuré, pouvoir, aide ou savoir-faire. Ouverte, elle offre ou salue ; fermée, elle devient le « poing ».
    6: En anatomie, segment terminal du membre supérieur, dont les vingt-sept os forment le carpe, le métacarpe et les phalanges ; le pouce opposable y permet la pince.
    7: À Rome, le nom de l'organe désignait aussi l'autorité du mari sur l'épouse ; cette idée de puissance demeure dans « mainmise » et « émanciper ».
  childExample: Donne-moi la main pour traverser la rue.
  example: Ils ont scellé leur accord d'une poignée de main.
  otherSenses:
    - { minLevel: 2, text: "« Un coup de main », une aide." }
  plainEtymology: Vient du latin « manus », qu'on retrouve dans « manuel ».
  etymology: Du latin manus, de même sens.
  etymons: [{ dictId: latin, headword: manus, meaning: main }]
  family: [manuel, manier, maintenir, menotte]
- headword: maintenir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Bien tenir une chose pour l'empêcher de bouger ou de tomber.
    2: Garder dans la même position ou dans le même état.
    3: Faire durer une situation ou tenir une chose en place.
    4: Conserver par un effort continu ce qui tendrait à changer, à faiblir ou à disparaître.
    5: Tenir fixe ; au figuré, faire durer ou réaffirmer. Suppose une résistance à vaincre, que « conserver » n'implique pas.
    6: Garder stable par une action constante ; en physiologie, l'homéostasie maintient la température ou la glycémie autour d'une valeur de référence.
    7: Littéralement « tenir avec la main », le verbe a signifié protéger et défendre avant de dire surtout faire durer ; « Je maintiendrai » reste la devise des Pays-Bas.
  childExample: Le plâtre sert à maintenir le bras cassé bien en place.
  example: Des renforts sont chargés de maintenir l'ordre pendant le défilé.
  otherSenses:
    - { minLevel: 3, text: "Continuer d'affirmer ce que l'on a dit." }
  plainEtymology: Vient de deux mots latins qui veulent dire « tenir avec la main ».
  etymology: D'un composé populaire du latin manus, « main », et tenere, « tenir ».
  etymons: [{ dictId: latin, headword: manus, meaning: main }, { dictId: latin, headword: tenere, meaning: tenir }]
  synonyms: [conserver, garder, retenir]
  family: [maintien, maintenance, maintenant, tenir]
- headword: maison
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏠
  levels:
    1: Un endroit où l'on habite, avec des murs, un toit et une porte.
    2: Bâtiment construit pour qu'on y habite.
    3: Bâtiment d'habitation, généralement destiné à une seule famille.
    4: Habitation considérée comme construction ou comme foyer, avec une nuance d'intimité et de refuge.
    5: Bâtiment où l'on vit ; par métonymie, famille, dynastie ou entreprise. Plus affectif que « domicile », moins solennel que « demeure ».
    6: Unité d'habitation ; en anthropologie, Lévi-Strauss en fait aussi une personne morale qui se perpétue en transmettant un nom, des biens et des titres.
    7: Le mot latin du séjour et du gîte d'étape a pris en Gaule du Nord le sens d'habitation, évinçant casa, qui survit dans la préposition « chez ».
  childExample: Le troisième petit cochon bâtit sa maison en briques.
  example: Ils ont quitté leur appartement pour une maison avec jardin.
  otherSenses:
    - { minLevel: 3, text: "Entreprise commerciale ou établissement." }
    - { minLevel: 4, text: "Famille noble, dynastie." }
  plainEtymology: Vient d'un mot latin qui désignait l'endroit où l'on reste.
  etymology: Du latin mansio, « séjour », de manere, « rester ».
  etymons: [{ dictId: latin, headword: mansio, meaning: séjour }, { dictId: latin, headword: manere, meaning: rester }]
  synonyms: [habitation, demeure, logis]
  family: [maisonnette, maisonnée]
- headword: maître
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👨‍🏫
  levels:
    1: L'homme qui fait la classe aux enfants, à l'école.
    2: Personne qui enseigne, surtout à l'école primaire.
    3: Personne qui transmet un savoir ou un art à des élèves.
    4: Celui dont l'enseignement fait autorité et que l'on prend pour modèle.
    5: Celui qui instruit ou qui commande. Le « professeur » a des élèves ; le maître peut avoir des disciples, dont il forme la pensée et la conduite.
    6: Dans les corporations d'Ancien Régime, artisan admis, souvent sur présentation d'un chef-d'œuvre, à tenir atelier et à instruire des apprentis.
    7: Le mot réunit deux figures que le latin séparait, le magister, qui dirige et enseigne, et le dominus, qui possède ; d'où ses deux contraires, le disciple et l'esclave.
  childExample: Le maître d'école écrit la date au tableau.
  example: À force de travail, l'élève a dépassé le maître.
  otherSenses:
    - { minLevel: 1, text: "Personne qui commande, ou qui possède un animal." }
    - { minLevel: 3, text: "Artiste ou spécialiste qui excelle dans son domaine." }
    - { minLevel: 3, text: "Titre donné à un avocat ou à un notaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « chef » et « professeur ».
  etymology: Du latin magister, « celui qui dirige ou enseigne ».
  etymons: [{ dictId: latin, headword: magister, meaning: celui qui dirige }]
  synonyms: [instituteur, enseignant, professeur]
  family: [maîtresse, maîtrise, maîtriser, contremaître]
  forms: [maîtresse]
- headword: majesté
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 👑
  levels:
    1: L'air grand et noble d'un roi qui s'avance avec sa couronne.
    2: Grandeur et beauté qui inspirent le respect.
    3: Caractère de grandeur et de dignité propre à un souverain ou à ce qui en impose.
    4: Grandeur calme et solennelle, qui suscite l'admiration tout en tenant à distance.
    5: Dignité souveraine et, par extension, beauté imposante d'un fleuve ou d'un édifice. Elle paraît naturelle, tandis que la « pompe » relève de l'apparat.
    6: Grandeur souveraine ; en histoire de l'art, un Christ ou une Vierge en majesté sont figurés de face, assis sur un trône.
    7: Supériorité des dieux et du peuple romain, cette grandeur passa à l'empereur, puis aux rois, qui en firent un titre ; y attenter constituait le crime de lèse-majesté.
  childExample: Le lion avance avec majesté, comme un vrai roi.
  example: Les voyageurs se turent devant la majesté des cimes.
  otherSenses:
    - { minLevel: 1, text: "Titre que l'on donne à un roi ou à une reine." }
  plainEtymology: Vient d'un mot latin qui veut dire « grandeur ».
  etymology: Du latin majestas, « grandeur, dignité ».
  etymons: [{ dictId: latin, headword: majestas, meaning: grandeur }]
  synonyms: [grandeur, noblesse, dignité]
  family: [majestueux, majestueusement, lèse-majesté]
- headword: malade
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🤒
  levels:
    1: Qui ne va pas bien, par exemple parce qu'il tousse ou a de la fièvre.
    2: Qui n'est pas en bonne santé.
    3: Dont la santé est altérée par un trouble de l'organisme.
    4: Atteint dans son corps ou son esprit ; par exagération, bouleversé par une émotion.
    5: Dont la santé est atteinte ; au figuré, qui fonctionne mal. « Souffrant » atténue poliment, « maladif » indique une fragilité constante.
    6: Atteint d'une affection. Pour le sociologue Parsons, être malade est aussi un rôle, qui dispense des obligations ordinaires à condition de chercher à guérir.
    7: Né d'une périphrase latine signifiant « en mauvais état », l'adjectif a supplanté le classique aeger pour qualifier celui qui a perdu la santé.
  childExample: Tom a de la fièvre, il est malade.
  example: Tombé gravement malade, il a dû être hospitalisé.
  otherSenses:
    - { partOfSpeech: noun, gender: both, minLevel: 1, text: "Personne en mauvaise santé, qui a besoin de soins." }
  plainEtymology: Vient de deux mots latins qui veulent dire « en mauvais état ».
  etymology: Du latin male habitus, « en mauvais état ».
  etymons: [{ dictId: latin, headword: male, meaning: mal }, { dictId: latin, headword: habitus, meaning: dans tel état }]
  synonyms: [souffrant, indisposé]
  family: [maladie, maladif, mal]
- headword: maladie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce qui empêche ton corps d'aller bien, comme la grippe ou la varicelle.
    2: Problème de santé qui dérègle le corps.
    3: Altération de la santé qui se manifeste par des symptômes.
    4: Trouble du corps ou de l'esprit, passager ou chronique, vécu comme une épreuve.
    5: Dérèglement de l'organisme ; au figuré, manie. Elle évolue, à la différence de l'« infirmité », et dépasse en gravité la simple « indisposition ».
    6: En médecine, entité pathologique définie par ses causes, ses signes et son évolution, ce qui la distingue du syndrome, simple groupement de symptômes.
    7: La perte de la santé a été pensée tantôt comme intrusion, tantôt comme déséquilibre ; Canguilhem y voit une autre norme de vie, plus étroite, plutôt qu'un écart quantitatif.
  childExample: La varicelle est une maladie qui donne des boutons.
  example: Le médecin a diagnostiqué une maladie de Parkinson.
  plainEtymology: Est formé sur le mot « malade ».
  etymology: Dérivé de malade, du latin male habitus, « en mauvais état ».
  etymons: [{ dictId: latin, headword: male, meaning: mal }, { dictId: latin, headword: habitus, meaning: dans tel état }]
  synonyms: [affection, pathologie, mal]
  childSynonyms: [mal]
  family: [malade, maladif]
