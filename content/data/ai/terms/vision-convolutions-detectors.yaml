- headword: noyau de convolution
  english: convolution kernel
  domain: vision
  aliases: [filtre de convolution, masque de convolution]
  minLevel: 5
  texts: |
    Petite grille de nombres que l'on promène sur une photo pour y chercher un motif.
    Petit tableau de coefficients appliqué à chaque pixel et à ses voisins, qui selon ses valeurs floute une image ou en fait ressortir les bords.
    Tenseur de poids dont le produit scalaire avec chaque voisinage de l'entrée donne une valeur de sortie. Fixé à l'avance en traitement d'images, il est appris dans un réseau convolutif et partagé entre toutes les positions.
    Les bibliothèques d'apprentissage calculent en fait une corrélation croisée, sans retournement, ce qui est indifférent pour des poids appris. Un noyau de rang un se sépare en deux filtres 1D, ramenant le coût par pixel de k² à 2k multiplications.
  formalism: |
    y(i, j) = ∑ᵤ ∑ᵥ K(u, v) x(i + u, j + v)
    K : noyau ; x : entrée à un canal
  related: [convolution, carte de caractéristiques, champ récepteur, filtre de Sobel]
- headword: carte de caractéristiques
  english: feature map
  domain: vision
  aliases: [carte d'activation]
  minLevel: 5
  texts: |
    Sorte de calque qui s'allume aux endroits de la photo où un motif a été trouvé.
    Grille de nombres produite par un filtre, qui indique à quel point le motif recherché est présent en chaque endroit de l'image.
    Sortie spatiale d'un filtre dans une couche convolutive, formant un canal du tenseur d'activations. Avec la profondeur, ces sorties deviennent généralement plus petites, plus nombreuses et plus abstraites.
    Leur conservation pour la rétropropagation domine souvent la mémoire d'entraînement, surtout dans les premières couches. Un canal ne correspond pas nécessairement à un concept unique ; Grad-CAM les pondère par leurs gradients moyens pour localiser grossièrement ce qui soutient une classe.
  related: [canal, noyau de convolution, champ récepteur, réseau de neurones convolutif]
- headword: champ récepteur
  english: receptive field
  domain: vision
  aliases: [champ réceptif]
  minLevel: 5
  texts: |
    Morceau de la photo qu'un seul neurone peut voir, comme à travers un trou de serrure.
    Zone de l'image de départ dont dépend la réponse d'un neurone, de plus en plus grande au fil des couches.
    Ensemble des positions d'entrée susceptibles d'influencer une activation donnée. Sa taille dépend des noyaux, des pas et des dilatations : deux convolutions 3×3 de pas unité couvrent une zone 5×5.
    Le champ effectif, mesuré par les gradients, est approximativement gaussien et bien plus petit que le champ théorique. Pour n couches identiques de pas unité à poids aléatoires, son rayon croît en √n alors que le rayon théorique croît linéairement.
  formalism: |
    rₗ = rₗ₋₁ + (kₗ − 1) × s₁ × … × sₗ₋₁
    r₀ = 1 ; kₗ, sₗ : noyau et pas de la couche l
  references: |
    Luo et al. | Understanding the Effective Receptive Field in Deep Convolutional Neural Networks | 2016
  related: [noyau de convolution, convolution dilatée, pas de convolution]
- headword: pas de convolution
  english: stride
  domain: vision
  minLevel: 5
  texts: |
    Longueur du saut que fait un petit filtre chaque fois qu'il avance sur une photo.
    Nombre de pixels dont un filtre se déplace entre deux calculs : plus il est grand, plus le résultat est petit.
    Décalage entre deux positions successives du noyau sur l'entrée. Une valeur s divise environ par s chaque dimension spatiale de la sortie, sans changer le nombre de paramètres.
    L'opération équivaut à une convolution dense suivie d'une décimation. L'équivariance ne subsiste que pour les translations multiples de s et, faute de filtrage passe-bas préalable, le repliement de spectre rend les prédictions sensibles à un décalage d'un seul pixel.
  formalism: |
    sortie = ⌊(n + 2p − k) / s⌋ + 1
    n : entrée ; p : marge ; k : noyau ; s : pas
  references: |
    Dumoulin et Visin | A Guide to Convolution Arithmetic for Deep Learning | 2016
  related: [remplissage par des zéros, pooling, noyau de convolution, convolution dilatée]
- headword: remplissage par des zéros
  english: zero padding
  domain: vision
  minLevel: 5
  texts: |
    Ajout d'un cadre vide autour d'une photo, pour qu'un filtre puisse aussi passer sur ses bords.
    Ajout d'une bordure de valeurs nulles autour d'une image, afin qu'elle ne rétrécisse pas à chaque filtrage.
    Extension de l'entrée d'une convolution par une marge nulle, qui contrôle la taille de la sortie. Avec un noyau impair de côté k et un pas unité, une marge de (k − 1)/2 la conserve.
    La bordure artificielle rompt l'équivariance par translation et permet au réseau d'inférer des positions absolues. Elle peut créer des artefacts près des bords, que les prolongements par réflexion ou réplication atténuent ; le prolongement circulaire convient aux domaines périodiques.
  formalism: |
    sortie = n + 2p − k + 1 (pas de 1)
    n : entrée ; p : marge ; k : noyau
  related: [pas de convolution, noyau de convolution, convolution]
- headword: pooling
  english: pooling
  domain: vision
  aliases: [agrégation spatiale]
  minLevel: 5
  texts: |
    Façon de rétrécir une photo en résumant chaque petit carré par un seul nombre.
    Étape d'un réseau qui remplace chaque groupe de valeurs voisines par un résumé, comme leur moyenne, pour alléger les calculs.
    Agrégation locale appliquée canal par canal, généralement sans paramètre appris, qui réduit la définition d'une carte de caractéristiques. Elle élargit le champ récepteur et apporte une tolérance aux petits déplacements.
    Sur des activations positives, la moyenne généralisée d'ordre p relie continûment moyenne et maximum. L'invariance obtenue n'est qu'approchée et se paie en localisation ; une convolution à pas supérieur à un peut remplir le même rôle avec des poids appris.
  references: |
    Goodfellow et al. | Deep Learning | 2016
  related: [max pooling, pooling moyen global, pas de convolution]
- headword: max pooling
  english: max pooling
  domain: vision
  aliases: [agrégation par maximum]
  minLevel: 5
  texts: |
    Façon de rétrécir une grille en ne gardant que le plus grand nombre de chaque petit carré.
    Réduction d'une grille de résultats qui conserve seulement la plus forte valeur de chaque bloc, signe qu'un motif y a été trouvé.
    Sous-échantillonnage qui retient l'activation la plus élevée de chaque fenêtre, canal par canal. Avec des fenêtres 2×2 et un pas de deux, il divise par quatre le nombre de valeurs.
    Le gradient ne remonte que vers la position gagnante de chaque fenêtre. L'opération commute avec toute activation croissante, dont ReLU ; mémoriser les indices retenus permet à un décodeur, comme celui de SegNet, de replacer les valeurs lors du suréchantillonnage.
  formalism: |
    y(i, j) = max x(s·i + u, s·j + v)
    0 ≤ u, v < k ; k : fenêtre ; s : pas
  related: [pooling, pooling moyen global, pas de convolution]
- headword: pooling moyen global
  english: global average pooling
  domain: vision
  acronym: GAP
  minLevel: 6
  texts: |
    Résumé de toute une grille par un seul nombre, qui dit combien un motif y est présent.
    Étape finale d'un réseau qui réduit chaque grille de réponses entière à une seule valeur, en oubliant où se trouvaient les motifs.
    Opération qui moyenne chaque canal sur toutes ses positions et produit un vecteur de taille indépendante de celle de l'image. Elle remplace l'aplatissement et les grandes couches denses avant le classifieur.
    Dépourvue de paramètres, elle limite le surapprentissage mais dilue la réponse des petits objets. Comme elle commute avec le classifieur linéaire qui la suit, chaque score se décompose par position : c'est le principe des cartes d'activation de classe.
  formalism: |
    zₖ = (1 / HW) ∑ᵢ ∑ⱼ xₖ(i, j)
    k : canal ; H, W : hauteur et largeur
  references: |
    Lin et al. | Network In Network | 2014
  related: [pooling, max pooling, bloc squeeze-and-excitation]
- headword: convolution transposée
  english: transposed convolution
  domain: vision
  aliases: [convolution à pas fractionnaire]
  minLevel: 6
  texts: |
    Calcul qui agrandit une grille en posant un coup de tampon pour chacune de ses cases.
    Couche qui agrandit une image en étalant chaque valeur sur plusieurs pixels, selon un motif appris pendant l'entraînement.
    Opérateur adjoint d'une convolution, employé comme suréchantillonnage appris dans les décodeurs et les générateurs. Chaque valeur d'entrée multiplie le noyau, et les contributions qui se chevauchent s'additionnent.
    Elle coïncide avec la rétropropagation d'une convolution vers son entrée et n'en est pas l'inverse, malgré le nom de déconvolution. Un noyau dont la taille n'est pas multiple du pas favorise les artefacts en damier, qu'atténue une interpolation suivie d'une convolution.
  formalism: |
    sortie = (n − 1) × s − 2p + k
    n : entrée ; s : pas ; p : marge ; k : noyau
  references: |
    Dumoulin et Visin | A Guide to Convolution Arithmetic for Deep Learning | 2016
  related: [convolution, interpolation bilinéaire, pas de convolution, U-Net]
- headword: convolution dilatée
  english: dilated convolution
  domain: vision
  aliases: [convolution à trous]
  minLevel: 6
  texts: |
    Filtrage qui regarde des points écartés, comme les dents d'un râteau, pour couvrir plus de terrain.
    Filtrage dont les coefficients sont espacés par des trous, ce qui couvre une zone plus large sans calcul supplémentaire.
    Variante de convolution qui prélève ses entrées toutes les d positions. Elle agrandit le champ récepteur sans ajouter de paramètres ni réduire la définition de la sortie.
    Doubler le taux à chaque couche fait croître le champ récepteur exponentiellement avec la profondeur. Répéter un même taux isole en revanche des sous-grilles disjointes et crée un quadrillage ; conserver des cartes de haute définition reste coûteux en mémoire.
  formalism: |
    y(i) = ∑ᵤ w(u) x(i + d·u)
    étendue du noyau = d (k − 1) + 1
    d : taux de dilatation ; k : taille du noyau
  references: |
    Yu et Koltun | Multi-Scale Context Aggregation by Dilated Convolutions | 2016
  related: [champ récepteur, convolution, DeepLab, WaveNet]
- headword: convolution séparable en profondeur
  english: depthwise separable convolution
  domain: vision
  minLevel: 6
  texts: |
    Filtrage économe en deux temps : chaque couche de la photo est traitée seule, puis on les mélange.
    Filtrage allégé qui traite d'abord chaque canal isolément, puis combine les canaux point par point, pour économiser des calculs.
    Factorisation d'une convolution en un filtrage spatial propre à chaque canal, suivi d'une convolution 1×1. Avec un noyau 3×3 et de nombreux canaux, le coût est divisé par huit à neuf.
    Elle suppose que corrélations spatiales et corrélations entre canaux se découplent, ce qui contraint le rang du noyau équivalent. L'étape spatiale a une faible intensité arithmétique : limité par la mémoire, le gain de latence reste souvent inférieur au gain en opérations.
  formalism: |
    poids = k² C + C C′, au lieu de k² C C′
    rapport = 1/C′ + 1/k²
    C, C′ : canaux d'entrée et de sortie
  references: |
    Chollet | Xception: Deep Learning with Depthwise Separable Convolutions | 2017
  related: [convolution groupée, convolution 1×1, MobileNet]
- headword: convolution 1×1
  english: pointwise convolution
  domain: vision
  aliases: [convolution ponctuelle]
  minLevel: 6
  texts: |
    Calcul qui mélange les informations de chaque point d'une photo, sans regarder les points voisins.
    Filtrage large d'un seul pixel, qui combine les canaux entre eux pour en réduire ou en augmenter le nombre.
    Application d'une même transformation linéaire au vecteur de canaux de chaque position. Elle équivaut à une couche dense partagée entre les pixels et laisse le champ récepteur inchangé.
    Elle se calcule comme un unique produit matriciel, de coût H × W × C × C′. Elle forme les goulots d'Inception et de ResNet, adapte la dimension des raccourcis résiduels et concentre l'essentiel des opérations des réseaux à convolutions séparables.
  formalism: |
    y(i, j) = K x(i, j) + b
    K : matrice C′ × C (canaux de sortie, d'entrée)
  references: |
    Lin et al. | Network In Network | 2014
  related: [convolution séparable en profondeur, canal, Inception]
- headword: convolution groupée
  english: grouped convolution
  domain: vision
  minLevel: 6
  texts: |
    Filtrage partagé entre plusieurs équipes, dont chacune ne voit qu'une partie des couches de la photo.
    Filtrage qui répartit les canaux en plusieurs paquets traités séparément, ce qui diminue le nombre de coefficients à apprendre.
    Variante de convolution où les canaux sont partitionnés en g blocs, chaque filtre ne lisant que le sien. Paramètres et opérations sont divisés par g.
    Employée par AlexNet pour répartir le réseau sur deux processeurs graphiques, elle devient la cardinalité de ResNeXt. La connectivité est diagonale par blocs : sans convolution 1×1 ni brassage des canaux, les groupes ne communiquent pas. Un groupe par canal donne la convolution en profondeur.
  formalism: |
    poids = k² × C × C′ / g
    C, C′ : canaux ; g : nombre de groupes
  references: |
    Xie et al. | Aggregated Residual Transformations for Deep Neural Networks | 2017
  related: [convolution séparable en profondeur, convolution 1×1, AlexNet]
- headword: convolution déformable
  english: deformable convolution
  domain: vision
  minLevel: 7
  texts: |
    Filtrage dont la petite grille se tord pour épouser les objets de la photo.
    Filtrage qui apprend à déplacer ses points de mesure selon l'image, pour s'adapter à la taille et à la posture des objets.
    Variante de convolution dont chaque point d'échantillonnage reçoit un décalage prédit à partir de l'entrée. Les positions fractionnaires sont lues par interpolation bilinéaire, ce qui permet d'apprendre ces décalages par gradient.
    Les décalages ne reçoivent aucune supervision directe et peuvent déborder de l'objet ; la deuxième version leur ajoute une modulation d'amplitude. Les accès mémoire irréguliers pénalisent le déploiement. L'attention déformable de Deformable DETR reprend ce principe d'échantillonnage parcimonieux.
  formalism: |
    y(p) = ∑ₙ wₙ x(p + pₙ + Δpₙ)
    pₙ : grille régulière ; Δpₙ : décalage prédit
  references: |
    Dai et al. | Deformable Convolutional Networks | 2017
  related: [convolution dilatée, interpolation bilinéaire, convolution]
- headword: convolution 3D
  english: 3D convolution
  domain: vision
  minLevel: 6
  texts: |
    Filtrage qui promène un petit cube dans une pile de photos, comme celles d'un film.
    Filtrage qui glisse en largeur, en hauteur et aussi dans le temps ou l'épaisseur, pour analyser une vidéo ou un scanner.
    Extension de la convolution à un noyau qui se déplace selon trois axes, sans compter celui des canaux. Elle extrait des motifs volumiques ou spatio-temporels.
    Le coût croît avec le cube du noyau et avec le volume traité, ce qui impose des extraits courts ou des calculs parcimonieux. I3D initialise ses filtres en répliquant des noyaux 2D préentraînés ; R(2+1)D les factorise en une partie spatiale et une partie temporelle.
  formalism: |
    poids = k³ × C × C′
    k : côté du noyau ; C, C′ : canaux
  references: |
    Tran et al. | Learning Spatiotemporal Features with 3D Convolutional Networks | 2015
  related: [convolution, voxel, reconnaissance d'actions]
- headword: interpolation bilinéaire
  english: bilinear interpolation
  domain: vision
  minLevel: 5
  texts: |
    Façon de deviner une couleur entre quatre points d'une photo en mélangeant les leurs.
    Calcul d'une valeur située entre quatre pixels par une moyenne où les plus proches comptent davantage, par exemple pour redimensionner une image.
    Estimation d'une fonction sur une grille 2D par deux interpolations linéaires successives, une par axe. Les poids des quatre voisins sont positifs et de somme un.
    Le résultat est continu mais sa dérivée saute aux bords des cellules. Dérivable presque partout par rapport aux coordonnées, elle permet d'apprendre des déformations. En forte réduction, quatre voisins ne suffisent pas à éviter le repliement ; les conventions d'alignement varient selon les bibliothèques.
  formalism: |
    f(a, b) = (1 − a)(1 − b) f₀₀ + a (1 − b) f₁₀
    + (1 − a) b f₀₁ + a b f₁₁
    a, b ∈ [0, 1] : position dans la cellule
  related: [convolution transposée, super-résolution, convolution déformable]
- headword: patch d'image
  english: image patch
  domain: vision
  aliases: [imagette]
  minLevel: 5
  texts: |
    Petit carré découpé dans une photo, comme un carreau de mosaïque.
    Petit bloc de pixels voisins, par exemple de 16 sur 16, qu'un programme traite comme un tout.
    Sous-image de taille fixe servant d'unité de traitement. Dans un transformeur de vision, chaque bloc est aplati puis projeté linéairement pour devenir un jeton de la séquence.
    La projection de blocs disjoints équivaut à une convolution dont le noyau et le pas valent P. Diviser P par deux quadruple le nombre de jetons et multiplie par seize celui des paires d'attention, en échange d'une meilleure finesse spatiale.
  formalism: |
    N = H × W / P²
    N : nombre de patchs ; P : côté d'un patch
  related: [transformeur de vision, jeton, superpixel, auto-encodeur masqué]
- headword: bloc squeeze-and-excitation
  english: squeeze-and-excitation block
  domain: vision
  aliases: [bloc SE]
  minLevel: 6
  texts: |
    Pièce d'un réseau qui monte ou baisse l'importance de chaque motif, comme une table de mixage.
    Petit module qui résume toute l'image, puis renforce les canaux utiles et atténue les autres.
    Module d'attention sur les canaux : un pooling moyen global alimente deux couches denses, dont la sortie sigmoïde multiplie chaque carte de caractéristiques. Il injecte un contexte global dans un traitement local.
    Le goulot de rapport r, fixé à 16 dans l'article, limite le surcoût à environ 2C²/r paramètres par bloc. La pondération est uniforme dans l'espace ; peu coûteuse en opérations, la réduction globale peut néanmoins allonger la latence. SENet a remporté la classification d'ILSVRC 2017.
  formalism: |
    s = σ(W₂ ReLU(W₁ z))
    yₖ = sₖ xₖ
    z : moyennes des canaux ; xₖ : canal k
  references: |
    Hu et al. | Squeeze-and-Excitation Networks | 2018
  related: [pooling moyen global, mécanisme d'attention, EfficientNet]
- headword: réseau pyramidal de caractéristiques
  english: feature pyramid network
  domain: vision
  acronym: FPN
  minLevel: 6
  texts: |
    Partie d'un programme qui combine vues d'ensemble et vues détaillées pour repérer gros et petits objets.
    Module qui transmet ce que les couches profondes ont compris vers les couches plus détaillées, afin de détecter des objets de toutes tailles.
    Extension d'un réseau convolutif par une voie descendante et des connexions latérales, produisant des cartes riches en sémantique à plusieurs échelles. Chaque objet est traité au niveau adapté à sa taille.
    Il réutilise la hiérarchie interne du réseau au lieu de traiter une pyramide d'images. Tous les niveaux ont le même nombre de canaux, ce qui permet de partager les têtes de prédiction ; PANet ajoute une voie montante et BiFPN une fusion pondérée.
  formalism: |
    Pₗ = conv₁ₓ₁(Cₗ) + agrandir(Pₗ₊₁)
    Cₗ : carte du réseau de base au niveau l
  references: |
    Lin et al. | Feature Pyramid Networks for Object Detection | 2017
  related: [pyramide d'images, RetinaNet, U-Net, détection d'objets]
- headword: boîte d'ancrage
  english: anchor box
  domain: vision
  aliases: [boîte par défaut]
  minLevel: 6
  texts: |
    Cadre tout prêt, posé d'avance sur la photo, que la machine ajuste ensuite autour d'un objet.
    Rectangle de taille et de forme prédéfinies, qu'un détecteur prend comme point de départ puis déplace et étire.
    Boîte de référence répétée à chaque position d'une carte de caractéristiques, selon plusieurs échelles et proportions. Le détecteur prédit pour chacune un score et des corrections de coordonnées.
    L'affectation aux objets par seuils d'intersection sur union produit une écrasante majorité de négatifs et dessert les formes atypiques. Les dimensions peuvent être choisies par k-moyennes sur les annotations ; FCOS et CenterNet s'en passent en régressant depuis des points.
  formalism: |
    x = xₐ + wₐ tₓ
    h = hₐ exp(tₕ)
    xₐ, wₐ, hₐ : centre, largeur, hauteur de l'ancre
    t : corrections prédites
  references: |
    Ren et al. | Faster R-CNN: Towards Real-Time Object Detection with Region Proposal Networks | 2015
  related: [boîte englobante, réseau de proposition de régions, détecteur SSD]
- headword: suppression des non-maxima
  english: non-maximum suppression
  domain: vision
  acronym: NMS
  minLevel: 5
  texts: |
    Tri qui ne garde que le meilleur cadre quand plusieurs entourent le même objet.
    Étape qui élimine les détections en double, en conservant la plus sûre parmi celles qui se chevauchent.
    Post-traitement glouton qui retient la boîte de plus fort score, écarte celles qui la recouvrent au-delà d'un seuil d'intersection sur union, puis recommence. Il s'applique généralement classe par classe.
    Quadratique au pire en nombre de boîtes, la procédure supprime de vrais objets dans les scènes denses. Soft-NMS abaisse les scores au lieu d'éliminer ; un entraînement par appariement un à un, comme celui de DETR, la rend superflue.
  formalism: |
    écarter b si IoU(b, m) > τ
    m : boîte retenue, de score supérieur ; τ : seuil
  related: [détection d'objets, boîte englobante, DETR, détecteur de Canny]
- headword: région d'intérêt
  english: region of interest
  domain: vision
  acronym: RoI
  minLevel: 5
  texts: |
    Partie d'une photo choisie pour être examinée de près, en laissant le reste de côté.
    Zone sélectionnée dans une image parce qu'elle contient sans doute ce que l'on cherche, et sur laquelle on concentre l'analyse.
    Sous-ensemble d'une image auquel on restreint un traitement. Dans un détecteur à deux étapes, c'est une boîte candidate dont les caractéristiques sont ramenées à une taille fixe avant classification.
    RoI pooling arrondit les coordonnées à la grille des caractéristiques, ce qui décale l'extraction de plusieurs pixels dans l'image. RoIAlign supprime ces arrondis par interpolation bilinéaire, avec un gain net pour les masques et les critères de localisation stricts.
  references: |
    Girshick | Fast R-CNN | 2015
  related: [réseau de proposition de régions, boîte englobante, Mask R-CNN]
- headword: réseau de proposition de régions
  english: region proposal network
  domain: vision
  acronym: RPN
  minLevel: 6
  texts: |
    Éclaireur qui signale les endroits d'une photo où il y a peut-être quelque chose, sans dire quoi.
    Premier étage d'un détecteur, qui suggère des cadres susceptibles de contenir un objet avant qu'un second étage les identifie.
    Petit module convolutif qui prédit, pour chaque boîte d'ancrage, un score de présence d'objet indépendant de la classe et une correction de coordonnées. Il partage ses caractéristiques avec le détecteur.
    Dans Faster R-CNN, une ancre est positive au-delà de 0,7 d'intersection sur union, ou si elle est la meilleure pour un objet, et négative sous 0,3. Le rappel des propositions conservées après suppression des non-maxima limite celui de tout le système.
  references: |
    Ren et al. | Faster R-CNN: Towards Real-Time Object Detection with Region Proposal Networks | 2015
  related: [Faster R-CNN, boîte d'ancrage, région d'intérêt]
- headword: fenêtre glissante
  english: sliding window
  domain: vision
  minLevel: 5
  texts: |
    Façon de chercher un objet en promenant un cadre partout sur la photo, comme une loupe.
    Méthode de détection qui déplace un rectangle sur toute l'image et demande à chaque position si l'objet cherché s'y trouve.
    Stratégie de détection exhaustive qui applique un classifieur à toutes les sous-images d'une taille donnée. On la répète sur une pyramide d'images pour couvrir plusieurs échelles.
    Le très grand nombre de positions exige un taux de faux positifs infime par évaluation, d'où les cascades et la recherche de négatifs difficiles. Un réseau entièrement convolutif réalise le même balayage en mutualisant les calculs des zones qui se recouvrent.
  related: [pyramide d'images, méthode de Viola et Jones, appariement de gabarit, détection d'objets]
- headword: masque de segmentation
  english: segmentation mask
  domain: vision
  minLevel: 5
  texts: |
    Sorte de pochoir qui montre exactement quels points d'une photo appartiennent à un objet.
    Image de même taille que l'originale, où chaque pixel indique s'il fait partie d'un objet ou à quelle catégorie il appartient.
    Tableau d'étiquettes, binaires ou entières, aligné sur les pixels d'une image. Il sert d'annotation ou de prédiction et décrit une forme plus finement qu'une boîte englobante.
    On le stocke en polygones ou par codage des plages, et on le redimensionne au plus proche voisin pour ne pas créer d'étiquettes intermédiaires. Les frontières ambiguës reçoivent souvent une valeur ignorée par la perte ; un masque amodal inclut les parties occultées.
  related: [segmentation d'image, boîte englobante, détourage, segmentation d'instances]
- headword: point de repère facial
  english: facial landmark
  domain: vision
  minLevel: 5
  texts: |
    Endroit précis d'un visage, comme le coin d'un œil ou le bout du nez.
    Position caractéristique d'un visage, telle qu'un coin des lèvres, qu'un programme localise pour suivre une mimique ou poser un filtre.
    Point anatomique du visage défini de la même façon chez tous les individus. Un jeu de ces points, souvent 5 ou 68, sert à l'alignement et à l'estimation de la pose de la tête.
    La localisation procède par modèles de forme, régression en cascade ou cartes de chaleur. L'erreur est couramment normalisée par la distance interoculaire, qui dégénère de profil ; les points de la mâchoire, mal définis, glissent le long du contour.
  references: |
    Kazemi et Sullivan | One Millisecond Face Alignment with an Ensemble of Regression Trees | 2014
  related: [détection de visages, point d'intérêt, estimation de pose]
- headword: perte perceptuelle
  english: perceptual loss
  domain: vision
  minLevel: 6
  category: loss
  texts: |
    Note qui dit si deux photos se ressemblent à l'œil, plutôt que point par point.
    Mesure d'erreur qui compare deux images d'après les formes et les textures qu'un réseau y repère, et non d'après leurs pixels.
    Distance entre les activations qu'un réseau préentraîné et figé, souvent VGG, produit pour l'image générée et pour la cible. Elle donne des résultats plus nets qu'une erreur quadratique sur les pixels.
    Les couches basses contraignent les détails, les couches hautes le contenu. Des images différentes pouvant partager les mêmes activations, on lui ajoute souvent un terme sur les pixels pour limiter les artefacts ; LPIPS en pondère les canaux d'après des jugements humains.
  formalism: |
    L = ∑ₗ λₗ ‖φₗ(ŷ) − φₗ(y)‖₂²
    φₗ : activations de la couche l ; λₗ : poids
  references: |
    Johnson et al. | Perceptual Losses for Real-Time Style Transfer and Super-Resolution | 2016
  related: [fonction de perte, VGG, transfert de style, super-résolution]
- headword: CutMix
  english: CutMix
  domain: vision
  minLevel: 6
  texts: |
    Astuce d'entraînement qui colle un morceau d'une photo sur une autre : un peu chat, un peu chien.
    Technique qui crée des exemples en collant un rectangle d'une image dans une autre, la bonne réponse étant partagée selon les surfaces.
    Augmentation de données qui remplace une zone rectangulaire par celle d'un autre exemple et mélange les étiquettes au prorata des aires. Contrairement à mixup, elle ne superpose pas les pixels.
    Elle pousse le réseau à exploiter des parties peu discriminantes sans gaspiller de pixels comme un simple effacement. La proportion est tirée d'une loi bêta ; l'étiquette devient bruitée lorsque le rectangle ne contient que du fond ou cache tout l'objet.
  formalism: |
    x = M ⊙ x₁ + (1 − M) ⊙ x₂
    y = λ y₁ + (1 − λ) y₂
    M : masque binaire ; λ : part de l'aire où M = 1
  references: |
    Yun et al. | CutMix: Regularization Strategy to Train Strong Classifiers with Localizable Features | 2019
  related: [augmentation de données, mixup, recadrage aléatoire]
- headword: recadrage aléatoire
  english: random cropping
  domain: vision
  minLevel: 5
  texts: |
    Astuce qui montre chaque fois à la machine un morceau différent de la même photo, pris au hasard.
    Technique d'entraînement qui découpe une portion tirée au sort dans chaque image, pour habituer le modèle à des objets décalés ou coupés.
    Augmentation de données qui extrait une sous-image de position, et parfois de taille et de proportions, tirées au hasard. Elle favorise la tolérance aux translations et aux changements d'échelle.
    Elle suppose l'étiquette préservée, ce qui est faux si l'objet sort du cadre ; boîtes et masques doivent subir la même transformation. Le redimensionnement grossit les objets par rapport au recadrage central du test, créant un écart d'échelle entre entraînement et évaluation.
  related: [augmentation de données, CutMix, augmentation au moment du test]
- headword: augmentation au moment du test
  english: test-time augmentation
  domain: vision
  acronym: TTA
  minLevel: 6
  texts: |
    Astuce qui fait regarder une photo de plusieurs façons, retournée ou agrandie, avant de donner la réponse.
    Technique qui soumet plusieurs variantes d'une même image à un modèle déjà entraîné, puis fait la moyenne de ses réponses.
    Agrégation des prédictions obtenues sur plusieurs transformations d'une entrée lors de l'inférence. Elle réduit la variance sans réentraînement, mais multiplie le coût par le nombre de vues.
    Moyenner sur un groupe fini de transformations rend le prédicteur exactement invariant à ce groupe. Pour une sortie dense, chaque prédiction doit d'abord être ramenée dans le repère d'origine ; une transformation qui altère l'étiquette dégrade le résultat.
  formalism: |
    ŷ = (1/K) ∑ₖ f(Tₖ(x))
    Tₖ : transformations ; f : modèle
  related: [augmentation de données, recadrage aléatoire, inférence]
- headword: néocognitron
  english: neocognitron
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Ancien programme japonais, inspiré du cerveau, qui reconnaissait une forme même quand elle changeait de place.
    Réseau de neurones décrit par Kunihiko Fukushima vers 1980, qui imite le cortex visuel et annonce les réseaux convolutifs.
    Réseau hiérarchique alternant des cellules S, qui extraient des motifs locaux, et des cellules C, qui en tolèrent le déplacement. Il transpose les cellules simples et complexes de Hubel et Wiesel.
    Il possède déjà champs récepteurs locaux, poids partagés et agrégation spatiale. Sa version de 1980 s'auto-organise par apprentissage compétitif non supervisé, sans rétropropagation : aucun objectif global ne règle les filtres, à la différence de LeNet.
  references: |
    Fukushima | Neocognitron: A Self-organizing Neural Network Model for a Mechanism of Pattern Recognition Unaffected by Shift in Position | 1980
  related: [réseau de neurones convolutif, LeNet, champ récepteur]
- headword: LeNet
  english: LeNet
  domain: vision
  aliases: [LeNet-5]
  minLevel: 5
  category: architecture
  texts: |
    Programme des années 1990 qui a appris à lire les chiffres écrits à la main sur les chèques.
    Réseau convolutif mis au point par Yann LeCun et ses collègues des laboratoires Bell pour lire les codes postaux et les montants de chèques.
    Famille de réseaux convolutifs entraînés par rétropropagation sur des chiffres manuscrits. La version de 1998 enchaîne deux étages de convolution et de sous-échantillonnage, puis des couches denses, pour environ 60 000 paramètres.
    La version 5 reçoit des images 32×32 et diffère de ses reprises pédagogiques : sous-échantillonnage à coefficient appris, tangentes hyperboliques, connexions partielles entre cartes et sorties à base radiale. Elle s'insérait dans un système de lecture entraîné globalement, à base de graphes.
  references: |
    LeCun et al. | Gradient-Based Learning Applied to Document Recognition | 1998
  related: [réseau de neurones convolutif, MNIST, néocognitron, AlexNet]
- headword: AlexNet
  english: AlexNet
  domain: vision
  minLevel: 5
  category: architecture
  texts: |
    Programme qui a gagné de très loin un grand concours de reconnaissance de photos en 2012.
    Réseau de neurones de l'université de Toronto, dont la victoire au concours ImageNet en 2012 a lancé l'essor de l'apprentissage profond.
    Réseau de Krizhevsky, Sutskever et Hinton, formé de cinq couches convolutives et de trois couches denses, soit 60 millions de paramètres. Il associe ReLU, dropout et entraînement sur processeurs graphiques.
    Un ensemble de ces réseaux a obtenu 15,3 % d'erreur top-5 à ILSVRC 2012, contre 26,2 % pour le deuxième. Le partage sur deux cartes de 3 Go explique ses convolutions groupées ; sa normalisation de réponse locale a été abandonnée par la suite.
  references: |
    Krizhevsky et al. | ImageNet Classification with Deep Convolutional Neural Networks | 2012
  related: [ImageNet, LeNet, VGG, réseau de neurones convolutif]
- headword: VGG
  english: VGG
  domain: vision
  aliases: [VGGNet, VGG-16]
  minLevel: 5
  category: architecture
  texts: |
    Programme créé à Oxford qui reconnaît des photos en empilant beaucoup de tout petits filtres de même taille.
    Réseau de reconnaissance d'images conçu à Oxford en 2014, très régulier, qui répète des filtres de trois pixels sur trois.
    Architecture de Simonyan et Zisserman, à 16 ou 19 couches dans ses versions usuelles, bâtie sur des piles de convolutions 3×3 et du max pooling. Elle a montré l'intérêt de la profondeur.
    Trois couches 3×3 couvrent le champ d'une couche 7×7 avec 27C² poids au lieu de 49C², et davantage de non-linéarités. La version à 16 couches compte 138 millions de paramètres, surtout dans ses couches denses ; ses activations servent aux pertes perceptuelles.
  references: |
    Simonyan et Zisserman | Very Deep Convolutional Networks for Large-Scale Image Recognition | 2015
  related: [AlexNet, ResNet, Inception, perte perceptuelle]
- headword: Inception
  english: Inception
  domain: vision
  aliases: [GoogLeNet]
  minLevel: 6
  category: architecture
  texts: |
    Programme de Google qui examine une photo avec des loupes de plusieurs tailles en même temps.
    Réseau de reconnaissance d'images de Google, présenté en 2014, dont chaque bloc applique côte à côte des filtres de tailles différentes.
    Architecture dont les modules concatènent des branches parallèles de convolutions 1×1, 3×3, 5×5 et de pooling. Des réductions de canaux en limitent le coût ; sa première version a remporté ILSVRC 2014.
    GoogLeNet compte 22 couches, un pooling moyen global et des classifieurs auxiliaires utilisés pendant l'entraînement. La troisième version factorise les grands noyaux et introduit le lissage d'étiquettes ; ses activations servent au calcul de la distance FID entre images réelles et générées.
  references: |
    Szegedy et al. | Going Deeper with Convolutions | 2015
  related: [convolution 1×1, VGG, ResNet]
- headword: DenseNet
  english: DenseNet
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme de reconnaissance de photos où chaque étage reçoit le travail de tous les étages précédents.
    Réseau pour les images dans lequel chaque couche d'un bloc est reliée à toutes les suivantes, afin de réutiliser ce qui est déjà calculé.
    Architecture convolutive où chaque couche prend en entrée la concaténation de toutes les sorties antérieures de son bloc. Elle se distingue de ResNet, qui les combine par addition.
    Chaque couche n'ajoute que k canaux, le taux de croissance, et des couches de transition compriment le tenseur entre les blocs. L'économie de paramètres ne garantit pas celle de la mémoire : une implémentation naïve des concaténations a un coût quadratique en profondeur.
  formalism: |
    xₗ = Hₗ([x₀, x₁, …, xₗ₋₁])
    [ ] : concaténation des canaux
  references: |
    Huang et al. | Densely Connected Convolutional Networks | 2017
  related: [ResNet, réseau de neurones convolutif, carte de caractéristiques]
- headword: MobileNet
  english: MobileNet
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme de Google assez léger pour reconnaître des photos directement dans un téléphone.
    Famille de réseaux de vision lancée par Google en 2017, conçue pour les appareils qui ont peu de mémoire et de batterie.
    Architecture légère fondée sur les convolutions séparables en profondeur, destinée à l'inférence embarquée. Deux multiplicateurs, de largeur et de définition, règlent le compromis entre exactitude et latence.
    Le coût varie à peu près comme le carré de chaque multiplicateur. La deuxième version introduit les blocs résiduels inversés à goulot linéaire ; la troisième ajoute recherche d'architecture guidée par la latence, blocs squeeze-and-excitation et activation hard-swish.
  references: |
    Howard et al. | MobileNets: Efficient Convolutional Neural Networks for Mobile Vision Applications | 2017
  related: [convolution séparable en profondeur, EfficientNet, IA embarquée]
- headword: EfficientNet
  english: EfficientNet
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Famille de programmes de reconnaissance de photos que l'on fait grandir en gardant toutes leurs parties bien équilibrées.
    Famille de réseaux de Google, publiée en 2019, qui augmente ensemble le nombre de couches, leur largeur et la taille des images.
    Architecture convolutive dont profondeur, largeur et définition d'entrée croissent selon un coefficient unique. Le modèle de base B0, issu d'une recherche d'architecture, est ainsi décliné jusqu'à B7.
    Le calcul étant linéaire en profondeur et quadratique en largeur comme en définition, la contrainte sur les coefficients le double à chaque unité de φ. Peu d'opérations ne signifie pas faible latence : la deuxième version fusionne les convolutions des premiers blocs pour mieux exploiter les accélérateurs.
  formalism: |
    profondeur ∝ α^φ ; largeur ∝ β^φ
    définition ∝ γ^φ, avec α β² γ² ≈ 2
  references: |
    Tan et Le | EfficientNet: Rethinking Model Scaling for Convolutional Neural Networks | 2019
  related: [MobileNet, bloc squeeze-and-excitation, ResNet]
- headword: ConvNeXt
  english: ConvNeXt
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme de vision à petits filtres, remis à neuf en 2022 avec les astuces de ses concurrents.
    Réseau à filtres présenté en 2022, qui emprunte les réglages des transformeurs pour les égaler sur les images, sans mécanisme d'attention.
    Architecture purement convolutive obtenue en modernisant pas à pas un ResNet sur le modèle de Swin Transformer. Elle adopte découpage initial en patchs, noyaux 7×7 en profondeur, goulot inversé et normalisation de couche.
    Les ablations montrent qu'une part notable de l'avantage attribué à l'attention venait de la recette d'entraînement et de choix de conception secondaires. La deuxième version ajoute un préentraînement par masquage et une normalisation de réponse globale, qui combat la redondance entre canaux.
  references: |
    Liu et al. | A ConvNet for the 2020s | 2022
  related: [ResNet, Swin Transformer, transformeur de vision]
- headword: transformeur de vision
  english: vision transformer
  domain: vision
  acronym: ViT
  minLevel: 5
  category: architecture
  texts: |
    Programme qui découpe une photo en petits carrés et les lit comme les mots d'une phrase.
    Modèle qui traite une image comme une suite de petits blocs et compare chacun à tous les autres, à la manière des modèles de texte.
    Architecture qui projette les patchs d'une image en jetons, leur ajoute un plongement de position et les traite par auto-attention globale. Un jeton de classe ou une moyenne alimente le classifieur.
    Son faible biais de localité exige un vaste préentraînement ou de fortes augmentations, comme dans DeiT. L'attention est quadratique en nombre de patchs et l'échelle reste unique d'une couche à l'autre ; changer de définition demande d'interpoler les plongements de position appris.
  formalism: |
    N = H × W / P² jetons
    coût de l'attention : O(N² d)
    P : côté d'un patch ; d : dimension
  references: |
    Dosovitskiy et al. | An Image is Worth 16x16 Words: Transformers for Image Recognition at Scale | 2021
  related: [transformeur, patch d'image, Swin Transformer, MLP-Mixer]
- headword: Swin Transformer
  english: Swin Transformer
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui étudie une photo quartier par quartier, en décalant les frontières pour que les voisins se parlent.
    Modèle de vision de Microsoft, publié en 2021, qui compare les morceaux d'une image à l'intérieur de fenêtres décalées d'une couche à l'autre.
    Transformeur hiérarchique dont l'auto-attention est restreinte à des fenêtres locales, décalées une couche sur deux. Des fusions de patchs produisent des cartes à plusieurs échelles, adaptées à la détection et à la segmentation.
    À taille de fenêtre fixée, le coût est linéaire en nombre de pixels. Le décalage s'implémente par permutation cyclique et masquage, avec un biais de position relative ; les dépendances lointaines ne s'établissent qu'au fil de la profondeur.
  formalism: |
    coût de l'attention : O(N M² d)
    N : jetons ; M : côté de la fenêtre ; d : dimension
  references: |
    Liu et al. | Swin Transformer: Hierarchical Vision Transformer using Shifted Windows | 2021
  related: [transformeur de vision, ConvNeXt, patch d'image]
- headword: MLP-Mixer
  english: MLP-Mixer
  domain: vision
  minLevel: 7
  category: architecture
  texts: |
    Programme qui range les morceaux d'une photo dans un tableau, puis brasse tour à tour lignes et colonnes.
    Modèle de vision de Google, publié en 2021, qui combine les morceaux d'une image avec de simples couches de neurones, sans attention.
    Architecture qui alterne deux perceptrons multicouches sur un tableau de patchs : l'un mélange les positions, l'autre les canaux. Elle montre que ni attention ni convolution spatiale ne sont indispensables en classification.
    Le mélange spatial a des poids indépendants du contenu et un coût linéaire en nombre de patchs, à largeur cachée fixée. Il rend inutiles les plongements de position, mais lie le modèle à une définition d'entrée et surapprend sans données massives ou forte régularisation.
  references: |
    Tolstikhin et al. | MLP-Mixer: An all-MLP Architecture for Vision | 2021
  related: [transformeur de vision, perceptron multicouche, patch d'image]
- headword: U-Net
  english: U-Net
  domain: vision
  minLevel: 5
  category: architecture
  texts: |
    Programme qui rétrécit une photo pour la comprendre, puis la ragrandit en récupérant les détails mis de côté.
    Réseau créé en 2015 pour délimiter des cellules au microscope, formé d'une moitié qui réduit l'image et d'une moitié symétrique qui l'agrandit.
    Encodeur-décodeur convolutif symétrique dont des connexions de saut concatènent, à chaque échelle, les cartes de l'encodeur à celles du décodeur. Il combine ainsi contexte large et localisation fine.
    L'original emploie des convolutions sans marge, des déformations élastiques et une perte renforcée entre cellules contiguës, pour apprendre sur peu d'images. Complété par de l'attention et un plongement du temps, il sert de débruiteur à de nombreux modèles de diffusion.
  references: |
    Ronneberger et al. | U-Net: Convolutional Networks for Biomedical Image Segmentation | 2015
  related: [réseau entièrement convolutif, segmentation sémantique, convolution transposée, réseau pyramidal de caractéristiques]
- headword: réseau entièrement convolutif
  english: fully convolutional network
  domain: vision
  acronym: FCN
  minLevel: 6
  category: architecture
  texts: |
    Programme fait seulement de filtres qui glissent, capable de colorier une photo de n'importe quelle taille.
    Modèle composé uniquement d'opérations locales, qui accepte des images de toute taille et rend une réponse pour chaque endroit.
    Architecture sans couche dense, dont la sortie est une carte spatiale de prédictions. On l'obtient en convertissant les couches denses d'un classifieur en convolutions, puis en suréchantillonnant le résultat.
    Il équivaut à un classifieur en fenêtre glissante dont les calculs seraient mutualisés. Le pas cumulé de 32 donne des frontières grossières ; les variantes FCN-16s et FCN-8s les affinent en additionnant des scores issus de couches moins profondes.
  references: |
    Long et al. | Fully Convolutional Networks for Semantic Segmentation | 2015
  related: [U-Net, DeepLab, segmentation sémantique, réseau de neurones convolutif]
- headword: DeepLab
  english: DeepLab
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme de Google qui colorie chaque zone d'une photo grâce à des filtres à trous qui voient large.
    Famille de réseaux qui attribuent une catégorie à chaque pixel, en espaçant leurs filtres pour tenir compte des alentours sans perdre les détails.
    Famille de modèles de segmentation sémantique fondés sur les convolutions dilatées. Son module ASPP applique en parallèle plusieurs taux de dilatation pour saisir le contexte à différentes échelles.
    Les deux premières versions affinent les frontières par un champ aléatoire conditionnel dense. La troisième l'abandonne et ajoute un contexte global, car un taux trop grand réduit le noyau à son centre ; la version v3+ lui adjoint un décodeur léger.
  references: |
    Chen et al. | Rethinking Atrous Convolution for Semantic Image Segmentation | 2017
  related: [convolution dilatée, segmentation sémantique, réseau entièrement convolutif]
- headword: R-CNN
  english: R-CNN
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui découpe environ deux mille morceaux dans une photo et les examine un par un.
    Détecteur d'objets de 2014 qui sélectionne de nombreuses zones candidates, puis fait analyser chacune séparément par un réseau de neurones.
    Détecteur qui extrait environ 2 000 régions par recherche sélective, calcule pour chacune des caractéristiques convolutives et les classe par machines à vecteurs de support. Une régression affine les boîtes.
    Il a établi l'efficacité d'un préentraînement sur ImageNet suivi d'un ajustement fin pour la détection. Une passe par région et un entraînement en plusieurs étapes le rendent lent ; Fast R-CNN calcule une seule carte de caractéristiques, partagée entre toutes les propositions.
  references: |
    Girshick et al. | Rich Feature Hierarchies for Accurate Object Detection and Semantic Segmentation | 2014
  related: [Faster R-CNN, Mask R-CNN, région d'intérêt, détection d'objets]
- headword: Faster R-CNN
  english: Faster R-CNN
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui apprend à repérer d'abord les coins prometteurs d'une photo, puis à nommer ce qui s'y trouve.
    Détecteur d'objets de 2015 en deux étapes, où un même réseau suggère des cadres puis les classe et les ajuste.
    Détecteur à deux étapes qui remplace la recherche sélective par un réseau de proposition de régions partageant les caractéristiques du classifieur. Les propositions deviennent apprises et presque gratuites.
    L'entraînement combine quatre pertes, de classification et de régression à chacun des deux étages. Le filtrage des propositions atténue le déséquilibre entre fond et objets ; la tête exécutée par région et les suppressions des non-maxima pèsent sur la latence.
  references: |
    Ren et al. | Faster R-CNN: Towards Real-Time Object Detection with Region Proposal Networks | 2015
  related: [R-CNN, réseau de proposition de régions, Mask R-CNN, boîte d'ancrage]
- headword: Mask R-CNN
  english: Mask R-CNN
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui encadre chaque objet d'une photo, puis colorie sa silhouette à l'intérieur du cadre.
    Modèle de Facebook, publié en 2017, qui ajoute à un détecteur d'objets le tracé de la forme exacte de chacun.
    Modèle de segmentation d'instances qui complète Faster R-CNN par une branche prédisant un masque pour chaque région. RoIAlign y extrait les caractéristiques sans arrondir les coordonnées.
    Un masque binaire est prédit par classe avec une sigmoïde, ce qui découple forme et classification. Sa faible définition, typiquement 28×28, lisse les contours des grands objets, et il reste confiné à la boîte ; la même structure prédit des points clés.
  formalism: |
    L = L_classe + L_boîte + L_masque
  references: |
    He et al. | Mask R-CNN | 2017
  related: [Faster R-CNN, segmentation d'instances, région d'intérêt, masque de segmentation]
- headword: YOLO
  english: YOLO
  domain: vision
  aliases: [You Only Look Once]
  minLevel: 5
  category: architecture
  texts: |
    Programme qui repère tous les objets d'une photo d'un seul coup d'œil, assez vite pour suivre un film.
    Famille de détecteurs d'objets rapides, lancée par Joseph Redmon, dont le nom anglais signifie qu'on ne regarde l'image qu'une fois.
    Détecteur en une étape qui divise l'image en grille et régresse directement boîtes et classes en une seule passe. Dans la version initiale, la cellule contenant le centre d'un objet est chargée de le prédire.
    La première version, limitée à deux boîtes et une classe par cellule d'une grille 7×7, manque les petits objets groupés. Les suivantes ajoutent ancres et prédictions multi-échelles ; le nom recouvre ensuite des architectures et des licences différentes, dues à des équipes distinctes.
  formalism: |
    sortie initiale : S × S × (5B + C)
    S : côté de la grille ; C : classes
    B : boîtes par cellule
  references: |
    Redmon et al. | You Only Look Once: Unified, Real-Time Object Detection | 2016
  related: [détecteur SSD, RetinaNet, Faster R-CNN, détection d'objets]
- headword: détecteur SSD
  english: single shot multibox detector
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui essaie des cadres tout prêts sur plusieurs quadrillages d'une photo, fins ou grossiers, en un passage.
    Modèle de 2016 qui repère les objets en une passe, en confiant les petits à ses premières couches de prédiction et les gros aux dernières.
    Détecteur en une étape qui prédit classes et corrections de boîtes par défaut sur plusieurs cartes de caractéristiques de définition décroissante. L'original prolonge un réseau VGG-16.
    Le déséquilibre est traité en ne gardant que les négatifs les plus difficiles, à raison de trois au plus par positif. Faute de voie descendante, les cartes fines sont pauvres en sémantique, d'où une faiblesse sur les petits objets et une forte dépendance aux augmentations.
  references: |
    Liu et al. | SSD: Single Shot MultiBox Detector | 2016
  related: [YOLO, RetinaNet, boîte d'ancrage]
- headword: RetinaNet
  english: RetinaNet
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui apprend à repérer les objets en se concentrant sur les cas difficiles plutôt que sur le décor.
    Détecteur d'objets de Facebook, publié en 2017, dont l'entraînement réduit l'importance des innombrables zones de fond faciles à écarter.
    Détecteur en une étape associant une pyramide de caractéristiques à la perte focale, qui atténue les exemples bien classés. Deux sous-réseaux prédisent classes et boîtes pour chaque ancre.
    Il attribue le retard des détecteurs denses au déséquilibre entre fond et objets, et s'entraîne sur environ cent mille ancres par image sans échantillonnage. Le biais de sortie est initialisé pour une probabilité d'objet de 0,01, ce qui stabilise les premières itérations.
  formalism: |
    FL(pₜ) = −αₜ (1 − pₜ)^γ log pₜ
    pₜ : probabilité de la vraie classe ; γ = 2
  references: |
    Lin et al. | Focal Loss for Dense Object Detection | 2017
  related: [perte focale, réseau pyramidal de caractéristiques, détecteur SSD, YOLO]
- headword: DETR
  english: DETR
  domain: vision
  aliases: [Detection Transformer]
  minLevel: 6
  category: architecture
  texts: |
    Programme qui dresse directement la liste des objets d'une photo, sans avoir à effacer de cadres en double.
    Détecteur de Facebook, publié en 2020, qui utilise un transformeur pour produire d'emblée un seul cadre par objet.
    Détecteur qui formule la tâche comme une prédiction d'ensemble, un transformeur décodant en parallèle des requêtes d'objets apprises. L'appariement hongrois avec les annotations dispense d'ancres et de suppression des non-maxima.
    Le nombre de requêtes borne celui des détections, les requêtes non appariées visant une classe vide. L'original converge en plusieurs centaines d'époques et peine sur les petits objets ; attention déformable multi-échelle et débruitage de requêtes atténuent ces défauts.
  formalism: |
    σ* = argmin_σ ∑ᵢ coût(yᵢ, ŷ_σ(i))
    σ : permutation des prédictions
  references: |
    Carion et al. | End-to-End Object Detection with Transformers | 2020
  related: [détection d'objets, transformeur, suppression des non-maxima, Faster R-CNN]
- headword: Segment Anything
  english: Segment Anything
  domain: vision
  acronym: SAM
  minLevel: 5
  texts: |
    Programme de Meta qui découpe l'objet sur lequel on clique dans une photo, quel qu'il soit.
    Modèle publié par Meta en 2023, qui trace la silhouette d'un objet désigné par un point ou un cadre, même d'un genre jamais vu.
    Modèle de fondation pour la segmentation guidée par un prompt, entraîné sur plus d'un milliard de masques issus de onze millions d'images. Un encodeur lourd traite l'image une fois, puis un décodeur léger répond à chaque indication.
    Un point étant ambigu entre partie et tout, le décodeur propose trois masques, assortis d'une qualité estimée, et seule la plus faible perte est rétropropagée. La version initiale ne nomme pas les objets et manque les structures fines ; la deuxième ajoute une mémoire pour la vidéo.
  references: |
    Kirillov et al. | Segment Anything | 2023
  related: [segmentation d'image, masque de segmentation, modèle de fondation]
- headword: OpenPose
  english: OpenPose
  domain: vision
  minLevel: 6
  texts: |
    Programme qui dessine en direct un squelette en bâtons sur chaque personne d'un groupe filmé.
    Logiciel de l'université Carnegie Mellon qui repère toutes les articulations d'une image, puis les relie pour reconstituer chaque personne.
    Système ascendant d'estimation de pose 2D de plusieurs personnes, qui prédit des cartes de confiance des articulations et des champs d'affinité. Ces champs de vecteurs codent la position et l'orientation des membres.
    Chaque liaison candidate est notée par l'intégrale du champ le long du segment, puis l'assemblage, NP-difficile en général, est relâché en appariements bipartis. Le coût du réseau ne dépend pas du nombre de personnes ; les corps enchevêtrés provoquent de fausses associations.
  references: |
    Cao et al. | Realtime Multi-Person 2D Pose Estimation using Part Affinity Fields | 2017
  related: [estimation de pose, capture de mouvement, point de repère facial]
- headword: FaceNet
  english: FaceNet
  domain: vision
  minLevel: 6
  texts: |
    Programme de Google qui apprend les visages avec trois photos : deux d'une même personne, une d'une autre.
    Modèle publié par Google en 2015, qui résume un visage par 128 nombres, proches entre eux pour deux photos d'une même personne.
    Modèle de reconnaissance faciale qui apprend directement un plongement normé par une perte de triplet. Vérification, identification et regroupement se ramènent à des calculs de distance euclidienne.
    La plupart des triplets satisfont déjà la marge et n'apportent aucun gradient, tandis que les plus durs peuvent effondrer la représentation. L'article sélectionne donc des négatifs semi-difficiles dans de grands lots ; il rapporte 99,63 % d'exactitude sur Labeled Faces in the Wild.
  formalism: |
    L = max(0, ‖a − p‖² − ‖a − n‖² + α)
    a, p, n : ancre, positif, négatif ; α : marge
  references: |
    Schroff et al. | FaceNet: A Unified Embedding for Face Recognition and Clustering | 2015
  related: [ArcFace, reconnaissance faciale, perte triplet, Labeled Faces in the Wild]
- headword: ArcFace
  english: ArcFace
  domain: vision
  minLevel: 7
  category: loss
  texts: |
    Règle d'entraînement qui range les visages sur une boule en laissant un écart entre les personnes différentes.
    Méthode d'entraînement pour reconnaître les visages, qui impose un angle de sécurité entre les représentations de personnes différentes.
    Perte de classification qui ajoute une marge angulaire à l'angle entre un plongement et le vecteur de sa classe, tous deux normés. Elle resserre chaque identité sur l'hypersphère sans recourir à des triplets.
    La marge correspond à une distance géodésique constante, alors que CosFace la soustrait au cosinus et que SphereFace multiplie l'angle. La matrice de classes croît avec le nombre d'identités ; une variante à plusieurs sous-centres tolère mieux les étiquettes bruitées.
  formalism: |
    logit de la vraie classe : s cos(θ + m)
    autres logits : s cos θⱼ
    m : marge angulaire ; s : échelle
  references: |
    Deng et al. | ArcFace: Additive Angular Margin Loss for Deep Face Recognition | 2019
  related: [FaceNet, reconnaissance faciale, similarité cosinus]
