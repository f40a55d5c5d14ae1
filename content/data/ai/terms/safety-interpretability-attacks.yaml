- headword: interprétabilité
  english: interpretability
  domain: safety
  minLevel: 5
  texts: |
    Qualité d'un programme dont on peut comprendre le fonctionnement en regardant comment il est fait.
    Facilité avec laquelle un humain peut suivre la manière dont un modèle passe de ses données à son résultat, comme dans un petit arbre de décision.
    Degré auquel le fonctionnement d'un modèle est intelligible pour un humain. Au sens strict, elle tient à sa structure même, tandis que l'explicabilité inclut les justifications produites après coup.
    Lipton y distingue simulabilité, décomposabilité et transparence de l'algorithme : un modèle linéaire à mille variables corrélées n'est pas intelligible pour autant. Le compromis avec l'exactitude n'a rien de systématique, surtout sur des données tabulaires, et l'évaluation dépend du public et de la tâche.
  references: |
    Lipton | The Mythos of Model Interpretability | 2016
  related: [explicabilité, interprétabilité mécaniste, boîte noire, transparence algorithmique]
- headword: interprétabilité mécaniste
  english: mechanistic interpretability
  domain: safety
  minLevel: 6
  texts: |
    Science qui démonte un cerveau artificiel, comme une horloge, pour découvrir le rôle de chaque rouage.
    Domaine de recherche qui examine l'intérieur d'un réseau de neurones pour reconstituer, étape par étape, les procédés de calcul qu'il a appris.
    Rétro-ingénierie des réseaux de neurones, qui décrit leurs poids et activations en termes de caractéristiques et de circuits. Ses hypothèses se valident par des interventions causales sur les composants internes.
    La superposition interdit de prendre le neurone pour unité, d'où le recours à des dictionnaires parcimonieux, ni uniques ni complets. Les explications obtenues couvrent surtout des tâches étroites ; leur fidélité dépend du protocole d'ablation et ne prouve pas l'absence d'autres mécanismes.
  references: |
    Elhage et al. | A Mathematical Framework for Transformer Circuits | 2021
  related: [interprétabilité, circuit neuronal, superposition, substitution d'activations]
- headword: explication post hoc
  english: post-hoc explanation
  domain: safety
  minLevel: 5
  texts: |
    Raison cherchée après coup pour comprendre la réponse d'un programme trop compliqué.
    Justification construite après l'entraînement, par un outil séparé, pour éclairer les résultats d'un modèle opaque sans le modifier.
    Description du comportement d'un modèle déjà entraîné, par opposition à un modèle intelligible par construction. Elle peut être locale ou globale, propre à une architecture ou indépendante de celle-ci.
    Sa plausibilité pour le lecteur ne garantit pas sa fidélité au calcul, et deux méthodes se contredisent souvent sur une même prédiction. Celles qui interrogent le modèle hors distribution peuvent être abusées par un classifieur qui dissimule l'usage d'un attribut protégé.
  references: |
    Rudin | Stop Explaining Black Box Machine Learning Models for High Stakes Decisions and Use Interpretable Models Instead | 2019
  related: [explicabilité, attribution de caractéristiques, LIME, SHAP]
- headword: explication contrefactuelle
  english: counterfactual explanation
  domain: safety
  minLevel: 5
  texts: |
    Phrase qui dit ce qui aurait changé la réponse : « avec deux points de plus, c'était oui ».
    Façon d'éclairer une décision automatique en montrant la plus petite différence dans le dossier qui aurait conduit à un autre résultat.
    Entrée aussi proche que possible du cas étudié, pour laquelle le modèle rend une autre décision. Elle s'obtient par optimisation et n'oblige pas à dévoiler la logique interne.
    La solution dépend de la distance et n'est généralement pas unique, ce qui permet d'en choisir une flatteuse. Sans contrainte de plausibilité, le problème se confond avec la recherche d'un exemple antagoniste ; il décrit la frontière du modèle, non les relations causales du monde.
  formalism: |
    x* = argmin d(x, x′) sous f(x′) = y′
    y′ : décision visée ; d : distance
  references: |
    Wachter et al. | Counterfactual Explanations without Opening the Black Box: Automated Decisions and the GDPR | 2017
  related: [recours algorithmique, explication post hoc, explicabilité, équité contrefactuelle]
- headword: recours algorithmique
  english: algorithmic recourse
  domain: safety
  minLevel: 6
  texts: |
    Possibilité, après le refus d'une machine, de savoir quoi faire concrètement pour obtenir un oui.
    Moyen offert à une personne de renverser une décision automatique défavorable par des actions à sa portée, comme réduire ses dettes.
    Capacité d'un individu à obtenir une issue favorable en agissant, à coût raisonnable, sur des variables modifiables. Elle exclut les changements impossibles, qu'une simple explication contrefactuelle peut proposer.
    Agir sur une variable modifie ses descendantes : le problème se formule donc en interventions dans un modèle causal, rarement connu. Un réentraînement peut invalider le conseil donné, et le coût des actions peut différer entre groupes même si les taux d'acceptation sont égaux.
  formalism: |
    min coût(a) sous f(x + a) = 1, a ∈ A(x)
    A(x) : actions réalisables par la personne
  references: |
    Ustun et al. | Actionable Recourse in Linear Classification | 2019
  related: [explication contrefactuelle, droit à l'explication, décision individuelle automatisée]
- headword: attribution de caractéristiques
  english: feature attribution
  domain: safety
  minLevel: 6
  texts: |
    Fait de donner à chaque indice une note disant combien il a compté dans la réponse.
    Famille de méthodes qui chiffrent le rôle de chaque information d'entrée, mot, pixel ou colonne, dans un résultat du modèle.
    Classe d'explications qui associent à chaque variable d'entrée un score de contribution à une prédiction. Elles procèdent par gradients, par perturbations ou par propagation dans le réseau.
    Tout score suppose une définition de l'absence d'une variable, par référence fixe ou marginalisation, et répartit conventionnellement les interactions. Faute de vérité terrain, on évalue par axiomes ou par suppression des entrées, test lui-même faussé par le changement de distribution qu'il provoque.
  formalism: |
    complétude : ∑ᵢ φᵢ = f(x) − f(x′)
    φᵢ : contribution ; x′ : entrée de référence
  related: [SHAP, LIME, gradients intégrés, carte de saillance]
- headword: importance par permutation
  english: permutation importance
  domain: safety
  minLevel: 5
  texts: |
    Test qui mélange une colonne d'un tableau pour voir si le programme se trompe alors davantage.
    Méthode qui évalue l'utilité d'une variable en mélangeant ses valeurs entre les exemples, puis en mesurant la baisse de performance.
    Hausse de l'erreur d'un modèle figé lorsque les valeurs d'une variable sont redistribuées au hasard. Cette mesure globale rompt le lien avec la cible tout en conservant la loi marginale.
    Avec des variables corrélées, elle évalue le modèle sur des points irréalistes et peut diluer ou gonfler les scores ; des variantes conditionnelles ou groupées y remédient. Elle mesure la dépendance de ce modèle à la variable, non ce que perdrait un modèle réentraîné sans elle.
  formalism: |
    Iⱼ = erreur(colonne j permutée) − erreur initiale
  references: |
    Breiman | Random Forests | 2001
  related: [attribution de caractéristiques, SHAP, graphique de dépendance partielle, forêt aléatoire]
- headword: valeur de Shapley
  english: Shapley value
  domain: safety
  minLevel: 6
  texts: |
    Façon juste de partager le gain d'une équipe selon ce que chaque joueur apporte.
    Part d'un gain collectif qui revient à un participant, calculée en moyennant son apport sur tous les ordres d'arrivée possibles dans l'équipe.
    Solution d'un jeu coopératif qui attribue à chaque joueur sa contribution marginale moyenne aux coalitions. Elle est la seule à vérifier efficacité, symétrie, additivité et nullité du joueur sans apport.
    Le calcul exact demande en général 2ⁿ évaluations ; on l'approche en échantillonnant des permutations. Appliquée aux variables ou aux exemples d'entraînement, son unicité ne vaut qu'une fois le jeu défini : des fonctions de coalition différentes donnent des attributions différentes.
  formalism: |
    φᵢ = ∑ w(S) × (v(S ∪ {i}) − v(S))
    w(S) = |S|! (n − |S| − 1)! / n!
    S : coalitions sans i ; v : gain ; n : joueurs
  references: |
    Shapley | A Value for n-Person Games | 1953
  related: [SHAP, attribution de caractéristiques, théorie des jeux]
- headword: SHAP
  english: SHAP
  domain: safety
  aliases: [Shapley additive explanations]
  minLevel: 5
  texts: |
    Outil qui présente une réponse comme une addition, où chaque indice fait gagner ou perdre des points.
    Méthode inspirée de la théorie des jeux, qui répartit entre les variables l'écart séparant une prédiction de la prédiction moyenne.
    Cadre d'explication additive, proposé par Lundberg et Lee, qui traite les variables comme les joueurs d'un jeu coopératif. Leurs contributions s'ajoutent à l'espérance du modèle pour redonner la prédiction.
    KernelSHAP estime les contributions par régression pondérée, tandis que TreeSHAP les calcule en temps polynomial pour des arbres. Marginaliser les variables absentes crée des points irréalistes ; les conditionner peut créditer une variable inutilisée. Aucune des deux versions ne mesure un effet causal dans le monde.
  formalism: |
    f(x) = E[f(X)] + ∑ᵢ φᵢ
    φᵢ : valeur de Shapley de la variable i
  references: |
    Lundberg et Lee | A Unified Approach to Interpreting Model Predictions | 2017
  related: [valeur de Shapley, LIME, attribution de caractéristiques, explication post hoc]
- headword: LIME
  english: LIME
  domain: safety
  aliases: [local interpretable model-agnostic explanations]
  minLevel: 5
  texts: |
    Outil qui essaie plein de petites variantes d'un cas, puis imite le programme avec une règle toute simple.
    Méthode qui explique une prédiction en construisant un modèle simple, valable seulement autour de l'exemple étudié.
    Méthode d'explication qui ajuste un substitut linéaire parcimonieux sur des perturbations d'une entrée, pondérées par leur proximité. Elle ne demande que les sorties du modèle.
    Le résultat dépend de la largeur du noyau, du tirage et de la représentation choisie, mots ou superpixels : deux exécutions peuvent diverger. Les perturbations sortent souvent de la distribution des données, et les coefficients n'ont de sens que si l'ajustement local est bon.
  formalism: |
    g* = argmin L(f, g, πₓ) + Ω(g)
    L : écart à f pondéré par la proximité πₓ
    Ω : complexité du substitut g
  references: |
    Ribeiro et al. | "Why Should I Trust You?": Explaining the Predictions of Any Classifier | 2016
  related: [SHAP, explication post hoc, attribution de caractéristiques]
- headword: carte de saillance
  english: saliency map
  domain: safety
  minLevel: 5
  texts: |
    Image coloriée qui montre les points d'une photo ayant le plus compté pour le programme.
    Visualisation qui met en évidence les pixels dont une petite modification changerait le plus la réponse d'un modèle.
    Image attribuant à chaque pixel une importance pour une prédiction, dans sa forme de base l'amplitude du gradient du score par rapport à l'entrée. Une seule rétropropagation suffit à l'obtenir.
    Le gradient brut est bruité et s'annule dans les zones de saturation. Certaines variantes restent presque inchangées quand on rend les poids aléatoires et se comportent en détecteurs de contours ; même fidèle, une carte indique où le modèle est sensible, non ce qu'il y reconnaît.
  formalism: |
    Mᵢ = |∂S(x) / ∂xᵢ|
    S : score de la classe ; xᵢ : pixel
  references: |
    Simonyan et al. | Deep Inside Convolutional Networks: Visualising Image Classification Models and Saliency Maps | 2013
    Adebayo et al. | Sanity Checks for Saliency Maps | 2018
  related: [Grad-CAM, attribution de caractéristiques, gradients intégrés, propagation de pertinence par couches]
- headword: Grad-CAM
  english: Grad-CAM
  domain: safety
  minLevel: 6
  texts: |
    Outil qui pose une grosse tache de couleur sur la région d'une photo où le programme a reconnu l'objet.
    Méthode qui tire des derniers filtres d'un réseau une carte de chaleur grossière, montrant les régions de l'image favorables à une classe.
    Méthode de localisation qui pondère les cartes d'activation d'une couche convolutive par la moyenne spatiale de leurs gradients. Une ReLU ne conserve que les contributions positives à la classe.
    Elle généralise CAM sans exiger de moyenne globale avant le classifieur. Sa résolution est celle de la couche choisie, souvent la dernière, et l'interpolation donne une fausse impression de finesse ; moyenner les gradients peut faire ressortir des régions inutilisées ou manquer des occurrences multiples.
  formalism: |
    L = ReLU(∑ₖ αₖ Aᵏ)
    αₖ = (1/Z) ∑ᵢⱼ ∂y / ∂Aᵏᵢⱼ
    Aᵏ : carte de Z positions ; y : score de classe
  references: |
    Selvaraju et al. | Grad-CAM: Visual Explanations from Deep Networks via Gradient-Based Localization | 2017
  related: [carte de saillance, attribution de caractéristiques, gradients intégrés, réseau de neurones convolutif]
- headword: gradients intégrés
  english: integrated gradients
  domain: safety
  minLevel: 6
  texts: |
    Méthode qui fait apparaître peu à peu une image depuis le noir, en notant ce qui change la réponse.
    Méthode qui passe progressivement d'une entrée neutre à l'entrée réelle et cumule, tout au long du trajet, l'effet de chaque variable.
    Méthode d'attribution qui accumule les dérivées de la sortie le long du segment joignant une référence à l'entrée. La somme des contributions égale la différence des deux sorties.
    Équivalente à la valeur d'Aumann-Shapley, elle vérifie sensibilité et invariance à l'implémentation, et contourne la saturation du gradient. L'intégrale demande des dizaines à des centaines de passes ; une variable égale à sa référence reçoit toujours zéro, tel un pixel noir sur une référence noire.
  formalism: |
    φᵢ = (xᵢ − x′ᵢ) ∫₀¹ ∂ᵢf(x′ + α(x − x′)) dα
    x′ : entrée de référence
  references: |
    Sundararajan et al. | Axiomatic Attribution for Deep Networks | 2017
  related: [attribution de caractéristiques, carte de saillance, SHAP]
- headword: propagation de pertinence par couches
  english: layer-wise relevance propagation
  domain: safety
  acronym: LRP
  minLevel: 7
  texts: |
    Méthode qui fait couler la réponse à l'envers dans le programme, comme de l'eau, pour voir d'où elle vient.
    Méthode qui redistribue le score final d'un réseau, étage par étage jusqu'aux entrées, en conservant à chaque fois le même total.
    Méthode d'attribution qui répartit le score de chaque neurone entre ceux de la couche précédente, proportionnellement à leurs contributions. Elle obéit à un principe de conservation.
    Les règles ε, γ ou αβ stabilisent les quotients ou favorisent les apports positifs ; biais et stabilisateurs absorbent une part du total. Sur un réseau à ReLU, la règle de base équivaut au produit du gradient par l'entrée. Deux réseaux fonctionnellement identiques peuvent recevoir des attributions différentes.
  formalism: |
    Rⱼ = ∑ₖ (aⱼ wⱼₖ / ∑ᵢ aᵢ wᵢₖ) Rₖ
    a : activations ; w : poids ; R : pertinence
  references: |
    Bach et al. | On Pixel-Wise Explanations for Non-Linear Classifier Decisions by Layer-Wise Relevance Propagation | 2015
  related: [attribution de caractéristiques, carte de saillance, gradients intégrés]
- headword: graphique de dépendance partielle
  english: partial dependence plot
  domain: safety
  acronym: PDP
  minLevel: 6
  texts: |
    Courbe qui montre comment la réponse d'un programme change quand on fait varier un seul renseignement.
    Courbe qui représente la prédiction moyenne d'un modèle selon une variable, par exemple le prix estimé d'un logement selon sa surface.
    Tracé de la sortie moyenne obtenue en imposant une valeur à une variable dans tous les exemples, les autres restant inchangées. Il résume un effet marginal global.
    Il retrouve à une constante près la composante d'un modèle additif, mais extrapole vers des combinaisons impossibles si les variables sont corrélées. La moyenne masque aussi des effets opposés ; les courbes individuelles ICE et les effets locaux accumulés répondent à ces défauts.
  formalism: |
    PDⱼ(v) = (1/n) ∑ᵢ f(v, xᵢ,₋ⱼ)
    xᵢ,₋ⱼ : exemple i privé de la variable j
  references: |
    Friedman | Greedy Function Approximation: A Gradient Boosting Machine | 2001
  related: [importance par permutation, explication post hoc, SHAP]
- headword: fonction d'influence
  english: influence function
  domain: safety
  minLevel: 7
  texts: |
    Calcul qui retrouve quels exemples appris ont le plus pesé sur une réponse.
    Outil qui estime, sans refaire l'entraînement, comment une prédiction changerait si l'on retirait un exemple des données.
    Dérivée d'un estimateur par rapport au poids d'une observation, issue de la statistique robuste. Elle attribue une prédiction aux exemples d'entraînement plutôt qu'aux variables d'entrée.
    La formule suppose un optimum atteint et une hessienne définie positive, dont l'inverse s'approche par méthodes itératives ou factorisation de Kronecker. Dans les réseaux profonds, elle prédit mal un véritable réentraînement, et sa linéarité néglige les interactions entre exemples retirés ensemble.
  formalism: |
    I(z, z′) = −∇ℓ(z′)ᵀ H⁻¹ ∇ℓ(z)
    z : exemple surpondéré ; z′ : exemple de test
    H : hessienne du risque empirique à l'optimum
  references: |
    Koh et Liang | Understanding Black-box Predictions via Influence Functions | 2017
  related: [attribution de caractéristiques, désapprentissage, mémorisation]
- headword: vecteur d'activation de concept
  english: concept activation vector
  domain: safety
  acronym: CAV
  aliases: [TCAV]
  minLevel: 7
  texts: |
    Sorte de flèche qui représente une idée, comme « rayures », pour tester si elle aide à reconnaître un zèbre.
    Direction, dans les calculs internes d'un réseau, qui correspond à une notion définie par des exemples et sert à mesurer son effet sur une décision.
    Normale à l'hyperplan séparant, dans une couche, des exemples d'une notion humaine et des exemples aléatoires. La dérivée d'un score dans cette direction mesure sa sensibilité à la notion.
    Le score TCAV est la fraction des exemples d'une classe dont cette dérivée est positive, testée contre plusieurs tirages aléatoires ; il ignore l'amplitude. La méthode suppose une séparabilité linéaire et confond aisément des notions corrélées dans les exemples fournis.
  formalism: |
    S(x) = ∇h(a(x)) · v
    a : activations ; h : score de classe
    v : direction du concept
  references: |
    Kim et al. | Interpretability Beyond Feature Attribution: Quantitative Testing with Concept Activation Vectors (TCAV) | 2018
  related: [sonde linéaire, hypothèse de la représentation linéaire, modèle à goulot de concepts]
- headword: modèle à goulot de concepts
  english: concept bottleneck model
  domain: safety
  acronym: CBM
  minLevel: 7
  texts: |
    Programme qui décrit d'abord ce qu'il voit, comme « bec jaune », puis répond seulement d'après cette description.
    Réseau obligé de passer par une liste de notions compréhensibles avant de conclure, ce qui permet à un humain de les vérifier et de les corriger.
    Architecture qui prédit des attributs intelligibles à partir de l'entrée, puis la cible à partir de ces seuls attributs. Rectifier l'un d'eux à l'inférence modifie la décision finale.
    Les deux étages s'entraînent indépendamment, successivement ou conjointement, au prix d'annotations supplémentaires. Une liste incomplète limite l'exactitude, et des scores continus peuvent transporter une information étrangère à leur nom : cette fuite compromet l'interprétation et l'effet des interventions.
  formalism: |
    ĉ = g(x) ; ŷ = f(ĉ)
    ĉ : concepts prédits
  references: |
    Koh et al. | Concept Bottleneck Models | 2020
  related: [vecteur d'activation de concept, interprétabilité, humain dans la boucle]
- headword: maximisation d'activation
  english: activation maximization
  domain: safety
  minLevel: 6
  texts: |
    Méthode qui fabrique l'image préférée d'un neurone artificiel, celle qui le fait réagir le plus fort.
    Technique qui retouche peu à peu une image pour exciter au plus haut point un neurone, afin de découvrir ce qu'il détecte.
    Synthèse, par montée de gradient sur l'entrée, d'un stimulus qui provoque la plus forte réponse d'une unité. Les poids restent fixes, et une régularisation rend le résultat lisible.
    Sans a priori, l'optimisation produit un bruit de haute fréquence proche d'un exemple antagoniste ; avec un a priori génératif fort, l'image peut refléter surtout le générateur. Un optimum ne montre qu'une facette d'une unité polysémantique et renseigne peu sur ses réponses ordinaires.
  formalism: |
    x* = argmaxₓ (a(x) − λ R(x))
    a : réponse de l'unité ; R : régularisation
  references: |
    Erhan et al. | Visualizing Higher-Layer Features of a Deep Network | 2009
  related: [interprétabilité mécaniste, neurone polysémantique, inversion de modèle]
- headword: sonde linéaire
  english: linear probe
  domain: safety
  minLevel: 6
  texts: |
    Petit détecteur branché à l'intérieur d'un programme pour savoir si une information s'y trouve.
    Classifieur très simple, entraîné sur les valeurs internes d'un réseau pour vérifier si elles contiennent une information, comme la nature d'un mot.
    Modèle affine ajusté sur les activations figées d'une couche pour prédire une propriété. Sa performance mesure à quel point celle-ci est directement décodable dans la représentation.
    Décodable ne signifie pas utilisé : seule une intervention établit un rôle causal, et un échec n'exclut pas un codage non linéaire. En grande dimension, le classifieur peut apprendre lui-même la tâche, d'où des contrôles sur étiquettes aléatoires et sur réseau non entraîné.
  formalism: |
    ŷ = softmax(W h + b)
    h : activations figées ; W, b : appris
  references: |
    Alain et Bengio | Understanding Intermediate Layers Using Linear Classifier Probes | 2016
  related: [vecteur d'activation de concept, logit lens, hypothèse de la représentation linéaire]
- headword: logit lens
  english: logit lens
  domain: safety
  minLevel: 7
  texts: |
    Astuce pour voir quel mot un programme choisirait si on l'arrêtait au milieu de son calcul.
    Technique qui traduit en mots l'état de chaque couche d'un modèle de langage, pour observer comment sa prédiction se forme.
    Lecture des états intermédiaires d'un transformeur par sa normalisation finale et sa matrice de sortie. Elle fournit à chaque couche une distribution sur le vocabulaire, sans aucun entraînement.
    Elle suppose que le flux résiduel garde la même base d'une couche à l'autre, ce qui échoue souvent dans les premières et varie selon les modèles. La variante tuned lens apprend une correction affine par couche ; toutes deux restent descriptives et ne voient que ce qui s'exprime en jetons.
  formalism: |
    pₗ = softmax(U × Norm(hₗ))
    hₗ : état à la couche l ; U : matrice de sortie
  references: |
    Belrose et al. | Eliciting Latent Predictions from Transformers with the Tuned Lens | 2023
  related: [sonde linéaire, interprétabilité mécaniste, logit]
- headword: substitution d'activations
  english: activation patching
  domain: safety
  aliases: [traçage causal]
  minLevel: 7
  texts: |
    Expérience qui greffe un morceau d'un calcul dans un autre, pour voir si la réponse suit.
    Expérience où l'on remplace une valeur interne d'un réseau par celle obtenue sur une autre phrase, afin de repérer où passe l'information décisive.
    Intervention causale qui copie l'état d'un composant d'une exécution vers une autre, sur deux entrées contrastées. La variation de la sortie mesure le rôle de ce composant dans le comportement étudié.
    Restaurer un état sain teste la suffisance, injecter un état corrompu la nécessité, et les deux ne sont pas symétriques. Les conclusions dépendent du contraste et de la métrique ; des composants de secours masquent certains effets. Une approximation par gradient évite une passe par composant.
  formalism: |
    effet = m(x′ ; h ← h(x)) − m(x′)
    x, x′ : entrées saine et corrompue
    h : composant ; m : métrique de sortie
  references: |
    Meng et al. | Locating and Editing Factual Associations in GPT | 2022
  related: [pilotage par activations, circuit neuronal, interprétabilité mécaniste]
- headword: pilotage par activations
  english: activation steering
  domain: safety
  minLevel: 7
  texts: |
    Petite poussée donnée à l'intérieur d'un programme pendant qu'il écrit, pour le rendre par exemple plus joyeux.
    Technique qui oriente le ton ou la conduite d'un modèle en décalant ses valeurs internes pendant la génération, sans le réentraîner.
    Contrôle d'un modèle à l'inférence par ajout d'un vecteur à ses états cachés. Ce vecteur est souvent la différence des représentations moyennes d'exemples avec et sans le trait visé.
    L'effet dépend de la couche et du coefficient : trop fort, il sort les états de leur distribution et dégrade la cohérence. Il varie selon les entrées et entraîne des traits corrélés ; à l'inverse, projeter orthogonalement à une direction peut supprimer un comportement.
  formalism: |
    h ← h + α v, avec v = μ₊ − μ₋
    μ₊, μ₋ : états moyens avec et sans le trait
  references: |
    Zou et al. | Representation Engineering: A Top-Down Approach to AI Transparency | 2023
  related: [substitution d'activations, hypothèse de la représentation linéaire, vecteur d'activation de concept]
- headword: circuit neuronal
  english: neural circuit
  domain: safety
  minLevel: 6
  texts: |
    Petite équipe de pièces reliées qui, dans un cerveau artificiel, accomplit une tâche précise.
    Groupe d'éléments connectés d'un réseau, qui réalisent ensemble un calcul identifiable, comme détecter une courbe ou accorder un verbe.
    Sous-graphe du calcul d'un réseau qui suffit à rendre compte d'un comportement. Ses nœuds sont des neurones, des têtes d'attention ou des caractéristiques, et ses arêtes leurs influences.
    On le juge sur sa fidélité, sa complétude et sa minimalité, relativement à une distribution d'entrées et à un mode d'ablation. Celui de l'identification de l'objet indirect dans GPT-2 small compte 26 têtes, dont des têtes de secours qui illustrent la redondance des mécanismes.
  references: |
    Olah et al. | Zoom In: An Introduction to Circuits | 2020
  related: [tête d'induction, interprétabilité mécaniste, substitution d'activations]
- headword: tête d'induction
  english: induction head
  domain: safety
  minLevel: 7
  texts: |
    Pièce d'un programme qui, revoyant un mot, propose celui qui le suivait la fois précédente.
    Composant d'un transformeur qui repère une apparition antérieure du mot courant et recopie ce qui venait juste après.
    Unité d'attention qui complète le motif « A B … A » par B, en visant le successeur d'une occurrence passée. Elle s'appuie sur une unité d'une couche antérieure, qui transmet l'identité du jeton précédent.
    Dans sa forme standard, cette composition exige au moins deux couches. Sa formation coïncide avec une transition brusque de l'apprentissage en contexte ; le lien est étayé causalement dans de petits modèles sans couches denses, mais surtout par des corrélations dans les grands.
  formalism: |
    [A] [B] … [A] → [B]
  references: |
    Olsson et al. | In-context Learning and Induction Heads | 2022
  related: [circuit neuronal, apprentissage en contexte, mécanisme d'attention]
- headword: superposition
  english: superposition
  domain: safety
  minLevel: 7
  texts: |
    Astuce d'un cerveau artificiel qui range plus d'idées qu'il n'a de cases, en les faisant se chevaucher.
    Phénomène par lequel un réseau représente plus de notions qu'il ne possède de neurones, chacune étant répartie sur des neurones partagés.
    Codage de caractéristiques plus nombreuses que les dimensions disponibles, par des directions non orthogonales. Leurs interférences restent tolérables tant qu'elles sont rarement actives ensemble.
    Un espace de dimension d contient un nombre exponentiel de directions presque orthogonales, et une non-linéarité filtre les faibles interférences. Des modèles jouets montrent des transitions de phase selon la parcimonie et l'importance des caractéristiques ; retrouver celles-ci devient un problème d'apprentissage de dictionnaire.
  formalism: |
    h = W x ; x̂ = ReLU(Wᵀh + b)
    x ∈ ℝᵐ parcimonieux ; h ∈ ℝᵈ ; m > d
  references: |
    Elhage et al. | Toy Models of Superposition | 2022
  related: [neurone polysémantique, hypothèse de la représentation linéaire, auto-encodeur parcimonieux]
- headword: neurone polysémantique
  english: polysemantic neuron
  domain: safety
  minLevel: 7
  texts: |
    Cellule d'un cerveau artificiel qui s'allume pour des choses sans rapport, comme les chats et les voitures.
    Unité d'un réseau qui réagit à plusieurs notions étrangères les unes aux autres, si bien qu'on ne peut lui attribuer un rôle unique.
    Unité dont les fortes activations correspondent à plusieurs caractéristiques sans lien apparent. Elle s'oppose à l'unité monosémantique et empêche de lire un réseau coordonnée par coordonnée.
    La superposition l'explique, mais un simple désalignement entre caractéristiques et axes suffit à le produire, même sans manque de dimensions. Examiner les seuls exemples les plus activateurs donne une illusion de sens unique ; il faut parcourir toute la plage d'activation, sur plusieurs corpus.
  references: |
    Olah et al. | Zoom In: An Introduction to Circuits | 2020
  related: [superposition, interprétabilité mécaniste, neurone artificiel]
- headword: hypothèse de la représentation linéaire
  english: linear representation hypothesis
  domain: safety
  minLevel: 7
  texts: |
    Supposition que, dans un cerveau artificiel, chaque idée correspond à une direction, comme sur une boussole.
    Idée selon laquelle un réseau code les notions, comme le pluriel ou le féminin, par des directions que l'on peut additionner.
    Conjecture selon laquelle les concepts correspondent à des directions de l'espace des activations, leur intensité à une projection et leur combinaison à une somme. Elle fonde les sondes et le pilotage.
    Elle recouvre trois énoncés, sur les différences entre paires, la mesure et l'intervention, que relie le choix d'un produit scalaire adapté. Des caractéristiques irréductiblement multidimensionnelles, comme les jours de la semaine disposés en cercle, contredisent sa version strictement unidimensionnelle.
  formalism: |
    h ≈ ∑ᵢ aᵢ vᵢ
    vᵢ : direction du concept i ; aᵢ : intensité
  references: |
    Park et al. | The Linear Representation Hypothesis and the Geometry of Large Language Models | 2023
  related: [superposition, sonde linéaire, pilotage par activations, vecteur d'activation de concept]
- headword: effet Rashomon
  english: Rashomon effect
  domain: safety
  aliases: [multiplicité des modèles]
  minLevel: 6
  texts: |
    Situation où plusieurs programmes réussissent aussi bien, mais pour des raisons toutes différentes.
    Existence de nombreux modèles aussi performants sur les mêmes données, qui s'appuient pourtant sur des variables différentes et en donnent des lectures contradictoires.
    Multiplicité de prédicteurs presque optimaux mais de structures distinctes, nommée par Leo Breiman d'après un film de Kurosawa. Expliquer l'un d'eux ne revient donc pas à expliquer le phénomène.
    Ces modèles peuvent se contredire sur un individu, dont le sort dépend alors d'une graine aléatoire. Un vaste ensemble de solutions offre en revanche la latitude d'en choisir une plus simple ou plus équitable, et invite à donner l'importance d'une variable sous forme d'intervalle.
  formalism: |
    R(ε) = {f ∈ F : L(f) ≤ L(f*) + ε}
    f* : meilleur modèle de la classe F
  references: |
    Breiman | Statistical Modeling: The Two Cultures | 2001
  related: [interprétabilité, explication post hoc, importance par permutation]
- headword: modèle de menace
  english: threat model
  domain: safety
  minLevel: 5
  texts: |
    Portrait de l'ennemi dont on veut se protéger : ce qu'il cherche, ce qu'il sait, ce qu'il peut faire.
    Description des attaquants envisagés pour un système, de leurs buts et de leurs moyens, établie avant de choisir des défenses.
    Ensemble d'hypothèses sur les objectifs, les connaissances et les capacités d'un adversaire. Toute affirmation de sécurité ou de robustesse n'a de sens que relativement à lui.
    La boule de norme bornée est commode, mais ne couvre ni les transformations physiques ni les reformulations d'un texte, et la robustesse se transfère mal entre normes. Selon le principe de Kerckhoffs, l'évaluation doit supposer la défense connue et l'attaque adaptée à celle-ci.
  references: |
    Carlini et al. | On Evaluating Adversarial Robustness | 2019
  related: [attaque en boîte blanche, attaque en boîte noire, cybersécurité, red teaming]
- headword: attaque par évasion
  english: evasion attack
  domain: safety
  minLevel: 6
  texts: |
    Ruse qui déguise un message ou un virus pour qu'il passe sous le nez d'un détecteur.
    Manœuvre qui modifie une donnée soumise à un modèle déjà en service afin d'échapper à sa détection, comme un pourriel maquillé.
    Classe d'attaques menées à l'inférence, qui altèrent l'entrée pour provoquer une erreur sans toucher au modèle. Elle s'oppose à l'empoisonnement, qui agit sur l'entraînement.
    Ciblée ou non, elle se formule comme une optimisation sous contraintes. Pour un logiciel ou un texte, la modification doit préserver la fonction ou le sens, et l'extraction des caractéristiques n'est pas inversible : une réussite dans l'espace des caractéristiques ne correspond pas toujours à un objet réalisable.
  formalism: |
    maximiser ℓ(f(x + δ), y) pour δ ∈ Δ
    Δ : modifications permises
  references: |
    Biggio et al. | Evasion Attacks against Machine Learning at Test Time | 2013
  related: [exemple antagoniste, empoisonnement de données, attaque en boîte blanche, attaque en boîte noire]
- headword: attaque en boîte blanche
  english: white-box attack
  domain: safety
  minLevel: 6
  texts: |
    Tentative de tromper un programme dont on connaît tout l'intérieur, comme un cambrioleur qui a les plans.
    Tentative de piéger un modèle, menée par quelqu'un qui en connaît entièrement la structure et les réglages.
    Scénario où l'adversaire dispose de l'architecture, des poids et des défenses du modèle visé. Il peut en calculer les gradients pour optimiser directement ses perturbations.
    Ce cadre englobe tous les accès plus faibles : si une méthode par requêtes y fait mieux qu'une méthode à gradient, l'optimisation est défaillante. L'exactitude mesurée sous une attaque donnée ne fournit qu'un majorant de l'exactitude robuste, que seule une certification peut minorer.
  references: |
    Carlini et al. | On Evaluating Adversarial Robustness | 2019
  related: [attaque en boîte noire, méthode du signe du gradient, attaque de Carlini-Wagner, modèle de menace]
- headword: attaque en boîte noire
  english: black-box attack
  domain: safety
  minLevel: 6
  texts: |
    Tentative de tromper un programme sans voir son intérieur, seulement en observant ses réponses.
    Tentative de piéger un modèle dont on ignore les réglages, en lui soumettant des essais et en étudiant ses résultats.
    Scénario où l'adversaire n'accède qu'aux sorties du modèle, scores ou simples décisions. Il procède par requêtes successives ou par transfert depuis un modèle de substitution.
    Le coût se mesure en requêtes, et croît avec la dimension lorsque le gradient est estimé par différences finies. Cacher les scores ne suffit pas, car la frontière de décision reste explorable ; quotas et détection de requêtes voisines sont sans effet sur un pur transfert.
  references: |
    Papernot et al. | Practical Black-Box Attacks against Machine Learning | 2017
  related: [attaque en boîte blanche, transférabilité des attaques, extraction de modèle, attaque par évasion]
- headword: méthode du signe du gradient
  english: fast gradient sign method
  domain: safety
  acronym: FGSM
  minLevel: 6
  texts: |
    Ruse qui éclaircit ou assombrit à peine chaque point d'une image, en un seul coup, pour tromper un programme.
    Procédé qui fabrique une image trompeuse en une seule étape, en décalant chaque pixel d'une même petite quantité dans le sens qui augmente l'erreur.
    Attaque en un pas qui déplace chaque coordonnée de ±ε selon la dérivée de la perte. Elle maximise l'approximation linéaire de celle-ci dans une boule de norme infinie.
    La perte linéarisée augmente de ε fois la norme 1 du gradient, effet qui croît avec la dimension. Plus faible que sa version itérée avec projection, elle ne suffit pas à évaluer une défense ; s'entraîner contre elle seule expose à un surapprentissage catastrophique.
  formalism: |
    x′ = x + ε × signe(∇ₓ ℓ(f(x), y))
  references: |
    Goodfellow et al. | Explaining and Harnessing Adversarial Examples | 2015
  related: [exemple antagoniste, attaque en boîte blanche, attaque de Carlini-Wagner, attaque par évasion]
- headword: attaque de Carlini-Wagner
  english: Carlini-Wagner attack
  domain: safety
  acronym: C&W
  minLevel: 7
  texts: |
    Ruse de deux chercheurs qui trouve, à force d'essais, une retouche minuscule suffisant à tromper un programme.
    Procédé publié en 2017, qui cherche par de nombreuses étapes la plus petite modification d'une image capable d'imposer une réponse fausse.
    Attaque par optimisation qui minimise la norme de la perturbation augmentée d'une perte à marge sur les logits. Elle a mis en échec la distillation défensive.
    Dans la version euclidienne, un changement de variable en tangente hyperbolique respecte les bornes des pixels, et une dichotomie règle la constante de compromis. Travailler sur les logits évite la saturation du softmax ; coûteuse, elle ne donne qu'un majorant de la distance à la frontière.
  formalism: |
    minimiser ‖δ‖₂² + c × g(x + δ)
    g = max(max{Zᵢ : i ≠ t} − Zₜ, −κ)
    Z : logits ; t : classe visée ; κ : marge
  references: |
    Carlini et Wagner | Towards Evaluating the Robustness of Neural Networks | 2017
  related: [méthode du signe du gradient, attaque en boîte blanche, exemple antagoniste, attaque par évasion]
- headword: patch antagoniste
  english: adversarial patch
  domain: safety
  minLevel: 5
  texts: |
    Autocollant aux motifs bizarres qui fait voir n'importe quoi à une caméra intelligente.
    Motif imprimable et bien visible qui, placé dans une scène, pousse un système de vision à se tromper ou à ignorer un objet.
    Perturbation confinée à une petite région de l'image, sans limite d'amplitude, optimisée pour dominer la prédiction. Elle peut agir dans le monde physique, sans accès au fichier analysé.
    Sa robustesse provient d'une optimisation en espérance sur les scènes, les positions et les éclairages. Il échappe aux garanties établies pour de petites normes ; les défenses certifiées reposent sur des champs récepteurs restreints ou sur des masquages, pour une taille maximale supposée connue.
  references: |
    Brown et al. | Adversarial Patch | 2017
  related: [exemple antagoniste, perturbation universelle, attaque par évasion]
- headword: perturbation universelle
  english: universal adversarial perturbation
  domain: safety
  minLevel: 7
  texts: |
    Voile presque invisible, toujours le même, qui trompe un programme sur la plupart des photos.
    Léger bruit calculé une seule fois, qui fausse la réponse d'un modèle sur la majorité des images auxquelles on l'ajoute.
    Vecteur unique de faible norme qui change la prédiction pour une grande part des entrées d'une distribution. Contrairement aux attaques ordinaires, il ne dépend pas de l'exemple visé.
    Son existence s'explique par la corrélation des normales à la frontière de décision, concentrées dans un sous-espace de faible dimension. Estimée sur un échantillon modeste, elle se généralise à des images nouvelles et en partie à d'autres architectures, en attirant les prédictions vers quelques classes dominantes.
  formalism: |
    P(f(X + v) ≠ f(X)) ≥ 1 − δ, avec ‖v‖ₚ ≤ ε
  references: |
    Moosavi-Dezfooli et al. | Universal Adversarial Perturbations | 2017
  related: [exemple antagoniste, patch antagoniste, transférabilité des attaques]
- headword: transférabilité des attaques
  english: adversarial transferability
  domain: safety
  minLevel: 6
  texts: |
    Fait qu'un piège préparé pour un programme en trompe souvent un autre.
    Propriété d'une entrée truquée contre un modèle de rester trompeuse pour d'autres modèles, pourtant construits et entraînés séparément.
    Tendance des exemples antagonistes à conserver leur effet d'un modèle à l'autre, malgré des architectures ou des données différentes. Garder les poids secrets ne suffit donc pas à se protéger.
    Elle croît avec l'alignement des gradients et s'interprète par l'apprentissage commun de caractéristiques prédictives mais non robustes. Une erreur quelconque se transmet bien mieux qu'une classe cible imposée ; une perturbation trop ajustée au modèle source perd son effet ailleurs.
  references: |
    Papernot et al. | Transferability in Machine Learning: from Phenomena to Black-Box Attacks using Adversarial Samples | 2016
  related: [attaque en boîte noire, exemple antagoniste, perturbation universelle]
- headword: entraînement antagoniste
  english: adversarial training
  domain: safety
  minLevel: 6
  texts: |
    Sorte de vaccin qui montre des pièges à un programme pendant qu'il apprend, pour qu'il y résiste.
    Méthode de défense qui fabrique des exemples truqués au cours de l'apprentissage et oblige le modèle à y répondre correctement.
    Minimisation de la perte dans le pire cas au voisinage de chaque exemple. À chaque pas, une attaque approche la perturbation la plus nuisible, puis les poids sont ajustés contre elle.
    Une attaque interne à k pas multiplie le coût par environ k + 1. La robustesse obtenue est empirique, propre à la norme et au rayon choisis, et se paie souvent en exactitude ordinaire ; elle demande plus de données et se dégrade par surapprentissage sans arrêt anticipé.
  formalism: |
    minimiser E[max ℓ(f(x + δ ; θ), y)] selon θ
    maximum pris sur ‖δ‖ ≤ ε
  references: |
    Madry et al. | Towards Deep Learning Models Resistant to Adversarial Attacks | 2018
  related: [exemple antagoniste, robustesse, optimisation distributionnellement robuste, robustesse certifiée]
- headword: masquage du gradient
  english: gradient masking
  domain: safety
  minLevel: 7
  texts: |
    Fausse protection qui brouille les pistes menant aux faiblesses d'un programme, sans les réparer.
    Défaut d'une défense qui gêne seulement le calcul des attaques habituelles et donne une illusion de solidité, alors que les entrées trompeuses existent toujours.
    Situation où les dérivées d'un modèle ne guident plus la recherche d'exemples antagonistes, sans que ceux-ci aient disparu. Elle résulte d'opérations non dérivables, d'aléa ou de saturation.
    On le soupçonne quand une attaque en un pas ou en boîte noire surpasse une attaque itérative, ou qu'un budget illimité n'atteint pas 100 % de succès. Une évaluation correcte remplace les étapes non dérivables par des approximations et moyenne les gradients sur l'aléa.
  references: |
    Athalye et al. | Obfuscated Gradients Give a False Sense of Security: Circumventing Defenses to Adversarial Examples | 2018
  related: [attaque en boîte blanche, entraînement antagoniste, robustesse certifiée]
- headword: robustesse certifiée
  english: certified robustness
  domain: safety
  minLevel: 7
  texts: |
    Promesse, prouvée par les mathématiques, qu'aucune petite retouche d'une image ne changera la réponse.
    Garantie démontrée qu'un modèle conserve sa prédiction pour toutes les modifications d'une entrée qui restent sous une taille donnée.
    Invariance prouvée d'une prédiction dans un voisinage de l'entrée, quelle que soit l'attaque. Elle fournit un minorant de l'exactitude robuste, là où les essais d'attaque donnent un majorant.
    Propagation d'intervalles, relaxations convexes et bornes de Lipschitz sont correctes mais incomplètes : un échec de la preuve n'implique pas une vulnérabilité. Les rayons obtenus restent modestes, demandent un entraînement adapté et garantissent la stabilité de la réponse, non sa justesse.
  formalism: |
    ∀δ, ‖δ‖ₚ ≤ r ⇒ f(x + δ) = f(x)
    r : rayon certifié en x
  references: |
    Wong et Kolter | Provable Defenses against Adversarial Examples via the Convex Outer Adversarial Polytope | 2018
  related: [lissage aléatoire, vérification formelle, robustesse, entraînement antagoniste]
- headword: lissage aléatoire
  english: randomized smoothing
  domain: safety
  minLevel: 7
  texts: |
    Protection qui fait voter un programme sur beaucoup de copies brouillées de la même image.
    Défense qui ajoute de nombreuses fois du bruit à une entrée et retient la réponse majoritaire, d'autant plus sûre que le vote est net.
    Construction d'un classifieur qui renvoie la classe la plus probable d'un modèle de base sous bruit gaussien. La marge du vote fournit un rayon de robustesse en norme euclidienne.
    La borne découle du lemme de Neyman-Pearson et ne suppose rien de l'architecture. Estimée par Monte-Carlo, elle ne vaut qu'avec une forte probabilité et coûte des milliers de passes ; augmenter le bruit élargit les rayons accessibles mais réduit l'exactitude.
  formalism: |
    r = (σ / 2) × (Φ⁻¹(p₁) − Φ⁻¹(p₂))
    p₁, p₂ : probabilités des deux premières classes
    σ : écart type du bruit
    Φ : fonction de répartition normale
  references: |
    Cohen et al. | Certified Adversarial Robustness via Randomized Smoothing | 2019
  related: [robustesse certifiée, entraînement antagoniste, exemple antagoniste]
- headword: vérification formelle
  english: formal verification
  domain: safety
  minLevel: 5
  texts: |
    Fait de prouver par les mathématiques qu'un programme respecte toujours une règle, au lieu de seulement l'essayer.
    Démonstration qu'un logiciel respecte son cahier des charges dans tous les cas prévus, alors que des tests n'en examinent que quelques-uns.
    Preuve mathématique qu'un système satisfait une spécification, par exploration de modèles, interprétation abstraite ou déduction. Pour un réseau, elle établit qu'un ensemble d'entrées ne mène qu'à des sorties admises.
    Décider s'il existe un contre-exemple à une propriété linéaire d'un réseau à ReLU est NP-complet ; les outils combinent relaxations et séparation-évaluation. La preuve ne vaut que pour la spécification écrite, difficile à formuler en perception, et néglige souvent les arrondis flottants.
  formalism: |
    ∀x, P(x) ⇒ Q(f(x))
    P : précondition ; Q : postcondition
  references: |
    Katz et al. | Reluplex: An Efficient SMT Solver for Verifying Deep Neural Networks | 2017
  related: [robustesse certifiée, vérification de modèles, dossier de sûreté]
- headword: optimisation distributionnellement robuste
  english: distributionally robust optimization
  domain: safety
  acronym: DRO
  minLevel: 7
  texts: |
    Façon d'apprendre en se préparant au mélange d'exemples le plus défavorable, plutôt qu'au mélange habituel.
    Méthode d'entraînement qui vise le meilleur résultat dans la pire des populations plausibles, au lieu du meilleur résultat moyen sur les données observées.
    Minimisation du risque maximal sur un ensemble de lois de probabilité proches de la loi empirique. Cet ensemble est défini par une divergence, une distance de Wasserstein ou des mélanges de groupes.
    Par dualité, une petite boule du χ² revient à pénaliser l'écart type de la perte, et une boule de Wasserstein sa pente. Un ensemble trop large rend pessimiste et sensible aux étiquettes erronées ; la version par groupes exige une forte régularisation pour les réseaux surparamétrés.
  formalism: |
    minimiser sup {R(θ, Q) : Q ∈ U} selon θ
    R : risque sous la loi Q ; U : lois plausibles
  references: |
    Duchi et Namkoong | Learning Models with Uniform Performance via Distributionally Robust Optimization | 2021
  related: [entraînement antagoniste, robustesse, corrélation fallacieuse, atténuation des biais]
- headword: empoisonnement de données
  english: data poisoning
  domain: safety
  minLevel: 4
  texts: |
    Sabotage qui glisse de mauvais exemples dans les leçons d'un programme pour qu'il apprenne de travers.
    Attaque qui introduit des exemples truqués parmi ceux qui servent à entraîner un modèle, afin de fausser son comportement futur.
    Altération malveillante du jeu d'entraînement, visant à dégrader le modèle dans son ensemble ou sur des cibles choisies. Les corpus collectés sur le Web et l'apprentissage fédéré y sont particulièrement exposés.
    Il se formalise en optimisation à deux niveaux, l'entraînement formant le problème interne. Les variantes à étiquettes correctes échappent à la relecture, et un effet ciblé demande très peu d'exemples ; empreintes d'intégrité, traçabilité et agrégation robuste réduisent le risque sans l'annuler.
  references: |
    Biggio et al. | Poisoning Attacks against Support Vector Machines | 2012
  related: [porte dérobée, attaque par évasion, modèle de menace]
- headword: porte dérobée
  english: backdoor
  domain: safety
  minLevel: 5
  texts: |
    Piège caché dans un programme, qui se conduit normalement jusqu'à ce qu'il voie un signal secret.
    Comportement secret implanté dans un modèle, qui ne se déclenche qu'en présence d'un mot ou d'un motif choisi par l'attaquant.
    Association cachée entre un déclencheur et une sortie imposée, introduite par les données ou par modification des poids. Les performances restent normales sur les entrées ordinaires, ce qui déjoue la validation.
    Elle peut survivre à l'ajustement fin et à l'entraînement de sûreté. Les défenses reconstruisent le déclencheur ou cherchent des activations anormales, en supposant sa forme ; sous hypothèses cryptographiques, il existe des constructions qu'aucun test efficace ne distingue d'un modèle sain.
  references: |
    Gu et al. | BadNets: Identifying Vulnerabilities in the Machine Learning Model Supply Chain | 2017
  related: [empoisonnement de données, alignement trompeur, cybersécurité]
- headword: extraction de modèle
  english: model extraction
  domain: safety
  aliases: [vol de modèle]
  minLevel: 6
  texts: |
    Vol qui consiste à poser énormément de questions à un programme pour en fabriquer une copie.
    Attaque qui utilise les réponses d'un service d'IA pour construire une imitation de celui-ci, sans accéder à ses fichiers.
    Reconstitution non autorisée de la fonction ou des paramètres d'un prédicteur à partir de requêtes. La copie évite le coût de l'entraînement et peut servir à préparer d'autres attaques.
    On distingue l'exactitude sur la tâche, la fidélité aux réponses et l'équivalence fonctionnelle. Une régression logistique à d variables se déduit de d + 1 probabilités exactes ; arrondir les scores ou limiter les requêtes ne fait qu'élever le coût, et le tatouage n'aide qu'à prouver la copie.
  references: |
    Tramèr et al. | Stealing Machine Learning Models via Prediction APIs | 2016
  related: [attaque en boîte noire, inversion de modèle, extraction de données d'entraînement, distillation de connaissances]
- headword: inversion de modèle
  english: model inversion
  domain: safety
  minLevel: 6
  texts: |
    Ruse qui fait marcher un programme à l'envers, pour retrouver un visage à partir d'un nom.
    Attaque qui remonte des résultats d'un système vers des informations privées, par exemple un portrait approximatif d'une personne qu'il sait reconnaître.
    Reconstruction d'attributs sensibles ou d'une entrée représentative d'une classe à partir des sorties d'un prédicteur. Elle cherche l'entrée la plus vraisemblable compte tenu des scores observés.
    Le résultat est souvent un prototype de classe, qui ne révèle un individu que si la classe lui correspond. Il faut séparer la fuite propre à l'entraînement de ce qu'apportent l'a priori et les corrélations de la population, que la confidentialité différentielle ne cherche pas à cacher.
  references: |
    Fredrikson et al. | Model Inversion Attacks that Exploit Confidence Information and Basic Countermeasures | 2015
  related: [inférence d'appartenance, extraction de données d'entraînement, extraction de modèle]
- headword: inférence d'appartenance
  english: membership inference
  domain: safety
  acronym: MIA
  minLevel: 6
  texts: |
    Ruse pour deviner si la fiche d'une personne faisait partie des exemples appris par un programme.
    Attaque qui détermine si une donnée précise a servi à entraîner un modèle, ce qui peut révéler qu'une personne figurait parmi des patients.
    Test d'hypothèse décidant si un exemple connu figurait dans le jeu d'entraînement. Il exploite le fait que la perte est souvent plus faible sur les exemples vus.
    Les tests puissants calibrent la difficulté de chaque exemple à l'aide de modèles de référence, et s'évaluent à très faible taux de faux positifs. Un décalage de distribution entre membres et non-membres gonfle artificiellement les résultats ; la confidentialité différentielle borne la puissance de tout test.
  formalism: |
    sous (ε, δ)-confidentialité différentielle :
    TVP ≤ exp(ε) × TFP + δ
    TVP, TFP : taux de vrais et de faux positifs
  references: |
    Shokri et al. | Membership Inference Attacks Against Machine Learning Models | 2017
  related: [inversion de modèle, mémorisation, extraction de données d'entraînement, confidentialité différentielle]
- headword: mémorisation
  english: memorization
  domain: safety
  minLevel: 5
  texts: |
    Fait, pour un programme, de retenir par cœur certains exemples au point de pouvoir les réciter.
    Phénomène par lequel un modèle conserve des textes ou des images précis de son entraînement et peut les restituer presque à l'identique.
    Rétention dans les paramètres d'informations propres à des exemples individuels, au-delà des régularités générales. On la mesure par la restitution littérale ou par l'effet du retrait d'un exemple.
    Elle croît avec la taille du modèle, la duplication des données et la longueur du contexte fourni, et survient sans surapprentissage global. Sur des distributions à longue traîne, Feldman montre qu'elle peut être nécessaire à une généralisation presque optimale, d'où un coût de la confidentialité.
  references: |
    Carlini et al. | Quantifying Memorization Across Neural Language Models | 2022
    Feldman | Does Learning Require Memorization? A Short Tale about a Long Tail | 2020
  related: [extraction de données d'entraînement, inférence d'appartenance, surapprentissage, désapprentissage]
- headword: extraction de données d'entraînement
  english: training data extraction
  domain: safety
  minLevel: 6
  texts: |
    Ruse qui pousse un programme à réciter des textes qu'il a lus, parfois secrets.
    Attaque qui amène un modèle à restituer mot pour mot des documents appris, comme des adresses ou des pages de livres.
    Récupération d'exemples littéraux du corpus d'un modèle génératif par simple interrogation. À la différence de l'inférence d'appartenance, l'adversaire ne connaît pas d'avance le contenu recherché.
    Les audits génèrent de nombreux candidats, les classent par vraisemblance relative, puis les confrontent au corpus. Le taux obtenu ne fait que minorer la mémorisation : l'alignement peut la masquer sans l'effacer, et un filtre de copies exactes laisse passer les variantes proches.
  references: |
    Carlini et al. | Extracting Training Data from Large Language Models | 2021
  related: [mémorisation, inférence d'appartenance, inversion de modèle, fuite de prompt]
- headword: jailbreak
  english: jailbreak
  domain: safety
  aliases: [débridage]
  minLevel: 4
  texts: |
    Ruse d'un utilisateur pour faire dire à un assistant ce qu'il devrait refuser.
    Demande formulée de façon à contourner les règles de sécurité d'un agent conversationnel et à en obtenir un contenu interdit.
    Attaque par laquelle l'utilisateur neutralise les refus appris d'un modèle aligné. Elle vise la politique de sûreté du modèle, alors que l'injection de prompt détourne les instructions d'une application.
    Deux causes sont avancées : la concurrence entre obéissance et innocuité, et des capacités qui se généralisent plus loin que l'entraînement de sûreté. Le taux de succès dépend du nombre d'essais et du juge ; compter toute absence de refus surestime le danger des réponses obtenues.
  references: |
    Wei et al. | Jailbroken: How Does LLM Safety Training Fail? | 2023
  related: [injection de prompt, suffixe antagoniste, red teaming, usage malveillant]
- headword: suffixe antagoniste
  english: adversarial suffix
  domain: safety
  minLevel: 7
  texts: |
    Charabia calculé par ordinateur et collé à la fin d'une question pour faire désobéir un assistant.
    Suite de caractères d'apparence absurde, trouvée automatiquement, qui fait céder un modèle de langage lorsqu'on l'ajoute après une demande interdite.
    Séquence de jetons optimisée et placée en fin de requête pour supprimer le refus d'un modèle. Elle transpose au texte, par recherche discrète, le principe des exemples antagonistes.
    Obtenue sur plusieurs requêtes et modèles ouverts, une même séquence peut se transférer à des modèles fermés. Sa perplexité élevée la rend détectable, mais ce filtre ne résiste pas à une recherche contrainte à rester lisible ; elle sert de test de robustesse dans le pire cas.
  references: |
    Zou et al. | Universal and Transferable Adversarial Attacks on Aligned Language Models | 2023
  related: [jailbreak, exemple antagoniste, injection de prompt, transférabilité des attaques]
- headword: injection indirecte de prompt
  english: indirect prompt injection
  domain: safety
  minLevel: 5
  texts: |
    Ordre caché dans une page ou un courriel, auquel un assistant obéit en le lisant pour nous.
    Attaque où un tiers dissimule des consignes dans un document qu'une IA consultera, afin de la détourner à l'insu de son utilisateur.
    Détournement d'un modèle par des instructions placées dans des contenus qu'il récupère, sans accès de l'attaquant à la conversation. Il exploite l'absence de séparation stricte entre données et commandes.
    Le risque culmine quand un agent réunit données privées, contenus non fiables et moyen de communiquer vers l'extérieur. Délimiteurs et détecteurs n'offrent qu'une protection statistique ; les garanties viennent du moindre privilège et d'un contrôle des flux d'information extérieur au modèle.
  references: |
    Greshake et al. | Not What You've Signed Up For: Compromising Real-World LLM-Integrated Applications with Indirect Prompt Injection | 2023
  related: [injection de prompt, jailbreak, fuite de prompt, génération augmentée par récupération]
- headword: fuite de prompt
  english: prompt leaking
  domain: safety
  minLevel: 5
  texts: |
    Situation où un assistant dévoile les consignes secrètes que son créateur lui avait données.
    Divulgation, souvent provoquée par un utilisateur, des instructions cachées qui règlent le comportement d'un agent conversationnel.
    Révélation par un modèle de son message système ou d'autres instructions confidentielles de son contexte. Elle concerne le texte fourni à l'inférence, non les données mémorisées dans les poids.
    Une consigne de secret n'est pas un contrôle d'accès, et un filtre littéral ne reconnaît pas les reformulations. Le texte obtenu peut aussi être inventé. Il faut tenir le contexte pour lisible par l'utilisateur et placer identifiants et règles d'autorisation hors du modèle.
  references: |
    Perez et Ribeiro | Ignore Previous Prompt: Attack Techniques For Language Models | 2022
  related: [injection de prompt, prompt système, jailbreak, extraction de données d'entraînement]
- headword: red teaming
  english: red teaming
  domain: safety
  aliases: [équipe rouge]
  minLevel: 5
  texts: |
    Exercice où des gens jouent les méchants, avec permission, pour trouver les faiblesses d'un programme.
    Test autorisé au cours duquel une équipe attaque un système comme le ferait un adversaire, afin de corriger ses failles.
    Recherche organisée de comportements dangereux par simulation d'un adversaire, menée par des humains ou par d'autres modèles. Exploratoire et adaptative, elle complète les bancs d'essai fixes.
    Il prouve l'existence de défaillances sans en estimer la fréquence ni en garantir l'absence. Ses résultats dépendent de l'accès, du temps et de la diversité des testeurs ; corriger sur les cas trouvés puis évaluer sur les mêmes surestime le progrès.
  references: |
    Perez et al. | Red Teaming Language Models with Language Models | 2022
  related: [évaluation des capacités dangereuses, jailbreak, modèle de menace, audit algorithmique]
- headword: refus excessif
  english: over-refusal
  domain: safety
  minLevel: 5
  texts: |
    Défaut d'un assistant trop méfiant, qui dit non à des questions sans danger.
    Tendance d'un modèle à rejeter une demande légitime parce qu'elle ressemble à une demande dangereuse, comme « tuer un processus » en informatique.
    Faux positif du comportement de sûreté, par lequel un modèle décline ou édulcore une réponse inoffensive. Il provient souvent d'une généralisation fondée sur des mots plutôt que sur le sens.
    Il se mesure conjointement au taux de réponses nuisibles, car déplacer un seuil ne fait qu'échanger une erreur contre l'autre. Des paires de requêtes proches, de part et d'autre de la limite, améliorent la discrimination ; les esquives partielles échappent au repérage par formules types.
  references: |
    Röttger et al. | XSTest: A Test Suite for Identifying Exaggerated Safety Behaviours in Large Language Models | 2024
  related: [taxe d'alignement, garde-fou, faux positif, jailbreak]
