- headword: moyenne
  english: mean
  domain: mathematics
  aliases: [moyenne arithmétique]
  minLevel: 2
  texts: |
    Part que chacun recevrait si l'on mettait tout en commun avant de partager également.
    Nombre qui résume une série de valeurs, obtenu en les additionnant puis en divisant le total par leur effectif.
    Indicateur de position égal à la somme des observations divisée par leur nombre. C'est la constante qui minimise la somme des écarts au carré.
    Sur un échantillon i.i.d. de variance σ², elle estime l'espérance sans biais, avec une variance σ²/n. Son point de rupture asymptotique est nul : une seule observation aberrante peut la déplacer arbitrairement, d'où les versions tronquées.
  formalism: |
    x̄ = (1/n) ∑ᵢ xᵢ
  related: [espérance, médiane, mode, variance]
- headword: médiane
  english: median
  domain: mathematics
  minLevel: 3
  texts: |
    Valeur du milieu quand on range des nombres du plus petit au plus grand.
    Valeur qui coupe une série ordonnée en deux moitiés de même effectif, sans être influencée par quelques nombres extrêmes.
    Quantile d'ordre un demi : au moins la moitié des valeurs lui sont inférieures ou égales, et au moins la moitié supérieures ou égales. Elle minimise la somme des écarts absolus.
    Son point de rupture atteint 50 %, au prix d'une efficacité asymptotique de 2/π face à la moyenne sous un modèle gaussien. Elle n'est pas toujours unique et admet plusieurs extensions multivariées, dont la médiane géométrique.
  formalism: |
    P(X ≤ m) ≥ 1/2 et P(X ≥ m) ≥ 1/2
  related: [quantile, moyenne, mode, statistique robuste]
- headword: variance
  english: variance
  domain: mathematics
  minLevel: 4
  texts: |
    Nombre qui dit si des valeurs sont éparpillées, en multipliant par lui-même chaque écart à la moyenne.
    Mesure de la dispersion d'une série, égale à la moyenne des carrés des écarts entre chaque valeur et la moyenne.
    Moment centré d'ordre deux d'une variable aléatoire. Invariante par translation, elle est multipliée par a² quand la variable l'est par a, et s'additionne pour des variables non corrélées.
    Son estimateur sans biais divise par n − 1 lorsque l'espérance est inconnue. La formule de König-Huygens expose à une annulation catastrophique en virgule flottante, que la mise à jour incrémentale de Welford évite.
  formalism: |
    Var(X) = E[(X − E[X])²] = E[X²] − E[X]²
  related: [écart type, covariance, moment statistique, espérance]
- headword: écart type
  english: standard deviation
  domain: mathematics
  minLevel: 4
  texts: |
    Nombre qui dit de combien les valeurs s'éloignent d'habitude de leur moyenne, par exemple en centimètres pour des tailles.
    Mesure de dispersion égale à la racine carrée de la variance, qui s'exprime dans la même unité que les données.
    Racine carrée du moment centré d'ordre deux. Pour une loi normale, environ 68 % de la masse se trouve à moins de σ de l'espérance, et 95 % à moins de 2σ.
    La racine de la variance empirique corrigée le sous-estime en moyenne, par l'inégalité de Jensen. Sensible aux valeurs extrêmes, il se remplace par l'écart absolu médian, multiplié par 1,4826 pour rester convergent sous un modèle gaussien.
  formalism: |
    σ = √Var(X)
  related: [variance, erreur type, moyenne, standardisation]
- headword: espérance
  english: expected value
  domain: mathematics
  aliases: [espérance mathématique]
  minLevel: 4
  texts: |
    Ce qu'on gagnerait en moyenne par partie en jouant très longtemps à un jeu de hasard.
    Moyenne des résultats possibles d'une expérience aléatoire, dans laquelle chaque résultat compte en proportion de sa probabilité.
    Intégrale d'une variable aléatoire par rapport à la mesure de probabilité, soit une somme pondérée dans le cas discret. Elle est linéaire, que les variables soient indépendantes ou non.
    Elle n'est finie que pour une variable intégrable, ce qui exclut la loi de Cauchy. Le théorème de transfert donne E[g(X)] sans déterminer la loi de g(X) ; faute de forme close, on l'approche par Monte-Carlo.
  formalism: |
    cas discret : E[X] = ∑ₓ x P(X = x)
    densité f : E[X] = ∫ x f(x) dx
  related: [moyenne, espérance conditionnelle, moment statistique, loi des grands nombres]
- headword: variable aléatoire
  english: random variable
  domain: mathematics
  minLevel: 4
  texts: |
    Nombre dont la valeur dépend du hasard, comme le total obtenu en lançant deux dés.
    Grandeur qui associe un nombre à chaque issue d'une expérience due au hasard, par exemple le gain d'un joueur.
    Application mesurable d'un espace probabilisé vers un espace de valeurs, souvent ℝ. Elle est dite discrète si ses valeurs forment un ensemble fini ou dénombrable.
    La mesurabilité garantit que {X ∈ B} est un événement pour tout borélien B. Deux variables de même loi peuvent différer presque sûrement : il faut distinguer l'égalité et la convergence en loi de leurs versions presque sûres.
  formalism: |
    X : Ω → ℝ
    P(X ∈ B) = P({ω ∈ Ω : X(ω) ∈ B})
  related: [loi de probabilité, espérance, probabilité]
- headword: loi de probabilité
  english: probability distribution
  domain: mathematics
  aliases: [distribution de probabilité]
  minLevel: 4
  texts: |
    Liste de tous les résultats possibles d'un tirage, avec les chances de chacun.
    Description complète de la façon dont les chances se répartissent entre les valeurs possibles d'une grandeur aléatoire, leur total valant 1.
    Mesure de masse totale 1 induite par une variable aléatoire sur l'ensemble de ses valeurs. On la décrit par une fonction de masse, une densité ou une fonction de répartition.
    Sur ℝ, elle se décompose en parties discrète, absolument continue et singulière continue. Sa fonction caractéristique la détermine toujours, ce que ne fait pas nécessairement la suite de ses moments, comme le montre la loi log-normale.
  formalism: |
    μ(B) = P(X ∈ B), μ(ℝ) = 1
  related: [variable aléatoire, densité de probabilité, fonction de répartition, probabilité]
- headword: probabilité conditionnelle
  english: conditional probability
  domain: mathematics
  minLevel: 4
  texts: |
    Chance qu'une chose arrive quand on en sait déjà une autre, comme la pluie quand le ciel est gris.
    Mesure des chances d'un événement, recalculée en ne gardant que les cas où un autre événement est réalisé.
    Rapport de la probabilité de l'intersection de A et B à celle de B, supposée non nulle. Elle n'est pas symétrique : le théorème de Bayes permet d'inverser le conditionnement.
    Conditionner par un événement de probabilité nulle exige une désintégration de la mesure et dépend de la variable choisie, comme le montre le paradoxe de Borel-Kolmogorov. Observer B n'équivaut pas non plus à l'imposer par une intervention.
  formalism: |
    P(A | B) = P(A ∩ B) / P(B)
  related: [probabilité, théorème de Bayes, indépendance, loi a posteriori]
- headword: indépendance
  english: independence
  domain: mathematics
  minLevel: 4
  texts: |
    Situation où le résultat d'un tirage n'apprend rien sur un autre, comme avec deux dés lancés séparément.
    Propriété de deux événements tels que savoir l'un réalisé ne change pas la probabilité de l'autre.
    Propriété de variables aléatoires dont la loi jointe est le produit des lois marginales. Elle entraîne une covariance nulle quand celle-ci existe, mais la réciproque est fausse.
    Vérifiée deux à deux, elle n'est pas forcément mutuelle : deux bits uniformes indépendants et leur ou exclusif en témoignent. Pour deux variables, elle équivaut à une information mutuelle nulle et, si le couple est gaussien, à la décorrélation.
  formalism: |
    P(A ∩ B) = P(A) P(B)
  related: [indépendance conditionnelle, variables i.i.d., corrélation, loi jointe]
- headword: échantillon
  english: sample
  domain: mathematics
  minLevel: 3
  texts: |
    Petit groupe que l'on étudie pour se faire une idée d'un groupe beaucoup plus grand.
    Partie d'une population, souvent tirée au hasard, sur laquelle on fait des mesures afin de tirer des conclusions sur l'ensemble.
    Suite finie d'observations, généralement modélisées comme des réalisations indépendantes d'une même loi. Sous l'influence de l'anglais, le mot désigne aussi une observation isolée.
    L'erreur aléatoire d'une moyenne décroît en 1/√n, mais augmenter n ne corrige aucun biais de sélection. Des observations positivement corrélées réduisent la taille effective ; des probabilités d'inclusion inégales appellent une repondération de Horvitz-Thompson.
  related: [variables i.i.d., estimateur, exemple, jeu de données]
- headword: statistique
  english: statistics
  domain: mathematics
  minLevel: 3
  texts: |
    Science qui recueille beaucoup de nombres, les résume et cherche ce qu'on peut en conclure.
    Branche des mathématiques qui collecte, décrit et interprète des données, en mesurant l'incertitude des conclusions qu'on en tire.
    Discipline qui décrit des observations et en infère les propriétés de la loi qui les a produites. Le mot désigne aussi toute fonction calculée sur un échantillon.
    L'approche fréquentiste juge une procédure sur des répétitions hypothétiques de l'échantillonnage ; l'approche bayésienne conditionne par les données observées. Les garanties usuelles supposent un modèle fixé d'avance et tombent s'il est choisi sur les mêmes données.
  references: |
    Wasserman | All of Statistics: A Concise Course in Statistical Inference | 2004
  related: [science des données, échantillon, estimateur, probabilité]
- headword: fonction
  english: function
  domain: mathematics
  minLevel: 3
  texts: |
    Règle qui transforme ce qu'on lui donne en un seul résultat, comme « doubler le nombre ».
    Procédé qui associe à chaque valeur d'entrée une unique valeur de sortie, appelée son image, et que l'on représente souvent par une courbe.
    Relation qui fait correspondre à tout élément d'un ensemble de définition un unique élément d'un ensemble d'arrivée. L'apprentissage supervisé cherche à en approcher une à partir d'exemples.
    Sur un domaine infini, un nombre fini de valeurs ne la détermine pas : l'estimer suppose une classe restreinte. Sa régularité, mesurée par exemple dans un espace de Hölder ou de Sobolev, fixe les vitesses d'approximation atteignables.
  formalism: |
    f : X → Y, x ↦ f(x)
  related: [application linéaire, dérivée, modèle]
- headword: dérivée
  english: derivative
  domain: mathematics
  minLevel: 4
  texts: |
    Nombre qui dit à quel point une courbe monte ou descend à un endroit précis.
    Vitesse de variation instantanée d'une fonction d'une variable, égale en chaque point à la pente de la tangente à sa courbe.
    Limite du taux d'accroissement d'une fonction d'une variable réelle lorsque l'accroissement tend vers zéro. Elle fournit la meilleure approximation affine locale, et son signe donne le sens de variation.
    La dérivabilité implique la continuité, sans réciproque. Une fonction lipschitzienne est dérivable presque partout ; aux points anguleux, tel zéro pour ReLU, les bibliothèques de différentiation automatique retiennent une valeur conventionnelle.
  formalism: |
    f′(x) = lim (f(x + h) − f(x)) / h, h → 0
  related: [dérivée partielle, gradient, règle de dérivation en chaîne, différences finies]
- headword: dérivée partielle
  english: partial derivative
  domain: mathematics
  minLevel: 5
  texts: |
    Effet sur un résultat d'un tout petit changement d'un seul réglage, sans toucher aux autres.
    Taux de variation d'une fonction de plusieurs variables lorsqu'une seule d'entre elles change, toutes les autres restant fixes.
    Dérivée directionnelle d'une fonction de plusieurs variables le long d'un axe de coordonnées. Pour une fonction à valeurs réelles, ces dérivées sont les composantes du gradient.
    Leur existence en un point n'assure pas même la continuité ; leur continuité au voisinage suffit à la différentiabilité. Pour une fonction de classe C², le théorème de Schwarz permet d'intervertir deux dérivations.
  formalism: |
    ∂f/∂xᵢ = lim (f(x + h eᵢ) − f(x)) / h, h → 0
    eᵢ : i-ème vecteur de la base canonique
  related: [dérivée, gradient, matrice jacobienne]
- headword: règle de dérivation en chaîne
  english: chain rule
  domain: mathematics
  aliases: [règle de la chaîne, dérivation des fonctions composées]
  minLevel: 5
  texts: |
    Calcul qui suit un petit changement à travers plusieurs étapes en multipliant leurs effets, comme dans des engrenages.
    Formule qui donne la pente de plusieurs fonctions appliquées l'une après l'autre, en multipliant les pentes de chacune.
    Théorème selon lequel la différentielle d'une composée est la composée des différentielles. En plusieurs variables, il conduit à un produit de matrices jacobiennes, que la rétropropagation évalue depuis la sortie.
    L'ordre des produits fixe le coût : le mode direct exige une passe par entrée, le mode inverse une passe par sortie et le stockage des valeurs intermédiaires. Un long produit de jacobiennes peut s'évanouir ou exploser exponentiellement.
  formalism: |
    (f ∘ g)′(x) = f′(g(x)) × g′(x)
  related: [rétropropagation, dérivée, matrice jacobienne]
- headword: optimisation
  english: optimization
  domain: mathematics
  minLevel: 4
  texts: |
    Recherche du meilleur choix parmi tous ceux qui sont possibles, comme le trajet le plus court.
    Branche des mathématiques qui cherche les valeurs rendant une quantité, telle qu'un coût ou un gain, minimale ou maximale.
    Étude et résolution des problèmes de minimisation d'une fonction objectif sur un ensemble admissible. Les méthodes dépendent de la nature continue ou discrète des variables, des contraintes et de la convexité.
    Sans structure, approcher un optimum global demande un nombre d'évaluations exponentiel en la dimension. En apprentissage, le critère empirique ne fait qu'approcher le risque : réduire l'erreur d'optimisation très en dessous de l'erreur statistique n'apporte guère.
  formalism: |
    x* ∈ argmin f(x), x ∈ C
    C : ensemble admissible
  references: |
    Nocedal et Wright | Numerical Optimization | 1999
  related: [fonction objectif, optimisation convexe, optimisation combinatoire, optimisation sous contraintes]
- headword: algèbre linéaire
  english: linear algebra
  domain: mathematics
  minLevel: 5
  texts: |
    Partie des mathématiques qui calcule avec des listes et des tableaux entiers de nombres.
    Branche des mathématiques qui étudie les vecteurs, les matrices et les systèmes d'équations du premier degré.
    Théorie des espaces vectoriels et des applications qui en préservent les opérations. En dimension finie, elle se traduit par le calcul matriciel : systèmes, projections, valeurs propres et factorisations.
    Sa version numérique distingue le conditionnement du problème de la stabilité de l'algorithme. Les factorisations denses coûtent O(n³) ; à grande échelle, les méthodes de Krylov ou randomisées n'accèdent à la matrice que par ses produits avec des vecteurs.
  references: |
    Trefethen et Bau | Numerical Linear Algebra | 1997
  related: [espace vectoriel, matrice, vecteur, application linéaire]
- headword: scalaire
  english: scalar
  domain: mathematics
  minLevel: 4
  texts: |
    Nombre tout seul, comme une température, par opposition à une liste ou à un tableau de nombres.
    Grandeur décrite par un seul nombre, sans direction, qui peut servir à allonger ou à raccourcir un vecteur.
    Élément du corps de base d'un espace vectoriel, le plus souvent un réel. Les bibliothèques de calcul le représentent comme un tenseur d'ordre zéro.
    Au sens tensoriel, sa valeur est invariante par changement de base, contrairement à une coordonnée. Parce que la perte en est un, une seule passe de différentiation en mode inverse fournit toutes ses dérivées partielles.
  related: [vecteur, tenseur, espace vectoriel]
- headword: produit scalaire
  english: dot product
  domain: mathematics
  minLevel: 4
  texts: |
    Calcul qui multiplie deux listes de nombres case par case, puis additionne tous les résultats.
    Nombre obtenu en multipliant les longueurs de deux vecteurs par le cosinus de leur angle, nul quand ils sont perpendiculaires.
    Forme bilinéaire symétrique définie positive sur un espace vectoriel réel. En base orthonormée, il vaut la somme des produits des coordonnées ; il définit longueurs, angles et orthogonalité.
    Une norme en dérive si et seulement si elle vérifie l'identité du parallélogramme. Pour deux vecteurs à d composantes indépendantes, centrées et réduites, sa variance vaut d, ce qui motive la division par √d dans l'attention.
  formalism: |
    ⟨x, y⟩ = ∑ᵢ xᵢ yᵢ = ‖x‖ ‖y‖ cos θ
  related: [similarité cosinus, norme, orthogonalité, produit de Hadamard]
- headword: produit matriciel
  english: matrix multiplication
  domain: mathematics
  aliases: [multiplication de matrices]
  minLevel: 5
  texts: |
    Calcul qui croise chaque ligne d'un tableau de nombres avec chaque colonne d'un autre pour en remplir un troisième.
    Opération sur deux tableaux où chaque case du résultat s'obtient en multipliant terme à terme une ligne du premier et une colonne du second, puis en additionnant.
    Opération qui représente la composition de deux applications linéaires. Associative mais non commutative, elle exige que le premier facteur ait autant de colonnes que le second a de lignes.
    L'algorithme direct coûte environ 2mnp opérations pour des tailles m × n et n × p ; celui de Strassen abaisse l'exposant de 3 à environ 2,81. Le calcul par blocs réutilise les données en cache, d'où son rendement sur les accélérateurs.
  formalism: |
    (AB)ᵢⱼ = ∑ₖ Aᵢₖ Bₖⱼ
  references: |
    Strassen | Gaussian Elimination is not Optimal | 1969
  related: [matrice, produit scalaire, produit de Hadamard, produit de Kronecker]
- headword: norme
  english: norm
  domain: mathematics
  minLevel: 4
  texts: |
    Longueur d'une flèche en mathématiques, quelle que soit la direction où elle pointe.
    Nombre positif qui mesure la taille d'un vecteur et ne vaut zéro que pour le vecteur nul.
    Application positive sur un espace vectoriel, absolument homogène, nulle seulement en zéro et vérifiant l'inégalité triangulaire. Les plus courantes sont notées L1, L2 et L∞.
    En dimension finie, toutes sont équivalentes, mais les constantes dépendent de la dimension. La forme de la boule unité gouverne l'effet régularisant : les sommets de la boule L1 favorisent la parcimonie. Le comptage dit L0 n'est pas homogène.
  formalism: |
    ‖x‖ₚ = (∑ᵢ |xᵢ|ᵖ)^(1/p), p ≥ 1
  related: [distance euclidienne, produit scalaire, norme de Frobenius, norme spectrale]
- headword: distance euclidienne
  english: Euclidean distance
  domain: mathematics
  aliases: [distance L2]
  minLevel: 4
  category: distance
  texts: |
    Longueur du trait tout droit qui relie deux points, celle qu'on mesure avec une règle.
    Écart à vol d'oiseau entre deux points, calculé à partir de leurs coordonnées grâce au théorème de Pythagore.
    Racine carrée de la somme des carrés des différences de coordonnées. Invariante par rotation et par translation, elle dépend de l'échelle des variables, que l'on standardise donc souvent.
    Avec de nombreuses coordonnées indépendantes, ses valeurs se concentrent et le contraste entre voisins proches et lointains s'efface. Son carré est une divergence de Bregman, non une métrique ; entre vecteurs unitaires, il vaut 2 − 2 cos θ.
  formalism: |
    d(x, y) = √(∑ᵢ (xᵢ − yᵢ)²)
  related: [distance de Minkowski, distance de Manhattan, norme, distance de Mahalanobis]
- headword: dimension
  english: dimension
  domain: mathematics
  minLevel: 3
  texts: |
    Nombre de renseignements nécessaires pour situer un point : deux sur une feuille, trois dans une pièce.
    Nombre de coordonnées qu'il faut pour repérer un point dans un espace, ou nombre de mesures qui décrivent chaque exemple.
    Cardinal commun à toutes les bases d'un espace vectoriel. Pour des données, c'est le nombre de caractéristiques ; pour un tenseur, le mot désigne aussi chacun de ses axes.
    Deux espaces vectoriels sur un même corps sont isomorphes si et seulement s'ils ont la même. La difficulté statistique dépend souvent moins de sa valeur ambiante que d'une valeur intrinsèque ou effective, liée au spectre de la covariance.
  related: [dimension intrinsèque, base d'un espace vectoriel, fléau de la dimension, rang d'une matrice]
- headword: espace vectoriel
  english: vector space
  domain: mathematics
  minLevel: 5
  texts: |
    Monde de flèches que l'on peut mettre bout à bout ou étirer sans jamais en sortir.
    Ensemble d'objets que l'on peut additionner entre eux et multiplier par des nombres, le résultat restant toujours dans l'ensemble.
    Groupe commutatif muni d'une multiplication par les éléments d'un corps, distributive et compatible avec le produit et l'unité de ce corps. ℝⁿ, les matrices de taille fixée et les polynômes en sont des exemples.
    Cette structure ne définit ni longueur ni angle, qui demandent une norme ou un produit scalaire. L'existence d'une base repose, dans le cas général, sur l'axiome du choix ; en dimension infinie, les normes cessent d'être équivalentes.
  formalism: |
    u, v ∈ E et λ, μ ∈ K ⇒ λu + μv ∈ E
    K : corps des scalaires
  related: [vecteur, base d'un espace vectoriel, espace de Hilbert, combinaison linéaire]
- headword: graphe
  english: graph
  domain: mathematics
  minLevel: 3
  texts: |
    Dessin fait de points reliés par des traits, comme un plan de métro.
    Structure formée de sommets et d'arêtes qui les relient, servant à représenter des routes, des amitiés ou tout autre réseau.
    Couple formé d'un ensemble de sommets et d'un ensemble de paires de sommets, éventuellement orientées ou pondérées. On le stocke par listes ou par matrice d'adjacence.
    Avec des listes d'adjacence, un parcours coûte O(|V| + |E|). La numérotation des sommets étant arbitraire, un modèle doit être invariant ou équivariant par permutation ; aucun algorithme polynomial n'est connu pour tester l'isomorphisme dans le cas général.
  formalism: |
    G = (V, E)
    cas non orienté : ∑ᵥ deg(v) = 2 |E|
  related: [arbre, matrice d'adjacence, hypergraphe, graphe orienté acyclique]
- headword: arbre
  english: tree
  domain: mathematics
  minLevel: 3
  texts: |
    Schéma qui part d'un point et se divise en branches qui ne se rejoignent jamais.
    Réseau d'un seul tenant et sans boucle, souvent organisé à partir d'une racine qui se ramifie jusqu'à des feuilles.
    Graphe non orienté connexe et sans cycle, où deux sommets sont reliés par un unique chemin. Le choix d'une racine définit parents, enfants et profondeur.
    Retirer une arête le déconnecte, en ajouter une crée exactement un cycle. Cette séparation permet une programmation dynamique exacte, dont la propagation de croyances. La formule de Cayley en dénombre nⁿ⁻² sur n sommets étiquetés.
  formalism: |
    nombre d'arêtes = nombre de sommets − 1
  related: [graphe, arbre couvrant minimal, graphe orienté acyclique, arbre de décision]
- headword: logarithme
  english: logarithm
  domain: mathematics
  minLevel: 4
  texts: |
    Nombre qui compte, par exemple, combien de 10 multiplier entre eux pour atteindre une valeur : trois pour mille.
    Fonction réciproque de l'exponentielle, qui transforme les multiplications en additions et ramène de très grands nombres à une échelle maniable.
    Fonction continue non nulle, définie sur les réels strictement positifs, qui change un produit en somme. En base e, elle est croissante et concave, de dérivée 1/x.
    L'appliquer à une vraisemblance conserve les points de maximum et évite le sous-dépassement des longs produits de probabilités. Les sommes se calculent alors par log-sum-exp, après soustraction du maximum. La base fixe l'unité d'information : bit ou nat.
  formalism: |
    ln(ab) = ln a + ln b
    y = ln x ⇔ x = exp(y)
  related: [fonction exponentielle, vraisemblance, entropie]
- headword: fonction exponentielle
  english: exponential function
  domain: mathematics
  minLevel: 4
  texts: |
    Règle de croissance où une quantité grandit d'autant plus vite qu'elle est déjà grande.
    Fonction toujours positive, réciproque du logarithme népérien, qui décrit une quantité multipliée par un même facteur à intervalles réguliers.
    Unique fonction égale à sa propre dérivée et valant 1 en zéro. Elle change les sommes en produits et convertit des scores quelconques en poids positifs, comme dans softmax.
    Sa série entière converge partout et s'étend aux matrices, où exp(A + B) = exp(A) exp(B) dès que A et B commutent. En simple précision, elle déborde au-delà d'un argument d'environ 88,7, d'où le recentrage des logits.
  formalism: |
    exp(x) = ∑ₖ xᵏ / k!, k ≥ 0
    exp(a + b) = exp(a) exp(b)
  related: [logarithme, softmax, sigmoïde]
- headword: covariance
  english: covariance
  domain: mathematics
  minLevel: 5
  texts: |
    Nombre qui dit si deux mesures ont tendance à monter ensemble, comme la taille et le poids.
    Moyenne des produits des écarts de deux grandeurs à leur moyenne, positive quand elles varient dans le même sens.
    Espérance du produit de deux variables aléatoires centrées. Elle mesure leur liaison linéaire et dépend des unités ; divisée par les deux écarts types, elle donne la corrélation.
    Bilinéaire et symétrique, elle est bornée en valeur absolue par le produit des écarts types. Sa nullité n'exclut pas une dépendance déterministe : si X suit une loi normale centrée, X et X² sont non corrélées.
  formalism: |
    Cov(X, Y) = E[XY] − E[X] E[Y]
  related: [corrélation, variance, matrice de covariance, corrélation de Spearman]
- headword: quantile
  english: quantile
  domain: mathematics
  aliases: [fractile]
  minLevel: 4
  texts: |
    Seuil sous lequel se trouve une part choisie d'un groupe, par exemple les trois quarts des élèves.
    Valeur en dessous de laquelle se situe une proportion donnée d'une série ordonnée, comme les quartiles, les déciles ou les centiles.
    Plus petite valeur où la fonction de répartition atteint ou dépasse un niveau p fixé. L'ordre un demi correspond à la médiane.
    Il minimise l'espérance d'une perte absolue asymétrique et commute avec les transformations continues croissantes. La variance asymptotique de sa version empirique, p(1 − p)/(n f(q)²), devient grande là où la densité f est faible.
  formalism: |
    Q(p) = inf {x : F(x) ≥ p}
    F : fonction de répartition
  related: [médiane, fonction de répartition, régression quantile, boîte à moustaches]
- headword: histogramme
  english: histogram
  domain: mathematics
  minLevel: 3
  texts: |
    Dessin en barres collées qui montre combien de valeurs tombent dans chaque tranche, par exemple d'âge.
    Graphique qui regroupe des valeurs par intervalles et représente chaque intervalle par un rectangle d'aire proportionnelle à son effectif.
    Estimateur de densité constant par morceaux, obtenu en comptant les observations dans des classes contiguës. Son allure dépend de la largeur et de l'origine des classes.
    Pour une densité régulière en dimension un, la largeur optimale décroît en n^(−1/3) et l'erreur quadratique intégrée en n^(−2/3), moins vite qu'avec un noyau. La règle de Freedman-Diaconis déduit cette largeur de l'écart interquartile.
  formalism: |
    f̂(x) = nₖ / (n h) pour x dans la classe k
    nₖ : effectif ; h : largeur de la classe
  related: [densité de probabilité, estimation par noyau, boîte à moustaches, discrétisation]
- headword: nuage de points
  english: scatter plot
  domain: mathematics
  aliases: [diagramme de dispersion]
  minLevel: 3
  texts: |
    Dessin où chaque personne devient une petite marque, placée selon deux mesures comme son âge et sa taille.
    Graphique qui place chaque observation dans un repère selon deux grandeurs, afin de voir si elles sont liées.
    Représentation de deux variables quantitatives où chaque individu a pour coordonnées ses deux valeurs. Elle révèle tendances, groupes et valeurs aberrantes. En vision, l'expression désigne aussi un ensemble de positions en trois dimensions.
    Le quartet d'Anscombe montre que des tracés très différents peuvent partager moyennes, variances et corrélation. Sur de grands effectifs, la superposition masque la densité : on recourt à la transparence, aux cellules hexagonales ou aux lignes de niveau.
  references: |
    Anscombe | Graphs in Statistical Analysis | 1973
  related: [visualisation de données, corrélation, histogramme]
- headword: boîte à moustaches
  english: box plot
  domain: mathematics
  aliases: [diagramme en boîte]
  minLevel: 4
  texts: |
    Dessin où un rectangle contient la moitié centrale des valeurs, prolongé par deux traits vers les petites et les grandes.
    Graphique qui résume une série par sa médiane, ses quartiles et ses extrêmes, pour comparer plusieurs groupes d'un coup d'œil.
    Diagramme formé d'un rectangle allant du premier au troisième quartile, coupé à la médiane et prolongé par deux segments. Les observations situées au-delà sont tracées une à une.
    Selon la convention de Tukey, chaque segment s'arrête à la dernière observation distante d'au plus 1,5 écart interquartile du rectangle ; environ 0,7 % d'une population gaussienne dépasse ces bornes. Ce résumé cache la multimodalité.
  formalism: |
    bornes : Q₁ − 1,5 I et Q₃ + 1,5 I
    I = Q₃ − Q₁ : écart interquartile
  references: |
    Tukey | Exploratory Data Analysis | 1977
  related: [quantile, médiane, histogramme, valeur aberrante]
- headword: densité de probabilité
  english: probability density function
  domain: mathematics
  minLevel: 5
  texts: |
    Courbe qui est haute là où les résultats d'un tirage tombent souvent, et basse là où ils sont rares.
    Fonction positive dont l'aire sous la courbe, entre deux valeurs, donne les chances qu'une grandeur continue tombe entre elles.
    Fonction positive d'intégrale 1 dont l'intégrale sur un ensemble donne la probabilité de celui-ci. Sa valeur en un point n'est pas une probabilité et peut dépasser 1.
    Dérivée de Radon-Nikodym par rapport à une mesure de référence, elle n'est définie que presque partout. Un changement de variable fait intervenir la valeur absolue du jacobien ; une loi portée par une sous-variété de dimension inférieure n'en a pas pour la mesure de Lebesgue.
  formalism: |
    P(a ≤ X ≤ b) = ∫ₐᵇ f(x) dx
  related: [loi de probabilité, fonction de répartition, estimation de densité, histogramme]
- headword: fonction de répartition
  english: cumulative distribution function
  domain: mathematics
  acronym: CDF
  minLevel: 5
  texts: |
    Courbe qui donne, pour chaque nombre, les chances de ne pas le dépasser lors d'un tirage.
    Courbe croissant de 0 à 1 qui cumule les probabilités de toutes les valeurs inférieures ou égales à un seuil.
    Application qui associe à tout réel x la probabilité qu'une variable aléatoire soit au plus égale à x. Croissante et continue à droite, elle caractérise la loi.
    Ses sauts correspondent aux atomes. Si elle est continue, F(X) est uniforme sur [0, 1] ; son inverse généralisée permet toujours de simuler X. Sa version empirique converge uniformément, presque sûrement, d'après le théorème de Glivenko-Cantelli.
  formalism: |
    F(x) = P(X ≤ x)
  related: [densité de probabilité, quantile, loi de probabilité]
- headword: loi jointe
  english: joint distribution
  domain: mathematics
  aliases: [loi conjointe]
  minLevel: 5
  texts: |
    Tableau des chances de chaque combinaison de plusieurs résultats, comme « pluie et vent » ou « soleil et vent ».
    Répartition des probabilités entre toutes les combinaisons de valeurs que plusieurs grandeurs aléatoires peuvent prendre en même temps.
    Loi du vecteur formé par plusieurs variables aléatoires. Elle détermine les lois marginales et conditionnelles, alors que les marginales seules ne suffisent pas à la reconstituer.
    Pour n variables binaires, sa table compte 2ⁿ − 1 paramètres libres, d'où les factorisations des modèles graphiques. Le théorème de Sklar la décompose en marginales et en une copule, unique si les marginales sont continues.
  formalism: |
    p(x, y) = p(x) p(y | x)
  related: [loi marginale, loi de probabilité, indépendance]
- headword: loi marginale
  english: marginal distribution
  domain: mathematics
  minLevel: 5
  texts: |
    Chances des résultats d'un seul tirage parmi plusieurs, quand on ne s'occupe pas des autres.
    Répartition d'une seule grandeur aléatoire, obtenue en additionnant les lignes ou les colonnes d'un tableau de probabilités à double entrée.
    Loi d'une composante d'un vecteur aléatoire, obtenue en sommant ou en intégrant la loi jointe sur les autres composantes. Elle ne conserve pas leur structure de dépendance.
    Son calcul exact est #P-difficile dans un modèle graphique général ; l'élimination de variables l'obtient en un temps exponentiel en la largeur arborescente. Pour un vecteur gaussien, il suffit d'extraire les blocs de moyenne et de covariance.
  formalism: |
    p(x) = ∫ p(x, y) dy
  related: [loi jointe, vraisemblance marginale, formule des probabilités totales]
- headword: indépendance conditionnelle
  english: conditional independence
  domain: mathematics
  minLevel: 5
  texts: |
    Situation où deux choses n'apprennent plus rien l'une sur l'autre dès qu'on en connaît une troisième.
    Absence de lien entre deux grandeurs une fois fixée une troisième, comme la pointure et le niveau de lecture d'enfants du même âge.
    Propriété de deux variables dont la loi jointe, sachant une troisième, est le produit de leurs lois sachant celle-ci. Les modèles graphiques codent de telles relations par l'absence d'arêtes.
    Elle n'implique pas l'indépendance marginale et n'en découle pas : conditionner par un effet commun peut lier deux causes indépendantes. Elle se lit par d-séparation dans un réseau bayésien ; la tester avec un conditionnement continu exige des hypothèses supplémentaires.
  formalism: |
    X ⊥ Y | Z ⇔ p(x, y | z) = p(x | z) p(y | z)
  references: |
    Dawid | Conditional Independence in Statistical Theory | 1979
  related: [indépendance, réseau bayésien, classifieur bayésien naïf]
- headword: vraisemblance
  english: likelihood
  domain: mathematics
  minLevel: 5
  texts: |
    Note donnée à une explication selon les chances qu'elle avait de produire ce qu'on a observé.
    Probabilité qu'un modèle attribue aux données réellement observées, utilisée pour comparer différents réglages de ce modèle.
    Probabilité ou densité des observations, considérée comme une fonction du paramètre à données fixées. Ce n'est pas une loi sur le paramètre : son intégrale ne vaut pas 1 en général.
    Seuls ses rapports comptent, car elle est définie à un facteur près, indépendant du paramètre. Le gradient de son logarithme, le score, est centré au vrai paramètre dans un modèle régulier. Elle peut être non bornée, notamment pour un mélange gaussien.
  formalism: |
    L(θ) = ∏ᵢ p(xᵢ | θ), observations i.i.d.
  references: |
    Fisher | On the Mathematical Foundations of Theoretical Statistics | 1922
  related: [maximum de vraisemblance, vraisemblance marginale, loi a posteriori, information de Fisher]
- headword: loi a priori
  english: prior distribution
  domain: mathematics
  aliases: [prior]
  minLevel: 5
  texts: |
    Chances que l'on accorde à chaque explication avant d'avoir regardé le moindre indice.
    Répartition de probabilités qui exprime ce que l'on croit d'une quantité inconnue avant de recueillir des données.
    Distribution attribuée aux paramètres d'un modèle bayésien avant l'observation. Elle code des connaissances ou une préférence pour certaines solutions et agit comme une régularisation.
    Un choix uniforme ne le reste pas après reparamétrage, ce que corrige la règle de Jeffreys. Son influence s'efface asymptotiquement dans un modèle paramétrique régulier ; si elle est impropre, il faut vérifier que la loi a posteriori est normalisable.
  related: [loi a posteriori, a priori conjugué, inférence bayésienne]
- headword: loi a posteriori
  english: posterior distribution
  domain: mathematics
  aliases: [posterior]
  minLevel: 5
  texts: |
    Chances que l'on accorde à chaque explication après avoir tenu compte des indices.
    Répartition de probabilités qui exprime ce que l'on sait d'une quantité inconnue une fois les données prises en compte.
    Distribution des paramètres conditionnellement aux observations, proportionnelle au produit de la vraisemblance et de la loi a priori. On en tire estimations ponctuelles et intervalles de crédibilité.
    Sa constante de normalisation est rarement calculable. Dans un modèle paramétrique régulier et bien spécifié, le théorème de Bernstein-von Mises la rend asymptotiquement gaussienne, de covariance égale à l'inverse de l'information de Fisher de l'échantillon.
  formalism: |
    p(θ | D) = p(D | θ) p(θ) / p(D)
    D : données observées
  related: [loi a priori, inférence bayésienne, maximum a posteriori, loi prédictive a posteriori]
- headword: inférence bayésienne
  english: Bayesian inference
  domain: mathematics
  minLevel: 5
  texts: |
    Façon de raisonner qui part d'une première idée et la corrige à chaque nouvel indice, comme un détective.
    Démarche qui exprime par des probabilités la confiance accordée à des hypothèses, puis les met à jour à mesure qu'arrivent des observations.
    Approche statistique qui traite les paramètres inconnus comme des variables aléatoires et les conditionne par les données. Elle prédit en moyennant sur leurs valeurs plausibles plutôt qu'en en retenant une seule.
    Le théorème de de Finetti la motive pour des suites échangeables. Hors conjugaison, elle recourt à l'échantillonnage ou aux approximations variationnelles. Si le modèle est mal spécifié, ses incertitudes peuvent rester mal calibrées, même avec beaucoup de données.
  formalism: |
    p(θ | D) ∝ p(D | θ) p(θ)
  references: |
    Gelman et al. | Bayesian Data Analysis | 1995
  related: [théorème de Bayes, loi a priori, loi a posteriori, inférence variationnelle]
- headword: estimateur
  english: estimator
  domain: mathematics
  minLevel: 5
  texts: |
    Recette de calcul pour deviner un nombre inconnu à partir de quelques mesures.
    Règle qui calcule, à partir d'un échantillon, une valeur approchée d'une caractéristique inconnue de toute la population.
    Fonction des observations destinée à approcher un paramètre de leur loi. C'est une variable aléatoire, que l'on juge par son biais, sa variance et sa convergence.
    Aucun ne minimise en général le risque pour toutes les valeurs du paramètre, d'où les critères minimax, bayésien ou d'admissibilité. Dès la dimension trois, celui de James-Stein domine la moyenne empirique d'une gaussienne isotrope en risque quadratique.
  formalism: |
    θ̂ = T(X₁, …, Xₙ)
    E[(θ̂ − θ)²] = biais² + variance
  related: [biais d'un estimateur, estimateur convergent, échantillon, maximum de vraisemblance]
- headword: biais d'un estimateur
  english: estimator bias
  domain: mathematics
  minLevel: 5
  texts: |
    Tendance d'un calcul à se tromper dans le même sens, comme une balance qui ajoute toujours un peu.
    Erreur systématique d'une méthode statistique, qui subsiste quand on fait la moyenne de ses résultats sur de très nombreux échantillons.
    Différence entre l'espérance d'une statistique et le paramètre qu'elle vise. La variance empirique calculée en divisant par n sous-estime ainsi la vraie variance d'un facteur (n − 1)/n.
    Sa nullité ne se conserve pas par transformation non linéaire et n'implique pas la convergence. En accepter un peu réduit souvent l'erreur quadratique, comme en régression ridge ; le jackknife en élimine le terme en 1/n.
  formalism: |
    b(θ̂) = E[θ̂] − θ
  related: [estimateur, compromis biais-variance, estimateur convergent]
- headword: loi des grands nombres
  english: law of large numbers
  domain: mathematics
  minLevel: 4
  texts: |
    Règle selon laquelle, en lançant très souvent une pièce, la part de « pile » se rapproche de la moitié.
    Théorème selon lequel la fréquence observée d'un événement se rapproche de sa probabilité quand on multiplie les essais indépendants.
    Théorème affirmant que la moyenne empirique de variables i.i.d. intégrables converge vers leur espérance. La version faible donne une convergence en probabilité, la version forte une convergence presque sûre.
    Elle ne fournit aucune vitesse et échoue pour la loi de Cauchy. Justifier la minimisation du risque empirique demande une version uniforme sur la classe d'hypothèses ; le théorème ergodique l'étend à certaines suites dépendantes.
  formalism: |
    (1/n) ∑ᵢ Xᵢ → E[X] quand n → ∞
  related: [théorème central limite, espérance, méthode de Monte-Carlo, ergodicité]
- headword: théorème central limite
  english: central limit theorem
  domain: mathematics
  acronym: TCL
  aliases: [théorème de la limite centrale]
  minLevel: 5
  texts: |
    Règle qui explique pourquoi l'addition de nombreux petits hasards dessine une courbe en cloche.
    Résultat selon lequel la somme de nombreux tirages indépendants et semblables se répartit à peu près suivant une loi normale.
    Énoncé selon lequel la moyenne de variables i.i.d. de variance finie non nulle, centrée et réduite, converge en loi vers une gaussienne standard. Il fonde les intervalles de confiance asymptotiques.
    Avec un moment d'ordre trois fini, l'inégalité de Berry-Esseen borne l'écart des fonctions de répartition en O(1/√n). La condition de Lindeberg couvre des lois non identiques ; sans variance finie, la limite peut être une loi stable non gaussienne.
  formalism: |
    √n (X̄ₙ − μ) / σ → N(0, 1) en loi
  related: [loi des grands nombres, loi normale, intervalle de confiance]
- headword: méthode de Monte-Carlo
  english: Monte Carlo method
  domain: mathematics
  minLevel: 4
  texts: |
    Façon de trouver un résultat approché en faisant énormément d'essais au hasard, puis en comptant.
    Technique qui estime une quantité difficile à calculer, comme une aire, en faisant la moyenne de nombreuses simulations aléatoires.
    Approximation d'une intégrale, écrite comme une espérance, par la moyenne empirique de tirages aléatoires. Avec des tirages indépendants de variance finie, l'estimateur est sans biais et son erreur décroît en 1/√n.
    L'exposant de convergence ne dépend pas de la dimension, mais la variance peut en dépendre fortement. Gagner une décimale demande cent fois plus de tirages ; les suites à faible discrépance font mieux pour des intégrandes réguliers.
  formalism: |
    E[f(X)] ≈ (1/n) ∑ᵢ f(xᵢ), xᵢ ∼ p
  references: |
    Metropolis et Ulam | The Monte Carlo Method | 1949
  related: [Monte-Carlo par chaînes de Markov, échantillonnage préférentiel, réduction de variance, loi des grands nombres]
- headword: fonction objectif
  english: objective function
  domain: mathematics
  minLevel: 5
  texts: |
    Note que l'on cherche à rendre la meilleure possible, comme la durée d'un trajet à raccourcir.
    Formule qui attribue un score à chaque solution d'un problème, et que l'on veut minimiser ou maximiser.
    Critère à valeurs réelles dont un problème d'optimisation cherche l'extremum. En apprentissage, il associe généralement une perte moyenne sur les exemples et un terme de régularisation.
    Une transformation strictement croissante conserve ses points optimaux, mais peut changer convexité et conditionnement. Lorsqu'elle ne fait qu'approcher le but réel, une optimisation poussée exploite leur écart, selon la loi de Goodhart.
  formalism: |
    J(θ) = (1/n) ∑ᵢ ℓᵢ(θ) + λ Ω(θ)
    ℓᵢ : perte de l'exemple i ; Ω : pénalité
  related: [fonction de perte, optimisation, régularisation]
- headword: minimum local
  english: local minimum
  domain: mathematics
  minLevel: 4
  texts: |
    Creux plus bas que tout ce qui l'entoure, même s'il en existe peut-être un plus profond ailleurs.
    Point où une fonction prend une valeur plus petite qu'aux points voisins, sans être forcément la plus petite de toutes.
    Point possédant un voisinage sur lequel la fonction ne prend aucune valeur inférieure. Une méthode de descente peut s'y arrêter ; pour une fonction convexe, il est aussi global.
    En un point intérieur d'une fonction C², gradient nul et hessienne semi-définie positive sont nécessaires ; gradient nul et hessienne définie positive suffisent. Dans les cas dégénérés, vérifier la minimalité locale est NP-difficile en général.
  formalism: |
    ∃ ε > 0 : ‖x − x*‖ < ε ⇒ f(x*) ≤ f(x)
  related: [minimum global, point critique, point selle, optimisation non convexe]
- headword: minimum global
  english: global minimum
  domain: mathematics
  minLevel: 4
  texts: |
    Point le plus bas de tout un paysage, au fond de la plus profonde des vallées.
    Plus petite valeur qu'une fonction atteint sur l'ensemble de son domaine, et pas seulement autour d'un point.
    Valeur atteinte par une fonction et inférieure ou égale à toutes celles qu'elle prend sur l'ensemble admissible. Plusieurs points peuvent la réaliser ; la stricte convexité en autorise au plus un.
    Son existence est assurée pour une fonction semi-continue inférieurement sur un compact non vide. Dans un réseau surparamétré, les minimiseurs de la perte empirique forment souvent un continuum, dont les points généralisent inégalement.
  formalism: |
    ∀ x ∈ C, f(x*) ≤ f(x)
  related: [minimum local, optimisation, fonction convexe]
- headword: convergence
  english: convergence
  domain: mathematics
  minLevel: 4
  texts: |
    Fait, pour un calcul répété, de se rapprocher toujours plus d'un résultat qui ne bouge plus.
    Comportement d'une suite de valeurs, ou d'un algorithme, qui s'approche autant qu'on veut d'une limite au fil des étapes.
    Propriété d'une suite dont les termes restent, à partir d'un certain rang, dans tout voisinage d'une limite. En optimisation, sa vitesse est dite sous-linéaire, linéaire ou quadratique.
    Celle des valeurs de l'objectif n'entraîne pas celle des itérés, et un plateau de la perte ne prouve aucune optimalité. Pour des variables aléatoires, le mode presque sûr implique le mode en probabilité, qui implique le mode en loi.
  formalism: |
    ∀ ε > 0, ∃ N, ∀ n ≥ N : ‖xₙ − x*‖ < ε
  related: [point fixe, estimateur convergent, descente de gradient]
- headword: fonction convexe
  english: convex function
  domain: mathematics
  minLevel: 4
  texts: |
    Courbe en forme de bol, sans bosse ni creux secondaire où une bille resterait coincée.
    Fonction dont la courbe reste toujours en dessous du segment qui joint deux quelconques de ses points.
    Fonction dont la valeur en un barycentre à poids positifs ne dépasse jamais le barycentre des valeurs. Tout minimum local est alors global, et les tangentes restent sous le graphe.
    La propriété équivaut à la convexité de l'épigraphe et, dans le cas C² sur un ouvert convexe, à une hessienne partout semi-définie positive. Elle se conserve par somme, borne supérieure et précomposition affine, mais pas par composition quelconque.
  formalism: |
    f(tx + (1 − t)y) ≤ t f(x) + (1 − t) f(y)
    pour tout t ∈ [0, 1]
  references: |
    Rockafellar | Convex Analysis | 1970
  related: [forte convexité, ensemble convexe, optimisation convexe, inégalité de Jensen]
- headword: moindres carrés
  english: least squares
  domain: mathematics
  aliases: [moindres carrés ordinaires, MCO]
  minLevel: 4
  texts: |
    Façon de tracer une ligne au plus près de points, en punissant surtout les grands écarts.
    Méthode qui ajuste une courbe à des mesures en rendant minimale la somme des erreurs, chacune multipliée par elle-même.
    Méthode d'estimation qui minimise la norme euclidienne du vecteur des résidus. Pour un modèle linéaire, elle projette orthogonalement les observations sur l'espace engendré par les variables explicatives.
    Avec des erreurs centrées, non corrélées et de même variance, le théorème de Gauss-Markov en fait l'estimateur linéaire sans biais de variance minimale. Sous bruit gaussien i.i.d., il coïncide avec le maximum de vraisemblance ; un seul point aberrant peut le fausser.
  formalism: |
    β̂ = argmin ‖y − Xβ‖₂²
  references: |
    Legendre | Nouvelles méthodes pour la détermination des orbites des comètes | 1805
  related: [régression linéaire, équations normales, projection orthogonale, pseudo-inverse]
- headword: combinaison linéaire
  english: linear combination
  domain: mathematics
  minLevel: 5
  texts: |
    Mélange obtenu en prenant une certaine dose de chaque ingrédient mathématique, puis en additionnant le tout.
    Somme de plusieurs vecteurs, chacun ayant d'abord été multiplié par un nombre appelé coefficient.
    Somme finie de vecteurs pondérés par des scalaires. L'ensemble de celles que l'on peut former avec une famille constitue le sous-espace qu'elle engendre.
    Elle est dite affine si les coefficients ont pour somme 1, conique s'ils sont positifs, convexe si les deux conditions sont réunies, comme dans l'attention softmax. Les coefficients sont uniques exactement lorsque la famille est libre.
  formalism: |
    v = λ₁v₁ + … + λₖvₖ
  related: [espace vectoriel, indépendance linéaire, base d'un espace vectoriel]
- headword: application linéaire
  english: linear map
  domain: mathematics
  aliases: [transformation linéaire]
  minLevel: 5
  texts: |
    Transformation qui étire, tourne ou aplatit un quadrillage sans courber ses lignes ni déplacer son centre.
    Transformation de vecteurs qui respecte les sommes et les proportions : doubler l'entrée double la sortie.
    Fonction entre espaces vectoriels qui préserve l'addition et la multiplication par un scalaire. En dimension finie, une matrice la représente dès que des bases sont choisies.
    Les dimensions de son noyau et de son image ont pour somme celle de l'espace de départ. La propriété étant stable par composition, empiler des couches sans activation n'augmente pas l'expressivité, bien que la dynamique d'entraînement change.
  formalism: |
    f(λu + μv) = λ f(u) + μ f(v)
  related: [transformation affine, matrice, fonction, espace vectoriel]
- headword: base d'un espace vectoriel
  english: basis
  domain: mathematics
  minLevel: 5
  texts: |
    Petit lot de directions, sans aucune de trop, qui suffit pour aller partout, comme le nord et l'est.
    Famille de vecteurs de référence à partir desquels tout autre s'écrit d'une seule façon, grâce à ses coordonnées.
    Famille de vecteurs à la fois libre et génératrice. Tout vecteur s'y décompose de manière unique, et son cardinal définit la dimension.
    Si elle est orthonormée, les coordonnées sont de simples produits scalaires et le changement de repère préserve la norme. En changer transforme la matrice d'un endomorphisme en P⁻¹AP ; un choix adapté peut rendre un opérateur diagonal ou un signal parcimonieux.
  formalism: |
    x = ∑ᵢ xᵢ eᵢ, coordonnées xᵢ uniques
  related: [indépendance linéaire, espace vectoriel, dimension]
- headword: indépendance linéaire
  english: linear independence
  domain: mathematics
  aliases: [famille libre]
  minLevel: 5
  texts: |
    Situation où aucune flèche d'un groupe ne peut être fabriquée en étirant et en additionnant les autres.
    Propriété de vecteurs dont chacun apporte une direction nouvelle, impossible à obtenir en combinant les autres.
    Propriété d'une famille de vecteurs dont la seule combinaison nulle est celle à coefficients tous nuls. En dimension n, une telle famille compte au plus n éléments.
    Elle équivaut à l'inversibilité de la matrice de Gram. Numériquement, la plus petite valeur singulière mesure la distance à une famille liée : proche de zéro, elle signale des coefficients de régression instables.
  formalism: |
    ∑ᵢ λᵢvᵢ = 0 ⇒ ∀ i, λᵢ = 0
  related: [base d'un espace vectoriel, rang d'une matrice, orthogonalité, multicolinéarité]
- headword: rang d'une matrice
  english: matrix rank
  domain: mathematics
  minLevel: 5
  texts: |
    Nombre de lignes vraiment utiles d'un tableau, une fois retirées celles qui se déduisent des autres.
    Plus grand nombre de colonnes d'un tableau de nombres que l'on peut garder sans qu'aucune soit une combinaison des autres.
    Dimension de l'espace engendré par les colonnes, égale à celle de l'espace engendré par les lignes. C'est aussi le nombre de valeurs singulières non nulles.
    Une perturbation arbitrairement petite peut le rendre maximal : sa version numérique compte les valeurs singulières au-dessus d'une tolérance. Le minimiser sous contraintes affines est NP-difficile, d'où la relaxation par la norme nucléaire.
  formalism: |
    rg(A) + dim Ker(A) = n, A ∈ ℝᵐˣⁿ
    rg(AB) ≤ min(rg A, rg B)
  related: [indépendance linéaire, dimension, approximation de rang faible, norme nucléaire]
- headword: transposée
  english: transpose
  domain: mathematics
  minLevel: 5
  texts: |
    Tableau de nombres basculé de sorte que ses lignes deviennent ses colonnes.
    Matrice obtenue en échangeant les lignes et les colonnes d'une autre, comme par un miroir posé sur sa diagonale.
    Matrice dont le coefficient (i, j) est le coefficient (j, i) d'une matrice donnée. L'opération conserve le rang et renverse l'ordre des facteurs d'un produit.
    En bases orthonormées réelles, elle représente l'opérateur adjoint, ce qui explique sa présence dans la rétropropagation. Les bibliothèques de tenseurs l'obtiennent souvent sans copie, en permutant les pas d'accès à la mémoire.
  formalism: |
    (Aᵀ)ᵢⱼ = Aⱼᵢ
    (AB)ᵀ = BᵀAᵀ
  related: [matrice, matrice orthogonale, produit matriciel]
- headword: matrice inverse
  english: inverse matrix
  domain: mathematics
  minLevel: 5
  texts: |
    Tableau de nombres qui défait exactement ce qu'un autre a fait, comme un bouton de retour en arrière.
    Tableau carré qui, multiplié par un tableau donné, redonne l'identité, et permet ainsi de résoudre un système d'équations.
    Unique matrice dont le produit avec une matrice carrée donnée, dans les deux ordres, vaut l'identité. Elle existe si et seulement si le déterminant est non nul.
    Son calcul usuel coûte O(n³) ; pour résoudre un système, une factorisation LU ou de Cholesky est plus économique et plus stable. L'identité de Woodbury la met à jour après une modification de rang faible.
  formalism: |
    A A⁻¹ = A⁻¹ A = I
    (AB)⁻¹ = B⁻¹A⁻¹
  related: [pseudo-inverse, matrice identité, déterminant, conditionnement d'une matrice]
