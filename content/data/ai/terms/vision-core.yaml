- headword: vision par ordinateur
  english: computer vision
  domain: vision
  acronym: CV
  aliases: [vision artificielle]
  minLevel: 2
  texts: |
    Science qui apprend aux machines à comprendre ce que montrent les photos et les vidéos.
    Domaine de l'IA qui tire des informations d'images ou de vidéos, pour reconnaître des objets, suivre des mouvements ou mesurer des distances.
    Discipline qui infère le contenu, la géométrie et le mouvement d'une scène à partir d'images. Les descripteurs conçus à la main y ont largement cédé la place aux représentations apprises.
    Problème inverse mal posé : la projection perd la profondeur, et une même image s'explique par plusieurs combinaisons de formes, de matériaux et d'éclairages. On le contraint par la géométrie multivue ou par des a priori appris, vulnérables aux changements de capteur et de contexte.
  references: |
    Marr | Vision | 1982
  related: [traitement d'images, classification d'images, détection d'objets]
- headword: pixel
  english: pixel
  domain: vision
  minLevel: 1
  texts: |
    Minuscule carré de couleur ; il en faut des millions pour former une photo sur un écran.
    Plus petit élément d'une image numérique, dont la couleur est notée par des nombres, en général pour le rouge, le vert et le bleu.
    Élément d'une image matricielle, repéré par sa ligne et sa colonne, qui porte une valeur par canal. Souvent codées sur huit bits, ces valeurs sont normalisées avant d'entrer dans un réseau.
    Échantillon d'un signal lumineux intégré par le capteur, puis dématricé, corrigé en gamma et quantifié : sa valeur n'est généralement pas proportionnelle à la luminance. Les distances calculées point à point reflètent mal la ressemblance perçue, puisqu'une légère translation suffit à les accroître fortement.
  formalism: |
    I(i, j) ∈ {0, …, 255}³
    pour une image RVB à 8 bits par canal
  related: [image numérique, RVB, voxel, tenseur]
- headword: convolution
  english: convolution
  domain: vision
  minLevel: 5
  texts: |
    Calcul qui promène une petite loupe sur toute une image pour y chercher partout le même motif.
    Opération qui remplace chaque point d'une image par un mélange dosé de ses voisins, pour la flouter ou faire ressortir ses contours.
    Opération linéaire qui fait glisser un noyau sur un signal et calcule une somme pondérée locale à chaque position. Dans un réseau, les coefficients du noyau sont appris et produisent une carte de caractéristiques.
    Sous des hypothèses de continuité, tout opérateur linéaire équivariant par translation est de cette forme, et la transformée de Fourier le change en produit point à point. Les bibliothèques calculent en réalité une corrélation croisée, sans retourner le noyau, ce qui est indifférent s'il est appris.
  formalism: |
    (I ∗ K)(i, j) = ∑ₘ ∑ₙ I(i − m, j − n) K(m, n)
    I : image ; K : noyau
  references: |
    Dumoulin et Visin | A Guide to Convolution Arithmetic for Deep Learning | 2016
  related: [noyau de convolution, réseau de neurones convolutif, carte de caractéristiques]
- headword: classification d'images
  english: image classification
  domain: vision
  aliases: [reconnaissance d'images]
  minLevel: 2
  category: image-task
  texts: |
    Travail d'un programme qui regarde une photo entière et lui donne un seul nom : « chat » ou « vélo ».
    Tâche qui consiste à attribuer une catégorie à une photo prise dans son ensemble, sans indiquer où se trouve ce qui est reconnu.
    Prédiction d'une étiquette globale à partir des pixels, sans localisation. Un réseau extrait une représentation, qu'une dernière couche convertit en probabilités ; on mesure l'exactitude du premier choix ou des cinq premiers.
    Elle exige une invariance à la pose, à l'éclairage et au fond, tout en séparant des classes proches. L'étiquette unique décrit mal les scènes à plusieurs objets, et les modèles exploitent volontiers des raccourcis de texture ou de contexte, qui échouent hors distribution.
  references: |
    Krizhevsky et al. | ImageNet Classification with Deep Convolutional Neural Networks | 2012
  related: [classification, détection d'objets, ImageNet]
- headword: détection d'objets
  english: object detection
  domain: vision
  minLevel: 2
  category: image-task
  texts: |
    Travail d'un programme qui trouve chaque chose sur une photo, l'entoure et dit son nom.
    Tâche qui consiste à repérer où sont les éléments d'une image, comme les piétons ou les panneaux, en encadrant et en nommant chacun.
    Tâche qui prédit, pour chaque instance présente dans une image, un rectangle, une classe et un score de confiance. Les modèles procèdent en une étape, comme YOLO, ou par proposition puis examen de régions.
    Prédiction d'un ensemble de taille variable, marquée par un fort déséquilibre entre fond et instances. Les doublons sont éliminés par suppression des non-maxima, ou évités par un appariement biparti à l'entraînement ; l'évaluation moyenne la précision sur les classes et des seuils de recouvrement.
  references: |
    Girshick et al. | Rich Feature Hierarchies for Accurate Object Detection and Semantic Segmentation | 2014
  related: [boîte englobante, YOLO, segmentation sémantique, suppression des non-maxima]
- headword: segmentation sémantique
  english: semantic segmentation
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Coloriage d'une photo par un ordinateur : une couleur pour le ciel, une autre pour la route.
    Tâche qui consiste à dire, pour chaque point d'une image, à quelle catégorie il appartient, comme la chaussée, le trottoir ou la végétation.
    Prédiction dense qui attribue une classe à chaque pixel, sans distinguer les instances d'une même classe. Elle emploie souvent un encodeur suivi d'un décodeur qui restitue la résolution d'origine.
    Il faut concilier contexte large et frontières précises, par des connexions de saut, des convolutions dilatées ou l'attention. Le déséquilibre des surfaces rend l'exactitude par pixel trompeuse, d'où l'intersection sur union moyennée par classe ; le coût d'annotation motive la supervision faible.
  formalism: |
    mIoU = (1/K) ∑ₖ VPₖ / (VPₖ + FPₖ + FNₖ)
    décomptes de pixels pour chacune des K classes
  references: |
    Long et al. | Fully Convolutional Networks for Semantic Segmentation | 2015
  related: [segmentation d'image, segmentation d'instances, U-Net, pixel]
- headword: reconnaissance faciale
  english: face recognition
  domain: vision
  aliases: [facial recognition]
  minLevel: 1
  category: image-task
  texts: |
    Moyen pour un appareil de savoir qui tu es en regardant ton visage.
    Technique qui identifie une personne, ou vérifie son identité, en comparant l'image de son visage à des portraits enregistrés.
    Procédé biométrique qui détecte un visage, l'aligne et le convertit en un gabarit comparé à des références. La vérification confronte deux gabarits ; l'identification cherche une personne dans toute une base.
    Les plongements sont appris avec une perte triplet ou à marge angulaire, afin de généraliser à des identités inconnues. À seuil fixé, les fausses correspondances croissent avec la taille de la base, et les taux d'erreur varient selon les groupes démographiques et la qualité des images.
  formalism: |
    même identité si ‖f(x₁) − f(x₂)‖ < τ
    f : plongement ; τ : seuil
  references: |
    Schroff et al. | FaceNet: A Unified Embedding for Face Recognition and Clustering | 2015
  related: [détection de visages, donnée biométrique, FaceNet, plongement]
- headword: reconnaissance optique de caractères
  english: optical character recognition
  domain: vision
  acronym: OCR
  aliases: [océrisation]
  minLevel: 3
  texts: |
    Moyen pour un ordinateur de lire les lettres sur la photo d'une page.
    Technique qui transforme l'image d'une page imprimée en texte que l'on peut copier, modifier ou parcourir par une recherche.
    Conversion d'une image d'écriture en chaîne de symboles codés. Elle enchaîne d'ordinaire redressement, repérage des lignes et transcription, et s'évalue par une distance d'édition avec le texte de référence.
    La transcription de lignes entières, par CTC ou décodeur à attention, évite de segmenter les lettres avant de les lire. Un modèle de langage lève les ambiguïtés visuelles, mais peut substituer un mot plausible à un nom rare ; tableaux et ordre de lecture restent délicats.
  references: |
    Smith | An Overview of the Tesseract OCR Engine | 2007
  related: [reconnaissance de l'écriture manuscrite, analyse de mise en page, vision par ordinateur]
- headword: boîte englobante
  english: bounding box
  domain: vision
  minLevel: 4
  texts: |
    Cadre tracé au plus près autour d'une chose sur une photo, pour montrer où elle est.
    Rectangle dessiné au plus juste autour d'un élément d'une image, afin d'en indiquer la position et la taille.
    Plus petit rectangle, généralement aligné sur les axes, qui contient un objet. Décrit par deux coins ou par un centre et deux dimensions, il sert d'annotation et de sortie aux détecteurs.
    On régresse ses coordonnées directement ou comme décalages par rapport à une ancre, avec des tailles en logarithme. L'intersection sur union, insensible à l'échelle, ne fournit aucun gradient entre rectangles disjoints, d'où ses variantes généralisées ; les objets fins et obliques sont mal représentés.
  formalism: |
    b = (x, y, l, h)
    IoU(A, B) = |A ∩ B| / |A ∪ B|
  references: |
    Everingham et al. | The PASCAL Visual Object Classes (VOC) Challenge | 2010
  related: [détection d'objets, intersection sur union, boîte d'ancrage, région d'intérêt]
- headword: augmentation de données
  english: data augmentation
  domain: vision
  minLevel: 5
  texts: |
    Astuce pour avoir plus d'exemples : retourner, recadrer ou éclaircir les photos que l'on a déjà.
    Technique qui multiplie les exemples d'entraînement en créant des copies légèrement modifiées, par exemple tournées, recadrées ou assombries.
    Régularisation qui applique aux exemples des transformations aléatoires censées préserver leur étiquette. Elle enseigne des invariances au modèle et réduit le surapprentissage sans nouvelle collecte.
    Elle remplace la mesure empirique par une loi étalée au voisinage de chaque exemple, et encode ainsi une connaissance du domaine. Une transformation inadaptée change le sens, comme la rotation d'un 6 en 9 ; l'appliquer avant le découpage des jeux crée une fuite.
  formalism: |
    L = (1/n) ∑ᵢ E[ℓ(f(t(xᵢ)), yᵢ)]
    t : transformation tirée au hasard
  references: |
    Shorten et Khoshgoftaar | A Survey on Image Data Augmentation for Deep Learning | 2019
  related: [régularisation, recadrage aléatoire, mixup, données synthétiques]
- headword: ImageNet
  english: ImageNet
  domain: vision
  minLevel: 5
  category: dataset
  texts: |
    Album géant de millions de photos rangées par nom, qui a servi à un célèbre concours entre ordinateurs.
    Collection de plus de quatorze millions de photos étiquetées, dont le concours a révélé en 2012 l'efficacité de l'apprentissage profond.
    Base de photographies annotées selon la hiérarchie de WordNet, présentée en 2009 par l'équipe de Fei-Fei Li. Son sous-ensemble de mille classes sert de banc d'essai et de source de préentraînement.
    Le défi ILSVRC, tenu de 2010 à 2017, fournit environ 1,28 million d'exemples d'entraînement dans sa version de 2012. Étiquettes ambiguës et catégories de personnes offensantes ont été critiquées ; sur un nouveau test collecté de même, l'exactitude baisse mais le classement des modèles se maintient.
  references: |
    Deng et al. | ImageNet: A Large-Scale Hierarchical Image Database | 2009
  related: [classification d'images, AlexNet, WordNet, banc d'essai]
- headword: ResNet
  english: ResNet
  domain: vision
  aliases: [réseau résiduel, residual network]
  minLevel: 5
  category: architecture
  texts: |
    Programme de reconnaissance à très nombreux étages, muni de raccourcis pour que l'information ne se perde pas.
    Modèle d'analyse d'images présenté en 2015, dont les raccourcis entre couches ont permis d'en empiler plus de cent sans bloquer l'entraînement.
    Architecture convolutive dont chaque bloc ajoute son entrée à sa sortie, et n'apprend donc qu'une correction. Conçue chez Microsoft Research, elle a remporté le défi ImageNet de 2015 avec jusqu'à 152 couches.
    Elle répond à une dégradation de l'erreur d'entraînement avec la profondeur, qui relève de l'optimisation et non du surapprentissage. Le chemin identité transmet le gradient sans atténuation ; les variantes profondes emploient des blocs à goulot, et une projection quand les dimensions changent.
  formalism: |
    y = x + F(x)
    ∂y/∂x = I + ∂F/∂x
  references: |
    He et al. | Deep Residual Learning for Image Recognition | 2016
  related: [connexion résiduelle, réseau de neurones convolutif, DenseNet, disparition du gradient]
