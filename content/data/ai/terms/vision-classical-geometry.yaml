- headword: seuillage
  english: thresholding
  domain: vision
  minLevel: 4
  texts: |
    Tri des points d'une photo : les plus clairs deviennent blancs, tous les autres deviennent noirs.
    Opération qui compare chaque pixel à une valeur limite pour séparer les objets du fond, par exemple l'encre du papier.
    Segmentation élémentaire qui produit une image binaire en comparant chaque intensité à un seuil. Celui-ci est global, ou adaptatif lorsqu'il est calculé dans un voisinage de chaque pixel.
    Un seuil global suppose des classes séparées en intensité et un éclairage uniforme ; la méthode de Sauvola l'adapte à la moyenne et à l'écart type locaux. L'hystérésis emploie deux seuils et la connexité pour limiter la fragmentation due au bruit.
  formalism: |
    B(p) = 1 si I(p) > T, 0 sinon
    I : intensité ; T : seuil
  related: [méthode d'Otsu, segmentation d'image, niveaux de gris]
- headword: méthode d'Otsu
  english: Otsu's method
  domain: vision
  minLevel: 5
  texts: |
    Calcul qui trouve tout seul le gris séparant le mieux les parties claires et sombres d'une photo.
    Procédé qui choisit automatiquement la limite entre pixels clairs et sombres, de façon à former deux groupes aussi homogènes que possible.
    Algorithme qui sélectionne, sur l'histogramme, le seuil maximisant la variance entre les deux classes de pixels. Cela équivaut à minimiser la variance à l'intérieur des classes.
    Des sommes cumulées donnent l'optimum global en temps linéaire dans le nombre de niveaux ; le critère est celui des k-moyennes à deux groupes en dimension un. Le seuil est biaisé si les classes ont des effectifs ou des variances très inégaux.
  formalism: |
    t* = argmaxₜ ω₀ ω₁ (μ₀ − μ₁)²
    ω, μ : proportions et moyennes des deux classes
  references: |
    Otsu | A Threshold Selection Method from Gray-Level Histograms | 1979
  related: [seuillage, k-moyennes, égalisation d'histogramme]
- headword: égalisation d'histogramme
  english: histogram equalization
  domain: vision
  minLevel: 5
  texts: |
    Retouche qui ravive une photo terne en étalant ses gris du noir jusqu'au blanc.
    Réglage automatique du contraste qui redistribue les luminosités pour que toute la gamme soit à peu près autant utilisée.
    Transformation croissante des intensités par leur fonction de répartition empirique, afin de rapprocher leur distribution de la loi uniforme. Elle dilate les plages de niveaux les plus fréquentes.
    L'uniformité n'est exacte que dans le cas continu, un niveau discret ne pouvant être scindé. Le bruit des zones homogènes est amplifié ; la variante CLAHE opère par tuiles et écrête les histogrammes pour borner le gain de contraste.
  formalism: |
    T(k) = (L − 1) (p₀ + … + pₖ)
    pⱼ : fréquence du niveau j ; L : nombre de niveaux
  related: [niveaux de gris, traitement d'images, seuillage]
- headword: flou gaussien
  english: Gaussian blur
  domain: vision
  aliases: [filtre gaussien, lissage gaussien]
  minLevel: 4
  texts: |
    Effet qui adoucit toute une photo, bords compris, comme derrière une vitre dépolie.
    Lissage qui remplace chaque pixel par une moyenne de ses voisins, pondérée par une courbe en cloche selon leur seule distance.
    Filtrage linéaire passe-bas par convolution avec une fonction de Gauss. L'écart type règle l'échelle des détails supprimés ; le bruit est atténué, mais les contours le sont aussi.
    Le noyau est à la fois isotrope et séparable, ce qui autorise deux passes 1D ; on le tronque souvent à trois écarts types. Deux lissages successifs équivalent à un seul dont la variance est la somme des leurs.
  formalism: |
    G(x, y) = exp(−(x² + y²) / (2σ²)) / (2πσ²)
  related: [filtre bilatéral, filtre médian, différence de gaussiennes, espace d'échelle]
- headword: filtre médian
  english: median filter
  domain: vision
  minLevel: 5
  texts: |
    Nettoyage qui range les points voisins du plus sombre au plus clair et garde celui du milieu.
    Traitement qui remplace chaque pixel par la valeur centrale de son voisinage trié, ce qui efface les points parasites isolés.
    Filtre de rang, non linéaire, qui retient la médiane des intensités d'une fenêtre. Il élimine le bruit impulsionnel, dit poivre et sel, en préservant mieux les bords qu'une moyenne.
    La sortie minimise la somme des écarts absolus et résiste à près de 50 % de valeurs aberrantes. Sur une fenêtre d'effectif impair, aucune intensité nouvelle n'est créée ; en revanche, les coins s'arrondissent et les traits fins disparaissent.
  formalism: |
    J(p) = médiane {I(q) : q ∈ V(p)}
    V(p) : voisinage du pixel p
  related: [flou gaussien, filtre bilatéral, débruitage d'image, médiane]
- headword: filtre bilatéral
  english: bilateral filter
  domain: vision
  minLevel: 6
  texts: |
    Lissage qui mélange seulement les points voisins de couleur proche, pour garder les bords bien nets.
    Lissage qui moyenne les pixels à la fois proches et ressemblants, ce qui réduit le bruit sans brouiller les contours.
    Moyenne locale non linéaire dont les poids sont le produit d'un noyau spatial et d'un noyau sur l'écart d'intensité. Les pixels situés de l'autre côté d'un contour ne contribuent presque pas.
    Il tend vers un flou gaussien quand la tolérance en intensité devient infinie. Ses poids dépendant de l'image, il n'est pas séparable et s'accélère par une grille bilatérale ; itéré, il crée des aplats en escalier.
  formalism: |
    J(p) = ∑ w(p, q) I(q) / ∑ w(p, q)
    w(p, q) = Gₛ(‖p − q‖) Gᵣ(|I(p) − I(q)|)
    Gₛ, Gᵣ : gaussiennes ; q : voisins de p
  references: |
    Tomasi et Manduchi | Bilateral Filtering for Gray and Color Images | 1998
  related: [flou gaussien, filtre médian, débruitage d'image]
- headword: filtre de Sobel
  english: Sobel filter
  domain: vision
  aliases: [opérateur de Sobel]
  minLevel: 5
  texts: |
    Petit calcul qui compare gauche et droite, puis haut et bas, pour faire ressortir les bords d'une photo.
    Paire de petites grilles de neuf nombres qui mesurent les variations horizontales et verticales de la luminosité.
    Opérateur qui approche le gradient d'une image par deux noyaux 3×3, un par axe. La norme du résultat indique la force du contour, et sa direction est perpendiculaire à celui-ci.
    Chaque noyau se sépare en une différence centrée et un lissage binomial transversal, ce qui le distingue de Prewitt, au lissage uniforme. La réponse est épaisse et imparfaitement isotrope ; les coefficients de Scharr réduisent l'erreur d'orientation.
  formalism: |
    Kₓ = [1 2 1]ᵀ [−1 0 1]
    ‖G‖ = √((Kₓ ∗ I)² + (Kₓᵀ ∗ I)²)
  related: [détection de contours, détecteur de Canny, noyau de convolution]
- headword: filtre de Gabor
  english: Gabor filter
  domain: vision
  minLevel: 6
  texts: |
    Outil qui repère dans une photo les rayures d'une certaine largeur, penchées dans un certain sens.
    Petit motif ondulé que l'on compare à chaque zone d'une image pour y détecter des stries d'orientation et d'espacement donnés.
    Filtre passe-bande orienté, produit d'une sinusoïde et d'une enveloppe gaussienne. Un banc couvrant plusieurs fréquences et orientations sert à décrire textures, iris et empreintes.
    Sa forme complexe atteint la borne d'incertitude entre localisation spatiale et fréquentielle, et son module est peu sensible à la phase. Il modélise les cellules simples du cortex visuel ; des motifs semblables émergent dans la première couche des réseaux convolutifs.
  formalism: |
    g = exp(−(u² + γ²v²) / (2σ²)) cos(2πu/λ + ψ)
    u, v : coordonnées tournées ; γ : allongement
    λ : longueur d'onde ; ψ : phase
  references: |
    Gabor | Theory of Communication | 1946
  related: [texture, banc de filtres, reconnaissance de l'iris]
- headword: détecteur de Canny
  english: Canny edge detector
  domain: vision
  aliases: [filtre de Canny]
  minLevel: 5
  texts: |
    Recette qui trace des bords très fins et ne garde les traits pâles que s'ils prolongent un trait net.
    Méthode de 1986 qui extrait des contours fins en plusieurs étapes, en conservant les bords faibles seulement s'ils touchent des bords marqués.
    Algorithme de détection de contours enchaînant lissage gaussien, calcul du gradient, suppression des non-maxima dans sa direction et seuillage par hystérésis. Il produit des courbes d'un pixel d'épaisseur.
    Il découle de trois critères, bonne détection, bonne localisation et réponse unique, pour un échelon noyé dans un bruit blanc gaussien. La dérivée de gaussienne approche le filtre optimal ; les jonctions sont souvent rompues et la fermeture des contours n'est pas garantie.
  references: |
    Canny | A Computational Approach to Edge Detection | 1986
  related: [détection de contours, filtre de Sobel, suppression des non-maxima]
- headword: détecteur de Harris
  english: Harris corner detector
  domain: vision
  minLevel: 6
  texts: |
    Calcul qui trouve les coins dans une photo, comme ceux d'une fenêtre ou d'un damier.
    Méthode de 1988 qui repère les coins, c'est-à-dire les endroits où l'image change quel que soit le sens dans lequel on se déplace.
    Détecteur de points d'intérêt fondé sur le tenseur de structure, moyenne locale des produits de gradients. Deux grandes valeurs propres signalent un coin, une seule un bord, aucune une zone uniforme.
    La réponse combine déterminant et trace pour éviter la diagonalisation. Elle est invariante par rotation et par ajout d'une constante à l'intensité, mais non par changement d'échelle ; Shi et Tomasi lui préfèrent la plus petite valeur propre.
  formalism: |
    M = ∑ w ∇I ∇Iᵀ
    R = det M − k (tr M)², avec k ≈ 0,04 à 0,06
    w : fenêtre de pondération
  references: |
    Harris et Stephens | A Combined Corner and Edge Detector | 1988
  related: [point d'intérêt, SIFT, méthode de Lucas-Kanade]
- headword: différence de gaussiennes
  english: difference of Gaussians
  domain: vision
  acronym: DoG
  minLevel: 6
  texts: |
    Astuce qui compare une photo un peu floue à la même très floue, pour faire ressortir les taches.
    Soustraction de deux versions plus ou moins lissées d'une image, qui ne laisse que les détails d'une certaine taille.
    Filtre passe-bande isotrope obtenu en soustrayant deux lissages d'écarts types voisins. Il approche le laplacien de gaussienne, et ses extrema en position et en échelle localisent des taches.
    D'après l'équation de la chaleur, un rapport constant entre échelles fournit directement la normalisation en σ² requise pour comparer les réponses. L'opérateur réagit aussi le long des bords, que SIFT écarte par le rapport des courbures principales.
  formalism: |
    D = (G(kσ) − G(σ)) ∗ I
    G(kσ) − G(σ) ≈ (k − 1) σ² ∇²G
  references: |
    Lowe | Distinctive Image Features from Scale-Invariant Keypoints | 2004
  related: [flou gaussien, espace d'échelle, SIFT]
- headword: transformée de Hough
  english: Hough transform
  domain: vision
  minLevel: 5
  texts: |
    Façon de trouver des lignes dans une photo en faisant voter chaque point pour celles qui le traversent.
    Méthode qui détecte des droites ou des cercles, même incomplets, en comptant les votes des points de contour.
    Technique de détection de formes paramétriques par accumulation de votes dans l'espace de leurs paramètres. Pour les droites, chaque point y trace une sinusoïde, et les pics révèlent les alignements.
    Elle tolère occultations et points aberrants, mais l'accumulateur croît exponentiellement avec le nombre de paramètres, et son pas arbitre entre finesse et dispersion des votes. L'orientation du gradient restreint ceux-ci ; la généralisation de Ballard traite des formes quelconques.
  formalism: |
    ρ = x cos θ + y sin θ
    ρ : distance à l'origine ; θ : angle de la normale
  references: |
    Duda et Hart | Use of the Hough Transformation to Detect Lines and Curves in Pictures | 1972
  related: [RANSAC, détection de contours, détecteur de Canny]
- headword: morphologie mathématique
  english: mathematical morphology
  domain: vision
  minLevel: 5
  texts: |
    Façon de nettoyer les formes d'un dessin en les faisant maigrir ou grossir.
    Ensemble d'opérations qui rongent ou épaississent les formes d'une image à l'aide d'un petit motif, pour ôter des taches ou boucher des trous.
    Théorie non linéaire de l'analyse des formes, due à Matheron et Serra, qui sonde l'image par un élément structurant. Érosion et dilatation s'y composent en ouverture et en fermeture.
    Sur un treillis complet, érosion et dilatation forment une adjonction ; ouverture et fermeture sont alors croissantes et idempotentes, la première anti-extensive et la seconde extensive. En niveaux de gris, un élément plat les ramène à des minima et maxima locaux.
  formalism: |
    ouverture : (A ⊖ B) ⊕ B
    fermeture : (A ⊕ B) ⊖ B
    ⊖ : érosion ; ⊕ : dilatation
    B : élément structurant
  references: |
    Serra | Image Analysis and Mathematical Morphology | 1982
  related: [ligne de partage des eaux, étiquetage en composantes connexes, seuillage]
- headword: ligne de partage des eaux
  english: watershed
  domain: vision
  acronym: LPE
  minLevel: 6
  texts: |
    Découpage d'une photo vue comme un paysage qu'on inonde : les frontières passent là où les lacs se rejoignent.
    Méthode qui traite une image comme un relief et la découpe en bassins, par exemple pour séparer des cellules qui se touchent.
    Segmentation morphologique qui simule l'inondation d'un relief, souvent la norme du gradient, depuis ses minima. Les lieux de rencontre entre bassins versants forment des contours fermés.
    Chaque minimum régional engendrant une région, le bruit provoque une sursegmentation, que l'on maîtrise en imposant des marqueurs. Une file de priorité rend le calcul quasi linéaire ; appliquée à l'opposé d'une carte de distance, elle sépare des objets convexes accolés.
  references: |
    Vincent et Soille | Watersheds in Digital Spaces: An Efficient Algorithm Based on Immersion Simulations | 1991
  related: [morphologie mathématique, segmentation d'image, superpixel]
- headword: contour actif
  english: active contour
  domain: vision
  aliases: [snake]
  minLevel: 6
  texts: |
    Sorte d'élastique posé sur une photo, qui se resserre jusqu'à épouser la forme d'un objet.
    Courbe qui se déforme peu à peu, attirée par les bords d'un objet tout en restant lisse, afin de le délimiter.
    Modèle de courbe déformable qui minimise la somme d'une énergie interne, d'élasticité et de rigidité, et d'une énergie externe tirée de l'image. L'évolution part d'un tracé initial proche de l'objet.
    L'énergie non convexe rend le résultat dépendant de l'initialisation, et la courbe pénètre mal les concavités. La formulation par ensembles de niveau autorise les changements de topologie ; le modèle de Chan-Vese remplace le gradient par des statistiques de régions.
  formalism: |
    E = ∫ (α‖v′‖² + β‖v″‖² − ‖∇I(v)‖²) ds
    v(s) : courbe ; α : élasticité ; β : rigidité
  references: |
    Kass et al. | Snakes: Active Contour Models | 1988
  related: [segmentation d'image, détection de contours, coupe de graphe]
- headword: coupe de graphe
  english: graph cut
  domain: vision
  minLevel: 6
  texts: |
    Façon de séparer un objet du fond en tranchant les fils les plus fragiles entre les points d'une photo.
    Méthode qui relie les pixels voisins par des liens d'autant plus forts qu'ils se ressemblent, puis cherche la séparation la moins coûteuse.
    Technique qui ramène la minimisation d'une énergie d'étiquetage à une coupe minimale entre une source et un puits, calculée par flot maximal. Les arêtes codent l'attache aux données et la régularité.
    L'optimum est global pour des étiquettes binaires et des termes de paires sous-modulaires. Le cas multiclasse, NP-difficile en général, s'approche par alpha-expansion ; pénaliser la longueur des frontières tend à amputer les structures fines. GrabCut alterne coupes et réestimation des couleurs.
  formalism: |
    E(x) = ∑ᵢ Dᵢ(xᵢ) + ∑ᵢⱼ Vᵢⱼ(xᵢ, xⱼ)
    D : attache aux données ; V : coût entre voisins
  references: |
    Boykov et al. | Fast Approximate Energy Minimization via Graph Cuts | 2001
  related: [segmentation d'image, contour actif, champ aléatoire de Markov]
- headword: superpixel
  english: superpixel
  domain: vision
  minLevel: 6
  texts: |
    Petite tache de points voisins presque de la même couleur, comme un morceau de vitrail.
    Petit groupe de points contigus et semblables d'une image, dont la forme suit les bords et que l'on traite d'un seul bloc.
    Région connexe et homogène issue d'une sursegmentation volontaire de l'image. Quelques centaines de ces régions remplacent la grille comme unités de calcul, en respectant les contours.
    SLIC les obtient par des k-moyennes locales dans un espace à cinq dimensions, couleur et position, en temps linéaire. Un paramètre arbitre entre compacité et adhérence aux bords ; une frontière manquée à ce stade ne peut plus être retrouvée par étiquetage des régions.
  references: |
    Achanta et al. | SLIC Superpixels Compared to State-of-the-Art Superpixel Methods | 2012
  related: [segmentation d'image, patch d'image, pixel, ligne de partage des eaux]
- headword: étiquetage en composantes connexes
  english: connected-component labeling
  domain: vision
  minLevel: 5
  texts: |
    Fait de donner un numéro à chaque tache séparée d'un dessin, comme on compterait des îles.
    Opération qui attribue un même numéro aux pixels d'objet qui se touchent, afin de compter et de mesurer les formes d'une image.
    Algorithme qui affecte un identifiant distinct à chaque ensemble maximal de pixels adjacents d'une image binaire. Le résultat dépend du voisinage choisi, à quatre ou à huit pixels.
    La méthode en deux passes résout les équivalences d'étiquettes par une structure union-find, en temps quasi linéaire. Objet et fond doivent recevoir des connexités complémentaires pour respecter le théorème de Jordan discret ; deux objets en contact restent fusionnés.
  references: |
    Rosenfeld et Pfaltz | Sequential Operations in Digital Picture Processing | 1966
  related: [seuillage, morphologie mathématique, segmentation d'instances]
- headword: pyramide d'images
  english: image pyramid
  domain: vision
  minLevel: 5
  texts: |
    Pile de copies d'une même photo, de plus en plus petites.
    Série de versions réduites d'une même photographie, qui permet d'y chercher des objets de tailles différentes avec un seul outil.
    Représentation multirésolution obtenue par lissages et sous-échantillonnages successifs, souvent d'un facteur deux. La version laplacienne conserve les différences entre niveaux et permet une reconstruction exacte.
    Avec un facteur deux par axe, l'ensemble n'occupe qu'environ quatre tiers de l'image initiale. Les stratégies du grossier au fin élargissent le domaine de convergence du recalage et du flux optique, mais perdent les petits objets animés d'un grand déplacement.
  formalism: |
    Gₖ₊₁ = (g ∗ Gₖ)↓₂
    Lₖ = Gₖ − agrandir(Gₖ₊₁)
    g : noyau de lissage ; ↓₂ : sous-échantillonnage
  references: |
    Burt et Adelson | The Laplacian Pyramid as a Compact Image Code | 1983
  related: [espace d'échelle, réseau pyramidal de caractéristiques, flou gaussien]
- headword: espace d'échelle
  english: scale space
  domain: vision
  minLevel: 6
  texts: |
    Suite de versions toujours plus floues d'une photo, où les détails s'effacent avant les grandes formes.
    Famille de versions de plus en plus lissées d'une image, qui révèle à quel niveau de détail chaque structure apparaît.
    Représentation d'une image par la famille continue de ses convolutions gaussiennes, indexée par la variance. Elle est solution de l'équation de la chaleur et, contrairement à une pyramide, n'impose aucun sous-échantillonnage.
    Linéarité, invariances et non-renforcement des extrema caractérisent le noyau gaussien. Les extrema de dérivées normalisées sélectionnent une échelle propre à chaque structure ; la diffusion de Perona-Malik renonce à la linéarité pour préserver les contours.
  formalism: |
    L(·, t) = Gₜ ∗ I, avec t = σ²
    ∂L/∂t = ½ ∇²L
  references: |
    Lindeberg | Scale-Space Theory in Computer Vision | 1994
  related: [pyramide d'images, différence de gaussiennes, flou gaussien, SIFT]
- headword: texture
  english: texture
  domain: vision
  minLevel: 3
  texts: |
    Aspect d'une surface fait de petits motifs qui se répètent, comme l'herbe, le bois ou un tricot.
    Motif plus ou moins régulier qui couvre une zone d'une image et permet d'en reconnaître la matière, indépendamment de sa forme.
    Organisation spatiale locale des intensités, approximativement stationnaire sur une région. On la décrit par des statistiques : matrices de cooccurrence, réponses de bancs de filtres ou histogrammes de motifs.
    La notion dépend de l'échelle, un objet devenant élément de motif quand on s'éloigne. Les réseaux convolutifs entraînés sur ImageNet s'y fient souvent plus qu'à la forme, à l'inverse des humains, comme le révèlent des images aux indices contradictoires.
  references: |
    Haralick et al. | Textural Features for Image Classification | 1973
  related: [motifs binaires locaux, filtre de Gabor, transfert de style]
- headword: point d'intérêt
  english: keypoint
  domain: vision
  aliases: [point clé]
  minLevel: 5
  texts: |
    Petit endroit bien reconnaissable d'une photo, comme un coin, facile à retrouver sur une autre.
    Emplacement remarquable d'une image, coin ou tache, que l'on peut repérer de nouveau lorsque la caméra a bougé.
    Position où le signal varie dans plusieurs directions, ce qui la rend localisable et répétable d'une vue à l'autre. Elle est souvent munie d'une échelle et d'une orientation, puis d'un descripteur.
    Le détecteur doit être covariant aux transformations géométriques, alors que le descripteur vise l'invariance. Un bord rectiligne ne convient pas, faute de localisation le long de sa direction ; reflets et jonctions d'occultation créent des points sans équivalent fixe dans la scène.
  related: [descripteur local, détecteur de Harris, SIFT, point de repère facial]
- headword: descripteur local
  english: local descriptor
  domain: vision
  minLevel: 6
  texts: |
    Sorte de carte d'identité, faite de nombres, d'un tout petit coin de photo.
    Liste de nombres qui résume l'aspect des alentours d'un point, pour le reconnaître dans une autre image.
    Vecteur calculé sur le voisinage d'un point d'intérêt, conçu pour être discriminant et peu sensible à l'éclairage ou au point de vue. On le compare par distance euclidienne, ou de Hamming s'il est binaire.
    Toute invariance se paie en pouvoir discriminant : normaliser l'orientation nuit lorsque les images sont déjà droites. Les versions apprises, comme SuperPoint, résistent mieux aux changements d'apparence, mais aucun voisinage isolé ne départage des structures répétitives.
  references: |
    Mikolajczyk et Schmid | A Performance Evaluation of Local Descriptors | 2005
  related: [point d'intérêt, SIFT, SURF, ORB]
- headword: SIFT
  english: scale-invariant feature transform
  domain: vision
  minLevel: 5
  texts: |
    Méthode de David Lowe pour retrouver les mêmes petits détails sur une photo agrandie ou tournée.
    Méthode publiée par David Lowe en 1999, qui repère et décrit des points reconnaissables malgré un zoom ou une rotation.
    Algorithme qui détecte les extrema d'une différence de gaussiennes, leur attribue une orientation et les décrit par un vecteur de dimension 128. Celui-ci réunit des histogrammes de gradients sur une grille 4×4.
    Normalisation et écrêtage du vecteur atténuent les variations d'éclairage ; l'invariance couvre les similitudes, mais seulement en partie les changements de point de vue. Un appariement est rejeté si le rapport des distances aux deux plus proches voisins dépasse environ 0,8.
  formalism: |
    4 × 4 cellules × 8 orientations = 128 valeurs
  references: |
    Lowe | Distinctive Image Features from Scale-Invariant Keypoints | 2004
  related: [SURF, ORB, descripteur local, différence de gaussiennes]
- headword: SURF
  english: speeded-up robust features
  domain: vision
  minLevel: 6
  texts: |
    Méthode de 2006 qui retrouve vite les détails d'une photo en additionnant de simples rectangles.
    Méthode de 2006 qui accélère le repérage et la description de points remarquables en remplaçant les lissages par des sommes sur des rectangles.
    Détecteur et descripteur qui approche le déterminant de la hessienne par des filtres rectangulaires évalués sur une image intégrale. Le voisinage est résumé par 64 valeurs issues d'ondelettes de Haar.
    Le coût d'un filtre ne dépendant pas de sa taille, l'espace d'échelle s'explore en agrandissant les filtres plutôt qu'en réduisant l'image. Le signe du laplacien accélère l'appariement ; l'approximation rectangulaire dégrade la répétabilité pour des rotations proches de 45 degrés.
  references: |
    Bay et al. | SURF: Speeded Up Robust Features | 2006
  related: [SIFT, ORB, image intégrale, descripteur local]
- headword: ORB
  english: ORB
  domain: vision
  aliases: [Oriented FAST and Rotated BRIEF]
  minLevel: 6
  texts: |
    Méthode très rapide qui décrit chaque coin d'une photo par une suite de réponses oui ou non.
    Méthode de 2011 qui repère des coins et les décrit par de courtes suites de 0 et de 1, assez légère pour un téléphone ou un robot.
    Association du détecteur de coins FAST, muni d'une orientation, et du descripteur binaire BRIEF tourné en conséquence. Ses 256 comparaisons d'intensité s'apparient par distance de Hamming.
    L'orientation vient du barycentre des intensités, et les tests sont choisis par apprentissage pour être peu corrélés et de forte variance. L'échelle n'est traitée que par une pyramide ; moins robuste que SIFT aux grands changements de vue, il fonde ORB-SLAM.
  references: |
    Rublee et al. | ORB: An Efficient Alternative to SIFT or SURF | 2011
  related: [SIFT, SURF, descripteur local, localisation et cartographie simultanées]
- headword: histogramme de gradients orientés
  english: histogram of oriented gradients
  domain: vision
  acronym: HOG
  minLevel: 6
  texts: |
    Résumé d'une silhouette qui compte, case par case, dans quel sens penchent ses traits.
    Description d'une image par la direction des bords dans chaque case d'un quadrillage, popularisée en 2005 pour repérer les piétons.
    Descripteur dense qui cumule les directions du gradient, pondérées par sa norme, dans des cellules régulières normalisées par blocs chevauchants. Il alimente classiquement une machine à vecteurs de support linéaire.
    Le réglage d'origine emploie des cellules 8×8 et neuf orientations non signées, soit 3 780 valeurs pour une fenêtre 64×128. La normalisation locale du contraste est déterminante ; le gabarit reste rigide, sans invariance de rotation ni d'échelle.
  references: |
    Dalal et Triggs | Histograms of Oriented Gradients for Human Detection | 2005
  related: [SIFT, fenêtre glissante, descripteur local]
- headword: motifs binaires locaux
  english: local binary patterns
  domain: vision
  acronym: LBP
  minLevel: 6
  texts: |
    Codes qui notent, autour de chaque point d'une photo, quels voisins sont plus clairs que lui.
    Codes obtenus en comparant chaque pixel à ses huit voisins, puis comptés pour décrire le grain d'une surface.
    Descripteur de texture qui seuille un voisinage circulaire par la valeur de son centre et lit le résultat comme un entier. L'histogramme de ces codes caractérise une région.
    Les comparaisons sont invariantes aux transformations strictement croissantes de l'intensité, mais instables dans les zones uniformes bruitées. Ne distinguer que les codes à deux transitions au plus ramène l'histogramme de 256 à 59 classes pour huit voisins.
  formalism: |
    LBP = ∑ₚ s(gₚ − c) 2ᵖ
    s(x) = 1 si x ≥ 0, 0 sinon
    c : pixel central ; gₚ : voisin p
  references: |
    Ojala et al. | Multiresolution Gray-Scale and Rotation Invariant Texture Classification with Local Binary Patterns | 2002
  related: [texture, descripteur local, histogramme de gradients orientés]
- headword: méthode de Viola et Jones
  english: Viola-Jones detector
  domain: vision
  aliases: [cascade de Haar]
  minLevel: 5
  texts: |
    Recette de 2001 qui trouve vite les visages grâce à une série de petits tests sur des rectangles.
    Procédé de 2001 qui détecte les visages en temps réel, par une suite de tests de contraste éliminant très tôt les zones sans intérêt.
    Détecteur à fenêtre glissante qui combine caractéristiques de type Haar, image intégrale et sélection par AdaBoost. Une cascade de classifieurs de complexité croissante rejette rapidement la plupart des fenêtres.
    Les taux de détection et de faux positifs se multiplient d'un étage à l'autre : chacun doit conserver presque tous les visages. Les étages suivants s'entraînent sur les faux positifs des précédents ; le détecteur tolère mal profils, rotations et occultations.
  references: |
    Viola et Jones | Rapid Object Detection using a Boosted Cascade of Simple Features | 2001
  related: [détection de visages, image intégrale, AdaBoost, fenêtre glissante]
- headword: visages propres
  english: eigenfaces
  domain: vision
  minLevel: 5
  texts: |
    Portraits fantômes que l'on mélange en différentes doses pour refaire la figure de quelqu'un.
    Petit ensemble de portraits de base, calculés sur de nombreuses photos, dont les combinaisons servent à décrire et à reconnaître une personne.
    Composantes principales d'un ensemble d'images faciales alignées et centrées. Une image est représentée par ses coordonnées dans ce sous-espace, puis identifiée par recherche du plus proche voisin.
    Avec moins d'images que de pixels, on diagonalise la matrice de Gram plutôt que la covariance. Les premières composantes traduisent souvent l'éclairage plus que l'identité ; les Fisherfaces y remédient par une analyse discriminante qui exploite les étiquettes.
  formalism: |
    w = Uᵀ (x − μ)
    x ≈ μ + U w
    μ : visage moyen ; U : vecteurs propres retenus
  references: |
    Turk et Pentland | Eigenfaces for Recognition | 1991
  related: [analyse en composantes principales, reconnaissance faciale, FaceNet]
- headword: sac de mots visuels
  english: bag of visual words
  domain: vision
  acronym: BoVW
  minLevel: 6
  texts: |
    Résumé d'une photo qui compte ses petits motifs de chaque sorte, sans noter où ils sont.
    Description d'une image par le nombre d'apparitions de motifs types tirés d'un catalogue, sans tenir compte de leur position.
    Représentation d'une image par l'histogramme de ses descripteurs locaux, quantifiés sur un vocabulaire appris par k-moyennes. Elle transpose aux images les outils de la recherche de textes.
    Pondération TF-IDF et index inversé permettent d'interroger de grandes bases, notamment pour détecter les fermetures de boucle en robotique. Les pyramides spatiales rétablissent une géométrie grossière ; VLAD et les vecteurs de Fisher réduisent la perte de quantification en agrégeant des résidus.
  references: |
    Sivic et Zisserman | Video Google: A Text Retrieval Approach to Object Matching in Videos | 2003
  related: [sac de mots, descripteur local, recherche d'images par le contenu]
- headword: appariement de gabarit
  english: template matching
  domain: vision
  minLevel: 5
  texts: |
    Recherche d'un petit dessin dans un grand, en le posant partout jusqu'à ce qu'il coïncide.
    Méthode qui fait glisser une petite image modèle sur une grande et retient l'endroit où leurs pixels se ressemblent le plus.
    Localisation d'un motif connu par calcul, en chaque position, d'une somme des écarts quadratiques ou d'une corrélation croisée normalisée. Elle ne demande aucun apprentissage.
    La corrélation centrée et normalisée est invariante aux changements de gain positif et de niveau, et s'accélère par transformée de Fourier et images intégrales. Rotation et échelle exigent de multiplier les gabarits ; déformations et occultations font chuter le score.
  formalism: |
    u* = argminᵤ ∑ₚ (I(p + u) − T(p))²
    T : gabarit ; u : position testée
  related: [fenêtre glissante, recalage d'images, mise en correspondance de points]
- headword: mise en correspondance de points
  english: feature matching
  domain: vision
  aliases: [appariement de points]
  minLevel: 5
  texts: |
    Jeu qui consiste à relier les mêmes petits détails sur deux photos d'un même endroit.
    Recherche, entre deux images d'une scène, des paires d'emplacements qui montrent le même détail réel.
    Association de points d'intérêt entre plusieurs vues, par recherche des descripteurs les plus proches. Test du rapport, réciprocité et vérification géométrique éliminent ensuite les fausses paires.
    La comparaison exhaustive est quadratique et reste ambiguë sur les motifs répétitifs. SuperGlue raisonne conjointement sur les deux ensembles par attention et transport optimal ; LoFTR se passe de détecteur, ce qui aide dans les zones peu texturées.
  related: [descripteur local, point d'intérêt, RANSAC, recalage d'images]
- headword: RANSAC
  english: RANSAC
  domain: vision
  aliases: [random sample consensus]
  minLevel: 5
  texts: |
    Méthode qui essaie des solutions tirées de quelques points au hasard et garde celle qui convient au plus grand nombre.
    Méthode qui ajuste un modèle malgré de nombreuses mesures fausses, en testant de petits tirages au sort et en retenant le plus approuvé.
    Estimateur robuste qui ajuste un modèle sur des échantillons minimaux aléatoires et conserve celui dont l'ensemble de consensus est le plus grand. Le modèle est ensuite réestimé sur ces seules données.
    La garantie n'est que probabiliste, et le nombre de tirages croît exponentiellement avec la taille de l'échantillon minimal. Le seuil d'acceptation et les configurations dégénérées pèsent sur le résultat ; PROSAC ordonne les tirages, LO-RANSAC ajoute une optimisation locale.
  formalism: |
    N = log(1 − p) / log(1 − wˢ)
    N : tirages ; p : probabilité de succès visée
    w : part de points corrects ; s : points par tirage
  references: |
    Fischler et Bolles | Random Sample Consensus: A Paradigm for Model Fitting with Applications to Image Analysis and Automated Cartography | 1981
  related: [transformée de Hough, homographie, mise en correspondance de points]
- headword: image intégrale
  english: integral image
  domain: vision
  aliases: [table de sommes cumulées]
  minLevel: 6
  texts: |
    Tableau de totaux préparé d'avance, pour additionner d'un coup tous les points d'un rectangle sur une photo.
    Tableau dont chaque case contient la somme des pixels situés au-dessus et à gauche, ce qui accélère les calculs sur des rectangles.
    Table des sommes cumulées d'une image selon ses deux axes. Construite en une passe, elle donne la somme de tout rectangle aligné sur les axes en quatre lectures, quelle que soit sa taille.
    Une seconde table, sur les carrés des intensités, fournit les variances locales en temps constant. Les cumuls exigent des entiers larges, car les soustractions perdent des chiffres significatifs en virgule flottante ; en dimension d, une requête demande 2ᵈ lectures.
  formalism: |
    S(x, y) = ∑ I(i, j), pour i ≤ x et j ≤ y
    somme sur ]a, b] × ]c, d] :
    S(b, d) − S(a, d) − S(b, c) + S(a, c)
  references: |
    Crow | Summed-Area Tables for Texture Mapping | 1984
  related: [méthode de Viola et Jones, SURF, appariement de gabarit]
- headword: recalage d'images
  english: image registration
  domain: vision
  minLevel: 5
  category: image-task
  texts: |
    Fait de déplacer et d'étirer une photo pour qu'elle se superpose exactement à une autre.
    Alignement de deux vues d'une même scène, prises à des moments ou avec des appareils différents, afin de les comparer point par point.
    Estimation de la transformation, rigide, affine ou déformable, qui superpose une image mobile à une image de référence. Elle optimise une similarité d'intensités ou l'écart entre points homologues.
    L'information mutuelle convient aux modalités différentes, dont les intensités ne se correspondent pas directement. Le cas déformable est mal posé : on régularise le champ, voire on l'impose difféomorphe. Une forte similarité finale ne prouve pas la justesse anatomique des correspondances.
  formalism: |
    φ* = argmin D(F, M ∘ φ) + λ R(φ)
    F, M : images fixe et mobile
    D : dissimilarité ; R : régularisation
  references: |
    Zitová et Flusser | Image Registration Methods: A Survey | 2003
  related: [assemblage d'images, homographie, mise en correspondance de points, imagerie médicale]
- headword: assemblage d'images
  english: image stitching
  domain: vision
  aliases: [mosaïquage]
  minLevel: 4
  category: image-task
  texts: |
    Collage de plusieurs photos bout à bout pour former un grand panorama.
    Technique qui réunit des photographies se recouvrant en partie en une seule vue plus large, sans raccord visible.
    Construction d'un panorama par appariement de points, estimation des transformations entre vues et projection sur une surface commune. Les expositions sont ensuite compensées et les raccords fondus.
    Le modèle homographique suppose une rotation autour du centre optique ou une scène plane ; parallaxe et objets mobiles créent des dédoublements. L'ajustement de faisceaux limite la dérive, tandis que le choix des coutures et la fusion multibande masquent les écarts restants.
  references: |
    Brown et Lowe | Automatic Panoramic Image Stitching using Invariant Features | 2007
  related: [recalage d'images, homographie, mise en correspondance de points]
- headword: hachage perceptuel
  english: perceptual hashing
  domain: vision
  minLevel: 5
  texts: |
    Calcul d'un petit code qui reste presque pareil quand une photo est copiée, réduite ou un peu retouchée.
    Technique qui résume une image par une courte signature peu sensible aux retouches légères, afin d'en repérer les copies.
    Calcul d'une empreinte compacte telle que des images visuellement proches aient des codes proches, souvent en distance de Hamming. Un hachage cryptographique change au contraire entièrement à la moindre modification.
    L'algorithme pHash binarise les basses fréquences d'une transformée en cosinus discrète, ce qui résiste à la compression mais mal au recadrage. Collisions et contournements peuvent être provoqués ; à très grande échelle, un faible taux de faux positifs produit de nombreux signalements erronés.
  related: [recherche d'images par le contenu, empreinte audio, transformée en cosinus discrète]
- headword: flux optique
  english: optical flow
  domain: vision
  aliases: [flot optique]
  minLevel: 5
  texts: |
    Ensemble de petites flèches qui montrent où part chaque point d'un film, d'un instant au suivant.
    Déplacement apparent de chaque pixel entre deux images successives d'une vidéo, dû au mouvement des objets ou de la caméra.
    Champ de vecteurs décrivant le mouvement apparent des motifs d'intensité dans une séquence. Son estimation classique suppose qu'un point conserve sa luminosité en se déplaçant.
    Une équation pour deux inconnues ne fixe que la composante normale au contour : c'est le problème d'ouverture, que Horn et Schunck lèvent par une régularité globale. Occultations et grands déplacements violent le modèle linéarisé ; RAFT raffine itérativement le champ sur un volume de corrélations.
  formalism: |
    (∂I/∂x) u + (∂I/∂y) v + ∂I/∂t = 0
    (u, v) : vitesse apparente
  references: |
    Horn et Schunck | Determining Optical Flow | 1981
  related: [méthode de Lucas-Kanade, suivi d'objets, disparité]
- headword: méthode de Lucas-Kanade
  english: Lucas-Kanade method
  domain: vision
  minLevel: 6
  texts: |
    Calcul qui suit un détail dans un film en supposant que ses voisins bougent tous comme lui.
    Procédé de 1981 qui estime le déplacement d'un point entre deux images, en admettant que tout son voisinage se déplace d'un bloc.
    Estimation locale du flux optique, supposé constant sur une petite fenêtre. Les équations de conservation de la luminosité de tous ses pixels sont résolues par moindres carrés.
    Le système n'est bien conditionné que si le tenseur de structure a deux valeurs propres suffisantes, d'où le suivi de coins dans l'algorithme KLT. La linéarisation ne vaut que pour de petits déplacements ; itérations et pyramide d'images en étendent la portée.
  formalism: |
    v = −(∑ ∇I ∇Iᵀ)⁻¹ ∑ Iₜ ∇I
    Iₜ : dérivée temporelle ; sommes sur la fenêtre
  references: |
    Lucas et Kanade | An Iterative Image Registration Technique with an Application to Stereo Vision | 1981
  related: [flux optique, détecteur de Harris, suivi d'objets]
- headword: soustraction de fond
  english: background subtraction
  domain: vision
  aliases: [soustraction d'arrière-plan]
  minLevel: 5
  texts: |
    Façon de repérer ce qui bouge en comparant chaque instant d'un film au décor vide.
    Méthode qui isole les objets mobiles devant une caméra fixe en relevant ce qui diffère du décor habituel.
    Détection du premier plan d'une vidéo par comparaison de chaque image à un modèle de la scène statique. Ce modèle, moyenne glissante ou mélange de gaussiennes par pixel, est mis à jour en continu.
    Le taux de mise à jour arbitre entre adaptation à l'éclairage et absorption des objets arrêtés, qui laissent un fantôme en repartant. Ombres, feuillages et vibrations créent des faux positifs ; une autre formulation décompose la vidéo en parties de rang faible et parcimonieuse.
  formalism: |
    premier plan si |Iₜ − Bₜ| > τ
    Bₜ₊₁ = (1 − α) Bₜ + α Iₜ
    B : modèle du fond ; α : taux de mise à jour
  references: |
    Stauffer et Grimson | Adaptive Background Mixture Models for Real-Time Tracking | 1999
  related: [suivi d'objets, détourage, seuillage]
- headword: modèle du sténopé
  english: pinhole camera model
  domain: vision
  minLevel: 5
  texts: |
    Façon d'imaginer un appareil photo comme une simple boîte percée d'un tout petit trou.
    Description simplifiée d'une caméra où tous les rayons lumineux passent par un seul point, si bien que les objets lointains paraissent plus petits.
    Modèle géométrique de caméra par projection centrale de l'espace sur un plan. En coordonnées homogènes, il s'écrit par une matrice 3×4, produit des paramètres intrinsèques et de la pose.
    La matrice générale a onze degrés de liberté ; elle conserve alignements et birapports, mais ni angles ni parallélisme. Distorsion, profondeur de champ et obturateur déroulant sont ignorés, et un champ de 180 degrés ou plus exige un autre modèle.
  formalism: |
    x = f X / Z ; y = f Y / Z
    P = K [R | t]
    f : focale ; K : intrinsèques ; R, t : pose
  references: |
    Hartley et Zisserman | Multiple View Geometry in Computer Vision | 2000
  related: [étalonnage de caméra, coordonnées homogènes, géométrie épipolaire]
- headword: étalonnage de caméra
  english: camera calibration
  domain: vision
  aliases: [calibration de caméra, calibrage de caméra]
  minLevel: 5
  texts: |
    Mesure de la façon dont un appareil déforme ce qu'il voit, souvent en lui montrant un damier.
    Opération qui détermine la focale et les déformations d'un objectif, afin de pouvoir faire des mesures exactes sur ses images.
    Estimation des paramètres intrinsèques (focale, point principal, distorsion) et de la pose d'un appareil de prise de vue. Elle minimise l'erreur de reprojection des points d'une mire connue.
    Dans la méthode de Zhang, chaque vue d'une mire plane fournit deux contraintes sur les intrinsèques, d'où trois orientations au moins dans le cas général. Des plans parallèles sont dégénérés, et une faible erreur résiduelle ne garantit rien hors des zones couvertes.
  references: |
    Zhang | A Flexible New Technique for Camera Calibration | 2000
  related: [modèle du sténopé, homographie, ajustement de faisceaux]
- headword: coordonnées homogènes
  english: homogeneous coordinates
  domain: vision
  minLevel: 5
  texts: |
    Astuce qui ajoute un nombre à l'adresse d'un point pour calculer plus facilement la perspective.
    Écriture d'un point avec un nombre de plus que d'ordinaire, qui permet de traiter déplacements et perspective par les mêmes multiplications.
    Représentation d'un point de dimension n par n + 1 nombres non tous nuls, définis à un facteur près. Translations et projections deviennent des produits matriciels.
    Une dernière composante nulle désigne un point à l'infini, c'est-à-dire une direction. Dans le plan projectif, points et droites sont duaux : un produit vectoriel donne aussi bien la droite joignant deux points que l'intersection de deux droites, même parallèles.
  formalism: |
    (x, y, w) ∼ (λx, λy, λw), avec λ ≠ 0
    point du plan : (x/w, y/w) si w ≠ 0
  references: |
    Hartley et Zisserman | Multiple View Geometry in Computer Vision | 2000
  related: [homographie, modèle du sténopé, matrice]
- headword: homographie
  english: homography
  domain: vision
  aliases: [transformation projective]
  minLevel: 5
  texts: |
    Déformation qui remet bien de face une feuille photographiée de travers.
    Transformation qui relie deux vues d'une même surface plane : les droites restent droites, mais un rectangle peut devenir un trapèze.
    Transformation projective du plan, représentée par une matrice 3×3 inversible définie à un facteur près. Ses huit degrés de liberté sont fixés par quatre paires de points, sans triplet aligné.
    Elle relie exactement deux vues si la scène est plane ou si la caméra tourne autour de son centre. On l'estime par transformation linéaire directe sur des coordonnées normalisées, au sein de RANSAC, avant de minimiser une erreur géométrique.
  formalism: |
    x′ ∼ H x, avec det H ≠ 0
    x, x′ : points en coordonnées homogènes
  references: |
    Hartley et Zisserman | Multiple View Geometry in Computer Vision | 2000
  related: [coordonnées homogènes, matrice fondamentale, assemblage d'images, recalage d'images]
- headword: géométrie épipolaire
  english: epipolar geometry
  domain: vision
  minLevel: 6
  texts: |
    Règle selon laquelle un détail vu sur une photo se trouve le long d'une certaine ligne sur l'autre.
    Ensemble des relations entre deux vues d'une même scène, qui limitent à une droite la recherche du point correspondant.
    Configuration projective de deux caméras, dans laquelle un point de la scène et les deux centres optiques définissent un plan. Ses intersections avec les images sont deux droites qui portent les projections du point.
    Indépendante de la scène, elle ne dépend que des intrinsèques et de la pose relative. Toutes les droites passent par l'épipôle, image de l'autre centre, que la rectification envoie à l'infini ; la contrainte est nécessaire sans être suffisante et dégénère en rotation pure.
  formalism: |
    x′ᵀ F x = 0
    F e = 0
    F : matrice fondamentale ; e : épipôle
  references: |
    Hartley et Zisserman | Multiple View Geometry in Computer Vision | 2000
  related: [matrice fondamentale, stéréovision, triangulation]
- headword: matrice fondamentale
  english: fundamental matrix
  domain: vision
  minLevel: 6
  texts: |
    Tableau de neuf nombres qui indique sur quelle ligne chercher un détail dans une seconde photo.
    Tableau de trois lignes et trois colonnes qui associe à chaque point d'une vue une droite de l'autre, sans connaître les réglages des caméras.
    Matrice 3×3 de rang deux qui exprime la contrainte épipolaire entre deux images non étalonnées. Définie à un facteur près, elle a sept degrés de liberté.
    L'algorithme des huit points exige de normaliser les coordonnées, puis d'imposer le rang par décomposition en valeurs singulières. Une scène plane la laisse indéterminée. Elle ne fixe la reconstruction qu'à une transformation projective près ; les intrinsèques la convertissent en matrice essentielle.
  formalism: |
    x′ᵀ F x = 0, avec det F = 0
    E = K′ᵀ F K
    E : matrice essentielle ; K, K′ : intrinsèques
  references: |
    Hartley | In Defense of the Eight-Point Algorithm | 1997
  related: [géométrie épipolaire, homographie, RANSAC]
- headword: stéréovision
  english: stereo vision
  domain: vision
  aliases: [vision stéréoscopique]
  minLevel: 4
  texts: |
    Façon de voir le relief avec deux caméras côte à côte, comme avec nos deux yeux.
    Technique qui calcule la distance des objets en comparant les images de deux caméras légèrement écartées.
    Estimation de la profondeur à partir de deux vues simultanées, prises par des caméras étalonnées. Après rectification, on apparie les pixels ligne par ligne, puis on convertit leur disparité en distance.
    L'erreur de profondeur croît comme le carré de la distance ; élargir la base la réduit, mais multiplie les occultations. Les surfaces uniformes ou répétitives exigent une régularisation, comme l'appariement semi-global, ou la projection d'une texture.
  formalism: |
    Z = f B / d
    |ΔZ| ≈ Z² |Δd| / (f B)
    f : focale ; B : base ; d : disparité
  references: |
    Scharstein et Szeliski | A Taxonomy and Evaluation of Dense Two-Frame Stereo Correspondence Algorithms | 2002
  related: [disparité, estimation de profondeur, triangulation, géométrie épipolaire]
- headword: disparité
  english: disparity
  domain: vision
  minLevel: 5
  texts: |
    Petit saut que semble faire un objet quand on le regarde d'un œil, puis de l'autre.
    Décalage d'un même point entre l'image de gauche et celle de droite, d'autant plus grand que l'objet est proche.
    Différence d'abscisse entre les deux projections d'un point dans une paire stéréo rectifiée. Exprimée en pixels, elle est inversement proportionnelle à la profondeur.
    Elle s'annule à l'infini et varie de façon affine sur l'image d'un plan, ce qui en fait une paramétrisation commode. On l'extrait d'un volume de coûts avec raffinement sous-pixel ; un contrôle de cohérence gauche-droite repère les occultations, où elle n'est pas mesurable.
  formalism: |
    d = x_gauche − x_droite = f B / Z
    f : focale ; B : base ; Z : profondeur
  related: [stéréovision, estimation de profondeur, flux optique]
- headword: triangulation
  english: triangulation
  domain: vision
  minLevel: 4
  texts: |
    Façon de trouver où est une chose en la visant depuis deux endroits différents.
    Calcul de la position d'un point dans l'espace par croisement des lignes de visée partant d'au moins deux emplacements connus.
    Estimation d'un point 3D à partir de ses projections dans plusieurs caméras de paramètres connus. Le bruit empêchant les rayons de se couper, on minimise une erreur algébrique ou de reprojection.
    Pour deux vues et un bruit gaussien, l'optimum s'obtient par les racines d'un polynôme de degré six. L'incertitude explose quand les rayons sont presque parallèles ; on impose donc un angle minimal et une profondeur positive dans chaque caméra.
  formalism: |
    X* = argmin ∑ᵢ ‖xᵢ − πᵢ(X)‖²
    πᵢ : projection de la caméra i ; xᵢ : point observé
  references: |
    Hartley et Sturm | Triangulation | 1997
  related: [stéréovision, ajustement de faisceaux, géométrie épipolaire]
- headword: ajustement de faisceaux
  english: bundle adjustment
  domain: vision
  minLevel: 6
  texts: |
    Retouche finale qui corrige ensemble la place des appareils photo et celle des points d'une maquette en relief.
    Calcul qui affine en même temps les positions des caméras et celles des points d'une scène, pour qu'elles s'accordent avec toutes les photos.
    Optimisation conjointe des points 3D et des paramètres des caméras, qui minimise l'erreur de reprojection. Ce problème de moindres carrés non linéaires se résout généralement par Levenberg-Marquardt.
    C'est le maximum de vraisemblance sous bruit gaussien isotrope. Le complément de Schur élimine les points et réduit le système aux caméras ; il faut une bonne initialisation, une perte robuste et traiter la liberté de jauge, soit sept degrés en monoculaire étalonné.
  formalism: |
    min ∑ᵢⱼ vᵢⱼ ‖xᵢⱼ − π(Cᵢ, Xⱼ)‖²
    Cᵢ : caméra ; Xⱼ : point ; π : projection
    vᵢⱼ = 1 si le point j est vu par la caméra i
  references: |
    Hartley et Zisserman | Multiple View Geometry in Computer Vision | 2000
  related: [structure à partir du mouvement, triangulation, localisation et cartographie simultanées]
- headword: structure à partir du mouvement
  english: structure from motion
  domain: vision
  acronym: SfM
  minLevel: 6
  texts: |
    Méthode qui devine à la fois la forme d'un monument et l'endroit d'où chaque photo a été prise.
    Technique qui retrouve, à partir de photos prises de lieux inconnus, la position des appareils et des points de la scène en trois dimensions.
    Estimation simultanée des poses de caméras et d'un nuage de points épars à partir d'images d'une scène rigide. Elle enchaîne appariement, calcul des poses relatives, triangulation et ajustement de faisceaux.
    La solution n'est définie au mieux qu'à une similitude près, donc sans échelle métrique. Les méthodes incrémentales, comme celle de COLMAP, sont robustes mais coûteuses et sujettes à la dérive ; les méthodes globales moyennent les poses relatives. Rotations pures et façades répétitives les mettent en échec.
  references: |
    Schönberger et Frahm | Structure-from-Motion Revisited | 2016
  related: [ajustement de faisceaux, photogrammétrie, reconstruction 3D, localisation et cartographie simultanées]
- headword: photogrammétrie
  english: photogrammetry
  domain: vision
  minLevel: 4
  texts: |
    Art de mesurer un terrain ou un bâtiment grâce à des clichés pris sous plusieurs angles.
    Technique de mesure qui tire des dimensions, des cartes et des maquettes à l'échelle de clichés qui se recouvrent, souvent pris d'avion ou de drone.
    Science de la mesure géométrique à partir d'images, fondée sur la parallaxe entre vues. Elle produit modèles de surface et orthophotographies, mis à l'échelle par des points d'appui connus.
    L'exactitude dépend de la taille du pixel au sol, du recouvrement et du rapport entre base et distance. Des vues toutes parallèles couplent distorsion et relief, d'où un effet de dôme ; le contrôle exige des points indépendants de l'ajustement.
  related: [structure à partir du mouvement, reconstruction 3D, télédétection, stéréovision]
- headword: reconstruction 3D
  english: 3D reconstruction
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Fabrication, dans l'ordinateur, d'une copie en relief d'un objet réel, que l'on peut faire tourner.
    Création d'un modèle en volume d'un objet ou d'un lieu réel à partir de photos ou de mesures de distance.
    Estimation de la géométrie d'une scène, et parfois de son apparence, à partir d'images ou de capteurs de profondeur. Le résultat est un nuage de points, un maillage, des voxels ou un champ implicite.
    La cohérence photométrique entre vues suppose des surfaces mates et texturées ; les parties jamais observées ne peuvent venir que d'un a priori. L'évaluation distingue justesse et complétude de la surface, qu'un rendu convaincant ne garantit pas.
  related: [photogrammétrie, structure à partir du mouvement, maillage, synthèse de nouvelles vues]
- headword: nuage de points 3D
  english: point cloud
  domain: vision
  minLevel: 4
  texts: |
    Multitude de petits grains placés dans l'espace, qui dessinent ensemble la forme d'un objet.
    Ensemble de positions mesurées à la surface des objets, par exemple au laser, sans aucun lien entre elles.
    Ensemble non ordonné de coordonnées tridimensionnelles, éventuellement munies de couleurs ou de normales. À la différence d'un maillage, il ne porte aucune information de connexité.
    L'échantillonnage est irrégulier et sa densité décroît avec la distance au capteur ; un modèle doit être insensible à l'ordre des points. Les voisinages se cherchent par arbre k-d, et deux relevés s'alignent par l'algorithme ICP, qui ne converge que localement.
  formalism: |
    P = {p₁, …, pₙ}, avec pᵢ ∈ ℝ³
  related: [maillage, voxel, lidar, PointNet]
- headword: voxel
  english: voxel
  domain: vision
  minLevel: 4
  texts: |
    Tout petit cube qui, empilé avec d'autres, forme un objet en relief dans l'ordinateur.
    Équivalent du pixel en trois dimensions : petite case d'un volume, portant une valeur comme la densité mesurée par un scanner.
    Élément d'une grille régulière tridimensionnelle, auquel on associe une intensité, une occupation ou des caractéristiques. Cette structure permet d'appliquer directement des convolutions 3D.
    La mémoire croît comme le cube de la définition, alors qu'une surface n'occupe qu'un nombre quadratique de cellules, d'où les octrees et les tables de hachage. En imagerie médicale, les cellules sont souvent anisotropes et mêlent plusieurs tissus par effet de volume partiel.
  related: [pixel, nuage de points 3D, maillage, convolution 3D]
- headword: maillage
  english: mesh
  domain: vision
  aliases: [maillage polygonal]
  minLevel: 4
  texts: |
    Sorte de filet fait de petits triangles, qui forme la peau d'un objet dans un jeu vidéo.
    Représentation d'une surface en trois dimensions par des sommets reliés en petites facettes, le plus souvent triangulaires.
    Surface discrète définie par des sommets, des arêtes et des faces polygonales. Sa connexité explicite facilite le rendu, le plaquage de textures et la déformation.
    Distinguer intérieur et extérieur exige une surface fermée sans auto-intersection. Déplacer les sommets ne change pas la topologie, ce qui limite l'optimisation par gradient ; on apprend donc souvent un champ implicite, converti ensuite par l'algorithme des marching cubes.
  formalism: |
    S − A + F = 2 − 2g
    S, A, F : sommets, arêtes, faces ; g : genre
    (surface fermée, connexe et orientable)
  related: [nuage de points 3D, voxel, fonction de distance signée]
- headword: fonction de distance signée
  english: signed distance function
  domain: vision
  acronym: SDF
  minLevel: 6
  texts: |
    Règle qui dit, pour chaque endroit, s'il est dedans ou dehors et à combien du bord d'un objet.
    Description d'une forme par l'écart entre chaque point de l'espace et sa surface, compté négativement à l'intérieur et positivement à l'extérieur.
    Champ scalaire donnant la distance au point le plus proche d'une surface fermée, avec un signe indiquant le côté. La surface est son ensemble de niveau zéro, et le gradient y fournit la normale.
    Elle vérifie presque partout l'équation eikonale, souvent imposée comme pénalité aux réseaux qui l'approchent, et n'est pas dérivable sur l'axe médian. Sa valeur donne un pas sûr pour le lancer de rayons ; sa version tronquée sert à fusionner des cartes de profondeur.
  formalism: |
    surface = {x : f(x) = 0}
    ‖∇f(x)‖ = 1 presque partout
  references: |
    Park et al. | DeepSDF: Learning Continuous Signed Distance Functions for Shape Representation | 2019
  related: [représentation neuronale implicite, maillage, reconstruction 3D]
- headword: champ de radiance neuronal
  english: neural radiance field
  domain: vision
  acronym: NeRF
  minLevel: 6
  texts: |
    Programme qui retient une scène comme un brouillard coloré, pour la montrer ensuite sous d'autres angles.
    Réseau qui apprend, à partir de photos, la couleur et l'opacité de chaque point d'une scène, puis en calcule des vues rayon par rayon.
    Représentation d'une scène par un perceptron qui associe à une position une densité et, selon la direction de vue, une couleur. Un rendu volumique différentiable permet de l'ajuster à des images de poses connues.
    L'encodage sinusoïdal des coordonnées restitue les hautes fréquences, et l'échantillonnage hiérarchique concentre les requêtes près des surfaces. L'original s'optimise scène par scène et suppose celle-ci statique ; des vues trop rares créent des artefacts flottants. Les grilles de hachage d'Instant-NGP l'accélèrent fortement.
  formalism: |
    C = ∑ᵢ Tᵢ (1 − exp(−σᵢ δᵢ)) cᵢ
    Tᵢ = exp(−∑ⱼ σⱼ δⱼ), j < i
    σ : densité ; c : couleur ; δ : pas sur le rayon
  references: |
    Mildenhall et al. | NeRF: Representing Scenes as Neural Radiance Fields for View Synthesis | 2020
  related: [Gaussian splatting, synthèse de nouvelles vues, représentation neuronale implicite, rendu différentiable]
- headword: Gaussian splatting
  english: Gaussian splatting
  domain: vision
  acronym: 3DGS
  minLevel: 6
  texts: |
    Façon de recréer un lieu en relief avec des millions de petites taches floues et colorées.
    Technique qui représente une scène par une multitude de taches ovales translucides, ajustées sur des photos et affichables en temps réel.
    Représentation explicite d'une scène par des gaussiennes 3D dotées d'une position, d'une covariance, d'une opacité et d'une couleur. Elles sont projetées, triées par profondeur puis composées de façon différentiable.
    L'optimisation part d'un nuage épars et clone, scinde ou élague les primitives ; des harmoniques sphériques portent la dépendance à la vue. La rastérisation par tuiles évite d'interroger un réseau, au prix d'une mémoire importante et d'une surface mal définie.
  formalism: |
    C = ∑ᵢ cᵢ αᵢ ∏ⱼ (1 − αⱼ), j < i
    cᵢ, αᵢ : couleur et opacité projetée
  references: |
    Kerbl et al. | 3D Gaussian Splatting for Real-Time Radiance Field Rendering | 2023
  related: [champ de radiance neuronal, synthèse de nouvelles vues, rendu différentiable, nuage de points 3D]
- headword: synthèse de nouvelles vues
  english: novel view synthesis
  domain: vision
  minLevel: 6
  category: image-task
  texts: |
    Création de la photo qu'on aurait obtenue en se plaçant à un autre endroit.
    Tâche qui consiste à montrer une scène sous un angle jamais photographié, à partir d'une ou de plusieurs images existantes.
    Prédiction de l'image d'une scène pour une pose de caméra absente des observations. Elle repose sur la reprojection des vues sources, une représentation 3D ajustée ou un modèle génératif.
    Interpoler entre des vues denses relève de la reconstruction, tandis qu'extrapoler oblige à inventer les zones cachées, au risque d'incohérences. PSNR, SSIM et LPIPS, mesurés sur des vues réservées, ne certifient pas la géométrie, car forme et apparence peuvent se compenser.
  related: [champ de radiance neuronal, Gaussian splatting, reconstruction 3D]
- headword: rendu différentiable
  english: differentiable rendering
  domain: vision
  minLevel: 7
  texts: |
    Façon de dessiner une maquette qui indique aussi comment la corriger pour mieux ressembler à une vraie photo.
    Calcul d'une image de synthèse qui fournit aussi l'effet de chaque réglage de la scène sur les pixels, afin de l'ajuster à des photos.
    Procédé de formation d'image dont on sait calculer les dérivées par rapport à la géométrie, aux matériaux, à l'éclairage et à la caméra. Il permet de résoudre le rendu inverse par descente de gradient.
    La visibilité est discontinue aux silhouettes, si bien qu'une différentiation automatique naïve omet des termes de bord. On adoucit la rastérisation, échantillonne les arêtes ou adopte un modèle volumique ; l'ambiguïté entre forme, matériau et lumière subsiste.
  references: |
    Loper et Black | OpenDR: An Approximate Differentiable Renderer | 2014
  related: [champ de radiance neuronal, Gaussian splatting, reconstruction 3D]
- headword: représentation neuronale implicite
  english: implicit neural representation
  domain: vision
  acronym: INR
  aliases: [champ neuronal]
  minLevel: 7
  texts: |
    Petit programme qui a appris un dessin par cœur : on lui donne un endroit, il répond sa couleur.
    Façon de stocker une image, un son ou une forme dans un réseau qui reçoit des coordonnées et renvoie la valeur à cet endroit.
    Codage d'un signal continu par les poids d'un réseau qui associe une valeur à chaque coordonnée. La mémoire dépend de la complexité du signal et non de la finesse d'une grille.
    Le biais spectral des perceptrons à ReLU freine l'apprentissage des hautes fréquences, d'où les caractéristiques de Fourier et les activations sinusoïdales. Chaque signal exige sa propre optimisation, sauf conditionnement par un code latent, et les modifications locales sont malaisées.
  formalism: |
    θ* = argmin ∑ᵢ ‖f(xᵢ ; θ) − yᵢ‖²
    xᵢ : coordonnée ; yᵢ : valeur du signal
  references: |
    Sitzmann et al. | Implicit Neural Representations with Periodic Activation Functions | 2020
  related: [champ de radiance neuronal, fonction de distance signée, perceptron multicouche]
