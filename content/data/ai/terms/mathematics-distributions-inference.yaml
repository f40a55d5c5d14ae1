- headword: loi uniforme
  english: uniform distribution
  domain: mathematics
  minLevel: 4
  category: distribution
  texts: |
    Hasard où tous les résultats ont exactement les mêmes chances, comme avec un dé non truqué.
    Répartition qui ne favorise aucune valeur : chaque issue, ou chaque intervalle de même longueur entre deux bornes, a la même probabilité.
    Loi dont la fonction de masse est constante sur un ensemble fini, ou la densité constante sur un domaine de mesure finie. Celle de l'intervalle [0, 1] sert de point de départ pour simuler les autres lois.
    Elle maximise l'entropie sur son support en l'absence d'autre contrainte, mais n'existe ni sur ℕ ni sur ℝ entier. Dans le cas continu, un reparamétrage non linéaire la détruit : elle ne représente donc pas une ignorance indépendante des coordonnées.
  formalism: |
    f(x) = 1 / (b − a) sur [a, b]
    E[X] = (a + b)/2, Var(X) = (b − a)²/12
  related: [loi de probabilité, loi catégorielle, loi bêta, générateur pseudo-aléatoire]
- headword: loi de Bernoulli
  english: Bernoulli distribution
  domain: mathematics
  minLevel: 4
  category: distribution
  texts: |
    Hasard d'un seul essai qui ne peut que réussir ou rater, comme un lancer à pile ou face.
    Modèle d'une expérience unique à deux issues, le succès, noté 1, et l'échec, noté 0, entièrement décrit par la probabilité du succès.
    Loi d'une variable qui vaut 1 avec probabilité p et 0 sinon. Elle modélise une étiquette binaire, et l'opposé de sa log-vraisemblance est l'entropie croisée binaire.
    Elle forme une famille exponentielle dont le paramètre naturel est le logit de p, et admet la loi bêta pour a priori conjugué. Sa variance culmine à 1/4 en p = 1/2 ; son information de Fisher, inverse de cette variance, diverge aux bords.
  formalism: |
    P(X = 1) = p, P(X = 0) = 1 − p
    E[X] = p, Var(X) = p(1 − p)
  related: [loi binomiale, loi catégorielle, loi bêta, régression logistique]
- headword: loi binomiale
  english: binomial distribution
  domain: mathematics
  minLevel: 4
  category: distribution
  texts: |
    Règle qui donne les chances d'obtenir un certain nombre de « pile » en lançant, par exemple, dix fois une pièce.
    Répartition du nombre de succès quand on répète un nombre fixé de fois, de façon indépendante, la même expérience à deux issues.
    Loi de la somme de n variables de Bernoulli indépendantes de même paramètre p. Elle décrit par exemple le nombre d'erreurs d'un classifieur fixé sur n exemples de test indépendants.
    Elle s'approche par une gaussienne quand np(1 − p) est grand, et par une loi de Poisson quand n croît à np fixé. Pour une proportion proche de 0 ou de 1, l'intervalle de Wald couvre mal : on lui préfère ceux de Wilson ou de Clopper-Pearson.
  formalism: |
    P(X = k) = C(n, k) pᵏ (1 − p)ⁿ⁻ᵏ
    E[X] = np, Var(X) = np(1 − p)
  related: [loi de Bernoulli, loi multinomiale, loi de Poisson, loi géométrique]
- headword: loi catégorielle
  english: categorical distribution
  domain: mathematics
  aliases: [loi multinoulli]
  minLevel: 5
  category: distribution
  texts: |
    Hasard d'un seul tour de roue de loterie, dont les parts peuvent avoir des tailles différentes.
    Modèle d'un tirage unique parmi plusieurs possibilités ayant chacune sa propre probabilité, comme le choix du prochain mot par un modèle de langage.
    Loi d'une variable à K modalités non ordonnées, paramétrée par K probabilités de somme 1. Elle généralise la loi de Bernoulli et s'obtient couramment en appliquant softmax à un vecteur de scores.
    Elle a K − 1 paramètres libres, ses logits n'étant définis qu'à une constante additive près. Son tirage n'est pas différentiable : on estime le gradient par la fonction de score, sans biais mais avec une forte variance, ou par la relaxation biaisée Gumbel-softmax.
  formalism: |
    P(X = k) = pₖ, pₖ ≥ 0, ∑ₖ pₖ = 1
  related: [loi multinomiale, loi de Bernoulli, loi de Dirichlet, softmax]
- headword: loi multinomiale
  english: multinomial distribution
  domain: mathematics
  minLevel: 5
  category: distribution
  texts: |
    Règle qui donne les chances de chaque décompte des six faces après de nombreux lancers d'un dé.
    Répartition des effectifs obtenus dans plusieurs catégories quand on répète un même tirage, de façon indépendante, un nombre fixé de fois.
    Loi du vecteur des comptages de n tirages indépendants parmi K modalités. Elle généralise la loi binomiale et modélise par exemple les occurrences des mots d'un document de longueur donnée.
    Chaque composante est binomiale, et le total fixé rend leurs covariances négatives. On l'obtient en conditionnant des variables de Poisson indépendantes par leur somme. Elle sous-estime la répétition des mots dans un texte, surdispersion que capte son mélange par une loi de Dirichlet.
  formalism: |
    P(x) = n! ∏ₖ (pₖ^xₖ / xₖ!), ∑ₖ xₖ = n
    Cov(Xᵢ, Xⱼ) = −n pᵢ pⱼ pour i ≠ j
  related: [loi binomiale, loi catégorielle, loi de Dirichlet]
- headword: loi de Poisson
  english: Poisson distribution
  domain: mathematics
  minLevel: 5
  category: distribution
  texts: |
    Règle qui donne les chances de voir zéro, une, deux étoiles filantes ou plus en une heure.
    Répartition du nombre d'événements observés pendant une durée fixée, lorsqu'ils surviennent indépendamment les uns des autres à un rythme moyen constant.
    Loi sur les entiers naturels dont l'espérance et la variance sont égales à un même paramètre λ. Limite d'une binomiale aux essais nombreux et aux succès rares, elle sert de modèle de base pour les comptages.
    Elle est stable par somme de variables indépendantes et par amincissement, et admet la loi gamma pour a priori conjugué. Les comptages réels sont souvent surdispersés ou trop riches en zéros, ce qui conduit à la loi binomiale négative ou aux modèles à inflation de zéros.
  formalism: |
    P(X = k) = exp(−λ) λᵏ / k!
    E[X] = Var(X) = λ
  related: [processus de Poisson, loi binomiale, loi exponentielle, régression de Poisson]
- headword: loi exponentielle
  english: exponential distribution
  domain: mathematics
  minLevel: 5
  category: distribution
  texts: |
    Hasard d'une attente qui peut finir à tout instant, sans qu'avoir déjà patienté rapproche de la fin.
    Modèle d'une durée continue sans vieillissement, comme la vie d'un atome radioactif : le temps déjà écoulé ne renseigne pas sur le temps restant.
    Loi continue sur les réels positifs dont le taux de défaillance est constant. Seule loi continue sans mémoire, elle décrit l'intervalle entre deux événements successifs d'un processus de Poisson homogène.
    Elle maximise l'entropie sur ℝ₊ à espérance fixée. Le minimum de telles variables indépendantes suit la même famille, avec la somme des taux. Un risque qui évolue avec l'âge demande une autre loi, par exemple de Weibull ou gamma.
  formalism: |
    f(x) = λ exp(−λx), x ≥ 0
    E[X] = 1/λ, Var(X) = 1/λ²
  related: [loi géométrique, loi gamma, processus de Poisson, loi de Laplace]
- headword: loi géométrique
  english: geometric distribution
  domain: mathematics
  minLevel: 5
  category: distribution
  texts: |
    Règle qui donne les chances de devoir lancer un dé une, deux, trois fois ou plus jusqu'au premier six.
    Répartition du nombre d'essais nécessaires pour obtenir un premier succès, quand les essais sont indépendants et ont tous la même probabilité de réussir.
    Loi du rang du premier succès dans une suite d'épreuves de Bernoulli indépendantes de paramètre p. Une autre convention compte les échecs qui le précèdent, ce qui décale les valeurs d'une unité.
    Seule loi sans mémoire sur les entiers strictement positifs, elle s'obtient en arrondissant par excès une variable exponentielle ; ses sommes indépendantes sont binomiales négatives. En apprentissage par renforcement, actualiser par γ revient en espérance à tirer l'horizon selon cette loi, de paramètre 1 − γ.
  formalism: |
    P(X = k) = (1 − p)ᵏ⁻¹ p, k ≥ 1
    E[X] = 1/p, Var(X) = (1 − p)/p²
  related: [loi exponentielle, loi de Bernoulli, loi binomiale]
- headword: loi bêta
  english: beta distribution
  domain: mathematics
  minLevel: 5
  category: distribution
  texts: |
    Courbe qui résume ce qu'on pense des chances de « pile » d'une pièce peut-être truquée.
    Répartition de probabilité sur les nombres entre 0 et 1, à la forme réglable, qui exprime l'incertitude sur une proportion inconnue.
    Loi continue sur [0, 1] à deux paramètres de forme, conjuguée des lois de Bernoulli et binomiale. La mise à jour bayésienne ajoute les succès au premier paramètre et les échecs au second.
    Les paramètres (1, 1) donnent la loi uniforme et (1/2, 1/2) l'a priori de Jeffreys ; la densité prend une forme en U quand tous deux sont inférieurs à 1. La k-ième statistique d'ordre de n variables uniformes indépendantes la suit, avec les paramètres (k, n − k + 1).
  formalism: |
    f(x) ∝ x^(α − 1) (1 − x)^(β − 1)
    E[X] = α / (α + β)
  related: [loi de Dirichlet, a priori conjugué, loi de Bernoulli, loi a priori]
- headword: loi gamma
  english: gamma distribution
  domain: mathematics
  minLevel: 5
  category: distribution
  texts: |
    Hasard du temps total à attendre pour voir passer plusieurs étoiles filantes, par exemple cinq.
    Répartition asymétrique de valeurs positives, qui décrit notamment le temps nécessaire pour que plusieurs événements imprévisibles se soient produits.
    Loi continue sur les réels positifs, définie par une forme et un taux, qui étend la somme de variables exponentielles indépendantes de même taux. Les lois exponentielle, d'Erlang et du khi-deux en sont des cas particuliers.
    À taux commun, les paramètres de forme de variables indépendantes s'additionnent, et ces variables divisées par leur somme suivent une loi de Dirichlet. Elle est conjuguée pour un taux de Poisson ou l'inverse d'une variance gaussienne. Les logiciels la paramètrent tantôt par le taux, tantôt par l'échelle.
  formalism: |
    f(x) ∝ x^(α − 1) exp(−βx), x > 0
    E[X] = α/β, Var(X) = α/β²
    α : forme ; β : taux
  related: [loi exponentielle, loi du khi-deux, loi de Dirichlet, loi log-normale]
- headword: loi de Dirichlet
  english: Dirichlet distribution
  domain: mathematics
  minLevel: 6
  category: distribution
  texts: |
    Façon de tirer au hasard le partage d'un gâteau en un nombre fixé de parts.
    Répartition de probabilité sur des listes de proportions dont le total vaut 1, comme la part de chaque thème dans un texte.
    Loi sur le simplexe de probabilité, qui généralise la loi bêta à K composantes. Conjuguée des lois catégorielle et multinomiale, elle se met à jour en ajoutant les effectifs observés à ses paramètres.
    La somme des paramètres règle la concentration ; tous inférieurs à 1, ils poussent la masse vers les bords et les sommets. Regrouper des composantes conserve la famille. Ses covariances entre composantes étant toujours négatives, des thèmes corrélés demandent plutôt une loi logistique-normale.
  formalism: |
    f(p) ∝ ∏ₖ pₖ^(αₖ − 1), ∑ₖ pₖ = 1
    E[pₖ] = αₖ / ∑ⱼ αⱼ
  related: [loi bêta, processus de Dirichlet, simplexe de probabilité, loi multinomiale]
- headword: loi de Student
  english: Student's t-distribution
  domain: mathematics
  aliases: [loi t]
  minLevel: 5
  category: distribution
  texts: |
    Courbe en cloche aux bords épais, qui sert à rester prudent sur une moyenne tirée de peu de mesures.
    Répartition en cloche plus étalée que la loi normale, utilisée pour juger une moyenne quand la dispersion doit être estimée sur un petit échantillon.
    Loi du quotient d'une gaussienne centrée réduite par la racine d'un khi-deux indépendant divisé par ses degrés de liberté. Elle fonde les intervalles de confiance d'une moyenne gaussienne de variance inconnue.
    Seuls ses moments d'ordre strictement inférieur à ν existent. Elle coïncide avec la loi de Cauchy pour ν = 1 et tend vers la gaussienne quand ν croît. Mélange de gaussiennes à variance inverse-gamma, elle fournit une vraisemblance robuste aux valeurs aberrantes.
  formalism: |
    T = Z / √(U/ν), Z ∼ N(0, 1), U ∼ χ²(ν)
    Var(T) = ν / (ν − 2) pour ν > 2
  references: |
    Student | The Probable Error of a Mean | 1908
  related: [loi normale, loi de Cauchy, loi du khi-deux, loi à queue lourde]
- headword: loi du khi-deux
  english: chi-squared distribution
  domain: mathematics
  aliases: [loi du khi carré]
  minLevel: 5
  category: distribution
  texts: |
    Courbe qui aide à dire si les écarts entre des comptes prévus et observés viennent du simple hasard.
    Répartition d'une somme de carrés d'erreurs aléatoires en cloche, qui sert à vérifier si des effectifs observés s'accordent avec une théorie.
    Loi de la somme des carrés de k variables gaussiennes centrées réduites indépendantes, k étant le nombre de degrés de liberté. Elle intervient dans l'estimation d'une variance et dans les tests d'adéquation ou d'indépendance.
    C'est une loi gamma de forme k/2 et de taux 1/2. Le théorème de Cochran la relie aux projections orthogonales d'un vecteur gaussien ; celui de Wilks en fait, sous l'hypothèse nulle, la limite du double du log-rapport de vraisemblance de modèles emboîtés réguliers.
  formalism: |
    X = Z₁² + … + Zₖ², Zᵢ ∼ N(0, 1)
    E[X] = k, Var(X) = 2k
  related: [loi gamma, loi de Student, test du khi-deux, loi normale]
- headword: loi de Laplace
  english: Laplace distribution
  domain: mathematics
  aliases: [loi double exponentielle]
  minLevel: 6
  category: distribution
  texts: |
    Courbe de hasard en forme de chapiteau, très pointue au milieu et descendant pareillement des deux côtés.
    Répartition symétrique au sommet pointu, qui produit plus de très petits et de très grands écarts qu'une courbe en cloche de même variance.
    Loi continue dont la densité décroît exponentiellement avec l'écart absolu à son centre. Comme modèle de bruit, elle conduit à minimiser l'erreur absolue, et la médiane en estime le centre par maximum de vraisemblance.
    Différence de deux exponentielles indépendantes de même taux, elle est aussi un mélange d'échelle de gaussiennes. Comme a priori, elle donne le lasso au mode a posteriori, sans rendre les tirages parcimonieux. Ajoutée à l'échelle Δ/ε, Δ étant la sensibilité L1, elle assure l'ε-confidentialité différentielle.
  formalism: |
    f(x) = exp(−|x − μ| / b) / (2b)
    E[X] = μ, Var(X) = 2b²
  related: [loi exponentielle, loi normale, lasso, confidentialité différentielle]
- headword: loi de Cauchy
  english: Cauchy distribution
  domain: mathematics
  aliases: [loi de Lorentz]
  minLevel: 6
  category: distribution
  texts: |
    Hasard en forme de cloche qui sort parfois des nombres si énormes que leur moyenne ne se stabilise jamais.
    Répartition symétrique où les valeurs extrêmes sont si fréquentes que la moyenne de mille tirages n'est pas plus précise qu'un seul tirage.
    Loi du quotient de deux gaussiennes centrées indépendantes, dont la densité décroît comme l'inverse d'un carré. N'ayant ni espérance ni variance, elle échappe à la loi des grands nombres.
    Loi stable symétrique d'indice 1 et loi de Student à un degré de liberté, elle se paramètre par sa médiane et son demi-écart interquartile. À échelle connue, la vraisemblance du paramètre de position peut être multimodale ; la médiane empirique en reste un estimateur convergent.
  formalism: |
    f(x) = γ / (π (γ² + (x − x₀)²))
    x₀ : position ; γ : échelle
  related: [loi de Student, loi à queue lourde, loi de puissance, loi des grands nombres]
- headword: loi de Gumbel
  english: Gumbel distribution
  domain: mathematics
  minLevel: 6
  category: distribution
  texts: |
    Courbe de hasard qui décrit des records, comme la plus haute crue d'un fleuve chaque année.
    Répartition asymétrique que suit souvent la plus grande valeur d'une longue série de mesures, utilisée pour prévoir crues et tempêtes exceptionnelles.
    Loi limite du maximum normalisé de variables i.i.d. à queue de type exponentiel, comme les gaussiennes. Avec celles de Fréchet et de Weibull, elle forme les trois types de lois des valeurs extrêmes.
    Ajouter à des logits des bruits standard indépendants de cette loi, puis prendre l'argmax, échantillonne exactement leur softmax ; adoucir cet argmax donne une relaxation différentiable. La différence de deux telles variables est logistique, ce qui fonde les modèles logit de choix discret.
  formalism: |
    F(x) = exp(−exp(−(x − μ) / β))
    tirage standard : −ln(−ln U), U uniforme
  references: |
    Gumbel | Statistics of Extremes | 1958
  related: [loi exponentielle, loi catégorielle, softmax]
- headword: loi log-normale
  english: log-normal distribution
  domain: mathematics
  aliases: [loi de Galton]
  minLevel: 5
  category: distribution
  texts: |
    Hasard obtenu quand beaucoup de petits effets se multiplient entre eux au lieu de s'additionner.
    Répartition de valeurs positives, étirée vers les grands nombres, qui devient une courbe en cloche quand on regarde leurs ordres de grandeur.
    Loi de l'exponentielle d'une variable gaussienne. Elle approche le produit de nombreux facteurs positifs indépendants et modélise des durées ou des revenus ; son mode est inférieur à sa médiane, elle-même inférieure à son espérance.
    Tous ses moments sont finis sans la déterminer, et sa fonction génératrice des moments diverge pour tout argument strictement positif : sa queue est lourde. Quand σ est grand, elle imite une loi de puissance sur plusieurs ordres de grandeur.
  formalism: |
    ln X ∼ N(μ, σ²)
    médiane = exp(μ), E[X] = exp(μ + σ²/2)
  related: [loi normale, loi à queue lourde, loi de puissance, loi gamma]
- headword: loi normale multivariée
  english: multivariate normal distribution
  domain: mathematics
  aliases: [loi normale multidimensionnelle, gaussienne multivariée]
  minLevel: 5
  category: distribution
  texts: |
    Hasard en cloche pour plusieurs mesures à la fois, qui dessine un nuage ovale plus dense au centre.
    Extension de la courbe en cloche à plusieurs grandeurs, décrite par leurs moyennes, leurs dispersions et la façon dont elles varient ensemble.
    Loi d'un vecteur aléatoire dont toute combinaison linéaire des composantes est gaussienne. Déterminée par un vecteur moyen et une matrice de covariance, elle est stable par transformation affine, marginalisation et conditionnement.
    Des marginales gaussiennes ne suffisent pas à la garantir, et elle n'a de densité que si la covariance est inversible. La moyenne conditionnelle est affine en les composantes observées, tandis que la covariance conditionnelle, un complément de Schur, ne dépend pas de leurs valeurs.
  formalism: |
    f(x) = exp(−½ (x − μ)ᵀ Σ⁻¹ (x − μ)) / Z
    Z = √((2π)ᵈ det Σ)
  related: [loi normale, matrice de covariance, distance de Mahalanobis, processus gaussien]
- headword: distribution de Boltzmann
  english: Boltzmann distribution
  domain: mathematics
  aliases: [distribution de Gibbs]
  minLevel: 6
  category: distribution
  texts: |
    Règle de hasard qui préfère les situations demandant peu d'énergie, surtout quand il fait froid.
    Répartition, venue de la physique, où un état est d'autant moins probable que son énergie est élevée, une température réglant la force de cette préférence.
    Loi qui attribue à chaque état une probabilité proportionnelle à l'exponentielle de l'opposé de son énergie divisée par la température. Sur un ensemble fini, c'est un softmax, uniforme à haute température et concentré sur les minima à basse température.
    Elle maximise l'entropie à énergie moyenne fixée, ou minimise l'énergie libre. Sa fonction de partition, somme sur un nombre souvent exponentiel d'états, est en général trop coûteuse à calculer ; elle disparaît des rapports de probabilités, ce qu'exploitent l'algorithme de Metropolis et le recuit simulé.
  formalism: |
    p(x) = exp(−E(x) / T) / Z
    Z = ∑ₓ exp(−E(x) / T)
    E : énergie ; T : température
  related: [softmax, famille exponentielle, principe du maximum d'entropie, champ aléatoire de Markov]
- headword: loi de puissance
  english: power law
  domain: mathematics
  minLevel: 5
  texts: |
    Règle où doubler la taille divise toujours la fréquence par le même nombre : beaucoup de villages, peu de métropoles.
    Relation où une grandeur varie comme une autre élevée à un exposant fixe, ce qui donne une droite quand les deux axes sont en échelle logarithmique.
    Relation invariante d'échelle de la forme y = c·xᵏ ; en probabilités, loi dont la densité décroît de cette façon au-delà d'un seuil. Les lois de Pareto et de Zipf en sont des exemples.
    Pour une densité d'exposant α, seuls les moments d'ordre inférieur à α − 1 sont finis. Un alignement en échelle logarithmique ne prouve rien : on estime exposant et seuil, on teste l'adéquation, puis on compare à des modèles rivaux comme la loi log-normale.
  formalism: |
    p(x) ∝ x^(−α) pour x ≥ x₀, α > 1
  references: |
    Clauset et al. | Power-Law Distributions in Empirical Data | 2009
  related: [loi à queue lourde, loi log-normale, loi de Zipf]
- headword: loi à queue lourde
  english: heavy-tailed distribution
  domain: mathematics
  aliases: [distribution à queue épaisse]
  minLevel: 6
  texts: |
    Toute sorte de hasard où les résultats gigantesques arrivent bien plus souvent qu'on ne le croirait.
    Nom général des répartitions où les valeurs extrêmes se raréfient si lentement qu'une seule observation peut peser beaucoup dans un total.
    Loi dont la probabilité de dépasser un seuil décroît plus lentement que toute exponentielle. Les lois de Pareto, de Student et log-normale en sont des exemples ; certains de leurs moments peuvent être infinis.
    Faute de moment exponentiel, la méthode de Chernoff ne s'applique pas ; dans la classe sous-exponentielle, une grande somme provient typiquement d'un seul terme. Si la variance est finie, la médiane des moyennes retrouve des déviations sous-gaussiennes que la moyenne empirique ne garantit pas.
  formalism: |
    ∀ t > 0, E[exp(tX)] = ∞
  related: [loi de puissance, loi de Cauchy, loi log-normale, kurtosis]
- headword: famille exponentielle
  english: exponential family
  domain: mathematics
  minLevel: 6
  texts: |
    Grand groupe de règles de hasard bâties sur le même moule, ce qui permet de les traiter toutes pareil.
    Ensemble de lois de probabilité qui partagent une même forme d'écriture, et pour lesquelles quelques totaux suffisent à résumer toutes les données.
    Ensemble de lois dont la log-densité est, à la normalisation près, linéaire en un paramètre naturel qui multiplie une statistique exhaustive. Les lois normales, de Bernoulli, de Poisson et gamma en sont des exemples.
    La log-partition est convexe ; son gradient et sa hessienne donnent l'espérance et la covariance de la statistique. Le maximum de vraisemblance, s'il existe, égale donc moments théoriques et empiriques. Le support ne peut dépendre du paramètre, et les mélanges gaussiens n'en font pas partie.
  formalism: |
    p(x | η) = h(x) exp(ηᵀT(x) − A(η))
    ∇A(η) = E[T(X)]
    T : statistique ; A : log-partition
  references: |
    Wainwright et Jordan | Graphical Models, Exponential Families, and Variational Inference | 2008
  related: [statistique exhaustive, a priori conjugué, modèle linéaire généralisé, principe du maximum d'entropie]
- headword: mesure empirique
  english: empirical measure
  domain: mathematics
  aliases: [loi empirique, distribution empirique]
  minLevel: 6
  texts: |
    Hasard obtenu en mettant toutes ses observations dans un chapeau, puis en en piochant une.
    Répartition qui donne le même poids à chaque observation d'un échantillon et aucun aux valeurs jamais vues, pour remplacer la vraie loi inconnue.
    Loi discrète qui place une masse 1/n sur chacune des n observations. Ses espérances sont les moyennes sur l'échantillon, comme le risque empirique, et y faire des tirages revient à pratiquer le bootstrap.
    Pour des observations i.i.d., elle converge étroitement vers la vraie loi, presque sûrement, mais en reste à distance 1 en variation totale si celle-ci est sans atome. Sur ℝ, l'inégalité de Dvoretzky-Kiefer-Wolfowitz contrôle uniformément sa fonction de répartition à la vitesse 1/√n.
  formalism: |
    Pₙ = (1/n) ∑ᵢ δ(xᵢ)
    δ(xᵢ) : masse de Dirac en xᵢ
  related: [échantillon, loi de probabilité, bootstrap, minimisation du risque empirique]
- headword: variables i.i.d.
  english: independent and identically distributed variables
  domain: mathematics
  aliases: [variables indépendantes et identiquement distribuées]
  minLevel: 5
  texts: |
    Tirages faits toujours dans les mêmes conditions et sans influence entre eux, comme les lancers d'un même dé.
    Résultats aléatoires qui obéissent tous à la même loi de probabilité et dont aucun ne renseigne sur les autres.
    Variables aléatoires mutuellement indépendantes et de même loi, dont la densité jointe est un produit de facteurs identiques. Cette hypothèse fait de la log-vraisemblance une somme et justifie l'évaluation sur un jeu de test tiré au hasard.
    Séries temporelles, mesures répétées sur un même sujet et collecte adaptative violent l'hypothèse : un découpage aléatoire devient alors optimiste. L'échangeabilité, plus faible, suffit à la prédiction conforme ; des conditions de mélange étendent les bornes de concentration aux suites dépendantes.
  formalism: |
    p(x₁, …, xₙ) = ∏ᵢ p(xᵢ)
  related: [indépendance, échantillon, bruit blanc, décalage de distribution]
- headword: espérance conditionnelle
  english: conditional expectation
  domain: mathematics
  minLevel: 5
  texts: |
    Valeur moyenne à laquelle s'attendre quand on connaît un indice, comme la taille d'un enfant dont on sait l'âge.
    Moyenne d'une grandeur aléatoire calculée seulement parmi les cas où une autre grandeur prend une valeur connue.
    Moyenne d'une variable Y sous sa loi sachant X, vue comme une fonction de X. C'est le meilleur prédicteur de Y en erreur quadratique, donc la cible de la régression par moindres carrés.
    Pour Y intégrable, le théorème de Radon-Nikodym la définit, à un ensemble négligeable près, par rapport à toute sous-tribu ; dans L², c'est une projection orthogonale. Elle conserve la moyenne sans augmenter la variance, ce qui fonde le théorème de Rao-Blackwell.
  formalism: |
    E[Y | X = x] = ∫ y p(y | x) dy
    E[E[Y | X]] = E[Y]
  related: [espérance, probabilité conditionnelle, régression, martingale]
- headword: formule des probabilités totales
  english: law of total probability
  domain: mathematics
  minLevel: 4
  texts: |
    Calcul des chances d'un résultat en additionnant celles de tous les chemins qui peuvent y mener.
    Règle qui obtient les chances d'un événement en séparant tous les cas possibles, puis en additionnant les branches correspondantes d'un arbre pondéré.
    Identité qui exprime la probabilité d'un événement comme la moyenne de ses probabilités conditionnelles sur un système complet d'événements, pondérée par leurs probabilités. Elle fournit le dénominateur du théorème de Bayes.
    Conséquence de l'additivité dénombrable, elle exige des cas disjoints couvrant l'univers à un négligeable près, et devient une intégrale pour un conditionnement continu. Des poids différents d'une population à l'autre peuvent inverser une comparaison vraie dans chaque cas : c'est le paradoxe de Simpson.
  formalism: |
    P(A) = ∑ᵢ P(A | Bᵢ) P(Bᵢ)
    (Bᵢ) : partition de l'univers
  related: [probabilité conditionnelle, théorème de Bayes, loi marginale]
- headword: mode
  english: mode
  domain: mathematics
  aliases: [valeur dominante]
  minLevel: 3
  texts: |
    Valeur qui revient le plus souvent dans une liste, comme la pointure la plus vendue.
    Valeur d'une série statistique qui a le plus grand effectif ; on peut la chercher même parmi des catégories, comme des couleurs.
    Point où la fonction de masse ou la densité d'une loi atteint son maximum. Une loi qui présente plusieurs maxima locaux est dite multimodale ; dans le cas discret, c'est la prédiction optimale pour la perte 0-1.
    Celui d'une densité n'est pas équivariant par reparamétrage non linéaire. En grande dimension, il peut être très atypique : les tirages d'une gaussienne standard se concentrent à une distance voisine de √d du centre, où la densité est pourtant maximale.
  formalism: |
    x* = argmaxₓ p(x)
  related: [moyenne, médiane, maximum a posteriori, mean shift]
- headword: moment statistique
  english: moment
  domain: mathematics
  minLevel: 5
  texts: |
    Moyenne de nombres d'abord multipliés plusieurs fois par eux-mêmes, qui aide à décrire la forme de leur répartition.
    Moyenne des valeurs élevées à une puissance choisie, qui renseigne selon cette puissance sur le centre, l'étalement ou la dissymétrie d'une répartition.
    Espérance d'une puissance entière d'une variable aléatoire, éventuellement centrée et réduite. L'ordre un donne la moyenne, l'ordre deux centré la variance, les ordres trois et quatre réduits l'asymétrie et le kurtosis.
    L'existence d'un ordre entraîne celle des ordres inférieurs. La suite complète détermine la loi si la fonction génératrice est finie au voisinage de zéro, ou sous la condition de Carleman. Aux ordres élevés, les estimations sont dominées par quelques observations extrêmes.
  formalism: |
    ordinaire : mₖ = E[Xᵏ]
    centré : μₖ = E[(X − E[X])ᵏ]
  related: [variance, coefficient d'asymétrie, kurtosis, espérance]
- headword: coefficient d'asymétrie
  english: skewness
  domain: mathematics
  minLevel: 5
  texts: |
    Nombre qui dit si des valeurs s'étalent plutôt du côté des grandes ou du côté des petites.
    Indicateur du déséquilibre d'une répartition, positif quand elle s'étire vers les grandes valeurs, comme les salaires, et négatif dans le cas contraire.
    Moment d'ordre trois d'une variable centrée et réduite. Sans unité, il s'annule pour une loi symétrique dont ce moment existe, et son signe indique généralement le côté de la queue la plus étendue.
    Sa nullité n'implique pas la symétrie, et son signe ne fixe pas toujours l'ordre de la moyenne et de la médiane. Pour une somme de n variables i.i.d., il décroît en 1/√n. La version de Bowley, fondée sur les quartiles, résiste aux valeurs extrêmes.
  formalism: |
    γ₁ = E[(X − μ)³] / σ³
  related: [kurtosis, moment statistique, transformation de Box-Cox]
- headword: kurtosis
  english: kurtosis
  domain: mathematics
  aliases: [coefficient d'aplatissement]
  minLevel: 6
  texts: |
    Nombre qui dit si une série de mesures réserve de grosses surprises, très loin des valeurs habituelles.
    Indicateur du poids des valeurs extrêmes, des deux côtés d'une répartition, que l'on compare à celui de la courbe en cloche.
    Moment d'ordre quatre d'une variable centrée et réduite. Il vaut 3 pour une loi normale ; on retranche souvent cette valeur pour obtenir un excès, positif pour la loi de Laplace et négatif pour la loi uniforme.
    Il reflète les queues plutôt que la forme du sommet, et vaut au moins 1 plus le carré de l'asymétrie. L'analyse en composantes indépendantes s'en sert comme mesure de non-gaussianité, mais sa sensibilité aux valeurs aberrantes fait préférer des approximations de la néguentropie.
  formalism: |
    β₂ = E[(X − μ)⁴] / σ⁴
    excès = β₂ − 3
  related: [coefficient d'asymétrie, moment statistique, loi à queue lourde]
- headword: corrélation de Spearman
  english: Spearman's rank correlation
  domain: mathematics
  aliases: [rho de Spearman]
  minLevel: 5
  texts: |
    Nombre qui compare deux classements en regardant de combien de places chacun monte ou descend.
    Mesure du lien entre deux grandeurs, calculée sur les rangs plutôt que sur les valeurs, qui vaut 1 si l'une augmente toujours avec l'autre.
    Coefficient de Pearson appliqué aux rangs des observations de deux variables. Compris entre −1 et 1, il mesure une liaison monotone, même non linéaire, et dépend peu des valeurs extrêmes.
    Invariante par transformation strictement croissante de chaque variable, elle ne dépend que de la copule pour des marginales continues. La formule par différences de rangs suppose l'absence d'ex æquo. Elle peut s'annuler malgré une dépendance forte mais non monotone.
  formalism: |
    ρ = 1 − 6 ∑ᵢ dᵢ² / (n (n² − 1))
    dᵢ : différence des rangs, sans ex æquo
  references: |
    Spearman | The Proof and Measurement of Association between Two Things | 1904
  related: [tau de Kendall, corrélation, covariance]
- headword: tau de Kendall
  english: Kendall's tau
  domain: mathematics
  minLevel: 6
  texts: |
    Nombre qui compare deux classements en comptant les paires de candidats rangées dans le même ordre.
    Mesure de l'accord entre deux classements, qui examine tous les éléments deux par deux et oppose les paires de même ordre aux paires inversées.
    Différence entre les proportions de paires concordantes et de paires discordantes parmi les observations de deux variables. Compris entre −1 et 1, ce coefficient ne dépend que de l'ordre des valeurs.
    Sans ex æquo, c'est une fonction affine du nombre de transpositions adjacentes séparant deux permutations, calculable en O(n log n) par tri fusion. La variante tau-b corrige les égalités. Pour un couple gaussien de corrélation ρ, il vaut (2/π) arcsin ρ.
  formalism: |
    τ = (C − D) / (n (n − 1) / 2)
    C, D : paires concordantes, discordantes
  references: |
    Kendall | A New Measure of Rank Correlation | 1938
  related: [corrélation de Spearman, corrélation, apprentissage de l'ordonnancement]
- headword: autocorrélation
  english: autocorrelation
  domain: mathematics
  minLevel: 5
  texts: |
    Ressemblance d'une suite de mesures avec son propre passé, comme la température d'aujourd'hui avec celle d'hier.
    Mesure du lien entre une série et la même série décalée dans le temps, qui révèle sa mémoire et ses cycles.
    Covariance normalisée entre deux valeurs d'un même processus séparées par un décalage donné. Pour un processus stationnaire, elle ne dépend que de ce décalage ; son tracé aide à repérer une saisonnalité ou à choisir un modèle.
    Elle s'annule au-delà du rang q pour un processus MA(q), tandis que sa version partielle s'annule au-delà de p pour un AR(p). Le théorème de Wiener-Khintchine la relie au spectre. Positive, elle réduit la taille effective d'un échantillon, notamment en sortie d'une chaîne de Markov.
  formalism: |
    ρ(k) = Cov(Xₜ, Xₜ₊ₖ) / Var(Xₜ)
  related: [corrélation, stationnarité, série temporelle, bruit blanc]
- headword: maximum a posteriori
  english: maximum a posteriori estimation
  domain: mathematics
  acronym: MAP
  minLevel: 5
  texts: |
    Choix de la seule explication la plus probable, d'après les indices et ce qu'on croyait déjà.
    Méthode qui retient la valeur la plus probable d'une quantité inconnue, en combinant les données observées avec des connaissances préalables.
    Estimateur qui maximise le produit de la vraisemblance et de la densité a priori. Il équivaut à une vraisemblance pénalisée : un a priori gaussien donne une pénalité L2, un a priori de Laplace une pénalité L1.
    Il dispense de calculer la constante de normalisation, mais ne quantifie aucune incertitude. Pour un paramètre continu, il dépend du paramétrage, contrairement au maximum de vraisemblance ; en grande dimension, il peut se trouver loin de l'essentiel de la masse a posteriori.
  formalism: |
    θ̂ = argmax [ln p(D | θ) + ln p(θ)]
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [maximum de vraisemblance, loi a posteriori, inférence bayésienne, régularisation]
- headword: a priori conjugué
  english: conjugate prior
  domain: mathematics
  aliases: [loi conjuguée]
  minLevel: 6
  texts: |
    Idée de départ choisie pour garder la même forme après chaque indice : il suffit d'actualiser quelques compteurs.
    Loi de probabilité initiale choisie pour que la prise en compte des données en change seulement les réglages, sans en changer le type.
    Loi initiale appartenant à une famille stable par mise à jour bayésienne, pour une vraisemblance donnée. Les couples bêta-binomiale, gamma-Poisson et Dirichlet-multinomiale donnent ainsi une loi a posteriori explicite.
    Toute famille exponentielle régulière en admet un, dont les hyperparamètres se lisent comme les statistiques exhaustives de pseudo-observations. Ce choix de commodité réagit mal à un conflit avec les données ; un mélange de telles lois reste conjugué et gagne en souplesse.
  formalism: |
    Bêta(α, β) → Bêta(α + k, β + n − k)
    après k succès en n essais
  references: |
    Raiffa et Schlaifer | Applied Statistical Decision Theory | 1961
  related: [loi a priori, loi a posteriori, famille exponentielle, loi bêta]
- headword: vraisemblance marginale
  english: marginal likelihood
  domain: mathematics
  aliases: [évidence, vraisemblance intégrée]
  minLevel: 6
  texts: |
    Note d'une théorie entière : ses chances de produire ce qu'on a vu, en moyenne sur tous ses réglages.
    Probabilité qu'un modèle donne aux observations quand on fait la moyenne sur tous ses réglages possibles, au lieu de garder le meilleur.
    Intégrale de la densité des données par rapport à la loi a priori des paramètres. Constante de normalisation de la loi a posteriori, elle sert à comparer des modèles et pénalise d'elle-même une souplesse inutile.
    Elle reste sensible à l'étalement de l'a priori, même sur de grands échantillons, et n'est pas définie s'il est impropre. La maximiser en les hyperparamètres constitue l'approche bayésienne empirique ; son estimateur par moyenne harmonique a souvent une variance infinie.
  formalism: |
    p(D) = ∫ p(D | θ) p(θ) dθ
  references: |
    MacKay | Bayesian Interpolation | 1992
  related: [vraisemblance, facteur de Bayes, borne inférieure de l'évidence, loi marginale]
- headword: loi prédictive a posteriori
  english: posterior predictive distribution
  domain: mathematics
  minLevel: 6
  texts: |
    Prévision du prochain résultat qui écoute toutes les explications encore possibles, chacune selon la confiance qu'elle mérite.
    Répartition des valeurs attendues pour une future observation, qui tient compte à la fois du hasard et du doute restant sur les réglages du modèle.
    Loi d'une nouvelle observation sachant les données, obtenue en moyennant le modèle sur les valeurs plausibles de ses paramètres. Elle est généralement plus dispersée que celle qui utilise une seule estimation de ces paramètres.
    Sa variance se décompose en un terme de bruit et un terme épistémique, qui disparaît quand les paramètres sont identifiés. On l'approche en simulant une observation par tirage a posteriori ; confronter ces répliques aux données détecte une mauvaise spécification, de façon plutôt conservatrice.
  formalism: |
    p(x′ | D) = ∫ p(x′ | θ) p(θ | D) dθ
  references: |
    Gelman et al. | Bayesian Data Analysis | 1995
  related: [loi a posteriori, vraisemblance marginale, inférence bayésienne, incertitude épistémique]
- headword: intervalle de crédibilité
  english: credible interval
  domain: mathematics
  minLevel: 6
  texts: |
    Fourchette où un nombre inconnu a de grandes chances de se trouver, vu les indices et l'idée de départ.
    Plage de valeurs qui, d'après un raisonnement bayésien, contient une quantité inconnue avec une probabilité choisie, par exemple 95 %.
    Intervalle auquel la loi a posteriori d'un paramètre attribue une probabilité fixée. Celle-ci porte sur le paramètre, à données fixées, alors que le niveau d'un intervalle de confiance porte sur la répétition de l'échantillonnage.
    La version à queues égales est équivariante par transformation monotone ; la région de plus haute densité est la plus courte, mais dépend du paramétrage et peut être non connexe. La couverture fréquentiste n'est en général assurée qu'asymptotiquement, dans un modèle régulier bien spécifié.
  formalism: |
    P(a ≤ θ ≤ b | D) = 1 − α
  related: [intervalle de confiance, loi a posteriori, inférence bayésienne]
- headword: facteur de Bayes
  english: Bayes factor
  domain: mathematics
  minLevel: 6
  texts: |
    Nombre qui dit combien de fois mieux une explication prévoit ce qu'on a vu qu'une explication rivale.
    Rapport entre les probabilités que deux hypothèses donnent aux mêmes observations, qui indique laquelle les données favorisent et avec quelle force.
    Quotient des vraisemblances marginales de deux modèles. Il transforme leur cote a priori en cote a posteriori et, contrairement à une valeur p, peut apporter un soutien à l'hypothèse nulle.
    Indépendant des probabilités a priori des modèles, il dépend fortement de celles de leurs paramètres : un a priori très diffus favorise le modèle simple, selon le paradoxe de Jeffreys-Lindley. Pour des modèles réguliers, la différence des critères BIC approche grossièrement le double de son logarithme.
  formalism: |
    B₁₀ = p(D | M₁) / p(D | M₀)
  references: |
    Kass et Raftery | Bayes Factors | 1995
  related: [vraisemblance marginale, vraisemblance, sélection de modèle, critère d'information bayésien]
- headword: statistique exhaustive
  english: sufficient statistic
  domain: mathematics
  aliases: [statistique suffisante]
  minLevel: 6
  texts: |
    Résumé qui ne perd rien d'utile : pour juger une pièce, compter les « pile » suffit, peu importe leur ordre.
    Résumé d'un échantillon qui contient autant d'information sur la quantité recherchée que la liste complète des observations.
    Fonction des observations telle que la loi de l'échantillon, sachant sa valeur, ne dépende plus du paramètre. Le critère de factorisation de Fisher-Neyman permet de la reconnaître dans l'expression de la vraisemblance.
    Conditionner un estimateur par elle n'augmente aucun risque convexe, d'après Rao-Blackwell. Sous des conditions de régularité et à support fixe, seules les familles exponentielles en admettent une de dimension bornée quand n croît. La propriété est relative au modèle et ne permet pas de le vérifier.
  formalism: |
    p(x | θ) = h(x) g(T(x), θ)
  references: |
    Fisher | On the Mathematical Foundations of Theoretical Statistics | 1922
  related: [famille exponentielle, estimateur, information de Fisher]
- headword: information de Fisher
  english: Fisher information
  domain: mathematics
  aliases: [matrice de Fisher]
  minLevel: 6
  texts: |
    Nombre qui dit à quel point des mesures réagissent à un réglage caché, et aident donc à le deviner.
    Mesure de ce qu'une observation apprend sur un paramètre inconnu, grande quand un léger changement de ce paramètre modifie beaucoup les probabilités.
    Covariance du score, c'est-à-dire du gradient de la log-vraisemblance par rapport au paramètre. Dans un modèle régulier, elle égale l'opposé de l'espérance de la hessienne et s'additionne sur des observations indépendantes.
    Hessienne locale de la divergence de Kullback-Leibler, elle définit la métrique du gradient naturel ; son inverse donne la covariance asymptotique du maximum de vraisemblance. Sa version dite empirique, calculée sur les étiquettes observées plutôt que tirées du modèle, peut en différer fortement.
  formalism: |
    I(θ) = E[s sᵀ] = −E[∇² ln p(X | θ)]
    s = ∇ ln p(X | θ) : score
  related: [borne de Cramér-Rao, gradient naturel, vraisemblance, information mutuelle]
- headword: borne de Cramér-Rao
  english: Cramér-Rao bound
  domain: mathematics
  aliases: [inégalité de Fréchet-Darmois-Cramér-Rao]
  minLevel: 6
  texts: |
    Limite de finesse qu'aucun calcul juste en moyenne ne peut dépasser pour deviner un nombre avec des mesures données.
    Plancher sous lequel la dispersion d'une estimation sans erreur systématique ne peut pas descendre, pour un modèle et un nombre d'observations donnés.
    Minoration de la variance de tout estimateur sans biais par l'inverse de l'information de Fisher de l'échantillon, dans un modèle régulier. Un estimateur qui l'atteint est dit efficace.
    Elle découle de l'inégalité de Cauchy-Schwarz entre l'estimateur et le score. Le maximum de vraisemblance l'atteint asymptotiquement, et un estimateur biaisé peut avoir un risque quadratique inférieur. Elle ne s'applique pas si le support dépend du paramètre, comme pour la loi uniforme sur [0, θ].
  formalism: |
    Var(θ̂) ≥ 1 / (n I(θ))
    I : information de Fisher d'une observation
  references: |
    Cramér | Mathematical Methods of Statistics | 1946
  related: [information de Fisher, biais d'un estimateur, estimateur]
- headword: estimateur convergent
  english: consistent estimator
  domain: mathematics
  aliases: [estimateur consistant]
  minLevel: 5
  texts: |
    Recette de calcul qui finit par tomber tout près du bon nombre si on lui donne assez de mesures.
    Règle de calcul dont le résultat a de plus en plus de chances d'être très proche de la vraie valeur à mesure que l'échantillon grandit.
    Suite de statistiques qui tend en probabilité vers le paramètre visé, quelle que soit sa valeur, quand la taille de l'échantillon tend vers l'infini. Il suffit que le biais et la variance tendent tous deux vers zéro.
    La propriété, dite forte si la limite est presque sûre, suppose un paramètre identifiable et se conserve par transformation continue. Elle ne garantit rien à taille finie. Le maximum de vraisemblance peut la perdre quand le nombre de paramètres croît avec n, comme dans l'exemple de Neyman-Scott.
  formalism: |
    ∀ ε > 0, P(|θ̂ₙ − θ| > ε) → 0
  references: |
    van der Vaart | Asymptotic Statistics | 1998
  related: [estimateur, biais d'un estimateur, loi des grands nombres, convergence]
- headword: identifiabilité
  english: identifiability
  domain: mathematics
  minLevel: 6
  texts: |
    Possibilité de retrouver les réglages cachés d'une machine, parce que deux réglages différents ne se comportent jamais pareil.
    Propriété d'un modèle dont les paramètres pourraient être retrouvés sans ambiguïté si l'on disposait d'une quantité illimitée de données.
    Injectivité de l'application qui associe à un paramètre la loi des observations. Sans elle, plusieurs valeurs expliquent aussi bien n'importe quel échantillon, et aucun estimateur ne peut converger vers la vraie dans tous les cas.
    Les mélanges et les réseaux de neurones ne la vérifient au mieux qu'à des symétries près, ce qui n'empêche pas de prédire. Une information de Fisher inversible l'assure localement. En causalité, elle signifie qu'un effet se déduit de la loi observée et des hypothèses.
  formalism: |
    p(· | θ₁) = p(· | θ₂) ⇒ θ₁ = θ₂
  related: [estimateur convergent, information de Fisher, variable latente, problème inverse]
- headword: méthode des moments
  english: method of moments
  domain: mathematics
  minLevel: 5
  texts: |
    Réglage d'un modèle de hasard pour qu'il ait la même moyenne et le même étalement que les mesures.
    Façon d'estimer les paramètres d'une loi en imposant que sa moyenne, sa variance et d'autres résumés égalent ceux de l'échantillon.
    Procédé d'estimation qui égale les espérances théoriques de puissances de la variable à leurs moyennes empiriques, puis résout le système obtenu. Il demande au moins autant d'équations que de paramètres, mais aucune vraisemblance.
    Convergente et asymptotiquement normale sous des conditions de régularité, elle est en général moins efficace que le maximum de vraisemblance et peut sortir de l'espace des paramètres. Sa version généralisée traite un excès d'équations en les pondérant par l'inverse de leur covariance.
  formalism: |
    E[Xᵏ | θ̂] = (1/n) ∑ᵢ xᵢᵏ, k = 1, …, d
  references: |
    Pearson | Contributions to the Mathematical Theory of Evolution | 1894
  related: [moment statistique, maximum de vraisemblance, estimateur]
- headword: statistique robuste
  english: robust statistics
  domain: mathematics
  minLevel: 6
  texts: |
    Art de faire des calculs qui restent fiables même si quelques mesures sont complètement fausses.
    Ensemble de méthodes d'analyse dont les conclusions changent peu en présence de valeurs aberrantes, comme lorsqu'on préfère la médiane à la moyenne.
    Étude des procédures qui restent fiables quand la loi des données s'écarte un peu du modèle supposé. Le point de rupture mesure la part de contamination tolérée, la fonction d'influence l'effet d'une contamination infinitésimale.
    Elle échange un peu d'efficacité sous le modèle contre une sensibilité bornée ; l'estimateur de Huber est minimax pour une gaussienne symétriquement contaminée. Aucun estimateur de position équivariant par translation ne dépasse un point de rupture asymptotique de 50 %.
  formalism: |
    modèle contaminé : P = (1 − ε) P₀ + ε Q
    P₀ : loi supposée ; Q : loi quelconque
  references: |
    Huber | Robust Estimation of a Location Parameter | 1964
  related: [valeur aberrante, médiane, perte de Huber, statistique]
- headword: inférence variationnelle
  english: variational inference
  domain: mathematics
  aliases: [Bayes variationnel]
  minLevel: 6
  texts: |
    Méthode qui remplace une courbe de chances trop compliquée par une forme simple, ajustée pour lui ressembler au mieux.
    Technique qui approche une loi de probabilité trop difficile à calculer en cherchant, par optimisation, la plus ressemblante dans une famille de lois maniables.
    Approximation d'une loi a posteriori par le membre d'une famille choisie qui minimise une divergence de Kullback-Leibler. On maximise pour cela une borne inférieure de l'évidence, souvent plus vite qu'on n'échantillonnerait par chaîne de Markov.
    Le sens KL(q ‖ p) favorise un seul mode et tend à sous-estimer la variance ; ce biais ne disparaît pas avec le temps de calcul. Les gradients stochastiques permettent le passage à l'échelle, et l'amortissement par un encodeur ajoute son propre écart à l'optimum.
  formalism: |
    q* = argmin KL(q(z) ‖ p(z | x)), q ∈ Q
  references: |
    Jordan et al. | An Introduction to Variational Methods for Graphical Models | 1999
    Blei et al. | Variational Inference: A Review for Statisticians | 2017
  related: [borne inférieure de l'évidence, approximation de champ moyen, approximation de Laplace, Monte-Carlo par chaînes de Markov]
- headword: borne inférieure de l'évidence
  english: evidence lower bound
  domain: mathematics
  acronym: ELBO
  aliases: [borne variationnelle]
  minLevel: 6
  texts: |
    Note facile à calculer, jamais au-dessus de la vraie note d'un modèle, que l'on fait monter à sa place.
    Quantité calculable qui ne dépasse jamais le logarithme de la probabilité des données, et que l'on maximise pour entraîner un modèle à variables cachées.
    Minorant de la log-vraisemblance marginale, égal à un terme de reconstruction moins la divergence entre la loi approchée des variables latentes et leur loi a priori. C'est l'objectif de l'inférence variationnelle et des auto-encodeurs variationnels.
    Son écart à la log-évidence vaut exactement KL(q ‖ p(z | x)), si bien que l'algorithme EM en est une montée par coordonnées. Plusieurs tirages pondérés par importance la resserrent. Une valeur élevée ne garantit pas des variables latentes informatives : un décodeur puissant peut les ignorer.
  formalism: |
    L = E[ln p(x | z)] − KL(q(z) ‖ p(z)), z ∼ q
    ln p(x) = L + KL(q(z) ‖ p(z | x))
  references: |
    Blei et al. | Variational Inference: A Review for Statisticians | 2017
  related: [inférence variationnelle, vraisemblance marginale, inégalité de Jensen, algorithme espérance-maximisation]
- headword: approximation de champ moyen
  english: mean-field approximation
  domain: mathematics
  minLevel: 7
  texts: |
    Simplification où chaque membre d'une foule ne ressent que l'effet d'ensemble des autres, sans les suivre un à un.
    Simplification, venue de la physique, qui traite des variables liées comme indépendantes, chacune ne subissant que l'influence globale des autres.
    Restriction de la loi variationnelle à un produit de facteurs indépendants. Chaque facteur optimal est proportionnel à l'exponentielle de l'espérance, sous les autres facteurs, du logarithme de la loi jointe.
    La mise à jour successive des facteurs ne fait jamais baisser la borne variationnelle, mais ne mène qu'à un point stationnaire. Sur une cible gaussienne, elle retrouve les moyennes et remplace les variances marginales par les variances conditionnelles, plus petites ; les variantes structurées conservent certaines dépendances.
  formalism: |
    q(z) = ∏ⱼ qⱼ(zⱼ)
    qⱼ(zⱼ) ∝ exp(E₋ⱼ[ln p(x, z)])
    E₋ⱼ : espérance sous les autres facteurs
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [inférence variationnelle, borne inférieure de l'évidence, propagation de croyances]
- headword: approximation de Laplace
  english: Laplace approximation
  domain: mathematics
  minLevel: 6
  texts: |
    Remplacement d'une montagne de forme compliquée par une cloche de même sommet, aussi arrondie qu'elle à cet endroit.
    Méthode qui remplace une loi de probabilité compliquée par une courbe en cloche centrée sur son point le plus haut et de même courbure.
    Approximation d'une loi a posteriori par une gaussienne centrée en son mode, issue d'un développement d'ordre deux de la log-densité. Sa covariance est l'inverse de l'opposé de la hessienne en ce point.
    Dans un modèle régulier de dimension fixée, elle estime l'évidence avec une erreur relative en O(1/n) et conduit au critère BIC. Locale et dépendante du paramétrage, elle ignore asymétrie et multimodalité ; pour un réseau de neurones, on simplifie la hessienne en diagonale ou en facteurs de Kronecker.
  formalism: |
    p(θ | D) ≈ N(θ̂, H⁻¹)
    H = −∇² ln p(θ | D) au mode θ̂
  references: |
    Tierney et Kadane | Accurate Approximations for Posterior Moments and Marginal Densities | 1986
  related: [inférence variationnelle, maximum a posteriori, matrice hessienne, vraisemblance marginale]
- headword: Monte-Carlo par chaînes de Markov
  english: Markov chain Monte Carlo
  domain: mathematics
  acronym: MCMC
  minLevel: 6
  texts: |
    Famille de promenades au hasard, réglées pour passer plus de temps dans les endroits les plus probables.
    Famille de méthodes qui explorent une loi de probabilité compliquée par une suite de tirages, dont chacun ne dépend que du précédent.
    Classe d'algorithmes d'échantillonnage qui simulent un processus dont la loi stationnaire est la loi cible, connue à une constante près. Les moyennes le long de la trajectoire estiment les espérances voulues, malgré la corrélation des tirages.
    Le théorème ergodique ne donne qu'une garantie asymptotique : une chaîne peut rester longtemps piégée dans un mode. On écarte une phase de chauffe, compare plusieurs chaînes et calcule une taille effective ; ces diagnostics peuvent révéler un défaut de convergence, jamais prouver celle-ci.
  formalism: |
    πP = π
    (1/T) ∑ₜ f(Xₜ) → ∫ f(x) π(x) dx
    P : noyau de transition ; π : loi cible
  references: |
    Robert et Casella | Monte Carlo Statistical Methods | 1999
  related: [algorithme de Metropolis-Hastings, échantillonnage de Gibbs, Monte-Carlo hamiltonien, méthode de Monte-Carlo]
- headword: algorithme de Metropolis-Hastings
  english: Metropolis-Hastings algorithm
  domain: mathematics
  minLevel: 6
  texts: |
    Promenade où l'on propose un pas au hasard, puis tire au sort pour le faire ou rester sur place.
    Méthode de simulation qui propose un déplacement aléatoire, puis l'accepte ou reste sur place en comparant les probabilités du point d'arrivée et du point de départ.
    Méthode de Monte-Carlo par chaîne de Markov qui accepte un candidat selon le rapport des densités cibles, corrigé de l'asymétrie de la proposition. La constante de normalisation se simplifie ; en cas de refus, l'état courant est répété.
    La règle d'acceptation impose l'équilibre détaillé, donc l'invariance de la cible, mais non l'irréductibilité. Pour une marche aléatoire sur une cible produit en grande dimension, le taux d'acceptation optimal tend vers 0,234 et l'exploration demande un nombre de pas proportionnel à la dimension.
  formalism: |
    α = min(1, π(y) q(x | y) / (π(x) q(y | x)))
    x : état ; y : candidat ; q : proposition
  references: |
    Metropolis et al. | Equation of State Calculations by Fast Computing Machines | 1953
    Hastings | Monte Carlo Sampling Methods Using Markov Chains and Their Applications | 1970
  related: [Monte-Carlo par chaînes de Markov, échantillonnage de Gibbs, Monte-Carlo hamiltonien, méthode de rejet]
- headword: échantillonnage de Gibbs
  english: Gibbs sampling
  domain: mathematics
  aliases: [échantillonneur de Gibbs]
  minLevel: 6
  texts: |
    Façon de tirer au sort plusieurs choses liées en ne relançant qu'une seule à la fois, selon les autres.
    Méthode de simulation qui tire tour à tour une nouvelle valeur de chaque variable, en gardant toutes les autres fixées à leur valeur actuelle.
    Méthode de Monte-Carlo par chaîne de Markov qui simule successivement chaque composante selon sa loi conditionnelle sachant toutes les autres. Chaque mise à jour est un pas de Metropolis-Hastings toujours accepté.
    Dans un modèle graphique, chaque conditionnelle ne dépend que de la couverture de Markov. De fortes corrélations ralentissent le mélange, et des contraintes déterministes peuvent rompre l'irréductibilité ; on y remédie en tirant les variables par blocs ou en en marginalisant certaines.
  formalism: |
    pour i = 1, …, d : xᵢ ∼ p(xᵢ | x₋ᵢ)
    x₋ᵢ : toutes les autres composantes
  references: |
    Geman et Geman | Stochastic Relaxation, Gibbs Distributions, and the Bayesian Restoration of Images | 1984
  related: [Monte-Carlo par chaînes de Markov, algorithme de Metropolis-Hastings, champ aléatoire de Markov]
- headword: Monte-Carlo hamiltonien
  english: Hamiltonian Monte Carlo
  domain: mathematics
  acronym: HMC
  aliases: [Monte-Carlo hybride]
  minLevel: 7
  texts: |
    Exploration d'un paysage de possibilités en y lançant une bille au hasard, puis en la laissant filer sans frottement.
    Méthode de simulation qui imite le mouvement d'un objet lancé sur un relief, afin de faire de grands déplacements tout en restant dans les zones probables.
    Méthode d'échantillonnage qui ajoute à l'état une quantité de mouvement aléatoire et suit une trajectoire à énergie presque constante, guidée par le gradient de la log-densité. Un test de Metropolis corrige l'erreur d'intégration.
    L'intégrateur saute-mouton, réversible et préservant le volume, évite tout jacobien dans le test. Sur une cible produit, le nombre de pas croît comme la racine quatrième de la dimension. NUTS adapte la longueur des trajectoires ; les variables discrètes et les géométries en entonnoir restent des obstacles.
  formalism: |
    H(x, p) = −ln π(x) + ½ pᵀM⁻¹p
    acceptation : min(1, exp(−ΔH))
    p : quantité de mouvement ; M : masse
  references: |
    Duane et al. | Hybrid Monte Carlo | 1987
    Neal | MCMC Using Hamiltonian Dynamics | 2011
  related: [Monte-Carlo par chaînes de Markov, dynamique de Langevin, algorithme de Metropolis-Hastings]
- headword: échantillonnage préférentiel
  english: importance sampling
  domain: mathematics
  aliases: [échantillonnage d'importance]
  minLevel: 6
  texts: |
    Tirage volontairement truqué pour voir plus souvent les cas intéressants, que l'on compte ensuite moins fort pour compenser.
    Technique qui estime une moyenne avec des tirages venus d'une autre loi que celle étudiée, en donnant à chacun un poids correcteur.
    Estimation d'une espérance sous une loi cible à partir de tirages d'une loi de proposition, pondérés par le rapport des densités. Elle est sans biais si la proposition couvre toute la région où l'intégrande est non nul.
    La proposition de variance minimale est proportionnelle à |f|p ; des queues trop légères peuvent rendre la variance infinie. L'autonormalisation dispense des constantes, au prix d'un biais en O(1/n). En grande dimension, quelques poids dominent et la taille effective de l'échantillon s'effondre.
  formalism: |
    Eₚ[f] ≈ (1/n) ∑ᵢ wᵢ f(xᵢ), xᵢ ∼ q
    wᵢ = p(xᵢ) / q(xᵢ)
  references: |
    Robert et Casella | Monte Carlo Statistical Methods | 1999
  related: [méthode de Monte-Carlo, réduction de variance, méthode de rejet, décalage des covariables]
- headword: méthode de rejet
  english: rejection sampling
  domain: mathematics
  aliases: [acceptation-rejet]
  minLevel: 5
  texts: |
    Tirage qui lance des points au hasard dans un cadre et ne garde que ceux tombés dans la forme voulue.
    Technique qui simule une loi compliquée en tirant des candidats indépendants selon une loi simple, puis en écartant au hasard une part bien calculée d'entre eux.
    Algorithme de simulation exacte qui tire un candidat selon une densité q et le garde avec probabilité p/(Mq), où Mq majore la densité cible p. Les valeurs conservées sont indépendantes et de loi p.
    Pour des densités normalisées, le nombre d'essais par valeur est géométrique, d'espérance M. La proposition doit avoir des queues au moins aussi lourdes que la cible, et M croît typiquement exponentiellement avec la dimension. Une version adaptative resserre l'enveloppe des densités log-concaves.
  formalism: |
    x ∼ q, u uniforme sur [0, 1]
    accepter si u ≤ p(x) / (M q(x))
  references: |
    Devroye | Non-Uniform Random Variate Generation | 1986
  related: [échantillonnage préférentiel, algorithme de Metropolis-Hastings, méthode de Monte-Carlo, calcul bayésien approché]
- headword: réduction de variance
  english: variance reduction
  domain: mathematics
  minLevel: 6
  texts: |
    Ensemble d'astuces pour qu'un calcul fait au hasard donne un résultat plus stable sans multiplier les essais.
    Ensemble de techniques qui diminuent les fluctuations d'une estimation par simulation, afin d'atteindre la même fiabilité avec moins de tirages.
    Famille de transformations d'un estimateur de Monte-Carlo qui en diminuent la dispersion en conservant son espérance. Elle comprend les variables de contrôle, les variables antithétiques, la stratification, le conditionnement et l'échantillonnage préférentiel.
    Avec son coefficient optimal, une variable de contrôle de corrélation ρ multiplie la variance par 1 − ρ² ; le gain se juge à coût de calcul égal. La ligne de base des gradients de politique et le gradient de référence de SVRG appliquent ce principe.
  formalism: |
    Y′ = Y − c (Z − E[Z])
    c* = Cov(Y, Z) / Var(Z)
    Z : variable de contrôle d'espérance connue
  related: [méthode de Monte-Carlo, échantillonnage préférentiel, échantillonnage stratifié]
- headword: calcul bayésien approché
  english: approximate Bayesian computation
  domain: mathematics
  acronym: ABC
  minLevel: 7
  texts: |
    Méthode qui essaie plein de réglages dans un simulateur et garde ceux dont le résultat ressemble à la réalité.
    Technique qui estime les paramètres d'un modèle en simulant de nombreux jeux de données et en retenant les valeurs qui reproduisent à peu près les observations.
    Méthode d'inférence pour les modèles que l'on sait simuler mais dont la vraisemblance est trop coûteuse à évaluer. Elle conserve les paramètres tirés a priori dont les données simulées ont des résumés proches de ceux des données observées.
    Quand la tolérance tend vers zéro, on obtient la loi a posteriori sachant les résumés, exacte s'ils sont exhaustifs. Le taux d'acceptation chute avec leur dimension, d'où les variantes séquentielles ; des résumés insuffisants peuvent rendre le choix de modèle non convergent.
  formalism: |
    θ ∼ p(θ), x ∼ p(x | θ)
    garder θ si d(S(x), S(x₀)) ≤ ε
    S : résumés ; x₀ : données observées
  references: |
    Beaumont et al. | Approximate Bayesian Computation in Population Genetics | 2002
  related: [inférence bayésienne, méthode de rejet, statistique exhaustive]
- headword: dynamique de Langevin
  english: Langevin dynamics
  domain: mathematics
  minLevel: 7
  texts: |
    Mouvement d'un grain qui glisse vers le fond d'une vallée tout en étant secoué sans arrêt au hasard.
    Déplacement qui combine de petits pas vers les zones les plus probables et des secousses aléatoires, afin de produire des tirages d'une loi compliquée.
    Diffusion dont la dérive est le gradient de la log-densité cible et qui admet cette densité pour loi stationnaire. Discrétisée, elle ajoute un bruit gaussien à une montée de gradient, sans exiger la constante de normalisation.
    Un pas fixe biaise la loi limite, ce que corrige le test de Metropolis de MALA. Le processus continu est le flot de gradient de la divergence de Kullback-Leibler pour la métrique de Wasserstein ; il converge exponentiellement sous une inégalité de log-Sobolev, mais passe lentement entre des modes séparés.
  formalism: |
    xₜ₊₁ = xₜ + η ∇ ln p(xₜ) + √(2η) εₜ
    εₜ ∼ N(0, I) ; η : pas
  references: |
    Welling et Teh | Bayesian Learning via Stochastic Gradient Langevin Dynamics | 2011
  related: [Monte-Carlo hamiltonien, équation différentielle stochastique, Monte-Carlo par chaînes de Markov, modèle de diffusion]
- headword: générateur pseudo-aléatoire
  english: pseudorandom number generator
  domain: mathematics
  acronym: PRNG
  minLevel: 4
  texts: |
    Programme qui fabrique des nombres ayant l'air tirés au sort, alors qu'ils suivent un calcul précis.
    Algorithme qui imite le hasard en produisant une suite de nombres entièrement fixée par une valeur de départ, appelée graine.
    Algorithme déterministe qui met à jour un état interne et en extrait une suite imitant des tirages uniformes indépendants. Une même graine redonne la même suite, ce qui permet de reproduire une expérience.
    Son état étant fini, la suite devient périodique. Réussir des tests statistiques n'implique pas l'imprévisibilité cryptographique : l'état de Mersenne Twister se reconstitue à partir de ses sorties. En calcul parallèle, les générateurs à compteur facilitent la création de flux sans recouvrement.
  formalism: |
    exemple congruentiel : xₙ₊₁ = (a xₙ + c) mod m
  related: [graine aléatoire, loi uniforme, méthode de Monte-Carlo]
