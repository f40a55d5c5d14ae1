- headword: donner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Offrir une chose à quelqu'un pour qu'il la garde, comme un dessin à ta maman.
    2: Remettre quelque chose à quelqu'un sans le lui faire payer.
    3: Céder gratuitement un bien, ou le mettre à la disposition de quelqu'un.
    4: Se dessaisir d'une chose au profit d'autrui, par générosité ou par simple transmission.
    5: Faire passer à autrui, sans le retour de « prêter » ni la cérémonie d'« offrir » ; par extension, produire, causer ou attribuer.
    6: En droit civil, se dépouiller actuellement et irrévocablement d'un bien en faveur de qui l'accepte, d'où l'adage « donner et retenir ne vaut ».
    7: Le latin réservait ce verbe à l'acte de gratifier ; en évinçant dare, il a pris en charge tout transfert, jusqu'aux coups, aux ordres et aux maladies.
  childExample: Je vais donner mes vieux jouets à mon petit cousin.
  example: Chaque trimestre, elle va donner son sang.
  otherSenses:
    - { minLevel: 1, text: "Dire ou indiquer, par exemple l'heure, son nom ou son avis." }
    - { minLevel: 2, text: "Produire des fruits, un résultat ; provoquer une sensation." }
    - { minLevel: 3, text: "« Donner sur », avoir vue ou accès sur un lieu." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire un cadeau ».
  etymology: Du latin donare, « faire don », de donum, « présent ».
  etymons: [{ dictId: latin, headword: donare, meaning: faire don }]
  synonyms: [offrir, remettre, céder]
  family: [don, donneur, donnée, redonner]
- headword: dormir
  partOfSpeech: verb
  minLevel: 1
  emoji: 😴
  levels:
    1: Se reposer les yeux fermés et rêver, comme tu le fais la nuit.
    2: Être plongé dans le sommeil.
    3: Être dans l'état de repos périodique où la conscience du monde extérieur est suspendue.
    4: S'abandonner au sommeil, ce qui suppose la quiétude ou trahit un défaut de vigilance.
    5: Être en plein sommeil, à la différence de « somnoler » ; au figuré, rester inemployé ou immobile, comme un capital ou une eau.
    6: En physiologie, traverser des cycles d'environ quatre-vingt-dix minutes où alternent sommeil lent et sommeil paradoxal ; cet état, vite réversible, contribue à consolider la mémoire.
    7: Le verbe du sommeil sert depuis l'Antiquité à adoucir la mort ; les chrétiens y ont ajouté la promesse du réveil, que dit la « dormition » de la Vierge.
  childExample: Éteins la lumière et ferme les yeux, il est l'heure de dormir.
  example: Tout est réglé, vous pouvez dormir sur vos deux oreilles.
  otherSenses:
    - { minLevel: 3, text: "Rester inutilisé ou oublié." }
  plainEtymology: Vient du verbe latin dormire, qui a très peu changé.
  etymology: Du latin dormire, de même sens.
  etymons: [{ dictId: latin, headword: dormire, meaning: dormir }]
  synonyms: [sommeiller, somnoler]
  family: [endormir, dormeur, dortoir]
- headword: dos
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Partie de ton corps sur laquelle tu portes ton cartable.
    2: Arrière du corps, entre les épaules et les fesses.
    3: Face postérieure du tronc humain ; face supérieure du corps de nombreux animaux.
    4: Partie du corps qui porte les charges et que l'on ne peut ni voir ni bien défendre.
    5: Arrière du tronc, dont l'« échine » est l'axe ; par analogie, revers d'un objet. Les locutions en font le lieu du fardeau et de la trahison.
    6: En anatomie, région postérieure du tronc, organisée autour du rachis, dont les courbures et les muscles érecteurs permettent la station debout.
    7: Dit surtout de l'échine des bêtes de somme, le mot latin a évincé tergum pour l'homme ; son r, perdu dans la langue populaire, reparaît dans « dorsal ».
  childExample: L'escargot porte sa coquille sur son dos.
  example: Vexée, elle lui tourna le dos et s'éloigna.
  otherSenses:
    - { minLevel: 2, text: "Envers d'une feuille ; dessus de la main." }
    - { minLevel: 2, text: "Partie d'un livre que l'on voit quand il est rangé sur une étagère." }
  plainEtymology: Vient du mot latin dorsum, qui avait le même sens.
  etymology: Du latin dorsum, « dos », devenu dossum dans la langue populaire.
  etymons: [{ dictId: latin, headword: dorsum, meaning: dos }]
  synonyms: [échine]
  family: [dossier, dossard, adosser, dorsal]
- headword: dossier
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 📁
  levels:
    1: Pochette où l'on range tous les papiers qui parlent de la même chose.
    2: Ensemble de documents sur un même sujet.
    3: Ensemble des pièces relatives à une personne ou à une affaire ; chemise qui les contient.
    4: Réunion de documents d'après laquelle une institution connaît un cas et en décide.
    5: Pièces rassemblées pour une même affaire, là où le « fichier » aligne des notices semblables ; par métonymie, la question à traiter.
    6: En archivistique, ensemble organique de documents réunis par leur producteur pour la conduite d'une affaire ; ce niveau de description se situe au-dessus de la pièce.
    7: La liasse de procédure devrait son nom à l'étiquette qu'elle portait au dos ; passé du palais aux bureaux, le mot a survécu au papier sur nos écrans.
  childExample: Nous préparons un dossier de dix pages sur les volcans.
  example: Il manque une pièce à votre dossier de candidature.
  otherSenses:
    - { minLevel: 1, text: "Partie d'une chaise contre laquelle on appuie son dos." }
    - { minLevel: 2, text: "Emplacement d'un ordinateur où l'on range des fichiers." }
  plainEtymology: Vient de « dos », car on collait une étiquette au dos du paquet de papiers.
  etymology: Dérivé de dos, du latin dorsum.
  etymons: [{ dictId: latin, headword: dorsum, meaning: dos }]
  synonyms: [documentation, chemise]
  family: [dos, adosser, endosser]
- headword: douleur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🤕
  levels:
    1: Ce que tu sens quand tu as mal, par exemple après t'être cogné.
    2: Sensation pénible dans une partie du corps.
    3: Sensation désagréable causée par une blessure ou une maladie.
    4: Mal ressenti dans sa chair, signal d'alarme utile mais épreuve difficile à faire partager.
    5: Sensation pénible, plus localisée que la « souffrance », qui atteint toute la personne ; au moral, peine profonde, notamment celle du deuil.
    6: En médecine, expérience à la fois sensorielle et émotionnelle, distincte de la nociception, simple détection nerveuse ; devenue chronique, elle peut persister sans lésion.
    7: Physique et morale dès le latin, elle fut épreuve à mépriser pour les stoïciens, voie de rachat pour les chrétiens ; depuis l'anesthésie, son soulagement est peu à peu devenu un droit.
  childExample: Ce sirop va calmer ta douleur à l'oreille.
  example: Une douleur lancinante au genou l'empêche de dormir.
  otherSenses:
    - { minLevel: 2, text: "Très grand chagrin." }
  plainEtymology: Vient d'un mot latin qui veut dire « souffrance ».
  etymology: Du latin dolor, « souffrance », de dolere, « souffrir ».
  etymons: [{ dictId: latin, headword: dolor, meaning: souffrance }]
  synonyms: [mal, souffrance]
  family: [douloureux, indolore, endolori]
- headword: doute
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🤔
  levels:
    1: Ce que tu ressens quand tu n'es pas sûr d'avoir la bonne réponse.
    2: Fait de ne pas être sûr de quelque chose.
    3: État d'un esprit incertain de la vérité d'une idée ou de la conduite à tenir.
    4: Incertitude qui retient le jugement, vécue comme un tourment ou cultivée comme une prudence.
    5: Suspens entre affirmer et nier, alors que l'« hésitation » porte sur l'action ; au pluriel, il penche vers le « soupçon ».
    6: En philosophie, suspension de l'assentiment ; durable chez les sceptiques, il est chez Descartes méthodique et provisoire, poussé à l'extrême pour dégager une première certitude.
    7: Longtemps féminin, le mot signifia aussi « crainte » ; nom de l'incertitude, il a usé jusqu'à sa négation, puisque « sans doute » ne veut plus dire que « probablement ».
  childExample: J'ai un doute, je vérifie le mot dans le dictionnaire.
  example: Faute de preuves, il fut acquitté au bénéfice du doute.
  otherSenses:
    - { minLevel: 2, text: "« Sans doute », probablement." }
  plainEtymology: Vient d'un mot latin qui veut dire « hésiter ».
  etymology: Tiré de douter, du latin dubitare, « hésiter ».
  etymons: [{ dictId: latin, headword: dubitare, meaning: hésiter }]
  synonyms: [incertitude, hésitation, perplexité]
  childSynonyms: [hésitation]
  family: [douter, douteux, indubitable]
- headword: douter
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Ne pas être sûr qu'une histoire qu'on te raconte est vraie.
    2: Ne pas être certain de quelque chose.
    3: Être dans l'incertitude sur la réalité d'un fait ou la valeur d'une personne.
    4: Retenir son adhésion ou sa confiance, en inclinant souvent vers le refus.
    5: Ne pas tenir pour sûr, sans aller jusqu'à « nier » ; le pronominal « se douter » penche à l'inverse vers la croyance.
    6: Suspendre sa croyance. Pour Wittgenstein, cet acte requiert des raisons et présuppose des certitudes, de sorte qu'il ne peut porter sur tout à la fois.
    7: Parent de « deux », le verbe dit l'esprit partagé entre deux partis ; il signifiait aussi « craindre » en ancien français, sens recueilli par « redouter ».
  childExample: Tu vas y arriver, arrête de douter de toi !
  example: Ses contradictions me font douter de sa sincérité.
  otherSenses:
    - { minLevel: 2, text: "« Se douter de », deviner, s'attendre à quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « hésiter entre deux choses ».
  etymology: Du latin dubitare, « hésiter », apparenté à duo, « deux ».
  etymons: [{ dictId: latin, headword: dubitare, meaning: hésiter }]
  synonyms: [hésiter]
  family: [doute, douteux, redouter]
- headword: doux
  partOfSpeech: adjective
  minLevel: 1
  forms: [douce]
  levels:
    1: Agréable à toucher, comme les poils d'un chaton.
    2: Qui ne pique pas, ne gratte pas et fait plaisir au toucher.
    3: Qui produit sur les sens une impression agréable, sans rien de rude.
    4: Qui flatte les sens ou le cœur par sa modération même, en ne heurtant jamais.
    5: Agréable par absence d'aspérité, moins exquis que « suave » ; au moral, bienveillant, sans l'affectation que dénonce « doucereux ».
    6: Dépourvu de rudesse. Dans les techniques, qualifie une eau pauvre en calcium et en magnésium, ou un acier à faible teneur en carbone, facile à former.
    7: D'abord opposé à l'amer dans l'ordre du goût, l'adjectif a gagné tous les sens et les affections ; la Chanson de Roland l'applique déjà à la France.
  childExample: J'aime caresser mon lapin, son poil est tout doux.
  example: Sous ses airs de brute, il est doux comme un agneau.
  otherSenses:
    - { minLevel: 1, text: "Gentil et calme, jamais brutal." }
    - { minLevel: 1, text: "Ni trop chaud ni trop froid, en parlant du temps." }
    - { minLevel: 2, text: "Sucré ou peu fort en goût ; non salé, en parlant de l'eau." }
  plainEtymology: Vient d'un mot latin qui veut dire « sucré, agréable ».
  etymology: Du latin dulcis, « doux au goût, agréable ».
  etymons: [{ dictId: latin, headword: dulcis, meaning: doux au goût }]
  synonyms: [soyeux, moelleux, velouté]
  family: [douceur, doucement, adoucir]
- headword: drogue
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Produit dangereux qui dérègle le cerveau et qu'on a du mal à arrêter de prendre.
    2: Produit qui agit sur le cerveau, abîme la santé et peut rendre dépendant.
    3: Substance qui modifie la conscience ou le comportement et peut entraîner une dépendance.
    4: Substance prise pour ses effets sur l'esprit ; le mot évoque l'interdit, bien que l'alcool et le tabac en soient.
    5: Produit psychoactif, tandis que « stupéfiant » nomme une catégorie juridique ; au figuré, activité dont on ne peut plus se passer.
    6: En addictologie, substance psychoactive, stimulante, sédative ou hallucinogène, dont l'usage répété peut induire tolérance et dépendance ; son statut légal ne mesure pas sa nocivité.
    7: Ingrédient de teinturier ou d'apothicaire, d'où la « droguerie », puis mauvais remède, le mot s'est spécialisé au XXe siècle dans les stupéfiants ; l'anglais lui garde le sens de médicament.
  childExample: L'infirmière explique que la drogue est très mauvaise pour la santé.
  example: Les douaniers ont démantelé un réseau de trafiquants de drogue.
  otherSenses:
    - { minLevel: 4, text: "Autrefois, ingrédient de pharmacie ; remède de valeur douteuse." }
  plainEtymology: Vient peut-être d'un mot néerlandais qui veut dire « sec », comme les plantes séchées.
  etymology: Origine discutée ; peut-être du néerlandais droog, « sec », appliqué à des marchandises séchées.
  synonyms: [stupéfiant, psychotrope]
  family: [droguer, droguerie, droguiste]
- headword: droit
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [droite]
  levels:
    1: Ce qu'il t'est permis de faire ou d'avoir, comme jouer ou aller à l'école.
    2: Ce qu'une règle ou une loi permet de faire ou de réclamer.
    3: Faculté d'agir ou d'exiger, reconnue à quelqu'un par la loi ou la morale.
    4: Pouvoir légitime que les autres sont tenus de respecter, et qui ne dépend pas de leur faveur.
    5: Prérogative fondée sur une règle commune, à la différence du « privilège » ; pris absolument, l'ensemble de ces règles, opposé au fait et à la force.
    6: Pour les juristes, il est dit subjectif comme prérogative d'une personne, objectif comme système de normes sanctionnées par l'autorité publique ; l'anglais a pour cela deux mots.
    7: Le français a délaissé le latin jus pour l'image de la ligne sans détour, opposée au « tort », le tordu ; les modernes ont fait de ce juste un attribut de l'individu.
  childExample: Tous les enfants ont le droit d'aller à l'école.
  example: Les Françaises ont obtenu le droit de vote en 1944.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui ne tourne pas ou ne penche pas, comme un trait tracé à la règle." }
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est du côté opposé à celui du cœur." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Se dit d'un angle de 90 degrés, comme celui de l'équerre." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Honnête et loyal." }
    - { partOfSpeech: adverb, minLevel: 1, text: "Sans tourner, sans faire de détour." }
    - { minLevel: 3, text: "Ensemble des lois d'une société ; leur étude." }
    - { minLevel: 3, text: "Somme à payer, taxe." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans détour ».
  etymology: Du latin directus, « en ligne droite », dont le neutre a pris tardivement le sens de « ce qui est juste ».
  etymons: [{ dictId: latin, headword: directus, meaning: en ligne droite }]
  synonyms: [permission, autorisation, prérogative]
  childSynonyms: [permission]
  family: [droite, droiture, adroit, passe-droit]
- headword: droite
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ➡️
  levels:
    1: Côté de la main avec laquelle la plupart des gens écrivent.
    2: Côté opposé à la gauche.
    3: Côté qui se trouve vers l'est quand on regarde le nord.
    4: Côté opposé à celui du cœur, relatif à l'observateur, où l'usage situe la place d'honneur.
    5: Côté qui change avec l'orientation du sujet, à la différence de « tribord », fixé au navire ; par métonymie, les élus qui siègent de ce côté du président.
    6: En anthropologie, pôle valorisé d'une opposition latérale très répandue ; Robert Hertz a rattaché la prééminence de cette main au partage du sacré et du profane.
    7: Le nom de ce côté a remplacé « dextre » à la fin du Moyen Âge, la main habile étant celle qui va droit ; le sens politique remonte aux assemblées de la Révolution.
  childExample: Regarde à gauche et à droite avant de traverser.
  example: À ce carrefour sans panneau, la priorité est à droite.
  otherSenses:
    - { minLevel: 2, text: "En géométrie, ligne sans courbe qui se prolonge à l'infini des deux côtés." }
    - { minLevel: 3, text: "Ensemble des partis politiques conservateurs ou libéraux." }
  plainEtymology: Vient de « droit », d'un mot latin qui veut dire « sans détour ».
  etymology: Féminin substantivé de droit, du latin directus, « en ligne droite ».
  etymons: [{ dictId: latin, headword: directus, meaning: en ligne droite }]
  family: [droit, droitier, adroit]
- headword: drôle
  partOfSpeech: adjective
  minLevel: 1
  emoji: 😂
  levels:
    1: Qui fait rire, comme un clown ou une bonne blague.
    2: Qui amuse et donne envie de rire.
    3: Qui provoque le rire par sa fantaisie ou son esprit.
    4: Qui amuse par un tour inattendu, volontairement ou non.
    5: Qui fait rire, sans le mépris attaché à « ridicule » ; dans le tour « un drôle de », il passe de l'amusant à l'étrange.
    6: Qui suscite le rire. Les théories de l'humour expliquent cet effet par un sentiment de supériorité, une décharge de tension ou la perception d'une incongruité.
    7: D'abord nom du joyeux coquin, sans doute d'après un lutin néerlandais, le mot réunit le comique et le bizarre, deux manières de s'écarter de ce qu'on attend.
  childExample: Ta blague est si drôle que j'en pleure de rire.
  example: Il a toujours une histoire drôle pour dérider ses invités.
  otherSenses:
    - { minLevel: 1, text: "Bizarre, étonnant." }
  plainEtymology: Vient sans doute d'un mot néerlandais qui veut dire « lutin ».
  etymology: Probablement du moyen néerlandais drol, « lutin, petit bonhomme ».
  synonyms: [amusant, comique, cocasse]
  childSynonyms: [amusant, rigolo]
  family: [drôlement, drôlerie]
- headword: dur
  partOfSpeech: adjective
  minLevel: 1
  forms: [dure]
  levels:
    1: Qui ne s'écrase pas quand on appuie dessus, comme un caillou.
    2: Qui n'est pas mou et ne se laisse pas facilement entamer.
    3: Qui résiste à la pression, à la coupe ou à l'usure.
    4: Qui ne cède pas au contact, ce qui en fait la solidité ou le désagrément.
    5: Qui résiste à la pénétration, sans être forcément « solide », comme le montre le verre ; au figuré, pénible, ou insensible à la pitié.
    6: En minéralogie, un corps l'est plus qu'un autre s'il le raye ; l'échelle de Mohs ordonne ainsi dix minéraux, du talc au diamant.
    7: Dès le latin, l'adjectif va de la matière résistante au labeur pénible et au cœur fermé ; il loue l'endurance ou blâme la rigueur, selon qu'on l'est pour soi ou pour autrui.
  childExample: Ce vieux pain est dur comme de la pierre.
  example: Le diamant est si dur qu'il raye le verre.
  otherSenses:
    - { minLevel: 1, text: "Difficile à faire ou à supporter." }
    - { minLevel: 2, text: "Sévère, sans pitié." }
    - { partOfSpeech: adverb, minLevel: 2, text: "Avec force, avec beaucoup d'efforts." }
  plainEtymology: Vient du mot latin durus, qui avait le même sens.
  etymology: Du latin durus, « dur, rude ».
  etymons: [{ dictId: latin, headword: durus, meaning: dur }]
  synonyms: [ferme, résistant, rigide]
  childSynonyms: [solide]
  family: [dureté, durcir, durement, endurcir]
- headword: durer
  partOfSpeech: verb
  minLevel: 1
  emoji: ⏳
  levels:
    1: Prendre un certain temps, comme un quart d'heure pour la récréation.
    2: Se dérouler pendant un certain temps.
    3: Occuper un espace de temps ; continuer d'exister.
    4: Se prolonger, qu'on y voie une résistance à l'usure ou une longueur lassante.
    5: S'étendre dans le temps, sans l'obstacle que suppose « persister » ni la perte qu'évoque « subsister » ; absolument, résister aux années.
    6: Se continuer dans le temps. Chez Bergson, c'est changer sans cesse en conservant son passé, selon un devenir vécu que l'horloge ne mesure pas.
    7: Le latin confondait sous une même forme « durcir » et « subsister » ; la permanence s'y laisse penser comme une solidité, lien que garde « endurer ».
  childExample: Le film va durer deux heures.
  example: Elle mange lentement son dessert pour faire durer le plaisir.
  otherSenses:
    - { minLevel: 2, text: "Rester longtemps en bon état." }
  plainEtymology: Vient d'un mot latin qui veut dire « tenir bon ».
  etymology: Du latin durare, « résister, subsister ».
  etymons: [{ dictId: latin, headword: durare, meaning: subsister }]
  synonyms: [continuer, persister, subsister]
  childSynonyms: [continuer]
  family: [durée, durable, durant, perdurer]
- headword: eau
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 💧
  forms: [eaux]
  levels:
    1: Liquide transparent qui coule du robinet et tombe quand il pleut.
    2: Liquide des rivières et des mers, dont tous les êtres vivants ont besoin.
    3: Liquide incolore et inodore à l'état pur, qui gèle à 0 °C et bout à 100 °C.
    4: Liquide indispensable à la vie, ressource disputée et symbole de pureté.
    5: Le liquide naturel par excellence, que la poésie nomme « onde » ; par extension, préparation parfumée ou distillée, et limpidité d'une pierre précieuse.
    6: En chimie, corps dont la molécule unit deux atomes d'hydrogène à un d'oxygène ; polarité et liaisons hydrogène expliquent son pouvoir solvant et que la glace flotte.
    7: Principe de toutes choses pour Thalès, puis l'un des quatre éléments, ce liquide passa pour un corps simple jusqu'aux expériences de Cavendish et de Lavoisier.
  childExample: J'ai soif, je remplis mon verre d'eau au robinet.
  example: Ce village n'a toujours pas accès à l'eau potable.
  otherSenses:
    - { minLevel: 2, text: "Mer, lac ou rivière où l'on nage et où l'on navigue." }
    - { minLevel: 2, text: "« Tomber à l'eau », échouer, en parlant d'un projet." }
  plainEtymology: Vient du mot latin aqua, qu'on retrouve dans « aquarium ».
  etymology: Du latin aqua, par l'ancien français ewe, puis eaue.
  etymons: [{ dictId: latin, headword: aqua, meaning: eau }]
  family: [aquatique, aquarium, aqueduc]
- headword: échapper
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas se faire attraper, comme la souris qui court plus vite que le chat.
    2: Réussir à éviter quelqu'un ou un danger.
    3: Se soustraire à une poursuite, à une menace ou à une contrainte.
    4: Rester hors d'atteinte, souvent de justesse, par habileté ou par chance.
    5: Ne pas être pris, ce que « fuir » ne fait que tenter ; au figuré, se dérober à l'attention, à la mémoire ou à la volonté.
    6: Se soustraire à une prise. En informatique, par calque de l'anglais, échapper un caractère, c'est le soustraire à son interprétation spéciale en le faisant précéder d'un signe.
    7: Proprement « sortir de sa cape », en la laissant aux mains du poursuivant, le verbe dit la prise manquée ; le mot qui nous échappe peut être oublié comme lâché malgré nous.
  childExample: La souris file dans son trou pour échapper au chat.
  example: Il a passé la frontière pour échapper à la justice.
  otherSenses:
    - { minLevel: 1, text: "« S'échapper », se sauver d'un endroit où l'on était enfermé." }
    - { minLevel: 2, text: "Glisser des mains." }
    - { minLevel: 3, text: "Ne pas être remarqué, compris ou retenu ; être dit par mégarde." }
  plainEtymology: Voulait dire « sortir de son manteau », pour fuir celui qui le tient.
  etymology: D'un verbe latin populaire formé de ex, « hors de », et du bas latin cappa, « manteau à capuchon ».
  etymons: [{ dictId: latin, headword: cappa, meaning: manteau à capuchon }]
  synonyms: [éviter, esquiver, fuir]
  family: [échappée, échappement, échappatoire, réchapper]
- headword: échouer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Essayer de faire quelque chose et ne pas y arriver.
    2: Ne pas réussir.
    3: Ne pas atteindre le but visé, en parlant d'une personne ou d'un projet.
    4: Voir sa tentative arrêtée par un obstacle ou par sa propre insuffisance.
    5: Au propre, toucher le fond et s'immobiliser ; au figuré, manquer son but, dans un registre plus soigné que « rater », ou aboutir quelque part par hasard.
    6: Être arrêté dans sa course. En navigation, cesser de flotter en touchant le fond ; on distingue l'échouage, volontaire, de l'échouement, accidentel.
    7: Terme de marine du XVIe siècle, appliqué au siècle suivant aux entreprises manquées, il sert de verbe à « échec », avec lequel il n'a pourtant aucune parenté.
  childExample: On peut échouer une fois et réussir la fois suivante.
  example: Son intransigeance a fait échouer les négociations.
  otherSenses:
    - { minLevel: 2, text: "Toucher le fond ou le rivage et rester bloqué, pour un bateau ou une baleine." }
  plainEtymology: C'était d'abord un mot de marins, pour un bateau bloqué sur le sable.
  etymology: Origine incertaine ; attesté au XVIe siècle comme terme de marine.
  synonyms: [rater, manquer]
  family: [échouage, échouement]
- headword: école
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏫
  levels:
    1: Endroit où les enfants vont apprendre à lire, à écrire et à compter.
    2: Lieu où des enseignants font la classe à des élèves.
    3: Établissement où est donné un enseignement collectif, général ou spécialisé.
    4: Institution chargée d'instruire, dont on attend aussi qu'elle forme des citoyens.
    5: Établissement d'enseignement, spécialement primaire par opposition au « collège » ; au figuré, expérience qui forme, ou groupe de disciples d'un maître.
    6: En sociologie, institution qui transmet les savoirs et distribue les titres ; pour Bourdieu et Passeron, elle reproduit les inégalités en convertissant l'héritage culturel en mérite.
    7: Le grec nommait ainsi le loisir, puis l'étude à laquelle l'homme libre le consacre, enfin le lieu où l'on enseigne ; ce temps libre est devenu le nom d'une obligation.
  childExample: Ma petite sœur entre à l'école maternelle.
  example: Jules Ferry a rendu gratuite l'école primaire publique.
  otherSenses:
    - { minLevel: 4, text: "Groupe d'artistes ou de penseurs qui suivent un même maître ou les mêmes principes." }
  plainEtymology: Vient d'un mot grec qui voulait dire « temps libre ».
  etymology: Du latin schola, emprunté au grec σχολή, « loisir », puis « étude ».
  etymons: [{ dictId: latin, headword: schola, meaning: école }, { dictId: greek, headword: σχολή, meaning: loisir }]
  synonyms: [établissement, institution]
  family: [écolier, scolaire, scolarité]
- headword: écouter
  partOfSpeech: verb
  minLevel: 1
  emoji: 🎧
  levels:
    1: Ouvrir grand ses oreilles pour bien suivre une histoire ou une chanson.
    2: Faire attention à ce qu'on entend.
    3: Prêter volontairement l'oreille à des sons ou à des paroles.
    4: Accorder son attention à une parole, avec une disponibilité qui peut aller jusqu'à s'y conformer.
    5: Tendre l'oreille, acte volontaire qui est à « entendre » ce que « regarder » est à « voir » ; par extension, suivre un avis ou un penchant.
    6: Prêter attention aux sons. Dans la théorie de Pierre Schaeffer, c'est viser à travers eux leur source, attitude distincte d'ouïr, d'entendre et de comprendre.
    7: Doublet populaire d'« ausculter », que Laennec a fixé en médecine, le verbe associait déjà en latin l'attention de l'oreille et l'obéissance.
  childExample: Je mets mon casque pour écouter de la musique.
  example: Il est très indiscret d'écouter aux portes.
  otherSenses:
    - { minLevel: 1, text: "Obéir à quelqu'un, suivre ses conseils." }
  plainEtymology: Vient du même mot latin qu'« ausculter », ce que fait le médecin.
  etymology: Du latin auscultare, « écouter avec attention », altéré dans la langue populaire.
  etymons: [{ dictId: latin, headword: auscultare, meaning: écouter avec attention }]
  family: [écoute, écouteur, réécouter]
- headword: écraser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Appuyer très fort sur une chose pour l'aplatir, comme une banane sous la fourchette.
    2: Aplatir ou mettre en bouillie en appuyant fort.
    3: Déformer ou broyer un corps par une forte pression ou un choc.
    4: Faire céder sous un poids démesuré, qui ne laisse aucune chance de résister.
    5: Aplatir par compression, quand « broyer » réduit en parcelles ; au figuré, accabler de charges, vaincre totalement ou humilier par sa supériorité.
    6: Détruire sous une masse. En informatique, écrire de nouvelles données à l'emplacement des anciennes, qui sont perdues, alors qu'une simple suppression les laisse souvent récupérables.
    7: Emprunt probable à l'anglais, ce verbe du broiement a pris une vigueur polémique dont témoigne le mot d'ordre de Voltaire contre le fanatisme, « Écrasez l'infâme ».
  childExample: Pour faire la purée, il faut écraser les pommes de terre.
  example: Le hérisson a failli se faire écraser par un camion.
  otherSenses:
    - { minLevel: 1, text: "Blesser ou tuer en roulant dessus." }
    - { minLevel: 2, text: "Battre très largement un adversaire." }
    - { minLevel: 2, text: "« S'écraser », tomber et se briser au sol." }
  plainEtymology: Vient d'un vieux mot anglais qui veut dire « briser ».
  etymology: Du moyen anglais crasen, « briser », probablement d'origine scandinave, avec le préfixe é-.
  synonyms: [aplatir, broyer, écrabouiller]
  family: [écrasement, écrasant]
- headword: écrire
  partOfSpeech: verb
  minLevel: 1
  emoji: ✍️
  levels:
    1: Tracer des lettres et des mots avec un crayon.
    2: Former des mots sur du papier ou sur un écran.
    3: Représenter la parole ou la pensée par des signes graphiques.
    4: Fixer des mots pour qu'ils durent et atteignent un lecteur absent.
    5: Tracer des signes, puis composer un texte ; employé seul, faire œuvre d'auteur, ambition que n'a pas « rédiger ».
    6: En psychologie cognitive, produire un texte en coordonnant planification, mise en mots et révision ; tant que le geste et l'orthographe ne sont pas automatisés, ils accaparent l'attention.
    7: Issu d'une racine signifiant « inciser », le verbe est passé du tracé à la composition ; Barthes le dit intransitif chez l'écrivain, pour qui le langage n'est plus un instrument.
  childExample: Au CP, on apprend à lire et à écrire.
  example: Elle s'est retirée à la campagne pour écrire son deuxième roman.
  otherSenses:
    - { minLevel: 1, text: "Envoyer une lettre ou un message à quelqu'un." }
    - { minLevel: 2, text: "Composer un livre, un article ou une musique." }
    - { minLevel: 2, text: "Orthographier un mot." }
  plainEtymology: Vient du verbe latin scribere, qu'on retrouve dans « scribe ».
  etymology: Du latin scribere, « tracer, écrire ».
  etymons: [{ dictId: latin, headword: scribere, meaning: écrire }]
  synonyms: [noter, inscrire, rédiger]
  family: [écriture, écrivain, écriteau, décrire]
- headword: effet
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui arrive à cause d'autre chose, comme la fièvre qui baisse grâce au sirop.
    2: Résultat produit par quelque chose.
    3: Phénomène qui résulte de l'action d'une cause.
    4: Ce qu'une action produit dans les choses ou dans les esprits, qu'on l'ait voulu ou non.
    5: Produit direct d'une cause, la « conséquence » pouvant être lointaine ; par extension, impression faite sur autrui et procédé qui la recherche.
    6: En physique, phénomène reproductible lié à des conditions définies, souvent nommé d'après son découvreur, comme Joule pour l'échauffement d'un conducteur.
    7: Corrélat de la cause, le mot désignait aussi en français classique la réalité, opposée aux paroles ; de là « en effet », qui signifiait « réellement ».
  childExample: Le sirop commence à faire effet, je tousse moins.
  example: Le méthane est un puissant gaz à effet de serre.
  otherSenses:
    - { minLevel: 2, text: "Impression produite sur quelqu'un." }
    - { minLevel: 2, text: "« En effet » sert à confirmer ou à expliquer." }
    - { minLevel: 3, text: "Rotation donnée à une balle pour courber sa trajectoire." }
    - { minLevel: 4, text: "Au pluriel, vêtements et objets personnels." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qui est accompli ».
  etymology: Du latin effectus, « réalisation, résultat », de efficere, « accomplir ».
  etymons: [{ dictId: latin, headword: effectus, meaning: résultat }]
  synonyms: [résultat, conséquence, suite]
  family: [effectif, effectuer, efficace]
- headword: effort
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 💪
  levels:
    1: Le mal que tu te donnes pour réussir, par exemple pour monter une côte à vélo.
    2: Fait d'employer ses forces pour réussir une chose difficile.
    3: Mobilisation des forces physiques ou intellectuelles pour vaincre une résistance.
    4: Tension volontaire vers un but, à laquelle on reconnaît un mérite indépendant du résultat.
    5: Déploiement de forces contre un obstacle, dont la « peine » est la face subie ; par extension, concession ou sacrifice financier.
    6: Force exercée. En résistance des matériaux, sollicitation intérieure d'une pièce, dite normale en traction ou en compression, tranchante en cisaillement.
    7: Le mot désigna la force armée et la violence d'un choc avant la tension du vouloir ; Maine de Biran y voit le fait primitif où le moi se découvre contre une résistance.
  childExample: Encore un petit effort et nous serons au sommet !
  example: Paresseux, il est partisan du moindre effort.
  plainEtymology: De la même famille que « force » et « fort ».
  etymology: Tiré d'efforcer, dérivé de force, qui remonte au latin fortis, « fort ».
  etymons: [{ dictId: latin, headword: fortis, meaning: fort }]
  synonyms: [peine, application]
  family: [efforcer, force, fort]
- headword: église
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⛪
  levels:
    1: Bâtiment, souvent avec un clocher, où les chrétiens vont prier.
    2: Bâtiment où les chrétiens se réunissent pour la messe et la prière.
    3: Édifice consacré au culte chrétien, surtout catholique ou orthodoxe.
    4: Lieu de culte chrétien, qui est aussi un monument et le centre traditionnel du village.
    5: Édifice du culte, nommé « cathédrale » s'il est le siège d'un évêque, « temple » chez les réformés ; avec majuscule, communauté des fidèles.
    6: En architecture, édifice de l'assemblée chrétienne, dérivé de la basilique civile romaine ; son plan occidental classique aligne nef, transept et chœur tourné vers l'orient.
    7: Assemblée des citoyens à Athènes, puis du peuple de Dieu dans la Septante, le mot a nommé la communauté chrétienne avant le bâtiment qui l'abrite.
  childExample: Les cloches de l'église sonnent midi.
  example: Le curé célèbre la messe dans une petite église romane.
  otherSenses:
    - { minLevel: 3, text: "Avec une majuscule, communauté de chrétiens et institution qui la dirige." }
  plainEtymology: Vient d'un mot grec qui veut dire « assemblée ».
  etymology: Du latin ecclesia, emprunté au grec ἐκκλησία, « assemblée ».
  etymons: [{ dictId: latin, headword: ecclesia, meaning: assemblée }, { dictId: greek, headword: ἐκκλησία, meaning: assemblée }]
  synonyms: [chapelle, sanctuaire]
  family: [ecclésiastique, ecclésial]
- headword: élever
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: S'occuper d'un enfant ou d'un petit animal jusqu'à ce qu'il soit grand.
    2: Nourrir, soigner et éduquer un enfant pendant qu'il grandit.
    3: Assurer le développement physique et moral d'un enfant jusqu'à l'âge adulte.
    4: Faire grandir par des soins quotidiens, en transmettant des manières et des valeurs.
    5: Au propre, porter plus haut ; d'où mener un enfant à maturité, ce qui englobe l'entretien matériel, absent d'« éduquer » et d'« instruire ».
    6: Amener à maturité. En œnologie, conduire un vin de la fin de la fermentation à la mise en bouteille, en cuve ou en fût.
    7: Verbe du mouvement vers le haut, il a relayé « nourrir » au sens d'éduquer ; ses dérivés se partagent l'héritage, « élévation » pour la hauteur, « élevage » pour les bêtes, « élève » pour l'école.
  childExample: La fermière veut élever des poules et des lapins.
  example: Veuve très jeune, elle a dû élever seule ses trois enfants.
  otherSenses:
    - { minLevel: 1, text: "Faire naître et nourrir des animaux, à la ferme par exemple." }
    - { minLevel: 2, text: "Faire monter plus haut ; construire un mur ou un monument." }
    - { minLevel: 3, text: "« S'élever à », atteindre une somme ; « s'élever contre », protester." }
  plainEtymology: Vient de « lever », faire monter.
  etymology: Formé de é- et de lever, du latin levare ; le latin avait déjà elevare, « soulever ».
  etymons: [{ dictId: latin, headword: levare, meaning: lever }, { dictId: latin, headword: elevare, meaning: soulever }]
  synonyms: [éduquer, former]
  family: [élève, élevage, éleveur, élévation]
- headword: éloigner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre plus loin, comme une chaise qui est trop près du feu.
    2: Placer ou envoyer à une plus grande distance.
    3: Augmenter la distance qui sépare une personne ou une chose d'une autre.
    4: Tenir à distance, pour protéger ou pour se défaire d'une présence gênante.
    5: Mettre loin, quand « écarter » met seulement de côté ; au figuré, détacher d'une affection, détourner d'un sujet ou reculer une échéance.
    6: Envoyer au loin. En droit des étrangers, terme générique pour l'action de faire quitter le territoire, dont l'expulsion n'est qu'une des formes.
    7: Formé sur « loin », le verbe applique la distance au temps et aux sentiments ; dans la langue de la cour, il disait la disgrâce sans prononcer le mot d'exil.
  childExample: L'épouvantail sert à éloigner les oiseaux.
  example: Du quai, elle regardait le train s'éloigner.
  otherSenses:
    - { minLevel: 1, text: "« S'éloigner », aller de plus en plus loin." }
  plainEtymology: Vient du mot « loin ».
  etymology: Dérivé de loin, du latin longe, « au loin ».
  etymons: [{ dictId: latin, headword: longe, meaning: au loin }]
  synonyms: [écarter, repousser, reculer]
  family: [loin, lointain, éloignement]
- headword: embrasser
  partOfSpeech: verb
  minLevel: 1
  emoji: 😘
  levels:
    1: Faire un bisou à quelqu'un.
    2: Donner un ou plusieurs baisers.
    3: Poser ses lèvres sur quelqu'un en signe d'affection ou pour le saluer.
    4: Donner un baiser, geste qui va de la simple civilité à la tendresse et à l'amour.
    5: Donner un baiser et, dans la langue littéraire, « étreindre » ; au figuré, saisir un ensemble par le regard ou la pensée, adopter une cause.
    6: Donner un baiser ou enserrer. En versification, se dit de deux vers rimant ensemble qui en encadrent deux autres, selon le schéma ABBA.
    7: Proprement « prendre dans ses bras », le verbe a glissé de l'étreinte au baiser qui l'accompagne ; dans le théâtre classique, il garde le plus souvent son premier sens.
  childExample: Maman vient m'embrasser sur le front avant que je m'endorme.
  example: Vous pouvez maintenant embrasser la mariée.
  otherSenses:
    - { minLevel: 4, register: formal, text: "Saisir dans son ensemble par le regard ou la pensée." }
    - { minLevel: 4, register: formal, text: "Choisir une carrière, adopter une cause." }
  plainEtymology: Vient de « bras » et voulait dire « serrer dans ses bras ».
  etymology: Formé de en- et de bras, du latin bracchium.
  etymons: [{ dictId: latin, headword: bracchium, meaning: bras }]
  family: [bras, embrassade]
- headword: émission
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 📺
  levels:
    1: Ce que tu regardes à la télévision ou écoutes à la radio, comme un jeu.
    2: Programme de radio ou de télévision.
    3: Programme diffusé sous un titre et à un horaire déterminés par une chaîne ou une station.
    4: Rendez-vous audiovisuel conçu pour un public, qu'il informe ou divertit.
    5: Au propre, action d'envoyer au-dehors ; par métonymie, ce que diffusent les ondes, unité dont le « programme » ou la « grille » est l'ensemble.
    6: Envoi d'un signal. En physique, libération d'un rayonnement par un atome qui perd de l'énergie ; spontanée ou stimulée, elle fonde dans ce dernier cas le laser.
    7: Terme savant pour ce qu'un corps laisse sortir, étendu à la monnaie puis aux ondes, le mot en est venu avec la radio à nommer le contenu transmis.
  childExample: Je regarde une émission sur les animaux à la télévision.
  example: Elle anime chaque matin une émission de radio en direct.
  otherSenses:
    - { minLevel: 3, text: "Fait de produire et de répandre un gaz, un son ou un rayonnement." }
    - { minLevel: 4, text: "Mise en circulation de billets, de timbres ou de titres." }
  plainEtymology: Vient d'un mot latin qui veut dire « envoyer dehors ».
  etymology: Du latin emissio, « action de lâcher », de emittere, « envoyer dehors ».
  etymons: [{ dictId: latin, headword: emissio, meaning: action de lâcher }, { dictId: latin, headword: emittere, meaning: envoyer dehors }]
  synonyms: [programme, diffusion]
  family: [émettre, émetteur, émissaire]
- headword: emmener
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Prendre quelqu'un avec soi pour aller quelque part, au parc par exemple.
    2: Faire venir une personne avec soi dans un autre lieu.
    3: Mener avec soi une personne ou un animal en quittant un lieu.
    4: Partir en se faisant suivre de quelqu'un, de son plein gré ou de force.
    5: Partir avec un être qui se déplace lui-même, « emporter » valant pour ce qu'on porte ; en sport, entraîner une équipe ou un peloton.
    6: Conduire ailleurs avec soi. En sémantique, verbe de déplacement accompagné qui prend pour repère le point de départ, alors qu'« amener » retient l'arrivée.
    7: Soudure de « en mener », conduire hors d'ici, le verbe tend dans l'usage parlé à s'appliquer aussi aux objets, malgré la norme qui le réserve aux êtres animés.
  childExample: Papi va nous emmener au zoo dans sa voiture.
  example: Elle part à Rome et compte emmener sa fille avec elle.
  plainEtymology: Formé de « en » et « mener », il veut dire « mener loin d'ici ».
  etymology: Composé de en et de mener, qui remonte au latin minari, « menacer », d'où « pousser des bêtes en criant ».
  etymons: [{ dictId: latin, headword: minari, meaning: menacer }]
  synonyms: [conduire, accompagner, mener]
  family: [mener, amener, ramener]
- headword: empêcher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas laisser faire, comme une barrière qui arrête les moutons.
    2: Faire en sorte qu'une chose n'arrive pas.
    3: Rendre une action ou un événement impossible en y faisant obstacle.
    4: Opposer un obstacle efficace, volontairement ou par la seule force des circonstances.
    5: Rendre impossible en fait, alors qu'« interdire » ne le fait qu'en droit et que « gêner » laisse l'action s'accomplir.
    6: Faire obstacle. Chez Montesquieu, la faculté d'empêcher, droit d'annuler la résolution d'un autre pouvoir, se distingue de la faculté de statuer.
    7: Proprement « prendre au piège par le pied », le verbe a signifié « embarrasser, occuper » jusqu'à l'âge classique, avant de se réduire à l'obstacle qui arrête tout à fait.
  childExample: Ferme la barrière pour empêcher le chien de sortir.
  example: En le voyant ainsi déguisé, elle n'a pas pu s'empêcher de rire.
  otherSenses:
    - { minLevel: 2, text: "« S'empêcher de », se retenir de faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher les pieds ».
  etymology: Du bas latin impedicare, « entraver », de pedica, « piège pour les pieds ».
  etymons: [{ dictId: latin, headword: impedicare, meaning: entraver }, { dictId: latin, headword: pedica, meaning: entrave }]
  synonyms: [entraver, interdire, bloquer]
  family: [empêchement, dépêcher]
- headword: employé
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  forms: [employée]
  levels:
    1: Personne payée pour travailler dans un bureau ou un magasin.
    2: Personne qui travaille pour un patron et reçoit un salaire.
    3: Salarié d'un bureau, d'un commerce ou d'une administration, sans fonction de direction.
    4: Salarié chargé de tâches d'exécution, dont le roman a fait une figure de la vie modeste et réglée.
    5: Salarié des services, distinct de l'« ouvrier », qui fabrique, et du « cadre », qui dirige ; au sens large, quiconque travaille pour un employeur.
    6: Dans la nomenclature de l'Insee, membre d'un groupe très féminisé réunissant personnels d'exécution des bureaux, du commerce et des services aux particuliers.
    7: D'abord agent des administrations, tel que le peint Balzac, ce salarié tirait prestige de l'écriture et de la paie mensuelle ; l'essor du tertiaire a rapproché sa condition de celle de l'ouvrier.
  childExample: Au guichet, un employé de la poste pèse notre colis.
  example: Simple employé de banque, il rêvait de devenir directeur.
  plainEtymology: Vient du verbe « employer », faire travailler.
  etymology: Participe passé d'employer, du latin implicare, « enlacer, engager ».
  etymons: [{ dictId: latin, headword: implicare, meaning: engager }]
  synonyms: [salarié, agent, commis]
  childSynonyms: [travailleur]
  family: [emploi, employer, employeur]
- headword: emporter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Prendre une chose avec toi quand tu pars, comme ton goûter.
    2: Prendre avec soi en quittant un endroit.
    3: Porter hors d'un lieu ce que l'on prend avec soi.
    4: Partir avec une chose, par prévoyance ou avec une force à laquelle rien ne résiste.
    5: Porter ailleurs, à l'inverse d'« apporter » ; se dit par extension du flot qui arrache, de la maladie qui tue, de la passion qui entraîne.
    6: Entraîner avec soi. Dans la langue juridique, avoir pour conséquence nécessaire, comme une vente qui opère de plein droit le transfert de propriété.
    7: De « porter hors d'ici », la langue guerrière a tiré la prise d'une place, d'où l'idée de victoire ; le pronominal peint la colère comme un enlèvement hors de soi.
  childExample: N'oublie pas d'emporter ton doudou en vacances.
  example: Deux pizzas, sur place ou à emporter ?
  otherSenses:
    - { minLevel: 2, text: "Entraîner avec force, comme le fait le vent ou le courant." }
    - { minLevel: 2, text: "« L'emporter », gagner." }
    - { minLevel: 3, text: "« S'emporter », se mettre en colère." }
  plainEtymology: Formé de « en » et « porter », il veut dire « porter ailleurs ».
  etymology: Composé de en, « de là », et de porter, du latin portare.
  etymons: [{ dictId: latin, headword: portare, meaning: porter }]
  synonyms: [prendre, enlever, embarquer]
  family: [porter, remporter, emportement]
- headword: enceinte
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🤰
  levels:
    1: Qui a un bébé dans son ventre.
    2: Se dit d'une femme qui attend un enfant.
    3: Qui est en état de grossesse.
    4: Qui porte un enfant à naître ; terme neutre, que la pudeur remplaçait jadis par des périphrases.
    5: En état de grossesse ; réservé à l'espèce humaine, la femelle d'un animal étant dite « pleine », « gestante » ou « gravide ».
    6: En obstétrique, qui porte un embryon ou un fœtus ; cet état se date en semaines d'aménorrhée, le terme étant fixé en France à quarante et une.
    7: Isidore de Séville expliquait ce qualificatif de la future mère par « sans ceinture », les modernes plutôt par « entourée » ; il a supplanté « grosse », dont reste « grossesse ».
  childExample: Maman est enceinte, je vais avoir un petit frère.
  example: Elle est enceinte de six mois et attend des jumeaux.
  otherSenses:
    - { partOfSpeech: noun, gender: feminine, minLevel: 2, text: "Muraille ou clôture qui entoure un lieu ; l'espace ainsi fermé." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 2, text: "Appareil contenant des haut-parleurs, qui diffuse le son." }
  plainEtymology: Vient d'un mot latin qui veut dire « entourée d'une ceinture ».
  etymology: Du bas latin incincta, généralement rattaché à incingere, « entourer, ceindre », dont vient aussi le nom.
  etymons: [{ dictId: latin, headword: incingere, meaning: entourer }]
  family: [ceinture, ceindre]
- headword: endroit
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📍
  levels:
    1: Là où se trouve quelqu'un ou quelque chose, comme ta cachette préférée.
    2: Lieu ou place précise.
    3: Partie déterminée d'un espace, d'un objet ou d'un corps.
    4: Portion d'espace concrète que l'on peut montrer, sans avoir à la nommer ni à la délimiter.
    5: Partie précise de l'espace, terme plus concret et plus courant que « lieu » ; par extension, passage d'un texte.
    6: Portion d'espace. En sémantique, nom général de localisation, qui situe sans classer ; à la différence de « place », il n'implique aucun occupant attitré.
    7: Ancienne préposition signifiant « juste à, vers », dont reste « à l'endroit de », le mot a donné comme nom le lieu précis et le bon côté, opposé à l'envers.
  childExample: Sur la carte, une croix marque l'endroit où est caché le trésor.
  example: Il s'est trouvé au mauvais endroit au mauvais moment.
  otherSenses:
    - { minLevel: 1, text: "Côté d'un tissu ou d'un vêtement fait pour être vu, contraire de l'envers." }
  plainEtymology: Formé de « en » et « droit », il voulait dire « juste là ».
  etymology: Composé de en et de droit, du latin directus, « en ligne droite ».
  etymons: [{ dictId: latin, headword: directus, meaning: en ligne droite }]
  synonyms: [lieu, place, emplacement]
  family: [droit, adroit]
- headword: énergie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ⚡
  levels:
    1: Ce qu'il faut pour faire rouler une voiture, allumer une lampe ou chauffer la maison.
    2: Ce qui permet de produire du mouvement, de la chaleur ou de la lumière.
    3: Capacité d'un corps ou d'un système à fournir un travail ou de la chaleur.
    4: Grandeur qui se transfère et change de forme sans se perdre ; couramment, ressource que l'on consomme.
    5: Capacité de produire des transformations, dont la « puissance » est le débit ; chez une personne, vigueur et fermeté dans l'action.
    6: En physique, grandeur mesurée en joules, constante dans un système isolé ; le théorème de Noether rattache cette conservation à l'invariance des lois dans le temps.
    7: Chez Aristote, l'être en acte, opposé à la puissance ; le mot dit ensuite la force du style et du caractère, avant que le XIXe siècle n'en fasse une grandeur physique.
  childExample: Les éoliennes utilisent l'énergie du vent.
  example: Bien isoler sa maison permet des économies d'énergie.
  otherSenses:
    - { minLevel: 1, text: "Force et entrain qu'on a pour bouger ou pour agir." }
  plainEtymology: Vient d'un mot grec qui veut dire « force en action ».
  etymology: Du bas latin energia, du grec ἐνέργεια, « force en action », formé sur ἔργον, « travail ».
  etymons: [{ dictId: latin, headword: energia, meaning: force }, { dictId: greek, headword: ἐνέργεια, meaning: force en action }, { dictId: greek, headword: ἔργον, meaning: travail }]
  synonyms: [force, puissance]
  family: [énergique, énergétique, énergiquement]
- headword: énerver
  partOfSpeech: verb
  minLevel: 1
  emoji: 😤
  levels:
    1: Faire perdre son calme, comme une mouche qui tourne sans arrêt autour de toi.
    2: Agacer quelqu'un jusqu'à lui faire perdre patience.
    3: Provoquer l'irritation ou l'agitation de quelqu'un.
    4: User la patience par de petites contrariétés répétées, jusqu'au bord de la colère.
    5: Mettre les nerfs à vif, plus qu'« agacer » et moins qu'« exaspérer » ; dans la langue littéraire, au contraire, priver de vigueur.
    6: Irriter. En sémantique historique, cas de retournement du sens, lié au fait que le « nerf », d'abord tendon et force, est devenu l'organe de l'excitabilité.
    7: Le verbe signifia couper les tendons d'un supplicié, puis amollir, ainsi chez les moralistes dénonçant le luxe ; le sens d'« irriter » ne s'impose qu'au XIXe siècle.
  childExample: Arrête ce bruit, tu commences à m'énerver !
  example: Inutile de s'énerver, klaxonner ne fera pas avancer la file.
  otherSenses:
    - { minLevel: 1, text: "« S'énerver », perdre son calme." }
  plainEtymology: Vient d'un mot latin qui voulait dire « enlever les nerfs, rendre faible ».
  etymology: Du latin enervare, « affaiblir », de nervus, « tendon, nerf ».
  etymons: [{ dictId: latin, headword: enervare, meaning: affaiblir }, { dictId: latin, headword: nervus, meaning: tendon }]
  synonyms: [agacer, irriter, exaspérer]
  family: [nerf, nerveux, énervement, énervant]
- headword: enfant
  partOfSpeech: noun
  gender: both
  minLevel: 1
  emoji: 🧒
  levels:
    1: Petit garçon ou petite fille.
    2: Jeune personne qui n'est pas encore adolescente.
    3: Être humain dans la période qui va de la naissance à l'adolescence.
    4: Être humain au premier âge de la vie, associé à l'innocence, au jeu et au besoin de protection.
    5: Être humain défini par son jeune âge, face à l'« adulte », ou par sa filiation, face aux « parents » ; au figuré, produit d'un pays ou d'une époque.
    6: En droit international, toute personne de moins de dix-huit ans, sauf majorité plus précoce ; la Convention de 1989 fait de son intérêt supérieur une considération primordiale.
    7: Le latin nommait ainsi le tout-petit « qui ne parle pas » ; étendu à tout le jeune âge, le mot désigne depuis Rousseau un être ayant ses manières propres de penser.
  childExample: Quand papi était enfant, il allait à l'école à pied.
  example: Sans frère ni sœur, elle a grandi en enfant unique.
  otherSenses:
    - { minLevel: 1, text: "Fils ou fille de quelqu'un, quel que soit son âge." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui ne parle pas encore ».
  etymology: Du latin infans, « qui ne parle pas », de in- et fari, « parler ».
  etymons: [{ dictId: latin, headword: infans, meaning: qui ne parle pas }]
  synonyms: [gamin, petit, bambin]
  family: [enfance, enfantin, enfantillage, infantile]
- headword: enfer
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Dans certaines religions, endroit terrible où les méchants sont punis après leur mort.
    2: Lieu de punition après la mort, selon plusieurs religions.
    3: Séjour où les damnés subissent leur châtiment, par opposition au paradis.
    4: Lieu de supplice sans fin, que l'imagination peuple de flammes et d'où tout espoir est banni.
    5: Séjour définitif des damnés, à la différence du « purgatoire » ; au figuré, situation intolérable dont on ne voit pas l'issue.
    6: En théologie catholique, état de séparation définitive d'avec Dieu ; la scolastique y distingue cette privation, la peine du dam, et les tourments, la peine du sens.
    7: Simple « lieu d'en bas » où l'Antiquité logeait tous les morts, il devient avec le christianisme celui du châtiment ; Dante l'ordonne en neuf cercles, Sartre le place dans le regard d'autrui.
  childExample: Dans ce conte, le diable habite en enfer.
  example: On dit que l'enfer est pavé de bonnes intentions.
  otherSenses:
    - { minLevel: 2, text: "Situation ou endroit insupportable." }
    - { minLevel: 3, text: "Au pluriel, séjour de tous les morts dans la mythologie grecque et romaine." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui est en dessous ».
  etymology: Du latin infernus, « d'en bas », employé comme nom par les auteurs chrétiens.
  etymons: [{ dictId: latin, headword: infernus, meaning: d'en bas }]
  synonyms: [géhenne, damnation]
  family: [infernal, inférieur]
- headword: enfermer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔒
  levels:
    1: Mettre dans un endroit d'où l'on ne peut pas sortir, comme une cage.
    2: Mettre dans un lieu fermé pour empêcher de sortir.
    3: Placer et retenir une personne, un animal ou une chose dans un espace clos.
    4: Couper du dehors, pour punir, protéger ou garder pour soi.
    5: Retenir dans un lieu clos, sans le cadre pénal d'« incarcérer » ; au figuré, réduire quelqu'un à un rôle, à un silence, à ses contradictions.
    6: Priver de la liberté de sortir. Foucault y voit une technique de pouvoir, de l'Hôpital général de 1656, qui interne pauvres et insensés, à la prison moderne.
    7: Composé de « fermer », qui signifia d'abord fixer et fortifier, le verbe garde les deux faces de la clôture, abri et captivité ; le sens de « contenir » est passé à « renfermer ».
  childExample: Le soir, il faut enfermer les poules dans le poulailler.
  example: Furieux, il courut s'enfermer à double tour dans sa chambre.
  plainEtymology: Vient du verbe « fermer ».
  etymology: Formé de en- et de fermer, du latin firmare, « rendre solide ».
  etymons: [{ dictId: latin, headword: firmare, meaning: rendre solide }]
  synonyms: [emprisonner, confiner, cloîtrer]
  childSynonyms: [emprisonner]
  family: [fermer, enfermement, renfermer]
- headword: enfuir
  partOfSpeech: verb
  isPronominal: true
  minLevel: 1
  levels:
    1: Partir très vite pour ne pas être attrapé, comme un lapin devant un renard.
    2: Se sauver loin d'un danger ou d'un endroit.
    3: Quitter un lieu en hâte pour se soustraire à une menace ou à une contrainte.
    4: S'éloigner précipitamment ou en secret, poussé par la peur ou le besoin de liberté.
    5: Partir en hâte, sans la captivité préalable que suppose « s'évader » ; en poésie, se dit du temps et du bonheur qui passent.
    6: S'éloigner d'une menace. En éthologie, la distance à laquelle un animal s'y résout mesure son arbitrage entre le risque de prédation et le coût d'abandonner sa nourriture.
    7: L'adverbe « en », marquant le lieu quitté, s'est soudé à ce verbe de la fuite, alors qu'il reste séparable dans « s'en aller ».
  childExample: Le voleur a réussi à s'enfuir en courant.
  example: Au premier coup de feu, on vit les biches s'enfuir vers la forêt.
  plainEtymology: Formé de « en » et « fuir », il veut dire « fuir d'ici ».
  etymology: Composé de en, « de là », et de fuir, du latin fugere.
  etymons: [{ dictId: latin, headword: fugere, meaning: fuir }]
  synonyms: [fuir, filer, déguerpir]
  family: [fuir, fuite, fuyard, fugitif]
- headword: engager
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Choisir quelqu'un et le payer pour un travail, comme un jardinier.
    2: Prendre une personne à son service.
    3: Recruter quelqu'un en se liant à lui par un contrat.
    4: S'attacher les services de quelqu'un par un accord qui oblige les deux parties.
    5: Lier par contrat, volontiers un artiste ou un domestique, là où « embaucher » évoque l'entreprise ; plus largement, lier par une promesse ou faire entrer dans une voie.
    6: Lier par une obligation. En finances publiques, engager une dépense, c'est faire naître l'obligation de payer, avant la liquidation, l'ordonnancement et le paiement.
    7: D'abord « mettre en gage » un bien, puis sa parole ou sa personne, le verbe lie l'avenir ; avec Sartre, le pronominal dit la responsabilité de l'écrivain devant son époque.
  childExample: Le cirque veut engager un nouveau clown.
  example: Débordée de commandes, la boulangère a dû engager un second vendeur.
  otherSenses:
    - { minLevel: 2, text: "« S'engager », promettre ; entrer dans l'armée ou se mettre au service d'une cause." }
    - { minLevel: 3, text: "Commencer une discussion, un combat ou une action." }
    - { minLevel: 3, text: "Faire entrer dans un passage étroit." }
    - { minLevel: 4, text: "Inciter quelqu'un à faire quelque chose." }
  plainEtymology: Vient de « gage », l'objet qu'on laisse pour garantir une promesse.
  etymology: Formé de en- et de gage, mot d'origine francique.
  synonyms: [embaucher, recruter, enrôler]
  family: [engagement, gage, dégager]
- headword: enlever
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Retirer une chose de là où elle est, comme tes chaussures en rentrant.
    2: Ôter une chose de sa place ou la faire disparaître.
    3: Retirer un objet du lieu qu'il occupe, ou un élément d'un ensemble.
    4: Faire qu'une chose ne soit plus là, pour en soulager quelqu'un ou pour l'en priver.
    5: Retirer, dans un registre plus courant qu'« ôter » ; avec une idée de force ou d'élan, ravir une personne, remporter une position.
    6: Retirer d'un lieu. En droit pénal, s'emparer d'une personne et la déplacer contre son gré, acte distinct de la séquestration, qui la retient.
    7: D'abord « soulever », le verbe a perdu le mouvement vers le haut au profit de la séparation ; l'élan subsiste dans un morceau de musique « enlevé ».
  childExample: Pense à enlever tes bottes avant d'entrer.
  example: Les ravisseurs projetaient d'enlever le banquier pour obtenir une rançon.
  otherSenses:
    - { minLevel: 1, text: "Soustraire un nombre d'un autre." }
    - { minLevel: 2, text: "Emmener quelqu'un de force." }
  plainEtymology: Formé de « en » et « lever », il veut dire « lever de là ».
  etymology: Composé de en et de lever, du latin levare, « soulever ».
  etymons: [{ dictId: latin, headword: levare, meaning: soulever }]
  synonyms: [retirer, ôter, supprimer]
  family: [enlèvement, lever, soulever]
- headword: ennemi
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [ennemie]
  levels:
    1: Celui qui déteste quelqu'un et lui veut du mal, comme le méchant d'une histoire.
    2: Personne qui veut du mal à une autre, ou contre qui l'on se bat.
    3: Personne ou groupe qui cherche à nuire à un autre ; pays contre lequel on est en guerre.
    4: Celui à qui nous oppose une hostilité profonde, et dont on souhaite la défaite ou la perte.
    5: Celui qui veut nuire, alors que l'« adversaire » veut seulement gagner et le « rival » obtenir le même bien ; au figuré, ce qui est contraire à une chose.
    6: En théorie politique, collectivité avec laquelle la lutte armée est possible ; Carl Schmitt fait de sa distinction d'avec l'ami le critère même du politique.
    7: Le latin séparait le « non-ami » privé de l'adversaire de guerre, hostis ; le français les réunit sous un seul nom, qui désignait aussi le diable au Moyen Âge.
  childExample: Le capitaine Crochet est le pire ennemi de Peter Pan.
  example: Le mieux est parfois l'ennemi du bien.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui appartient au camp contre lequel on se bat." }
  plainEtymology: Vient d'un mot latin qui veut dire « pas ami ».
  etymology: Du latin inimicus, formé de in- privatif et de amicus, « ami ».
  etymons: [{ dictId: latin, headword: inimicus, meaning: ennemi personnel }, { dictId: latin, headword: amicus, meaning: ami }]
  synonyms: [adversaire, rival]
  family: [ami, inimitié]
- headword: ennui
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🥱
  levels:
    1: Ce que tu ressens quand tu n'as rien à faire et que le temps paraît long.
    2: Impression que le temps ne passe pas, quand rien ne nous intéresse.
    3: Lassitude causée par l'inaction, la monotonie ou le manque d'intérêt.
    4: Sentiment de vide, qui va du désœuvrement passager au dégoût de l'existence.
    5: Lassitude sans objet, moins douloureuse que la « tristesse », moins rêveuse que la « mélancolie » ; avec un article indéfini ou au pluriel, simple contrariété.
    6: En philosophie, épreuve du temps vide ; Pascal y voit ce que fuit le divertissement, Schopenhauer l'un des deux pôles, avec la souffrance, entre lesquels la vie oscille.
    7: Tourment violent chez Racine, conformément à sa parenté avec la haine, le mot s'est affaibli en lassitude, avant que Baudelaire n'en refasse un mal souverain.
  childExample: Sans jouets ni amis, Paul bâille d'ennui.
  example: Elle fait des mots croisés pour tromper l'ennui.
  otherSenses:
    - { minLevel: 1, text: "Problème qui cause du souci." }
  plainEtymology: Vient d'« ennuyer », qui voulait dire « être détestable ».
  etymology: Tiré d'ennuyer, qui remonte au latin odium, « haine ».
  etymons: [{ dictId: latin, headword: odium, meaning: haine }]
  synonyms: [lassitude, désœuvrement]
  family: [ennuyer, ennuyeux]
- headword: ennuyer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner envie de bâiller, comme une histoire trop longue où il ne se passe rien.
    2: Ne pas intéresser du tout et faire trouver le temps long.
    3: Lasser quelqu'un par la monotonie ou le manque d'intérêt.
    4: Laisser l'esprit inoccupé tout en le retenant, au point de lui rendre le temps pesant.
    5: Fatiguer par défaut d'intérêt, quand « lasser » suppose la répétition ; par extension, contrarier ou importuner.
    6: Lasser. En psychologie de l'attention, se dit d'une tâche trop simple, trop ardue ou dénuée de sens, dans laquelle le sujet ne parvient pas à s'absorber.
    7: Né d'une locution latine signifiant « être un objet de haine », le verbe a perdu sa force comme « gêner » ; la société mondaine en a fait la faute de qui ne sait plaire.
  childExample: J'emporte un livre pour ne pas m'ennuyer dans le train.
  example: Ce conférencier monotone finit par ennuyer tout son auditoire.
  otherSenses:
    - { minLevel: 1, text: "« S'ennuyer », ne pas savoir quoi faire et trouver le temps long." }
    - { minLevel: 2, text: "Causer du souci à quelqu'un, ou l'agacer." }
  plainEtymology: Vient d'un mot latin qui voulait dire « être détestable ».
  etymology: Du bas latin inodiare, tiré de la locution in odio esse, « être haï », de odium, « haine ».
  etymons: [{ dictId: latin, headword: inodiare, meaning: être odieux }, { dictId: latin, headword: odium, meaning: haine }]
  synonyms: [lasser, fatiguer, assommer]
  family: [ennui, ennuyeux]
- headword: énorme
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Très, très gros, comme une baleine.
    2: Beaucoup plus gros ou plus grand que d'habitude.
    3: Qui dépasse de loin la mesure ordinaire, par sa taille ou son importance.
    4: D'une grandeur qui stupéfie, avec une idée de masse et d'excès.
    5: Démesuré par le volume, là où « immense » l'est par l'étendue ; au figuré, se dit d'un succès, d'une erreur ou d'un mensonge à peine croyable.
    6: Hors de toute mesure. En sémantique, adjectif intensif qui contient déjà le haut degré ; il se combine mieux avec « absolument » qu'avec « très ».
    7: Proprement « hors de la règle », l'adjectif a qualifié le crime monstrueux avant la grande taille ; « énormité » garde cette valeur de scandale.
  childExample: À côté de la souris, l'éléphant est énorme.
  example: Un énorme rocher de cent tonnes barrait la route.
  plainEtymology: Vient d'un mot latin qui veut dire « qui sort de la règle ».
  etymology: Du latin enormis, « irrégulier, démesuré », de norma, « équerre, règle ».
  etymons: [{ dictId: latin, headword: enormis, meaning: démesuré }, { dictId: latin, headword: norma, meaning: équerre }]
  synonyms: [gigantesque, immense, colossal]
  childSynonyms: [géant, immense]
  family: [énormément, énormité, norme]
- headword: enquête
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🔎
  levels:
    1: Travail du policier qui cherche des indices pour trouver un voleur.
    2: Recherche faite pour découvrir la vérité.
    3: Recherche méthodique qui réunit témoignages et indices afin d'établir des faits.
    4: Démarche patiente qui remonte des traces aux faits, sans préjuger de sa conclusion.
    5: Recherche de faits menée par un policier, un journaliste ou un savant ; en justice, elle se distingue de l'« instruction », conduite par un juge.
    6: En sciences sociales, production méthodique de données par questionnaire, entretien ou observation, où la relation avec les personnes étudiées fait elle-même partie de l'analyse.
    7: Procédure par audition de témoins, que Saint Louis substitue au duel judiciaire, cette recherche du vrai serait selon Foucault une matrice des savoirs empiriques.
  childExample: Le détective mène l'enquête pour retrouver le collier volé.
  example: Le parquet a ouvert une enquête sur les causes de l'incendie.
  otherSenses:
    - { minLevel: 2, text: "Étude faite en posant des questions à de nombreuses personnes." }
  plainEtymology: Vient d'un mot latin qui veut dire « rechercher ».
  etymology: D'un participe passé populaire du latin inquirere, « rechercher ».
  etymons: [{ dictId: latin, headword: inquirere, meaning: rechercher }]
  synonyms: [investigation, recherche]
  childSynonyms: [recherche]
  family: [enquêter, enquêteur, quête]
- headword: enregistrer
  partOfSpeech: verb
  minLevel: 2
  emoji: 🎙️
  levels:
    1: Garder une voix ou des images dans un appareil, pour les retrouver plus tard.
    2: Conserver des sons, des images ou un texte à l'aide d'un appareil.
    3: Fixer une information sur un support afin de la conserver et de la reproduire.
    4: Garder une trace fidèle de ce qui passe, sans l'interpréter ni le juger.
    5: Inscrire sur un registre ou fixer sur un support, plus durablement que « noter » ; au figuré, retenir en mémoire ou constater un résultat.
    6: Consigner officiellement. Sous l'Ancien Régime, les parlements transcrivaient ainsi les édits pour les rendre exécutoires, et pouvaient d'abord adresser au roi leurs remontrances.
    7: Acte de greffier au Moyen Âge, cette mise en mémoire passe au XIXe siècle aux appareils qui tracent le pouls ou gravent la voix ; l'inscription se fait dès lors sans scribe.
  childExample: Parle dans le micro, je vais enregistrer ta voix.
  example: Le groupe entre en studio pour enregistrer son album.
  otherSenses:
    - { minLevel: 3, text: "Inscrire officiellement un acte, une commande ou des bagages." }
    - { minLevel: 3, text: "Retenir dans sa mémoire ; constater une évolution." }
  plainEtymology: Vient de « registre », un gros cahier où l'on note ce qu'il faut garder.
  etymology: Dérivé de registre, qui remonte au latin regerere, « reporter, transcrire ».
  etymons: [{ dictId: latin, headword: regerere, meaning: reporter }]
  synonyms: [sauvegarder, consigner, mémoriser]
  childSynonyms: [garder]
  family: [registre, enregistrement, enregistreur]
- headword: entendre
  partOfSpeech: verb
  minLevel: 1
  emoji: 👂
  levels:
    1: Remarquer un bruit grâce à tes oreilles, comme la sonnerie de l'école.
    2: Recevoir les sons par les oreilles.
    3: Percevoir par le sens de l'ouïe.
    4: Percevoir un son, qu'on le veuille ou non ; appliqué à une plainte, c'est déjà l'accueillir.
    5: Percevoir par l'oreille, sans l'intention que suppose « écouter » ; dans la langue soutenue, comprendre, vouloir dire ou avoir la ferme volonté.
    6: En physiologie, percevoir des vibrations que la cochlée convertit en influx nerveux, entre vingt et vingt mille hertz environ pour une oreille humaine jeune.
    7: Du latin « tendre vers », le verbe a signifié surtout « comprendre », d'où « entendement » et « malentendu » ; il a pris la place d'« ouïr » au XVIIe siècle.
  childExample: Parle plus fort, papi a du mal à t'entendre.
  example: Le silence était tel qu'on aurait pu entendre une mouche voler.
  otherSenses:
    - { minLevel: 1, text: "« S'entendre », être amis ou se mettre d'accord." }
    - { minLevel: 4, register: formal, text: "Comprendre ; vouloir dire." }
    - { minLevel: 4, register: formal, text: "Avoir la ferme intention de faire quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « tendre vers », comme on tend l'oreille.
  etymology: Du latin intendere, « tendre vers, porter son attention sur ».
  etymons: [{ dictId: latin, headword: intendere, meaning: tendre vers }]
  synonyms: [percevoir, ouïr, distinguer]
  family: [entente, malentendu, entendement, sous-entendu]
