- headword: faillir
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Être tout près de faire une chose, comme quand tu glisses et te rattrapes juste avant de tomber.
    2: Être sur le point de faire ou de subir quelque chose qui finalement n'arrive pas.
    3: Suivi d'un infinitif, indique qu'un événement a été très près de se produire.
    4: Frôler un événement, souvent fâcheux, dont on mesure après coup combien il était proche.
    5: Être à deux doigts de ; dans la langue soutenue, manquer à un devoir. Employé surtout au passé, il affirme que rien n'a eu lieu, contrairement à « être sur le point de ».
    6: En linguistique, semi-auxiliaire de l'imminence contrecarrée, dite aussi valeur avertive, qui présente un procès comme tout proche de sa réalisation tout en impliquant qu'il ne s'est pas accompli.
    7: D'abord « manquer, faire défaut », puis « manquer de peu ». Son ancienne troisième personne, « il faut », a engendré « falloir », et le verbe, ainsi dédoublé, est devenu défectif.
  childExample: Glisser et se rattraper juste à temps, c'est faillir tomber.
  example: Se taire devant une telle injustice, ce serait faillir à son devoir.
  otherSenses:
    - { register: formal, minLevel: 4, text: "Manquer à un devoir, à une promesse ; commettre une faute." }
  plainEtymology: Vient d'un mot latin qui veut dire « tromper, échapper ».
  etymology: D'une forme populaire du latin fallere, « tromper, échapper à », qui a aussi donné falloir.
  etymons: [{ dictId: latin, headword: fallere, meaning: tromper }]
  synonyms: [manquer]
  family: [faillite, défaillir, infaillible, défaillance]
- headword: faim
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu sens quand ton ventre est vide et gargouille.
    2: Besoin et envie de manger.
    3: Sensation qui traduit le besoin de nourriture de l'organisme.
    4: Besoin de manger, qui va du simple creux à la souffrance d'une privation prolongée.
    5: Besoin de nourriture ; au figuré, désir ardent. Elle réclame n'importe quel aliment, tandis que l'« appétit » choisit et se promet un plaisir.
    6: En physiologie, signal qui déclenche la prise alimentaire, réglé par l'hypothalamus ; la ghréline, sécrétée par l'estomac, le stimule, et la leptine, issue du tissu adipeux, le freine.
    7: Besoin de manger, individuel ou collectif. Le latin fames couvrait la sensation, la disette et l'avidité ; le français a confié le fléau à « famine », sans cesser de parler de faim dans le monde.
  childExample: Mon ventre gargouille, j'ai une faim de loup.
  example: Le détenu refuse tout aliment depuis le début de sa grève de la faim.
  otherSenses:
    - { minLevel: 2, text: "Manque de nourriture dont souffre une population." }
    - { minLevel: 3, text: "« Rester sur sa faim », être déçu de ne pas avoir obtenu davantage." }
  plainEtymology: Vient du latin « fames », qui a aussi donné « famine ».
  etymology: Du latin fames, « faim, disette, désir violent ».
  etymons: [{ dictId: latin, headword: fames, meaning: faim }]
  synonyms: [appétit, fringale]
  family: [famine, affamé, famélique]
- headword: faire
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Fabriquer ou préparer quelque chose, comme un dessin ou un gâteau.
    2: Fabriquer une chose ou accomplir une action.
    3: Réaliser un objet, exécuter une action ou produire un effet.
    4: Donner existence à un ouvrage ou à un acte ; terme le plus général de l'action, souvent opposé à « dire ».
    5: Produire ou accomplir. Il appelle un objet, alors qu'« agir » s'en passe, et son sens est si large qu'il peut reprendre presque tout verbe d'action déjà exprimé.
    6: Accomplir ou causer. En syntaxe, il sert de verbe support dans « faire un voyage » et d'auxiliaire factitif dans « faire construire », où le sujet provoque l'action sans l'exécuter.
    7: Produire et agir, deux notions qu'Aristote séparait en ποίησις et πρᾶξις. Le latin facere, issu d'une racine signifiant « poser », les réunissait déjà ; il est un lointain parent de « thèse ».
  childExample: Il faut des œufs, du lait et de la farine pour faire des crêpes.
  example: Il faudra faire preuve de patience pendant les travaux.
  otherSenses:
    - { minLevel: 1, text: "Pratiquer un sport ou une activité." }
    - { minLevel: 1, text: "Causer un effet, comme dans « faire peur » ou « faire rire »." }
    - { minLevel: 1, text: "Sert à dire le temps, comme dans « il fait beau »." }
    - { minLevel: 1, text: "Donner un total ; avoir une taille ou un poids." }
  plainEtymology: Vient du verbe latin « facere », qui avait le même sens.
  etymology: Du latin facere, « faire, produire ».
  etymons: [{ dictId: latin, headword: facere, meaning: faire }]
  synonyms: [réaliser, fabriquer, accomplir, effectuer]
  childSynonyms: [fabriquer, préparer]
  family: [défaire, refaire, faisable, fait, affaire]
- headword: fait
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Chose qui s'est vraiment passée et que personne n'a inventée.
    2: Ce qui est arrivé ou ce qui existe réellement.
    3: Événement ou réalité que l'on peut constater.
    4: Donnée vérifiable qui s'impose à tous, par opposition à l'opinion et à l'hypothèse.
    5: Ce qui a lieu ou qui est le cas. Il s'oppose au « droit » comme ce qui est à ce qui doit être, et ne devient « événement » que par sa portée.
    6: Réalité constatable. Pour Durkheim, le fait social est une manière d'agir, de penser ou de sentir extérieure à l'individu et dotée sur lui d'un pouvoir de contrainte.
    7: D'abord action accomplie, comme dans « hauts faits », puis réalité établie. L'épistémologie joue de cette origine participiale pour rappeler que la donnée scientifique est construite autant que trouvée.
  childExample: La Terre est ronde, ce n'est pas un avis, c'est un fait.
  example: Sans nous consulter, il nous a mis devant le fait accompli.
  otherSenses:
    - { minLevel: 2, text: "Action de quelqu'un, comme dans « prendre sur le fait »." }
    - { minLevel: 2, text: "« En fait », en réalité." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui est réalisé de telle manière ; d'un fromage, arrivé à maturité." }
  plainEtymology: Vient d'un mot latin qui veut dire « chose faite ».
  etymology: Du latin factum, « acte », participe passé substantivé de facere, « faire ».
  etymons: [{ dictId: latin, headword: factum, meaning: acte }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [événement, réalité, phénomène]
  family: [faire, factuel, bienfait, méfait]
- headword: falloir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Sert à dire qu'on doit faire une chose, comme dans « il faut se laver les mains ».
    2: Être nécessaire ou obligatoire.
    3: Verbe impersonnel qui exprime la nécessité, le besoin ou l'obligation.
    4: Être exigé par les circonstances ou par la règle, sans que soit nommé celui qui l'exige.
    5: Être nécessaire. Il présente la contrainte comme venant de la situation, alors que « devoir » l'attache à un sujet ; dans « s'en falloir », il marque un écart.
    6: Être requis. En sémantique modale, il exprime surtout la nécessité déontique ou pratique ; dans « il ne faut pas », la négation porte sur l'action et produit une interdiction, non une dispense.
    7: Être nécessaire, à l'origine « manquer ». Détaché de « faillir » et refait sur le modèle de « valoir », il est passé du défaut au besoin ; « peu s'en faut » garde l'ancien sens.
  childExample: Il est tard, il va falloir aller au lit.
  example: Le moteur est irréparable, il va falloir le remplacer.
  otherSenses:
    - { minLevel: 3, text: "« S'en falloir de », manquer de telle quantité pour qu'une chose se produise." }
  plainEtymology: Vient de l'ancien verbe « faillir », qui voulait dire « manquer ».
  etymology: Infinitif refait sur « il faut », ancienne forme de faillir, du latin fallere, « tromper, échapper à ».
  etymons: [{ dictId: latin, headword: fallere, meaning: tromper }]
  family: [faillir, faute, défaut]
- headword: famille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👪
  levels:
    1: Les parents et leurs enfants, mais aussi les grands-parents, les oncles, les tantes et les cousins.
    2: Ensemble des personnes qui ont un lien de parenté.
    3: Groupe de personnes unies par la filiation, le mariage ou l'adoption.
    4: Communauté de parents où se transmettent un nom, des biens et des valeurs, lieu d'affection autant que d'obligations.
    5: Ensemble des personnes apparentées ; au figuré, groupe d'origine commune. Elle déborde le « ménage », défini par un logement partagé, et la « lignée », limitée à la descendance.
    6: Groupe de parenté. L'anthropologie en distingue les formes nucléaire et étendue ; pour Lévi-Strauss, la prohibition de l'inceste oblige chacune à s'allier à d'autres et fonde ainsi la société.
    7: Groupe de parents. La familia romaine désignait d'abord les esclaves d'une maison, puis tous ceux qui dépendaient du maître ; le resserrement sur le couple et ses enfants est moderne.
  childExample: Avec mes parents, mes oncles et mes cousins, toute la famille est réunie.
  example: La naissance de l'enfant sera inscrite sur le livret de famille.
  otherSenses:
    - { minLevel: 2, text: "Groupe d'animaux, de plantes ou de choses qui ont des caractères communs." }
    - { minLevel: 2, text: "Ensemble des mots formés sur le même radical." }
  plainEtymology: Vient d'un mot latin qui désignait tous les habitants d'une maison.
  etymology: Emprunté au latin familia, « ensemble des serviteurs, maisonnée », de famulus, « serviteur ».
  etymons: [{ dictId: latin, headword: familia, meaning: maisonnée }, { dictId: latin, headword: famulus, meaning: serviteur }]
  synonyms: [parenté, foyer, parentèle]
  childSynonyms: [parents]
  family: [familial, familier, familiarité]
- headword: fantôme
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👻
  levels:
    1: Dans les histoires, mort qui revient, souvent couvert d'un drap blanc.
    2: Personne morte qui, dans les légendes, apparaît aux vivants.
    3: Apparition surnaturelle d'un défunt sous une forme sans consistance.
    4: Figure d'un mort qui hante un lieu, signe d'un passé qui ne trouve pas le repos.
    5: Apparition d'un mort ; au figuré, souvenir obsédant ou apparence vide. Le « spectre » est plus effrayant, et le « revenant » insiste sur le retour d'une personne connue.
    6: Présence sensible de ce qui a disparu. En neurologie, le membre fantôme, déjà décrit par Ambroise Paré, est la perception persistante, parfois douloureuse, d'un membre amputé.
    7: Apparition d'un défunt, d'abord toute image trompeuse. Il partage son étymon grec avec « fantasme », l'un situant l'illusion dans le monde extérieur, l'autre dans la vie psychique.
  childExample: Avec un drap blanc percé de deux trous, je me déguise en fantôme.
  example: Depuis la fermeture de la mine, la cité déserte n'est plus qu'une ville fantôme.
  otherSenses:
    - { minLevel: 3, text: "Après un nom, désigne ce qui est abandonné ou n'existe qu'en apparence." }
  plainEtymology: Vient d'un mot grec qui veut dire « apparition ».
  etymology: Issu, par le latin populaire, d'une variante du grec φάντασμα, « apparition ».
  etymons: [{ dictId: greek, headword: φάντασμα, meaning: apparition }]
  synonyms: [spectre, revenant, apparition]
  childSynonyms: [revenant, esprit]
  family: [fantomatique, fantasme, fantastique]
- headword: fatiguer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🥱
  levels:
    1: Faire perdre ses forces et donner envie de se reposer, comme une longue marche.
    2: Diminuer les forces de quelqu'un par un effort.
    3: Affaiblir le corps ou l'esprit par une activité intense ou prolongée.
    4: Entamer peu à peu l'énergie ou la patience, d'une façon que le repos suffit à réparer.
    5: Diminuer les forces ; au figuré, importuner. Moins fort qu'« épuiser », qui ne laisse aucune réserve, et plus physique que « lasser », qui ôte l'envie.
    6: Affaiblir par des efforts répétés. En mécanique des matériaux, des contraintes cycliques fatiguent un métal en y propageant des fissures, jusqu'à le rompre sous une charge pourtant modérée.
    7: Ôter des forces, du latin fatigare, « harasser, harceler ». L'idée d'une action insistante se conserve dans des emplois concrets, comme fatiguer la terre ou fatiguer la salade, c'est-à-dire la remuer.
  childExample: Ne cours pas si vite au départ, tu vas te fatiguer avant l'arrivée.
  example: Lire des heures sur un écran finit par fatiguer les yeux.
  otherSenses:
    - { minLevel: 2, text: "Ennuyer, agacer quelqu'un." }
    - { minLevel: 3, text: "Peiner sous un effort trop grand, en parlant d'un moteur ou d'une poutre." }
  plainEtymology: Vient d'un mot latin qui veut dire « épuiser ».
  etymology: Emprunté au latin fatigare, « épuiser, harceler ».
  etymons: [{ dictId: latin, headword: fatigare, meaning: épuiser }]
  synonyms: [épuiser, lasser, éreinter]
  childSynonyms: [épuiser]
  family: [fatigue, fatigant, infatigable]
- headword: faute
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Erreur que l'on fait, comme un mot mal écrit dans une dictée.
    2: Erreur ou action qui ne respecte pas une règle.
    3: Manquement à une règle de la langue, d'un jeu ou de la morale.
    4: Écart par rapport à une norme que l'on était censé connaître, et dont on porte la responsabilité.
    5: Manquement qui expose au reproche. Elle suppose une règle, quand l'« erreur » ne suppose qu'une vérité, et ne devient « péché » que rapportée à la loi divine.
    6: En droit civil, comportement qui s'écarte de celui d'une personne raisonnable ; jointe à un dommage et à un lien de causalité, elle oblige son auteur à réparation.
    7: Manquement à la règle, à l'origine simple manque. La valeur privative, cédée à « défaut », subsiste dans « faute de » et « sans faute », tandis que le nom se chargeait de culpabilité.
  childExample: Je n'ai fait qu'une seule faute d'orthographe dans ma dictée.
  example: Le comptable a été licencié pour faute grave.
  otherSenses:
    - { minLevel: 1, text: "Responsabilité d'une chose fâcheuse, comme dans « c'est ma faute »." }
    - { minLevel: 3, text: "« Faute de », par manque de." }
  plainEtymology: Vient d'un mot latin qui voulait dire « manque ».
  etymology: D'un participe populaire signifiant « manque », tiré du latin fallere, « tromper, faire défaut ».
  etymons: [{ dictId: latin, headword: fallere, meaning: tromper }]
  synonyms: [erreur, manquement, tort]
  childSynonyms: [erreur]
  family: [fautif, fauter, défaut]
- headword: faux
  partOfSpeech: adjective
  minLevel: 1
  emoji: ❌
  levels:
    1: Qui n'est pas vrai, comme la phrase « les vaches savent voler ».
    2: Qui est contraire à la vérité ou contient une erreur.
    3: Qui n'est pas conforme à la réalité ou à la logique.
    4: Contraire au vrai, que ce soit par méprise ou par volonté de tromper.
    5: Contraire à la vérité ; d'un objet, imité ; d'une personne, hypocrite. Il ne dit rien de l'intention, qu'« erroné » suppose innocente et « mensonger » coupable.
    6: Non vrai. En logique classique, l'une des deux valeurs de vérité ; une proposition la reçoit quand sa négation est vraie, et un seul contre-exemple l'impose à un énoncé universel.
    7: Contraire au vrai, du participe latin de fallere, « tromper ». La philosophie en fit tôt une énigme, le Sophiste de Platon cherchant comment un discours peut dire ce qui n'est pas.
  childExample: Les poules ont des dents, vrai ou faux ?
  example: Pour avoir menti sous serment, il est poursuivi pour faux témoignage.
  otherSenses:
    - { minLevel: 1, text: "Qui imite une vraie chose, comme une barbe de déguisement." }
    - { partOfSpeech: adverb, minLevel: 1, text: "Sans respecter les notes de la musique." }
    - { partOfSpeech: noun, gender: feminine, minLevel: 2, text: "Outil à long manche et à grande lame courbe, qui sert à couper l'herbe." }
    - { minLevel: 3, text: "Hypocrite, qui cache ses sentiments pour tromper." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Copie frauduleuse d'un document ou d'une œuvre." }
  plainEtymology: Vient d'un verbe latin qui veut dire « tromper ».
  etymology: Du latin falsus, participe de fallere, « tromper ». Le nom de l'outil est un autre mot, issu de falx.
  etymons: [{ dictId: latin, headword: falsus, meaning: faux }, { dictId: latin, headword: fallere, meaning: tromper }]
  synonyms: [inexact, erroné, incorrect]
  childSynonyms: [incorrect]
  family: [fausser, fausseté, faussaire, falsifier]
  forms: [fausse]
- headword: faveur
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Chose spéciale qu'on t'accorde pour te faire plaisir, comme te coucher plus tard.
    2: Avantage que l'on accorde à quelqu'un par gentillesse ou par préférence.
    3: Avantage consenti par bienveillance, sans qu'il soit dû.
    4: Bienfait qui dépend du bon vouloir de celui qui l'accorde et fait du bénéficiaire son obligé.
    5: Bienveillance d'un puissant ou du public, et marque qui en est donnée. Elle s'oppose au « droit » et au « mérite » ; révocable, elle n'a pas la stabilité du « privilège ».
    6: Avantage accordé à une partie. En droit du travail, le principe de faveur fait appliquer, entre deux normes concurrentes, la plus avantageuse pour le salarié, sauf dérogation légale.
    7: Bienveillance agissante. Le latin favor disait le soutien et les acclamations du public ; dans la société de cour, le mot nomme le crédit auprès du prince, dont la disgrâce est le revers.
  childExample: Maman m'accorde une faveur, je peux me coucher plus tard ce soir.
  example: Le fils du directeur ne bénéficiera d'aucun traitement de faveur.
  otherSenses:
    - { minLevel: 2, text: "« En faveur de », au profit de, pour soutenir." }
    - { minLevel: 3, text: "Estime ou popularité dont on jouit auprès de quelqu'un." }
    - { minLevel: 4, text: "« À la faveur de », en profitant de." }
  plainEtymology: Vient d'un mot latin qui veut dire « sympathie, soutien ».
  etymology: Du latin favor, « sympathie, soutien », de favere, « être bien disposé ».
  etymons: [{ dictId: latin, headword: favor, meaning: sympathie }, { dictId: latin, headword: favere, meaning: être favorable }]
  synonyms: [avantage, privilège, grâce, bienfait]
  childSynonyms: [avantage, service]
  family: [favori, favorable, favoriser, défaveur]
- headword: félicitation
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👏
  levels:
    1: Mot gentil pour dire bravo à quelqu'un qui a réussi.
    2: Compliment adressé à quelqu'un pour un succès ou un heureux événement.
    3: Surtout au pluriel, témoignage d'approbation ou de joie adressé à quelqu'un.
    4: Parole, chaleureuse ou de pure convenance, par laquelle on s'associe au bonheur ou à la réussite d'autrui.
    5: Compliment de circonstance, presque toujours au pluriel. Salue aussi bien une chance qu'un mérite, à la différence de l'« éloge », et fait pendant aux « condoléances ».
    6: Expression de la joie prise au succès d'autrui. Dans la classification de Searle, c'est un acte de langage expressif, qui présuppose l'événement heureux au lieu de l'affirmer.
    7: Compliment sur un bonheur. Le verbe d'origine signifiait « rendre heureux » ; passé à « déclarer heureux », puis à « louer », il a conduit le nom jusqu'à la distinction décernée par un jury.
  childExample: Mamie m'a écrit un petit mot de félicitation pour ma médaille.
  example: Vexé d'avoir perdu, il n'eut pas un mot de félicitation pour le vainqueur.
  plainEtymology: Vient d'un mot latin qui veut dire « heureux ».
  etymology: Dérivé de féliciter, du bas latin felicitare, « rendre heureux », de felix, « heureux ».
  etymons: [{ dictId: latin, headword: felicitare, meaning: rendre heureux }, { dictId: latin, headword: felix, meaning: heureux }]
  synonyms: [compliment, éloge, congratulation]
  childSynonyms: [bravo, compliment]
  family: [féliciter, félicité]
- headword: femme
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👩
  levels:
    1: Grande personne que devient une fille en grandissant.
    2: Personne adulte de sexe féminin.
    3: Être humain adulte de sexe féminin, par distinction d'avec l'homme et la fillette.
    4: Adulte de sexe féminin, considérée dans sa personne comme dans la place que la société lui fait.
    5: Personne adulte de sexe féminin ; avec un possessif, épouse. Terme neutre face à « dame », marque de politesse, il répond à lui seul à « homme » et à « mari ».
    6: Être humain adulte de sexe ou de genre féminin. Les sciences sociales, après Le Deuxième Sexe de Simone de Beauvoir, distinguent les données biologiques de la condition façonnée par l'éducation.
    7: Adulte de sexe féminin. Le latin femina, « femelle », a évincé en Gaule mulier et uxor, dont il cumule les sens ; le son « a » de la première syllabe témoigne d'une ancienne voyelle nasale.
  childExample: Le garçon deviendra un homme et la fille deviendra une femme.
  example: Marie Curie fut la première femme à recevoir un prix Nobel.
  otherSenses:
    - { minLevel: 1, text: "Celle avec qui une personne est mariée." }
  plainEtymology: Vient du latin « femina », qui a aussi donné « féminin ».
  etymology: Du latin femina, « femelle, femme ».
  etymons: [{ dictId: latin, headword: femina, meaning: femme }]
  synonyms: [dame]
  family: [féminin, féminité, féminisme, femelle]
- headword: fenêtre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🪟
  levels:
    1: Ouverture dans un mur, avec une vitre, pour voir dehors et laisser entrer la lumière.
    2: Ouverture vitrée qui laisse passer l'air et la lumière dans une pièce.
    3: Baie pratiquée dans un mur pour éclairer et aérer ; châssis vitré qui la ferme.
    4: Ouverture qui relie l'intérieur au dehors par le regard, lieu familier de l'attente et de la rêverie.
    5: Ouverture donnant du jour ; au figuré, aperçu sur un domaine ou intervalle favorable. La « baie » est proprement le vide dans le mur, la « croisée » le châssis.
    6: Ouverture qui cadre une vue. En théorie de l'art, Alberti en fait le modèle du tableau en perspective, surface à travers laquelle le spectateur regarde la scène peinte.
    7: Ouverture d'éclairage, longtemps close de toile ou de volets plutôt que de verre. Signe visible de richesse, elle servit en France d'assiette à un impôt, du Directoire à l'entre-deux-guerres.
  childExample: Je regarde la neige tomber par la fenêtre de ma chambre.
  example: Des géraniums fleurissent sur le rebord de la fenêtre.
  otherSenses:
    - { minLevel: 2, text: "Cadre qui s'ouvre sur un écran pour afficher un programme ou un document." }
    - { minLevel: 4, text: "Courte période pendant laquelle une action est possible." }
  plainEtymology: Vient du latin « fenestra » ; l'accent circonflexe rappelle le s disparu.
  etymology: Du latin fenestra, « ouverture, fenêtre », par l'ancien français fenestre.
  etymons: [{ dictId: latin, headword: fenestra, meaning: fenêtre }]
  synonyms: [baie, croisée, ouverture]
  childSynonyms: [ouverture]
  family: [porte-fenêtre, défenestrer]
- headword: ferme
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚜
  levels:
    1: Maison à la campagne où l'on élève des animaux et où l'on cultive des champs.
    2: Ensemble des bâtiments et des terres d'un agriculteur.
    3: Exploitation agricole, avec son habitation, ses bâtiments et ses terres.
    4: Domaine rural où l'on vit et produit à la fois, évoquant une agriculture familiale.
    5: Domaine agricole ; par extension, site de production marine ou éolienne. Plus concrète qu'« exploitation », elle se distinguait par son loyer fixe de la « métairie », payée en part de récolte.
    6: Exploitation agricole, spécialement louée. En droit rural, le bail à ferme confie des terres pour neuf ans au moins, moyennant un fermage dont le montant est encadré.
    7: D'abord convention à prix fixé, portant sur une terre ou sur la levée d'un impôt, comme la Ferme générale ; par métonymie, le domaine loué, puis toute exploitation agricole.
  childExample: À la ferme, nous avons vu des vaches, des poules et un tracteur.
  example: Elle a repris la ferme de ses parents et ses soixante vaches laitières.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui n'est pas mou, sans être tout à fait dur." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui ne cède pas et ne change pas d'avis." }
    - { partOfSpeech: adverb, minLevel: 3, text: "Avec force, beaucoup." }
  plainEtymology: Vient d'un mot latin qui veut dire « fixer », car on louait les terres à un prix fixé.
  etymology: Tiré de fermer au sens ancien de « fixer par un accord », du latin firmare. L'adjectif vient de firmus, « solide ».
  etymons: [{ dictId: latin, headword: firmare, meaning: affermir }, { dictId: latin, headword: firmus, meaning: solide }]
  synonyms: [exploitation, domaine]
  family: [fermier, fermage, fermette]
- headword: fermer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Pousser une porte ou mettre un couvercle pour que plus rien ne passe.
    2: Boucher une ouverture ou un passage ; c'est le contraire d'ouvrir.
    3: Manœuvrer une partie mobile de manière à supprimer une ouverture.
    4: Couper la communication entre un dedans et un dehors, pour protéger, retenir ou exclure.
    5: Supprimer un passage ; au figuré, rendre inaccessible son cœur ou une carrière. Suppose qu'on puisse rouvrir, contrairement à « condamner » ; « clore » est plus littéraire.
    6: Joindre ce qui était écarté. En électricité, fermer un circuit établit le contact et laisse passer le courant, à l'inverse de la vanne, que l'on ferme pour arrêter un fluide.
    7: Clore, à l'origine « fixer, fortifier ». De la porte assujettie par une barre, le verbe est passé à toute obturation et a supplanté « clore » ; « affermir » garde l'idée première.
  childExample: Pense à fermer la cage, sinon l'oiseau va s'envoler.
  example: Avec ce vacarme, je n'ai pas pu fermer l'œil de la nuit.
  otherSenses:
    - { minLevel: 1, text: "Ne plus recevoir de clients ou de visiteurs." }
    - { minLevel: 1, text: "Arrêter l'eau ou le gaz en tournant un robinet." }
    - { minLevel: 3, text: "« Fermer la marche », avancer en dernier." }
  plainEtymology: Vient d'un mot latin qui veut dire « rendre solide ».
  etymology: Du latin firmare, « affermir, fortifier », de firmus, « solide ».
  etymons: [{ dictId: latin, headword: firmare, meaning: affermir }, { dictId: latin, headword: firmus, meaning: solide }]
  synonyms: [clore, boucher, barrer]
  family: [fermeture, enfermer, refermer, fermoir]
- headword: fête
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎉
  levels:
    1: Moment joyeux où l'on se réunit pour jouer, danser et manger, comme à un anniversaire.
    2: Réunion joyeuse organisée pour s'amuser ou marquer un événement.
    3: Ensemble de réjouissances, publiques ou privées, qui célèbrent une occasion.
    4: Temps de réjouissance collective qui interrompt le quotidien et resserre les liens d'un groupe.
    5: Réjouissance partagée ; au figuré, vif plaisir des sens ou de l'esprit. Elle suppose la gaieté et la participation, là où la « cérémonie » exige d'abord le respect des formes.
    6: Célébration collective. En anthropologie, Durkheim y voit une effervescence où le groupe se ressaisit, et Caillois un excès réglé qui suspend les interdits pour régénérer l'ordre.
    7: D'abord jour consacré aux dieux et soustrait au travail, puis solennité chrétienne. La Révolution en a transféré le modèle à la nation, et le mot désigne désormais toute réjouissance, même sans objet.
  childExample: Pour mon anniversaire, j'organise une fête avec des ballons et de la musique.
  example: Le 14 Juillet est la fête nationale française.
  otherSenses:
    - { minLevel: 1, text: "Jour spécial qui revient chaque année, comme Noël ou le 14 Juillet." }
    - { minLevel: 2, text: "Jour du saint dont on porte le prénom." }
  plainEtymology: Vient d'un mot latin qui désignait un jour de célébration.
  etymology: Du latin festa, de la famille de festum, « jour de fête », par l'ancien français feste.
  etymons: [{ dictId: latin, headword: festum, meaning: jour de fête }]
  synonyms: [célébration, réjouissance, festivité]
  family: [fêter, festif, festin, festival]
- headword: feu
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔥
  levels:
    1: Les flammes, la chaleur et la lumière que fait le bois quand il brûle.
    2: Flammes et chaleur produites par ce qui brûle.
    3: Dégagement de chaleur et de lumière qui accompagne une combustion.
    4: Combustion visible, force à la fois bienfaisante et destructrice, dont la maîtrise symbolise la civilisation.
    5: Matière en combustion ; au figuré, ardeur, et passion amoureuse dans la langue classique. La « flamme » en est la partie lumineuse, l'« incendie » la forme incontrôlée.
    6: En chimie, manifestation d'une oxydation rapide et exothermique qui s'entretient d'elle-même ; en y démontrant le rôle de l'oxygène, Lavoisier a ruiné la théorie du phlogistique.
    7: Combustion, tenue pour un élément par les Anciens. Son nom vient de focus, l'âtre, qui a évincé ignis ; de là son emploi pour le ménage, unité des anciens dénombrements.
  childExample: Papa allume un feu dans la cheminée pour nous réchauffer.
  example: Laissez mijoter la sauce à feu doux pendant une heure.
  otherSenses:
    - { minLevel: 1, text: "Signal lumineux qui règle la circulation ; lumière d'un véhicule." }
    - { minLevel: 1, text: "Incendie." }
    - { minLevel: 2, text: "Tir d'une arme, comme dans « coup de feu »." }
    - { partOfSpeech: adjective, register: formal, minLevel: 4, text: "Décédé depuis peu." }
  plainEtymology: Vient d'un mot latin qui désignait le foyer de la maison.
  etymology: Du latin focus, « foyer, âtre », qui a remplacé le classique ignis.
  etymons: [{ dictId: latin, headword: focus, meaning: foyer }]
  synonyms: [flambée, brasier, flamme]
  family: [foyer, couvre-feu, pare-feu]
  forms: [feux]
- headword: fier
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Très content d'avoir réussi, au point de vouloir le montrer à tout le monde.
    2: Très satisfait de ce que l'on a fait ou de quelqu'un que l'on aime.
    3: Qui tire une vive satisfaction d'amour-propre d'une réussite ou d'une appartenance.
    4: Qui a un sentiment élevé de sa valeur, dignité légitime ou hauteur selon les cas.
    5: Qui s'estime et le laisse voir. Le fier refuse de s'abaisser, alors que l'« orgueilleux » se croit supérieur et que le « vaniteux » quête l'admiration.
    6: Qui s'attribue un succès valorisé. La psychologie range cet état parmi les émotions liées à la conscience de soi, avec la honte, et l'associe à une posture redressée.
    7: Satisfait de soi, jadis « farouche, cruel », conformément au latin ferus. L'éthique guerrière a converti la sauvagerie en bravoure, puis en noblesse d'âme ; antéposé, il n'est parfois qu'un intensif.
  childExample: Tom est très fier de montrer la médaille qu'il a gagnée.
  example: Trop fier pour demander de l'aide, il cachait ses difficultés.
  otherSenses:
    - { minLevel: 2, text: "Qui se croit supérieur aux autres et garde ses distances." }
    - { partOfSpeech: verb, minLevel: 2, text: "« Se fier à », faire confiance à." }
  plainEtymology: Vient d'un mot latin qui veut dire « sauvage ».
  etymology: Du latin ferus, « sauvage, farouche ». Le verbe se fier est un autre mot, de la famille de fidere, « avoir confiance ».
  etymons: [{ dictId: latin, headword: ferus, meaning: sauvage }]
  synonyms: [satisfait, content, orgueilleux]
  family: [fierté, fièrement]
  forms: [fière]
- headword: fil
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧵
  levels:
    1: Brin long et très fin que l'on passe dans une aiguille pour coudre.
    2: Long brin de coton, de laine ou de soie qui sert à coudre ou à tisser.
    3: Brin continu de matière textile, obtenu en tordant des fibres ensemble.
    4: Brin textile mince et souple, image de ce qui relie comme de ce qui peut rompre.
    5: Brin long et ténu, plus fin que la « ficelle » et tiré de la « fibre » ; au figuré, enchaînement continu d'un discours, des idées ou des jours.
    6: Assemblage continu de fibres. Dans l'industrie textile, il se caractérise par sa torsion et par son titre, exprimé en tex, soit la masse en grammes d'un kilomètre.
    7: Brin textile devenu l'une des grandes figures de la continuité. Les mythes antiques en font la vie que tranchent les Parques et, avec Ariane, le guide qui permet de sortir du labyrinthe.
  childExample: Mamie passe le fil dans le trou de l'aiguille.
  example: Sans cesse interrompu, l'orateur a perdu le fil de son discours.
  otherSenses:
    - { minLevel: 1, text: "Long brin de métal, qui peut servir à conduire l'électricité." }
    - { register: familiar, minLevel: 2, text: "« Coup de fil », appel téléphonique." }
    - { minLevel: 3, text: "Déroulement continu des idées ou du temps ; sens du courant." }
    - { minLevel: 4, text: "Tranchant d'une lame." }
  plainEtymology: Vient du latin « filum », qui avait le même sens.
  etymology: Du latin filum, « fil, filament ».
  etymons: [{ dictId: latin, headword: filum, meaning: fil }]
  synonyms: [brin, filament]
  family: [filer, enfiler, filet, filature]
- headword: filer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aller ou partir très vite, comme un lapin qui a peur.
    2: Se déplacer ou s'en aller à toute vitesse.
    3: Aller droit devant soi, rapidement ; familièrement, quitter un lieu en hâte.
    4: Avancer d'un mouvement rapide et continu, souvent pour échapper à qui voudrait vous retenir.
    5: Aller vite et sans à-coups ; du temps ou de l'argent, disparaître. N'implique pas la peur comme « fuir », mais souvent la discrétion, ainsi dans « filer à l'anglaise ».
    6: Avancer ou laisser se dérouler. En marine, on file un cordage, et un navire file dix nœuds, souvenir de la ligne à nœuds du loch qui mesurait sa vitesse.
    7: D'abord tordre des fibres en fil. Le déroulement régulier du brin a fourni tous les autres sens, de la métaphore que l'on prolonge à la course rapide et au suspect que l'on suit.
  childExample: Regarde le lièvre filer comme une flèche à travers le champ !
  example: Il a profité du discours pour filer à l'anglaise.
  otherSenses:
    - { minLevel: 2, text: "Transformer la laine ou le coton en fil." }
    - { register: familiar, minLevel: 2, text: "Donner, prêter." }
    - { minLevel: 3, text: "Suivre quelqu'un en secret pour le surveiller." }
    - { minLevel: 4, text: "Développer longuement une métaphore." }
  plainEtymology: Vient du mot latin qui veut dire « fil ».
  etymology: Du bas latin filare, « étirer en fil », de filum, « fil ».
  etymons: [{ dictId: latin, headword: filare, meaning: étirer en fil }, { dictId: latin, headword: filum, meaning: fil }]
  synonyms: [foncer, détaler, déguerpir]
  childSynonyms: [foncer, courir]
  family: [fil, file, filature, défiler]
- headword: fille
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👧
  levels:
    1: Enfant qui deviendra une femme en grandissant.
    2: Enfant ou jeune personne de sexe féminin.
    3: Personne de sexe féminin, considérée dans sa jeunesse ou par rapport à ses parents.
    4: Enfant ou jeune femme ; dit d'une adulte, le mot est complice ou condescendant selon le contexte.
    5: Jeune personne de sexe féminin, ou descendante directe. Un seul mot répond ainsi à « garçon » et à « fils » ; au figuré, il désigne ce qui naît d'autre chose.
    6: Enfant de sexe féminin et, dans les sciences, entité issue d'une autre. En biologie, la mitose partage une cellule mère en deux cellules filles dotées du même génome.
    7: Le latin filia n'exprimait que la filiation ; le français y a joint l'âge, puis le célibat. Des emplois dépréciatifs ont longtemps imposé de dire « jeune fille » pour l'adolescente.
  childExample: Le bébé est né, est-ce un garçon ou une fille ?
  example: Sans frère ni sœur, Claire a grandi en fille unique.
  otherSenses:
    - { minLevel: 1, text: "Personne de sexe féminin, pour son père et sa mère." }
  plainEtymology: Vient du latin « filia », qui désignait l'enfant de sexe féminin d'un père et d'une mère.
  etymology: Du latin filia, féminin de filius, « fils ».
  etymons: [{ dictId: latin, headword: filia, meaning: fille }]
  synonyms: [fillette, demoiselle, gamine]
  family: [fillette, fils, filleul, filial]
- headword: film
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎬
  levels:
    1: Histoire en images qui bougent, que l'on regarde au cinéma ou à la télévision.
    2: Suite d'images animées et de sons qui raconte une histoire ou montre la réalité.
    3: Œuvre cinématographique, de fiction ou documentaire.
    4: Œuvre d'images en mouvement, à la fois création d'un auteur et produit d'une industrie.
    5: Œuvre destinée à l'écran ; au figuré, déroulement d'une suite d'événements. Il est l'objet singulier, quand « cinéma » nomme l'art, l'industrie ou la salle.
    6: Œuvre faite de plans assemblés par le montage. L'analyse filmique y étudie cadrage, raccords et bande-son ; la cadence usuelle est de vingt-quatre images par seconde depuis le parlant.
    7: Œuvre de cinéma. L'anglais film, « membrane », a nommé la pellicule, puis par métonymie ce qu'elle portait ; à l'ère numérique, le mot survit au support qui le justifiait.
  childExample: Au cinéma, nous avons vu un film sur les dinosaures.
  example: Ce film a reçu la Palme d'or à Cannes.
  otherSenses:
    - { minLevel: 3, text: "Couche ou feuille très mince d'une matière." }
    - { minLevel: 3, text: "Pellicule sur laquelle on enregistre des images." }
  plainEtymology: Vient d'un mot anglais qui veut dire « peau très fine ».
  etymology: Emprunté à l'anglais film, « membrane », puis « pellicule photographique ».
  family: [filmer, téléfilm, filmographie]
- headword: fils
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👦
  levels:
    1: Ce qu'est un garçon pour son papa et sa maman.
    2: Garçon ou homme, par rapport à ses parents.
    3: Descendant de sexe masculin au premier degré.
    4: Enfant de sexe masculin, quel que soit son âge, traditionnellement regardé comme l'héritier du nom.
    5: Descendant masculin direct ; au figuré, disciple ou enfant d'un pays. Terme de relation, il appelle un complément, alors que « garçon » classe par l'âge et le sexe.
    6: Celui qui est engendré par un parent. En théologie chrétienne, avec la majuscule, deuxième personne de la Trinité, que le concile de Nicée déclare de même substance que le Père.
    7: Descendant masculin. Le mot est l'un des rares à continuer le cas sujet de l'ancien français, d'où son s final, maintenu sans doute par l'usage fréquent en apostrophe.
  childExample: Le prince est le fils du roi et de la reine.
  example: Dans cette famille, on est vigneron de père en fils.
  plainEtymology: Vient du latin « filius », qui avait le même sens.
  etymology: Du latin filius, « fils » ; le s final est celui de l'ancien cas sujet.
  etymons: [{ dictId: latin, headword: filius, meaning: fils }]
  synonyms: [garçon, enfant, descendant]
  family: [fille, filial, filiation, filleul, fiston]
- headword: fin
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🏁
  levels:
    1: Moment où une chose s'arrête, comme la dernière page d'une histoire.
    2: Moment ou endroit où quelque chose se termine.
    3: Limite à laquelle cesse une durée, une action ; dernière partie d'un ensemble.
    4: Point où une chose cesse d'être, vécu comme un accomplissement ou comme une perte.
    5: Dernier moment ; par euphémisme, mort ; par ailleurs, but visé. Elle peut survenir à l'improviste, alors que le « terme » est fixé d'avance.
    6: Terme ou but d'un processus. En philosophie morale, Kant oppose les choses, simples moyens, à la personne, fin en soi qu'on ne doit jamais seulement utiliser.
    7: Point d'arrêt, d'abord borne d'un territoire, comme dans « confins ». En traduisant le grec τέλος, le latin finis a uni la cessation et le but, ambiguïté dont joue la « fin de l'histoire ».
  childExample: J'ai lu ce livre du début à la fin.
  example: L'armistice a mis fin à quatre années de combats.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Très mince, ou fait de tout petits grains." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Délicat, de grande qualité ; qui perçoit ou comprend les moindres nuances." }
    - { minLevel: 3, text: "But que l'on cherche à atteindre." }
  plainEtymology: Vient d'un mot latin qui veut dire « limite, frontière ».
  etymology: Du latin finis, « limite, terme, but ». L'adjectif en est issu, par l'idée de degré extrême.
  etymons: [{ dictId: latin, headword: finis, meaning: limite }]
  synonyms: [terme, bout, conclusion, achèvement]
  childSynonyms: [bout]
  family: [finir, final, enfin, infini]
  forms: [fine]
- headword: finir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire une chose jusqu'au bout, comme poser la dernière pièce d'un puzzle.
    2: Aller jusqu'au bout de ce que l'on a commencé.
    3: Mener une action à son terme ; arriver à son terme.
    4: Conduire un travail au point où il ne reste rien à faire, avec satisfaction ou soulagement.
    5: Mener ou parvenir au terme. Plus courant qu'« achever », qui suggère l'accomplissement, il diffère de « cesser », qui peut laisser l'action incomplète.
    6: Arriver au terme d'un procès. En grammaire, « finir de » marque l'aspect terminatif, tandis que « finir par » présente un fait comme l'aboutissement d'une série ou d'une attente.
    7: Terminer, du latin finire, « borner ». Le participe « fini » en garde deux héritages, la limitation, que les philosophes opposent à l'infini, et la perfection de l'ouvrage poli jusqu'au détail.
  childExample: Tu dois finir ta soupe avant d'avoir du dessert.
  example: À force de chercher, nous allons bien finir par trouver.
  otherSenses:
    - { minLevel: 1, text: "S'arrêter, arriver à son dernier moment." }
    - { minLevel: 2, text: "« Finir par », arriver à un résultat après un certain temps." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre une limite ».
  etymology: Du latin finire, « limiter, achever », de finis, « limite ».
  etymons: [{ dictId: latin, headword: finire, meaning: limiter }, { dictId: latin, headword: finis, meaning: limite }]
  synonyms: [terminer, achever, conclure]
  childSynonyms: [terminer]
  family: [fin, finition, infini, définir]
- headword: fleur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🌸
  levels:
    1: Partie colorée d'une plante, qui a des pétales et sent souvent bon.
    2: Partie d'une plante qui porte les pétales et donne ensuite le fruit et les graines.
    3: Partie souvent colorée et parfumée d'un végétal, qui contient ses organes reproducteurs.
    4: Organe reproducteur d'une plante, dont l'éclat passager symbolise la beauté et la jeunesse.
    5: Partie épanouie d'une plante et, par métonymie, la plante entière. Au figuré, le meilleur d'une chose ou son plus beau moment, promesse dont le « fruit » est l'accomplissement.
    6: En botanique, appareil reproducteur des angiospermes, formé typiquement de sépales, de pétales, d'étamines et de carpelles, pièces que Goethe interprétait déjà comme des feuilles modifiées.
    7: Partie éclose de la plante. Le latin flos disait aussi l'élite et la partie la plus fine ; de là l'idée de surface, conservée dans « à fleur de peau » et « effleurer ».
  childExample: L'abeille se pose sur une fleur pour la butiner.
  example: Le poète est mort à trente ans, dans la fleur de l'âge.
  otherSenses:
    - { minLevel: 3, text: "« À fleur de », presque au niveau de la surface de." }
    - { minLevel: 4, text: "Ce qu'il y a de meilleur dans un ensemble ; moment du plus grand éclat." }
  plainEtymology: Vient du latin « flos », que l'on retrouve dans « floral ».
  etymology: Du latin flos, « fleur, meilleure partie », par son accusatif florem.
  etymons: [{ dictId: latin, headword: flos, meaning: fleur }]
  family: [fleurir, fleuriste, floral, floraison, effleurer]
- headword: flic
  partOfSpeech: noun
  gender: both
  register: familiar
  minLevel: 3
  emoji: 👮
  levels:
    1: Mot familier pour parler d'un policier.
    2: Policier ou gendarme, dans le langage familier.
    3: Familièrement, membre de la police, quel que soit son grade.
    4: Policier, dans un parler familier dont le ton va de l'hostilité à la sympathie.
    5: Policier ; par extension, personne portée à surveiller les autres. Moins plaisant que « poulet », le mot est revendiqué par les intéressés, mais reste déplacé pour s'adresser à eux.
    6: Policier, notamment comme type de fiction. Le roman noir et le cinéma en font un homme de terrain désabusé, proche des truands qu'il traque, à l'opposé du détective raisonneur.
    7: Nom argotique du policier, répandu au XIXe siècle. Son passage à la langue familière en a émoussé le mépris, que conservent les dérivés « fliquer » et « flicage ».
  childExample: Dans le film, le voleur crie « Attention, un flic ! » en voyant le policier.
  example: Dans ce polar, un vieux flic de la Crim' reprend sa dernière enquête.
  plainEtymology: C'est un mot d'argot dont on ne connaît pas bien l'origine.
  etymology: Mot d'argot d'origine discutée, peut-être emprunté à l'allemand.
  synonyms: [policier, agent]
  family: [fliquer, flicage]
- headword: foi
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Ce que ressent une personne qui croit très fort en Dieu.
    2: Fait de croire en un dieu ou en une religion.
    3: Adhésion profonde à une religion, à ses enseignements.
    4: Conviction qui engage tout l'être et se passe de preuves, en matière religieuse surtout.
    5: Adhésion religieuse ; plus largement, confiance entière. Elle ajoute à la « croyance », simple assentiment, un engagement personnel et une fidélité.
    6: En théologie chrétienne, première des trois vertus théologales, par laquelle on adhère à Dieu et à sa révélation ; pour Luther, elle seule justifie, indépendamment des œuvres.
    7: Croyance religieuse, sens que le christianisme a greffé sur la fides romaine, loyauté et crédit. La valeur ancienne, centrale dans le serment féodal, demeure dans « bonne foi » et « faire foi ».
  childExample: Ce moine prie chaque jour, car il a foi en Dieu.
  example: Élevé dans la religion, il perdit la foi à l'adolescence.
  otherSenses:
    - { minLevel: 3, text: "Confiance totale en quelqu'un ou en quelque chose." }
    - { minLevel: 3, text: "« Bonne foi », sincérité ; « mauvaise foi », refus de reconnaître ce que l'on sait vrai." }
    - { minLevel: 4, text: "« Faire foi », servir de preuve." }
  plainEtymology: Vient d'un mot latin qui veut dire « confiance ».
  etymology: Du latin fides, « confiance, loyauté, parole donnée ».
  etymons: [{ dictId: latin, headword: fides, meaning: confiance }]
  synonyms: [croyance, conviction, confiance]
  family: [fidèle, fidélité, confiance]
- headword: fois
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Mot qui sert à compter les moments où une chose arrive, comme les tours de manège.
    2: Chacun des moments où une même chose se produit.
    3: Cas où un fait a lieu, considéré dans une série ou comme unique.
    4: Occurrence d'un événement, qui permet d'en dire la fréquence, le rang ou le caractère exceptionnel.
    5: Chaque réalisation d'un fait. Le mot compte sans décrire, alors qu'« occasion » évoque des circonstances et que « reprise » suppose une interruption suivie d'un recommencement.
    6: Unité de compte des événements. En sémantique, ce nom joue pour les procès le rôle d'un classificateur et impose de les concevoir comme bornés, donc dénombrables.
    7: Occurrence, du latin vices, « tours, alternances », que prolongent « vicissitude » et « vice versa ». Soudé à d'autres mots, il a fourni une série d'adverbes, tels « parfois », « autrefois » et « toutefois ».
  childExample: Je me brosse les dents deux fois par jour.
  example: Réglons cette question une fois pour toutes.
  otherSenses:
    - { minLevel: 1, text: "Sert à dire une multiplication." }
    - { minLevel: 1, text: "« Il était une fois », formule qui commence les contes." }
    - { minLevel: 2, text: "« À la fois », en même temps." }
  plainEtymology: Vient d'un mot latin qui veut dire « tour », comme dans « chacun son tour ».
  etymology: Du latin vices, « tours, successions » ; le passage du v au f est mal expliqué.
  etymons: [{ dictId: latin, headword: vices, meaning: tours successifs }]
  synonyms: [reprise, occasion, coup]
  family: [parfois, autrefois, quelquefois, toutefois]
- headword: folie
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui fait dire ou faire des choses pas du tout raisonnables.
    2: État d'une personne qui a perdu la raison ou qui manque de bon sens.
    3: Dérèglement de l'esprit ; absence de jugement dans la conduite.
    4: Perte de la raison, redoutée comme un égarement ou célébrée comme une liberté.
    5: Trouble de l'esprit ; par hyperbole, passion ou dépense excessive. Elle s'oppose tantôt à la « raison », tantôt à la « sagesse » ; « démence » a seul gardé un sens médical.
    6: Ancien nom général des troubles mentaux. La psychiatrie l'a remplacé par « aliénation », puis par des diagnostics distincts ; la folie circulaire du XIXe siècle annonce ainsi le trouble bipolaire.
    7: Déraison, dont le statut varie selon les temps. Érasme lui prête la parole pour railler les sages ; Foucault a décrit son enfermement à l'âge classique, puis sa constitution en maladie mentale.
  childExample: Partir en bateau pendant la tempête, c'est de la folie !
  example: Pris par la folie des grandeurs, il s'est fait bâtir un château.
  otherSenses:
    - { minLevel: 2, text: "Action très imprudente ou dépense exagérée." }
    - { minLevel: 2, text: "« À la folie », énormément, avec passion." }
  plainEtymology: Vient de « fol », l'ancienne forme du mot « fou ».
  etymology: Dérivé de fol, fou, du latin follis, « soufflet, ballon plein d'air ».
  etymons: [{ dictId: latin, headword: follis, meaning: soufflet }]
  synonyms: [démence, déraison, délire]
  family: [fou, follement, affoler, folâtre]
- headword: fonctionner
  partOfSpeech: verb
  minLevel: 1
  emoji: ⚙️
  levels:
    1: Marcher comme il faut, comme une lampe qui s'allume quand on appuie sur le bouton.
    2: Être en état de marche, en parlant d'un appareil.
    3: Remplir son rôle, en parlant d'un mécanisme, d'un organe ou d'une organisation.
    4: Produire l'effet attendu grâce au jeu régulier de ses différentes parties.
    5: Accomplir sa fonction ; d'un procédé, réussir. Plus technique que « marcher », il prête aux institutions, voire aux personnes, la régularité d'une machine.
    6: Assurer le service prévu. En ingénierie, la fiabilité est l'aptitude d'un système à fonctionner sans défaillance pendant une durée et dans des conditions données.
    7: Remplir son office. Rare avant la fin du XVIIIe siècle, le verbe s'est répandu avec la physiologie et le machinisme, avant que les sciences humaines ne l'appliquent aux langues et aux textes.
  childExample: Mon robot a besoin de deux piles pour fonctionner.
  example: Le groupe électrogène permet à l'hôpital de fonctionner pendant les coupures.
  otherSenses:
    - { minLevel: 2, text: "Donner le résultat espéré, en parlant d'un plan ou d'une ruse." }
  plainEtymology: Vient de « fonction », qui veut dire « rôle ».
  etymology: Dérivé de fonction, du latin functio, « accomplissement », de fungi, « s'acquitter de ».
  etymons: [{ dictId: latin, headword: functio, meaning: accomplissement }]
  synonyms: [marcher, tourner]
  family: [fonction, fonctionnement, fonctionnel, dysfonctionnement]
- headword: fond
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: L'endroit le plus bas dans un verre, un sac ou une piscine.
    2: Partie la plus basse d'une chose creuse.
    3: Partie d'un récipient ou d'un lieu la plus éloignée de l'ouverture ou de la surface.
    4: Partie la plus profonde et la moins visible, où les choses se déposent ou se cachent.
    5: Partie la plus basse ; au figuré, réalité essentielle, opposée à la « surface » ou à la « forme ». À distinguer de « fonds », capital ou ressource que l'on exploite.
    6: Ce qui est à la base d'une chose. En droit, substance du litige, par opposition à la procédure ; les juges du fond apprécient les faits, que la Cour de cassation ne rejuge pas.
    7: Partie inférieure. Le latin fundus désignait aussi le domaine foncier ; la répartition des sens entre « fond » et « fonds », simples variantes à l'origine, a été fixée par les grammairiens du XVIIe siècle.
  childExample: Le caillou coule et tombe au fond de l'eau.
  example: Votre devoir est juste sur le fond, mais maladroit dans la forme.
  otherSenses:
    - { minLevel: 1, text: "Partie d'un lieu la plus éloignée de l'entrée." }
    - { minLevel: 2, text: "Arrière-plan sur lequel se détachent des dessins ou des sons." }
    - { minLevel: 2, text: "« À fond », complètement, au maximum." }
    - { minLevel: 3, text: "Ce qui est essentiel ; les idées d'un texte, par opposition à sa forme." }
  plainEtymology: Vient d'un mot latin qui désignait le bas d'une chose.
  etymology: Du latin fundus, « fond », et aussi « domaine, terre ».
  etymons: [{ dictId: latin, headword: fundus, meaning: fond }]
  synonyms: [bas, base, tréfonds]
  childSynonyms: [bas]
  family: [profond, fonder, enfoncer, plafond]
- headword: force
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 💪
  levels:
    1: Ce que tes muscles te donnent pour soulever ou pousser des choses lourdes.
    2: Puissance du corps, qui permet de faire de gros efforts.
    3: Capacité d'agir ou de résister, sur le plan physique ou moral.
    4: Puissance d'action, admirée comme vigueur ou redoutée comme moyen de contrainte.
    5: Vigueur du corps ; au figuré, fermeté de l'âme ou efficacité d'un argument. Elle peut servir le droit, tandis que la « violence » en est l'usage brutal ou abusif.
    6: En mécanique, action capable de déformer un corps ou de modifier son mouvement, représentée par un vecteur et mesurée en newtons ; la résultante des forces égale le produit de la masse par l'accélération.
    7: Puissance d'agir. Le mot a recueilli les sens latins de vis, la contrainte, et de fortitudo, vertu cardinale ; la physique ne l'a nettement séparé de l'énergie qu'au XIXe siècle.
  childExample: Je n'ai pas assez de force dans les bras pour soulever cette valise.
  example: Le voyage a été annulé pour un cas de force majeure.
  otherSenses:
    - { minLevel: 2, text: "Contrainte ou violence employée pour faire obéir." }
    - { minLevel: 2, text: "« À force de », en répétant beaucoup une action." }
    - { minLevel: 3, text: "En physique, action qui déforme un corps ou change son mouvement." }
    - { minLevel: 3, text: "Au pluriel, ensemble de soldats ou de policiers." }
  plainEtymology: Vient d'un mot latin qui veut dire « fort, courageux ».
  etymology: Du bas latin fortia, pluriel neutre de fortis, « solide, courageux », pris comme nom.
  etymons: [{ dictId: latin, headword: fortis, meaning: fort }]
  synonyms: [vigueur, puissance, énergie]
  family: [fort, forcer, renforcer, effort]
- headword: forcer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Obliger quelqu'un à faire ce qu'il ne veut pas, comme finir ses épinards.
    2: Faire agir quelqu'un contre sa volonté.
    3: Contraindre une personne, par l'autorité ou la violence, à faire quelque chose.
    4: Vaincre la résistance de quelqu'un ou de quelque chose, sans lui laisser d'autre issue que de céder.
    5: Faire céder une volonté ou une serrure ; au figuré, pousser au-delà du naturel. Plus brutal qu'« obliger », qui peut ne reposer que sur un devoir.
    6: Contraindre au-delà du cours naturel. En horticulture, c'est hâter le développement d'une plante hors saison par la chaleur, comme on le fait pour l'endive ou la jacinthe.
    7: Soumettre par la force. Le verbe de la guerre et de la vènerie, où l'on force une place ou un cerf, s'est étendu aux sentiments irrésistibles, comme dans « forcer l'admiration ».
  childExample: S'il ne veut pas jouer, tu ne dois pas le forcer.
  example: Les cambrioleurs ont tenté de forcer la serrure avec un tournevis.
  otherSenses:
    - { minLevel: 2, text: "Ouvrir en cassant ou en poussant très fort." }
    - { minLevel: 2, text: "Faire un trop gros effort." }
    - { minLevel: 3, text: "Exagérer, pousser au-delà de la mesure." }
  plainEtymology: Vient du même mot latin que « force ».
  etymology: D'un verbe du latin populaire formé sur fortia, « force », de fortis, « fort ».
  etymons: [{ dictId: latin, headword: fortis, meaning: fort }]
  synonyms: [obliger, contraindre, astreindre]
  childSynonyms: [obliger]
  family: [force, forcément, renforcer, forçat]
- headword: forme
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🔷
  levels:
    1: Le dessin que fait le tour d'une chose, comme un rond, un carré ou un triangle.
    2: Aspect d'une chose, donné par ses contours.
    3: Ensemble des contours d'un objet ou d'un être, qui résulte de la disposition de ses parties.
    4: Configuration qui rend une chose reconnaissable, indépendamment de sa matière, de sa couleur et de sa taille.
    5: Configuration visible ; au figuré, manière de présenter une idée, opposée au « fond ». Elle embrasse le volume, quand « contour » et « silhouette » s'en tiennent à la ligne.
    6: Configuration d'ensemble. Pour la psychologie de la Gestalt, totalité perçue d'emblée sur un fond, irréductible à ses éléments, comme une mélodie que l'on reconnaît une fois transposée.
    7: Aspect extérieur, mais aussi principe intérieur. Le latin forma, « moule, beauté », a servi à rendre ce qui, chez Aristote, détermine la matière ; le mot dit ainsi l'apparence et l'essence.
  childExample: J'ai découpé un biscuit en forme de cœur.
  example: Le jugement a été annulé pour vice de forme.
  otherSenses:
    - { minLevel: 1, text: "Bonne santé et énergie, comme dans « être en forme »." }
    - { minLevel: 2, text: "Chacune des manières dont une chose ou un mot peut se présenter." }
    - { minLevel: 3, text: "Manière dont les idées sont exprimées, par opposition au fond." }
    - { minLevel: 4, text: "Au pluriel, règles de la politesse ou de la procédure." }
  plainEtymology: Vient d'un mot latin qui veut dire « moule, aspect ».
  etymology: Du latin forma, « moule, aspect, beauté ».
  etymons: [{ dictId: latin, headword: forma, meaning: forme }]
  synonyms: [contour, aspect, silhouette, configuration]
  family: [former, format, déformer, transformer, formel]
- headword: formidable
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Tellement bien qu'on a envie d'applaudir ou de sauter de joie.
    2: Qui plaît beaucoup et que l'on admire.
    3: Qui suscite l'enthousiasme par ses qualités exceptionnelles.
    4: Remarquable au point d'enthousiasmer ; exprime la chaleur de celui qui parle plus qu'un jugement précis.
    5: Admirable, dans l'usage courant ; dans un style plus soutenu, d'une puissance imposante. Il garde une idée d'ampleur que n'a pas « merveilleux », tourné vers l'enchantement.
    6: Extraordinaire, aujourd'hui en bonne part. Pour l'explication des textes classiques et romantiques, c'est un faux ami, car une armée formidable y est une armée qui épouvante.
    7: D'abord « redoutable », l'adjectif a signifié « énorme » au XIXe siècle, puis « excellent ». L'intensité a survécu à la peur, selon une évolution que « terrible » a connue aussi.
  childExample: Tu as gagné la course, bravo, c'est formidable !
  example: Les bénévoles ont accompli un travail formidable, salué par toute la ville.
  otherSenses:
    - { minLevel: 3, text: "D'une taille ou d'une puissance considérable." }
    - { register: formal, minLevel: 5, text: "Dans la langue ancienne, qui inspire une grande crainte." }
  plainEtymology: Vient d'un mot latin qui voulait dire « qui fait très peur ».
  etymology: Emprunté au latin formidabilis, « redoutable », de formidare, « redouter ».
  etymons: [{ dictId: latin, headword: formidabilis, meaning: redoutable }, { dictId: latin, headword: formidare, meaning: redouter }]
  synonyms: [extraordinaire, merveilleux, admirable, sensationnel]
  childSynonyms: [génial, super]
  family: [formidablement]
- headword: fou
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🤪
  levels:
    1: Qui fait ou dit des choses très bizarres, pas du tout raisonnables.
    2: Qui a perdu la raison ou agit sans aucun bon sens.
    3: Dont l'esprit est dérangé ou dont la conduite est contraire à la raison.
    4: Privé de raison ou mis hors de soi par une émotion ; blessant quand il vise un malade.
    5: Qui déraisonne ; d'une chose, démesuré ou incontrôlable. Il peut se teinter d'admiration, à la différence d'« insensé », et n'a plus cours dans la langue médicale.
    6: Qui échappe à tout contrôle. En mécanique, se dit d'une poulie ou d'un pignon qui tourne librement sur son axe, sans lui transmettre de mouvement.
    7: Privé de raison, par une métaphore moqueuse du latin follis, « ballon plein de vent ». La déraison donnant licence de tout dire, le mot a aussi nommé le bouffon des cours.
  childExample: Il faudrait être fou pour se baigner avec des crocodiles !
  example: En pleine cérémonie, les deux sœurs furent prises d'un fou rire.
  otherSenses:
    - { minLevel: 1, text: "« Fou de », qui aime énormément." }
    - { minLevel: 2, text: "Énorme, extraordinaire, en parlant d'un succès, d'un prix, d'une foule." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Bouffon d'un roi ; pièce du jeu d'échecs qui se déplace en diagonale." }
  plainEtymology: Vient d'un mot latin qui désignait un ballon rempli d'air.
  etymology: Du latin follis, « soufflet, ballon », qui a pris en bas latin le sens de « sot ».
  etymons: [{ dictId: latin, headword: follis, meaning: soufflet }]
  synonyms: [insensé, dément, déraisonnable]
  family: [folie, follement, affoler, raffoler]
  forms: [fol, folle]
- headword: fouiller
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Chercher partout en remuant tout, comme dans un coffre à jouets.
    2: Explorer un endroit avec soin pour y trouver quelque chose.
    3: Inspecter minutieusement un lieu, des affaires ou les vêtements de quelqu'un.
    4: Chercher en profondeur ce qui est caché, avec méthode ou avec indiscrétion.
    5: Explorer en déplaçant ce qui cache ; au figuré, approfondir une question. Plus systématique que « fureter », qui va au hasard de la curiosité.
    6: Explorer en creusant. En archéologie, c'est démonter un site couche par couche en enregistrant la position de chaque vestige, car l'opération détruit ce qu'elle étudie.
    7: Chercher à fond, d'abord creuser la terre comme le sanglier. Parent de « fouir » et de « fossile », le verbe est passé du sol aux poches, puis à la mémoire.
  childExample: Je dois fouiller dans tout mon cartable pour retrouver ma gomme.
  example: Les douaniers ont décidé de fouiller ses bagages de fond en comble.
  otherSenses:
    - { minLevel: 2, text: "Creuser le sol pour y chercher des restes du passé ou de la nourriture." }
    - { minLevel: 4, text: "Approfondir un sujet, travailler dans le détail." }
  plainEtymology: Vient d'un mot latin qui veut dire « creuser ».
  etymology: D'un dérivé populaire du latin fodicare, « percer », de fodere, « creuser ».
  etymons: [{ dictId: latin, headword: fodicare, meaning: percer }, { dictId: latin, headword: fodere, meaning: creuser }]
  synonyms: [explorer, inspecter, fureter]
  childSynonyms: [chercher]
  family: [fouille, fouillis, farfouiller]
- headword: frapper
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Donner un coup, par exemple dans un ballon ou sur une porte.
    2: Donner un ou plusieurs coups à quelqu'un ou sur quelque chose.
    3: Atteindre d'un coup porté avec la main, le pied ou un instrument.
    4: Porter un coup net, le plus souvent volontaire, dont l'effet est immédiat.
    5: Porter un coup ; au figuré, impressionner ou accabler. Plus soutenu que « taper », il peut se limiter à un seul choc, alors que « battre » en suppose une série.
    6: Marquer d'un coup. En numismatique, c'est imprimer une empreinte sur un flan de métal serré entre deux coins, jadis au marteau, puis au balancier et à la presse.
    7: Donner un coup. Ce verbe expressif a supplanté l'ancien « férir », issu du latin ferire, qui ne subsiste que dans « sans coup férir » et dans le participe « féru ».
  childExample: Toc, toc ! Il faut frapper à la porte avant d'entrer.
  example: Seul le souverain avait le droit de frapper des pièces d'or à son effigie.
  otherSenses:
    - { minLevel: 2, text: "Étonner, faire une forte impression." }
    - { minLevel: 3, text: "Atteindre brutalement, en parlant d'un malheur ou d'une sanction." }
    - { minLevel: 3, text: "Marquer une monnaie ou une médaille d'une empreinte." }
  plainEtymology: Vient peut-être d'un mot qui imitait le bruit d'un coup.
  etymology: Origine discutée ; on propose un verbe francique ou une onomatopée évoquant un choc.
  synonyms: [taper, cogner, battre, heurter]
  family: [frappe, frappant, frappeur]
- headword: frère
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👦
  levels:
    1: Garçon qui a les mêmes parents que toi.
    2: Garçon ou homme qui a les mêmes parents qu'une autre personne.
    3: Personne de sexe masculin, considérée par rapport aux autres enfants de ses parents.
    4: Fils des mêmes parents, figure de l'égal, à la fois allié naturel et premier rival.
    5: Celui qui a les mêmes parents ; au figuré, compagnon d'armes ou de croyance. À la différence de l'« ami », il évoque un lien que l'on n'a pas choisi.
    6: En droit civil, parent collatéral au deuxième degré, dit germain s'il a les deux mêmes parents, consanguin s'il n'a que le même père, utérin s'il n'a que la même mère.
    7: Fils des mêmes parents. Le terme indo-européen débordait déjà la consanguinité, comme le montre la phratrie grecque ; le christianisme, puis la République, l'ont étendu à toute une communauté.
  childExample: Maman attend un garçon, je vais avoir un petit frère.
  example: On le confond sans cesse avec son frère jumeau.
  otherSenses:
    - { minLevel: 3, text: "Homme à qui l'on se sent uni par une cause ou un sort commun." }
    - { minLevel: 3, text: "Titre donné aux membres de certains ordres religieux." }
  plainEtymology: Vient du latin « frater », qui a aussi donné « fraternité ».
  etymology: Du latin frater, de même origine indo-européenne que l'anglais brother.
  etymons: [{ dictId: latin, headword: frater, meaning: frère }]
  synonyms: [frangin]
  family: [fraternel, fraternité, fratrie, confrère]
- headword: fric
  partOfSpeech: noun
  gender: masculine
  register: familiar
  minLevel: 3
  emoji: 💰
  levels:
    1: Mot familier pour parler de l'argent, des pièces et des billets.
    2: Argent, dans le langage familier.
    3: Familièrement, argent que l'on possède, gagne ou dépense.
    4: Argent, nommé crûment, souvent avec convoitise ou avec mépris pour ceux qui en ont trop.
    5: Argent ; par métonymie, monde des riches et règne du profit. Plus âpre que « sous », qui évoque de petites sommes, et moins plaisant que « blé » ou « oseille ».
    6: Nom familier de l'argent. En lexicologie, il illustre le foisonnement des synonymes autour d'un sujet tabou ; nom massif, il se construit avec le partitif et ne se compte pas.
    7: Argent, dans l'argot de la fin du XIXe siècle, puis dans la langue familière. S'il abrège bien « fricot », il rejoint les métaphores alimentaires de la richesse, comme « galette ».
  childExample: Dans le film, le bandit appelle l'argent « le fric ».
  example: « Je suis fauché, je n'ai plus de fric », soupira-t-il en retournant ses poches.
  plainEtymology: Vient peut-être de « fricot », un mot familier qui désigne un ragoût.
  etymology: Origine incertaine ; peut-être abrégé de fricot, d'après fricoter, « trafiquer ».
  synonyms: [argent, pognon, sous]
  family: [friqué]
- headword: froid
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🥶
  levels:
    1: Qui fait frissonner quand on le touche, comme la neige ou un glaçon.
    2: Qui est à une température basse.
    3: Dont la température est nettement inférieure à celle du corps ou à la normale.
    4: Privé de chaleur, ou qui l'a perdue, et cause une sensation souvent désagréable.
    5: De basse température, entre « frais », qui reste agréable, et « glacial ». Au figuré, sans émotion, qu'il s'agisse de maîtrise de soi ou d'indifférence.
    6: De basse température. En thermodynamique, la source froide est celle vers laquelle la chaleur s'écoule spontanément ; aucun moteur thermique cyclique ne peut s'en passer.
    7: Sans chaleur. Qualité élémentaire pour Aristote, et non simple privation, le froid caractérisait dans la médecine des humeurs les tempéraments flegmatique et mélancolique, ce qui a nourri ses emplois psychologiques.
  childExample: Le lait qui sort du réfrigérateur est tout froid.
  example: La vengeance, dit-on, est un plat qui se mange froid.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Température basse ; ce que l'on ressent quand on manque de chaleur." }
    - { minLevel: 2, text: "Qui ne montre ni émotion ni sympathie." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Gêne ou brouille entre des personnes." }
  plainEtymology: Vient du latin « frigidus », de la même famille que « frigo ».
  etymology: Du latin frigidus, « froid », de la famille de frigus, « le froid ».
  etymons: [{ dictId: latin, headword: frigidus, meaning: froid }]
  synonyms: [glacé, glacial, frais]
  family: [froideur, refroidir, froidement, froidure]
  forms: [froide]
- headword: fuir
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏃
  levels:
    1: Partir très vite pour échapper à un danger, comme la souris devant le chat.
    2: S'éloigner rapidement de ce qui fait peur.
    3: Quitter un lieu en hâte pour se soustraire à une menace.
    4: Se dérober à un danger au lieu de l'affronter, par prudence, par nécessité ou par lâcheté.
    5: S'éloigner d'une menace ; au figuré, se dérober à un devoir ou, du temps, s'écouler. Dit le mouvement sans garantir le succès, qu'implique « échapper ».
    6: S'éloigner d'un danger. En physiologie, c'est avec le combat l'une des deux issues de la réaction d'alarme décrite par Walter Cannon, que prépare une décharge d'adrénaline.
    7: Se sauver. Le latin fugere valait pour le soldat, l'exilé et le temps ; le français y ajoute les lignes de la perspective et, par métonymie, le récipient d'où le liquide s'échappe.
  childExample: L'épouvantail sert à faire fuir les oiseaux.
  example: Des milliers de familles ont dû fuir leur pays en guerre.
  otherSenses:
    - { minLevel: 1, text: "Laisser couler de l'eau ou passer du gaz par un trou." }
    - { minLevel: 2, text: "Chercher à éviter quelqu'un ou quelque chose." }
    - { register: formal, minLevel: 4, text: "Passer rapidement, en parlant du temps." }
  plainEtymology: Vient d'un mot latin qui veut dire « se sauver ».
  etymology: D'une forme populaire du latin fugere, « s'enfuir, éviter ».
  etymons: [{ dictId: latin, headword: fugere, meaning: fuir }]
  synonyms: [détaler, décamper, déguerpir]
  childSynonyms: [filer]
  family: [fuite, enfuir, fuyard, fugitif]
- headword: fumer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Laisser sortir un nuage gris ou blanc, comme une cheminée en hiver.
    2: Dégager de la fumée ou de la vapeur.
    3: Émettre de la fumée en brûlant, ou de la vapeur sous l'effet de la chaleur.
    4: Exhaler une fumée qui trahit un feu mal pris, mal éteint ou couvant sous la cendre.
    5: Dégager de la fumée, souvent sans flamme, à l'inverse de « flamber ». Avec un complément, aspirer celle du tabac, ou y exposer un aliment pour le conserver.
    6: Produire de la fumée ou y soumettre une denrée. En technologie alimentaire, on fume à froid ou à chaud, après salage ; les phénols du bois aromatisent et freinent les microbes.
    7: Dégager de la fumée. Intransitif en latin, le verbe a trouvé au XVIIe siècle, avec la diffusion du tabac, un nouvel emploi transitif qui a éliminé « pétuner ».
  childExample: Le feu est allumé, on voit la cheminée fumer sur le toit.
  example: Il a jeté ses cigarettes, bien décidé à arrêter de fumer.
  otherSenses:
    - { minLevel: 1, text: "Aspirer la fumée d'une cigarette ou d'une pipe." }
    - { minLevel: 2, text: "Exposer une viande ou un poisson à la fumée pour les conserver." }
    - { minLevel: 4, text: "Enrichir une terre avec du fumier." }
  plainEtymology: Vient du mot latin qui veut dire « fumée ».
  etymology: Du latin fumare, de fumus, « fumée ». Le verbe agricole est un autre mot, qui remonte à fimus, « fumier ».
  etymons: [{ dictId: latin, headword: fumare, meaning: dégager de la fumée }, { dictId: latin, headword: fumus, meaning: fumée }]
  family: [fumée, fumeur, enfumer, fumet]
- headword: futur
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le temps qui n'est pas encore arrivé, comme demain ou quand tu seras grand.
    2: Temps qui vient après le présent.
    3: Partie du temps postérieure au moment présent ; ce qui s'y produira.
    4: Temps à venir, objet de prévisions et de rêves, souvent imaginé comme un monde différent du nôtre.
    5: Ce qui sera. Plus abstrait et plus lointain qu'« avenir », lequel concerne le sort de quelqu'un ; l'anglais pousse à employer le premier pour le second.
    6: Temps à venir et forme verbale qui l'exprime. En linguistique romane, le futur simple provient de l'infinitif suivi de habere, « avoir », cas d'école de la grammaticalisation.
    7: Ce qui est à venir, du participe latin signifiant « devant être ». Depuis Aristote et sa bataille navale, le problème des futurs contingents demande si un énoncé sur demain est déjà vrai.
  childExample: Hier, c'est le passé ; aujourd'hui, le présent ; demain, le futur.
  example: Ce roman de science-fiction se déroule dans un futur lointain.
  otherSenses:
    - { minLevel: 1, text: "Temps de la conjugaison qui dit ce qui arrivera, comme dans « je chanterai »." }
    - { partOfSpeech: adjective, minLevel: 2, text: "Qui arrivera ou qui sera tel plus tard." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui va être ».
  etymology: Emprunté au latin futurus, « à venir », participe futur de esse, « être ».
  etymons: [{ dictId: latin, headword: futurus, meaning: à venir }]
  synonyms: [avenir, lendemain]
  family: [futuriste, futurisme, futurologie]
  forms: [future]
- headword: gâcher
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Perdre une bonne chose pour rien, comme jeter une feuille à peine utilisée.
    2: Mal utiliser quelque chose, ou en enlever tout le plaisir.
    3: Faire perdre à une chose sa valeur par un mauvais usage ou par négligence.
    4: Ruiner par maladresse ce qui promettait d'être réussi, en laissant le regret d'une occasion perdue.
    5: Perdre faute de soin une matière, un talent ou un plaisir. Insiste sur la valeur détruite, quand « gaspiller » vise la quantité dépensée en vain.
    6: Couramment, mal employer. En maçonnerie, sans nuance de blâme, mélanger le plâtre ou le ciment avec l'eau, dont le dosage conditionne la prise et la résistance.
    7: Gaspiller, d'abord « laver, détremper », d'un verbe germanique parent de l'anglais to wash. Du mortier délayé on est passé au travail bâclé, puis à toute chose perdue par incurie.
  childExample: Dessine des deux côtés de la feuille pour ne pas gâcher le papier.
  example: Une dispute a suffi à gâcher une soirée qui s'annonçait si bien.
  otherSenses:
    - { minLevel: 4, text: "Délayer du plâtre ou du mortier avec de l'eau." }
  plainEtymology: Vient d'un mot de la langue des Francs qui voulait dire « laver ».
  etymology: D'un verbe francique signifiant « laver, détremper », apparenté à l'allemand waschen.
  synonyms: [gaspiller, gâter, galvauder]
  childSynonyms: [gaspiller]
  family: [gâchis, gâchage, gâcheur]
