- headword: déploiement de modèle
  english: model deployment
  domain: hardware
  aliases: [mise en production]
  minLevel: 5
  texts: |
    Moment où un programme qui a fini d'apprendre quitte l'atelier pour servir de vraies personnes.
    Étape qui installe une IA entraînée dans une application ou un appareil, afin qu'elle traite des cas réels.
    Intégration d'un prédicteur validé à son environnement de production, avec ses prétraitements et ses dépendances. Elle prend la forme d'un service en ligne, d'un traitement différé ou d'un composant embarqué.
    Tout écart de calcul des caractéristiques entre entraînement et service dégrade silencieusement les prédictions. Un gain hors ligne ne garantissant pas un gain d'usage, on expose progressivement la nouvelle version et l'on conserve un retour arrière couvrant à la fois poids, code et configuration.
  references: |
    Paleyes et al. | Challenges in Deploying Machine Learning: A Survey of Case Studies | 2022
  related: [déploiement canari, déploiement fantôme, MLOps, serveur d'inférence]
- headword: MLOps
  english: MLOps
  domain: hardware
  minLevel: 5
  texts: |
    Ensemble des habitudes d'une équipe pour fabriquer, installer et entretenir sans accroc des programmes qui apprennent.
    Ensemble de pratiques qui automatisent toute la vie d'un modèle, de la préparation des données aux mises à jour après sa mise en service.
    Discipline d'ingénierie qui étend le DevOps aux systèmes d'apprentissage. Elle versionne code, données et modèles, et automatise tests, entraînement, livraison et surveillance afin de rendre la production reproductible.
    Un système peut régresser sans changement de code, par simple évolution des données : l'intégration continue doit donc valider schémas, distributions et performances par sous-population. Un réentraînement automatique sans critère de promotion propage les données corrompues et renforce les boucles de rétroaction.
  references: |
    Sculley et al. | Hidden Technical Debt in Machine Learning Systems | 2015
  related: [déploiement de modèle, surveillance de modèle, registre de modèles, suivi d'expériences]
- headword: surveillance de modèle
  english: model monitoring
  domain: hardware
  minLevel: 5
  texts: |
    Fait de garder un œil sur un programme en service pour voir s'il commence à se tromper davantage.
    Contrôle continu d'une IA en fonctionnement, qui déclenche une alerte lorsque ses données changent ou que ses résultats se dégradent.
    Mesure continue, en production, de la qualité des entrées, de la distribution des sorties et des performances d'un prédicteur. Elle détecte pannes et dérives pour déclencher une correction ou un réentraînement.
    Les étiquettes arrivant tard, on suit des indicateurs indirects par tests à deux échantillons. Une dérive des entrées n'est ni nécessaire ni suffisante pour qu'il y ait dégradation : un changement de P(y | x) seul reste invisible sans vérité terrain.
  references: |
    Rabanser et al. | Failing Loudly: An Empirical Study of Methods for Detecting Dataset Shift | 2019
  related: [MLOps, déploiement de modèle, dérive conceptuelle]
- headword: registre de modèles
  english: model registry
  domain: hardware
  minLevel: 6
  texts: |
    Catalogue où une équipe range toutes les versions de ses programmes entraînés et note laquelle est en service.
    Répertoire central qui conserve les versions successives des IA d'une organisation, avec leur origine et leur état de validation.
    Référentiel qui associe à chaque version d'un prédicteur ses artefacts, sa lignée et son statut d'approbation. Il fait le lien entre expérimentation et production et facilite le retour arrière.
    Des versions immuables désignées par des alias modifiables découplent la promotion du code client. La reproductibilité suppose d'y rattacher signature d'entrée, prétraitements et environnement ; contrôle d'accès et empreintes cryptographiques protègent contre la substitution d'un artefact.
  related: [MLflow, suivi d'expériences, MLOps, versionnage des données]
- headword: suivi d'expériences
  english: experiment tracking
  domain: hardware
  minLevel: 5
  texts: |
    Cahier de bord automatique qui note les réglages et le résultat de chaque essai.
    Pratique qui consiste à enregistrer les réglages et les scores de chaque entraînement, pour comparer les essais et pouvoir les refaire.
    Consignation systématique des hyperparamètres, métriques, versions du code et artefacts de chaque exécution. Elle permet de comparer les essais et de retrouver l'origine d'un résultat.
    Enregistrer la graine ne garantit pas une reproduction exacte, qui dépend aussi des données, des bibliothèques et de noyaux non déterministes. Conserver les essais infructueux révèle le budget réel de recherche, donc le biais optimiste attaché au meilleur score de validation.
  related: [MLflow, TensorBoard, registre de modèles, MLOps]
- headword: magasin de caractéristiques
  english: feature store
  domain: hardware
  minLevel: 6
  texts: |
    Réserve commune d'informations déjà préparées, comme le nombre d'achats d'un client, où plusieurs programmes viennent se servir.
    Service qui calcule une fois les variables utiles aux modèles et les fournit à l'identique pendant l'entraînement et pendant l'utilisation.
    Infrastructure qui centralise la définition et la fourniture des variables d'entrée des modèles. Elle associe un stockage historique, pour l'entraînement, à un stockage à faible latence, pour l'inférence.
    Les jointures temporelles doivent restituer la valeur connue à l'instant de chaque prédiction, faute de quoi le futur fuit dans l'entraînement. Événements tardifs et retards de matérialisation laissent subsister des écarts entre les deux stockages, même avec une définition unique.
  related: [caractéristique, MLOps, pipeline de données, entrepôt de données]
- headword: pipeline de données
  english: data pipeline
  domain: hardware
  minLevel: 5
  texts: |
    Chaîne d'étapes automatiques par où passent les informations, comme des objets sur un tapis roulant.
    Suite automatisée de traitements dans laquelle le résultat de chaque étape alimente la suivante, depuis la collecte des informations jusqu'à leur utilisation.
    Enchaînement orchestré de tâches d'ingestion, de validation et de transformation, souvent décrit par un graphe orienté acyclique. Il s'exécute par lots ou en flux continu.
    Des tâches idempotentes et déterministes rendent sûrs les reprises et le recalcul de l'historique. En flux, il faut distinguer temps de l'événement et temps du traitement ; un changement de sens ou d'unité en amont se propage sans erreur visible si seul le schéma est contrôlé.
  references: |
    Kleppmann | Designing Data-Intensive Applications | 2017
  related: [ETL, chargeur de données, MLOps]
- headword: chargeur de données
  english: data loader
  domain: hardware
  minLevel: 5
  texts: |
    Assistant qui mélange les exemples et les apporte par petits paquets au programme en train d'apprendre.
    Composant qui lit les exemples sur le disque, les mélange et les regroupe en lots pour alimenter l'entraînement sans le faire attendre.
    Itérateur qui échantillonne, transforme et assemble les exemples en mini-lots. Des processus parallèles préparent les lots suivants pendant que l'accélérateur calcule.
    Décodage et augmentation sur le processeur central peuvent limiter tout l'entraînement. En lecture séquentielle, un tampon ne donne qu'un mélange approché ; un mauvais partitionnement ou des graines identiques entre processus dupliquent exemples ou augmentations, et une reprise exacte exige de sauvegarder l'état de l'itérateur.
  related: [pipeline de données, jeu de données, augmentation de données, PyTorch]
- headword: ETL
  english: extract, transform, load
  domain: hardware
  aliases: [extraction-transformation-chargement]
  minLevel: 5
  texts: |
    Travail en trois temps : prendre des informations à plusieurs endroits, les mettre au propre, puis les ranger ensemble.
    Procédé en trois étapes qui récupère des données de sources diverses, les harmonise, puis les verse dans une base commune.
    Processus d'intégration qui extrait des données de systèmes sources, les transforme selon un schéma cible et les charge dans un entrepôt. La variante ELT ne les transforme qu'après chargement.
    La capture des changements évite les extractions complètes, mais doit gérer suppressions, doublons et arrivées tardives. Transformer avant de charger permet d'écarter tôt les informations sensibles ; sans copie brute, on ne peut toutefois plus rejouer l'historique avec de nouvelles règles.
  related: [pipeline de données, entrepôt de données, lac de données]
- headword: lac de données
  english: data lake
  domain: hardware
  minLevel: 5
  texts: |
    Immense réserve où l'on verse toutes sortes de fichiers tels quels, pour les trier plus tard.
    Espace de stockage qui conserve à l'état brut textes, images et tableaux, sans décider à l'avance de leur usage.
    Dépôt centralisé de fichiers hétérogènes conservés dans leur format d'origine, dont le schéma n'est appliqué qu'à la lecture. Il repose souvent sur un stockage d'objets peu coûteux.
    Sans catalogue ni lignée, son contenu devient inexploitable et l'effacement des informations personnelles difficile à garantir. Des formats de tables comme Delta Lake ou Iceberg ajoutent transactions, instantanés et évolution de schéma aux fichiers en colonnes, le rapprochant d'un entrepôt.
  related: [entrepôt de données, base de données, ETL]
- headword: entrepôt de données
  english: data warehouse
  domain: hardware
  minLevel: 5
  texts: |
    Grandes archives bien rangées où une entreprise garde ses chiffres passés pour les comparer.
    Base qui rassemble l'historique nettoyé et organisé des activités d'une organisation, afin de produire des analyses et des tableaux de bord.
    Base décisionnelle intégrée, historisée et organisée par sujets, dont le schéma est imposé à l'écriture. Elle est optimisée pour les agrégations plutôt que pour les transactions.
    Le schéma en étoile relie une table de faits à des dimensions dénormalisées, et le stockage en colonnes accélère les balayages. Écraser une dimension au lieu d'en historiser les valeurs introduit des informations futures dans les jeux d'entraînement qu'on en tire.
  references: |
    Inmon | Building the Data Warehouse | 1992
  related: [lac de données, base de données, ETL, SQL]
- headword: versionnage des données
  english: data versioning
  domain: hardware
  minLevel: 5
  texts: |
    Fait de garder chaque état successif d'une collection d'exemples, pour pouvoir revenir en arrière.
    Pratique qui conserve l'historique des modifications d'un ensemble d'exemples, afin de savoir exactement lesquels ont servi à chaque modèle.
    Attribution d'un identifiant immuable à chaque état d'un jeu d'exemples, relié au code et aux modèles qui l'utilisent. Elle permet de reproduire un entraînement et de comparer deux états.
    L'adressage par empreinte de contenu déduplique les fichiers, le dépôt de code ne gardant que des pointeurs ; les tables transactionnelles utilisent plutôt un journal d'instantanés. L'immuabilité entre en tension avec le droit à l'effacement, qui oblige à purger aussi les anciens états.
  related: [registre de modèles, suivi d'expériences, MLOps, jeu de données]
- headword: déploiement canari
  english: canary deployment
  domain: hardware
  minLevel: 6
  texts: |
    Fait de donner d'abord une nouveauté à quelques utilisateurs seulement, avant de l'offrir à tous.
    Mise en service progressive où une petite part du public reçoit la nouvelle version, que l'on retire si des problèmes apparaissent.
    Stratégie de livraison qui dirige une fraction croissante du trafic réel vers une nouvelle version, sous surveillance. Elle limite le nombre d'utilisateurs touchés par une régression.
    Il vise à borner un risque, là où un test A/B estime un effet. Une faible exposition réduit la puissance statistique face aux défauts rares ; il faut un témoin simultané, une affectation stable des utilisateurs et des seuils de retrait fixés d'avance.
  related: [déploiement fantôme, déploiement de modèle, test A/B]
- headword: déploiement fantôme
  english: shadow deployment
  domain: hardware
  aliases: [mode fantôme]
  minLevel: 6
  texts: |
    Essai où un nouveau programme répond en coulisses aux vraies questions, sans que les utilisateurs voient ses réponses.
    Test où un nouveau modèle reçoit les mêmes demandes que l'ancien, ses résultats étant seulement enregistrés pour comparaison.
    Stratégie de validation qui duplique le trafic de production vers un modèle candidat dont les sorties ne sont pas servies. Elle éprouve latence et prédictions sans exposer les utilisateurs.
    Il ajoute le coût d'une seconde inférence et impose de neutraliser tout effet de bord. Les décisions du candidat n'étant jamais appliquées, leurs conséquences restent inobservées : il ne remplace pas une expérience en ligne pour la recommandation ou la commande en boucle fermée.
  related: [déploiement canari, déploiement de modèle, surveillance de modèle]
- headword: interface de programmation
  english: application programming interface
  domain: hardware
  acronym: API
  minLevel: 4
  texts: |
    Sorte de menu qui indique ce qu'un programme peut demander à un autre, et comment le demander.
    Ensemble de commandes convenues par lesquelles un logiciel utilise les services d'un autre sans connaître son fonctionnement interne.
    Contrat définissant les opérations, les formats et les erreurs qu'un composant logiciel expose à ses clients. Locale ou accessible par le réseau, elle permet d'interroger un modèle sans en détenir les poids.
    Un service distant y ajoute authentification, quotas et règles d'idempotence. Pour un modèle hébergé, la stabilité du schéma ne garantit pas celle du comportement ; exposer des probabilités détaillées facilite en outre l'extraction du modèle et l'inférence d'appartenance.
  related: [serveur d'inférence, logiciel, extraction de modèle]
- headword: conteneur
  english: container
  domain: hardware
  minLevel: 5
  texts: |
    Boîte informatique qui emballe un programme avec tout son nécessaire, pour qu'il marche pareil sur d'autres machines.
    Environnement isolé qui réunit une application et ses bibliothèques, afin de la déplacer d'un ordinateur à l'autre sans rien réinstaller.
    Groupe de processus isolés, lancé depuis une image qui regroupe code et dépendances. Il partage le noyau du système hôte, ce qui le rend plus léger qu'une machine virtuelle.
    Sous Linux, les espaces de noms cloisonnent les ressources et les cgroups en bornent l'usage ; le noyau commun affaiblit l'isolation face à du code hostile. Le pilote du GPU reste celui de l'hôte, si bien qu'une même image ne garantit ni compatibilité ni résultats identiques.
  related: [Kubernetes, déploiement de modèle, informatique en nuage]
- headword: passage à l'échelle
  english: scalability
  domain: hardware
  aliases: [scalabilité, extensibilité]
  minLevel: 5
  texts: |
    Capacité d'un service à continuer de bien marcher quand il passe de dix utilisateurs à des millions.
    Aptitude d'un système à absorber toujours plus de données ou de demandes lorsqu'on lui ajoute des machines ou de la puissance.
    Propriété d'un système dont la capacité croît avec les ressources allouées, sans dégradation excessive. La croissance est verticale si l'on renforce une machine, horizontale si l'on en ajoute.
    La contention fait plafonner le débit, et le coût de cohérence peut même le faire décroître. Une bonne courbe d'accélération ne prouve pas l'efficacité : un système réparti peut ne faire que paralléliser ses propres surcoûts et rester plus lent qu'un programme séquentiel soigné.
  references: |
    McSherry et al. | Scalability! But at what COST? | 2015
  related: [loi d'Amdahl, calcul parallèle, débit]
- headword: automatisation robotisée des processus
  english: robotic process automation
  domain: hardware
  acronym: RPA
  minLevel: 5
  texts: |
    Emploi de programmes qui cliquent et tapent à la place d'un employé pour les tâches de bureau répétitives.
    Technique qui confie à un logiciel des gestes de bureau toujours identiques, comme recopier des factures d'une application dans une autre.
    Exécution de procédures administratives par des scripts qui pilotent les interfaces existantes comme le ferait un utilisateur. Fondée sur des règles, elle n'implique ni robot physique ni nécessairement d'apprentissage.
    Elle évite de modifier des applications anciennes, mais dépend de sélecteurs d'écran fragiles et renvoie les exceptions à un humain. Lecture automatique de documents et agents l'étendent aux entrées non structurées, au prix du déterminisme et de la facilité d'audit.
  references: |
    van der Aalst et al. | Robotic Process Automation | 2018
  related: [interface de programmation, reconnaissance optique de caractères, logiciel]
- headword: Python
  english: Python
  domain: hardware
  minLevel: 3
  texts: |
    Langage pour écrire des programmes, facile à lire, qui porte le même nom qu'un serpent.
    Langage de programmation créé par Guido van Rossum, enseigné au lycée, où le décalage des lignes délimite les blocs d'instructions.
    Langage généraliste à typage dynamique, publié par Guido van Rossum en 1991. En apprentissage automatique, il sert à piloter des bibliothèques dont les calculs sont écrits en C, C++ ou CUDA.
    L'implémentation de référence, CPython, interprète un code intermédiaire, et son verrou global a longtemps interdit l'exécution parallèle de ce code par plusieurs fils. La performance vient donc de la vectorisation, d'extensions natives libérant ce verrou ou de la compilation de sous-ensembles du langage.
  related: [NumPy, langage R, Julia, PyTorch]
- headword: langage R
  english: R language
  domain: hardware
  minLevel: 5
  texts: |
    Outil de programmation au nom d'une seule lettre, fait pour étudier des chiffres et tracer des graphiques.
    Outil libre de programmation, né à l'université d'Auckland, que les statisticiens emploient pour analyser des données et les représenter.
    Environnement libre de programmation statistique dérivé de S, créé par Ross Ihaka et Robert Gentleman. Il intègre tableaux de données et formules de modèles, et s'étend par les paquets du CRAN.
    Fonctionnel et vectoriel, il évalue paresseusement les arguments et donne accès à leurs expressions, ce qui fonde les formules et le tidyverse. La copie lors des modifications et le travail en mémoire vive pénalisent les gros volumes, souvent confiés à du code compilé.
  references: |
    Ihaka et Gentleman | R: A Language for Data Analysis and Graphics | 1996
  related: [Python, Julia, pandas]
- headword: Julia
  english: Julia
  domain: hardware
  minLevel: 5
  texts: |
    Langage informatique portant un prénom, inventé pour que les calculs des scientifiques soient simples à écrire et rapides.
    Langage de programmation né au MIT et rendu public en 2012, qui veut allier la simplicité de Python à la vitesse du C.
    Langage dynamique de calcul scientifique fondé sur le dispatch multiple et la compilation à la volée par LLVM. Il vise à éviter la réécriture des prototypes dans un second langage.
    Chaque méthode est spécialisée selon les types concrets de ses arguments, ce qui permet de composer solveurs, nombres duaux et tableaux sur GPU. La performance exige un code stable en types ; la compilation se paie par une latence au premier appel.
  references: |
    Bezanson et al. | Julia: A Fresh Approach to Numerical Computing | 2017
  related: [Python, langage R, compilation à la volée]
- headword: SQL
  english: SQL
  domain: hardware
  aliases: [Structured Query Language]
  minLevel: 4
  texts: |
    Langage pour poser des questions à de grands tableaux, comme « quels clients habitent à Lyon ? ».
    Langage qui sert à chercher, ajouter ou modifier des informations dans les tables d'une base de données.
    Langage déclaratif normalisé de définition et d'interrogation des bases relationnelles, conçu chez IBM dans les années 1970. La requête décrit le résultat, et un optimiseur choisit le plan d'exécution.
    Il s'écarte de l'algèbre relationnelle par ses multiensembles et par la logique à trois valeurs qu'induit NULL. Fonctions de fenêtrage et récursion étendent son expressivité ; l'équivalence de requêtes étant indécidable en général, celles que génère un modèle s'évaluent souvent par exécution.
  references: |
    Chamberlin et Boyce | SEQUEL: A Structured English Query Language | 1974
  related: [base de données, entrepôt de données, pandas]
- headword: NumPy
  english: NumPy
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Boîte à outils de base du langage Python pour calculer vite sur de grandes grilles de nombres.
    Bibliothèque qui apporte à Python les tableaux de nombres à plusieurs dimensions, sur lesquels reposent la plupart de ses outils scientifiques.
    Bibliothèque Python qui définit ndarray, un tableau multidimensionnel homogène, et ses opérations vectorisées. Travis Oliphant l'a créée en 2005 en unifiant Numeric et Numarray.
    Un tableau associe un tampon, un type, une forme et des pas : tranches et transpositions sont des vues, alors que l'indexation avancée copie. L'algèbre linéaire est déléguée à BLAS et LAPACK ; il n'offre ni différentiation automatique ni exécution native sur GPU.
  references: |
    Harris et al. | Array Programming with NumPy | 2020
  related: [SciPy, pandas, broadcasting, vectorisation]
- headword: pandas
  english: pandas
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Outil au nom d'animal qui permet aux programmeurs de trier et nettoyer des tableaux à colonnes.
    Bibliothèque Python qui manipule des tableaux à colonnes nommées, comme un tableur commandé par du code : filtrer, regrouper, fusionner.
    Bibliothèque Python d'analyse de données tabulaires, lancée par Wes McKinney en 2008 et organisée autour des structures DataFrame et Series. Elle gère jointures, agrégations, séries temporelles et valeurs manquantes.
    Les opérations alignent les opérandes sur leurs index plutôt que sur leurs positions, ce qui peut créer silencieusement des valeurs manquantes. L'évaluation est immédiate, en mémoire et sans optimiseur de requêtes ; appliquer une fonction ligne par ligne fait perdre le bénéfice de la vectorisation.
  references: |
    McKinney | Data Structures for Statistical Computing in Python | 2010
  related: [NumPy, SQL, Python, scikit-learn]
- headword: SciPy
  english: SciPy
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Boîte à outils de Python remplie de recettes de mathématiques pour les savants, comme résoudre des équations.
    Bibliothèque Python qui complète NumPy par des méthodes scientifiques toutes prêtes : chercher un minimum, calculer une intégrale, filtrer un signal.
    Bibliothèque Python d'algorithmes numériques couvrant optimisation, intégration, interpolation, statistiques, traitement du signal et matrices creuses. Apparue en 2001, elle opère sur les tableaux de NumPy.
    Elle expose sous une interface commune des solveurs compilés, tels LAPACK ou L-BFGS-B, sur lesquels s'appuie scikit-learn. Faute de dérivées fournies, ses optimiseurs à gradient recourent aux différences finies, dont le coût croît avec le nombre de variables.
  references: |
    Virtanen et al. | SciPy 1.0: Fundamental Algorithms for Scientific Computing in Python | 2020
  related: [NumPy, scikit-learn, BLAS]
- headword: Matplotlib
  english: Matplotlib
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Outil du langage Python qui transforme des listes de nombres en courbes et en diagrammes.
    Bibliothèque Python de dessin scientifique, qui trace courbes, histogrammes et nuages de points et les enregistre comme images.
    Bibliothèque Python de visualisation créée par John Hunter, dont l'interface pyplot s'inspire de MATLAB. Elle produit des figures matricielles ou vectorielles dont chaque élément est réglable.
    Une figure est un arbre d'objets graphiques, rendu par des moteurs interchangeables ; l'interface objet évite l'état global de pyplot. Seaborn et les tracés de pandas reposent sur elle, mais des millions de points demandent une agrégation préalable pour rester maniables.
  references: |
    Hunter | Matplotlib: A 2D Graphics Environment | 2007
  related: [NumPy, pandas, TensorBoard]
- headword: scikit-learn
  english: scikit-learn
  domain: hardware
  aliases: [sklearn]
  minLevel: 5
  category: software
  texts: |
    Boîte à outils gratuite, développée en bonne partie en France, qui rassemble les méthodes classiques pour apprendre avec des exemples.
    Bibliothèque Python, développée notamment à l'Inria, qui propose arbres de décision, régressions et autres méthodes classiques sous une même présentation.
    Bibliothèque Python d'apprentissage classique dont les estimateurs partagent les méthodes fit, predict ou transform. Elle couvre prétraitement, apprentissage supervisé ou non, et sélection de modèles.
    L'interface uniforme rend les estimateurs composables : un Pipeline soumis à la validation croisée réajuste les prétraitements dans chaque pli et prévient les fuites. Conçue pour des données en mémoire, elle ne vise pas l'apprentissage profond ; sa régression logistique est régularisée par défaut.
  references: |
    Pedregosa et al. | Scikit-learn: Machine Learning in Python | 2011
  related: [Weka, SciPy, NumPy, validation croisée]
- headword: PyTorch
  english: PyTorch
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Boîte à outils créée chez Facebook pour construire des cerveaux artificiels et les faire apprendre.
    Bibliothèque libre lancée par Facebook, avec laquelle on écrit et entraîne des réseaux de neurones comme des programmes Python ordinaires.
    Bibliothèque d'apprentissage profond issue du laboratoire d'IA de Facebook, qui associe tenseurs sur GPU et différentiation automatique sur un graphe dynamique. Elle a été confiée à la Linux Foundation en 2022.
    Autograd enregistre les opérations à l'exécution et accumule les gradients dans les feuilles, qu'il faut remettre à zéro entre deux pas. La fonction torch.compile capture des sous-graphes depuis le code intermédiaire de Python et fusionne leurs noyaux, avec repli sur l'exécution immédiate.
  references: |
    Paszke et al. | PyTorch: An Imperative Style, High-Performance Deep Learning Library | 2019
  related: [TensorFlow, JAX, Keras, exécution immédiate]
- headword: TensorFlow
  english: TensorFlow
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Boîte à outils offerte par Google en 2015 pour fabriquer des programmes qui apprennent.
    Bibliothèque libre publiée par Google en 2015 pour entraîner des réseaux de neurones, puis les installer sur des serveurs, des téléphones ou des navigateurs.
    Plateforme d'apprentissage de Google Brain, héritière de DistBelief, qui représente les calculs par des graphes de flot de données. Ces graphes se répartissent sur CPU, GPU et TPU.
    La première version séparait construction du graphe et exécution dans une session ; la deuxième adopte l'exécution immédiate et retrouve un graphe par traçage avec tf.function. Le format SavedModel sérialise calculs et variables pour un service indépendant du code Python d'origine.
  references: |
    Abadi et al. | TensorFlow: A System for Large-Scale Machine Learning | 2016
  related: [Keras, PyTorch, JAX, TensorBoard]
- headword: Keras
  english: Keras
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Outil créé par un ingénieur français pour assembler un cerveau artificiel en empilant des briques toutes prêtes.
    Bibliothèque créée par François Chollet, qui permet de décrire et d'entraîner un réseau de neurones en quelques lignes, couche après couche.
    Interface Python de haut niveau pour l'apprentissage profond, publiée par François Chollet en 2015. Elle fournit couches, modèles et boucle d'entraînement, et délègue les calculs à un moteur sous-jacent.
    Les styles séquentiel et fonctionnel construisent un graphe de couches inspectable et sérialisable, tandis que le sous-classement autorise un comportement arbitraire. D'abord adossée à Theano, puis intégrée à TensorFlow, elle accepte aussi JAX et PyTorch depuis sa troisième version.
  references: |
    Chollet | Deep Learning with Python | 2017
  related: [TensorFlow, PyTorch, JAX, Theano]
- headword: JAX
  english: JAX
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Outil de Google qui prend une recette de calcul et la transforme, pour l'accélérer ou en trouver la pente.
    Bibliothèque de Google qui transforme des fonctions écrites à la manière de NumPy pour les dériver, les accélérer ou les répartir.
    Bibliothèque Python de transformations composables de fonctions numériques : grad pour dériver, jit pour compiler et vmap pour vectoriser. Elle s'appuie sur XLA pour viser CPU, GPU et TPU.
    Le traçage vers la représentation jaxpr suppose des fonctions pures : les tableaux sont immuables et l'aléa passe par des clés explicites. Sous compilation, un branchement dépendant des valeurs exige des primitives dédiées, et chaque nouvelle forme d'entrée déclenche une recompilation.
  references: |
    Frostig et al. | Compiling Machine Learning Programs via High-Level Tracing | 2018
  related: [XLA, TensorFlow, PyTorch, NumPy]
- headword: Theano
  english: Theano
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Ancien outil, né à Montréal, qui fut parmi les premiers à faire apprendre des programmes sur carte graphique.
    Bibliothèque pionnière de l'Université de Montréal, qui traduisait des formules écrites en Python en code rapide et en calculait les dérivées.
    Compilateur Python d'expressions tensorielles symboliques, développé dans le laboratoire de Yoshua Bengio. Il dérivait et optimisait un graphe statique ; la fin de son développement a été annoncée en 2017.
    Ses réécritures de graphe fusionnaient les opérations et remplaçaient les expressions instables avant de générer du C ou du CUDA. Les boucles passaient par l'opérateur scan, et la compilation était lente ; son code survit dans PyTensor, moteur de la bibliothèque bayésienne PyMC.
  related: [TensorFlow, Keras, Caffe, graphe de calcul]
- headword: Caffe
  english: Caffe
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Ancien outil de l'université de Berkeley, au nom de boisson, pour apprendre aux ordinateurs à reconnaître des images.
    Bibliothèque créée à Berkeley pour la reconnaissance d'images, où l'on décrivait un réseau de neurones dans un simple fichier de configuration.
    Bibliothèque C++ d'apprentissage profond créée par Yangqing Jia à Berkeley, centrée sur les réseaux convolutifs. Son catalogue de modèles a répandu le partage de poids préentraînés.
    Le réseau est déclaré en prototxt, et chaque couche implémente elle-même ses passes avant et arrière. Cette granularité rendait malaisées les architectures dynamiques ou récurrentes ; son successeur Caffe2, développé chez Facebook, a été fusionné avec PyTorch en 2018.
  references: |
    Jia et al. | Caffe: Convolutional Architecture for Fast Feature Embedding | 2014
  related: [Theano, PyTorch, réseau de neurones convolutif]
- headword: CUDA
  english: CUDA
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Outil de Nvidia qui permet de programmer ses cartes graphiques pour autre chose que dessiner des images.
    Plateforme de programmation de Nvidia, qui permet d'écrire toutes sortes de calculs pour ses processeurs graphiques.
    Plateforme propriétaire de calcul généraliste sur les GPU de Nvidia, comprenant une extension de C++, un compilateur et des bibliothèques. Les noyaux y sont lancés sur une grille de blocs de fils.
    Les fils s'exécutent par groupes de 32, les warps, dont les branchements divergents sont sérialisés ; ceux d'un bloc partagent une mémoire rapide et des barrières. Le code intermédiaire PTX assure la compatibilité avec les générations suivantes, sans portabilité vers d'autres fabricants.
  references: |
    Nickolls et al. | Scalable Parallel Programming with CUDA | 2008
  related: [cuDNN, ROCm, noyau de calcul, Triton]
- headword: cuDNN
  english: cuDNN
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Collection de petits calculs tout prêts, fournie par Nvidia, dont se servent en coulisses les outils d'intelligence artificielle.
    Bibliothèque de Nvidia qui fournit des versions très rapides des opérations de base des réseaux de neurones, comme les convolutions.
    Bibliothèque de primitives GPU de Nvidia pour l'apprentissage profond : convolutions, normalisations, activations et attention, en passes avant et arrière. PyTorch et TensorFlow l'appellent de façon transparente.
    Pour une convolution, elle choisit entre produit matriciel implicite, Winograd ou transformée de Fourier, selon les formes et l'espace de travail. La sélection par chronométrage convient aux dimensions fixes, mais peut varier d'une exécution à l'autre ; certains algorithmes ne sont pas déterministes.
  references: |
    Chetlur et al. | cuDNN: Efficient Primitives for Deep Learning | 2014
  related: [CUDA, TensorRT, BLAS, convolution]
- headword: ROCm
  english: ROCm
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Ensemble d'outils qui permet de faire de gros calculs sur les cartes graphiques de la marque AMD.
    Suite logicielle d'AMD, en grande partie libre, qui permet d'entraîner et d'exécuter des modèles sur ses processeurs graphiques.
    Pile logicielle ouverte d'AMD pour le calcul sur GPU, réunissant pilotes, compilateurs et bibliothèques. Son interface HIP, proche de CUDA, facilite le portage des programmes.
    Les bibliothèques rocBLAS, MIOpen et RCCL répondent à cuBLAS, cuDNN et NCCL. La traduction du code source ne transporte pas les performances : assembleur PTX, pavages et hypothèses sur la largeur des groupes de fils, de 64 sur les architectures CDNA, doivent être revus.
  related: [CUDA, processeur graphique, Triton]
- headword: Triton
  english: Triton
  domain: hardware
  minLevel: 7
  category: software
  texts: |
    Langage diffusé par OpenAI pour écrire plus simplement de petits calculs très rapides sur carte graphique.
    Langage proche de Python, publié par OpenAI, qui permet de programmer des opérations sur mesure pour processeur graphique sans en régler tous les détails.
    Langage et compilateur de noyaux GPU, créés par Philippe Tillet, où l'on programme des tuiles de tenseurs plutôt que des fils individuels. Il ne faut pas le confondre avec le serveur d'inférence homonyme de Nvidia.
    Le compilateur prend en charge coalescence, mémoire partagée et synchronisation dans un bloc, tandis que le découpage reste au programmeur, aidé d'un réglage automatique. Il sert de cible à torch.compile sur GPU, au prix d'un contrôle moins fin qu'en CUDA.
  references: |
    Tillet et al. | Triton: An Intermediate Language and Compiler for Tiled Neural Network Computations | 2019
  related: [CUDA, noyau de calcul, fusion d'opérateurs]
- headword: XLA
  english: XLA
  domain: hardware
  aliases: [Accelerated Linear Algebra]
  minLevel: 6
  category: software
  texts: |
    Traducteur de Google qui réorganise les calculs d'une intelligence artificielle pour les adapter à chaque puce.
    Compilateur créé par Google, qui transforme l'ensemble des opérations d'un modèle en code optimisé pour différents processeurs, dont les TPU.
    Compilateur de graphes d'algèbre linéaire issu de TensorFlow et utilisé par JAX. Il optimise une représentation intermédiaire, HLO, puis génère du code pour CPU, GPU ou TPU.
    Connaître les formes à la compilation lui permet de fusionner les opérations, de choisir les dispositions mémoire et de planifier les tampons, mais impose remplissage ou recompilation si elles varient. Son partitionneur propage des annotations de découpage et insère les communications collectives.
  related: [JAX, compilation à la volée, fusion d'opérateurs, TensorFlow]
- headword: BLAS
  english: BLAS
  domain: hardware
  aliases: [Basic Linear Algebra Subprograms]
  minLevel: 6
  texts: |
    Liste commune, née dans les années 1970, des calculs de base sur les rangées et les tableaux de nombres.
    Ensemble standard de fonctions de calcul sur les vecteurs et les matrices, dont chaque fabricant de processeurs propose une version optimisée.
    Spécification de routines d'algèbre linéaire en trois niveaux : vecteur-vecteur, matrice-vecteur et matrice-matrice. OpenBLAS, MKL et cuBLAS en sont des réalisations.
    Seul le troisième niveau effectue O(n³) opérations sur O(n²) données et peut approcher la puissance de crête, d'où la reformulation des factorisations et des convolutions autour de GEMM. L'ordre des sommations n'étant pas prescrit, les résultats diffèrent légèrement selon la réalisation.
  formalism: |
    AXPY : y ← αx + y
    GEMV : y ← αAx + βy
    GEMM : C ← αAB + βC
  references: |
    Lawson et al. | Basic Linear Algebra Subprograms for Fortran Usage | 1979
  related: [NumPy, cuDNN, intensité arithmétique, matrice]
- headword: ONNX
  english: ONNX
  domain: hardware
  aliases: [Open Neural Network Exchange]
  minLevel: 6
  texts: |
    Type de fichier qui sert de passeport à un programme entraîné pour passer d'un outil à un autre.
    Format ouvert qui permet de créer un modèle avec une bibliothèque, puis de l'exécuter avec une autre.
    Format d'échange de modèles lancé par Facebook et Microsoft en 2017, qui décrit un graphe d'opérateurs normalisés et ses poids. Il découple la bibliothèque d'entraînement du moteur d'inférence.
    Le graphe, sérialisé en Protocol Buffers, se réfère à un jeu d'opérateurs versionné que chaque moteur couvre inégalement. Opérateurs personnalisés, formes dynamiques et branchements figés par le traçage compromettent l'export, dont il faut vérifier numériquement les sorties.
  related: [safetensors, GGUF, TensorRT, déploiement de modèle]
- headword: TensorRT
  english: TensorRT
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Outil de Nvidia qui remanie un programme ayant fini d'apprendre, pour qu'il réponde plus vite.
    Logiciel de Nvidia qui convertit un modèle déjà entraîné en une version accélérée, taillée pour une carte graphique précise.
    Optimiseur et moteur d'inférence de Nvidia, qui compile un réseau entraîné en un plan d'exécution pour GPU. Il fusionne les couches, abaisse la précision et sélectionne les noyaux les plus rapides.
    Les noyaux étant choisis par chronométrage, le moteur produit dépend par défaut de l'architecture du GPU et de la version de la bibliothèque. Les formes variables demandent des profils d'optimisation, et un opérateur absent exige une extension ; toute réduction de précision impose de réévaluer le modèle.
  related: [ONNX, cuDNN, CUDA, serveur d'inférence]
- headword: GGUF
  english: GGUF
  domain: hardware
  minLevel: 6
  texts: |
    Type de fichier tout-en-un qui contient un assistant allégé, prêt à marcher sur un ordinateur personnel.
    Format de fichier du projet llama.cpp, qui réunit les poids d'un modèle, souvent compressés, son vocabulaire et ses réglages.
    Format binaire de l'écosystème ggml, introduit en 2023, qui stocke des tenseurs éventuellement quantifiés par blocs et des métadonnées clé-valeur. Un seul fichier suffit généralement à l'inférence locale.
    L'alignement des tenseurs autorise leur projection directe en mémoire, et chacun possède son propre type numérique : c'est un format de stockage, non une méthode de quantification. Il ne contient pas de graphe de calcul, si bien que le moteur doit déjà implémenter l'architecture déclarée.
  related: [llama.cpp, safetensors, ONNX, quantification]
- headword: safetensors
  english: safetensors
  domain: hardware
  minLevel: 6
  texts: |
    Type de fichier qui garde seulement les nombres d'un modèle, pour qu'aucun programme piégé ne démarre à l'ouverture.
    Format créé par Hugging Face pour partager les poids d'un modèle sans risquer d'exécuter du code malveillant au chargement.
    Format de sérialisation composé d'un en-tête JSON et des octets bruts des tenseurs. Il remplace les fichiers pickle, dont la lecture peut exécuter du code arbitraire.
    L'en-tête donne type, forme et position de chaque tenseur, ce qui permet projection en mémoire et chargement partiel. La garantie ne porte que sur la désérialisation : elle ne couvre ni une porte dérobée apprise dans les poids, ni le code livré avec le modèle.
  related: [GGUF, ONNX, Hugging Face]
- headword: llama.cpp
  english: llama.cpp
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Petit moteur gratuit, écrit par Georgi Gerganov, qui fait marcher de gros assistants sur un ordinateur ordinaire.
    Logiciel libre écrit en C et C++, lancé en 2023, qui exécute des modèles de langage compressés même sans carte graphique.
    Moteur d'inférence de modèles de langage créé par Georgi Gerganov sur la bibliothèque ggml. Presque sans dépendances, il exécute des poids quantifiés sur processeur central ou sur divers GPU.
    Ses noyaux opèrent directement sur des blocs quantifiés, ce qui accélère un décodage limité par la bande passante mémoire. Les couches peuvent être partagées entre CPU et GPU quand la mémoire vidéo manque, et des grammaires formelles peuvent contraindre l'échantillonnage.
  related: [Ollama, GGUF, vLLM, quantification]
- headword: vLLM
  english: vLLM
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Moteur gratuit, né à Berkeley, qui permet à un assistant de répondre à beaucoup de gens à la fois.
    Logiciel libre né à Berkeley en 2023, qui fait servir de nombreux utilisateurs simultanés par un grand modèle de langage en gaspillant peu de mémoire.
    Moteur libre de service de modèles de langage à haut débit, qui a introduit PagedAttention. Il y associe le traitement par lots continu et expose une interface HTTP.
    Son ordonnanceur alloue le cache clé-valeur par blocs et préempte des séquences lorsque la mémoire manque. Cache de préfixes, décodage spéculatif et parallélisme de tenseurs s'y combinent ; l'avantage apparaît sous forte concurrence plutôt que sur une requête isolée.
  references: |
    Kwon et al. | Efficient Memory Management for Large Language Model Serving with PagedAttention | 2023
  related: [PagedAttention, serveur d'inférence, traitement par lots continu, llama.cpp]
- headword: Ollama
  english: Ollama
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Application qui télécharge un assistant et le lance sur son propre ordinateur, en une seule commande.
    Outil libre qui simplifie l'installation de modèles de langage chez soi : on choisit un nom dans un catalogue, il télécharge et démarre le modèle.
    Gestionnaire local de modèles de langage, apparu en 2023, qui associe un catalogue, une ligne de commande et un service HTTP. Il a été bâti à l'origine sur llama.cpp.
    Un Modelfile décrit poids, gabarit de conversation et paramètres, stockés en couches adressées par leur contenu ; les modèles sont chargés à la demande. Quantification et longueur de contexte par défaut peuvent différer de celles des évaluations publiées et doivent être vérifiées avant toute comparaison.
  related: [llama.cpp, GGUF, serveur d'inférence, modèle à poids ouverts]
- headword: DeepSpeed
  english: DeepSpeed
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Outil de Microsoft qui aide de nombreuses cartes graphiques à instruire ensemble un programme géant.
    Bibliothèque libre de Microsoft qui permet d'entraîner de très grands modèles en répartissant leur mémoire entre de nombreux processeurs.
    Bibliothèque d'entraînement distribué pour PyTorch, publiée par Microsoft en 2020 et organisée autour de ZeRO. Un fichier de configuration y règle partitionnement, précision mixte et déchargement.
    Son moteur enveloppe le modèle et prend en charge rétropropagation, accumulation et mise à jour. Le déport vers la mémoire de l'hôte ou un stockage NVMe échange du débit contre de la capacité ; les sauvegardes partitionnées doivent être consolidées pour servir ailleurs.
  references: |
    Rasley et al. | DeepSpeed: System Optimizations Enable Training Deep Learning Models with Over 100 Billion Parameters | 2020
  related: [ZeRO, Megatron-LM, entraînement distribué, déchargement mémoire]
- headword: Megatron-LM
  english: Megatron-LM
  domain: hardware
  minLevel: 7
  category: software
  texts: |
    Outil de Nvidia qui découpe un gigantesque programme d'écriture pour le faire apprendre sur des milliers de puces.
    Logiciel de Nvidia, présenté en 2019, qui entraîne d'immenses modèles de langage en partageant chaque couche entre plusieurs processeurs graphiques.
    Bibliothèque de Nvidia pour l'entraînement de grands transformeurs, qui a popularisé le parallélisme de tenseurs. Elle le combine aux parallélismes de données et en pipeline.
    Les têtes d'attention et les matrices des couches denses sont réparties à l'intérieur d'un nœud, les étages du pipeline entre nœuds. Un ordonnancement entrelacé réduit la bulle au prix de communications supplémentaires ; parallélisme de séquence et recalcul sélectif allègent les activations.
  references: |
    Shoeybi et al. | Megatron-LM: Training Multi-Billion Parameter Language Models Using Model Parallelism | 2019
  related: [parallélisme de tenseurs, DeepSpeed, parallélisme en pipeline]
- headword: Hugging Face
  english: Hugging Face
  domain: hardware
  minLevel: 4
  texts: |
    Site au logo de frimousse jaune, où chacun peut partager ou récupérer des intelligences artificielles.
    Plateforme fondée par trois Français, sur laquelle chercheurs et entreprises publient modèles, jeux de données et démonstrations.
    Entreprise fondée en 2016, qui héberge une plateforme de partage de modèles et développe la bibliothèque Transformers. Ses outils offrent une interface commune à de nombreuses architectures préentraînées.
    Chaque dépôt versionné associe poids, configuration et fiche de modèle, sous une licence choisie par son auteur et pas nécessairement libre. Fixer la révision assure la reproductibilité ; fichiers pickle et code distant constituent un risque pour la chaîne d'approvisionnement logicielle.
  references: |
    Wolf et al. | Transformers: State-of-the-Art Natural Language Processing | 2020
  related: [safetensors, modèle à poids ouverts, fiche de modèle, registre de modèles]
- headword: LangChain
  english: LangChain
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Boîte à outils qui relie un assistant à des documents et à d'autres programmes, comme des maillons.
    Bibliothèque qui aide à bâtir des applications en enchaînant des appels à un modèle de langage, des recherches de documents et des outils.
    Bibliothèque d'orchestration lancée par Harrison Chase en 2022, qui compose prompts, modèles, récupérateurs et outils derrière des interfaces communes. Elle sert à construire des agents et des systèmes de génération augmentée.
    Elle n'entraîne ni n'héberge de modèle, et ses abstractions peuvent masquer le prompt réellement envoyé ou les différences entre fournisseurs. LangGraph la complète par des graphes à état, avec cycles et points de reprise ; les outils raccordés restent exposés à l'injection de prompt.
  related: [génération augmentée par récupération, grand modèle de langage, interface de programmation]
- headword: spaCy
  english: spaCy
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Outil rapide, fait pour les entreprises, qui découpe des phrases et y repère verbes, personnes et lieux.
    Bibliothèque Python de la société Explosion, qui analyse rapidement de grandes quantités de textes : mots, grammaire et noms propres.
    Bibliothèque de traitement des langues destinée à la production, écrite en Python et Cython et publiée en 2015. Ses chaînes préentraînées assurent étiquetage, lemmatisation, analyse en dépendances et reconnaissance d'entités.
    La segmentation, à base de règles, est non destructive : les annotations d'un objet Doc restent alignées sur le texte source. L'analyseur syntaxique et le détecteur d'entités fonctionnent par transitions ; ce dernier exclut les entités chevauchantes, qui demandent un autre composant.
  related: [NLTK, traitement automatique des langues, reconnaissance d'entités nommées]
- headword: NLTK
  english: NLTK
  domain: hardware
  aliases: [Natural Language Toolkit]
  minLevel: 5
  category: software
  texts: |
    Boîte à outils créée pour enseigner aux étudiants comment un ordinateur étudie les mots et les phrases.
    Bibliothèque Python à vocation pédagogique, livrée avec de nombreux recueils de textes, pour s'initier à l'analyse automatique du langage.
    Bibliothèque Python d'enseignement du traitement des langues, créée par Steven Bird et Edward Loper à l'université de Pennsylvanie. Elle réunit algorithmes classiques, corpus et ressources lexicales comme WordNet.
    Elle privilégie la lisibilité et propose plusieurs algorithmes par tâche, des raciniseurs aux analyseurs de grammaires hors contexte, plutôt qu'une chaîne optimisée. Ses ressources se téléchargent séparément, sous des licences diverses, et ses réglages par défaut visent l'anglais.
  references: |
    Bird et al. | Natural Language Processing with Python | 2009
  related: [spaCy, traitement automatique des langues, corpus]
- headword: OpenCV
  english: OpenCV
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Boîte à outils gratuite qui permet à un programme de lire une caméra et d'y repérer des formes.
    Bibliothèque libre lancée par Intel, qui rassemble des fonctions pour traiter images et vidéos : filtrer, détecter des contours, suivre un objet.
    Bibliothèque C++ de vision par ordinateur, née chez Intel et utilisable depuis Python. Elle couvre traitement d'images, points d'intérêt, calibration de caméras, géométrie et suivi.
    Ses images en couleurs sont chargées par défaut dans l'ordre BGR, et ses conventions d'interpolation diffèrent de celles d'autres bibliothèques : deux sources d'écart entre entraînement et déploiement. Son module dnn exécute des réseaux importés, sans permettre de les entraîner.
  references: |
    Bradski | The OpenCV Library | 2000
  related: [vision par ordinateur, NumPy, détection d'objets]
- headword: Faiss
  english: Faiss
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Outil de Facebook qui retrouve très vite, parmi des millions d'éléments, ceux qui ressemblent le plus à un exemple.
    Bibliothèque de Facebook qui cherche, dans une immense collection de vecteurs, les plus proches d'un vecteur donné.
    Bibliothèque de recherche exacte ou approchée de plus proches voisins parmi des vecteurs denses, publiée par Facebook en 2017. Elle propose listes inversées, quantification par produit et graphes HNSW.
    Chaque index arbitre entre rappel, latence et mémoire ; ceux à listes inversées s'entraînent sur un échantillon représentatif, puis se règlent par le nombre de listes visitées. La similarité cosinus s'obtient en normalisant les vecteurs. Ce n'est pas une base de données : ni transactions ni réplication.
  references: |
    Johnson et al. | Billion-Scale Similarity Search with GPUs | 2017
  related: [base de données vectorielle, k plus proches voisins, plongement, similarité cosinus]
- headword: notebook Jupyter
  english: Jupyter notebook
  domain: hardware
  aliases: [Jupyter, carnet Jupyter]
  minLevel: 4
  category: software
  texts: |
    Cahier sur ordinateur où l'on mélange des explications, des bouts de programme et leurs résultats.
    Document interactif fait de cellules de texte et de code, que l'on exécute une à une pour voir aussitôt tableaux et graphiques.
    Document exécutable issu du projet IPython, qui réunit code, texte et sorties dans un fichier JSON. Une interface web envoie les cellules à un noyau qui conserve l'état du programme.
    L'ordre d'exécution étant libre, l'état du noyau peut ne plus correspondre au code affiché : seule une réexécution complète atteste la reproductibilité. Les sorties incorporées compliquent la comparaison de versions et peuvent divulguer des données ; le protocole est indépendant du langage.
  related: [Google Colab, Python, Matplotlib]
- headword: Google Colab
  english: Google Colab
  domain: hardware
  aliases: [Colaboratory]
  minLevel: 5
  category: software
  texts: |
    Site qui prête un ordinateur puissant, à distance, pour essayer ses programmes sans rien installer.
    Service en ligne qui exécute des carnets de code Python sur des machines distantes, avec un accès limité à des processeurs graphiques.
    Service hébergé de notebooks Jupyter, lié à Drive, qui fournit des machines virtuelles préconfigurées avec GPU ou TPU. Il sert à l'enseignement et au prototypage.
    Les machines sont éphémères et les ressources variables : un entraînement long doit enregistrer ses points de reprise sur un stockage externe. Partager le document ne transmet ni les fichiers locaux ni l'environnement, dont les mises à jour peuvent rompre un code aux dépendances non fixées.
  related: [notebook Jupyter, informatique en nuage, Python]
- headword: TensorBoard
  english: TensorBoard
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Tableau de bord de Google qui montre, avec des courbes, les progrès d'un programme pendant qu'il apprend.
    Outil de Google qui affiche dans un navigateur l'évolution de l'erreur et d'autres mesures au cours d'un entraînement.
    Application de visualisation issue de TensorFlow, qui lit des journaux d'événements pour afficher courbes, histogrammes, graphes et plongements. Elle s'emploie aussi avec PyTorch ou JAX.
    L'écriture dans des fichiers découple l'entraînement de l'affichage, mais des résumés trop fréquents imposent des synchronisations coûteuses. Sous-échantillonnage et lissage des courbes peuvent cacher de brefs pics de perte ; l'outil ne versionne ni les données ni les modèles.
  related: [suivi d'expériences, MLflow, TensorFlow, Matplotlib]
- headword: MLflow
  english: MLflow
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Outil gratuit de la société Databricks qui garde la trace des essais et range les programmes obtenus.
    Plateforme libre lancée par Databricks, qui enregistre les entraînements, compare leurs résultats et conserve les versions des modèles.
    Plateforme libre de gestion du cycle de vie des modèles, lancée par Databricks en 2018. Elle réunit suivi d'expériences, format d'empaquetage et registre, indépendamment de la bibliothèque d'apprentissage.
    Les métadonnées et les artefacts volumineux résident dans des stockages distincts. Un modèle empaqueté déclare ses dépendances, sa signature et plusieurs modes de chargement, dont une fonction Python générique ; l'ordonnancement des tâches et le stockage versionné des données relèvent d'autres outils.
  references: |
    Zaharia et al. | Accelerating the Machine Learning Lifecycle with MLflow | 2018
  related: [suivi d'expériences, registre de modèles, MLOps, TensorBoard]
- headword: Optuna
  english: Optuna
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Outil japonais qui essaie tout seul de nombreux réglages et abandonne vite ceux qui partent mal.
    Bibliothèque Python qui cherche automatiquement de bons réglages pour un modèle, en s'inspirant des essais précédents pour choisir les suivants.
    Bibliothèque d'optimisation d'hyperparamètres de Preferred Networks, où l'espace de recherche se définit pendant l'exécution de la fonction objectif. Elle combine échantillonnage adaptatif et arrêt des essais peu prometteurs.
    Elle propose notamment l'estimateur de Parzen arborescent, CMA-ES et des méthodes multiobjectifs, les processus se coordonnant par un stockage partagé. L'arrêt anticipé suppose que les scores intermédiaires prédisent le classement final ; multiplier les essais finit par surajuster le jeu de validation.
  references: |
    Akiba et al. | Optuna: A Next-generation Hyperparameter Optimization Framework | 2019
  related: [hyperparamètre, optimisation bayésienne, suivi d'expériences]
- headword: Apache Spark
  english: Apache Spark
  domain: hardware
  aliases: [Spark]
  minLevel: 5
  category: software
  texts: |
    Outil né à Berkeley qui partage des montagnes d'informations entre plusieurs ordinateurs et les garde sous la main.
    Logiciel libre qui analyse d'énormes volumes de données sur un groupe de machines, en conservant si possible les résultats intermédiaires en mémoire.
    Moteur de traitement distribué né à Berkeley, fondé sur des collections partitionnées immuables et des transformations évaluées paresseusement. Leur mise en cache avantage les algorithmes itératifs par rapport à MapReduce.
    Une partition perdue se recalcule à partir de sa lignée plutôt que d'une réplique. Les dépendances larges découpent le graphe en étapes séparées par des redistributions, dont le coût et le déséquilibre dominent souvent ; l'optimiseur Catalyst réécrit les requêtes sur les DataFrames.
  references: |
    Zaharia et al. | Resilient Distributed Datasets: A Fault-Tolerant Abstraction for In-Memory Cluster Computing | 2012
  related: [MapReduce, grappe de calcul, pipeline de données]
- headword: MapReduce
  english: MapReduce
  domain: hardware
  minLevel: 5
  texts: |
    Méthode en deux temps, comme un dépouillement : chaque ordinateur compte sa pile, puis on rassemble les résultats.
    Méthode de Google pour traiter des données massives en deux phases : chaque machine travaille sur un morceau, puis les résultats sont regroupés et combinés.
    Modèle de programmation distribuée où une première fonction émet des paires clé-valeur et une seconde agrège les valeurs de chaque clé. Le système gère répartition et pannes ; Hadoop en est une réalisation libre.
    La tolérance aux pannes repose sur la réexécution de tâches déterministes, et une agrégation associative et commutative autorise une combinaison locale avant transfert. L'écriture sur disque entre les phases pénalise les algorithmes itératifs, tandis qu'une clé très fréquente crée un retardataire.
  formalism: |
    map : (k₁, v₁) → liste de (k₂, v₂)
    reduce : (k₂, liste de v₂) → liste de v₂
  references: |
    Dean et Ghemawat | MapReduce: Simplified Data Processing on Large Clusters | 2004
  related: [Apache Spark, calcul parallèle, all-reduce]
- headword: Kubernetes
  english: Kubernetes
  domain: hardware
  acronym: K8s
  minLevel: 5
  category: software
  texts: |
    Chef d'orchestre informatique qui place des applications sur plusieurs machines et relance celles qui tombent en panne.
    Logiciel libre, créé par Google, qui répartit des conteneurs sur des serveurs, les redémarre au besoin et ajuste leur nombre.
    Orchestrateur de conteneurs publié par Google en 2014, dont les contrôleurs rapprochent sans cesse l'état réel d'une grappe d'un état déclaré. Son unité de déploiement est le pod.
    L'état réside dans etcd, et les accélérateurs sont exposés par des extensions. Conçu pour des services aux répliques indépendantes, il demande pour l'entraînement distribué un ordonnancement groupé et sensible à la topologie, sans lequel des allocations partielles immobilisent des GPU.
  references: |
    Burns et al. | Borg, Omega, and Kubernetes | 2016
  related: [conteneur, Slurm, grappe de calcul, passage à l'échelle]
- headword: Slurm
  english: Slurm
  domain: hardware
  minLevel: 6
  category: software
  texts: |
    Programme qui gère la file d'attente d'un ordinateur géant et donne son tour à chaque chercheur.
    Logiciel libre qui reçoit les travaux soumis à un supercalculateur, les met en attente et leur attribue des machines pour une durée limitée.
    Gestionnaire de ressources et ordonnanceur de travaux pour grappes Linux, né au laboratoire Lawrence Livermore. L'utilisateur décrit dans un script les nœuds, les GPU et la durée demandés.
    La priorité combine notamment ancienneté et partage équitable ; le remplissage des creux avance de petits travaux s'ils ne retardent pas les plus prioritaires. Un travail étant interrompu à sa limite de temps, les longs entraînements s'enchaînent au moyen de points de reprise.
  references: |
    Yoo et al. | SLURM: Simple Linux Utility for Resource Management | 2003
  related: [Kubernetes, grappe de calcul, supercalculateur]
- headword: Weka
  english: Weka
  domain: hardware
  minLevel: 5
  category: software
  texts: |
    Logiciel au nom d'oiseau de Nouvelle-Zélande, qui permet de faire apprendre un ordinateur en quelques clics.
    Logiciel libre néo-zélandais qui permet d'essayer et de comparer des méthodes d'apprentissage dans une interface graphique, sans programmer.
    Atelier de fouille de données écrit en Java à l'université de Waikato. Il réunit filtres, classifieurs, partitionnement et règles d'association, et lit notamment le format ARFF.
    Il fournit des réalisations de référence comme J48, pour C4.5, ou JRip, pour RIPPER, et travaille surtout en mémoire. Appliquer un filtre supervisé à tout le jeu avant la validation croisée crée une fuite, qu'évite le métaclassifieur FilteredClassifier.
  references: |
    Hall et al. | The WEKA Data Mining Software: An Update | 2009
  related: [scikit-learn, arbre de décision, fouille de données]
