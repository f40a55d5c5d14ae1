- headword: optimisation convexe
  english: convex optimization
  domain: mathematics
  minLevel: 5
  texts: |
    Recherche du point le plus bas d'un terrain en forme de bol, où aucun faux creux ne peut piéger.
    Étude des problèmes de minimisation dont le relief n'a qu'une seule vallée, si bien qu'une solution impossible à améliorer localement est la meilleure de toutes.
    Classe des problèmes de minimisation dont l'objectif reste sous ses cordes et dont le domaine admissible contient ses segments. Tout minimum local y est global ; le lasso, la régression logistique et les SVM en relèvent.
    Au premier ordre, l'écart à l'optimum décroît en O(1/√k) pour un objectif lipschitzien, en O(1/k) s'il est lisse et en O(1/k²) avec accélération. Les points intérieurs traitent les classes coniques usuelles en temps polynomial, mais certains problèmes convexes, comme la programmation copositive, sont NP-difficiles.
  formalism: |
    min f(x) sous gᵢ(x) ≤ 0 et Ax = b
    f et gᵢ convexes
  references: |
    Boyd et Vandenberghe | Convex Optimization | 2004
  related: [optimisation non convexe, fonction convexe, optimisation, programmation quadratique]
- headword: optimisation non convexe
  english: non-convex optimization
  domain: mathematics
  minLevel: 6
  texts: |
    Recherche du point le plus bas d'un terrain plein de bosses et de creux trompeurs.
    Étude des problèmes de minimisation au relief accidenté, où suivre la pente peut mener à une solution différente selon le point de départ.
    Classe des problèmes de minimisation où l'optimalité locale ne garantit plus l'optimalité globale, comme l'entraînement d'un réseau de neurones. Les méthodes locales y rencontrent minima secondaires, plateaux et points selles.
    Le problème global est NP-difficile en général. Pour un objectif minoré à gradient lipschitzien, la descente de gradient atteint une norme de gradient ε en O(1/ε²) itérations. Une structure particulière, telle la condition de Polyak-Łojasiewicz, rétablit une convergence vers l'optimum global.
  references: |
    Jain et Kar | Non-convex Optimization for Machine Learning | 2017
  related: [optimisation convexe, minimum local, point selle, optimisation]
- headword: optimisation sous contraintes
  english: constrained optimization
  domain: mathematics
  minLevel: 5
  texts: |
    Recherche du meilleur choix qui respecte des règles imposées, comme le meilleur goûter sans dépasser son argent de poche.
    Recherche du minimum ou du maximum d'une fonction parmi les seules solutions qui vérifient certaines conditions, comme un budget ou une capacité.
    Minimisation d'une fonction sur un ensemble admissible décrit par des égalités et des inégalités quelconques. L'optimum peut se trouver sur la frontière, où le gradient de l'objectif n'a pas à s'annuler.
    La projection convient aux domaines simples ; les barrières maintiennent les itérés à l'intérieur. Une pénalité quadratique n'impose l'admissibilité qu'à la limite d'un poids infini, ce qui dégrade le conditionnement ; le lagrangien augmenté l'évite en estimant les multiplicateurs.
  formalism: |
    min f(x) sous gᵢ(x) ≤ 0 et hⱼ(x) = 0
  references: |
    Nocedal et Wright | Numerical Optimization | 1999
  related: [optimisation, multiplicateur de Lagrange, conditions de Karush-Kuhn-Tucker, programmation linéaire]
- headword: optimisation combinatoire
  english: combinatorial optimization
  domain: mathematics
  minLevel: 5
  texts: |
    Recherche du meilleur arrangement parmi un nombre gigantesque, comme l'ordre des maisons dans la tournée du facteur.
    Recherche de la meilleure solution parmi des ordres, des choix ou des répartitions en nombre fini, mais bien trop grand pour tous les essayer.
    Minimisation d'un coût sur un ensemble fini de structures discrètes, telles que des permutations, des sous-ensembles ou des chemins. Certains problèmes sont polynomiaux, comme l'affectation ; d'autres sont NP-difficiles, comme le voyageur de commerce.
    Les cas faciles tiennent souvent à une structure de matroïde, de flot ou de polytope entier. Ailleurs, la séparation et évaluation certifie l'optimum en temps exponentiel au pire, les algorithmes d'approximation garantissent un ratio, et les métaheuristiques n'offrent généralement aucune garantie en temps limité.
  references: |
    Papadimitriou et Steiglitz | Combinatorial Optimization: Algorithms and Complexity | 1982
  related: [programmation linéaire en nombres entiers, optimisation, algorithme hongrois, arbre couvrant minimal]
- headword: optimisation multiobjectif
  english: multi-objective optimization
  domain: mathematics
  aliases: [optimisation multicritère]
  minLevel: 6
  texts: |
    Recherche de bons compromis entre des envies qui s'opposent, comme un vélo à la fois léger, solide et pas cher.
    Recherche de solutions jugées sur plusieurs critères à la fois, lorsque améliorer l'un oblige souvent à en dégrader un autre.
    Minimisation simultanée de plusieurs critères, qui n'ordonnent que partiellement les solutions. On cherche celles qui ne sont pas dominées, ou l'on se ramène à un seul critère par pondération ou par contraintes.
    Une somme à poids strictement positifs donne des optima de Pareto, mais manque les portions non convexes du front, qu'atteignent la scalarisation de Tchebychev et la méthode des ε-contraintes. Avec de nombreux critères, presque toutes les solutions deviennent incomparables, ce qui affaiblit la sélection par dominance.
  formalism: |
    min (f₁(x), …, fₘ(x)), x ∈ C
    scalarisation : min ∑ᵢ wᵢ fᵢ(x), wᵢ > 0
  references: |
    Deb | Multi-Objective Optimization Using Evolutionary Algorithms | 2001
  related: [front de Pareto, optimisation, apprentissage multitâche]
- headword: optimisation sans dérivées
  english: derivative-free optimization
  domain: mathematics
  aliases: [optimisation d'ordre zéro, optimisation en boîte noire]
  minLevel: 6
  texts: |
    Recherche du meilleur réglage uniquement par essais, sans rien pour indiquer dans quel sens tourner les boutons.
    Famille de méthodes qui cherchent le minimum d'une fonction en n'utilisant que ses valeurs, lorsque sa pente est inconnue ou inexploitable.
    Minimisation d'une fonction accessible seulement par des évaluations, comme le résultat d'une simulation. Elle regroupe la recherche directe, les méthodes à modèle de substitution et les stratégies d'évolution.
    Pour un objectif convexe lisse, estimer le gradient dans des directions aléatoires multiplie le nombre d'itérations par un facteur de l'ordre de la dimension. Les recherches directes convergent vers la stationnarité grâce à des familles positivement génératrices ; le bruit interdit des différences finies trop fines.
  references: |
    Conn et al. | Introduction to Derivative-Free Optimization | 2009
  related: [méthode de Nelder-Mead, optimisation bayésienne, optimisation, algorithme génétique]
- headword: optimisation à deux niveaux
  english: bilevel optimization
  domain: mathematics
  aliases: [optimisation biniveau]
  minLevel: 7
  texts: |
    Recherche du meilleur choix quand quelqu'un d'autre y répondra ensuite par son propre meilleur choix.
    Problème formé de deux recherches emboîtées, où juger chaque décision extérieure demande d'abord de résoudre entièrement un problème intérieur qui en dépend.
    Problème dont une contrainte impose à certaines variables d'être la solution d'un second problème de minimisation. Le réglage d'hyperparamètres en est un : la perte de validation dépend de poids qui minimisent la perte d'entraînement.
    Elle est NP-difficile même lorsque tout est linéaire. L'hypergradient s'obtient en déroulant le solveur interne, au prix de la mémoire, ou par le théorème des fonctions implicites, qui suppose une hessienne inversible. Des solutions internes multiples obligent à choisir une formulation optimiste ou pessimiste.
  formalism: |
    min F(λ, θ*(λ)) en λ
    θ*(λ) ∈ argmin G(λ, θ) en θ
  references: |
    Colson et al. | An Overview of Bilevel Optimization | 2007
  related: [optimisation des hyperparamètres, méta-apprentissage, optimisation sous contraintes]
- headword: front de Pareto
  english: Pareto front
  domain: mathematics
  aliases: [frontière de Pareto]
  minLevel: 5
  texts: |
    Ensemble des choix qu'on ne peut plus améliorer sur un point sans perdre sur un autre.
    Courbe des meilleurs compromis entre plusieurs critères, comme le prix et la qualité, une fois écartées les solutions battues sur tous les plans.
    Image, dans l'espace des critères, des solutions non dominées d'un problème multiobjectif. Une solution en domine une autre si elle est au moins aussi bonne sur chaque critère et strictement meilleure sur l'un d'eux.
    Il peut être non convexe ou non connexe, et sa dimension vaut typiquement m − 1 pour m critères continus en conflit. On juge ses approximations par l'hypervolume dominé, relatif à un point de référence. Y choisir un point exige des préférences extérieures au problème.
  formalism: |
    en minimisation, x domine y si
    ∀ i, fᵢ(x) ≤ fᵢ(y) et ∃ j, fⱼ(x) < fⱼ(y)
  related: [optimisation multiobjectif, fonction objectif]
- headword: ensemble convexe
  english: convex set
  domain: mathematics
  minLevel: 5
  texts: |
    Forme sans trou ni renfoncement, où l'on va tout droit d'un point à un autre sans sortir.
    Région qui contient entièrement le segment joignant deux quelconques de ses points, comme un disque, mais pas un croissant.
    Partie d'un espace vectoriel réel stable par barycentre à poids positifs. Demi-espaces, boules et polyèdres en sont des exemples ; la propriété se conserve par intersection et par image affine, mais pas par réunion.
    Fermé et non vide dans un espace de Hilbert, il admet une projection unique et s'écrit comme l'intersection des demi-espaces fermés qui le contiennent. Compact en dimension finie, il est l'enveloppe de ses points extrêmes, parmi lesquels toute forme linéaire atteint son optimum.
  formalism: |
    x, y ∈ C, t ∈ [0, 1] ⇒ tx + (1 − t)y ∈ C
  references: |
    Rockafellar | Convex Analysis | 1970
  related: [enveloppe convexe, fonction convexe, optimisation convexe]
- headword: forte convexité
  english: strong convexity
  domain: mathematics
  minLevel: 6
  texts: |
    Qualité d'un bol bien creusé partout, sans aucune zone presque plate où une bille traînerait.
    Propriété d'une fonction qui se courbe partout vers le haut au moins autant qu'une certaine parabole, ce qui rend son minimum unique et net.
    Propriété d'une fonction qui reste convexe quand on lui retranche (μ/2)‖x‖², pour un μ > 0. Dans le cas C², toutes les valeurs propres de la hessienne valent au moins μ ; une pénalité L2 la confère à toute perte convexe.
    Avec un gradient L-lipschitzien, elle donne une convergence linéaire en O((L/μ) ln(1/ε)) itérations de gradient, l'accélération ramenant le facteur à √(L/μ). Elle implique la condition de Polyak-Łojasiewicz et la stricte convexité, sans réciproque : x⁴ est strictement convexe sans la vérifier.
  formalism: |
    f(y) ≥ f(x) + ∇f(x)ᵀ(y − x) + (μ/2) ‖y − x‖²
  references: |
    Boyd et Vandenberghe | Convex Optimization | 2004
  related: [fonction convexe, optimisation convexe, matrice définie positive, conditionnement d'une matrice]
- headword: fonction lipschitzienne
  english: Lipschitz function
  domain: mathematics
  minLevel: 6
  texts: |
    Courbe dont la pente ne dépasse jamais une certaine limite, comme une route sans côte trop raide.
    Fonction dont la sortie ne peut jamais varier de plus d'un multiple fixé de la variation de son entrée.
    Application pour laquelle la distance entre deux images est majorée par L fois la distance entre leurs antécédents. Si elle est différentiable sur un ouvert convexe, la plus petite constante L est la borne supérieure de la norme de sa différentielle.
    Sur ℝⁿ, le théorème de Rademacher la rend différentiable presque partout. Sa constante convertit une marge de classification en rayon de robustesse certifié, mais son calcul exact est NP-difficile pour un réseau ReLU. En optimisation, « L-lisse » applique cette propriété au gradient.
  formalism: |
    ∀ x, y : ‖f(x) − f(y)‖ ≤ L ‖x − y‖
  related: [application contractante, norme spectrale, robustesse]
- headword: point selle
  english: saddle point
  domain: mathematics
  aliases: [point col]
  minLevel: 5
  texts: |
    Endroit plat d'où le terrain monte dans un sens et descend dans l'autre, comme un col de montagne.
    Point où la pente d'une fonction est nulle sans qu'il s'agisse d'un creux ni d'un sommet, car elle croît dans certaines directions et décroît dans d'autres.
    Point de gradient nul qui n'est pas un extremum local, par exemple quand la hessienne a des valeurs propres des deux signes. Dans un problème min-max, c'est un couple qui minimise en une variable et maximise en l'autre.
    Initialisée au hasard, une descente de gradient à petit pas évite presque sûrement ceux qui ont une courbure strictement négative, mais peut mettre un temps exponentiel à s'en éloigner ; des perturbations l'accélèrent. Sur un jeu bilinéaire, la descente-montée simultanée s'en écarte en spirale.
  formalism: |
    exemple : f(x, y) = x² − y² en (0, 0)
    min-max : f(x*, y) ≤ f(x*, y*) ≤ f(x, y*)
  references: |
    Dauphin et al. | Identifying and Attacking the Saddle Point Problem in High-Dimensional Non-Convex Optimization | 2014
  related: [point critique, minimum local, matrice hessienne, optimisation non convexe]
- headword: point critique
  english: critical point
  domain: mathematics
  aliases: [point stationnaire]
  minLevel: 5
  texts: |
    Tout endroit d'un terrain où le sol est parfaitement horizontal : sommet, fond de vallée ou col.
    Point où la dérivée d'une fonction s'annule, et qu'il faut donc examiner quand on cherche un minimum ou un maximum.
    Point où toutes les dérivées partielles d'une fonction différentiable s'annulent, quelle que soit sa courbure. Tout extremum local intérieur en est un, d'après la règle de Fermat, mais la réciproque est fausse.
    Si la hessienne y est inversible, il est isolé et le lemme de Morse ramène localement la fonction à une forme quadratique, dont l'indice compte les directions descendantes. Pour une fonction localement lipschitzienne non lisse, on demande que zéro appartienne au sous-différentiel de Clarke.
  formalism: |
    ∇f(x*) = 0
  related: [point selle, minimum local, gradient, minimum global]
- headword: point fixe
  english: fixed point
  domain: mathematics
  minLevel: 5
  texts: |
    Chose qu'une transformation laisse à sa place, comme le centre d'un manège qui tourne.
    Valeur qu'une fonction renvoie inchangée, comme 0 et 1 pour la fonction carré ; un calcul répété qui l'atteint n'en bouge plus.
    Élément égal à sa propre image par une application. Si des itérations d'une application continue convergent, leur limite en est un ; l'équation de Bellman et PageRank s'écrivent sous cette forme.
    Son existence découle de Banach pour une contraction sur un espace complet, de Brouwer pour une application continue d'un convexe compact de ℝⁿ dans lui-même, de Knaster-Tarski sur un treillis complet en cas de monotonie. Il est localement attractif si le rayon spectral de la jacobienne est inférieur à 1.
  formalism: |
    f(x*) = x*
    itération : xₖ₊₁ = f(xₖ)
  related: [application contractante, convergence, équation de Bellman, loi stationnaire]
- headword: application contractante
  english: contraction mapping
  domain: mathematics
  aliases: [contraction]
  minLevel: 6
  texts: |
    Transformation qui rapproche toujours les points entre eux, comme une photocopie en réduction répétée jusqu'à n'en laisser qu'un.
    Fonction qui réduit toutes les distances d'au moins un même pourcentage, si bien qu'en la répétant on tend vers le même résultat depuis n'importe quel départ.
    Application d'un espace métrique dans lui-même, lipschitzienne de rapport strictement inférieur à 1. Si l'espace est complet et non vide, le théorème de Banach lui garantit un unique point fixe, vers lequel ses itérées convergent géométriquement.
    La propriété dépend de la distance : l'opérateur de Bellman actualisé la vérifie en norme infinie, mais peut la perdre une fois composé avec une projection euclidienne. Diminuer strictement les distances sans rapport uniforme ne garantit pas de point fixe, sauf sur un compact.
  formalism: |
    d(f(x), f(y)) ≤ k d(x, y), 0 ≤ k < 1
    d(xₙ, x*) ≤ kⁿ d(x₀, x*)
  references: |
    Banach | Sur les opérations dans les ensembles abstraits et leur application aux équations intégrales | 1922
  related: [point fixe, fonction lipschitzienne, équation de Bellman]
- headword: multiplicateur de Lagrange
  english: Lagrange multiplier
  domain: mathematics
  minLevel: 5
  texts: |
    Nombre qui donne le prix d'une règle à respecter : ce qu'on gagnerait si elle était un peu assouplie.
    Inconnue supplémentaire associée à une contrainte, qui permet de l'intégrer à la fonction à optimiser et mesure combien elle pèse sur le résultat.
    Coefficient d'une contrainte dans la combinaison linéaire de gradients qui s'annule en un extremum lié. Au signe près, il donne la sensibilité de la valeur optimale à un déplacement de cette contrainte.
    L'indépendance linéaire des gradients des contraintes actives en assure l'existence et l'unicité ; sans qualification, il peut ne pas exister. Il est de signe libre pour une égalité, positif pour une inégalité. La solution cherchée est un point stationnaire du lagrangien, en général pas un minimum.
  formalism: |
    L(x, λ) = f(x) + ∑ⱼ λⱼ hⱼ(x)
    ∇f(x*) + ∑ⱼ λⱼ ∇hⱼ(x*) = 0, hⱼ(x*) = 0
  related: [conditions de Karush-Kuhn-Tucker, dualité lagrangienne, optimisation sous contraintes]
- headword: conditions de Karush-Kuhn-Tucker
  english: Karush-Kuhn-Tucker conditions
  domain: mathematics
  acronym: KKT
  minLevel: 6
  texts: |
    Liste de vérifications montrant qu'une bille ne roule plus : le sol est plat, ou des murs la retiennent.
    Ensemble de relations que doit normalement vérifier la meilleure solution d'un problème comportant des limites à ne pas dépasser, seules comptant les limites atteintes.
    Conditions d'optimalité du premier ordre sous contraintes d'inégalité : stationnarité du lagrangien, admissibilité, positivité des multiplicateurs et complémentarité. Cette dernière annule le multiplicateur de toute contrainte inactive.
    Elles sont nécessaires sous une hypothèse de qualification, telle l'indépendance des gradients actifs ou, dans le cas convexe, la condition de Slater. Elles sont suffisantes pour un problème convexe. Dans une SVM, la complémentarité explique que seuls les vecteurs de support aient un coefficient non nul.
  formalism: |
    pour min f(x) sous gᵢ(x) ≤ 0 :
    ∇f(x*) + ∑ᵢ μᵢ ∇gᵢ(x*) = 0
    gᵢ(x*) ≤ 0, μᵢ ≥ 0, μᵢ gᵢ(x*) = 0
  references: |
    Kuhn et Tucker | Nonlinear Programming | 1951
  related: [multiplicateur de Lagrange, dualité lagrangienne, optimisation sous contraintes, vecteur de support]
- headword: dualité lagrangienne
  english: Lagrangian duality
  domain: mathematics
  minLevel: 6
  texts: |
    Façon de transformer un problème en un problème jumeau, où les interdictions sont remplacées par des amendes.
    Technique qui associe à une minimisation sous contraintes un second problème, de maximisation, dont chaque solution fournit un plancher pour le premier.
    Construction qui minore la valeur d'un problème primal en minimisant son lagrangien à multiplicateurs fixés, puis maximise ce minorant. L'écart entre les deux valeurs optimales est appelé saut ; quand il est nul, la dualité est dite forte.
    La fonction duale est concave même si le primal n'est pas convexe. Dans le cas convexe, la condition de Slater annule le saut, et tout couple primal-dual admissible certifie une précision. Le dual d'une SVM ne fait intervenir que des produits scalaires, d'où l'astuce du noyau.
  formalism: |
    q(μ) = infₓ [f(x) + ∑ᵢ μᵢ gᵢ(x)]
    d* = sup {q(μ) : μ ≥ 0} ≤ p*
    p* : minimum de f sous gᵢ(x) ≤ 0
  references: |
    Boyd et Vandenberghe | Convex Optimization | 2004
  related: [multiplicateur de Lagrange, conditions de Karush-Kuhn-Tucker, optimisation convexe]
- headword: sous-gradient
  english: subgradient
  domain: mathematics
  minLevel: 6
  texts: |
    Pente de remplacement utilisée à la pointe d'une courbe en V, là où la vraie pente n'existe pas.
    Pente d'une droite qui touche une courbe convexe en un point tout en restant en dessous, utilisable même là où la courbe fait un angle.
    Vecteur définissant une minorante affine d'une fonction convexe, exacte au point considéré. Leur ensemble, le sous-différentiel, se réduit au gradient là où celui-ci existe et vaut [−1, 1] pour la valeur absolue en zéro.
    Un point est un minimum global si et seulement si le vecteur nul en est un. Son opposé n'est pas forcément une direction de descente : la méthode associée emploie des pas décroissants et converge en O(1/√k), vitesse optimale pour les fonctions convexes lipschitziennes en grande dimension.
  formalism: |
    g ∈ ∂f(x) ⇔ ∀ y, f(y) ≥ f(x) + gᵀ(y − x)
  references: |
    Rockafellar | Convex Analysis | 1970
  related: [gradient, fonction convexe, opérateur proximal]
- headword: opérateur proximal
  english: proximal operator
  domain: mathematics
  minLevel: 7
  texts: |
    Règle qui déplace un point vers un meilleur endroit, tout en le retenant à son départ par un élastique.
    Opération qui cherche le meilleur compromis entre diminuer une fonction et rester près d'un point donné, même si cette fonction présente des angles.
    Application qui associe à un point le minimiseur d'une fonction convexe augmentée de la moitié du carré de la distance à ce point. Il généralise la projection et devient le seuillage doux pour la norme L1.
    Pour une fonction convexe propre semi-continue inférieurement, c'est la résolvante du sous-différentiel : il est fermement non expansif et ses points fixes sont les minimiseurs. Alterné avec un pas de gradient sur un terme lisse, il converge en O(1/k), ou en O(1/k²) avec FISTA.
  formalism: |
    prox(v) = argminₓ [f(x) + ½ ‖x − v‖₂²]
    f = λ|·| : signe(v) max(|v| − λ, 0)
  references: |
    Moreau | Proximité et dualité dans un espace hilbertien | 1965
  related: [gradient projeté, sous-gradient, lasso, ADMM]
- headword: programmation linéaire
  english: linear programming
  domain: mathematics
  aliases: [optimisation linéaire]
  minLevel: 5
  texts: |
    Calcul des meilleures quantités à fabriquer avec des réserves limitées, quand produire le double coûte et rapporte le double.
    Recherche du meilleur résultat quand le gain et toutes les contraintes sont des expressions du premier degré de quantités que l'on peut fractionner.
    Optimisation d'une forme linéaire de variables réelles sur un polyèdre défini par des contraintes affines. Sous forme standard, si l'optimum est fini, il est atteint en un sommet.
    Les méthodes de l'ellipsoïde et de points intérieurs la résolvent en temps polynomial en la taille binaire des données. La dualité forte vaut dès que le primal a un optimum fini. Une matrice totalement unimodulaire et un second membre entier rendent tous les sommets entiers.
  formalism: |
    min cᵀx sous Ax = b, x ≥ 0
    dual : max bᵀy sous Aᵀy ≤ c
  references: |
    Dantzig | Linear Programming and Extensions | 1963
  related: [algorithme du simplexe, programmation linéaire en nombres entiers, programmation quadratique, optimisation sous contraintes]
- headword: programmation quadratique
  english: quadratic programming
  domain: mathematics
  aliases: [optimisation quadratique]
  minLevel: 6
  texts: |
    Recherche du point le plus bas d'une cuvette bien régulière, sans sortir d'un enclos aux murs droits.
    Recherche du minimum d'une expression du second degré, lorsque les conditions imposées aux inconnues sont toutes du premier degré.
    Minimisation d'un polynôme de degré deux sous des contraintes affines. Le problème est convexe si sa matrice est semi-définie positive, comme dans l'entraînement d'une machine à vecteurs de support.
    Le cas convexe se résout en temps polynomial, alors qu'une seule valeur propre négative rend le problème NP-difficile. Avec de simples égalités, les conditions KKT forment un système linéaire ; avec des inégalités, on emploie des méthodes d'ensemble actif ou de points intérieurs.
  formalism: |
    min ½ xᵀQx + cᵀx sous Ax ≤ b
  references: |
    Nocedal et Wright | Numerical Optimization | 1999
  related: [programmation linéaire, optimisation convexe, optimisation sous contraintes, machine à vecteurs de support]
- headword: programmation linéaire en nombres entiers
  english: integer linear programming
  domain: mathematics
  acronym: PLNE
  minLevel: 6
  texts: |
    Calcul du meilleur plan quand les choses ne se coupent pas en morceaux : impossible d'envoyer un demi-camion.
    Recherche de la meilleure solution d'un problème du premier degré dont les inconnues ne peuvent pas être fractionnaires, comme des choix par oui ou non.
    Optimisation d'un objectif linéaire sous contraintes affines, les variables étant restreintes à ℤ ou à {0, 1}. NP-difficile, elle se résout par séparation et évaluation, la relaxation continue fournissant des bornes.
    Arrondir la solution relâchée peut donner un point inadmissible ou très mauvais. L'efficacité dépend du saut d'intégrité de la formulation, que les plans coupants réduisent et que les grandes constantes de type « big M » aggravent. À nombre de variables fixé, l'algorithme de Lenstra est polynomial.
  formalism: |
    min cᵀx sous Ax ≤ b, x ∈ ℤⁿ
  references: |
    Schrijver | Theory of Linear and Integer Programming | 1986
  related: [programmation linéaire, optimisation combinatoire, optimisation sous contraintes]
- headword: algorithme du simplexe
  english: simplex algorithm
  domain: mathematics
  minLevel: 5
  category: optimizer
  texts: |
    Méthode qui avance de coin en coin sur une forme à facettes, jusqu'au coin qui rapporte le plus.
    Méthode due à George Dantzig, qui résout un problème d'optimisation du premier degré en passant d'un sommet du domaine autorisé à un sommet voisin meilleur.
    Méthode de programmation linéaire qui parcourt les solutions de base admissibles par pivotages, en échangeant à chaque étape une variable de base et une variable hors base. Elle s'arrête quand aucun coût réduit n'annonce d'amélioration.
    Les cubes de Klee-Minty lui imposent un nombre exponentiel de pivots avec la règle de Dantzig, mais l'analyse lissée d'une variante explique sa rapidité pratique. La dégénérescence peut provoquer des cycles, qu'évite la règle de Bland. Sa version duale redémarre efficacement après l'ajout d'une contrainte.
  formalism: |
    coût réduit : c̄ⱼ = cⱼ − yᵀAⱼ
    minimum atteint si c̄ⱼ ≥ 0 pour tout j
    y : variables duales de la base courante
  references: |
    Dantzig | Linear Programming and Extensions | 1963
  related: [programmation linéaire, méthode de Nelder-Mead, algorithme de Frank-Wolfe]
- headword: méthode de Newton
  english: Newton's method
  domain: mathematics
  aliases: [méthode de Newton-Raphson]
  minLevel: 5
  category: optimizer
  texts: |
    Méthode qui imagine un bol épousant exactement le terrain sous ses pieds, saute à son fond, puis recommence.
    Procédé qui approche la solution d'une équation en suivant des tangentes successives ; pour trouver un minimum, il utilise à la fois la pente et la courbure.
    Algorithme du second ordre qui, à chaque itération, annule le gradient du développement quadratique de l'objectif en résolvant un système avec la hessienne exacte. Près d'un minimum non dégénéré, le nombre de chiffres corrects double environ à chaque pas.
    Invariante par changement affine de variables, elle converge quadratiquement si la hessienne est lipschitzienne et inversible à la solution, pour O(d³) par pas. Loin de celle-ci, elle peut diverger ou viser un point selle, d'où la recherche linéaire, les régions de confiance et la régularisation cubique.
  formalism: |
    xₖ₊₁ = xₖ − [∇²f(xₖ)]⁻¹ ∇f(xₖ)
  references: |
    Nocedal et Wright | Numerical Optimization | 1999
  related: [BFGS, matrice hessienne, algorithme de Levenberg-Marquardt, région de confiance]
- headword: BFGS
  english: BFGS
  domain: mathematics
  aliases: [méthode de Broyden-Fletcher-Goldfarb-Shanno]
  minLevel: 6
  category: optimizer
  texts: |
    Méthode de descente qui devine peu à peu la forme de la vallée en comparant les pentes déjà rencontrées.
    Algorithme de minimisation, publié par quatre chercheurs en 1970, qui estime la courbure d'une fonction d'après les changements de pente au lieu de la calculer.
    Méthode de quasi-Newton qui corrige à chaque pas une approximation de l'inverse de la hessienne par une mise à jour de rang deux vérifiant l'équation de la sécante. Elle ne demande aucune dérivée seconde.
    L'approximation reste définie positive si yᵀs > 0, ce qu'assurent les conditions de Wolfe ; la convergence est superlinéaire pour un objectif régulier fortement convexe. L-BFGS ramène la mémoire de O(d²) à O(md) en gardant m couples. Des gradients bruités faussent la courbure estimée.
  formalism: |
    H ← (I − ρsyᵀ) H (I − ρysᵀ) + ρssᵀ
    s : déplacement ; y : variation du gradient
    ρ = 1 / (yᵀs)
  references: |
    Nocedal et Wright | Numerical Optimization | 1999
  related: [méthode de Newton, gradient conjugué, recherche linéaire]
- headword: gradient conjugué
  english: conjugate gradient method
  domain: mathematics
  minLevel: 6
  category: optimizer
  texts: |
    Méthode de descente où chaque nouvelle direction est choisie pour ne jamais défaire les progrès des précédentes.
    Algorithme qui résout de grands systèmes d'équations en combinant la pente actuelle et la direction précédente, de façon à éviter les zigzags.
    Méthode itérative qui résout un système symétrique défini positif, ou minimise la quadratique associée, le long de directions orthogonales pour le produit scalaire de sa matrice. En arithmétique exacte, elle termine en au plus n étapes.
    Chaque itéré minimise l'erreur en norme d'énergie sur un espace de Krylov, pour un seul produit matrice-vecteur par pas. La vitesse dépend de √κ et du regroupement des valeurs propres, d'où le préconditionnement. Les formules de Fletcher-Reeves et de Polak-Ribière l'étendent aux objectifs non quadratiques.
  formalism: |
    xₖ₊₁ = xₖ + αₖpₖ, αₖ = ‖rₖ‖² / (pₖᵀApₖ)
    pₖ₊₁ = rₖ₊₁ + (‖rₖ₊₁‖² / ‖rₖ‖²) pₖ
    rₖ = b − Axₖ ; p₀ = r₀
  references: |
    Hestenes et Stiefel | Methods of Conjugate Gradients for Solving Linear Systems | 1952
  related: [descente de gradient, BFGS, conditionnement d'une matrice]
- headword: descente par coordonnées
  english: coordinate descent
  domain: mathematics
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui règle un seul bouton à la fois, au mieux, puis passe au suivant et refait le tour.
    Algorithme qui minimise une fonction de plusieurs variables en n'en modifiant qu'une à chaque étape, les autres restant fixées.
    Méthode d'optimisation qui minimise l'objectif successivement le long de chaque axe ou bloc de variables, dans un ordre cyclique, aléatoire ou glouton. Elle convient quand ces sous-problèmes ont une solution explicite, comme pour le lasso.
    Elle converge vers l'optimum, sous des hypothèses usuelles, pour la somme d'un terme convexe lisse et d'un terme convexe séparable. Un terme non lisse qui couple les variables peut la bloquer hors de l'optimum ; sans convexité, la version cyclique exacte peut boucler, comme l'a montré Powell.
  formalism: |
    xᵢ ← argminₜ f(x₁, …, xᵢ₋₁, t, xᵢ₊₁, …, xₙ)
  references: |
    Wright | Coordinate Descent Algorithms | 2015
  related: [descente de gradient, lasso, moindres carrés alternés, optimisation minimale séquentielle]
- headword: descente miroir
  english: mirror descent
  domain: mathematics
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui fait chaque pas sur une carte déformée du terrain, mieux adaptée, puis reporte le résultat.
    Algorithme de minimisation qui transforme les coordonnées, fait un pas contre la pente dans l'espace transformé, puis revient, afin d'épouser la forme du domaine.
    Généralisation du gradient projeté où une divergence de Bregman remplace le carré de la distance euclidienne pour limiter le déplacement. Avec l'opposé de l'entropie sur le simplexe, elle donne des mises à jour multiplicatives.
    Le potentiel doit être fortement convexe pour une norme dont la duale borne les gradients. Sur le simplexe, avec des gradients bornés en norme infinie, l'erreur est en O(√(ln d / T)), contre O(√(d / T)) en géométrie euclidienne ; la même analyse borne le regret en ligne.
  formalism: |
    xₜ₊₁ = argmin [η ⟨gₜ, x⟩ + D(x, xₜ)], x ∈ C
    gₜ : gradient ; D : divergence de Bregman
  references: |
    Beck et Teboulle | Mirror Descent and Nonlinear Projected Subgradient Methods for Convex Optimization | 2003
  related: [gradient projeté, divergence de Bregman, gradient naturel]
- headword: gradient projeté
  english: projected gradient descent
  domain: mathematics
  acronym: PGD
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui descend la pente et, si elle sort de l'enclos, revient au point permis le plus proche.
    Algorithme de minimisation sous contraintes qui fait un pas dans le sens de la descente, puis ramène le résultat dans la zone autorisée.
    Méthode qui fait suivre chaque pas de descente d'un retour au point admissible le plus proche en distance euclidienne. Elle convient aux domaines où ce calcul est simple : boîte, boule ou simplexe.
    C'est le gradient proximal appliqué à l'indicatrice du domaine. Sur un convexe fermé, il conserve les vitesses du cas libre : O(1/k) pour un objectif convexe lisse, linéaire avec forte convexité. En montée sur une boule, il sert à construire des exemples antagonistes.
  formalism: |
    xₖ₊₁ = Π(xₖ − η ∇f(xₖ))
    Π : projection sur l'ensemble admissible
  references: |
    Bubeck | Convex Optimization: Algorithms and Complexity | 2015
  related: [descente de gradient, opérateur proximal, algorithme de Frank-Wolfe, descente miroir]
- headword: gradient naturel
  english: natural gradient
  domain: mathematics
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui dose ses pas selon le changement des réponses d'un programme, plutôt que selon celui de ses réglages.
    Méthode d'optimisation qui mesure la taille d'un pas par son effet sur les probabilités prédites par le modèle, et non par la variation des paramètres.
    Direction de plus forte pente lorsque l'écart entre modèles est mesuré localement par la divergence de Kullback-Leibler. On l'obtient en multipliant le gradient ordinaire par l'inverse de la matrice d'information de Fisher.
    L'invariance par reparamétrage n'est exacte que pour des pas infinitésimaux. Pour une sortie en famille exponentielle à paramètres naturels, il coïncide avec la méthode de Gauss-Newton généralisée. Son coût impose un amortissement et des approximations : facteurs de Kronecker dans K-FAC, gradient conjugué dans TRPO.
  formalism: |
    θ ← θ − η F(θ)⁻¹ ∇L(θ)
    F : matrice d'information de Fisher
  references: |
    Amari | Natural Gradient Works Efficiently in Learning | 1998
  related: [information de Fisher, descente de gradient, descente miroir, méthode de Newton]
- headword: algorithme de Frank-Wolfe
  english: Frank-Wolfe algorithm
  domain: mathematics
  aliases: [gradient conditionnel]
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui vise le coin le plus prometteur d'un enclos, fait une partie du chemin vers lui, puis recommence.
    Algorithme qui choisit à chaque étape le point extrême du domaine le plus favorable d'après la pente et s'en rapproche, sans jamais sortir du domaine.
    Méthode sans projection qui minimise l'approximation linéaire de l'objectif sur un convexe compact, puis prend une combinaison convexe de cette solution et du point courant. Chaque itération ajoute au plus un point extrême à la solution.
    Pour un objectif convexe lisse, il converge en O(1/k) et fournit gratuitement un certificat de dualité. Sur une boule de norme nucléaire, son oracle ne demande que les vecteurs singuliers dominants. Il zigzague quand l'optimum est sur une face, ce que corrigent les pas d'éloignement.
  formalism: |
    sₖ = argmin ⟨∇f(xₖ), s⟩, s ∈ C
    xₖ₊₁ = (1 − γₖ) xₖ + γₖ sₖ, γₖ = 2/(k + 2)
  references: |
    Frank et Wolfe | An Algorithm for Quadratic Programming | 1956
  related: [gradient projeté, optimisation sous contraintes, algorithme du simplexe]
- headword: algorithme de Levenberg-Marquardt
  english: Levenberg-Marquardt algorithm
  domain: mathematics
  aliases: [moindres carrés amortis]
  minLevel: 6
  category: optimizer
  texts: |
    Méthode pour faire coller une courbe à des mesures, qui ose de grands pas quand tout va bien, sinon freine.
    Algorithme d'ajustement de courbes qui passe progressivement d'une descente prudente à des pas plus directs, selon que l'erreur diminue comme prévu ou non.
    Méthode de moindres carrés non linéaires qui ajoute un terme d'amortissement à la diagonale du système de Gauss-Newton. Un amortissement fort donne un petit pas de gradient, un amortissement faible le pas de Gauss-Newton.
    Il s'interprète comme une méthode de région de confiance et reste défini quand la jacobienne perd son rang. Négligeant les dérivées secondes des résidus, il ralentit lorsque ceux-ci restent grands à l'optimum. L'ajustement de faisceaux exploite la structure creuse de son système par complément de Schur.
  formalism: |
    (JᵀJ + λI) δ = −Jᵀr, θ ← θ + δ
    r : résidus ; J : leur jacobienne
  references: |
    Marquardt | An Algorithm for Least-Squares Estimation of Nonlinear Parameters | 1963
  related: [méthode de Newton, région de confiance, moindres carrés]
- headword: méthode de Nelder-Mead
  english: Nelder-Mead method
  domain: mathematics
  minLevel: 6
  category: optimizer
  texts: |
    Méthode qui fait culbuter, grandir ou rétrécir un triangle sur un terrain jusqu'à ce qu'il trouve un creux.
    Algorithme qui cherche un minimum sans calculer de pente, en déformant un petit groupe de points dont le plus mauvais est remplacé à chaque étape.
    Méthode de recherche directe qui fait évoluer un simplexe de n + 1 points en dimension n par réflexion, expansion, contraction et rétrécissement. Elle n'utilise que des comparaisons entre valeurs de l'objectif.
    Hors rétrécissement, une itération ne coûte qu'une ou deux évaluations. Le simplexe peut dégénérer : McKinnon a construit des fonctions strictement convexes du plan où elle converge vers un point non stationnaire. Son efficacité chute avec la dimension, et on la redémarre souvent.
  formalism: |
    réflexion : xᵣ = c + α (c − xₙ₊₁), α = 1
    xₙ₊₁ : pire sommet ; c : centre des autres
  references: |
    Nelder et Mead | A Simplex Method for Function Minimization | 1965
  related: [optimisation sans dérivées, algorithme du simplexe]
- headword: ADMM
  english: alternating direction method of multipliers
  domain: mathematics
  aliases: [méthode des directions alternées]
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui coupe un gros problème en deux morceaux, résolus tour à tour jusqu'à ce qu'ils soient d'accord.
    Algorithme qui sépare une optimisation difficile en sous-problèmes plus simples, résolus en alternance, et ajuste un prix du désaccord pour rapprocher leurs solutions.
    Méthode de décomposition qui minimise alternativement un lagrangien augmenté par rapport à deux blocs de variables liés par une contrainte linéaire, puis met à jour le multiplicateur. Elle se prête à l'optimisation distribuée.
    Équivalente au schéma de Douglas-Rachford sur le dual, elle converge pour tout ρ > 0 si les deux fonctions sont convexes fermées propres et si le lagrangien a un point selle. Une haute précision s'obtient lentement, et l'extension directe à trois blocs peut diverger.
  formalism: |
    pour min f(x) + g(z) sous x = z :
    x ← argmin f(x) + (ρ/2) ‖x − z + u‖²
    z ← argmin g(z) + (ρ/2) ‖x − z + u‖²
    u ← u + x − z
  references: |
    Boyd et al. | Distributed Optimization and Statistical Learning via the Alternating Direction Method of Multipliers | 2011
  related: [opérateur proximal, dualité lagrangienne, descente par coordonnées]
- headword: recherche linéaire
  english: line search
  domain: mathematics
  minLevel: 6
  texts: |
    Choix de la bonne longueur d'un pas, une fois que l'on sait dans quelle direction avancer.
    Étape d'un algorithme d'optimisation qui essaie plusieurs longueurs de pas dans une direction déjà fixée, pour en retenir une qui fait assez baisser la fonction.
    Procédure qui détermine le pas le long d'une direction de descente, par minimisation exacte ou approchée d'une fonction d'une variable. Le rebroussement réduit le pas jusqu'à satisfaire la condition de décroissance suffisante d'Armijo.
    Les conditions de Wolfe ajoutent un critère de courbure qui exclut les pas trop courts. Pour un objectif lisse minoré, le théorème de Zoutendijk fait alors tendre le gradient vers zéro si les directions ne lui deviennent pas orthogonales. Le bruit des mini-lots rend ces tests peu fiables.
  formalism: |
    Armijo : f(x + αd) ≤ f(x) + c α ∇f(x)ᵀd
    d : direction ; α : pas ; 0 < c < 1
  references: |
    Armijo | Minimization of Functions Having Lipschitz Continuous First Partial Derivatives | 1966
  related: [région de confiance, taux d'apprentissage, BFGS]
- headword: région de confiance
  english: trust region
  domain: mathematics
  minLevel: 6
  texts: |
    Zone autour de soi où l'on se fie à une carte simplifiée, agrandie ou réduite selon ses erreurs.
    Voisinage du point actuel dans lequel un algorithme juge fiable son approximation de la fonction, et dont il ne sort pas en un seul pas.
    Boule centrée sur l'itéré courant, dans laquelle on minimise un modèle local, souvent quadratique, de l'objectif. Le rapport entre baisse réelle et baisse prédite décide de l'acceptation du pas et du nouveau rayon.
    Le sous-problème reste bien posé avec une hessienne indéfinie, ce qui permet d'exploiter la courbure négative. Faire aussi bien que le point de Cauchy suffit à converger vers la stationnarité ; les méthodes dogleg et du gradient conjugué tronqué fournissent de telles solutions approchées.
  formalism: |
    min m(p) = gᵀp + ½ pᵀBp sous ‖p‖ ≤ Δ
    ρ = (f(x) − f(x + p)) / (m(0) − m(p))
    g : gradient ; B : hessienne approchée
  references: |
    Conn et al. | Trust-Region Methods | 2000
  related: [recherche linéaire, algorithme de Levenberg-Marquardt, méthode de Newton]
- headword: approximation stochastique
  english: stochastic approximation
  domain: mathematics
  aliases: [algorithme de Robbins-Monro]
  minLevel: 7
  texts: |
    Façon de viser juste malgré des mesures brouillées, en corrigeant son tir de moins en moins fort.
    Famille de méthodes qui approchent la solution d'une équation à partir de mesures bruitées, par des corrections dont la taille diminue au fil du temps.
    Schéma itératif qui cherche un zéro d'une fonction connue seulement par des observations bruitées sans biais, avec des pas décroissants. La descente de gradient stochastique et le Q-learning en sont des cas particuliers.
    La divergence de la somme des pas permet d'atteindre la cible, et la convergence de celle de leurs carrés éteint le bruit. Si les itérés restent bornés, ils suivent asymptotiquement l'équation différentielle moyenne. La moyennisation de Polyak-Ruppert atteint la variance asymptotique optimale sans connaître la jacobienne.
  formalism: |
    θₙ₊₁ = θₙ − aₙ (h(θₙ) + εₙ)
    ∑ₙ aₙ = ∞ et ∑ₙ aₙ² < ∞
    εₙ : bruit centré
  references: |
    Robbins et Monro | A Stochastic Approximation Method | 1951
  related: [descente de gradient stochastique, Q-learning, martingale]
- headword: développement de Taylor
  english: Taylor expansion
  domain: mathematics
  aliases: [formule de Taylor]
  minLevel: 5
  texts: |
    Imitation d'une courbe compliquée, tout près d'un point, par une droite à laquelle on ajoute de petites corrections.
    Approximation d'une fonction au voisinage d'un point par un polynôme construit à partir de sa valeur, de sa pente et de ses dérivées suivantes.
    Écriture locale d'une fonction comme la somme du polynôme qui a les mêmes dérivées en un point, jusqu'à un ordre donné, et d'un reste. L'ordre un fonde la descente de gradient, l'ordre deux la méthode de Newton.
    Le reste de Young n'est que local ; ceux de Lagrange ou sous forme intégrale donnent des bornes, tel le lemme de descente pour un gradient lipschitzien. Une fonction indéfiniment dérivable peut différer de sa série, comme exp(−1/x²) prolongée en zéro.
  formalism: |
    f(a + h) = ∑ₖ f⁽ᵏ⁾(a) hᵏ / k! + o(hⁿ)
    k = 0, …, n
  related: [dérivée, matrice hessienne, méthode de Newton, différences finies]
- headword: différences finies
  english: finite differences
  domain: mathematics
  minLevel: 5
  texts: |
    Façon d'estimer une pente en comparant simplement la hauteur de deux points très proches.
    Méthode qui approche une dérivée en divisant la variation de la fonction entre deux points voisins par le petit écart qui les sépare.
    Approximation des dérivées par des combinaisons de valeurs de la fonction espacées d'un pas h. L'erreur est en O(h) pour le schéma décentré et en O(h²) pour le schéma centré, qui sert à vérifier un gradient.
    Réduire h diminue la troncature mais amplifie les arrondis : le pas optimal est de l'ordre de la racine carrée de la précision machine, ou de sa racine cubique en centré. Un gradient demande O(d) évaluations, contre un coût relatif constant pour la différentiation en mode inverse.
  formalism: |
    f′(x) ≈ (f(x + h) − f(x − h)) / (2h)
  related: [dérivée, développement de Taylor, méthode d'Euler]
- headword: interpolation
  english: interpolation
  domain: mathematics
  minLevel: 4
  texts: |
    Façon de deviner une valeur entre deux mesures connues, par exemple en les reliant par un trait.
    Construction d'une courbe qui passe exactement par des points connus, afin d'estimer les valeurs situées entre eux.
    Détermination, dans une classe donnée, d'une fonction prenant exactement des valeurs imposées en certains points, alors que la régression tolère des résidus. En apprentissage, le mot désigne aussi le régime d'erreur d'entraînement nulle.
    Par n + 1 points d'abscisses distinctes passe un unique polynôme de degré au plus n. Sur des nœuds équidistants, il peut osciller aux bords, phénomène de Runge qu'évitent les nœuds de Tchebychev ou les splines. En grande dimension, ajuster exactement du bruit n'empêche pas toujours de généraliser.
  formalism: |
    f(xᵢ) = yᵢ pour tout i
    linéaire : y = (1 − t) y₀ + t y₁
    t = (x − x₀) / (x₁ − x₀)
  related: [extrapolation, spline, régression]
- headword: spline
  english: spline
  domain: mathematics
  minLevel: 5
  texts: |
    Courbe bien douce faite de petits morceaux raccordés sans angle, comme les rails d'un train jouet.
    Courbe formée de plusieurs polynômes simples mis bout à bout, avec des raccords si réguliers qu'on ne les voit pas.
    Fonction polynomiale par morceaux dont les dérivées se raccordent jusqu'à un certain ordre en des points appelés nœuds. La version cubique, de classe C², sert à interpoler ou à modéliser un effet non linéaire.
    La version cubique naturelle minimise l'intégrale du carré de la dérivée seconde parmi les interpolants ; pénaliser les moindres carrés par cette intégrale donne la spline de lissage. Les B-splines, à support local, conduisent à des systèmes à bande, résolus en temps linéaire.
  formalism: |
    lissage : min ∑ᵢ (yᵢ − f(xᵢ))² + λ ∫ f″(x)² dx
  references: |
    de Boor | A Practical Guide to Splines | 1978
  related: [interpolation, modèle additif généralisé, régression polynomiale]
- headword: argmax
  english: argmax
  domain: mathematics
  aliases: [argument du maximum]
  minLevel: 5
  texts: |
    Opération qui répond à « qui a la meilleure note ? » plutôt qu'à « quelle est la meilleure note ? ».
    Opération qui renvoie l'entrée pour laquelle une fonction est la plus grande, par exemple la classe ayant le meilleur score, et non ce score.
    Ensemble des points où une fonction atteint sa plus grande valeur ou, par abus, l'un de ces points. Il transforme les scores d'un classifieur en décision et ne change pas si on leur applique une fonction strictement croissante.
    Il peut être vide ou contenir plusieurs éléments, que les bibliothèques départagent souvent par le premier indice. Constant par morceaux sur un vecteur de scores, il a un gradient nul presque partout, d'où les relaxations par softmax à basse température ou par perturbation aléatoire.
  formalism: |
    argmax f = {x : ∀ y, f(y) ≤ f(x)}
  related: [softmax, optimisation, mode]
- headword: transformée de Fourier
  english: Fourier transform
  domain: mathematics
  minLevel: 5
  texts: |
    Calcul qui retrouve toutes les notes pures mélangées dans un son, comme un prisme sépare les couleurs.
    Opération qui décompose un signal en oscillations régulières et indique la force de chaque fréquence, des plus graves aux plus aiguës.
    Application linéaire inversible qui décompose une fonction sur les exponentielles complexes, en donnant une amplitude et une phase par fréquence. Elle change la convolution en produit et, convenablement normalisée, conserve l'énergie.
    Sa version discrète se calcule en O(n log n) et suppose le signal périodique, d'où convolution circulaire et fuites spectrales. La régularité d'une fonction se lit dans la décroissance de son spectre ; le principe d'incertitude interdit une localisation fine à la fois en temps et en fréquence.
  formalism: |
    F(ξ) = ∫ f(t) exp(−2iπξt) dt
    discrète : Xₖ = ∑ₙ xₙ exp(−2iπkn / N)
  references: |
    Fourier | Théorie analytique de la chaleur | 1822
  related: [ondelette, convolution, spectrogramme]
- headword: ondelette
  english: wavelet
  domain: mathematics
  minLevel: 6
  texts: |
    Petite vague très courte que l'on étire et déplace pour repérer les détails d'un son ou d'une image.
    Brève oscillation servant à analyser un signal à plusieurs échelles, en indiquant à la fois la taille des détails et l'endroit où ils se trouvent.
    Fonction localisée et de moyenne nulle dont les translatées et les dilatées décomposent un signal en position et en échelle. Contrairement aux sinusoïdes, elles représentent une discontinuité par peu de coefficients.
    Avec p moments nuls, elle est orthogonale aux polynômes de degré inférieur à p, d'où des représentations parcimonieuses que l'on débruite par seuillage. Une analyse multirésolution donne une transformée en O(n) par bancs de filtres, dont le sous-échantillonnage détruit l'équivariance par translation.
  formalism: |
    W(a, b) = (1/√a) ∫ f(t) ψ((t − b)/a) dt
    ψ : ondelette réelle ; a : échelle ; b : position
  references: |
    Daubechies | Ten Lectures on Wavelets | 1992
  related: [transformée de Fourier, parcimonie, compression de données]
- headword: acquisition comprimée
  english: compressed sensing
  domain: mathematics
  aliases: [échantillonnage compressif, compressive sensing]
  minLevel: 7
  texts: |
    Technique qui reconstruit une image entière avec très peu de mesures, en pariant qu'elle est faite de peu d'éléments.
    Méthode qui retrouve un signal à partir de bien moins de mesures que d'inconnues, à condition qu'il se décrive avec peu de composantes, comme en IRM.
    Reconstruction d'un vecteur parcimonieux à partir d'un petit nombre de mesures linéaires, souvent aléatoires. On choisit, parmi les solutions du système sous-déterminé, celle de plus petite norme L1.
    La propriété d'isométrie restreinte garantit une reconstruction exacte, stable au bruit et à une parcimonie approchée. Difficile à vérifier pour une matrice donnée, elle est satisfaite avec forte probabilité par O(s ln(n/s)) mesures gaussiennes. Le succès présente une transition de phase abrupte.
  formalism: |
    min ‖x‖₁ sous Ax = y, x ∈ ℝⁿ
    mesures : O(s ln(n/s))
    s : nombre de coefficients non nuls
  references: |
    Donoho | Compressed Sensing | 2006
  related: [problème inverse, parcimonie, lasso]
- headword: problème inverse
  english: inverse problem
  domain: mathematics
  minLevel: 6
  texts: |
    Énigme où l'on remonte des effets à leur cause, comme deviner un objet d'après son ombre.
    Recherche des causes cachées qui ont produit des mesures indirectes, par exemple retrouver une photo nette à partir de sa version floue.
    Estimation d'un objet inconnu à partir de son image bruitée par un opérateur de mesure. Il est souvent mal posé au sens de Hadamard : la solution peut ne pas exister, ne pas être unique ou être instable.
    Les petites valeurs singulières de l'opérateur amplifient le bruit, d'où la régularisation de Tikhonov, par variation totale ou par a priori appris. Dans le cas linéaire, les composantes situées dans le noyau ne proviennent que de l'a priori : une reconstruction plausible peut contenir des détails inventés.
  formalism: |
    y = A(x) + ε
    x̂ = argminₓ ‖A(x) − y‖² + λ R(x)
    R : régularisation
  references: |
    Engl et al. | Regularization of Inverse Problems | 1996
  related: [acquisition comprimée, régularisation, identifiabilité, conditionnement d'une matrice]
- headword: espace de Hilbert
  english: Hilbert space
  domain: mathematics
  minLevel: 6
  texts: |
    Monde mathématique où longueurs et angles gardent leur sens, même avec une infinité de directions.
    Extension de la géométrie habituelle à un nombre éventuellement infini de dimensions, où des fonctions se traitent comme des vecteurs ayant longueurs et angles.
    Espace vectoriel muni d'un produit scalaire et complet pour la norme associée : toute suite de Cauchy y converge. ℝⁿ et l'espace L² des fonctions de carré intégrable en sont des exemples.
    La complétude donne la projection sur les convexes fermés et le théorème de Riesz, qui représente toute forme linéaire continue par un produit scalaire. Séparable et de dimension infinie, il est isométrique à ℓ², et sa boule unité fermée n'est que faiblement compacte.
  formalism: |
    x = ∑ₙ ⟨x, eₙ⟩ eₙ, ‖x‖² = ∑ₙ |⟨x, eₙ⟩|²
    (eₙ) : base hilbertienne
  related: [espace vectoriel, espace de Hilbert à noyau reproduisant, produit scalaire]
- headword: variété
  english: manifold
  domain: mathematics
  minLevel: 6
  texts: |
    Forme qui peut être courbe mais paraît plate vue de tout près, comme la surface de la Terre.
    Généralisation des courbes et des surfaces à un nombre quelconque de dimensions, dont chaque petit morceau peut se représenter sur une carte plate.
    Espace topologique séparé dont chaque point possède un voisinage homéomorphe à un ouvert de ℝᵈ. Si les changements de cartes sont lisses, on y définit des espaces tangents et un calcul différentiel.
    Longueurs et courbure demandent en plus une métrique riemannienne. Le théorème de Whitney plonge toute variété lisse de dimension d dans ℝ²ᵈ. Sa topologie peut interdire une carte unique, comme pour la sphère : un espace latent euclidien de même dimension ne la représente alors pas sans déchirure.
  references: |
    Lee | Introduction to Smooth Manifolds | 2003
  related: [hypothèse de la variété, géodésique, dimension intrinsèque]
- headword: géodésique
  english: geodesic
  domain: mathematics
  minLevel: 6
  texts: |
    Chemin suivi en allant toujours tout droit sur une surface courbe, comme une fourmi sur un ballon.
    Équivalent de la ligne droite sur une surface courbe, qui donne le plus court trajet entre deux points assez proches, comme un arc de grand cercle.
    Courbe d'une variété riemannienne qui minimise localement la longueur et se parcourt à vitesse constante. La distance associée suit la variété au lieu de traverser l'espace ambiant ; sur un graphe, le mot désigne un plus court chemin.
    D'accélération covariante nulle, elle est déterminée par un point et une vitesse initiale, ce qui définit l'application exponentielle. Elle cesse d'être minimisante au-delà du lieu de coupure. Sur une variété connexe complète, le théorème de Hopf-Rinow en garantit une minimisante entre deux points quelconques.
  formalism: |
    d(x, y) = inf ∫₀¹ ‖γ′(t)‖ dt
    γ : chemin sur la variété, de x à y
  related: [variété, Isomap, distance euclidienne]
- headword: homologie persistante
  english: persistent homology
  domain: mathematics
  minLevel: 7
  texts: |
    Méthode qui gonfle des bulles autour de points et note quels trous apparaissent, puis combien de temps ils durent.
    Technique qui décrit la forme d'un nuage de données en suivant, à toutes les échelles, l'apparition et la disparition de ses morceaux, boucles et cavités.
    Outil d'analyse topologique qui suit les composantes connexes et les cycles d'une suite croissante de complexes simpliciaux. Un diagramme ou un code-barres résume leurs échelles de naissance et de mort.
    Le théorème de stabilité majore la distance bottleneck entre diagrammes par l'écart uniforme des fonctions de filtration, sans protéger des points aberrants. La réduction matricielle est cubique au pire en le nombre de simplexes ; avec plusieurs paramètres, il n'existe plus d'invariant discret complet.
  references: |
    Edelsbrunner et al. | Topological Persistence and Simplification | 2002
  related: [variété, dendrogramme, distance de Hausdorff]
- headword: diagramme de Voronoï
  english: Voronoi diagram
  domain: mathematics
  minLevel: 5
  texts: |
    Carte découpée en zones qui montre, pour chaque maison, quelle est l'école la plus proche.
    Découpage du plan en cellules autour de points choisis, chaque cellule regroupant les endroits plus proches de son point que de tous les autres.
    Partition d'un espace métrique selon le site le plus proche parmi un ensemble donné. En distance euclidienne, ses cellules sont des polyèdres convexes, qui forment les régions d'affectation des k-moyennes et de la règle du plus proche voisin.
    En position générale, son dual est la triangulation de Delaunay. Il se construit en O(n log n) dans le plan, mais sa taille peut croître comme n à la puissance ⌈d/2⌉ : en grande dimension, on se contente de chercher le site le plus proche.
  formalism: |
    Vᵢ = {x : ∀ j, d(x, pᵢ) ≤ d(x, pⱼ)}
  related: [k-moyennes, k plus proches voisins, quantification vectorielle]
- headword: enveloppe convexe
  english: convex hull
  domain: mathematics
  minLevel: 5
  texts: |
    Forme que prend un élastique lâché autour de clous plantés dans une planche.
    Plus petite région sans creux ni trou qui contient tous les points d'un ensemble ; pour quelques points du plan, c'est un polygone.
    Ensemble de tous les barycentres à poids positifs des points d'une partie, égal à l'intersection des convexes qui la contiennent. Deux nuages finis sont strictement séparables par un hyperplan si et seulement si les leurs sont disjointes.
    D'après le théorème de Carathéodory, d + 1 points suffisent à exprimer chacun de ses éléments dans ℝᵈ. Elle se calcule en O(n log n) dans le plan ; en grande dimension, ses facettes deviennent trop nombreuses, mais l'appartenance se teste par programmation linéaire.
  formalism: |
    conv(S) = {∑ᵢ λᵢxᵢ : λᵢ ≥ 0, ∑ᵢ λᵢ = 1}
    xᵢ ∈ S
  related: [ensemble convexe, séparabilité linéaire, simplexe de probabilité]
- headword: simplexe de probabilité
  english: probability simplex
  domain: mathematics
  aliases: [simplexe standard]
  minLevel: 6
  texts: |
    Figure dont chaque point représente une façon de partager un gâteau : un triangle quand on est trois.
    Ensemble de toutes les listes d'un nombre donné de proportions positives dont le total vaut 1, qui forme un segment, un triangle ou un tétraèdre généralisé.
    Ensemble des vecteurs à K composantes positives ou nulles et de somme 1, c'est-à-dire des lois sur K issues. C'est un polytope de dimension K − 1, dont les sommets sont les vecteurs one-hot.
    Softmax n'en atteint que l'intérieur relatif, tandis que la projection euclidienne, calculable par tri en O(K log K) et appelée sparsemax, peut produire des zéros exacts. Muni de la métrique de Fisher, son intérieur est isométrique à une portion de sphère, par passage aux racines carrées.
  formalism: |
    Δ = {p ∈ ℝᴷ : pₖ ≥ 0, ∑ₖ pₖ = 1}
  related: [loi catégorielle, loi de Dirichlet, softmax, enveloppe convexe]
- headword: graphe orienté acyclique
  english: directed acyclic graph
  domain: mathematics
  acronym: DAG
  minLevel: 5
  texts: |
    Dessin de points reliés par des flèches, où l'on ne revient jamais à son départ en les suivant.
    Réseau de liens à sens unique sans aucun circuit, qui sert à représenter des dépendances, comme des tâches à faire les unes avant les autres.
    Graphe dont les sommets admettent un ordre topologique, dans lequel tout arc va d'un sommet vers un sommet ultérieur. Contrairement à un arbre enraciné, un sommet peut y avoir plusieurs parents ; il structure réseaux bayésiens et graphes de calcul.
    Le tri topologique et les plus longs chemins s'y calculent en O(|V| + |E|). Leur nombre croît plus vite qu'exponentiellement avec celui des sommets. Deux d'entre eux codent les mêmes indépendances conditionnelles s'ils ont même squelette et mêmes structures en V.
  formalism: |
    acyclique ⇔ Aⁿ = 0
    A : matrice d'adjacence ; n : sommets
  related: [graphe, arbre, réseau bayésien, modèle causal structurel]
- headword: graphe biparti
  english: bipartite graph
  domain: mathematics
  minLevel: 5
  texts: |
    Dessin à deux familles de points, comme des enfants et des jouets, où chaque trait relie une famille à l'autre.
    Réseau dont les éléments forment deux groupes, par exemple des spectateurs et des films, sans aucun lien à l'intérieur d'un même groupe.
    Graphe dont les sommets se partagent en deux ensembles tels que toute arête ait une extrémité dans chacun. Cela équivaut à l'absence de cycle de longueur impaire et se teste par un parcours en largeur.
    Le théorème de Kőnig y égale la taille d'un couplage maximum à celle d'une couverture minimum par sommets, et Hopcroft-Karp calcule un tel couplage en O(|E| √|V|). Son spectre d'adjacence est symétrique autour de zéro, et la marche aléatoire simple y est périodique.
  formalism: |
    V = U ∪ W, U ∩ W = ∅, E ⊆ U × W
  related: [graphe, algorithme hongrois, filtrage collaboratif]
- headword: hypergraphe
  english: hypergraph
  domain: mathematics
  minLevel: 6
  texts: |
    Dessin de points où un même lien peut en réunir trois, quatre ou plus, comme les membres d'une équipe.
    Réseau dont chaque lien peut regrouper un nombre quelconque d'éléments au lieu de deux, comme tous les auteurs d'un même article.
    Couple formé d'un ensemble de sommets et d'une famille de parties de cet ensemble, de tailles quelconques. Il représente des relations de groupe et se décrit par une matrice d'incidence.
    Son graphe biparti d'incidence le code sans perte, alors que remplacer chaque hyperarête par une clique confond relations de groupe et relations par paires. Des problèmes polynomiaux sur les graphes, comme le couplage maximum ou la coloration à deux couleurs, deviennent NP-difficiles dès les hyperarêtes de taille trois.
  formalism: |
    H = (V, E), e ⊆ V pour tout e ∈ E
  references: |
    Berge | Graphes et hypergraphes | 1970
  related: [graphe, graphe biparti, graphe de facteurs, clique]
- headword: matrice d'adjacence
  english: adjacency matrix
  domain: mathematics
  minLevel: 5
  texts: |
    Tableau qui décrit un réseau en cochant une case chaque fois que deux points sont reliés.
    Tableau carré qui représente un graphe, avec un 1 lorsque le sommet de la ligne est relié à celui de la colonne et un 0 sinon.
    Matrice carrée dont le coefficient (i, j) indique la présence ou le poids d'une arête de i vers j. Elle est symétrique pour un graphe non orienté ; sans poids, sa puissance k compte les parcours de longueur k.
    Renuméroter les sommets la change en PAPᵀ et conserve son spectre, que des graphes non isomorphes peuvent pourtant partager. Son stockage dense coûte O(n²). La multiplier par des caractéristiques de sommets agrège les voisinages, opération de base des réseaux convolutifs sur graphes.
  formalism: |
    Aᵢⱼ = 1 si (i, j) ∈ E, 0 sinon
    degré sortant : dᵢ = ∑ⱼ Aᵢⱼ
  related: [graphe, laplacien de graphe, matrice creuse]
- headword: laplacien de graphe
  english: graph Laplacian
  domain: mathematics
  aliases: [matrice laplacienne]
  minLevel: 6
  texts: |
    Tableau qui sert à mesurer combien chaque point d'un réseau diffère de ses voisins.
    Matrice qui compare la valeur de chaque sommet d'un réseau à celles de ses voisins, et décrit comment de la chaleur s'y répandrait.
    Différence entre la matrice diagonale des degrés et la matrice d'adjacence. Pour un graphe non orienté à poids positifs, il est semi-défini positif, et la multiplicité de sa valeur propre nulle compte les composantes connexes.
    Les inégalités de Cheeger relient la deuxième valeur propre de sa version normalisée à la conductance, ce qui justifie le partitionnement spectral. Ses vecteurs propres forment une base de Fourier du graphe ; sur des points tirés uniformément d'une variété, il approche l'opérateur de Laplace-Beltrami.
  formalism: |
    L = D − A
    xᵀLx = ½ ∑ᵢⱼ Aᵢⱼ (xᵢ − xⱼ)²
  references: |
    Chung | Spectral Graph Theory | 1997
  related: [matrice d'adjacence, partitionnement spectral, propagation d'étiquettes]
- headword: clique
  english: clique
  domain: mathematics
  minLevel: 5
  texts: |
    Groupe, dans un réseau, où chacun est directement relié à tous les autres, comme des amis qui se connaissent tous.
    Ensemble de sommets d'un graphe dans lequel chaque paire est reliée par une arête, sans aucune exception.
    Ensemble de sommets qui induit un sous-graphe complet. Elle est dite maximale si aucun sommet ne peut s'y ajouter, et maximum si aucune autre n'est plus grande.
    Décider s'il en existe une de taille k est NP-complet, et la taille maximum est très difficile à approcher. Un graphe peut en compter 3^(n/3) maximales, qu'énumère l'algorithme de Bron-Kerbosch. La densité strictement positive d'un champ de Markov se factorise sur elles.
  formalism: |
    k sommets ⇒ k (k − 1) / 2 arêtes
  references: |
    Karp | Reducibility Among Combinatorial Problems | 1972
  related: [graphe, champ aléatoire de Markov, largeur arborescente]
- headword: centralité
  english: centrality
  domain: mathematics
  minLevel: 5
  texts: |
    Note qui dit à quel point un élément compte dans un réseau, comme une gare où tout le monde passe.
    Mesure de l'importance d'un sommet dans un réseau, d'après son nombre de liens, sa proximité aux autres ou son rôle de passage obligé.
    Indice qui classe les sommets d'un graphe selon leur position. Les principaux reposent sur le degré, l'inverse de la distance moyenne, la part des plus courts chemins traversant le sommet ou le vecteur propre dominant de l'adjacence.
    Chaque indice suppose un mode de circulation, et leurs classements peuvent diverger. L'algorithme de Brandes calcule l'intermédiarité en O(|V| |E|) sans poids. La version spectrale dégénère sur un graphe orienté acyclique, ce que corrigent l'indice de Katz et PageRank.
  formalism: |
    intermédiarité : B(v) = ∑ σₛₜ(v) / σₛₜ
    σₛₜ : plus courts chemins de s à t (s, t ≠ v)
    σₛₜ(v) : ceux qui passent par v
  references: |
    Freeman | A Set of Measures of Centrality Based on Betweenness | 1977
  related: [PageRank, graphe, détection de communautés]
- headword: arbre couvrant minimal
  english: minimum spanning tree
  domain: mathematics
  aliases: [arbre couvrant de poids minimal]
  minLevel: 5
  texts: |
    Façon de relier toutes les maisons d'un village entre elles avec le moins de câble possible.
    Sélection de liens qui garde tous les sommets d'un réseau connectés, sans former de boucle, pour un coût total aussi petit que possible.
    Sous-graphe connexe et sans cycle qui contient tous les sommets d'un graphe pondéré et dont la somme des poids est la plus faible. Les algorithmes gloutons de Kruskal et de Prim le calculent exactement.
    Une arête strictement plus légère que les autres d'une coupe lui appartient, et des poids distincts le rendent unique. Il minimise le poids maximal sur chaque chemin, non sa longueur. Retirer ses k − 1 arêtes les plus lourdes donne les k groupes du lien simple.
  formalism: |
    T* = argmin ∑ w(e), e ∈ T, T arbre couvrant
    Kruskal : O(|E| log |V|)
  references: |
    Kruskal | On the Shortest Spanning Subtree of a Graph and the Traveling Salesman Problem | 1956
  related: [arbre, optimisation combinatoire, classification ascendante hiérarchique]
- headword: algorithme hongrois
  english: Hungarian algorithm
  domain: mathematics
  aliases: [algorithme de Kuhn-Munkres, méthode hongroise]
  minLevel: 6
  texts: |
    Méthode qui donne une tâche différente à chaque personne pour que le travail total coûte le moins possible.
    Procédé qui forme les meilleures paires entre deux groupes de même taille, comme des taxis et des clients, sans essayer toutes les combinaisons.
    Algorithme polynomial qui résout le problème d'affectation, c'est-à-dire trouve un couplage parfait de coût minimal dans un graphe biparti. Il sert à associer des détections à des objets suivis ou à des annotations.
    Méthode primale-duale, il maintient des potentiels admissibles et agrandit le couplage par des chemins augmentants de coût réduit nul, en O(n³). Les cas rectangulaires se traitent par des éléments fictifs. Il exige des coûts additifs : les affectations quadratique et tridimensionnelle sont NP-difficiles.
  formalism: |
    σ* = argmin ∑ᵢ C(i, σ(i)), σ permutation
    complexité : O(n³)
  references: |
    Kuhn | The Hungarian Method for the Assignment Problem | 1955
  related: [graphe biparti, transport optimal, optimisation combinatoire]
- headword: largeur arborescente
  english: treewidth
  domain: mathematics
  aliases: [largeur d'arbre]
  minLevel: 7
  texts: |
    Nombre qui dit si un réseau ressemble à de simples branches ou à un filet très emmêlé.
    Mesure de l'écart entre un graphe et un réseau sans boucle ; quand elle est petite, beaucoup de problèmes difficiles deviennent rapides à résoudre.
    Taille du plus grand sac de sommets, moins un, dans la meilleure décomposition d'un graphe en arbre. Elle vaut 1 pour un arbre ayant une arête, 2 pour un cycle et n − 1 pour un graphe complet.
    L'inférence exacte par arbre de jonction a un coût exponentiel en ce paramètre, qui vaut n sur une grille n × n. Son calcul est NP-difficile, mais linéaire à valeur fixée ; le théorème de Courcelle rend alors linéaire toute propriété de la logique monadique du second ordre.
  formalism: |
    w = min (maxᵢ |Bᵢ| − 1), sur les décompositions
    inférence exacte : O(n k^(w + 1))
    Bᵢ : sacs ; n variables à k valeurs
  references: |
    Robertson et Seymour | Graph Minors. II. Algorithmic Aspects of Tree-Width | 1986
  related: [arbre, clique, modèle graphique probabiliste, propagation de croyances]
- headword: paradoxe de Simpson
  english: Simpson's paradox
  domain: mathematics
  aliases: [effet de Yule-Simpson]
  minLevel: 4
  texts: |
    Surprise où un remède semble meilleur dans chaque groupe de malades, mais moins bon quand on les réunit tous.
    Phénomène où une tendance observée dans chacun de plusieurs groupes s'inverse lorsqu'on rassemble leurs données, parce que les effectifs y sont inégalement répartis.
    Inversion du sens d'une association entre deux variables selon que l'on conditionne ou non par une troisième. Elle vient de ce que les taux globaux sont des moyennes dont les pondérations diffèrent.
    Les données seules ne disent pas quelle lecture retenir. Pour estimer un effet total, il faut ajuster si la troisième variable est un facteur de confusion, mais pas si c'est un médiateur ou un effet commun : le choix relève du graphe causal.
  formalism: |
    ∀ z, P(Y | X, z) > P(Y | ¬X, z)
    et pourtant P(Y | X) < P(Y | ¬X)
  references: |
    Simpson | The Interpretation of Interaction in Contingency Tables | 1951
  related: [facteur de confusion, inférence causale, formule des probabilités totales]
