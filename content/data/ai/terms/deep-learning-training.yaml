- headword: momentum
  english: momentum
  domain: deep-learning
  aliases: [méthode de la boule pesante, descente de gradient avec inertie]
  minLevel: 5
  category: optimizer
  texts: |
    Élan donné aux corrections d'une machine, comme une bille qui prend de la vitesse dans une pente.
    Méthode qui ajoute à chaque correction d'un modèle une partie de la correction précédente, pour avancer plus vite et moins zigzaguer.
    Variante de la descente de gradient qui suit une vitesse, somme amortie des gradients passés, chacun évalué au point courant. Elle accélère dans les directions constantes et atténue les oscillations dans les vallées étroites.
    Sur une quadratique de conditionnement κ, un réglage optimal ramène le nombre d'itérations de l'ordre de κ à √κ ; cette garantie ne s'étend pas à toutes les fonctions lisses fortement convexes. Sous un gradient constant, le pas effectif tend vers η/(1 − β).
  formalism: |
    vₜ₊₁ = β vₜ + ∇L(θₜ)
    θₜ₊₁ = θₜ − η vₜ₊₁
    β : inertie, souvent 0,9 ; η : pas
  references: |
    Polyak | Some Methods of Speeding Up the Convergence of Iteration Methods | 1964
  related: [gradient accéléré de Nesterov, descente de gradient stochastique, Adam, optimiseur]
- headword: gradient accéléré de Nesterov
  english: Nesterov accelerated gradient
  domain: deep-learning
  acronym: NAG
  aliases: [momentum de Nesterov]
  minLevel: 6
  category: optimizer
  texts: |
    Façon de descendre une pente avec de l'élan, en regardant un peu devant soi pour freiner à temps.
    Méthode d'optimisation avec élan qui mesure la pente à l'endroit où cet élan va la mener, et non là où elle se trouve.
    Méthode inertielle du premier ordre qui évalue le gradient en un point extrapolé. Pour une fonction convexe lisse, l'écart à l'optimum décroît en O(1/t²), contre O(1/t) pour la descente ordinaire.
    Cette vitesse atteint, à une constante près, la borne inférieure des méthodes du premier ordre ; en forte convexité, il faut O(√κ ln(1/ε)) itérations. L'objectif ne décroît pas de façon monotone, d'où les redémarrages, et des gradients bruités peuvent annuler l'accélération.
  formalism: |
    yₜ = θₜ + βₜ (θₜ − θₜ₋₁)
    θₜ₊₁ = yₜ − η ∇L(yₜ)
    βₜ : inertie ; η : pas
  references: |
    Nesterov | Introductory Lectures on Convex Optimization: A Basic Course | 2004
  related: [momentum, descente de gradient, optimisation convexe]
- headword: AdaGrad
  english: AdaGrad
  domain: deep-learning
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui retouche de moins en moins les réglages déjà beaucoup corrigés depuis le tout début.
    Méthode d'optimisation qui donne à chaque paramètre son propre pas, d'autant plus petit qu'il a cumulé de corrections depuis le départ.
    Optimiseur qui divise le pas de chaque coordonnée par la racine de la somme des carrés de tous ses gradients passés. Les caractéristiques rares conservent ainsi des pas plus grands.
    En optimisation convexe en ligne, son regret est en O(√T), avec une constante favorable lorsque les gradients sont parcimonieux. L'accumulateur ne décroît jamais, ce qui peut figer trop tôt un réseau profond. La version à matrice pleine, trop coûteuse, a inspiré Shampoo.
  formalism: |
    Gₜ = Gₜ₋₁ + gₜ²
    θₜ₊₁ = θₜ − η gₜ / (√Gₜ + ε)
    gₜ : gradient ; calculs terme à terme
  references: |
    Duchi et al. | Adaptive Subgradient Methods for Online Learning and Stochastic Optimization | 2011
  related: [RMSProp, Adadelta, Adam]
- headword: RMSProp
  english: RMSProp
  domain: deep-learning
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui raccourcit ses pas quand les dernières pentes étaient raides, et oublie peu à peu les anciennes.
    Méthode d'optimisation, présentée dans un cours de Geoffrey Hinton, qui règle le pas de chaque paramètre d'après la force de ses dernières pentes.
    Optimiseur qui divise le gradient par la racine d'une moyenne mobile exponentielle de ses carrés, sans correction de biais. En oubliant le passé lointain, il évite l'extinction du pas propre à AdaGrad.
    La mise à jour est presque invariante à l'échelle de chaque coordonnée du gradient et se réduit à son signe pour ρ = 0. L'accumulateur initialisé à zéro gonfle les premiers pas. Adapté aux objectifs non stationnaires, il peut ne pas converger sur certains problèmes convexes.
  formalism: |
    vₜ = ρ vₜ₋₁ + (1 − ρ) gₜ²
    θₜ₊₁ = θₜ − η gₜ / (√vₜ + ε)
    gₜ : gradient ; ρ : facteur d'oubli
  related: [AdaGrad, Adam, Adadelta]
- headword: Adadelta
  english: Adadelta
  domain: deep-learning
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui choisit la longueur de ses pas d'après ceux qu'elle vient de faire, sans qu'on la lui donne.
    Méthode d'optimisation proposée en 2012 pour se passer d'une vitesse d'apprentissage fixée à la main, en s'appuyant sur la taille des dernières corrections.
    Optimiseur qui multiplie le gradient par le rapport entre deux moyennes quadratiques mobiles, celle des mises à jour et celle des gradients. Sa forme d'origine n'a pas de taux d'apprentissage global.
    Le rapport rend la mise à jour homogène au paramètre, à la manière de l'inverse d'une hessienne diagonale. Les accumulateurs partant de zéro, la constante ε fixe l'amplitude des premiers pas : elle reste donc un véritable hyperparamètre, et pas seulement une protection numérique.
  formalism: |
    vₜ = ρ vₜ₋₁ + (1 − ρ) gₜ²
    Δθₜ = −gₜ √(uₜ₋₁ + ε) / √(vₜ + ε)
    uₜ = ρ uₜ₋₁ + (1 − ρ) Δθₜ²
    gₜ : gradient ; ρ : facteur d'oubli
  references: |
    Zeiler | ADADELTA: An Adaptive Learning Rate Method | 2012
  related: [RMSProp, AdaGrad, Adam]
- headword: AdamW
  english: AdamW
  domain: deep-learning
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui corrige chaque réglage à son rythme puis, dans un geste séparé, les rapetisse tous un peu.
    Méthode d'optimisation à pas adaptés, qui traite à part la correction de l'erreur et le léger rétrécissement imposé aux poids.
    Variante d'Adam qui applique la décroissance des poids directement aux paramètres, au lieu d'ajouter une pénalité L2 au gradient. Ce rétrécissement échappe ainsi à la normalisation adaptative.
    Avec une pénalité couplée, les poids aux forts gradients sont moins régularisés ; le découplage rétablit un taux uniforme. Dans les implémentations usuelles, le produit ηλ fixe l'oubli des anciennes mises à jour, sur environ 1/(ηλ) pas : les deux réglages restent donc liés.
  formalism: |
    θ ← θ − η (m / (√v + ε) + λθ)
    m, v : moments d'Adam corrigés du biais
    λ : coefficient de décroissance
  references: |
    Loshchilov et Hutter | Decoupled Weight Decay Regularization | 2019
  related: [Adam, décroissance des poids, LAMB]
- headword: Adafactor
  english: Adafactor
  domain: deep-learning
  minLevel: 7
  category: optimizer
  texts: |
    Méthode d'entraînement économe, qui retient seulement les totaux des lignes et des colonnes de ses grands tableaux.
    Méthode d'optimisation qui économise la mémoire en gardant une statistique par ligne et par colonne de poids, plutôt qu'une par poids.
    Optimiseur adaptatif qui approche les seconds moments d'une matrice de gradients par un produit de rang un. Pour une matrice n × m, l'état stocké passe de nm à n + m valeurs.
    Cette factorisation minimise la divergence de Kullback-Leibler généralisée parmi les approximations positives de rang un. La méthode supprime par défaut le premier moment, écrête les mises à jour et proportionne le pas à l'échelle des paramètres. Elle a servi à entraîner T5.
  formalism: |
    Vᵢⱼ ≈ Rᵢ Cⱼ / ∑ₖ Rₖ
    V : moyenne mobile des gradients au carré
    R, C : ses sommes par ligne et par colonne
  references: |
    Shazeer et Stern | Adafactor: Adaptive Learning Rates with Sublinear Memory Cost | 2018
  related: [Adam, RMSProp, optimiseur Shampoo]
- headword: LAMB
  english: LAMB
  domain: deep-learning
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui dose les corrections étage par étage, pour apprendre sur d'énormes paquets d'exemples à la fois.
    Méthode d'optimisation conçue pour de très grands lots d'exemples, qui proportionne la correction de chaque couche à la taille de ses poids.
    Optimiseur qui remet à l'échelle la direction d'Adam, couche par couche, selon le rapport entre la norme des poids et celle de la mise à jour. Il stabilise l'entraînement à très grands lots.
    Il transpose à Adam le rapport de confiance de LARS, ce qui égalise la variation relative des couches. Ses auteurs ont préentraîné BERT avec des lots de plusieurs dizaines de milliers de séquences. Des optimiseurs classiques, réglés avec autant de soin, ont ensuite obtenu des résultats comparables.
  formalism: |
    u = m / (√v + ε) + λθ
    θ ← θ − η (‖θ‖ / ‖u‖) u
    θ : poids d'une couche ; m, v : moments d'Adam
  references: |
    You et al. | Large Batch Optimization for Deep Learning: Training BERT in 76 minutes | 2020
  related: [AdamW, Adam, taille de lot]
- headword: optimiseur Shampoo
  english: Shampoo optimizer
  domain: deep-learning
  aliases: [Shampoo]
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui corrige un tableau de réglages en observant quelles lignes, et quelles colonnes, bougent ensemble.
    Méthode d'entraînement publiée en 2018, qui rééquilibre chaque correction d'après les liens observés entre les lignes, puis entre les colonnes, des tableaux de poids.
    Algorithme qui préconditionne le gradient d'un tenseur par une matrice pleine pour chacune de ses dimensions. Il exploite des corrélations entre coordonnées qu'ignorent les méthodes diagonales comme Adam.
    Il approche AdaGrad à matrice pleine par un produit de Kronecker, avec une mémoire en O(m² + n²) au lieu de O(m²n²). Les racines inverses, de coût cubique, ne sont recalculées que périodiquement. Sans accumulation, sa mise à jour se réduit au gradient orthogonalisé.
  formalism: |
    L ← L + GGᵀ ; R ← R + GᵀG
    W ← W − η L^(−1/4) G R^(−1/4)
    G : gradient de la matrice de poids W
  references: |
    Gupta et al. | Shampoo: Preconditioned Stochastic Tensor Optimization | 2018
  related: [optimiseur Muon, AdaGrad, Adafactor, gradient naturel]
- headword: optimiseur Muon
  english: Muon optimizer
  domain: deep-learning
  aliases: [Muon]
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui donne la même force à toutes les directions d'une correction, pour qu'aucune n'écrase les autres.
    Méthode d'entraînement proposée en 2024, qui redresse chaque tableau de corrections afin que ses directions faibles comptent autant que ses directions dominantes.
    Algorithme qui orthogonalise approximativement le momentum de chaque matrice de poids par des itérations de Newton-Schulz. Il s'applique aux couches cachées ; plongements, biais et couche de sortie sont confiés à AdamW.
    Remplacer les valeurs singulières par 1 donne la direction de plus forte pente pour la norme spectrale. Quelques itérations en basse précision suffisent, avec un seul tampon d'état. Le calcul porte sur la matrice entière, ce qui complique son partitionnement entre machines.
  formalism: |
    M ← βM + G, avec M = UΣVᵀ
    W ← W − η UVᵀ
    G : gradient ; UVᵀ : approché par Newton-Schulz
  related: [optimiseur Shampoo, momentum, AdamW, norme spectrale]
- headword: sharpness-aware minimization
  english: sharpness-aware minimization
  domain: deep-learning
  acronym: SAM
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui cherche des réglages restant bons même quand on les bouscule un peu.
    Méthode d'entraînement qui réduit la pire erreur obtenue autour des réglages actuels, afin d'aboutir dans un creux large plutôt qu'étroit.
    Optimisation qui minimise la perte maximale dans une boule centrée sur les paramètres. Chaque pas perturbe les poids dans le sens du gradient, puis applique aux poids d'origine le gradient calculé au point perturbé.
    Le maximum intérieur n'est approché qu'au premier ordre, et les deux passes doublent le coût. Le gain dépend de la taille des sous-lots servant à calculer la perturbation. Une boule euclidienne étant sensible à l'échelle des poids, des variantes adaptent sa forme.
  formalism: |
    δ = ρ ∇L(θ) / ‖∇L(θ)‖₂
    θ ← θ − η ∇L(θ + δ)
    ρ : rayon du voisinage
  references: |
    Foret et al. | Sharpness-Aware Minimization for Efficiently Improving Generalization | 2021
  related: [minimum plat, moyennage stochastique des poids, paysage de perte]
- headword: décroissance des poids
  english: weight decay
  domain: deep-learning
  aliases: [dégradation des pondérations]
  minLevel: 5
  texts: |
    Léger rétrécissement de tous les réglages d'une machine à chaque étape, pour qu'aucun ne devienne énorme.
    Technique qui rapproche un peu de zéro les paramètres d'un réseau à chaque correction, afin de limiter l'apprentissage par cœur.
    Régularisation qui multiplie les paramètres par un facteur légèrement inférieur à 1 à chaque mise à jour. Pour la descente de gradient simple, elle équivaut à une pénalité L2 ajoutée à la perte.
    L'équivalence avec la pénalité, donc avec un a priori gaussien, disparaît pour les optimiseurs adaptatifs. Devant une normalisation, l'échelle des poids ne change pas la fonction : l'effet principal est alors de maintenir un taux d'apprentissage effectif élevé. Biais et gains en sont souvent exclus.
  formalism: |
    θ ← (1 − ηλ) θ − η ∇L(θ)
    η : pas ; λ : coefficient de décroissance
  references: |
    Loshchilov et Hutter | Decoupled Weight Decay Regularization | 2019
  related: [régularisation, régression ridge, AdamW]
- headword: écrêtage du gradient
  english: gradient clipping
  domain: deep-learning
  minLevel: 5
  texts: |
    Limite posée à la taille des corrections d'une machine, comme un limiteur de vitesse.
    Précaution qui réduit le signal de correction d'un réseau dès qu'il dépasse un seuil, pour qu'un seul pas ne ruine pas l'entraînement.
    Opération qui ramène la norme du gradient à un seuil lorsqu'elle le dépasse, sans changer sa direction. Elle protège contre l'explosion du gradient ; une variante borne chaque composante séparément.
    Appliqué à un gradient stochastique, il introduit un biais, mais aide sous un bruit à queue lourde ou quand la courbure croît avec la pente. Effectué exemple par exemple, il borne la sensibilité requise par DP-SGD, ce que ne fait pas utilement l'écrêtage du gradient moyen.
  formalism: |
    g ← g × min(1, c / ‖g‖₂)
    g : gradient ; c : seuil
  references: |
    Pascanu et al. | On the Difficulty of Training Recurrent Neural Networks | 2013
  related: [explosion du gradient, gradient, DP-SGD]
- headword: accumulation de gradients
  english: gradient accumulation
  domain: deep-learning
  minLevel: 6
  texts: |
    Ruse qui additionne les corrections de plusieurs petits paquets d'exemples avant de les appliquer d'un coup.
    Technique qui imite un grand lot d'exemples sur une machine à faible mémoire, en traitant plusieurs petits lots avant de corriger le modèle.
    Sommation des gradients de plusieurs micro-lots successifs avant une unique mise à jour. La taille de lot effective augmente sans que croisse la mémoire occupée par les activations.
    L'équivalence avec un grand lot suppose une perte additive : elle échoue avec la normalisation par lots ou les négatifs contrastifs pris dans le lot. Si les micro-lots comptent des nombres de jetons différents, il faut diviser par le total plutôt que moyenner leurs moyennes.
  formalism: |
    g = (g₁ + … + gₖ) / k
    lot effectif = k × taille du micro-lot
  related: [taille de lot, mini-lot, parallélisme de données]
- headword: vérification du gradient
  english: gradient checking
  domain: deep-learning
  minLevel: 6
  texts: |
    Test qui bouge à peine un réglage pour voir si l'erreur change comme la machine l'avait calculé.
    Contrôle qui compare les pentes calculées par un programme à celles mesurées en modifiant très légèrement chaque paramètre, pour dépister un bogue.
    Test d'une implémentation de la rétropropagation, qui confronte ses dérivées à des différences finies centrées. Il demande deux évaluations de la perte par paramètre et se réserve aux petits cas.
    Le pas arbitre entre une erreur de troncature en O(h²) et une erreur d'arrondi en 1/h, d'où l'emploi de la double précision et d'un écart relatif. Il faut figer l'aléa et éviter les points anguleux. Tester des directions aléatoires réduit le coût.
  formalism: |
    ∂L/∂θᵢ ≈ (L(θ + heᵢ) − L(θ − heᵢ)) / (2h)
    eᵢ : vecteur de base ; h : petit pas
  related: [différences finies, rétropropagation, différentiation automatique]
- headword: arrêt du gradient
  english: stop-gradient
  domain: deep-learning
  minLevel: 6
  texts: |
    Barrière à sens unique, qui laisse passer un résultat mais empêche les corrections de remonter.
    Opération qui utilise une valeur dans un calcul tout en interdisant au signal d'erreur de revenir vers ce qui l'a produite.
    Opérateur égal à l'identité pendant la propagation avant, mais dont la dérivée est déclarée nulle. Son argument est traité comme une constante, par exemple pour fixer une cible calculée par le modèle.
    Le champ de mises à jour obtenu n'est en général le gradient d'aucune fonction, ce qui retire les garanties habituelles de descente. Il définit les semi-gradients de l'apprentissage par différence temporelle et, associé à un prédicteur, évite l'effondrement dans SimSiam et BYOL.
  formalism: |
    passe avant : sg(x) = x
    passe arrière : ∂sg(x)/∂x = 0
  related: [gel de couches, estimateur straight-through, différentiation automatique]
- headword: programme de taux d'apprentissage
  english: learning rate schedule
  domain: deep-learning
  aliases: [ordonnanceur de taux d'apprentissage]
  minLevel: 5
  texts: |
    Calendrier qui prévoit, du début à la fin, quand une machine fera de grosses ou de petites corrections.
    Nom général des règles qui font évoluer la taille des corrections d'un modèle au fil de son entraînement.
    Fonction qui fixe le pas de l'optimiseur à chaque itération, quelle qu'en soit la forme : paliers, décroissance linéaire, exponentielle ou en cosinus. De grands pas font progresser vite ; de petits pas réduisent le bruit final.
    À pas constant, le gradient stochastique fluctue en général autour de l'optimum ; les conditions de Robbins-Monro assurent la convergence sous des hypothèses de régularité. Les formes liées à un horizon fixé compliquent la prolongation d'un entraînement, contrairement à un plateau suivi d'une brève décroissance.
  formalism: |
    θₜ₊₁ = θₜ − ηₜ gₜ
    Robbins-Monro : ∑ ηₜ = ∞ et ∑ ηₜ² < ∞
  related: [décroissance en cosinus, échauffement du taux d'apprentissage, taux d'apprentissage cyclique, taux d'apprentissage]
- headword: échauffement du taux d'apprentissage
  english: learning rate warmup
  domain: deep-learning
  aliases: [warmup]
  minLevel: 6
  texts: |
    Départ en douceur d'une machine qui apprend, avec des corrections minuscules qui grandissent peu à peu.
    Courte phase au début de l'entraînement, pendant laquelle la taille des corrections augmente progressivement pour ne pas déstabiliser le modèle.
    Montée graduelle, souvent linéaire, du pas d'optimisation depuis une valeur presque nulle jusqu'à sa valeur maximale. Elle évite la divergence lors des premières itérations, notamment avec de grands lots ou des transformeurs.
    Deux explications coexistent : les seconds moments d'Adam sont d'abord mal estimés, et le réseau doit gagner une région de moindre courbure avant de tolérer un grand pas. Les transformeurs à postnormalisation en dépendent davantage que ceux à prénormalisation.
  formalism: |
    ηₜ = η × min(1, t / T)
    η : taux visé ; T : durée de la montée
  references: |
    Goyal et al. | Accurate, Large Minibatch SGD: Training ImageNet in 1 Hour | 2017
  related: [programme de taux d'apprentissage, taux d'apprentissage, décroissance en cosinus]
- headword: décroissance en cosinus
  english: cosine annealing
  domain: deep-learning
  aliases: [recuit en cosinus]
  minLevel: 6
  texts: |
    Façon de réduire les corrections d'une machine en suivant un toboggan : doucement, puis vite, puis doucement.
    Règle qui fait baisser la vitesse d'apprentissage le long d'une demi-vague, lentement au début et à la fin, plus vite au milieu.
    Programme qui abaisse le taux d'apprentissage de son maximum à son minimum selon une demi-période de sinusoïde. Il ne demande que ces deux bornes et la durée totale, sans paliers à placer.
    Introduite avec des redémarrages périodiques, elle s'emploie souvent en un seul cycle après un échauffement. L'horizon doit correspondre au budget réel : un point de contrôle intermédiaire sous-estime ce qu'aurait donné un entraînement plus court, ce qui peut fausser l'ajustement des lois d'échelle.
  formalism: |
    ηₜ = a + (b − a)(1 + cos(πt / T)) / 2
    a, b : taux minimal et maximal ; T : durée
  references: |
    Loshchilov et Hutter | SGDR: Stochastic Gradient Descent with Warm Restarts | 2017
  related: [programme de taux d'apprentissage, taux d'apprentissage cyclique, échauffement du taux d'apprentissage]
- headword: taux d'apprentissage cyclique
  english: cyclical learning rate
  domain: deep-learning
  acronym: CLR
  minLevel: 6
  texts: |
    Façon d'entraîner une machine en alternant sans cesse grands pas et petits pas, comme des vagues.
    Règle qui fait monter puis redescendre la taille des corrections d'un modèle, plusieurs fois de suite, entre deux limites.
    Programme où le pas d'optimisation oscille périodiquement entre deux bornes, souvent en triangle. On choisit ces bornes par un court essai pendant lequel le pas augmente jusqu'à la divergence.
    Les phases hautes dégradent momentanément la perte, mais aideraient à traverser les plateaux ; les creux fournissent des modèles que l'on peut réunir en ensemble ou moyenner. La politique à un cycle n'en garde qu'une montée et une descente, avec un momentum variant en sens inverse.
  references: |
    Smith | Cyclical Learning Rates for Training Neural Networks | 2017
  related: [programme de taux d'apprentissage, décroissance en cosinus, taux d'apprentissage]
- headword: moyennage stochastique des poids
  english: stochastic weight averaging
  domain: deep-learning
  acronym: SWA
  minLevel: 7
  texts: |
    Mélange à parts égales de plusieurs sauvegardes d'une machine, prises vers la fin de son entraînement.
    Technique qui relève les réglages d'un réseau à plusieurs moments de la fin de l'entraînement et les combine à parts égales en un seul modèle.
    Moyenne uniforme des paramètres visités par le gradient stochastique sous un taux d'apprentissage constant ou cyclique. Le point obtenu, plus central dans le bassin, généralise souvent mieux, sans surcoût à l'inférence.
    Apparenté au moyennage de Polyak-Ruppert, il approche au premier ordre l'ensemble des modèles moyennés, à condition qu'ils restent proches. Les statistiques de normalisation par lots doivent être recalculées. SWAG y ajoute une covariance pour former une loi a posteriori gaussienne approchée.
  formalism: |
    θ = (θ₁ + … + θₙ) / n
    θᵢ : paramètres relevés sur une trajectoire
  references: |
    Izmailov et al. | Averaging Weights Leads to Wider Optima and Better Generalization | 2018
  related: [moyenne mobile exponentielle des poids, fusion de modèles, minimum plat]
- headword: moyenne mobile exponentielle des poids
  english: exponential moving average of weights
  domain: deep-learning
  acronym: EMA
  minLevel: 6
  texts: |
    Copie calme d'une machine, qui suit ses réglages avec un peu de retard, sans leurs secousses.
    Version lissée d'un réseau, que l'on rapproche un peu de lui après chaque correction et où les états anciens comptent de moins en moins.
    Copie des paramètres mise à jour à chaque pas par interpolation avec leur valeur courante, le passé s'effaçant géométriquement. Moins bruitée, elle sert à l'évaluation ou de modèle enseignant.
    Sa mémoire couvre environ 1/(1 − β) pas ; trop longue, elle retient l'initialisation, sauf correction de biais. Elle exige une seconde copie des poids. Elle influe fortement sur la qualité des modèles de diffusion et stabilise les cibles de BYOL, de DINO ou de DDPG.
  formalism: |
    m ← β m + (1 − β) θ
    m : poids moyennés ; β proche de 1
  related: [moyennage stochastique des poids, lissage exponentiel, réseau cible]
- headword: initialisation des poids
  english: weight initialization
  domain: deep-learning
  minLevel: 5
  texts: |
    Choix des réglages de départ d'une machine, avant qu'elle ait appris quoi que ce soit.
    Étape qui donne une première valeur aux paramètres d'un réseau, souvent de petits nombres tirés au hasard, avant tout entraînement.
    Choix du point de départ de l'optimisation d'un réseau, quelle qu'en soit la règle. Il doit différencier les neurones et garder aux activations comme aux gradients une échelle stable d'une couche à l'autre.
    La théorie de champ moyen situe les réseaux profonds entraînables à la frontière entre ordre et chaos. L'isométrie dynamique exige de plus des valeurs singulières de la jacobienne proches de 1, ce que favorisent les matrices orthogonales. L'échelle initiale influe aussi sur le régime d'apprentissage, paresseux ou riche.
  related: [initialisation de Xavier, initialisation de He, brisure de symétrie]
- headword: initialisation de Xavier
  english: Xavier initialization
  domain: deep-learning
  aliases: [initialisation de Glorot]
  minLevel: 6
  texts: |
    Tirage des réglages de départ d'un réseau, dosé d'après le nombre de fils qui entrent et qui sortent.
    Règle de 2010 qui tire au hasard les premiers poids d'une couche, d'autant plus petits qu'elle a d'entrées et de sorties.
    Tirage de poids centrés dont la variance est l'inverse de la moyenne des nombres d'entrées et de sorties de la couche. Il convient aux activations symétriques comme la tangente hyperbolique.
    Conserver la variance des activations demande 1/n, celle des gradients 1/m : la règle prend leur moyenne harmonique. Le calcul suppose des variables indépendantes et une activation de pente 1 en zéro. Avec une ReLU, le second moment est divisé par deux à chaque couche de largeur constante.
  formalism: |
    Var(w) = 2 / (n + m)
    ou w ∼ U(−a, a), a = √(6 / (n + m))
    n, m : nombres d'entrées et de sorties
  references: |
    Glorot et Bengio | Understanding the Difficulty of Training Deep Feedforward Neural Networks | 2010
  related: [initialisation de He, initialisation des poids, tangente hyperbolique]
- headword: initialisation de He
  english: He initialization
  domain: deep-learning
  aliases: [initialisation de Kaiming]
  minLevel: 6
  texts: |
    Tirage de réglages de départ un peu renforcés, parce que la moitié des neurones resteront muets à chaque exemple.
    Règle de 2015 qui choisit l'ampleur des premiers poids d'un réseau de façon à compenser la mise à zéro des signaux négatifs.
    Tirage de poids centrés de variance 2/n, où n est le nombre d'entrées du neurone. Le facteur 2 compense la ReLU, qui divise par deux le second moment d'un signal symétrique.
    Pour une convolution, n vaut le nombre de canaux d'entrée multiplié par la surface du noyau ; compter les sorties préserve plutôt les gradients. Dans un réseau résiduel sans normalisation, la variance double à peu près à chaque bloc, ce qui impose de réduire les branches.
  formalism: |
    w ∼ N(0, σ²), σ² = 2 / n
    n : nombre d'entrées du neurone
  references: |
    He et al. | Delving Deep into Rectifiers: Surpassing Human-Level Performance on ImageNet Classification | 2015
  related: [initialisation de Xavier, initialisation des poids, ReLU]
- headword: brisure de symétrie
  english: symmetry breaking
  domain: deep-learning
  minLevel: 6
  texts: |
    Fait de rendre des neurones jumeaux un peu différents, pour qu'ils n'apprennent pas tous la même chose.
    Introduction de petites différences entre les neurones d'une couche, sans lesquelles ils recevraient les mêmes corrections et resteraient identiques.
    Suppression de l'interchangeabilité des unités d'une couche, en général par un tirage aléatoire des poids. Deux unités ayant les mêmes poids entrants et sortants ont le même gradient et ne se spécialisent jamais.
    Les configurations invariantes par permutation forment des sous-espaces stables pour la descente de gradient ; le bruit des mini-lots, commun aux unités, n'en fait pas sortir, contrairement au dropout. Des biais nuls ou une dernière couche nulle restent possibles si les autres poids sont aléatoires.
  related: [initialisation des poids, couche cachée, point selle]
- headword: normalisation par groupes
  english: group normalization
  domain: deep-learning
  aliases: [GroupNorm]
  minLevel: 6
  texts: |
    Remise à la même échelle des signaux d'une image, après les avoir répartis en petites équipes.
    Opération qui partage les canaux d'une couche en plusieurs paquets et remet chacun à l'échelle, séparément pour chaque exemple.
    Opération qui centre et réduit les activations d'un exemple sur des sous-ensembles de canaux et sur toutes les positions. Ne dépendant pas du mini-lot, elle convient quand celui-ci est très petit.
    Avec un seul groupe, ses statistiques sont celles de la normalisation de couche ; avec un canal par groupe, celles de la normalisation d'instance. Elle n'a ni moyenne courante ni bruit régularisateur. On la trouve en détection et dans les U-Net de diffusion, souvent avec 32 groupes.
  formalism: |
    y = γ (x − μ) / √(σ² + ε) + β
    μ, σ² : sur (C/G) × H × W valeurs
    C : canaux ; G : groupes ; H × W : positions
  references: |
    Wu et He | Group Normalization | 2018
  related: [normalisation d'instance, normalisation de couche, normalisation par lots]
- headword: normalisation d'instance
  english: instance normalization
  domain: deep-learning
  aliases: [InstanceNorm]
  minLevel: 6
  texts: |
    Réglage qui efface les écarts de lumière et de contraste dans chaque calque d'une image, pris à part.
    Opération qui remet à l'échelle chaque canal de chaque image séparément, ce qui gomme son contraste propre et aide à changer son style.
    Opération qui centre et réduit chaque carte de caractéristiques sur ses seules positions spatiales, pour un exemple et un canal donnés. Elle a été introduite pour le transfert de style.
    Moyennes et variances par canal portent une grande part du style : les retirer aide la stylisation, mais peut nuire à la classification. La variante adaptative AdaIN les remplace par celles d'une autre image. L'opération dégénère sur une carte réduite à une position.
  formalism: |
    y = γ (x − μ) / √(σ² + ε) + β
    μ, σ² : sur les H × W positions d'un canal
  references: |
    Ulyanov et al. | Instance Normalization: The Missing Ingredient for Fast Stylization | 2016
  related: [normalisation par groupes, normalisation par lots, normalisation de couche, transfert de style]
- headword: normalisation spectrale
  english: spectral normalization
  domain: deep-learning
  minLevel: 7
  texts: |
    Bride posée sur un étage d'un réseau pour l'empêcher d'agrandir les petites différences.
    Technique qui divise les poids d'une couche par son plus fort pouvoir d'amplification, pour que le réseau ne réagisse jamais trop brutalement.
    Division de chaque matrice de poids par sa plus grande valeur singulière, ce qui rend l'application linéaire 1-lipschitzienne. Elle a été proposée pour stabiliser le discriminateur d'un réseau antagoniste.
    Une itération de la méthode de la puissance par pas suffit en pratique, en réutilisant le vecteur précédent. Le produit des normes ne donne qu'une borne lâche de la constante de Lipschitz globale. Pour une convolution, la norme du noyau aplati diffère de celle de l'opérateur.
  formalism: |
    W′ = W / σ₁(W)
    σ₁ : plus grande valeur singulière
  references: |
    Miyato et al. | Spectral Normalization for Generative Adversarial Networks | 2018
  related: [pénalité de gradient, normalisation des poids, norme spectrale, fonction lipschitzienne]
- headword: normalisation des poids
  english: weight normalization
  domain: deep-learning
  aliases: [WeightNorm]
  minLevel: 7
  texts: |
    Façon de voir les réglages d'un neurone comme une flèche, dont on apprend séparément la longueur et le sens.
    Technique qui sépare les coefficients d'un neurone en une direction et une intensité, réglées chacune à part pour faciliter l'entraînement.
    Reparamétrisation qui écrit le vecteur de poids d'un neurone comme un gain scalaire multiplié par une direction unitaire. Elle améliore le conditionnement sans calculer de statistique sur les activations.
    Le gradient par rapport à v lui est orthogonal : sous descente simple, sa norme croît et le pas effectif se réduit de lui-même. Rien ne fixe l'échelle des activations, d'où une initialisation dépendant des données. La reparamétrisation se replie dans les poids à l'inférence.
  formalism: |
    w = g v / ‖v‖₂
    g : gain appris ; v : vecteur appris
  references: |
    Salimans et Kingma | Weight Normalization: A Simple Reparameterization to Accelerate Training of Deep Neural Networks | 2016
  related: [normalisation spectrale, normalisation par lots, poids]
- headword: RMSNorm
  english: RMSNorm
  domain: deep-learning
  minLevel: 6
  texts: |
    Réglage rapide qui ramène une liste de nombres à un volume standard, sans la recentrer.
    Opération qui remet à l'échelle les valeurs d'une couche d'après leur taille globale, en se dispensant de soustraire leur moyenne.
    Normalisation qui divise un vecteur d'activations par sa moyenne quadratique, puis le multiplie par un gain appris. Elle simplifie la normalisation de couche en supprimant le centrage.
    Elle conserve l'invariance aux changements d'échelle positifs, mais perd celle aux décalages ; avant le gain, elle projette sur la sphère de rayon √d. La somme des carrés se calcule souvent en simple précision. Appliquée aux requêtes et aux clés, elle contient la croissance des scores d'attention.
  formalism: |
    y = γ ⊙ x / √((1/d) ∑ᵢ xᵢ² + ε)
    γ : gain appris ; d : dimension de x
  references: |
    Zhang et Sennrich | Root Mean Square Layer Normalization | 2019
  related: [normalisation de couche, prénormalisation, transformeur]
- headword: prénormalisation
  english: pre-normalization
  domain: deep-learning
  aliases: [Pre-LN, pre-norm]
  minLevel: 7
  texts: |
    Choix de remettre les nombres à la bonne taille avant chaque étape de calcul, plutôt qu'après.
    Agencement d'un transformeur où la remise à l'échelle des signaux se place à l'entrée de chaque bloc, ce qui rend l'entraînement plus stable.
    Placement de la normalisation au début de la branche d'un bloc résiduel, et non après l'addition. Le chemin identité reste intact ; une dernière normalisation précède la sortie du modèle.
    Les gradients sont mieux répartis à l'initialisation, ce qui réduit le besoin d'échauffement. En revanche, la norme du flux résiduel croît avec la profondeur et la contribution relative des derniers blocs diminue. Certaines variantes normalisent aussi la sortie de chaque branche.
  formalism: |
    avant : y = x + F(Norm(x))
    après : y = Norm(x + F(x))
  references: |
    Xiong et al. | On Layer Normalization in the Transformer Architecture | 2020
  related: [normalisation de couche, RMSNorm, connexion résiduelle]
- headword: lissage des étiquettes
  english: label smoothing
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon d'apprendre la modestie à une machine, en lui disant « presque sûrement un chat » plutôt que « un chat ».
    Technique qui fixe la bonne réponse un peu en dessous de 100 % et partage le reste entre les autres, pour éviter un modèle trop sûr de lui.
    Régularisation qui remplace la cible one-hot par son mélange avec la loi uniforme sur les classes. L'écart optimal entre les logits devient fini, ce qui limite l'excès de confiance.
    Il revient à ajouter une entropie croisée avec la loi uniforme ; le minimiseur n'est donc plus la vraie probabilité conditionnelle. Il resserre les représentations de chaque classe et efface des ressemblances entre classes, ce qui peut faire du modèle un moins bon enseignant pour la distillation.
  formalism: |
    y′ₖ = (1 − ε) yₖ + ε / K
    K : nombre de classes ; ε : souvent 0,1
  references: |
    Szegedy et al. | Rethinking the Inception Architecture for Computer Vision | 2016
    Müller et al. | When Does Label Smoothing Help? | 2019
  related: [entropie croisée, calibration, mixup, régularisation]
- headword: profondeur stochastique
  english: stochastic depth
  domain: deep-learning
  minLevel: 7
  texts: |
    Entraînement où l'on saute au hasard des étages entiers d'un réseau de neurones.
    Technique qui court-circuite au hasard des blocs complets d'un réseau pendant l'entraînement, puis les utilise tous une fois celui-ci terminé.
    Régularisation qui supprime aléatoirement la branche de certains blocs résiduels, en ne laissant que leur raccourci identité. Elle agit comme un dropout portant sur des blocs plutôt que sur des unités.
    La probabilité de survie décroît en général linéairement avec le rang du bloc, et une remise à l'échelle conserve l'espérance de la branche. On entraîne ainsi un ensemble implicite de réseaux de profondeurs variées. Un masque appliqué par exemple après le calcul n'économise aucun temps.
  formalism: |
    entraînement : y = x + b F(x), b ∼ Bernoulli(p)
    inférence : y = x + p F(x)
  references: |
    Huang et al. | Deep Networks with Stochastic Depth | 2016
  related: [dropout, connexion résiduelle, régularisation]
- headword: dropout de Monte-Carlo
  english: Monte Carlo dropout
  domain: deep-learning
  aliases: [MC dropout]
  minLevel: 6
  texts: |
    Test qui repose la même question en éteignant des neurones au hasard, pour voir si la machine hésite.
    Méthode qui mesure le doute d'un seul réseau en comparant plusieurs de ses réponses, obtenues en désactivant chaque fois des neurones différents.
    Estimation de l'incertitude qui maintient le masquage aléatoire des unités à l'inférence et répète la prédiction. La moyenne des sorties sert de réponse, leur dispersion d'indice d'incertitude épistémique.
    Il s'interprète comme une inférence variationnelle dans une famille très restreinte. À taux fixé, la loi approchée ne se concentre pas quand les données s'accumulent, et l'incertitude dépend de ce réglage. Sous décalage de distribution, il est souvent moins bien calibré qu'un ensemble profond.
  formalism: |
    p(y | x) ≈ (1/T) ∑ₜ p(y | x, mₜ)
    mₜ : masque tiré à la passe t
  references: |
    Gal et Ghahramani | Dropout as a Bayesian Approximation: Representing Model Uncertainty in Deep Learning | 2016
  related: [dropout, réseau de neurones bayésien, ensemble profond, incertitude épistémique]
- headword: mixup
  english: mixup
  domain: deep-learning
  minLevel: 6
  texts: |
    Entraînement sur deux images fondues l'une dans l'autre, avec une réponse comme « moitié chat, moitié chien ».
    Technique qui fabrique de nouveaux exemples en superposant deux données et en combinant leurs réponses dans les mêmes proportions.
    Augmentation de données qui entraîne sur des combinaisons convexes de paires d'exemples et de leurs étiquettes. Le coefficient suit une loi bêta ; le modèle est incité à varier linéairement entre les exemples.
    Cette minimisation du risque vicinal redonne le risque empirique quand α tend vers zéro. Elle améliore souvent la calibration et la tolérance aux étiquettes bruitées. Un mélange peut toutefois tomber sur une troisième classe et recevoir une cible fausse, source de sous-apprentissage.
  formalism: |
    x = λxᵢ + (1 − λ)xⱼ
    y = λyᵢ + (1 − λ)yⱼ
    λ ∼ Bêta(α, α)
  references: |
    Zhang et al. | mixup: Beyond Empirical Risk Minimization | 2018
  related: [CutMix, augmentation de données, lissage des étiquettes]
- headword: partage de poids
  english: weight sharing
  domain: deep-learning
  aliases: [partage de paramètres]
  minLevel: 5
  texts: |
    Réutilisation des mêmes réglages à plusieurs endroits d'un réseau, comme un seul tampon pour toute une page.
    Principe qui fait servir les mêmes coefficients à plusieurs parties d'un réseau, ce qui réduit le nombre de valeurs à apprendre.
    Contrainte qui impose des paramètres identiques à plusieurs connexions : entre positions dans une convolution, entre instants dans une récurrence. Le gradient d'un paramètre est la somme des contributions de ses usages.
    Il réduit la mémoire et la taille de l'espace d'hypothèses, mais pas le nombre d'opérations. Lier les poids selon les orbites d'un groupe de permutations produit une couche équivariante. Les modèles de langage lient souvent la matrice des plongements et la projection de sortie.
  formalism: |
    w₁ = … = wₙ = w ⇒ ∂L/∂w = ∑ᵢ ∂L/∂wᵢ
  related: [convolution, réseau siamois, équivariance, réseau de neurones récurrent]
- headword: gel de couches
  english: layer freezing
  domain: deep-learning
  minLevel: 5
  texts: |
    Blocage d'une partie d'un réseau déjà entraîné, pour que seul le reste continue d'apprendre.
    Technique qui garde inchangés les poids de certains étages d'un modèle pendant qu'on adapte les autres à une nouvelle tâche.
    Exclusion d'une partie des paramètres des mises à jour, typiquement les premiers étages d'un modèle préentraîné. Elle réduit la mémoire, le calcul et le risque de surapprentissage lors d'un transfert.
    Le gradient doit encore traverser un étage figé si des paramètres entraînables le précèdent. Les statistiques courantes de la normalisation par lots se figent séparément. Entraîner d'abord la seule tête, puis dégeler, évite que celle-ci déforme les caractéristiques préentraînées.
  related: [apprentissage par transfert, ajustement fin, arrêt du gradient, sonde linéaire]
- headword: apprentissage par curriculum
  english: curriculum learning
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon d'entraîner une machine comme à l'école : les exercices faciles d'abord, les difficiles ensuite.
    Méthode qui présente les exemples à un modèle par ordre de difficulté croissante, au lieu de les tirer au hasard.
    Stratégie qui fait évoluer la distribution d'entraînement des cas simples vers les cas complexes. Elle demande une mesure de difficulté et un rythme d'introduction des exemples.
    Elle s'apparente à une méthode de continuation, qui optimise d'abord un objectif simplifié. Les gains sont faibles sur les bancs d'essai supervisés usuels, plus nets avec un budget court, des étiquettes bruitées ou des récompenses rares. La variante autorythmée mesure la difficulté par la perte courante.
  references: |
    Bengio et al. | Curriculum Learning | 2009
  related: [entraînement, apprentissage actif, mélange de données]
- headword: régularisation par cohérence
  english: consistency regularization
  domain: deep-learning
  minLevel: 6
  texts: |
    Règle qui oblige une machine à garder le même avis quand on retouche un peu une image.
    Principe d'entraînement qui pénalise un modèle lorsque ses réponses diffèrent pour deux versions légèrement modifiées d'un même exemple.
    Pénalité sur l'écart entre les prédictions obtenues pour deux perturbations d'une même entrée. Ne demandant aucune étiquette, elle permet d'exploiter des données non annotées en apprentissage semi-supervisé.
    Elle suppose que les perturbations conservent la classe et repousse la frontière de décision vers les régions de faible densité. Seule, elle admet une solution constante. La cible peut venir d'un enseignant moyenné, et la perturbation être choisie de façon antagoniste.
  formalism: |
    L = L₀ + λ E[d(f(x′), f(x″))]
    L₀ : perte supervisée ; d : écart
    x′, x″ : deux perturbations de x
  references: |
    Laine et Aila | Temporal Ensembling for Semi-Supervised Learning | 2017
  related: [FixMatch, apprentissage semi-supervisé, augmentation de données, invariance]
- headword: perte focale
  english: focal loss
  domain: deep-learning
  minLevel: 6
  category: loss
  texts: |
    Façon de compter les erreurs qui néglige les cas faciles pour se concentrer sur les difficiles.
    Mesure d'erreur qui réduit l'importance des exemples déjà bien classés, afin que leur grand nombre ne masque pas les cas délicats.
    Entropie croisée multipliée par un facteur qui décroît avec la probabilité attribuée à la bonne classe. Elle traite le déséquilibre extrême entre fond et objets dans les détecteurs à une étape.
    Pour γ = 0, on retrouve l'entropie croisée ; RetinaNet emploie γ = 2 avec une pondération des classes. Elle conserve la décision de Bayes sans cette pondération, mais n'est pas une règle de score propre. Elle accroît le poids relatif des exemples mal étiquetés.
  formalism: |
    L = −α (1 − p)^γ ln p
    p : probabilité prédite de la vraie classe
  references: |
    Lin et al. | Focal Loss for Dense Object Detection | 2017
  related: [entropie croisée, déséquilibre des classes, RetinaNet]
- headword: perte triplet
  english: triplet loss
  domain: deep-learning
  minLevel: 6
  category: loss
  texts: |
    Note calculée sur trois photos : les deux de la même personne doivent se ressembler plus que la troisième.
    Mesure d'erreur qui compare trois exemples à la fois : une référence, un exemple semblable à rapprocher et un exemple différent à éloigner.
    Objectif d'apprentissage de métrique qui exige qu'une ancre soit plus proche d'un positif que d'un négatif, d'au moins une marge. Il contraint des distances relatives et non absolues.
    Le nombre de triplets est cubique et la plupart donnent vite un gradient nul : leur sélection décide du résultat. Les négatifs les plus durs peuvent provoquer un effondrement, d'où les négatifs semi-difficiles. Normaliser les plongements empêche de satisfaire la marge par simple dilatation.
  formalism: |
    L = max(0, d(a, p) − d(a, n) + m)
    a : ancre ; p : positif ; n : négatif
    d : distance ; m : marge
  references: |
    Schroff et al. | FaceNet: A Unified Embedding for Face Recognition and Clustering | 2015
  related: [apprentissage contrastif, InfoNCE, apprentissage de métrique, réseau siamois]
- headword: InfoNCE
  english: InfoNCE
  domain: deep-learning
  minLevel: 7
  category: loss
  texts: |
    Note d'un jeu où la machine doit retrouver le bon partenaire d'une image parmi une foule d'intrus.
    Mesure d'erreur qui évalue si un modèle reconnaît, comme dans un questionnaire à choix multiple, le seul candidat associé à un exemple donné.
    Perte contrastive égale à l'entropie croisée de l'identification d'un positif parmi N candidats. Les logits sont des similarités entre plongements, divisées par une température.
    À l'optimum, l'exponentielle du score est proportionnelle à p(y|x)/p(y). La borne inférieure d'information mutuelle qui en découle plafonne à ln N, et sa finesse n'explique pas à elle seule la qualité des représentations. Une température basse concentre le gradient sur les négatifs difficiles.
  formalism: |
    L = −E[ln(exp(s⁺/τ) / ∑ⱼ exp(sⱼ/τ))]
    I(X ; Y) ≥ ln N − L
    s⁺ : score du positif, inclus dans la somme
  references: |
    van den Oord et al. | Representation Learning with Contrastive Predictive Coding | 2018
  related: [apprentissage contrastif, estimation contrastive par le bruit, codage prédictif contrastif, perte triplet]
- headword: perte de reconstruction
  english: reconstruction loss
  domain: deep-learning
  aliases: [erreur de reconstruction]
  minLevel: 5
  category: loss
  texts: |
    Note qui dit à quel point la copie refaite par une machine diffère de l'original.
    Mesure de l'écart entre une donnée et la version que le modèle en restitue après l'avoir comprimée ou en partie masquée.
    Terme d'objectif qui compare la sortie d'un décodeur à la donnée d'origine, par erreur quadratique ou entropie croisée. Il entraîne les auto-encodeurs et sert aussi de score d'anomalie.
    C'est une log-vraisemblance négative : gaussienne pour l'erreur quadratique, laplacienne pour l'erreur absolue. Calculée pixel par pixel, elle privilégie les directions de forte variance et rend floues les zones incertaines. Une valeur basse ne garantit ni une représentation utile ni la normalité d'un exemple.
  formalism: |
    L = ‖x − g(f(x))‖²
    f : encodeur ; g : décodeur
  related: [auto-encodeur, erreur quadratique moyenne, perte perceptuelle]
- headword: perte auxiliaire
  english: auxiliary loss
  domain: deep-learning
  minLevel: 6
  texts: |
    Note d'un petit exercice en plus, donné à une machine pour l'aider à réussir son vrai travail.
    Mesure d'erreur secondaire, ajoutée à l'objectif principal pendant l'entraînement pour guider ou stabiliser le modèle.
    Terme pondéré que l'on ajoute à l'objectif principal sans qu'il soit une fin en soi. Il supervise par exemple une couche intermédiaire ou équilibre la charge d'un mélange d'experts.
    Son coefficient déplace l'optimum, et des gradients opposés à ceux de la tâche principale causent un transfert négatif ; on peut le faire décroître ou projeter ces gradients. Les têtes qui lui sont propres, comme les classifieurs intermédiaires de GoogLeNet, sont retirées à l'inférence.
  formalism: |
    L = L₀ + λ L₁
    L₀ : perte principale ; L₁ : perte auxiliaire
  related: [fonction de perte, apprentissage multitâche, tâche prétexte]
- headword: estimation contrastive par le bruit
  english: noise-contrastive estimation
  domain: deep-learning
  acronym: NCE
  minLevel: 7
  texts: |
    Façon d'apprendre ce qui est fréquent en triant de vrais exemples et des faux tirés au hasard.
    Méthode qui apprend la probabilité des données en les distinguant d'exemples tirés d'une loi connue, ce qui évite une somme sur tous les cas possibles.
    Méthode qui ajuste un modèle non normalisé par une régression logistique entre les données et des tirages d'une loi de densité connue. La constante de normalisation est traitée comme un paramètre.
    L'estimateur est convergent si le modèle est bien spécifié et si le support du bruit couvre celui des données. Un bruit trop différent rend le tri trivial et l'estimation inefficace. L'échantillonnage négatif omet la correction par kq(x) et n'estime donc plus la densité.
  formalism: |
    P(réel | x) = p(x) / (p(x) + k q(x))
    p : modèle ; q : loi du bruit
    k : tirages de bruit par donnée
  references: |
    Gutmann et Hyvärinen | Noise-Contrastive Estimation: A New Estimation Principle for Unnormalized Statistical Models | 2010
  related: [échantillonnage négatif, InfoNCE, modèle à base d'énergie]
- headword: estimateur straight-through
  english: straight-through estimator
  domain: deep-learning
  acronym: STE
  minLevel: 7
  texts: |
    Ruse qui arrondit un nombre à l'aller, puis fait comme si de rien n'était au moment de corriger.
    Technique qui permet d'entraîner un réseau contenant des arrondis, en laissant le signal de correction les traverser comme s'ils n'existaient pas.
    Approximation qui applique une opération discrète pendant la propagation avant, mais remplace sa dérivée par celle de l'identité au retour. Elle sert aux réseaux quantifiés ou binaires et au VQ-VAE.
    Le gradient obtenu est biaisé, quoique de faible variance, et n'est pas toujours une direction de descente. On l'annule souvent hors de la plage de quantification. Des poids latents en pleine précision accumulent les petites corrections et peuvent osciller autour des seuils d'arrondi.
  formalism: |
    y = x + sg(q(x) − x)
    q : opération discrète ; sg : arrêt du gradient
  references: |
    Bengio et al. | Estimating or Propagating Gradients Through Stochastic Neurons for Conditional Computation | 2013
  related: [Gumbel-softmax, arrêt du gradient, entraînement avec quantification simulée, VQ-VAE]
- headword: astuce de reparamétrisation
  english: reparameterization trick
  domain: deep-learning
  minLevel: 6
  texts: |
    Ruse qui lance les dés à part, puis décale et étire le résultat avec des réglages faciles à corriger.
    Technique qui sépare un tirage aléatoire en un hasard fixe et un calcul réglable, pour que le réseau puisse apprendre à travers ce tirage.
    Écriture exacte d'une variable aléatoire continue comme fonction différentiable de ses paramètres et d'un bruit qui n'en dépend pas. Le gradient d'une espérance s'estime alors par rétropropagation.
    L'estimateur trajectoriel est sans biais si dérivation et espérance commutent, et sa variance est souvent bien inférieure à celle de REINFORCE. Il ne s'applique pas directement aux variables discrètes. Pour les lois gamma ou de Dirichlet, on dérive implicitement la fonction de répartition.
  formalism: |
    z = μ + σ ⊙ ε, ε ∼ N(0, I)
    ∇ E[f(z)] = E[∇ f(μ + σ ⊙ ε)]
    gradient pris par rapport à μ et σ
  references: |
    Kingma et Welling | Auto-Encoding Variational Bayes | 2014
  related: [Gumbel-softmax, auto-encodeur variationnel, REINFORCE]
- headword: programmation différentiable
  english: differentiable programming
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon d'écrire un logiciel entier pour que ses nombres puissent se régler seuls, par petites corrections.
    Manière de concevoir des logiciels, comme des simulateurs, dont on sait dériver le résultat afin d'ajuster automatiquement leurs paramètres.
    Paradigme où l'on compose des programmes paramétrés, avec boucles et branchements, que l'on optimise par gradient. Il étend l'apprentissage profond aux simulateurs, aux solveurs et aux moteurs de rendu.
    Les choix discrets, comme le tri ou l'argmax, demandent des relaxations ; un solveur se dérive par déroulement ou par le théorème des fonctions implicites. Une dérivée exacte peut rester inutilisable si la dynamique est chaotique ou présente des discontinuités, comme les contacts.
  references: |
    Blondel et Roulet | The Elements of Differentiable Programming | 2024
  related: [différentiation automatique, apprentissage de bout en bout, rendu différentiable, JAX]
- headword: paysage de perte
  english: loss landscape
  domain: deep-learning
  aliases: [surface d'erreur]
  minLevel: 6
  texts: |
    Relief imaginaire où les sommets sont les mauvais réglages d'une machine, et les vallées les bons.
    Représentation de l'erreur d'un modèle comme un terrain, dont chaque lieu est un choix de paramètres et l'altitude l'erreur commise.
    Graphe de la fonction objectif au-dessus de l'espace des paramètres, étudié pour sa géométrie : minima, points selles, plateaux et courbure. Celui d'un réseau de neurones n'est pas convexe.
    En régime surparamétré, les minima forment des variétés, souvent reliées par des chemins de faible perte, et la hessienne a un spectre concentré près de zéro avec quelques grandes valeurs isolées. Les coupes en deux dimensions trompent si l'on ne neutralise pas les invariances d'échelle.
  references: |
    Li et al. | Visualizing the Loss Landscape of Neural Nets | 2018
  related: [minimum plat, fonction de perte, point selle, minimum local]
- headword: minimum plat
  english: flat minimum
  domain: deep-learning
  minLevel: 6
  texts: |
    Bon réglage qui reste bon si on le bouge un peu, comme le fond d'une large cuvette.
    Solution d'un entraînement autour de laquelle l'erreur augmente très peu quand on modifie légèrement les paramètres.
    Point de l'espace des paramètres entouré d'une vaste région où la perte reste basse. Sa faible courbure, mesurée par le spectre de la hessienne, est souvent associée à une bonne généralisation.
    Le lien s'appuie sur la longueur de description et les bornes PAC-bayésiennes. Mais la courbure n'est pas invariante par reparamétrisation : dans un réseau ReLU, on peut rendre un minimum arbitrairement pointu sans changer la fonction. La platitude n'est donc pas une condition nécessaire.
  references: |
    Hochreiter et Schmidhuber | Flat Minima | 1997
    Dinh et al. | Sharp Minima Can Generalize For Deep Nets | 2017
  related: [paysage de perte, sharpness-aware minimization, matrice hessienne]
- headword: surparamétrisation
  english: overparameterization
  domain: deep-learning
  minLevel: 6
  texts: |
    Situation d'une machine qui possède bien plus de réglages qu'il n'en faut pour retenir tous ses exemples.
    Fait pour un modèle d'avoir davantage de valeurs à ajuster que de données à reproduire, si bien que de nombreuses solutions conviennent.
    Régime où un modèle a plus de paramètres que nécessaire pour interpoler son jeu d'entraînement. Les solutions de perte nulle sont multiples, et c'est l'algorithme d'optimisation qui en choisit une.
    Une largeur suffisante permet de prouver la convergence de la descente de gradient vers un minimum global, malgré la non-convexité. Ces réseaux ajustent aussi des étiquettes aléatoires : les bornes fondées sur la seule capacité de la classe n'expliquent donc pas leur généralisation.
  references: |
    Zhang et al. | Understanding Deep Learning Requires Rethinking Generalization | 2017
  related: [double descente, surapprentissage bénin, régularisation implicite, capacité d'un modèle]
- headword: double descente
  english: double descent
  domain: deep-learning
  minLevel: 6
  texts: |
    Surprise où une machine qu'on agrandit devient meilleure, puis moins bonne, puis de nouveau meilleure.
    Phénomène où l'erreur sur de nouveaux exemples baisse, remonte, puis baisse encore à mesure que la taille du modèle augmente.
    Évolution non monotone de l'erreur de test avec la capacité : après la courbe en U classique, elle culmine au seuil d'interpolation, puis décroît dans le régime surparamétré.
    Aux moindres carrés de norme minimale, le pic vient de valeurs singulières presque nulles quand paramètres et exemples sont en nombre égal, ce qui fait exploser la variance. Le bruit d'étiquetage l'accentue ; une régularisation bien réglée peut l'effacer. On l'observe aussi selon le nombre d'époques.
  references: |
    Belkin et al. | Reconciling Modern Machine-Learning Practice and the Classical Bias-Variance Trade-Off | 2019
  related: [surparamétrisation, surapprentissage bénin, compromis biais-variance, grokking]
- headword: grokking
  english: grokking
  domain: deep-learning
  aliases: [généralisation retardée]
  minLevel: 7
  texts: |
    Déclic tardif d'une machine qui, longtemps après avoir appris par cœur, finit par trouver la règle.
    Phénomène où un réseau ne réussit d'abord que ses exemples d'entraînement, puis se met bien plus tard à réussir aussi les autres.
    Généralisation qui survient longtemps après l'ajustement parfait du jeu d'entraînement. Elle a été décrite sur de petits transformeurs apprenant des opérations comme l'arithmétique modulaire.
    Une solution mémorisante est peu à peu remplacée par un circuit de plus faible norme, souvent sous l'effet de la décroissance des poids ; pour l'addition modulaire, il repose sur des composantes de Fourier. Le saut d'exactitude masque un progrès interne continu, d'autant plus lent que les données sont rares.
  references: |
    Power et al. | Grokking: Generalization Beyond Overfitting on Small Algorithmic Datasets | 2022
  related: [double descente, généralisation, décroissance des poids]
- headword: surapprentissage bénin
  english: benign overfitting
  domain: deep-learning
  minLevel: 7
  texts: |
    Cas où une machine retient tout par cœur, même les fautes, et répond pourtant bien aux nouvelles questions.
    Situation où un modèle reproduit exactement des données entachées d'erreurs sans que ses prévisions sur de nouveaux cas en souffrent.
    Phénomène par lequel un prédicteur interpole des données bruitées tout en gardant un risque proche de l'optimum. Le bruit est absorbé par des composantes qui pèsent peu sur les nouvelles prédictions.
    En régression linéaire de norme minimale, il dépend des rangs effectifs de la covariance : il faut bien plus de directions de faible variance que d'exemples, tandis que le signal occupe les directions dominantes. Les réseaux réels sont souvent dans un régime tempéré, à excès de risque fini mais non nul.
  references: |
    Bartlett et al. | Benign Overfitting in Linear Regression | 2020
  related: [surapprentissage, double descente, surparamétrisation]
- headword: régularisation implicite
  english: implicit regularization
  domain: deep-learning
  aliases: [biais implicite]
  minLevel: 7
  texts: |
    Tendance d'une façon d'apprendre à choisir des solutions simples, sans que personne le lui demande.
    Effet par lequel la méthode d'entraînement favorise d'elle-même certaines solutions, alors qu'aucune pénalité n'a été ajoutée à l'erreur.
    Préférence de l'algorithme d'optimisation pour certains minimiseurs parmi tous ceux qui ajustent les données. Partie de zéro, la descente de gradient sur les moindres carrés converge ainsi vers la solution de norme minimale.
    Sur des données séparables, la régression logistique converge en direction vers le séparateur de marge maximale, à vitesse logarithmique. La préférence dépend de l'optimiseur, du pas, de l'initialisation et de la paramétrisation ; en factorisation de matrices, aucune norme ne la décrit dans tous les cas.
  references: |
    Soudry et al. | The Implicit Bias of Gradient Descent on Separable Data | 2018
  related: [régularisation, biais inductif, biais spectral, surparamétrisation]
- headword: hypothèse du ticket de loterie
  english: lottery ticket hypothesis
  domain: deep-learning
  minLevel: 7
  texts: |
    Idée qu'un grand réseau cache dès le départ un petit morceau chanceux, capable d'apprendre aussi bien tout seul.
    Conjecture selon laquelle une petite partie d'un réseau, favorisée par le tirage de ses poids de départ, suffirait à égaler le réseau entier.
    Conjecture selon laquelle un réseau dense initialisé au hasard contient un sous-réseau parcimonieux qui, entraîné seul depuis les mêmes poids, atteint la même exactitude en autant d'itérations au plus.
    On trouve ces sous-réseaux par élagage itératif selon l'amplitude, donc après avoir entraîné le modèle dense, sans économie initiale. À grande échelle, il faut revenir aux poids d'une itération précoce plutôt qu'à l'initialisation. La version forte affirme qu'un masque suffit, sans aucun entraînement des poids.
  references: |
    Frankle et Carbin | The Lottery Ticket Hypothesis: Finding Sparse, Trainable Neural Networks | 2019
  related: [élagage de réseau, surparamétrisation, initialisation des poids]
- headword: noyau tangent neuronal
  english: neural tangent kernel
  domain: deep-learning
  acronym: NTK
  minLevel: 7
  texts: |
    Outil de calcul qui dit combien apprendre un exemple change la réponse d'un réseau sur un autre.
    Mesure de ressemblance entre exemples, qui permet de prévoir par le calcul comment apprendrait un réseau infiniment large.
    Produit scalaire des gradients de la sortie d'un réseau par rapport à ses paramètres, pris en deux entrées. Il gouverne l'évolution de la fonction apprise sous la descente de gradient.
    À largeur infinie et sous une mise à l'échelle adaptée, il devient déterministe et constant : l'entraînement à perte quadratique équivaut à une régression à noyau. Ce régime paresseux n'apprend pas de caractéristiques et n'explique donc qu'une partie des performances des réseaux finis.
  formalism: |
    Θ(x, x′) = ∇f(x)ᵀ ∇f(x′)
    ∇ : gradient par rapport aux paramètres
  references: |
    Jacot et al. | Neural Tangent Kernel: Convergence and Generalization in Neural Networks | 2018
  related: [fonction noyau, largeur d'un réseau, paramétrisation à mise à jour maximale, flot de gradient]
- headword: biais spectral
  english: spectral bias
  domain: deep-learning
  aliases: [principe de fréquence]
  minLevel: 7
  texts: |
    Habitude d'un réseau d'apprendre les grandes formes d'un dessin bien avant ses petits détails.
    Tendance des réseaux de neurones à reproduire d'abord les variations lentes d'un signal, et beaucoup plus tard ses variations rapides.
    Propension d'un réseau entraîné par gradient à ajuster les basses fréquences de la fonction cible avant les hautes. Elle favorise les solutions lisses, mais gêne la représentation des détails fins.
    En régime linéarisé, l'erreur décroît sur chaque fonction propre du noyau tangent à un taux proportionnel à sa valeur propre, faible aux hautes fréquences. Les caractéristiques de Fourier et les activations sinusoïdales modifient ce spectre, d'où leur emploi dans les représentations neuronales implicites.
  references: |
    Rahaman et al. | On the Spectral Bias of Neural Networks | 2019
  related: [régularisation implicite, noyau tangent neuronal, représentation neuronale implicite]
- headword: effondrement neuronal
  english: neural collapse
  domain: deep-learning
  minLevel: 7
  texts: |
    Moment où un réseau range chaque famille d'images en un seul point, à égale distance des autres familles.
    Phénomène de fin d'entraînement où les exemples de chaque catégorie reçoivent la même description interne, les catégories s'écartant de façon parfaitement régulière.
    Convergence des dernières caractéristiques d'un classifieur vers leurs moyennes de classe, qui forment un simplexe régulier. Elle apparaît quand l'entraînement se poursuit après l'annulation de l'erreur de classification.
    Les poids du classifieur s'alignent sur les moyennes centrées et la décision se réduit à la moyenne la plus proche. La géométrie suppose des classes équilibrées et une dimension d'au moins K − 1. Constaté sur le jeu d'entraînement, il ne garantit ni généralisation ni transfert.
  formalism: |
    cos(μᵢ, μⱼ) → −1 / (K − 1), i ≠ j
    μᵢ : moyenne centrée de la classe i
    K : nombre de classes
  references: |
    Papyan et al. | Prevalence of Neural Collapse during the Terminal Phase of Deep Learning Training | 2020
  related: [effondrement des représentations, régularisation implicite, classification]
- headword: flot de gradient
  english: gradient flow
  domain: deep-learning
  minLevel: 7
  texts: |
    Trajet d'une goutte qui glisse sans à-coups sur la pente la plus raide, image idéale d'un apprentissage.
    Version idéale de l'entraînement, où les paramètres descendent la pente de l'erreur de façon continue, par pas infiniment petits.
    Équation différentielle dont la vitesse est l'opposé du gradient de l'objectif. Elle est la limite de la descente de gradient quand le pas tend vers zéro ; la perte n'y augmente jamais.
    Le schéma d'Euler explicite redonne la descente de gradient, le schéma implicite la méthode proximale. Sous l'inégalité de Polyak-Łojasiewicz, la perte converge exponentiellement. Les symétries du réseau y créent des quantités conservées, mais le modèle ignore le bruit et les instabilités dues aux grands pas.
  formalism: |
    dθ/dt = −∇L(θ)
    dL/dt = −‖∇L(θ)‖² ≤ 0
  related: [descente de gradient, équation différentielle ordinaire, noyau tangent neuronal]
- headword: goulot d'information
  english: information bottleneck
  domain: deep-learning
  acronym: IB
  minLevel: 7
  texts: |
    Idée qu'un bon résumé oublie tout, sauf ce qui aide à répondre à la question posée.
    Principe selon lequel une bonne description d'une donnée la comprime le plus possible tout en gardant ce qui permet de prévoir la réponse.
    Critère qui cherche une représentation minimisant son information mutuelle avec l'entrée tout en maximisant celle avec la cible. Il généralise la notion de statistique exhaustive minimale.
    C'est un problème débit-distorsion, que l'on optimise par des bornes variationnelles. Pour un réseau déterministe à entrées continues, I(X ; Z) est généralement infinie. La thèse d'une phase de compression expliquant la généralisation est contestée : elle dépend de l'activation et de l'estimateur.
  formalism: |
    minimiser I(X ; Z) − β I(Z ; Y) sur p(z|x)
    X : entrée ; Y : cible ; Z : représentation
  references: |
    Tishby et al. | The Information Bottleneck Method | 1999
  related: [information mutuelle, théorie débit-distorsion, couche goulot]
- headword: paramétrisation à mise à jour maximale
  english: maximal update parametrization
  domain: deep-learning
  acronym: μP
  aliases: [muP]
  minLevel: 7
  texts: |
    Recette pour que les bons réglages trouvés sur un petit réseau marchent encore sur un réseau bien plus large.
    Ensemble de règles qui adaptent les poids de départ et la vitesse d'apprentissage à la largeur d'un réseau, pour régler un grand modèle sur une maquette.
    Mise à l'échelle de l'initialisation et des taux d'apprentissage telle que les activations de chaque couche évoluent d'une quantité indépendante de la largeur. Les hyperparamètres optimaux se transfèrent alors entre tailles.
    Contrairement au régime du noyau tangent, sa limite de largeur infinie apprend des caractéristiques. Avec Adam, le taux des matrices cachées varie comme l'inverse de la largeur, et les scores d'attention sont divisés par d plutôt que √d. Le transfert ne couvre pas d'office la profondeur ni la régularisation.
  references: |
    Yang et al. | Tensor Programs V: Tuning Large Neural Networks via Zero-Shot Hyperparameter Transfer | 2022
  related: [noyau tangent neuronal, largeur d'un réseau, initialisation des poids]
- headword: taille de lot critique
  english: critical batch size
  domain: deep-learning
  minLevel: 7
  texts: |
    Seuil à partir duquel montrer plus d'exemples à la fois ne fait presque plus gagner de temps.
    Nombre d'exemples par correction au-delà duquel en ajouter coûte du calcul sans beaucoup réduire le nombre d'étapes de l'entraînement.
    Seuil séparant le régime où doubler le lot divise par deux le nombre de pas de celui où les gains s'épuisent. Il borne le parallélisme de données utile.
    Dans le modèle de McCandlish et ses coauteurs, on y consomme deux fois le minimum de pas et deux fois le minimum d'exemples. L'échelle de bruit du gradient en donne un ordre de grandeur. Elle croît quand la perte baisse, ce qui justifie de grossir le lot en cours d'entraînement.
  formalism: |
    B ≈ tr(Σ) / ‖g‖²
    g : gradient moyen
    Σ : covariance des gradients par exemple
  references: |
    McCandlish et al. | An Empirical Model of Large-Batch Training | 2018
  related: [taille de lot, parallélisme de données, loi d'échelle]
