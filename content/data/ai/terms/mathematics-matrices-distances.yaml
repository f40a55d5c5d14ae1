- headword: matrice identité
  english: identity matrix
  domain: mathematics
  aliases: [matrice unité]
  minLevel: 5
  texts: |
    Tableau de nombres qui ne change rien à ce qu'il multiplie, comme le nombre 1.
    Tableau carré qui porte des 1 sur sa diagonale et des 0 partout ailleurs, et qui laisse inchangé tout vecteur auquel on l'applique.
    Élément neutre du produit des matrices carrées d'une taille donnée. Elle représente dans toute base l'application qui envoie chaque vecteur sur lui-même, et toutes ses valeurs propres sont égales à 1.
    Ajouter λI à une matrice décale son spectre de λ sans modifier ses vecteurs propres. Pour λ > 0, cela rend inversible toute matrice semi-définie positive et en améliore le conditionnement : c'est le principe commun à la régression ridge et à l'amortissement de Levenberg.
  formalism: |
    Iᵢⱼ = 1 si i = j, 0 sinon
    AI = IA = A
  related: [matrice inverse, matrice orthogonale, produit matriciel]
- headword: déterminant
  english: determinant
  domain: mathematics
  minLevel: 5
  texts: |
    Nombre qui dit combien de fois une transformation agrandit ou rétrécit les surfaces et les volumes.
    Nombre calculé à partir d'une matrice carrée, qui indique par combien elle multiplie les aires ou les volumes et vaut zéro si elle les aplatit.
    Unique forme multilinéaire alternée des colonnes d'une matrice carrée qui vaut 1 sur l'identité. Égal au produit des valeurs propres complexes, comptées avec leur multiplicité, il s'annule exactement lorsque la matrice n'est pas inversible.
    Il se calcule en O(n³) par factorisation, de préférence en logarithme pour éviter les dépassements. Sa petitesse ne mesure pas le conditionnement. Les flux normalisants imposent souvent une jacobienne triangulaire, pour laquelle il se réduit au produit des termes diagonaux.
  formalism: |
    ordre 2 : det A = a₁₁a₂₂ − a₁₂a₂₁
    det(AB) = det(A) det(B)
  related: [matrice inverse, trace, valeur propre, matrice jacobienne]
- headword: trace
  english: trace
  domain: mathematics
  minLevel: 5
  texts: |
    Total des nombres d'un tableau carré, pris du coin en haut à gauche au coin en bas à droite.
    Nombre obtenu en additionnant les coefficients situés sur la diagonale principale d'une matrice carrée, sans tenir compte des autres.
    Forme linéaire égale à la somme des coefficients diagonaux d'une matrice carrée, et aussi à celle de ses valeurs propres. Invariante par changement de base, elle donne la variance totale quand on l'applique à une matrice de covariance.
    Elle est invariante par permutation circulaire des facteurs d'un produit, non par permutation quelconque. Quand la matrice n'est accessible que par ses produits avec des vecteurs, l'estimateur de Hutchinson l'approche sans biais en moyennant zᵀAz sur des vecteurs centrés de covariance identité.
  formalism: |
    tr(A) = ∑ᵢ Aᵢᵢ = ∑ᵢ λᵢ
    tr(AB) = tr(BA)
  related: [déterminant, valeur propre, norme de Frobenius]
- headword: valeur propre
  english: eigenvalue
  domain: mathematics
  minLevel: 5
  texts: |
    Nombre qui dit de combien une transformation étire une flèche qu'elle ne fait pas tourner.
    Facteur par lequel une matrice allonge, raccourcit ou retourne un vecteur dont elle conserve la direction.
    Scalaire λ pour lequel il existe un vecteur non nul que la matrice multiplie simplement par λ. Ces scalaires sont les racines du polynôme caractéristique et forment le spectre, qui est réel pour une matrice symétrique réelle.
    Les puissances d'une matrice tendent vers zéro si et seulement si son rayon spectral est inférieur à 1. Dans le cas symétrique, l'inégalité de Weyl borne le déplacement du spectre par la norme de la perturbation ; une matrice non normale peut être bien plus sensible.
  formalism: |
    Av = λv, v ≠ 0
    det(A − λI) = 0
  related: [vecteur propre, diagonalisation, théorème spectral]
- headword: vecteur propre
  english: eigenvector
  domain: mathematics
  minLevel: 5
  texts: |
    Flèche qu'une transformation peut allonger ou raccourcir, mais qui reste sur la même ligne.
    Direction privilégiée d'une matrice, que celle-ci ne dévie pas et le long de laquelle elle agit comme une simple multiplication par un nombre.
    Vecteur non nul dont l'image par un endomorphisme lui est colinéaire. Ceux d'une matrice de covariance donnent les axes principaux des données ; associés à des valeurs propres distinctes, ils sont toujours linéairement indépendants.
    Même normé, il n'est défini qu'au signe près dans le cas réel, et seul le sous-espace propre est déterminé si la valeur est multiple. Pour une matrice symétrique, le théorème de Davis-Kahan borne sa rotation par le rapport de la perturbation à l'écart spectral.
  formalism: |
    v ∈ Ker(A − λI), v ≠ 0
  related: [valeur propre, diagonalisation, méthode de la puissance itérée, analyse en composantes principales]
- headword: diagonalisation
  english: eigendecomposition
  domain: mathematics
  aliases: [décomposition en éléments propres, décomposition spectrale]
  minLevel: 5
  texts: |
    Changement de point de vue qui ramène une transformation compliquée à de simples étirements.
    Réécriture d'une matrice carrée dans un repère où elle se contente de multiplier chaque coordonnée par un nombre, ce qui facilite le calcul de ses puissances.
    Factorisation d'une matrice carrée sous la forme PDP⁻¹, où les colonnes de P sont des vecteurs propres et où D porte les valeurs propres. Elle existe si et seulement si ces vecteurs peuvent former une base.
    Il faut et il suffit que le polynôme minimal soit scindé à racines simples ; sinon, on recourt aux formes de Jordan ou de Schur. Une matrice de passage mal conditionnée la rend numériquement fragile, ce qui n'arrive pas avec la base orthonormée du cas symétrique.
  formalism: |
    A = P D P⁻¹, D = diag(λ₁, …, λₙ)
    Aᵏ = P Dᵏ P⁻¹
  related: [théorème spectral, décomposition en valeurs singulières, valeur propre, vecteur propre]
- headword: décomposition en valeurs singulières
  english: singular value decomposition
  domain: mathematics
  acronym: SVD
  minLevel: 5
  texts: |
    Découpage de n'importe quel tableau de nombres en motifs simples, rangés du plus important au moins important.
    Écriture d'une matrice quelconque en trois étapes : une rotation ou symétrie, un étirement le long des axes, puis une seconde rotation ou symétrie.
    Factorisation de toute matrice réelle, même rectangulaire, en UΣVᵀ, avec U et V orthogonales et Σ diagonale à termes positifs décroissants. Ces termes sont les racines carrées des valeurs propres de AᵀA.
    Sa troncature donne la meilleure approximation de rang fixé pour toute norme unitairement invariante. La version réduite coûte O(mn min(m, n)) et se calcule sans former AᵀA, qui élèverait le conditionnement au carré ; les algorithmes randomisés n'extraient que les composantes dominantes.
  formalism: |
    A = U Σ Vᵀ = ∑ᵢ σᵢ uᵢ vᵢᵀ
    σ₁ ≥ σ₂ ≥ … ≥ 0
  references: |
    Golub et Kahan | Calculating the Singular Values and Pseudo-Inverse of a Matrix | 1965
  related: [diagonalisation, approximation de rang faible, analyse en composantes principales, pseudo-inverse]
- headword: orthogonalité
  english: orthogonality
  domain: mathematics
  minLevel: 4
  texts: |
    Fait, pour deux directions, de former un angle droit, comme les bords d'une feuille.
    Généralisation de la perpendicularité à des vecteurs ayant un nombre quelconque de coordonnées : avancer selon l'un ne fait pas progresser selon l'autre.
    Relation entre deux vecteurs dont le produit scalaire est nul. Ils vérifient alors le théorème de Pythagore, et toute famille de vecteurs non nuls ainsi liés deux à deux est libre.
    Elle dépend du produit scalaire choisi : pour des variables aléatoires centrées, elle équivaut à la décorrélation. ℝᵈ ne contient que d directions exactement perpendiculaires, mais un nombre exponentiel en d de directions qui le sont à une tolérance fixée près.
  formalism: |
    u ⊥ v ⇔ ⟨u, v⟩ = 0
  related: [produit scalaire, projection orthogonale, matrice orthogonale, indépendance linéaire]
- headword: projection orthogonale
  english: orthogonal projection
  domain: mathematics
  minLevel: 4
  texts: |
    Ombre d'un point sur le sol quand la lumière tombe exactement à la verticale.
    Opération qui remplace un point par le point le plus proche sur une droite ou un plan, atteint en suivant la perpendiculaire.
    Application linéaire qui associe à un vecteur l'élément d'un sous-espace le plus proche en distance euclidienne. Le résidu est perpendiculaire à ce sous-espace, propriété qui fonde la méthode des moindres carrés.
    Sa matrice en base orthonormée est symétrique et idempotente, de trace égale à la dimension du sous-espace. Elle s'étend à tout convexe fermé non vide d'un espace de Hilbert, en restant 1-lipschitzienne mais non linéaire ; l'espérance conditionnelle en est un exemple dans L².
  formalism: |
    P = A (AᵀA)⁻¹ Aᵀ, P² = P = Pᵀ
    colonnes de A : base du sous-espace
  related: [orthogonalité, moindres carrés, gradient projeté]
- headword: hyperplan
  english: hyperplane
  domain: mathematics
  minLevel: 5
  texts: |
    Frontière toute plate qui coupe un espace en deux, comme un trait droit sur une feuille.
    Équivalent, dans un espace de dimension quelconque, d'une droite dans le plan ou d'un plan dans l'espace : il sépare deux côtés.
    Sous-espace affine de dimension n − 1 dans un espace de dimension n, défini par une seule équation du premier degré. Il délimite deux demi-espaces et sert de frontière de décision à un classifieur linéaire.
    En dimension finie, deux convexes non vides disjoints peuvent toujours être séparés au sens large par l'un d'eux, et strictement si l'un est compact et l'autre fermé. Ses coefficients ne sont définis qu'à un facteur près, liberté que les SVM fixent en normalisant la marge fonctionnelle.
  formalism: |
    H = {x : wᵀx + b = 0}, w ≠ 0
    d(x, H) = |wᵀx + b| / ‖w‖₂
  related: [frontière de décision, classifieur linéaire, séparabilité linéaire, marge]
- headword: matrice de covariance
  english: covariance matrix
  domain: mathematics
  aliases: [matrice de variance-covariance]
  minLevel: 5
  texts: |
    Tableau qui indique, pour chaque paire de mesures, si elles ont tendance à monter ensemble.
    Tableau carré qui résume la dispersion de plusieurs grandeurs : leurs variances sur la diagonale et, ailleurs, la façon dont elles varient deux à deux.
    Espérance du produit d'un vecteur aléatoire centré par son transposé. Symétrique et semi-définie positive, elle donne la variance de toute combinaison linéaire des composantes, et ses vecteurs propres sont les axes principaux.
    Sa version empirique sur n observations a un rang d'au plus n − 1 ; quand la dimension est comparable à n, son spectre est trop étalé, d'où le rétrécissement de Ledoit-Wolf. Pour un vecteur gaussien, les zéros de son inverse traduisent des indépendances conditionnelles.
  formalism: |
    Σ = E[(X − μ)(X − μ)ᵀ]
    Var(aᵀX) = aᵀΣa
  related: [covariance, matrice de Gram, analyse en composantes principales, loi normale multivariée]
- headword: matrice creuse
  english: sparse matrix
  domain: mathematics
  minLevel: 5
  texts: |
    Grand tableau presque entièrement rempli de zéros, dont on ne note que les autres cases.
    Tableau de nombres dont la plupart des cases sont nulles, ce qui permet d'économiser mémoire et calculs en ne gardant que les valeurs utiles.
    Matrice comptant assez de zéros pour qu'il soit avantageux de ne stocker que les coefficients non nuls et leurs indices. Les formats usuels les rangent par coordonnées (COO), par lignes (CSR) ou par colonnes (CSC).
    Une factorisation crée du remplissage, que l'on limite en renumérotant les inconnues, et l'inverse est généralement dense. Les accès indirects rendent le calcul tributaire de la bande passante mémoire : sur processeur graphique, le gain exige une proportion de zéros très forte ou une structure régulière.
  formalism: |
    coût de Ax : O(nnz + n)
    nnz : coefficients non nuls ; n : lignes
  related: [matrice, parcimonie, matrice d'adjacence]
- headword: matrice définie positive
  english: positive definite matrix
  domain: mathematics
  minLevel: 5
  texts: |
    Tableau de nombres qui décrit un bol remontant dans toutes les directions à partir de son fond.
    Tableau carré et symétrique qui joue, en plusieurs dimensions, le rôle d'un nombre strictement supérieur à zéro.
    Matrice symétrique A telle que xᵀAx soit strictement supérieur à zéro pour tout vecteur x non nul. Toutes ses valeurs propres le sont alors aussi ; si l'inégalité est large, elle est dite semi-définie.
    Le critère de Sylvester la caractérise par des mineurs principaux dominants strictement positifs ; en pratique, on tente une factorisation de Cholesky. Ces matrices forment un cône convexe ouvert parmi les matrices symétriques, sur lequel le logarithme du déterminant est strictement concave.
  formalism: |
    A = Aᵀ et ∀ x ≠ 0, xᵀAx > 0
  references: |
    Horn et Johnson | Matrix Analysis | 1985
  related: [décomposition de Cholesky, matrice hessienne, matrice de Gram, matrice de covariance]
- headword: matrice orthogonale
  english: orthogonal matrix
  domain: mathematics
  minLevel: 5
  texts: |
    Tableau de nombres qui fait tourner une figure ou la reflète dans un miroir, sans la déformer.
    Tableau carré représentant une transformation qui conserve toutes les longueurs et tous les angles, comme une rotation ou une réflexion.
    Matrice carrée réelle dont les colonnes forment une base orthonormée, de sorte que son inverse est sa transposée. Elle préserve le produit scalaire et son déterminant vaut 1 ou −1.
    Ses valeurs singulières valent toutes 1 : elle n'amplifie pas les erreurs d'arrondi et conserve la norme des gradients, d'où son emploi pour initialiser les réseaux. Ces matrices forment un groupe compact à deux composantes connexes, engendré par les réflexions.
  formalism: |
    QᵀQ = QQᵀ = I
    ‖Qx‖₂ = ‖x‖₂
  related: [orthogonalité, décomposition QR, transposée, matrice identité]
- headword: matrice jacobienne
  english: Jacobian matrix
  domain: mathematics
  aliases: [jacobienne]
  minLevel: 5
  texts: |
    Tableau qui montre comment chaque sortie d'une machine réagit quand on bouge un peu chacune de ses entrées.
    Tableau des pentes d'une fonction à plusieurs entrées et plusieurs sorties, avec une ligne par sortie et une colonne par entrée.
    Matrice des dérivées partielles premières d'une fonction vectorielle, qui représente sa meilleure approximation linéaire en un point. Quand elle est carrée, son déterminant mesure la dilatation locale des volumes.
    La différentiation automatique évite de la former : le mode direct calcule Jv et le mode inverse vᵀJ, chacun pour un petit multiple du coût de la fonction. Pour une application C¹, son inversibilité en un point assure l'existence d'une réciproque locale.
  formalism: |
    Jᵢⱼ = ∂fᵢ / ∂xⱼ
    f(x + h) ≈ f(x) + J h
  related: [gradient, matrice hessienne, dérivée partielle, règle de dérivation en chaîne]
- headword: matrice hessienne
  english: Hessian matrix
  domain: mathematics
  aliases: [hessienne]
  minLevel: 5
  texts: |
    Tableau qui décrit comment un terrain se courbe autour d'un point : en bol, en dôme ou en selle.
    Tableau qui indique comment les pentes d'une fonction de plusieurs variables changent elles-mêmes, et aide à distinguer un creux d'un sommet ou d'un col.
    Matrice carrée des dérivées partielles secondes d'une fonction à valeurs réelles, symétrique si celle-ci est de classe C². En un point critique non dégénéré, le signe de ses valeurs propres distingue minimum, maximum et point selle.
    Son stockage est quadratique en la dimension, mais son produit par un vecteur ne coûte que quelques évaluations du gradient. Sur une quadratique strictement convexe, la descente de gradient converge pour un pas inférieur à 2/λmax, à une vitesse fixée par son conditionnement.
  formalism: |
    Hᵢⱼ = ∂²f / (∂xᵢ ∂xⱼ)
  references: |
    Pearlmutter | Fast Exact Multiplication by the Hessian | 1994
  related: [matrice jacobienne, gradient, méthode de Newton, matrice définie positive]
- headword: matrice de Gram
  english: Gram matrix
  domain: mathematics
  minLevel: 6
  texts: |
    Tableau qui note, pour chaque paire de flèches d'un lot, à quel point elles vont dans le même sens.
    Tableau carré qui rassemble les produits scalaires de plusieurs vecteurs pris deux à deux, et résume ainsi leurs longueurs et leurs angles.
    Matrice symétrique semi-définie positive dont le coefficient (i, j) est le produit scalaire des vecteurs i et j d'une famille. Dans les méthodes à noyau, elle contient les valeurs du noyau sur toutes les paires d'exemples.
    Elle détermine la famille à une isométrie linéaire près, et son déterminant est le carré du volume du parallélotope engendré. XXᵀ et XᵀX ayant les mêmes valeurs propres non nulles, on peut travailler sur la plus petite ; sa taille n² limite les méthodes à noyau.
  formalism: |
    Gᵢⱼ = ⟨xᵢ, xⱼ⟩, soit G = XXᵀ
    X : un vecteur par ligne
  related: [produit scalaire, fonction noyau, matrice de covariance, matrice définie positive]
- headword: matrice stochastique
  english: stochastic matrix
  domain: mathematics
  aliases: [matrice de transition, matrice de Markov]
  minLevel: 5
  texts: |
    Tableau qui donne les chances de passer de chaque case d'un jeu à chacune des autres.
    Tableau carré de probabilités dont chaque ligne a pour total 1, et qui décrit les passages possibles d'un état à un autre.
    Matrice carrée à coefficients positifs ou nuls dont chaque ligne est de somme 1. Elle définit les transitions d'une chaîne de Markov finie, et sa puissance k donne les transitions en k étapes.
    Son rayon spectral vaut 1, valeur propre associée à gauche aux lois stationnaires ; le module de la deuxième valeur propre règle la vitesse asymptotique de mélange. Si les colonnes sont aussi de somme 1, c'est une combinaison convexe de permutations, d'après le théorème de Birkhoff-von Neumann.
  formalism: |
    Pᵢⱼ ≥ 0 et ∑ⱼ Pᵢⱼ = 1
  related: [chaîne de Markov, loi stationnaire, théorème de Perron-Frobenius]
- headword: pseudo-inverse
  english: pseudoinverse
  domain: mathematics
  aliases: [inverse de Moore-Penrose]
  minLevel: 6
  texts: |
    Tableau de nombres qui défait au mieux une transformation, même quand un retour exact en arrière est impossible.
    Matrice qui fournit la meilleure solution approchée d'un système d'équations, même lorsque celui-ci n'a aucune solution exacte ou en a une infinité.
    Généralisation de l'inversion aux matrices rectangulaires ou singulières, qui donne la solution des moindres carrés de norme minimale. On l'obtient par décomposition en valeurs singulières, en inversant seulement celles qui sont non nulles.
    Les quatre conditions de Penrose la déterminent de façon unique. Discontinue là où le rang change, elle se calcule avec un seuil sur les valeurs singulières. Elle est la limite de l'opérateur de la régression ridge lorsque la pénalité tend vers zéro.
  formalism: |
    A = UΣVᵀ ⇒ A⁺ = VΣ⁺Uᵀ
    colonnes indépendantes : A⁺ = (AᵀA)⁻¹Aᵀ
  references: |
    Penrose | A Generalized Inverse for Matrices | 1955
  related: [matrice inverse, moindres carrés, décomposition en valeurs singulières]
- headword: décomposition de Cholesky
  english: Cholesky decomposition
  domain: mathematics
  aliases: [factorisation de Cholesky]
  minLevel: 6
  texts: |
    Sorte de racine carrée d'un tableau : un triangle de nombres qui, multiplié par son reflet, le redonne.
    Écriture de certaines matrices symétriques comme le produit d'une matrice triangulaire par sa transposée, afin de résoudre rapidement des systèmes d'équations.
    Factorisation d'une matrice symétrique définie positive en LLᵀ, unique si L est triangulaire inférieure à diagonale strictement positive. Elle sert à résoudre des systèmes, à calculer un déterminant et à simuler des vecteurs gaussiens corrélés.
    Stable sans pivotage, elle demande environ n³/3 opérations, moitié moins qu'une factorisation LU. Les arrondis peuvent la faire échouer sur une matrice presque singulière ; les logiciels de processus gaussiens ajoutent pour cette raison un petit terme à la diagonale.
  formalism: |
    A = L Lᵀ
    ln det A = 2 ∑ᵢ ln Lᵢᵢ
  references: |
    Golub et Van Loan | Matrix Computations | 1983
  related: [décomposition LU, matrice définie positive, décomposition QR]
- headword: décomposition QR
  english: QR decomposition
  domain: mathematics
  aliases: [factorisation QR]
  minLevel: 6
  texts: |
    Calcul qui redresse des flèches une à une pour les mettre à angle droit, en notant comment revenir en arrière.
    Écriture d'une matrice comme le produit de deux autres : l'une aux colonnes perpendiculaires et de longueur 1, l'autre en forme de triangle.
    Factorisation d'une matrice en un facteur à colonnes orthonormées et un facteur triangulaire supérieur. Elle traduit le procédé de Gram-Schmidt et résout les problèmes de moindres carrés sans former les équations normales.
    Les réflexions de Householder la calculent de façon stable en environ 2mn² − 2n³/3 opérations, alors que le procédé de Gram-Schmidt classique perd l'orthogonalité en précision finie. Les rotations de Givens conviennent aux mises à jour, et le pivotage des colonnes aide à estimer le rang.
  formalism: |
    A = QR, QᵀQ = I, R triangulaire supérieure
    moindres carrés : Rx = Qᵀb
  references: |
    Trefethen et Bau | Numerical Linear Algebra | 1997
  related: [décomposition LU, décomposition de Cholesky, matrice orthogonale, moindres carrés]
- headword: décomposition LU
  english: LU decomposition
  domain: mathematics
  aliases: [factorisation LU]
  minLevel: 5
  texts: |
    Découpage d'un tableau carré en deux triangles de nombres, un bas et un haut, pour simplifier les calculs.
    Écriture d'une matrice carrée comme le produit de deux matrices triangulaires, qui permet de résoudre un système en trouvant les inconnues l'une après l'autre.
    Forme matricielle de l'élimination de Gauss, avec un facteur triangulaire inférieur à diagonale unité et un facteur triangulaire supérieur. Toute matrice inversible en admet une, après une éventuelle permutation des lignes.
    Elle coûte environ 2n³/3 opérations, puis O(n²) par second membre. Sans permutation, une matrice inversible doit avoir tous ses mineurs principaux dominants non nuls. Le pivot partiel la stabilise en pratique, bien que le facteur de croissance puisse atteindre 2ⁿ⁻¹.
  formalism: |
    PA = LU, P : permutation
    Ax = b : résoudre Ly = Pb, puis Ux = y
  references: |
    Golub et Van Loan | Matrix Computations | 1983
  related: [décomposition de Cholesky, décomposition QR, matrice inverse]
- headword: approximation de rang faible
  english: low-rank approximation
  domain: mathematics
  minLevel: 6
  texts: |
    Résumé d'un énorme tableau par deux tableaux étroits qui permettent de le reconstruire à peu près.
    Remplacement d'une grande matrice par le produit de deux matrices bien plus petites, qui en garde les tendances principales et réduit le stockage.
    Recherche de la matrice la plus proche d'une matrice donnée parmi celles dont l'image est de dimension au plus k. En norme spectrale ou de Frobenius, on l'obtient en gardant les k plus grandes valeurs singulières.
    Le stockage passe de mn à k(m + n) nombres, et l'erreur dépend de la décroissance du spectre. Bien que non convexe, le problème a une solution exacte par le théorème d'Eckart-Young ; avec des poids quelconques ou des coefficients manquants, il devient NP-difficile.
  formalism: |
    Aₖ = ∑ᵢ σᵢ uᵢ vᵢᵀ, i = 1, …, k
    ‖A − Aₖ‖₂ = σₖ₊₁
  references: |
    Eckart et Young | The Approximation of One Matrix by Another of Lower Rank | 1936
  related: [décomposition en valeurs singulières, rang d'une matrice, factorisation de matrices, décomposition tensorielle]
- headword: décomposition tensorielle
  english: tensor decomposition
  domain: mathematics
  minLevel: 7
  texts: |
    Découpage d'un gros cube de nombres en petits morceaux qui suffisent à le reconstruire.
    Écriture d'un tableau à trois axes ou plus, par exemple clients, produits et dates, comme un assemblage de quelques facteurs simples.
    Extension de la factorisation de matrices aux tableaux d'ordre supérieur à deux. La forme CP est une somme de termes de rang un ; celle de Tucker multiplie un petit cœur par une matrice sur chaque axe.
    Sous la condition de Kruskal, la forme CP est unique à l'échelle et à l'ordre près, ce qui identifie certains modèles latents. Calculer le rang est cependant NP-difficile, et une meilleure approximation de rang donné peut ne pas exister.
  formalism: |
    CP : Tᵢⱼₖ ≈ ∑ᵣ Aᵢᵣ Bⱼᵣ Cₖᵣ
  references: |
    Kolda et Bader | Tensor Decompositions and Applications | 2009
  related: [tenseur, approximation de rang faible, décomposition en valeurs singulières]
- headword: produit de Hadamard
  english: Hadamard product
  domain: mathematics
  aliases: [produit terme à terme, produit de Schur]
  minLevel: 5
  texts: |
    Multiplication case par case de deux tableaux de même taille, qui en donne un troisième.
    Opération qui multiplie chaque nombre d'une matrice par celui qui occupe la même position dans une autre, sans faire aucune addition.
    Multiplication coefficient par coefficient de deux matrices de mêmes dimensions. Commutative, contrairement au produit matriciel, elle sert à appliquer un masque, comme dans le dropout, ou une porte, comme dans un réseau récurrent.
    D'après le théorème de Schur, il préserve le caractère semi-défini positif, si bien qu'un produit de noyaux est un noyau. Le rang du résultat est majoré par le produit des rangs. Limité par la bande passante mémoire, son calcul gagne à être fusionné avec les opérations voisines.
  formalism: |
    (A ⊙ B)ᵢⱼ = Aᵢⱼ Bᵢⱼ
  related: [produit matriciel, produit de Kronecker, produit scalaire]
- headword: produit de Kronecker
  english: Kronecker product
  domain: mathematics
  minLevel: 6
  texts: |
    Calcul qui remplace chaque case d'un tableau par une copie entière d'un autre, multipliée par cette case.
    Opération qui construit une grande matrice en blocs, en multipliant chaque nombre d'une première matrice par la totalité d'une seconde.
    Opération qui associe à des matrices m × n et p × q la matrice mp × nq formée des blocs aᵢⱼB. Bilinéaire et associative, mais non commutative, elle représente le produit tensoriel de deux applications linéaires.
    Pour des facteurs carrés, les valeurs propres sont les produits deux à deux des leurs, et l'inverse se calcule facteur par facteur. K-FAC exploite cette structure pour approcher la matrice de Fisher d'une couche, et les processus gaussiens pour traiter des données sur grille.
  formalism: |
    (A ⊗ B)(C ⊗ D) = AC ⊗ BD
    vec(AXB) = (Bᵀ ⊗ A) vec(X)
    vec : empilement des colonnes
  references: |
    Van Loan | The Ubiquitous Kronecker Product | 2000
  related: [produit de Hadamard, produit matriciel, tenseur]
- headword: convention de sommation d'Einstein
  english: Einstein summation
  domain: mathematics
  aliases: [einsum, notation d'Einstein]
  minLevel: 6
  texts: |
    Écriture abrégée où une petite lettre répétée veut dire « additionne tous les cas ».
    Règle d'écriture qui allège les formules sur les tableaux de nombres : un indice présent deux fois signifie qu'on additionne sur toutes ses valeurs.
    Notation où tout indice répété dans un terme est implicitement contracté. La fonction einsum s'en inspire pour exprimer produits matriciels, traces et transpositions par une seule chaîne d'indices.
    Le calcul tensoriel apparie un indice covariant et un indice contravariant ; en mode explicite, einsum somme simplement les indices absents de la sortie. Dès trois opérandes, l'ordre des contractions peut changer le coût de plusieurs ordres de grandeur, et trouver le meilleur est NP-difficile en général.
  formalism: |
    Cᵢⱼ = Aᵢₖ Bₖⱼ signifie Cᵢⱼ = ∑ₖ Aᵢₖ Bₖⱼ
  references: |
    Einstein | Die Grundlage der allgemeinen Relativitätstheorie | 1916
  related: [tenseur, produit matriciel, trace]
- headword: norme de Frobenius
  english: Frobenius norm
  domain: mathematics
  aliases: [norme de Hilbert-Schmidt]
  minLevel: 6
  texts: |
    Grandeur d'un tableau de nombres, mesurée comme si toutes ses cases formaient une seule longue flèche.
    Mesure de la taille d'une matrice, obtenue en additionnant les carrés de tous ses coefficients puis en prenant la racine carrée du total.
    Longueur euclidienne d'une matrice considérée comme le vecteur de ses coefficients. Elle dérive du produit scalaire tr(AᵀB) et sert d'erreur de reconstruction dans les factorisations ou de pénalité sur des poids.
    Sous-multiplicative et invariante par transformation orthogonale, elle est la norme L2 des valeurs singulières et se situe entre la norme spectrale et √r fois celle-ci, r étant le rang. Dès l'ordre deux, elle n'est subordonnée à aucune norme vectorielle, puisqu'elle vaut √n sur l'identité.
  formalism: |
    ‖A‖² = ∑ᵢⱼ Aᵢⱼ² = tr(AᵀA) = ∑ᵢ σᵢ²
    σᵢ : valeurs singulières
  related: [norme spectrale, norme nucléaire, norme, trace]
- headword: norme spectrale
  english: spectral norm
  domain: mathematics
  minLevel: 6
  texts: |
    Plus fort étirement qu'un tableau de nombres peut faire subir à une flèche.
    Facteur maximal par lequel une matrice peut multiplier la longueur d'un vecteur, quand on essaie toutes les directions possibles.
    Plus grande valeur singulière d'une matrice, égale à sa norme d'opérateur pour la longueur euclidienne. C'est la constante de Lipschitz de l'application linéaire associée, que l'on estime par puissance itérée.
    Elle majore le rayon spectral, avec égalité notamment pour les matrices normales. Avec des activations 1-lipschitziennes, le produit de ses valeurs sur les couches majore, souvent grossièrement, la constante de Lipschitz d'un réseau ; la normalisation spectrale s'en sert pour stabiliser les discriminateurs.
  formalism: |
    ‖A‖₂ = max {‖Ax‖₂ : ‖x‖₂ = 1} = σ₁
  related: [norme de Frobenius, norme nucléaire, fonction lipschitzienne, valeur propre]
- headword: norme nucléaire
  english: nuclear norm
  domain: mathematics
  aliases: [norme trace]
  minLevel: 7
  texts: |
    Total des forces des motifs simples qui composent un tableau, que l'on réduit pour le simplifier.
    Mesure d'une matrice qui additionne ses facteurs d'étirement principaux ; la rendre petite favorise les tableaux explicables par un petit nombre de tendances.
    Somme des valeurs singulières d'une matrice. Elle sert de substitut convexe au rang, comme la norme L1 au nombre de coefficients non nuls, notamment pour compléter une matrice partiellement observée.
    Duale de la norme spectrale, elle est l'enveloppe convexe du rang sur la boule unité de celle-ci. Son opérateur proximal applique un seuillage doux aux valeurs singulières ; pénaliser les carrés des normes de Frobenius de deux facteurs assez larges revient à la pénaliser.
  formalism: |
    ‖A‖* = ∑ᵢ σᵢ = tr(√(AᵀA))
  references: |
    Recht et al. | Guaranteed Minimum-Rank Solutions of Linear Matrix Equations via Nuclear Norm Minimization | 2010
  related: [norme spectrale, norme de Frobenius, rang d'une matrice, complétion de matrice]
- headword: conditionnement d'une matrice
  english: condition number
  domain: mathematics
  aliases: [nombre de conditionnement]
  minLevel: 6
  texts: |
    Nombre qui dit si une toute petite erreur au départ d'un calcul peut devenir énorme à l'arrivée.
    Indicateur de la sensibilité d'un système d'équations : plus il est grand, plus une légère imprécision sur les données peut fausser la solution.
    Produit de la norme d'une matrice par celle de son inverse, égal en norme euclidienne au rapport des valeurs singulières extrêmes. Il majore l'amplification des erreurs relatives dans la résolution d'un système linéaire.
    Son inverse est la distance relative à la matrice singulière la plus proche, et une résolution stable peut perdre environ log₁₀ κ chiffres. Sur une quadratique, la descente de gradient demande un nombre d'itérations en κ et le gradient conjugué en √κ, d'où le préconditionnement.
  formalism: |
    κ(A) = ‖A‖₂ ‖A⁻¹‖₂ = σ₁ / σₙ
    ‖δx‖ / ‖x‖ ≤ κ(A) ‖δb‖ / ‖b‖, où Ax = b
  references: |
    Turing | Rounding-Off Errors in Matrix Processes | 1948
  related: [matrice inverse, norme spectrale, multicolinéarité, gradient conjugué]
- headword: méthode de la puissance itérée
  english: power iteration
  domain: mathematics
  aliases: [méthode de la puissance]
  minLevel: 6
  texts: |
    Calcul qui applique encore et encore la même transformation à une flèche, jusqu'à révéler la direction la plus étirée.
    Algorithme qui multiplie de nombreuses fois un vecteur par la même matrice, en le ramenant à la longueur 1, pour trouver la direction dominante.
    Algorithme qui approche le vecteur propre associé à la valeur propre de plus grand module par multiplications et normalisations successives. N'utilisant que des produits matrice-vecteur, il convient aux grandes matrices creuses, comme celle de PageRank.
    La convergence demande une valeur propre strictement dominante en module et un vecteur initial ayant une composante dans sa direction. L'erreur décroît alors comme |λ₂/λ₁|ᵏ dans le cas diagonalisable ; un faible écart spectral fait préférer Lanczos ou l'itération inverse avec décalage.
  formalism: |
    vₖ₊₁ = A vₖ / ‖A vₖ‖₂
    λ₁ ≈ vₖᵀ A vₖ
  references: |
    Golub et Van Loan | Matrix Computations | 1983
  related: [vecteur propre, valeur propre, PageRank, norme spectrale]
- headword: théorème spectral
  english: spectral theorem
  domain: mathematics
  minLevel: 5
  texts: |
    Garantie qu'un tableau identique à son reflet en diagonale ne fait qu'étirer l'espace selon des axes à angle droit.
    Résultat selon lequel toute matrice symétrique réelle agit comme de simples multiplications le long d'axes perpendiculaires bien choisis.
    Théorème affirmant que toute matrice symétrique réelle a des valeurs propres réelles et se diagonalise dans une base orthonormée. Il justifie l'existence des axes principaux d'une matrice de covariance.
    Sur ℂ, les matrices unitairement diagonalisables sont exactement les matrices normales. L'énoncé s'étend aux opérateurs autoadjoints compacts, ce qui fonde le théorème de Mercer ; sans compacité, une mesure spectrale remplace la somme. Le principe de Courant-Fischer en donne une lecture variationnelle.
  formalism: |
    A = Aᵀ ⇒ A = Q Λ Qᵀ
    QᵀQ = I ; Λ diagonale réelle
  references: |
    Horn et Johnson | Matrix Analysis | 1985
  related: [diagonalisation, valeur propre, matrice orthogonale, théorème de Mercer]
- headword: théorème de Perron-Frobenius
  english: Perron-Frobenius theorem
  domain: mathematics
  minLevel: 6
  texts: |
    Garantie qu'un tableau carré de nombres tous plus grands que zéro possède une direction qui l'emporte sur les autres.
    Résultat selon lequel, en appliquant sans cesse une matrice à coefficients strictement positifs à des quantités positives, on tend toujours vers les mêmes proportions.
    Théorème affirmant que le rayon spectral d'une matrice irréductible à coefficients positifs ou nuls est une valeur propre simple, dotée d'un vecteur propre strictement positif. Il fonde l'unicité de la loi stationnaire d'une chaîne finie irréductible.
    L'irréductibilité n'exclut pas d'autres valeurs propres de même module : une matrice de période h en a exactement h, régulièrement espacées sur le cercle spectral. La domination stricte demande la primitivité, que PageRank obtient en ajoutant une téléportation uniforme.
  formalism: |
    A ≥ 0 irréductible ⇒ ∃ v > 0, Av = ρ(A) v
    ρ : rayon spectral ; inégalités terme à terme
  references: |
    Perron | Zur Theorie der Matrices | 1907
  related: [matrice stochastique, loi stationnaire, PageRank, méthode de la puissance itérée]
- headword: matrice aléatoire
  english: random matrix
  domain: mathematics
  minLevel: 7
  texts: |
    Tableau dont les cases sont remplies avec des nombres tirés au hasard.
    Tableau de nombres tirés au sort, dont les propriétés d'ensemble deviennent souvent très prévisibles lorsque sa taille grandit.
    Matrice dont les coefficients suivent une loi de probabilité, et dont on étudie surtout le spectre en grande dimension. Elle modélise une covariance empirique ou les poids d'un réseau à l'initialisation.
    Après normalisation, le spectre d'une matrice de Wigner tend vers la loi du demi-cercle, et celui d'une covariance empirique de bruit vers la loi de Marchenko-Pastur. Un signal de rang un ne fait émerger une valeur propre isolée qu'au-delà d'un seuil, la transition de Baik-Ben Arous-Péché.
  formalism: |
    bords de Marchenko-Pastur : σ² (1 ± √c)²
    c = d/n ; d : dimension ; n : observations
  references: |
    Anderson et al. | An Introduction to Random Matrices | 2010
  related: [matrice de covariance, projection aléatoire, matrice stochastique, concentration de la mesure]
- headword: transformation affine
  english: affine transformation
  domain: mathematics
  aliases: [application affine]
  minLevel: 5
  texts: |
    Façon de déplacer, tourner, étirer ou pencher un dessin en gardant parallèles les lignes qui l'étaient.
    Opération qui multiplie des coordonnées par des coefficients puis ajoute un décalage fixe, comme la formule ax + b étendue à plusieurs dimensions.
    Composée d'une application linéaire et d'une translation. Elle conserve l'alignement et les barycentres, mais pas nécessairement les longueurs ni les angles ; une couche dense en calcule une avant son activation.
    En coordonnées homogènes, elle devient linéaire avec une dimension de plus. Les images de n + 1 points affinement indépendants de ℝⁿ la déterminent. Elle préserve la convexité et le caractère gaussien, mais ne représente pas la perspective, qui demande une homographie.
  formalism: |
    f(x) = Ax + b
  related: [application linéaire, couche dense, matrice orthogonale]
- headword: distance de Manhattan
  english: Manhattan distance
  domain: mathematics
  aliases: [distance L1, taxi-distance]
  minLevel: 4
  category: distance
  texts: |
    Longueur du trajet d'un taxi dans une ville quadrillée, où l'on ne peut pas couper en diagonale.
    Écart entre deux points mesuré en ne se déplaçant que parallèlement aux axes, donc en additionnant les déplacements horizontaux et verticaux.
    Somme des valeurs absolues des différences de coordonnées, associée à la norme L1. Elle accorde moins de poids à un grand écart isolé que la distance euclidienne.
    Non invariante par rotation, elle a pour boule unité un hyperoctaèdre, et le point qui minimise sa somme à un nuage est la médiane par coordonnée. Sur une grille à quatre voisins et à coût unitaire, elle fournit à A* une heuristique admissible et cohérente.
  formalism: |
    d(x, y) = ∑ᵢ |xᵢ − yᵢ|
  related: [distance de Minkowski, distance euclidienne, distance de Tchebychev, distance de Hamming]
- headword: distance de Minkowski
  english: Minkowski distance
  domain: mathematics
  aliases: [distance Lp]
  minLevel: 5
  category: distance
  texts: |
    Façon réglable de mesurer l'éloignement, qui donne au choix le trajet par les rues ou à vol d'oiseau.
    Formule générale de l'écart entre deux points, dont un exposant règle l'importance accordée aux plus grandes différences de coordonnées.
    Racine p-ième de la somme des écarts absolus de coordonnées élevés à la puissance p. Elle redonne la distance de Manhattan pour p = 1, l'euclidienne pour p = 2 et celle de Tchebychev à l'infini.
    L'inégalité triangulaire exige p ≥ 1 ; en dessous, la boule unité n'est plus convexe. Pour deux points fixés, sa valeur décroît au sens large avec p. Seul le cas p = 2 dérive d'un produit scalaire et reste invariant par toute rotation.
  formalism: |
    d(x, y) = (∑ᵢ |xᵢ − yᵢ|ᵖ)^(1/p), p ≥ 1
  related: [distance euclidienne, distance de Manhattan, distance de Tchebychev, norme]
- headword: distance de Tchebychev
  english: Chebyshev distance
  domain: mathematics
  aliases: [distance de l'échiquier]
  minLevel: 5
  category: distance
  texts: |
    Nombre de coups qu'il faut au roi des échecs pour aller d'une case à une autre.
    Écart entre deux points qui ne retient que la plus grande de leurs différences de coordonnées et ignore toutes les autres.
    Maximum des valeurs absolues des différences de coordonnées, associé à la norme L∞. Limite de la distance de Minkowski quand l'exposant tend vers l'infini, elle a pour boules des hypercubes parallèles aux axes.
    En dimension d, elle minore la distance euclidienne, qui ne la dépasse pas de plus d'un facteur √d. Sa norme étant duale de L1, la perturbation bornée qui maximise une perte linéarisée suit le signe du gradient, principe de l'attaque FGSM.
  formalism: |
    d(x, y) = maxᵢ |xᵢ − yᵢ|
  related: [distance de Minkowski, distance de Manhattan, distance euclidienne]
- headword: distance de Mahalanobis
  english: Mahalanobis distance
  domain: mathematics
  minLevel: 6
  category: distance
  texts: |
    Mesure de l'éloignement d'un point à un groupe, qui tient compte de la forme allongée de ce groupe.
    Écart qui tient compte de la dispersion des données et des liens entre leurs variables : une différence pèse moins dans une direction où elles varient beaucoup.
    Métrique définie par l'inverse d'une matrice de covariance, équivalente à la distance euclidienne après blanchiment des données. Ses surfaces de niveau autour de la moyenne sont les ellipsoïdes d'égale densité d'une loi gaussienne.
    Elle est invariante par transformation affine inversible des données. Pour un vecteur gaussien de paramètres connus, son carré à la moyenne suit un khi-deux à d degrés de liberté. Les anomalies gonflent la covariance empirique et peuvent ainsi se masquer, d'où les estimateurs robustes.
  formalism: |
    d(x, y) = √((x − y)ᵀ Σ⁻¹ (x − y))
    Σ : matrice de covariance
  references: |
    Mahalanobis | On the Generalised Distance in Statistics | 1936
  related: [distance euclidienne, matrice de covariance, blanchiment des données, apprentissage de métrique]
- headword: distance de Hamming
  english: Hamming distance
  domain: mathematics
  minLevel: 4
  category: distance
  texts: |
    Nombre de lettres qui changent entre deux mots de même longueur : une seule entre « lapin » et « sapin ».
    Nombre de positions où deux suites de symboles de même longueur diffèrent, utilisé par exemple pour compter les erreurs d'une transmission.
    Nombre minimal de substitutions qui transforment une séquence en une autre de même longueur. Contrairement à la distance de Levenshtein, elle n'autorise ni insertion ni suppression ; sur des bits, elle coïncide avec celle de Manhattan.
    Un code de distance minimale d peut détecter d − 1 erreurs ou en corriger ⌊(d − 1)/2⌋. Sur des mots binaires, un ou exclusif suivi d'un comptage de bits suffit à la calculer, ce qui accélère la recherche parmi des plongements binarisés.
  formalism: |
    d(x, y) = card {i : xᵢ ≠ yᵢ}
  references: |
    Hamming | Error Detecting and Error Correcting Codes | 1950
  related: [distance de Manhattan, distance de Levenshtein, hachage sensible à la localité]
- headword: distance de Wasserstein
  english: Wasserstein distance
  domain: mathematics
  aliases: [distance du cantonnier, earth mover's distance]
  minLevel: 6
  category: distance
  texts: |
    Effort minimal à fournir pour donner à un tas de sable la forme et la place d'un autre.
    Écart entre deux répartitions, égal au plus petit travail nécessaire pour passer de l'une à l'autre, en comptant la quantité déplacée et le chemin parcouru.
    Métrique entre lois de probabilité définie par le coût minimal d'un plan de transport de l'une vers l'autre. Elle tient compte de la géométrie de l'espace et reste informative quand les supports sont disjoints.
    À l'ordre p, elle métrise la convergence en loi jointe à celle des moments d'ordre p. À l'ordre 1, la dualité de Kantorovitch-Rubinstein l'exprime par des fonctions 1-lipschitziennes. Explicite en dimension un grâce aux quantiles, elle s'estime à la vitesse n^(−1/d) en grande dimension.
  formalism: |
    Wₚ(P, Q) = (inf E[d(X, Y)ᵖ])^(1/p)
    inf sur les couplages tels que X ∼ P, Y ∼ Q
  references: |
    Peyré et Cuturi | Computational Optimal Transport | 2019
  related: [transport optimal, algorithme de Sinkhorn, distance en variation totale, écart moyen maximal]
- headword: distance de Hausdorff
  english: Hausdorff distance
  domain: mathematics
  minLevel: 6
  category: distance
  texts: |
    Écart entre deux formes, mesuré à l'endroit où l'une s'éloigne le plus de l'autre.
    Plus long chemin qu'il faut parcourir, en partant du point le plus mal placé d'une des deux figures, pour rejoindre l'autre au plus court.
    Plus grande des distances d'un point de l'un de deux ensembles à son plus proche voisin dans l'autre. Elle compare des formes sans apparier leurs points, par exemple des contours en segmentation médicale.
    C'est une métrique sur les compacts non vides, alors que sa version orientée n'est pas symétrique. Un seul point parasite peut en fixer la valeur, d'où la variante au 95e centile. Le calcul direct entre deux ensembles finis coûte O(nm) évaluations de distance.
  formalism: |
    H(A, B) = max(h(A, B), h(B, A))
    h(A, B) = sup {d(a, B) : a ∈ A}
  references: |
    Huttenlocher et al. | Comparing Images Using the Hausdorff Distance | 1993
  related: [distance euclidienne, distance de Wasserstein, coefficient de Dice]
- headword: distance en variation totale
  english: total variation distance
  domain: mathematics
  minLevel: 6
  category: distance
  texts: |
    Plus grand désaccord possible entre deux dés sur les chances de gagner un même pari.
    Écart entre deux lois de probabilité, égal à la plus grande différence entre les chances qu'elles accordent à un même événement.
    Borne supérieure, sur tous les événements, de l'écart entre les probabilités que deux lois leur attribuent. Comprise entre 0 et 1, elle vaut la moitié de la distance L1 entre leurs densités.
    Elle est la plus petite probabilité de désaccord parmi tous les couplages, et le meilleur test entre deux hypothèses équiprobables se trompe avec probabilité (1 − δ)/2. L'inégalité de Pinsker la majore par √(KL/2) ; elle sature dès que les supports sont disjoints.
  formalism: |
    δ(P, Q) = sup |P(A) − Q(A)|, A événement
    cas discret : δ = ½ ∑ₓ |p(x) − q(x)|
  related: [f-divergence, divergence de Kullback-Leibler, distance de Wasserstein, écart moyen maximal]
- headword: divergence de Jensen-Shannon
  english: Jensen-Shannon divergence
  domain: mathematics
  acronym: JSD
  minLevel: 6
  category: distance
  texts: |
    Mesure de la différence entre deux sacs de billes, obtenue en comparant chacun au mélange des deux.
    Écart entre deux répartitions de probabilités, calculé en confrontant chacune à leur moyenne, ce qui donne le même résultat dans les deux sens.
    Moyenne des divergences de Kullback-Leibler de deux lois par rapport à leur mélange à parts égales. Symétrique et toujours finie, elle est comprise entre 0 et ln 2, soit un bit.
    Sa racine carrée est une métrique. Elle égale l'information mutuelle entre un tirage du mélange et l'indicateur de sa source. Le critère original des réseaux antagonistes génératifs s'y ramène à discriminateur optimal ; constante sur des supports disjoints, elle n'y fournit aucun gradient utile.
  formalism: |
    JS(P, Q) = ½ KL(P ‖ M) + ½ KL(Q ‖ M)
    M = (P + Q) / 2
  references: |
    Lin | Divergence Measures Based on the Shannon Entropy | 1991
  related: [divergence de Kullback-Leibler, f-divergence, distance en variation totale, réseau antagoniste génératif]
- headword: divergence de Bregman
  english: Bregman divergence
  domain: mathematics
  minLevel: 7
  category: distance
  texts: |
    Écart mesuré entre un bol et une règle qui le touche, un peu plus loin que leur point de contact.
    Mesure d'écart entre deux points, égale à la hauteur qui sépare, au premier, une courbe convexe de sa tangente tracée au second.
    Différence entre une fonction strictement convexe et son développement au premier ordre en un autre point. Le carré de la norme engendre le carré de la distance euclidienne, et l'opposé de l'entropie la divergence de Kullback-Leibler.
    Convexe en son premier argument, elle n'est en général ni symétrique ni soumise à l'inégalité triangulaire. La moyenne minimise toujours son espérance par rapport au second argument, ce qui généralise les k-moyennes ; chaque famille exponentielle régulière en définit une.
  formalism: |
    D(x, y) = φ(x) − φ(y) − ⟨∇φ(y), x − y⟩
    φ : fonction strictement convexe dérivable
  references: |
    Banerjee et al. | Clustering with Bregman Divergences | 2005
  related: [f-divergence, divergence de Kullback-Leibler, descente miroir, fonction convexe]
- headword: f-divergence
  english: f-divergence
  domain: mathematics
  aliases: [divergence de Csiszár]
  minLevel: 7
  category: distance
  texts: |
    Famille de mesures qui comparent deux dés en regardant combien de fois chaque face sort plus souvent avec l'un.
    Famille d'écarts entre deux lois de probabilité, tous construits en appliquant une fonction au rapport de leurs probabilités, puis en faisant la moyenne.
    Espérance, sous une loi Q, d'une fonction convexe nulle en 1 appliquée au rapport des densités de P et de Q. Selon cette fonction, on retrouve Kullback-Leibler, le khi-deux, la variation totale ou le carré de Hellinger.
    Conjointement convexe, elle vérifie l'inégalité de traitement des données : appliquer un même noyau de Markov aux deux lois ne peut l'augmenter. La conjuguée de Fenchel en donne une borne inférieure variationnelle estimable sur des échantillons, principe des f-GAN.
  formalism: |
    D(P ‖ Q) = ∫ q(x) f(p(x) / q(x)) dx
    f convexe, f(1) = 0
  references: |
    Ali et Silvey | A General Class of Coefficients of Divergence of One Distribution from Another | 1966
  related: [divergence de Kullback-Leibler, divergence de Jensen-Shannon, distance en variation totale, divergence de Bregman]
- headword: écart moyen maximal
  english: maximum mean discrepancy
  domain: mathematics
  acronym: MMD
  minLevel: 7
  category: distance
  texts: |
    Mesure qui vérifie si les objets de deux lots se ressemblent autant d'un lot à l'autre que dans chacun.
    Mesure de la différence entre deux échantillons, qui compare les ressemblances à l'intérieur de chacun aux ressemblances entre les deux.
    Distance entre les plongements moyens de deux lois dans un espace de Hilbert à noyau reproduisant. Elle s'estime par de simples évaluations du noyau, sans densité, et sert de statistique de test à deux échantillons.
    Elle sépare toutes les lois lorsque le noyau est caractéristique, comme le noyau gaussien. Son carré admet un estimateur sans biais en O(n²), dont on calibre le seuil par permutation. La puissance du test dépend de la largeur du noyau et peut chuter en grande dimension.
  formalism: |
    MMD² = E[k(X,X′)] + E[k(Y,Y′)] − 2 E[k(X,Y)]
    X, X′ ∼ P ; Y, Y′ ∼ Q, tous indépendants
  references: |
    Gretton et al. | A Kernel Two-Sample Test | 2012
  related: [distance de Wasserstein, espace de Hilbert à noyau reproduisant, distance en variation totale, adaptation de domaine]
- headword: transport optimal
  english: optimal transport
  domain: mathematics
  aliases: [problème de Monge-Kantorovitch]
  minLevel: 6
  texts: |
    Recherche de la façon la moins fatigante de déplacer des tas de sable pour remplir des trous.
    Théorie qui cherche comment acheminer une répartition de matière vers une autre au moindre coût, en décidant quelle quantité va de chaque départ à chaque arrivée.
    Problème consistant à trouver, parmi les lois jointes de marginales imposées, celle qui minimise un coût moyen de déplacement. La formulation de Monge exige une application ; celle de Kantorovitch autorise à diviser la masse.
    Le cas discret est un programme linéaire, de coût à peu près cubique en le nombre de points. Pour le coût quadratique, des moments d'ordre deux finis et une source à densité, le théorème de Brenier donne une solution unique, gradient d'une fonction convexe.
  formalism: |
    min ∑ᵢⱼ Cᵢⱼ Pᵢⱼ avec Pᵢⱼ ≥ 0
    ∑ⱼ Pᵢⱼ = aᵢ et ∑ᵢ Pᵢⱼ = bⱼ
    C : coûts ; a, b : masses de départ, d'arrivée
  references: |
    Monge | Mémoire sur la théorie des déblais et des remblais | 1781
    Peyré et Cuturi | Computational Optimal Transport | 2019
  related: [distance de Wasserstein, algorithme de Sinkhorn, algorithme hongrois, programmation linéaire]
- headword: algorithme de Sinkhorn
  english: Sinkhorn algorithm
  domain: mathematics
  aliases: [algorithme de Sinkhorn-Knopp]
  minLevel: 7
  texts: |
    Calcul qui corrige tour à tour les lignes et les colonnes d'un tableau jusqu'à obtenir les totaux voulus.
    Méthode qui remet alternativement à l'échelle les lignes et les colonnes d'un tableau positif, pour trouver rapidement un plan de transport presque optimal.
    Procédure de normalisations alternées qui résout le transport optimal régularisé par l'entropie. Chaque itération se réduit à deux produits matrice-vecteur, ce qui la rend parallélisable et différentiable.
    Sa convergence est linéaire pour la métrique projective de Hilbert, avec O(n²) opérations par itération. Une régularisation faible la ralentit et impose de calculer en logarithmes ; une régularisation forte étale le plan et biaise le coût, ce que corrige en partie la divergence de Sinkhorn.
  formalism: |
    Kᵢⱼ = exp(−Cᵢⱼ / ε)
    u ← a / (Kv), v ← b / (Kᵀu), terme à terme
    P = diag(u) K diag(v)
    C : coûts ; a, b : marginales
  references: |
    Cuturi | Sinkhorn Distances: Lightspeed Computation of Optimal Transport | 2013
  related: [transport optimal, distance de Wasserstein, matrice stochastique]
