- headword: enterrer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre une chose dans un trou et la recouvrir de terre.
    2: Cacher ou déposer quelque chose sous la terre.
    3: Enfouir dans le sol un objet ou le corps d'un mort.
    4: Faire disparaître sous la terre ce que l'on veut protéger, dissimuler ou laisser reposer pour toujours.
    5: Mettre en terre ; au figuré, abandonner un projet ou étouffer une affaire. Pour un défunt, « inhumer » appartient à la langue administrative, « ensevelir » au style littéraire.
    6: Placer sous le niveau du sol. En génie civil, on enterre les conduites à une profondeur dite hors gel, sous un grillage avertisseur dont la couleur identifie le réseau.
    7: Confier à la terre. Le verbe, bâti sur « terre » comme le savant « inhumer » sur humus, a fini par couvrir tout le rite funèbre, puis toute clôture symbolique d'une période.
  childExample: Le chien creuse un trou dans le jardin pour y enterrer son os.
  example: La commune fait creuser des tranchées pour enterrer les lignes électriques.
  otherSenses:
    - { minLevel: 1, text: "Mettre un mort dans sa tombe." }
    - { minLevel: 3, text: "Abandonner définitivement un projet, faire oublier une affaire." }
  plainEtymology: Est formé de « en », qui veut dire « dans », et de « terre ».
  etymology: Formé avec le préfixe en- sur terre, du latin terra.
  etymons: [{ dictId: latin, headword: terra, meaning: terre }]
  synonyms: [enfouir, ensevelir, inhumer]
  family: [terre, enterrement, déterrer, souterrain]
- headword: entier
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui a tous ses morceaux, comme un gâteau que personne n'a encore coupé.
    2: Auquel il ne manque aucune partie.
    3: Considéré dans sa totalité ; dont rien n'a été retranché.
    4: Qui n'a subi ni division ni diminution ; d'un sentiment, qui ne comporte aucune réserve.
    5: Dont rien n'a été ôté, alors que « complet » se dit de ce à quoi rien ne reste à ajouter. Au figuré, qualifie une confiance absolue ou un caractère sans compromis.
    6: Non fractionné. En arithmétique, se dit d'un nombre sans partie fractionnaire ; les entiers naturels servent à compter, les entiers relatifs y ajoutent leurs opposés.
    7: Qui garde toutes ses parties, proprement « non touché ». Doublet populaire d'« intègre », l'adjectif a retenu la totalité matérielle du latin integer, tandis que l'emprunt savant en prenait la valeur morale.
  childExample: Il n'a pas laissé une seule part, il a mangé le gâteau tout entier.
  example: Retransmise sur les cinq continents, la finale fut suivie dans le monde entier.
  otherSenses:
    - { minLevel: 2, text: "Se dit d'un nombre qui s'écrit sans virgule." }
    - { minLevel: 4, text: "Dont le caractère n'admet ni nuance ni compromis." }
  plainEtymology: Vient d'un mot latin qui veut dire « que l'on n'a pas touché ».
  etymology: Du latin integer, « intact », formé du préfixe négatif in- et de la racine de tangere, « toucher ».
  etymons: [{ dictId: latin, headword: integer, meaning: intact }, { dictId: latin, headword: tangere, meaning: toucher }]
  synonyms: [complet, intégral, total]
  childSynonyms: [complet]
  family: [entièrement, entièreté, intégral]
  forms: [entière]
- headword: entraîner
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire répéter des exercices à un sportif pour qu'il devienne meilleur.
    2: Préparer quelqu'un à un sport ou à une épreuve par des exercices réguliers.
    3: Soumettre une personne ou un animal à des exercices méthodiques en vue d'une performance.
    4: Développer une aptitude par la répétition, jusqu'à rendre le geste sûr et l'effort supportable.
    5: Exercer en vue d'une épreuve, le corps comme la mémoire. Vise le perfectionnement d'une capacité, quand « former » transmet un savoir et que « dresser » recherche l'obéissance.
    6: Améliorer par l'exercice. En apprentissage automatique, c'est ajuster les paramètres d'un modèle sur des exemples afin de réduire l'écart entre ses prédictions et les résultats attendus.
    7: Préparer par des exercices. Le verbe signifiait « traîner avec soi » ; il a reçu au XIXe siècle son sens sportif sous l'influence de l'anglais to train, d'abord pour les chevaux de course.
  childExample: Le mercredi, papa vient entraîner notre équipe de football avant le match.
  example: L'ancienne championne a accepté d'entraîner les nageurs en vue des Jeux.
  otherSenses:
    - { minLevel: 1, text: "Emporter ou emmener avec soi, comme la rivière emporte une branche." }
    - { minLevel: 2, text: "Pousser quelqu'un à faire ce qu'il n'aurait pas fait seul." }
    - { minLevel: 3, text: "Avoir pour conséquence." }
    - { minLevel: 3, text: "Communiquer son mouvement à une pièce mécanique." }
  plainEtymology: Vient de « traîner », qui veut dire « tirer derrière soi ».
  etymology: Dérivé de traîner, qui remonte par le latin populaire à trahere, « tirer ».
  etymons: [{ dictId: latin, headword: trahere, meaning: tirer }]
  synonyms: [exercer, préparer, former]
  family: [entraînement, entraîneur, entrain, traîner]
- headword: entrée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🚪
  levels:
    1: Endroit par où l'on passe pour aller dans une maison, une école ou un parc.
    2: Passage qui permet d'aller à l'intérieur d'un lieu.
    3: Voie d'accès à un lieu ; action d'y pénétrer.
    4: Point ou moment où l'on passe du dehors au dedans, souvent soumis à un contrôle ou offert aux regards.
    5: Lieu par où l'on pénètre ; au figuré, admission dans un groupe ou début d'un état. Désigne le passage lui-même, là où « accès » dit la possibilité d'y parvenir.
    6: Fait de pénétrer dans un espace. En dramaturgie classique, celle d'un personnage ouvre une nouvelle scène et doit être justifiée par l'action, tout comme sa sortie.
    7: Passage vers l'intérieur, longtemps chargé de valeur rituelle. Sous l'Ancien Régime, l'entrée royale était la cérémonie où une ville accueillait le souverain, qui confirmait en retour ses privilèges.
  childExample: Il faut montrer son billet à l'entrée du zoo, pas à la sortie.
  example: Le premier dimanche du mois, l'entrée du musée est gratuite.
  otherSenses:
    - { minLevel: 1, text: "Plat que l'on mange au début du repas." }
    - { minLevel: 1, text: "Première pièce d'un logement, juste derrière la porte." }
    - { minLevel: 2, text: "Fait d'être admis dans une école, un groupe ; billet pour un spectacle." }
    - { minLevel: 3, text: "Mot placé en tête d'un article de dictionnaire." }
  plainEtymology: Vient du verbe « entrer ».
  etymology: Participe passé féminin substantivé d'entrer, du latin intrare.
  etymons: [{ dictId: latin, headword: intrare, meaning: entrer }]
  synonyms: [accès, porte, seuil]
  family: [entrer, rentrer, rentrée]
- headword: entreprise
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🏢
  levels:
    1: Groupe de personnes qui travaillent ensemble pour fabriquer ou vendre des choses.
    2: Organisation qui fabrique des produits ou rend des services pour les vendre.
    3: Unité économique qui produit des biens ou des services destinés au marché.
    4: Organisation autonome qui réunit du travail et des capitaux pour produire, en assumant un risque dans l'espoir d'un profit.
    5: Unité de production marchande ; plus largement, toute action d'envergure. Le mot nomme une réalité économique, dont la « société » n'est qu'une forme juridique possible.
    6: Organisation productive. En économie, Ronald Coase explique son existence par les coûts de transaction, qui rendent parfois la coordination hiérarchique moins onéreuse que le recours au marché.
    7: D'abord opération militaire ou dessein hardi, le mot passe à l'opération de commerce, puis à l'organisation qui produit et vend ; le nom d'une action risquée est devenu celui d'une institution.
  childExample: Ma tante a créé une entreprise de déménagement qui emploie dix personnes.
  example: Faute de commandes, le chef d'entreprise a dû licencier trois salariés.
  otherSenses:
    - { minLevel: 3, text: "Action longue ou difficile que l'on décide de mener." }
  plainEtymology: Vient du verbe « entreprendre », qui veut dire « se mettre à faire ».
  etymology: Participe passé féminin substantivé d'entreprendre, composé d'entre et de prendre, du latin prehendere, « saisir ».
  etymons: [{ dictId: latin, headword: prehendere, meaning: saisir }]
  synonyms: [société, firme, établissement]
  family: [entreprendre, entrepreneur, entreprenant]
- headword: entrer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Passer la porte pour aller dans une pièce ou une maison.
    2: Aller de l'extérieur à l'intérieur d'un lieu.
    3: Pénétrer dans un espace délimité, en parlant d'un être ou d'une chose.
    4: Franchir la limite d'un lieu ou d'un milieu, ce qui suppose souvent d'y être admis.
    5: Passer au-dedans ; au figuré, s'engager dans un état, une carrière ou un sujet. Neutre, il n'évoque ni la résistance ni la profondeur que suggère « pénétrer ».
    6: Aller à l'intérieur. En typologie linguistique, il illustre les verbes qui expriment la trajectoire et laissent la manière à un complément, « entrer en courant » répondant à l'anglais run in.
    7: Franchir un seuil, et par là commencer. Les tours « entrer en religion », « en guerre » ou « en vigueur » traitent un état comme un lieu et font du verbe un marqueur inchoatif.
  childExample: Frappe à la porte avant d'entrer dans la classe.
  example: La nouvelle loi doit entrer en vigueur le premier janvier.
  otherSenses:
    - { minLevel: 2, text: "Commencer à faire partie d'une école, d'un métier, d'un groupe." }
    - { minLevel: 2, text: "Commencer à être dans un état ou une période." }
    - { minLevel: 3, text: "Saisir des données dans un appareil." }
  plainEtymology: Vient d'un mot latin qui veut dire « aller dedans ».
  etymology: Du latin intrare, « pénétrer dans », apparenté à intra, « à l'intérieur ».
  etymons: [{ dictId: latin, headword: intrare, meaning: pénétrer dans }]
  synonyms: [pénétrer, accéder]
  family: [entrée, rentrer, rentrée]
- headword: envie
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu ressens quand tu aimerais beaucoup manger une glace ou aller jouer.
    2: Désir d'avoir ou de faire quelque chose.
    3: Désir plus ou moins vif qui porte vers un objet ou une action.
    4: Désir spontané, souvent passager, qui relève de l'humeur plus que de la réflexion.
    5: Désir immédiat, moins délibéré que la « volonté ». Désigne aussi le chagrin devant le bien d'autrui, distinct de la « jalousie », qui craint de perdre ce qu'elle possède.
    6: Désir, notamment de ce qu'un autre détient. La théologie morale en fait un péché capital, que Thomas d'Aquin analyse comme une tristesse causée par le bien du prochain.
    7: Le latin invidia nommait le regard malveillant jeté sur le bonheur d'autrui ; de l'hostilité, le français est passé à la convoitise, puis au simple désir, libre de tout blâme.
  childExample: Il fait si chaud que j'ai très envie d'une glace.
  example: Ce récit de voyage m'a donné envie de découvrir l'Islande.
  otherSenses:
    - { minLevel: 1, text: "Besoin du corps, comme celui de dormir." }
    - { minLevel: 3, text: "Tristesse mêlée d'hostilité devant le bonheur ou les biens d'autrui." }
  plainEtymology: Vient d'un mot latin qui veut dire « jalousie ».
  etymology: Du latin invidia, « malveillance, jalousie », de invidere, « regarder d'un mauvais œil ».
  etymons: [{ dictId: latin, headword: invidia, meaning: jalousie }, { dictId: latin, headword: invidere, meaning: regarder avec malveillance }]
  synonyms: [désir, souhait, tentation]
  family: [envier, envieux, enviable]
- headword: envoyer
  partOfSpeech: verb
  minLevel: 1
  emoji: 📨
  levels:
    1: Faire partir une lettre ou un colis pour que quelqu'un le reçoive.
    2: Faire parvenir un objet ou un message à quelqu'un.
    3: Faire partir une chose ou une personne vers une destination.
    4: Faire parvenir au loin, par un intermédiaire, ce que l'on ne porte pas soi-même.
    5: Diriger vers un destinataire ; par extension, lancer. Plus général qu'« expédier », tourné vers l'acheminement, et qu'« adresser », qui met en avant celui qui reçoit.
    6: Faire parvenir. En syntaxe, c'est un verbe à trois actants, expéditeur, objet et destinataire ; à la différence de « donner », il n'implique pas que le transfert aboutisse.
    7: Faire partir, littéralement « mettre en route ». Il a pris la place du latin mittere, dont l'héritier « mettre » a changé de sens, l'ancienne valeur survivant dans « mission » et « missive ».
  childExample: Je colle un timbre pour envoyer ma carte à mamie.
  example: Veuillez envoyer votre dossier par courrier recommandé avant lundi.
  otherSenses:
    - { minLevel: 1, text: "Demander à quelqu'un d'aller quelque part." }
    - { minLevel: 1, text: "Lancer un ballon ou un objet." }
  plainEtymology: Vient d'un mot latin formé sur celui qui veut dire « route ».
  etymology: Du bas latin inviare, « parcourir », puis « faire parcourir », dérivé de via, « route ».
  etymons: [{ dictId: latin, headword: inviare, meaning: parcourir }, { dictId: latin, headword: via, meaning: route }]
  synonyms: [expédier, adresser, transmettre]
  childSynonyms: [poster]
  family: [envoi, envoyé, renvoyer, voie]
- headword: époque
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Long moment de l'histoire, comme le temps des chevaliers ou des pharaons.
    2: Période de l'histoire marquée par des événements ou une façon de vivre.
    3: Période historique caractérisée par des faits, des personnages ou un état de la société.
    4: Tranche de temps à laquelle des mœurs, un style et des idées donnent une physionomie reconnaissable.
    5: Période définie par son caractère plus que par sa durée ; par métonymie, ceux qui y vivent. L'« ère », plus vaste, part d'un événement fondateur.
    6: Division du temps. En géologie, unité comprise entre la période et l'âge, comme le Pléistocène ou l'Holocène ; les couches qui lui correspondent forment une série.
    7: D'abord point fixe de la chronologie, où Bossuet invite à s'arrêter pour considérer l'avant et l'après, le mot a glissé vers la période elle-même ; « faire époque » garde le premier sens.
  childExample: À l'époque des chevaliers, on s'éclairait à la chandelle.
  example: Ce fauteuil Louis XV n'est pas une copie, il est d'époque.
  otherSenses:
    - { minLevel: 2, text: "Moment de l'année ou de la vie où quelque chose se passe." }
  plainEtymology: Vient d'un mot grec qui veut dire « arrêt ».
  etymology: Emprunté au grec ἐποχή, « arrêt », d'où « point de repère dans le temps ».
  etymons: [{ dictId: greek, headword: ἐποχή, meaning: arrêt }]
  synonyms: [période, temps, ère, âge]
- headword: épouser
  partOfSpeech: verb
  minLevel: 1
  emoji: 💍
  levels:
    1: Se marier avec quelqu'un, comme le prince avec Cendrillon.
    2: Prendre une personne pour mari ou pour femme.
    3: S'unir à quelqu'un par les liens du mariage.
    4: Prendre pour conjoint, par un engagement public qui lie deux existences et souvent deux familles.
    5: Prendre en mariage, alors que « marier » se dit de celui qui célèbre ou arrange l'union. Au figuré, faire sienne une cause ou suivre exactement un contour.
    6: Contracter mariage avec quelqu'un. Le droit civil français exige un consentement libre, exprimé devant l'officier d'état civil, et prohibe l'union entre parents en ligne directe.
    7: Prendre pour conjoint. Le latin sponsare ne désignait que la promesse des fiançailles ; le sens s'est déplacé de l'engagement à son accomplissement, puis à toute adhésion étroite.
  childExample: Le prince offre une bague à la bergère, car il veut l'épouser.
  example: Après deux ans de fiançailles, elle va l'épouser samedi à la mairie.
  otherSenses:
    - { minLevel: 3, text: "S'adapter exactement à une forme." }
    - { minLevel: 4, text: "Adopter et soutenir les idées ou la cause de quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « promettre en mariage ».
  etymology: Du bas latin sponsare, « fiancer », tiré de spondere, « promettre solennellement ».
  etymons: [{ dictId: latin, headword: sponsare, meaning: fiancer }, { dictId: latin, headword: spondere, meaning: promettre solennellement }]
  family: [époux, épouse, épousailles]
- headword: époux
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  emoji: 🤵
  levels:
    1: L'homme avec qui une personne s'est mariée.
    2: Homme uni à une autre personne par le mariage.
    3: Homme marié, considéré par rapport à son conjoint ; au pluriel, les deux membres du couple.
    4: Conjoint, dans la langue officielle ou cérémonieuse, qui souligne la solennité du lien.
    5: Celui qui est lié par le mariage. Plus solennel que « mari », moins administratif que « conjoint », il désigne aussi, chez les mystiques, le Christ uni à l'Église ou à l'âme.
    6: Personne mariée. Selon le Code civil français, les époux se doivent mutuellement respect, fidélité, secours et assistance ; leurs biens relèvent d'un régime matrimonial.
    7: Conjoint, étymologiquement « promis ». Le latin sponsus désignait le fiancé, engagé par une formule solennelle ; le même verbe spondere est à la source de « répondre » et de « sponsor ».
  childExample: À la mairie, la mariée accepte de prendre Paul pour époux.
  example: Le maire recueille le consentement des futurs époux.
  plainEtymology: Vient d'un mot latin qui veut dire « fiancé, promis ».
  etymology: Du latin sponsus, « fiancé », participe de spondere, « promettre solennellement ».
  etymons: [{ dictId: latin, headword: sponsus, meaning: fiancé }, { dictId: latin, headword: spondere, meaning: promettre solennellement }]
  synonyms: [mari, conjoint]
  family: [épouser, épousailles]
  forms: [épouse]
- headword: équipe
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Groupe de joueurs qui portent le même maillot et essaient de gagner ensemble.
    2: Groupe de personnes qui jouent ou travaillent ensemble.
    3: Ensemble de personnes associées dans une même tâche ou un même camp sportif.
    4: Petit groupe dont les membres se répartissent les rôles et se sentent solidaires du résultat.
    5: Collectif uni par une action commune. Suppose une coopération que « groupe » n'implique pas ; « équipage » se réserve surtout au personnel d'un navire ou d'un avion.
    6: Collectif de travail. Dans l'organisation industrielle, ensemble des salariés affectés à la même plage horaire, dont la relève assure la continuité de la production, comme dans les trois-huit.
    7: Groupe attelé à une même tâche. Venu de la batellerie, le mot gagne les chantiers, puis le sport, dont il emporte les valeurs de cohésion jusque dans le vocabulaire du management.
  childExample: Au football, chaque équipe a onze joueurs sur le terrain.
  example: À l'usine, l'équipe de nuit prend la relève à vingt-deux heures.
  plainEtymology: Vient du verbe « équiper », qui voulait dire « préparer un bateau ».
  etymology: Tiré d'équiper, ancien terme de marine d'origine germanique, apparenté à l'anglais ship, « navire ».
  synonyms: [groupe, formation, escouade]
  childSynonyms: [groupe]
  family: [équipier, coéquipier, équiper, équipage]
- headword: erreur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ❌
  levels:
    1: Ce que tu fais quand tu te trompes, comme écrire que deux plus deux font cinq.
    2: Chose fausse que l'on dit ou que l'on fait sans le vouloir.
    3: Fait de se tromper, de tenir pour vrai ce qui est faux.
    4: Jugement ou acte qui s'écarte du vrai ou du juste, en toute bonne foi, contrairement au mensonge.
    5: Fait de prendre le faux pour le vrai ; par extension, action regrettable. Elle appelle une correction, tandis que la « faute » attire un blâme et que l'« illusion » résiste au démenti.
    6: Écart par rapport au vrai. En métrologie, différence entre valeur mesurée et valeur de référence, dont la part aléatoire se réduit en moyennant les mesures, mais non la part systématique.
    7: Égarement du jugement, d'abord course à l'aventure ; la langue classique parlait encore des erreurs d'Ulysse. Descartes l'impute à une volonté qui affirme au-delà de ce que l'entendement conçoit clairement.
  childExample: Mon addition est fausse, j'ai fait une erreur de calcul.
  example: Condamné à tort, il fut victime d'une erreur judiciaire.
  otherSenses:
    - { minLevel: 2, text: "Action maladroite ou mauvais choix que l'on regrette." }
  plainEtymology: Vient d'un verbe latin qui veut dire « aller au hasard, se perdre ».
  etymology: Du latin error, « course à l'aventure, méprise », de errare, « errer, se tromper ».
  etymons: [{ dictId: latin, headword: error, meaning: égarement }, { dictId: latin, headword: errare, meaning: errer }]
  synonyms: [faute, méprise, inexactitude]
  childSynonyms: [faute]
  family: [errer, erroné, erratum]
- headword: espace
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: La place libre où l'on peut bouger, courir ou poser des choses.
    2: Place plus ou moins grande, libre ou occupée par quelque chose.
    3: Étendue, surface ou volume où se situent et se déplacent les corps.
    4: Étendue disponible, souvent associée à la liberté ; milieu à trois dimensions qui contient tout objet.
    5: Étendue où les choses prennent place ; au figuré, domaine ouvert à une activité. Il se mesure et se parcourt, alors que le « lieu » se repère et se nomme.
    6: Milieu où se situent des objets. En mathématiques, ensemble muni d'une structure, vectorielle, métrique ou topologique, qui généralise les notions de direction, de distance ou de voisinage.
    7: Étendue contenant les corps, le mot disait surtout la durée en ancien français. Réalité absolue pour Newton, ordre des coexistences pour Leibniz, l'espace devient chez Kant une forme a priori de la sensibilité.
  childExample: Poussons les tables pour avoir plus d'espace pour danser.
  example: Le parking sera remplacé par un espace vert planté de tilleuls.
  otherSenses:
    - { minLevel: 1, text: "Immensité au-delà du ciel, où se trouvent les planètes et les étoiles." }
    - { minLevel: 1, text: "Distance vide entre deux choses." }
    - { minLevel: 3, text: "Intervalle de temps." }
    - { gender: feminine, minLevel: 5, text: "En typographie, blanc qui sépare deux mots." }
  plainEtymology: Vient d'un mot latin qui veut dire « étendue ».
  etymology: Emprunté au latin spatium, « champ de course, étendue, durée ».
  etymons: [{ dictId: latin, headword: spatium, meaning: étendue }]
  synonyms: [place, étendue, surface]
  family: [espacer, espacement, spatial, spacieux]
- headword: espèce
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Tous les animaux ou les plantes de la même sorte, comme tous les lions.
    2: Ensemble d'êtres vivants qui se ressemblent et peuvent se reproduire entre eux.
    3: Groupe d'êtres vivants capables d'engendrer ensemble une descendance fertile.
    4: Unité de base de la classification du vivant, réunissant des individus interféconds, dont les caractères évoluent au fil des générations.
    5: Classe d'êtres vivants de même nature ; couramment, sorte. Elle subdivise le « genre » et englobe les « variétés » ; le tour « une espèce de » sert à l'approximation.
    6: En biologie, selon Ernst Mayr, groupe de populations interfécondes isolé des autres pour la reproduction ; ce critère s'applique mal aux organismes asexués et aux fossiles.
    7: Classe d'êtres semblables. Le latin species, « aspect », a traduit le grec εἶδος des logiciens ; le sens d'apparence survit dans les espèces eucharistiques, celui de cas particulier dans « en l'espèce ».
  childExample: Le tigre est une espèce menacée qu'il faut protéger.
  example: Des biologistes ont décrit une nouvelle espèce de grenouille en Guyane.
  otherSenses:
    - { minLevel: 1, text: "Sorte, genre de chose ou de personne." }
    - { minLevel: 3, text: "Au pluriel, argent en pièces et en billets." }
  plainEtymology: Vient d'un mot latin qui veut dire « aspect ».
  etymology: Du latin species, « vue, aspect », puis « catégorie ».
  etymons: [{ dictId: latin, headword: species, meaning: aspect }]
  synonyms: [sorte, catégorie, type]
  family: [spécial, spécifique, spécimen]
- headword: espérer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🤞
  levels:
    1: Vouloir très fort qu'une chose arrive et y croire, comme la neige à Noël.
    2: Souhaiter quelque chose en pensant que cela peut arriver.
    3: Considérer ce que l'on désire comme pouvant se réaliser.
    4: Attendre avec confiance un bien incertain, qui ne dépend pas entièrement de soi.
    5: Attendre ce qu'on désire. On peut « souhaiter » l'impossible, mais on n'espère que ce qu'on croit possible ; « escompter » y ajoute un calcul.
    6: Tenir pour probable un événement désiré. En grammaire, il régit l'indicatif à la forme affirmative, ce qui le rapproche des verbes d'opinion et le sépare de « souhaiter », suivi du subjonctif.
    7: Attendre un bien ; le sens neutre d'« attendre » subsiste dans le Midi et en Louisiane. Kant fait de ce qu'il est permis d'espérer l'une des trois questions de la raison.
  childExample: Croisons les doigts, il ne reste plus qu'à espérer qu'il fera beau demain.
  example: Les premiers résultats du traitement laissent espérer une guérison complète.
  plainEtymology: Vient d'un mot latin qui veut dire « attendre une bonne chose ».
  etymology: Du latin sperare, « attendre, espérer », de la famille de spes, « espoir ».
  etymons: [{ dictId: latin, headword: sperare, meaning: espérer }, { dictId: latin, headword: spes, meaning: espoir }]
  synonyms: [souhaiter, escompter]
  childSynonyms: [souhaiter]
  family: [espoir, espérance, désespérer, inespéré]
- headword: espoir
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que tu ressens quand tu crois qu'une bonne chose peut arriver, comme retrouver ton doudou.
    2: Sentiment de celui qui attend avec confiance ce qu'il désire.
    3: Attente confiante de la réalisation d'un désir.
    4: Sentiment qui porte à croire une issue favorable possible et soutient dans l'épreuve, au risque de la déception.
    5: Attente d'un bien ; par métonymie, personne sur qui elle repose. Vise d'ordinaire un objet précis, là où l'« espérance » est une disposition durable, volontiers religieuse.
    6: Attente d'un bien incertain. Dans la théorie des affects de Spinoza, c'est une joie inconstante liée à une issue douteuse, qui ne va donc jamais sans crainte.
    7: Confiance en un avenir désiré. Tiré des anciennes formes accentuées d'« espérer », le nom s'est partagé le terrain avec « espérance », qui garde la vertu théologale ; l'anglais hope ignore cette distinction.
  childExample: Mon chat a disparu, mais je garde espoir de le retrouver.
  example: Un faible appel sous les décombres rendit une lueur d'espoir aux sauveteurs.
  otherSenses:
    - { minLevel: 3, text: "Personne jeune qui promet de réussir brillamment dans son domaine." }
  plainEtymology: Vient du verbe « espérer ».
  etymology: Tiré d'espérer, d'après l'ancienne forme « j'espoir » ; le verbe vient du latin sperare.
  etymons: [{ dictId: latin, headword: sperare, meaning: espérer }]
  synonyms: [espérance, attente, confiance]
  family: [espérer, espérance, désespoir]
- headword: esprit
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce qui, dans ta tête, te sert à penser, à comprendre et à imaginer.
    2: Partie de nous qui pense, par opposition au corps.
    3: Ensemble des facultés intellectuelles et psychiques d'une personne.
    4: Principe de la pensée, conçu comme immatériel ; tournure particulière qu'il prend chez chacun.
    5: Principe pensant, plus intellectuel que l'« âme » et opposé au « cœur ». Par extension, sens profond d'un texte, que l'on distingue de sa lettre.
    6: Ensemble des états mentaux. La philosophie de l'esprit examine leur rapport au cerveau, entre le dualisme, qui les en distingue, et le physicalisme, qui les fait dépendre de la seule matière.
    7: Principe de la pensée, d'abord « souffle ». Le latin chrétien a chargé spiritus des valeurs du grec πνεῦμα ; l'âge classique y ajoute le brillant de la conversation.
  childExample: Une bonne idée vient de me traverser l'esprit.
  example: Elle a eu la présence d'esprit de couper le gaz avant de sortir.
  otherSenses:
    - { minLevel: 1, text: "Être invisible des contes et des croyances, comme un fantôme." }
    - { minLevel: 3, text: "Manière habituelle de penser et d'agir, comme dans « esprit d'équipe »." }
    - { minLevel: 3, text: "Vivacité et finesse qui font dire des choses drôles." }
  plainEtymology: Vient d'un mot latin qui veut dire « souffle ».
  etymology: Emprunté au latin spiritus, « souffle », de spirare, « souffler, respirer ».
  etymons: [{ dictId: latin, headword: spiritus, meaning: souffle }, { dictId: latin, headword: spirare, meaning: souffler }]
  synonyms: [pensée, intelligence, intellect]
  family: [spirituel, spiritualité, spiritisme]
- headword: essayer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Faire un effort pour réussir, sans savoir si on y arrivera, comme la première fois à vélo.
    2: Tenter de faire quelque chose sans être sûr de réussir.
    3: Faire des efforts en vue d'un résultat incertain.
    4: Entreprendre une action en admettant qu'elle puisse échouer, quitte à recommencer autrement.
    5: Chercher à faire ; avec un nom, mettre à l'épreuve. Plus neutre que « tenter », qui suggère un risque, et que « s'efforcer », qui souligne la peine.
    6: Agir en vue d'un résultat. En sémantique, le verbe est dit non implicatif, car « il a essayé d'ouvrir » ne dit pas si la porte s'est ouverte, contrairement à « il a réussi ».
    7: Tenter, d'abord éprouver la qualité d'une chose, comme le titre d'un métal. L'idée de pesée, héritée d'exagium, anime encore Montaigne, qui met son jugement à l'épreuve dans les Essais.
  childExample: Je ne sais pas si j'y arriverai, mais je vais essayer de nager sans bouée.
  example: Elle entra dans la cabine pour essayer la robe avant de l'acheter.
  otherSenses:
    - { minLevel: 1, text: "Mettre un vêtement ou utiliser un objet pour voir s'il convient." }
  plainEtymology: Vient d'un mot latin qui désignait l'action de peser.
  etymology: De la famille d'essai, issu du bas latin exagium, « pesée ».
  etymons: [{ dictId: latin, headword: exagium, meaning: pesée }]
  synonyms: [tenter, tâcher, chercher]
  family: [essai, essayage, essayiste, réessayer]
- headword: étage
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Partie d'une maison ou d'un immeuble où l'on monte par l'escalier ou l'ascenseur.
    2: Chaque niveau d'un bâtiment au-dessus du rez-de-chaussée.
    3: Espace compris entre deux planchers d'un édifice, au-dessus du rez-de-chaussée.
    4: Chacun des niveaux superposés d'une construction, comptés en France à partir de celui qui surmonte le rez-de-chaussée.
    5: Division horizontale d'un bâtiment, puis de tout ensemble superposé. À la différence de « niveau », le mot exclut d'ordinaire le rez-de-chaussée ; « de bas étage » signifie médiocre.
    6: Niveau dans une superposition. En biogéographie, tranche d'altitude définie par son climat et sa végétation, du collinéen au nival en passant par le montagnard, le subalpin et l'alpin.
    7: Niveau d'un édifice. L'ancien français estage désignait la demeure, le séjour, puis aussi le rang ; le même mot, repris sous sa forme latinisée, a donné « stage ».
  childExample: Nous prenons l'ascenseur pour monter au cinquième étage.
  example: Il loue une chambre sous les toits, au dernier étage de l'immeuble.
  otherSenses:
    - { minLevel: 2, text: "Chacune des parties superposées d'un gâteau, d'une fusée ou d'un meuble." }
  plainEtymology: Vient d'un ancien mot français qui voulait dire « demeure ».
  etymology: De l'ancien français estage, « demeure », rattaché à ester, du latin stare, « se tenir debout ».
  etymons: [{ dictId: latin, headword: stare, meaning: se tenir debout }]
  synonyms: [niveau, palier]
  family: [étagère, étager, étagement]
- headword: état
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Comment est une chose ou une personne, neuve ou abîmée, en forme ou malade.
    2: Manière d'être d'une personne ou d'une chose à un moment donné.
    3: Condition physique ou morale dans laquelle se trouve un être ou un objet.
    4: Manière d'être considérée dans ce qu'elle a de stable, par opposition à l'action et au changement.
    5: Manière d'être plus ou moins durable ; par extension, document qui la constate. Concerne la chose en elle-même, alors que « situation » la rapporte à ce qui l'entoure.
    6: Condition d'un système à un instant donné. En thermodynamique, il se décrit par des variables telles que pression, volume et température, indépendamment du chemin suivi pour l'atteindre.
    7: Manière d'être, du latin status, « posture ». Le mot a désigné la condition sociale, d'où le tiers état, puis, à l'aube des Temps modernes, la puissance publique dans sa permanence.
  childExample: Mon vieux vélo roule très bien, il est encore en bon état.
  example: Selon les médecins, l'état de santé du blessé s'améliore.
  otherSenses:
    - { minLevel: 2, text: "Avec une majuscule, pays organisé sous un gouvernement ; ensemble de ses pouvoirs publics." }
    - { minLevel: 2, text: "Forme solide, liquide ou gazeuse que prend la matière." }
    - { minLevel: 4, text: "Écrit qui constate une situation, comme dans « état des lieux »." }
  plainEtymology: Vient d'un mot latin qui veut dire « façon de se tenir ».
  etymology: Emprunté au latin status, « posture, situation », de stare, « se tenir debout ».
  etymons: [{ dictId: latin, headword: status, meaning: position }, { dictId: latin, headword: stare, meaning: se tenir debout }]
  synonyms: [condition, situation, disposition]
  family: [étatique, étatiser, statut]
- headword: été
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: ☀️
  levels:
    1: La saison où il fait chaud, celle des grandes vacances.
    2: Saison la plus chaude de l'année, entre le printemps et l'automne.
    3: Saison qui va, dans l'hémisphère Nord, du solstice de juin à l'équinoxe de septembre.
    4: Saison des longs jours et des moissons, associée à la lumière, au repos et à la plénitude.
    5: Saison chaude ; au figuré, pleine maturité de la vie. Plus précis que « belle saison », le mot nomme aussi des redoux d'automne, comme l'été indien ou celui de la Saint-Martin.
    6: Saison chaude, due à l'inclinaison de l'axe terrestre et non à la distance au Soleil. Les météorologues la comptent par mois entiers, de juin à août dans l'hémisphère Nord.
    7: Saison des chaleurs, dont le nom latin se rattache à une racine signifiant « brûler ». Féminin en latin, le mot s'est fixé au masculin, sur le modèle des autres saisons.
  childExample: En été, il fait chaud et nous allons nous baigner.
  example: Le solstice d'été marque le jour le plus long de l'année.
  plainEtymology: Vient du mot latin qui désignait la saison chaude.
  etymology: Du latin aestas, « été », apparenté à aestus, « grande chaleur ».
  etymons: [{ dictId: latin, headword: aestas, meaning: été }]
  family: [estival, estivant, estive]
- headword: éteindre
  partOfSpeech: verb
  minLevel: 1
  emoji: 🧯
  levels:
    1: Arrêter un feu ou une lumière, comme quand tu souffles sur une bougie.
    2: Faire cesser de brûler ou d'éclairer.
    3: Mettre fin à une combustion ou à l'émission d'une lumière.
    4: Faire disparaître une flamme, une clarté ou une ardeur, jusqu'à ce qu'il n'en reste rien.
    5: Faire cesser de brûler ; au figuré, mettre fin à une soif ou à une passion. Dit le résultat, quand « étouffer » indique le moyen, la privation d'air.
    6: Arrêter une combustion. En sécurité incendie, on y parvient en supprimant un côté du triangle du feu, c'est-à-dire le combustible, le comburant ou la chaleur.
    7: Faire cesser un feu. Le verbe a suivi l'éclairage de la flamme à l'électricité, puis gagné tout appareil ; l'antique image de la vie comme flamme en fait aussi un euphémisme de la mort.
  childExample: Les pompiers arrosent les flammes pour éteindre le feu.
  example: Pensez à éteindre la lumière en quittant le bureau.
  otherSenses:
    - { minLevel: 1, text: "Arrêter un appareil, comme la télévision." }
    - { minLevel: 3, text: "« S'éteindre », mourir doucement ou disparaître sans descendance." }
  plainEtymology: Vient d'un mot latin qui a aussi donné « extincteur ».
  etymology: Du latin exstinguere, « éteindre, faire disparaître », altéré en latin populaire.
  etymons: [{ dictId: latin, headword: exstinguere, meaning: éteindre }]
  synonyms: [étouffer, souffler]
  family: [éteignoir, extinction, extincteur]
- headword: étoile
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⭐
  levels:
    1: Petit point de lumière qui brille dans le ciel, la nuit.
    2: Énorme boule de gaz très chaud qui brille dans l'espace, comme le Soleil.
    3: Astre qui produit sa propre lumière, à la différence d'une planète.
    4: Astre lumineux par lui-même, repère des voyageurs et symbole de l'idéal ou de la destinée.
    5: Corps céleste qui rayonne ; au figuré, chance ou artiste célèbre. Plus précis qu'« astre », le mot s'étend pourtant dans l'usage à Vénus, l'étoile du berger, et aux météores.
    6: En astrophysique, sphère de plasma maintenue par sa gravité et alimentée par la fusion nucléaire ; sa masse initiale détermine sa fin, naine blanche, étoile à neutrons ou trou noir.
    7: Astre lumineux. L'astronomie ancienne opposait les étoiles fixes aux errantes, nos planètes ; la croyance en leur influence survit dans « naître sous une bonne étoile ».
  childExample: Cette nuit, j'ai vu une étoile filante et j'ai fait un vœu.
  example: Les marins trouvaient le nord grâce à l'étoile Polaire.
  otherSenses:
    - { minLevel: 1, text: "Dessin ou objet à plusieurs branches pointues." }
    - { minLevel: 2, text: "Artiste très célèbre ; danseur du plus haut rang." }
    - { minLevel: 2, text: "Marque qui indique la qualité d'un hôtel ou d'un restaurant." }
  plainEtymology: Vient du latin « stella », que l'on retrouve dans « constellation ».
  etymology: Du latin stella, de même sens, par l'ancien français esteile, estoile.
  etymons: [{ dictId: latin, headword: stella, meaning: étoile }]
  synonyms: [astre]
  family: [étoilé, stellaire, constellation]
- headword: étonner
  partOfSpeech: verb
  minLevel: 1
  emoji: 😮
  levels:
    1: Faire ouvrir de grands yeux à quelqu'un avec une chose qu'il n'attendait pas.
    2: Surprendre par quelque chose d'inattendu ou d'extraordinaire.
    3: Causer de la surprise par un caractère singulier ou imprévu.
    4: Frapper l'esprit en déjouant ses attentes, au point d'éveiller l'admiration ou le doute.
    5: Frapper par l'insolite. « Surprendre » tient à la soudaineté, alors qu'une chose connue de longue date peut encore étonner ; « stupéfier » marque un degré supérieur.
    6: Déconcerter en révélant une ignorance. En philosophie, s'étonner est pour Platon et Aristote le commencement de la recherche, le moment où l'évidence devient un problème.
    7: Causer de la surprise, jadis ébranler comme un coup de tonnerre. Encore très fort au XVIIe siècle, le sens s'est usé ; les lapidaires disent toujours étonné un diamant fêlé.
  childExample: Ce tour de magie va étonner tes amis, ils resteront bouche bée.
  example: Il n'a rien révisé, il ne faut donc pas s'étonner de son échec.
  plainEtymology: Vient d'un mot latin qui veut dire « frapper du tonnerre ».
  etymology: D'une forme populaire refaite sur le latin attonare, « frapper de la foudre », de tonare, « tonner ».
  etymons: [{ dictId: latin, headword: attonare, meaning: frapper de la foudre }, { dictId: latin, headword: tonare, meaning: tonner }]
  synonyms: [surprendre, stupéfier, ébahir]
  childSynonyms: [surprendre]
  family: [étonnant, étonnement, étonnamment]
- headword: étrange
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui n'est pas comme d'habitude et surprend, comme un bruit inconnu dans la nuit.
    2: Qui étonne parce qu'on a du mal à l'expliquer.
    3: Qui s'écarte de l'ordinaire et provoque la surprise ou la perplexité.
    4: Qui déroute par son caractère inhabituel, avec une nuance de mystère ou de léger malaise.
    5: Qui échappe au familier. Évoque une énigme, là où « bizarre » signale une irrégularité parfois comique et « insolite » une simple rupture des habitudes.
    6: Insolite et troublant. En théorie littéraire, Todorov nomme ainsi le genre où des faits d'allure surnaturelle reçoivent une explication rationnelle, par opposition au merveilleux et à l'hésitation fantastique.
    7: Hors du commun, d'abord « venu d'un autre pays ». L'adjectif a cédé ce sens à son dérivé « étranger » ; dans la langue classique, il valait encore « terrible, scandaleux ».
  childExample: Un bruit étrange sort du grenier, personne ne sait ce que c'est.
  example: Aussi étrange que cela paraisse, ces deux voisins ne s'étaient jamais croisés.
  plainEtymology: Vient d'un mot latin qui veut dire « du dehors ».
  etymology: Du latin extraneus, « extérieur, étranger », dérivé de extra, « dehors ».
  etymons: [{ dictId: latin, headword: extraneus, meaning: du dehors }, { dictId: latin, headword: extra, meaning: dehors }]
  synonyms: [bizarre, curieux, singulier, insolite]
  childSynonyms: [bizarre, curieux]
  family: [étranger, étrangeté, étrangement]
- headword: étranger
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Personne qui est d'un autre pays, comme un touriste japonais à Paris.
    2: Personne qui n'a pas la nationalité du pays où elle se trouve.
    3: Personne qui appartient à une autre nation ou à un autre groupe.
    4: Celui qu'une communauté ne compte pas parmi les siens, et qui suscite tantôt l'hospitalité, tantôt la méfiance.
    5: Ressortissant d'un autre pays ; par extension, personne extérieure à un cercle. Il se définit par la nationalité, l'« immigré » par le fait d'être venu s'établir, même une fois naturalisé.
    6: En droit français, personne qui n'a pas la nationalité française, qu'elle en possède une autre ou soit apatride ; son entrée et son séjour obéissent à un code particulier.
    7: Celui qui vient du dehors, notion toute relative au groupe qui la prononce. Georg Simmel y voit une forme sociale unissant proximité et distance, celle du nouveau venu qui reste.
  childExample: Ce touriste est un étranger, il vient d'un pays lointain.
  example: Un étranger peut demander la nationalité française après plusieurs années de résidence.
  otherSenses:
    - { minLevel: 1, text: "Tous les pays autres que le sien." }
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est d'un autre pays." }
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui n'est pas connu de quelqu'un, ou qui n'a pas de rapport avec une affaire." }
  plainEtymology: Vient du mot « étrange », qui voulait dire « venu d'ailleurs ».
  etymology: Dérivé d'étrange, du latin extraneus, « du dehors ».
  etymons: [{ dictId: latin, headword: extraneus, meaning: du dehors }]
  family: [étrange, étrangeté, étrangement]
  forms: [étrangère]
- headword: être
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Verbe qui sert à décrire quelqu'un ou quelque chose, comme dans « je suis content ».
    2: Verbe qui relie une personne ou une chose à sa qualité, à son état ou à son métier.
    3: Avoir telle qualité ou telle identité ; verbe d'état qui unit le sujet à son attribut.
    4: Posséder réellement un caractère, par opposition à paraître ; sans attribut, avoir une réalité.
    5: Verbe qui attribue une propriété à un sujet. Employé seul, il affirme la réalité avec plus de solennité qu'« exister » et s'oppose à « devenir » par l'idée de permanence.
    6: Copule reliant sujet et prédicat. La logique moderne y distingue l'identité, l'appartenance à une classe, l'inclusion et l'existence, que la langue exprime par un seul mot.
    7: Verbe de l'attribution et de l'existence, dont la conjugaison mêle les radicaux latins de esse, fui et stare. Benveniste a soutenu que ses emplois en grec avaient favorisé la naissance de l'ontologie.
  childExample: Tu as couru longtemps, tu dois être fatigué.
  example: Il faut être majeur pour voter aux élections.
  otherSenses:
    - { minLevel: 1, text: "Se trouver quelque part." }
    - { minLevel: 1, text: "« Être à quelqu'un », lui appartenir." }
    - { minLevel: 2, text: "Auxiliaire qui sert à former le passif et les temps composés de certains verbes." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Tout ce qui vit ; en particulier, une personne." }
  plainEtymology: Vient du verbe latin « esse », qui avait le même sens.
  etymology: D'une forme populaire du latin esse ; les participes étant et été viennent de stare, « se tenir debout ».
  etymons: [{ dictId: latin, headword: esse, meaning: être }, { dictId: latin, headword: stare, meaning: se tenir debout }]
  family: [bien-être, peut-être, essence]
- headword: étude
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 📚
  levels:
    1: Travail que l'on fait pour apprendre, en lisant ou en observant bien.
    2: Travail qui sert à apprendre ou à comprendre quelque chose.
    3: Application méthodique de l'esprit à un sujet que l'on veut connaître.
    4: Effort intellectuel suivi, qui demande du temps et du calme, pour acquérir ou approfondir un savoir.
    5: Travail d'apprentissage ou d'analyse ; par métonymie, ouvrage qui en résulte. Elle peut porter sur un savoir établi, alors que la « recherche » vise du nouveau.
    6: Travail mené pour maîtriser un objet. Aux beaux-arts, dessin préparatoire ; en musique, pièce centrée sur une difficulté technique, que Chopin et Liszt ont portée au concert.
    7: Application à connaître. Le latin studium disait d'abord l'ardeur et le goût ; le français a retenu l'activité savante, puis son lieu, évolution parallèle à celle de l'italien studio.
  childExample: L'astronomie est l'étude des étoiles et des planètes.
  example: Avant de lancer son produit, la société a commandé une étude de marché.
  otherSenses:
    - { minLevel: 1, text: "Moment après la classe où les élèves font leurs devoirs à l'école." }
    - { minLevel: 2, text: "Au pluriel, années passées à apprendre à l'école ou à l'université." }
    - { minLevel: 3, text: "Ouvrage qui présente les résultats d'une recherche." }
    - { minLevel: 4, text: "Bureau et charge d'un notaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « ardeur, soin ».
  etymology: Du latin studium, « zèle, application », de studere, « s'appliquer à ».
  etymons: [{ dictId: latin, headword: studium, meaning: zèle }, { dictId: latin, headword: studere, meaning: s'appliquer à }]
  synonyms: [analyse, examen, apprentissage]
  family: [étudier, étudiant, studieux]
- headword: étudiant
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧑‍🎓
  levels:
    1: Grand élève qui a fini le lycée et continue d'apprendre à l'université.
    2: Personne qui suit des cours à l'université ou dans une grande école.
    3: Personne inscrite dans un établissement d'enseignement supérieur.
    4: Celui qui poursuit une formation supérieure, dans un temps de transition entre l'adolescence et la vie professionnelle.
    5: Personne engagée dans un cursus supérieur. Le mot suppose plus d'autonomie qu'« élève », qui renvoie à un maître et reste d'usage dans les grandes écoles.
    6: Usager de l'enseignement supérieur. En sociologie, Les Héritiers de Bourdieu et Passeron contestent l'unité de cette condition en montrant le poids de l'origine sociale sur la réussite.
    7: Celui qui fréquente l'université. Ce participe substantivé a évincé « écolier », qui désignait au Moyen Âge les membres des facultés et s'est replié sur l'école primaire.
  childExample: Mon grand frère est étudiant en médecine à l'université.
  example: Inscrit en licence, il obtient une réduction grâce à sa carte d'étudiant.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui concerne les élèves de l'enseignement supérieur." }
  plainEtymology: Vient du verbe « étudier ».
  etymology: Participe présent substantivé d'étudier, qui remonte au latin studium, « application ».
  etymons: [{ dictId: latin, headword: studium, meaning: zèle }]
  synonyms: [élève]
  family: [étude, étudier, estudiantin]
  forms: [étudiante]
- headword: étudier
  partOfSpeech: verb
  minLevel: 1
  emoji: 📖
  levels:
    1: Travailler pour apprendre, par exemple en lisant sa leçon.
    2: Chercher à connaître ou à comprendre quelque chose en y travaillant.
    3: Appliquer son esprit à acquérir un savoir ou à analyser un sujet.
    4: Consacrer à une matière une attention méthodique et prolongée, pour la comprendre en profondeur.
    5: Travailler à connaître ; par extension, examiner un projet. Dit l'effort, quand « apprendre » dit l'acquisition, si bien qu'on peut faire l'un sans l'autre.
    6: Analyser avec méthode. En mathématiques, étudier une fonction consiste à déterminer son ensemble de définition, ses limites et ses variations avant d'en tracer la courbe.
    7: S'appliquer à connaître. Le sens ancien de « mettre son soin à » survit dans « s'étudier à plaire » et dans le participe « étudié », dit de ce qui manque de naturel.
  childExample: En sciences, nous allons étudier la vie des fourmis.
  example: Elle est partie étudier le droit à l'université de Montréal.
  otherSenses:
    - { minLevel: 2, text: "Examiner avec soin un projet avant de décider." }
  plainEtymology: Vient d'un mot latin qui veut dire « ardeur, soin ».
  etymology: De l'ancien français estudier, formé sur estudie, « étude », du latin studium.
  etymons: [{ dictId: latin, headword: studium, meaning: zèle }]
  synonyms: [apprendre, analyser, examiner]
  family: [étude, étudiant, studieux]
- headword: éviter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Passer à côté d'une chose pour ne pas la toucher, comme une flaque.
    2: Faire en sorte de ne pas heurter, rencontrer ou subir quelque chose.
    3: Se soustraire à un obstacle, à un danger ou à une rencontre.
    4: Échapper, par prudence ou par adresse, à ce que l'on prévoit de fâcheux.
    5: Se tenir à l'écart d'un choc ou, au figuré, d'un désagrément. Suppose l'anticipation, alors qu'« esquiver » dit un geste de dernier moment et « fuir » un éloignement.
    6: Se soustraire à une situation. En psychologie clinique, éviter ce qu'on redoute soulage sur le moment mais entretient la phobie, d'où les thérapies par exposition progressive.
    7: Se dérober à un mal. Le tour « éviter quelque chose à quelqu'un », longtemps condamné par les puristes au profit d'« épargner », a étendu le verbe à la protection d'autrui.
  childExample: Le cycliste fait un écart pour éviter la flaque.
  example: Nous partirons à l'aube afin d'éviter les embouteillages.
  otherSenses:
    - { minLevel: 2, text: "Se retenir de faire quelque chose." }
    - { minLevel: 3, text: "Épargner une peine à quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « fuir, échapper à ».
  etymology: Emprunté au latin evitare, de vitare, « se garder de ».
  etymons: [{ dictId: latin, headword: evitare, meaning: éviter }, { dictId: latin, headword: vitare, meaning: se garder de }]
  synonyms: [esquiver, contourner, fuir]
  family: [inévitable, évitable, évitement]
- headword: exact
  partOfSpeech: adjective
  minLevel: 2
  emoji: 🎯
  levels:
    1: Tout à fait juste, comme un calcul sans aucune erreur.
    2: Qui est juste et correspond tout à fait à la vérité.
    3: Rigoureusement conforme à la réalité, à un modèle ou à une règle.
    4: Qui exclut l'erreur comme l'approximation et peut soutenir une vérification.
    5: Conforme en tout point à ce qui est ; d'une personne, ponctuel. Un renseignement « précis » est détaillé, mais peut être faux, ce qu'un renseignement exact ne saurait être.
    6: Sans écart avec le vrai. En mathématiques, la valeur exacte, comme un tiers, s'oppose à la valeur approchée qu'en donne une écriture décimale arrondie.
    7: Conforme à la vérité, proprement « mené à terme, bien pesé ». D'abord dit des personnes scrupuleuses, l'adjectif s'est étendu à leurs travaux, puis aux sciences fondées sur le calcul.
  childExample: Ne me dis pas « à peu près vingt », je veux le nombre exact de billes.
  example: Une estimation ne suffit pas, il me faut le montant exact, au centime près.
  otherSenses:
    - { minLevel: 3, text: "Qui arrive à l'heure fixée." }
  plainEtymology: Vient d'un mot latin qui veut dire « achevé, fait jusqu'au bout ».
  etymology: Emprunté au latin exactus, « précis », participe de exigere, « mener à terme, peser ».
  etymons: [{ dictId: latin, headword: exactus, meaning: précis }, { dictId: latin, headword: exigere, meaning: mener à terme }]
  synonyms: [juste, correct, précis, vrai]
  family: [exactement, exactitude, inexact]
  forms: [exacte]
- headword: examen
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 📝
  levels:
    1: Exercices et questions qui servent à vérifier ce qu'un élève a appris.
    2: Série d'épreuves qu'il faut réussir pour obtenir un diplôme.
    3: Épreuve destinée à évaluer les connaissances ou les aptitudes d'un candidat.
    4: Contrôle officiel des acquis, qui sanctionne une formation et fait souvent figure de rite de passage.
    5: Épreuve d'évaluation ; plus largement, observation attentive. Tous ceux qui atteignent le niveau requis y sont reçus, tandis que le « concours » classe pour un nombre limité de places.
    6: Épreuve certifiant un niveau. La docimologie, fondée par Henri Piéron, en étudie la fiabilité et a mis en évidence de forts écarts de notation entre correcteurs.
    7: Épreuve ou étude attentive. Le mot latin nommait l'aiguille de la balance, ainsi que l'essaim ; l'image de la pesée relie l'évaluation scolaire à l'examen de conscience et au libre examen.
  childExample: Ma sœur révise tous les soirs pour réussir son examen et avoir son diplôme.
  example: Il a échoué deux fois à l'examen du permis de conduire.
  otherSenses:
    - { minLevel: 2, text: "Observation ou analyse faite par un médecin." }
    - { minLevel: 3, text: "Action de considérer une chose avec attention pour en juger." }
  plainEtymology: Vient d'un mot latin qui désignait l'aiguille d'une balance.
  etymology: Emprunté au latin examen, « languette de balance », d'où « pesée, contrôle ».
  etymons: [{ dictId: latin, headword: examen, meaning: aiguille de balance }]
  synonyms: [épreuve, test, contrôle]
  family: [examiner, examinateur, réexamen]
- headword: examiner
  partOfSpeech: verb
  minLevel: 2
  emoji: 🔍
  levels:
    1: Regarder de très près, comme un insecte avec une loupe.
    2: Regarder ou étudier avec beaucoup d'attention.
    3: Observer en détail pour connaître, vérifier ou juger.
    4: Considérer une chose sous tous ses aspects, sans hâte, avant de se prononcer.
    5: Soumettre un objet au regard ou une question à la réflexion. Tend vers un jugement, là où « observer » constate et où « scruter » cherche ce qui se cache.
    6: Observer avec méthode. En médecine clinique, c'est rechercher les signes d'une maladie par l'inspection, la palpation, la percussion et l'auscultation, après l'interrogatoire du patient.
    7: Considérer attentivement, proprement « peser ». Le verbe partage avec « penser », issu de pensare, la métaphore latine qui fait du jugement une balance.
  childExample: Le docteur prend sa petite lampe pour examiner ma gorge.
  example: La commission doit examiner chaque dossier en détail avant de trancher.
  plainEtymology: Vient d'un mot latin qui veut dire « peser ».
  etymology: Emprunté au latin examinare, « peser avec soin », de examen, « languette de balance ».
  etymons: [{ dictId: latin, headword: examinare, meaning: peser }]
  synonyms: [observer, inspecter, étudier, scruter]
  family: [examen, examinateur, réexaminer]
- headword: excellent
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Vraiment très bon, comme un gâteau dont tout le monde redemande.
    2: Qui est parmi les meilleurs, d'une très grande qualité.
    3: Qui atteint un très haut degré de qualité dans son genre.
    4: Qui se distingue nettement par sa valeur et mérite un éloge sans réserve.
    5: Très bon en son genre ; d'une personne, plein de bonté. Marque une supériorité, sans affirmer comme « parfait » l'absence de tout défaut.
    6: Bon au plus haut point. En sémantique, c'est un adjectif intrinsèquement superlatif, qui se combine avec « absolument » mais mal avec « très », à l'inverse de « bon ».
    7: De qualité supérieure, proprement « qui dépasse en hauteur ». Comme « éminent », il convertit l'élévation en mérite ; l'idée de rang subsiste dans le titre d'Excellence.
  childExample: Vingt sur vingt, c'est un excellent résultat !
  example: Tout était parfait, et nous gardons un excellent souvenir de ce séjour.
  plainEtymology: Vient d'un mot latin qui veut dire « qui dépasse les autres ».
  etymology: Emprunté au latin excellens, participe présent de excellere, « s'élever au-dessus, surpasser ».
  etymons: [{ dictId: latin, headword: excellens, meaning: éminent }, { dictId: latin, headword: excellere, meaning: surpasser }]
  synonyms: [remarquable, admirable, parfait]
  family: [excellence, exceller, excellemment]
  forms: [excellente]
- headword: excuse
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu dis pour expliquer un retard ou une bêtise et ne pas être grondé.
    2: Raison que l'on donne pour se défendre ou se faire pardonner.
    3: Motif invoqué pour atténuer une faute ou se dispenser d'une obligation.
    4: Raison, sincère ou de circonstance, avancée pour détourner un reproche.
    5: Motif qui allège un tort ; au pluriel, expression du regret. Elle admet la faute, que la « justification » conteste, et peut être vraie, contrairement au « prétexte ».
    6: Circonstance qui atténue la responsabilité. En droit pénal français, l'excuse de minorité réduit la peine encourue en raison de l'âge, sans effacer l'infraction.
    7: Raison qui met hors de cause, devenue aussi formule de regret. Le philosophe Austin voyait dans son étude un moyen de comprendre l'action, à partir des façons dont elle échoue.
  childExample: Le bus était en panne, j'ai une bonne excuse pour mon retard.
  example: La fatigue n'est pas une excuse pour parler aussi grossièrement.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, paroles que l'on dit pour demander pardon." }
  plainEtymology: Vient du verbe « excuser ».
  etymology: Tiré d'excuser, du latin excusare, « mettre hors de cause ».
  etymons: [{ dictId: latin, headword: excusare, meaning: mettre hors de cause }]
  synonyms: [justification, prétexte, raison]
  childSynonyms: [raison]
  family: [excuser, excusable, inexcusable]
- headword: excuser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne pas en vouloir à quelqu'un, par exemple s'il t'a bousculé sans le faire exprès.
    2: Pardonner une petite faute à quelqu'un.
    3: Ne pas tenir rigueur d'une faute, en admettant les raisons qui l'atténuent.
    4: Juger avec indulgence une conduite que les circonstances rendent compréhensible, sans pour autant l'approuver.
    5: Décharger d'un reproche ; par extension, dispenser d'une présence. On excuse en trouvant des raisons, tandis qu'on peut « pardonner » une faute que rien n'atténue.
    6: Tenir quitte d'un tort. En pragmatique, s'excuser relève de ce que Goffman nomme l'échange réparateur, rituel par lequel offenseur et offensé sauvent tous deux la face.
    7: Mettre hors de cause, à l'inverse d'« accuser », formé sur le même mot causa, « procès ». Le pronominal est passé de « se justifier » à « exprimer ses regrets ».
  childExample: Tu as bousculé ta sœur, va t'excuser auprès d'elle.
  example: Je vous prie de bien vouloir excuser mon retard.
  otherSenses:
    - { minLevel: 1, text: "« S'excuser », demander pardon." }
    - { minLevel: 3, text: "Servir de justification à une faute." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre hors de cause ».
  etymology: Emprunté au latin excusare, formé de ex, « hors de », et causa, « cause, procès ».
  etymons: [{ dictId: latin, headword: excusare, meaning: mettre hors de cause }, { dictId: latin, headword: causa, meaning: cause }]
  synonyms: [pardonner, absoudre, disculper]
  childSynonyms: [pardonner]
  family: [excuse, excusable, inexcusable]
- headword: exemple
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Chose que l'on cite pour faire comprendre, comme la pomme pour expliquer le mot « fruit ».
    2: Cas précis qui aide à comprendre une règle ou une idée.
    3: Fait particulier cité pour illustrer ou appuyer une affirmation générale.
    4: Cas concret qui éclaire un argument et le rend persuasif, sans suffire à le démontrer.
    5: Cas qui illustre une généralité, ou conduite proposée à l'imitation. Il est choisi pour sa clarté, alors que l'« échantillon » l'est pour sa représentativité.
    6: Cas particulier servant d'argument. Dans la Rhétorique d'Aristote, il est l'équivalent oratoire de l'induction, comme l'enthymème est celui du syllogisme.
    7: Cas qui vaut pour d'autres, proprement objet prélevé sur un lot. L'exemplum des prédicateurs médiévaux, bref récit édifiant, réunissait ses deux fonctions, faire comprendre et faire imiter.
  childExample: J'aime les fruits rouges, par exemple les fraises.
  example: Chaque argument doit être illustré par un exemple concret.
  otherSenses:
    - { minLevel: 1, text: "Personne ou conduite que l'on peut imiter." }
    - { minLevel: 3, text: "Punition destinée à servir d'avertissement aux autres." }
  plainEtymology: Vient d'un mot latin qui veut dire « modèle ».
  etymology: Du latin exemplum, « échantillon, modèle », rattaché à eximere, « retirer, mettre à part ».
  etymons: [{ dictId: latin, headword: exemplum, meaning: modèle }]
  synonyms: [illustration, cas, modèle]
  family: [exemplaire, exemplarité, contre-exemple]
- headword: exister
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Être là pour de vrai, comme les chevaux, et pas seulement dans les histoires, comme les licornes.
    2: Faire partie du monde réel.
    3: Avoir une réalité, se trouver effectivement quelque part.
    4: Être dans les faits et non seulement en pensée ; pour une personne, être en vie.
    5: Avoir une réalité ; au figuré, compter pour quelqu'un. Opposé à « vivre », il se réduit souvent au simple fait d'être là, sans plénitude.
    6: Avoir une réalité. En logique, dire qu'une chose existe revient à affirmer qu'au moins un objet satisfait une propriété, ce qu'exprime un quantificateur plutôt qu'un prédicat.
    7: Être réellement, du latin exsistere, « surgir ». La scolastique oppose ce fait à l'essence ; les philosophies de l'existence réservent le verbe à l'homme, toujours projeté hors de lui-même.
  childExample: Les dragons ne peuvent exister que dans les contes.
  example: L'Union soviétique a cessé d'exister en 1991.
  otherSenses:
    - { minLevel: 3, text: "Avoir de l'importance pour quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « sortir, se montrer ».
  etymology: Emprunté au latin exsistere, « sortir de, se manifester », de ex et sistere, « se placer ».
  etymons: [{ dictId: latin, headword: exsistere, meaning: se manifester }]
  synonyms: [être, vivre, subsister]
  family: [existence, inexistant, coexister, existentiel]
- headword: expérience
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🧪
  levels:
    1: Essai que l'on fait pour voir ce qui se passe, comme mettre un glaçon au soleil.
    2: Essai réalisé pour étudier quelque chose ou vérifier une idée.
    3: Opération qui consiste à provoquer un phénomène afin de l'étudier.
    4: Épreuve organisée pour confronter une hypothèse aux faits, dans des conditions que l'on peut reproduire.
    5: Épreuve des faits, provoquée au laboratoire ou traversée dans la vie. À la différence de l'« observation », elle suppose en science que le chercheur intervienne sur le phénomène.
    6: Mise à l'épreuve d'une hypothèse. Claude Bernard la conçoit comme une observation provoquée ; on y fait varier un seul facteur, en comparant les résultats à ceux d'un témoin.
    7: Épreuve du réel, de la même racine que « péril ». Le mot réunit le vécu et l'essai scientifique, que l'anglais sépare en experience et experiment ; l'empirisme y fonde toute connaissance.
  childExample: En sciences, nous faisons une expérience pour savoir quels objets flottent.
  example: Répétée dans trois laboratoires, l'expérience a confirmé l'hypothèse.
  otherSenses:
    - { minLevel: 2, text: "Savoir que l'on acquiert avec le temps et la pratique." }
    - { minLevel: 2, text: "Événement que l'on vit et qui apprend quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « essai ».
  etymology: Emprunté au latin experientia, « essai, pratique », de experiri, « faire l'essai de ».
  etymons: [{ dictId: latin, headword: experientia, meaning: essai }, { dictId: latin, headword: experiri, meaning: éprouver }]
  synonyms: [essai, test, expérimentation]
  family: [expérimenter, expérimental, expert, inexpérience]
- headword: expliquer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Aider quelqu'un à comprendre, comme quand tu dis à un ami les règles d'un jeu.
    2: Faire comprendre quelque chose en donnant des détails.
    3: Rendre clair ce qui est obscur, en en exposant le sens ou les causes.
    4: Rendre intelligible un fait ou un texte en le décomposant, ce qui ne revient pas à l'approuver.
    5: Faire comprendre par un développement ; d'une chose, être la cause. Rend raison d'un fait, quand « justifier » le légitime et qu'« interpréter » lui prête un sens.
    6: Rendre raison d'un phénomène en le rattachant à des lois. En épistémologie, Dilthey réserve cette démarche aux sciences de la nature, celles de l'esprit ayant à comprendre.
    7: Rendre clair, littéralement « déplier », comme on déroulait un volume. L'image du pli ordonne toute une famille, où « compliquer » plie ensemble et où « impliquer » enveloppe.
  childExample: Je n'ai pas compris, peux-tu m'expliquer la règle du jeu ?
  example: La gravitation permet d'expliquer le phénomène des marées.
  otherSenses:
    - { minLevel: 2, text: "Être la cause ou la raison de quelque chose." }
    - { minLevel: 3, text: "« S'expliquer », justifier sa conduite ou discuter pour régler un désaccord." }
  plainEtymology: Vient d'un mot latin qui veut dire « déplier ».
  etymology: Emprunté au latin explicare, « déployer, dérouler », de plicare, « plier ».
  etymons: [{ dictId: latin, headword: explicare, meaning: déployer }, { dictId: latin, headword: plicare, meaning: plier }]
  synonyms: [éclaircir, exposer, clarifier]
  childSynonyms: [montrer]
  family: [explication, explicatif, inexplicable, explicite]
- headword: exploser
  partOfSpeech: verb
  minLevel: 1
  emoji: 💥
  levels:
    1: Éclater d'un coup avec un grand bruit, comme un pétard.
    2: Éclater violemment en projetant des morceaux.
    3: Se rompre brutalement sous l'effet d'une pression ou d'une réaction très rapide.
    4: Libérer en un instant une énergie accumulée, avec un fracas et des effets destructeurs.
    5: Éclater avec violence ; au figuré, laisser jaillir sa colère ou croître brusquement. Suppose un souffle, alors qu'« éclater » convient à la simple rupture d'une enveloppe.
    6: Libérer soudain des gaz sous pression. En pyrotechnie, une substance explose par déflagration si le front de réaction est subsonique, par détonation s'il est supersonique.
    7: Éclater avec fracas. Tiré tardivement d'« explosion », le verbe remonte au vocabulaire du théâtre romain, où explodere signifiait chasser un acteur en battant des mains ; il est parent d'« applaudir ».
  childExample: Bouche-toi les oreilles, le pétard va exploser !
  example: Les démineurs ont fait exploser l'obus découvert sur la plage.
  otherSenses:
    - { minLevel: 2, text: "Montrer tout à coup sa colère ou sa joie." }
    - { minLevel: 3, text: "Augmenter brusquement et très fortement." }
  plainEtymology: Vient d'un mot latin qui veut dire « chasser en tapant des mains ».
  etymology: Tiré d'explosion, qui remonte au latin explodere, « chasser en battant des mains », de plaudere, « applaudir ».
  etymons: [{ dictId: latin, headword: explodere, meaning: huer }, { dictId: latin, headword: plaudere, meaning: applaudir }]
  synonyms: [éclater, sauter, détoner]
  family: [explosion, explosif]
- headword: fabriquer
  partOfSpeech: verb
  minLevel: 1
  emoji: 🛠️
  levels:
    1: Faire un objet avec ses mains ou des machines, comme un bateau en carton.
    2: Faire un objet en transformant ou en assemblant des matériaux.
    3: Produire un objet à partir de matières premières, de façon artisanale ou industrielle.
    4: Réaliser un produit selon un procédé réglé, que l'on peut répéter à l'identique.
    5: Produire par un travail technique ; au figuré, monter de toutes pièces une preuve ou une vedette. S'oppose à « créer », qui suppose l'originalité.
    6: Transformer une matière en produit. En génie mécanique, on fabrique une pièce par enlèvement de matière, par déformation, par moulage ou, avec l'impression en trois dimensions, par ajout de couches.
    7: Produire un objet. Doublet savant de « forger », le verbe renvoie au faber, l'artisan des matières dures ; Bergson voit dans cette aptitude le propre de l'intelligence humaine, celle de l'Homo faber.
  childExample: Avec du papier, deux baguettes et de la ficelle, on peut fabriquer un cerf-volant.
  example: Cette usine peut fabriquer mille vélos par jour.
  otherSenses:
    - { register: familiar, minLevel: 2, text: "Faire, être occupé à quelque chose." }
    - { minLevel: 3, text: "Inventer de toutes pièces pour tromper." }
  plainEtymology: Vient d'un mot latin formé sur celui qui veut dire « artisan ».
  etymology: Emprunté au latin fabricare, « façonner », qui remonte à faber, « artisan ».
  etymons: [{ dictId: latin, headword: fabricare, meaning: façonner }, { dictId: latin, headword: faber, meaning: artisan }]
  synonyms: [produire, confectionner, construire]
  childSynonyms: [faire, construire]
  family: [fabrication, fabrique, fabricant, préfabriqué]
- headword: face
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Le devant de la tête, avec les yeux, le nez et la bouche.
    2: Partie avant de la tête d'une personne ou d'un animal.
    3: Partie antérieure de la tête, du front au menton.
    4: Le visage en tant qu'il s'expose au regard, à l'affront ou à la confrontation.
    5: Devant de la tête ; par extension, côté qu'une chose présente. Anatomique ou solennel, le mot cède dans l'usage courant à « visage », qui évoque davantage l'expression.
    6: Visage offert à autrui. Dans la sociologie de Goffman, valeur sociale que chacun revendique au cours d'une interaction et que les règles de politesse servent à ménager.
    7: Visage, sens que « figure » a fait reculer mais que gardent la Bible et de nombreuses locutions. « Perdre la face » est un calque du chinois, entré en français au XIXe siècle.
  childExample: Sur cette photo, on me voit de face, et sur l'autre, de profil.
  example: Il refusa d'admettre son erreur, de peur de perdre la face.
  otherSenses:
    - { minLevel: 1, text: "Chacun des côtés plats d'un objet, comme un dé." }
    - { minLevel: 1, text: "« En face », juste devant, de l'autre côté." }
    - { minLevel: 2, text: "Côté d'une pièce de monnaie qui porte une figure, opposé à pile." }
    - { minLevel: 3, text: "« Faire face », affronter une difficulté." }
  plainEtymology: Vient d'un mot latin qui veut dire « aspect, visage ».
  etymology: D'une forme tardive du latin facies, « aspect, visage ».
  etymons: [{ dictId: latin, headword: facies, meaning: aspect }]
  synonyms: [visage, figure]
  family: [façade, facette, facial, surface]
- headword: facile
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Que l'on réussit sans effort, comme un puzzle de quatre pièces.
    2: Qui se fait ou se comprend sans peine.
    3: Dont la réalisation ne présente aucune difficulté.
    4: Qui demande peu d'effort, parfois si peu que le résultat semble sans mérite.
    5: Qui ne coûte pas de peine ; péjorativement, sans recherche. S'oppose à « difficile » comme « simple » à « complexe », l'un jugeant l'effort, l'autre la structure.
    6: Qui exige peu de ressources. En théorie de la complexité, se dit couramment d'un problème qu'un algorithme résout en un temps polynomial par rapport à la taille des données.
    7: Aisé, littéralement « faisable ». La langue classique louait un style facile, où le travail ne se sent pas ; l'épithète, appliquée à l'art, est devenue surtout un reproche.
  childExample: Un plus un, c'est un calcul très facile !
  example: Garder son calme est plus facile à dire qu'à faire.
  otherSenses:
    - { minLevel: 2, text: "Qui a bon caractère, avec qui l'on s'entend sans peine." }
  plainEtymology: Vient d'un mot latin qui veut dire « que l'on peut faire ».
  etymology: Emprunté au latin facilis, dérivé de facere, « faire ».
  etymons: [{ dictId: latin, headword: facilis, meaning: aisé à faire }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [simple, aisé, enfantin]
  family: [facilement, facilité, faciliter, difficile]
- headword: façon
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Comment on s'y prend pour faire une chose, par exemple pour nouer ses lacets.
    2: Manière de faire quelque chose ou de se conduire.
    3: Manière particulière dont une action est accomplie.
    4: Tour personnel que l'on donne à ses actes ou à ses paroles, et qui révèle un caractère.
    5: Manière d'agir ; au pluriel, comportement ou politesses affectées. Plus spontanée que la « méthode », qui est raisonnée, elle tient à l'habitude de chacun.
    6: Manière de travailler une matière, et ce travail même. Dans l'industrie, le travail à façon porte sur des fournitures appartenant au client ; en agriculture, chaque labour est une façon.
    7: Manière, d'abord action de faire. Doublet populaire de « faction », le mot est passé de l'ouvrage à son style ; le sens premier demeure dans « malfaçon » et « contrefaçon ».
  childExample: Le pingouin a une drôle de façon de marcher.
  example: Inutile de courir, de toute façon le train est déjà parti.
  otherSenses:
    - { minLevel: 3, text: "Au pluriel, comportement de quelqu'un ; politesses exagérées." }
    - { minLevel: 4, text: "Travail de l'artisan qui met en forme une matière." }
  plainEtymology: Vient d'un mot latin qui veut dire « action de faire ».
  etymology: Du latin factio, « pouvoir ou manière de faire », dérivé de facere.
  etymons: [{ dictId: latin, headword: factio, meaning: manière de faire }, { dictId: latin, headword: facere, meaning: faire }]
  synonyms: [manière, méthode, mode]
  family: [façonner, contrefaçon, malfaçon]
- headword: faible
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui a peu de force, comme un malade qui n'arrive pas à se lever.
    2: Qui manque de force ou d'énergie.
    3: Qui manque de vigueur physique, de résistance ou de fermeté.
    4: Dépourvu de la force nécessaire pour agir ou se défendre, ce qui inspire la pitié ou le dédain.
    5: Sans vigueur ; au figuré, sans volonté ou de peu d'intensité. Dit un défaut de puissance, alors que « fragile » signale le risque de se briser.
    6: De peu de force. En chimie, qualifie un acide qui ne se dissocie que partiellement dans l'eau ; en physique, l'interaction responsable de la radioactivité bêta.
    7: Sans force, étymologiquement « digne d'être pleuré ». Le sens a glissé de la compassion à ce qui la provoque ; la graphie ancienne « foible » survit en anglais pour nommer un petit travers.
  childExample: Après sa grippe, Léo est encore trop faible pour se lever.
  example: Brillante en sciences, elle sait que l'orthographe reste son point faible.
  otherSenses:
    - { minLevel: 2, text: "Peu important, peu intense, en parlant d'un bruit, d'une lumière, d'une quantité." }
    - { minLevel: 2, text: "Qui a des résultats insuffisants dans une matière." }
    - { minLevel: 3, text: "Qui manque de volonté et cède aisément." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Goût particulier pour quelqu'un ou quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui fait pleurer ».
  etymology: Du latin flebilis, « digne d'être pleuré », de flere, « pleurer ».
  etymons: [{ dictId: latin, headword: flebilis, meaning: digne d'être pleuré }, { dictId: latin, headword: flere, meaning: pleurer }]
  synonyms: [fragile, chétif, frêle]
  childSynonyms: [fragile]
  family: [faiblesse, faiblir, affaiblir, faiblement]
