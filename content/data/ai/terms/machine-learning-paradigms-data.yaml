- headword: prédiction
  english: prediction
  domain: machine-learning
  minLevel: 2
  texts: |
    Réponse qu'une machine devine pour un nouveau cas, comme « c'est un chat » devant une photo.
    Résultat qu'un modèle propose pour une entrée dont il ignore la bonne réponse, qu'elle concerne l'avenir, le présent ou le passé.
    Sortie d'un modèle entraîné pour une entrée donnée : classe, valeur numérique ou loi de probabilité. Elle estime la variable cible à partir d'associations observées, sans établir de lien de cause à effet.
    Sa valeur ponctuelle optimale dépend de la perte : espérance conditionnelle pour l'erreur quadratique, médiane pour l'erreur absolue, mode pour la perte 0-1. Lorsqu'elle déclenche des décisions qui modifient la cible, elle devient performative, et son évaluation sur des données passées peut tromper.
  formalism: |
    ŷ = f(x ; θ̂)
  related: [prévision, inférence, variable cible]
- headword: exemple
  english: example
  domain: machine-learning
  aliases: [instance, individu statistique]
  minLevel: 1
  texts: |
    Un des cas que l'on montre à une machine pour qu'elle apprenne, comme une seule photo de chien.
    Élément individuel d'un jeu de données, tel qu'une image, une phrase ou une ligne de tableau, parfois accompagné de la réponse attendue.
    Unité d'observation d'un problème d'apprentissage, décrite par un vecteur de caractéristiques et, dans le cas supervisé, par une étiquette. On le modélise généralement comme un tirage d'une loi inconnue.
    Le choix de l'unité conditionne l'évaluation : plusieurs clichés d'un même patient ne sont pas indépendants et doivent rester du même côté du découpage. Leur influence sur le modèle est très inégale, les cas rares ou mal étiquetés étant les plus sujets à la mémorisation.
  formalism: |
    (xᵢ, yᵢ) ∈ X × Y
  related: [donnée, jeu de données, étiquette, échantillon]
- headword: classe
  english: class
  domain: machine-learning
  minLevel: 2
  texts: |
    Une des boîtes dans lesquelles une machine doit ranger les choses, comme « chat » ou « chien ».
    Catégorie définie à l'avance qui regroupe des exemples de même nature, et qu'un modèle de tri peut donner comme réponse.
    Modalité de la variable cible d'un problème de classification ou, par extension, ensemble des exemples qui la portent. L'étiquette d'un exemple indique à laquelle il appartient.
    Le cadre usuel les suppose exhaustives et mutuellement exclusives, hypothèses que lèvent la reconnaissance en ensemble ouvert et le cadre multiétiquette. Rien n'oblige l'une d'elles à former un groupe compact dans l'espace des caractéristiques ; leur recouvrement fixe l'erreur de Bayes.
  formalism: |
    y ∈ {1, …, K}
  related: [étiquette, classification, classifieur, variable catégorielle]
- headword: classifieur
  english: classifier
  domain: machine-learning
  aliases: [classificateur]
  minLevel: 4
  texts: |
    Programme trieur qui regarde une chose et dit dans quelle boîte la ranger.
    Nom général de tout modèle qui attribue à chaque entrée une catégorie choisie dans une liste fixée, après avoir appris sur des cas déjà triés.
    Fonction quelconque de l'espace des entrées vers un ensemble fini d'étiquettes. Il calcule le plus souvent un score par étiquette, puis retient le plus élevé ou applique un seuil de décision.
    Ses scores peuvent bien ordonner les exemples sans être des probabilités calibrées. Décider est plus facile qu'estimer : en binaire, l'excès de risque d'une règle par seuillage est majoré par deux fois l'erreur L1 sur la probabilité conditionnelle, et seules comptent les erreurs qui franchissent le seuil.
  formalism: |
    h : X → {1, …, K}
    h(x) = argmaxₖ sₖ(x), sₖ : score de la classe k
  related: [classification, classifieur linéaire, classifieur de Bayes, classe]
- headword: annotation de données
  english: data labeling
  domain: machine-learning
  aliases: [étiquetage de données]
  minLevel: 3
  texts: |
    Travail qui consiste à écrire la bonne réponse sur chaque photo ou texte, pour qu'une machine puisse apprendre.
    Ajout, généralement par des personnes, des réponses attendues à des exemples bruts : nommer une image, entourer un objet ou transcrire un son.
    Production des étiquettes nécessaires à l'entraînement supervisé et à l'évaluation, selon un guide qui définit les catégories et les cas limites. Sa fiabilité se contrôle en confiant les mêmes exemples à plusieurs personnes.
    Les désaccords mêlent erreurs et ambiguïté réelle, que le vote majoritaire efface ; le modèle de Dawid-Skene estime plutôt une matrice de confusion par annotateur. Une préannotation automatique accélère le travail, mais ancre les jugements sur les erreurs du modèle.
  related: [étiquette, production participative, accord interannotateurs, bruit d'étiquetage]
- headword: science des données
  english: data science
  domain: machine-learning
  minLevel: 3
  texts: |
    Métier qui mêle calcul et informatique pour répondre à des questions à partir de beaucoup d'informations.
    Discipline qui associe statistique, programmation et connaissance d'un métier pour collecter des informations, les analyser et éclairer des décisions.
    Champ interdisciplinaire qui couvre toute la chaîne d'analyse : formulation de la question, collecte, préparation, modélisation et communication des résultats. L'apprentissage automatique n'en est qu'un des outils.
    Ses questions sont descriptives, prédictives ou causales, et chaque type demande ses propres hypothèses et sa propre validation. La multiplicité des choix de préparation et d'analyse crée une incertitude absente des intervalles usuels, d'où l'intérêt des analyses de sensibilité et des traitements reproductibles.
  references: |
    Donoho | 50 Years of Data Science | 2017
  related: [fouille de données, statistique, apprentissage automatique, analyse exploratoire des données]
- headword: mégadonnées
  english: big data
  domain: machine-learning
  aliases: [données massives]
  minLevel: 3
  texts: |
    Montagnes d'informations si énormes qu'un seul ordinateur ne suffit pas à les garder ni à les lire.
    Ensembles d'informations si volumineux, variés ou vite renouvelés qu'il faut répartir leur stockage et leur traitement entre de nombreuses machines.
    Données dont le volume, la vélocité ou la variété dépassent les capacités des outils de gestion classiques. Elles se traitent par partitionnement, calcul distribué tolérant aux pannes et algorithmes de flux.
    Les échanges entre machines y coûtent souvent plus que le calcul, d'où les résumés approchés obtenus en une passe. Le volume réduit la variance, non le biais de sélection : un immense échantillon non représentatif peut valoir moins qu'un petit sondage aléatoire.
  references: |
    Dean et Ghemawat | MapReduce: Simplified Data Processing on Large Clusters | 2004
  related: [science des données, fouille de données, jeu de données]
- headword: fouille de données
  english: data mining
  domain: machine-learning
  aliases: [exploration de données]
  minLevel: 4
  texts: |
    Recherche automatique de découvertes inattendues dans un grand tas d'informations, comme on cherche des pépites dans le sable.
    Exploration automatique de grandes bases pour y découvrir des régularités utiles que personne n'avait supposées, comme des habitudes d'achat.
    Étape algorithmique de l'extraction de connaissances, qui cherche dans de grandes bases des motifs valides, nouveaux et interprétables. Elle produit des règles d'association, des groupes, des séquences fréquentes ou des anomalies.
    Explorer un nombre immense de motifs en fait apparaître par pur hasard : il faut corriger les tests multiples ou confirmer sur des données réservées. Les contraintes antimonotones élaguent la recherche, et des critères de compression limitent la redondance des résultats.
  references: |
    Fayyad et al. | From Data Mining to Knowledge Discovery in Databases | 1996
  related: [science des données, règle d'association, analyse exploratoire des données, CRISP-DM]
- headword: reconnaissance des formes
  english: pattern recognition
  domain: machine-learning
  aliases: [reconnaissance de motifs]
  minLevel: 4
  texts: |
    Art de faire identifier à une machine une lettre, une voix ou une empreinte, malgré leurs petites différences.
    Domaine qui conçoit des programmes capables d'identifier des motifs dans des images, des sons ou d'autres signaux, même déformés ou bruités.
    Discipline issue de l'ingénierie du signal, qui affecte des observations à des catégories en enchaînant acquisition, extraction de caractéristiques et décision. Elle recouvre largement l'apprentissage automatique, né plutôt de l'informatique.
    Son courant statistique repose sur la décision bayésienne dans un espace vectoriel, son courant structurel sur les grammaires et l'appariement de graphes. La difficulté commune est d'être invariant aux déformations sans perdre le pouvoir discriminant ; les réseaux profonds apprennent ensemble représentation et décision.
  references: |
    Duda et Hart | Pattern Classification and Scene Analysis | 1973
  related: [apprentissage automatique, classification, extraction de caractéristiques]
- headword: sous-apprentissage
  english: underfitting
  domain: machine-learning
  aliases: [sous-ajustement]
  minLevel: 5
  texts: |
    Défaut d'une machine qui a retenu une règle trop simple et rate même les exercices qu'elle a déjà vus.
    Situation où un modèle trop rigide ou trop peu entraîné ne saisit pas la tendance des données, comme une droite ajustée sur une courbe.
    Régime où l'erreur reste élevée sur le jeu d'entraînement comme sur le jeu de validation, signe d'un biais dominant. On y remédie par plus de capacité, de meilleures caractéristiques ou moins de régularisation.
    Il provient soit d'une erreur d'approximation, soit d'une optimisation inachevée ; tenter d'ajuster parfaitement un petit lot aide à repérer la seconde. Ajouter des exemples ne le corrige guère. Le diagnostic demande une référence, car une forte erreur de Bayes produit les mêmes symptômes.
  related: [surapprentissage, compromis biais-variance, erreur d'approximation, capacité d'un modèle]
- headword: variable cible
  english: target variable
  domain: machine-learning
  aliases: [variable à expliquer, variable réponse, variable dépendante]
  minLevel: 5
  texts: |
    Colonne d'un tableau que la machine doit apprendre à deviner grâce aux autres, comme le prix d'une maison.
    Grandeur qu'un modèle cherche à prédire à partir des autres informations, connue pendant l'entraînement mais inconnue au moment de l'utilisation.
    Variable de sortie d'un problème supervisé, dont on modélise la loi ou un résumé conditionnellement aux caractéristiques. Qualitative, elle définit une classification ; quantitative, une régression.
    Elle n'est souvent qu'un substitut mesurable de la notion visée, comme des dépenses de santé pour des besoins de soins, et en transmet les biais. La transformer change la quantité estimée : l'exponentielle d'une moyenne de logarithmes sous-estime la moyenne d'origine.
  related: [étiquette, caractéristique, prédiction]
- headword: classification binaire
  english: binary classification
  domain: machine-learning
  minLevel: 4
  texts: |
    Tri où la machine n'a que deux réponses possibles, comme oui ou non.
    Tâche qui consiste à ranger chaque cas dans l'une de deux catégories seulement, par exemple malade ou en bonne santé.
    Problème supervisé dont la cible prend deux valeurs, dites positive et négative. Le modèle produit en général un score unique, que l'on compare à un seuil pour arbitrer entre faux positifs et faux négatifs.
    Avec des probabilités calibrées, le seuil optimal est le coût d'un faux positif divisé par la somme des deux coûts d'erreur, soit 1/2 s'ils sont égaux. La courbe ROC ne dépend pas de la prévalence, contrairement à la précision et à l'exactitude.
  formalism: |
    ŷ = 1 si P(Y = 1 | x) ≥ τ, 0 sinon
    τ : seuil de décision
  related: [classification, classification multiclasse, régression logistique, seuil de décision]
- headword: classification multiclasse
  english: multiclass classification
  domain: machine-learning
  minLevel: 5
  texts: |
    Tri où la machine choisit une seule réponse parmi au moins trois, comme un chiffre entre 0 et 9.
    Tâche qui attribue à chaque cas exactement une catégorie parmi plus de deux, par exemple l'espèce d'un oiseau photographié.
    Problème supervisé dont la cible prend une valeur parmi au moins trois modalités mutuellement exclusives. On le traite directement, avec softmax ou un arbre, ou en le décomposant en problèmes à deux classes.
    L'entropie croisée y est cohérente avec la règle de Bayes, ce qui n'est pas le cas de toutes les extensions de la perte charnière. Avec de très nombreuses classes, le coût linéaire de la normalisation conduit au softmax hiérarchique ou échantillonné.
  formalism: |
    ŷ = argmaxₖ P(Y = k | x), k = 1, …, K
  related: [classification, classification multiétiquette, classification binaire, un contre tous]
- headword: classification multiétiquette
  english: multi-label classification
  domain: machine-learning
  aliases: [classification multilabel]
  minLevel: 5
  texts: |
    Tri où une même chose peut recevoir plusieurs réponses à la fois, comme un film drôle et musical.
    Tâche qui attribue à chaque cas toutes les catégories qui lui conviennent, aucune, une ou plusieurs, comme les mots-clés d'une photo.
    Problème supervisé dont la sortie est un sous-ensemble d'un ensemble de catégories non exclusives. L'approche de base apprend une décision binaire par catégorie, avec des sigmoïdes plutôt qu'un softmax.
    Les probabilités marginales suffisent à minimiser la perte de Hamming, tandis que l'exactitude sur l'ensemble entier demande le mode de la loi jointe, que visent les chaînes de classifieurs. Les annotations sont souvent incomplètes : une étiquette absente n'est pas forcément négative.
  formalism: |
    y ∈ {0, 1}ᴷ
    ŷₖ = 1 si P(Yₖ = 1 | x) ≥ τₖ
  references: |
    Tsoumakas et Katakis | Multi-Label Classification: An Overview | 2007
  related: [classification multiclasse, classification, classification binaire, prédiction structurée]
- headword: apprentissage semi-supervisé
  english: semi-supervised learning
  domain: machine-learning
  minLevel: 5
  texts: |
    Façon d'apprendre avec quelques exercices corrigés et énormément d'autres dont on n'a pas la réponse.
    Méthode d'entraînement qui combine un petit nombre d'exemples étiquetés avec beaucoup d'exemples sans étiquette, moins coûteux à obtenir.
    Cadre où un prédicteur est appris à la fois sur des couples entrée-sortie et sur des entrées seules, qui renseignent sur la structure des données. Pseudo-étiquetage, régularisation de cohérence et méthodes de graphe en sont les principales techniques.
    Les entrées seules n'aident que si p(x) informe sur p(y | x), par exemple lorsque la frontière traverse des zones de faible densité. Un modèle mal spécifié ou des classes inconnues parmi elles peuvent rendre le résultat moins bon que celui du seul entraînement supervisé.
  formalism: |
    L = Lₛ + λ Lᵤ
    Lₛ, Lᵤ : pertes avec et sans étiquettes
  references: |
    Chapelle et al. | Semi-Supervised Learning | 2006
  related: [pseudo-étiquetage, apprentissage transductif, supervision faible, co-apprentissage]
- headword: apprentissage actif
  english: active learning
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon d'apprendre où la machine choisit elle-même les cas sur lesquels elle demande la réponse à une personne.
    Méthode où le modèle désigne les exemples qu'il serait le plus utile de faire étiqueter, afin de progresser avec moins de travail humain.
    Cadre itératif où l'algorithme sélectionne les entrées à soumettre à un oracle, sous un budget d'annotation. Les requêtes visent l'incertitude du modèle, le désaccord d'un comité ou la diversité des exemples.
    Pour un seuil sur la droite, sans bruit, il ramène le nombre d'étiquettes de O(1/ε) à O(ln(1/ε)) ; le gain peut disparaître dans le cas général. L'échantillon obtenu est biaisé, donc impropre à l'évaluation directe, et l'incertitude seule attire vers les cas aberrants ou redondants.
  formalism: |
    critère d'incertitude : x* = argmaxₓ H(Y | x)
    H : entropie de la prédiction
  references: |
    Settles | Active Learning Literature Survey | 2009
  related: [annotation de données, apprentissage semi-supervisé, fonction d'acquisition]
- headword: apprentissage en ligne
  english: online learning
  domain: machine-learning
  minLevel: 5
  texts: |
    Façon d'apprendre où la machine se corrige un peu après chaque nouveau cas, sans attendre de les avoir tous.
    Méthode qui met un modèle à jour au fur et à mesure que les exemples arrivent, un par un, sans avoir à les conserver.
    Protocole séquentiel où, à chaque tour, l'algorithme prédit, subit une perte, puis se met à jour. On l'évalue par son regret, écart cumulé avec la meilleure décision fixe choisie après coup.
    Ses garanties tiennent sans hypothèse i.i.d., même face à un adversaire. Sur un domaine borné, le regret est en O(√T) pour des pertes convexes lipschitziennes, en O(ln T) avec forte convexité. Sur des données i.i.d., moyenner les itérés le convertit en borne d'excès de risque.
  formalism: |
    regret = ∑ₜ ℓₜ(θₜ) − min ∑ₜ ℓₜ(θ)
    min sur les décisions fixes θ
  references: |
    Cesa-Bianchi et Lugosi | Prediction, Learning, and Games | 2006
  related: [apprentissage continu, descente de gradient stochastique, dérive conceptuelle, bandit manchot]
- headword: apprentissage fédéré
  english: federated learning
  domain: machine-learning
  minLevel: 5
  texts: |
    Façon de faire apprendre ensemble beaucoup de téléphones, sans que leurs photos ou leurs messages en sortent.
    Organisation où plusieurs appareils ou établissements entraînent un modèle commun en n'échangeant que ses mises à jour, chacun gardant ses données chez lui.
    Cadre d'entraînement distribué où les données restent chez des clients, qui transmettent des mises à jour à agréger. On distingue le cas de nombreux appareils intermittents de celui de quelques organisations stables.
    L'hétérogénéité des lois locales, la participation partielle et le coût des communications en limitent la convergence. Les mises à jour peuvent révéler des exemples : la confidentialité exige en plus agrégation sécurisée et bruit calibré. Un client malveillant peut aussi empoisonner le modèle commun.
  formalism: |
    min ∑ₖ (nₖ / n) Fₖ(θ)
    Fₖ, nₖ : perte et effectif du client k
  references: |
    McMahan et al. | Communication-Efficient Learning of Deep Networks from Decentralized Data | 2017
  related: [moyennage fédéré, confidentialité différentielle, IA embarquée]
- headword: apprentissage continu
  english: continual learning
  domain: machine-learning
  aliases: [apprentissage tout au long de la vie, lifelong learning]
  minLevel: 6
  texts: |
    Capacité d'une machine à apprendre de nouvelles choses, les unes après les autres, sans oublier les anciennes.
    Domaine qui cherche à enseigner à un modèle une succession de tâches sans effacer les acquis précédents ni tout reprendre depuis le début.
    Entraînement sur une suite de tâches ou de distributions, avec un accès limité aux données passées, en évitant l'oubli catastrophique. Il recourt au rejeu d'exemples, à la régularisation des poids importants ou à des paramètres réservés à chaque tâche.
    Il arbitre entre stabilité et plasticité. Le scénario à classes incrémentales, sans identifiant de tâche au test, oblige à distinguer des classes jamais vues ensemble, et la seule régularisation des poids y échoue largement. Les comparaisons n'ont de sens qu'à mémoire et calcul égaux.
  references: |
    Kirkpatrick et al. | Overcoming Catastrophic Forgetting in Neural Networks | 2017
  related: [apprentissage en ligne, oubli catastrophique, apprentissage multitâche, apprentissage par transfert]
- headword: apprentissage multitâche
  english: multi-task learning
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon d'entraîner une machine à plusieurs travaux en même temps, pour que chacun aide les autres.
    Méthode où un même modèle apprend simultanément plusieurs problèmes voisins, afin de tirer parti de ce qu'ils ont en commun.
    Optimisation conjointe de plusieurs objectifs de prédiction à travers des paramètres partagés, typiquement un tronc commun suivi d'une tête par objectif. Le partage agit comme un biais inductif et augmente la quantité effective de données.
    Le coût statistique de la représentation commune se répartit entre les tâches si elles en admettent bien une. Des gradients opposés ou d'échelles inégales provoquent un transfert négatif ; on ajuste alors les pondérations, on projette les gradients ou l'on regroupe les tâches compatibles.
  formalism: |
    L = ∑ₜ wₜ Lₜ(θ, φₜ)
    θ : partagés ; φₜ : propres à la tâche t
  references: |
    Caruana | Multitask Learning | 1997
  related: [apprentissage par transfert, transfert négatif, méta-apprentissage, apprentissage continu]
- headword: méta-apprentissage
  english: meta-learning
  domain: machine-learning
  aliases: [apprendre à apprendre]
  minLevel: 6
  texts: |
    Entraînement d'une machine à devenir meilleure élève, pour qu'elle apprenne plus vite chaque nouvelle leçon.
    Approche qui utilise l'expérience de nombreux problèmes pour améliorer la façon même d'apprendre, par exemple en trouvant un bon point de départ.
    Optimisation, sur une distribution de tâches, d'un élément de l'algorithme d'entraînement : initialisation, métrique ou règle de mise à jour. Une boucle interne s'adapte à chaque tâche, une boucle externe améliore le résultat après adaptation.
    C'est un problème à deux niveaux, dont la généralisation dépend du nombre de tâches et de leur proximité avec celles du test. MAML dérive à travers les pas internes, ce qui fait intervenir la hessienne ; ses gains tiennent souvent surtout à la réutilisation des représentations.
  formalism: |
    MAML : min ∑ₜ Lₜ′(θ − α ∇Lₜ(θ))
    Lₜ : perte d'adaptation de la tâche t
    Lₜ′ : sa perte sur d'autres exemples
  references: |
    Finn et al. | Model-Agnostic Meta-Learning for Fast Adaptation of Deep Networks | 2017
  related: [apprentissage en quelques exemples, apprentissage multitâche, optimisation à deux niveaux]
- headword: apprentissage en quelques exemples
  english: few-shot learning
  domain: machine-learning
  minLevel: 5
  texts: |
    Capacité d'une machine à reconnaître un nouvel animal après n'en avoir vu que deux ou trois photos.
    Situation où un modèle doit maîtriser une nouvelle tâche à partir d'une poignée de cas corrigés, en s'appuyant sur ce qu'il sait déjà.
    Cadre où de nouvelles classes ou tâches ne sont connues que par un très petit ensemble étiqueté, dit de support. On l'évalue par épisodes de N classes à K exemples ; pour un modèle de langage, ceux-ci figurent dans le prompt.
    La performance vient surtout de la représentation préalable : un plongement préentraîné suivi d'un classifieur linéaire rivalise souvent avec le méta-apprentissage. Elle varie fortement selon le support tiré et chute en cas de changement de domaine ; un grand jeu de validation fausse le protocole.
  references: |
    Vinyals et al. | Matching Networks for One Shot Learning | 2016
    Snell et al. | Prototypical Networks for Few-shot Learning | 2017
  related: [apprentissage sans exemple, méta-apprentissage, apprentissage en contexte]
- headword: apprentissage sans exemple
  english: zero-shot learning
  domain: machine-learning
  aliases: [zero-shot]
  minLevel: 5
  texts: |
    Capacité d'une machine à reconnaître un zèbre jamais vu, parce qu'on lui a dit « cheval à rayures ».
    Situation où un modèle traite une catégorie ou une tâche nouvelle à partir de sa seule description, sans aucun cas corrigé.
    Prédiction de classes absentes de l'entraînement, grâce à une information auxiliaire, attributs ou texte, placée dans un espace commun avec les entrées. Pour un modèle de langage, le terme désigne une consigne sans démonstration.
    Dans le cadre généralisé, où classes vues et nouvelles coexistent au test, les scores favorisent les premières et doivent être recalibrés. Après un préentraînement sur le web, la nouveauté réelle des classes est difficile à établir, et le résultat dépend de la formulation des descriptions.
  formalism: |
    ŷ = argmaxₖ sim(f(x), g(aₖ))
    aₖ : description de la classe k
  references: |
    Lampert et al. | Learning to Detect Unseen Object Classes by Between-Class Attribute Transfer | 2009
  related: [apprentissage en quelques exemples, apprentissage par transfert, plongement]
- headword: supervision faible
  english: weak supervision
  domain: machine-learning
  aliases: [apprentissage faiblement supervisé]
  minLevel: 6
  texts: |
    Façon d'entraîner une machine avec des corrigés approximatifs, vite fabriqués, plutôt qu'avec des réponses vérifiées une à une.
    Méthode d'entraînement qui se contente d'indications imprécises mais peu coûteuses, comme des mots-clés ou des règles simples, à la place d'étiquettes soignées.
    Cadre où les étiquettes proviennent de sources grossières, partielles ou bruitées : heuristiques, bases de connaissances, annotations globales. Dans sa forme programmatique, un modèle combine les votes de fonctions d'étiquetage en étiquettes probabilistes.
    La fiabilité des sources s'estime sans vérité terrain d'après leurs accords, si au moins trois sont conditionnellement indépendantes et meilleures que le hasard. Des erreurs corrélées non modélisées créent une confiance excessive ; un petit jeu étiqueté avec soin reste nécessaire à l'évaluation.
  references: |
    Ratner et al. | Data Programming: Creating Large Training Sets, Quickly | 2016
  related: [apprentissage semi-supervisé, bruit d'étiquetage, apprentissage multi-instance, pseudo-étiquetage]
- headword: apprentissage ensembliste
  english: ensemble learning
  domain: machine-learning
  aliases: [méthode d'ensemble]
  minLevel: 5
  texts: |
    Idée générale de faire travailler plusieurs programmes en équipe, parce qu'ils se trompent moins à plusieurs que seuls.
    Famille de méthodes qui combinent les réponses de plusieurs modèles, afin que les erreurs des uns soient compensées par les autres.
    Famille de techniques qui agrègent plusieurs prédicteurs en un seul, dont le bagging, le boosting et l'empilement. Le gain suppose des membres à la fois assez exacts et divers dans leurs erreurs.
    En perte quadratique, l'erreur de la moyenne égale l'erreur moyenne des membres moins leur dispersion autour d'elle ; aucune garantie semblable ne vaut pour la perte 0-1. La corrélation des erreurs impose un plancher à la variance, tandis que le coût d'inférence croît avec l'effectif.
  formalism: |
    Var(moyenne) = ρσ² + (1 − ρ) σ² / M
    M modèles de variance σ², de corrélation ρ
  references: |
    Dietterich | Ensemble Methods in Machine Learning | 2000
  related: [bagging, boosting, empilement de modèles, vote majoritaire]
- headword: modèle génératif
  english: generative model
  domain: machine-learning
  minLevel: 4
  texts: |
    Programme qui apprend si bien à quoi ressemblent des choses qu'il peut en inventer de nouvelles du même genre.
    Modèle qui apprend comment les données elles-mêmes sont réparties, ce qui lui permet de produire de nouveaux exemples vraisemblables.
    Modèle de la loi des observations, ou de leur loi jointe avec les étiquettes, dans laquelle on peut échantillonner. Il permet aussi de classer, par le théorème de Bayes, et de traiter des valeurs manquantes.
    Sa vraisemblance est exacte pour les modèles autorégressifs et les flux, minorée pour les auto-encodeurs variationnels, inaccessible pour les réseaux antagonistes. Une vraisemblance élevée n'implique pas de bons échantillons, ni l'inverse, et peut même être attribuée à des données hors distribution.
  formalism: |
    p(x, y) = p(y) p(x | y)
    avec variable latente : p(x) = ∫ p(x | z) p(z) dz
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [modèle discriminatif, IA générative, estimation de densité]
- headword: modèle discriminatif
  english: discriminative model
  domain: machine-learning
  aliases: [modèle discriminant]
  minLevel: 5
  texts: |
    Programme qui apprend seulement ce qui distingue un chat d'un chien, sans savoir dessiner ni l'un ni l'autre.
    Modèle qui apprend directement à passer d'une entrée à la bonne réponse, sans chercher à décrire comment les entrées sont produites.
    Modèle qui estime la loi de la cible sachant l'entrée, ou seulement une frontière de décision, sans représenter la loi des entrées. La régression logistique et les champs aléatoires conditionnels en sont des exemples.
    Faisant moins d'hypothèses, il atteint en général une erreur asymptotique au plus égale à celle de son homologue génératif, qui peut toutefois approcher la sienne avec moins d'exemples. Il n'exploite naturellement ni les données non étiquetées ni les entrées incomplètes.
  formalism: |
    θ̂ = argmax ∑ᵢ ln p(yᵢ | xᵢ ; θ)
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [modèle génératif, classifieur, régression logistique, champ aléatoire conditionnel]
- headword: modèle paramétrique
  english: parametric model
  domain: machine-learning
  minLevel: 5
  texts: |
    Programme qui résume tout ce qu'il apprend dans un nombre de réglages fixé d'avance.
    Modèle dont la forme est choisie au départ, comme une droite, et dont le nombre de réglages ne dépend pas de la quantité de données.
    Famille de lois ou de fonctions indexée par un vecteur de dimension finie, indépendante de la taille de l'échantillon. Une fois ce vecteur estimé, les données d'entraînement ne sont plus nécessaires pour prédire.
    Régulier et bien spécifié, il s'estime à la vitesse 1/√n. Mal spécifié, il garde un biais irréductible : le maximum de vraisemblance converge vers la loi de la famille la plus proche au sens de Kullback-Leibler, avec une covariance de forme sandwich.
  formalism: |
    {p(· | θ) : θ ∈ Θ ⊆ ℝᵈ}, d fixé
  related: [modèle non paramétrique, paramètre, modèle, régression linéaire]
- headword: modèle non paramétrique
  english: nonparametric model
  domain: machine-learning
  minLevel: 6
  texts: |
    Programme sans forme imposée d'avance, qui devient plus détaillé à mesure qu'il reçoit des exemples.
    Modèle qui laisse les données dicter la forme de la relation, et dont la complexité peut grandir avec leur quantité.
    Modèle qui ne se laisse pas décrire par un nombre fini et fixé de coefficients, sa complexité effective croissant avec l'échantillon. Les k plus proches voisins, l'estimation par noyau et les processus gaussiens en relèvent.
    Il remplace les hypothèses de forme par des hypothèses de régularité et garde des hyperparamètres de lissage. Il peut être universellement convergent, mais sans vitesse uniforme ; pour une fonction de régularité s en dimension d, le risque quadratique minimax subit le fléau de la dimension.
  formalism: |
    risque minimax de l'ordre de n^(−2s / (2s + d))
    s : régularité ; d : dimension
  references: |
    Wasserman | All of Nonparametric Statistics | 2006
  related: [modèle paramétrique, k plus proches voisins, processus gaussien, estimation par noyau]
- headword: réduction de dimension
  english: dimensionality reduction
  domain: machine-learning
  aliases: [réduction de dimensionnalité]
  minLevel: 5
  texts: |
    Idée générale de décrire chaque chose avec quelques nombres au lieu de milliers, en gardant l'essentiel.
    Famille de techniques qui résument des données ayant beaucoup de variables par un petit nombre de coordonnées, pour les visualiser ou les traiter plus facilement.
    Nom générique des transformations qui envoient des données dans un espace à moins de coordonnées en préservant une structure choisie : variance, distances, voisinages ou information sur la cible. Elles peuvent être linéaires ou non.
    Un critère non supervisé peut éliminer des directions de faible variance pourtant prédictives. Certaines méthodes ne placent que les points d'entraînement et n'offrent aucune extension à de nouveaux exemples. Descendre sous la dimension intrinsèque impose des distorsions, ce qui limite l'interprétation des cartes en deux dimensions.
  formalism: |
    f : ℝᵈ → ℝᵏ, k < d
  related: [analyse en composantes principales, extraction de caractéristiques, sélection de caractéristiques, projection aléatoire]
- headword: détection d'anomalies
  english: anomaly detection
  domain: machine-learning
  minLevel: 4
  texts: |
    Repérage automatique de ce qui sort de l'ordinaire, comme dans le jeu de l'intrus.
    Tâche qui consiste à signaler les cas rares s'écartant du comportement habituel, souvent sans savoir à l'avance à quoi ils ressembleront.
    Tâche d'identification des observations peu compatibles avec un modèle de la normalité, au moyen d'un score de densité, de distance ou de reconstruction. L'écart peut être ponctuel, lié au contexte ou collectif.
    On distingue l'entraînement sur données contaminées de la détection de nouveauté, apprise sur des données saines. Une faible densité dépend de la représentation et ne signifie pas un incident. La rareté des cas rend la précision médiocre même avec un faible taux de faux positifs.
  references: |
    Chandola et al. | Anomaly Detection: A Survey | 2009
  related: [valeur aberrante, forêt d'isolement, SVM à une classe, détection de fraude]
- headword: frontière de décision
  english: decision boundary
  domain: machine-learning
  aliases: [surface de décision]
  minLevel: 5
  texts: |
    Ligne invisible où une machine change d'avis : d'un côté elle répond « chat », de l'autre « chien ».
    Limite qui sépare les zones où un modèle donne des réponses différentes, et près de laquelle un petit changement suffit à modifier son choix.
    Ensemble des points de l'espace d'entrée où les deux meilleurs scores d'un classifieur sont égaux. C'est un hyperplan pour un modèle linéaire binaire, et un assemblage de faces parallèles aux axes pour un arbre usuel.
    Pour deux classes gaussiennes, sa forme optimale est une quadrique, qui devient un hyperplan si les covariances sont égales. Les coûts et les probabilités a priori la déplacent. La distance d'un exemple à cette surface est la taille de la plus petite perturbation antagoniste.
  formalism: |
    cas binaire : {x : P(Y = 1 | x) = τ}
    τ : seuil de décision
  related: [hyperplan, marge, classifieur, seuil de décision]
- headword: bruit
  english: noise
  domain: machine-learning
  minLevel: 3
  texts: |
    Petites erreurs dues au hasard qui brouillent des mesures, comme les grésillements dans un appel.
    Part des données qui varie de façon imprévisible et masque l'information utile, à cause par exemple de l'imprécision des instruments.
    Composante aléatoire des observations que les variables disponibles n'expliquent pas, par opposition au signal. Il fixe l'erreur irréductible d'un prédicteur, et chercher à le reproduire mène au surapprentissage.
    Sa loi supposée détermine la perte : quadratique s'il est gaussien, absolue s'il est laplacien. Centré et indépendant, il accroît seulement la variance quand il touche la cible, mais atténue la pente d'une régression simple quand il touche l'entrée. Injecté volontairement, il régularise.
  formalism: |
    y = f(x) + ε, E[ε | x] = 0
  related: [bruit d'étiquetage, résidu, valeur aberrante, bruit blanc]
- headword: valeur aberrante
  english: outlier
  domain: machine-learning
  aliases: [donnée aberrante]
  minLevel: 4
  texts: |
    Mesure très éloignée de toutes les autres, comme un élève de trois mètres dans une liste de tailles.
    Observation qui s'écarte fortement du reste d'une série, à cause d'une erreur de mesure ou d'un cas réellement exceptionnel.
    Observation si distante des autres qu'elle semble issue d'un autre mécanisme. Elle pèse fortement sur la moyenne et les moindres carrés ; on la repère par exemple à plus de 1,5 écart interquartile au-delà des quartiles.
    La notion est relative à un modèle : une loi à queue lourde produit légitimement des extrêmes. Plusieurs d'entre elles peuvent se masquer en gonflant la dispersion estimée. En régression, la distance de Cook mesure l'influence d'un point en combinant résidu et effet de levier.
  references: |
    Hawkins | Identification of Outliers | 1980
  related: [détection d'anomalies, statistique robuste, bruit, boîte à moustaches]
- headword: variable latente
  english: latent variable
  domain: machine-learning
  aliases: [variable cachée]
  minLevel: 5
  texts: |
    Chose qu'on ne voit pas mais qu'on devine à ses effets, comme l'humeur de quelqu'un d'après son visage.
    Grandeur jamais mesurée directement, qu'un modèle suppose pour expliquer les observations, comme le thème d'un texte ou le niveau d'un élève.
    Variable aléatoire non observée d'un modèle probabiliste, que l'on marginalise pour obtenir la loi des données. Elle est discrète dans un mélange, continue dans l'analyse factorielle ou un auto-encodeur variationnel.
    Sa marginalisation crée des dépendances entre les observations et rend souvent la vraisemblance multimodale ou trop coûteuse à évaluer, d'où l'algorithme EM et l'inférence variationnelle. Elle n'est identifiable au mieux qu'à des transformations près, ce qui interdit de l'interpréter sans hypothèse supplémentaire.
  formalism: |
    p(x) = ∫ p(x | z) p(z) dz
  related: [algorithme espérance-maximisation, analyse factorielle, facteur de confusion, modèle de Markov caché]
- headword: biais inductif
  english: inductive bias
  domain: machine-learning
  minLevel: 6
  texts: |
    Préférence qu'une machine a dès sa construction pour certaines explications, quand plusieurs collent aux exemples.
    Ensemble des suppositions intégrées à une méthode d'apprentissage, qui guident ses réponses dans les cas que les exemples ne tranchent pas.
    Ensemble des hypothèses qui conduisent un algorithme à préférer une généralisation à une autre, également compatible avec les données. Il restreint l'espace d'hypothèses, comme la linéarité, ou l'ordonne, comme une régularisation.
    Les théorèmes du no free lunch le rendent indispensable. Bien accordé au problème, il réduit le nombre d'exemples requis ; mal accordé, il limite la performance. Il peut venir de l'optimiseur : partie de zéro, la descente de gradient choisit la solution des moindres carrés de norme minimale.
  references: |
    Mitchell | The Need for Biases in Learning Generalizations | 1980
  related: [espace d'hypothèses, théorème du no free lunch, rasoir d'Ockham, régularisation]
- headword: fléau de la dimension
  english: curse of dimensionality
  domain: machine-learning
  aliases: [malédiction de la dimension]
  minLevel: 5
  texts: |
    Difficulté qui surgit quand on compare des choses sur trop de détails : plus aucune ne ressemble à une autre.
    Phénomène par lequel le nombre d'exemples nécessaires pour couvrir toutes les situations explose quand le nombre de variables augmente.
    Croissance exponentielle, avec le nombre de variables, de la quantité de données ou de calcul requise pour une finesse donnée. Les voisinages cessent d'être locaux et les distances perdent leur contraste.
    Pour une régression seulement lipschitzienne, le risque quadratique minimax décroît en n^(−2/(2 + d)), quelle que soit la méthode. On n'y échappe que par une structure : parcimonie, additivité, composition, invariances ou faible dimension intrinsèque des données.
  formalism: |
    grille de pas ε sur [0, 1]ᵈ : (1/ε)ᵈ cellules
  references: |
    Bellman | Adaptive Control Processes: A Guided Tour | 1961
  related: [réduction de dimension, dimension intrinsèque, concentration de la mesure]
- headword: série temporelle
  english: time series
  domain: machine-learning
  aliases: [série chronologique]
  minLevel: 4
  texts: |
    Liste de mesures notées les unes après les autres, comme la température de chaque matin.
    Suite de valeurs d'une même grandeur relevées à des dates successives, dans laquelle l'ordre des observations compte.
    Suite d'observations indexées par le temps, modélisée comme une réalisation d'un processus stochastique. Ses valeurs sont généralement dépendantes, et on la décompose souvent en tendance, saisonnalité et résidu.
    Une seule trajectoire étant observée, l'inférence suppose une forme de stationnarité et d'ergodicité. Régresser l'une sur l'autre deux marches aléatoires indépendantes produit des liaisons fallacieuses. La validation doit respecter la chronologie, y compris pour les prétraitements, sous peine de fuite du futur.
  formalism: |
    yₜ = Tₜ + Sₜ + εₜ
    T : tendance ; S : saisonnalité
  references: |
    Box et Jenkins | Time Series Analysis: Forecasting and Control | 1970
  related: [prévision, saisonnalité, autocorrélation, processus stochastique]
- headword: prévision
  english: forecasting
  domain: machine-learning
  minLevel: 2
  texts: |
    Annonce de ce qui va sans doute arriver, d'après ce qui s'est passé avant, comme la météo de demain.
    Estimation des valeurs futures d'une grandeur, comme des ventes ou une consommation d'électricité, à partir de son historique.
    Estimation, ponctuelle ou probabiliste, des valeurs d'une série temporelle à un horizon donné, sachant l'information disponible à une date d'origine. On l'évalue en faisant glisser cette origine et en la comparant à une méthode naïve.
    À plusieurs pas, la stratégie récursive propage ses erreurs, tandis que la stratégie directe ajuste un modèle par horizon, avec plus de variance. Les intervalles usuels sont souvent trop étroits, car ils ignorent l'incertitude sur le modèle et les ruptures à venir.
  formalism: |
    ŷₜ₊ₕ = E[yₜ₊ₕ | y₁, …, yₜ]
    optimale en erreur quadratique ; h : horizon
  references: |
    Box et Jenkins | Time Series Analysis: Forecasting and Control | 1970
  related: [prédiction, série temporelle, extrapolation, ARIMA]
- headword: visualisation de données
  english: data visualization
  domain: machine-learning
  aliases: [dataviz]
  minLevel: 2
  texts: |
    Art de changer des nombres en dessins, en courbes ou en cartes pour les comprendre d'un coup d'œil.
    Représentation d'informations sous forme de graphiques, afin de faire apparaître des tendances, des écarts ou des erreurs difficiles à voir dans un tableau.
    Codage de variables par des attributs graphiques, tels que la position, la longueur, la couleur ou la forme. Elle sert à explorer un jeu de données, à diagnostiquer un modèle et à communiquer un résultat.
    Les canaux perceptifs sont inégaux : une position sur une échelle commune se lit plus exactement qu'un angle, une aire ou une teinte. Axes tronqués, palettes non uniformes et agrégations peuvent créer des structures absentes des données, de même que les projections non linéaires.
  references: |
    Bertin | Sémiologie graphique | 1967
    Tufte | The Visual Display of Quantitative Information | 1983
  related: [analyse exploratoire des données, histogramme, nuage de points]
- headword: données structurées
  english: structured data
  domain: machine-learning
  minLevel: 4
  texts: |
    Informations rangées selon un plan fixé d'avance, comme les cases nom, âge et adresse d'un formulaire.
    Informations organisées en champs bien définis, ayant chacun un nom et un type, qu'un programme peut directement trier ou interroger.
    Données conformes à un schéma explicite qui fixe leurs champs, leurs types et leurs relations, comme dans une base relationnelle. Les formats JSON et XML, au schéma souple, sont dits semi-structurés.
    Le schéma permet d'imposer des contraintes d'intégrité, mais ne garantit ni l'exactitude ni la stabilité du sens des champs. Aplatir plusieurs tables pour l'apprentissage exige jointures et agrégations, qui doivent être calculées à la date de la prédiction pour éviter les fuites.
  related: [données tabulaires, données non structurées, métadonnée]
- headword: données non structurées
  english: unstructured data
  domain: machine-learning
  minLevel: 4
  texts: |
    Informations qui ne sont pas rangées dans des cases, comme des photos, des chansons ou des lettres.
    Contenus sans organisation en champs prédéfinis, tels que textes, images et sons, qu'un programme doit interpréter avant de pouvoir les exploiter.
    Données dont le contenu ne suit aucun schéma explicite d'attributs, le sens n'étant pas porté par chaque valeur isolée. On les convertit en vecteurs par extraction de caractéristiques ou par des plongements appris.
    Elles possèdent en réalité une forte structure spatiale ou séquentielle, qu'exploitent convolutions, attention et préentraînement autosupervisé. Faute de clés, on les interroge par index inversé ou par similarité, et le repérage des doublons ou des informations personnelles y reste approximatif.
  related: [données structurées, données tabulaires, plongement]
- headword: données tabulaires
  english: tabular data
  domain: machine-learning
  minLevel: 4
  texts: |
    Informations rangées dans une grille, avec une ligne par personne ou objet et une colonne par renseignement.
    Informations présentées comme dans une feuille de calcul, où chaque ligne décrit un cas et chaque colonne une de ses propriétés.
    Données organisées en une matrice d'individus et de variables, dont les colonnes, numériques ou catégorielles, ont chacune leur sens et leur échelle. Contrairement aux pixels d'une image, leur ordre ne porte aucune information.
    Cibles irrégulières, variables non informatives et absence d'invariance par rotation y conviennent au biais inductif des ensembles d'arbres, références difficiles à battre pour un perceptron multicouche. L'hétérogénéité des schémas complique le transfert d'une table à l'autre, que visent les modèles préentraînés sur des tables synthétiques.
  related: [données structurées, variable catégorielle, boosting de gradient, jeu de données]
- headword: données synthétiques
  english: synthetic data
  domain: machine-learning
  minLevel: 4
  texts: |
    Faux exemples fabriqués par un ordinateur pour ressembler à des vrais et servir à entraîner une machine.
    Exemples produits artificiellement, par simulation ou par un modèle, pour remplacer ou compléter des observations réelles rares, coûteuses ou confidentielles.
    Données issues d'un simulateur, de règles ou d'un modèle génératif plutôt que d'une mesure. On juge leur fidélité, leur diversité et leur utilité, par exemple en entraînant sur elles et en testant sur des données réelles.
    Elles héritent des biais du générateur et ne sont pas anonymes par nature, celui-ci pouvant mémoriser ses exemples. Réentraîner des modèles successifs sur leurs seules productions appauvrit les queues de distribution ; conserver des données réelles ou filtrer par un vérificateur limite cet effondrement.
  related: [augmentation de données, modèle génératif, SMOTE, distillation de jeu de données]
- headword: données manquantes
  english: missing data
  domain: machine-learning
  aliases: [valeurs manquantes]
  minLevel: 4
  texts: |
    Cases restées vides dans un tableau, par exemple quand quelqu'un a sauté une question.
    Valeurs qui auraient dû être relevées mais ne l'ont pas été, à cause d'un oubli, d'un refus ou d'une panne de capteur.
    Valeurs non observées d'un jeu de données. Leur absence peut être complètement aléatoire (MCAR), ne dépendre que des valeurs observées (MAR) ou dépendre des valeurs absentes elles-mêmes (MNAR).
    Sous l'hypothèse MAR et avec des paramètres distincts, l'inférence par vraisemblance peut ignorer le mécanisme d'absence ; supprimer les lignes incomplètes n'est sûr en général que sous MCAR. Les seules observations ne départagent pas MAR et MNAR, d'où les analyses de sensibilité.
  formalism: |
    MCAR : P(M | X) = P(M)
    MAR : P(M | X) = P(M | partie observée de X)
    M : masque des absences
  references: |
    Rubin | Inference and Missing Data | 1976
  related: [imputation, nettoyage des données, complétion de matrice]
- headword: métadonnée
  english: metadata
  domain: machine-learning
  minLevel: 3
  texts: |
    Renseignement qui accompagne un fichier, comme la date et le lieu où une photo a été prise.
    Information qui décrit un document sans faire partie de son contenu, comme son auteur, son format ou sa date de création.
    Donnée qui décrit une autre donnée : origine, structure, conditions de collecte ou droits d'usage. Elle permet de retrouver, de filtrer et de tracer les éléments d'un corpus.
    Elle rend possibles les découpages par groupe et les audits par sous-population, mais devient un raccourci trompeur si le modèle y accède, comme à l'identifiant d'un hôpital. Horodatages et positions suffisent souvent à réidentifier une personne, même sans le contenu.
  related: [donnée, qualité des données, données structurées]
- headword: variable catégorielle
  english: categorical variable
  domain: machine-learning
  aliases: [variable qualitative]
  minLevel: 4
  texts: |
    Renseignement dont la réponse est un mot choisi dans une liste, comme la couleur des yeux.
    Caractère dont les valeurs sont des groupes et non des quantités, comme un pays ou un métier, et dont la moyenne n'a aucun sens.
    Variable qui prend ses valeurs dans un ensemble fini de modalités sans signification arithmétique. Elle est dite nominale quand celles-ci ne sont pas ordonnées, et doit être encodée pour la plupart des modèles.
    Un codage par entiers impose un ordre arbitraire. Une forte cardinalité rend les modalités rares difficiles à estimer et biaise les critères de coupure des arbres en sa faveur ; on recourt au regroupement, au hachage ou aux plongements, en prévoyant les modalités inconnues.
  related: [variable ordinale, variable continue, encodage one-hot, classe]
- headword: variable ordinale
  english: ordinal variable
  domain: machine-learning
  minLevel: 5
  texts: |
    Renseignement dont les réponses sont des mots qui se rangent du moins au plus, comme petit, moyen, grand.
    Caractère dont les valeurs se classent par degrés, comme un niveau de satisfaction, sans que l'écart entre deux degrés soit mesurable.
    Variable qualitative dont les modalités sont totalement ordonnées, sans distance définie entre elles. La médiane et les corrélations de rang y ont un sens, alors que la moyenne dépend du codage choisi.
    Seules les conclusions invariantes par recodage strictement croissant sont justifiées : une comparaison de moyennes peut s'inverser. Les arbres n'utilisent que l'ordre, alors qu'un codage entier impose l'équidistance à un modèle linéaire. On la modélise souvent comme une variable latente continue découpée par des seuils.
  references: |
    Stevens | On the Theory of Scales of Measurement | 1946
  related: [variable catégorielle, régression ordinale, variable continue, échelle de Likert]
- headword: variable continue
  english: continuous variable
  domain: machine-learning
  minLevel: 4
  texts: |
    Renseignement qui se mesure avec autant de chiffres après la virgule qu'on veut, comme une taille.
    Grandeur numérique qui peut prendre toutes les valeurs d'un intervalle, comme une durée ou une température, et pas seulement des valeurs isolées.
    Variable quantitative à valeurs dans un intervalle réel, dont chaque valeur précise a une probabilité nulle. On la décrit généralement par une densité, et la prédire relève de la régression.
    C'est une idéalisation, toute mesure étant arrondie : ajuster une densité à des valeurs quantifiées peut faire diverger la vraisemblance, d'où l'ajout d'un bruit de déquantification. Les grandeurs ayant une masse en zéro, comme les précipitations, demandent un modèle mixte.
  related: [variable catégorielle, discrétisation, densité de probabilité, variable ordinale]
- headword: prétraitement
  english: preprocessing
  domain: machine-learning
  aliases: [préparation des données]
  minLevel: 4
  texts: |
    Ensemble des préparatifs faits sur des informations avant de les donner à une machine, comme avant de cuisiner.
    Ensemble des opérations qui mettent des données brutes sous une forme utilisable par un modèle : correction, conversion en nombres, mise à l'échelle.
    Chaîne de transformations appliquées aux données en amont d'un modèle, comprenant nettoyage, imputation, encodage et normalisation. Ses paramètres s'estiment sur le jeu d'entraînement, puis s'appliquent tels quels aux autres données.
    Il fait partie du modèle : l'ajuster avant le découpage, plutôt que dans chaque pli de validation, provoque une fuite d'information. Toute différence d'implémentation entre entraînement et production, jusqu'à la méthode de redimensionnement d'une image, crée un décalage de distribution silencieux.
  related: [nettoyage des données, ingénierie des caractéristiques, standardisation, fuite de données]
- headword: nettoyage des données
  english: data cleaning
  domain: machine-learning
  minLevel: 3
  texts: |
    Travail qui consiste à corriger les fautes et à retirer les lignes absurdes d'une grande liste.
    Étape qui repère puis corrige ou supprime les erreurs d'un jeu de données : fautes de saisie, valeurs impossibles, unités mélangées.
    Détection et réparation des enregistrements erronés ou incohérents, à l'aide de règles de validité, de référentiels et de contrôles statistiques. Il comprend l'harmonisation des formats et le traitement des doublons.
    Trouver la réparation minimale sous contraintes d'intégrité est NP-difficile en général, et rien ne garantit qu'elle soit la vraie. Tout filtre modifie la distribution et peut écarter des cas rares légitimes ; on conserve donc les données brutes et la trace des corrections.
  references: |
    Rahm et Do | Data Cleaning: Problems and Current Approaches | 2000
  related: [prétraitement, qualité des données, déduplication, imputation]
- headword: qualité des données
  english: data quality
  domain: machine-learning
  minLevel: 3
  texts: |
    Fait, pour des informations, d'être assez justes, complètes et à jour pour qu'on puisse s'y fier.
    Degré auquel des informations sont exactes, complètes, cohérentes et adaptées à l'usage prévu, dont dépend la fiabilité des modèles qui en sont tirés.
    Aptitude d'un jeu de données à un usage, évaluée selon plusieurs dimensions : exactitude, complétude, cohérence, fraîcheur, unicité et représentativité. Elle se surveille par des tests de schéma et de distribution.
    Les contrôles internes détectent les incohérences, pas les valeurs plausibles mais fausses ni les défauts de couverture, qui demandent une référence externe. Davantage d'exemples compensent des erreurs aléatoires, non des erreurs systématiques ; celles du jeu de test peuvent inverser un classement de modèles.
  references: |
    Wang et Strong | Beyond Accuracy: What Data Quality Means to Data Consumers | 1996
  related: [nettoyage des données, IA centrée sur les données, bruit d'étiquetage]
- headword: analyse exploratoire des données
  english: exploratory data analysis
  domain: machine-learning
  acronym: EDA
  minLevel: 5
  texts: |
    Premier tour d'observation d'un tas d'informations, pour faire connaissance avec elles avant tout calcul compliqué.
    Examen initial d'un jeu de données, par des résumés chiffrés et des graphiques, pour en comprendre l'allure et faire naître des questions.
    Démarche promue par John Tukey, qui étudie distributions, liaisons et valeurs atypiques sans modèle fixé d'avance. Elle suggère des hypothèses, que l'analyse confirmatoire met ensuite à l'épreuve.
    Elle privilégie les résumés résistants, les transformations et l'examen des résidus. Tester une hypothèse sur les données qui l'ont suggérée invalide les valeurs p ; en apprentissage, explorer le jeu de test oriente les choix de modélisation et rend l'évaluation optimiste.
  references: |
    Tukey | Exploratory Data Analysis | 1977
  related: [visualisation de données, fouille de données, science des données, boîte à moustaches]
- headword: imputation
  english: imputation
  domain: machine-learning
  minLevel: 5
  texts: |
    Remplissage des cases vides d'un tableau par des valeurs devinées à partir des autres.
    Remplacement de chaque valeur absente par une valeur plausible, comme la moyenne de sa colonne ou celle d'un cas ressemblant.
    Substitution d'estimations aux valeurs non observées, par une constante, des voisins ou un modèle conditionnel. Sa version multiple produit plusieurs jeux complétés, dont on combine les analyses pour refléter l'incertitude.
    Une valeur unique sous-estime les variances, et la moyenne déforme les corrélations ; les règles de Rubin ajoutent la variance entre jeux complétés. Pour la seule prédiction, une constante accompagnée d'un indicateur d'absence peut suffire, si le modèle est souple et le mécanisme d'absence stable.
  formalism: |
    variance totale = W + (1 + 1/m) B
    W, B : variances intra et inter-imputations
    m : nombre de jeux complétés
  references: |
    Rubin | Multiple Imputation for Nonresponse in Surveys | 1987
  related: [données manquantes, complétion de matrice, nettoyage des données]
- headword: normalisation min-max
  english: min-max scaling
  domain: machine-learning
  minLevel: 5
  texts: |
    Changement d'échelle où le plus petit nombre d'une liste devient zéro et le plus grand devient un.
    Transformation qui ramène toutes les valeurs d'une variable entre 0 et 1, selon leur position entre la plus petite et la plus grande.
    Transformation affine qui retranche à une variable sa plus petite valeur, puis la divise par son étendue. Elle borne les données d'entraînement sans changer la forme de leur distribution.
    Fondée sur deux statistiques extrêmes, elle laisse une seule valeur aberrante tasser toutes les autres. De nouvelles données peuvent sortir de l'intervalle, et une variable constante annule le dénominateur. Elle convient surtout aux grandeurs de bornes connues, comme les intensités de pixels.
  formalism: |
    x′ = (x − min) / (max − min)
  related: [standardisation, prétraitement, blanchiment des données]
- headword: standardisation
  english: standardization
  domain: machine-learning
  aliases: [centrage-réduction, score z]
  minLevel: 5
  texts: |
    Changement d'échelle qui dit de combien d'écarts habituels chaque mesure dépasse la moyenne, pour comparer tailles et poids.
    Transformation qui retire à chaque valeur la moyenne de sa variable, puis divise par l'écart type, afin de rendre comparables des unités différentes.
    Transformation affine qui donne à chaque variable, séparément, une moyenne nulle et une variance unité. Elle importe pour les méthodes fondées sur des distances, des pénalités ou des gradients, mais pas pour les arbres.
    Elle ne rend pas les variables gaussiennes et ne les décorrèle pas. Le centrage détruit le caractère creux d'une matrice, et la réduction amplifie les variables presque constantes. Ses statistiques s'estiment sur le seul jeu d'entraînement ; médiane et écart interquartile en donnent une version robuste.
  formalism: |
    z = (x − μ) / σ
  related: [normalisation min-max, blanchiment des données, écart type, prétraitement]
- headword: discrétisation
  english: binning
  domain: machine-learning
  aliases: [découpage en classes]
  minLevel: 5
  texts: |
    Rangement de nombres par tranches, comme remplacer l'âge exact par « enfant », « adolescent » ou « adulte ».
    Transformation d'une grandeur numérique en un petit nombre d'intervalles, chaque valeur étant remplacée par l'intervalle où elle tombe.
    Conversion d'une variable continue en variable ordinale au moyen de seuils. Ceux-ci délimitent des intervalles de même largeur, de même effectif, ou sont choisis d'après la cible.
    Elle permet à un modèle linéaire de représenter un effet non monotone, mais perd l'information interne aux intervalles et crée des sauts artificiels. Choisir les seuils d'après la cible biaise les tests ultérieurs. Le boosting par histogrammes l'emploie pour accélérer la recherche des coupures.
  formalism: |
    x′ = k si bₖ₋₁ ≤ x < bₖ
  references: |
    Dougherty et al. | Supervised and Unsupervised Discretization of Continuous Features | 1995
  related: [variable continue, variable ordinale, histogramme, quantification vectorielle]
- headword: encodage one-hot
  english: one-hot encoding
  domain: machine-learning
  aliases: [codage disjonctif complet, encodage 1 parmi n]
  minLevel: 5
  texts: |
    Façon d'écrire un choix avec une rangée de cases, une par possibilité, dont une seule est cochée.
    Représentation d'une catégorie par une liste de zéros contenant un seul 1, placé à la position réservée à cette catégorie.
    Codage d'une variable à K modalités par K indicatrices, dont exactement une vaut 1. Il n'introduit aucun ordre et place toutes les modalités à la même distance les unes des autres.
    Les colonnes ayant pour somme 1, elles sont colinéaires à la constante : on en retire une dans un modèle linéaire non pénalisé. Il ne partage aucune information entre modalités. Multiplier un tel vecteur par une matrice en sélectionne une ligne, ce que fait une table de plongements.
  formalism: |
    modalité k ↦ eₖ = (0, …, 0, 1, 0, …, 0)
  related: [variable catégorielle, encodage par la cible, hachage de caractéristiques, plongement]
- headword: encodage par la cible
  english: target encoding
  domain: machine-learning
  aliases: [mean encoding]
  minLevel: 6
  texts: |
    Astuce qui remplace un nom, comme celui d'une ville, par le résultat moyen observé pour ce nom.
    Transformation qui remplace chaque catégorie par la moyenne de la grandeur à prédire dans cette catégorie, par exemple un quartier par son prix moyen.
    Codage d'une variable catégorielle par une estimation de l'espérance de la sortie sachant la modalité, lissée vers la moyenne globale. Une seule colonne suffit en régression, même pour des milliers de modalités.
    Inclure l'étiquette d'un exemple dans son propre code crée une fuite, surtout pour les modalités rares ; l'exclure seule en laisse subsister une autre. On calcule donc les codes hors pli, ou sur les exemples précédents d'une permutation, comme CatBoost.
  formalism: |
    code(k) = (nₖ ȳₖ + m ȳ) / (nₖ + m)
    nₖ, ȳₖ : effectif et moyenne de la modalité
    ȳ : moyenne globale ; m : force du lissage
  references: |
    Micci-Barreca | A Preprocessing Scheme for High-Cardinality Categorical Attributes in Classification and Prediction Problems | 2001
  related: [encodage one-hot, variable catégorielle, CatBoost, fuite de données]
- headword: hachage de caractéristiques
  english: feature hashing
  domain: machine-learning
  aliases: [astuce du hachage, hashing trick]
  minLevel: 6
  texts: |
    Astuce qui envoie chaque mot dans un casier numéroté grâce à un calcul, quitte à en mettre plusieurs ensemble.
    Technique qui convertit des mots ou des catégories en positions dans une liste de taille fixe, par un calcul, sans tenir de dictionnaire.
    Vectorisation qui calcule l'indice de chaque attribut à partir de son nom, modulo une dimension fixée, et additionne les valeurs en collision. La mémoire reste bornée et les modalités nouvelles sont acceptées.
    Un second hachage, qui attribue un signe, rend les produits scalaires sans biais, avec une variance en O(1/m) : c'est une projection aléatoire creuse. La transformation n'étant pas inversible, les poids appris s'interprètent mal, surtout quand des attributs fréquents entrent en collision.
  formalism: |
    φⱼ(x) = ∑ ξ(i) xᵢ, sur les i tels que h(i) = j
    h(i) ∈ {1, …, m} ; ξ(i) ∈ {−1, 1}
  references: |
    Weinberger et al. | Feature Hashing for Large Scale Multitask Learning | 2009
  related: [encodage one-hot, projection aléatoire, hachage sensible à la localité]
- headword: ingénierie des caractéristiques
  english: feature engineering
  domain: machine-learning
  minLevel: 5
  texts: |
    Travail d'une personne qui invente de meilleurs indices pour la machine, comme calculer l'âge depuis la date de naissance.
    Création de nouvelles variables plus parlantes à partir des données brutes, en s'appuyant sur la connaissance du métier, comme un prix au mètre carré.
    Conception, guidée par la connaissance du domaine, de variables dérivées qui rendent la cible plus facile à modéliser : rapports, interactions, agrégats, décalages temporels. Elle s'oppose à l'apprentissage de représentations.
    Une transformation déterministe n'ajoute aucune information, mais réduit l'erreur d'approximation d'une classe limitée ou encode une invariance. Chaque variable doit être calculable à l'instant de la prédiction ; multiplier les essais sur un même jeu de validation finit par le surajuster.
  references: |
    Zheng et Casari | Feature Engineering for Machine Learning | 2018
  related: [extraction de caractéristiques, sélection de caractéristiques, caractéristique, prétraitement]
- headword: extraction de caractéristiques
  english: feature extraction
  domain: machine-learning
  minLevel: 5
  texts: |
    Calcul qui tire d'une image ou d'un son quelques indices utiles, comme ses couleurs ou ses contours.
    Transformation d'une donnée brute, telle qu'une photo, en une liste de nombres qui en décrivent les aspects utiles pour un modèle.
    Calcul d'un vecteur de descripteurs à partir d'un signal brut, par un procédé fixe ou par un réseau préentraîné dont les poids sont gelés. Contrairement à la sélection, elle crée de nouvelles variables.
    Elle arbitre entre invariance aux facteurs parasites et pouvoir discriminant ; par l'inégalité de traitement des données, ce qu'elle élimine est irrécupérable en aval. Les dernières couches d'un réseau étant les plus spécialisées, des couches intermédiaires se transfèrent parfois mieux à un domaine éloigné.
  related: [ingénierie des caractéristiques, sélection de caractéristiques, réduction de dimension, plongement]
- headword: sélection de caractéristiques
  english: feature selection
  domain: machine-learning
  aliases: [sélection de variables]
  minLevel: 5
  texts: |
    Tri qui garde seulement les renseignements utiles pour deviner une réponse et laisse les autres de côté.
    Choix, parmi toutes les variables disponibles, de celles qui aident vraiment à prédire, afin d'obtenir un modèle plus simple et plus lisible.
    Recherche d'un sous-ensemble pertinent des variables d'origine, sans les transformer. On distingue les filtres, fondés sur un score statistique, les méthodes enveloppes, qui évaluent un modèle, et les méthodes intégrées à l'entraînement, comme le lasso.
    La recherche exacte est NP-difficile, et les filtres univariés manquent les interactions de type ou exclusif. Des variables corrélées rendent le résultat instable. Effectuée hors de la validation croisée, elle peut afficher une excellente performance sur des données de pur bruit.
  references: |
    Guyon et Elisseeff | An Introduction to Variable and Feature Selection | 2003
  related: [élimination récursive de caractéristiques, régression pas à pas, réduction de dimension, lasso]
- headword: espace des caractéristiques
  english: feature space
  domain: machine-learning
  aliases: [espace de redescription]
  minLevel: 5
  texts: |
    Carte imaginaire où chaque chose est un point placé d'après ses mesures, près de celles qui lui ressemblent.
    Repère dont chaque axe correspond à une variable décrivant les exemples, et dans lequel chaque exemple devient un point.
    Ensemble dans lequel vivent les vecteurs qui représentent les exemples, éventuellement après une transformation des entrées. Distances, voisinages et frontières de décision y sont définis, et dépendent donc de ce choix.
    Dans une méthode à noyau, il reste implicite et peut être de dimension infinie ; dans un réseau, il est appris. Le théorème de Cover montre qu'augmenter sa dimension rend plus probable la séparabilité linéaire de points en position générale, sans rien garantir sur la généralisation.
  formalism: |
    φ : X → ℝᵈ, x ↦ (φ₁(x), φ₂(x), …)
  related: [caractéristique, astuce du noyau, plongement, espace d'hypothèses]
- headword: élimination récursive de caractéristiques
  english: recursive feature elimination
  domain: machine-learning
  acronym: RFE
  minLevel: 6
  texts: |
    Jeu de chaises musicales entre indices : la machine apprend, retire le moins utile, puis recommence.
    Méthode qui entraîne un modèle avec toutes les variables, supprime celles qui y pèsent le moins, et répète l'opération jusqu'au nombre voulu.
    Procédure de sélection descendante qui réajuste un modèle et écarte à chaque tour les variables de plus faible poids ou importance. Le nombre de variables conservées se choisit par validation croisée.
    Proposée avec des SVM linéaires pour sélectionner des gènes, elle demande O(d) ajustements, ou O(log d) si l'on retire une fraction à chaque tour. Gloutonne, elle ne réintègre jamais une variable ; un classement par les poids suppose des échelles comparables.
  formalism: |
    modèle linéaire : retirer j* = argminⱼ wⱼ²
  references: |
    Guyon et al. | Gene Selection for Cancer Classification using Support Vector Machines | 2002
  related: [sélection de caractéristiques, régression pas à pas, lasso]
- headword: blanchiment des données
  english: whitening
  domain: machine-learning
  aliases: [sphérisation]
  minLevel: 6
  texts: |
    Transformation qui change un nuage de points allongé et penché en une boule bien ronde.
    Transformation qui supprime les corrélations entre les variables et leur donne à toutes la même dispersion, pour qu'aucune direction ne domine.
    Transformation linéaire de données centrées qui rend leur matrice de covariance égale à l'identité. Contrairement à la standardisation, elle décorrèle les variables ; elle précède souvent l'analyse en composantes indépendantes.
    Il n'est défini qu'à une transformation orthogonale près : la version ZCA reste la plus proche des données d'origine, la version ACP s'aligne sur les axes principaux. Il amplifie les directions de faible variance, souvent du bruit, d'où un terme ajouté aux valeurs propres.
  formalism: |
    z = W (x − μ) avec W Σ Wᵀ = I
    ZCA : W = Σ^(−1/2)
  references: |
    Kessy et al. | Optimal Whitening and Decorrelation | 2018
  related: [standardisation, analyse en composantes principales, distance de Mahalanobis]
- headword: transformation de Box-Cox
  english: Box-Cox transformation
  domain: machine-learning
  minLevel: 6
  texts: |
    Calcul réglable qui tasse ou étire les grands nombres d'une liste pour équilibrer leur répartition.
    Famille de fonctions, comprenant la racine carrée et le logarithme, qui rend des valeurs positives plus symétriques et plus proches d'une courbe en cloche.
    Famille de transformations puissance d'une variable strictement positive, prolongée par le logarithme pour un exposant nul. L'exposant s'estime par maximum de vraisemblance, afin de stabiliser la variance et d'approcher la normalité.
    La vraisemblance profilée doit inclure le jacobien, et son maximum est sensible aux valeurs aberrantes. La transformation inverse d'une prédiction donne la médiane conditionnelle si les erreurs sont symétriques, non la moyenne. La variante de Yeo-Johnson accepte les valeurs nulles ou négatives.
  formalism: |
    y′ = (y^λ − 1) / λ si λ ≠ 0
    y′ = ln y si λ = 0
  references: |
    Box et Cox | An Analysis of Transformations | 1964
  related: [standardisation, hétéroscédasticité, coefficient d'asymétrie]
- headword: déséquilibre des classes
  english: class imbalance
  domain: machine-learning
  minLevel: 5
  texts: |
    Situation où une machine voit mille exemples d'une sorte et presque aucun de l'autre.
    Situation où certaines catégories sont bien plus rares que d'autres, si bien qu'un modèle peut sembler bon en les ignorant.
    Forte inégalité des effectifs entre les modalités de la cible. Elle rend l'exactitude trompeuse et se traite par déplacement du seuil, pondération de la perte ou rééchantillonnage.
    La difficulté tient moins au rapport des effectifs qu'au petit nombre d'exemples rares et au recouvrement des classes. Pondérer ou rééchantillonner change les probabilités a priori et dégrade la calibration, souvent sans améliorer le classement ; l'évaluation doit conserver la prévalence réelle.
  references: |
    He et Garcia | Learning from Imbalanced Data | 2009
  related: [suréchantillonnage de la classe minoritaire, sous-échantillonnage de la classe majoritaire, apprentissage sensible aux coûts, SMOTE]
- headword: suréchantillonnage de la classe minoritaire
  english: minority oversampling
  domain: machine-learning
  minLevel: 5
  texts: |
    Astuce qui montre plusieurs fois les exemples rares à une machine, pour qu'elle ne les néglige pas.
    Technique qui rééquilibre un jeu d'entraînement en recopiant les exemples de la catégorie la moins représentée, sans rien retirer aux autres.
    Rééchantillonnage qui augmente l'effectif de la modalité rare, dans sa forme la plus simple par tirage avec remise. Cela équivaut en espérance à augmenter son poids dans la perte.
    La duplication n'apporte aucune information et favorise la mémorisation des cas rares, erreurs comprises. Appliqué avant le découpage, il place des copies d'un même exemple en entraînement et en validation. Les probabilités prédites surestiment ensuite la classe rare et doivent être corrigées.
  related: [SMOTE, sous-échantillonnage de la classe majoritaire, déséquilibre des classes]
- headword: sous-échantillonnage de la classe majoritaire
  english: majority undersampling
  domain: machine-learning
  minLevel: 5
  texts: |
    Astuce qui met de côté une partie des exemples trop nombreux, pour laisser leur chance aux plus rares.
    Technique qui rééquilibre un jeu d'entraînement en ne gardant qu'une fraction des exemples de la catégorie la plus fréquente.
    Rééchantillonnage qui réduit l'effectif de la modalité dominante, au hasard ou selon une règle de voisinage. Il accélère l'entraînement, au prix d'une perte d'information et d'une variance accrue.
    Garder au hasard une fraction β des négatifs divise la cote par β : dans un modèle logistique bien spécifié, seule l'ordonnée à l'origine change, et la correction est explicite. Agréger des modèles appris sur des tirages différents récupère une partie de l'information écartée.
  formalism: |
    p = β p′ / (β p′ + 1 − p′)
    p′ : probabilité apprise ; p : corrigée
    β : fraction des négatifs conservée
  related: [suréchantillonnage de la classe minoritaire, déséquilibre des classes, SMOTE]
- headword: SMOTE
  english: SMOTE
  domain: machine-learning
  aliases: [Synthetic Minority Over-sampling Technique]
  minLevel: 6
  texts: |
    Astuce qui invente de nouveaux cas rares en mélangeant deux cas rares qui se ressemblent.
    Méthode qui enrichit une catégorie peu représentée en créant des exemples artificiels situés entre deux de ses exemples voisins, au lieu de les recopier.
    Algorithme de rééquilibrage qui tire de nouveaux points sur les segments joignant un exemple minoritaire à l'un de ses k plus proches voisins de même classe. Il ne s'applique qu'aux données d'entraînement.
    Il suppose que l'interpolation conserve la classe, ce qui échoue près des recouvrements, des étiquettes erronées et pour des variables catégorielles. Il contracte la variance de la classe rare et fausse la calibration ; avec un modèle puissant, régler le seuil fait souvent aussi bien.
  formalism: |
    x′ = xᵢ + u (xⱼ − xᵢ), u uniforme sur [0, 1]
    xⱼ : voisin minoritaire de xᵢ
  references: |
    Chawla et al. | SMOTE: Synthetic Minority Over-sampling Technique | 2002
  related: [suréchantillonnage de la classe minoritaire, déséquilibre des classes, données synthétiques]
- headword: bruit d'étiquetage
  english: label noise
  domain: machine-learning
  minLevel: 6
  texts: |
    Erreurs dans les corrigés donnés à une machine, comme une photo de loup marquée « chien ».
    Présence de réponses fausses parmi celles qui accompagnent les exemples, à cause d'inattentions, de cas ambigus ou d'une collecte automatique.
    Écart entre les classes enregistrées et les classes réelles des exemples. On le modélise par des probabilités de transition, uniformes, dépendantes de la classe ou dépendantes de l'exemple.
    En binaire, des inversions symétriques de taux inférieur à 1/2 ne changent pas le classifieur de Bayes ; une matrice de transition connue et inversible permet de corriger la perte. Les réseaux apprennent les régularités avant de mémoriser les erreurs, d'où l'arrêt précoce et la sélection des faibles pertes.
  formalism: |
    Tᵢⱼ = P(Ỹ = j | Y = i)
    Y : vraie classe ; Ỹ : étiquette observée
  references: |
    Natarajan et al. | Learning with Noisy Labels | 2013
  related: [bruit, supervision faible, annotation de données, qualité des données]
- headword: pseudo-étiquetage
  english: pseudo-labeling
  domain: machine-learning
  aliases: [auto-entraînement, self-training]
  minLevel: 6
  texts: |
    Astuce où une machine prend ses propres réponses les plus sûres comme corrigés pour continuer à apprendre.
    Méthode où un modèle prédit la réponse d'exemples non annotés, puis se réentraîne en tenant pour vraies ses prédictions les plus confiantes.
    Technique semi-supervisée qui ajoute au jeu d'entraînement les entrées dont la classe prédite dépasse un seuil de confiance, avec cette classe pour cible. Elle repousse la frontière vers les zones de faible densité.
    Proche d'une minimisation d'entropie, il souffre d'un biais de confirmation : les erreurs confiantes se renforcent et les classes faciles dominent. On l'atténue par des seuils propres à chaque classe, un enseignant moyenné ou, comme FixMatch, en entraînant sur une version fortement augmentée de l'entrée.
  formalism: |
    ỹ = argmaxₖ p(k | x), gardé si p(ỹ | x) ≥ τ
  references: |
    Lee | Pseudo-Label: The Simple and Efficient Semi-Supervised Learning Method for Deep Neural Networks | 2013
  related: [apprentissage semi-supervisé, co-apprentissage, propagation d'étiquettes, supervision faible]
- headword: co-apprentissage
  english: co-training
  domain: machine-learning
  aliases: [co-entraînement]
  minLevel: 7
  texts: |
    Méthode où deux programmes regardent les mêmes choses sous deux angles différents et se donnent des leçons.
    Méthode où deux modèles, utilisant chacun une description différente des exemples, comme l'image et le son, étiquettent des cas l'un pour l'autre.
    Algorithme semi-supervisé qui entraîne un classifieur sur chacune de deux vues des données, puis enrichit le jeu étiqueté de leurs prédictions les plus sûres. L'exemple d'origine associe le texte d'une page web à celui des liens entrants.
    L'analyse initiale suppose chaque vue suffisante et les deux indépendantes sachant la classe : les erreurs de l'une agissent alors sur l'autre comme un bruit aléatoire. Une condition d'expansion, plus faible, peut suffire. Le bénéfice disparaît quand les deux modèles commettent les mêmes erreurs.
  references: |
    Blum et Mitchell | Combining Labeled and Unlabeled Data with Co-Training | 1998
  related: [pseudo-étiquetage, apprentissage semi-supervisé, indépendance conditionnelle]
- headword: propagation d'étiquettes
  english: label propagation
  domain: machine-learning
  minLevel: 6
  texts: |
    Méthode où quelques points coloriés déteignent sur leurs voisins, de proche en proche, jusqu'à colorier tout le réseau.
    Algorithme qui relie les exemples ressemblants, puis diffuse le long de ces liens les catégories connues vers les exemples qui n'en ont pas.
    Méthode semi-supervisée sur graphe qui remplace itérativement les scores de chaque sommet non annoté par la moyenne pondérée de ceux de ses voisins, les sommets annotés restant fixés. Un algorithme homonyme détecte des communautés.
    La limite est la fonction harmonique qui minimise l'énergie du laplacien, et donne les probabilités d'absorption d'une marche aléatoire. Transductive, la méthode suppose l'homophilie et une étiquette par composante connexe ; avec très peu d'étiquettes, la solution devient presque constante.
  formalism: |
    fᵢ ← ∑ⱼ wᵢⱼ fⱼ / ∑ⱼ wᵢⱼ, i non étiqueté
    fᵢ = yᵢ, i étiqueté
  references: |
    Zhu et Ghahramani | Learning from Labeled and Unlabeled Data with Label Propagation | 2002
  related: [apprentissage semi-supervisé, apprentissage transductif, laplacien de graphe, pseudo-étiquetage]
- headword: production participative
  english: crowdsourcing
  domain: machine-learning
  aliases: [myriadisation]
  minLevel: 4
  texts: |
    Partage d'un énorme travail en toutes petites tâches, confiées à une foule de gens sur Internet.
    Recours à un grand nombre d'internautes, bénévoles ou payés à la tâche, pour collecter, annoter ou vérifier des données.
    Externalisation de microtâches vers de nombreux contributeurs par l'intermédiaire d'une plateforme ouverte. La qualité se contrôle par des questions à réponse connue et par l'agrégation de plusieurs jugements sur chaque exemple.
    La redondance ne corrige que les erreurs indépendantes, pas les biais partagés ni le recours des contributeurs à un même modèle de langage. Les modèles à classes latentes estiment la fiabilité de chacun. Rémunération, consignes et composition de la foule influent sur les étiquettes obtenues.
  references: |
    Howe | The Rise of Crowdsourcing | 2006
  related: [annotation de données, accord interannotateurs, bruit d'étiquetage]
- headword: moissonnage de données
  english: web scraping
  domain: machine-learning
  aliases: [scraping, moissonnage du web]
  minLevel: 4
  texts: |
    Récolte automatique de textes et d'images sur des sites Internet par un programme qui les visite.
    Collecte automatisée du contenu de pages web, par un logiciel qui les télécharge et en extrait les informations pour constituer un jeu de données.
    Extraction programmée de contenus en ligne, qui enchaîne parcours des liens, téléchargement et analyse des pages. Elle fournit de grands corpus d'entraînement, qu'il faut ensuite filtrer et dédupliquer.
    L'échantillon surreprésente les sites très liés et peut contenir des bancs d'essai ou des contenus empoisonnés. Un accès public ne vaut pas licence : le RGPD s'applique aux données personnelles, et la directive (UE) 2019/790 permet aux titulaires de droits de s'opposer à la fouille hors recherche scientifique.
  related: [corpus, déduplication, fouille de données]
- headword: déduplication
  english: deduplication
  domain: machine-learning
  aliases: [dédoublonnage]
  minLevel: 5
  texts: |
    Tri qui retire les éléments en double d'une collection pour n'en garder qu'un de chaque.
    Suppression des copies identiques ou presque identiques dans un jeu de données, afin qu'aucun exemple ne compte plusieurs fois.
    Détection et retrait des exemples redondants, par empreinte pour les copies exactes et par similarité pour les copies approchées. Elle réduit la mémorisation et le recouvrement entre entraînement et test.
    Le hachage sensible à la localité évite la comparaison quadratique des documents, et les tableaux de suffixes repèrent les passages répétés. La similarité n'étant pas transitive, regrouper par composantes connexes peut fusionner des textes éloignés. L'opération repondère la distribution, parfois aux dépens de répétitions légitimes.
  references: |
    Lee et al. | Deduplicating Training Data Makes Language Models Better | 2022
  related: [couplage d'enregistrements, nettoyage des données, MinHash]
- headword: couplage d'enregistrements
  english: record linkage
  domain: machine-learning
  aliases: [appariement d'enregistrements, résolution d'entités]
  minLevel: 6
  texts: |
    Enquête qui retrouve, dans deux listes différentes, les fiches parlant de la même personne malgré des fautes.
    Rapprochement de fiches issues de plusieurs fichiers qui désignent la même personne ou le même objet, en l'absence d'identifiant commun.
    Identification des lignes de différentes sources qui se rapportent à une même entité, par comparaison de champs imparfaits. Une étape de blocage limite les paires candidates, puis un score décide de leur appariement.
    Le modèle de Fellegi-Sunter compare un rapport de vraisemblance à deux seuils, ce qui minimise la zone d'examen manuel à taux d'erreur fixés. Ses paramètres s'estiment par EM, souvent sous indépendance conditionnelle des champs. Les faux appariements atténuent les associations mesurées ensuite.
  formalism: |
    R = P(γ | même entité) / P(γ | entités distinctes)
    γ : vecteur des accords entre champs
  references: |
    Fellegi et Sunter | A Theory for Record Linkage | 1969
  related: [déduplication, nettoyage des données, hachage sensible à la localité]
- headword: coreset
  english: coreset
  domain: machine-learning
  minLevel: 7
  texts: |
    Petite sélection de vrais exemples, si bien choisis qu'ils peuvent remplacer toute la collection pour un calcul.
    Petit sous-ensemble d'exemples, munis chacun d'un poids, sur lequel un algorithme obtient presque le même résultat que sur toutes les données.
    Sous-ensemble pondéré dont le coût approche celui du jeu complet à un facteur 1 ± ε près, pour toute solution candidate d'un problème donné. Optimiser sur lui fournit donc une solution presque optimale.
    On le construit par échantillonnage préférentiel selon la sensibilité, contribution relative maximale de chaque point. Sa stabilité par réunion permet le traitement en flux ou distribué. Les garanties couvrent notamment k-moyennes et moindres carrés ; en apprentissage profond, le mot désigne surtout des sélections heuristiques.
  formalism: |
    ∀ θ, |L(S, θ) − L(D, θ)| ≤ ε L(D, θ)
    S : sous-ensemble pondéré ; D : jeu complet
  references: |
    Feldman et Langberg | A Unified Framework for Approximating and Clustering Data | 2011
  related: [distillation de jeu de données, échantillonnage préférentiel, apprentissage actif]
- headword: distillation de jeu de données
  english: dataset distillation
  domain: machine-learning
  aliases: [condensation de jeu de données]
  minLevel: 7
  texts: |
    Fabrication de quelques images artificielles très concentrées, qui apprennent à une machine presque autant que des milliers de vraies.
    Technique qui calcule un tout petit lot d'exemples artificiels, conçu pour qu'un modèle entraîné dessus approche les résultats obtenus avec la collection complète.
    Optimisation d'un petit ensemble synthétique de sorte qu'un modèle entraîné sur lui ait une faible perte sur les données réelles. Contrairement à un coreset, ses éléments sont appris par gradient et non sélectionnés.
    Ce problème à deux niveaux se traite en déroulant l'entraînement, ou par des substituts qui apparient gradients, trajectoires ou distributions de caractéristiques. Le résultat se transfère imparfaitement à d'autres architectures, et sa construction coûte souvent plus qu'un entraînement sur le jeu complet.
  formalism: |
    S* = argmin L(D, θ(S))
    θ(S) : modèle entraîné sur S ; D : jeu réel
  references: |
    Wang et al. | Dataset Distillation | 2018
  related: [coreset, données synthétiques, optimisation à deux niveaux]
- headword: IA centrée sur les données
  english: data-centric AI
  domain: machine-learning
  minLevel: 6
  texts: |
    Idée de faire progresser une machine en soignant ses exemples plutôt qu'en changeant son programme.
    Démarche qui améliore un système en corrigeant et en enrichissant méthodiquement ses exemples d'entraînement, le modèle restant à peu près le même.
    Approche d'ingénierie qui fixe l'architecture et fait du jeu d'entraînement l'objet des itérations. L'analyse d'erreurs y guide la révision des étiquettes, la collecte ciblée, le filtrage et l'augmentation.
    Ses bancs d'essai inversent le protocole habituel : code d'entraînement et budget sont imposés, seules les données varient. La valeur d'un exemple dépend pourtant du modèle et du budget, et filtrer d'après un modèle risque d'écarter les cas difficiles plutôt que les cas erronés.
  related: [qualité des données, nettoyage des données, annotation de données]
- headword: CRISP-DM
  english: CRISP-DM
  domain: machine-learning
  aliases: [Cross-Industry Standard Process for Data Mining]
  minLevel: 6
  texts: |
    Plan en six étapes pour mener un projet d'analyse, de la question de départ à l'utilisation du résultat.
    Méthode de conduite de projet, conçue par un groupe d'entreprises à la fin des années 1990, qui organise l'exploitation de données en six phases.
    Modèle de processus en six phases itératives : compréhension du métier, compréhension des données, préparation, modélisation, évaluation et déploiement. Il ne dépend ni d'un outil ni d'un secteur d'activité.
    Sa phase d'évaluation juge l'atteinte des objectifs du métier, la validation technique relevant de la modélisation. Conçu pour des projets à but défini, il détaille peu les rôles, l'assurance qualité et le réentraînement continu, que développent les pratiques MLOps.
  references: |
    Wirth et Hipp | CRISP-DM: Towards a Standard Process Model for Data Mining | 2000
  related: [fouille de données, science des données, prétraitement]
