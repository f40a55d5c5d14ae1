- headword: apprentissage automatique
  english: machine learning
  domain: machine-learning
  acronym: ML
  aliases: [apprentissage machine]
  minLevel: 1
  texts: |
    Façon pour un ordinateur de progresser grâce à des exemples, sans qu'on lui dicte toutes les règles.
    Branche de l'intelligence artificielle où un programme tire lui-même ses règles d'un grand nombre d'exemples, au lieu de les recevoir d'un programmeur.
    Discipline qui étudie les algorithmes dont la performance sur une tâche s'améliore avec l'expérience. Selon le signal disponible, on distingue les cadres supervisé, non supervisé et par renforcement ; le but est de réussir sur des cas nouveaux.
    Le cadre statistique cherche, dans une classe d'hypothèses, une fonction de faible risque sous une loi connue seulement par un échantillon. L'excès de risque se décompose en erreurs d'approximation, d'estimation et d'optimisation ; aucune généralisation n'est possible sans biais inductif.
  formalism: |
    R(f) = E[ℓ(f(X), Y)]
    Rₙ(f) = (1/n) ∑ᵢ ℓ(f(xᵢ), yᵢ)
    R : risque ; Rₙ : risque empirique ; ℓ : perte
  references: |
    Mitchell | Machine Learning | 1997
  related: [apprentissage supervisé, apprentissage non supervisé, apprentissage profond, entraînement]
- headword: donnée
  english: data
  domain: machine-learning
  aliases: [données]
  minLevel: 1
  texts: |
    Information qu'un ordinateur peut garder et utiliser : un nombre, un mot, une photo ou un son.
    Information enregistrée sous une forme qu'une machine peut traiter, comme une mesure, un texte ou une image, et qui sert de matière première à l'IA.
    Représentation codée d'une observation, structurée en champs ou laissée brute, destinée au stockage et au calcul. Sa qualité, sa provenance et sa représentativité limitent ce qu'un modèle peut en apprendre.
    Toute observation résulte d'un dispositif de mesure, d'échantillonnage et de codage, qui y inscrit ses choix. La théorie la traite souvent comme un tirage indépendant d'une loi fixe, hypothèse que contredisent les doublons, les dépendances temporelles et les effets en retour d'un modèle déployé.
  related: [jeu de données, caractéristique, donnée à caractère personnel, métadonnée]
- headword: jeu de données
  english: dataset
  domain: machine-learning
  aliases: [ensemble de données]
  minLevel: 2
  texts: |
    Grande collection d'exemples, comme un album de milliers de photos, préparée pour un ordinateur.
    Collection organisée d'exemples de même nature, rassemblés pour entraîner un programme ou pour vérifier qu'il fonctionne bien.
    Ensemble d'observations réunies selon un protocole et un format communs, éventuellement étiquetées. On le partage d'ordinaire en trois parties disjointes, destinées à l'entraînement, à la validation et au test.
    Échantillon fini d'une population cible, dont la couverture, les doublons et le bruit d'annotation conditionnent toute conclusion. Le découpage doit respecter les dépendances, par patient ou par date par exemple ; documenter collecte, licence et usages prévus permet d'en repérer les limites.
  formalism: |
    D = {(x₁, y₁), …, (xₙ, yₙ)}
  references: |
    Gebru et al. | Datasheets for Datasets | 2021
  related: [donnée, jeu d'entraînement, jeu de test, corpus]
- headword: modèle
  english: model
  domain: machine-learning
  minLevel: 2
  texts: |
    Ce qu'un ordinateur a retenu de ses exercices, et qui lui sert ensuite à répondre.
    Programme obtenu à partir d'exemples, qui résume leurs régularités sous forme de calculs et transforme une entrée en prédiction ou en contenu.
    Fonction ou loi de probabilité, définie par une structure et des valeurs ajustées sur des données, qui représente un phénomène. Il se distingue de l'algorithme d'apprentissage, qui est la procédure servant à l'obtenir.
    Le mot désigne en statistique une famille de lois, et en ingénierie l'un de ses membres après ajustement. Des paramètres différents peuvent réaliser la même fonction, et des fonctions également bonnes en validation diverger hors distribution : le problème est alors sous-spécifié.
  formalism: |
    ŷ = f(x ; θ), θ ∈ Θ
  references: |
    Breiman | Statistical Modeling: The Two Cultures | 2001
  related: [paramètre, entraînement, inférence, algorithme]
- headword: entraînement
  english: training
  domain: machine-learning
  aliases: [phase d'apprentissage]
  minLevel: 1
  texts: |
    Moment où une machine s'exerce encore et encore, en corrigeant ses erreurs, avant d'être utilisée.
    Étape pendant laquelle un programme parcourt de nombreux exemples et modifie peu à peu ses réglages internes pour se tromper de moins en moins.
    Phase d'ajustement des paramètres d'un modèle par minimisation d'une perte sur des données. Pour un réseau, elle répète propagation avant, calcul des gradients et mise à jour, sous la surveillance d'un score de validation.
    L'objectif optimisé n'est qu'un substitut empirique du risque visé, si bien qu'une minimisation exacte n'est ni nécessaire ni toujours souhaitable. En régime surparamétré, initialisation, ordre des exemples et optimiseur déterminent laquelle des nombreuses solutions d'erreur nulle est atteinte.
  formalism: |
    θ* = argmin (1/n) ∑ᵢ ℓ(f(xᵢ ; θ), yᵢ)
  references: |
    Bottou et al. | Optimization Methods for Large-Scale Machine Learning | 2018
  related: [inférence, fonction de perte, époque, apprentissage supervisé]
- headword: inférence
  english: inference
  domain: machine-learning
  minLevel: 4
  texts: |
    Moment où une machine qui a fini d'apprendre se sert de ce qu'elle sait pour répondre.
    Utilisation d'un modèle déjà entraîné pour obtenir un résultat, par exemple chaque fois qu'un assistant répond à une question.
    Phase d'exécution d'un modèle sur de nouvelles entrées, à paramètres fixés. En statistique, le mot désigne plutôt l'estimation de quantités inconnues et, en logique, le passage de prémisses à une conclusion.
    Sans passe arrière ni état d'optimiseur, elle demande moins de mémoire que l'entraînement, mais son coût se répète à chaque requête. Le décodage autorégressif par petits lots est surtout limité par la bande passante mémoire, d'où la quantification et le regroupement des requêtes.
  related: [entraînement, prédiction, latence, généralisation]
- headword: apprentissage supervisé
  english: supervised learning
  domain: machine-learning
  minLevel: 3
  texts: |
    Façon d'apprendre avec des exercices corrigés : chaque exemple est montré avec sa bonne réponse.
    Méthode où la machine reçoit des exemples accompagnés de la réponse attendue, comme des photos marquées « chat » ou « chien », pour apprendre à la retrouver.
    Cadre dans lequel on estime une fonction à partir de couples formés d'une entrée et de sa sortie attendue. On parle de classification quand la sortie est une catégorie, de régression quand elle est numérique.
    Le prédicteur optimal dépend de la perte : espérance conditionnelle pour l'erreur quadratique, classe la plus probable pour la perte 0-1. Les garanties usuelles supposent des couples indépendants, tirés de la même loi à l'entraînement et au test, et une capacité contrôlée.
  formalism: |
    f* = argmin (1/n) ∑ᵢ ℓ(f(xᵢ), yᵢ), f ∈ H
    H : espace d'hypothèses
  references: |
    Vapnik | The Nature of Statistical Learning Theory | 1995
  related: [classification, régression, étiquette, apprentissage non supervisé]
- headword: apprentissage non supervisé
  english: unsupervised learning
  domain: machine-learning
  minLevel: 3
  texts: |
    Façon d'apprendre sans corrigé, en cherchant tout seul ce qui se ressemble ou se répète.
    Méthode où la machine explore des exemples fournis sans réponse attendue, pour y découvrir des groupes, des régularités ou des cas inhabituels.
    Cadre dans lequel on cherche la structure de données dépourvues d'étiquettes. Il comprend le partitionnement, la réduction de dimension et l'estimation de densité, et sert souvent à explorer ou à compresser.
    Faute de cible, le résultat dépend d'un critère choisi, vraisemblance, reconstruction ou distance, qui ne garantit pas l'utilité en aval. Les facteurs latents ne sont généralement pas identifiables sans hypothèse supplémentaire, telle que l'indépendance de sources non gaussiennes mélangées linéairement.
  references: |
    Hastie et al. | The Elements of Statistical Learning | 2001
  related: [partitionnement de données, réduction de dimension, apprentissage autosupervisé, k-moyennes]
- headword: apprentissage autosupervisé
  english: self-supervised learning
  domain: machine-learning
  acronym: SSL
  aliases: [apprentissage auto-supervisé]
  minLevel: 5
  texts: |
    Façon d'apprendre en se fabriquant des devinettes : cacher un mot, puis essayer de le retrouver.
    Méthode où la machine crée ses propres exercices en masquant une partie d'un texte ou d'une image, ce qui évite de tout faire annoter.
    Cadre où la cible à prédire est tirée des données elles-mêmes, par masquage, décalage ou transformation. Il permet de préentraîner sur de vastes corpus bruts des représentations réutilisables pour d'autres tâches.
    Les approches génératives reconstruisent une partie de l'entrée ; celles à plongements joints rapprochent deux vues d'un même exemple. Ces dernières doivent éviter la solution constante, par des exemples négatifs, une asymétrie entre branches ou une contrainte sur la covariance des représentations.
  references: |
    Balestriero et al. | A Cookbook of Self-Supervised Learning | 2023
  related: [préentraînement, apprentissage contrastif, tâche prétexte, apprentissage non supervisé]
- headword: classification
  english: classification
  domain: machine-learning
  aliases: [classement automatique]
  minLevel: 2
  texts: |
    Rangement de chaque chose dans la bonne boîte, parmi des boîtes déjà nommées : chat, chien ou lapin.
    Tâche qui consiste à attribuer à chaque élément une catégorie choisie dans une liste fixée d'avance, comme trier les courriels en normaux et indésirables.
    Problème supervisé dont la sortie appartient à un ensemble fini de catégories. Le modèle produit en général un score par classe, puis une règle de décision retient le plus élevé ou applique un seuil.
    Sous la perte 0-1, la règle de Bayes choisit la classe de plus forte probabilité a posteriori ; des coûts asymétriques déplacent ce seuil. Cette perte étant difficile à optimiser, on lui substitue une perte convexe calibrée, logistique ou charnière.
  formalism: |
    ŷ = argmaxₖ P(Y = k | X = x)
  references: |
    Duda et Hart | Pattern Classification and Scene Analysis | 1973
  related: [régression, classifieur, partitionnement de données, régression logistique]
- headword: régression
  english: regression
  domain: machine-learning
  minLevel: 4
  texts: |
    Fait de deviner un nombre à partir d'indices, comme le prix d'une maison d'après sa taille.
    Tâche qui consiste à prédire une quantité, par exemple un prix ou une durée, plutôt qu'à choisir une catégorie.
    Problème supervisé dont la variable cible est quantitative. On modélise sa relation avec des variables explicatives, puis on juge les prédictions par leur écart aux valeurs observées, quadratique ou absolu.
    La perte détermine la fonctionnelle estimée : moyenne conditionnelle pour le carré, médiane pour la valeur absolue, quantile pour sa version asymétrique. Sans hypothèse de structure, les vitesses non paramétriques se dégradent avec la dimension, et rien ne garantit l'extrapolation hors du support.
  formalism: |
    Y = f(X) + ε, avec E[ε | X] = 0
    f(x) = E[Y | X = x]
  references: |
    Hastie et al. | The Elements of Statistical Learning | 2001
  related: [classification, régression linéaire, erreur quadratique moyenne]
- headword: étiquette
  english: label
  domain: machine-learning
  minLevel: 2
  texts: |
    Bonne réponse attachée à un exemple, comme le mot « chat » écrit sous une photo.
    Réponse attendue que l'on associe à un exemple, souvent à la main, pour qu'une machine puisse la comparer à sa propre prédiction.
    Valeur de la variable cible associée à une observation dans un jeu supervisé. Fournie par un annotateur, une mesure ou une règle, elle sert de référence pour calculer la perte et évaluer le modèle.
    Elle n'est qu'une mesure imparfaite du concept visé : le désaccord entre annotateurs peut traduire une ambiguïté réelle, que conserve une distribution sur les classes. Un bruit dépendant de l'exemple biaise la frontière apprise, et des erreurs dans le test peuvent inverser un classement de modèles.
  references: |
    Northcutt et al. | Pervasive Label Errors in Test Sets Destabilize Machine Learning Benchmarks | 2021
  related: [annotation de données, vérité terrain, variable cible, apprentissage supervisé]
- headword: caractéristique
  english: feature
  domain: machine-learning
  aliases: [variable explicative, attribut]
  minLevel: 4
  texts: |
    Détail qui aide à reconnaître une chose, comme la couleur ou la forme d'un fruit.
    Propriété mesurable qui décrit un exemple et que le modèle reçoit en entrée, comme la surface d'un logement ou son nombre de pièces.
    Variable d'entrée, numérique ou catégorielle, qui constitue une coordonnée de la description d'un exemple. Conçue par un spécialiste dans les méthodes classiques, elle est apprise par les couches intermédiaires d'un réseau profond.
    Sa pertinence dépend des autres variables : inutile isolément, elle peut devenir décisive en interaction, comme dans le ou exclusif. Une transformation ne crée aucune information sur la cible, mais peut rendre celle qui existe accessible à un prédicteur simple.
  formalism: |
    φ(x) = (φ₁(x), …, φₙ(x)) ∈ ℝⁿ
  references: |
    Guyon et Elisseeff | An Introduction to Variable and Feature Selection | 2003
  related: [ingénierie des caractéristiques, sélection de caractéristiques, étiquette]
- headword: paramètre
  english: parameter
  domain: machine-learning
  minLevel: 3
  texts: |
    Petit réglage qu'une machine ajuste toute seule en apprenant, comme un bouton que l'on tourne.
    Nombre interne d'un modèle, ajusté automatiquement pendant l'entraînement ; les plus gros modèles en comptent des centaines de milliards.
    Grandeur interne dont la valeur est estimée à partir des données, comme un poids ou un biais de réseau. Leur nombre détermine la mémoire occupée par le modèle et renseigne grossièrement sur sa capacité.
    Leur décompte mesure mal la complexité effective : symétries, partage et régularisation réduisent les degrés de liberté, et un modèle surparamétré peut généraliser. Dans un mélange d'experts, il faut distinguer le total, qui fixe la mémoire, de la part active par jeton, qui fixe le calcul.
  formalism: |
    couche dense : m × n + m paramètres
    n : entrées ; m : sorties
  related: [poids, hyperparamètre, modèle]
- headword: hyperparamètre
  english: hyperparameter
  domain: machine-learning
  minLevel: 5
  texts: |
    Réglage choisi avant qu'une machine commence à apprendre, comme la chaleur du four avant la cuisson.
    Réglage fixé par le concepteur avant l'entraînement, comme la taille du modèle ou sa vitesse de correction, et que la machine n'apprend pas elle-même.
    Variable de configuration qui gouverne la structure d'un modèle ou son optimisation sans être ajustée par celle-ci. Profondeur, taux d'apprentissage et force de la pénalité se choisissent sur un jeu de validation.
    Leur choix forme une optimisation à deux niveaux, dont chaque évaluation exige un entraînement. La recherche aléatoire surpasse la grille lorsque peu de dimensions comptent ; multiplier les essais finit par surajuster la validation, d'où la nécessité d'un test séparé.
  formalism: |
    λ* = argmin V(θ*(λ))
    θ*(λ) = argmin L(θ, λ)
    V, L : pertes de validation et d'entraînement
  references: |
    Bergstra et Bengio | Random Search for Hyper-Parameter Optimization | 2012
  related: [paramètre, optimisation des hyperparamètres, jeu de validation, taux d'apprentissage]
- headword: fonction de perte
  english: loss function
  domain: machine-learning
  aliases: [fonction de coût, perte, loss, cost function]
  minLevel: 4
  texts: |
    Compteur de points de pénalité : plus la machine se trompe, plus il monte.
    Calcul qui chiffre l'écart entre la réponse d'un modèle et la réponse attendue, et que l'entraînement cherche à rendre le plus petit possible.
    Application qui associe un coût à une prédiction et à sa cible, et dont la moyenne sur les exemples est minimisée. Souvent choisie dérivable, elle peut différer de la métrique d'évaluation.
    Beaucoup de pertes sont des log-vraisemblances négatives et encodent donc un modèle de bruit : gaussien pour le carré, laplacien pour la valeur absolue. Convexité, croissance à l'infini et calibration gouvernent respectivement la facilité d'optimisation, la robustesse et la cohérence avec la décision visée.
  formalism: |
    L(θ) = (1/n) ∑ᵢ ℓ(f(xᵢ ; θ), yᵢ)
  references: |
    Wald | Statistical Decision Functions | 1950
  related: [fonction objectif, entropie croisée, erreur quadratique moyenne, descente de gradient]
- headword: surapprentissage
  english: overfitting
  domain: machine-learning
  aliases: [surajustement]
  minLevel: 4
  texts: |
    Défaut d'une machine qui connaît ses exercices par cœur, mais se trompe dès que la question change.
    Défaut d'un modèle qui colle trop à ses exemples, jusqu'à retenir leurs détails dus au hasard, et réussit mal sur des cas nouveaux.
    Ajustement d'un modèle au bruit de son échantillon, signalé par une erreur de validation qui remonte alors que l'erreur d'entraînement baisse. On le limite par davantage de données, une pénalité ou un arrêt précoce.
    L'analyse classique l'attribue à une capacité excessive au regard de l'échantillon. L'interpolation n'est pourtant pas toujours nuisible : des réseaux capables de mémoriser des étiquettes aléatoires généralisent sur des données réelles, ce qui renvoie à la régularisation implicite et à la double descente.
  formalism: |
    R(f) ≫ Rₙ(f)
    R : risque réel ; Rₙ : risque empirique
  references: |
    Zhang et al. | Understanding Deep Learning Requires Rethinking Generalization | 2017
  related: [sous-apprentissage, généralisation, régularisation, compromis biais-variance]
- headword: généralisation
  english: generalization
  domain: machine-learning
  minLevel: 4
  texts: |
    Fait de réussir avec du jamais vu, comme reconnaître un chien d'une race inconnue.
    Capacité d'un modèle à donner de bonnes réponses dans des cas qu'il n'a jamais rencontrés pendant son entraînement.
    Aptitude d'un prédicteur à conserver sa performance sur de nouveaux exemples issus de la même distribution. On l'estime sur des données tenues à l'écart de tout ajustement et de tout choix de modèle.
    Les bornes de convergence uniforme contrôlent l'écart entre risques réel et empirique par la complexité de la classe. Souvent vides pour les réseaux profonds, elles sont complétées par des analyses de marge, de stabilité ou PAC-bayésiennes, qui ne couvrent pas un décalage arbitraire de distribution.
  formalism: |
    R(f) ≤ Rₙ(f) + √(ln(|H| / δ) / (2n))
    avec probabilité au moins 1 − δ
    H : classe finie ; perte dans [0, 1]
  references: |
    Valiant | A Theory of the Learnable | 1984
  related: [surapprentissage, erreur de généralisation, jeu de test, robustesse]
- headword: régularisation
  english: regularization
  domain: machine-learning
  minLevel: 5
  texts: |
    Frein qui oblige une machine à préférer les explications simples au lieu de tout retenir par cœur.
    Ensemble de techniques qui empêchent un modèle de devenir inutilement compliqué, pour qu'il retienne la tendance plutôt que les accidents de ses exemples.
    Modification de l'apprentissage destinée à réduire l'erreur sur de nouvelles données, typiquement par une pénalité de complexité ajoutée à la perte. La norme L2 rétrécit les coefficients, la norme L1 en annule certains.
    Elle stabilise un problème mal posé en acceptant du biais contre moins de variance. Une pénalité s'interprète comme une loi a priori dans une estimation par maximum a posteriori, gaussienne pour L2, de Laplace pour L1 ; l'arrêt précoce et le bruit d'optimisation agissent implicitement.
  formalism: |
    θ* = argmin L(θ) + λ Ω(θ)
    Ω(θ) = ‖θ‖₂² ou ‖θ‖₁ ; λ ≥ 0
  references: |
    Tibshirani | Regression Shrinkage and Selection via the Lasso | 1996
  related: [surapprentissage, lasso, dropout, compromis biais-variance]
- headword: compromis biais-variance
  english: bias-variance tradeoff
  domain: machine-learning
  aliases: [dilemme biais-variance]
  minLevel: 5
  texts: |
    Juste milieu à trouver entre une règle trop simple et une règle qui change au moindre détail.
    Équilibre à trouver entre un modèle trop rigide, qui se trompe toujours de la même façon, et un modèle trop souple, sensible au hasard des exemples.
    Tension entre l'erreur systématique d'un estimateur et sa sensibilité à l'échantillon, qui évoluent d'ordinaire en sens inverse avec la complexité. L'erreur de test dessine alors une courbe en U.
    La décomposition additive est exacte pour la perte quadratique, l'espérance portant sur les échantillons d'entraînement et le bruit. L'antagonisme des deux termes n'est pas un théorème : au-delà du seuil d'interpolation, la variance peut décroître de nouveau, produisant une double descente.
  formalism: |
    E[(y − ŷ)²] = (E[ŷ] − f(x))² + Var(ŷ) + σ²
    f : fonction vraie ; σ² : variance du bruit
  references: |
    Geman et al. | Neural Networks and the Bias/Variance Dilemma | 1992
  related: [surapprentissage, sous-apprentissage, double descente]
- headword: régression linéaire
  english: linear regression
  domain: machine-learning
  minLevel: 4
  category: predictor
  texts: |
    Méthode qui trace la ligne droite passant au plus près d'un groupe de points.
    Méthode qui résume le lien entre des grandeurs par la droite la plus proche des points observés, puis s'en sert pour prévoir d'autres valeurs.
    Modèle qui prédit une variable quantitative par une somme pondérée des entrées et d'une constante. Ses coefficients s'estiment le plus souvent par moindres carrés, problème qui admet une solution explicite.
    L'ajustement projette orthogonalement la cible sur l'espace des colonnes de X. Avec des erreurs centrées, non corrélées et de même variance, il fournit le meilleur estimateur linéaire sans biais, selon Gauss-Markov ; la colinéarité en gonfle la variance, ce que corrige une pénalité ridge.
  formalism: |
    y = Xβ + ε
    β* = (XᵀX)⁻¹ Xᵀy, si XᵀX est inversible
  references: |
    Legendre | Nouvelles méthodes pour la détermination des orbites des comètes | 1805
  related: [régression, moindres carrés, régression ridge, régression logistique]
- headword: régression logistique
  english: logistic regression
  domain: machine-learning
  aliases: [modèle logit]
  minLevel: 5
  category: predictor
  texts: |
    Calcul qui additionne des indices pour donner les chances que la réponse soit « oui ».
    Méthode qui additionne des indices plus ou moins importants, puis convertit le total, par une courbe en S, en chances d'appartenir à une catégorie.
    Modèle de classification binaire qui applique une sigmoïde à une combinaison affine des entrées pour obtenir une probabilité. Sa frontière de décision est un hyperplan, et ses coefficients s'estiment par maximum de vraisemblance.
    Modèle linéaire généralisé de loi de Bernoulli et de lien logit : l'exponentielle d'un coefficient se lit comme un rapport de cotes. La perte est convexe, sans solution explicite ; si les classes sont linéairement séparables, les poids divergent en l'absence de pénalité.
  formalism: |
    p = 1 / (1 + exp(−(wᵀx + b)))
    ln(p / (1 − p)) = wᵀx + b
  references: |
    Cox | The Regression Analysis of Binary Sequences | 1958
  related: [sigmoïde, classification binaire, modèle linéaire généralisé, entropie croisée]
- headword: arbre de décision
  english: decision tree
  domain: machine-learning
  minLevel: 2
  category: predictor
  texts: |
    Suite de questions par oui ou non qui mène à une réponse, comme au jeu « Qui est-ce ? ».
    Modèle qui aboutit à une réponse en posant des questions successives, chaque résultat indiquant la branche à suivre jusqu'à la conclusion.
    Prédicteur qui partitionne récursivement l'espace des entrées par des tests sur une variable, puis attribue une valeur à chaque feuille. Chaque coupure est choisie pour réduire au mieux l'impureté des sous-ensembles obtenus.
    Trouver l'arbre optimal est NP-difficile, d'où une croissance gloutonne suivie d'un élagage. Les partitions de l'échantillon sont invariantes par transformation strictement monotone des variables, mais instables : une faible perturbation des données change la structure, variance que réduisent les méthodes ensemblistes.
  formalism: |
    Gini = 1 − ∑ₖ pₖ²
    pₖ : proportion de la classe k dans le nœud
  references: |
    Breiman et al. | Classification and Regression Trees | 1984
  related: [forêt aléatoire, CART, impureté de Gini]
- headword: forêt aléatoire
  english: random forest
  domain: machine-learning
  aliases: [forêt d'arbres décisionnels]
  minLevel: 5
  category: predictor
  texts: |
    Méthode qui fait voter des centaines de petits questionnaires, tous un peu différents, pour choisir une réponse.
    Méthode qui construit de nombreux arbres de décision, chacun sur des exemples tirés au sort, puis combine leurs avis par un vote ou une moyenne.
    Ensemble d'arbres entraînés sur des échantillons bootstrap, avec un sous-ensemble de variables tiré à chaque coupure. L'agrégation de ces arbres peu corrélés réduit la variance et demande peu de réglages.
    Ajouter des arbres ne provoque pas de surapprentissage : l'erreur converge vers une limite qui dépend de leur qualité et de leur corrélation. Les exemples hors sac en fournissent une estimation ; l'importance fondée sur l'impureté favorise les variables à nombreuses modalités.
  formalism: |
    variance = ρσ² + (1 − ρ)σ² / B
    B arbres de variance σ² et de corrélation ρ
  references: |
    Breiman | Random Forests | 2001
  related: [arbre de décision, bagging, boosting de gradient, apprentissage ensembliste]
- headword: machine à vecteurs de support
  english: support vector machine
  domain: machine-learning
  acronym: SVM
  aliases: [séparateur à vaste marge]
  minLevel: 5
  category: predictor
  texts: |
    Méthode qui sépare deux familles de points en traçant entre elles la route la plus large possible.
    Méthode de tri qui place la frontière entre deux catégories le plus loin possible des exemples les plus proches de chaque côté.
    Classifieur qui cherche l'hyperplan séparateur de marge maximale, en tolérant des violations pénalisées. La solution ne dépend que de certains exemples, et un noyau permet d'obtenir des frontières non linéaires.
    L'apprentissage est un programme quadratique convexe, équivalent à une perte charnière pénalisée en norme L2. Le dual ne fait intervenir que des produits scalaires, d'où l'astuce du noyau, dont le coût au moins quadratique en nombre d'exemples limite le passage à l'échelle.
  formalism: |
    min ½‖w‖² + C ∑ᵢ max(0, 1 − yᵢ(wᵀxᵢ + b))
    yᵢ ∈ {−1, 1} ; C : coût des violations
  references: |
    Cortes et Vapnik | Support-Vector Networks | 1995
  related: [marge, astuce du noyau, perte charnière, classification]
- headword: k plus proches voisins
  english: k-nearest neighbors
  domain: machine-learning
  acronym: k-NN
  aliases: [KNN]
  minLevel: 4
  category: predictor
  texts: |
    Méthode qui devine ce qu'est un objet en regardant les objets connus qui lui ressemblent le plus.
    Méthode qui classe un nouvel élément en cherchant les quelques exemples connus qui lui ressemblent le plus, puis en adoptant leur catégorie majoritaire.
    Méthode non paramétrique qui prédit par vote ou moyenne sur un nombre fixé d'exemples, les moins distants de la requête. Elle se contente de mémoriser les données et dépend fortement de l'échelle des variables.
    La règle est universellement consistante en dimension finie si k tend vers l'infini et k/n vers zéro. Avec un seul voisin, l'erreur asymptotique ne dépasse pas le double de celle de Bayes ; en grande dimension, la concentration des distances dégrade le voisinage.
  formalism: |
    ŷ(x) = (1/k) ∑ᵢ yᵢ, i ∈ Nₖ(x)
    Nₖ(x) : les k exemples les plus proches de x
  references: |
    Cover et Hart | Nearest Neighbor Pattern Classification | 1967
  related: [distance euclidienne, fléau de la dimension, apprentissage paresseux, classification]
- headword: partitionnement de données
  english: clustering
  domain: machine-learning
  aliases: [regroupement, classification non supervisée]
  minLevel: 4
  texts: |
    Tri qui met ensemble les choses qui se ressemblent, sans connaître les familles à l'avance.
    Tâche qui consiste à former des groupes d'éléments semblables sans catégories fixées d'avance, par exemple pour repérer des profils de clients.
    Tâche non supervisée qui répartit des observations en groupes homogènes et distincts les uns des autres. Les méthodes s'appuient sur des centres, une hiérarchie, la densité, un graphe ou un mélange de lois.
    Le problème n'a pas de définition unique : chaque critère impose sa géométrie aux groupes. Kleinberg montre qu'aucune fonction ne satisfait à la fois invariance d'échelle, richesse et cohérence ; la validation combine donc indices internes, stabilité et utilité pour l'application.
  references: |
    Kleinberg | An Impossibility Theorem for Clustering | 2002
  related: [k-moyennes, DBSCAN, apprentissage non supervisé, coefficient de silhouette]
- headword: k-moyennes
  english: k-means
  domain: machine-learning
  aliases: [algorithme de Lloyd, centres mobiles]
  minLevel: 5
  category: clustering
  texts: |
    Méthode qui forme des équipes : chacun rejoint le drapeau le plus proche, puis on recentre les drapeaux.
    Méthode qui forme un nombre choisi de groupes en rattachant chaque point au centre le plus proche, puis en recalculant les centres, jusqu'à stabilité.
    Algorithme de partitionnement qui minimise l'inertie intraclasse en alternant affectation au centroïde le plus proche et recalcul des centroïdes. Le nombre de groupes est fixé d'avance, et le résultat dépend de l'initialisation.
    L'optimum global est NP-difficile à obtenir ; l'itération de Lloyd n'atteint qu'un optimum local. Limite de l'algorithme EM pour des gaussiennes isotropes de variance tendant vers zéro, elle produit des cellules de Voronoï et convient mal aux groupes allongés ou non convexes.
  formalism: |
    min ∑ᵢ minⱼ ‖xᵢ − μⱼ‖²
    μ₁, …, μₖ : centroïdes
  references: |
    Lloyd | Least Squares Quantization in PCM | 1982
  related: [partitionnement de données, centroïde, k-means++, k-médoïdes]
- headword: analyse en composantes principales
  english: principal component analysis
  domain: machine-learning
  acronym: PCA
  aliases: [ACP]
  minLevel: 5
  category: reduction
  texts: |
    Façon de résumer beaucoup de mesures, comme choisir le meilleur angle pour photographier un objet.
    Méthode qui résume un tableau aux nombreuses colonnes par quelques axes, choisis pour conserver le plus possible les différences entre les individus.
    Méthode linéaire de réduction de dimension qui projette les données centrées sur des directions orthogonales de variance maximale. Ces axes sont les vecteurs propres de la matrice de covariance, classés par valeur propre décroissante.
    Calculée par décomposition en valeurs singulières, elle minimise l'erreur quadratique de reconstruction parmi les projections de même rang. Elle est sensible aux unités et aux valeurs aberrantes ; ses composantes sont décorrélées sans être indépendantes, et une forte variance ne garantit aucun pouvoir prédictif.
  formalism: |
    C vⱼ = λⱼ vⱼ, avec C = XᵀX / n et X centrée
    part de variance de l'axe j : λⱼ / ∑ᵢ λᵢ
  references: |
    Pearson | On Lines and Planes of Closest Fit to Systems of Points in Space | 1901
  related: [réduction de dimension, décomposition en valeurs singulières, analyse factorielle, auto-encodeur]
- headword: système de recommandation
  english: recommender system
  domain: machine-learning
  aliases: [algorithme de recommandation]
  minLevel: 1
  texts: |
    Programme qui te propose des vidéos ou des chansons d'après celles que tu as déjà aimées.
    Programme qui choisit des contenus ou des produits à proposer à chacun, d'après son historique et celui de personnes aux goûts proches.
    Dispositif qui ordonne les articles d'un catalogue selon leur intérêt prédit pour un utilisateur. Il exploite les interactions passées, par filtrage collaboratif, les descriptions des articles, ou une combinaison des deux.
    À grande échelle, une sélection rapide de candidats précède un reclassement plus coûteux. Les retours observés dépendent de ce qui a été montré : cette boucle crée des biais d'exposition et de popularité, et rend l'évaluation hors ligne peu prédictive des effets réels.
  formalism: |
    score(u, i) = pᵤᵀqᵢ + bᵤ + bᵢ + μ
    pᵤ, qᵢ : facteurs latents ; b : biais ; μ : moyenne
  references: |
    Koren et al. | Matrix Factorization Techniques for Recommender Systems | 2009
  related: [filtrage collaboratif, personnalisation, bulle de filtres, plongement]
