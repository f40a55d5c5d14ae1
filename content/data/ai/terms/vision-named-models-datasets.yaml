- headword: CLIP
  english: CLIP
  domain: vision
  aliases: [Contrastive Language-Image Pre-training]
  minLevel: 5
  texts: |
    Programme d'OpenAI qui a appris à retrouver quelle phrase va avec quelle photo.
    Modèle publié par OpenAI en 2021, qui mesure si une image et un texte se correspondent, après un entraînement sur 400 millions de paires.
    Double encodeur d'images et de textes entraîné par une perte contrastive à rapprocher les paires assorties dans un espace commun. Il classe sans exemple en comparant une image aux descriptions des catégories.
    L'entropie croisée symétrique prend les autres paires du lot pour négatifs, avec une température apprise. Les représentations saisissent mal ordre des mots, comptage et négation, et un mot écrit dans l'image peut détourner la prédiction ; SigLIP remplace le softmax par des sigmoïdes.
  formalism: |
    sᵢⱼ = cos(imageᵢ, texteⱼ) / τ
    Lᵢ = −log(exp(sᵢᵢ) / ∑ⱼ exp(sᵢⱼ))
    perte moyennée avec celle du sens texte → image
  references: |
    Radford et al. | Learning Transferable Visual Models From Natural Language Supervision | 2021
  related: [modèle vision-langage, apprentissage contrastif, BLIP, LAION-5B]
- headword: BLIP
  english: BLIP
  domain: vision
  minLevel: 6
  texts: |
    Programme qui apprend à décrire des photos en réécrivant et en triant lui-même les légendes trouvées sur Internet.
    Modèle de Salesforce, publié en 2022, qui relie images et textes et nettoie ses propres données en générant puis en filtrant des légendes.
    Modèle vision-langage préentraîné sur trois objectifs : contraste, appariement image-texte et génération de légendes. Un générateur et un filtre améliorent son corpus bruité issu du Web.
    Encodeur et décodeur de texte partagent leurs paramètres hors auto-attention, et la tête d'appariement reclasse les candidats du double encodeur. BLIP-2 relie un encodeur d'images et un modèle de langage figés par le Q-Former, dont les 32 requêtes apprises forment un goulot d'information.
  references: |
    Li et al. | BLIP: Bootstrapping Language-Image Pre-training for Unified Vision-Language Understanding and Generation | 2022
  related: [modèle vision-langage, CLIP, légendage d'images, LLaVA]
- headword: Flamingo
  english: Flamingo
  domain: vision
  minLevel: 6
  texts: |
    Programme de DeepMind qui comprend un nouvel exercice sur des photos après en avoir vu quelques exemples.
    Modèle de DeepMind, présenté en 2022, qui lit des textes entrecoupés d'images ou de vidéos et s'adapte à une tâche avec quelques exemples.
    Modèle vision-langage qui insère des couches d'attention croisée à porte dans un modèle de langage figé. Entraîné notamment sur des pages mêlant textes et images, il permet l'apprentissage en contexte multimodal.
    Un Perceiver Resampler ramène chaque entrée visuelle à 64 jetons. Les portes en tangente hyperbolique, initialisées à zéro, préservent le comportement initial du modèle de langage ; chaque jeton de texte ne consulte directement que la dernière image qui le précède.
  references: |
    Alayrac et al. | Flamingo: a Visual Language Model for Few-Shot Learning | 2022
  related: [modèle vision-langage, LLaVA, BLIP, apprentissage en contexte]
- headword: LLaVA
  english: LLaVA
  domain: vision
  aliases: [Large Language and Vision Assistant]
  minLevel: 6
  texts: |
    Assistant créé par des chercheurs en 2023, en branchant des yeux artificiels sur un programme qui discute.
    Modèle ouvert de 2023 qui relie simplement un analyseur d'images à un modèle de langage, puis apprend à suivre des consignes sur des photos.
    Modèle vision-langage qui projette les caractéristiques de CLIP dans l'espace des jetons d'un grand modèle de langage. Il est ajusté sur des dialogues visuels synthétiques, après un premier alignement de la seule projection.
    Les instructions initiales ont été rédigées par GPT-4 à partir de légendes et de boîtes, sans accès aux pixels, ce qui peut transmettre des détails inventés. L'encodeur visuel reste figé ; la version 1.5 remplace la projection linéaire par un perceptron à deux couches.
  references: |
    Liu et al. | Visual Instruction Tuning | 2023
  related: [modèle vision-langage, CLIP, Flamingo, BLIP]
- headword: DINO
  english: DINO
  domain: vision
  minLevel: 6
  texts: |
    Méthode où un programme élève, voyant un bout de photo, imite son double qui en voit bien plus.
    Méthode de Facebook et de l'Inria, publiée en 2021, où un réseau apprend sans étiquettes en imitant sa propre copie et découvre les silhouettes des objets.
    Méthode d'autodistillation sans étiquettes, où un élève prédit la distribution de sortie d'un enseignant sur une autre vue de l'image. L'enseignant est une moyenne mobile exponentielle de l'élève.
    Centrage et basse température des sorties de l'enseignant s'équilibrent pour éviter l'effondrement ; seul l'élève reçoit les recadrages locaux. Avec un transformeur de vision, les cartes d'attention délimitent les objets et les caractéristiques figées se prêtent aux k plus proches voisins.
  formalism: |
    L = −∑ₖ pₖ(x) log qₖ(x′)
    p : enseignant ; q : élève ; x, x′ : deux vues
  references: |
    Caron et al. | Emerging Properties in Self-Supervised Vision Transformers | 2021
  related: [BYOL, apprentissage autosupervisé, MoCo, SimCLR]
- headword: SimCLR
  english: SimCLR
  domain: vision
  minLevel: 6
  texts: |
    Méthode de Google où la machine s'exerce à retrouver, dans un tas, deux versions retouchées d'une même photo.
    Méthode de Google, publiée en 2020, qui apprend sans étiquettes en rapprochant deux variantes d'une image et en les éloignant des autres images du lot.
    Méthode contrastive qui encode deux augmentations de chaque image avec le même réseau et prend le reste du lot pour négatifs. La perte s'applique après une tête de projection, retirée ensuite.
    Sans mémoire externe, elle profite de très grands lots et d'un entraînement long. Associer recadrage et distorsion des couleurs empêche de résoudre la tâche par les seuls histogrammes ; la représentation précédant la projection se transfère mieux, car elle conserve davantage d'information.
  formalism: |
    ℓᵢⱼ = −log(exp(sᵢⱼ/τ) / ∑ₖ exp(sᵢₖ/τ)), k ≠ i
    s : similarité cosinus ; τ : température
    i, j : deux vues d'une même image
  references: |
    Chen et al. | A Simple Framework for Contrastive Learning of Visual Representations | 2020
  related: [MoCo, BYOL, apprentissage contrastif, DINO]
- headword: MoCo
  english: MoCo
  domain: vision
  aliases: [Momentum Contrast]
  minLevel: 7
  texts: |
    Méthode où la machine apprend à distinguer une photo de celles qu'elle garde dans une longue file d'attente.
    Méthode de Facebook qui apprend sans étiquettes en comparant chaque image à une réserve, sans cesse renouvelée, d'images vues juste avant.
    Méthode contrastive qui conserve ses négatifs dans une file, alimentée par un encodeur mis à jour par moyenne mobile. Le nombre de négatifs devient indépendant de la taille du lot.
    Un coefficient proche de un, 0,999 dans l'article, garde cohérentes des clés calculées à des itérations différentes. Les exemples sont brassés entre processeurs pour empêcher la normalisation par lots de révéler la paire positive ; la troisième version abandonne la file.
  formalism: |
    ξ ← m ξ + (1 − m) θ
    ξ, θ : encodeurs des clés et des requêtes
  references: |
    He et al. | Momentum Contrast for Unsupervised Visual Representation Learning | 2020
  related: [SimCLR, BYOL, apprentissage contrastif, DINO]
- headword: BYOL
  english: BYOL
  domain: vision
  aliases: [Bootstrap Your Own Latent]
  minLevel: 7
  texts: |
    Méthode de DeepMind qui apprend avec deux versions d'une photo, sans jamais les opposer à d'autres photos.
    Méthode de DeepMind, publiée en 2020, où un réseau prédit ce que sa copie tire d'une variante de l'image, sans étiquettes ni contre-exemples.
    Méthode autosupervisée sans paires négatives, où un réseau muni d'un prédicteur régresse la projection d'une autre vue fournie par un réseau cible. Celui-ci suit le premier par moyenne mobile.
    Une représentation constante minimise la perte, mais la dynamique l'évite en pratique grâce à l'asymétrie du prédicteur et à l'arrêt du gradient. La méthode est moins sensible que SimCLR à la taille du lot et au choix des augmentations.
  formalism: |
    L = 2 − 2 cos(q(z), z′)
    q : prédicteur ; z : projection en ligne
    z′ : projection cible, sans gradient
  references: |
    Grill et al. | Bootstrap Your Own Latent: A New Approach to Self-Supervised Learning | 2020
  related: [DINO, SimCLR, MoCo, apprentissage autosupervisé]
- headword: auto-encodeur masqué
  english: masked autoencoder
  domain: vision
  acronym: MAE
  minLevel: 6
  texts: |
    Programme qui s'exerce à redessiner une photo dont on a caché la plupart des morceaux.
    Modèle qui apprend sans étiquettes en reconstituant les blocs retirés d'une image, souvent les trois quarts, avant de servir à d'autres tâches.
    Méthode de préentraînement où un transformeur encode les seuls patchs visibles, puis un décodeur léger reconstruit les pixels des autres. L'erreur quadratique ne porte que sur les patchs cachés.
    Un taux de masquage voisin de 75 % empêche la simple interpolation locale et allège fortement l'encodeur. Peu dépendantes des augmentations, les représentations sont très bonnes après ajustement fin, mais moins séparables linéairement que celles des méthodes contrastives.
  formalism: |
    L = (1/|M|) ∑ᵢ ‖x̂ᵢ − xᵢ‖², i ∈ M
    M : ensemble des patchs masqués
  references: |
    He et al. | Masked Autoencoders Are Scalable Vision Learners | 2022
  related: [auto-encodeur, apprentissage autosupervisé, transformeur de vision, inpainting]
- headword: DCGAN
  english: DCGAN
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Recette de 2015 qui a aidé deux programmes rivaux à inventer de petites photos de chambres.
    Modèle de 2015 qui a fixé des règles simples pour faire inventer de petites images à deux réseaux à filtres mis en compétition.
    Réseau antagoniste génératif dont les règles de conception stabilisent l'entraînement : convolutions à pas au lieu du pooling, normalisation par lots, aucune couche dense cachée. Il produit des images 64×64.
    Le générateur emploie des ReLU et une sortie en tangente hyperbolique, le discriminateur des ReLU à fuite. L'espace latent autorise interpolations et arithmétique d'attributs ; ces règles empiriques n'empêchent ni l'effondrement des modes ni les artefacts en damier.
  references: |
    Radford et al. | Unsupervised Representation Learning with Deep Convolutional Generative Adversarial Networks | 2016
  related: [réseau antagoniste génératif, convolution transposée, StyleGAN]
- headword: StyleGAN
  english: StyleGAN
  domain: vision
  minLevel: 5
  category: architecture
  texts: |
    Programme de Nvidia connu pour inventer des portraits très réalistes de gens qui n'existent pas.
    Générateur d'images de Nvidia qui règle séparément les grands traits d'un visage, comme sa pose, et ses détails, comme le grain de la peau.
    Réseau antagoniste dont le générateur transforme le code latent en un vecteur intermédiaire qui module chaque couche de synthèse. Du bruit injecté à chaque échelle fournit les détails aléatoires.
    L'espace intermédiaire W est moins enchevêtré que l'espace d'entrée, et le tronquer échange de la diversité contre de la fidélité. La deuxième version remplace AdaIN par une démodulation des poids pour supprimer des taches ; la troisième combat le repliement qui fixe les textures aux pixels.
  formalism: |
    AdaIN(x) = γ(w) (x − μ(x)) / σ(x) + β(w)
    w : code intermédiaire ; x : un canal
  references: |
    Karras et al. | A Style-Based Generator Architecture for Generative Adversarial Networks | 2019
  related: [réseau antagoniste génératif, DCGAN, hypertrucage]
- headword: CycleGAN
  english: CycleGAN
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui change un cheval en zèbre sur une photo, et vérifie qu'il sait revenir au cheval.
    Modèle qui apprend à convertir des images d'un genre à un autre sans exemples appariés, en exigeant qu'un aller-retour redonne l'original.
    Méthode de traduction d'image à image non appariée, formée de deux générateurs opposés et de deux discriminateurs. Une perte de cohérence cyclique impose que leur composition soit proche de l'identité.
    La contrainte suppose une correspondance presque bijective ; sinon, le générateur dissimule l'information nécessaire au retour dans un signal imperceptible. La méthode réussit les changements de couleur et de texture, mais échoue souvent sur les transformations géométriques.
  formalism: |
    L_cycle = E‖F(G(x)) − x‖₁ + E‖G(F(y)) − y‖₁
    G : X → Y ; F : Y → X
  references: |
    Zhu et al. | Unpaired Image-to-Image Translation using Cycle-Consistent Adversarial Networks | 2017
  related: [pix2pix, traduction d'image à image, réseau antagoniste génératif, transfert de style]
- headword: pix2pix
  english: pix2pix
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui apprend à changer un croquis en photo en étudiant des couples avant et après.
    Modèle de l'université de Berkeley qui apprend à convertir une image en une autre à partir de paires d'exemples exactement superposables.
    Réseau antagoniste conditionnel pour la traduction supervisée d'image à image, associant un générateur U-Net à un discriminateur local, PatchGAN. Une perte L1 maintient la sortie près de la cible.
    Le terme L1 assure les basses fréquences, ce qui permet au discriminateur de ne juger que des patchs, typiquement 70×70. Le générateur tend à ignorer le bruit d'entrée : malgré le dropout conservé à l'inférence, ses sorties sont presque déterministes.
  formalism: |
    L = L_antagoniste + λ E‖y − G(x)‖₁
    x : entrée ; y : cible ; G : générateur
  references: |
    Isola et al. | Image-to-Image Translation with Conditional Adversarial Networks | 2017
  related: [CycleGAN, traduction d'image à image, U-Net, ControlNet]
- headword: PixelCNN
  english: PixelCNN
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui invente un dessin point après point, ligne après ligne, comme on tricote.
    Modèle de DeepMind, publié en 2016, qui génère une image en tirant chaque point au sort d'après ceux qui sont déjà placés.
    Modèle génératif autorégressif d'images, dont les convolutions masquées ne voient que les pixels précédents dans l'ordre de balayage. Sa vraisemblance se calcule exactement.
    L'entraînement est parallèle, mais l'échantillonnage reste séquentiel. Les masques empilés laissent un angle mort, que la version à portes corrige par deux piles, verticale et horizontale ; PixelCNN++ remplace le softmax à 256 valeurs par un mélange de lois logistiques discrétisées.
  formalism: |
    p(x) = ∏ᵢ p(xᵢ | x₁, …, xᵢ₋₁)
  references: |
    van den Oord et al. | Pixel Recurrent Neural Networks | 2016
  related: [WaveNet, modèle autorégressif, IA générative]
- headword: DeepDream
  english: DeepDream
  domain: vision
  minLevel: 4
  texts: |
    Programme de Google qui fait surgir des yeux et des chiens bizarres dans une photo, comme en rêve.
    Procédé de Google, dévoilé en 2015, qui exagère les motifs qu'un réseau croit voir dans une image jusqu'à la rendre psychédélique.
    Technique de visualisation qui modifie les pixels par montée de gradient afin d'amplifier les activations d'une couche d'un réseau figé. Les couches basses donnent des textures, les hautes des fragments d'objets.
    L'optimisation est répétée à plusieurs échelles, avec de petits décalages aléatoires pour limiter le bruit de haute fréquence. Les motifs reflètent le corpus, d'où l'abondance de chiens avec ImageNet ; ils n'expliquent pas une décision particulière du classifieur.
  formalism: |
    x ← x + η ∇ₓ ‖φ(x)‖²
    φ : activations de la couche choisie
  related: [Inception, transfert de style, carte de caractéristiques]
- headword: DALL-E
  english: DALL-E
  domain: vision
  minLevel: 3
  texts: |
    Programme d'OpenAI qui dessine ce qu'on lui décrit, même un fauteuil en forme d'avocat.
    Famille de générateurs d'images lancée par OpenAI en 2021, dont le nom mêle ceux d'un peintre surréaliste et d'un robot de dessin animé.
    Série de modèles texte-image d'OpenAI, dont le premier est un transformeur autorégressif de 12 milliards de paramètres. Il prédit, à la suite du texte, des jetons visuels issus d'un auto-encodeur discret.
    Le nom couvre des architectures distinctes. La première version code l'image en 32×32 jetons et reclasse ses tirages avec CLIP ; la deuxième génère un plongement CLIP puis le décode par diffusion ; la troisième améliore le suivi du prompt grâce à des légendes synthétiques détaillées.
  references: |
    Ramesh et al. | Zero-Shot Text-to-Image Generation | 2021
  related: [génération d'images à partir de texte, Stable Diffusion, Midjourney, CLIP]
- headword: Stable Diffusion
  english: Stable Diffusion
  domain: vision
  minLevel: 3
  texts: |
    Programme qui dessine d'après une phrase et que chacun peut télécharger sur son propre ordinateur.
    Générateur d'images publié en 2022 avec ses paramètres, ce qui permet de le faire fonctionner chez soi et de le modifier.
    Famille de modèles texte-image à poids ouverts, issue de CompVis, Runway et Stability AI, qui débruite dans l'espace latent d'un auto-encodeur. Dans les premières versions, le texte conditionne un U-Net par attention croisée.
    La première version ramène une image 512×512 à un latent 64×64×4, d'où un coût réduit mais une perte de détails fins. Elle associe un encodeur de texte CLIP figé à des données de LAION ; la troisième adopte un transformeur entraîné par flot rectifié.
  references: |
    Rombach et al. | High-Resolution Image Synthesis with Latent Diffusion Models | 2022
  related: [modèle de diffusion, génération d'images à partir de texte, DALL-E, Midjourney]
- headword: Midjourney
  english: Midjourney
  domain: vision
  minLevel: 3
  texts: |
    Service qui crée des illustrations d'après quelques mots, d'abord proposé sur la messagerie Discord.
    Service commercial de création d'images ouvert au public en 2022 par une entreprise indépendante de San Francisco, connu pour son rendu artistique.
    Générateur texte-image propriétaire, développé par la société du même nom fondée par David Holz. Accessible seulement en ligne, il propose variations, agrandissements et guidage par des images de référence.
    Ni ses poids ni son corpus ne sont publiés, et son esthétique par défaut change selon les versions, ce qui limite la reproductibilité des études. Une image réalisée avec lui, primée à la foire du Colorado en 2022, a nourri le débat sur la qualité d'auteur.
  related: [génération d'images à partir de texte, DALL-E, Stable Diffusion]
- headword: Sora
  english: Sora
  domain: vision
  minLevel: 3
  texts: |
    Programme d'OpenAI qui fabrique de courts films à partir d'une description.
    Modèle dévoilé par OpenAI en 2024, qui crée une séquence vidéo d'après un texte ou anime une image fixe.
    Modèle de génération de vidéos d'OpenAI, fondé sur un transformeur de diffusion. Il débruite des patchs spatio-temporels extraits d'une représentation latente compressée, conditionnellement à un prompt.
    Le découpage en patchs permet d'entraîner sur des durées, des définitions et des formats variés, avec des légendes réécrites automatiquement. Le rapport de 2024 ne détaille ni taille ni données et reconnaît des erreurs de physique, ce qui rend discutée sa présentation comme simulateur du monde.
  related: [génération de vidéos, modèle de diffusion, DALL-E, modèle du monde]
- headword: ControlNet
  english: ControlNet
  domain: vision
  minLevel: 6
  texts: |
    Complément qui oblige un programme dessinateur à suivre un croquis ou la pose d'un personnage.
    Module ajouté à un générateur d'images pour lui imposer une composition, donnée par des contours, un squelette ou une carte de profondeur.
    Méthode qui ajoute un conditionnement spatial à un modèle de diffusion figé, au moyen d'une copie entraînable de son encodeur. Les deux sont reliés par des convolutions initialisées à zéro.
    L'initialisation nulle laisse d'abord la sortie inchangée sans annuler le gradient des poids de liaison, ce qui protège le modèle préentraîné. Plusieurs conditions se combinent par addition des résidus ; chaque module alourdit l'inférence et reste lié à une architecture de base.
  formalism: |
    y = F(x) + Z₂(F′(x + Z₁(c)))
    F : bloc figé ; F′ : copie ; c : condition
    Z₁, Z₂ : convolutions initialisées à zéro
  references: |
    Zhang et al. | Adding Conditional Control to Text-to-Image Diffusion Models | 2023
  related: [Stable Diffusion, pix2pix, DreamBooth]
- headword: DreamBooth
  english: DreamBooth
  domain: vision
  minLevel: 6
  texts: |
    Méthode qui réentraîne un programme dessinateur avec quelques photos de ton chien, pour le dessiner partout.
    Méthode de Google qui modifie un générateur d'images à partir de trois à cinq photos d'un sujet, afin de le placer dans de nouvelles scènes.
    Technique de personnalisation qui ajuste les poids d'un modèle de diffusion pour lier un sujet à un identifiant rare, suivi du nom de sa classe. L'inversion textuelle, elle, laisse ces poids intacts.
    Une perte de préservation de l'a priori, calculée sur des images de la classe générées par le modèle initial, évite que tous ses membres prennent l'aspect du sujet. Le surapprentissage fige poses et décors ; une adaptation de rang faible réduit le stockage.
  references: |
    Ruiz et al. | DreamBooth: Fine Tuning Text-to-Image Diffusion Models for Subject-Driven Generation | 2023
  related: [inversion textuelle, ajustement fin, Stable Diffusion]
- headword: inversion textuelle
  english: textual inversion
  domain: vision
  minLevel: 6
  texts: |
    Invention d'un mot nouveau qui désigne ton objet pour un programme dessinateur, sans changer ce programme.
    Méthode qui apprend à un générateur d'images un mot inédit, représentant un objet ou un style, sans toucher au reste du modèle.
    Technique de personnalisation qui optimise le seul plongement d'un nouveau jeton, sur quelques images d'un concept. La perte de débruitage est inchangée et tout le modèle texte-image reste figé.
    Le résultat tient en quelques kilo-octets et n'entraîne aucun oubli, mais sa fidélité est bornée par ce que le générateur sait déjà représenter. Un vecteur qui s'éloigne des plongements de vrais mots reconstruit mieux le sujet et obéit moins au reste du prompt.
  formalism: |
    v* = argminᵥ E‖ε − ε̂(zₜ, t, c(v))‖²
    v : plongement du jeton ; c : encodeur de texte
  references: |
    Gal et al. | An Image is Worth One Word: Personalizing Text-to-Image Generation using Textual Inversion | 2022
  related: [DreamBooth, plongement, Stable Diffusion]
- headword: prompt négatif
  english: negative prompt
  domain: vision
  minLevel: 4
  texts: |
    Liste de ce qu'on ne veut pas voir dans le dessin demandé à une machine.
    Texte donné à un générateur d'images pour indiquer les éléments ou les défauts à éviter, comme le flou.
    Conditionnement qui remplace le texte vide dans le guidage sans classifieur d'un modèle de diffusion. Chaque étape de débruitage est poussée vers la description voulue et à l'opposé de la description à éviter.
    Il n'exige ni entraînement ni passe supplémentaire par rapport au guidage usuel. Cette répulsion n'est pas une négation logique : elle ne garantit pas l'absence du concept, déplace les attributs corrélés et disparaît lorsque le coefficient de guidage vaut un.
  formalism: |
    ε̂ = ε(x, c⁻) + w (ε(x, c⁺) − ε(x, c⁻))
    c⁺, c⁻ : prompts positif et négatif
    w : coefficient de guidage
  related: [prompt, guidage sans classifieur, Stable Diffusion]
- headword: PointNet
  english: PointNet
  domain: vision
  minLevel: 6
  category: architecture
  texts: |
    Programme qui reconnaît un objet en relief à partir de petits grains de sa surface, donnés en vrac.
    Réseau de Stanford, publié en 2017, qui analyse directement une liste de positions en trois dimensions, quel que soit leur ordre.
    Architecture pour nuages de points qui applique un même perceptron à chaque point, puis agrège les résultats par un maximum. Cette fonction symétrique la rend invariante aux permutations.
    Avec une largeur suffisante, elle approche toute fonction d'ensemble continue pour la distance de Hausdorff ; la sortie ne dépend que d'un sous-ensemble de points critiques. Elle n'est pas invariante aux rotations et ignore les voisinages, que PointNet++ introduit par regroupement hiérarchique.
  formalism: |
    f({x₁, …, xₙ}) = γ(maxᵢ h(xᵢ))
    h, γ : perceptrons ; max par composante
  references: |
    Qi et al. | PointNet: Deep Learning on Point Sets for 3D Classification and Segmentation | 2017
  related: [nuage de points 3D, max pooling, voxel]
- headword: MNIST
  english: MNIST
  domain: vision
  minLevel: 4
  category: dataset
  texts: |
    Collection de chiffres écrits à la main, de 0 à 9, pour apprendre aux machines à les lire.
    Collection de 70 000 petites images de chiffres manuscrits, qui sert souvent de premier exercice en apprentissage automatique.
    Jeu de données de chiffres manuscrits en niveaux de gris, de 28×28 pixels, comptant 60 000 exemples d'entraînement et 10 000 de test. Il dérive de deux bases de l'institut américain NIST.
    Les écritures d'employés du recensement et de lycéens y ont été mélangées, puis normalisées en taille et centrées. Un modèle linéaire dépasse 90 % d'exactitude et un petit réseau convolutif 99 % : il sert à vérifier une implémentation, guère à départager des méthodes.
  references: |
    LeCun et al. | Gradient-Based Learning Applied to Document Recognition | 1998
  related: [Fashion-MNIST, LeNet, CIFAR-10, reconnaissance de l'écriture manuscrite]
- headword: Fashion-MNIST
  english: Fashion-MNIST
  domain: vision
  minLevel: 5
  category: dataset
  texts: |
    Collection de petites photos grises de vêtements, de sacs et de chaussures, pour exercer les machines.
    Collection de 70 000 vignettes d'articles de mode réparties en dix catégories, publiée par Zalando en 2017.
    Jeu de données de dix classes d'articles vestimentaires, en images grises de 28×28 pixels. Ses 60 000 exemples d'entraînement et 10 000 de test en font un substitut direct, plus difficile, de MNIST.
    Les classes sont équilibrées et les confusions se concentrent entre chemise, tee-shirt, pull et manteau. Issues d'un catalogue, les images sont centrées sur un fond uniforme : les résultats renseignent peu sur des scènes naturelles.
  references: |
    Xiao et al. | Fashion-MNIST: a Novel Image Dataset for Benchmarking Machine Learning Algorithms | 2017
  related: [MNIST, CIFAR-10, classification d'images]
- headword: CIFAR-10
  english: CIFAR-10
  domain: vision
  minLevel: 5
  category: dataset
  texts: |
    Collection de minuscules photos en couleurs de dix sortes d'animaux et de véhicules.
    Collection de 60 000 vignettes en couleurs, classées en dix catégories comme avion, chat, grenouille ou camion.
    Jeu de données d'images en couleurs de 32×32 pixels, réparties en dix classes équilibrées, avec 50 000 exemples d'entraînement et 10 000 de test. Une variante compte cent classes.
    Extrait de la collection 80 Million Tiny Images, il contient des quasi-doublons entre entraînement et test. Sur un nouveau jeu de test collecté selon le même protocole, l'exactitude baisse de plusieurs points, mais le classement des modèles est largement conservé.
  references: |
    Krizhevsky | Learning Multiple Layers of Features from Tiny Images | 2009
  related: [MNIST, ImageNet, classification d'images]
- headword: COCO
  english: COCO
  domain: vision
  aliases: [MS COCO, Common Objects in Context]
  minLevel: 5
  category: dataset
  texts: |
    Collection de photos de la vie courante, avec les objets entourés et des phrases qui les décrivent.
    Collection d'images de scènes quotidiennes lancée par Microsoft en 2014, où les objets sont détourés et les photos accompagnées de légendes.
    Jeu de données de scènes complexes annotées en boîtes et en masques pour 80 catégories d'objets, avec points clés humains et cinq légendes par image. Il sert à la détection, à la segmentation et au légendage.
    Sa mesure principale agrège la précision moyenne sur dix seuils d'intersection sur union, de 0,50 à 0,95, et récompense donc la localisation fine. Le découpage de 2017 compte environ 118 000 images d'entraînement et 5 000 de validation ; les masques polygonaux restent approximatifs.
  references: |
    Lin et al. | Microsoft COCO: Common Objects in Context | 2014
  related: [Pascal VOC, détection d'objets, segmentation d'instances, légendage d'images]
- headword: Pascal VOC
  english: Pascal VOC
  domain: vision
  aliases: [Pascal Visual Object Classes]
  minLevel: 6
  category: dataset
  texts: |
    Ancien concours européen où des programmes devaient retrouver vingt sortes d'objets sur des photos.
    Concours de reconnaissance d'objets organisé de 2005 à 2012 par un réseau de recherche européen, et collection de photos annotées qui l'accompagne.
    Banc d'essai de classification, de détection et de segmentation portant sur vingt classes d'objets, surtout connu par ses éditions 2007 et 2012. Une détection y est correcte au-delà de 0,5 d'intersection sur union.
    L'édition 2007 interpole la précision en onze valeurs de rappel, tandis qu'à partir de 2010 tous les points sont utilisés : les scores ne sont pas directement comparables. Les objets marqués difficiles sont ignorés, et les détections redondantes comptent comme faux positifs.
  references: |
    Everingham et al. | The PASCAL Visual Object Classes (VOC) Challenge | 2010
  related: [COCO, détection d'objets, ImageNet]
- headword: Cityscapes
  english: Cityscapes
  domain: vision
  minLevel: 6
  category: dataset
  texts: |
    Collection de photos de rues où la route, les trottoirs et les piétons ont été coloriés.
    Collection de vues prises depuis une voiture dans cinquante villes, surtout allemandes, dont les pixels sont étiquetés par catégorie.
    Jeu de données de segmentation de scènes urbaines, formé de 5 000 images finement annotées et de 20 000 annotées grossièrement. L'évaluation porte sur 19 classes, par intersection sur union moyenne.
    Les images, de 2 048 × 1 024 pixels, sont réparties par ville entre entraînement, validation et test. Prises de jour et sans intempéries, elles ne mesurent pas la robustesse à la nuit ou à la pluie ; elles servent souvent de cible en adaptation depuis des données synthétiques.
  references: |
    Cordts et al. | The Cityscapes Dataset for Semantic Urban Scene Understanding | 2016
  related: [KITTI, segmentation sémantique, véhicule autonome]
- headword: KITTI
  english: KITTI
  domain: vision
  minLevel: 6
  category: dataset
  texts: |
    Enregistrements faits par une voiture équipée de caméras et d'un laser, autour d'une ville allemande.
    Collection de trajets filmés et mesurés au laser autour de Karlsruhe, publiée en 2012 pour tester la perception des voitures autonomes.
    Suite de bancs d'essai de conduite associant caméras stéréo, lidar et positionnement par satellite et centrale inertielle. Elle couvre stéréovision, flux optique, odométrie visuelle et détection d'objets en 3D.
    La profondeur de référence, projetée depuis un lidar à 64 nappes, est éparse et absente du haut de l'image. Une seule région, filmée de jour, limite la diversité ; les découpages doivent séparer les séquences pour éviter les fuites entre images voisines.
  references: |
    Geiger et al. | Are we ready for Autonomous Driving? The KITTI Vision Benchmark Suite | 2012
  related: [Cityscapes, stéréovision, lidar, véhicule autonome]
- headword: CelebA
  english: CelebA
  domain: vision
  minLevel: 6
  category: dataset
  texts: |
    Collection de portraits de vedettes, où l'on a noté qui sourit, qui porte des lunettes ou un chapeau.
    Collection d'environ 200 000 visages de personnes connues, décrits chacun par quarante traits comme la couleur des cheveux.
    Jeu de données de visages d'environ 10 000 célébrités, annotés de 40 attributs binaires et de cinq points de repère. Il sert à la prédiction d'attributs et à la génération d'images.
    Certains attributs sont subjectifs et beaucoup sont corrélés au genre, comme la blondeur, ce qui en fait un cas d'étude des corrélations trompeuses. Sa dérivée CelebA-HQ offre 30 000 images de 1 024 pixels de côté ; l'usage est réservé à la recherche non commerciale.
  references: |
    Liu et al. | Deep Learning Face Attributes in the Wild | 2015
  related: [Labeled Faces in the Wild, StyleGAN, point de repère facial]
- headword: LAION-5B
  english: LAION-5B
  domain: vision
  minLevel: 6
  category: dataset
  texts: |
    Liste géante de milliards de photos d'Internet, chacune avec son petit texte, pour entraîner des programmes dessinateurs.
    Répertoire ouvert de près de six milliards de liens vers des images légendées du Web, publié en 2022 par une association allemande.
    Jeu de données de 5,85 milliards de paires image-texte extraites de Common Crawl et filtrées par similarité CLIP. Il distribue des adresses et des métadonnées, non les images elles-mêmes.
    Le filtrage hérite des biais de CLIP et la disparition des liens nuit à la reproductibilité. Il référence des œuvres protégées et des données personnelles ; la découverte de liens pédocriminels a entraîné son retrait fin 2023, puis une version expurgée, Re-LAION-5B.
  references: |
    Schuhmann et al. | LAION-5B: An open large-scale dataset for training next generation image-text models | 2022
  related: [CLIP, Stable Diffusion, Common Crawl]
- headword: Labeled Faces in the Wild
  english: Labeled Faces in the Wild
  domain: vision
  acronym: LFW
  minLevel: 6
  category: dataset
  texts: |
    Collection de photos de presse servant à tester si une machine reconnaît la même personne sur deux portraits.
    Collection d'environ 13 000 visages tirés de l'actualité, publiée en 2007 pour évaluer la reconnaissance hors des conditions d'un studio.
    Banc d'essai de vérification faciale en conditions non contrôlées, réunissant 13 233 images de 5 749 personnes. Le protocole évalue 6 000 paires, réparties en dix blocs de validation croisée.
    Il est saturé au-delà de 99 % d'exactitude et compte trop peu de paires négatives pour mesurer de très faibles taux de fausse acceptation. Ses visages, plutôt frontaux, sont surtout ceux d'hommes adultes à peau claire : il ne valide pas un déploiement.
  references: |
    Huang et al. | Labeled Faces in the Wild: A Database for Studying Face Recognition in Unconstrained Environments | 2007
  related: [reconnaissance faciale, CelebA, FaceNet]
- headword: Kinetics
  english: Kinetics
  domain: vision
  minLevel: 6
  category: dataset
  texts: |
    Collection de courts films où des gens font des centaines d'activités, comme jongler ou nager.
    Collection d'extraits de vidéos YouTube d'environ dix secondes, réunie par DeepMind, où chacun porte le nom d'une activité humaine.
    Famille de jeux de données de reconnaissance d'actions comptant 400, 600 ou 700 classes, avec plusieurs centaines d'extraits par classe. Elle sert au préentraînement des modèles vidéo.
    Chaque extrait n'a qu'une étiquette même si plusieurs actions coexistent, d'où l'usage de l'exactitude top-5. Beaucoup de classes se devinent sur une seule image, et la suppression de vidéos en ligne fait varier le corpus d'une étude à l'autre.
  references: |
    Kay et al. | The Kinetics Human Action Video Dataset | 2017
  related: [reconnaissance d'actions, convolution 3D, ImageNet]
