- headword: comédie
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  emoji: 🎭
  levels:
    1: Spectacle ou film qui fait rire.
    2: Pièce de théâtre ou film amusant, qui se termine bien.
    3: Pièce qui divertit en montrant les travers des personnages et de la société.
    4: Genre dramatique au dénouement heureux, qui prétend corriger les mœurs par le rire.
    5: Pièce plaisante, plus construite que la « farce » et opposée à la « tragédie » ; au figuré, attitude feinte.
    6: Dans la Poétique d'Aristote, imitation d'hommes inférieurs, dont le ridicule est une laideur sans douleur ; les classiques la déclinent selon l'intrigue, les mœurs ou le caractère.
    7: Pièce faite pour le rire. Le mot a désigné tout récit finissant bien, comme chez Dante, puis au XVIIe siècle le théâtre entier, d'où « comédien ».
  childExample: Nous avons vu une comédie au cinéma et nous avons ri tout le temps.
  example: L'Avare est une comédie de Molière en cinq actes.
  otherSenses:
    - { minLevel: 2, text: "Attitude de quelqu'un qui fait semblant ou qui fait un caprice." }
  plainEtymology: Vient de mots grecs qui veulent dire « chant de fête ».
  etymology: Du latin comoedia, du grec κωμῳδία, de κῶμος, « cortège de fête », et ᾠδή, « chant ».
  etymons: [{ dictId: latin, headword: comoedia, meaning: comédie }, { dictId: greek, headword: κωμῳδία, meaning: comédie }, { dictId: greek, headword: κῶμος, meaning: cortège de fête }]
  family: [comédien, comique, tragicomédie]
- headword: comestible
  partOfSpeech: adjective
  minLevel: 3
  levels:
    1: Qu'on peut manger sans tomber malade, comme une fraise des bois.
    2: Qui peut être mangé sans danger.
    3: Propre à servir d'aliment à l'être humain.
    4: Dont la consommation est sans risque, ce qui ne dit rien de sa saveur.
    5: Qui se mange par nature, à l'opposé de « vénéneux ». « Mangeable » juge, sans enthousiasme, le goût d'un plat.
    6: En mycologie, qualifie une espèce consommable, parfois seulement après cuisson, comme la morille ; le classement est révisé au fil des intoxications observées.
    7: Bon à manger. La catégorie est culturelle autant que biologique, chaque société n'y admettant, comme l'a montré l'anthropologie, qu'une partie de ce qu'elle pourrait digérer.
  childExample: Ne mange jamais un champignon sans demander à un adulte s'il est comestible.
  example: Seul le pétiole de la rhubarbe est comestible, le reste de la feuille étant toxique.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 5, text: "Au pluriel, produits alimentaires." }
  plainEtymology: Vient d'un mot latin qui veut dire « manger ».
  etymology: Du bas latin comestibilis, de comedere, « manger ».
  etymons: [{ dictId: latin, headword: comestibilis, meaning: mangeable }, { dictId: latin, headword: comedere, meaning: manger }]
  synonyms: [mangeable, consommable]
  family: [comestibilité]
- headword: comète
  partOfSpeech: noun
  gender: feminine
  minLevel: 2
  emoji: ☄️
  levels:
    1: Boule de glace qui voyage dans l'espace avec une longue queue brillante.
    2: Astre suivi d'une traînée de lumière.
    3: Petit astre de glace et de poussière, qui déploie une queue lumineuse près du Soleil.
    4: Corps à l'orbite très allongée, dont les rares apparitions passaient pour des présages.
    5: Astre chevelu visible des semaines durant, contrairement à l'« étoile filante » ; au figuré, personne à la carrière brève et éclatante.
    6: En planétologie, noyau glacé venu de la ceinture de Kuiper ou du nuage d'Oort, dont la sublimation produit une chevelure et des queues de gaz et de poussière.
    7: Astre « chevelu ». Phénomène atmosphérique pour Aristote, elle fut située au-delà de la Lune par Tycho Brahe, et Halley, en prédisant un retour, la soumit au calcul.
  childExample: Dans le télescope, on voit une comète et sa longue queue brillante.
  example: La comète de Halley revient environ tous les soixante-seize ans.
  otherSenses:
    - { minLevel: 4, text: "« Tirer des plans sur la comète », faire des projets irréalistes." }
  plainEtymology: Vient d'un mot grec qui veut dire « qui a de longs cheveux ».
  etymology: Du latin cometa, du grec κομήτης, « chevelu », de κόμη, « chevelure ».
  etymons: [{ dictId: latin, headword: cometa, meaning: comète }, { dictId: greek, headword: κομήτης, meaning: chevelu }, { dictId: greek, headword: κόμη, meaning: chevelure }]
  family: [cométaire]
- headword: commerce
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Le travail de ceux qui achètent et vendent des choses, comme au marché.
    2: Achat et vente de marchandises.
    3: Activité qui consiste à acheter des biens ou des services pour les revendre.
    4: Échange marchand qui relie producteurs et consommateurs, d'un quartier au monde entier.
    5: Circulation des biens en vue d'un gain. « Négoce » se dit surtout du gros, « trafic » de l'illicite.
    6: En économie internationale, échange de biens entre pays, que Ricardo explique par l'avantage comparatif, chacun gagnant à se spécialiser.
    7: Échange de marchandises, mais aussi, dans la langue classique, de paroles et d'amitié. Cette double valeur soutient la thèse de Montesquieu selon laquelle il adoucit les mœurs.
  childExample: Ce marchand fait le commerce des épices, il les achète et les revend.
  example: Venise doit sa fortune au commerce maritime avec l'Orient.
  otherSenses:
    - { minLevel: 2, text: "Magasin, boutique." }
    - { register: formal, minLevel: 6, text: "Fréquentation de quelqu'un ; manière de se comporter en société." }
  plainEtymology: Vient d'un mot latin formé sur « marchandise ».
  etymology: Du latin commercium, « négoce, relations », de merx, « marchandise ».
  etymons: [{ dictId: latin, headword: commercium, meaning: négoce }, { dictId: latin, headword: merx, meaning: marchandise }]
  synonyms: [négoce, échange, vente]
  family: [commerçant, commercial, commercer, commercialiser]
- headword: comminatoire
  partOfSpeech: adjective
  register: formal
  minLevel: 7
  levels:
    1: Qui menace, comme quand on dit « obéis, sinon gare à toi ! ».
    2: Qui contient une menace.
    3: Se dit d'un ton ou d'un écrit qui menace pour faire obéir.
    4: Qui somme d'agir en laissant entrevoir une sanction.
    5: Qui intimide par l'annonce d'un châtiment. Un ciel peut être « menaçant » ; ce mot exige une parole et une prétention à l'autorité.
    6: En droit, qualifie une mesure destinée à faire pression sur le débiteur et susceptible d'être révisée, telle l'astreinte provisoire.
    7: Porteur de menace. Les anciens juristes le disaient de peines énoncées pour effrayer et rarement appliquées ; l'usage courant a oublié cette réserve.
  childExample: Le pirate crie d'un ton comminatoire, « Rendez-vous, ou je coule le navire ! »
  example: Une lettre comminatoire le sommait de payer sous huit jours, à peine de saisie.
  plainEtymology: Vient d'un mot latin qui veut dire « menacer ».
  etymology: Du latin médiéval comminatorius, de comminari, « menacer ».
  etymons: [{ dictId: latin, headword: comminari, meaning: menacer }]
  synonyms: [menaçant, intimidant]
  family: [commination, menace]
- headword: comparaison
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand on regarde deux choses pour voir ce qui est pareil et ce qui change.
    2: Recherche des ressemblances et des différences entre deux choses.
    3: Examen de plusieurs objets en vue d'établir leurs rapports.
    4: Rapprochement qui sert à évaluer ou à éclairer, et suppose un critère commun.
    5: Mise en regard de deux réalités. Comme figure, elle garde le mot de liaison que supprime la « métaphore ».
    6: Confrontation méthodique de cas. Durkheim en fait l'expérimentation indirecte des sciences sociales, qui ne peuvent produire leurs faits à volonté.
    7: Acte d'apparier pour juger. Le français confond sous ce nom deux opérations que séparait la rhétorique latine, l'évaluation du plus et du moins et la similitude qui fait image.
  childExample: La comparaison des deux dessins fait apparaître sept différences.
  example: La copie ne soutient pas la comparaison avec l'original.
  otherSenses:
    - { minLevel: 3, text: "Figure de style qui rapproche deux réalités à l'aide d'un mot tel que « comme »." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre par deux ».
  etymology: Du latin comparatio, de comparare, « apparier », formé sur par, « égal ».
  etymons: [{ dictId: latin, headword: comparatio, meaning: rapprochement }, { dictId: latin, headword: par, meaning: égal }]
  synonyms: [rapprochement, parallèle, confrontation]
  family: [comparer, comparable, comparatif]
- headword: comparer
  partOfSpeech: verb
  minLevel: 2
  levels:
    1: Mettre deux choses côte à côte pour voir si elles sont pareilles.
    2: Chercher ce qui se ressemble et ce qui diffère entre des choses.
    3: Examiner ensemble plusieurs objets pour en relever ressemblances et différences.
    4: Mettre en balance, souvent afin de choisir ou de classer.
    5: Rapprocher pour évaluer ou pour faire image. « Confronter » cherche plutôt les désaccords, et « assimiler » les efface.
    6: Situer deux objets l'un par rapport à l'autre. En mathématiques, cela suppose une relation d'ordre et n'est toujours possible que si celle-ci est totale.
    7: Mettre de pair. Le verbe hésite dès le latin entre examiner et égaler, d'où l'offense que peut causer un rapprochement et l'éloge contenu dans « incomparable ».
  childExample: Mettons-nous dos à dos pour comparer nos tailles.
  example: Avant d'acheter, mieux vaut comparer les prix de plusieurs magasins.
  otherSenses:
    - { minLevel: 3, text: "Présenter une chose comme semblable à une autre, pour faire image." }
  plainEtymology: Vient d'un mot latin qui veut dire « mettre par paire ».
  etymology: Du latin comparare, « apparier », de par, « égal ».
  etymons: [{ dictId: latin, headword: comparare, meaning: apparier }]
  synonyms: [confronter, rapprocher]
  family: [comparaison, comparable, incomparable, comparatif]
- headword: compassion
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Quand on est triste de voir quelqu'un pleurer et qu'on veut le consoler.
    2: Sentiment qui fait partager la peine des autres.
    3: Sentiment qui rend sensible à la souffrance d'autrui et porte à la soulager.
    4: Participation à la douleur d'un être que l'on reconnaît pour son semblable.
    5: Souffrance prise au malheur d'autrui. Elle n'a pas la hauteur de la « pitié », et se limite aux peines, contrairement à l'« empathie ».
    6: Dans l'éthique bouddhique, souhait actif que tous les êtres soient délivrés de la souffrance ; unie à la sagesse, elle définit le bodhisattva.
    7: Fait de « souffrir avec », calque chrétien du mot grec qui a donné « sympathie ». Schopenhauer y fonde la morale ; Arendt la juge impropre à fonder une politique.
  childExample: Pleine de compassion, Zoé console son ami et pleure un peu avec lui.
  example: Le maire a exprimé sa compassion aux familles des victimes, dont il partage la douleur.
  plainEtymology: Vient de mots latins qui veulent dire « souffrir avec ».
  etymology: Du latin chrétien compassio, de cum, « avec », et pati, « souffrir ».
  etymons: [{ dictId: latin, headword: compassio, meaning: souffrance partagée }, { dictId: latin, headword: pati, meaning: souffrir }]
  synonyms: [pitié, commisération, apitoiement]
  family: [compatir, compatissant, passion]
- headword: complaisance
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand on laisse tout faire pour plaire, comme un arbitre qui ne siffle pas son ami.
    2: Gentillesse trop grande, qui fait accepter ce qu'on devrait refuser.
    3: Indulgence excessive, inspirée par le désir de plaire.
    4: Facilité à fermer les yeux, par faiblesse ou par intérêt.
    5: Disposition à s'accommoder aux désirs d'autrui, jusqu'à la faute. Elle laisse faire, quand la « complicité » prend part.
    6: Faveur accordée au mépris de la vérité ou de la règle. Le droit qualifie ainsi le certificat mensonger et le pavillon sans lien réel avec le navire.
    7: Soin de plaire, devenu suspect. Vertu de l'honnête homme au XVIIe siècle, elle est déjà l'enjeu de la querelle entre Philinte et Alceste.
  childExample: L'arbitre ne siffle pas les fautes de son ami, c'est de la complaisance.
  example: Le médecin a été sanctionné pour un certificat de complaisance.
  otherSenses:
    - { minLevel: 4, text: "Amabilité d'une personne qui aime rendre service." }
    - { minLevel: 5, text: "Satisfaction que l'on prend à soi-même." }
  plainEtymology: Vient d'un mot latin qui veut dire « plaire ».
  etymology: Dérivé de complaire, du latin complacere, de placere, « plaire ».
  etymons: [{ dictId: latin, headword: complacere, meaning: plaire beaucoup }, { dictId: latin, headword: placere, meaning: plaire }]
  synonyms: [indulgence, laxisme, faiblesse]
  family: [complaisant, complaire, complaisamment]
- headword: complexe
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Fait de plein de morceaux liés entre eux, comme l'intérieur d'une montre.
    2: Qui a beaucoup d'éléments et n'est pas simple à comprendre.
    3: Composé d'éléments nombreux, unis par des rapports variés.
    4: Dont les multiples aspects interdisent une explication unique.
    5: Fait de parties interdépendantes. Le « compliqué » pourrait souvent se simplifier ; le complexe y perdrait sa nature.
    6: Se dit d'un système dont les nombreux composants, en interagissant, font émerger des propriétés qu'aucun ne possède, telle une fourmilière.
    7: Formé d'éléments entrelacés. Edgar Morin s'autorise de ce sens premier, « tissé ensemble », pour opposer une pensée qui relie à l'analyse cartésienne, qui divise.
  childExample: Avec ses cent rouages, le mécanisme de l'horloge est très complexe.
  example: Il n'existe pas de réponse simple à un problème aussi complexe.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Gêne durable causée par un défaut que l'on a ou que l'on croit avoir." }
    - { partOfSpeech: noun, gender: masculine, minLevel: 3, text: "Ensemble de bâtiments consacrés à une même activité." }
    - { minLevel: 5, text: "Se dit d'un nombre formé d'une partie réelle et d'une partie imaginaire." }
  plainEtymology: Vient d'un mot latin qui veut dire « entourer, tenir ensemble ».
  etymology: Du latin complexus, participe de complecti, « embrasser, contenir ».
  etymons: [{ dictId: latin, headword: complecti, meaning: embrasser }]
  synonyms: [compliqué, composite]
  family: [complexité, complexifier, complexé]
- headword: complice
  partOfSpeech: noun
  gender: both
  minLevel: 3
  levels:
    1: Celui qui aide à faire une bêtise, par exemple en surveillant la porte.
    2: Personne qui en aide une autre à faire quelque chose d'interdit.
    3: Personne qui participe au délit ou au crime commis par une autre.
    4: Celui qui partage une faute par son aide, voire par son seul silence.
    5: Associé à une mauvaise action ; par affaiblissement, compagnon que l'on comprend à demi-mot. Le « comparse » n'a qu'un rôle insignifiant.
    6: En droit pénal, celui qui facilite sciemment une infraction ou y provoque sans l'exécuter, à la différence du coauteur ; il est puni comme auteur.
    7: Celui qui est « plié avec » un autre dans la faute. Le secret partagé a fini par l'emporter sur le crime, au point de nommer une tendre entente.
  childExample: Pendant que le voleur ouvre le coffre, son complice surveille la rue.
  example: Le braqueur a dénoncé le complice qui l'attendait au volant.
  otherSenses:
    - { partOfSpeech: adjective, minLevel: 3, text: "Qui montre une entente profonde ou secrète." }
  plainEtymology: Vient d'un mot latin qui veut dire « lié avec ».
  etymology: Du bas latin complex, « uni, associé », de la famille de plicare, « plier ».
  etymons: [{ dictId: latin, headword: complex, meaning: associé }]
  synonyms: [acolyte, comparse, compère]
  family: [complicité]
- headword: complot
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  levels:
    1: Plan secret préparé à plusieurs contre quelqu'un.
    2: Projet que des personnes préparent en cachette pour nuire.
    3: Projet concerté en secret contre une personne ou une institution.
    4: Entente clandestine visant le pouvoir, qu'elle soit réelle ou seulement imaginée.
    5: Dessein secret et collectif. La « conjuration » y ajoute le serment, et la « cabale » ne s'en prend qu'à une réputation.
    6: En droit pénal français, résolution arrêtée entre plusieurs personnes de commettre un attentat contre les institutions, punissable dès que des actes matériels la concrétisent.
    7: Entreprise secrète, d'abord foule ou mêlée en ancien français. Popper a critiqué la théorie qui en fait la clé de l'histoire, parce qu'elle ignore les effets non voulus.
  childExample: Les méchants barons préparent en secret un complot contre le roi.
  example: La police a déjoué un complot ourdi par des officiers pour renverser le régime.
  plainEtymology: Vient d'un vieux mot français qui voulait dire « foule serrée ».
  etymology: De l'ancien français complot, « foule, mêlée », d'origine obscure.
  synonyms: [conspiration, conjuration, machination]
  family: [comploter, comploteur, complotisme]
- headword: componction
  partOfSpeech: noun
  gender: feminine
  register: formal
  minLevel: 7
  levels:
    1: Air très sérieux qu'on prend exprès, les yeux baissés et les mains jointes.
    2: Air grave et un peu exagéré.
    3: Gravité recueillie, souvent affectée.
    4: Solennité de maintien qui imite la dévotion et prête à sourire.
    5: Sérieux compassé. L'« onction », avec laquelle on la confond, est une douceur pénétrante et vient d'une tout autre racine.
    6: Gravité d'une âme qui se repent. Dans la spiritualité monastique, notamment chez Grégoire le Grand, elle naît de la crainte, puis du désir de Dieu, et se manifeste par les larmes.
    7: Air de gravité, jadis « piqûre » du remords. Le mot est passé du sentiment à sa mine, et l'ironie a fini par supposer la mine sans le sentiment.
  childExample: Sérieux comme un pape, le serviteur apporte le fromage avec componction.
  example: Les yeux baissés, le maître d'hôtel énumérait les plats avec la componction d'un chanoine.
  otherSenses:
    - { minLevel: 7, text: "Dans la religion chrétienne, douleur d'avoir offensé Dieu." }
  plainEtymology: Vient d'un mot latin qui veut dire « piqûre ».
  etymology: Du latin chrétien compunctio, « piqûre, remords », de compungere, « piquer ».
  etymons: [{ dictId: latin, headword: compunctio, meaning: piqûre }, { dictId: latin, headword: compungere, meaning: piquer }]
  synonyms: [gravité, solennité]
  childSynonyms: [sérieux]
  family: [ponction, poindre, poignant]
- headword: compromis
  partOfSpeech: noun
  gender: masculine
  minLevel: 4
  emoji: 🤝
  levels:
    1: Quand chacun fait un effort pour être d'accord, comme jouer à ton jeu puis au mien.
    2: Accord où chacun renonce à une partie de ce qu'il voulait.
    3: Arrangement obtenu par des concessions réciproques.
    4: Solution moyenne, qui ne satisfait pleinement personne mais met fin au conflit.
    5: Accord par sacrifices mutuels. Il porte sur des intérêts, alors que la « compromission » abandonne des principes.
    6: Conciliation d'exigences opposées. Freud décrit ainsi le symptôme et le rêve, qui satisfont à la fois le désir refoulé et la défense.
    7: Accord à mi-chemin. C'était en droit romain la promesse mutuelle de s'en remettre à un arbitre ; le risque ainsi couru explique le sens pris par « compromettre ».
  childExample: Tu veux la mer et moi la montagne, trouvons un compromis, une semaine chacun !
  example: Chaque camp ayant cédé sur un point, la négociation aboutit à un compromis.
  otherSenses:
    - { minLevel: 5, text: "« Compromis de vente », contrat par lequel vendeur et acheteur s'engagent avant l'acte définitif." }
    - { partOfSpeech: adjective, minLevel: 4, text: "Mis en péril, ou mêlé à une affaire douteuse." }
  plainEtymology: Vient de mots latins qui veulent dire « promettre ensemble ».
  etymology: Du latin compromissum, « convention d'arbitrage », formé sur promittere, « promettre ».
  etymons: [{ dictId: latin, headword: compromissum, meaning: convention d'arbitrage }, { dictId: latin, headword: promittere, meaning: promettre }]
  synonyms: [arrangement, accommodement, accord]
  family: [compromettre, compromission, promettre]
- headword: compulser
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Tourner les pages de plein de gros livres pour trouver quelque chose.
    2: Chercher un renseignement dans des livres ou des papiers.
    3: Examiner des documents en y faisant des recherches.
    4: Parcourir avec application une masse d'écrits, en quête d'un détail.
    5: Consulter de près de nombreuses pièces. Le verbe est plus studieux que « feuilleter », moins exhaustif que « dépouiller ».
    6: Consulter des actes. Dans l'ancienne procédure, c'était prendre connaissance des registres d'un officier public en vertu d'une ordonnance du juge.
    7: Fouiller des écrits. Le sens premier est « contraindre », encore visible dans « compulsion » ; de l'ordre de produire une pièce, on est passé à sa lecture.
  childExample: Le magicien doit compulser tous ses grimoires pour retrouver la formule.
  example: Le généalogiste passe ses journées à compulser des registres paroissiaux.
  plainEtymology: Vient d'un mot latin qui veut dire « forcer », car un juge obligeait à montrer des papiers.
  etymology: Du latin compulsare, « pousser fort, contraindre », puis, au Moyen Âge, « exiger la production d'un acte ».
  etymons: [{ dictId: latin, headword: compulsare, meaning: pousser fortement }]
  synonyms: [consulter, examiner, feuilleter]
  family: [compulsoire, compulsion]
- headword: concéder
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Dire « bon, là, tu as raison », même si on n'en a pas envie.
    2: Reconnaître que l'autre a raison sur un point.
    3: Admettre un point dans une discussion, sans abandonner son avis.
    4: Accorder quelque chose à l'adversaire, à regret ou par tactique.
    5: Abandonner un point ou octroyer un avantage. On « avoue » ce que l'on cachait ; on concède ce que l'on contestait.
    6: Accorder ce qu'on pouvait refuser. Dans la dispute scolastique, c'est l'une des réponses possibles à une prémisse, avec nier et distinguer.
    7: Accorder, proprement « se retirer devant ». Le verbe dit à la fois la faveur du souverain et le recul du vaincu, ce dernier sens ayant gagné le sport.
  childExample: Je dois te concéder que ton idée est bonne, mais je préfère la mienne.
  example: Je veux bien vous concéder ce point, mais je maintiens ma conclusion.
  otherSenses:
    - { minLevel: 5, text: "Accorder un droit ou l'exploitation d'un bien." }
    - { minLevel: 4, text: "En sport, laisser l'adversaire marquer un but ou un point." }
  plainEtymology: Vient d'un mot latin qui veut dire « laisser la place ».
  etymology: Du latin concedere, « se retirer, accorder », de cedere, « céder ».
  etymons: [{ dictId: latin, headword: concedere, meaning: accorder }]
  synonyms: [admettre, accorder, reconnaître]
  family: [concession, concessif, céder]
- headword: concept
  partOfSpeech: noun
  gender: masculine
  minLevel: 5
  levels:
    1: Idée qui regroupe plein de choses, comme « fruit » pour la pomme, la poire et la cerise.
    2: Idée générale que l'on se fait d'une sorte de choses.
    3: Représentation générale et abstraite d'un objet ou d'une classe d'objets.
    4: Idée rigoureusement définie, qui sert d'outil à une science ou à une philosophie.
    5: Représentation qui réunit les traits communs d'une classe. Plus précis que la « notion », il se distingue du mot, qui l'exprime.
    6: En logique, contenu de pensée défini par sa compréhension et son extension ; Frege le traite comme une fonction qui associe à chaque objet une valeur de vérité.
    7: Idée générale, littéralement « ce qui est conçu ». Vide sans intuition selon Kant, il est pour Deleuze et Guattari ce que la philosophie a pour tâche de créer.
  childExample: Le concept d'animal regroupe le chat, la mouche et la baleine.
  example: Freud a donné au concept d'inconscient une définition nouvelle.
  otherSenses:
    - { minLevel: 4, text: "Idée directrice d'un produit, d'un magasin ou d'une émission." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre ensemble ».
  etymology: Du latin conceptus, de concipere, « contenir, concevoir ».
  etymons: [{ dictId: latin, headword: conceptus, meaning: conception }, { dictId: latin, headword: concipere, meaning: concevoir }]
  synonyms: [notion, idée]
  family: [conceptuel, conceptualiser, conception, concevoir]
- headword: conceptualiser
  partOfSpeech: verb
  minLevel: 7
  levels:
    1: Fabriquer une idée avec ce qu'on voit, comme trouver « rond » en regardant des ballons.
    2: Transformer ce que l'on observe en une idée générale.
    3: Élaborer des notions abstraites à partir de l'expérience.
    4: Donner à une intuition confuse la forme d'une idée définie.
    5: Élever au rang de concept. Le verbe forge les notions que « théoriser » articulera en système.
    6: Chez Piaget, reconstruire sur le plan de la pensée ce que l'on savait déjà faire en acte, la réussite précédant la compréhension.
    7: Mettre en concepts. Ce verbe, répandu au XXe siècle, présente l'idée comme le produit d'un travail, opération à laquelle la tradition bergsonienne reproche de figer le mouvant.
  childExample: Passer de trois billes à l'idée du nombre trois, c'est conceptualiser.
  example: Chacun éprouve le temps, mais le philosophe peine à le conceptualiser.
  plainEtymology: Vient de « concept », qui veut dire « idée générale ».
  etymology: Dérivé de conceptuel, qui remonte au latin conceptus, « conception ».
  etymons: [{ dictId: latin, headword: conceptus, meaning: conception }]
  synonyms: [abstraire, théoriser]
  family: [concept, conceptuel, conceptualisation]
- headword: concession
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Ce qu'on accepte de laisser à l'autre pour arrêter une dispute.
    2: Chose à laquelle on renonce pour trouver un accord.
    3: Abandon d'un avantage ou d'un point au profit d'un adversaire.
    4: Recul consenti, signe de bonne volonté pour les uns, de faiblesse pour les autres.
    5: Renoncement partiel dans un différend. Elle peut être unilatérale, alors que le « compromis » en exige de chaque côté.
    6: En rhétorique, mouvement qui accorde un argument à l'adversaire pour mieux en refuser la conclusion, selon le schéma « certes…, mais ».
    7: Acte d'accorder. Octroi d'une terre ou d'un privilège par le pouvoir, le mot est passé à la discussion, puis à la grammaire, où il nomme la cause restée sans effet.
  childExample: Je fais une concession, je te laisse choisir le film, mais je garde le fauteuil.
  example: Inflexible, la direction n'a fait aucune concession aux grévistes.
  otherSenses:
    - { minLevel: 5, text: "Droit d'exploiter un terrain, un service ou une marque ; emplacement accordé dans un cimetière." }
    - { minLevel: 4, text: "En grammaire, rapport exprimé par « bien que » ou « malgré »." }
  plainEtymology: Vient d'un mot latin qui veut dire « accorder ».
  etymology: Du latin concessio, de concedere, « céder, accorder ».
  etymons: [{ dictId: latin, headword: concessio, meaning: action d'accorder }]
  synonyms: [renoncement, abandon]
  family: [concéder, concessionnaire, concessif]
- headword: concevoir
  partOfSpeech: verb
  minLevel: 4
  levels:
    1: Inventer une chose dans sa tête avant de la fabriquer.
    2: Imaginer et préparer un objet ou un projet.
    3: Élaborer dans son esprit un plan, une œuvre ou un appareil.
    4: Former l'idée d'une chose et en arrêter l'organisation, avant toute réalisation.
    5: Former en soi un projet, une idée ou un enfant. Le verbe suppose plus de méthode qu'« imaginer » et moins de nouveauté qu'« inventer ».
    6: Se représenter par le seul entendement. Descartes le distingue d'imaginer par l'exemple du polygone à mille côtés, que l'on pense nettement sans pouvoir se le figurer.
    7: Former en soi. Le latin disait déjà d'un même verbe la grossesse et la pensée, analogie que la maïeutique de Socrate avait mise en scène.
  childExample: Avant de fabriquer un robot, il faut le concevoir et dessiner son plan.
  example: Les ingénieurs ont mis cinq ans à concevoir ce moteur, et un an à le construire.
  otherSenses:
    - { minLevel: 4, text: "Comprendre, admettre comme possible." }
    - { minLevel: 4, text: "Former un enfant par la fécondation." }
    - { register: formal, minLevel: 5, text: "Commencer à éprouver un sentiment." }
  plainEtymology: Vient d'un mot latin qui veut dire « prendre en soi ».
  etymology: Du latin concipere, « recevoir, former en soi », de capere, « prendre ».
  etymons: [{ dictId: latin, headword: concipere, meaning: former en soi }, { dictId: latin, headword: capere, meaning: prendre }]
  synonyms: [imaginer, élaborer, inventer]
  family: [conception, concepteur, concevable, concept]
- headword: concilier
  partOfSpeech: verb
  minLevel: 5
  levels:
    1: Arriver à faire aller ensemble deux choses, comme le foot et les devoirs.
    2: Faire aller ensemble des choses qui semblent opposées.
    3: Rendre compatibles des intérêts, des idées ou des obligations.
    4: Trouver l'équilibre qui satisfait deux exigences sans en sacrifier aucune.
    5: Accorder des choses contraires. « Réconcilier » concerne surtout des personnes, et suppose une entente antérieure.
    6: Mettre d'accord. En procédure civile, c'est amener les parties à un règlement amiable, ce qui entre dans la mission du juge.
    7: Accorder, d'abord « assembler », comme le rappelle « concile ». Cicéron nommait ainsi l'une des tâches de l'orateur, gagner la sympathie, valeur que garde la forme pronominale.
  childExample: Ce n'est pas facile de concilier le foot et les devoirs.
  example: Le télétravail l'aide à concilier vie familiale et vie professionnelle.
  otherSenses:
    - { minLevel: 5, text: "« Se concilier quelqu'un », gagner sa faveur." }
  plainEtymology: Vient d'un mot latin qui veut dire « réunir ».
  etymology: Du latin conciliare, « unir, rendre favorable », de concilium, « assemblée ».
  etymons: [{ dictId: latin, headword: conciliare, meaning: unir }, { dictId: latin, headword: concilium, meaning: assemblée }]
  synonyms: [accorder, harmoniser, allier]
  family: [conciliation, conciliant, réconcilier, inconciliable]
- headword: concis
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui dit tout avec très peu de mots, comme « Bien arrivé, bisous ».
    2: Qui dit l'essentiel en peu de mots.
    3: Qui exprime beaucoup de choses sous une forme brève.
    4: Débarrassé de tout mot inutile, sans rien perdre du sens.
    5: Bref par densité, à l'opposé de « prolixe ». « Succinct » retranche des détails, « laconique » confine à la sécheresse.
    6: En stylistique, qualifie une écriture qui resserre l'expression par l'ellipse et l'asyndète, et dont Tacite est le modèle latin.
    7: Ramassé, proprement « coupé ». Le latin le disait d'une phrase hachée en petits membres, contraire de la période ; le français en a fait un éloge.
  childExample: Ton résumé est concis, tu as tout dit en trois lignes.
  example: Clair et concis, son rapport tient en une page sans rien omettre.
  plainEtymology: Vient d'un mot latin qui veut dire « coupé ».
  etymology: Du latin concisus, « coupé, bref », formé sur caedere, « couper ».
  etymons: [{ dictId: latin, headword: concisus, meaning: coupé }, { dictId: latin, headword: caedere, meaning: couper }]
  synonyms: [bref, succinct, dense]
  childSynonyms: [court]
  family: [concision]
  forms: [concise]
- headword: concision
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: L'art de tout dire en peu de mots, comme sur une carte postale.
    2: Qualité d'un texte court qui dit l'essentiel.
    3: Qualité d'une expression à la fois brève et complète.
    4: Économie de mots qui donne plus de force à la pensée.
    5: Densité de l'expression. La « brièveté » se mesure à la longueur seule, la concision au rapport entre les mots et le sens.
    6: En rhétorique, vertu de la narration, qui consiste à ne rien dire de trop ; Horace avertit qu'à la poursuivre on devient obscur.
    7: Brièveté dense, obtenue en retranchant, comme le veut l'étymon. Les moralistes du XVIIe siècle en ont donné le modèle, en laissant au lecteur le soin d'achever.
  childExample: Tu as tout expliqué en deux phrases, bravo pour ta concision !
  example: Le haïku, avec ses trois vers, est un modèle de concision.
  plainEtymology: Vient d'un mot latin qui veut dire « action de couper ».
  etymology: Du latin concisio, « action de couper », formé sur caedere, « couper ».
  etymons: [{ dictId: latin, headword: concisio, meaning: action de couper }]
  synonyms: [brièveté, densité, laconisme]
  family: [concis]
- headword: conclure
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Dire les derniers mots pour finir, comme à la fin d'un exposé.
    2: Terminer ce que l'on dit ou ce que l'on écrit.
    3: Achever un discours ou un texte en en dégageant l'essentiel.
    4: Clore un développement en répondant à la question posée.
    5: Mener à une fin qui décide, qu'il s'agisse d'un discours, d'un raisonnement ou d'un marché. « Terminer » n'implique aucun résultat.
    6: Clore un raisonnement en tirant des prémisses ce qui en découle ; en procédure, exposer au juge ses prétentions et ses moyens.
    7: Finir, proprement « enfermer ». L'idée d'une clôture de la pensée explique la méfiance de Flaubert, pour qui la bêtise consiste à vouloir en arriver là.
  childExample: Pour conclure mon exposé, je vais dire une dernière phrase.
  example: Votre temps de parole est écoulé, il faut conclure.
  otherSenses:
    - { minLevel: 3, text: "Tirer une conséquence de ce que l'on a observé." }
    - { minLevel: 3, text: "Établir définitivement un accord ou un marché." }
  plainEtymology: Vient d'un mot latin qui veut dire « fermer ».
  etymology: Du latin concludere, « enfermer, finir », de claudere, « fermer ».
  etymons: [{ dictId: latin, headword: concludere, meaning: enfermer }, { dictId: latin, headword: claudere, meaning: fermer }]
  synonyms: [terminer, achever, clore]
  family: [conclusion, concluant, conclusif]
- headword: concomitant
  partOfSpeech: adjective
  minLevel: 7
  levels:
    1: Qui arrive en même temps qu'autre chose, comme la toux avec le rhume.
    2: Qui se produit au même moment qu'un autre fait.
    3: Qui accompagne un autre phénomène.
    4: Qui va de pair avec un fait, sans en être forcément la cause ni l'effet.
    5: Qui survient conjointement. « Simultané » ne note que la coïncidence ; ce mot suggère un accompagnement, souvent durable ou régulier.
    6: Qui se produit ou varie avec autre chose. Mill nomme ainsi les variations parallèles révélant un lien causal, méthode que Durkheim tient pour la preuve sociologique par excellence.
    7: Qui accompagne, d'après le nom latin du compagnon. La théologie le disait de la grâce qui soutient l'acte en cours, par opposition à celle qui le prévient.
  childExample: Mon mal de tête est concomitant de ma fièvre, ils arrivent en même temps.
  example: On observe une hausse des prix et un recul concomitant de la consommation.
  plainEtymology: Vient d'un mot latin qui veut dire « accompagner ».
  etymology: Du bas latin concomitari, « accompagner », formé sur comes, « compagnon ».
  etymons: [{ dictId: latin, headword: concomitari, meaning: accompagner }, { dictId: latin, headword: comes, meaning: compagnon }]
  synonyms: [simultané, coexistant]
  family: [concomitance, concomitamment]
  forms: [concomitante]
- headword: concret
  partOfSpeech: adjective
  minLevel: 4
  levels:
    1: Qu'on peut voir ou toucher, comme une table.
    2: Qui existe pour de vrai, et pas seulement en idée.
    3: Qui peut être perçu par les sens ou se rapporte à la réalité.
    4: Ancré dans l'expérience et la pratique, par opposition aux généralités.
    5: Donné dans la réalité singulière, à l'inverse de l'abstrait. Plus large que « matériel », il se dit d'une situation ou d'une mesure.
    6: Lié aux objets réels. Piaget qualifie ainsi les opérations de l'enfant qui raisonne sur ce qu'il peut manipuler, avant d'accéder aux hypothèses.
    7: Réel et sensible, d'abord « épais, solidifié », comme dans « concrétion ». Marx y voit la synthèse de multiples déterminations, résultat de la pensée autant que son point de départ.
  childExample: Un caillou est un objet concret, on peut le voir et le toucher.
  example: Assez de théorie, donnez-nous un exemple concret.
  otherSenses:
    - { partOfSpeech: noun, gender: masculine, minLevel: 4, text: "Ce qui est réel et tangible." }
  plainEtymology: Vient d'un mot latin qui veut dire « épais, solide ».
  etymology: Du latin concretus, « compact », participe de concrescere, « se solidifier ».
  etymons: [{ dictId: latin, headword: concretus, meaning: compact }]
  synonyms: [réel, tangible, palpable]
  family: [concrètement, concrétiser, concrétion]
  forms: [concrète]
- headword: condescendance
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Quand quelqu'un te parle comme à un bébé, parce qu'il se croit plus malin.
    2: Fausse gentillesse de celui qui se croit supérieur.
    3: Attitude de bienveillance mêlée de mépris.
    4: Amabilité protectrice, qui fait sentir à l'autre son infériorité.
    5: Supériorité qui daigne. L'« arrogance » écrase ouvertement et le « dédain » ignore ; elle humilie en se montrant aimable.
    6: Abaissement affiché d'un supérieur. Bourdieu y voit une stratégie, qui tire profit d'une hiérarchie dans l'acte même de paraître la nier.
    7: Bonté hautaine. Elle fut une vertu, celle de Dieu se mettant à la portée des hommes ; l'idéal d'égalité a rendu offensante l'idée même de descendre vers autrui.
  childExample: « C'est bien, pour un petit », me dit mon cousin avec condescendance.
  example: Il appelait le jardinier « mon brave », avec une condescendance insupportable.
  plainEtymology: Vient d'un mot latin qui veut dire « descendre au niveau de quelqu'un ».
  etymology: Dérivé de condescendre, du latin chrétien condescendere, « se mettre à la portée de ».
  etymons: [{ dictId: latin, headword: condescendere, meaning: s'abaisser vers }]
  synonyms: [hauteur, dédain, paternalisme]
  childSynonyms: [mépris]
  family: [condescendant, condescendre, descendre]
- headword: condescendant
  partOfSpeech: adjective
  minLevel: 5
  levels:
    1: Qui parle aux autres comme s'ils étaient trop petits pour comprendre.
    2: Qui se montre gentil tout en prenant les autres de haut.
    3: Qui marque une bienveillance hautaine.
    4: Dont la politesse laisse entendre que l'autre ne saurait être un égal.
    5: Aimable de haut. Il peut l'être à son insu, contrairement au « méprisant », et n'a pas besoin de l'autorité du « paternaliste ».
    6: En analyse des interactions, se dit d'un parler trop adapté, ralenti et simplifié, qui présume l'incompétence de l'interlocuteur, notamment âgé.
    7: Qui daigne avec hauteur. Chez François de Sales, l'adjectif louait encore celui qui se plie par charité aux faiblesses du prochain ; il ne s'emploie plus qu'en reproche.
  childExample: « Tu comprendras plus tard, mon petit », dit-il d'un air condescendant.
  example: D'un ton condescendant, il expliqua à la chirurgienne ce qu'était un scalpel.
  plainEtymology: Vient d'un mot latin qui veut dire « descendre vers quelqu'un ».
  etymology: Participe présent de condescendre, du latin chrétien condescendere, formé sur descendere, « descendre ».
  etymons: [{ dictId: latin, headword: condescendere, meaning: s'abaisser vers }, { dictId: latin, headword: descendere, meaning: descendre }]
  synonyms: [hautain, dédaigneux, protecteur]
  childSynonyms: [méprisant]
  family: [condescendance, condescendre]
  forms: [condescendante]
- headword: conflit
  partOfSpeech: noun
  gender: masculine
  minLevel: 3
  levels:
    1: Grosse dispute entre des personnes ou entre des pays.
    2: Lutte entre des gens qui ne sont pas d'accord.
    3: Opposition ouverte entre des personnes, des groupes ou des États.
    4: Affrontement né d'intérêts ou de valeurs incompatibles, qu'il soit armé, social ou intérieur.
    5: Heurt de forces contraires. Plus grave que le « différend », il sert aussi d'euphémisme pour « guerre ».
    6: En sociologie, relation d'opposition entre acteurs autour d'un enjeu ; Simmel y voit une forme de socialisation, qui lie les adversaires et soude chaque camp.
    7: Affrontement, d'abord choc de combattants. Passé aux tribunaux qui se disputent une compétence, le mot s'est intériorisé avec Freud, qui en fait le ressort de la vie psychique.
  childExample: La maîtresse aide les deux élèves à régler leur conflit sans se battre.
  example: Le conflit entre la direction et les syndicats dure depuis trois mois.
  otherSenses:
    - { minLevel: 5, text: "« Conflit d'intérêts », situation où un intérêt personnel peut fausser l'exercice d'une fonction." }
  plainEtymology: Vient d'un mot latin qui veut dire « choc ».
  etymology: Du latin conflictus, « choc », de confligere, « heurter ».
  etymons: [{ dictId: latin, headword: conflictus, meaning: choc }, { dictId: latin, headword: confligere, meaning: heurter }]
  synonyms: [affrontement, lutte, différend]
  childSynonyms: [dispute]
  family: [conflictuel, conflictualité]
- headword: conjecture
  partOfSpeech: noun
  gender: feminine
  minLevel: 6
  levels:
    1: Ce qu'on devine sans être sûr, comme ce qu'il y a dans un cadeau fermé.
    2: Idée que l'on croit possible, mais qui n'est pas prouvée.
    3: Opinion fondée sur des apparences ou des probabilités.
    4: Supposition à laquelle on est réduit faute d'informations certaines.
    5: Jugement probable tiré d'indices. On y croit, alors qu'une « hypothèse » peut être posée pour voir ; la « conjoncture » est tout autre chose, une situation.
    6: En mathématiques, énoncé que l'on pense vrai sans l'avoir démontré, tel celui de Goldbach ; en philologie, correction proposée sans l'appui d'un manuscrit.
    7: Savoir seulement probable, d'abord celui du devin qui rapproche des signes. Jacques Bernoulli en fait un calcul, et Popper le statut de toute théorie scientifique.
  childExample: Je pense que le chat a pris ma chaussette, mais ce n'est qu'une conjecture.
  example: La conjecture de Poincaré a attendu près d'un siècle sa démonstration.
  plainEtymology: Vient de mots latins qui veulent dire « jeter ensemble », comme des indices qu'on rassemble.
  etymology: Du latin coniectura, de conicere, « jeter ensemble, présumer ».
  etymons: [{ dictId: latin, headword: coniectura, meaning: supposition }]
  synonyms: [supposition, hypothèse, présomption]
  family: [conjecturer, conjectural]
- headword: conjugaison
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: La façon dont un verbe change, comme « je chante, nous chantons ».
    2: Ensemble des formes que prend un verbe.
    3: Variation du verbe selon la personne, le nombre, le temps et le mode.
    4: Système de formes par lequel un verbe situe l'action et s'accorde avec son sujet.
    5: Flexion du verbe, comme la « déclinaison » est celle du nom ; dans la langue soutenue, union de forces.
    6: En morphologie, classe de verbes qui suivent le même modèle de flexion ; les linguistes préfèrent souvent aux trois groupes scolaires un classement par nombre de radicaux.
    7: Série des formes verbales, proprement « attelage sous un même joug ». Les grammairiens latins calquaient un terme grec ; l'idée d'union demeure dans « conjugal » et en biologie.
  childExample: Je récite la conjugaison du verbe être, « je suis, tu es, il est ».
  example: La conjugaison des verbes irréguliers au subjonctif décourage bien des étudiants.
  otherSenses:
    - { minLevel: 5, text: "Réunion de plusieurs forces ou de plusieurs causes." }
  plainEtymology: Vient d'un mot latin qui veut dire « attacher ensemble ».
  etymology: Du latin coniugatio, « union », formé sur iugum, « joug ».
  etymons: [{ dictId: latin, headword: coniugatio, meaning: union }, { dictId: latin, headword: iugum, meaning: joug }]
  family: [conjuguer, conjugable, conjugal]
- headword: connotation
  partOfSpeech: noun
  gender: feminine
  minLevel: 5
  levels:
    1: Ce à quoi un mot fait penser en plus, comme « plage » fait penser aux vacances.
    2: Idée qu'un mot évoque en plus de son sens.
    3: Sens secondaire qui s'ajoute au sens premier d'un mot.
    4: Valeur affective ou culturelle qu'un terme suggère selon le contexte.
    5: Signification associée, par opposition à la « dénotation » ; « cheval » et « coursier » désignent le même animal et ne diffèrent que par elle.
    6: En sémiologie, sens second dont le signifiant est un signe entier ; Barthes, après Hjelmslev, y repère le lieu de l'idéologie.
    7: Signification indirecte. Née dans la logique médiévale, elle désigne chez Mill les attributs qui définissent un terme, presque l'inverse du halo subjectif qu'y voient les linguistes.
  childExample: Le mot « renard » a une connotation de ruse.
  example: Le suffixe de « chauffard » donne au mot une connotation péjorative.
  plainEtymology: Vient de mots latins qui veulent dire « noter avec ».
  etymology: Du latin scolastique connotatio, « signification seconde », formé sur notare, « marquer ».
  etymons: [{ dictId: latin, headword: notare, meaning: marquer }]
  synonyms: [nuance, résonance]
  family: [connoter, connotatif, dénotation]
- headword: conquérir
  partOfSpeech: verb
  minLevel: 3
  levels:
    1: Prendre un pays avec son armée.
    2: Devenir maître d'un territoire par la force.
    3: Soumettre par les armes un pays ou un peuple.
    4: S'emparer de haute lutte de ce que l'on entend garder.
    5: Acquérir par les armes et, au figuré, par l'effort ou le charme. « Envahir » n'est qu'entrer en force, « occuper » que tenir.
    6: Prendre un territoire pour y régner. Machiavel montre que la difficulté est moins de l'acquérir que de le conserver, surtout s'il a d'autres mœurs.
    7: Gagner par la lutte. Le latin ne disait que chercher de tous côtés ; la société féodale a tourné la quête en prise, et la galanterie l'a étendue aux cœurs.
  childExample: Jules César est parti avec son armée pour conquérir la Gaule.
  example: Il fallut moins de dix ans à Alexandre pour conquérir l'Empire perse.
  otherSenses:
    - { minLevel: 3, text: "Gagner l'amour ou l'admiration de quelqu'un." }
    - { minLevel: 4, text: "Obtenir un droit ou un titre au prix d'efforts." }
  plainEtymology: Vient d'un mot latin qui veut dire « chercher partout ».
  etymology: D'une forme populaire du latin conquirere, « rechercher, rassembler », de quaerere, « chercher ».
  etymons: [{ dictId: latin, headword: conquirere, meaning: rechercher }, { dictId: latin, headword: quaerere, meaning: chercher }]
  synonyms: [soumettre, prendre, gagner]
  family: [conquête, conquérant, reconquérir]
- headword: conquête
  partOfSpeech: noun
  gender: feminine
  minLevel: 3
  levels:
    1: Quand une armée prend un pays et le garde.
    2: Action de s'emparer d'un territoire.
    3: Prise de possession d'un pays par les armes ; territoire ainsi obtenu.
    4: Appropriation par la force, glorieuse dans le récit du vainqueur et subie par le vaincu.
    5: Prise d'un territoire et, au figuré, de tout ce qui résiste, espace, pouvoir ou droits. L'« annexion » en est la suite juridique.
    6: En droit international, acquisition d'un territoire par la guerre, longtemps titre valable de souveraineté et proscrite depuis la Charte des Nations unies.
    7: Acquisition par la lutte. Benjamin Constant en jugeait l'esprit anachronique à l'âge du commerce ; le mot a reporté son prestige sur la science et les droits sociaux.
  childExample: Après la conquête de la Gaule, les Romains y ont construit des routes.
  example: La tapisserie de Bayeux raconte la conquête de l'Angleterre par Guillaume.
  otherSenses:
    - { minLevel: 3, text: "Ce que l'on obtient ou maîtrise au prix de grands efforts." }
    - { register: familiar, minLevel: 4, text: "Personne que l'on a séduite." }
  plainEtymology: Vient d'un mot latin qui veut dire « ce qu'on est allé chercher ».
  etymology: D'un participe du latin populaire, refait sur conquirere, « rechercher ».
  etymons: [{ dictId: latin, headword: conquirere, meaning: rechercher }]
  synonyms: [prise, appropriation]
  family: [conquérir, conquérant, reconquête, quête]
- headword: conscience
  partOfSpeech: noun
  gender: feminine
  minLevel: 4
  levels:
    1: Ce qui fait que tu sais que tu es là et ce qui se passe autour de toi.
    2: Le fait de se rendre compte de ce que l'on vit et de ce que l'on fait.
    3: Connaissance que chacun a de son existence, de ses actes et du monde.
    4: Présence de l'esprit à lui-même et aux choses, immédiate ou réfléchie.
    5: Savoir intime qui accompagne nos états, et faculté de les juger. On peut avoir « connaissance » d'un danger sans en mesurer ainsi la réalité.
    6: En philosophie de l'esprit, caractère vécu de l'expérience, l'effet que cela fait d'être un sujet ; pour Husserl, elle est toujours visée de quelque chose.
    7: Savoir de soi. Presque uniquement moral jusqu'au XVIIe siècle, le mot prend son sens psychologique avec les cartésiens et avec Coste, traducteur de Locke ; l'anglais et l'allemand ont deux termes.
  childExample: Le bébé s'approche du feu, car il n'a pas conscience du danger.
  example: Cet accident lui a fait prendre conscience de sa fragilité.
  otherSenses:
    - { minLevel: 2, text: "Sentiment intérieur de ce qui est bien et de ce qui est mal." }
    - { minLevel: 3, text: "État d'éveil, que l'on perd en s'évanouissant." }
    - { minLevel: 4, text: "Soin et honnêteté que l'on met à son travail." }
  plainEtymology: Vient de mots latins qui veulent dire « savoir avec ».
  etymology: Du latin conscientia, « connaissance partagée, sentiment intime », formé sur scire, « savoir ».
  etymons: [{ dictId: latin, headword: conscientia, meaning: connaissance intime }, { dictId: latin, headword: scire, meaning: savoir }]
  synonyms: [connaissance, sentiment, lucidité]
  family: [conscient, inconscient, consciencieux, consciemment]
