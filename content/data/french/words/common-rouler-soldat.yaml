- headword: rouler
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avancer en tournant, comme une bille sur le sol.
    2: Se déplacer en tournant sur soi-même.
    3: Progresser sur une surface par tours successifs, en parlant d'un corps rond ou qui culbute.
    4: Avancer par rotation continue, souvent sous l'effet d'une pente ou d'un élan que rien ne maîtrise.
    5: Avancer en tournant sur soi ; au figuré, se prolonger sourdement, comme le tonnerre. S'oppose à « glisser », où la même face reste contre le sol.
    6: En mécanique, se mouvoir en combinant rotation et translation ; en l'absence de glissement, le point de contact a une vitesse nulle par rapport au support.
    7: Avancer en tournant. Le verbe réunit deux héritages, celui de la rouelle, petite roue, et celui du rôle, parchemin enroulé, d'où ses deux valeurs de déplacement et d'enroulement.
  childExample: Léo fait rouler sa bille jusqu'au trou.
  example: Trop lourd pour être porté, le tonneau n'eut qu'à rouler jusqu'à la cave.
  otherSenses:
    - { minLevel: 1, text: "Avancer sur des roues, en voiture ou à vélo." }
    - { minLevel: 1, text: "Mettre en forme de tube ou de boule, comme un tapis que l'on range." }
    - { minLevel: 3, register: familiar, text: "Tromper quelqu'un, surtout dans une affaire d'argent." }
  plainEtymology: Vient d'un ancien mot qui veut dire « petite roue ».
  etymology: De l'ancien français roele, « petite roue », issu du latin rotella, diminutif de rota, « roue », avec l'influence de « rôle ».
  etymons: [{ dictId: latin, headword: rotella, meaning: petite roue }, { dictId: latin, headword: rota, meaning: roue }]
  family: [rouleau, roulette, enrouler, dérouler]

- headword: route
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🛣️
  levels:
    1: Long chemin goudronné où les voitures roulent d'une ville à l'autre.
    2: Large chemin construit pour que les véhicules circulent entre les villes.
    3: Voie de communication terrestre aménagée hors des agglomérations.
    4: Voie carrossable reliant des localités, volontiers associée au départ, à la distance et à l'aventure.
    5: Voie tracée entre des localités ; au figuré, direction d'une vie ou d'une action. Plus large et plus fréquentée que le « chemin », elle suppose un aménagement.
    6: En génie civil, infrastructure de circulation dont la chaussée superpose des couches de fondation, de base et de roulement pour répartir les charges sur le sol.
    7: Voie de circulation nommée d'après l'acte qui l'ouvre, la trouée « rompue » dans la forêt ; son dérivé « routine » dit à l'inverse le chemin trop souvent parcouru.
  childExample: La voiture suit la route qui mène au village voisin.
  example: Le verglas a rendu la route nationale impraticable.
  otherSenses:
    - { minLevel: 2, text: "Trajet à faire ou direction à suivre pour arriver quelque part." }
    - { minLevel: 2, text: "« Mettre en route », faire démarrer." }
  plainEtymology: Vient d'un mot latin qui veut dire « rompue », car on ouvrait un passage dans la forêt.
  etymology: Du latin populaire (via) rupta, « voie frayée », participe de rumpere, « rompre ».
  etymons: [{ dictId: latin, headword: rumpere, meaning: rompre }]
  synonyms: [voie, chaussée, chemin]
  family: [routier, autoroute, dérouter, routine]

- headword: rue
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Dans une ville, chemin avec des trottoirs et des maisons de chaque côté.
    2: Passage bordé de bâtiments où l'on circule en ville.
    3: Voie publique bordée de constructions, à l'intérieur d'une agglomération.
    4: Voie urbaine, lieu de passage et de rencontre que l'on oppose à l'intimité de la maison.
    5: Voie bordée d'habitations, moins ample que l'« avenue » ; par métonymie, ses riverains, ou le peuple qui y manifeste face au pouvoir.
    6: En urbanisme, espace public linéaire délimité par le bâti, qui assure à la fois circulation, desserte et sociabilité ; Le Corbusier en condamnait la forme en corridor.
    7: Voie urbaine dont le nom repose sur une métaphore latine, la ride creusée entre les maisons ; les insurrections parisiennes en ont fait aussi le nom d'une force politique.
  childExample: Regarde des deux côtés avant de traverser la rue.
  example: La librairie se trouve au numéro douze d'une étroite rue piétonne.
  otherSenses:
    - { minLevel: 2, text: "« Être à la rue », ne plus avoir de logement." }
  plainEtymology: Vient d'un mot latin qui veut dire « ride ».
  etymology: Du latin ruga, « ride », qui a pris tardivement le sens de « chemin ».
  etymons: [{ dictId: latin, headword: ruga, meaning: ride }]
  synonyms: [voie, artère]
  family: [ruelle]

- headword: sac
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🎒
  levels:
    1: Grande poche en tissu ou en papier où tu mets tes affaires pour les porter.
    2: Objet souple qui s'ouvre par le haut et sert à transporter des choses.
    3: Contenant de toile, de cuir, de papier ou de plastique ; son contenu.
    4: Contenant souple qui épouse ce qu'on y met, d'où une image fréquente de mélange ou d'absence de forme.
    5: Enveloppe souple de transport, à la différence de la « boîte », rigide ; au figuré, réserve de ruses ou de griefs, que l'on finit par vider.
    6: Poche souple à une ouverture. L'anatomie applique le terme à des cavités limitées par une membrane, comme celles qui recueillent les larmes ou entourent l'embryon.
    7: Nom de contenant diffusé par le commerce méditerranéen, du sémitique au grec puis au latin ; il désignait aussi l'étoffe grossière dont se couvrent les pénitents de la Bible.
  childExample: Je range mon goûter dans mon sac à dos.
  example: Le meunier chargea sur son épaule un sac de farine.
  otherSenses:
    - { minLevel: 4, text: "Pillage complet d'une ville ou d'un lieu." }
  plainEtymology: Vient du latin « saccus », qui désignait déjà une grande poche de toile.
  etymology: Du latin saccus, pris au grec σάκκος, « étoffe grossière », d'origine sémitique.
  etymons: [{ dictId: latin, headword: saccus, meaning: sac }, { dictId: greek, headword: σάκκος, meaning: étoffe grossière }]
  synonyms: [poche, besace, cabas]
  family: [sachet, sacoche, ensacher]

- headword: sacré
  partOfSpeech: adjective
  minLevel: 2
  forms: [sacrée]
  levels:
    1: Que l'on respecte beaucoup dans une religion, comme un temple où l'on vient prier.
    2: Qui appartient à la religion et mérite un très grand respect.
    3: Qui relève du divin ou du culte et fait l'objet d'une vénération.
    4: Mis à part du monde ordinaire par son lien au divin, et inspirant un respect mêlé de crainte.
    5: Voué au culte ; par extension, inviolable. Marque surtout l'interdit qui protège, là où « saint » évoque une perfection morale ou spirituelle.
    6: En sociologie des religions, qualifie selon Durkheim les choses que des interdits isolent et protègent ; leur opposition au profane fonde toute pensée religieuse.
    7: Réservé au divin. Le latin sacer signifiait à la fois « consacré » et « maudit », ambivalence que le français retrouve lorsque l'adjectif, placé avant le nom, sert au juron.
  childExample: Pour les hindous, le Gange est un fleuve sacré où l'on vient prier.
  example: Les vestales entretenaient jour et nuit le feu sacré.
  otherSenses:
    - { minLevel: 2, text: "Si important que personne ne doit y toucher." }
    - { minLevel: 2, register: familiar, text: "Avant le nom, remarquable en son genre, en bien ou en mal." }
  plainEtymology: Vient d'un verbe latin qui veut dire « offrir aux dieux ».
  etymology: Participe de « sacrer », du latin sacrare, « consacrer », formé sur sacer, « voué aux dieux ».
  etymons: [{ dictId: latin, headword: sacrare, meaning: consacrer }, { dictId: latin, headword: sacer, meaning: voué aux dieux }]
  synonyms: [saint, consacré, inviolable]
  family: [sacre, consacrer, sacrifice, sacrilège]

- headword: saison
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🍂
  levels:
    1: Un des quatre grands moments de l'année, comme l'été ou l'hiver.
    2: Partie de l'année que l'on reconnaît au temps qu'il fait.
    3: Chacune des quatre divisions de l'année, comprise entre un équinoxe et un solstice.
    4: Période de l'année marquée par un climat et un état de la végétation, dont le retour rythme la vie.
    5: Division climatique de l'année ; au figuré, âge de la vie ou moment opportun. À la différence d'« époque », le mot implique un retour cyclique.
    6: En astronomie, intervalle entre équinoxe et solstice, dont le climat tient à l'inclinaison de l'axe terrestre bien plus qu'à la distance au Soleil.
    7: D'abord temps des semailles, le mot est passé au moment favorable puis à toute division de l'année ; l'idée d'opportunité subsiste dans « hors de saison ».
  childExample: L'hiver est ma saison préférée, car j'adore la neige.
  example: Sous les tropiques, la saison des pluies rend les pistes impraticables.
  otherSenses:
    - { minLevel: 2, text: "Période de l'année où a lieu une activité, une récolte, un championnat." }
    - { minLevel: 2, text: "Groupe d'épisodes d'une série diffusés à la même période." }
  plainEtymology: Vient d'un mot latin qui désignait le moment de semer.
  etymology: Du latin satio, « semailles », dérivé de serere, « semer ».
  etymons: [{ dictId: latin, headword: satio, meaning: semailles }]
  synonyms: [période, époque]
  family: [saisonnier, assaisonner, arrière-saison]

- headword: sale
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Plein de taches, comme tes mains quand tu as joué dans la boue.
    2: Qui n'est pas propre et a besoin d'être lavé.
    3: Couvert de crasse, de poussière ou de taches.
    4: Dont la netteté est altérée au point de gêner ou de dégoûter ; dit de quelqu'un, implique un reproche de négligence.
    5: Malpropre ; au figuré, moralement douteux, comme l'argent d'un trafic. Constate un état, tandis que « souillé » suppose une pureté atteinte.
    6: Jugé malpropre. En anthropologie, Mary Douglas y voit une catégorie relative, celle de ce qui n'est pas à sa place dans un ordre symbolique.
    7: Ancien terme germanique de couleur terne, passé à la malpropreté puis au blâme ; sa place décide du sens, physique après le nom, dépréciatif avant lui.
  childExample: Ton pantalon est sale, il est couvert de boue !
  example: Le linge sale s'entassait devant la machine en panne.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Avant le nom, très désagréable ou mauvais, en parlant du temps, d'un tour, d'une affaire." }
  plainEtymology: Vient d'un mot de la langue des Francs qui veut dire « terne ».
  etymology: D'un adjectif germanique signifiant « trouble, terne ».
  synonyms: [malpropre, crasseux, souillé]
  childSynonyms: [taché]
  family: [salir, saleté, salissant]

- headword: salle
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Pièce faite pour une activité, comme manger, faire la classe ou voir un film.
    2: Pièce d'une maison ou d'un bâtiment qui a un usage précis.
    3: Local, souvent vaste, destiné à un usage particulier ou à l'accueil du public.
    4: Espace couvert défini par sa fonction, le plus souvent collective, plutôt que par celui qui l'occupe.
    5: Local à destination précise, alors que « pièce » reste neutre et « chambre » intime ; par métonymie, le public qui s'y trouve réuni.
    6: Local de réunion. En architecture théâtrale, partie réservée aux spectateurs, que le dispositif à l'italienne étage en parterre, loges et balcons face à la scène.
    7: D'abord demeure germanique à pièce unique, puis grande pièce où le seigneur reçoit et juge ; la spécialisation de l'habitat lui a imposé des compléments de destination.
  childExample: Je me brosse les dents dans la salle de bains.
  example: Six patients feuilletaient des revues dans la salle d'attente.
  otherSenses:
    - { minLevel: 3, text: "Ensemble des spectateurs présents à une représentation." }
  plainEtymology: Vient d'un mot des Francs qui désignait une maison d'une seule pièce.
  etymology: D'un mot francique désignant une habitation à pièce unique, parent de l'allemand Saal.
  synonyms: [pièce, local]
  family: [salon, arrière-salle]

- headword: salut
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 👋
  levels:
    1: Geste de la main ou de la tête pour dire bonjour ou au revoir.
    2: Geste ou parole de politesse quand on rencontre ou quitte quelqu'un.
    3: Marque de civilité ou de respect adressée à une personne que l'on aborde ou que l'on quitte.
    4: Signe convenu par lequel on reconnaît la présence d'autrui, et dont le refus passe pour une offense.
    5: Marque de reconnaissance échangée lors d'une rencontre ; au figuré, hommage. Plus bref que la « salutation », volontiers cérémonieuse, et moins humble que la « révérence ».
    6: En sociologie de l'interaction, rituel d'accès qui ouvre ou clôt une rencontre ; Goffman y voit une confirmation du lien, qui appelle la réciprocité.
    7: Geste de civilité né d'un souhait de bonne santé ; le même mot latin disait la conservation de la vie, que le christianisme a transposée en délivrance de l'âme.
  childExample: De loin, mon voisin me fait un salut pour me dire bonjour.
  example: La main au képi, l'officier exécuta un salut impeccable.
  otherSenses:
    - { partOfSpeech: interjection, minLevel: 1, register: familiar, text: "Bonjour ou au revoir, entre amis." }
    - { minLevel: 3, text: "Fait d'échapper à la mort ou à un grand danger." }
    - { minLevel: 4, text: "Dans certaines religions, délivrance du péché et accès à la vie éternelle." }
  plainEtymology: Vient d'un mot latin qui veut dire « bonne santé ».
  etymology: Du latin salus, « santé, sauvegarde », d'où le souhait adressé à celui que l'on rencontre.
  etymons: [{ dictId: latin, headword: salus, meaning: santé }]
  synonyms: [salutation, bonjour]
  family: [saluer, salutation, salutaire]

- headword: samedi
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Le jour qui vient après le vendredi, quand le week-end commence.
    2: Jour de la semaine placé entre le vendredi et le dimanche.
    3: Sixième jour de la semaine, veille du dimanche.
    4: Premier jour du week-end, couramment associé aux courses, aux loisirs et aux sorties.
    5: Sixième jour de la semaine civile ; simple repère de calendrier, il se distingue du « sabbat », temps religieux qui commence dès le vendredi soir.
    6: Veille du dimanche, que le droit français du travail compte en principe parmi les jours ouvrables, même lorsqu'elle n'est pas un jour ouvré dans l'entreprise.
    7: Septième jour du comput juif et chrétien, devenu le sixième de la semaine civile ; le nom du sabbat y a évincé celui de Saturne, conservé par l'anglais Saturday.
  childExample: Nous sommes vendredi, donc demain c'est samedi.
  example: Le tournoi occupe tout le week-end, du samedi matin au dimanche soir.
  plainEtymology: Vient de mots latins qui veulent dire « jour du sabbat », le jour de repos des juifs.
  etymology: D'une variante populaire du latin sabbati dies, « jour du sabbat », de sabbatum, venu de l'hébreu par le grec σάββατον.
  etymons: [{ dictId: latin, headword: sabbatum, meaning: sabbat }, { dictId: greek, headword: σάββατον, meaning: sabbat }]

- headword: sang
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🩸
  levels:
    1: Liquide rouge qui coule quand tu te coupes le doigt.
    2: Liquide rouge que le cœur envoie dans tout le corps.
    3: Liquide qui circule dans les artères et les veines et apporte aux organes oxygène et nutriments.
    4: Liquide vital de l'organisme, symbole de vie quand il circule et de violence quand il est versé.
    5: Liquide nourricier du corps ; par métonymie, meurtre, tempérament ou parenté. En ce dernier sens, il présente comme charnel le lien que « lignée » ordonne dans le temps.
    6: En histologie, tissu conjonctif liquide formé de plasma où baignent hématies, leucocytes et plaquettes ; un adulte en possède environ cinq litres.
    7: Liquide vital, compté par la médecine antique parmi les quatre humeurs et tenu pour le support de l'hérédité ; Harvey en démontra la circulation en 1628.
  childExample: Je me suis piqué le doigt et une goutte de sang est apparue.
  example: Le médecin a prescrit une prise de sang à jeun.
  otherSenses:
    - { minLevel: 3, text: "Famille dont on descend, lien de parenté." }
  plainEtymology: Vient du latin « sanguis », qui avait le même sens.
  etymology: Du latin sanguis, de même sens, par l'ancien français sanc.
  etymons: [{ dictId: latin, headword: sanguis, meaning: sang }]
  family: [saigner, sanglant, sanguin, ensanglanter]

- headword: santé
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Ce que tu as quand ton corps va bien et que tu n'es pas malade.
    2: État du corps quand il fonctionne bien.
    3: Bon fonctionnement de l'organisme ; plus largement, état physique, bon ou mauvais, d'une personne.
    4: Équilibre durable du corps et de l'esprit, dont on mesure surtout le prix quand on le perd.
    5: Bon état de l'organisme et, au figuré, d'une économie ou d'une institution. Désigne une condition durable, quand la « forme » varie d'un jour à l'autre.
    6: Pour l'OMS, état de bien-être à la fois physique, mental et social, qui ne se réduit pas à l'absence de maladie et engage donc des politiques publiques.
    7: Bon état du vivant, pensé par les hippocratiques comme équilibre des humeurs, puis par Canguilhem comme capacité d'instituer de nouvelles normes dans un milieu changeant.
  childExample: Manger des légumes est bon pour la santé.
  example: Selon les médecins, l'état de santé du blessé s'améliore.
  otherSenses:
    - { partOfSpeech: interjection, minLevel: 2, text: "Se dit en levant son verre pour trinquer." }
  plainEtymology: Vient d'un mot latin de la même famille que « sain ».
  etymology: Du latin sanitas, dérivé de sanus, « bien portant ».
  etymons: [{ dictId: latin, headword: sanitas, meaning: santé }, { dictId: latin, headword: sanus, meaning: bien portant }]
  synonyms: [forme, vitalité]
  family: [sain, sanitaire, assainir, malsain]

- headword: sauter
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Pousser fort sur ses jambes pour quitter le sol, comme un kangourou.
    2: Quitter le sol un instant en prenant de l'élan.
    3: S'élever ou s'élancer par une détente des jambes ; franchir ainsi un obstacle.
    4: Quitter son appui d'un mouvement brusque, avec une idée d'élan, de joie ou de risque accepté.
    5: S'élancer en l'air ; au figuré, passer sans transition d'un point à un autre. Plus neutre que « bondir », qui souligne la vivacité et l'ampleur.
    6: En biomécanique, se projeter par une impulsion suivie d'une phase aérienne, durant laquelle la trajectoire du centre de masse ne peut plus être modifiée.
    7: S'élancer du sol. Le latin saltare signifiait « danser » ; son héritier a pris le sens de bondir à « saillir », issu du verbe simple salire.
  childExample: À la récréation, Inès adore sauter à la corde.
  example: Elle rêve de sauter en parachute pour ses trente ans.
  otherSenses:
    - { minLevel: 1, text: "Passer un mot, une ligne ou un repas sans s'y arrêter." }
    - { minLevel: 2, text: "Exploser." }
    - { minLevel: 3, text: "« Faire sauter », cuire à feu vif en remuant." }
  plainEtymology: Vient d'un verbe latin qui veut dire « danser ».
  etymology: Du latin saltare, « danser », formé sur salire, « bondir ».
  etymons: [{ dictId: latin, headword: saltare, meaning: danser }, { dictId: latin, headword: salire, meaning: bondir }]
  synonyms: [bondir, s'élancer]
  family: [saut, sautiller, sauterelle, sursauter]

- headword: sauver
  partOfSpeech: verb
  minLevel: 1
  emoji: 🛟
  levels:
    1: Sortir quelqu'un d'un grand danger, comme le font les pompiers dans un incendie.
    2: Faire échapper quelqu'un à la mort ou à un danger.
    3: Mettre hors de péril une personne ; préserver une chose de la destruction.
    4: Arracher à une perte qui paraissait certaine, souvent au dernier moment.
    5: Tirer d'un péril ; au figuré, garder intacts l'honneur ou les apparences. Implique la réussite, alors que l'on peut « secourir » en vain.
    6: Soustraire à la perte. En théologie chrétienne, délivrer du péché et de la mort ; la part de la grâce et des œuvres y divisa catholiques et réformés.
    7: Garder sain et entier. Répandu par le latin chrétien aux dépens de servare, le verbe figure dès 842, sous la forme salvar, dans les Serments de Strasbourg.
  childExample: Le maître-nageur plonge pour sauver l'enfant qui se noie.
  example: Un massage cardiaque pratiqué à temps peut sauver une vie.
  otherSenses:
    - { minLevel: 1, text: "« Se sauver », partir très vite, s'enfuir." }
  plainEtymology: Vient d'un mot latin qui veut dire « entier, en bonne santé ».
  etymology: Du bas latin salvare, dérivé de salvus, « intact ».
  etymons: [{ dictId: latin, headword: salvare, meaning: sauver }, { dictId: latin, headword: salvus, meaning: intact }]
  synonyms: [secourir, préserver, délivrer]
  family: [sauveur, sauvetage, sauveteur, sauf]

- headword: savoir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Avoir quelque chose dans la tête parce qu'on l'a appris, comme une poésie.
    2: Connaître une chose ou en être informé.
    3: Avoir présente à l'esprit une connaissance acquise par l'étude, l'expérience ou l'information.
    4: Tenir une chose pour vraie avec de bonnes raisons, par opposition à croire ou à supposer.
    5: Posséder une connaissance que l'on peut énoncer ou appliquer. Se construit avec une proposition ou un infinitif, tandis que « connaître » dit la familiarité avec un être, un lieu.
    6: En théorie de la connaissance, avoir une croyance vraie et justifiée, selon l'analyse classique dont les contre-exemples de Gettier ont montré l'insuffisance.
    7: Verbe de la connaissance issu d'un verbe du goût, sapere, « avoir de la saveur » puis « du discernement » ; il a évincé scire, qui survit dans « science ».
  childExample: Pour demain, je dois savoir ma poésie par cœur.
  example: J'aimerais savoir pourquoi personne ne m'a prévenu.
  otherSenses:
    - { minLevel: 1, text: "Être capable de faire une chose que l'on a apprise, comme nager." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Ensemble des connaissances acquises par une personne ou une société." }
  plainEtymology: Vient d'un verbe latin qui voulait dire « avoir du goût ».
  etymology: Du latin sapere, « avoir du goût », puis « avoir du jugement, comprendre ».
  etymons: [{ dictId: latin, headword: sapere, meaning: avoir du goût }]
  synonyms: [connaître, maîtriser]
  family: [savant, savamment, savoir-faire, insu]

- headword: scène
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🎭
  levels:
    1: Au théâtre, le grand plancher où les acteurs jouent devant le public.
    2: Endroit d'une salle de spectacle où se tiennent les artistes.
    3: Partie d'un théâtre, généralement surélevée, où se déroule la représentation.
    4: Espace de jeu offert aux regards, qui symbolise le métier d'acteur et l'art dramatique tout entier.
    5: Lieu de la représentation ; au figuré, domaine où l'on agit publiquement, par opposition aux « coulisses ». « Plateau » en désigne plutôt la réalité technique.
    6: En scénographie, aire de jeu orientée de la face au lointain et du jardin à la cour ; son rapport au public peut être frontal, bifrontal ou circulaire.
    7: D'abord baraque dressée derrière l'aire de jeu grecque, le mot a désigné par métonymies successives le lieu où l'on joue, le décor, puis une unité de l'action.
  childExample: Le rideau s'ouvre et les acteurs entrent en scène.
  example: La chanteuse a toujours le trac avant de monter sur scène.
  otherSenses:
    - { minLevel: 2, text: "Court passage d'une pièce de théâtre ou d'un film." }
    - { minLevel: 2, text: "Événement auquel on assiste." }
    - { minLevel: 3, text: "Explosion de colère, dispute bruyante." }
  plainEtymology: Vient d'un mot grec qui veut dire « tente », celle où les acteurs se changeaient.
  etymology: Du latin scaena, emprunté au grec σκηνή, « tente, baraque de théâtre ».
  etymons: [{ dictId: latin, headword: scaena, meaning: scène }, { dictId: greek, headword: σκηνή, meaning: tente }]
  synonyms: [plateau, planches, estrade]
  family: [scénario, scénique, scénographie]

- headword: second
  partOfSpeech: adjective
  minLevel: 1
  emoji: 🥈
  forms: [seconde]
  levels:
    1: Qui arrive juste après le premier, comme le coureur qui gagne la médaille d'argent.
    2: Qui vient tout de suite après le premier.
    3: Qui occupe le rang numéro deux dans le temps, l'espace ou une hiérarchie.
    4: Qui suit le premier, avec une nuance tantôt d'infériorité, tantôt de renouveau.
    5: Qui vient après le premier ; au figuré, qui le reproduit. L'usage soigné le préfère à « deuxième » quand la série s'arrête là, sans que la règle soit obligatoire.
    6: De rang deux. En algèbre, qualifie le degré d'une équation dont la plus haute puissance de l'inconnue est le carré.
    7: Ordinal étranger au nom du nombre deux, tiré d'un ancien participe signifiant « qui suit » ; le latin le disait aussi du vent favorable, idée voisine de « seconder ».
  childExample: J'ai mis mon premier gant, mais je ne trouve pas le second.
  example: Les deux candidats arrivés en tête s'affronteront au second tour.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Personne qui assiste un chef, notamment le commandant d'un navire." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui suit ».
  etymology: Du latin secundus, « suivant », formé sur sequi, « suivre ».
  etymons: [{ dictId: latin, headword: secundus, meaning: suivant }, { dictId: latin, headword: sequi, meaning: suivre }]
  synonyms: [deuxième]
  family: [secondaire, seconder, seconde]

- headword: seconde
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: ⏱️
  levels:
    1: Tout petit moment, le temps d'un tic de l'horloge.
    2: Durée très courte ; il en faut soixante pour faire une minute.
    3: Unité de temps égale à la soixantième partie de la minute.
    4: Plus petite division courante du temps, qui évoque la précision ou l'extrême brièveté.
    5: Soixantième de minute ; par hyperbole, très court délai. Elle reste une durée mesurable, alors que l'« instant » se conçoit comme un point sans épaisseur.
    6: En métrologie, unité de temps du Système international, rattachée en 1967 à la fréquence d'une transition hyperfine de l'atome de césium 133.
    7: Unité née de la deuxième division de l'heure par soixante, la minuta secunda du latin médiéval ; elle perpétue le calcul sexagésimal des astronomes babyloniens.
  childExample: La trotteuse de ma montre avance d'un cran à chaque seconde.
  example: La nageuse a battu le record d'un centième de seconde.
  otherSenses:
    - { minLevel: 2, text: "En France, classe par laquelle commence le lycée." }
    - { minLevel: 3, text: "Deuxième vitesse d'un véhicule, ou classe ordinaire d'un train." }
  plainEtymology: Vient du latin pour « deuxième », car on divise l'heure une deuxième fois, après les minutes.
  etymology: Du latin médiéval minuta secunda, « deuxième petite division », de secundus, « suivant ».
  etymons: [{ dictId: latin, headword: secundus, meaning: suivant }]
  family: [second, milliseconde]

- headword: secours
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🆘
  levels:
    1: Aide que l'on apporte vite à quelqu'un qui est blessé ou en danger.
    2: Aide donnée à une personne qui ne peut pas s'en sortir seule.
    3: Assistance apportée à quelqu'un qui se trouve en péril ou dans le besoin.
    4: Intervention en faveur d'une personne en détresse, avec une idée d'urgence et de nécessité.
    5: Assistance dans le péril ; au figuré, ressource qui supplée une défaillance. L'« aide » s'ajoute à nos forces, lui intervient quand elles ne suffisent plus.
    6: Assistance à qui en a besoin. En droit civil, devoir qui oblige chaque époux à assurer la subsistance de l'autre, au besoin par une pension.
    7: Aide conçue d'abord comme une course vers celui qui faiblit ; le mot a nommé le renfort militaire, puis l'assistance aux indigents, que la Révolution déclara dette de la société.
  childExample: Tombé dans un trou, le garçon crie « au secours ! ».
  example: En cas d'incendie, empruntez l'issue de secours.
  otherSenses:
    - { minLevel: 1, text: "Au pluriel, les pompiers et les médecins qui viennent aider les blessés." }
    - { minLevel: 2, text: "« De secours », prévu pour servir en cas de panne ou de danger." }
  plainEtymology: Vient d'un verbe latin qui veut dire « courir vers quelqu'un pour l'aider ».
  etymology: Tiré en latin populaire de succurrere, « accourir à l'aide », composé de currere, « courir ».
  etymons: [{ dictId: latin, headword: succurrere, meaning: accourir à l'aide }, { dictId: latin, headword: currere, meaning: courir }]
  synonyms: [aide, assistance, renfort]
  family: [secourir, secouriste, secourable]

- headword: secret
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🤫
  forms: [secrète]
  levels:
    1: Chose que l'on te dit à l'oreille et qu'il ne faut pas répéter.
    2: Ce que peu de gens savent et qui doit rester caché.
    3: Information que ses détenteurs ne veulent ou ne doivent pas révéler.
    4: Savoir volontairement caché, qui lie ceux qui le partagent et exclut les autres.
    5: Ce que l'on tient caché ; par extension, ressort intime d'une réussite. Quelqu'un le connaît, alors que le « mystère » peut échapper à tous.
    6: En droit, information protégée que son dépositaire, médecin ou avocat par exemple, ne peut divulguer sans commettre un délit, hors les exceptions prévues par la loi.
    7: Chose cachée, proprement « mise à part » comme au crible ; le mot a donné son nom au secrétaire, confident du prince avant d'être employé aux écritures.
  childExample: Je vais te dire un secret, mais ne le répète à personne.
  example: Tenu au secret professionnel, le médecin refusa de répondre.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 1, text: "Qui est caché et que presque personne ne connaît." }
    - { minLevel: 2, text: "Moyen peu connu de réussir quelque chose." }
  plainEtymology: Vient d'un mot latin qui veut dire « mis à part ».
  etymology: Du latin secretum, « chose cachée », tiré du participe de secernere, « mettre à part ».
  etymons: [{ dictId: latin, headword: secretum, meaning: chose cachée }, { dictId: latin, headword: secernere, meaning: mettre à part }]
  synonyms: [confidence, mystère, cachotterie]
  family: [secrètement, secrétaire]

- headword: sécurité
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: 🦺
  levels:
    1: Quand tu es bien à l'abri et que rien ne peut te faire de mal.
    2: Situation où l'on ne court aucun danger.
    3: État de ce qui est protégé des risques ; tranquillité qui en résulte.
    4: Absence de danger, réelle ou seulement ressentie, obtenue par des précautions parfois contraignantes.
    5: Situation exempte de menace, matérielle ou affective. La langue classique y voyait un sentiment, parfois trompeur, et réservait « sûreté » à l'absence effective de péril.
    6: En droit administratif, protection contre les accidents et les atteintes aux personnes ou aux biens ; elle compose l'ordre public avec la tranquillité et la salubrité.
    7: Doublet savant de « sûreté », le mot disait en latin l'âme libre de souci ; il est passé de cette paix intérieure à la protection objective que garantit l'État.
  childExample: En voiture, j'attache toujours ma ceinture de sécurité.
  example: Avant le décollage, l'équipage rappelle les consignes de sécurité.
  otherSenses:
    - { minLevel: 3, text: "Dispositif qui empêche un appareil de fonctionner par accident." }
    - { minLevel: 3, text: "« Sécurité sociale », organisation qui couvre les frais liés à la maladie, à la famille et à la vieillesse." }
  plainEtymology: Vient d'un mot latin qui veut dire « sans souci ».
  etymology: Du latin securitas, « tranquillité d'esprit », de securus, « sans souci ».
  etymons: [{ dictId: latin, headword: securitas, meaning: tranquillité d'esprit }, { dictId: latin, headword: securus, meaning: sans souci }]
  synonyms: [sûreté, protection]
  family: [sécuriser, insécurité, sûr]

- headword: seigneur
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Au temps des chevaliers, homme puissant qui possédait un château et des terres.
    2: Au Moyen Âge, maître d'un domaine et des paysans qui y vivaient.
    3: Possesseur d'un fief, dont dépendaient des terres et des personnes.
    4: Maître féodal qui devait protection en échange de services ; le mot évoque puissance et largesse.
    5: Détenteur d'une autorité féodale ; au figuré, homme magnifique ou dominateur. Il commande aussi à des paysans, tandis que « suzerain » ne se dit que par rapport à des vassaux.
    6: En histoire médiévale, titulaire de droits fonciers sur des tenures et, souvent, du ban, pouvoir de commander, de juger et de taxer les habitants.
    7: Nom du maître tiré d'un comparatif signifiant « plus âgé » ; ancien cas régime de « sire », il sert aussi à rendre le Dominus de la Bible latine.
  childExample: Les paysans apportaient une part de leur récolte au seigneur du château.
  example: À genoux, le vassal jurait fidélité à son seigneur.
  otherSenses:
    - { minLevel: 2, text: "Avec une majuscule, nom donné à Dieu." }
  plainEtymology: Vient d'un mot latin qui veut dire « plus âgé ».
  etymology: Du latin senior, « plus âgé », comparatif de senex, « vieux », devenu titre de respect.
  etymons: [{ dictId: latin, headword: senior, meaning: plus âgé }, { dictId: latin, headword: senex, meaning: vieux }]
  synonyms: [maître, suzerain, châtelain]
  family: [seigneurie, seigneurial, monseigneur]

- headword: semaine
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  emoji: 🗓️
  levels:
    1: Les sept jours qui se suivent, du lundi au dimanche.
    2: Durée de sept jours.
    3: Période de sept jours consécutifs, comptée à partir du lundi ou d'un jour quelconque.
    4: Cycle de sept jours qui règle l'alternance du travail et du repos.
    5: Suite de sept jours ; par restriction, les seuls jours travaillés. Plus précise que la « huitaine », elle a pour adjectif un mot savant, « hebdomadaire ».
    6: Dans la norme ISO 8601, période de sept jours commençant le lundi ; la première de l'année est celle qui contient le premier jeudi de janvier.
    7: Cycle de sept jours indépendant du mois et de l'année, où se sont fondus, sous l'Empire romain, le rythme juif du sabbat et la série astrologique des planètes.
  childExample: Il y a sept jours dans une semaine.
  example: Un hebdomadaire paraît une fois par semaine.
  otherSenses:
    - { minLevel: 2, text: "Les jours de travail ou d'école, par opposition au week-end." }
  plainEtymology: Vient d'un mot latin formé sur le nombre sept.
  etymology: Du latin chrétien septimana, « groupe de sept jours », qui remonte à septem, « sept ».
  etymons: [{ dictId: latin, headword: septimana, meaning: semaine }, { dictId: latin, headword: septem, meaning: sept }]
  synonyms: [huitaine]
  family: [semainier, sept]

- headword: sembler
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Avoir l'air, comme un ami qui bâille et que tu crois fatigué.
    2: Donner l'impression d'être ou de faire quelque chose.
    3: Présenter une certaine apparence, sans que la réalité en soit assurée.
    4: Avoir telle apparence aux yeux de quelqu'un ; sert souvent à atténuer une affirmation par prudence ou politesse.
    5: Donner une impression que l'on ne garantit pas. Met l'accent sur le jugement de l'observateur, là où « paraître » insiste sur l'aspect extérieur.
    6: En grammaire, verbe attributif exprimant l'apparence ; il modalise l'énoncé et, devant un infinitif, s'analyse comme un verbe à montée, qui ne sélectionne pas son sujet.
    7: Le verbe signifiait aussi « ressembler à » en ancien français ; cédant la similitude à son composé, il n'a gardé que l'apparence, tandis que « semblable » conserve la valeur première.
  childExample: Quand on s'ennuie, une heure peut sembler très longue.
  example: Aussi étrange que cela puisse vous sembler, je n'ai jamais vu la mer.
  otherSenses:
    - { minLevel: 2, text: "« Il me semble que », je crois que." }
  plainEtymology: Vient d'un mot latin qui veut dire « pareil ».
  etymology: Du bas latin similare, « ressembler », dérivé de similis, « semblable ».
  etymons: [{ dictId: latin, headword: similare, meaning: ressembler }, { dictId: latin, headword: similis, meaning: semblable }]
  synonyms: [paraître, avoir l'air]
  family: [semblable, semblant, ressembler, vraisemblable]

- headword: sens
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qu'un mot veut dire, et que tu cherches dans le dictionnaire.
    2: Ce que veut dire un mot, une phrase ou un geste.
    3: Idée ou ensemble d'idées que représente un signe ou un énoncé.
    4: Contenu intelligible d'une parole ou d'un acte, qui dépend du contexte et demande parfois une interprétation.
    5: Ce qu'exprime un signe ; par extension, raison d'être. Plus large qu'« acception », qui désigne un emploi particulier d'un mot reconnu par l'usage.
    6: En philosophie du langage, manière dont une expression présente son objet ; Frege le distingue de la référence, identique pour « étoile du soir » et « étoile du matin ».
    7: Le mot confond le latin sensus, perception puis signification, et un terme germanique disant la direction ; de là vient qu'en français comprendre une chose soit aussi saisir où elle va.
  childExample: Je cherche le sens de ce mot dans le dictionnaire.
  example: Il faut prendre cette expression au sens figuré.
  otherSenses:
    - { minLevel: 1, text: "Côté vers lequel on va ou vers lequel une chose est tournée." }
    - { minLevel: 1, text: "La vue, l'ouïe, l'odorat, le goût ou le toucher." }
    - { minLevel: 2, text: "Don pour comprendre ou juger quelque chose, comme le rythme ou l'humour." }
  plainEtymology: Vient d'un mot latin de la famille de « sentir ».
  etymology: Du latin sensus, « perception, signification », de sentire, « percevoir » ; l'idée de direction vient d'un mot germanique confondu avec lui.
  etymons: [{ dictId: latin, headword: sensus, meaning: perception }, { dictId: latin, headword: sentire, meaning: percevoir }]
  synonyms: [signification, acception]
  family: [sensé, insensé, contresens, sensible]

- headword: sentiment
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Ce que tu ressens dans ton cœur, comme l'amour, la joie ou la jalousie.
    2: Ce que l'on éprouve au fond de soi pour quelqu'un ou quelque chose.
    3: État affectif assez durable, lié à une personne, à une idée ou à une situation.
    4: Disposition intime du cœur, souvent opposée à la raison ou au calcul.
    5: État affectif installé dans la durée ; par extension, conscience intuitive. Moins soudain que l'« émotion », il est moins exclusif que la « passion ».
    6: En psychologie, expérience affective consciente ; Damasio y voit la perception mentale des changements corporels qui constituent l'émotion.
    7: À l'âge classique, le mot dit aussi bien la sensation que l'opinion ; le siècle de Rousseau le centre sur la vie affective et en fait une source de la morale.
  childExample: L'amitié est un sentiment qui rend heureux.
  example: Depuis leur dispute, un sentiment de culpabilité le ronge.
  otherSenses:
    - { minLevel: 3, text: "Impression que l'on a sans pouvoir la prouver." }
    - { minLevel: 4, register: formal, text: "Avis, opinion sur une question." }
  plainEtymology: Vient du verbe « sentir ».
  etymology: Réfection de l'ancien français sentement, dérivé de « sentir », du latin sentire, « percevoir ».
  etymons: [{ dictId: latin, headword: sentire, meaning: percevoir }]
  synonyms: [émotion, affect]
  family: [sentir, sentimental, pressentiment, ressentiment]

- headword: sentir
  partOfSpeech: verb
  minLevel: 1
  emoji: 👃
  levels:
    1: Remarquer une odeur avec son nez, ou le chaud et le froid avec sa peau.
    2: Remarquer quelque chose grâce à son corps, surtout par l'odorat ou le toucher.
    3: Percevoir une odeur, un contact, une saveur ou un état de son propre corps.
    4: Éprouver une impression de façon immédiate, avant toute réflexion.
    5: Percevoir autrement que par la vue et l'ouïe ; au figuré, deviner. « Ressentir » insiste davantage sur le retentissement intérieur et sa durée.
    6: En physiologie, prendre conscience d'un stimulus que des récepteurs ont converti en influx nerveux, ce qui suppose une intensité supérieure à un seuil.
    7: Verbe latin de la perception et du jugement, spécialisé en partie dans l'odorat, où il a la particularité de dire aussi bien recevoir une odeur que la répandre.
  childExample: Approche ton nez pour sentir le parfum de cette rose.
  example: Grâce à l'anesthésie, vous ne devriez rien sentir.
  otherSenses:
    - { minLevel: 1, text: "Avoir une odeur, bonne ou mauvaise." }
    - { minLevel: 1, text: "« Se sentir », être dans un certain état, bien ou mal." }
    - { minLevel: 2, text: "Deviner quelque chose sans qu'on nous le dise." }
  plainEtymology: Vient d'un verbe latin qui veut dire « remarquer, ressentir ».
  etymology: Du latin sentire, « percevoir », puis « juger ».
  etymons: [{ dictId: latin, headword: sentire, meaning: percevoir }]
  synonyms: [percevoir, ressentir, éprouver, humer]
  childSynonyms: [ressentir, renifler]
  family: [senteur, sentiment, ressentir, pressentir]

- headword: séparer
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Mettre chacun de son côté, comme deux enfants qui se battent.
    2: Éloigner l'une de l'autre des choses ou des personnes qui étaient ensemble.
    3: Désunir des éléments joints ou mêlés ; mettre à part.
    4: Rompre une union ou un contact, soit pour mettre de l'ordre, soit au prix d'un déchirement.
    5: Écarter ce qui était joint ; au figuré, distinguer par la pensée. Suppose des éléments déjà distincts, alors que « diviser » découpe un tout.
    6: En chimie, isoler les constituants d'un mélange en exploitant une différence de densité, de volatilité ou d'affinité, par décantation, distillation ou chromatographie.
    7: Mettre à part. Cet emprunt savant a repris le sens général de son doublet populaire « sevrer », désormais presque réservé à l'enfant privé du sein et aux dépendances.
  childExample: Pour ce gâteau, il faut séparer les blancs des jaunes.
  example: L'arbitre dut séparer les deux joueurs qui en venaient aux mains.
  otherSenses:
    - { minLevel: 2, text: "Se trouver entre deux choses, comme une haie entre deux jardins." }
    - { minLevel: 2, text: "« Se séparer », se quitter, cesser de vivre ensemble." }
  plainEtymology: Vient d'un verbe latin qui veut dire « mettre à part ».
  etymology: Emprunté au latin separare, « mettre à part », formé sur parare, « disposer ».
  etymons: [{ dictId: latin, headword: separare, meaning: mettre à part }]
  synonyms: [écarter, dissocier, détacher, isoler]
  family: [séparation, séparément, inséparable]

- headword: série
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Plusieurs choses qui se ressemblent et se suivent, comme les images d'une collection.
    2: Groupe de choses de même sorte qui viennent l'une après l'autre.
    3: Succession ou ensemble ordonné d'éléments de même nature.
    4: Ensemble d'éléments semblables dont la répétition suggère un ordre, une fatalité ou l'uniformité.
    5: Succession d'éléments homogènes, là où « suite » ne dit que l'enchaînement ; par extension, fabrication à l'identique, opposée à la pièce unique.
    6: Succession ordonnée de termes. En analyse, somme d'une infinité de termes, dite convergente lorsque ses sommes partielles tendent vers une limite finie.
    7: Enchaînement d'éléments, entré en français par la langue savante ; l'industrie en a fait le nom de la répétition, et Monet, avec ses Meules, un principe de variation.
  childExample: La maîtresse nous donne une série de dix additions.
  example: Ce prototype sera bientôt fabriqué en série.
  otherSenses:
    - { minLevel: 1, text: "Histoire en plusieurs épisodes que l'on regarde sur un écran." }
  plainEtymology: Vient d'un mot latin qui veut dire « file, rangée ».
  etymology: Emprunté au latin series, « enchaînement, rangée ».
  etymons: [{ dictId: latin, headword: series, meaning: enchaînement }]
  synonyms: [suite, succession, séquence]
  family: [sériel, sérier]

- headword: sérieux
  partOfSpeech: adjective
  minLevel: 1
  forms: [sérieuse]
  levels:
    1: Qui fait bien attention et ne fait pas le clown, comme un élève qui s'applique.
    2: Qui agit avec soin et réflexion, sans plaisanter.
    3: Qui accorde aux choses l'attention qu'elles méritent et sur qui l'on peut compter.
    4: Réfléchi et digne de confiance, parfois au prix d'un manque de fantaisie.
    5: Qui ne traite rien à la légère ; par extension, qui mérite considération. Tient à la disposition d'esprit, tandis que « grave » ajoute la solennité du maintien.
    6: Qui n'est ni léger ni futile. En droit du travail, qualifie un motif assez important pour justifier un licenciement, à condition d'être également réel.
    7: Opposé dès le latin au jeu et à la plaisanterie, l'adjectif est devenu un éloge bourgeois ; Sartre nomme « esprit de sérieux » la croyance à des valeurs toutes faites.
  childExample: Arrête de rire et sois un peu sérieux !
  example: Il plaisante si souvent qu'on ne sait jamais quand il est sérieux.
  otherSenses:
    - { minLevel: 2, text: "Important ou inquiétant, en parlant d'un problème, d'une maladie." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 2, text: "Attitude d'une personne qui ne rit pas ou qui s'applique." }
  plainEtymology: Vient d'un mot latin qui veut dire « qui n'est pas pour rire ».
  etymology: Du latin médiéval seriosus, élargissement du classique serius, « grave ».
  etymons: [{ dictId: latin, headword: serius, meaning: grave }]
  synonyms: [réfléchi, consciencieux, appliqué, grave]
  childSynonyms: [sage, appliqué]
  family: [sérieusement]

- headword: service
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce que tu fais pour aider quelqu'un, comme porter son sac.
    2: Ce que l'on fait pour être utile à une autre personne.
    3: Action accomplie au profit d'autrui, gratuitement ou contre paiement.
    4: Aide concrète apportée par obligeance, qui crée souvent une dette de reconnaissance.
    5: Acte utile à autrui ; par extension, usage que procure une chose. Il s'échange entre égaux, alors que la « faveur » dépend du bon vouloir de qui l'accorde.
    6: En économie, prestation immatérielle, non stockable, généralement consommée au moment où elle est produite ; elle s'oppose au bien et définit le secteur tertiaire.
    7: De la condition d'esclave en latin, le mot est passé aux devoirs honorables envers Dieu, le seigneur ou la dame, puis à l'aide librement rendue et aux missions de l'État.
  childExample: Peux-tu me rendre un service et porter ce sac ?
  example: En gardant mes enfants, ma voisine m'a rendu un fier service.
  otherSenses:
    - { minLevel: 2, text: "Travail de ceux qui apportent les plats et s'occupent des clients." }
    - { minLevel: 2, text: "Au tennis ou au volley, coup qui met la balle en jeu." }
    - { minLevel: 2, text: "Ensemble de pièces de vaisselle assorties." }
    - { minLevel: 3, text: "Branche d'une administration, d'un hôpital ou d'une entreprise." }
  plainEtymology: Vient d'un mot latin qui désignait la vie d'esclave.
  etymology: Du latin servitium, « esclavage », dérivé de servus, « esclave ».
  etymons: [{ dictId: latin, headword: servitium, meaning: esclavage }, { dictId: latin, headword: servus, meaning: esclave }]
  synonyms: [aide, faveur, coup de main]
  family: [servir, serviable, serviteur]

- headword: servir
  partOfSpeech: verb
  minLevel: 1
  levels:
    1: Apporter à manger ou verser à boire à quelqu'un, comme au restaurant.
    2: Donner à un invité ou à un client ce qu'il demande.
    3: Présenter un plat, fournir une marchandise à quelqu'un ; travailler pour lui.
    4: Pourvoir aux besoins d'autrui, par métier, par courtoisie ou par dévouement.
    5: S'occuper d'un convive, d'un client ou d'un maître ; au figuré, se dévouer à une cause. Suppose une subordination qu'« aider » n'implique pas.
    6: Dans l'art de la table, présenter les mets selon un protocole ; l'usage russe des plats successifs a remplacé au XIXe siècle leur disposition simultanée à la française.
    7: Agir pour autrui. Signifiant « être esclave » en latin, le verbe s'est ennobli dans la féodalité et l'amour courtois, et s'est étendu aux choses pour dire leur utilité.
  childExample: Papa prend la louche pour servir la soupe.
  example: Le garçon s'empressa de servir les clients de la terrasse.
  otherSenses:
    - { minLevel: 1, text: "« Servir à », être utile pour faire quelque chose." }
    - { minLevel: 1, text: "« Se servir de », utiliser." }
    - { minLevel: 2, text: "Mettre la balle en jeu, au tennis ou au volley." }
  plainEtymology: Vient d'un verbe latin qui veut dire « être esclave ».
  etymology: Du latin servire, « être esclave », de servus, « esclave ».
  etymons: [{ dictId: latin, headword: servire, meaning: être esclave }, { dictId: latin, headword: servus, meaning: esclave }]
  synonyms: [présenter, apporter, fournir]
  family: [service, serveur, serviette, desservir]

- headword: seul
  partOfSpeech: adjective
  minLevel: 1
  forms: [seule]
  levels:
    1: Qui n'a personne avec lui, comme un enfant dans une cour vide.
    2: Qui est sans compagnie ou sans aide.
    3: Qui se trouve à l'écart des autres, pour un moment ou durablement.
    4: Privé de compagnie, que cet état soit recherché comme un repos ou subi comme un abandon.
    5: Sans compagnie, physiquement ou moralement. Constate une situation, quand « solitaire » indique un goût ou une habitude et « isolé » une rupture des liens.
    6: Qui n'est pas accompagné. En démographie, se dit de l'unique occupant d'un logement, situation que les enquêtes distinguent de l'isolement relationnel et du sentiment de solitude.
    7: Comme le latin solus, l'adjectif dit l'absence de compagnie et l'unicité ; le français répartit ces valeurs selon la place, opposant « un homme seul » à « un seul homme ».
  childExample: Mon petit frère s'habille tout seul, sans aucune aide.
  example: Depuis la mort de sa femme, il vit seul et ne reçoit personne.
  otherSenses:
    - { minLevel: 1, text: "Unique, quand il n'y en a pas d'autre." }
  plainEtymology: Vient du latin « solus », qui avait le même sens.
  etymology: Du latin solus, « unique, isolé ».
  etymons: [{ dictId: latin, headword: solus, meaning: seul }]
  synonyms: [isolé, solitaire, esseulé]
  family: [seulement, solitude, esseulé]

- headword: siècle
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Cent ans, le temps qu'il faut pour avoir cent bougies sur son gâteau.
    2: Durée de cent ans.
    3: Période de cent années, en particulier numérotée à partir du début d'une ère.
    4: Tranche de cent ans, perçue comme une époque ayant son esprit propre.
    5: Espace de cent ans ; par extension, âge dominé par un homme ou une idée. Plus chronologique qu'« époque », il sert aussi d'hyperbole pour une longue attente.
    6: En historiographie, unité conventionnelle de cent ans, que l'on étire ou resserre selon les ruptures ; Hobsbawm fait ainsi courir le XIXe de 1789 à 1914.
    7: Le latin saeculum désignait une génération, puis cent ans ; les chrétiens y ont vu le monde temporel opposé à l'éternité, sens que prolongent « séculier » et « sécularisation ».
  childExample: Ce chêne a cent ans, il a été planté il y a un siècle.
  example: Victor Hugo a traversé presque tout le dix-neuvième siècle.
  otherSenses:
    - { minLevel: 2, register: familiar, text: "Temps qui paraît très long." }
  plainEtymology: Vient d'un mot latin qui désignait la durée d'une vie.
  etymology: Du latin saeculum, « génération, époque, durée de cent ans ».
  etymons: [{ dictId: latin, headword: saeculum, meaning: génération }]
  family: [séculaire, séculier, demi-siècle]

- headword: signal
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🚦
  forms: [signaux]
  levels:
    1: Bruit, geste ou lumière qui prévient, comme le coup de sifflet au départ d'une course.
    2: Geste, son ou lumière qui avertit ou indique le moment d'agir.
    3: Signe convenu destiné à transmettre un ordre ou un avertissement.
    4: Message bref et codé qui appelle une réaction immédiate plutôt qu'une interprétation.
    5: Avertissement convenu ; au figuré, fait qui déclenche un mouvement. Il est émis à dessein, alors que le « signe » peut être involontaire.
    6: En télécommunications, variation d'une grandeur physique qui porte une information, sous forme analogique ou numérique, et que le récepteur doit distinguer du bruit.
    7: D'abord marque distinctive ou sceau, le mot s'est spécialisé dans l'avertissement à distance, militaire puis ferroviaire, avant de nommer tout support physique d'information.
  childExample: À mon signal, partez en courant !
  example: Un voyageur a tiré le signal d'alarme et le train s'est arrêté.
  otherSenses:
    - { minLevel: 3, text: "Onde ou courant qui transporte une information jusqu'à un appareil." }
  plainEtymology: Vient d'un mot latin qui veut dire « marque ».
  etymology: Du bas latin signalis, « qui sert de signe », dérivé de signum, « marque ».
  etymons: [{ dictId: latin, headword: signum, meaning: marque }]
  synonyms: [avertissement, signe, alerte]
  family: [signaler, signalisation, signalement, signe]

- headword: signe
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qui aide à deviner quelque chose, comme les nuages noirs avant la pluie.
    2: Chose que l'on remarque et qui en fait connaître une autre.
    3: Élément perceptible qui permet de reconnaître, de prévoir ou de représenter quelque chose.
    4: Fait sensible, naturel ou conventionnel, qui renvoie à autre chose que lui-même et demande à être interprété.
    5: Ce qui manifeste une réalité absente ou cachée. Terme générique, il englobe l'« indice », lié à sa cause, et le « symbole », fondé sur l'analogie ou la convention.
    6: En linguistique saussurienne, unité qui associe arbitrairement un signifiant et un signifié, et qui tient sa valeur de ses différences avec les autres unités.
    7: Ce qui, frappant les sens, fait venir autre chose à la pensée, selon l'analyse d'Augustin ; cette forme savante a supplanté « seing », confiné à la langue juridique.
  childExample: Quand tu bâilles, c'est un signe de fatigue.
  example: Parti depuis un an, il n'a jamais donné signe de vie.
  otherSenses:
    - { minLevel: 1, text: "Geste que l'on fait pour dire quelque chose sans parler." }
    - { minLevel: 1, text: "Petit dessin qui veut dire quelque chose, comme + en calcul." }
    - { minLevel: 2, text: "Chacune des douze figures du zodiaque." }
  plainEtymology: Vient d'un mot latin qui veut dire « marque ».
  etymology: Emprunté au latin signum, « marque, empreinte », qui a aussi donné « seing ».
  etymons: [{ dictId: latin, headword: signum, meaning: marque }]
  synonyms: [indice, marque, symptôme]
  family: [signal, signer, signifier, insigne]

- headword: signer
  partOfSpeech: verb
  minLevel: 1
  emoji: ✍️
  levels:
    1: Écrire son nom à sa façon en bas d'une lettre ou d'un dessin.
    2: Mettre son nom sur un papier pour montrer qu'on l'a écrit ou qu'on est d'accord.
    3: Apposer son nom sur un document pour l'approuver, ou sur une œuvre pour s'en dire l'auteur.
    4: Inscrire son nom de sa main et, par ce geste, engager sa responsabilité.
    5: Revêtir de son nom ; au figuré, accomplir une œuvre ou un exploit. Engage davantage que « parapher », qui se contente souvent d'initiales.
    6: En droit, apposer sur un acte la marque, manuscrite ou électronique, qui identifie son auteur et manifeste son consentement aux obligations qui en découlent.
    7: D'abord marquer d'un sceau ou d'une croix, le verbe s'est attaché au nom autographe à mesure que celui-ci remplaçait le sceau dans la validation des actes.
  childExample: Mes parents doivent signer mon bulletin en bas de la page.
  example: Le notaire lui tendit un stylo pour signer l'acte de vente.
  otherSenses:
    - { minLevel: 3, text: "S'exprimer dans la langue gestuelle des sourds." }
    - { minLevel: 3, text: "« Se signer », tracer sur soi une croix avec la main." }
  plainEtymology: Vient d'un verbe latin qui veut dire « mettre une marque ».
  etymology: Du latin signare, « marquer, sceller », de signum, « marque ».
  etymons: [{ dictId: latin, headword: signare, meaning: marquer }, { dictId: latin, headword: signum, meaning: marque }]
  synonyms: [parapher, émarger]
  family: [signature, signataire, signe, soussigné]

- headword: signifier
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Vouloir dire, comme le feu rouge qui veut dire « arrête-toi ».
    2: Vouloir dire quelque chose, en parlant d'un mot ou d'un geste.
    3: Avoir pour sens ; être l'indice de quelque chose.
    4: Porter un sens, explicite ou à déchiffrer, et parfois annoncer une conséquence.
    5: Avoir pour contenu de pensée ; par extension, impliquer. Relie le mot à une idée, tandis que « désigner » le relie à une chose.
    6: En sémiologie, associer une expression à un contenu en vertu d'un code ; Saussure a tiré des deux participes du verbe les noms des faces du signe.
    7: Proprement « faire signe », le verbe se dit des mots qui ont un sens comme des personnes qui notifient ; les logiciens médiévaux l'opposaient à « supposer », tenir lieu d'une chose en contexte.
  childExample: Que peut bien signifier ce mot anglais ?
  example: Un même hochement de tête peut signifier oui ou non selon les pays.
  otherSenses:
    - { minLevel: 4, text: "Faire connaître une décision de façon ferme ou officielle." }
  plainEtymology: Vient d'un verbe latin qui veut dire « faire signe ».
  etymology: Du latin significare, « indiquer », composé de signum, « signe », et facere, « faire ».
  etymons: [{ dictId: latin, headword: significare, meaning: indiquer }, { dictId: latin, headword: signum, meaning: signe }]
  synonyms: [vouloir dire, exprimer, indiquer]
  family: [signification, significatif, insignifiant, signe]

- headword: silence
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🔇
  levels:
    1: Quand personne ne parle et qu'on n'entend aucun bruit.
    2: Absence de bruit ou de paroles.
    3: État d'un lieu où aucun son ne se fait entendre ; fait de se taire.
    4: Absence de bruit ou de parole, tantôt apaisante, tantôt lourde de ce qui n'est pas dit.
    5: Absence de son ; au figuré, omission ou refus de révéler. Il concerne l'oreille, alors que le « calme » exclut toute agitation.
    6: En musique, interruption mesurée du son, notée par des figures comme la pause et le soupir ; John Cage en a fait la matière d'une pièce entière.
    7: Le latin distinguait silere, être sans bruit, de tacere, ne pas parler ; le nom français couvre les deux, et la tradition monastique en a fait une discipline de l'écoute.
  childExample: Chut ! La maîtresse demande le silence.
  example: Le stade a observé une minute de silence en hommage aux victimes.
  otherSenses:
    - { minLevel: 3, text: "Fait de ne pas révéler une chose ou de ne pas donner de nouvelles." }
    - { minLevel: 3, text: "En musique, arrêt du son pendant une durée précise." }
  plainEtymology: Vient d'un verbe latin qui veut dire « ne pas faire de bruit ».
  etymology: Du latin silentium, dérivé de silere, « se taire, être sans bruit ».
  etymons: [{ dictId: latin, headword: silentium, meaning: silence }, { dictId: latin, headword: silere, meaning: se taire }]
  synonyms: [calme, mutisme]
  family: [silencieux, silencieusement]

- headword: simple
  partOfSpeech: adjective
  minLevel: 1
  levels:
    1: Facile à faire ou à comprendre, comme un puzzle de quatre pièces.
    2: Qui n'est pas compliqué.
    3: Qui comporte peu d'éléments et se comprend ou s'utilise sans peine.
    4: Dépourvu de complication, ce qui peut passer pour de la clarté ou pour de la pauvreté.
    5: Peu composé, donc aisé à saisir ; au moral, sans affectation. Décrit la structure de la chose, quand « facile » mesure l'effort qu'elle demande.
    6: Qui n'est pas composé. En chimie, qualifie un corps formé d'un seul élément, comme le dioxygène ; en grammaire, un temps conjugué sans auxiliaire.
    7: Opposé dès le latin à « double », l'adjectif dit l'absence de composition et de duplicité ; de là ses deux pentes, la perfection de l'indivisible et la naïveté.
  childExample: Ce jeu est très simple, on comprend la règle tout de suite.
  example: Pourquoi faire compliqué quand on peut faire simple ?
  otherSenses:
    - { minLevel: 2, text: "Sans luxe ni manières." }
    - { minLevel: 2, text: "Qui n'est pas double, comme un billet sans retour." }
    - { minLevel: 3, text: "Avant le nom, qui est seulement cela et rien de plus." }
  plainEtymology: Vient d'un mot latin qui veut dire « fait d'une seule partie ».
  etymology: Du latin simplex, « non composé », puis « sans détour ».
  etymons: [{ dictId: latin, headword: simplex, meaning: non composé }]
  synonyms: [facile, élémentaire, aisé]
  family: [simplement, simplicité, simplifier, simpliste]

- headword: site
  partOfSpeech: noun
  gender: masculine
  minLevel: 2
  levels:
    1: Endroit que l'on vient voir, comme une belle cascade ou de vieilles ruines.
    2: Lieu remarquable par son paysage ou par ce qu'on y trouve.
    3: Lieu considéré pour sa beauté, son intérêt historique ou l'activité qui y est installée.
    4: Portion de territoire distinguée pour ses qualités propres, que l'on admire, protège ou exploite.
    5: Lieu envisagé dans sa configuration ; par métaphore, espace de publication en ligne. Plus circonscrit que le « paysage », qui dépend d'un regard.
    6: En géographie, emplacement précis d'une ville, avec son relief et ses eaux, par opposition à sa situation, position relative aux régions et aux axes voisins.
    7: Nom de l'emplacement, auquel l'italien des peintres a donné sa valeur pittoresque ; l'anglais lui a ajouté, à la fin du XXe siècle, celle de lieu virtuel.
  childExample: Nous visitons un site préhistorique où l'on a trouvé des os de mammouth.
  example: Le site archéologique de Pompéi attire des foules de visiteurs.
  otherSenses:
    - { minLevel: 1, text: "Ensemble de pages que l'on regarde sur Internet à une même adresse." }
  plainEtymology: Vient d'un mot latin qui veut dire « emplacement ».
  etymology: Du latin situs, « position », avec l'influence de l'italien sito ; le sens informatique vient de l'anglais.
  etymons: [{ dictId: latin, headword: situs, meaning: position }]
  synonyms: [lieu, emplacement, endroit]
  family: [situer, situation]

- headword: situation
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Ce qui t'arrive à un moment, par exemple être perdu dans un magasin.
    2: Tout ce qui se passe pour quelqu'un à un moment donné.
    3: Ensemble des circonstances dans lesquelles se trouve une personne, un groupe ou un pays.
    4: État des choses à un moment précis, susceptible d'évoluer et appelant souvent une décision.
    5: Au propre, position d'un lieu ; au figuré, ensemble de circonstances. Elle tient aux rapports avec l'extérieur, alors que l'« état » appartient à l'être lui-même.
    6: En philosophie existentialiste, ensemble des conditions données, corps, passé, entourage, dans lesquelles une liberté s'exerce et auxquelles, selon Sartre, son projet donne sens.
    7: D'abord position dans l'espace, le mot s'est étendu à l'âge classique aux dispositions de l'âme et à l'état des affaires, puis au moment dramatique et au rang social.
  childExample: Enfermé dehors en pyjama, Tom est dans une drôle de situation.
  example: Les pompiers assurent avoir la situation bien en main.
  otherSenses:
    - { minLevel: 2, text: "Endroit où se trouve une ville ou une maison." }
    - { minLevel: 3, text: "Emploi stable et bien payé." }
  plainEtymology: Vient d'un mot latin qui veut dire « place, position ».
  etymology: Du latin médiéval situatio, qui remonte à situs, « position ».
  etymons: [{ dictId: latin, headword: situs, meaning: position }]
  synonyms: [position, contexte, conjoncture, état]
  family: [situer, site]

- headword: société
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  levels:
    1: Tous les gens qui vivent ensemble avec les mêmes règles, comme dans un pays.
    2: Grand groupe de personnes qui vivent ensemble de façon organisée.
    3: Ensemble d'individus unis par des institutions, des lois et des usages communs.
    4: Collectivité organisée, considérée face à l'individu qu'elle forme, protège et contraint.
    5: Groupe durable réglé par des institutions ; par extension, compagnie que l'on fréquente. Ses liens sont plus impersonnels que ceux de la « communauté ».
    6: En sociologie, système de relations et de normes que Durkheim tient pour une réalité propre, irréductible à la somme des individus qui le composent.
    7: D'abord association volontaire entre compagnons, sens que garde le droit commercial, le mot en vient avec les théories du contrat à nommer la collectivité entière, bientôt distinguée de l'État.
  childExample: Pour bien vivre en société, chacun doit respecter les autres.
  example: Cet essai critique les excès de la société de consommation.
  otherSenses:
    - { minLevel: 1, text: "« Jeu de société », jeu à plusieurs, avec des cartes, des dés ou des pions." }
    - { minLevel: 3, text: "Entreprise ou association formée en vue d'un but commun." }
  plainEtymology: Vient d'un mot latin qui veut dire « compagnon ».
  etymology: Du latin societas, « association », de socius, « compagnon, allié ».
  etymons: [{ dictId: latin, headword: societas, meaning: association }, { dictId: latin, headword: socius, meaning: compagnon }]
  synonyms: [collectivité, communauté]
  childSynonyms: [groupe]
  family: [social, sociable, associer, sociétaire]

- headword: sœur
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Fille qui a les mêmes parents que toi.
    2: Fille ou femme qui a les mêmes parents qu'une autre personne.
    3: Personne de sexe féminin considérée par rapport aux autres enfants de ses parents.
    4: Membre féminin d'une fratrie ; le mot évoque une intimité d'enfance faite de complicité et parfois de rivalité.
    5: Fille des mêmes parents ; au figuré, femme ou chose unie à une autre par une affinité profonde, lien donné plutôt que choisi, à la différence de l'« amie ».
    6: En anthropologie de la parenté, germain de sexe féminin ; de nombreuses terminologies dites classificatoires étendent le même terme aux cousines parallèles.
    7: Très ancien nom indo-européen de la fille des mêmes parents ; il est l'un des rares à continuer le cas sujet médiéval, sans doute parce qu'il servait à interpeller.
  childExample: Maman a eu un bébé, c'est une fille, j'ai une petite sœur !
  example: Ma tante Claire est la sœur jumelle de mon père.
  otherSenses:
    - { minLevel: 2, text: "Titre donné à une religieuse." }
  plainEtymology: Vient du latin « soror », qui avait le même sens.
  etymology: Du latin soror, de même sens, par l'ancien français suer.
  etymons: [{ dictId: latin, headword: soror, meaning: sœur }]
  family: [belle-sœur, demi-sœur, consœur, sororité]

- headword: soigner
  partOfSpeech: verb
  minLevel: 1
  emoji: 🩹
  levels:
    1: S'occuper d'un malade pour qu'il aille mieux, comme le fait le docteur.
    2: Faire ce qu'il faut pour aider un malade ou un blessé à guérir.
    3: Chercher à rétablir la santé de quelqu'un par un traitement.
    4: Prendre en charge une personne qui souffre, avec autant d'attention que de remèdes.
    5: S'occuper d'un malade ; plus largement, apporter de l'application à une chose. Désigne l'effort, alors que « guérir » en désigne le résultat.
    6: En éthique médicale, traiter, soulager et accompagner un patient, même incurable ; le praticien y est tenu en principe à une obligation de moyens.
    7: D'abord « se soucier de, pourvoir à », le verbe n'a pris que tard sa valeur médicale ; il réunit ce que l'anglais partage entre cure et care.
  childExample: Le vétérinaire va soigner la patte de mon chat.
  example: Faute de médecins, il devient difficile de se faire soigner dans ce canton.
  otherSenses:
    - { minLevel: 2, text: "Faire quelque chose en s'appliquant, comme son écriture." }
  plainEtymology: Vient sans doute d'un mot des Francs qui veut dire « s'occuper de ».
  etymology: Probablement d'un verbe francique signifiant « s'occuper de », de la même famille que « soin ».
  synonyms: [traiter, panser]
  family: [soin, soignant, soigneux, soigneur]

- headword: soin
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Attention que tu mets à bien faire, comme quand tu colories sans dépasser.
    2: Attention que l'on porte à ce que l'on fait ou à ce que l'on protège.
    3: Application apportée à une tâche, ou attention portée au bien de quelqu'un.
    4: Attention suivie et délicate, qui montre le prix que l'on attache à un être ou à un ouvrage.
    5: Application à bien faire ; par extension, charge confiée à quelqu'un. Il se traduit en actes, tandis que le « souci » peut rester une préoccupation.
    6: En philosophie morale, attention active à la vulnérabilité d'autrui ; l'éthique du care, avec Carol Gilligan et Joan Tronto, en fait une valeur centrale.
    7: La langue classique entendait par ce mot l'inquiétude et, au pluriel, les assiduités d'un amant ; le tourment s'est effacé, laissant l'application et l'acte thérapeutique.
  childExample: Je te prête mon livre, prends-en bien soin.
  example: Le relieur a restauré ce volume avec le plus grand soin.
  otherSenses:
    - { minLevel: 2, text: "Au pluriel, gestes faits pour guérir ou soulager un malade." }
    - { minLevel: 3, text: "Tâche ou responsabilité que l'on confie à quelqu'un." }
  plainEtymology: Vient sans doute d'un mot des Francs qui veut dire « souci ».
  etymology: De l'ancien français soign, « souci », d'origine discutée, probablement francique.
  synonyms: [attention, application, minutie]
  family: [soigner, soigneux, soigneusement]

- headword: soir
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🌆
  levels:
    1: Le moment où le soleil se couche et où l'on va dîner.
    2: Fin de la journée, entre l'après-midi et la nuit.
    3: Partie de la journée qui va du déclin du soleil aux premières heures de la nuit.
    4: Déclin du jour, associé au repos, au retour chez soi ou à la mélancolie.
    5: Fin du jour ; au figuré, vieillesse. Il situe un moment, alors que « soirée » envisage une durée et ce qui la remplit.
    6: Moment où le jour s'achève. Dans le calendrier juif et pour les solennités chrétiennes, il ouvre au contraire la journée liturgique suivante.
    7: Nom de la fin du jour, issu d'un adverbe latin signifiant « tard » ; il a évincé l'ancien vespre, qui ne survit guère que dans les vêpres.
  childExample: Chaque soir, papa me lit une histoire avant de dormir.
  example: Pendant les vendanges, on travaille du matin au soir.
  plainEtymology: Vient d'un mot latin qui veut dire « tard ».
  etymology: De l'adverbe latin sero, « tard », tiré de serus, « tardif ».
  etymons: [{ dictId: latin, headword: serus, meaning: tardif }]
  synonyms: [soirée, crépuscule]
  family: [soirée, bonsoir]

- headword: soirée
  partOfSpeech: noun
  gender: feminine
  minLevel: 1
  levels:
    1: Tout le temps entre la fin de l'après-midi et le moment d'aller au lit.
    2: Les heures qui passent entre la fin du jour et le coucher.
    3: Espace de temps compris entre le déclin du jour et le moment où l'on s'endort.
    4: Dernières heures de la journée, vues comme un temps libre que l'on occupe ou partage.
    5: Durée vécue de la fin du jour ; par métonymie, réception qui l'occupe. Plus mondaine que la « veillée », familiale ou recueillie.
    6: Tranche finale de la journée. Dans le spectacle, représentation donnée le soir, par opposition à la matinée, qui a lieu l'après-midi.
    7: Durée du soir, refaite sur l'ancien serée ; son suffixe exprime le contenu, comme dans « journée », et la vie de salon en a fait le nom d'une réception.
  childExample: Après le dîner, nous avons passé la soirée à jouer aux cartes.
  example: Le film sera diffusé en deuxième partie de soirée.
  otherSenses:
    - { minLevel: 2, text: "Fête ou réunion qui a lieu en fin de journée." }
  plainEtymology: Vient du mot « soir ».
  etymology: Dérivé de « soir », qui remonte au latin serus, « tardif ».
  etymons: [{ dictId: latin, headword: serus, meaning: tardif }]
  synonyms: [soir, veillée]
  family: [soir, bonsoir]

- headword: sol
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  levels:
    1: Ce qui est sous tes pieds quand tu marches, dehors ou dans la maison.
    2: Surface sur laquelle on marche et on construit.
    3: Surface de la terre, naturelle ou aménagée ; couche où poussent les plantes.
    4: Surface qui porte et nourrit, d'où une idée d'appui ferme et d'attachement au pays.
    5: Surface d'appui ; par extension, territoire d'une nation. Le mot envisage une étendue porteuse, là où « terre » nomme aussi une matière.
    6: En pédologie, couche superficielle meuble née de l'altération d'une roche sous l'action du climat et des êtres vivants, organisée en horizons.
    7: Le latin solum nommait toute base, du fond de la mer à la plante du pied ; le français retient la surface terrestre, dont le droit fait un critère de nationalité.
  childExample: Le verre est tombé et s'est cassé sur le sol de la cuisine.
  example: Les roues de l'avion touchèrent le sol en douceur.
  otherSenses:
    - { minLevel: 1, text: "Note de musique entre le fa et le la." }
  plainEtymology: Vient d'un mot latin qui veut dire « base, fond ».
  etymology: Du latin solum, « base, surface de la terre ». Le nom de la note est la première syllabe d'un mot de l'hymne à saint Jean-Baptiste.
  etymons: [{ dictId: latin, headword: solum, meaning: base }]
  synonyms: [terre, terrain]
  family: [sous-sol]

- headword: soldat
  partOfSpeech: noun
  gender: masculine
  minLevel: 1
  emoji: 🪖
  forms: [soldate]
  levels:
    1: Personne en uniforme qui fait partie d'une armée et défend son pays.
    2: Personne qui sert dans une armée.
    3: Membre d'une armée, en particulier celui qui n'a pas de grade.
    4: Homme de troupe, figure de l'obéissance, du courage et du sacrifice anonyme.
    5: Membre d'une armée régulière ; au figuré, serviteur d'une cause. Il se définit par la discipline, alors que le « guerrier » se définit par le combat.
    6: En droit des conflits armés, membre des forces d'un État qui, comme combattant, peut participer aux hostilités et obtient, capturé, le statut de prisonnier de guerre.
    7: Homme de guerre nommé d'après sa paie ; cet italianisme de la Renaissance a rejeté « soudard » dans le péjoratif, avant que la conscription ne l'associe au citoyen.
  childExample: Le soldat met son casque et obéit au capitaine.
  example: Une flamme brûle sur la tombe du soldat inconnu.
  plainEtymology: Vient d'un mot italien qui veut dire « celui qui est payé ».
  etymology: De l'italien soldato, « qui reçoit une solde », de soldo, issu du latin solidus, nom d'une monnaie d'or.
  etymons: [{ dictId: latin, headword: solidus, meaning: monnaie d'or }]
  synonyms: [militaire, combattant, guerrier]
  family: [solde, soldatesque]
