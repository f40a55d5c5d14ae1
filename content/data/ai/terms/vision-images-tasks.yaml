- headword: image numérique
  english: digital image
  domain: vision
  minLevel: 2
  texts: |
    Photo ou dessin qu'un ordinateur garde sous la forme d'une grille de minuscules points colorés.
    Tableau de pixels dont la couleur est codée par des nombres, ce qui permet de le stocker, de le copier et de le transformer par le calcul.
    Signal visuel à deux dimensions, échantillonné sur une grille et quantifié en intensité. On le représente par un tenseur à trois axes : hauteur, largeur et canaux.
    L'échantillonnage borne les fréquences spatiales représentables et la profondeur de bits fixe la finesse des niveaux. Les valeurs stockées sont rarement proportionnelles à la lumière reçue : dématriçage, correction gamma et compression laissent des traces qu'un modèle peut apprendre à tort.
  formalism: |
    taille brute en bits = H × W × C × b
    H, W : hauteur et largeur ; C : canaux
    b : bits par canal
  related: [pixel, définition d'une image, canal, traitement d'images]
- headword: traitement d'images
  english: image processing
  domain: vision
  minLevel: 3
  texts: |
    Ensemble des calculs qui modifient une photo, par exemple pour l'éclaircir ou la rendre plus nette.
    Discipline qui transforme les pixels par le calcul afin d'améliorer une photographie, de la compresser ou d'en faire ressortir certains détails.
    Branche du traitement du signal consacrée au filtrage, à la restauration et au codage de données visuelles. Sa sortie est généralement une image, alors que la vision par ordinateur vise une interprétation.
    Les opérateurs sont ponctuels, locaux ou globaux ; ceux qui sont linéaires et invariants par translation se ramènent à une convolution. La restauration se formule en problème inverse mal posé, qui associe une attache aux données à un a priori analytique ou appris.
  related: [vision par ordinateur, traitement du signal, image numérique, convolution]
- headword: définition d'une image
  english: image resolution
  domain: vision
  aliases: [résolution d'image]
  minLevel: 3
  texts: |
    Nombre de petits points qui composent une photo, en largeur et en hauteur.
    Nombre total de pixels d'une photographie, donné par sa largeur et sa hauteur, par exemple 1 920 sur 1 080.
    Dimensions de la grille de pixels, souvent résumées en mégapixels. Elle se distingue de la résolution au sens strict, qui rapporte le nombre de pixels à une longueur physique.
    Elle majore le détail disponible sans le garantir, l'optique et le bruit le limitant aussi. Doubler chaque côté quadruple le coût d'une convolution et multiplie par seize la taille d'une matrice d'attention globale, à taille de patch constante.
  formalism: |
    N = largeur × hauteur, en pixels
  related: [pixel, image numérique, super-résolution]
- headword: RVB
  english: RGB
  domain: vision
  aliases: [rouge vert bleu]
  minLevel: 3
  texts: |
    Façon de fabriquer les couleurs d'un écran en mélangeant trois lumières : une rouge, une verte, une bleue.
    Codage qui décrit la couleur d'un pixel par trois nombres, les doses de rouge, de vert et de bleu, souvent comprises entre 0 et 255.
    Modèle de couleur fondé sur la synthèse additive de trois primaires. Avec huit bits par composante, il code environ 16,8 millions de valeurs, du noir (0, 0, 0) au blanc (255, 255, 255).
    Un triplet ne désigne une couleur qu'une fois fixés les primaires, le point blanc et la fonction de transfert, comme en sRGB. Les composantes sont fortement corrélées dans les images naturelles, et leur distance euclidienne reflète mal l'écart perçu.
  formalism: |
    (R, V, B) ∈ {0, …, 255}³
    256³ = 16 777 216 valeurs
  related: [espace colorimétrique, canal, niveaux de gris, pixel]
- headword: niveaux de gris
  english: grayscale
  domain: vision
  minLevel: 3
  texts: |
    Toutes les nuances entre le noir et le blanc, comme sur une vieille photo sans couleurs.
    Codage sans couleur où chaque pixel porte un seul nombre, sa luminosité, souvent de 0 pour le noir à 255 pour le blanc.
    Représentation d'une image par un unique canal d'intensité. On l'obtient à partir de la couleur par une somme pondérée où le vert, auquel l'œil est le plus sensible, pèse le plus.
    Appliquée à des composantes corrigées en gamma, la pondération donne la luma et non la luminance physique ; ses coefficients diffèrent entre les normes BT.601 et BT.709. La conversion efface les contours séparant deux teintes de même intensité.
  formalism: |
    Y′ = 0,299 R′ + 0,587 V′ + 0,114 B′
    (norme BT.601)
  related: [RVB, canal, seuillage]
- headword: canal
  english: channel
  domain: vision
  minLevel: 4
  texts: |
    Une des couches superposées d'une photo, par exemple celle qui ne garde que le rouge.
    Grille de nombres contenant une seule composante d'une image, comme le rouge, le vert, le bleu ou la transparence.
    Tranche d'un tenseur d'image selon son axe non spatial. En entrée, elle correspond à une couleur ou à une bande spectrale ; dans un réseau convolutif, à la réponse d'un filtre.
    Une convolution ordinaire mélange tous les canaux, pour un coût proportionnel au produit de leurs nombres en entrée et en sortie. La position de cet axe en mémoire, NCHW ou NHWC, influe sur la vitesse ; intervertir rouge et bleu dégrade silencieusement un modèle.
  related: [carte de caractéristiques, RVB, tenseur, convolution 1×1]
- headword: espace colorimétrique
  english: color space
  domain: vision
  aliases: [espace de couleur]
  minLevel: 4
  texts: |
    Manière de ranger toutes les couleurs pour donner à chacune une adresse faite de nombres.
    Système de repérage où chaque couleur a des coordonnées, par exemple sa teinte, sa saturation et sa luminosité.
    Système de coordonnées, le plus souvent à trois dimensions, qui associe des valeurs numériques aux couleurs. Certains, comme YCbCr ou CIELAB, séparent l'intensité lumineuse de l'information chromatique.
    Les trois dimensions découlent des trois types de cônes, d'où le métamérisme : des spectres distincts donnent la même couleur. CIE XYZ sert de référence indépendante des appareils ; CIELAB vise une uniformité perceptive, atteinte seulement de façon approchée.
  related: [RVB, canal, niveaux de gris]
- headword: génération d'images à partir de texte
  english: text-to-image generation
  domain: vision
  aliases: [texte vers image]
  minLevel: 3
  texts: |
    Création d'un dessin ou d'une fausse photo par une machine à qui l'on décrit ce qu'on veut voir.
    Production automatique d'une illustration nouvelle d'après une description écrite, par un modèle entraîné sur de très nombreuses photos légendées.
    Tâche consistant à échantillonner une image selon une loi conditionnée par un prompt. Un encodeur de texte guide un modèle de diffusion ou un générateur autorégressif de jetons visuels.
    Le guidage sans classifieur renforce la fidélité au prompt au détriment de la diversité. Comptage, négation, relations spatiales et liaison des attributs aux objets sont des échecs typiques ; les images dupliquées dans le corpus risquent d'être restituées presque à l'identique.
  references: |
    Ramesh et al. | Zero-Shot Text-to-Image Generation | 2021
  related: [modèle de diffusion, DALL-E, Stable Diffusion, Midjourney]
- headword: génération de vidéos
  english: video generation
  domain: vision
  minLevel: 3
  texts: |
    Fabrication par une machine d'un petit film qui n'a jamais été tourné.
    Création automatique d'une séquence animée à partir d'une phrase ou d'une photo, en gardant les mêmes personnages et décors au fil du temps.
    Synthèse d'une suite d'images temporellement cohérente, conditionnée ou non. Une approche courante débruite une représentation latente compressée dans l'espace et le temps, puis la décode en pixels.
    Le nombre de jetons croît avec la durée et la définition, ce qui motive les attentions factorisées et les cascades. La prolongation autorégressive accumule les erreurs, et le réalisme de chaque image ne garantit ni la permanence des objets ni le respect de la physique.
  references: |
    Ho et al. | Video Diffusion Models | 2022
  related: [Sora, génération d'images à partir de texte, modèle de diffusion, hypertrucage]
- headword: détection de visages
  english: face detection
  domain: vision
  minLevel: 3
  category: image-task
  texts: |
    Repérage des têtes sur une photo, comme quand l'appareil les encadre, sans savoir qui est qui.
    Tâche qui consiste à trouver où sont les figures humaines dans une image, sans chercher à identifier les personnes.
    Localisation de chaque face humaine par une boîte englobante assortie d'un score. Elle précède l'alignement et la reconnaissance faciale, mais n'établit elle-même aucune identité.
    Les cascades de classifieurs ont cédé la place à des détecteurs convolutifs multi-échelles qui prédisent aussi des points de repère. Petites tailles, profils et occultations concentrent les échecs, que mesure WIDER FACE ; le rappel peut varier avec la couleur de peau.
  related: [reconnaissance faciale, détection d'objets, méthode de Viola et Jones, point de repère facial]
- headword: détection de contours
  english: edge detection
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Recherche des bords des objets sur une photo, pour obtenir une sorte de dessin à colorier.
    Opération qui repère les endroits où la luminosité change brusquement, car ils marquent souvent la limite d'un objet.
    Extraction des discontinuités d'intensité d'une image. On retient les maxima de la norme du gradient ou les passages par zéro du laplacien, après un lissage.
    La dérivation amplifie le bruit ; l'échelle du lissage arbitre donc entre robustesse et localisation. Un fort gradient peut provenir d'une ombre ou d'une texture plutôt que d'une frontière d'objet, distinction que les détecteurs appris tirent d'annotations humaines.
  formalism: |
    ‖∇I‖ = √((∂I/∂x)² + (∂I/∂y)²)
  references: |
    Marr et Hildreth | Theory of Edge Detection | 1980
  related: [détecteur de Canny, filtre de Sobel, segmentation d'image, contour actif]
- headword: segmentation d'image
  english: image segmentation
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Découpage d'une photo en zones qui vont ensemble, comme les pièces d'un puzzle.
    Opération qui regroupe les pixels en régions, selon leur ressemblance ou l'objet auquel ils appartiennent.
    Partition de l'ensemble des pixels en régions homogènes selon un critère de couleur, de texture ou de sens. Elle recouvre les variantes sémantique, d'instances et panoptique.
    Sans tâche précisée, le problème est mal posé, car plusieurs granularités sont légitimes. Les formulations classiques minimisent une énergie mêlant homogénéité et longueur des frontières, comme celle de Mumford-Shah ; les scores de recouvrement sont peu sensibles aux erreurs de bord des grandes régions.
  related: [segmentation sémantique, segmentation d'instances, segmentation panoptique, superpixel]
- headword: segmentation d'instances
  english: instance segmentation
  domain: vision
  minLevel: 5
  category: image-task
  texts: |
    Coloriage de chaque objet d'une photo avec sa propre couleur : trois moutons, trois couleurs.
    Tâche qui trace la silhouette exacte de chaque objet et sépare ceux de même sorte, sans s'occuper du décor.
    Prédiction d'un masque, d'une classe et d'un score pour chaque objet dénombrable. Contrairement à la segmentation sémantique, elle distingue deux individus d'une même catégorie.
    Les méthodes détectent puis segmentent, regroupent des plongements de pixels ou décodent un ensemble de requêtes. Les masques peuvent se chevaucher ; l'évaluation moyenne la précision sur plusieurs seuils d'intersection sur union, calculée entre masques et non entre boîtes.
  related: [segmentation sémantique, segmentation panoptique, Mask R-CNN, segmentation d'image]
- headword: segmentation panoptique
  english: panoptic segmentation
  domain: vision
  minLevel: 6
  category: image-task
  texts: |
    Coloriage complet d'une photo, qui sépare chaque objet et nomme aussi le décor, comme le ciel.
    Tâche qui attribue une catégorie à tous les pixels, décor compris, tout en numérotant séparément les objets que l'on peut compter.
    Affectation à chaque pixel d'un unique couple formé d'une classe et d'un identifiant d'instance. Elle unifie le traitement des objets dénombrables et celui des régions amorphes.
    L'absence de chevauchement rend unique l'appariement entre segments prédits et réels dès que l'intersection sur union dépasse 0,5. La qualité panoptique se factorise alors en une qualité de segmentation et une qualité de reconnaissance, égale à un score F1.
  formalism: |
    PQ = ∑ IoU / (VP + ½ FP + ½ FN)
    somme sur les VP paires de segments appariés
  references: |
    Kirillov et al. | Panoptic Segmentation | 2019
  related: [segmentation d'instances, segmentation sémantique, segmentation d'image]
- headword: suivi d'objets
  english: object tracking
  domain: vision
  aliases: [pistage]
  minLevel: 4
  category: image-task
  texts: |
    Fait de garder l'œil sur une chose qui bouge dans un film, comme un ballon pendant un match.
    Tâche qui retrouve une même cible d'une image à l'autre d'une vidéo pour reconstituer son déplacement.
    Estimation des trajectoires de cibles dans une séquence, avec maintien de leur identité. Une approche courante détecte les objets sur chaque image, puis associe ces détections aux pistes existantes.
    L'association combine souvent prédiction de Kalman, ressemblance d'apparence et algorithme hongrois. Occultations et croisements provoquent des échanges d'identité ; la mesure MOTA reflète surtout la détection, tandis qu'IDF1 et HOTA accordent plus de poids à l'association.
  related: [détection d'objets, filtre de Kalman, flux optique, réidentification de personnes]
- headword: estimation de pose
  english: pose estimation
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Repérage des coudes, des genoux et des épaules sur une photo, pour dessiner un bonhomme en bâtons.
    Tâche qui localise les articulations d'une personne dans une image afin d'en déduire sa posture.
    Prédiction des coordonnées 2D ou 3D des points clés d'un corps articulé. Pour un objet rigide ou une caméra, le terme désigne le calcul de la position et de l'orientation.
    Les approches descendantes détectent chaque personne avant ses articulations ; les ascendantes regroupent des points détectés globalement. Les cartes de chaleur facilitent l'apprentissage mais quantifient les positions. Avec une seule vue, plusieurs postures 3D partagent la même projection.
  related: [OpenPose, capture de mouvement, reconnaissance de gestes, point d'intérêt]
- headword: estimation de profondeur
  english: depth estimation
  domain: vision
  minLevel: 5
  category: image-task
  texts: |
    Fait de deviner, sur une photo, ce qui est près et ce qui est loin.
    Tâche qui calcule, pour chaque pixel, l'éloignement entre la caméra et la surface que l'on y voit.
    Prédiction d'une carte dense des distances à la caméra. Elle repose sur la parallaxe entre plusieurs vues ou, avec une seule image, sur des indices appris comme la perspective.
    Le cas monoculaire est ambigu en échelle : une scène agrandie et éloignée d'autant donne la même image. Des pertes invariantes à l'échelle et au décalage permettent de mélanger les jeux de données, mais ne livrent qu'une profondeur relative. Miroirs et vitres induisent des erreurs.
  references: |
    Eigen et al. | Depth Map Prediction from a Single Image using a Multi-Scale Deep Network | 2014
  related: [stéréovision, disparité, reconstruction 3D, lidar]
- headword: reconnaissance d'actions
  english: action recognition
  domain: vision
  minLevel: 5
  category: image-task
  texts: |
    Fait, pour une machine, de dire ce que font les gens dans un film : courir, nager, cuisiner.
    Tâche qui nomme l'activité montrée dans un extrait vidéo, en s'appuyant sur l'apparence et sur le mouvement.
    Classification d'une séquence vidéo selon l'activité qui s'y déroule. Le temps est modélisé par le flux optique, des convolutions 3D ou une attention spatio-temporelle.
    Le décor suffit souvent à prédire la classe, si bien qu'un bon score ne prouve pas un raisonnement temporel ; Something-Something vise à limiter ce raccourci. Sur une vidéo non découpée, il faut en outre localiser le début et la fin de chaque action.
  references: |
    Simonyan et Zisserman | Two-Stream Convolutional Networks for Action Recognition in Videos | 2014
  related: [reconnaissance de gestes, convolution 3D, Kinetics, flux optique]
- headword: reconnaissance de gestes
  english: gesture recognition
  domain: vision
  minLevel: 3
  category: image-task
  texts: |
    Fait, pour une machine, de comprendre un signe de la main, comme un pouce levé.
    Identification de signes faits avec les mains ou les bras, souvent pour commander un appareil sans le toucher.
    Classification de postures ou de mouvements intentionnels, surtout des mains, dans un vocabulaire de signes donné. Elle exploite des images, des cartes de profondeur ou des trajectoires d'articulations.
    En flux continu, il faut délimiter les gestes et rejeter les mouvements involontaires avec une faible latence. La variabilité entre personnes impose de tester sur des sujets inédits. Une langue des signes ne s'y réduit pas, sa grammaire mobilisant aussi le visage et l'espace.
  related: [reconnaissance d'actions, estimation de pose, capture de mouvement]
- headword: reconnaissance de l'écriture manuscrite
  english: handwriting recognition
  domain: vision
  acronym: HTR
  minLevel: 3
  texts: |
    Lecture par une machine de mots tracés à la main, comme l'adresse sur une enveloppe.
    Conversion de lettres tracées au stylo ou au stylet en un texte que l'ordinateur peut modifier et rechercher.
    Transcription automatique d'un tracé fait à la main, à partir de son image (hors ligne) ou de la trajectoire du stylet (en ligne). Elle traite généralement des lignes entières.
    La cursive pose le paradoxe de Sayre : il faut segmenter pour reconnaître et reconnaître pour segmenter. La perte CTC et les décodeurs à attention évitent ce découpage ; un modèle de langage réduit les erreurs, au risque de normaliser noms propres et graphies anciennes.
  related: [reconnaissance optique de caractères, classification temporelle connexionniste, MNIST]
- headword: reconnaissance des expressions faciales
  english: facial expression recognition
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Repérage par une machine d'un sourire, d'une grimace ou de sourcils froncés.
    Tâche qui classe les mimiques d'un visage, par exemple un air joyeux ou surpris, sans chercher qui est la personne.
    Classification des mouvements du visage en catégories de mimiques ou en unités d'action musculaires du système FACS. Certaines méthodes prédisent plutôt une valence et une intensité continues.
    Une configuration du visage n'indique pas de façon fiable l'émotion ressentie : le lien varie avec le contexte, la culture et l'individu. Les étiquettes reflètent la perception des annotateurs, et les modèles entraînés sur des mimiques jouées se transfèrent mal aux expressions spontanées.
  related: [reconnaissance faciale, point de repère facial, reconnaissance des émotions dans la voix]
- headword: reconnaissance d'empreintes digitales
  english: fingerprint recognition
  domain: vision
  minLevel: 2
  category: image-task
  texts: |
    Façon de savoir qui tu es grâce aux petites lignes du bout de ton doigt.
    Technique qui compare le dessin de la peau d'un doigt à un modèle enregistré pour vérifier une identité.
    Méthode biométrique fondée sur les crêtes papillaires. Elle extrait des minuties, c'est-à-dire des terminaisons et des bifurcations, puis apparie leurs positions et leurs orientations entre deux relevés.
    L'appariement doit tolérer la déformation élastique de la peau et les recouvrements partiels, sévères sur les traces latentes. Le seuil arbitre entre fausses acceptations et faux rejets ; un doigt ne se révoquant pas comme un mot de passe, les gabarits doivent être protégés.
  references: |
    Maltoni et al. | Handbook of Fingerprint Recognition | 2003
  related: [reconnaissance de l'iris, reconnaissance faciale, détection du vivant]
- headword: reconnaissance de l'iris
  english: iris recognition
  domain: vision
  minLevel: 3
  category: image-task
  texts: |
    Façon de savoir qui est quelqu'un en regardant l'anneau coloré de son œil.
    Technique qui identifie une personne d'après les motifs très fins de la partie colorée de l'œil, différents même chez les jumeaux.
    Méthode biométrique qui code la texture de la membrane entourant la pupille, généralement photographiée en proche infrarouge. L'anneau est isolé, déroulé en coordonnées polaires, puis converti en code binaire.
    La méthode de Daugman quantifie la phase de filtres de Gabor et compare les codes par distance de Hamming normalisée, en masquant cils et reflets. Des décalages circulaires compensent la rotation ; dilatation pupillaire et lentilles texturées dégradent l'appariement.
  references: |
    Daugman | High Confidence Visual Recognition of Persons by a Test of Statistical Independence | 1993
  related: [reconnaissance d'empreintes digitales, reconnaissance faciale, filtre de Gabor]
- headword: lecture automatique de plaques
  english: automatic license plate recognition
  domain: vision
  acronym: LAPI
  aliases: [ANPR]
  minLevel: 3
  texts: |
    Déchiffrage du numéro d'une voiture par une caméra, par exemple à l'entrée d'un parking.
    Technique qui repère l'immatriculation d'un véhicule sur une image et la convertit en texte, pour un péage ou un contrôle.
    Chaîne de traitement qui localise une immatriculation, redresse sa perspective, puis en reconnaît les caractères. Le format national attendu sert à écarter les transcriptions impossibles.
    L'éclairage infrarouge exploite le support rétroréfléchissant et autorise des poses courtes ; un vote entre images réduit les confusions de caractères. Une seule erreur peut désigner un autre véhicule, et les relevés horodatés constituent des données personnelles révélant les déplacements.
  related: [reconnaissance optique de caractères, détection d'objets, donnée à caractère personnel]
- headword: légendage d'images
  english: image captioning
  domain: vision
  aliases: [description automatique d'images]
  minLevel: 4
  texts: |
    Écriture par une machine d'une phrase qui raconte ce que montre une photo.
    Tâche qui produit une courte description écrite d'une photographie, utile notamment aux personnes aveugles.
    Génération d'un texte descriptif conditionnée par une image. Un encodeur visuel fournit des caractéristiques à un décodeur de langage, entraîné à prédire la description jeton par jeton.
    Le maximum de vraisemblance favorise les phrases génériques, et les cooccurrences du corpus font mentionner des objets absents. CIDEr et SPICE comparent la sortie à des références humaines, tandis que CHAIR mesure spécifiquement ces hallucinations d'objets.
  references: |
    Vinyals et al. | Show and Tell: A Neural Image Caption Generator | 2015
  related: [modèle vision-langage, questions-réponses visuelles, BLIP, COCO]
- headword: questions-réponses visuelles
  english: visual question answering
  domain: vision
  acronym: VQA
  minLevel: 5
  texts: |
    Exercice où l'on interroge une machine sur une photo, par exemple : combien vois-tu de chats ?
    Tâche où un programme reçoit une image et une demande écrite à son sujet, puis doit fournir le renseignement exact.
    Tâche multimodale qui prédit une réponse à partir d'une image et d'une interrogation en langue naturelle. Elle mobilise reconnaissance, comptage, lecture et raisonnement spatial.
    Les régularités linguistiques permettent souvent de répondre sans regarder ; VQA v2 les atténue en associant à une même question deux images aux réponses différentes. Un modèle privé d'image constitue donc un témoin nécessaire, et la correspondance exacte pénalise les paraphrases correctes.
  references: |
    Antol et al. | VQA: Visual Question Answering | 2015
  related: [modèle vision-langage, légendage d'images, ancrage visuel]
- headword: recherche d'images par le contenu
  english: content-based image retrieval
  domain: vision
  acronym: CBIR
  aliases: [recherche d'image inversée]
  minLevel: 5
  category: image-task
  texts: |
    Façon de retrouver des photos en montrant une photo qui leur ressemble, sans taper de mots.
    Technique qui retrouve dans une collection les photographies proches d'un exemple, d'après leurs formes et leurs couleurs plutôt que leurs mots-clés.
    Classement des images d'une base selon la similarité de leurs descripteurs visuels avec ceux d'une requête. Les descripteurs sont calculés à l'avance et rangés dans un index.
    À grande échelle, une recherche approchée de voisins sur des plongements globaux fournit des candidats, reclassés par vérification géométrique de points locaux. Le fossé sémantique désigne l'écart entre proximité des descripteurs et pertinence pour l'utilisateur.
  references: |
    Smeulders et al. | Content-Based Image Retrieval at the End of the Early Years | 2000
  related: [sac de mots visuels, hachage perceptuel, plongement]
- headword: super-résolution
  english: super-resolution
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Agrandissement d'une petite photo en devinant les détails qui lui manquent.
    Technique qui augmente le nombre de pixels d'une image en reconstituant des détails fins, vraisemblables mais pas toujours réels.
    Problème inverse consistant à estimer une image de haute définition à partir d'une ou de plusieurs observations sous-échantillonnées. Un a priori, souvent appris, supplée les hautes fréquences perdues.
    La perte quadratique produit la moyenne des solutions possibles, donc du flou ; les pertes perceptuelles ou antagonistes gagnent en réalisme en inventant des détails sans valeur de preuve. Un modèle entraîné sur une réduction bicubique se transfère mal aux dégradations réelles.
  formalism: |
    y = (k ∗ x)↓ₛ + n
    x : image cherchée ; k : flou ; n : bruit
    ↓ₛ : sous-échantillonnage de facteur s
  references: |
    Dong et al. | Learning a Deep Convolutional Network for Image Super-Resolution | 2014
  related: [défloutage, débruitage d'image, définition d'une image, interpolation bilinéaire]
- headword: débruitage d'image
  english: image denoising
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Nettoyage des petits grains qui salissent une photo prise dans le noir.
    Opération qui retire d'une photographie les variations parasites dues au capteur, en préservant autant que possible les détails.
    Estimation d'une image propre à partir d'une observation altérée par des perturbations aléatoires. Les méthodes moyennent des pixels ou des patchs semblables, comme BM3D, ou apprennent à prédire le résidu.
    Le bruit d'un capteur est plutôt poissonien-gaussien que blanc et additif. Sous bruit gaussien, la formule de Tweedie relie le débruiteur optimal en erreur quadratique au gradient de la log-densité bruitée, propriété sur laquelle reposent les modèles de diffusion.
  formalism: |
    y = x + n, avec n ∼ N(0, σ²I)
    E[x | y] = y + σ² ∇ log p(y)
  references: |
    Buades et al. | A Non-Local Algorithm for Image Denoising | 2005
  related: [défloutage, filtre médian, filtre bilatéral, modèle de diffusion]
- headword: défloutage
  english: deblurring
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Réparation d'une photo ratée parce que l'appareil a bougé, pour la rendre nette.
    Opération qui rend sa netteté à une image dégradée par un mouvement ou par une mauvaise mise au point.
    Restauration d'une image étalée par un noyau de convolution dû au bougé ou à l'optique. Elle est dite aveugle lorsque ce noyau doit lui aussi être estimé.
    L'inversion directe amplifie le bruit aux fréquences où la fonction de transfert est presque nulle, d'où la régularisation de Wiener ou par variation totale. Un noyau erroné crée des oscillations près des bords ; les objets mobiles invalident l'hypothèse d'un flou uniforme.
  formalism: |
    y = k ∗ x + n
    x̂ = argminₓ ‖y − k ∗ x‖² + λ R(x)
    k : noyau de flou ; R : régularisation
  related: [débruitage d'image, super-résolution, filtre de Wiener, flou gaussien]
- headword: colorisation
  english: colorization
  domain: vision
  minLevel: 3
  category: image-task
  texts: |
    Ajout de couleurs à une photo ou à un film en noir et blanc.
    Tâche qui attribue des teintes vraisemblables à une image en noir et blanc, sans garantie qu'elles soient celles d'origine.
    Prédiction des canaux de chrominance à partir de la seule luminance. Toute photographie en couleurs fournit un exemple d'entraînement, ce qui en fait une tâche autosupervisée.
    La loi des couleurs possibles étant multimodale, une régression quadratique donne des teintes ternes ; on lui préfère une classification sur des couleurs quantifiées ou un modèle génératif. Le résultat reflète les régularités du corpus et ne constitue pas une restitution historique.
  references: |
    Zhang et al. | Colorful Image Colorization | 2016
  related: [traduction d'image à image, niveaux de gris, espace colorimétrique]
- headword: inpainting
  english: inpainting
  domain: vision
  aliases: [complétion d'image]
  minLevel: 4
  category: image-task
  texts: |
    Rebouchage d'un trou dans une photo, par exemple après avoir gommé un passant.
    Technique qui remplit une zone effacée ou abîmée à l'intérieur d'une image, de façon cohérente avec ce qui l'entoure.
    Synthèse des pixels d'une région intérieure masquée, conditionnellement au reste de l'image. Elle procède par prolongement des contours, copie de patchs ou modèle génératif.
    Les équations de diffusion conviennent aux rayures fines et la copie de patchs aux textures ; les grands trous exigent un a priori sémantique. La forme des masques d'entraînement conditionne la généralisation, et ombres ou reflets restés hors du masque trahissent l'objet supprimé.
  references: |
    Bertalmio et al. | Image Inpainting | 2000
  related: [outpainting, modèle de diffusion, auto-encodeur masqué]
- headword: outpainting
  english: outpainting
  domain: vision
  aliases: [extension d'image]
  minLevel: 4
  category: image-task
  texts: |
    Invention de ce qui pourrait se trouver autour d'une photo, au-delà de son cadre.
    Technique qui prolonge une image hors de ses bords en imaginant la suite du décor dans le même style.
    Extrapolation générative d'une image à l'extérieur de son cadre. L'original est placé sur un canevas agrandi, dont les marges sont traitées comme une région à synthétiser.
    Le contexte ne borde la région inconnue que d'un côté, ce qui la contraint moins qu'un trou intérieur. L'extension par fenêtres chevauchantes autorise une taille arbitraire, mais accumule dérives de couleur, répétitions et incohérences de perspective.
  related: [inpainting, génération d'images à partir de texte, modèle de diffusion]
- headword: transfert de style
  english: style transfer
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Transformation d'une photo pour qu'elle semble peinte à la manière d'un tableau choisi.
    Technique qui garde le sujet d'une image tout en lui donnant les couleurs et les coups de pinceau d'une autre.
    Synthèse d'une image combinant le contenu d'une source et les statistiques de texture d'une référence. La méthode de Gatys optimise les pixels d'après les activations d'un réseau préentraîné.
    Les matrices de Gram résument les corrélations entre canaux en oubliant les positions : elles capturent la texture, non la composition. Un réseau à propagation avant amortit l'optimisation, et AdaIN traite un style arbitraire en alignant moyennes et variances par canal.
  formalism: |
    L = α L_contenu + β L_style
    Gᵢⱼ = ∑ₖ Fᵢₖ Fⱼₖ (matrice de Gram)
    Fᵢₖ : activation du canal i à la position k
  references: |
    Gatys et al. | Image Style Transfer Using Convolutional Neural Networks | 2016
  related: [traduction d'image à image, perte perceptuelle, texture, CycleGAN]
- headword: traduction d'image à image
  english: image-to-image translation
  domain: vision
  minLevel: 5
  category: image-task
  texts: |
    Passage d'une sorte de dessin à une autre, comme un croquis changé en photo.
    Famille de tâches qui convertissent une vue d'un type vers un autre en gardant sa disposition : du jour à la nuit, du plan à la photo aérienne.
    Apprentissage d'une correspondance entre deux domaines visuels qui préserve la structure de la scène. Il est supervisé si l'on dispose de paires alignées, non apparié sinon.
    Sans paires, faire coïncider les distributions laisse la correspondance indéterminée, d'où les contraintes de cycle ou contrastives. Si les domaines diffèrent par leur contenu, le modèle peut ajouter ou effacer des structures, par exemple des lésions en imagerie médicale.
  references: |
    Isola et al. | Image-to-Image Translation with Conditional Adversarial Networks | 2017
  related: [pix2pix, CycleGAN, transfert de style, colorisation]
- headword: détourage
  english: image matting
  domain: vision
  minLevel: 3
  category: image-task
  texts: |
    Découpage précis d'un personnage sur une photo, jusqu'aux cheveux, pour le coller sur un autre fond.
    Opération qui isole un sujet de son arrière-plan en calculant la transparence des pixels situés sur ses bords.
    Estimation, en chaque pixel, de l'opacité du premier plan, comprise entre 0 et 1. À la différence d'un masque binaire, elle restitue cheveux, fumée et bords flous.
    L'équation de composition offre trois contraintes pour sept inconnues par pixel. On lève l'ambiguïté par un fond connu, un a priori appris ou une carte à trois zones, le trimap ; sans estimation de la couleur du sujet, l'ancien fond laisse un halo.
  formalism: |
    I = α F + (1 − α) B, avec α ∈ [0, 1]
    F : premier plan ; B : fond ; α : opacité
  related: [masque de segmentation, segmentation d'image, soustraction de fond]
- headword: échange de visages
  english: face swapping
  domain: vision
  aliases: [face swap]
  minLevel: 3
  category: image-task
  texts: |
    Trucage qui met la figure d'une personne sur le corps d'une autre.
    Trucage qui remplace les traits de quelqu'un par ceux d'un autre dans une photo ou une vidéo, en conservant ses mimiques.
    Manipulation qui transfère l'identité faciale d'une source sur une cible, dont elle conserve la pose, l'expression et l'éclairage. Elle enchaîne alignement, synthèse et fusion des bords.
    Le schéma classique associe un encodeur commun à un décodeur par identité ; d'autres injectent un plongement facial tiré d'une seule photo. Profils et occultations révèlent des artefacts, mais les détecteurs généralisent mal aux procédés inédits et aux vidéos recompressées.
  related: [hypertrucage, morphose, point de repère facial]
- headword: morphose
  english: morphing
  domain: vision
  aliases: [morphage]
  minLevel: 4
  category: image-task
  texts: |
    Trucage où une figure se change peu à peu en une autre, sous nos yeux.
    Effet qui fabrique les étapes intermédiaires entre deux images, en déformant progressivement l'une pour qu'elle devienne l'autre.
    Interpolation entre deux images qui associe une déformation géométrique, guidée par des points homologues, à un fondu des couleurs. Sans la déformation, les contours apparaîtraient dédoublés.
    La déformation s'obtient par triangulation et transformations affines, ou par splines ; un modèle génératif peut aussi interpoler des codes latents. Un portrait intermédiaire peut être accepté pour deux personnes par un système biométrique, ce qui menace les titres d'identité.
  references: |
    Beier et Neely | Feature-Based Image Metamorphosis | 1992
  related: [échange de visages, point de repère facial, recalage d'images]
- headword: réidentification de personnes
  english: person re-identification
  domain: vision
  acronym: ReID
  minLevel: 6
  category: image-task
  texts: |
    Fait de retrouver le même passant sur les films de plusieurs caméras, grâce à son allure.
    Tâche qui reconnaît un même individu d'une caméra à l'autre d'après ses vêtements et sa silhouette, sans connaître son nom.
    Appariement de vues de piétons issues de caméras aux champs disjoints. Un plongement appris classe les images d'une galerie selon leur ressemblance avec la requête.
    Les identités de test étant inédites, le problème relève de l'apprentissage de métrique et s'évalue au rang 1 et en précision moyenne. Changements de tenue et de site dégradent les résultats ; des corpus comme DukeMTMC ont été retirés pour des raisons de vie privée.
  related: [suivi d'objets, reconnaissance faciale, recherche d'images par le contenu]
- headword: comptage de foule
  english: crowd counting
  domain: vision
  minLevel: 4
  category: image-task
  texts: |
    Calcul du nombre de gens sur une photo, même quand ils sont très serrés.
    Tâche qui estime combien de personnes se trouvent dans un rassemblement à partir d'une image, par exemple dans une gare.
    Estimation de l'effectif d'une scène dense, généralement par régression d'une carte de densité dont la somme donne le nombre d'individus. Elle évite de détecter chaque personne.
    La cible s'obtient en convoluant les annotations ponctuelles des têtes par des gaussiennes normalisées. Perspective et occultations dominent les erreurs ; l'erreur absolue sur le total peut masquer des surestimations et des sous-estimations locales qui se compensent.
  formalism: |
    effectif estimé = ∑ₚ D(p)
    D(p) : densité prédite au pixel p
  references: |
    Lempitsky et Zisserman | Learning To Count Objects in Images | 2010
  related: [détection d'objets, suivi d'objets, régression]
- headword: oculométrie
  english: eye tracking
  domain: vision
  aliases: [suivi du regard]
  minLevel: 4
  texts: |
    Technique qui suit tes yeux pour savoir à quel endroit tu regardes.
    Mesure des mouvements des yeux, qui permet d'étudier la lecture ou de piloter un ordinateur par le regard.
    Enregistrement de la direction du regard au cours du temps, décomposée en fixations et en saccades. Les appareils vidéo comparent le centre de la pupille à un reflet cornéen infrarouge.
    Un étalonnage individuel compense notamment l'écart entre axe optique et axe visuel ; l'erreur s'exprime en degrés d'angle. Les méthodes apprises sur caméra ordinaire sont moins exactes, et le point fixé ne coïncide pas toujours avec l'objet de l'attention.
  related: [point de repère facial, estimation de pose, réalité virtuelle]
- headword: détection du vivant
  english: liveness detection
  domain: vision
  aliases: [détection de vivacité]
  minLevel: 5
  texts: |
    Contrôle qui vérifie qu'une vraie personne est devant la caméra, et non une photo ou un masque.
    Vérification qui empêche de tromper un contrôle d'identité avec une photographie, une vidéo rejouée ou un faux doigt.
    Contre-mesure biométrique qui établit que l'échantillon provient d'une personne physiquement présente. Active, elle demande un geste ; passive, elle analyse texture, relief ou signes physiologiques.
    Elle relève de la détection des attaques par présentation, dont la norme ISO/IEC 30107 distingue les erreurs sur attaques et sur présentations authentiques. Elle généralise mal aux matériaux inédits et ne couvre pas à elle seule l'injection d'un flux synthétique après le capteur.
  related: [reconnaissance faciale, hypertrucage, usurpation vocale]
- headword: analyse de mise en page
  english: document layout analysis
  domain: vision
  minLevel: 5
  texts: |
    Repérage des titres, des paragraphes et des dessins sur une feuille photographiée.
    Tâche qui découpe un document numérisé en blocs, comme les titres, les colonnes et les tableaux, et retrouve leur ordre de lecture.
    Détection et étiquetage des régions d'un document selon leur structure physique et leur rôle logique. Elle complète la reconnaissance des caractères, qui ne restitue pas l'organisation du contenu.
    Aux découpes récursives et aux regroupements de composantes connexes s'ajoutent des détecteurs appris et des modèles mêlant texte, position et image. Un entraînement limité aux articles scientifiques se transfère mal aux formulaires ; un ordre de lecture erroné corrompt l'extraction en aval.
  related: [reconnaissance optique de caractères, détection d'objets, segmentation d'image]
- headword: classification à grain fin
  english: fine-grained classification
  domain: vision
  minLevel: 6
  category: image-task
  texts: |
    Tri de photos entre des sortes presque pareilles, comme deux espèces de mésanges.
    Tâche qui distingue des catégories très voisines, telles que des races de chiens ou des modèles de voitures, grâce à de petits détails.
    Reconnaissance de sous-catégories d'une même classe d'objets. Les écarts entre classes y sont faibles et localisés, alors que la pose et le fond varient beaucoup dans chacune.
    Les méthodes localisent des parties discriminantes ou exploitent des statistiques d'ordre deux, comme le pooling bilinéaire. L'annotation demande des spécialistes et les espèces suivent une distribution à longue traîne ; CUB-200-2011 et iNaturalist servent de bancs d'essai.
  related: [classification d'images, apprentissage par transfert, ImageNet]
- headword: détection à vocabulaire ouvert
  english: open-vocabulary detection
  domain: vision
  minLevel: 6
  texts: |
    Repérage sur une photo de n'importe quelle sorte d'objet qu'on nomme, sans liste fixée d'avance.
    Tâche qui encadre des objets dont on écrit librement le nom, même si leur catégorie n'était pas annotée pendant l'entraînement.
    Localisation d'objets dont les classes sont spécifiées par du texte au moment de l'inférence. Le classifieur fixe est remplacé par une similarité entre plongements de régions et de noms.
    Le transfert provient d'un préentraînement image-texte, par distillation ou pseudo-étiquetage de régions. Les scores favorisent les classes annotées et dépendent du libellé ; les classes dites nouvelles figurent souvent dans le corpus de préentraînement, ce qui nuance l'évaluation.
  references: |
    Zareian et al. | Open-Vocabulary Object Detection Using Captions | 2021
  related: [détection d'objets, ancrage visuel, CLIP]
- headword: ancrage visuel
  english: visual grounding
  domain: vision
  minLevel: 6
  texts: |
    Fait de montrer sur une photo la chose précise dont parle une phrase, comme « le chien de gauche ».
    Tâche qui relie une expression à la zone de l'image qu'elle désigne, en départageant des objets semblables.
    Localisation, par une boîte ou un masque, du référent d'une expression en langue naturelle. Elle exige d'interpréter attributs et relations, au-delà du seul nom de la catégorie.
    Les modèles classent des régions candidates, régressent une boîte ou en génèrent les coordonnées comme des jetons. Sur RefCOCO, une réponse est juste au-delà de 0,5 d'intersection sur union ; le protocole suppose un référent présent et unique, donc ne teste pas le rejet.
  related: [détection à vocabulaire ouvert, modèle vision-langage, questions-réponses visuelles]
- headword: graphe de scène
  english: scene graph
  domain: vision
  minLevel: 6
  texts: |
    Schéma qui relie par des flèches les choses d'une photo : le chat est sur le canapé.
    Description d'une image sous forme de réseau, dont les points sont les objets et les flèches leurs relations.
    Représentation structurée dont les nœuds sont des objets localisés, munis d'attributs, et les arcs des relations. Elle équivaut à un ensemble de triplets sujet, prédicat, objet.
    Le nombre de paires candidates est quadratique et les annotations, comme celles de Visual Genome, sont incomplètes, d'où une évaluation en rappel. Quelques prédicats dominent au point qu'un simple modèle de fréquences est compétitif ; le rappel moyen par prédicat corrige ce biais.
  references: |
    Johnson et al. | Image Retrieval using Scene Graphs | 2015
  related: [graphe de connaissances, détection d'objets, ancrage visuel]
- headword: télédétection
  english: remote sensing
  domain: vision
  minLevel: 4
  texts: |
    Observation de la Terre depuis un satellite ou un avion, pour surveiller forêts, champs et océans.
    Ensemble des techniques qui étudient la surface terrestre à distance, grâce à des capteurs embarqués dans le ciel ou l'espace.
    Acquisition et interprétation du rayonnement émis ou réfléchi par la Terre, par capteurs passifs, optiques ou thermiques, ou actifs, comme le radar. Elle cartographie l'occupation des sols et ses changements.
    Les résolutions spatiale, spectrale et temporelle se contraignent mutuellement ; le radar traverse les nuages mais subit le chatoiement. L'autocorrélation spatiale rend optimiste un découpage aléatoire des données, ce qui impose une validation par blocs géographiques.
  related: [imagerie hyperspectrale, photogrammétrie, lidar, segmentation sémantique]
- headword: imagerie médicale
  english: medical imaging
  domain: vision
  minLevel: 3
  texts: |
    Ensemble des moyens de voir l'intérieur du corps sans l'ouvrir, comme la radio d'un bras cassé.
    Ensemble des techniques, comme la radiographie, l'échographie ou l'IRM, qui montrent les organes pour aider à trouver et à suivre une maladie.
    Acquisition et analyse de représentations anatomiques ou fonctionnelles du corps à des fins cliniques. L'apprentissage y sert à reconstruire, recaler et segmenter les examens, ainsi qu'à détecter des lésions.
    Les données doivent être séparées par patient et la validation menée sur d'autres centres. Un modèle peut exploiter l'appareil ou un marquage hospitalier plutôt que la pathologie ; une bonne discrimination rétrospective n'établit pas un bénéfice clinique.
  references: |
    Litjens et al. | A Survey on Deep Learning in Medical Image Analysis | 2017
  related: [radiomique, U-Net, recalage d'images, voxel]
- headword: radiomique
  english: radiomics
  domain: vision
  minLevel: 6
  texts: |
    Prise de centaines de mesures sur un scanner, pour deviner comment une maladie va évoluer.
    Méthode qui tire d'un examen médical de nombreuses mesures de forme et de grain, afin de caractériser une tumeur.
    Extraction massive de descripteurs quantitatifs d'intensité, de forme et de texture dans une lésion segmentée. Ils alimentent un modèle de diagnostic, de pronostic ou de réponse au traitement.
    Les caractéristiques, souvent plus nombreuses que les patients, exposent au surapprentissage et aux fausses découvertes. Elles dépendent de l'appareil, de la reconstruction et du contourage ; l'initiative IBSI en normalise le calcul, sans supprimer les effets de centre.
  references: |
    Gillies et al. | Radiomics: Images Are More than Pictures, They Are Data | 2016
  related: [imagerie médicale, texture, région d'intérêt]
- headword: imagerie hyperspectrale
  english: hyperspectral imaging
  domain: vision
  minLevel: 6
  texts: |
    Photographie qui sépare la lumière en centaines de couleurs, même invisibles, pour reconnaître les matières.
    Technique qui mesure la lumière de chaque pixel dans de très nombreuses longueurs d'onde, ce qui renseigne sur la composition des matériaux.
    Acquisition d'un cube de données à deux axes spatiaux et un axe formé de bandes étroites et contiguës. Le multispectral, lui, ne retient que quelques bandes plus larges.
    Les bandes sont très corrélées et les étiquettes rares, d'où le recours à la réduction de dimension. Un pixel mêle souvent plusieurs matériaux : le démélange linéaire estime leurs spectres purs et leurs abondances, positives et de somme unité.
  related: [télédétection, canal, analyse en composantes principales]
- headword: vision industrielle
  english: machine vision
  domain: vision
  minLevel: 4
  texts: |
    Usage de caméras dans une usine pour vérifier les produits et écarter ceux qui sont abîmés.
    Emploi de caméras et de logiciels sur une chaîne de production pour contrôler des pièces, les mesurer ou guider un robot.
    Application de l'analyse d'images à l'inspection, à la métrologie et au guidage en production. Éclairage, optique et position des pièces y sont maîtrisés, sous contrainte de cadence.
    Les défauts étant rares et variés, on apprend souvent la normalité sur des pièces saines, comme dans MVTec AD. Les objectifs télécentriques limitent l'erreur de perspective ; le seuil se règle d'après les coûts respectifs du faux rebut et du défaut manqué.
  related: [vision par ordinateur, appariement de gabarit, étalonnage de caméra]
- headword: photographie computationnelle
  english: computational photography
  domain: vision
  minLevel: 5
  texts: |
    Calculs par lesquels un téléphone mélange plusieurs prises pour réussir un seul cliché, même la nuit.
    Ensemble des techniques où le calcul compense les limites d'un objectif et d'un capteur, comme le mode nuit ou le mode portrait.
    Conception conjointe de la prise de vue et des algorithmes pour produire une image inaccessible en une exposition classique. Elle comprend fusion de rafales, grande plage dynamique et flou synthétique.
    Moyenner N vues alignées aux bruits indépendants divise l'écart type du bruit par √N, mais un mauvais recalage crée des images fantômes. Les a priori appris peuvent ajouter des détails non mesurés, ce qui brouille la limite entre capture et synthèse.
  related: [traitement d'images, débruitage d'image, super-résolution, assemblage d'images]
- headword: réalité augmentée
  english: augmented reality
  domain: vision
  acronym: RA
  aliases: [AR]
  minLevel: 2
  texts: |
    Ajout d'objets imaginaires dans le vrai décor, vu à travers un téléphone ou des lunettes.
    Technique qui superpose en direct des éléments numériques à ce que l'on voit, comme un meuble affiché dans son salon.
    Affichage interactif d'éléments de synthèse recalés en trois dimensions sur l'environnement physique. Il exige d'estimer en continu la pose de la caméra et la géométrie de la scène.
    Le suivi repose souvent sur l'odométrie visuelle-inertielle ; dérive et latence font glisser les objets. Les occultations demandent une carte de profondeur. Un afficheur transparent ordinaire ne fait qu'ajouter de la lumière, tandis que la restitution vidéo contrôle chaque pixel mais retarde le réel.
  references: |
    Azuma | A Survey of Augmented Reality | 1997
  related: [réalité virtuelle, localisation et cartographie simultanées, estimation de pose]
- headword: réalité virtuelle
  english: virtual reality
  domain: vision
  acronym: RV
  aliases: [VR]
  minLevel: 2
  texts: |
    Monde fabriqué par ordinateur, dans lequel on se croit plongé en mettant un casque.
    Technique qui remplace tout ce que l'on voit par un univers en relief, recalculé à chaque mouvement de la tête.
    Simulation immersive et interactive d'un environnement entièrement synthétique. Elle associe affichage stéréoscopique et suivi de la tête, généralement à six degrés de liberté.
    La latence et le désaccord entre signaux visuels et vestibulaires favorisent le cybermalaise ; un plan focal fixe crée un conflit entre vergence et accommodation. Reprojection tardive et rendu fovéal, guidé par le regard, réduisent respectivement le retard perçu et le calcul.
  related: [réalité augmentée, capture de mouvement, oculométrie]
- headword: capture de mouvement
  english: motion capture
  domain: vision
  aliases: [mocap]
  minLevel: 3
  texts: |
    Enregistrement des gestes d'un acteur pour les faire rejouer par un personnage de dessin animé.
    Technique qui enregistre en trois dimensions les déplacements d'un corps, souvent muni de marqueurs, pour animer un personnage ou étudier un geste.
    Mesure des trajectoires 3D des segments d'un corps, par marqueurs optiques triangulés, centrales inertielles ou vidéo seule. Un squelette articulé est ensuite ajusté aux mesures.
    Les systèmes optiques souffrent des occultations et du glissement de la peau, les systèmes inertiels de dérive. Le report sur une autre morphologie doit préserver les contacts, sous peine de pieds qui glissent ; ces mesures servent de référence à l'estimation de pose.
  related: [estimation de pose, triangulation, centrale inertielle]
- headword: modèle vision-langage
  english: vision-language model
  domain: vision
  acronym: VLM
  minLevel: 5
  texts: |
    Sorte de programme qui comprend à la fois les photos et les mots, et fait le lien entre eux.
    Type de système entraîné sur des images accompagnées de textes, capable de les associer, de décrire une scène ou d'en discuter.
    Famille de modèles multimodaux qui traitent conjointement images et textes. Les doubles encodeurs alignent leurs plongements ; les variantes génératives fournissent des jetons visuels à un modèle de langage.
    La fusion passe par une projection dans la séquence de jetons ou par attention croisée. La définition d'entrée arbitre entre lecture des détails et longueur du contexte ; l'a priori linguistique peut l'emporter sur l'image et faire décrire des objets absents.
  related: [CLIP, LLaVA, Flamingo, BLIP]
