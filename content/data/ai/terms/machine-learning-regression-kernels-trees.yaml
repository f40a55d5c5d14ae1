- headword: régression polynomiale
  english: polynomial regression
  domain: machine-learning
  minLevel: 5
  category: predictor
  texts: |
    Méthode qui trace près des points une seule courbe à un ou plusieurs virages, plutôt qu'une ligne droite.
    Méthode qui ajuste une courbe à des données en utilisant aussi le carré, le cube ou d'autres puissances de la variable d'entrée.
    Modèle qui exprime la cible comme une somme pondérée des puissances des entrées, jusqu'à un degré choisi. Linéaire en ses coefficients, il s'ajuste par moindres carrés ; le degré règle le compromis biais-variance.
    La matrice de Vandermonde est vite mal conditionnée, d'où les bases orthogonales. Avec d variables et un degré p, il y a C(d + p, p) coefficients. Chaque point influe sur toute la courbe, qui oscille aux bords et extrapole mal : on lui préfère souvent les splines.
  formalism: |
    y = β₀ + β₁x + β₂x² + … + βₚxᵖ + ε
  related: [régression linéaire, spline, noyau polynomial]
- headword: régression ridge
  english: ridge regression
  domain: machine-learning
  aliases: [régression de crête]
  minLevel: 5
  category: predictor
  texts: |
    Méthode de prédiction prudente qui réduit l'importance de tous les indices, sans en supprimer aucun.
    Méthode qui ajuste une formule linéaire en pénalisant le carré de ses coefficients, pour les garder petits et rendre les prédictions plus stables.
    Moindres carrés pénalisés par le carré de la norme L2 des coefficients. La solution, explicite et unique même avec des variables colinéaires, rétrécit les coefficients sans les annuler, contrairement au lasso.
    Elle multiplie chaque composante principale de l'ajustement par σᵢ²/(σᵢ² + λ), facteurs dont la somme donne les degrés de liberté effectifs. C'est la moyenne a posteriori sous un a priori et un bruit gaussiens. On standardise les variables et l'on ne pénalise pas la constante.
  formalism: |
    min ‖y − Xβ‖₂² + λ ‖β‖₂²
    β̂ = (XᵀX + λI)⁻¹ Xᵀy
  references: |
    Hoerl et Kennard | Ridge Regression: Biased Estimation for Nonorthogonal Problems | 1970
  related: [lasso, elastic net, régularisation, régression linéaire bayésienne]
- headword: lasso
  english: lasso
  domain: machine-learning
  aliases: [Least Absolute Shrinkage and Selection Operator]
  minLevel: 5
  category: predictor
  texts: |
    Méthode de prédiction qui fait payer l'importance donnée aux indices, si bien que les moins utiles tombent à zéro.
    Méthode qui ajuste une formule linéaire en pénalisant la valeur absolue de ses coefficients, ce qui en annule certains et élimine des variables.
    Moindres carrés pénalisés par la seule norme L1 des coefficients. Ce problème convexe réalise à la fois rétrécissement et sélection de variables, et se résout par descente par coordonnées ou gradient proximal.
    Son chemin de solutions est affine par morceaux en λ, et se réduit au seuillage doux pour des variables orthonormées. Retrouver le vrai support exige une condition d'irreprésentabilité et des coefficients assez grands. Il biaise ceux-ci vers zéro et choisit de façon instable parmi des variables corrélées.
  formalism: |
    min ‖y − Xβ‖₂² / (2n) + λ ‖β‖₁
  references: |
    Tibshirani | Regression Shrinkage and Selection via the Lasso | 1996
  related: [régression ridge, elastic net, parcimonie, sélection de caractéristiques]
- headword: elastic net
  english: elastic net
  domain: machine-learning
  aliases: [filet élastique]
  minLevel: 6
  category: predictor
  texts: |
    Méthode de prédiction à deux freins : l'un retire les indices inutiles, l'autre partage l'importance entre indices semblables.
    Méthode de régression qui mélange deux pénalités, afin d'éliminer des variables tout en conservant ensemble celles qui se ressemblent.
    Régression linéaire pénalisée par une combinaison de la norme L1 et du carré de la norme L2. Elle associe la parcimonie du lasso à la stabilité de la régression ridge face aux variables corrélées.
    Le terme quadratique rend l'objectif fortement convexe, donc la solution unique, et donne le même coefficient à des variables identiques. Il permet de retenir plus de variables que d'observations. Le problème équivaut à un lasso sur des données augmentées, avec deux hyperparamètres à valider.
  formalism: |
    min ‖y − Xβ‖₂² + λ₁ ‖β‖₁ + λ₂ ‖β‖₂²
  references: |
    Zou et Hastie | Regularization and Variable Selection via the Elastic Net | 2005
  related: [lasso, régression ridge, régularisation]
- headword: régression quantile
  english: quantile regression
  domain: machine-learning
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui prédit une limite plutôt qu'une moyenne, comme « neuf fois sur dix, moins de vingt minutes ».
    Méthode qui prédit la valeur sous laquelle se trouvera une proportion choisie des cas, par exemple 90 %, plutôt que la valeur moyenne.
    Estimation d'un fractile conditionnel de la cible par minimisation d'une perte absolue asymétrique. L'ordre un demi donne la médiane, et deux ordres extrêmes fournissent un intervalle de prédiction sans hypothèse gaussienne.
    Le cas linéaire est un programme linéaire, robuste aux valeurs extrêmes de la cible mais pas aux points leviers. Des courbes estimées séparément peuvent se croiser. La couverture des intervalles n'est pas garantie à taille finie, sauf après une calibration conforme.
  formalism: |
    min ∑ᵢ ρ(yᵢ − f(xᵢ))
    ρ(u) = max(τu, (τ − 1)u), 0 < τ < 1
  references: |
    Koenker et Bassett | Regression Quantiles | 1978
  related: [quantile, intervalle de prédiction, hétéroscédasticité]
- headword: régression de Poisson
  english: Poisson regression
  domain: machine-learning
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui prédit combien de fois une chose va arriver, comme le nombre de buts d'un match.
    Méthode qui prédit un nombre d'événements, comme des accidents par an, en supposant que chaque facteur multiplie le nombre moyen attendu.
    Modèle linéaire généralisé pour des comptages, où le logarithme de l'espérance est linéaire en les variables et où la variance égale l'espérance. L'exponentielle d'un coefficient se lit comme un rapport de taux.
    Une durée d'exposition s'y introduit par son logarithme, de coefficient fixé à 1. L'estimateur reste convergent dès que la moyenne est bien spécifiée, mais la surdispersion fait sous-estimer les erreurs types : on emploie alors une variance sandwich ou un modèle binomial négatif.
  formalism: |
    Y | x ∼ Poisson(μ), ln μ = βᵀx
  references: |
    McCullagh et Nelder | Generalized Linear Models | 1983
  related: [modèle linéaire généralisé, loi de Poisson, fonction de lien]
- headword: régression ordinale
  english: ordinal regression
  domain: machine-learning
  aliases: [classification ordinale]
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui prédit un niveau sur une échelle, comme une note d'une à cinq étoiles.
    Méthode qui prédit des catégories rangées par degrés, comme léger, modéré ou grave, en tenant compte de leur ordre.
    Prédiction d'une cible à modalités ordonnées dont les écarts sont inconnus. Le modèle cumulatif calcule un score latent et le compare à des seuils croissants, appris avec les coefficients.
    Avec le lien logit, une pente commune à tous les seuils traduit l'hypothèse des cotes proportionnelles ; fusionner des catégories voisines ne change alors pas cette pente. La relâcher peut produire des probabilités négatives, tout comme une décomposition en classifieurs binaires indépendants.
  formalism: |
    P(Y ≤ k | x) = σ(θₖ − βᵀx)
    θ₁ < θ₂ < … : seuils ; σ : sigmoïde
  references: |
    McCullagh | Regression Models for Ordinal Data | 1980
  related: [variable ordinale, régression logistique multinomiale, apprentissage de l'ordonnancement]
- headword: régression isotonique
  english: isotonic regression
  domain: machine-learning
  aliases: [régression monotone]
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui dessine au plus près des points un escalier qui ne redescend jamais.
    Méthode qui ajuste une courbe à des données en lui imposant seulement de ne jamais décroître, sans choisir de formule.
    Ajustement par moindres carrés sous contrainte de monotonie, dont la solution est constante par morceaux. Elle sert notamment à convertir les scores d'un classifieur en probabilités calibrées.
    L'algorithme PAVA fusionne les blocs adjacents qui violent l'ordre, en O(n) après tri, sans paramètre de lissage. L'erreur ponctuelle décroît en n^(−1/3) là où la pente est non nulle. En calibration, elle crée des ex æquo et surajuste les petits échantillons.
  formalism: |
    min ∑ᵢ (yᵢ − ŷᵢ)² sous ŷ₁ ≤ … ≤ ŷₙ
    exemples triés par x croissant
  references: |
    Barlow et al. | Statistical Inference under Order Restrictions | 1972
  related: [calibration, calibration de Platt, modèle non paramétrique]
- headword: régression locale
  english: local regression
  domain: machine-learning
  aliases: [LOESS, LOWESS]
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui trace une courbe douce en posant, à chaque endroit, une petite règle sur les points proches.
    Méthode de lissage qui calcule chaque point d'une courbe en ajustant une droite aux seules observations voisines, les plus proches comptant davantage.
    Méthode non paramétrique qui ajuste, autour de chaque point à prédire, un polynôme de faible degré par moindres carrés pondérés selon la distance. La taille du voisinage règle le lissage.
    Le degré zéro redonne Nadaraya-Watson ; le degré un en supprime le biais de bord au premier ordre. Linéaire en les réponses, elle permet une validation leave-one-out explicite. Des repondérations itératives la rendent robuste, mais elle se dégrade au-delà de quelques dimensions.
  formalism: |
    min ∑ᵢ wᵢ (yᵢ − a − b (xᵢ − x))², f̂(x) = â
    wᵢ = K((xᵢ − x) / h)
  references: |
    Cleveland | Robust Locally Weighted Regression and Smoothing Scatterplots | 1979
  related: [estimateur de Nadaraya-Watson, k plus proches voisins, spline, modèle non paramétrique]
- headword: régression pas à pas
  english: stepwise regression
  domain: machine-learning
  aliases: [sélection pas à pas]
  minLevel: 6
  texts: |
    Méthode qui construit une formule en ajoutant ou en retirant un indice à la fois, tant que cela aide.
    Procédure qui fait entrer ou sortir les variables d'un modèle une par une, et s'arrête quand aucun changement n'améliore plus son score.
    Sélection gloutonne des variables d'un modèle linéaire, ascendante, descendante ou dans les deux sens, guidée par des tests ou un critère d'information. Elle évite d'examiner les 2ᵈ sous-ensembles, sans garantir le meilleur.
    Les statistiques du modèle final ignorent la recherche effectuée : coefficients gonflés, valeurs p trop petites et intervalles trop étroits. Ses choix discontinus la rendent instable. Une inférence valide demande un échantillon séparé ou un conditionnement par l'événement de sélection.
  references: |
    Hastie et al. | The Elements of Statistical Learning | 2001
  related: [sélection de caractéristiques, élimination récursive de caractéristiques, lasso]
- headword: régression PLS
  english: partial least squares regression
  domain: machine-learning
  aliases: [moindres carrés partiels]
  minLevel: 6
  texts: |
    Méthode qui résume des centaines de mesures en quelques mélanges, choisis exprès pour bien deviner une réponse.
    Méthode qui condense de nombreuses variables très liées en quelques combinaisons, construites en tenant compte de la grandeur à prédire.
    Régression sur des composantes successives et non corrélées, combinaisons des entrées de covariance maximale avec la cible. Supervisée, contrairement à l'analyse en composantes principales, elle convient quand les variables sont plus nombreuses que les observations.
    Pour une cible unique, elle équivaut au gradient conjugué sur les équations normales, arrêté après k itérations : le nombre de composantes fait office de régularisation. Non linéaire en la cible, elle peut amplifier certaines directions, à la différence de la régression ridge.
  formalism: |
    w₁ = argmax Cov(Xw, y) sous ‖w‖₂ = 1
    w₁ ∝ Xᵀy, données centrées
  references: |
    Wold et al. | PLS-Regression: A Basic Tool of Chemometrics | 2001
  related: [analyse en composantes principales, analyse canonique des corrélations, régression ridge, réduction de dimension]
- headword: régression logistique multinomiale
  english: multinomial logistic regression
  domain: machine-learning
  aliases: [régression softmax, logit multinomial]
  minLevel: 5
  category: predictor
  texts: |
    Méthode qui additionne des points pour chacune de plusieurs réponses, puis change ces totaux en pourcentages de chances.
    Méthode qui calcule un score par catégorie à partir d'une somme pondérée des variables, puis en déduit les probabilités de trois catégories ou plus.
    Modèle discriminatif qui applique softmax à K fonctions affines des entrées et s'ajuste en minimisant l'entropie croisée. Le problème est convexe, et les frontières entre classes sont linéaires.
    Ajouter un même vecteur à tous les poids ne change rien, d'où une classe de référence ou une pénalité. Sur des données séparables, le maximum de vraisemblance n'existe pas. En choix discret, elle impose l'indépendance des alternatives non pertinentes, irréaliste pour des options proches.
  formalism: |
    P(Y = k | x) = exp(sₖ) / ∑ⱼ exp(sⱼ)
    sₖ = wₖᵀx + bₖ
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [régression logistique, softmax, classification multiclasse, classifieur linéaire]
- headword: régression linéaire bayésienne
  english: Bayesian linear regression
  domain: machine-learning
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui garde toutes les lignes droites pouvant expliquer des points, en se fiant plus à certaines.
    Méthode qui attribue une probabilité à chaque droite possible au lieu d'en choisir une seule, et accompagne ainsi ses prédictions d'une marge d'incertitude.
    Modèle linéaire dont les coefficients reçoivent une loi a priori, mise à jour par les données. Avec un a priori gaussien et un bruit gaussien de variance connue, les lois a posteriori et prédictive sont gaussiennes.
    Sous un a priori centré isotrope, sa moyenne est l'estimateur ridge de pénalité σ²/τ², et elle équivaut à un processus gaussien à noyau linéaire. Une variance de bruit inconnue, traitée par conjugaison, donne une prédictive de Student. L'incertitude ignore toute erreur sur la forme du modèle.
  formalism: |
    w ∼ N(0, τ²I), w | D ∼ N(m, S)
    S = (XᵀX / σ² + I / τ²)⁻¹, m = S Xᵀy / σ²
    variance prédictive = σ² + xᵀSx
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [régression linéaire, régression ridge, processus gaussien, inférence bayésienne]
- headword: régression symbolique
  english: symbolic regression
  domain: machine-learning
  minLevel: 6
  texts: |
    Méthode qui assemble des plus, des fois et des nombres jusqu'à découvrir une formule expliquant des mesures.
    Recherche automatique d'une équation lisible qui reproduit des données, sans que sa forme soit fixée à l'avance.
    Recherche conjointe de la structure et des constantes d'une expression mathématique, dans l'espace engendré par un jeu d'opérateurs. Souvent menée par programmation génétique sur des arbres, elle arbitre entre erreur et complexité.
    L'espace croît exponentiellement avec la longueur et contient de nombreuses expressions équivalentes ; symétries et analyse dimensionnelle le réduisent. On renvoie en général un front de Pareto. Sur un domaine étroit ou bruité, des formules très différentes s'ajustent aussi bien et extrapolent différemment.
  references: |
    Schmidt et Lipson | Distilling Free-Form Natural Laws from Experimental Data | 2009
  related: [régression, algorithme génétique, front de Pareto]
- headword: régression à vecteurs de support
  english: support vector regression
  domain: machine-learning
  acronym: SVR
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui fait passer un tuyau parmi des points et ne se soucie que de ceux qui dépassent.
    Méthode qui prédit un nombre en ignorant les erreurs plus petites qu'une tolérance choisie, et en pénalisant seulement les points sortis de cette bande.
    Adaptation des SVM à une cible continue, qui minimise la norme des poids et une perte nulle dans un tube de demi-largeur ε, puis linéaire au-delà. Un noyau la rend non linéaire.
    Seuls les points situés sur le bord du tube ou à l'extérieur ont un coefficient dual non nul, borné par C, ce qui limite l'influence des réponses aberrantes. ε dépend de l'échelle de la cible ; la variante ν-SVR l'ajuste en majorant la proportion de points hors du tube.
  formalism: |
    min ½ ‖w‖² + C ∑ᵢ max(0, |yᵢ − f(xᵢ)| − ε)
    f(x) = wᵀφ(x) + b
  references: |
    Smola et Schölkopf | A Tutorial on Support Vector Regression | 2004
  related: [machine à vecteurs de support, vecteur de support, fonction noyau, perte de Huber]
- headword: modèle probit
  english: probit model
  domain: machine-learning
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui prédit un oui ou un non en imaginant une envie cachée qui doit dépasser un seuil.
    Modèle qui transforme un score en probabilité de répondre oui, à l'aide de l'aire située sous la courbe en cloche.
    Modèle de réponse binaire où la probabilité de succès est la fonction de répartition gaussienne d'un score linéaire. Il revient à observer le signe d'une variable latente perturbée par un bruit normal.
    La variance latente, non identifiable, est fixée à 1. Ses prédictions ne diffèrent guère de celles du logit que dans les queues, les coefficients logistiques valant environ 1,6 à 1,8 fois les siens. L'augmentation par gaussiennes tronquées d'Albert et Chib permet un échantillonnage de Gibbs.
  formalism: |
    P(Y = 1 | x) = Φ(βᵀx)
    Φ : fonction de répartition de N(0, 1)
  references: |
    Bliss | The Method of Probits | 1934
  related: [régression logistique, modèle linéaire généralisé, fonction de lien]
- headword: modèle linéaire généralisé
  english: generalized linear model
  domain: machine-learning
  acronym: GLM
  minLevel: 6
  category: predictor
  texts: |
    Recette commune qui additionne des indices, puis adapte le total au genre de réponse voulu : chance, compte ou durée.
    Famille de modèles qui étend la régression par une droite à d'autres types de réponses, comme des oui ou non, des comptages ou des durées.
    Modèle où la réponse suit une loi de la famille exponentielle, dont l'espérance est reliée à un prédicteur linéaire par une fonction de lien. Il unifie les régressions linéaire, logistique et de Poisson.
    Il s'ajuste par moindres carrés repondérés itérativement, soit l'algorithme du score de Fisher, identique à celui de Newton pour le lien canonique. La déviance remplace la somme des carrés. Les équations d'estimation n'utilisant que la relation moyenne-variance, la quasi-vraisemblance dispense de spécifier une loi complète.
  formalism: |
    g(μ) = βᵀx, μ = E[Y | x]
    Var(Y | x) = φ V(μ)
    g : lien ; φ : dispersion
  references: |
    Nelder et Wedderburn | Generalized Linear Models | 1972
  related: [fonction de lien, modèle additif généralisé, régression logistique, régression de Poisson]
- headword: modèle additif généralisé
  english: generalized additive model
  domain: machine-learning
  acronym: GAM
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui dessine une courbe séparée pour l'effet de chaque indice, puis fait le total.
    Modèle qui prédit en faisant la somme d'une courbe apprise par variable, ce qui permet de visualiser séparément l'effet de chacune.
    Modèle dont le prédicteur est une somme de fonctions lisses d'une seule variable chacune, reliée à l'espérance de la cible par une fonction de lien. Ces fonctions sont souvent des splines pénalisées.
    L'additivité conserve les vitesses d'estimation univariées, mais ignore les interactions non déclarées. Chaque composante est centrée pour être identifiable, et son lissage se choisit par validation croisée généralisée ou vraisemblance restreinte. Des variables liées non linéairement rendent les courbes instables, comme le ferait une colinéarité.
  formalism: |
    g(E[Y | x]) = β₀ + ∑ⱼ fⱼ(xⱼ)
  references: |
    Hastie et Tibshirani | Generalized Additive Models | 1986
  related: [modèle linéaire généralisé, spline, explicabilité]
- headword: modèle à effets mixtes
  english: mixed-effects model
  domain: machine-learning
  aliases: [modèle mixte]
  minLevel: 6
  texts: |
    Calcul qui sépare ce qui vaut pour tous les élèves de ce qui est propre à chaque école.
    Modèle pour des données groupées, qui combine une tendance commune à tous et des écarts aléatoires propres à chaque groupe ou à chaque personne.
    Régression comprenant des coefficients fixes, communs à la population, et des coefficients aléatoires, tirés d'une loi pour chaque groupe. Elle représente la corrélation entre mesures répétées ou emboîtées.
    Les composantes de variance s'estiment par maximum de vraisemblance restreinte, critère qui ne permet pas de comparer des parties fixes différentes. Les effets de groupe prédits sont rétrécis vers zéro, surtout pour les petits groupes. S'ils sont corrélés aux covariables, les coefficients fixes sont biaisés.
  formalism: |
    y = Xβ + Zu + ε
    u ∼ N(0, G), ε ∼ N(0, σ²I)
  references: |
    Laird et Ware | Random-Effects Models for Longitudinal Data | 1982
  related: [modèle hiérarchique bayésien, régression linéaire, modèle linéaire généralisé]
- headword: modèle hiérarchique bayésien
  english: Bayesian hierarchical model
  domain: machine-learning
  minLevel: 6
  texts: |
    Calcul à plusieurs étages où ce qu'on sait de toutes les équipes aide à juger celle qui a peu joué.
    Modèle de probabilités à plusieurs niveaux, où les réglages de chaque groupe proviennent d'une loi commune elle-même incertaine, si bien que les groupes s'informent mutuellement.
    Modèle dont les paramètres de groupe partagent une loi a priori, dont les hyperparamètres reçoivent à leur tour une loi. Cette mise en commun partielle rapproche de la moyenne générale les groupes peu observés.
    Il suppose les groupes échangeables et apprend l'intensité du rétrécissement, sensible à l'a priori sur leur variance s'ils sont peu nombreux. Quand les données informent peu, la loi a posteriori forme un entonnoir difficile à échantillonner, que corrige une paramétrisation non centrée.
  formalism: |
    φ ∼ p(φ)
    θⱼ ∼ p(θ | φ) pour chaque groupe j
    yᵢⱼ ∼ p(y | θⱼ)
  references: |
    Gelman et al. | Bayesian Data Analysis | 1995
  related: [modèle à effets mixtes, inférence bayésienne, loi a priori]
- headword: fonction de lien
  english: link function
  domain: machine-learning
  minLevel: 6
  texts: |
    Règle de conversion entre un total de points sans limite et une réponse limitée, comme un pourcentage.
    Transformation qui fait correspondre la moyenne de la grandeur prédite, parfois bornée, à une somme pondérée des variables pouvant prendre toute valeur.
    Application monotone qui, dans un modèle linéaire généralisé, envoie l'espérance de la réponse sur le prédicteur linéaire. C'est typiquement l'identité pour une gaussienne, le logit pour une variable binaire et le logarithme pour un comptage.
    Elle transforme l'espérance et non les observations. Dite canonique quand le prédicteur égale le paramètre naturel, elle rend alors la log-vraisemblance concave et Xᵀy exhaustive à dispersion connue. Son choix fixe l'échelle où les effets s'additionnent, donc la présence ou non d'interactions.
  formalism: |
    g(E[Y | x]) = βᵀx
    logit : g(μ) = ln(μ / (1 − μ))
  references: |
    McCullagh et Nelder | Generalized Linear Models | 1983
  related: [modèle linéaire généralisé, modèle probit, sigmoïde]
- headword: résidu
  english: residual
  domain: machine-learning
  minLevel: 5
  texts: |
    Ce qui manque ou dépasse, pour un exemple, entre la vraie valeur et celle que la machine a calculée.
    Différence entre une valeur observée et la valeur donnée par le modèle, visible comme l'écart vertical entre un point et la courbe ajustée.
    Écart entre une observation et sa valeur ajustée, qui sert d'estimation de l'erreur inobservable du modèle. Son tracé en fonction des prédictions révèle une non-linéarité, une variance inégale ou des points aberrants.
    En moindres carrés, leur vecteur est orthogonal aux régresseurs par construction, ce qui ne prouve aucune exogénéité. Même pour des erreurs i.i.d., ils sont corrélés et de variance σ²(1 − hᵢᵢ), où hᵢᵢ est le levier : on les studentise avant de les comparer.
  formalism: |
    eᵢ = yᵢ − ŷᵢ
  related: [bruit, moindres carrés, hétéroscédasticité, fonction de perte]
- headword: ordonnée à l'origine
  english: intercept
  domain: machine-learning
  aliases: [terme constant]
  minLevel: 3
  texts: |
    Valeur de départ d'une formule, comme le prix affiché par un taxi avant d'avoir roulé.
    Valeur que prédit un modèle linéaire quand toutes ses entrées valent zéro, c'est-à-dire la hauteur où sa droite coupe l'axe vertical.
    Coefficient constant d'un modèle affine, appelé biais dans un neurone. On l'estime en ajoutant une colonne de 1 aux données ; en moindres carrés, sa présence annule la somme des résidus.
    On l'exclut en général de la pénalité, pour que les prédictions suivent une translation de la cible. Avec des variables centrées, elle vaut la moyenne de celle-ci. L'omettre à tort biaise les pentes et invalide la décomposition usuelle du coefficient de détermination.
  formalism: |
    ŷ = β₀ + β₁x
    moindres carrés : β₀ = ȳ − β₁x̄
  related: [régression linéaire, paramètre, transformation affine]
- headword: multicolinéarité
  english: multicollinearity
  domain: machine-learning
  minLevel: 6
  texts: |
    Problème posé par des indices qui disent presque la même chose, si bien qu'on ignore lequel compte.
    Situation où certaines variables d'entrée se déduisent presque des autres, ce qui empêche de mesurer de façon fiable l'effet de chacune.
    Dépendance linéaire exacte ou approchée entre les variables explicatives d'une régression. Exacte, elle rend les coefficients non identifiables ; approchée, elle gonfle leur variance sans les biaiser.
    Les corrélations deux à deux peuvent la manquer : on examine les facteurs d'inflation de la variance ou les petites valeurs singulières. Les prédictions restent fiables tant que les nouvelles entrées respectent les mêmes liaisons. La régression ridge stabilise les coefficients sans créer l'information absente.
  formalism: |
    VIFⱼ = 1 / (1 − Rⱼ²)
    Rⱼ² : R² de xⱼ régressée sur les autres
  references: |
    Belsley et al. | Regression Diagnostics: Identifying Influential Data and Sources of Collinearity | 1980
  related: [régression ridge, conditionnement d'une matrice, corrélation]
- headword: hétéroscédasticité
  english: heteroscedasticity
  domain: machine-learning
  minLevel: 6
  texts: |
    Situation où des points sont bien serrés à un endroit d'une courbe et très éparpillés à un autre.
    Situation où l'ampleur des erreurs varie selon les cas, par exemple des dépenses plus dispersées chez les ménages riches que chez les autres.
    Dépendance de la variance des erreurs d'une régression envers les variables explicatives. Les moindres carrés ordinaires restent sans biais, mais perdent leur optimalité, et leurs erreurs types usuelles deviennent fausses.
    Les tests de Breusch-Pagan et de White la détectent ; l'estimateur sandwich rétablit une inférence asymptotique, et la pondération par l'inverse des variances l'efficacité. Un réseau qui apprend moyenne et variance par vraisemblance peut négliger les régions difficiles en y gonflant la variance.
  formalism: |
    Var(ε | x) = σ²(x), non constante
  references: |
    White | A Heteroskedasticity-Consistent Covariance Matrix Estimator and a Direct Test for Heteroskedasticity | 1980
  related: [résidu, GARCH, régression quantile, variance]
- headword: équations normales
  english: normal equations
  domain: machine-learning
  minLevel: 5
  texts: |
    Calculs qui donnent d'un seul coup la ligne droite la plus proche de points, sans tâtonner.
    Système dont la résolution fournit directement les meilleurs coefficients d'une régression linéaire, sans passer par des améliorations successives.
    Système linéaire obtenu en annulant le gradient de la somme des carrés des résidus. Il exprime leur orthogonalité aux colonnes de la matrice des données, et sa solution est unique si ces colonnes sont indépendantes.
    Le système est toujours compatible ; le former puis le résoudre par Cholesky coûte O(nd² + d³), et ses termes s'accumulent en une passe. Le conditionnement de XᵀX étant le carré de celui de X, on préfère QR ou la SVD en cas de quasi-colinéarité.
  formalism: |
    XᵀX β̂ = Xᵀy
  related: [moindres carrés, régression linéaire, pseudo-inverse, décomposition QR]
- headword: rapport de cotes
  english: odds ratio
  domain: machine-learning
  acronym: OR
  aliases: [rapport des chances]
  minLevel: 6
  texts: |
    Nombre qui compare deux paris, comme « six contre un » dans un groupe et « deux contre un » dans l'autre.
    Nombre qui compare deux groupes en divisant, dans chacun, les cas où un événement arrive par ceux où il n'arrive pas, puis un résultat par l'autre.
    Quotient des quantités p/(1 − p) d'un même événement dans deux groupes, égal à 1 en l'absence d'association. En régression logistique, l'exponentielle d'un coefficient le donne pour une unité de la variable.
    Symétrique en l'exposition et l'issue, il s'estime dans une étude cas-témoins, mais n'approche le risque relatif que pour un événement rare. Même sans confusion, sa valeur marginale peut différer de sa valeur commune dans les strates, ce qui gêne la comparaison entre modèles.
  formalism: |
    OR = [p₁ / (1 − p₁)] / [p₀ / (1 − p₀)]
  related: [régression logistique, fonction de lien, probabilité conditionnelle]
- headword: extrapolation
  english: extrapolation
  domain: machine-learning
  minLevel: 4
  texts: |
    Pari qui prolonge une courbe plus loin que tout ce qu'on a mesuré.
    Estimation d'une valeur située en dehors de la plage des observations, en supposant que la tendance constatée s'y poursuit.
    Prédiction en un point extérieur au domaine couvert par les données d'entraînement, par opposition à l'interpolation. Le résultat y dépend surtout des hypothèses du modèle, que ces données ne permettent pas de vérifier.
    Loin des données, un arbre devient constant, un réseau ReLU affine le long de chaque demi-droite, et un processus gaussien à noyau gaussien revient à sa moyenne a priori. Définie par l'enveloppe convexe, elle concerne presque tout nouveau point en grande dimension.
  related: [interpolation, prévision, généralisation, décalage de distribution]
- headword: parcimonie
  english: sparsity
  domain: machine-learning
  aliases: [sparsité]
  minLevel: 6
  texts: |
    Qualité d'une longue liste de nombres dont presque tous valent zéro, seuls quelques-uns servant vraiment.
    Propriété d'un modèle ou d'un signal qui n'utilise qu'un petit nombre des éléments disponibles, tous les autres coefficients étant nuls.
    Propriété d'un vecteur dont peu de composantes sont non nulles dans une base donnée. On l'obtient par une pénalité L1, un seuillage ou une sélection gloutonne, pour interpréter, comprimer ou estimer en grande dimension.
    Avec s coefficients actifs parmi d, l'erreur quadratique d'une régression est de l'ordre de s ln(d)/n sous une condition de valeurs propres restreintes : ignorer le support ne coûte qu'un logarithme. La contrainte L0 est NP-difficile, et les gains de calcul demandent souvent des zéros structurés.
  formalism: |
    ‖β‖₀ = card {j : βⱼ ≠ 0} ≪ d
  references: |
    Hastie et al. | Statistical Learning with Sparsity: The Lasso and Generalizations | 2015
  related: [lasso, matrice creuse, rasoir d'Ockham, acquisition comprimée]
- headword: classifieur linéaire
  english: linear classifier
  domain: machine-learning
  minLevel: 5
  texts: |
    Tout programme qui sépare deux sortes de points en traçant simplement un trait droit.
    Modèle qui choisit une catégorie en comparant à un seuil une somme des variables, chacune multipliée par un poids.
    Règle de décision fondée sur le signe d'une fonction affine des caractéristiques, dont la frontière est un hyperplan. Perceptron, régression logistique et SVM sans noyau partagent cette forme et diffèrent par leur critère d'entraînement.
    Sa dimension de Vapnik-Chervonenkis vaut d + 1, mais les bornes de marge ne dépendent pas de d. Minimiser son nombre d'erreurs sur des données non séparables est NP-difficile. Incapable de représenter le ou exclusif, il sert de sonde pour évaluer des représentations apprises.
  formalism: |
    ŷ = signe(wᵀx + b)
  related: [perceptron, régression logistique, machine à vecteurs de support, analyse discriminante linéaire]
- headword: séparabilité linéaire
  english: linear separability
  domain: machine-learning
  minLevel: 5
  texts: |
    Situation où un seul trait droit suffit à mettre tous les ronds d'un côté et les croix de l'autre.
    Propriété de deux groupes de points que l'on peut départager sans aucune erreur par une droite, un plan ou leur équivalent en dimension supérieure.
    Existence d'un hyperplan qui laisse strictement tous les exemples d'une classe d'un côté et ceux de l'autre classe de l'autre. Elle garantit la convergence du perceptron ; le ou exclusif ne la vérifie pas.
    Elle se teste par programmation linéaire. D'après Cover, un étiquetage aléatoire de n points en position générale la vérifie avec forte probabilité si n est nettement inférieur à 2d. Elle fait diverger les poids d'une régression logistique non pénalisée, dans la direction de marge maximale sous descente de gradient.
  formalism: |
    ∃ w, b : ∀ i, yᵢ (wᵀxᵢ + b) > 0
    yᵢ ∈ {−1, 1}
  references: |
    Cover | Geometrical and Statistical Properties of Systems of Linear Inequalities with Applications in Pattern Recognition | 1965
  related: [classifieur linéaire, hyperplan, marge, perceptron]
- headword: classifieur bayésien naïf
  english: naive Bayes classifier
  domain: machine-learning
  aliases: [Bayes naïf, naive Bayes]
  minLevel: 5
  category: predictor
  texts: |
    Programme de tri qui cumule des indices en faisant comme s'ils n'avaient aucun rapport entre eux.
    Méthode qui calcule la catégorie la plus probable en multipliant les probabilités de chaque indice, supposés indépendants, comme les mots d'un courriel.
    Modèle génératif qui suppose les caractéristiques indépendantes sachant la classe, puis retient la classe de plus forte probabilité a posteriori. Ses variantes gaussienne, multinomiale et de Bernoulli s'estiment en une seule passe.
    Des variables redondantes sont comptées plusieurs fois, ce qui pousse les probabilités vers 0 ou 1 sans forcément changer la décision. Un lissage additif évite qu'une modalité jamais vue annule le produit. Les versions multinomiale et de Bernoulli ont une frontière linéaire.
  formalism: |
    ŷ = argmaxₖ P(Y = k) ∏ⱼ p(xⱼ | Y = k)
  references: |
    Domingos et Pazzani | On the Optimality of the Simple Bayesian Classifier under Zero-One Loss | 1997
  related: [classifieur de Bayes, indépendance conditionnelle, théorème de Bayes, modèle génératif]
- headword: classifieur de Bayes
  english: Bayes classifier
  domain: machine-learning
  aliases: [règle de décision de Bayes]
  minLevel: 6
  texts: |
    Trieur idéal qui connaîtrait les vraies chances de chaque réponse, et qu'aucun autre ne pourrait battre en moyenne.
    Règle théorique qui choisit toujours la catégorie réellement la plus probable, et commet ainsi le moins d'erreurs possible en moyenne.
    Règle qui attribue à chaque entrée la classe de plus forte probabilité conditionnelle sous la vraie loi des données. Elle minimise le risque 0-1 parmi toutes les règles, mais reste inaccessible puisque cette loi est inconnue.
    Son erreur n'est nulle que si la classe est une fonction des caractéristiques. En binaire, l'excès de risque d'une autre règle est l'intégrale de |2η(x) − 1| sur leur zone de désaccord. Asymptotiquement, le plus proche voisin commet au plus deux fois plus d'erreurs.
  formalism: |
    h*(x) = argmaxₖ P(Y = k | X = x)
    binaire : R* = E[min(η(X), 1 − η(X))]
    η(x) = P(Y = 1 | X = x)
  references: |
    Devroye et al. | A Probabilistic Theory of Pattern Recognition | 1996
  related: [erreur de Bayes, classifieur bayésien naïf, perte 0-1, classifieur]
- headword: analyse discriminante linéaire
  english: linear discriminant analysis
  domain: machine-learning
  acronym: LDA
  aliases: [discriminant de Fisher]
  minLevel: 6
  texts: |
    Méthode qui cherche sous quel angle regarder des groupes déjà connus pour les voir le mieux séparés.
    Méthode qui combine des mesures de façon à éloigner au maximum les moyennes de groupes connus, tout en gardant chaque groupe resserré.
    Classifieur génératif qui suppose des classes gaussiennes de même matrice de covariance, d'où des frontières planes. Elle fournit aussi au plus K − 1 axes maximisant le rapport de la variance interclasse à la variance intraclasse.
    Elle revient à choisir la moyenne la plus proche en distance de Mahalanobis, aux probabilités a priori près. Sous ses hypothèses, elle est plus efficace que la régression logistique. Quand la dimension dépasse l'effectif, la covariance estimée est singulière et doit être régularisée.
  formalism: |
    δₖ(x) = xᵀΣ⁻¹μₖ − ½ μₖᵀΣ⁻¹μₖ + ln πₖ
    ŷ = argmaxₖ δₖ(x)
    πₖ : probabilité a priori de la classe k
  references: |
    Fisher | The Use of Multiple Measurements in Taxonomic Problems | 1936
  related: [analyse discriminante quadratique, classifieur linéaire, analyse en composantes principales, régression logistique]
- headword: analyse discriminante quadratique
  english: quadratic discriminant analysis
  domain: machine-learning
  acronym: QDA
  minLevel: 6
  category: predictor
  texts: |
    Méthode de tri qui entoure chaque groupe connu de son propre ovale, ce qui donne des séparations courbes.
    Méthode de classement qui décrit chaque catégorie par un nuage en cloche ayant sa propre forme, puis choisit celle qui explique le mieux un nouveau point.
    Classifieur génératif qui modélise chaque classe par une gaussienne dotée de sa propre matrice de covariance. Ses frontières sont des surfaces du second degré, plus souples mais plus coûteuses à estimer que des hyperplans.
    Elle estime d(d + 1)/2 termes de covariance par classe et exige plus de d exemples dans chacune. La version régularisée de Friedman rétrécit ces matrices vers une covariance commune, puis vers un multiple de l'identité ; les imposer diagonales redonne le classifieur bayésien naïf gaussien.
  formalism: |
    ŷ = argmaxₖ [ln πₖ − ½ ln det Σₖ − ½ Dₖ²]
    Dₖ² = (x − μₖ)ᵀ Σₖ⁻¹ (x − μₖ)
  references: |
    Friedman | Regularized Discriminant Analysis | 1989
  related: [analyse discriminante linéaire, classifieur bayésien naïf, modèle de mélange gaussien]
- headword: un contre tous
  english: one-vs-rest
  domain: machine-learning
  acronym: OvR
  aliases: [un contre le reste, one-vs-all]
  minLevel: 5
  texts: |
    Façon de trier avec un spécialiste par réponse : « chat ou autre chose ? », « chien ou autre chose ? ».
    Stratégie qui entraîne un modèle par catégorie, chargé de la distinguer de l'ensemble des autres, puis retient le modèle le plus sûr de lui.
    Réduction d'un problème à K classes en K problèmes binaires, opposant chacun une classe à la réunion des autres. La prédiction est la classe dont le classifieur donne le score le plus élevé.
    Les sous-problèmes sont déséquilibrés, et leurs scores, appris séparément, ne sont pas forcément comparables. Un modèle linéaire peut échouer à isoler une classe située entre deux autres, pourtant séparables par paires. Avec des classifieurs souples et bien réglés, elle égale souvent les formulations multiclasses directes.
  formalism: |
    ŷ = argmaxₖ fₖ(x), k = 1, …, K
  references: |
    Rifkin et Klautau | In Defense of One-Vs-All Classification | 2004
  related: [un contre un, classification multiclasse, classification binaire]
- headword: un contre un
  english: one-vs-one
  domain: machine-learning
  acronym: OvO
  minLevel: 6
  texts: |
    Façon de trier par un tournoi : les réponses s'affrontent deux par deux, et celle qui gagne le plus l'emporte.
    Stratégie qui entraîne un modèle pour chaque paire de catégories, puis choisit la catégorie qui remporte le plus de duels.
    Réduction d'un problème à K classes en K(K − 1)/2 problèmes binaires, chacun limité aux exemples de deux classes. Les décisions sont ensuite agrégées par un vote.
    Les sous-problèmes étant petits, l'entraînement peut coûter moins qu'en un contre tous si l'algorithme est superlinéaire en n, comme une SVM à noyau. Les votes peuvent former des cycles et viennent surtout de classifieurs étrangers à la vraie classe ; le couplage par paires en tire des probabilités.
  formalism: |
    nombre de classifieurs = K (K − 1) / 2
  references: |
    Hastie et Tibshirani | Classification by Pairwise Coupling | 1998
  related: [un contre tous, classification multiclasse, vote majoritaire]
- headword: marge
  english: margin
  domain: machine-learning
  minLevel: 5
  texts: |
    Largeur de l'espace libre entre une ligne de séparation et les points qui en sont les plus proches.
    Distance de sécurité entre la frontière tracée par un modèle et les exemples les plus proches, que l'on cherche souvent à rendre maximale.
    Distance signée d'un exemple à la frontière de décision, positive s'il est bien classé ; pour un jeu de données, la plus petite de ces distances. Sa version fonctionnelle est le produit de l'étiquette ±1 par le score.
    Pour des données de norme au plus R séparées avec une valeur γ par un hyperplan passant par l'origine, le perceptron commet au plus (R/γ)² erreurs. Les bornes de généralisation en R/(γ√n) ne dépendent pas de la dimension. La version fonctionnelle n'a de sens qu'après normalisation des poids.
  formalism: |
    γ = minᵢ yᵢ (wᵀxᵢ + b) / ‖w‖₂
  references: |
    Boser et al. | A Training Algorithm for Optimal Margin Classifiers | 1992
  related: [marge souple, machine à vecteurs de support, vecteur de support, frontière de décision]
- headword: marge souple
  english: soft margin
  domain: machine-learning
  aliases: [marge douce]
  minLevel: 6
  texts: |
    Séparation tolérante qui laisse quelques points du mauvais côté, contre une amende, pour garder un large couloir.
    Règle qui autorise certains exemples à empiéter sur la zone de sécurité d'un classifieur, moyennant une pénalité, lorsque les catégories se chevauchent.
    Formulation des SVM qui relâche les contraintes de séparation par des variables d'écart, dont la somme est pénalisée par un coefficient C. Un C faible tolère davantage de violations et régularise plus.
    Éliminer les variables d'écart donne la perte charnière avec une pénalité L2, et leur somme majore le nombre d'erreurs d'entraînement. Dans le dual, le seul changement est la borne αᵢ ≤ C. Sur des données séparables, un C assez grand redonne la solution à marge dure.
  formalism: |
    min ½ ‖w‖² + C ∑ᵢ ξᵢ
    yᵢ (wᵀxᵢ + b) ≥ 1 − ξᵢ, ξᵢ ≥ 0
  references: |
    Cortes et Vapnik | Support-Vector Networks | 1995
  related: [marge, perte charnière, machine à vecteurs de support]
- headword: vecteur de support
  english: support vector
  domain: machine-learning
  minLevel: 6
  texts: |
    Un des exemples situés tout près de la ligne de séparation, et qui décident à eux seuls de sa place.
    Exemple d'entraînement proche de la frontière, ou mal classé, qui contribue à en fixer la position, alors que les autres pourraient être retirés sans effet.
    Exemple dont le multiplicateur de Lagrange est non nul dans la solution d'une SVM. Il se trouve sur le bord de la marge ou la viole, et seuls de tels exemples figurent dans la fonction de décision.
    Ceux dont le coefficient est strictement compris entre 0 et C sont exactement sur la marge et servent à calculer le biais. Leur proportion majore l'erreur leave-one-out. Si l'erreur de Bayes est non nulle, leur nombre croît linéairement avec n, comme le coût de prédiction.
  formalism: |
    f(x) = ∑ αᵢ yᵢ k(xᵢ, x) + b, sur les αᵢ > 0
  references: |
    Cortes et Vapnik | Support-Vector Networks | 1995
  related: [machine à vecteurs de support, marge, conditions de Karush-Kuhn-Tucker]
- headword: fonction noyau
  english: kernel function
  domain: machine-learning
  aliases: [noyau défini positif]
  minLevel: 6
  texts: |
    Nom général des calculs qui notent la ressemblance de deux objets pour une machine qui apprend en comparant.
    Toute mesure de ressemblance entre deux objets qui équivaut à un produit scalaire entre des descriptions plus riches de ces objets.
    Fonction symétrique de deux entrées dont toutes les matrices de Gram sont semi-définies positives. Elle s'écrit alors comme un produit scalaire dans un espace de caractéristiques, et peut comparer des vecteurs, des chaînes ou des graphes.
    La classe est stable par somme, produit et limite simple ; le théorème de Moore-Aronszajn associe à chacune un unique espace de Hilbert de fonctions. Toute similarité n'en est pas une, comme la tangente hyperbolique en général. Les noyaux de lissage répondent à une autre définition.
  formalism: |
    k(x, x′) = ⟨φ(x), φ(x′)⟩
    ∑ᵢⱼ cᵢ cⱼ k(xᵢ, xⱼ) ≥ 0
  references: |
    Schölkopf et Smola | Learning with Kernels | 2002
  related: [astuce du noyau, noyau gaussien, noyau polynomial, matrice de Gram]
- headword: astuce du noyau
  english: kernel trick
  domain: machine-learning
  minLevel: 6
  texts: |
    Raccourci qui sépare des points comme si on les avait soulevés dans un espace plus grand, sans le faire.
    Procédé qui permet à une méthode ne traçant que des frontières droites d'en obtenir des courbes, sans jamais calculer les nombreuses variables supplémentaires nécessaires.
    Remplacement des produits scalaires d'un algorithme linéaire par une fonction de similarité semi-définie positive. L'algorithme opère ainsi implicitement dans un espace de grande dimension, voire infinie, sans en calculer les coordonnées.
    Elle s'applique à tout algorithme qui n'accède aux données que par leurs produits scalaires : SVM, régression ridge, analyse en composantes principales. Le coût passe de la dimension à l'effectif, avec O(n²) en mémoire et jusqu'à O(n³) en temps, sans dispenser de régulariser.
  formalism: |
    ⟨x, x′⟩ remplacé par k(x, x′) = ⟨φ(x), φ(x′)⟩
  references: |
    Boser et al. | A Training Algorithm for Optimal Margin Classifiers | 1992
  related: [fonction noyau, espace des caractéristiques, machine à vecteurs de support, ACP à noyau]
- headword: noyau gaussien
  english: Gaussian kernel
  domain: machine-learning
  aliases: [noyau RBF, noyau exponentiel quadratique]
  minLevel: 6
  texts: |
    Note de ressemblance qui vaut un pour deux points confondus et s'éteint doucement quand ils s'éloignent.
    Mesure de ressemblance entre deux points qui diminue avec leur distance en suivant une courbe en cloche de largeur réglable.
    Similarité égale à l'exponentielle de l'opposé du carré de la distance euclidienne, mise à l'échelle par une largeur de bande. Son espace de caractéristiques est de dimension infinie ; une largeur trop faible mène au surapprentissage.
    Universel sur tout compact et caractéristique, il donne des matrices de Gram inversibles sur des points distincts, mais souvent mal conditionnées. Il impose des fonctions indéfiniment dérivables, hypothèse que relâchent les noyaux de Matérn. La médiane des distances fournit un réglage initial de sa largeur.
  formalism: |
    k(x, x′) = exp(−‖x − x′‖² / (2σ²))
  references: |
    Rasmussen et Williams | Gaussian Processes for Machine Learning | 2006
  related: [fonction noyau, noyau polynomial, caractéristiques de Fourier aléatoires]
- headword: noyau polynomial
  english: polynomial kernel
  domain: machine-learning
  minLevel: 6
  texts: |
    Note de ressemblance qui compare deux objets sur leurs indices, mais aussi sur leurs paires ou trios d'indices.
    Mesure de ressemblance obtenue en élevant un produit scalaire à une puissance, ce qui prend en compte les produits de plusieurs variables.
    Similarité égale à une puissance entière p du produit scalaire augmenté d'une constante positive. Son espace de caractéristiques contient les monômes de degré au plus p, ou exactement p si la constante est nulle.
    Il évalue en O(d) un produit scalaire sur C(d + p, p) monômes, la constante réglant le poids des bas degrés. De dimension finie, il n'est pas universel et ne distingue deux lois que par leurs premiers moments. Un degré élevé exige des entrées normalisées.
  formalism: |
    k(x, x′) = (xᵀx′ + c)ᵖ, c ≥ 0
  references: |
    Schölkopf et Smola | Learning with Kernels | 2002
  related: [fonction noyau, noyau gaussien, régression polynomiale]
- headword: espace de Hilbert à noyau reproduisant
  english: reproducing kernel Hilbert space
  domain: machine-learning
  acronym: RKHS
  minLevel: 7
  texts: |
    Collection de toutes les courbes que l'on peut bâtir en additionnant des bosses d'un même modèle.
    Ensemble des fonctions construites à partir d'une mesure de ressemblance, muni d'une notion de longueur qui indique à quel point chacune est irrégulière.
    Espace complet de fonctions, muni d'un produit scalaire, où l'évaluation en chaque point est une forme linéaire continue. La valeur f(x) s'y écrit comme le produit scalaire de f avec la fonction k(x, ·).
    La convergence en norme y entraîne la convergence simple, ce qui exclut L²(ℝ). Pour un noyau invariant par translation, la norme pénalise chaque fréquence par l'inverse de la densité spectrale. En dimension infinie, les trajectoires du processus gaussien associé n'y appartiennent presque sûrement pas.
  formalism: |
    f(x) = ⟨f, k(x, ·)⟩
    |f(x)| ≤ ‖f‖ √k(x, x)
  references: |
    Aronszajn | Theory of Reproducing Kernels | 1950
  related: [fonction noyau, espace de Hilbert, théorème du représentant, espace des caractéristiques]
- headword: théorème de Mercer
  english: Mercer's theorem
  domain: machine-learning
  minLevel: 7
  texts: |
    Garantie qu'une bonne note de ressemblance revient à comparer deux objets sur une longue liste d'indices cachés.
    Résultat selon lequel certaines mesures de ressemblance se décomposent en une somme, parfois infinie, de produits de caractéristiques des deux objets.
    Théorème affirmant qu'un noyau continu, symétrique et semi-défini positif sur un compact se développe sur les fonctions propres de son opérateur intégral, avec des valeurs propres positives. Il en fournit des caractéristiques explicites.
    La série converge absolument et uniformément pour une mesure finie de support plein. Les éléments propres dépendent de cette mesure, contrairement à l'espace reproduisant, dont l'existence ne demande ni compacité ni continuité. La décroissance du spectre gouverne les vitesses de la régression à noyau.
  formalism: |
    k(x, x′) = ∑ⱼ λⱼ eⱼ(x) eⱼ(x′), λⱼ ≥ 0
    φⱼ(x) = eⱼ(x) √λⱼ
  references: |
    Mercer | Functions of Positive and Negative Type, and their Connection with the Theory of Integral Equations | 1909
  related: [fonction noyau, espace de Hilbert à noyau reproduisant, théorème spectral, astuce du noyau]
- headword: théorème du représentant
  english: representer theorem
  domain: machine-learning
  minLevel: 7
  texts: |
    Garantie que la meilleure courbe peut se construire en posant seulement une bosse sur chaque exemple connu.
    Résultat selon lequel, parmi une infinité de fonctions possibles, la meilleure s'écrit comme une somme pondérée des ressemblances aux exemples d'entraînement.
    Théorème affirmant que le minimiseur d'un risque empirique pénalisé par la norme d'un espace reproduisant est une combinaison linéaire des noyaux centrés sur les exemples. Un problème de dimension infinie se ramène ainsi à n coefficients.
    La composante orthogonale à ces n fonctions ne change aucune valeur aux points observés et ne fait qu'augmenter la norme. La perte peut donc être quelconque, même non convexe, pourvu que la pénalité croisse strictement avec la norme. L'énoncé ne garantit ni existence ni parcimonie.
  formalism: |
    min ∑ᵢ ℓ(yᵢ, f(xᵢ)) + λ ‖f‖², λ > 0
    ⇒ f*(x) = ∑ᵢ αᵢ k(xᵢ, x)
  references: |
    Schölkopf et al. | A Generalized Representer Theorem | 2001
  related: [espace de Hilbert à noyau reproduisant, astuce du noyau, théorème de Mercer]
- headword: approximation de Nyström
  english: Nyström approximation
  domain: machine-learning
  minLevel: 7
  texts: |
    Raccourci qui devine les ressemblances entre tous les objets en les comparant seulement à quelques objets repères.
    Technique qui reconstitue approximativement un immense tableau de ressemblances à partir d'un petit nombre de ses colonnes, pour économiser temps et mémoire.
    Approximation de rang faible d'une matrice de Gram, construite à partir de m points de repère choisis parmi les n exemples. Elle ramène le coût d'une régression à noyau de O(n³) à O(nm²).
    Elle projette les caractéristiques sur le sous-espace des repères et devient exacte si leur bloc a le rang de la matrice entière. Dépendante des données, elle profite d'un spectre à décroissance rapide ; un tirage selon les scores de levier demande un nombre de repères proche de la dimension effective.
  formalism: |
    K ≈ C W⁺ Cᵀ
    C : m colonnes de K ; W : bloc m × m associé
  references: |
    Williams et Seeger | Using the Nyström Method to Speed Up Kernel Machines | 2001
  related: [caractéristiques de Fourier aléatoires, matrice de Gram, approximation de rang faible]
- headword: caractéristiques de Fourier aléatoires
  english: random Fourier features
  domain: machine-learning
  acronym: RFF
  minLevel: 7
  texts: |
    Description d'un point par sa hauteur sur plusieurs vagues tirées au hasard, pour le comparer vite aux autres.
    Technique qui transforme les données par des sinusoïdes de fréquences tirées au sort, afin qu'un simple modèle linéaire imite une méthode à noyau.
    Représentation explicite de dimension finie dont le produit scalaire estime sans biais un noyau invariant par translation. Ses composantes sont des cosinus de projections tirées selon la densité spectrale du noyau.
    Le théorème de Bochner écrit un tel noyau, continu et normalisé, comme une espérance, approchée uniformément sur un compact en O(1/√D) à un logarithme près. Le tirage ignore les données, contrairement à Nyström ; des fréquences orthogonales ou structurées réduisent la variance ou le coût.
  formalism: |
    zⱼ(x) = √(2/D) cos(ωⱼᵀx + bⱼ), j = 1, …, D
    k(x, x′) ≈ z(x)ᵀz(x′)
    ωⱼ ∼ spectre de k ; bⱼ uniforme sur [0, 2π]
  references: |
    Rahimi et Recht | Random Features for Large-Scale Kernel Machines | 2007
  related: [approximation de Nyström, noyau gaussien, projection aléatoire]
- headword: optimisation minimale séquentielle
  english: sequential minimal optimization
  domain: machine-learning
  acronym: SMO
  minLevel: 7
  category: optimizer
  texts: |
    Méthode qui place une ligne de séparation en ne réglant l'importance que de deux exemples à la fois.
    Algorithme qui entraîne une machine à vecteurs de support en découpant le calcul en minuscules problèmes à deux inconnues, résolus l'un après l'autre.
    Algorithme qui résout le dual d'une SVM en optimisant analytiquement deux multiplicateurs par itération. Deux est le plus petit nombre qui permette de respecter la contrainte d'égalité liée au biais.
    La paire est choisie d'après la violation des conditions KKT, avec une information du second ordre dans LIBSVM. La mémoire reste linéaire en n, hors cache du noyau. Le temps, souvent au moins quadratique en n, augmente pour les grandes valeurs de C.
  formalism: |
    yᵢαᵢ + yⱼαⱼ reste constant
    0 ≤ αᵢ, αⱼ ≤ C
  references: |
    Platt | Sequential Minimal Optimization: A Fast Algorithm for Training Support Vector Machines | 1998
  related: [machine à vecteurs de support, descente par coordonnées, programmation quadratique]
- headword: processus gaussien
  english: Gaussian process
  domain: machine-learning
  acronym: GP
  aliases: [krigeage]
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui imagine toutes les courbes passant près des points connus, et avoue douter davantage loin d'eux.
    Modèle qui attribue des probabilités à des courbes entières, et fournit pour chaque prédiction une marge d'incertitude qui se resserre près des observations.
    Loi sur des fonctions dont les valeurs en tout ensemble fini de points suivent une loi normale multivariée, définie par une moyenne et un noyau de covariance. Avec un bruit gaussien, la prédiction s'obtient par un conditionnement explicite.
    L'inférence exacte coûte O(n³), ramené à O(nm²) avec m points inducteurs. Sa moyenne coïncide avec la régression ridge à noyau ; à hyperparamètres fixés, sa variance ne dépend pas des réponses observées. Le noyau se règle par vraisemblance marginale, et la classification exige une inférence approchée.
  formalism: |
    m(x) = kₓᵀ (K + σ²I)⁻¹ y
    v(x) = k(x, x) − kₓᵀ (K + σ²I)⁻¹ kₓ
    kₓ : vecteur des k(x, xᵢ) ; a priori centré
  references: |
    Rasmussen et Williams | Gaussian Processes for Machine Learning | 2006
  related: [régression linéaire bayésienne, fonction noyau, optimisation bayésienne, modèle non paramétrique]
- headword: estimateur de Nadaraya-Watson
  english: Nadaraya-Watson estimator
  domain: machine-learning
  aliases: [régression par noyau]
  minLevel: 6
  category: predictor
  texts: |
    Calcul qui fait la moyenne de toutes les réponses connues, en écoutant surtout les cas les plus ressemblants.
    Méthode qui prédit une valeur par une moyenne de toutes les observations, dont le poids diminue progressivement avec la distance au point étudié.
    Estimateur non paramétrique de l'espérance conditionnelle, égal à la moyenne des réponses pondérée par un noyau de lissage normalisé. Sa largeur de bande règle le compromis biais-variance, et l'attention softmax a la même forme.
    Ajustement local d'une constante, il a un biais en O(h) aux bords et en O(h²) à l'intérieur, où intervient la pente de la densité des entrées. Sa variance en 1/(nhᵈ) conduit à un risque ponctuel en n^(−4/(4 + d)) pour une fonction deux fois dérivable.
  formalism: |
    f̂(x) = ∑ᵢ wᵢ yᵢ / ∑ᵢ wᵢ
    wᵢ = K((x − xᵢ) / h)
  references: |
    Nadaraya | On Estimating Regression | 1964
    Watson | Smooth Regression Analysis | 1964
  related: [régression locale, estimation par noyau, k plus proches voisins, mécanisme d'attention]
- headword: bagging
  english: bagging
  domain: machine-learning
  aliases: [agrégation bootstrap, bootstrap aggregating]
  minLevel: 5
  texts: |
    Méthode où chaque programme d'une équipe apprend sur sa propre pioche d'exemples, avant la mise en commun des réponses.
    Technique qui entraîne séparément plusieurs copies d'un modèle sur des tirages au hasard des mêmes données, puis fait la moyenne de leurs prédictions.
    Méthode d'ensemble qui ajuste un même algorithme sur des échantillons tirés avec remise, puis agrège les prédicteurs par moyenne ou par vote. Elle réduit la variance des modèles instables, comme les arbres profonds.
    Chaque tirage contient environ 63,2 % des exemples distincts, les autres fournissant l'erreur hors sac. Il lisse les décisions discontinues, mais n'apporte rien à une statistique linéaire. Ajouter des membres fait converger la prédiction sans surapprentissage supplémentaire ; leur corrélation limite le gain.
  formalism: |
    f̂(x) = (1/M) ∑ₘ fₘ(x)
    fₘ : modèle appris sur le m-ième tirage
  references: |
    Breiman | Bagging Predictors | 1996
  related: [forêt aléatoire, apprentissage ensembliste, boosting, bootstrap]
- headword: boosting
  english: boosting
  domain: machine-learning
  minLevel: 5
  texts: |
    Idée de former une équipe de petits programmes, l'un après l'autre, chacun rattrapant les erreurs des précédents.
    Famille de méthodes qui bâtissent un modèle performant en ajoutant successivement des modèles simples, chacun se concentrant sur ce qui reste mal prédit.
    Principe d'ensemble qui construit séquentiellement une somme pondérée d'apprenants faibles, chacun dépendant des erreurs de la somme courante. Contrairement au bagging, il réduit surtout le biais, et ses membres ne s'entraînent pas indépendamment.
    Il établit l'équivalence entre apprenabilité faible et forte dans le cadre PAC. L'erreur de test peut baisser après l'annulation de l'erreur d'entraînement, ce qu'explique en partie la croissance des marges. Les variantes à perte convexe peuvent être mises en échec par un bruit d'étiquetage aléatoire.
  formalism: |
    Fₘ(x) = Fₘ₋₁(x) + αₘ hₘ(x)
  references: |
    Schapire | The Strength of Weak Learnability | 1990
  related: [AdaBoost, boosting de gradient, apprentissage ensembliste, apprenant faible]
- headword: boosting de gradient
  english: gradient boosting
  domain: machine-learning
  aliases: [GBM, GBDT]
  minLevel: 5
  category: predictor
  texts: |
    Méthode où chaque nouveau petit programme devine ce qui manque encore à la réponse, comme des coups de golf successifs.
    Méthode qui ajoute un à un de petits arbres de décision, chacun entraîné à prédire l'écart restant entre les prédictions et les vraies valeurs.
    Construction d'un modèle additif où chaque apprenant est ajusté sur l'opposé de la dérivée de la perte par rapport aux prédictions courantes. Pour l'erreur quadratique, ces cibles sont les résidus.
    C'est une descente dans un espace de fonctions, applicable à toute perte dérivable. Un faible taux d'apprentissage, le sous-échantillonnage et l'arrêt précoce le régularisent, car trop d'itérations surajustent. La profondeur des arbres borne l'ordre des interactions ; leurs feuilles constantes empêchent de prolonger une tendance.
  formalism: |
    rᵢ = −∂ℓ(yᵢ, F(xᵢ)) / ∂F(xᵢ)
    F ← F + η h, h ajusté sur les (xᵢ, rᵢ)
  references: |
    Friedman | Greedy Function Approximation: A Gradient Boosting Machine | 2001
  related: [boosting, XGBoost, LightGBM, CatBoost]
- headword: AdaBoost
  english: AdaBoost
  domain: machine-learning
  aliases: [Adaptive Boosting]
  minLevel: 6
  category: predictor
  texts: |
    Méthode qui donne plus d'importance aux exercices ratés à chaque tour, puis fait voter tous ses petits programmes.
    Algorithme de Freund et Schapire qui augmente à chaque étape le poids des exemples mal classés, puis combine ses modèles par un vote favorisant les meilleurs.
    Algorithme d'ensemble qui entraîne des classifieurs faibles sur des exemples repondérés multiplicativement et les agrège selon leur erreur pondérée. Il revient à minimiser la perte exponentielle par ajouts successifs.
    Si chaque classifieur bat le hasard d'au moins γ, l'erreur d'entraînement après T tours est au plus exp(−2γ²T). Le minimiseur de la perte espérée est la moitié du logit. Les poids des exemples mal étiquetés peuvent croître exponentiellement, d'où sa sensibilité au bruit.
  formalism: |
    αₜ = ½ ln((1 − εₜ) / εₜ)
    wᵢ ← wᵢ exp(−αₜ yᵢ hₜ(xᵢ)) / Zₜ
    ŷ = signe(∑ₜ αₜ hₜ(x))
    εₜ : erreur pondérée ; Zₜ : normalisation
  references: |
    Freund et Schapire | A Decision-Theoretic Generalization of On-Line Learning and an Application to Boosting | 1997
  related: [boosting, boosting de gradient, apprenant faible, souche de décision]
- headword: XGBoost
  english: XGBoost
  domain: machine-learning
  aliases: [eXtreme Gradient Boosting]
  minLevel: 5
  texts: |
    Outil libre créé par Tianqi Chen, qui enchaîne des centaines de petits questionnaires se corrigeant les uns les autres.
    Bibliothèque libre, présentée par Chen et Guestrin en 2016, qui additionne des arbres de décision correcteurs tout en pénalisant leur complexité.
    Implémentation du boosting d'arbres dont l'objectif, développé au second ordre, pénalise le nombre de feuilles et leurs valeurs. Chaque coupure apprend une direction par défaut pour les valeurs manquantes.
    Valeurs des feuilles et gains de coupure ne dépendent que des sommes de gradients et de dérivées secondes, ce qui permet des pertes personnalisées à courbure positive. Les seuils candidats viennent de quantiles pondérés ou d'histogrammes, et une coupure n'est gardée que si son gain dépasse γ.
  formalism: |
    pénalité = γT + ½ λ ‖w‖², T feuilles
    wⱼ* = −Gⱼ / (Hⱼ + λ)
    Gⱼ, Hⱼ : sommes des dérivées d'ordres 1 et 2
  references: |
    Chen et Guestrin | XGBoost: A Scalable Tree Boosting System | 2016
  related: [boosting de gradient, LightGBM, CatBoost, boosting]
- headword: LightGBM
  english: LightGBM
  domain: machine-learning
  minLevel: 6
  texts: |
    Outil de Microsoft qui range les nombres par tranches pour construire très vite une longue suite de petits questionnaires.
    Bibliothèque libre lancée par Microsoft, qui accélère l'entraînement d'une série d'arbres de décision en regroupant les valeurs et en développant d'abord les branches les plus utiles.
    Implémentation du boosting d'arbres qui cherche les coupures sur des histogrammes et divise toujours la feuille de plus grand gain, plutôt que de procéder niveau par niveau. Le nombre de feuilles règle la complexité.
    L'option GOSS garde les exemples à fort gradient et échantillonne les autres en les repondérant ; EFB fusionne les variables creuses rarement non nulles ensemble. L'histogramme d'un nœud se déduit de ceux de son parent et de son frère. Ses arbres déséquilibrés surajustent facilement les petits jeux.
  references: |
    Ke et al. | LightGBM: A Highly Efficient Gradient Boosting Decision Tree | 2017
  related: [boosting de gradient, XGBoost, CatBoost, boosting]
- headword: CatBoost
  english: CatBoost
  domain: machine-learning
  minLevel: 6
  texts: |
    Outil de Yandex qui enchaîne de petits questionnaires et sait utiliser directement des mots, comme des noms de villes.
    Bibliothèque libre créée par Yandex, qui entraîne une série d'arbres de décision en traitant elle-même les variables non numériques.
    Implémentation du boosting d'arbres qui encode les variables catégorielles par des statistiques de la cible, calculées sur les seuls exemples antérieurs d'une permutation aléatoire. Ses arbres symétriques appliquent le même test à tout un niveau.
    Son mode ordonné calcule aussi le résidu de chaque exemple avec un modèle qui ne l'a pas vu, ce qui réduit un biais surtout sensible sur les petits jeux. Il combine gloutonnement les variables catégorielles ; la symétrie des arbres ramène la prédiction à un calcul d'indice binaire.
  references: |
    Prokhorenkova et al. | CatBoost: Unbiased Boosting with Categorical Features | 2018
  related: [boosting de gradient, XGBoost, LightGBM, encodage par la cible]
- headword: empilement de modèles
  english: stacking
  domain: machine-learning
  aliases: [généralisation empilée]
  minLevel: 6
  texts: |
    Méthode où un programme arbitre apprend à quel point écouter chacun des autres pour donner la réponse finale.
    Technique qui donne les prédictions de plusieurs modèles différents à un dernier modèle, chargé d'apprendre la meilleure façon de les combiner.
    Méthode d'ensemble où un méta-modèle prend pour caractéristiques les sorties de prédicteurs de base. Il s'entraîne sur des prédictions hors pli, obtenues par validation croisée, pour ne pas favoriser ceux qui surapprennent.
    Les prédictions de base étant très corrélées, on contraint souvent les poids à être positifs. Pour une perte bornée, l'inégalité oracle du Super Learner le rend asymptotiquement aussi bon que le meilleur candidat. Contrairement au moyennage bayésien, il ne suppose pas que l'un des modèles soit vrai.
  formalism: |
    ŷ = g(f₁(x), …, fₘ(x))
    g : méta-modèle
  references: |
    Wolpert | Stacked Generalization | 1992
  related: [apprentissage ensembliste, vote majoritaire, validation croisée]
- headword: vote majoritaire
  english: majority voting
  domain: machine-learning
  minLevel: 3
  texts: |
    Règle qui garde la réponse donnée par le plus grand nombre de programmes, comme à main levée.
    Façon de combiner plusieurs modèles en comptant leurs réponses, à égalité de voix, et en retenant la plus fréquente.
    Règle d'agrégation qui prédit la classe choisie par le plus de classifieurs, sans rien apprendre de plus. Ses variantes pondèrent les voix ou font la moyenne des probabilités prédites.
    D'après le théorème du jury de Condorcet, l'erreur tend vers zéro pour des votants binaires indépendants de même exactitude supérieure à 1/2. Avec des erreurs dépendantes, le résultat peut être pire que chaque membre ; en binaire, son erreur reste majorée par le double de leur erreur moyenne.
  formalism: |
    ŷ = argmaxₖ card {m : hₘ(x) = k}
  related: [apprentissage ensembliste, bagging, empilement de modèles]
- headword: apprenant faible
  english: weak learner
  domain: machine-learning
  aliases: [classifieur faible]
  minLevel: 6
  texts: |
    Petit programme qui répond à peine mieux qu'à pile ou face, mais devient utile en équipe.
    Modèle dont on exige seulement qu'il fasse un peu mieux que le hasard, et que l'on combine à beaucoup d'autres pour obtenir de bons résultats.
    Algorithme qui, pour toute pondération des exemples d'un problème binaire, renvoie une hypothèse d'erreur au plus 1/2 − γ, avec γ > 0. Par extension, le terme désigne le modèle de base d'un boosting.
    L'exigence est forte, car l'avantage doit tenir sous toute distribution : par le théorème du minimax, elle équivaut à la séparabilité avec marge par une combinaison convexe d'hypothèses de base. O(ln(1/ε)/γ²) appels suffisent alors pour ramener l'erreur d'entraînement sous ε.
  formalism: |
    P(h(X) ≠ Y) ≤ 1/2 − γ
  references: |
    Schapire | The Strength of Weak Learnability | 1990
  related: [boosting, souche de décision, AdaBoost]
- headword: souche de décision
  english: decision stump
  domain: machine-learning
  minLevel: 6
  category: predictor
  texts: |
    Minuscule programme qui répond après une seule question, comme « pèse-t-il plus de dix kilos ? ».
    Modèle réduit à un unique test sur une seule variable, avec une réponse pour chacune des deux issues.
    Arbre de profondeur un, qui compare une caractéristique à un seuil et prédit une constante de chaque côté. Son biais élevé et son faible coût en font un modèle de base classique du boosting.
    Après un tri initial, la meilleure se trouve exactement en O(nd) pour toute pondération des exemples. Leur somme forme un modèle additif, incapable de représenter une interaction comme le ou exclusif. Chacune n'utilisant qu'une variable, leur boosting opère une sélection, exploitée par le détecteur de Viola-Jones.
  formalism: |
    h(x) = a si xⱼ ≤ s, b sinon
  references: |
    Iba et Langley | Induction of One-Level Decision Trees | 1992
  related: [arbre de décision, apprenant faible, AdaBoost]
- headword: CART
  english: CART
  domain: machine-learning
  aliases: [Classification and Regression Trees]
  minLevel: 6
  category: predictor
  texts: |
    Méthode de 1984 qui bâtit un grand questionnaire en oui ou non, puis en coupe les branches inutiles.
    Algorithme de Breiman et ses collègues qui construit un arbre de décision à deux branches par question, pour prédire une catégorie ou un nombre.
    Algorithme d'arbre binaire qui choisit gloutonnement les coupures réduisant le plus l'impureté de Gini ou la somme des carrés. L'arbre complet est ensuite élagué selon un critère coût-complexité, réglé par validation croisée.
    Des coupures de substitution traitent les valeurs manquantes. En régression ou avec deux classes, trier les modalités par réponse moyenne donne leur meilleure partition sans énumération. Il favorise les variables offrant beaucoup de coupures, et de petites perturbations des données peuvent changer tout l'arbre.
  formalism: |
    gain = I(t) − p₁ I(t₁) − p₂ I(t₂)
    I : impureté ; p₁, p₂ : parts des deux enfants
  references: |
    Breiman et al. | Classification and Regression Trees | 1984
  related: [arbre de décision, C4.5, impureté de Gini, élagage d'arbre]
- headword: ID3
  english: ID3
  domain: machine-learning
  aliases: [Iterative Dichotomiser 3]
  minLevel: 5
  category: predictor
  texts: |
    Ancienne méthode de Ross Quinlan qui bâtit un questionnaire en posant toujours d'abord la question qui renseigne le plus.
    Algorithme de Ross Quinlan qui construit un arbre de décision sur des variables non numériques, en choisissant à chaque étape celle qui réduit le plus l'incertitude.
    Algorithme d'induction d'arbre qui sélectionne à chaque nœud l'attribut catégoriel de plus grand gain d'information et crée une branche par modalité. Il s'arrête quand le nœud est pur ou les attributs épuisés.
    Glouton et sans retour en arrière, il préfère les arbres courts sans garantir le plus petit. Son critère favorise les attributs à nombreuses modalités, jusqu'à choisir un identifiant. Sa forme de base n'élague pas et ne traite ni variables continues ni valeurs manquantes.
  references: |
    Quinlan | Induction of Decision Trees | 1986
  related: [C4.5, arbre de décision, gain d'information, CART]
- headword: C4.5
  english: C4.5
  domain: machine-learning
  aliases: [J48]
  minLevel: 6
  category: predictor
  texts: |
    Méthode améliorée de Ross Quinlan pour bâtir un questionnaire, même avec des mesures chiffrées et des cases vides.
    Algorithme d'arbre de décision décrit par Ross Quinlan en 1993, qui perfectionne son prédécesseur en acceptant les nombres et les données incomplètes.
    Successeur d'ID3 qui choisit les tests selon le rapport de gain, seuille les attributs continus et élague l'arbre obtenu. Il peut aussi convertir cet arbre en règles simplifiées.
    Le rapport de gain divise le gain par l'entropie de la partition, parmi les tests de gain au moins moyen. Un exemple incomplet est réparti fractionnellement entre les branches. L'élagage s'appuie sur une borne pessimiste de l'erreur d'entraînement, sans jeu de validation ni garantie statistique rigoureuse.
  formalism: |
    rapport de gain = gain / (−∑ᵥ pᵥ log₂ pᵥ)
    pᵥ : part des exemples dans la branche v
  references: |
    Quinlan | C4.5: Programs for Machine Learning | 1993
  related: [ID3, CART, arbre de décision, gain d'information]
- headword: impureté de Gini
  english: Gini impurity
  domain: machine-learning
  minLevel: 5
  texts: |
    Nombre qui dit si un sac est mélangé : les chances d'y piocher deux billes de couleurs différentes.
    Mesure du mélange des catégories dans un groupe d'exemples, nulle quand tous sont de la même, qui aide un arbre à choisir ses questions.
    Probabilité que deux exemples tirés avec remise dans un nœud soient de classes différentes. Elle culmine à 1 − 1/K pour K classes équiprobables, et CART choisit la coupure qui la réduit le plus.
    Somme des variances des indicatrices de classe, elle correspond au score de Brier comme l'entropie à la perte logarithmique. Sa stricte concavité récompense des coupures qui laissent le taux d'erreur inchangé. Elle est distincte du coefficient de Gini, qui mesure les inégalités.
  formalism: |
    G = 1 − ∑ₖ pₖ²
    pₖ : proportion de la classe k
  references: |
    Breiman et al. | Classification and Regression Trees | 1984
  related: [gain d'information, entropie, CART]
- headword: gain d'information
  english: information gain
  domain: machine-learning
  minLevel: 5
  texts: |
    Note d'une question selon la quantité de doute qu'elle fait disparaître, comme au jeu des devinettes.
    Baisse de l'incertitude sur la catégorie des exemples obtenue en les séparant selon une variable, qui sert à choisir les questions d'un arbre.
    Différence entre l'entropie des classes dans un nœud et la moyenne pondérée des entropies de ses enfants. C'est l'information mutuelle empirique entre le résultat du test et la classe.
    Toujours positif ou nul sur l'échantillon, il est biaisé en faveur des attributs à nombreuses modalités, ce qu'atténue le rapport de gain. Exprimé en nats et multiplié par 2n, il donne la statistique du test G. Myope, il ignore les variables utiles seulement en interaction.
  formalism: |
    gain = H(S) − ∑ᵥ (|Sᵥ| / |S|) H(Sᵥ)
    Sᵥ : exemples de la branche v
  references: |
    Quinlan | Induction of Decision Trees | 1986
  related: [impureté de Gini, information mutuelle, ID3, entropie]
- headword: élagage d'arbre
  english: decision tree pruning
  domain: machine-learning
  minLevel: 5
  texts: |
    Taille d'un questionnaire trop détaillé, dont on coupe les branches qui ne servent qu'à des cas isolés.
    Suppression des branches peu utiles d'un modèle fait de questions successives, pour le simplifier et améliorer ses réponses sur de nouveaux cas.
    Remplacement de sous-arbres par des feuilles lorsque leur apport ne justifie pas leur complexité, afin de limiter le surapprentissage. Il se fonde sur un jeu de validation ou sur une pénalité par feuille.
    Quand la pénalité croît, les plus petits sous-arbres optimaux forment une suite emboîtée, obtenue en retirant le maillon le plus faible. Procéder après la croissance préserve les coupures dont l'intérêt n'apparaît que plus bas. Les forêts aléatoires s'en passent généralement, la moyenne réduisant déjà la variance.
  formalism: |
    min R(T) + α |T|
    R : erreur d'entraînement ; |T| : feuilles
  references: |
    Breiman et al. | Classification and Regression Trees | 1984
  related: [arbre de décision, CART, régularisation, surapprentissage]
- headword: arbres extrêmement aléatoires
  english: extremely randomized trees
  domain: machine-learning
  aliases: [Extra-Trees]
  minLevel: 6
  category: predictor
  texts: |
    Équipe de questionnaires qui votent, et dont même les limites, comme « plus de dix kilos », sont tirées au sort.
    Variante de la forêt de décision qui tire au hasard les seuils de ses questions au lieu de chercher les meilleurs, ce qui accélère l'entraînement.
    Méthode d'ensemble supervisée qui, à chaque nœud, tire un seuil au hasard pour chaque variable candidate et garde la meilleure de ces coupures. Par défaut, chaque membre utilise tout l'échantillon, sans bootstrap.
    Le tirage des seuils décorrèle les membres et supprime les tris, au prix d'un peu de biais et d'arbres plus grands. L'ensemble infini donne une fonction continue, multilinéaire par morceaux. Avec une seule variable candidate, le choix des coupures ne dépend plus de la cible.
  references: |
    Geurts et al. | Extremely Randomized Trees | 2006
  related: [forêt aléatoire, bagging, forêt d'isolement]
- headword: forêt d'isolement
  english: isolation forest
  domain: machine-learning
  aliases: [iForest]
  minLevel: 6
  texts: |
    Méthode qui repère un intrus parce que quelques coups de ciseaux au hasard suffisent à le séparer des autres.
    Algorithme qui découpe les données au hasard de nombreuses fois et juge anormaux les points qui se retrouvent seuls après très peu de coupes.
    Détecteur d'anomalies formé d'arbres dont les variables et les seuils sont tirés au hasard. Le score d'un point est d'autant plus élevé que sa profondeur moyenne dans ces arbres est faible.
    Chaque arbre utilise un petit sous-échantillon, typiquement 256 points, ce qui limite le coût et le masquage entre anomalies. Les coupures parallèles aux axes créent des artefacts de score, que corrigent les versions obliques. Elle détecte mal les anomalies locales et pâtit des variables non pertinentes.
  formalism: |
    s(x) = 2^(−E[h(x)] / c(n))
    h : profondeur ; c(n) : sa valeur de référence
  references: |
    Liu et al. | Isolation Forest | 2008
  related: [détection d'anomalies, facteur local d'anomalie, SVM à une classe]
- headword: facteur local d'anomalie
  english: local outlier factor
  domain: machine-learning
  acronym: LOF
  minLevel: 6
  texts: |
    Note qui signale un point bien moins entouré que ne le sont ses propres voisins.
    Score qui compare l'isolement d'un point à celui de ses voisins, pour repérer des cas suspects même quand certaines zones sont plus peuplées que d'autres.
    Rapport entre la densité moyenne des k plus proches voisins d'un point et sa propre densité, estimées par des distances d'accessibilité. Proche de 1 dans un groupe homogène, il est nettement supérieur pour un point atypique.
    La distance d'accessibilité, minorée par la k-distance du voisin, stabilise l'estimation. Le score n'a pas de seuil universel et varie de façon non monotone avec k ; de nombreux doublons rendent la densité infinie. Sans index, la recherche des voisins coûte O(n²).
  formalism: |
    LOF(x) = (1/k) ∑ ρ(v) / ρ(x), v voisin de x
    ρ : inverse de la distance d'accessibilité moyenne
  references: |
    Breunig et al. | LOF: Identifying Density-Based Local Outliers | 2000
  related: [détection d'anomalies, forêt d'isolement, k plus proches voisins, DBSCAN]
- headword: SVM à une classe
  english: one-class SVM
  domain: machine-learning
  acronym: OCSVM
  minLevel: 6
  texts: |
    Méthode qui trace une clôture autour des exemples habituels et signale tout ce qui tombe dehors.
    Méthode qui apprend, à partir de cas normaux seulement, une frontière les entourant presque tous, afin de repérer les nouveautés situées à l'extérieur.
    Méthode à noyau qui estime une région contenant l'essentiel d'une distribution, en séparant les données de l'origine avec une marge maximale dans l'espace des caractéristiques. Les points extérieurs sont déclarés anormaux.
    Le paramètre ν majore la proportion de points d'entraînement rejetés et minore celle des vecteurs de support. Avec un noyau gaussien, elle équivaut à la plus petite boule englobante de SVDD. Le résultat dépend fortement de la largeur du noyau, difficile à régler sans anomalies connues.
  formalism: |
    min ½ ‖w‖² + (1/(νn)) ∑ᵢ ξᵢ − ρ
    ⟨w, φ(xᵢ)⟩ ≥ ρ − ξᵢ, ξᵢ ≥ 0
  references: |
    Schölkopf et al. | Estimating the Support of a High-Dimensional Distribution | 2001
  related: [détection d'anomalies, machine à vecteurs de support, forêt d'isolement]
