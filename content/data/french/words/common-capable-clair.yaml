- headword: capable
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Qui peut faire quelque chose, comme toi quand tu sais t'habiller tout seul.
    2: Qui a la force ou les qualités qu'il faut pour faire une chose.
    3: Qui est en mesure d'accomplir une action ou de produire un effet.
    4: Qui a en soi le pouvoir de faire, pour le meilleur ou pour le pire, même sans l'avoir encore montré.
    5: Qui peut faire et, absolument, compétent. L'usage soigné le réserve à la possibilité active, et emploie « susceptible » pour ce qui peut subir ou recevoir.
    6: Qui a l'aptitude requise. En droit civil, se dit de la personne qui peut être titulaire de droits et les exercer seule, ce qui est la règle pour le majeur.
    7: L'adjectif signifiait qui peut contenir, et se disait d'un port ou d'une salle ; la contenance est devenue aptitude, tandis que « capacité » gardait les deux valeurs.
  childExample: Je suis capable de faire mes lacets tout seul.
  example: Méfiez-vous de cet homme sans scrupules, il est capable de tout.
  otherSenses:
    - { minLevel: 3, text: "Employé seul, compétent dans son métier." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre, contenir ».
  etymology: Du latin tardif capabilis, de capere, « prendre, contenir ».
  etymons: [{ dictId: latin, headword: capere, meaning: contenir }]
  synonyms: [apte, compétent, à même]
  family: [capacité, incapable, incapacité]
- headword: capitaine
  partOfSpeech: noun
  gender: both
  minLevel: 1
  levels:
    1: La personne qui commande sur un bateau.
    2: Personne qui dirige un navire et son équipage.
    3: Officier qui exerce le commandement d'un navire, notamment de commerce.
    4: Maître du bord, dont l'autorité a pour contrepartie la responsabilité de toutes les vies embarquées.
    5: Chef d'un navire, d'une compagnie ou, par extension, d'une équipe. En mer, on l'appelle « commandant » ; le « patron » ne mène qu'un bateau de pêche ou une petite unité.
    6: Celui qui commande un navire. En droit maritime, il représente l'armateur, exerce à bord le pouvoir disciplinaire et peut y dresser certains actes d'état civil.
    7: Celui qui est à la tête fut d'abord tout chef de guerre, sens conservé dans « grand capitaine » ; la hiérarchie des armées permanentes en a fait un grade intermédiaire.
  childExample: Le capitaine ordonne aux matelots de lever l'ancre.
  example: Seul maître à bord, le capitaine quitta le navire le dernier.
  otherSenses:
    - { minLevel: 1, text: "Joueur qui est le chef de son équipe." }
    - { minLevel: 2, text: "Officier dont le grade est juste au-dessus de celui de lieutenant." }
  plainEtymology: Vient du mot latin qui veut dire « tête ».
  etymology: Du latin tardif capitaneus, « qui est en tête », de caput, « tête ».
  etymons: [{ dictId: latin, headword: caput, meaning: tête }]
  synonyms: [commandant, chef]
  family: [capitainerie, capitanat]
- headword: carrière
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Toutes les années où une personne fait son métier, du début à la retraite.
    2: Métier que l'on exerce longtemps et dans lequel on progresse.
    3: Parcours professionnel d'une personne, avec ses étapes successives.
    4: Vie professionnelle conçue comme une ascension, ce qui suppose de la durée et souvent de l'ambition.
    5: Anciennement, piste de course ; au figuré, cours d'une vie de travail. Le mot dit la progression, là où « métier » dit le savoir-faire et « emploi » la place occupée.
    6: Suite ordonnée de positions. La sociologie interactionniste, avec Goffman et Becker, étend la notion hors du travail, aux étapes par lesquelles on devient malade interné ou déviant.
    7: Chemin de chars, puis lice où courent les chevaux, le mot a figuré le cours des astres et de la vie avant le parcours professionnel ; « donner carrière » garde l'image équestre.
  childExample: Ce footballeur a marqué trois cents buts pendant sa carrière.
  example: Entrée comme stagiaire, elle a fait toute sa carrière dans la même entreprise.
  otherSenses:
    - { minLevel: 2, text: "Lieu d'où l'on extrait de la pierre ou du sable." }
    - { minLevel: 4, text: "Terrain d'équitation en plein air." }
  plainEtymology: Vient d'un mot italien qui désignait un chemin pour les chars.
  etymology: De l'italien carriera, « chemin de chars », qui remonte au latin carrus. Le lieu d'extraction est un autre mot, issu de quadrus, « carré », d'après la pierre taillée.
  etymons: [{ dictId: latin, headword: carrus, meaning: chariot }]
  synonyms: [parcours, profession]
  childSynonyms: [métier]
  family: [carriériste, carriérisme]
- headword: carte
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🗺️
  levels:
    1: Le dessin d'un pays vu d'en haut, avec ses villes, ses routes et ses rivières.
    2: Dessin qui représente en petit une région, un pays ou le monde.
    3: Représentation plane, à échelle réduite, d'un espace géographique.
    4: Image conventionnelle d'un territoire, qui sélectionne ce qu'elle montre et traduit donc un point de vue.
    5: Figuration réduite d'un espace et, par analogie, de toute répartition, du ciel au génome. Elle couvre une étendue plus vaste que le « plan », limité à une ville ou à un édifice.
    6: Représentation plane de la surface terrestre. En cartographie, elle exige une projection, qui peut conserver les angles ou les aires, mais jamais les deux à la fois.
    7: De la feuille de papyrus, le mot est passé à tout ce que porte un papier fort, figures de jeu, tracé géographique ou menu ; « charte » a gardé l'acte écrit.
  childExample: Je cherche Marseille sur la carte de France.
  example: Les randonneurs s'orientent avec une carte et une boussole.
  otherSenses:
    - { minLevel: 1, text: "Petit carton illustré qui sert à jouer." }
    - { minLevel: 1, text: "Carton avec une image, que l'on envoie par la poste." }
    - { minLevel: 2, text: "Petit document qui prouve une identité, un droit, ou qui sert à payer." }
    - { minLevel: 2, text: "Liste des plats d'un restaurant." }
  plainEtymology: Vient d'un mot grec qui désignait une feuille de papyrus.
  etymology: Du latin charta, « papier », emprunté au grec χάρτης, « feuille de papyrus ».
  etymons: [{ dictId: latin, headword: charta, meaning: papier }, { dictId: greek, headword: χάρτης, meaning: feuille de papyrus }]
  synonyms: [plan, planisphère]
  family: [cartographie, carton, cartable]
- headword: cas
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Une chose qui arrive ou qui peut arriver, comme la pluie un jour de sortie.
    2: Situation qui se produit ou qui pourrait se produire.
    3: Circonstance particulière, réelle ou supposée.
    4: Situation singulière, envisagée par rapport à une règle qu'elle illustre ou qu'elle met en difficulté.
    5: Ce qui arrive et, par métonymie, la personne concernée. Il pose un problème à examiner, tandis que l'« exemple » est choisi pour éclairer une règle déjà connue.
    6: Situation particulière soumise à un jugement. En théologie morale, la casuistique résout les cas de conscience en ajustant les principes aux circonstances, méthode raillée dans les Provinciales.
    7: Le latin passait de la chute à ce qui échoit, donc à l'événement ; le sens grammatical calque le grec, qui voyait les formes du nom tomber à partir du nominatif.
  childExample: Prends ton parapluie, au cas où il pleuvrait.
  example: En cas d'incendie, n'utilisez pas l'ascenseur.
  otherSenses:
    - { minLevel: 3, text: "Apparition d'une maladie chez une personne." }
    - { minLevel: 3, text: "Forme que prend un mot selon sa fonction, dans les langues à déclinaisons." }
    - { minLevel: 4, text: "« Faire cas de », accorder de l'importance à." }
  plainEtymology: Vient d'un mot latin qui veut dire « chute », puis « ce qui arrive ».
  etymology: Du latin casus, « chute, événement », de cadere, « tomber ».
  etymons: [{ dictId: latin, headword: casus, meaning: chute }, { dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [situation, circonstance, éventualité]
  family: [casuistique, en-cas, occasion]
- headword: casser
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre en morceaux, comme une assiette qu'on laisse tomber.
    2: Séparer un objet en plusieurs morceaux par un choc.
    3: Diviser un corps rigide sous l'effet d'un coup ou d'une pression.
    4: Rompre net, par maladresse ou à dessein, ce qui ne peut pas plier.
    5: Rompre un objet dur et, par extension, mettre hors d'usage. C'est le verbe ordinaire, dont les figures sont volontiers familières, quand celles de « briser » sont nobles.
    6: Rompre ou anéantir. En procédure, c'est annuler une décision rendue en dernier ressort pour violation du droit, sans réexaminer les faits, l'affaire étant d'ordinaire renvoyée à d'autres juges.
    7: Le latin disait secouer violemment ; le français est passé de la cause à l'effet, la rupture. Les dérivés séparent le concret, « cassure », du juridique, « cassation ».
  childExample: Pour faire l'omelette, il faut casser six œufs.
  example: Il a dû casser sa tirelire pour s'offrir ce voyage.
  otherSenses:
    - { minLevel: 1, text: "Abîmer un appareil au point qu'il ne marche plus." }
    - { minLevel: 2, register: familiar, text: "« Casser les pieds », ennuyer quelqu'un." }
    - { minLevel: 4, text: "Annuler un jugement." }
  plainEtymology: Vient d'un mot latin qui veut dire « secouer très fort ».
  etymology: Du latin quassare, « secouer violemment, briser », fréquentatif de quatere.
  etymons: [{ dictId: latin, headword: quassare, meaning: secouer violemment }]
  synonyms: [briser, rompre, fracturer]
  family: [cassure, cassant, incassable, casse]
- headword: cause
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui fait qu'une chose arrive, comme le verglas qui fait glisser.
    2: Ce qui provoque un événement et permet de l'expliquer.
    3: Ce qui produit un effet ; origine d'un fait.
    4: Ce sans quoi un fait ne se serait pas produit, à distinguer de ce qui ne fait que le précéder.
    5: Ce qui engendre un effet. Elle explique, alors que la « raison » justifie ; elle produit, alors que la « condition » rend seulement possible.
    6: Principe dont dépend un effet. Aristote en distingue quatre, matérielle, formelle, efficiente et finale ; Hume ne trouve dans l'expérience qu'une conjonction constante, que l'habitude change en nécessité.
    7: Le latin unissait le motif et le procès ; l'emprunt savant a gardé les deux, ce qui produit et ce qu'on plaide, tandis que la forme populaire devenait « chose ».
  childExample: Le match est annulé à cause de la pluie.
  example: Rien ne prouve un lien de cause à effet entre ces deux faits.
  otherSenses:
    - { minLevel: 3, text: "Idée ou intérêts que l'on défend." }
    - { minLevel: 4, text: "Affaire plaidée en justice." }
    - { minLevel: 3, text: "« Mettre en cause », accuser ou contester." }
  plainEtymology: Vient d'un mot latin qui veut dire « raison » et « procès ».
  etymology: Emprunté au latin causa, « motif, affaire judiciaire ».
  etymons: [{ dictId: latin, headword: causa, meaning: motif }]
  synonyms: [origine, raison, source, motif]
  family: [causer, causal, causalité]
- headword: causer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Faire arriver quelque chose, comme la tempête qui fait tomber des arbres.
    2: Être à l'origine de quelque chose.
    3: Produire un effet, avoir pour conséquence.
    4: Être à la source d'un événement ou d'une émotion, le plus souvent fâcheux, avec ou sans intention.
    5: Produire comme effet. Le lien est plus direct qu'avec « occasionner », qui ne fournit que la circonstance, et moins brusque qu'avec « provoquer » ou « déclencher ».
    6: Être le fait générateur d'un effet. En responsabilité civile, celui qui cause par sa faute un dommage doit le réparer, la victime ayant à prouver ce lien.
    7: Deux verbes se confondent ici, l'un tiré de « cause », produire un effet, l'autre du latin plaider, descendu du prétoire à la conversation, d'où « causerie ».
  childExample: Une seule allumette peut causer un grand incendie.
  example: La grêle risque de causer de lourds dégâts aux vignes.
  otherSenses:
    - { minLevel: 2, text: "Parler tranquillement avec quelqu'un, bavarder." }
  plainEtymology: Vient du mot « cause ».
  etymology: Dérivé de cause, du latin causa. Le sens de « bavarder » vient du latin causari, « plaider ».
  etymons: [{ dictId: latin, headword: causa, meaning: motif }, { dictId: latin, headword: causari, meaning: plaider }]
  synonyms: [provoquer, entraîner, occasionner]
  family: [cause, causalité, causerie]
- headword: cellule
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Une des minuscules briques vivantes dont ton corps est fait.
    2: Très petit élément, visible au microscope, qui compose tous les êtres vivants.
    3: Unité de base du vivant, limitée par une membrane et contenant du cytoplasme.
    4: Plus petite unité capable de vivre et de se reproduire, isolée ou intégrée à un organisme.
    5: Au propre, petite chambre close ; par analogie, unité élémentaire d'un organisme ou d'une société. Elle a une vie propre, ce qui la distingue de la « molécule ».
    6: Unité structurale et fonctionnelle du vivant, procaryote ou eucaryote. Selon la théorie de Schleiden et Schwann, complétée par Virchow, tout organisme en est formé et chacune provient d'une autre.
    7: Chambrette de moine, le mot fut appliqué par Hooke en 1665 aux cavités du liège ; il nommait des parois vides avant de désigner l'unité vivante qu'elles enferment.
  childExample: Au microscope, on voit le noyau d'une cellule d'oignon.
  example: Le neurone est une cellule spécialisée dans la transmission du message nerveux.
  otherSenses:
    - { minLevel: 2, text: "Petite pièce où vit un prisonnier ou un moine." }
    - { minLevel: 3, text: "Petit groupe organisé autour d'une tâche." }
    - { minLevel: 3, text: "Case d'un tableau informatique." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite chambre ».
  etymology: Du latin cellula, diminutif de cella, « chambre, réserve ».
  etymons: [{ dictId: latin, headword: cellula, meaning: petite chambre }, { dictId: latin, headword: cella, meaning: chambre }]
  family: [cellulaire, cellulose, unicellulaire]
- headword: censé
  partOfSpeech: adjective
  minLevel: 3
  forms: [censée]
  levels:
    1: Qui doit normalement faire quelque chose, comme dormir quand la lumière est éteinte.
    2: Dont on pense qu'il fait ou doit faire quelque chose.
    3: Qui est supposé être ou faire quelque chose ; se construit avec un infinitif.
    4: Tenu pour tel en vertu d'une règle ou d'une attente, souvent avec l'idée que les faits la démentent.
    5: Réputé, sans que le locuteur s'en porte garant ; par extension, tenu de. À ne pas confondre avec son homophone « sensé », qui a du bon sens.
    6: Réputé tel par convention. Dans la langue du droit, le mot signale une présomption ou une fiction, comme celle qui interdit d'invoquer son ignorance de la loi.
    7: Seul reste de l'ancien verbe « censer », estimer, ce participe signifiant réputé remonte à l'acte du censeur romain, qui fixait par sa parole le rang de chacun.
  childExample: Que fais-tu debout ? Tu es censé dormir !
  example: Nul n'est censé ignorer la loi.
  plainEtymology: Vient d'un mot latin qui veut dire « estimer, juger ».
  etymology: Participe passé de l'ancien verbe censer, du latin censere, « estimer, juger ».
  etymons: [{ dictId: latin, headword: censere, meaning: estimer }]
  synonyms: [supposé, présumé, réputé]
  family: [censément, recenser, censeur]
- headword: centre
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le point qui est juste au milieu, comme dans un rond.
    2: Point situé au milieu d'une figure ou d'un espace.
    3: Point à égale distance de tous les points d'un cercle ; partie médiane d'un lieu.
    4: Point autour duquel un ensemble s'ordonne, et qui en tire une importance particulière.
    5: Point médian et, au figuré, foyer où tout converge. Il suppose un pourtour et un rayonnement, quand le « milieu » peut se dire d'une ligne ou d'une durée.
    6: Point organisateur d'un espace. En géographie, lieu qui concentre richesses et décisions, lié par des échanges inégaux aux périphéries qu'il domine.
    7: L'aiguillon des Grecs est devenu la pointe du compas, puis le point qu'elle marque ; la disposition des assemblées révolutionnaires a ajouté à ce milieu géométrique un sens politique.
  childExample: Je pique la pointe du compas au centre du cercle.
  example: Copernic plaça le Soleil, et non la Terre, au centre du monde.
  otherSenses:
    - { minLevel: 1, text: "Quartier le plus animé d'une ville." }
    - { minLevel: 2, text: "Lieu où sont regroupés des magasins, des soins ou des activités." }
    - { minLevel: 3, text: "Tendance politique située entre la droite et la gauche." }
  plainEtymology: Vient d'un mot grec qui désignait la pointe du compas.
  etymology: Du latin centrum, emprunté au grec κέντρον, « aiguillon, pointe du compas ».
  etymons: [{ dictId: latin, headword: centrum, meaning: centre }, { dictId: greek, headword: κέντρον, meaning: aiguillon }]
  synonyms: [milieu, cœur, noyau]
  family: [central, centrer, concentrer, excentrique]
- headword: certain
  partOfSpeech: adjective
  minLevel: 2
  forms: [certaine]
  levels:
    1: Tout à fait sûr, comme deux et deux font quatre.
    2: Qui ne fait aucun doute, ou qui n'a aucun doute.
    3: Se dit d'un fait tenu pour vrai ou inévitable, et de la personne qui en est convaincue.
    4: Qui exclut le doute, soit par la force des preuves, soit par celle d'une conviction qui peut tromper.
    5: Après le nom, indubitable ; avant lui, indéterminé, d'où l'écart entre « un âge certain » et « un certain âge ». Relève du savoir, quand « sûr » relève aussi de la confiance.
    6: Qui ne laisse aucune place à l'aléa. En probabilités, qualifie l'événement que réalisent toutes les issues ; celui qui a seulement une probabilité égale à un est dit presque sûr.
    7: D'un participe latin signifiant tranché, l'adjectif dit ce qui est fixé ; appliqué à ce qu'on sait déterminé sans le nommer, il est devenu paradoxalement un indéfini.
  childExample: J'ai fermé la porte, j'en suis sûr et certain.
  example: Son succès est probable, mais il n'est pas encore certain.
  otherSenses:
    - { partOfSpeech: determiner, minLevel: 2, text: "Devant un nom, indique une quantité ou une personne qu'on ne précise pas." }
    - { partOfSpeech: pronoun, minLevel: 2, text: "Au pluriel, quelques personnes, quelques-uns." }
  plainEtymology: Vient d'un mot latin qui veut dire « décidé, sûr ».
  etymology: D'un dérivé populaire du latin certus, « décidé, sûr », de cernere, « trier, décider ».
  etymons: [{ dictId: latin, headword: certus, meaning: sûr }, { dictId: latin, headword: cernere, meaning: distinguer }]
  synonyms: [sûr, assuré, indubitable]
  family: [certitude, certainement, incertain, certifier]
- headword: cerveau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🧠
  forms: [cerveaux]
  levels:
    1: Ce qui est dans ta tête et te sert à penser et à commander ton corps.
    2: Organe logé dans le crâne, qui permet de penser, de sentir et de bouger.
    3: Principal centre nerveux, siège des perceptions, de la mémoire et de la commande des mouvements.
    4: Organe de la pensée, par lequel on désigne l'intelligence sous son aspect matériel.
    5: Masse nerveuse du crâne et, par métonymie, personne qui conçoit ou dirige. Il nomme l'organe en fonction, « cervelle » la substance ou, plaisamment, un esprit léger.
    6: Partie antérieure de l'encéphale. En neuroanatomie, il comprend les deux hémisphères et le diencéphale, à l'exclusion du cervelet et du tronc cérébral.
    7: Siège de la pensée pour les hippocratiques, simple réfrigérant du cœur pour Aristote, l'organe passait pour évacuer ses humeurs par le nez, d'où le « rhume de cerveau ».
  childExample: Les os du crâne protègent le cerveau.
  example: Le langage dépend surtout de l'hémisphère gauche du cerveau.
  otherSenses:
    - { minLevel: 3, text: "Personne très intelligente, ou qui organise une opération." }
  plainEtymology: Vient d'un mot latin qui veut dire « petite cervelle ».
  etymology: Du latin cerebellum, diminutif de cerebrum, « cerveau ».
  etymons: [{ dictId: latin, headword: cerebellum, meaning: petite cervelle }, { dictId: latin, headword: cerebrum, meaning: cerveau }]
  synonyms: [cervelle, encéphale]
  family: [cervelle, cervelet, cérébral, écervelé]
- headword: cesser
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: S'arrêter, comme la pluie quand le soleil revient.
    2: Prendre fin, ou arrêter de faire quelque chose.
    3: Ne pas continuer ; mettre un terme à une action.
    4: Prendre fin ou mettre fin, en parlant de ce qui durait ; à la forme négative, exprime l'insistance.
    5: Ne plus se poursuivre. Plus soutenu qu'« arrêter », le verbe marque l'interruption, sans l'idée d'achèvement que portent « finir » et « terminer ».
    6: Ne plus avoir lieu. En sémantique, c'est un déclencheur type de présupposition, car dire qu'on a cessé de fumer, ou le nier, implique qu'on fumait.
    7: Le latin signifiait tarder, rester inactif ; le relâchement est devenu arrêt complet. Le verbe garde de l'ancienne syntaxe la faculté de se nier par « ne » seul.
  childExample: La pluie va bientôt cesser et nous pourrons sortir.
  example: Les deux armées ont reçu l'ordre de cesser le feu.
  plainEtymology: Vient d'un mot latin qui veut dire « tarder, se reposer ».
  etymology: Du latin cessare, « tarder, s'interrompre », fréquentatif de cedere, « se retirer ».
  etymons: [{ dictId: latin, headword: cessare, meaning: s'interrompre }, { dictId: latin, headword: cedere, meaning: se retirer }]
  synonyms: [arrêter, finir, interrompre]
  family: [cesse, cessation, incessant, cessez-le-feu]
- headword: chambre
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🛏️
  levels:
    1: La pièce où il y a ton lit et où tu dors.
    2: Pièce d'une maison ou d'un hôtel faite pour dormir.
    3: Pièce d'habitation meublée d'un lit et réservée au repos.
    4: Pièce où l'on couche, lieu par excellence de l'intimité et du retrait.
    5: Pièce à coucher et, par analogie, cavité close d'un mécanisme. Elle est privée, à la différence de la « salle » ; le terme générique est aujourd'hui « pièce ».
    6: Pièce fermée et, par métonymie, corps qui y siège. En droit constitutionnel, chacune des assemblées d'un parlement, la basse étant élue directement par le peuple.
    7: De la voûte antique à la pièce retirée, le mot a nommé le lieu où le prince dormait et tenait conseil ; d'où les cours de justice, les assemblées et la musique de chambre.
  childExample: Mon lit et mes jouets sont dans ma chambre.
  example: J'ai réservé une chambre d'hôtel pour deux nuits.
  otherSenses:
    - { minLevel: 2, text: "« Chambre à air », tube gonflable placé dans un pneu." }
    - { minLevel: 3, text: "Assemblée parlementaire ou professionnelle ; section d'un tribunal." }
  plainEtymology: Vient d'un mot grec qui désignait un plafond arrondi.
  etymology: Du latin camera, « voûte », puis « pièce », emprunté au grec καμάρα.
  etymons: [{ dictId: latin, headword: camera, meaning: voûte }, { dictId: greek, headword: καμάρα, meaning: voûte }]
  synonyms: [pièce, chambrette]
  family: [chambrette, chambrée, antichambre]
- headword: champ
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌾
  levels:
    1: Un grand terrain où le fermier fait pousser du blé ou du maïs.
    2: Étendue de terre que l'on cultive.
    3: Pièce de terre labourable, consacrée à une culture.
    4: Terrain découvert et cultivé ; au pluriel, le mot évoque la campagne entière et sa liberté.
    5: Terre cultivée et, au figuré, domaine ouvert à une activité ou au regard. Il est labouré, contrairement au « pré », laissé en herbe.
    6: Étendue où s'exerce une action. En physique, grandeur définie en tout point de l'espace ; chez Bourdieu, univers social relativement autonome, structuré par la lutte pour un enjeu propre.
    7: Le latin désignait la plaine, propre aux exercices et aux combats ; le mot a pris à ager le sens de terre cultivée, sans perdre celui d'espace d'affrontement.
  childExample: Le tracteur laboure le champ avant qu'on y sème du blé.
  example: Des coquelicots bordaient le champ d'orge prêt pour la moisson.
  otherSenses:
    - { minLevel: 2, text: "Terrain où a lieu une bataille, une course ou une foire." }
    - { minLevel: 3, text: "Espace couvert par le regard ou par une caméra." }
    - { minLevel: 3, text: "Domaine d'action ou d'étude." }
    - { minLevel: 4, text: "Zone où agit une force magnétique, électrique ou de gravitation." }
  plainEtymology: Vient d'un mot latin qui veut dire « plaine ».
  etymology: Du latin campus, « plaine, terrain découvert ».
  etymons: [{ dictId: latin, headword: campus, meaning: plaine }]
  synonyms: [terrain, parcelle, terre]
  family: [champêtre, campagne, champignon]
- headword: chance
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍀
  levels:
    1: Quand une bonne chose t'arrive par hasard, comme gagner à la tombola.
    2: Hasard heureux, qui fait bien tourner les choses.
    3: Sort favorable dont bénéficie quelqu'un.
    4: Faveur du sort, qui ne doit rien au mérite et que l'on imagine volontiers attachée à certaines personnes.
    5: Hasard favorable ; au pluriel, simple probabilité. Elle se juge du point de vue d'un bénéficiaire, tandis que le « hasard » est indifférent ; « veine » est familier.
    6: Effet heureux de ce qu'on ne maîtrise pas. En éthique, Williams et Nagel parlent de chance morale quand notre jugement sur un agent dépend de circonstances qui lui échappent.
    7: La manière dont tombent les dés pouvait être bonne ou mauvaise ; le mot s'est fixé sur le sort heureux, la neutralité ancienne subsistant dans « bonne chance » et en anglais.
  childExample: J'ai gagné à la tombola, quelle chance !
  example: Il ne doit pas sa victoire au talent, mais à un coup de chance.
  otherSenses:
    - { minLevel: 2, text: "Possibilité qu'une chose se produise." }
    - { minLevel: 2, text: "Occasion de réussir que l'on offre à quelqu'un." }
  plainEtymology: Vient d'un vieux mot qui désignait la façon dont les dés tombent.
  etymology: De l'ancien français cheance, « chute des dés », de cheoir, du latin cadere, « tomber ».
  etymons: [{ dictId: latin, headword: cadere, meaning: tomber }]
  synonyms: [veine, aubaine, fortune]
  family: [chanceux, malchance, malchanceux]
- headword: changement
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Quand quelque chose n'est plus comme avant, comme les feuilles qui jaunissent.
    2: Fait de devenir différent ou d'être remplacé.
    3: Passage d'un état à un autre ; modification qui en résulte.
    4: Rupture avec l'état antérieur, espérée ou redoutée, sans que le mot dise si elle est un bien.
    5: Modification d'une chose ou substitution d'une autre. Terme neutre, qui n'a ni la continuité de l'« évolution », ni la valeur du « progrès », ni la radicalité de la « métamorphose ».
    6: Passage d'un état à un autre. Aristote le pense comme actualisation d'une puissance dans un sujet qui demeure, selon la substance, la qualité, la quantité ou le lieu.
    7: Le fait de devenir autre fut longtemps signe d'imperfection et, en amour, d'inconstance ; le mot, qui a relayé « change », est devenu une promesse dans la langue politique moderne.
  childExample: Hier la neige, aujourd'hui le soleil, quel changement de temps !
  example: Signalez tout changement d'adresse à votre assureur.
  otherSenses:
    - { minLevel: 2, text: "Passage d'un train ou d'un métro à un autre pendant un trajet." }
  plainEtymology: Vient du verbe « changer ».
  etymology: Dérivé de changer, du latin tardif cambiare, « échanger ».
  etymons: [{ dictId: latin, headword: cambiare, meaning: échanger }]
  synonyms: [modification, transformation, évolution]
  family: [changer, changeant, échange]
- headword: changer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Ne plus être pareil, comme le caméléon qui prend une autre couleur.
    2: Devenir différent, ou rendre différent.
    3: Passer ou faire passer d'un état à un autre.
    4: Devenir ou rendre autre, en partie ou en totalité, en mieux comme en pire.
    5: Rendre autre ou prendre un autre, selon la construction ; « changer sa vie » n'est pas « changer de vie ». « Modifier » laisse subsister l'essentiel, « transformer » atteint la forme entière.
    6: Devenir autre. En métaphysique, cela suppose de rester assez le même pour être le sujet des deux états, difficulté qu'illustre le bateau de Thésée, remplacé planche à planche.
    7: Terme de troc sans doute pris au gaulois, le verbe est passé de l'échange à toute altération, reléguant « muer », héritier du latin mutare, à la voix et au pelage.
  childExample: Le caméléon peut changer de couleur.
  example: À vingt ans, il rêvait de changer le monde.
  otherSenses:
    - { minLevel: 1, text: "Remplacer une chose par une autre." }
    - { minLevel: 1, text: "« Se changer », mettre d'autres vêtements." }
    - { minLevel: 3, text: "Convertir une monnaie en une autre." }
  plainEtymology: Vient d'un mot latin qui veut dire « échanger ».
  etymology: Du latin tardif cambiare, « échanger », probablement d'origine gauloise.
  etymons: [{ dictId: latin, headword: cambiare, meaning: échanger }]
  synonyms: [modifier, transformer, évoluer, varier]
  family: [changement, échanger, rechange, inchangé]
- headword: chanson
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎵
  levels:
    1: Des paroles sur une musique, comme « Au clair de la lune ».
    2: Texte mis en musique, souvent fait de couplets et d'un refrain.
    3: Courte composition destinée à la voix, qui unit un texte et une mélodie.
    4: Pièce vocale brève et facile à retenir, liée à la mémoire intime comme à la culture populaire.
    5: Petite pièce chantée ; au figuré, propos rebattu. Plus profane et plus légère que le « chant » ou l'« hymne », moins savante que la « mélodie » de concert.
    6: Poème fait pour être chanté. Les médiévistes distinguent la chanson de geste, épopée en laisses, de la chanson courtoise, pièce lyrique en strophes sur une même mélodie.
    7: Genre le plus haut de la lyrique médiévale, le poème chanté devint mineur quand la poésie se sépara de la musique, au point de signifier « sornette » à l'âge classique.
  childExample: Je connais par cœur le refrain de cette chanson.
  example: Il a écrit les paroles et la musique de cette chanson.
  otherSenses:
    - { minLevel: 3, text: "« Chanson de geste », long poème du Moyen Âge racontant les exploits d'un héros." }
    - { minLevel: 3, register: familiar, text: "Propos que l'on répète sans arrêt." }
  plainEtymology: Vient d'un mot latin qui veut dire « chant ».
  etymology: Du latin cantio, « chant », de canere, « chanter ».
  etymons: [{ dictId: latin, headword: cantio, meaning: chant }, { dictId: latin, headword: canere, meaning: chanter }]
  synonyms: [chant, air, mélodie]
  family: [chansonnette, chansonnier, chanter]
- headword: chanter
  partOfSpeech: verb
  minLevel: 1
  emoji: 🎤
  levels:
    1: Faire de la musique avec ta voix.
    2: Faire entendre un air avec la voix, avec ou sans paroles.
    3: Produire avec la voix une suite de sons musicaux.
    4: Moduler sa voix selon une mélodie, pour exprimer ce que la simple parole ne suffit pas à dire.
    5: Émettre des sons mélodieux ; au figuré, célébrer. Engage la pleine voix, à la différence de « fredonner », et suit des hauteurs fixées, contrairement à « déclamer ».
    6: Produire une mélodie vocale. En acoustique de la voix, c'est régler la hauteur par la tension des cordes vocales et le souffle, en prolongeant les voyelles bien plus que dans la parole.
    7: Le verbe latin du chant disait aussi la formule magique, d'où « enchanter » ; à la suite de Virgile, il est resté l'acte par lequel le poète épique annonce son sujet.
  childExample: Nous allons chanter « Joyeux anniversaire » tous ensemble.
  example: Enroué, le ténor a renoncé à chanter ce soir.
  otherSenses:
    - { minLevel: 1, text: "Pousser son cri, en parlant d'un oiseau ou d'une cigale." }
    - { minLevel: 3, text: "« Faire chanter », exiger quelque chose en menaçant de révéler un secret." }
    - { minLevel: 4, register: formal, text: "Célébrer, notamment en vers." }
  plainEtymology: Vient du verbe latin « cantare », qui avait le même sens.
  etymology: Du latin cantare, fréquentatif de canere, « chanter ».
  etymons: [{ dictId: latin, headword: cantare, meaning: chanter }]
  synonyms: [fredonner, chantonner, entonner]
  family: [chant, chanteur, chanson, chantage]
- headword: chapeau
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👒
  forms: [chapeaux]
  levels:
    1: Ce qu'on pose sur sa tête pour se protéger du soleil ou pour être élégant.
    2: Coiffure assez rigide, qui a souvent un bord tout autour.
    3: Coiffure de feutre, de paille ou de tissu, formée d'une calotte et généralement d'un bord.
    4: Coiffure de sortie, longtemps signe du rang social, que l'on ôte en marque de respect.
    5: Coiffure à bords et, par analogie, ce qui surmonte un objet ou un texte. Sa forme tient seule, contrairement à celle du « bonnet » ; « couvre-chef » est plaisant.
    6: Ce qui coiffe. Dans la presse, court texte placé entre le titre et l'article, souvent écrit « chapô », qui en donne l'essentiel et invite à lire.
    7: Diminutif du nom latin de la cape, le mot désignait au Moyen Âge la couronne de fleurs aussi bien que la coiffure ; de ce sens oublié vient « chapelet ».
  childExample: La sorcière porte un chapeau noir et pointu sur la tête.
  example: Il souleva son chapeau de feutre pour saluer la voisine.
  otherSenses:
    - { minLevel: 1, text: "Partie du dessus d'un champignon." }
    - { partOfSpeech: interjection, minLevel: 2, register: familiar, text: "Bravo !" }
    - { minLevel: 4, text: "Court texte qui introduit un article de journal." }
  plainEtymology: Vient d'un mot latin qui veut dire « petit capuchon ».
  etymology: De l'ancien français chapel, d'un diminutif du latin tardif cappa, « capuchon ».
  etymons: [{ dictId: latin, headword: cappa, meaning: capuchon }]
  synonyms: [coiffure, couvre-chef]
  family: [chapelier, chapeauter, chaperon]
- headword: charge
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qu'on porte et qui pèse lourd, comme les sacs sur le dos d'un âne.
    2: Poids que transporte une personne, un animal ou un véhicule.
    3: Ce que porte ou peut porter un être, un véhicule ou une structure.
    4: Poids imposé à un porteur, considéré par rapport à ce qu'il est capable de supporter.
    5: Poids porté et, au figuré, dépense ou responsabilité. Elle peut être proportionnée et même honorable, alors que le « fardeau » accable toujours.
    6: Effort supporté par un ouvrage. Le calcul des structures distingue les charges permanentes, comme le poids propre, de celles qui varient avec l'usage, la neige ou le vent.
    7: Du contenu d'un chariot, le mot est passé à toute obligation qui pèse ; sous l'Ancien Régime, il nommait l'office qu'on achetait, sens conservé chez les notaires.
  childExample: L'âne porte une lourde charge sur son dos.
  example: La charge maximale de cet ascenseur est de six cents kilos.
  otherSenses:
    - { minLevel: 3, text: "Responsabilité ou fonction confiée à quelqu'un." }
    - { minLevel: 3, text: "Dépense obligatoire, liée par exemple à un logement." }
    - { minLevel: 3, text: "Quantité d'électricité ou d'explosif contenue dans un objet." }
    - { minLevel: 3, text: "Attaque menée en se ruant sur l'adversaire." }
    - { minLevel: 4, text: "Indice qui pèse contre un accusé." }
  plainEtymology: Vient du verbe « charger », mettre sur un char.
  etymology: Tiré du verbe charger, qui remonte au latin carrus, « chariot ».
  etymons: [{ dictId: latin, headword: carrus, meaning: chariot }]
  synonyms: [fardeau, poids, chargement]
  family: [charger, chargement, décharge, surcharge]
- headword: charger
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre des choses dans une voiture ou un camion pour les emporter.
    2: Placer sur un véhicule ou un animal ce qu'il doit transporter.
    3: Garnir d'objets à transporter ; mettre ces objets en place.
    4: Faire porter un poids, souvent jusqu'à la limite de ce qui est supportable.
    5: Mettre un fardeau sur un porteur ; au figuré, confier une mission ou forcer le trait. Le verbe insiste sur le poids, là où « remplir » considère le volume.
    6: Placer un contenu dans ce qui doit le recevoir. En informatique, c'est copier un programme ou des données en mémoire vive, afin que le processeur puisse les traiter.
    7: Mettre sur un char, d'après un mot gaulois ; son équivalent italien caricare, au sens d'outrer, a donné « caricature », et l'espagnol cargar est à l'origine de « cargo ».
  childExample: J'aide papa à charger les valises dans le coffre.
  example: Les dockers ont mis la nuit à charger le cargo avant son départ.
  otherSenses:
    - { minLevel: 1, text: "Remplir d'électricité la batterie d'un appareil." }
    - { minLevel: 2, text: "Confier une tâche ; « se charger de », s'en occuper." }
    - { minLevel: 2, text: "Foncer sur quelqu'un pour l'attaquer." }
    - { minLevel: 3, text: "Mettre des munitions dans une arme." }
  plainEtymology: Vient du mot latin qui veut dire « chariot ».
  etymology: Du latin tardif carricare, formé sur carrus, « chariot », mot d'origine gauloise.
  etymons: [{ dictId: latin, headword: carrus, meaning: chariot }]
  synonyms: [embarquer, remplir, lester]
  family: [charge, chargement, chargeur, décharger]
- headword: charmant
  partOfSpeech: adjective
  minLevel: 2
  forms: [charmante]
  levels:
    1: Si joli ou si gentil qu'on l'aime tout de suite.
    2: Qui plaît beaucoup par sa grâce ou sa gentillesse.
    3: Qui séduit par son aspect ou par ses manières agréables.
    4: Qui plaît avec douceur, sans éblouir ; se dit par ironie de ce qui est fort désagréable.
    5: Qui exerce un attrait aimable. Il ne requiert pas la perfection du « beau » et suggère moins le désir que « séduisant ».
    6: Qui plaît par un attrait immédiat. L'esthétique classique rapporte cette qualité à la grâce et au je-ne-sais-quoi, qui touchent sans qu'aucune règle en rende compte.
    7: L'adjectif signifiait ensorcelant, et garde chez Racine la force d'un sortilège ; l'usage mondain l'a réduit à l'agrément, le prince des contes restant entre les deux.
  childExample: La princesse attend son prince charmant.
  example: Notre hôte, un homme charmant, nous a comblés d'attentions.
  plainEtymology: Vient de « charme », qui voulait dire « formule magique ».
  etymology: Participe présent de charmer, dérivé de charme, du latin carmen, « chant, formule magique ».
  etymons: [{ dictId: latin, headword: carmen, meaning: chant magique }]
  synonyms: [ravissant, adorable, séduisant, agréable]
  family: [charme, charmer, charmeur]
- headword: chasser
  partOfSpeech: verb
  minLevel: 1
  emoji: 🏹
  levels:
    1: Poursuivre un animal pour l'attraper, comme la lionne qui court après le zèbre.
    2: Guetter ou poursuivre des animaux pour les prendre ou les tuer.
    3: Rechercher et poursuivre le gibier afin de le capturer ou de l'abattre.
    4: Traquer des bêtes sauvages, par besoin de se nourrir, par loisir ou pour en limiter le nombre.
    5: Poursuivre pour prendre ou, à l'inverse, pour éloigner. Dans ce second emploi, le verbe est plus brutal que « renvoyer » et n'a pas le caractère légal d'« expulser ».
    6: Poursuivre une proie. L'éthologie oppose l'affût, économe en énergie, à la poursuite, souvent collective, qui permet de capturer des animaux plus grands que soi.
    7: Chercher à prendre, selon l'étymon ; comme le poursuivant fait fuir, le verbe a aussi signifié écarter. L'anglais l'a emprunté deux fois, dans catch, forme normande, et dans chase.
  childExample: La nuit, le hibou sort pour chasser les souris.
  example: Il faut un permis pour chasser le sanglier.
  otherSenses:
    - { minLevel: 1, text: "Faire partir de force." }
    - { minLevel: 3, text: "Dissiper une odeur, des nuages, une idée." }
  plainEtymology: Vient d'un mot latin qui veut dire « chercher à attraper ».
  etymology: D'une variante populaire du latin captare, « chercher à prendre », de capere, « prendre ».
  etymons: [{ dictId: latin, headword: captare, meaning: chercher à prendre }, { dictId: latin, headword: capere, meaning: prendre }]
  synonyms: [traquer, poursuivre, pourchasser]
  family: [chasse, chasseur, pourchasser]
- headword: chat
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐱
  forms: [chatte]
  levels:
    1: Un animal au poil doux, avec des moustaches, qui miaule et ronronne.
    2: Petit animal domestique de la famille du tigre, qui chasse les souris.
    3: Petit mammifère carnivore de la famille des félins, aux griffes rétractiles.
    4: Félin familier, réputé indépendant, à qui l'on prête tour à tour la grâce, le mystère et l'hypocrisie.
    5: Petit félin domestique, figure de la ruse dans les fables et de la méfiance dans les proverbes. Terme neutre, face à « matou », le mâle, et à « minet », affectueux.
    6: Félidé domestique et carnivore strict. L'archéozoologie le fait descendre d'une forme sauvage d'Afrique et du Proche-Orient, attirée dès le Néolithique par les rongeurs des réserves de grain.
    7: Le nom tardif cattus a remplacé feles à mesure que l'animal domestique gagnait l'Europe ; longtemps suspect de diablerie, celui-ci devient au XIXe siècle le compagnon des poètes.
  childExample: Mon chat ronronne quand je le caresse.
  example: Un chat de gouttière miaulait sur le toit.
  otherSenses:
    - { minLevel: 1, text: "Jeu où un enfant court après les autres pour les toucher." }
    - { minLevel: 3, text: "Discussion écrite en direct sur Internet ; se prononce « tchat »." }
  plainEtymology: Vient du mot latin « cattus », qui désignait déjà cet animal.
  etymology: Du latin tardif cattus, d'origine discutée. Le nom de la discussion en ligne vient de l'anglais chat, « bavardage ».
  etymons: [{ dictId: latin, headword: cattus, meaning: chat }]
  synonyms: [matou, minet]
  family: [chaton, chatière, chatoyer]
- headword: chaud
  partOfSpeech: adjective
  minLevel: 1
  forms: [chaude]
  levels:
    1: Qui réchauffe ou qui brûle un peu, comme la soupe ou le soleil d'été.
    2: Dont la température est élevée.
    3: Dont la température dépasse celle du corps ou la normale.
    4: Qui donne une sensation de chaleur, réconfortante ou pénible selon son degré.
    5: De température élevée, entre « tiède » et « brûlant » ; au figuré, ardent, agité ou tout récent. « Chaleureux » ne se dit que de la cordialité.
    6: De température supérieure à celle d'un autre corps. En thermodynamique, la source chaude cède au moteur une énergie dont une part seulement devient travail, le reste allant à la source froide.
    7: Ce qui échauffe était, dans la physique ancienne, l'une des quatre qualités premières ; la médecine des humeurs en a tiré un tempérament, dont « avoir le sang chaud » garde le souvenir.
  childExample: Souffle sur ton chocolat, il est trop chaud !
  example: L'air chaud, plus léger, fait monter la montgolfière.
  otherSenses:
    - { minLevel: 1, text: "Qui protège bien du froid, comme un pull." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 1, text: "Chaleur que l'on ressent, ou endroit à l'abri du froid." }
    - { minLevel: 3, text: "Vif, animé ou enthousiaste." }
    - { minLevel: 3, text: "Se dit des couleurs proches du rouge et de l'orange." }
  plainEtymology: Vient du mot latin « calidus », qui avait le même sens.
  etymology: Du latin calidus, de calere, « être chaud ».
  etymons: [{ dictId: latin, headword: calidus, meaning: chaud }]
  synonyms: [brûlant, bouillant, torride]
  family: [chaudement, chaudière, chaleur, réchaud]
- headword: chaussure
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 👟
  levels:
    1: Ce que tu mets à ton pied, sur la chaussette, pour marcher dehors.
    2: Objet muni d'une semelle, qui couvre et protège le pied.
    3: Pièce d'habillement en matière résistante qui enveloppe le pied.
    4: Ce qui habille le pied pour la marche, et signale aussi une activité, un goût ou un milieu.
    5: Tout ce qui chausse et, par métonymie, l'industrie qui le fabrique. En France, le mot a supplanté « soulier », qui reste usuel au Québec.
    6: Article chaussant. En cordonnerie, assemblage d'une tige, qui comprend l'empeigne et les quartiers, et d'un semelage, montés sur une forme puis cousus ou collés.
    7: Le nom de ce qui couvre le pied remonte au soulier romain ; son parent « chausse » a gravi la jambe jusqu'à la taille, tandis que lui demeurait au sol.
  childExample: Le lacet de ma chaussure est défait.
  example: Essayez la pointure au-dessus si cette chaussure vous serre.
  plainEtymology: Vient du verbe « chausser ».
  etymology: Dérivé de chausser, du latin calceare, de calceus, « soulier ».
  etymons: [{ dictId: latin, headword: calceare, meaning: chausser }, { dictId: latin, headword: calceus, meaning: soulier }]
  synonyms: [soulier]
  family: [chausser, chaussette, chausson, déchausser]
- headword: chef
  partOfSpeech: noun
  gender: both
  minLevel: 1
  forms: [cheffe]
  levels:
    1: La personne qui commande et qui décide pour tout le groupe.
    2: Personne qui dirige un groupe, une entreprise ou un pays.
    3: Personne placée à la tête d'un groupe et investie d'une autorité sur lui.
    4: Celui qui commande et répond des autres, en vertu de son rang ou de son ascendant.
    5: Anciennement, la tête ; par métaphore, celui qui dirige. Il a des subordonnés, quand le « maître » a des serviteurs ou des disciples, et le « patron » des salariés.
    6: Détenteur d'une autorité sur un groupe. En anthropologie politique, Pierre Clastres a décrit celui des sociétés amazoniennes comme un orateur généreux, dépourvu de pouvoir de contrainte.
    7: Évincé par « tête » de son sens anatomique, qui survit dans « couvre-chef », le mot n'a gardé que les figures, celui qui commande et le point principal.
  childExample: Abraracourcix est le chef du village gaulois.
  example: Le chef d'orchestre leva sa baguette.
  otherSenses:
    - { minLevel: 1, text: "Personne qui dirige la cuisine d'un restaurant." }
    - { gender: masculine, minLevel: 4, text: "« Chef d'accusation », chacun des faits reprochés à un accusé." }
  plainEtymology: Vient du mot latin qui veut dire « tête ».
  etymology: Du latin caput, « tête », par l'ancien français chief.
  etymons: [{ dictId: latin, headword: caput, meaning: tête }]
  synonyms: [dirigeant, patron, responsable]
  family: [chef-d'œuvre, chef-lieu, chefferie, couvre-chef]
- headword: chemin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Une petite route en terre, dans la campagne ou la forêt.
    2: Voie étroite, souvent sans goudron, qui mène d'un lieu à un autre.
    3: Voie de communication d'intérêt local, généralement rurale.
    4: Voie modeste, tracée par l'usage et faite pour la marche, qui évoque la lenteur et le détour.
    5: Voie de terre, puis trajet et, au figuré, moyen d'atteindre un but. Plus large que le « sentier », il est moins aménagé que la « route ».
    6: Parcours reliant deux points. En théorie des graphes, suite d'arcs consécutifs menant d'un sommet à un autre ; l'algorithme de Dijkstra trouve le plus court si les poids sont positifs.
    7: Mot gaulois, il a nommé toute voie, y compris les « grands chemins » du royaume, avant de céder celles-ci à « route » ; « chemin de fer » témoigne de cette ancienne généralité.
  childExample: Le Petit Poucet sème des cailloux pour retrouver son chemin.
  example: Un chemin de terre creusé d'ornières mène à la ferme.
  otherSenses:
    - { minLevel: 1, text: "Direction à suivre ou distance à parcourir." }
    - { minLevel: 2, text: "« Chemin de fer », transport par le train." }
    - { minLevel: 3, text: "Suite d'étapes qui mène à un résultat." }
  plainEtymology: Vient de la langue des Gaulois.
  etymology: Du latin populaire camminus, emprunté au gaulois.
  synonyms: [sentier, voie, piste]
  family: [cheminer, cheminement, acheminer, cheminot]
- headword: cher
  partOfSpeech: adjective
  minLevel: 1
  forms: [chère]
  levels:
    1: Qui coûte beaucoup d'argent.
    2: Dont le prix est élevé.
    3: Qui exige une forte dépense ou pratique des prix élevés.
    4: Dont le prix paraît élevé, au regard de la valeur de la chose ou des moyens de l'acheteur.
    5: D'un prix élevé ou, dit d'un être, tendrement aimé. Il vise le prix demandé, quand « coûteux » et « onéreux » considèrent l'ensemble des frais entraînés.
    6: D'un prix élevé. En histoire économique, le pain cher qui suit une mauvaise récolte absorbe le revenu populaire et déclenche la crise d'ancien type décrite par Labrousse.
    7: Dès le latin, l'adjectif unit ce qui coûte et ce qu'on aime, comme l'anglais dear ; les doublets « cherté » et « charité » se sont partagé les deux valeurs.
  childExample: Ce jouet est trop cher, je n'ai pas assez d'argent.
  example: Le loyer est deux fois plus cher à Paris qu'en province.
  otherSenses:
    - { minLevel: 1, text: "Que l'on aime beaucoup ; se met aussi au début d'une lettre." }
    - { partOfSpeech: adverb, minLevel: 2, text: "À un prix élevé." }
  plainEtymology: Vient d'un mot latin qui veut dire à la fois « coûteux » et « aimé ».
  etymology: Du latin carus, « coûteux, précieux » et « aimé ».
  etymons: [{ dictId: latin, headword: carus, meaning: précieux }]
  synonyms: [coûteux, onéreux, ruineux]
  family: [cherté, chérir, enchère, chèrement]
- headword: chercher
  partOfSpeech: verb
  minLevel: 1
  emoji: 🔍
  levels:
    1: Regarder partout pour trouver quelque chose, comme une chaussette perdue.
    2: Essayer de trouver une personne, un objet ou une réponse.
    3: S'efforcer de découvrir ou de retrouver quelqu'un ou quelque chose.
    4: Tendre ses efforts vers ce qui manque, sans être sûr de le trouver ni même qu'il existe.
    5: Tâcher de trouver, par les yeux ou par l'esprit. Moins méthodique que « rechercher », il a pour objet la chose désirée, quand « fouiller » a pour objet le lieu.
    6: Tâcher de découvrir. Le Ménon de Platon en formule le paradoxe, puisqu'on n'a pas à chercher ce qu'on connaît et qu'on ne saurait reconnaître ce qu'on ignore.
    7: Faire le tour d'un lieu, le parcourir, fut le sens premier ; passé à la poursuite d'un objet, ce verbe régulier a évincé « quérir », de conjugaison difficile.
  childExample: Cachez-vous, je compte jusqu'à dix et je viens vous chercher !
  example: Autant chercher une aiguille dans une botte de foin.
  otherSenses:
    - { minLevel: 1, text: "« Aller chercher », aller prendre une chose ou une personne pour la ramener." }
    - { minLevel: 2, text: "« Chercher à », essayer de." }
    - { minLevel: 3, register: familiar, text: "Provoquer quelqu'un." }
  plainEtymology: Vient d'un mot latin qui veut dire « faire le tour ».
  etymology: Du latin tardif circare, « faire le tour », de circa, « autour ».
  etymons: [{ dictId: latin, headword: circare, meaning: faire le tour }, { dictId: latin, headword: circa, meaning: autour }]
  synonyms: [rechercher, fouiller]
  family: [chercheur, recherche, rechercher]
- headword: cheval
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐴
  forms: [chevaux]
  levels:
    1: Un grand animal avec une crinière, qui galope et qu'on peut monter.
    2: Grand animal domestique à sabots, qui sert de monture ou tire des charges.
    3: Grand mammifère herbivore de la famille des équidés, domestiqué pour la selle et le trait.
    4: Animal de selle et de trait, longtemps indispensable à la guerre et au travail, symbole de noblesse et de fougue.
    5: Équidé domestique et, par métonymie, équitation. Terme neutre entre le « coursier » des poètes, le « destrier » des chevaliers et la « rosse » qu'on méprise.
    6: Ongulé coureur qui repose sur un seul doigt par membre. L'archéologie et la génétique situent dans les steppes d'Eurasie sa domestication, qui bouleversa les échanges et la guerre.
    7: Le latin populaire nommait ainsi la bête de somme ; ce terme dépréciatif a évincé equus, réservé aux dérivés savants, et fini par donner son nom à la chevalerie.
  childExample: Le cheval hennit et part au galop.
  example: Le jockey sella son cheval avant la course.
  otherSenses:
    - { minLevel: 2, text: "« À cheval sur », une jambe de chaque côté, ou très strict sur un point." }
    - { minLevel: 3, text: "Unité qui sert à exprimer la puissance d'un moteur." }
  plainEtymology: Vient du mot latin « caballus », qui désignait un cheval de travail.
  etymology: Du latin caballus, « cheval de travail », qui a supplanté le classique equus.
  etymons: [{ dictId: latin, headword: caballus, meaning: cheval de travail }]
  synonyms: [monture, coursier, destrier]
  family: [chevalier, chevaucher, chevalet, cavalier]
- headword: cheveu
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  forms: [cheveux]
  levels:
    1: Un des poils qui poussent sur ta tête et que tu coiffes.
    2: Poil qui pousse sur le crâne des êtres humains.
    3: Poil long et fin qui recouvre le crâne humain ; s'emploie surtout au pluriel.
    4: Poil de la tête, dont la couleur et la coupe disent l'âge, le style ou l'appartenance.
    5: Poil du crâne et, au figuré, mesure de l'écart le plus infime. Le pluriel est neutre, tandis que « chevelure » en célèbre la masse et la beauté.
    6: Tige de kératine produite par un follicule du cuir chevelu. Elle s'allonge d'environ un centimètre par mois, ce qui permet en toxicologie de dater une exposition.
    7: Le français tient du latin un nom propre au poil de la tête, là où l'anglais n'a qu'un mot ; l'ancien singulier « chevel » a été refait sur le pluriel, bien plus fréquent.
  childExample: En se coiffant, papa a trouvé son premier cheveu blanc.
  example: Sa remarque est arrivée comme un cheveu sur la soupe.
  plainEtymology: Vient du mot latin « capillus », qui avait le même sens.
  etymology: Du latin capillus, « cheveu, chevelure ».
  etymons: [{ dictId: latin, headword: capillus, meaning: cheveu }]
  synonyms: [poil]
  family: [chevelure, chevelu, échevelé, capillaire]
- headword: chien
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🐶
  forms: [chienne]
  levels:
    1: Un animal qui aboie et qui remue la queue quand il est content.
    2: Animal domestique, cousin du loup, qui garde, chasse ou tient compagnie.
    3: Mammifère carnivore domestique de la famille des canidés, à l'odorat très développé.
    4: Compagnon domestique de l'homme, emblème de la fidélité, mais aussi de la soumission.
    5: Canidé domestique ; dans les locutions, image de la misère, d'une vie ou d'un temps détestables. Terme neutre, entre « toutou », affectueux, et « cabot », méprisant.
    6: Forme domestique du loup. Premier animal domestiqué, dès le Paléolithique et avant l'agriculture, il doit la plupart de ses races actuelles à la sélection du XIXe siècle.
    7: Le nom de l'animal fidèle porte depuis l'Antiquité un mépris que conserve « canaille » ; sa famille cache aussi « chenille », petite chienne, et « canicule », d'après l'étoile Sirius.
  childExample: Le chien aboie quand le facteur arrive.
  example: Le berger siffla son chien pour rassembler le troupeau.
  otherSenses:
    - { minLevel: 3, register: familiar, text: "« De chien », très pénible, en parlant du temps, d'un mal ou d'un caractère." }
    - { minLevel: 5, text: "Pièce d'une arme à feu qui provoque la mise à feu." }
  plainEtymology: Vient du mot latin « canis », que l'on retrouve dans « canine ».
  etymology: Du latin canis, de même sens.
  etymons: [{ dictId: latin, headword: canis, meaning: chien }]
  synonyms: [toutou, cabot]
  family: [chenil, canin, canine]
- headword: choisir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Prendre ce que tu préfères, comme un parfum de glace parmi tous les autres.
    2: Se décider pour une chose ou une personne parmi plusieurs.
    3: Retenir de préférence une possibilité en écartant les autres.
    4: Trancher librement entre des possibles, ce qui oblige à renoncer à tous sauf un.
    5: Prendre de préférence, après comparaison. C'est un acte, quand « préférer » n'est qu'une inclination ; « opter » suppose une alternative à laquelle on ne peut se dérober.
    6: Se déterminer entre des possibles. Pour l'existentialisme de Sartre, nul ne peut s'y soustraire, car s'abstenir est encore une décision, et chacun se définit par les siennes.
    7: Issu d'un verbe germanique signifiant goûter, éprouver, il voulait dire apercevoir en ancien français ; de distinguer des yeux, il est passé à préférer, cantonnant « élire » au vote.
  childExample: Vanille ou chocolat ? Il faut choisir.
  example: Les électeurs devront choisir entre deux candidats.
  plainEtymology: Vient d'un vieux mot germanique qui veut dire « goûter, examiner ».
  etymology: Du germanique kausjan, « goûter, éprouver », apparenté à l'anglais choose.
  synonyms: [sélectionner, opter, élire]
  childSynonyms: [préférer, décider]
  family: [choix, choisi]
- headword: choix
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Quand tu décides de prendre une chose plutôt qu'une autre.
    2: Décision par laquelle on préfère une chose parmi plusieurs.
    3: Action de retenir une possibilité parmi d'autres ; ce qui est retenu.
    4: Acte de préférence qui manifeste une liberté et dont on doit assumer les suites.
    5: Acte de choisir et, par métonymie, éventail offert ou sélection obtenue. Il suppose plusieurs options, quand la « décision » met seulement fin à l'hésitation.
    6: Sélection d'une option. La microéconomie le tient pour rationnel s'il obéit à des préférences complètes et transitives ; son coût d'opportunité est la meilleure option sacrifiée.
    7: Ce déverbal a pris à « élection » le sens général de préférence ; la langue classique y entendait aussi le discernement, d'où l'excellence d'un morceau « de choix ».
  childExample: Entre la tarte et la glace, j'ai fait mon choix.
  example: Avec trente plats à la carte, on n'a que l'embarras du choix.
  otherSenses:
    - { minLevel: 2, text: "Possibilité de décider soi-même." }
    - { minLevel: 2, text: "Ensemble de choses proposées." }
    - { minLevel: 3, text: "« De choix », de très bonne qualité." }
  plainEtymology: Vient du verbe « choisir ».
  etymology: Tiré du verbe choisir, d'origine germanique.
  synonyms: [décision, sélection, option]
  family: [choisir, choisi]
- headword: chose
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Un objet dont on ne dit pas le nom, comme ce qui traîne dans ta poche.
    2: Mot qui sert à désigner n'importe quel objet, fait ou idée.
    3: Toute réalité, concrète ou abstraite, que l'on ne nomme pas précisément.
    4: Réalité quelconque, en particulier inanimée, que l'on oppose à la personne ou au mot qui la désigne.
    5: Le plus général des noms, applicable à tout ce qui existe ou arrive. Elle subsiste par elle-même, alors que l'« objet » se définit face à un sujet ou par un usage.
    6: Ce qui n'est pas une personne. Le droit civil fait de cette opposition sa division première, et nomme bien celle qui est susceptible d'appropriation.
    7: Doublet populaire de « cause », le mot est passé du procès à l'affaire, puis à toute réalité, prenant la place de res, dont l'accusatif a fini par donner « rien ».
  childExample: Approche, j'ai quelque chose à te dire.
  example: Promettre est une chose, tenir en est une autre.
  otherSenses:
    - { minLevel: 2, text: "Au pluriel, la situation, ce qui se passe." }
  plainEtymology: Vient d'un mot latin qui voulait dire « affaire » et qui a aussi donné « cause ».
  etymology: Du latin causa, « cause, affaire », qui a remplacé res dans la langue tardive.
  etymons: [{ dictId: latin, headword: causa, meaning: affaire }]
  synonyms: [objet, truc]
  family: [chosifier, grand-chose, quelque chose]
- headword: cible
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎯
  levels:
    1: Le rond qu'on vise avec une flèche ou une fléchette.
    2: Objet que l'on vise quand on tire.
    3: Plaque marquée de cercles servant au tir ; tout objectif visé par une arme.
    4: Ce sur quoi l'on dirige un tir ou une attaque, et qui se trouve exposé aux coups.
    5: Objet visé et, au figuré, personne en butte aux critiques. Elle subit l'action, alors que le « but » est le résultat que l'on se propose.
    6: Ce que vise une opération. En pharmacologie, molécule sur laquelle agit un médicament ; en traductologie, la langue cible est celle d'arrivée, par opposition à la langue source.
    7: Le nom du disque de tir vient des sociétés de tireurs suisses, par le parler romand ; ses emplois publicitaires et scientifiques calquent ceux de l'anglais target.
  childExample: Ma fléchette s'est plantée au milieu de la cible.
  example: L'archer a placé ses trois flèches au cœur de la cible.
  otherSenses:
    - { minLevel: 3, text: "Personne visée par des critiques ou des moqueries." }
    - { minLevel: 4, text: "Public que cherche à toucher une publicité." }
  plainEtymology: Vient d'un mot allemand de Suisse qui veut dire « disque ».
  etymology: De l'alémanique Schibe, « disque », en allemand Scheibe, par le français de Suisse.
  synonyms: [but, objectif, point de mire]
  family: [cibler, ciblage]
- headword: ciel
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌤️
  forms: [cieux]
  levels:
    1: Ce que tu vois dehors en levant la tête, avec les nuages et les étoiles.
    2: Espace que l'on voit au-dessus de nous, bleu le jour par beau temps.
    3: Espace visible au-dessus de l'horizon, qui semble former une voûte.
    4: Étendue où paraissent les nuages et les astres, image de l'infini et de l'inaccessible.
    5: Voûte apparente et, au figuré, séjour divin. Le pluriel « cieux » est religieux ou poétique, « ciels » appartient aux peintres ; « firmament » évoque la nuit étoilée.
    6: Espace où l'on observe les astres. L'astronomie de position le traite comme une sphère de rayon arbitraire, centrée sur l'observateur et partagée en quatre-vingt-huit constellations.
    7: La cosmologie ancienne étageait au-dessus de la Terre plusieurs sphères, d'où le « septième ciel » ; la science moderne a dissous cette voûte et séparé l'espace des astres du séjour de Dieu.
  childExample: La nuit, les étoiles brillent dans le ciel.
  example: Le ciel se couvre, il va pleuvoir.
  otherSenses:
    - { minLevel: 2, text: "Dans certaines religions, séjour de Dieu et paradis." }
  plainEtymology: Vient du mot latin « caelum », qui avait le même sens.
  etymology: Du latin caelum, « ciel, voûte céleste ».
  etymons: [{ dictId: latin, headword: caelum, meaning: ciel }]
  synonyms: [firmament, azur, voûte céleste]
  childSynonyms: [airs]
  family: [céleste, arc-en-ciel, gratte-ciel]
- headword: cinéma
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎬
  levels:
    1: Les films, et la grande salle où on les regarde sur un écran géant.
    2: Art de faire des films ; salle où on les projette.
    3: Art et technique de l'enregistrement et de la projection d'images animées.
    4: Art du récit en images mouvantes, à la fois création d'auteur, industrie et spectacle collectif.
    5: Art des images animées et, par métonymie, salle de projection ; au figuré, simulation. Il est au « film » ce que la littérature est au livre.
    6: Art de l'image en mouvement. Sa théorie oppose les tenants du montage, comme Eisenstein, à ceux de l'enregistrement du réel dans sa durée, comme André Bazin.
    7: Abrégé du nom de l'appareil des frères Lumière, écriture du mouvement, le mot est passé de la machine au spectacle, puis à ce que Canudo nomma le septième art.
  childExample: Nous allons voir un dessin animé au cinéma.
  example: L'arrivée du parlant a ruiné bien des vedettes du cinéma muet.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Manières exagérées pour attirer l'attention." }
  plainEtymology: Vient d'un mot grec qui veut dire « mouvement ».
  etymology: Abréviation de cinématographe, formé sur le grec κίνημα, « mouvement », et γράφειν, « écrire ».
  etymons: [{ dictId: greek, headword: κίνημα, meaning: mouvement }, { dictId: greek, headword: γράφειν, meaning: écrire }]
  synonyms: [septième art, grand écran]
  family: [cinéaste, cinéphile, cinémathèque, cinématographique]
- headword: clair
  partOfSpeech: adjective
  minLevel: 1
  forms: [claire]
  levels:
    1: Plein de lumière, comme une pièce où entre le soleil.
    2: Qui reçoit ou donne beaucoup de lumière.
    3: Qui répand, reçoit ou laisse passer la lumière.
    4: Lumineux sans éblouir, de sorte que tout s'y distingue nettement.
    5: Lumineux ou limpide ; au figuré, aisé à comprendre. S'oppose selon le cas à « sombre », « foncé », « trouble » ou « obscur », et n'implique pas la vérité comme « évident ».
    6: Qui se laisse bien voir. Chez Descartes, une idée est claire quand elle est présente à un esprit attentif, et distincte quand elle ne se confond avec aucune autre.
    7: L'adjectif latin a sans doute qualifié la voix éclatante avant la lumière, puis la renommée ; le français a perdu ce dernier sens et fait de la clarté un idéal de sa prose.
  childExample: Avec ses grandes fenêtres, le salon est très clair.
  example: En juin, il fait encore clair à dix heures du soir.
  otherSenses:
    - { minLevel: 1, text: "Se dit d'une couleur qui n'est pas foncée." }
    - { minLevel: 1, text: "Facile à comprendre." }
    - { minLevel: 2, text: "Pur et transparent, comme une eau de source, ou net, comme un son." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "« Clair de lune », lumière que donne la lune." }
  plainEtymology: Vient d'un mot latin qui veut dire « brillant ».
  etymology: Du latin clarus, « éclatant, lumineux, illustre ».
  etymons: [{ dictId: latin, headword: clarus, meaning: éclatant }]
  synonyms: [lumineux, éclairé, limpide]
  family: [clarté, éclairer, éclaircir, clairière]
