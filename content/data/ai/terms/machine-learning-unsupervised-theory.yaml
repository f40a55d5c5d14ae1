- headword: centroïde
  english: centroid
  domain: machine-learning
  aliases: [centre de gravité, isobarycentre]
  minLevel: 5
  texts: |
    Point situé au beau milieu d'un groupe, là où celui-ci tiendrait en équilibre.
    Point dont chaque coordonnée est la moyenne de celles des membres d'un groupe, et qui sert à représenter ce groupe.
    Moyenne vectorielle des points d'un groupe, unique minimiseur de la somme des carrés de leurs distances euclidiennes. Contrairement à un médoïde, il n'est généralement pas l'une des observations.
    Il reste le représentant optimal pour toute divergence de Bregman, mais pas pour la distance non élevée au carré, qui conduit à la médiane géométrique. Il se met à jour en O(d) par point, suit les valeurs aberrantes et peut tomber hors d'un groupe non convexe.
  formalism: |
    μ = (1/|C|) ∑ x, x ∈ C
  related: [k-moyennes, k-médoïdes, moyenne, inertie intraclasse]
- headword: classification ascendante hiérarchique
  english: agglomerative hierarchical clustering
  domain: machine-learning
  acronym: CAH
  aliases: [regroupement hiérarchique]
  minLevel: 5
  category: clustering
  texts: |
    Méthode qui réunit les deux paquets les plus proches, encore et encore, jusqu'à n'en avoir plus qu'un.
    Méthode qui part d'un groupe par élément et fusionne à chaque étape les deux groupes les plus ressemblants, ce qui produit des familles emboîtées.
    Famille d'algorithmes qui construisent des partitions emboîtées par fusions successives, selon un critère de lien au choix : minimal, maximal, moyen ou de Ward. Couper le dendrogramme obtenu fixe le nombre de groupes.
    Les fusions sont irrévocables. Le lien simple crée des chaînes, le lien complet des groupes compacts mais sensibles aux points extrêmes. La formule de Lance-Williams met à jour les dissimilarités ; pour les liens réductibles, la chaîne des plus proches voisins ramène le temps de O(n³) à O(n²).
  formalism: |
    lien simple : D(A, B) = min d(a, b)
    lien complet : D(A, B) = max d(a, b)
    a ∈ A, b ∈ B
  references: |
    Johnson | Hierarchical Clustering Schemes | 1967
  related: [méthode de Ward, dendrogramme, partitionnement de données]
- headword: dendrogramme
  english: dendrogram
  domain: machine-learning
  minLevel: 5
  texts: |
    Dessin à branches qui montre quelles choses se ressemblent : plus elles sont proches, plus leurs branches se rejoignent tôt.
    Schéma en arbre qui montre dans quel ordre des éléments ont été regroupés, la hauteur de chaque jonction indiquant l'écart entre les groupes réunis.
    Représentation arborescente d'une hiérarchie de partitions, dont les feuilles sont les observations et dont chaque nœud est placé à la dissimilarité de sa fusion. Une coupe horizontale définit une partition.
    Si les hauteurs sont monotones, il équivaut à une ultramétrique, dont la corrélation cophénétique mesure la fidélité aux distances initiales. Un arbre binaire admet 2ⁿ⁻¹ ordres de feuilles : leur voisinage sur le dessin ne prouve aucune ressemblance. Le lien par centroïdes peut produire des inversions.
  related: [classification ascendante hiérarchique, méthode de Ward, arbre]
- headword: méthode de Ward
  english: Ward's method
  domain: machine-learning
  aliases: [critère de Ward]
  minLevel: 6
  category: clustering
  texts: |
    Règle qui choisit de réunir les deux paquets dont le mélange ajoute le moins d'éparpillement.
    Règle de regroupement qui fusionne à chaque étape les deux groupes dont la réunion augmente le moins la dispersion autour des centres.
    Critère d'agrégation hiérarchique qui retient la fusion minimisant l'accroissement de l'inertie intraclasse. Ce coût dépend de la distance entre les deux centroïdes et des effectifs des groupes.
    Elle optimise gloutonnement l'objectif des k-moyennes, qui peuvent ensuite consolider sa partition. Elle suppose une géométrie euclidienne et favorise des groupes sphériques d'effectifs voisins. Les logiciels attendent tantôt les distances, tantôt leurs carrés, ce qui change l'arbre en cas de confusion.
  formalism: |
    Δ = (n₁n₂ / (n₁ + n₂)) ‖μ₁ − μ₂‖²
    nᵢ, μᵢ : effectif et centroïde du groupe i
  references: |
    Ward | Hierarchical Grouping to Optimize an Objective Function | 1963
  related: [classification ascendante hiérarchique, inertie intraclasse, k-moyennes]
- headword: DBSCAN
  english: DBSCAN
  domain: machine-learning
  aliases: [Density-Based Spatial Clustering of Applications with Noise]
  minLevel: 5
  category: clustering
  texts: |
    Méthode qui forme des groupes de proche en proche là où les points sont serrés, et laisse les isolés dehors.
    Algorithme qui regroupe les points ayant assez de voisins dans un rayon fixé, et considère comme du bruit ceux qui restent à l'écart.
    Algorithme de partitionnement qui relie les points centraux, dont le voisinage de rayon ε contient un nombre minimal de points, et leur rattache les points de bordure. Il trouve des groupes de forme quelconque sans en fixer le nombre.
    Il estime les composantes connexes d'un seul ensemble de niveau de la densité, et échoue donc quand les groupes ont des densités très différentes. Seule l'affectation des points de bordure dépend de l'ordre de parcours. Son coût atteint O(n²) au pire, malgré les index spatiaux.
  formalism: |
    x central ⇔ card {y : d(x, y) ≤ ε} ≥ minPts
  references: |
    Ester et al. | A Density-Based Algorithm for Discovering Clusters in Large Spatial Databases with Noise | 1996
  related: [HDBSCAN, OPTICS, partitionnement de données, mean shift]
- headword: HDBSCAN
  english: HDBSCAN
  domain: machine-learning
  minLevel: 6
  category: clustering
  texts: |
    Méthode qui cherche des amas de points en étant de plus en plus exigeante, et garde ceux qui résistent longtemps.
    Algorithme qui examine les zones peuplées des données à tous les niveaux de densité, puis conserve automatiquement les groupes les plus stables.
    Algorithme de partitionnement qui construit la hiérarchie des groupes denses pour tous les rayons, la condense selon une taille minimale et en extrait les groupes de stabilité maximale. Il accepte des densités inégales et laisse du bruit.
    Il applique le lien simple à la distance d'accessibilité mutuelle, au moyen d'un arbre couvrant minimal, ce qui éloigne les points peu denses et limite l'effet de chaîne. La sélection par excès de masse favorise de grands groupes ; celle par feuilles donne une partition plus fine.
  formalism: |
    d′(a, b) = max(c(a), c(b), d(a, b))
    c(a) : distance de a à son k-ième voisin
  references: |
    Campello et al. | Density-Based Clustering Based on Hierarchical Density Estimates | 2013
  related: [DBSCAN, OPTICS, classification ascendante hiérarchique]
- headword: OPTICS
  english: OPTICS
  domain: machine-learning
  aliases: [Ordering Points To Identify the Clustering Structure]
  minLevel: 6
  category: clustering
  texts: |
    Méthode qui aligne les points, de voisin en voisin, et dessine un relief où chaque vallée est un groupe.
    Algorithme qui ordonne les points selon leur proximité et en tire un graphique dont les creux révèlent des groupes plus ou moins denses.
    Algorithme fondé sur la densité qui produit un ordre de parcours des points et une distance d'accessibilité pour chacun, plutôt qu'une partition. Les groupes apparaissent comme des vallées du diagramme d'accessibilité.
    Une coupe horizontale du diagramme redonne DBSCAN pour tout rayon inférieur au rayon maximal, à quelques points de bordure près. L'extraction par pentes relatives, de paramètre ξ, fournit des groupes emboîtés. Sans rayon maximal ni index efficace, le coût est quadratique.
  formalism: |
    accessibilité de p depuis o = max(c(o), d(o, p))
    c(o) : distance de o à son minPts-ième voisin
  references: |
    Ankerst et al. | OPTICS: Ordering Points To Identify the Clustering Structure | 1999
  related: [DBSCAN, HDBSCAN, facteur local d'anomalie]
- headword: k-médoïdes
  english: k-medoids
  domain: machine-learning
  minLevel: 6
  category: clustering
  texts: |
    Méthode qui forme des équipes autour de capitaines choisis parmi les vrais membres, en nombre fixé d'avance.
    Méthode qui répartit des données en un nombre fixé de groupes, représentés chacun par leur exemple le plus central plutôt que par une moyenne.
    Partitionnement qui choisit k observations comme représentants, de façon à minimiser la somme des dissimilarités de chaque point au plus proche. Il accepte toute dissimilarité et résiste mieux aux valeurs aberrantes que les k-moyennes.
    Le problème est NP-difficile. L'heuristique PAM échange un représentant et un autre point tant que le coût baisse, en O(k(n − k)²) par itération dans sa forme d'origine. CLARA l'applique à des sous-échantillons pour éviter la matrice complète des dissimilarités.
  formalism: |
    min ∑ᵢ minⱼ d(xᵢ, mⱼ)
    m₁, …, mₖ ∈ {x₁, …, xₙ}
  references: |
    Kaufman et Rousseeuw | Finding Groups in Data: An Introduction to Cluster Analysis | 1990
  related: [k-moyennes, centroïde, propagation d'affinité]
- headword: k-means++
  english: k-means++
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon de bien commencer un rangement en groupes, en tirant des points de départ éloignés les uns des autres.
    Méthode qui choisit un à un les centres de départ d'un regroupement, en donnant plus de chances aux points éloignés des centres déjà retenus.
    Initialisation des k-moyennes qui tire le premier centre uniformément, puis chaque suivant avec une probabilité proportionnelle au carré de sa distance au centre le plus proche. Les itérations de Lloyd suivent normalement.
    Dès l'initialisation, l'inertie espérée est au plus 8(ln k + 2) fois l'optimum, pour un coût en O(nkd). La pondération quadratique reste attirée par les points aberrants. Ses k passes étant séquentielles, les variantes parallèles tirent plusieurs candidats par tour avant de les regrouper.
  formalism: |
    P(xᵢ) = D(xᵢ)² / ∑ⱼ D(xⱼ)²
    D : distance au plus proche centre déjà choisi
  references: |
    Arthur et Vassilvitskii | k-means++: The Advantages of Careful Seeding | 2007
  related: [k-moyennes, centroïde, inertie intraclasse]
- headword: c-moyennes floues
  english: fuzzy c-means
  domain: machine-learning
  acronym: FCM
  minLevel: 6
  category: clustering
  texts: |
    Rangement où chaque objet peut appartenir un peu à plusieurs groupes, surtout à ceux dont il est proche.
    Méthode de regroupement qui donne à chaque point un degré d'appartenance à chaque groupe, entre 0 et 1, selon sa distance aux centres.
    Partitionnement qui minimise une inertie pondérée par des degrés d'appartenance de somme 1, élevés à un exposant m > 1. Il alterne le calcul de ces degrés et celui des centres, sans modèle probabiliste.
    Quand m tend vers 1, on retrouve les k-moyennes ; quand il croît, les appartenances deviennent uniformes. La contrainte de somme donne un poids notable même aux points très éloignés, ce que lèvent les variantes possibilistes. En grande dimension, les centres tendent à se confondre.
  formalism: |
    min ∑ᵢ ∑ₖ uᵢₖᵐ ‖xᵢ − μₖ‖²
    uᵢₖ ≥ 0, ∑ₖ uᵢₖ = 1
  references: |
    Bezdek | Pattern Recognition with Fuzzy Objective Function Algorithms | 1981
  related: [k-moyennes, modèle de mélange gaussien, partitionnement de données]
- headword: partitionnement spectral
  english: spectral clustering
  domain: machine-learning
  minLevel: 6
  category: clustering
  texts: |
    Méthode qui relie par des fils les points qui se ressemblent, puis coupe là où les fils sont rares.
    Méthode qui transforme les données en réseau de ressemblances, puis cherche à le découper en rompant peu de liens, même si les groupes sont enroulés.
    Méthode qui représente les points par les premiers vecteurs propres du laplacien d'un graphe de similarité, puis les regroupe par k-moyennes. Elle sépare des groupes connexes de forme non convexe.
    C'est une relaxation continue de la coupe normalisée, NP-difficile, exacte quand le graphe a k composantes connexes. Un grand écart après la k-ième valeur propre assure la stabilité du sous-espace. Le résultat dépend beaucoup du graphe, et la décomposition dense coûte O(n³).
  formalism: |
    (D − W) u = λ D u
    garder les k plus petites valeurs propres
    W : similarités ; D : degrés
  references: |
    von Luxburg | A Tutorial on Spectral Clustering | 2007
  related: [laplacien de graphe, détection de communautés, partitionnement de données, k-moyennes]
- headword: mean shift
  english: mean shift
  domain: machine-learning
  aliases: [décalage moyen]
  minLevel: 6
  category: clustering
  texts: |
    Méthode où chaque point marche vers la foule la plus proche ; ceux qui arrivent ensemble forment un groupe.
    Algorithme qui déplace chaque point, étape par étape, vers la moyenne de ses voisins, puis regroupe ceux qui aboutissent au même endroit.
    Algorithme de recherche des modes d'une densité estimée par noyau, qui remplace itérativement un point par la moyenne pondérée de son voisinage. Les bassins d'attraction forment les groupes, dont le nombre dépend de la largeur de bande.
    Avec un noyau gaussien, chaque déplacement vaut h² fois le gradient de la log-densité estimée, et l'itération est un algorithme EM, de convergence généralement linéaire. Une passe sur tous les points coûte O(n²) ; la méthode hérite des limites de l'estimation de densité en grande dimension.
  formalism: |
    x ← ∑ᵢ wᵢ xᵢ / ∑ᵢ wᵢ
    wᵢ = exp(−‖x − xᵢ‖² / (2h²))
  references: |
    Comaniciu et Meer | Mean Shift: A Robust Approach Toward Feature Space Analysis | 2002
  related: [estimation par noyau, DBSCAN, mode]
- headword: propagation d'affinité
  english: affinity propagation
  domain: machine-learning
  minLevel: 7
  category: clustering
  texts: |
    Méthode où les points s'envoient des messages pour élire des délégués, sans savoir d'avance combien il y en aura.
    Algorithme de regroupement où tous les exemples sont candidats pour représenter les autres, et échangent des scores jusqu'à ce que quelques représentants se dégagent.
    Algorithme qui sélectionne des exemplaires en échangeant entre les points des messages de responsabilité et de disponibilité, calculés sur une matrice de similarité. Un paramètre de préférence règle indirectement le nombre de groupes.
    C'est un algorithme max-somme sur un graphe de facteurs à cycles, pour un problème de localisation d'installations. Il accepte des similarités asymétriques, mais peut osciller, d'où l'amortissement des messages. Sur une matrice dense, la mémoire et chaque itération coûtent O(n²).
  formalism: |
    rᵢₖ ← sᵢₖ − max {aᵢⱼ + sᵢⱼ : j ≠ k}
    r : responsabilité ; a : disponibilité
    s : similarité
  references: |
    Frey et Dueck | Clustering by Passing Messages Between Data Points | 2007
  related: [k-médoïdes, propagation de croyances, partitionnement de données]
- headword: classification croisée
  english: biclustering
  domain: machine-learning
  aliases: [co-clustering]
  minLevel: 7
  category: clustering
  texts: |
    Rangement des lignes et des colonnes d'un tableau en même temps, pour faire apparaître des blocs qui se ressemblent.
    Méthode qui regroupe à la fois les lignes et les colonnes d'un tableau, par exemple des spectateurs et les films qu'ils aiment en commun.
    Recherche simultanée de groupes d'individus et de groupes de variables formant des sous-matrices homogènes. Elle révèle des ressemblances limitées à certaines colonnes, comme des gènes coexprimés dans quelques conditions seulement.
    Les variantes imposent un damier ou autorisent des blocs chevauchants, et sont pour la plupart NP-difficiles. L'approche spectrale partitionne le graphe biparti par décomposition en valeurs singulières. Dans le modèle à blocs latents, l'étape E exacte a un coût prohibitif, d'où une approximation variationnelle ou stochastique.
  references: |
    Hartigan | Direct Clustering of a Data Matrix | 1972
  related: [partitionnement de données, graphe biparti, factorisation en matrices non négatives]
- headword: inertie intraclasse
  english: within-cluster sum of squares
  domain: machine-learning
  acronym: WCSS
  minLevel: 5
  texts: |
    Nombre qui dit si les membres de chaque groupe sont bien serrés autour de leur centre.
    Total des carrés des distances entre chaque point et le centre de son groupe, d'autant plus petit que les groupes sont compacts.
    Somme des écarts quadratiques des observations au centroïde de leur groupe, que minimisent les k-moyennes. D'après le théorème de Huygens, la réduire revient à augmenter la dispersion entre groupes, leur somme étant constante.
    Son minimum décroît avec le nombre de groupes jusqu'à zéro : elle ne peut le choisir seule, d'où la méthode du coude ou la statistique gap. Elle s'exprime par les seules distances entre paires d'un même groupe, dépend des échelles et favorise les formes sphériques.
  formalism: |
    W = ∑ₖ ∑ ‖x − μₖ‖², x ∈ Cₖ
    inertie totale = intraclasse + interclasse
  related: [k-moyennes, méthode de Ward, centroïde, méthode du coude]
- headword: modèle de mélange gaussien
  english: Gaussian mixture model
  domain: machine-learning
  acronym: GMM
  minLevel: 5
  category: clustering
  texts: |
    Description d'un tas de points comme plusieurs nuages ovales qui peuvent se chevaucher.
    Modèle qui suppose que les données viennent de plusieurs groupes cachés, répartis chacun en cloche, et calcule la probabilité que chaque point vienne de chacun.
    Densité formée d'une somme pondérée de lois normales, une variable latente désignant la composante de chaque observation. Ajusté par l'algorithme EM, il fournit des affectations probabilistes et des groupes ellipsoïdaux.
    Sa vraisemblance est multimodale, invariante par permutation des composantes et non bornée quand l'une s'effondre sur un point, d'où un plancher sur les covariances. Les k-moyennes en sont la limite à variance isotrope commune tendant vers zéro. Le nombre de composantes se choisit souvent par BIC.
  formalism: |
    p(x) = ∑ₖ πₖ N(x ; μₖ, Σₖ)
    πₖ ≥ 0, ∑ₖ πₖ = 1
  references: |
    McLachlan et Peel | Finite Mixture Models | 2000
  related: [algorithme espérance-maximisation, k-moyennes, estimation de densité, c-moyennes floues]
- headword: algorithme espérance-maximisation
  english: expectation-maximization algorithm
  domain: machine-learning
  acronym: EM
  minLevel: 6
  texts: |
    Méthode qui devine les informations cachées, améliore ses réglages d'après cette supposition, puis devine de nouveau.
    Méthode qui ajuste un modèle malgré des informations cachées, en alternant l'estimation de leurs probabilités et la mise à jour des paramètres.
    Algorithme de maximum de vraisemblance pour modèles à variables latentes, qui alterne le calcul de leur loi a posteriori et l'optimisation de la log-vraisemblance complète moyenne. La vraisemblance observée ne diminue jamais.
    Chaque itération maximise un minorant tangent à la log-vraisemblance. Sous des conditions de régularité, les limites sont des points stationnaires, pas nécessairement des maxima globaux. La convergence est linéaire, d'autant plus lente que la fraction d'information manquante est grande.
  formalism: |
    E : Q(θ) = E[ln p(x, z | θ) | x, θₜ]
    M : θₜ₊₁ = argmax Q(θ)
  references: |
    Dempster et al. | Maximum Likelihood from Incomplete Data via the EM Algorithm | 1977
  related: [modèle de mélange gaussien, algorithme de Baum-Welch, variable latente, borne inférieure de l'évidence]
- headword: estimation de densité
  english: density estimation
  domain: machine-learning
  minLevel: 5
  texts: |
    Travail qui consiste à dessiner, d'après des exemples, la carte des endroits où ils sont fréquents ou rares.
    Tâche qui consiste à reconstituer, à partir d'un échantillon, la courbe indiquant quelles valeurs sont plus ou moins probables.
    Problème non supervisé consistant à approcher la loi continue qui a produit un échantillon, de façon à pouvoir l'évaluer en tout point. Il se traite par un modèle paramétrique, un histogramme, des noyaux ou un réseau.
    Sans restriction, le maximum de vraisemblance dégénère en masses de Dirac sur les observations. Pour une régularité s, le risque quadratique minimax décroît en n^(−2s/(2s + d)). Quand seul un rapport de densités importe, l'estimer directement par un classifieur est souvent plus facile.
  references: |
    Silverman | Density Estimation for Statistics and Data Analysis | 1986
  related: [estimation par noyau, modèle génératif, modèle de mélange gaussien, densité de probabilité]
- headword: estimation par noyau
  english: kernel density estimation
  domain: machine-learning
  acronym: KDE
  aliases: [méthode de Parzen-Rosenblatt, fenêtres de Parzen]
  minLevel: 6
  texts: |
    Méthode qui verse un petit tas de sable sur chaque exemple pour voir où se forment les collines.
    Méthode qui place une petite bosse sur chaque observation et les additionne, pour obtenir une version lisse de l'histogramme.
    Estimateur non paramétrique d'une densité, égal à la moyenne de fonctions d'intégrale 1 centrées sur les observations. La largeur de bande règle le lissage et compte davantage que la forme de ces fonctions.
    En dimension un, pour une densité deux fois dérivable, un biais en h² et une variance en 1/(nh) conduisent à h ∝ n^(−1/5) et à un risque en n^(−4/5). Elle est biaisée aux bords du support, et la règle de Silverman lisse trop les lois multimodales.
  formalism: |
    f̂(x) = (1/(nh)) ∑ᵢ K((x − xᵢ) / h)
  references: |
    Parzen | On Estimation of a Probability Density Function and Mode | 1962
  related: [estimation de densité, histogramme, estimateur de Nadaraya-Watson, mean shift]
- headword: carte auto-organisatrice
  english: self-organizing map
  domain: machine-learning
  acronym: SOM
  aliases: [carte de Kohonen]
  minLevel: 6
  texts: |
    Filet qui se déforme tout seul pour épouser des exemples, et range ceux qui se ressemblent dans des cases voisines.
    Réseau de neurones disposés en grille, qui apprend sans étiquettes à placer les données semblables dans des cases proches les unes des autres.
    Méthode de quantification dont les prototypes sont liés par une grille de faible dimension. Chaque exemple attire le prototype le plus proche et ses voisins sur la grille, dans un rayon qui décroît pendant l'entraînement.
    À rayon nul, elle se réduit aux k-moyennes en ligne. Pour une distribution continue, sa règle ne dérive d'aucune fonction d'énergie, et l'auto-organisation n'est démontrée pour l'essentiel qu'en dimension un. La grille peut se replier, ce que mesure l'erreur topographique.
  formalism: |
    c = argminⱼ ‖x − wⱼ‖
    wⱼ ← wⱼ + η h(c, j) (x − wⱼ)
    h : voisinage sur la grille
  references: |
    Kohonen | Self-Organized Formation of Topologically Correct Feature Maps | 1982
  related: [quantification vectorielle, k-moyennes, réduction de dimension]
- headword: quantification vectorielle
  english: vector quantization
  domain: machine-learning
  acronym: VQ
  minLevel: 6
  texts: |
    Remplacement de chaque chose par le numéro du modèle le plus ressemblant d'un catalogue, comme dans un nuancier.
    Technique de compression qui remplace chaque liste de nombres par le numéro de la plus proche dans un répertoire limité de listes types.
    Codage d'un point de ℝᵈ par l'indice de son plus proche prototype dans un dictionnaire de K éléments, soit log₂ K bits. Le dictionnaire s'apprend en minimisant la distorsion, typiquement par k-moyennes.
    À haute résolution, la distorsion quadratique décroît en K^(−2/d), avec un gain sur le codage scalaire même pour des composantes indépendantes. Les variantes produit et résiduelle évitent un dictionnaire exponentiel. Dans un réseau, l'affectation non dérivable demande un gradient approché, et des codes peuvent rester inutilisés.
  formalism: |
    q(x) = argminₖ ‖x − cₖ‖₂
  references: |
    Linde et al. | An Algorithm for Vector Quantizer Design | 1980
  related: [k-moyennes, diagramme de Voronoï, carte auto-organisatrice, théorie débit-distorsion]
- headword: t-SNE
  english: t-SNE
  domain: machine-learning
  aliases: [t-distributed stochastic neighbor embedding]
  minLevel: 6
  category: reduction
  texts: |
    Méthode de 2008 qui dessine des données compliquées sur une feuille, en îlots de points qui se ressemblent.
    Méthode de visualisation due à van der Maaten et Hinton, qui place des données sur un plan en gardant proches les voisins, sans respecter les grandes distances.
    Méthode non linéaire qui minimise la divergence de Kullback-Leibler entre des probabilités de voisinage gaussiennes dans l'espace d'origine et des probabilités issues d'une loi de Student dans le plan. La perplexité règle la taille des voisinages.
    La queue lourde compense le manque de place en basse dimension. Tailles des amas et distances entre eux ne s'interprètent pas, et la disposition globale dépend de l'initialisation. L'approximation de Barnes-Hut ramène chaque itération à O(n log n) ; aucune projection des nouveaux points n'est apprise.
  formalism: |
    min ∑ pᵢⱼ ln(pᵢⱼ / qᵢⱼ), i ≠ j
    qᵢⱼ ∝ 1 / (1 + ‖yᵢ − yⱼ‖²)
  references: |
    van der Maaten et Hinton | Visualizing Data using t-SNE | 2008
  related: [UMAP, réduction de dimension, visualisation de données, positionnement multidimensionnel]
- headword: UMAP
  english: UMAP
  domain: machine-learning
  aliases: [Uniform Manifold Approximation and Projection]
  minLevel: 6
  category: reduction
  texts: |
    Méthode de 2018 qui attache chaque exemple à ses voisins par des ressorts, puis étale le tout à plat.
    Méthode proposée par McInnes et ses collègues, qui relie chaque donnée à ses voisines, puis dessine rapidement ce réseau en deux ou trois dimensions.
    Méthode non linéaire qui construit un graphe flou des plus proches voisins, à échelle locale, puis en optimise la disposition par attraction des arêtes et répulsion de paires tirées au hasard. Elle peut placer de nouveaux points.
    L'échantillonnage négatif affaiblit la répulsion, si bien que la perte effective diffère de l'entropie croisée annoncée. Son avantage apparent sur t-SNE pour la structure globale tient largement à l'initialisation spectrale. Densités et distances entre amas ne sont pas conservées.
  formalism: |
    wᵢⱼ = exp(−max(0, dᵢⱼ − ρᵢ) / σᵢ)
    pᵢⱼ = wᵢⱼ + wⱼᵢ − wᵢⱼ wⱼᵢ
    ρᵢ : distance au plus proche voisin
  references: |
    McInnes et al. | UMAP: Uniform Manifold Approximation and Projection for Dimension Reduction | 2018
  related: [t-SNE, réduction de dimension, Isomap]
- headword: Isomap
  english: Isomap
  domain: machine-learning
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui déroule des points disposés comme un tapis roulé, en mesurant les distances le long du tapis.
    Méthode qui met à plat des données situées sur une surface courbe, en conservant la longueur des trajets effectués de voisin en voisin.
    Méthode non linéaire qui estime les distances géodésiques par les plus courts chemins d'un graphe de voisinage, puis leur applique le positionnement multidimensionnel classique. Elle vise à préserver la géométrie globale.
    Elle retrouve asymptotiquement les coordonnées d'une variété isométrique à un domaine euclidien convexe ; trous et courbure intrinsèque créent des distorsions. Une seule arête de court-circuit peut fausser de nombreuses distances. Des points de repère évitent de calculer les chemins entre toutes les paires.
  references: |
    Tenenbaum et al. | A Global Geometric Framework for Nonlinear Dimensionality Reduction | 2000
  related: [plongement localement linéaire, positionnement multidimensionnel, géodésique, réduction de dimension]
- headword: plongement localement linéaire
  english: locally linear embedding
  domain: machine-learning
  acronym: LLE
  minLevel: 7
  category: reduction
  texts: |
    Méthode qui décrit chaque point comme un mélange de ses voisins, puis redessine tout à plat avec les mêmes mélanges.
    Méthode qui exprime chaque donnée comme une moyenne pondérée de ses voisines, puis cherche une carte à peu de dimensions respectant ces mêmes poids.
    Méthode de réduction qui calcule les poids, de somme 1, reconstruisant au mieux chaque point à partir de ses voisins, puis les coordonnées réduites qui conservent ces reconstructions. La seconde étape est un problème de vecteurs propres creux.
    Les poids sont invariants par translation, rotation et homothétie, mais doivent être régularisés quand les voisins sont plus nombreux que les dimensions. On garde les vecteurs propres inférieurs de (I − W)ᵀ(I − W), hors vecteur constant. La contrainte de covariance unité déforme les distances globales.
  formalism: |
    W = argmin ∑ᵢ ‖xᵢ − ∑ⱼ Wᵢⱼ xⱼ‖², ∑ⱼ Wᵢⱼ = 1
    Y = argmin ∑ᵢ ‖yᵢ − ∑ⱼ Wᵢⱼ yⱼ‖², Cov(Y) = I
    j : voisins de i
  references: |
    Roweis et Saul | Nonlinear Dimensionality Reduction by Locally Linear Embedding | 2000
  related: [Isomap, réduction de dimension, hypothèse de la variété]
- headword: positionnement multidimensionnel
  english: multidimensional scaling
  domain: machine-learning
  acronym: MDS
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui redessine une carte des villes en ne connaissant que les distances entre elles.
    Méthode qui place des objets sur un plan à partir du seul tableau de leurs différences, pour que les distances dessinées les reflètent au mieux.
    Famille de méthodes qui cherchent des coordonnées dont les distances reproduisent une matrice de dissimilarités. La version classique est spectrale, la version métrique minimise un stress, et la version non métrique ne respecte que l'ordre.
    Sur des distances euclidiennes, le double centrage de leurs carrés donne une matrice de Gram et redonne l'analyse en composantes principales ; des valeurs propres négatives signalent le cas non euclidien. Le stress, non convexe, se minimise par majoration avec SMACOF, à une isométrie près.
  formalism: |
    stress = ∑ (δᵢⱼ − ‖yᵢ − yⱼ‖)², i < j
    δᵢⱼ : dissimilarité observée
  references: |
    Kruskal | Multidimensional Scaling by Optimizing Goodness of Fit to a Nonmetric Hypothesis | 1964
  related: [Isomap, analyse en composantes principales, réduction de dimension]
- headword: ACP à noyau
  english: kernel PCA
  domain: machine-learning
  acronym: KPCA
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui résume un nuage de points par ses grandes tendances, même courbes, d'après un tableau de ressemblances.
    Méthode qui cherche les principales directions de variation des données après les avoir implicitement transformées, ce qui révèle des structures courbes.
    Analyse en composantes principales menée dans un espace de caractéristiques implicite, par diagonalisation de la matrice de Gram centrée. Les composantes obtenues sont des fonctions non linéaires des entrées.
    Elle fournit jusqu'à n − 1 composantes, pour une mémoire en O(n²), et projette un nouveau point par n évaluations du noyau. Une projection n'a en général aucun antécédent exact : c'est le problème de la préimage. Isomap et LLE s'y ramènent avec des noyaux dépendant des données.
  formalism: |
    (HKH) α = nλ α
    H = I − (1/n) 11ᵀ : matrice de centrage
  references: |
    Schölkopf et al. | Nonlinear Component Analysis as a Kernel Eigenvalue Problem | 1998
  related: [analyse en composantes principales, astuce du noyau, réduction de dimension]
- headword: analyse en composantes indépendantes
  english: independent component analysis
  domain: machine-learning
  acronym: ICA
  aliases: [ACI]
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui démêle plusieurs voix parlant en même temps, à partir des enregistrements de plusieurs micros.
    Méthode qui retrouve des signaux d'origine à partir de plusieurs de leurs mélanges, en supposant qu'ils n'ont aucun lien entre eux.
    Méthode de séparation aveugle qui estime une transformation linéaire rendant les sorties aussi peu dépendantes que possible, et pas seulement décorrélées. Après blanchiment, elle cherche la rotation qui maximise leur non-gaussianité.
    Un mélange inversible est identifiable, à l'ordre et à l'échelle des sources près, si au plus une d'elles est gaussienne. FastICA optimise une approximation de la néguentropie, Infomax une vraisemblance. Le cas non linéaire n'est pas identifiable sans structure supplémentaire, temporelle par exemple.
  formalism: |
    x = A s, p(s) = ∏ⱼ pⱼ(sⱼ)
    ŝ = W x
  references: |
    Comon | Independent Component Analysis, A New Concept? | 1994
  related: [analyse en composantes principales, analyse factorielle, blanchiment des données]
- headword: analyse factorielle
  english: factor analysis
  domain: machine-learning
  aliases: [analyse en facteurs communs]
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui explique beaucoup de notes par quelques talents cachés, comme l'aisance avec les mots ou les nombres.
    Méthode qui explique les liens entre de nombreuses mesures par quelques causes communes non observées, chaque mesure gardant une part qui lui est propre.
    Modèle où les variables observées sont des combinaisons linéaires de quelques variables latentes, plus un bruit de variance propre à chacune. En français, le terme désigne aussi la famille des méthodes descriptives apparentées à l'ACP.
    Les saturations ne sont identifiées qu'à une rotation près, que fixe un critère comme varimax. Estimée par maximum de vraisemblance, elle est équivariante par changement d'échelle des variables, contrairement à l'ACP. Un bruit isotrope donne l'ACP probabiliste ; une variance spécifique estimée nulle ou négative est un cas de Heywood.
  formalism: |
    x = μ + Λz + ε, z ∼ N(0, I)
    Cov(x) = ΛΛᵀ + Ψ, Ψ diagonale
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [analyse en composantes principales, variable latente, analyse en composantes indépendantes]
- headword: analyse factorielle des correspondances
  english: correspondence analysis
  domain: machine-learning
  acronym: AFC
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui change un tableau de comptes en carte, montrant par exemple quels sports vont avec quelles régions.
    Méthode qui représente sur un graphique les liens entre les catégories de deux caractères, à partir du tableau croisé de leurs effectifs.
    Méthode descriptive qui projette les profils des lignes et des colonnes d'un tableau de contingence, comparés par la distance du khi-deux. Ses axes décomposent l'écart à l'indépendance de deux variables qualitatives.
    Elle s'obtient par décomposition en valeurs singulières des résidus standardisés, l'inertie totale valant χ²/n. Fusionner deux lignes de même profil ne change rien, par équivalence distributionnelle. Sur le graphique symétrique, la distance entre une ligne et une colonne ne s'interprète pas directement.
  formalism: |
    Sᵢⱼ = (pᵢⱼ − rᵢcⱼ) / √(rᵢcⱼ)
    ∑ᵢⱼ Sᵢⱼ² = χ² / n
    p : fréquences ; r, c : leurs marges
  references: |
    Greenacre | Theory and Applications of Correspondence Analysis | 1984
  related: [analyse des correspondances multiples, analyse en composantes principales, test du khi-deux]
- headword: analyse des correspondances multiples
  english: multiple correspondence analysis
  domain: machine-learning
  acronym: ACM
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui dessine la carte d'un long sondage, en rapprochant les gens qui ont coché les mêmes cases.
    Méthode qui résume les réponses à de nombreuses questions à choix par quelques axes, pour visualiser les profils de personnes et les réponses associées.
    Méthode descriptive pour des individus décrits par plus de deux variables qualitatives, fondée sur leur tableau disjonctif complet et la métrique du khi-deux. Chaque axe maximise la moyenne de ses rapports de corrélation avec les variables.
    L'inertie totale ne dépend que du nombre de modalités et de variables, si bien que les pourcentages expliqués sont pessimistes, d'où les corrections de Benzécri et de Greenacre. Les modalités rares peuvent dominer un axe. Le tableau de Burt donne les mêmes axes, aux valeurs propres élevées au carré.
  formalism: |
    inertie totale = J/Q − 1
    J : modalités ; Q : variables
  references: |
    Greenacre | Theory and Applications of Correspondence Analysis | 1984
  related: [analyse factorielle des correspondances, analyse en composantes principales, encodage one-hot]
- headword: analyse canonique des corrélations
  english: canonical correlation analysis
  domain: machine-learning
  acronym: CCA
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui trouve ce que deux séries de mesures sur les mêmes personnes racontent en commun.
    Méthode qui résume deux groupes de variables, comme des habitudes alimentaires et des bilans de santé, par deux scores aussi liés que possible.
    Recherche de couples de combinaisons linéaires, une par bloc de variables, dont le coefficient de Pearson est maximal. Chaque nouveau couple est décorrélé des précédents, et les deux blocs jouent des rôles symétriques.
    Elle se résout par décomposition en valeurs singulières de la covariance croisée des blocs blanchis, et ses coefficients sont les cosinus des angles principaux entre sous-espaces. Quand le total des variables dépasse l'effectif, elle trouve des corrélations parfaites fallacieuses et doit être régularisée.
  formalism: |
    max aᵀΣ₁₂b / √(aᵀΣ₁₁a × bᵀΣ₂₂b)
  references: |
    Hotelling | Relations Between Two Sets of Variates | 1936
  related: [régression PLS, analyse en composantes principales, corrélation]
- headword: factorisation en matrices non négatives
  english: non-negative matrix factorization
  domain: machine-learning
  acronym: NMF
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui décrit des images comme des assemblages de morceaux que l'on ajoute, sans jamais rien soustraire.
    Méthode qui décompose un tableau de valeurs positives en quelques éléments de base, eux aussi positifs, comme un morceau de musique en notes.
    Approximation d'une matrice par le produit de deux facteurs de faible rang dont tous les coefficients sont positifs ou nuls. L'absence de soustraction favorise une représentation par parties, comme des thèmes ou des spectres.
    Le problème est NP-difficile, bien que convexe en chaque facteur, et sa solution n'est en général pas unique ; l'hypothèse de séparabilité le rend polynomial. Les mises à jour multiplicatives n'augmentent jamais le coût, mais figent les zéros. La divergence de Kullback-Leibler généralisée correspond à un modèle de Poisson.
  formalism: |
    min ‖X − WH‖² sous W ≥ 0, H ≥ 0
    norme de Frobenius
  references: |
    Lee et Seung | Learning the Parts of Objects by Non-negative Matrix Factorization | 1999
  related: [factorisation de matrices, apprentissage de dictionnaire, approximation de rang faible]
- headword: projection aléatoire
  english: random projection
  domain: machine-learning
  minLevel: 6
  category: reduction
  texts: |
    Méthode qui simplifie un nuage de points en regardant son ombre sous un angle choisi au hasard.
    Méthode qui remplace de très nombreuses variables par quelques mélanges tirés au sort, ce qui conserve à peu près les distances entre exemples.
    Réduction linéaire qui multiplie les données par une matrice tirée indépendamment d'elles, sans entraînement. Le lemme de Johnson-Lindenstrauss garantit la quasi-conservation des distances avec un nombre de coordonnées logarithmique en l'effectif.
    Des coefficients de Rademacher, creux ou structurés par une transformée de Hadamard donnent des garanties comparables à moindre coût. Indépendante des données, elle convient aux flux, mais n'exploite pas leur spectre ; la dépendance en 1/ε² impose souvent des centaines ou des milliers de dimensions.
  formalism: |
    z = R x / √k
    R : matrice k × d, Rᵢⱼ ∼ N(0, 1)
  references: |
    Achlioptas | Database-friendly Random Projections: Johnson-Lindenstrauss with Binary Coins | 2003
  related: [lemme de Johnson-Lindenstrauss, réduction de dimension, hachage de caractéristiques]
- headword: apprentissage de dictionnaire
  english: dictionary learning
  domain: machine-learning
  minLevel: 7
  texts: |
    Recherche d'une grande boîte de pièces permettant de reconstruire chaque image avec seulement quelques-unes d'entre elles.
    Méthode qui découvre une collection de motifs élémentaires, telle que chaque donnée s'obtienne en combinant un très petit nombre d'entre eux.
    Estimation conjointe d'une famille d'atomes, souvent plus nombreux que la dimension, et de codes parcimonieux qui reconstruisent les données. Elle alterne le codage des exemples et la mise à jour des atomes.
    L'objectif pénalisé en norme L1 est convexe en chaque bloc, pas conjointement ; borner les atomes empêche de contourner la pénalité par un changement d'échelle. Ils ne sont identifiables qu'au signe et à l'ordre près. Sur des images naturelles, ils ressemblent à des filtres de Gabor.
  formalism: |
    min ∑ᵢ (½ ‖xᵢ − Dαᵢ‖₂² + λ ‖αᵢ‖₁)
    colonnes de D de norme au plus 1
  references: |
    Olshausen et Field | Emergence of Simple-Cell Receptive Field Properties by Learning a Sparse Code for Natural Images | 1996
  related: [parcimonie, factorisation en matrices non négatives, factorisation de matrices, lasso]
- headword: hypothèse de la variété
  english: manifold hypothesis
  domain: machine-learning
  minLevel: 6
  texts: |
    Idée que les vraies photos n'occupent qu'une fine feuille froissée dans l'immensité de toutes les images possibles.
    Supposition selon laquelle des données décrites par énormément de nombres se trouvent en réalité près d'une sorte de surface courbe ayant peu de dimensions.
    Postulat selon lequel les données naturelles se concentrent au voisinage d'un sous-ensemble lisse de dimension bien plus faible que celle de l'espace ambiant. Il motive la réduction non linéaire et les espaces latents.
    Quand elle est vérifiée, les vitesses d'estimation dépendent de la dimension intrinsèque, de la courbure et du volume. Un support exactement singulier rend la densité ambiante indéfinie et fait diverger le score à faible bruit. Les données réelles évoquent plutôt une réunion de morceaux de dimensions différentes.
  references: |
    Fefferman et al. | Testing the Manifold Hypothesis | 2016
  related: [variété, dimension intrinsèque, réduction de dimension]
- headword: dimension intrinsèque
  english: intrinsic dimension
  domain: machine-learning
  minLevel: 6
  texts: |
    Nombre de réglages vraiment nécessaires pour décrire des exemples : un seul pour les photos d'un objet qui pivote.
    Plus petit nombre de variables qui suffirait à décrire des données, souvent bien inférieur au nombre de mesures enregistrées.
    Nombre de degrés de liberté locaux d'un jeu de données, c'est-à-dire de coordonnées de la variété qui le porte. On l'estime d'après la croissance du nombre de voisins avec le rayon.
    Elle dépend de l'échelle : le bruit domine aux petits rayons, la courbure aux grands. Les estimateurs par plus proches voisins sous-estiment les valeurs élevées, faute d'un effectif exponentiel, tandis que l'ACP globale surestime celle d'une variété courbe.
  formalism: |
    N(r) ∝ rᵐ pour r petit
    N(r) : voisins dans un rayon r ; m : dimension
  references: |
    Levina et Bickel | Maximum Likelihood Estimation of Intrinsic Dimension | 2004
  related: [hypothèse de la variété, dimension, fléau de la dimension]
- headword: apprentissage de métrique
  english: metric learning
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon d'enseigner à une machine ce que « se ressembler » veut dire, en lui montrant des paires pareilles ou différentes.
    Méthode qui ajuste la façon de calculer les distances, pour rapprocher les exemples jugés semblables et éloigner les autres.
    Estimation d'une distance à partir de contraintes sur des paires ou des triplets d'exemples. Elle prend la forme d'une distance de Mahalanobis ou d'un plongement neuronal, et s'applique à des classes absentes de l'entraînement.
    Le cas linéaire peut se formuler de façon convexe sur le cône semi-défini positif, et ne donne qu'une pseudo-distance si le rang chute. Dans le cas profond, la plupart des triplets deviennent triviaux : le choix des négatifs difficiles est décisif, mais amplifie les erreurs d'étiquetage.
  formalism: |
    d(x, x′) = ‖f(x) − f(x′)‖₂
    perte = max(0, d(a, p) − d(a, n) + m)
    a : ancre ; p, n : positif, négatif ; m : marge
  references: |
    Weinberger et Saul | Distance Metric Learning for Large Margin Nearest Neighbor Classification | 2009
  related: [distance de Mahalanobis, plongement, k plus proches voisins]
- headword: théorie de l'apprentissage statistique
  english: statistical learning theory
  domain: machine-learning
  minLevel: 6
  texts: |
    Partie des mathématiques qui explique quand réussir ses exercices permet à une machine d'en réussir de nouveaux.
    Domaine mathématique qui étudie à quelles conditions un modèle ajusté sur un nombre limité d'exemples reste fiable sur des cas nouveaux.
    Étude probabiliste de la généralisation, qui borne le risque d'un prédicteur d'après son erreur empirique, la taille de l'échantillon et la complexité de sa classe. Elle suppose en général des exemples i.i.d. de loi inconnue.
    En classification binaire, son théorème fondamental rend équivalentes apprenabilité, convergence uniforme et dimension de Vapnik-Chervonenkis finie. Ces bornes de pire cas sont souvent triviales pour les réseaux surparamétrés, d'où les analyses dépendant de l'algorithme : stabilité, marges, compression et approche PAC-bayésienne.
  references: |
    Vapnik | The Nature of Statistical Learning Theory | 1995
  related: [apprentissage PAC, dimension de Vapnik-Chervonenkis, minimisation du risque empirique, généralisation]
- headword: minimisation du risque empirique
  english: empirical risk minimization
  domain: machine-learning
  acronym: ERM
  minLevel: 6
  texts: |
    Principe qui choisit tout simplement la règle faisant le moins de fautes sur les exemples connus.
    Principe qui retient le modèle dont l'erreur moyenne sur les données d'entraînement est la plus faible, faute de connaître son erreur sur tous les cas.
    Principe d'induction qui choisit, dans une classe fixée, l'hypothèse de plus faible perte moyenne sur l'échantillon. Cette moyenne remplace l'espérance de la perte sous la loi inconnue des données.
    Son excès de risque dans la classe est au plus le double de l'écart uniforme entre risques empirique et réel. La valeur atteinte est optimiste en espérance. Quand de nombreuses hypothèses interpolent les données, le principe ne les départage pas : la généralisation dépend alors de l'algorithme.
  formalism: |
    ĥ = argmin (1/n) ∑ᵢ ℓ(h(xᵢ), yᵢ), h ∈ H
  references: |
    Vapnik | The Nature of Statistical Learning Theory | 1995
  related: [minimisation du risque structurel, fonction de perte, entraînement, espace d'hypothèses]
- headword: minimisation du risque structurel
  english: structural risk minimization
  domain: machine-learning
  acronym: SRM
  minLevel: 7
  texts: |
    Principe qui compare des familles de règles toujours plus compliquées, en ajoutant à leurs fautes un handicap croissant.
    Principe qui range les modèles en familles de complexité croissante, puis retient celui dont l'erreur, augmentée d'une marge de prudence, est la plus faible.
    Principe de sélection qui considère une suite emboîtée de classes d'hypothèses et minimise une borne de généralisation, somme de l'erreur empirique et d'un terme de capacité. Il équilibre erreurs d'approximation et d'estimation.
    La hiérarchie doit être fixée avant de voir les données, la probabilité d'échec étant répartie entre les classes. Il rend apprenable, de façon non uniforme, toute réunion dénombrable de classes de dimension VC finie. Ses pénalités, très pessimistes, cèdent en pratique la place à la validation croisée.
  formalism: |
    H₁ ⊂ H₂ ⊂ …
    min R̂(h) + pén(k, n), sur k et h ∈ Hₖ
    R̂ : risque empirique
  references: |
    Vapnik | The Nature of Statistical Learning Theory | 1995
  related: [minimisation du risque empirique, régularisation, dimension de Vapnik-Chervonenkis, longueur de description minimale]
- headword: espace d'hypothèses
  english: hypothesis space
  domain: machine-learning
  aliases: [classe d'hypothèses]
  minLevel: 5
  texts: |
    Catalogue de toutes les règles parmi lesquelles une machine a le droit de choisir, avant tout exemple.
    Ensemble de tous les modèles qu'une méthode est capable de produire, par exemple toutes les droites, et dans lequel l'entraînement fait son choix.
    Ensemble des fonctions candidates qu'un algorithme d'apprentissage peut renvoyer, fixé avant l'observation des données. L'élargir réduit l'erreur d'approximation, mais tend à augmenter l'erreur d'estimation.
    Le cadre est dit réalisable s'il contient un prédicteur de risque nul, agnostique sans cette hypothèse. Sa complexité se mesure par ln |H|, une dimension combinatoire ou des nombres de recouvrement. Autoriser une sortie hors de la classe de référence peut rendre polynomial un apprentissage NP-difficile.
  formalism: |
    H = {x ↦ f(x ; θ) : θ ∈ Θ}
  references: |
    Mitchell | Machine Learning | 1997
  related: [espace des versions, capacité d'un modèle, biais inductif]
- headword: capacité d'un modèle
  english: model capacity
  domain: machine-learning
  minLevel: 5
  texts: |
    Souplesse d'une machine, qui lui permet d'apprendre des règles plus ou moins compliquées.
    Aptitude générale d'une méthode à épouser des relations variées : trop faible, elle manque la tendance ; trop forte, elle peut retenir le bruit.
    Richesse de la famille de fonctions qu'un apprenant peut ajuster, notion générale que précisent plusieurs mesures de complexité. Elle dépend de l'architecture, de la régularisation et de la durée de l'entraînement.
    Le nombre de paramètres la mesure mal : le signe de sin(ωx) pulvérise des ensembles arbitrairement grands avec un seul. Des réseaux capables de mémoriser des étiquettes aléatoires généralisent pourtant, et l'erreur de test peut redescendre au-delà du seuil d'interpolation.
  references: |
    Zhang et al. | Understanding Deep Learning Requires Rethinking Generalization | 2017
  related: [dimension de Vapnik-Chervonenkis, complexité de Rademacher, espace d'hypothèses, surapprentissage]
- headword: dimension de Vapnik-Chervonenkis
  english: Vapnik-Chervonenkis dimension
  domain: machine-learning
  aliases: [dimension VC]
  minLevel: 6
  texts: |
    Plus grand nombre de points bien placés qu'une machine sait séparer, quelle que soit leur répartition en deux couleurs.
    Mesure de la souplesse d'une famille de modèles, égale au nombre maximal de points qu'elle peut classer de toutes les façons : trois pour les droites du plan.
    Cardinal du plus grand ensemble pulvérisé par une classe de classifieurs binaires, c'est-à-dire sur lequel elle réalise tous les étiquetages. Elle vaut d + 1 pour les demi-espaces de ℝᵈ.
    Si elle est finie, le lemme de Sauer rend la fonction de croissance polynomiale, d'où la convergence uniforme. La complexité en échantillons lui est proportionnelle, en 1/ε dans le cas réalisable et en 1/ε² dans le cas agnostique. Elle ignore la loi des données et les marges.
  formalism: |
    R(h) − R̂(h) = O(√((V + ln(1/δ)) / n))
    pour tout h, avec probabilité 1 − δ
    V : dimension VC ; R̂ : risque empirique
  references: |
    Vapnik et Chervonenkis | On the Uniform Convergence of Relative Frequencies of Events to Their Probabilities | 1971
  related: [capacité d'un modèle, complexité de Rademacher, apprentissage PAC]
- headword: apprentissage PAC
  english: probably approximately correct learning
  domain: machine-learning
  aliases: [apprentissage probablement approximativement correct]
  minLevel: 6
  texts: |
    Promesse qu'avec assez d'exemples, une machine trouvera presque à coup sûr une règle presque juste.
    Cadre proposé par Leslie Valiant, où apprendre signifie obtenir, avec une forte probabilité, une faible erreur à partir d'un nombre raisonnable d'exemples.
    Cadre où une classe est dite apprenable si un algorithme atteint, pour toute loi des entrées et toute cible de la classe, une erreur au plus ε avec probabilité au moins 1 − δ. L'effectif requis doit être polynomial.
    La version agnostique se compare à la meilleure hypothèse de la classe, sans supposer de cible parfaite. Une dimension VC finie règle la question statistique, pas celle du calcul : sous des hypothèses cryptographiques, les automates finis ne s'apprennent pas en temps polynomial à partir d'exemples aléatoires.
  formalism: |
    P(R(ĥ) ≤ ε) ≥ 1 − δ
    R : erreur réelle de l'hypothèse apprise ĥ
  references: |
    Valiant | A Theory of the Learnable | 1984
  related: [complexité en échantillons, théorie de l'apprentissage statistique, dimension de Vapnik-Chervonenkis, borne PAC-bayésienne]
- headword: borne PAC-bayésienne
  english: PAC-Bayes bound
  domain: machine-learning
  minLevel: 7
  texts: |
    Garantie qu'une machine réussira de nouveaux exercices si elle a réussi les siens sans trop changer d'avis.
    Garantie sur l'erreur d'un modèle tiré au sort, d'autant meilleure que la loi du tirage s'est peu éloignée de celle fixée avant l'entraînement.
    Majoration, avec forte probabilité, du risque moyen d'une loi Q sur les hypothèses par son risque empirique et un terme en KL(Q ‖ P). La loi P doit être choisie indépendamment de l'échantillon.
    Issue du changement de mesure de Donsker-Varadhan, elle vaut simultanément pour toute loi Q, sans supposer l'a priori correct ; sa forme linéaire est minimisée par une loi de Gibbs. Son optimisation a fourni des garanties non triviales pour des réseaux à poids aléatoires.
  formalism: |
    R(Q) ≤ R̂(Q) + √(C / (2n))
    C = KL(Q ‖ P) + ln(2√n / δ)
    perte dans [0, 1] ; probabilité 1 − δ
  references: |
    McAllester | Some PAC-Bayesian Theorems | 1998
  related: [apprentissage PAC, divergence de Kullback-Leibler, théorie de l'apprentissage statistique, stabilité algorithmique]
- headword: complexité de Rademacher
  english: Rademacher complexity
  domain: machine-learning
  minLevel: 7
  texts: |
    Mesure de la facilité d'une machine à trouver une règle dans des réponses tirées à pile ou face.
    Mesure de la richesse d'une famille de modèles, fondée sur son aptitude moyenne à reproduire des étiquettes attribuées au hasard.
    Espérance de la plus forte corrélation qu'une classe de fonctions atteint, sur un échantillon, avec des signes aléatoires indépendants. Son double majore l'écart uniforme moyen entre risques réel et empirique, pour la classe des pertes.
    Obtenue par symétrisation, elle dépend de la loi des données, et sa version empirique se concentre. Le lemme de contraction traite les pertes lipschitziennes. Pour des prédicteurs linéaires de norme au plus B et des entrées de norme au plus R, elle ne dépasse pas BR/√n.
  formalism: |
    Rad(F) = E[sup (1/n) ∑ᵢ σᵢ f(xᵢ)], f ∈ F
    σᵢ = ±1 équiprobables
  references: |
    Bartlett et Mendelson | Rademacher and Gaussian Complexities: Risk Bounds and Structural Results | 2002
  related: [dimension de Vapnik-Chervonenkis, capacité d'un modèle, théorie de l'apprentissage statistique]
- headword: complexité en échantillons
  english: sample complexity
  domain: machine-learning
  aliases: [complexité d'échantillonnage]
  minLevel: 6
  texts: |
    Nombre d'exemples qu'il faut montrer à une machine pour qu'elle apprenne assez bien.
    Quantité de données nécessaire pour qu'une méthode atteigne une erreur assez faible, avec un niveau de confiance fixé.
    Plus petite taille d'échantillon qui garantit un excès de risque au plus ε avec probabilité au moins 1 − δ, pour toute loi d'une famille donnée. Elle compte les observations, non le temps de calcul.
    En classification binaire de dimension VC égale à V, elle est de l'ordre de (V + ln(1/δ))/ε dans le cas réalisable, et de (V + ln(1/δ))/ε² dans le cas agnostique. Les bornes inférieures viennent des méthodes de Le Cam, d'Assouad ou de Fano.
  formalism: |
    classe finie H, cas réalisable :
    n ≥ (ln |H| + ln(1/δ)) / ε suffit
  references: |
    Shalev-Shwartz et Ben-David | Understanding Machine Learning: From Theory to Algorithms | 2014
  related: [apprentissage PAC, dimension de Vapnik-Chervonenkis, courbe d'apprentissage]
- headword: stabilité algorithmique
  english: algorithmic stability
  domain: machine-learning
  minLevel: 7
  texts: |
    Qualité d'une machine qui apprend presque la même chose si l'on change un seul de ses exemples.
    Propriété d'une méthode dont les prédictions varient très peu quand on retire ou remplace un exemple d'entraînement, ce qui limite le surapprentissage.
    Faible sensibilité de la perte du modèle appris au remplacement d'un seul exemple de l'échantillon. Si cette variation est uniformément bornée par β, l'écart de généralisation moyen l'est aussi, quelle que soit la classe.
    Une perte convexe lipschitzienne avec une pénalité L2 de poids λ donne β = O(1/(λn)). Le gradient stochastique la vérifie sur des pertes lisses, avec une constante qui croît avec le nombre de pas. Elle ne garantit pas un faible risque : un algorithme constant est parfaitement stable.
  formalism: |
    |ℓ(A(S), z) − ℓ(A(S′), z)| ≤ β pour tout z
    S, S′ : échantillons différant d'un exemple
  references: |
    Bousquet et Elisseeff | Stability and Generalization | 2002
  related: [généralisation, régularisation, confidentialité différentielle]
- headword: erreur d'approximation
  english: approximation error
  domain: machine-learning
  minLevel: 6
  texts: |
    Part des fautes due à un outil trop limité, comme une règle droite pour dessiner un rond.
    Écart entre le meilleur modèle de la famille choisie et le meilleur prédicteur imaginable, qui subsisterait même avec une infinité de données.
    Différence entre le plus petit risque atteignable dans une classe d'hypothèses et le risque de Bayes. Indépendante de l'échantillon, elle ne peut que diminuer quand on élargit la classe.
    La borner exige des hypothèses de régularité sur la cible, les théorèmes d'approximation universelle ne donnant aucune vitesse. Pour les fonctions de la classe de Barron, un réseau à m neurones cachés atteint une erreur quadratique en O(1/m), avec un exposant indépendant de la dimension.
  formalism: |
    inf {R(h) : h ∈ H} − R*
    R* : risque de Bayes
  references: |
    Devroye et al. | A Probabilistic Theory of Pattern Recognition | 1996
  related: [erreur d'estimation, sous-apprentissage, compromis biais-variance, erreur de Bayes]
- headword: erreur d'estimation
  english: estimation error
  domain: machine-learning
  minLevel: 6
  texts: |
    Part des fautes due au manque d'exemples, qui empêche une machine de repérer sa meilleure règle.
    Écart entre le modèle réellement appris et le meilleur de sa famille, dû au fait que l'on ne dispose que d'un échantillon limité.
    Différence entre le risque de l'hypothèse apprise et le plus petit risque de sa classe. Aléatoire, elle tend à décroître avec la taille de l'échantillon et à croître avec la richesse de la classe.
    Pour le minimiseur du risque empirique sur une classe de dimension VC égale à V, elle est en O(√(V/n)). Une condition de faible bruit ou de forte convexité permet des vitesses proches de 1/n. Une minimisation inexacte ajoute un troisième terme, l'erreur d'optimisation.
  formalism: |
    R(ĥ) − inf {R(h) : h ∈ H}
    ĥ : hypothèse apprise
  references: |
    Shalev-Shwartz et Ben-David | Understanding Machine Learning: From Theory to Algorithms | 2014
  related: [erreur d'approximation, surapprentissage, compromis biais-variance]
- headword: théorème du no free lunch
  english: no free lunch theorem
  domain: machine-learning
  acronym: NFL
  minLevel: 6
  texts: |
    Preuve qu'aucune façon d'apprendre ne peut être la meilleure pour tous les problèmes imaginables.
    Résultat selon lequel toutes les méthodes se valent en moyenne sur l'ensemble des problèmes possibles : gagner sur certains oblige à perdre sur d'autres.
    Théorème affirmant qu'en moyenne uniforme sur toutes les fonctions cibles d'un domaine fini, tous les algorithmes ont la même erreur 0-1 hors de l'échantillon d'entraînement. Généraliser exige donc un biais inductif.
    La moyenne uniforme est dominée par des fonctions incompressibles : l'énoncé n'interdit pas qu'une méthode l'emporte sur les problèmes réels, très structurés. En optimisation, il vaut exactement pour les ensembles de fonctions stables par permutation. Il est compatible avec la convergence universelle, qui ne promet aucune vitesse.
  references: |
    Wolpert | The Lack of A Priori Distinctions Between Learning Algorithms | 1996
    Wolpert et Macready | No Free Lunch Theorems for Optimization | 1997
  related: [biais inductif, généralisation, rasoir d'Ockham]
- headword: rasoir d'Ockham
  english: Occam's razor
  domain: machine-learning
  aliases: [rasoir d'Occam, principe de simplicité]
  minLevel: 4
  texts: |
    Conseil de choisir l'explication la plus simple quand plusieurs marchent aussi bien.
    Principe, attribué à un philosophe du XIVe siècle, qui recommande de ne pas multiplier les suppositions sans nécessité.
    Principe méthodologique qui préfère, à ajustement égal, l'hypothèse la moins complexe. En apprentissage, il inspire la régularisation, l'élagage et les critères de sélection de modèle.
    Sa justification par dénombrement tient à la rareté des descriptions courtes, qui ont peu de chances de s'ajuster par hasard ; elle vaut pour tout langage fixé d'avance et n'en désigne donc aucun. La vraisemblance marginale en réalise une version automatique, sans prouver que le vrai modèle soit simple.
  references: |
    Blumer et al. | Occam's Razor | 1987
  related: [longueur de description minimale, biais inductif, régularisation, minimisation du risque structurel]
- headword: longueur de description minimale
  english: minimum description length
  domain: machine-learning
  acronym: MDL
  minLevel: 7
  texts: |
    Principe qui choisit la règle permettant de tout raconter le plus brièvement, en comptant la règle et ses exceptions.
    Principe selon lequel le meilleur modèle est celui qui comprime le plus les données, en comptant aussi la place nécessaire pour l'écrire.
    Critère de sélection qui minimise le nombre de bits nécessaires pour coder un modèle, puis les données à l'aide de ce modèle. Il remplace la complexité de Kolmogorov, incalculable, par des codes restreints à une famille.
    Par l'inégalité de Kraft, le code en deux parties correspond à un maximum a posteriori. La version raffinée emploie le maximum de vraisemblance normalisé, de regret minimax ; pour k paramètres réguliers, sa complexité vaut (k/2) log n à un terme borné près, comme dans BIC.
  formalism: |
    min L(h) + L(D | h)
    L(D | h) = −log₂ p(D | h)
  references: |
    Rissanen | Modeling by Shortest Data Description | 1978
  related: [rasoir d'Ockham, complexité de Kolmogorov, critère d'information bayésien]
- headword: espace des versions
  english: version space
  domain: machine-learning
  minLevel: 6
  texts: |
    Liste des règles encore possibles après avoir éliminé toutes celles qu'un exemple contredit, comme des suspects.
    Ensemble des modèles qui restent compatibles avec tous les exemples déjà vus, et qui rétrécit à mesure qu'il en arrive de nouveaux.
    Sous-ensemble des hypothèses qui classent correctement tout l'échantillon. L'algorithme d'élimination des candidats le représente par deux frontières : ses éléments les plus spécifiques et ses éléments les plus généraux.
    Une seule étiquette fausse en exclut la cible, et ses frontières peuvent avoir une taille exponentielle. Dans le cas réalisable, prédire par vote de ses membres commet au plus log₂ |H| erreurs ; l'apprentissage actif cherche les requêtes qui le coupent en deux parts égales.
  formalism: |
    V = {h ∈ H : ∀ i, h(xᵢ) = yᵢ}
  references: |
    Mitchell | Generalization as Search | 1982
  related: [espace d'hypothèses, apprentissage actif, biais inductif]
- headword: apprentissage transductif
  english: transductive learning
  domain: machine-learning
  aliases: [transduction]
  minLevel: 7
  texts: |
    Façon d'apprendre en connaissant d'avance les questions du contrôle, pour ne répondre qu'à celles-là.
    Approche qui prédit seulement les réponses d'un lot de cas connus dès le départ, sans chercher une règle valable pour tous les cas futurs.
    Cadre où les entrées de test sont disponibles, sans leurs étiquettes, pendant l'entraînement, et où seule compte l'erreur sur ces entrées. Il s'oppose à l'induction, qui produit une fonction définie partout.
    Sur un ensemble fini de points, la classe se réduit à un nombre fini d'étiquetages, et les bornes reposent sur un tirage sans remise. La SVM transductive optimise aussi les étiquettes inconnues, problème non convexe. Ses scores ne se comparent pas directement à ceux d'un protocole inductif.
  references: |
    Joachims | Transductive Inference for Text Classification using Support Vector Machines | 1999
  related: [apprentissage semi-supervisé, propagation d'étiquettes, adaptation au moment du test]
- headword: apprentissage paresseux
  english: lazy learning
  domain: machine-learning
  aliases: [apprentissage à base d'instances]
  minLevel: 6
  texts: |
    Façon de faire d'une machine qui range ses exemples sans les étudier, et ne les consulte qu'une fois interrogée.
    Famille de méthodes qui se contentent de mémoriser les exemples et repoussent tout le calcul au moment où une prédiction est demandée.
    Stratégie qui diffère la généralisation jusqu'à la requête, en construisant alors un modèle local à partir des exemples stockés. Les k plus proches voisins et la régression locale en relèvent.
    Ajouter ou retirer un exemple ne demande aucun réentraînement, mais la mémoire et, sans index, chaque requête coûtent O(nd). Tout le biais inductif réside dans la distance et le voisinage, d'où une forte sensibilité aux variables non pertinentes ; la sélection de prototypes réduit le stockage.
  references: |
    Aha et al. | Instance-Based Learning Algorithms | 1991
  related: [k plus proches voisins, régression locale, modèle non paramétrique]
- headword: apprentissage multi-instance
  english: multiple-instance learning
  domain: machine-learning
  acronym: MIL
  minLevel: 7
  texts: |
    Façon de trouver la bonne clé en sachant seulement quels trousseaux ouvrent la porte.
    Situation où la réponse n'est connue que pour des paquets d'éléments, par exemple une biopsie entière, sans savoir quels éléments en sont responsables.
    Cadre faiblement supervisé où les étiquettes portent sur des sacs d'exemples. Sous l'hypothèse standard, un sac est positif si et seulement s'il contient au moins un élément positif.
    Le modèle agrège les éléments de façon invariante par permutation : le maximum ne transmet le gradient qu'à un seul, la moyenne dilue les positifs rares, l'attention apprend un compromis. Bien classer les sacs ne garantit pas de localiser les éléments responsables.
  formalism: |
    Y = maxⱼ yⱼ, yⱼ ∈ {0, 1} non observés
  references: |
    Dietterich et al. | Solving the Multiple Instance Problem with Axis-Parallel Rectangles | 1997
  related: [supervision faible, classification multiétiquette, mécanisme d'attention]
- headword: apprentissage sensible aux coûts
  english: cost-sensitive learning
  domain: machine-learning
  minLevel: 6
  texts: |
    Façon d'apprendre en sachant que certaines fautes sont plus graves, comme rater un incendie plutôt que sonner pour rien.
    Approche qui donne un prix différent à chaque type d'erreur et cherche à réduire le total à payer plutôt que le nombre d'erreurs.
    Cadre de classification qui minimise l'espérance d'une matrice de pénalités dépendant de la classe réelle et de la classe prédite. On l'applique en déplaçant le seuil de décision ou en pondérant les exemples.
    Avec des probabilités exactes, il suffit de modifier la décision, sans réentraîner ; la pondération peut faire mieux si le modèle est mal spécifié. Au-delà de deux classes, un poids par classe ne représente pas une matrice quelconque. Les coûts peuvent aussi dépendre de l'exemple.
  formalism: |
    ŷ = argminₖ ∑ⱼ C(k, j) P(Y = j | x)
    C(k, j) : coût de prédire k quand j est vrai
  references: |
    Elkan | The Foundations of Cost-Sensitive Learning | 2001
  related: [déséquilibre des classes, seuil de décision, classifieur de Bayes]
- headword: apprentissage positif-non étiqueté
  english: positive-unlabeled learning
  domain: machine-learning
  aliases: [apprentissage PU, PU learning]
  minLevel: 7
  texts: |
    Façon d'apprendre avec quelques « oui » certains et beaucoup de « on ne sait pas », sans aucun « non ».
    Situation où l'on ne connaît que des cas confirmés d'une catégorie, tous les autres exemples pouvant lui appartenir ou non.
    Classification binaire apprise sans exemple négatif identifié, à partir d'exemples de la classe d'intérêt et d'un mélange des deux classes. Traiter tout ce mélange comme négatif sous-estime les probabilités.
    Si les positifs étiquetés sont tirés complètement au hasard, la probabilité d'être étiqueté est proportionnelle à celle d'être positif. La prévalence n'est identifiable que sous une hypothèse d'irréductibilité. L'estimateur sans biais du risque peut devenir négatif avec un modèle souple, d'où sa version tronquée.
  formalism: |
    P(Y = 1 | x) = P(S = 1 | x) / c
    S : être étiqueté ; c = P(S = 1 | Y = 1)
  references: |
    Elkan et Noto | Learning Classifiers from Only Positive and Unlabeled Data | 2008
  related: [apprentissage semi-supervisé, supervision faible, SVM à une classe, retour implicite]
- headword: prédiction structurée
  english: structured prediction
  domain: machine-learning
  minLevel: 6
  texts: |
    Tâche où la réponse est faite de plusieurs morceaux qui doivent aller ensemble, comme dans des mots croisés.
    Tâche où le modèle doit produire un objet composé de parties liées, comme une séquence ou un arbre, plutôt qu'un seul nombre ou une catégorie.
    Apprentissage supervisé dont la sortie appartient à un ensemble combinatoire, aux composantes interdépendantes. Le modèle note les couples entrée-sortie, puis un algorithme de décodage cherche la sortie de meilleur score.
    Le décodage exact demande une structure favorable, telle qu'une faible largeur arborescente ou un couplage. Les champs conditionnels exigent la fonction de partition, les SVM structurées un décodage augmenté de la perte. Une normalisation locale évite ces calculs, mais expose à la propagation des erreurs.
  formalism: |
    ŷ = argmax s(x, y), y ∈ Y(x)
    Y(x) : sorties admissibles pour x
  references: |
    Tsochantaridis et al. | Large Margin Methods for Structured and Interdependent Output Variables | 2005
  related: [champ aléatoire conditionnel, algorithme de Viterbi, classification multiétiquette]
- headword: perte 0-1
  english: zero-one loss
  domain: machine-learning
  minLevel: 5
  category: loss
  texts: |
    Façon de compter les fautes sans nuance : un point de pénalité si c'est faux, aucun si c'est juste.
    Mesure d'erreur qui compte de la même façon toute mauvaise réponse, sans tenir compte de sa gravité ni de l'assurance du modèle.
    Fonction indicatrice d'une erreur de classification, dont la moyenne est le taux d'erreur. Son espérance est minimisée par le classifieur de Bayes, qui choisit la classe la plus probable.
    Non convexe et de gradient nul presque partout en les scores, elle est NP-difficile à minimiser sur les demi-espaces dans le cas non séparable. Bornée et symétrique, elle tolère un bruit d'étiquetage uniforme modéré, mais ne permet pas d'estimer les probabilités des classes.
  formalism: |
    ℓ(y, ŷ) = 1 si ŷ ≠ y, 0 sinon
  related: [perte de substitution, taux d'erreur, classifieur de Bayes, fonction de perte]
- headword: perte charnière
  english: hinge loss
  domain: machine-learning
  minLevel: 6
  category: loss
  texts: |
    Pénalité qui punit les réponses fausses et celles justes de trop peu, mais pas celles qui sont nettement bonnes.
    Mesure d'erreur nulle quand un exemple est bien classé avec assez d'avance, et qui augmente ensuite proportionnellement à l'avance manquante.
    Fonction convexe et affine par morceaux, égale à la partie positive de 1 moins la marge fonctionnelle. Elle majore la perte 0-1 et, jointe à une pénalité L2, définit la SVM à marge souple.
    Sa partie plate rend la solution duale parcimonieuse, et son point anguleux demande un sous-gradient. Son minimiseur en espérance est le signe de 2P(Y = 1 | x) − 1 : elle retrouve la décision de Bayes, mais pas les probabilités, d'où une calibration ultérieure.
  formalism: |
    ℓ = max(0, 1 − y f(x)), y ∈ {−1, 1}
  references: |
    Cortes et Vapnik | Support-Vector Networks | 1995
  related: [marge souple, perte de substitution, machine à vecteurs de support, perte 0-1]
- headword: perte de Huber
  english: Huber loss
  domain: machine-learning
  minLevel: 6
  category: loss
  texts: |
    Pénalité douce pour les petits écarts, et qui ne s'emballe pas quand un écart est énorme.
    Mesure d'erreur qui élève au carré les petits écarts, mais ne compte les grands que proportionnellement, pour limiter l'effet des valeurs aberrantes.
    Critère de régression quadratique pour les résidus inférieurs à un seuil δ et linéaire au-delà. Convexe et continûment dérivable, il offre un compromis entre l'erreur quadratique et l'erreur absolue.
    Sa dérivée est le résidu écrêté à ±δ, ce qui borne l'influence des réponses extrêmes, mais pas celle des points leviers. Le seuil dépend de l'échelle : δ = 1,345 σ conserve 95 % d'efficacité sous un bruit gaussien. Sous un bruit asymétrique, elle ne vise plus la moyenne.
  formalism: |
    ℓ(r) = r²/2 si |r| ≤ δ
    ℓ(r) = δ (|r| − δ/2) sinon
  references: |
    Huber | Robust Estimation of a Location Parameter | 1964
  related: [erreur quadratique moyenne, erreur absolue moyenne, statistique robuste, fonction de perte]
- headword: perte de substitution
  english: surrogate loss
  domain: machine-learning
  minLevel: 7
  texts: |
    Note de remplacement qui dit « tu chauffes » ou « tu refroidis », plus utile pour progresser que « juste » ou « faux ».
    Toute mesure d'erreur facile à optimiser que l'on utilise pendant l'entraînement à la place de celle qui intéresse vraiment, comme le nombre de fautes.
    Critère, souvent convexe ou dérivable, que l'on minimise à la place d'un critère cible difficile à optimiser. Les pertes charnière, logistique et exponentielle remplacent ainsi la perte 0-1.
    En binaire, une fonction convexe de la marge est calibrée pour la classification si et seulement si elle est dérivable en zéro, de dérivée strictement négative. Son excès de risque contrôle alors celui de la perte 0-1, mais cette garantie peut disparaître dans une classe restreinte.
  formalism: |
    min (1/n) ∑ᵢ φ(yᵢ f(xᵢ))
    exemples : φ(u) = max(0, 1 − u), exp(−u)
  references: |
    Bartlett et al. | Convexity, Classification, and Risk Bounds | 2006
  related: [perte 0-1, perte charnière, fonction de perte, entropie croisée]
