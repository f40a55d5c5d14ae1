- headword: processus stochastique
  english: stochastic process
  domain: mathematics
  aliases: [processus aléatoire]
  minLevel: 5
  texts: |
    Nom général de tout ce qui évolue au fil du temps avec une part de hasard, comme la météo.
    Modèle mathématique général d'une grandeur qui change de façon imprévisible, chaque répétition de l'expérience donnant une trajectoire différente.
    Famille de variables aléatoires définies sur un même espace probabilisé et indexées par un ensemble, le plus souvent le temps. Fixer l'indice donne une variable aléatoire ; fixer l'issue du hasard donne une trajectoire.
    Le théorème d'extension de Kolmogorov le construit à partir de lois fini-dimensionnelles compatibles. En temps continu, celles-ci ne déterminent pas la régularité des trajectoires, qui demande de choisir une version. Une filtration représente l'information disponible à chaque instant et permet de définir les temps d'arrêt.
  formalism: |
    (Xₜ), t ∈ T, avec Xₜ : Ω → E
    trajectoire : t ↦ Xₜ(ω)
  related: [chaîne de Markov, marche aléatoire, mouvement brownien, série temporelle]
- headword: marche aléatoire
  english: random walk
  domain: mathematics
  minLevel: 4
  texts: |
    Promenade où l'on tire au sort la direction de chaque nouveau pas.
    Trajet formé d'une succession de pas choisis au hasard, indépendamment les uns des autres, sur une droite, une grille ou un réseau.
    Processus à temps discret dont la position est la somme d'accroissements i.i.d. ; sur un graphe, il passe à un voisin tiré au hasard. Avec des pas centrés de variance finie, l'éloignement typique croît comme √n.
    D'après le théorème de Pólya, sa version simple symétrique sur ℤᵈ est récurrente en dimensions un et deux, transitoire au-delà. Renormalisée, elle tend vers le mouvement brownien. Sur un graphe fini, connexe et non orienté, sa loi stationnaire est proportionnelle aux degrés.
  formalism: |
    Sₙ = X₁ + … + Xₙ, Xᵢ i.i.d.
    Var(Sₙ) = n σ²
  related: [mouvement brownien, chaîne de Markov, processus stochastique, Monte-Carlo par chaînes de Markov]
- headword: mouvement brownien
  english: Brownian motion
  domain: mathematics
  aliases: [processus de Wiener]
  minLevel: 5
  texts: |
    Agitation en zigzag d'une minuscule poussière dans l'eau, bousculée sans arrêt de tous les côtés.
    Modèle d'un déplacement continu et totalement irrégulier, résultant d'une infinité de petits chocs indépendants, comme celui d'une particule dans un liquide.
    Processus issu de zéro, à trajectoires continues et à accroissements indépendants, gaussiens centrés, de variance égale au temps écoulé. Limite de marches aléatoires renormalisées, il fournit le bruit des équations différentielles stochastiques.
    Ses trajectoires sont presque sûrement nulle part dérivables et localement höldériennes de tout ordre inférieur à 1/2. Sa variation quadratique sur [0, t] vaut t, origine du terme correctif d'Itô ; selon Lévy, cette propriété le caractérise parmi les martingales continues issues de zéro.
  formalism: |
    W₀ = 0, Wₜ − Wₛ ∼ N(0, t − s) pour s < t
    Cov(Wₛ, Wₜ) = min(s, t)
  references: |
    Karatzas et Shreve | Brownian Motion and Stochastic Calculus | 1988
  related: [marche aléatoire, équation différentielle stochastique, processus stochastique, dynamique de Langevin]
- headword: processus de Poisson
  english: Poisson process
  domain: mathematics
  minLevel: 6
  texts: |
    Suite d'instants où des choses arrivent au hasard, sans s'influencer, comme les premières gouttes de pluie sur une vitre.
    Modèle des dates d'arrivée d'événements isolés qui surviennent indépendamment, à un rythme moyen donné, comme les appels reçus par un standard.
    Processus de comptage à accroissements indépendants, dont les durées entre événements sont, dans le cas homogène, des variables exponentielles i.i.d. Le nombre moyen d'événements d'un intervalle est alors proportionnel à sa longueur.
    Dans le cas homogène, sachant leur nombre dans une fenêtre, les points y sont indépendants et uniformes. La famille est stable par superposition et amincissement indépendants. Une intensité aléatoire donne un processus de Cox, une intensité excitée par les événements passés un processus de Hawkes.
  formalism: |
    P(Nₜ = k) = exp(−λt) (λt)ᵏ / k!
    λ : intensité
  references: |
    Kingman | Poisson Processes | 1993
  related: [loi de Poisson, loi exponentielle, processus stochastique]
- headword: processus de Dirichlet
  english: Dirichlet process
  domain: mathematics
  minLevel: 7
  texts: |
    Hasard où chaque nouveau venu rejoint plutôt un groupe déjà nombreux, mais peut toujours en fonder un autre.
    Modèle de probabilité qui répartit des données en groupes sans fixer leur nombre à l'avance, de nouveaux groupes pouvant apparaître à chaque observation.
    Loi sur les mesures de probabilité, définie par une mesure de base et un paramètre de concentration, dont les tirages sont presque sûrement discrets. Il sert d'a priori aux mélanges à une infinité de composantes.
    Il se construit par brisure de bâton et, une fois marginalisé, induit la partition du restaurant chinois, dont le nombre de groupes croît comme α ln n. Sur des données issues d'un mélange fini, le nombre de groupes a posteriori peut ne pas converger vers le vrai.
  formalism: |
    G = ∑ₖ πₖ δ(θₖ), θₖ ∼ G₀
    πₖ = βₖ (1 − β₁) … (1 − βₖ₋₁)
    βₖ ∼ Bêta(1, α) ; G₀ : mesure de base
  references: |
    Ferguson | A Bayesian Analysis of Some Nonparametric Problems | 1973
  related: [loi de Dirichlet, modèle non paramétrique, modèle de mélange gaussien]
- headword: martingale
  english: martingale
  domain: mathematics
  minLevel: 6
  texts: |
    Évolution de la cagnotte dans un jeu parfaitement équitable, où le prochain tour ne rapporte rien en moyenne.
    Suite de valeurs aléatoires dont la prochaine, compte tenu de tout le passé, est en moyenne égale à la valeur actuelle.
    Processus intégrable et adapté dont l'espérance de la valeur suivante, conditionnellement à l'information disponible, égale la valeur présente. Ses accroissements sont centrés sachant le passé, sans être forcément indépendants.
    Bornée dans L¹, elle converge presque sûrement ; le théorème d'arrêt conserve son espérance à tout temps d'arrêt borné. Les inégalités d'Azuma-Hoeffding, pour des accroissements bornés, et de Ville, dans le cas positif, fondent l'analyse des bandits et les tests séquentiels valides à tout instant.
  formalism: |
    E[Xₙ₊₁ | Fₙ] = Xₙ
    Fₙ : information disponible à l'instant n
  references: |
    Williams | Probability with Martingales | 1991
  related: [espérance conditionnelle, processus stochastique, marche aléatoire]
- headword: stationnarité
  english: stationarity
  domain: mathematics
  minLevel: 5
  texts: |
    Fait, pour des mesures qui bougent sans cesse, de garder la même allure générale à toutes les époques.
    Propriété d'une série dont le comportement statistique, comme le niveau moyen et l'ampleur des fluctuations, ne change pas avec le temps.
    Invariance des lois jointes d'un processus par translation dans le temps. Au sens faible, on demande seulement une espérance constante, une variance finie et une covariance qui ne dépend que du décalage.
    Les deux sens coïncident pour un processus gaussien, et aucun n'implique l'ergodicité. Une tendance déterministe se retire par régression, une racine unitaire par différenciation. Le test de Dickey-Fuller prend la racine unitaire pour hypothèse nulle, à l'inverse du test KPSS.
  formalism: |
    sens faible : E[Xₜ] = μ
    et Cov(Xₜ, Xₜ₊ₕ) = γ(h) pour tout t
  references: |
    Hamilton | Time Series Analysis | 1994
  related: [ergodicité, loi stationnaire, série temporelle, autocorrélation]
- headword: loi stationnaire
  english: stationary distribution
  domain: mathematics
  aliases: [loi invariante, distribution stationnaire]
  minLevel: 5
  texts: |
    Répartition d'une foule entre plusieurs pièces qui ne change plus, même si chacun continue à circuler.
    Répartition des probabilités entre les états d'un système aléatoire qui reste identique après une étape de plus de son évolution.
    Loi de probabilité laissée invariante par les transitions d'une chaîne de Markov. Pour une chaîne finie irréductible, elle est unique et donne la proportion du temps passé à long terme dans chaque état.
    Pour une chaîne irréductible dénombrable, son existence équivaut à la récurrence positive, et chaque masse est l'inverse d'un temps moyen de retour. La convergence en loi depuis tout état demande en plus l'apériodicité. L'équilibre détaillé est une condition suffisante d'invariance, non nécessaire.
  formalism: |
    πP = π, ∑ᵢ πᵢ = 1
    P : matrice de transition
  references: |
    Norris | Markov Chains | 1997
  related: [chaîne de Markov, stationnarité, ergodicité, matrice stochastique]
- headword: ergodicité
  english: ergodicity
  domain: mathematics
  minLevel: 6
  texts: |
    Situation où suivre un seul promeneur très longtemps apprend la même chose que photographier toute une foule.
    Propriété d'un système aléatoire pour lequel la moyenne sur une seule très longue expérience égale la moyenne sur un grand nombre d'expériences.
    Propriété d'un processus dont les moyennes temporelles convergent presque sûrement vers les espérances sous sa loi invariante. Elle autorise l'estimation à partir d'une seule trajectoire, en série temporelle comme en simulation.
    Pour un système préservant une mesure de probabilité, elle signifie que tout ensemble invariant est de mesure 0 ou 1, et le théorème de Birkhoff conclut. Pour les chaînes de Markov, le mot inclut souvent l'apériodicité ; sa version géométrique ajoute une vitesse de convergence exponentielle.
  formalism: |
    (1/T) ∑ₜ f(Xₜ) → ∫ f dπ quand T → ∞
    π : loi invariante
  references: |
    Birkhoff | Proof of the Ergodic Theorem | 1931
  related: [stationnarité, loi stationnaire, loi des grands nombres, Monte-Carlo par chaînes de Markov]
- headword: bruit blanc
  english: white noise
  domain: mathematics
  minLevel: 4
  texts: |
    Suite de petits hasards sans aucun rythme ni mélodie, comme le souffle d'une radio entre deux stations.
    Signal aléatoire qui contient toutes les fréquences avec la même puissance, et dont les valeurs successives ne sont pas corrélées.
    Processus centré, de variance constante, dont les valeurs à des instants distincts sont non corrélées, si bien que sa densité spectrale est plate. Les résidus d'un bon modèle de série temporelle doivent s'en approcher.
    Au sens faible, il n'est ni forcément gaussien ni indépendant : un processus GARCH stationnaire de variance finie en est un, malgré sa volatilité prévisible. En temps continu, sa puissance est infinie et il n'existe que comme dérivée généralisée du mouvement brownien.
  formalism: |
    E[εₜ] = 0, Var(εₜ) = σ²
    Cov(εₛ, εₜ) = 0 pour s ≠ t
  related: [bruit, autocorrélation, variables i.i.d., stationnarité]
- headword: équation différentielle ordinaire
  english: ordinary differential equation
  domain: mathematics
  acronym: EDO
  aliases: [ODE]
  minLevel: 5
  texts: |
    Règle sans hasard qui dit à quelle vitesse une chose change selon son état, comme un thé qui refroidit.
    Relation entre une fonction inconnue d'une seule variable et ses dérivées, qui permet de calculer une évolution à partir d'un état de départ.
    Équation qui fixe la dérivée d'un état par un champ de vecteurs déterministe, fonction de cet état et d'une seule variable, souvent le temps. Avec une condition initiale, elle forme un problème de Cauchy.
    Le théorème de Cauchy-Lipschitz assure existence et unicité locales pour un champ continu, localement lipschitzien en l'état, sans exclure une explosion en temps fini. L'unicité rend le flot inversible, ce qu'exploitent les flux normalisants continus ; les systèmes raides demandent des schémas implicites.
  formalism: |
    dx/dt = f(x(t), t), x(0) = x₀
  related: [méthode d'Euler, équation différentielle stochastique, dérivée]
- headword: équation différentielle stochastique
  english: stochastic differential equation
  domain: mathematics
  acronym: EDS
  aliases: [SDE]
  minLevel: 7
  texts: |
    Règle de mouvement qui mêle une poussée prévisible et des secousses au hasard, comme pour un bouchon sur une rivière.
    Formule qui décrit la trajectoire d'une grandeur en ajoutant, à chaque instant, une tendance régulière et une petite perturbation aléatoire.
    Équation d'évolution en temps continu composée d'un terme de dérive et d'un terme de diffusion dirigé par un mouvement brownien. Sa solution est un processus aléatoire, que l'on simule par le schéma d'Euler-Maruyama.
    Des coefficients lipschitziens à croissance linéaire garantissent une unique solution forte. Les lectures d'Itô et de Stratonovitch diffèrent quand le bruit dépend de l'état. Son retournement temporel ajoute à la dérive un terme en gradient de la log-densité, fondement des modèles de diffusion.
  formalism: |
    dXₜ = b(Xₜ, t) dt + σ(Xₜ, t) dWₜ
    b : dérive ; W : mouvement brownien
  references: |
    Øksendal | Stochastic Differential Equations: An Introduction with Applications | 1985
  related: [équation différentielle ordinaire, mouvement brownien, équation de Fokker-Planck, dynamique de Langevin]
- headword: équation de Fokker-Planck
  english: Fokker-Planck equation
  domain: mathematics
  aliases: [équation de Kolmogorov progressive]
  minLevel: 7
  texts: |
    Règle qui prévoit comment toute une tache d'encre se déplace et s'étale dans l'eau, sans suivre chaque grain.
    Formule qui décrit comment évolue la probabilité de trouver à chaque endroit une particule soumise à un courant et à des chocs aléatoires.
    Équation aux dérivées partielles qui régit la densité de probabilité d'un processus de diffusion au cours du temps. Elle combine transport et étalement ; sans dérive et à diffusion constante, c'est l'équation de la chaleur.
    Son opérateur est l'adjoint du générateur infinitésimal, et ses solutions constantes en temps donnent les densités invariantes. Réécrite en équation de continuité à l'aide du score, elle fournit un flot déterministe de mêmes lois marginales, utilisé pour échantillonner les modèles de diffusion.
  formalism: |
    ∂p/∂t = −∂(b p)/∂x + ½ ∂²(σ² p)/∂x²
    pour dX = b dt + σ dW, au sens d'Itô
  references: |
    Risken | The Fokker-Planck Equation: Methods of Solution and Applications | 1984
  related: [équation différentielle stochastique, dynamique de Langevin, modèle de diffusion]
- headword: méthode d'Euler
  english: Euler method
  domain: mathematics
  aliases: [schéma d'Euler]
  minLevel: 4
  texts: |
    Façon de tracer un trajet courbe par petits pas tout droits, en recalculant la direction après chacun.
    Procédé qui résout approximativement une équation différentielle en suivant la tangente pendant un court instant, puis en recommençant depuis le point atteint.
    Schéma d'intégration numérique qui ajoute à l'état courant sa dérivée multipliée par un pas de temps h. Il est d'ordre un : l'erreur est en h² sur un pas et en h sur un intervalle fixé.
    Sur l'équation x′ = λx, le schéma explicite n'est stable que si |1 + hλ| ≤ 1, ce qui le disqualifie pour les systèmes raides. Appliqué à un flot de gradient, il donne la descente de gradient ; sa version implicite donne l'algorithme du point proximal.
  formalism: |
    xₙ₊₁ = xₙ + h f(xₙ, tₙ)
  related: [équation différentielle ordinaire, différences finies, développement de Taylor]
- headword: inégalité de Jensen
  english: Jensen's inequality
  domain: mathematics
  minLevel: 5
  texts: |
    Règle selon laquelle le milieu de plusieurs points posés sur un bol ne se trouve jamais sous le bol.
    Résultat selon lequel, pour une fonction convexe, l'image d'une moyenne ne dépasse jamais la moyenne des images.
    Majoration de la valeur d'une fonction convexe en l'espérance d'une variable par l'espérance de ses valeurs. Le sens s'inverse pour une fonction concave, comme le logarithme, ce qui fournit la borne inférieure de l'évidence.
    Pour une fonction strictement convexe, l'égalité n'a lieu que si la variable est presque sûrement constante ; pour le carré, l'écart est la variance. Elle vaut aussi pour l'espérance conditionnelle, prouve la positivité de la divergence de Kullback-Leibler et explique le biais du logarithme d'un estimateur.
  formalism: |
    φ(E[X]) ≤ E[φ(X)], φ convexe
  references: |
    Jensen | Sur les fonctions convexes et les inégalités entre les valeurs moyennes | 1906
  related: [fonction convexe, espérance, borne inférieure de l'évidence]
- headword: inégalité de Markov
  english: Markov's inequality
  domain: mathematics
  minLevel: 5
  texts: |
    Règle selon laquelle au plus un enfant sur dix peut avoir dix fois plus de billes que la moyenne.
    Résultat qui limite les chances qu'une grandeur positive soit très grande, en ne connaissant rien d'autre que sa moyenne.
    Majoration de la probabilité qu'une variable positive atteigne un seuil par le quotient de son espérance par ce seuil. Elle ne demande aucune hypothèse sur la variance ni sur la forme de la loi.
    Une loi portée par zéro et le seuil réalise l'égalité : on ne peut l'améliorer sans autre hypothèse. Appliquée au carré de l'écart à la moyenne, elle donne Bienaymé-Tchebychev ; appliquée à exp(tX) puis optimisée en t, elle donne les bornes de Chernoff.
  formalism: |
    P(X ≥ a) ≤ E[X] / a, X ≥ 0, a > 0
  related: [inégalité de Bienaymé-Tchebychev, inégalité de Hoeffding, espérance]
- headword: inégalité de Bienaymé-Tchebychev
  english: Chebyshev's inequality
  domain: mathematics
  aliases: [inégalité de Tchebychev]
  minLevel: 5
  texts: |
    Règle qui garantit que, si des nombres sont peu éparpillés, très peu d'entre eux sont loin de la moyenne.
    Résultat qui limite, grâce à la variance, les chances de s'écarter de la moyenne : au plus une sur quatre pour deux écarts types.
    Majoration par 1/k² de la probabilité qu'une variable s'écarte de son espérance d'au moins k écarts types. Valable pour toute loi de variance finie, elle démontre la loi faible des grands nombres.
    Une loi à trois points atteint la borne, pourtant très lâche pour une gaussienne. Pour l'appliquer à une moyenne, il suffit de termes deux à deux non corrélés. Sa version unilatérale, due à Cantelli, remplace le majorant par σ²/(σ² + a²).
  formalism: |
    P(|X − E[X]| ≥ a) ≤ Var(X) / a², a > 0
  related: [inégalité de Markov, inégalité de Hoeffding, variance, loi des grands nombres]
- headword: inégalité de Hoeffding
  english: Hoeffding's inequality
  domain: mathematics
  minLevel: 6
  texts: |
    Règle qui montre que le risque d'un sondage très faux fond à toute vitesse quand on interroge plus de monde.
    Résultat garantissant que la moyenne de tirages indépendants, compris entre deux bornes, a une chance exponentiellement faible de s'éloigner de la valeur attendue.
    Majoration exponentielle de la probabilité qu'une moyenne de variables indépendantes et bornées s'écarte de son espérance. Valable à toute taille d'échantillon, elle donne un intervalle de confiance sur l'erreur de test d'un modèle fixé.
    Elle combine la méthode de Chernoff et le caractère sous-gaussien des variables bornées. Ignorant la variance, elle est moins fine que celle de Bernstein pour des événements rares. Pour un modèle choisi sur les mêmes données, il faut la rendre uniforme, par exemple par l'inégalité de Boole.
  formalism: |
    P(|X̄ − E[X̄]| ≥ ε) ≤ 2 exp(−2nε² / (b − a)²)
    X₁, …, Xₙ indépendantes, dans [a, b]
  references: |
    Hoeffding | Probability Inequalities for Sums of Bounded Random Variables | 1963
  related: [concentration de la mesure, inégalité de Bienaymé-Tchebychev, inégalité de Boole, loi des grands nombres]
- headword: inégalité de Boole
  english: union bound
  domain: mathematics
  aliases: [borne de l'union]
  minLevel: 5
  texts: |
    Règle selon laquelle le risque d'avoir au moins un ennui ne dépasse pas le total des risques de chacun.
    Résultat selon lequel la probabilité qu'au moins un événement d'une liste se produise est au plus égale à la somme de leurs probabilités.
    Majoration de la probabilité d'une réunion finie ou dénombrable d'événements par la somme de leurs probabilités, sans hypothèse d'indépendance. Elle justifie la correction de Bonferroni pour les tests multiples.
    Exacte pour des événements disjoints, elle devient lâche quand ils se recouvrent beaucoup. Jointe à l'inégalité de Hoeffding, elle borne l'écart de généralisation d'une classe finie H en √(ln |H| / n) ; les classes infinies demandent un recouvrement ou une symétrisation.
  formalism: |
    P(A₁ ∪ … ∪ Aₙ) ≤ ∑ᵢ P(Aᵢ)
  related: [correction de Bonferroni, inégalité de Hoeffding, formule des probabilités totales]
- headword: inégalité de Cauchy-Schwarz
  english: Cauchy-Schwarz inequality
  domain: mathematics
  minLevel: 5
  texts: |
    Règle selon laquelle l'ombre d'un bâton sur le sol, éclairé à la verticale, n'est jamais plus longue que lui.
    Résultat selon lequel le produit scalaire de deux vecteurs ne dépasse jamais, en valeur absolue, le produit de leurs longueurs.
    Majoration de la valeur absolue d'un produit scalaire par le produit des normes, avec égalité si et seulement si les vecteurs sont colinéaires. Elle place la similarité cosinus et la corrélation entre −1 et 1.
    Vraie pour toute forme bilinéaire symétrique positive, elle est le cas p = q = 2 de l'inégalité de Hölder. Elle entraîne l'inégalité triangulaire, fait du gradient la direction de plus forte pente euclidienne et, appliquée au score, donne la borne de Cramér-Rao.
  formalism: |
    |⟨x, y⟩| ≤ ‖x‖ ‖y‖
    E[XY]² ≤ E[X²] E[Y²]
  related: [produit scalaire, norme, similarité cosinus, projection orthogonale]
- headword: concentration de la mesure
  english: concentration of measure
  domain: mathematics
  minLevel: 7
  texts: |
    Phénomène où un résultat qui dépend un peu de très nombreux hasards devient presque toujours le même.
    Phénomène des espaces à très nombreuses dimensions, où une grandeur qui varie doucement prend presque la même valeur en presque tous les points.
    Phénomène selon lequel une fonction de nombreuses variables indépendantes, peu sensible à chacune, reste proche de son espérance avec une très forte probabilité. Ainsi, presque toute l'aire d'une sphère de grande dimension avoisine n'importe quel équateur.
    Pour un vecteur gaussien standard, toute fonction lipschitzienne a des déviations sous-gaussiennes indépendantes de la dimension. Les preuves passent par l'isopérimétrie, les inégalités de log-Sobolev ou les martingales ; l'inégalité de McDiarmid couvre les fonctions à différences bornées, au cœur des bornes de généralisation.
  formalism: |
    P(|f(X) − E[f(X)]| ≥ t) ≤ 2 exp(−t² / (2L²))
    X ∼ N(0, I) ; f L-lipschitzienne
  references: |
    Ledoux | The Concentration of Measure Phenomenon | 2001
  related: [inégalité de Hoeffding, loi des grands nombres, fléau de la dimension, lemme de Johnson-Lindenstrauss]
- headword: lemme de Johnson-Lindenstrauss
  english: Johnson-Lindenstrauss lemma
  domain: mathematics
  minLevel: 7
  texts: |
    Garantie qu'on peut raccourcir énormément de très longues listes de nombres en gardant presque les mêmes écarts entre elles.
    Résultat selon lequel des points décrits par énormément de coordonnées peuvent l'être avec beaucoup moins, presque sans modifier leurs distances.
    Énoncé selon lequel n points d'un espace euclidien se plongent en dimension O(ln n / ε²) en conservant leurs distances à un facteur 1 ± ε près. Cette dimension ne dépend pas de celle de départ.
    Une matrice gaussienne normalisée convient avec forte probabilité, par concentration de la norme et inégalité de Boole sur les paires. L'ordre de la borne est essentiellement optimal, même pour des plongements non linéaires. Aucun résultat comparable ne vaut pour la norme L1.
  formalism: |
    1 − ε ≤ ‖f(u) − f(v)‖² / ‖u − v‖² ≤ 1 + ε
    f : ℝᵈ → ℝᵏ, k = O(ln n / ε²)
  references: |
    Johnson et Lindenstrauss | Extensions of Lipschitz Mappings into a Hilbert Space | 1984
  related: [projection aléatoire, concentration de la mesure, réduction de dimension]
- headword: théorie de l'information
  english: information theory
  domain: mathematics
  minLevel: 5
  texts: |
    Science qui mesure ce qu'un message apprend de nouveau et cherche à l'envoyer court et sans erreur.
    Discipline fondée par Claude Shannon en 1948, qui mesure en bits le contenu des messages et fixe les limites de leur compression et de leur transmission.
    Étude probabiliste du codage et de la communication, bâtie sur l'entropie. Celle-ci borne la compression sans perte d'une source, tandis que la capacité d'un canal bruité borne le débit transmissible avec une erreur arbitrairement faible.
    Ses théorèmes de codage sont asymptotiques et ignorent le sens des messages. Séparer codage de source et de canal est optimal de point à point pour de longs blocs, mais pas en général à longueur finie. La perte logarithmique d'un modèle s'y lit comme une longueur de code.
  formalism: |
    H(X) = −∑ₓ p(x) log₂ p(x)
    C = max I(X ; Y), sur les lois d'entrée
    C : capacité d'un canal sans mémoire
  references: |
    Shannon | A Mathematical Theory of Communication | 1948
  related: [entropie, information mutuelle, compression de données, théorie débit-distorsion]
- headword: information mutuelle
  english: mutual information
  domain: mathematics
  minLevel: 6
  texts: |
    Mesure de ce qu'une chose nous apprend sur une autre, comme les nuages sur la pluie.
    Quantité d'incertitude, comptée en bits, que la connaissance d'une variable fait disparaître au sujet d'une autre.
    Divergence de Kullback-Leibler entre la loi jointe de deux variables et le produit de leurs marginales. Symétrique et positive, elle ne s'annule qu'en cas d'indépendance et détecte donc aussi les liaisons non linéaires.
    Invariante par transformation bijective de chaque variable, elle ne peut croître par traitement de l'une d'elles. Elle peut être infinie pour des variables continues liées de façon déterministe, et s'estime mal en grande dimension : le minorant InfoNCE plafonne au logarithme du nombre d'exemples comparés.
  formalism: |
    I(X ; Y) = H(X) − H(X | Y)
    I(X ; Y) = KL(p(x, y) ‖ p(x) p(y))
  references: |
    Cover et Thomas | Elements of Information Theory | 1991
  related: [entropie conditionnelle, entropie, gain d'information, corrélation]
- headword: entropie conditionnelle
  english: conditional entropy
  domain: mathematics
  minLevel: 6
  texts: |
    Mesure du doute qui reste sur une réponse après avoir reçu un indice.
    Incertitude moyenne, comptée en bits, qui subsiste sur une variable une fois que l'on connaît la valeur d'une autre.
    Moyenne, sur les valeurs de X, de l'entropie de la loi de Y sachant X. Pour des variables discrètes, elle s'annule quand Y est une fonction de X et vaut H(Y) quand elles sont indépendantes.
    Conditionner ne réduit l'incertitude qu'en moyenne : une observation particulière peut l'accroître. Elle est le plancher de la perte d'entropie croisée espérée, et l'inégalité de Fano en déduit un minorant de l'erreur de tout classifieur. Sa version différentielle peut être négative.
  formalism: |
    H(Y | X) = −∑ p(x, y) log₂ p(y | x)
    H(Y | X) = H(X, Y) − H(X)
  references: |
    Cover et Thomas | Elements of Information Theory | 1991
  related: [entropie, information mutuelle, entropie croisée]
- headword: principe du maximum d'entropie
  english: maximum entropy principle
  domain: mathematics
  aliases: [MaxEnt]
  minLevel: 6
  texts: |
    Règle qui conseille de répartir les chances le plus également possible, tout en respectant ce que l'on sait.
    Règle qui choisit, parmi toutes les lois de probabilité compatibles avec les faits connus, la plus incertaine, pour ne rien supposer de plus.
    Critère qui retient la loi la moins informative, au sens de Shannon, parmi celles qui satisfont des contraintes d'espérance. Sur un ensemble fini sans contrainte, il donne la loi uniforme ; sur ℝ, à moyenne et variance fixées, la loi normale.
    La solution, si elle existe et est intérieure, appartient à une famille exponentielle dont les paramètres sont les multiplicateurs de Lagrange. Avec des moments empiriques, le problème dual est le maximum de vraisemblance. Dans le cas continu, le résultat dépend de la mesure de référence.
  formalism: |
    max H(p) sous E[fₖ(X)] = cₖ
    p(x) ∝ exp(∑ₖ λₖ fₖ(x))
  references: |
    Jaynes | Information Theory and Statistical Mechanics | 1957
  related: [entropie, famille exponentielle, distribution de Boltzmann, loi uniforme]
- headword: compression de données
  english: data compression
  domain: mathematics
  minLevel: 3
  texts: |
    Art de faire tenir un texte, une photo ou une chanson dans moins de place.
    Ensemble des procédés qui réduisent la taille d'un fichier, en exploitant ses répétitions ou en sacrifiant des détails peu perceptibles.
    Représentation d'une source avec moins de bits, dite sans perte si l'original se reconstruit exactement et avec perte sinon. Elle associe généralement un modèle des régularités de la source à un codeur entropique.
    Aucun procédé sans perte ne raccourcit toutes les entrées, et le débit moyen ne peut descendre sous le taux d'entropie. Coder avec un modèle inexact coûte en plus sa divergence de Kullback-Leibler à la source : mieux prédire équivaut à mieux comprimer, taille du modèle mise à part.
  formalism: |
    sans perte : E[ℓ(X)] ≥ H(X)
    ℓ : longueur en bits d'un code préfixe
  references: |
    MacKay | Information Theory, Inference, and Learning Algorithms | 2003
  related: [codage de Huffman, codage arithmétique, théorie débit-distorsion, théorie de l'information]
- headword: codage de Huffman
  english: Huffman coding
  domain: mathematics
  minLevel: 5
  texts: |
    Façon de raccourcir un message en donnant un code court aux lettres fréquentes et un code long aux rares.
    Méthode de compression sans perte qui attribue à chaque symbole sa propre suite de bits, d'autant plus courte qu'il apparaît souvent.
    Algorithme glouton qui construit un code préfixe de longueur moyenne minimale en fusionnant à répétition les deux symboles les moins probables. Chaque mot de code se lit sur le chemin de la racine à une feuille.
    L'arbre se construit en O(n log n) pour n symboles. Son optimalité ne vaut que symbole par symbole : les longueurs entières gaspillent jusqu'à près d'un bit quand une probabilité domine. L'entropie est atteinte exactement lorsque toutes les probabilités sont des puissances de 1/2.
  formalism: |
    H(X) ≤ ∑ᵢ pᵢ ℓᵢ < H(X) + 1
    ℓᵢ : longueur en bits du code du symbole i
  references: |
    Huffman | A Method for the Construction of Minimum-Redundancy Codes | 1952
  related: [codage arithmétique, compression de données, entropie]
- headword: codage arithmétique
  english: arithmetic coding
  domain: mathematics
  minLevel: 6
  texts: |
    Façon de ranger un message entier dans un seul nombre à virgule, compris entre zéro et un.
    Méthode de compression sans perte qui représente tout un message par un nombre, en rétrécissant un intervalle à chaque symbole selon sa probabilité.
    Codage entropique qui subdivise récursivement l'intervalle unité en proportion des probabilités conditionnelles des symboles. La largeur finale est la probabilité du message, si bien qu'un symbole peut coûter une fraction de bit.
    En précision exacte, le surcoût reste inférieur à deux bits pour le message entier ; les implémentations emploient des entiers renormalisés. Tout modèle autorégressif, dont un modèle de langage, devient ainsi un compresseur, pourvu que le décodeur reproduise exactement les mêmes probabilités.
  formalism: |
    ℓ(x) = ⌈−log₂ p(x)⌉ + 1 bits suffisent
    p(x) = ∏ₜ p(xₜ | x₁, …, xₜ₋₁)
  references: |
    Witten et al. | Arithmetic Coding for Data Compression | 1987
  related: [codage de Huffman, compression de données, entropie]
- headword: théorie débit-distorsion
  english: rate-distortion theory
  domain: mathematics
  minLevel: 7
  texts: |
    Étude de la qualité qu'il faut accepter de perdre pour faire tenir une image dans une place donnée.
    Branche des mathématiques qui calcule le plus petit nombre de bits nécessaire pour décrire un signal lorsqu'on tolère une certaine erreur de reconstruction.
    Étude des limites de la compression avec perte. Pour une source sans mémoire, le nombre minimal de bits par symbole est la plus petite information mutuelle entre source et reconstruction compatible avec l'erreur moyenne tolérée.
    La fonction R(D), convexe et décroissante, n'est en général atteinte que par de longs blocs ; l'algorithme de Blahut-Arimoto la calcule sur des alphabets finis. L'objectif d'un auto-encodeur variationnel pondéré en est un analogue lagrangien, où le terme de Kullback-Leibler majore l'information mutuelle.
  formalism: |
    R(D) = min I(X ; X̂) sous E[d(X, X̂)] ≤ D
    source gaussienne, erreur quadratique :
    R(D) = ½ log₂(σ² / D) pour 0 < D ≤ σ²
  references: |
    Shannon | Coding Theorems for a Discrete Source with a Fidelity Criterion | 1959
  related: [compression de données, théorie de l'information, information mutuelle, quantification vectorielle]
- headword: complexité de Kolmogorov
  english: Kolmogorov complexity
  domain: mathematics
  minLevel: 6
  texts: |
    Longueur de la plus courte recette qui permet à un ordinateur de réécrire exactement un texte.
    Taille du plus petit programme capable de produire une suite de symboles, faible pour une suite régulière et élevée pour une suite sans motif.
    Longueur minimale d'un programme qui fait écrire une chaîne donnée à une machine de Turing universelle. Contrairement à l'entropie, elle mesure l'information d'un objet individuel, sans supposer de loi de probabilité.
    Changer de machine universelle ne la modifie que d'une quantité bornée. Elle est incalculable, mais approchable par excès : tout compresseur en donne un majorant, décompresseur compris. Par dénombrement, la plupart des chaînes sont presque incompressibles ; sa version préfixe est liée à l'a priori universel de Solomonoff.
  formalism: |
    K(x) = min {|p| : U(p) = x}
    U : machine universelle ; |p| : longueur de p
  references: |
    Li et Vitányi | An Introduction to Kolmogorov Complexity and Its Applications | 1993
  related: [longueur de description minimale, entropie, compression de données, rasoir d'Ockham]
