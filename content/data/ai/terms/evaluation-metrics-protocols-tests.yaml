- headword: métrique
  english: metric
  domain: evaluation
  aliases: [mesure de performance]
  minLevel: 4
  texts: |
    Façon de donner une note à un programme, pour savoir s'il travaille bien.
    Règle de calcul qui résume par un nombre la qualité des réponses d'un modèle, afin de le comparer à d'autres ou de suivre ses progrès.
    Fonction qui quantifie un aspect de la performance d'un système, généralement en confrontant ses prédictions à des références. Contrairement à la perte optimisée par gradient, elle n'a pas à être différentiable et doit refléter l'usage visé.
    Calculée sur un échantillon, elle n'est qu'une estimation, dont la moyenne peut masquer des échecs sur certains groupes. Celles qui ne sont pas une moyenne de scores individuels, comme le score F1, ne se moyennent pas lot par lot. Optimisée trop longtemps, elle se dissocie de l'objectif qu'elle représente.
  related: [fonction de perte, exactitude, banc d'essai, validité de construit]
- headword: vérité terrain
  english: ground truth
  domain: evaluation
  minLevel: 4
  texts: |
    Corrigé qui contient les bonnes réponses, pour vérifier celles de la machine.
    Ensemble des réponses tenues pour correctes, obtenues par des mesures ou par des personnes, auxquelles on compare les résultats d'un modèle.
    Valeurs de référence de la variable à prédire, établies indépendamment du système évalué, par observation directe, instrument plus précis ou annotation. Elles servent de cibles à l'entraînement et d'étalon lors du test.
    Elle est elle-même une mesure, avec bruit, conventions et biais, qui plafonnent les scores et peuvent inverser un classement. Pour une tâche subjective, le vote majoritaire efface des désaccords légitimes. Elle n'est parfois observée que pour les cas acceptés, comme le remboursement d'un crédit.
  related: [étiquette, accord interannotateurs, jeu de test]
- headword: modèle de référence
  english: baseline
  domain: evaluation
  minLevel: 5
  texts: |
    Concurrent tout simple qu'un nouveau programme doit battre pour prouver qu'il sert à quelque chose.
    Méthode simple ou déjà connue, comme toujours prédire la réponse la plus fréquente, dont le score sert de point de comparaison.
    Système témoin évalué dans les mêmes conditions qu'une méthode nouvelle, pour en mesurer l'apport. Il peut être trivial, comme la classe majoritaire ou la dernière valeur observée, ou reprendre une méthode établie.
    Le régler moins soigneusement que la méthode proposée crée des progrès illusoires : données et budget de recherche d'hyperparamètres doivent être comparables. Le meilleur prédicteur constant dépend de la perte. Un témoin privé d'une partie essentielle de l'entrée peut révéler des artefacts du jeu de données.
  related: [état de l'art, étude d'ablation, banc d'essai]
- headword: état de l'art
  english: state of the art
  domain: evaluation
  acronym: SOTA
  minLevel: 4
  texts: |
    Ce qu'on sait faire de mieux à un moment donné, un peu comme un record du monde.
    Meilleur niveau atteint sur un problème à une date donnée, ou bilan des méthodes connues pour le traiter.
    Ensemble des connaissances et des méthodes les plus avancées d'un domaine à une date donnée. En apprentissage automatique, l'expression désigne souvent le meilleur résultat publié sur un banc d'essai, selon un protocole précis.
    La revendication n'a de sens qu'à données, calcul et protocole comparables. Maximum de nombreux résultats bruités, un record surestime en moyenne la performance de son détenteur, et son avance peut être inférieure à la variance entre graines. Un front coût-qualité renseigne davantage.
  related: [tableau de classement, modèle de référence, banc d'essai]
- headword: taux d'erreur
  english: error rate
  domain: evaluation
  minLevel: 3
  texts: |
    Nombre de fois où une machine se trompe, sur cent réponses.
    Part des mauvaises réponses parmi toutes celles que donne un modèle : cinq fautes sur cent cas font 5 %.
    Proportion d'exemples mal classés, toutes classes confondues, égale au complément à 1 de l'exactitude. C'est la moyenne de la perte 0-1, qui attribue le même coût à toutes les confusions.
    Pour un modèle fixé et n exemples indépendants de même loi, le nombre de fautes est binomial. N'en observer aucune laisse une borne supérieure d'environ 3/n à 95 % de confiance. Avec des classes déséquilibrées, une valeur faible peut s'obtenir en ignorant la classe rare.
  formalism: |
    erreur = (1/n) ∑ᵢ 1[ŷᵢ ≠ yᵢ]
    = 1 − exactitude
  related: [exactitude, matrice de confusion, erreur de généralisation, erreur d'entraînement]
- headword: vrai positif
  english: true positive
  domain: evaluation
  acronym: VP
  minLevel: 4
  texts: |
    Alerte justifiée : l'alarme sonne et il y a bien un feu.
    Cas où un test annonce la présence de ce qu'il cherche et a raison, comme un malade reconnu malade.
    Exemple de la classe recherchée que le classifieur attribue correctement à cette classe. Le nombre de ces cas figure au numérateur de la précision et du rappel, qui ne diffèrent que par leur dénominateur.
    Le nombre de ces cas ne peut que croître quand le seuil baisse, et devient maximal pour un classifieur qui accepte tout. En détection d'objets, il dépend d'une règle d'appariement : recouvrement suffisant, bonne classe et une seule prédiction créditée par objet, les doublons comptant comme fausses alertes.
  formalism: |
    VP = ∑ᵢ 1[ŷᵢ = 1 et yᵢ = 1]
  related: [faux positif, vrai négatif, rappel, matrice de confusion]
- headword: vrai négatif
  english: true negative
  domain: evaluation
  acronym: VN
  minLevel: 4
  texts: |
    Silence justifié : l'alarme ne sonne pas et il n'y a pas de feu.
    Cas où un test conclut à l'absence de ce qu'il cherche et a raison, comme une personne saine déclarée saine.
    Exemple extérieur à la classe recherchée, que le classifieur rejette correctement. Le nombre de ces cas entre dans la spécificité et dans l'exactitude, mais ni dans la précision, ni dans le rappel, ni dans le score F1.
    Lorsque la classe cible est rare, ces cas dominent l'exactitude, et ajouter des exemples faciles à rejeter améliore la courbe ROC sans changer le modèle. En détection d'objets ou en extraction d'entités, leur ensemble n'a pas de définition naturelle, d'où des mesures qui les ignorent.
  formalism: |
    VN = ∑ᵢ 1[ŷᵢ = 0 et yᵢ = 0]
  related: [faux négatif, vrai positif, spécificité, matrice de confusion]
- headword: faux négatif
  english: false negative
  domain: evaluation
  acronym: FN
  minLevel: 3
  texts: |
    Alerte manquée : il y a un feu, mais l'alarme ne sonne pas.
    Cas où un test ne détecte pas ce qui est pourtant présent, comme un malade déclaré en bonne santé.
    Exemple de la classe recherchée que le classifieur rejette à tort. Cette omission diminue le rappel et correspond, dans un test statistique, à l'erreur de seconde espèce ; abaisser le seuil la raréfie, au prix de fausses alertes.
    En exploitation, ces cas restent souvent invisibles, car seules les alertes sont vérifiées : ce biais de vérification surestime le rappel, à moins de contrôler un échantillon des rejets. Dans une cascade de filtres, une omission du premier étage ne peut plus être rattrapée.
  formalism: |
    FN = ∑ᵢ 1[ŷᵢ = 0 et yᵢ = 1]
  related: [faux positif, taux de faux négatifs, rappel, vrai négatif]
- headword: spécificité
  english: specificity
  domain: evaluation
  aliases: [taux de vrais négatifs]
  minLevel: 4
  texts: |
    Note qui dit, sur cent personnes en bonne santé, combien un test laisse tranquilles.
    Part des cas sans anomalie qu'un test reconnaît bien comme tels, qui mesure sa capacité à éviter les fausses alertes.
    Probabilité qu'un exemple réellement négatif soit prédit négatif. Elle est le rappel de la classe négative et se lit avec la sensibilité, puisqu'un classifieur qui rejette tout l'amène à 1.
    Elle ne dépend pas de la prévalence à lois conditionnelles fixées, mais varie avec la difficulté des négatifs recrutés, ce qu'on nomme effet de spectre. À 99 %, elle laisse encore environ dix fausses alertes par cas réel lorsque la prévalence vaut un pour mille.
  formalism: |
    spécificité = VN / (VN + FP)
    VN : vrais négatifs ; FP : faux positifs
  related: [taux de faux positifs, rappel, valeur prédictive négative, vrai négatif]
- headword: taux de faux positifs
  english: false positive rate
  domain: evaluation
  acronym: FPR
  minLevel: 5
  texts: |
    Note qui dit, sur cent personnes en bonne santé, combien un test déclare malades par erreur.
    Part des cas sans anomalie pour lesquels un test déclenche quand même une alerte, comme des courriels normaux classés indésirables.
    Probabilité qu'un exemple réellement négatif soit prédit positif, égale au complément de la spécificité. Elle forme l'abscisse de la courbe ROC et ne doit pas être confondue avec la part d'erreurs parmi les alertes.
    Le cadre de Neyman-Pearson le borne, puis maximise la détection par un seuil sur le rapport de vraisemblance. Estimer une valeur très faible demande un nombre de négatifs bien supérieur à son inverse. Sur de nombreuses comparaisons, même une valeur infime produit des alertes régulières.
  formalism: |
    FPR = FP / (FP + VN) = 1 − spécificité
    FP : faux positifs ; VN : vrais négatifs
  related: [spécificité, faux positif, taux de fausses découvertes, courbe ROC]
- headword: taux de faux négatifs
  english: false negative rate
  domain: evaluation
  acronym: FNR
  minLevel: 5
  texts: |
    Note qui dit, sur cent malades, combien un test laisse passer sans les repérer.
    Part des cas à détecter qui échappent à un test, comme la proportion de fraudes passées inaperçues.
    Probabilité qu'un exemple réellement positif soit prédit négatif, égale au complément du rappel. Elle correspond au risque de seconde espèce d'un test et augmente lorsqu'on relève le seuil de décision.
    Sa précision statistique dépend du seul nombre de positifs, souvent petit même dans un grand jeu de test. La courbe DET le trace en fonction des fausses alertes, sur des échelles de quantiles normaux. Son égalité entre groupes définit le critère d'équité dit d'égalité des chances.
  formalism: |
    FNR = FN / (FN + VP) = 1 − rappel
    FN : faux négatifs ; VP : vrais positifs
  related: [rappel, faux négatif, taux de faux positifs, taux d'égale erreur]
- headword: valeur prédictive négative
  english: negative predictive value
  domain: evaluation
  acronym: VPN
  minLevel: 5
  texts: |
    Chance d'être vraiment en bonne santé quand un test dit que tout va bien.
    Part des résultats rassurants d'un test qui sont justes, qui indique à quel point on peut se fier à une absence d'alerte.
    Probabilité qu'un exemple prédit négatif le soit réellement, c'est-à-dire la précision de la classe négative. Conditionnée par la prédiction, elle dépend de la prévalence, à la différence de la spécificité.
    Pour un test sans aucune information, elle vaut déjà 1 moins la prévalence : une valeur élevée ne prouve donc rien sur un événement rare. Mesurée sur un échantillon rééquilibré ou cas-témoins, elle doit être recalculée par la règle de Bayes pour la population visée.
  formalism: |
    VPN = VN / (VN + FN)
    VN : vrais négatifs ; FN : faux négatifs
  related: [spécificité, précision, prévalence, vrai négatif]
- headword: prévalence
  english: prevalence
  domain: evaluation
  aliases: [taux de base]
  minLevel: 4
  texts: |
    Nombre de personnes, sur cent, qui ont vraiment une maladie, qu'on les ait testées ou non.
    Proportion des cas qui présentent réellement ce que l'on cherche dans une population, avant tout test ou toute prédiction.
    Fréquence de la classe positive dans une population à un moment donné, qui joue le rôle de probabilité a priori. À sensibilité et spécificité fixées, elle détermine les valeurs prédictives d'un classifieur.
    Compter les prédictions positives en donne une estimation biaisée, que la formule de Rogan-Gladen corrige à partir de la sensibilité et de la spécificité. Si elle seule change entre entraînement et usage, il suffit de décaler les logits d'un modèle calibré par la différence des log-cotes a priori.
  formalism: |
    π = (VP + FN) / n
    VP + FN : positifs réels ; n : effectif total
  related: [oubli de la fréquence de base, précision, valeur prédictive négative]
- headword: seuil de décision
  english: decision threshold
  domain: evaluation
  minLevel: 4
  texts: |
    Note à partir de laquelle une machine répond « oui », comme la moyenne à un examen.
    Valeur limite qui transforme le score d'un modèle en oui ou en non ; l'abaisser fait détecter plus de cas, mais multiplie les fausses alertes.
    Valeur à laquelle on compare le score d'un classifieur pour attribuer la classe positive. Elle fixe un point de fonctionnement sur la courbe ROC et se choisit sur un jeu de validation, selon le coût des erreurs.
    La valeur 0,5 découle de probabilités calibrées et de coûts symétriques ; la déplacer peut remplacer un rééquilibrage des classes. Pour maximiser le score F1 avec des probabilités calibrées, l'optimum vaut la moitié du meilleur F1 atteignable. Un changement de prévalence oblige à la réviser.
  formalism: |
    ŷ = 1 si p(x) ≥ t
    t* = c(FP) / (c(FP) + c(FN))
    p : probabilité calibrée ; c : coût d'une erreur
  references: |
    Elkan | The Foundations of Cost-Sensitive Learning | 2001
  related: [courbe ROC, score de confiance, indice de Youden, calibration]
- headword: aire sous la courbe ROC
  english: area under the ROC curve
  domain: evaluation
  acronym: AUC
  aliases: [AUROC]
  minLevel: 5
  texts: |
    Chance qu'un test juge un malade plus suspect qu'une personne saine, tous deux pris au hasard.
    Nombre qui résume, pour tous les seuils à la fois, la capacité d'un modèle à séparer deux groupes : 0,5 pour le hasard, 1 pour un tri parfait.
    Probabilité qu'un exemple positif tiré au hasard reçoive un score supérieur à celui d'un négatif, les égalités comptant pour moitié. Elle égale l'intégrale du taux de vrais positifs en fonction du taux de faux positifs.
    Son estimateur est la statistique de Mann-Whitney normalisée, et le test de DeLong compare deux modèles sur les mêmes cas. Invariante par transformation strictement croissante des scores, elle ignore la calibration ; elle intègre aussi des seuils sans intérêt pratique, d'où l'aire partielle.
  formalism: |
    AUC = P(s⁺ > s⁻) + ½ P(s⁺ = s⁻)
    s⁺, s⁻ : scores d'un positif et d'un négatif
  references: |
    Hanley et McNeil | The Meaning and Use of the Area under a Receiver Operating Characteristic (ROC) Curve | 1982
  related: [courbe ROC, courbe précision-rappel, seuil de décision]
- headword: courbe précision-rappel
  english: precision-recall curve
  domain: evaluation
  aliases: [courbe PR]
  minLevel: 5
  texts: |
    Dessin qui montre si les trouvailles d'une machine restent justes quand on lui demande d'en oublier toujours moins.
    Graphique qui montre comment la part d'alertes justes évolue lorsqu'on règle un modèle pour retrouver une part croissante des cas recherchés.
    Tracé de la valeur prédictive positive en fonction de la sensibilité, lorsque le seuil varie. Ignorant les vrais négatifs, il met en évidence le poids des fausses alertes quand la classe recherchée est rare.
    Le hasard y donne une horizontale à la hauteur de la prévalence, ce qui interdit de comparer directement des jeux de proportions différentes. Le tracé n'est pas monotone et l'interpolation linéaire y est incorrecte. Sur un même jeu, dominer dans cet espace équivaut à dominer dans l'espace ROC.
  formalism: |
    précision moyenne = ∑ₖ (Rₖ − Rₖ₋₁) Pₖ
    Pₖ, Rₖ : précision et rappel au seuil k
  references: |
    Davis et Goadrich | The Relationship Between Precision-Recall and ROC Curves | 2006
  related: [courbe ROC, précision, rappel, moyenne des précisions moyennes]
- headword: exactitude équilibrée
  english: balanced accuracy
  domain: evaluation
  minLevel: 5
  texts: |
    Note de réussite où reconnaître les animaux rares compte autant que reconnaître les animaux courants.
    Moyenne des taux de réussite obtenus dans chaque catégorie, qui empêche de briller en répondant toujours la catégorie la plus fréquente.
    Moyenne non pondérée des rappels par classe, soit la demi-somme de la sensibilité et de la spécificité dans le cas binaire. Un classifieur constant obtient 1/K sur K classes, quel que soit leur déséquilibre.
    Elle revient à évaluer sous des classes équiprobables ; la règle optimale divise donc chaque probabilité a posteriori par la fréquence de sa classe. Les petites classes dominent sa variance, et une valeur élevée reste compatible avec une très faible précision sur une classe rare.
  formalism: |
    BA = (1/K) ∑ₖ VPₖ / (VPₖ + FNₖ)
    K : nombre de classes
  related: [exactitude, macro-moyenne, indice de Youden, rappel]
- headword: macro-moyenne
  english: macro average
  domain: evaluation
  minLevel: 5
  texts: |
    Façon de résumer des notes comme un bulletin sans coefficients : une note par famille, toutes comptant pareil.
    Résumé obtenu en calculant un score séparément pour chaque catégorie, puis en donnant le même poids à toutes, même aux plus petites.
    Mode d'agrégation qui calcule une mesure quelconque pour chaque classe, opposée à toutes les autres, puis pondère les résultats uniformément. Il fait ressortir les échecs sur les classes rares, que le cumul des effectifs masque.
    Deux définitions du F1 agrégé coexistent : la moyenne des F1 par classe, et la moyenne harmonique de la précision et du rappel agrégés, toujours au moins aussi grande. Une classe jamais prédite rend sa précision indéfinie, et la convention choisie modifie le résultat.
  formalism: |
    M = (1/K) ∑ₖ Mₖ
    Mₖ : mesure sur la classe k
  related: [micro-moyenne, exactitude équilibrée, score F1]
- headword: micro-moyenne
  english: micro average
  domain: evaluation
  minLevel: 5
  texts: |
    Façon de noter qui met les réponses de toutes les familles dans un même sac avant de compter.
    Résumé obtenu en additionnant les réussites et les erreurs de toutes les catégories avant de calculer un seul score, où les plus fréquentes pèsent davantage.
    Mode d'agrégation qui cumule les vrais positifs, faux positifs et faux négatifs de toutes les classes avant d'appliquer la formule d'une mesure. Chaque décision a ainsi le même poids, quelle que soit sa classe.
    Avec exactement une étiquette vraie et une prédite par exemple, toutes classes incluses, précision, rappel et F1 ainsi agrégés se confondent avec l'exactitude. L'intérêt apparaît en classification multiétiquette, ou lorsqu'on exclut une classe de fond, comme en reconnaissance d'entités.
  formalism: |
    précision = ∑ₖ VPₖ / ∑ₖ (VPₖ + FPₖ)
    rappel = ∑ₖ VPₖ / ∑ₖ (VPₖ + FNₖ)
  related: [macro-moyenne, score F1, exactitude]
- headword: coefficient de Matthews
  english: Matthews correlation coefficient
  domain: evaluation
  acronym: MCC
  aliases: [coefficient phi]
  minLevel: 6
  texts: |
    Note sévère d'un test, haute seulement si ses « oui » et ses « non » sont fiables et qu'il oublie peu.
    Score de −1 à 1 qui mesure la corrélation entre les réponses par oui ou non d'un modèle et la réalité, 0 correspondant au hasard.
    Corrélation de Pearson entre étiquettes et prédictions binaires, calculée à partir des quatre cases de la matrice de confusion. Contrairement au score F1, elle ne change pas lorsqu'on échange les classes positive et négative.
    Son carré vaut χ²/n, et sa valeur absolue est la moyenne géométrique de l'indice de Youden et de son homologue formé sur les valeurs prédictives. Il dépend donc de la prévalence. Indéfini lorsqu'une marge est nulle, il est alors fixé à zéro par convention.
  formalism: |
    MCC = (VP × VN − FP × FN) / √D
    D = (VP + FP)(VP + FN)(VN + FP)(VN + FN)
  references: |
    Matthews | Comparison of the Predicted and Observed Secondary Structure of T4 Phage Lysozyme | 1975
  related: [score F1, kappa de Cohen, indice de Youden, matrice de confusion]
- headword: indice de Youden
  english: Youden's index
  domain: evaluation
  minLevel: 6
  texts: |
    Note d'un test : la part des malades repérés, moins la part des bien portants inquiétés pour rien.
    Écart entre la proportion de cas détectés et la proportion de fausses alertes parmi les cas sains, souvent utilisé pour choisir le seuil d'un test.
    Somme de la sensibilité et de la spécificité, diminuée de 1. Nulle pour un test sans information, elle mesure la hauteur d'un point de la courbe ROC au-dessus de la diagonale.
    Son maximum sur les seuils est la statistique unilatérale de Kolmogorov-Smirnov entre les scores des deux classes, atteinte là où leurs densités se croisent. Ce choix suppose implicitement des coûts d'erreur inversement proportionnels aux fréquences des classes, et son estimation sur les mêmes données est optimiste.
  formalism: |
    J = sensibilité + spécificité − 1
  references: |
    Youden | Index for Rating Diagnostic Tests | 1950
  related: [exactitude équilibrée, seuil de décision, courbe ROC, spécificité]
- headword: courbe de lift
  english: lift curve
  domain: evaluation
  minLevel: 6
  texts: |
    Dessin qui montre combien de fois plus de clients on trouve en suivant la machine qu'en choisissant au hasard.
    Graphique indiquant combien de fois un modèle fait mieux qu'un tirage au sort lorsqu'on ne retient que les individus les mieux notés.
    Tracé, selon la fraction de population ciblée par score décroissant, du rapport entre le taux de positifs de cette fraction et le taux global. Il sert à dimensionner une campagne ou des contrôles sous contrainte de budget.
    Le rapport vaut 1 pour la population entière et ne dépasse pas l'inverse de la prévalence. Le nom désigne parfois la courbe des gains cumulés, qui porte le rappel en ordonnée. Il mesure une propension, non l'effet causal de l'action sur les personnes ciblées.
  formalism: |
    lift(q) = précision(q) / π = rappel(q) / q
    q : fraction ciblée ; π : prévalence
  related: [précision à k, courbe ROC, prévalence]
- headword: erreur absolue moyenne
  english: mean absolute error
  domain: evaluation
  acronym: MAE
  minLevel: 4
  texts: |
    Nombre qui dit de combien une machine se trompe d'habitude, en trop ou en moins : deux degrés, par exemple.
    Moyenne des écarts entre les valeurs prévues et les vraies valeurs, tous comptés positivement et sans les élever au carré.
    Moyenne des valeurs absolues des résidus d'une régression, exprimée dans l'unité de la cible. Chaque écart pèse proportionnellement à sa taille, ce qui la rend moins sensible aux valeurs extrêmes qu'un critère quadratique.
    Son espérance est minimisée par la médiane conditionnelle : sur une demande nulle plus d'une fois sur deux, elle favorise la prévision zéro. Comme perte, elle correspond à un bruit de Laplace et n'est pas dérivable à l'origine ; la perte pinball la généralise aux autres quantiles.
  formalism: |
    MAE = (1/n) ∑ᵢ |yᵢ − ŷᵢ|
  related: [racine de l'erreur quadratique moyenne, erreur quadratique moyenne, erreur absolue moyenne en pourcentage]
- headword: racine de l'erreur quadratique moyenne
  english: root mean squared error
  domain: evaluation
  acronym: RMSE
  minLevel: 5
  texts: |
    Taille habituelle des fautes d'une machine, en mètres ou en degrés, calculée en punissant surtout les grosses.
    Mesure d'écart obtenue en faisant la moyenne des carrés des erreurs, puis en revenant à l'unité de départ par une racine carrée.
    Moyenne quadratique des résidus, exprimée dans l'unité de la cible. Elle classe les modèles comme la moyenne des carrés et coïncide avec l'écart type des résidus lorsque leur moyenne est nulle.
    Sur n observations, elle est comprise entre l'erreur absolue moyenne et √n fois celle-ci, si bien que quelques points peuvent la dominer. La racine étant concave, moyenner ses valeurs sur des lots de même taille sous-estime la valeur globale. Son optimum est l'espérance conditionnelle.
  formalism: |
    RMSE = √((1/n) ∑ᵢ (yᵢ − ŷᵢ)²)
  related: [erreur quadratique moyenne, erreur absolue moyenne, coefficient de détermination]
- headword: erreur absolue moyenne en pourcentage
  english: mean absolute percentage error
  domain: evaluation
  acronym: MAPE
  minLevel: 5
  texts: |
    Note où se tromper d'un euro est grave pour un bonbon, mais presque rien pour une voiture.
    Mesure qui rapporte chaque écart de prévision à la vraie valeur, pour dire qu'un modèle se trompe par exemple de 5 % en général.
    Moyenne des écarts relatifs entre prévisions et observations, pris sans leur signe. Sans unité, elle permet de comparer des séries d'échelles différentes, mais n'est pas définie lorsqu'une observation est nulle.
    Pour des valeurs positives, une sous-estimation coûte au plus 100 %, alors qu'une surestimation n'est pas bornée ; l'optimum, médiane pondérée par 1/y, tire les prévisions vers le bas. Elle suppose un zéro non arbitraire. La MASE normalise plutôt par l'erreur d'une prévision naïve.
  formalism: |
    MAPE = (100/n) ∑ᵢ |yᵢ − ŷᵢ| / |yᵢ|
  references: |
    Hyndman et Koehler | Another Look at Measures of Forecast Accuracy | 2006
  related: [erreur absolue moyenne, racine de l'erreur quadratique moyenne, test rétrospectif]
- headword: coefficient de détermination
  english: coefficient of determination
  domain: evaluation
  aliases: [R², R carré]
  minLevel: 4
  texts: |
    Note qui dit si une machine devine des nombres mieux qu'en répondant toujours la moyenne.
    Part des variations d'une grandeur dont un modèle rend compte : 1 si ses prévisions sont parfaites, 0 s'il ne fait pas mieux que la moyenne.
    Complément à 1 du rapport entre la somme des carrés des résidus et la somme des carrés des écarts à la moyenne. En régression linéaire avec constante, il égale le carré de la corrélation entre valeurs observées et ajustées.
    Hors échantillon, il peut être négatif. Sur les données d'ajustement par moindres carrés, il ne baisse jamais quand on ajoute une variable, d'où sa version ajustée. Dépendant de la dispersion de la cible, il ne valide ni la forme du modèle ni une relation causale.
  formalism: |
    R² = 1 − ∑ᵢ (yᵢ − ŷᵢ)² / ∑ᵢ (yᵢ − ȳ)²
    ȳ : moyenne des observations
  related: [régression linéaire, erreur quadratique moyenne, corrélation]
- headword: erreur d'entraînement
  english: training error
  domain: evaluation
  aliases: [erreur d'apprentissage, erreur de resubstitution]
  minLevel: 5
  texts: |
    Fautes qu'une machine fait encore sur les exercices qu'elle a déjà étudiés.
    Mesure des fautes d'un modèle sur les exemples mêmes qui ont servi à le régler, généralement plus flatteuse que sur des cas nouveaux.
    Perte moyenne d'un prédicteur sur l'échantillon utilisé pour l'ajuster. Élevée, elle signale un modèle trop simple ou mal optimisé ; faible, elle ne prouve rien sur les données futures, à cause du surapprentissage.
    Pour des moindres carrés à d paramètres, n points fixés et un bruit de variance σ², son optimisme moyen vaut 2dσ²/n. Un réseau surparamétré peut l'annuler même sur des étiquettes aléatoires. Relevée avec dropout ou augmentation, elle n'est pas directement comparable à la perte de validation.
  formalism: |
    Rₙ(f) = (1/n) ∑ᵢ ℓ(f(xᵢ), yᵢ)
    (xᵢ, yᵢ) : exemples d'entraînement ; ℓ : perte
  related: [erreur de généralisation, surapprentissage, jeu d'entraînement, courbe d'apprentissage]
- headword: erreur de généralisation
  english: generalization error
  domain: evaluation
  aliases: [risque réel]
  minLevel: 5
  texts: |
    Fautes qu'une machine fera sur des exercices qu'elle n'a encore jamais vus.
    Mesure des fautes qu'un modèle commettrait en moyenne sur tous les nouveaux cas possibles, que l'on estime avec des exemples gardés à part.
    Espérance de la perte d'un prédicteur sur un nouvel exemple tiré de la loi des données. Inconnue, elle s'estime sur un jeu de test indépendant ; certains auteurs réservent le terme à son écart avec l'erreur d'entraînement.
    Elle se décompose en risque de Bayes, erreur d'approximation et erreur d'estimation. Les bornes uniformes, par dimension de Vapnik-Chervonenkis ou complexité de Rademacher, sont souvent triviales pour les réseaux profonds. La validation croisée estime plutôt sa moyenne sur les échantillons d'entraînement que celle du modèle obtenu.
  formalism: |
    R(f) = E[ℓ(f(X), Y)], (X, Y) ∼ P
    P : loi des données ; ℓ : perte
  references: |
    Vapnik | The Nature of Statistical Learning Theory | 1995
  related: [erreur d'entraînement, généralisation, erreur de Bayes, jeu de test]
- headword: erreur de Bayes
  english: Bayes error
  domain: evaluation
  aliases: [risque de Bayes, erreur irréductible]
  minLevel: 6
  texts: |
    Part de fautes que même une machine parfaite ferait, parce que les indices ne suffisent pas toujours.
    Plus petit taux de fautes possible sur un problème, dû au fait que des cas d'apparence identique peuvent avoir des réponses différentes.
    Risque minimal parmi tous les prédicteurs, pour une loi des données et une perte fixées. En classification, il est atteint en choisissant la classe la plus probable sachant l'entrée, et provient du recouvrement des classes.
    Elle dépend des caractéristiques observées : en ajouter peut la réduire, les transformer jamais. L'erreur asymptotique du plus proche voisin est comprise entre elle et son double. Aucun estimateur n'en garantit une vitesse de convergence pour toute loi ; la performance humaine, à entrées égales, n'en est qu'un majorant.
  formalism: |
    R* = 1 − E[maxₖ P(Y = k | X)]
  references: |
    Devroye et al. | A Probabilistic Theory of Pattern Recognition | 1996
  related: [incertitude aléatoire, erreur de généralisation, compromis biais-variance]
- headword: erreur hors sac
  english: out-of-bag error
  domain: evaluation
  acronym: OOB
  minLevel: 6
  texts: |
    Note d'une équipe de programmes, où chacun ne répond qu'aux exercices qu'il n'avait pas tirés pour s'entraîner.
    Mesure des fautes d'une forêt aléatoire, où chaque exemple est prédit seulement par les arbres qui ne l'ont pas vu pendant leur construction.
    Estimation du risque d'un ensemble construit par bagging, qui prédit chaque observation avec les seuls modèles dont l'échantillon bootstrap l'exclut. Environ 37 % des modèles sont dans ce cas, ce qui dispense d'un jeu de validation.
    Avec beaucoup d'arbres, elle se rapproche d'une validation par exclusion d'un exemple ; avec peu, elle est pessimiste, chaque vote ne mobilisant qu'une partie de l'ensemble. Des observations groupées ou autocorrélées la rendent optimiste, tout comme son emploi répété pour sélectionner des variables.
  formalism: |
    P(exemple exclu d'un tirage) = (1 − 1/n)ⁿ
    → 1/e ≈ 0,368
  references: |
    Breiman | Random Forests | 2001
  related: [forêt aléatoire, bootstrap, validation leave-one-out]
- headword: courbe d'apprentissage
  english: learning curve
  domain: evaluation
  minLevel: 4
  texts: |
    Dessin qui montre les progrès d'une machine à mesure qu'elle s'exerce.
    Graphique qui suit les résultats d'un modèle selon le nombre d'exemples ou la durée de l'entraînement, pour voir s'il progresse encore.
    Tracé des erreurs d'entraînement et de validation en fonction de la taille de l'échantillon ou du nombre d'itérations. Un écart persistant suggère un surapprentissage ; deux plateaux proches et élevés, un modèle trop simple ou des données bruitées.
    Selon la taille de l'échantillon, elle suit souvent une loi de puissance au-dessus d'un plancher, ce qui permet d'extrapoler le besoin en données. Elle n'est pas toujours monotone, comme le montre la double descente, et celles de deux méthodes peuvent se croiser.
  formalism: |
    modèle usuel : erreur(n) ≈ a n^(−b) + c
    n : nombre d'exemples ; c : plancher
  related: [erreur d'entraînement, erreur de généralisation, surapprentissage, loi d'échelle]
- headword: sélection de modèle
  english: model selection
  domain: evaluation
  minLevel: 5
  texts: |
    Choix, parmi plusieurs programmes entraînés, de celui qui devrait réussir le mieux sur de nouveaux exercices.
    Étape où l'on compare plusieurs méthodes ou réglages pour garder celui qui promet les meilleurs résultats sur des cas nouveaux.
    Choix d'une famille de prédicteurs, d'une complexité ou d'hyperparamètres à partir des données, par validation ou par critère pénalisé. Il se distingue de l'évaluation finale, qui demande des données n'ayant pas servi à ce choix.
    Le critère étant bruité, multiplier les candidats conduit à le surapprendre. Prédire au mieux et retrouver le vrai modèle sont deux objectifs distincts, associés respectivement à l'AIC et au BIC. Les intervalles calculés ensuite comme si le choix avait été fixé d'avance perdent leur couverture.
  references: |
    Hastie et al. | The Elements of Statistical Learning | 2001
  related: [validation croisée, critère d'information d'Akaike, validation croisée imbriquée, hyperparamètre]
- headword: validation simple
  english: holdout validation
  domain: evaluation
  minLevel: 5
  texts: |
    Méthode qui coupe une seule fois les exercices en deux tas : l'un pour apprendre, l'autre pour le contrôle.
    Méthode qui met de côté, une fois pour toutes, une partie des exemples pour noter un modèle entraîné sur le reste.
    Protocole fondé sur une partition unique des données en un ensemble d'ajustement et un ensemble d'évaluation. Il ne coûte qu'un entraînement, mais son résultat dépend du découpage, surtout sur un petit échantillon.
    Sur des données indépendantes et de même loi, elle estime sans biais le risque du modèle ajusté, avec une marge en 1/√m donnée par l'inégalité de Hoeffding. Elle est généralement pessimiste pour le modèle réentraîné sur tout, et la garantie s'érode si les résultats guident de nouveaux choix.
  formalism: |
    écart au risque ≤ √(ln(2/δ) / (2m))
    avec une probabilité ≥ 1 − δ
    m : exemples réservés ; perte dans [0, 1]
  related: [validation croisée, jeu de validation, jeu de test]
- headword: validation leave-one-out
  english: leave-one-out cross-validation
  domain: evaluation
  acronym: LOOCV
  minLevel: 5
  texts: |
    Contrôle où l'on cache un seul exercice, apprend avec tous les autres, puis recommence pour chacun.
    Méthode qui teste un modèle sur chaque exemple à tour de rôle, après l'avoir entraîné sur tous les autres.
    Cas limite de la validation croisée, qui compte autant de plis que d'observations. Déterministe et presque sans biais, il demande en général n entraînements, chacun sur n − 1 exemples.
    Sa variance peut être forte pour un algorithme instable, et des quasi-doublons la rendent optimiste. Pour les moindres carrés et la régression ridge, un seul ajustement suffit, en divisant chaque résidu par 1 moins son levier. Pour un modèle régulier bien spécifié, elle équivaut asymptotiquement à l'AIC.
  formalism: |
    LOO = (1/n) ∑ᵢ ℓ(f₋ᵢ(xᵢ), yᵢ)
    f₋ᵢ : modèle entraîné sans l'exemple i
  references: |
    Stone | Cross-Validatory Choice and Assessment of Statistical Predictions | 1974
  related: [validation croisée, jackknife, erreur hors sac]
- headword: validation croisée imbriquée
  english: nested cross-validation
  domain: evaluation
  minLevel: 6
  texts: |
    Double série de contrôles : des examens blancs pour régler la machine, puis de vrais examens pour la noter.
    Méthode à deux étages, où des découpages intérieurs des données servent à choisir les réglages, et des découpages extérieurs à mesurer le résultat.
    Protocole où une boucle interne sélectionne les hyperparamètres sur la partie d'entraînement de chaque pli d'une boucle externe. Les plis externes, étrangers à ce choix, donnent une estimation exempte de l'optimisme dû à la sélection.
    Elle évalue la procédure complète, et non une configuration : les hyperparamètres retenus peuvent différer d'un pli à l'autre, et le modèle final s'obtient en relançant la sélection sur toutes les données. Tout prétraitement appris doit être réajusté à l'intérieur des boucles.
  formalism: |
    entraînements = K × (L × H + 1)
    K, L : plis externes et internes
    H : configurations essayées
  references: |
    Cawley et Talbot | On Over-fitting in Model Selection and Subsequent Selection Bias in Performance Evaluation | 2010
  related: [validation croisée, sélection de modèle, fuite de données]
- headword: échantillonnage stratifié
  english: stratified sampling
  domain: evaluation
  aliases: [stratification]
  minLevel: 5
  texts: |
    Tirage au sort fait groupe par groupe, pour garder par exemple la même part de filles et de garçons.
    Façon de tirer des exemples séparément dans chaque catégorie, afin que toutes soient représentées dans les proportions voulues.
    Plan de tirage qui partitionne la population en groupes homogènes et prélève aléatoirement dans chacun. En apprentissage, il conserve les proportions des classes dans chaque pli, ce qui évite qu'une classe rare en soit absente.
    L'allocation proportionnelle supprime la part de variance due aux différences entre groupes ; celle de Neyman, proportionnelle à l'effectif et à l'écart type de chacun, minimise la variance mais impose de repondérer. Il ne traite pas la dépendance entre exemples d'un même individu.
  formalism: |
    moyenne estimée = ∑ₕ (Nₕ/N) ȳₕ
    allocation proportionnelle : nₕ = n Nₕ/N
    Nₕ : taille de la strate h
  references: |
    Cochran | Sampling Techniques | 1953
  related: [validation croisée, validation simple, prévalence]
- headword: test rétrospectif
  english: backtesting
  domain: evaluation
  minLevel: 5
  texts: |
    Essai où l'on fait semblant d'être dans le passé, pour voir si la machine aurait bien deviné la suite.
    Évaluation d'une méthode de prévision en la rejouant sur le passé, avec seulement les informations qui étaient disponibles à chaque date.
    Protocole qui simule l'usage d'un modèle sur un historique, en l'ajustant avant une date et en l'évaluant après. L'origine avance pas à pas, avec une fenêtre d'entraînement glissante ou croissante, sans jamais mélanger l'ordre chronologique.
    Données révisées après coup, biais du survivant et essais répétés sur un historique unique gonflent les résultats. Des cibles qui se chevauchent demandent une purge à la frontière, et l'autocorrélation des erreurs une variance corrigée. L'effet qu'auraient eu les décisions sur le système n'est pas reproduit.
  formalism: |
    E(h) = moyenne sur t de ℓ(yₜ₊ₕ, ŷₜ₊ₕ)
    ŷₜ₊ₕ : prévu avec les données connues en t
  related: [fuite de données, validation croisée, série temporelle]
- headword: bootstrap
  english: bootstrap
  domain: evaluation
  minLevel: 5
  texts: |
    Astuce qui repioche au hasard dans ses propres mesures, en remettant chacune, pour voir si le résultat change beaucoup.
    Méthode qui estime la marge d'erreur d'un résultat en le recalculant sur de nombreux tirages avec remise dans les données disponibles.
    Méthode de rééchantillonnage qui approche la loi d'un estimateur en le recalculant sur des échantillons de même taille, tirés avec remise. On en déduit erreur type, biais et intervalles de confiance sans formule analytique.
    Il substitue la loi empirique à la loi inconnue, ce qui convient aux statistiques régulières, mais échoue pour un maximum ou une moyenne de variance infinie. Des données dépendantes demandent un tirage par blocs ou par groupes. Les intervalles BCa corrigent le biais et l'asymétrie des simples percentiles.
  formalism: |
    variance ≈ ∑ₖ (θₖ − m)² / (B − 1)
    θₖ : estimation sur le k-ième des B tirages
    m : moyenne des θₖ
  references: |
    Efron | Bootstrap Methods: Another Look at the Jackknife | 1979
  related: [jackknife, intervalle de confiance, erreur type, test de permutation]
- headword: jackknife
  english: jackknife
  domain: evaluation
  minLevel: 6
  texts: |
    Astuce qui refait un calcul en enlevant chaque mesure à son tour, pour voir si le résultat est solide.
    Méthode qui évalue la stabilité d'une statistique, comme une moyenne, en la recalculant autant de fois qu'il y a de données, avec une de moins chaque fois.
    Méthode de rééchantillonnage déterministe qui estime le biais et la variance d'une statistique à partir de ses n valeurs obtenues en omettant une observation. Due à Quenouille et à Tukey, elle a précédé le bootstrap.
    Il élimine le terme en 1/n du biais et constitue une approximation linéaire du bootstrap, liée à la fonction d'influence. Son estimation de variance n'est pas convergente pour des statistiques non lisses comme la médiane ; omettre des groupes de taille croissante y remédie.
  formalism: |
    variance ≈ ((n − 1)/n) ∑ᵢ (θ₋ᵢ − m)²
    θ₋ᵢ : estimation sans l'observation i
    m : moyenne des θ₋ᵢ
  references: |
    Quenouille | Notes on Bias in Estimation | 1956
  related: [bootstrap, validation leave-one-out, erreur type]
- headword: critère d'information d'Akaike
  english: Akaike information criterion
  domain: evaluation
  acronym: AIC
  minLevel: 6
  texts: |
    Note qui départage des explications en faisant payer toujours le même prix pour chaque réglage ajouté.
    Score servant à choisir un modèle, qui récompense l'accord avec les données et inflige une pénalité fixe par paramètre, quel que soit le nombre d'exemples.
    Critère de sélection ajoutant deux fois le nombre de paramètres à moins deux fois la log-vraisemblance maximale. Le minimiser vise le modèle qui prédira le mieux ; seules comptent ses différences entre modèles ajustés aux mêmes données.
    Il estime, à une constante et un facteur près, la divergence de Kullback-Leibler attendue, pour un modèle régulier proche de la vraie loi. Sa probabilité de retenir un modèle trop grand ne tend pas vers zéro. Sur de petits échantillons, la correction AICc renforce la pénalité.
  formalism: |
    AIC = 2k − 2 ln L
    k : paramètres ; L : vraisemblance maximale
  references: |
    Akaike | A New Look at the Statistical Model Identification | 1974
  related: [critère d'information bayésien, sélection de modèle, maximum de vraisemblance]
- headword: critère d'information bayésien
  english: Bayesian information criterion
  domain: evaluation
  acronym: BIC
  aliases: [critère de Schwarz]
  minLevel: 6
  texts: |
    Note qui départage des explications en faisant payer chaque réglage plus cher quand on a beaucoup d'exemples.
    Score servant à choisir un modèle, dont la pénalité par paramètre grandit avec le nombre de données, ce qui favorise les modèles simples.
    Critère de sélection qui pénalise la déviance par le nombre de paramètres multiplié par le logarithme de la taille de l'échantillon. Le minimiser revient approximativement à choisir le modèle de plus grande vraisemblance marginale.
    Issu d'une approximation de Laplace qui néglige les termes bornés, dont l'a priori, il retrouve asymptotiquement le vrai modèle si celui-ci figure parmi les candidats. Sa dérivation suppose une information de Fisher inversible, condition violée par les mélanges et les réseaux de neurones.
  formalism: |
    BIC = k ln n − 2 ln L
    k : paramètres ; n : observations
    L : vraisemblance maximale
  references: |
    Schwarz | Estimating the Dimension of a Model | 1978
  related: [critère d'information d'Akaike, sélection de modèle, maximum de vraisemblance]
- headword: fuite de données
  english: data leakage
  domain: evaluation
  minLevel: 5
  texts: |
    Erreur qui laisse traîner un indice sur la réponse pendant les essais, alors qu'il manquera dans la vraie vie.
    Défaut d'une expérience où un modèle profite d'informations qu'il n'aura pas en situation réelle, ce qui rend ses résultats trop beaux.
    Introduction, dans la construction d'un modèle, d'informations indisponibles au moment légitime de la prédiction. Elle provient d'une variable postérieure à la cible, d'un prétraitement ajusté avant le découpage ou d'individus communs à l'entraînement et au test.
    La validation croisée ne la révèle pas si tous les plis sont touchés : sélectionner des variables sur l'ensemble des données peut donner un excellent score sur du bruit pur. On la prévient en datant les caractéristiques et en découpant par groupe ou par période.
  references: |
    Kaufman et al. | Leakage in Data Mining: Formulation, Detection, and Avoidance | 2012
  related: [contamination des données de test, jeu de test, validation croisée imbriquée]
- headword: contamination des données de test
  english: benchmark contamination
  domain: evaluation
  minLevel: 5
  texts: |
    Problème d'une machine qui a déjà lu sur Internet les questions de son examen, avec le corrigé.
    Présence des questions d'une épreuve publique parmi les textes ayant servi à entraîner un modèle, qui peut alors réciter au lieu de résoudre.
    Inclusion d'exemples d'un banc d'essai, ou de leurs variantes, dans le corpus d'entraînement d'un modèle, souvent par collecte du Web. Le score mêle alors mémorisation et généralisation, et peut surestimer la capacité visée.
    La recherche de n-grammes communs manque paraphrases et traductions, et exige l'accès au corpus ; les tests d'appartenance fondés sur la vraisemblance sont peu fiables. Des données synthétiques peuvent la transmettre indirectement. Jeux privés et questions postérieures à l'entraînement offrent un contrôle plus solide.
  related: [fuite de données, saturation d'un banc d'essai, banc d'essai]
- headword: saturation d'un banc d'essai
  english: benchmark saturation
  domain: evaluation
  minLevel: 5
  texts: |
    Moment où un examen devient trop facile : toutes les machines ont presque vingt sur vingt.
    Situation où les meilleurs modèles obtiennent tous un score proche du maximum à une épreuve, qui ne permet donc plus de les départager.
    Perte du pouvoir discriminant d'une évaluation, lorsque les scores approchent le plafond atteignable et que leurs écarts deviennent comparables au bruit. Elle ne signifie pas que la capacité visée soit acquise hors de cette épreuve.
    Le plafond effectif dépend des étiquettes fausses et des questions ambiguës ; les derniers points peuvent récompenser l'ajustement à ces défauts. Contamination et optimisation répétée l'accélèrent. Filtrer de nouvelles questions contre les modèles existants recrée une marge, mais pénalise spécifiquement ceux qui ont servi de filtre.
  references: |
    Kiela et al. | Dynabench: Rethinking Benchmarking in NLP | 2021
  related: [banc d'essai, contamination des données de test, état de l'art]
- headword: étude d'ablation
  english: ablation study
  domain: evaluation
  minLevel: 5
  texts: |
    Expérience où l'on enlève une pièce d'un programme, comme un ingrédient d'une recette, pour voir si elle servait.
    Expérience qui retire tour à tour les éléments d'un système et mesure la baisse des résultats, afin de savoir lesquels sont utiles.
    Comparaison d'un système complet à des variantes dont un composant est supprimé ou simplifié, le reste du protocole étant inchangé. Elle attribue un gain à un module, à un terme de perte ou à une source de données.
    Les retraits isolés manquent les interactions : deux composants redondants paraissent chacun inutiles. Supprimer après l'entraînement mesure la dépendance d'un modèle donné, réentraîner mesure l'utilité pour la méthode. Sans nouveau réglage, budget comparable et plusieurs graines, l'écart observé reste difficile à attribuer.
  related: [analyse de sensibilité, modèle de référence, analyse d'erreurs]
- headword: analyse d'erreurs
  english: error analysis
  domain: evaluation
  minLevel: 5
  texts: |
    Travail qui consiste à relire les fautes d'une machine et à les trier, pour comprendre ce qui la trompe.
    Examen des cas où un modèle s'est trompé, que l'on regroupe par causes probables afin de décider quoi améliorer en premier.
    Inspection et catégorisation des prédictions incorrectes d'un système, complétées par des scores sur des sous-ensembles. Elle distingue défauts du modèle, étiquettes fausses et cas ambigus, et estime le gain maximal de chaque correction.
    Un trait fréquent parmi les échecs n'est informatif que comparé à sa fréquence parmi les succès. Explorer de nombreux sous-groupes fait apparaître des faiblesses fortuites, à confirmer sur d'autres données ou par des modifications contrôlées. La mener sur le jeu de test compromet son indépendance.
  related: [matrice de confusion, étude d'ablation, jeu de validation]
- headword: analyse de sensibilité
  english: sensitivity analysis
  domain: evaluation
  minLevel: 5
  texts: |
    Expérience où l'on tourne un peu chaque bouton, pour voir lesquels changent beaucoup le résultat.
    Étude de la façon dont le résultat d'un modèle varie quand on modifie ses données d'entrée, ses réglages ou ses hypothèses.
    Quantification de l'influence des entrées ou des paramètres sur la sortie d'un modèle. Locale, elle examine les dérivées en un point ; globale, elle répartit la variabilité de la sortie entre les facteurs, sur toute leur plage.
    Varier un facteur à la fois ignore les interactions. Les indices de Sobol décomposent la variance pour des entrées indépendantes, au prix de nombreuses évaluations ; le criblage de Morris en demande moins. Avec des entrées corrélées, les effets de Shapley conservent une répartition interprétable.
  formalism: |
    Sᵢ = Var(E[Y | Xᵢ]) / Var(Y)
    indice de Sobol du premier ordre de l'entrée i
  references: |
    Saltelli et al. | Global Sensitivity Analysis: The Primer | 2008
  related: [étude d'ablation, robustesse, quantification de l'incertitude]
- headword: reproductibilité
  english: reproducibility
  domain: evaluation
  minLevel: 4
  texts: |
    Fait que d'autres personnes retrouvent le même résultat en refaisant la même expérience.
    Qualité d'un résultat scientifique qu'une autre équipe peut retrouver à partir de la description de la méthode, du programme et des données.
    Possibilité d'obtenir des résultats concordants en reprenant les données, le code et le protocole d'une étude. On la distingue souvent de la réplicabilité, qui confirme la conclusion avec de nouvelles données, bien que les usages varient.
    Fixer les graines ne suffit pas : l'addition flottante n'étant pas associative, parallélisme, matériel et versions modifient les calculs. L'identité bit à bit ne prouve d'ailleurs ni l'absence d'erreur ni la stabilité de la conclusion. Un modèle accessible seulement à distance peut changer ou disparaître.
  references: |
    Henderson et al. | Deep Reinforcement Learning That Matters | 2018
  related: [graine aléatoire, validation externe, p-hacking]
- headword: graine aléatoire
  english: random seed
  domain: evaluation
  minLevel: 4
  texts: |
    Nombre de départ qui fixe tous les lancers de dés d'un ordinateur, pour pouvoir les refaire à l'identique.
    Nombre qui sert à démarrer les tirages au sort d'un programme : en le réutilisant, on retrouve exactement la même suite de tirages.
    Valeur qui initialise l'état d'un générateur pseudo-aléatoire et détermine toute la suite produite. En apprentissage, elle gouverne l'initialisation des poids, l'ordre des exemples et les masques de dropout, donc une part du score final.
    Elle représente une source de variance à échantillonner : ne rapporter que la meilleure biaise la comparaison. Chaque bibliothèque peut avoir son générateur, et des processus qui héritent du même état répètent les mêmes tirages. Reprendre un calcul exige de sauvegarder l'état complet du générateur.
  formalism: |
    s₀ = init(graine) ; sₖ₊₁ = f(sₖ) ; uₖ = g(sₖ)
    s : état du générateur ; u : nombres produits
  related: [reproductibilité, erreur type, génération procédurale]
- headword: tableau de classement
  english: leaderboard
  domain: evaluation
  minLevel: 3
  texts: |
    Liste qui range des programmes du plus fort au moins fort, comme les équipes d'un championnat.
    Palmarès, souvent public et mis à jour, qui ordonne des modèles selon leurs résultats à une même épreuve.
    Liste ordonnée de systèmes évalués selon un protocole et une mesure communs. Dans une compétition, une version publique guide les participants, tandis qu'une version privée, calculée sur d'autres exemples, décide du résultat final.
    Chaque score publié révèle de l'information sur le test, si bien que des soumissions adaptatives peuvent le surapprendre ; ne signaler que les améliorations nettes limite cet effet. Les rangs masquent l'incertitude et les coûts, et dépendent de la règle d'agrégation des tâches.
  references: |
    Blum et Hardt | The Ladder: A Reliable Leaderboard for Machine Learning Competitions | 2015
  related: [banc d'essai, état de l'art, Kaggle, Chatbot Arena]
- headword: validité de construit
  english: construct validity
  domain: evaluation
  minLevel: 6
  texts: |
    Fait qu'un examen mesure bien ce qu'il annonce : la compréhension, par exemple, et pas seulement la mémoire.
    Qualité d'une épreuve dont le score reflète réellement la capacité qu'elle prétend mesurer, comme le raisonnement, plutôt qu'une astuce ou une autre aptitude.
    Degré auquel la théorie et les observations justifient d'interpréter un score comme la mesure d'un concept non observable. Elle se distingue de la fidélité : une mesure très stable peut porter sur autre chose que sa cible.
    Elle est menacée par une couverture trop étroite du concept et par une variance étrangère, due au format ou aux artefacts. On l'étaye par des corrélations convergentes et discriminantes. Établie pour des humains, elle ne se transfère pas automatiquement à un modèle passant le même examen.
  references: |
    Cronbach et Meehl | Construct Validity in Psychological Tests | 1955
  related: [banc d'essai, métrique, théorie de la réponse à l'item, validation externe]
- headword: validation externe
  english: external validation
  domain: evaluation
  minLevel: 5
  texts: |
    Contrôle d'un programme loin de là où il a appris, par exemple dans un autre hôpital.
    Évaluation d'un modèle sur des données recueillies ailleurs ou à une autre époque, pour vérifier qu'il fonctionne hors de son milieu d'origine.
    Mesure des performances d'un modèle figé sur une source de données distincte de celle de son développement. Elle éprouve sa transportabilité à d'autres populations, appareils ou pratiques, ce qu'un découpage aléatoire ne permet pas.
    Elle doit examiner la calibration autant que la discrimination. Une baisse peut venir d'une population plus homogène aussi bien que de corrélations propres au site d'origine ; un succès ne vaut que pour le contexte testé. Tout réajustement produit un nouveau modèle, à évaluer à son tour.
  related: [jeu de test, généralisation, reproductibilité, validation simple]
- headword: test A/B
  english: A/B testing
  domain: evaluation
  minLevel: 4
  texts: |
    Essai où un site montre deux versions d'une page à des visiteurs différents, pour garder celle qui marche.
    Expérience qui répartit au hasard les utilisateurs d'un service entre deux versions, puis compare un résultat comme le nombre de clics.
    Expérience randomisée en ligne, comparant une variante d'un produit à sa version courante sur un indicateur fixé d'avance. Elle mesure l'effet causal du changement en conditions réelles, que les scores hors ligne prédisent imparfaitement.
    S'arrêter dès que l'écart devient significatif gonfle le risque de première espèce, sauf procédure séquentielle adaptée. Effets de réseau et de nouveauté biaisent l'estimation, et un déséquilibre inattendu des effectifs signale un défaut de collecte. Des covariables antérieures à l'expérience réduisent la variance.
  formalism: |
    effet = ȳ₂ − ȳ₁
    erreur type = √(s₁²/n₁ + s₂²/n₂)
    ȳ, s², n : moyenne, variance, taille d'un groupe
  references: |
    Kohavi et al. | Trustworthy Online Controlled Experiments: A Practical Guide to A/B Testing | 2020
  related: [essai contrôlé randomisé, test d'hypothèse, bandit manchot, puissance statistique]
- headword: essai contrôlé randomisé
  english: randomized controlled trial
  domain: evaluation
  acronym: ECR
  aliases: [RCT]
  minLevel: 4
  texts: |
    Expérience où l'on tire au sort les malades qui reçoivent un nouveau soin, pour les comparer aux autres.
    Étude où le hasard désigne les participants qui reçoivent un traitement et ceux du groupe témoin, afin d'isoler l'effet de ce traitement.
    Protocole prospectif qui affecte aléatoirement des sujets à une intervention ou à un comparateur. Le tirage équilibre en moyenne les facteurs de confusion, connus ou non, et autorise une interprétation causale de l'écart observé.
    L'analyse en intention de traiter préserve la randomisation, mais estime l'effet de l'affectation ; perdus de vue, absence d'aveugle et interférences entre sujets peuvent la biaiser. Pour un outil d'aide à la décision, il évalue l'ensemble formé avec ses utilisateurs, souvent par tirage de services entiers.
  formalism: |
    E[Y(1) − Y(0)] = E[Y | T = 1] − E[Y | T = 0]
    T : affectation tirée au sort
    Y(1), Y(0) : résultats avec et sans traitement
  references: |
    Fisher | The Design of Experiments | 1935
  related: [test A/B, test d'hypothèse, taille d'effet, validation externe]
- headword: test d'hypothèse
  english: hypothesis testing
  domain: evaluation
  aliases: [test statistique]
  minLevel: 4
  texts: |
    Méthode pour décider si un résultat est trop étonnant pour être un simple coup de chance.
    Démarche générale qui confronte une supposition à des données, et la rejette si les observations seraient trop improbables dans le cas où elle serait vraie.
    Règle de décision entre une hypothèse nulle et une alternative, fondée sur une statistique et une région de rejet. Son niveau α borne la probabilité de rejeter à tort ; ne pas rejeter ne prouve pas l'absence d'effet.
    Entre deux hypothèses simples, le rapport de vraisemblance donne la puissance maximale à niveau fixé ; un optimum uniforme n'existe pas toujours pour une alternative composite. Le contrôle du risque suppose une analyse et une règle d'arrêt prévues d'avance. L'inversion d'une famille de tests fournit une région de confiance.
  formalism: |
    rejeter H₀ si T > c, avec P(T > c | H₀) ≤ α
    T : statistique ; α : niveau
  references: |
    Neyman et Pearson | On the Problem of the Most Efficient Tests of Statistical Hypotheses | 1933
  related: [hypothèse nulle, valeur p, puissance statistique, test de Student]
- headword: hypothèse nulle
  english: null hypothesis
  domain: evaluation
  aliases: [H0]
  minLevel: 5
  texts: |
    Idée de départ selon laquelle il ne se passe rien de spécial : la pièce n'est pas truquée.
    Supposition de départ d'un test statistique, en général l'absence de différence ou d'effet, que l'on n'abandonne que si les données la contredisent nettement.
    Énoncé sur la loi des données sous lequel on calcule la distribution d'une statistique de test. La rejeter alors qu'elle est vraie constitue l'erreur de première espèce, dont on contrôle la probabilité.
    Simple, elle fixe entièrement la loi ; composite, elle oblige à contrôler le risque dans le cas le moins favorable. Un rejet peut aussi provenir d'un postulat auxiliaire faux, comme l'indépendance. Pour établir une équivalence, on inverse les rôles en supposant un écart supérieur à une marge.
  formalism: |
    H₀ : θ ∈ Θ₀ contre H₁ : θ ∉ Θ₀
    exemple : H₀ : μ₁ = μ₂
  references: |
    Fisher | The Design of Experiments | 1935
  related: [test d'hypothèse, valeur p, puissance statistique]
- headword: valeur p
  english: p-value
  domain: evaluation
  aliases: [p-valeur, degré de signification]
  minLevel: 5
  texts: |
    Nombre qui dit si le hasard seul donnerait souvent un résultat aussi étonnant que le nôtre.
    Probabilité d'obtenir un écart au moins aussi grand que celui observé, en supposant qu'il n'existe en réalité aucun effet.
    Probabilité, sous l'hypothèse nulle, que la statistique de test soit au moins aussi extrême que sa réalisation. Elle ne donne ni la probabilité que cette hypothèse soit vraie, ni l'importance de l'effet.
    Sous une hypothèse nulle simple et pour une statistique continue, elle est uniforme sur [0, 1]. Elle dépend du plan d'échantillonnage et de la règle d'arrêt, et varie beaucoup d'une réplication à l'autre. Avec un test convergent, tout effet non nul la fait tendre vers zéro quand l'effectif croît.
  formalism: |
    p = P(T ≥ t | H₀) (test unilatéral)
    t : valeur observée de la statistique T
  references: |
    Wasserstein et Lazar | The ASA Statement on p-Values: Context, Process, and Purpose | 2016
  related: [test d'hypothèse, hypothèse nulle, taille d'effet, p-hacking]
- headword: intervalle de confiance
  english: confidence interval
  domain: evaluation
  acronym: IC
  minLevel: 4
  texts: |
    Fourchette donnée autour du résultat d'un sondage, parce qu'on n'a pas interrogé tout le monde.
    Fourchette calculée sur un échantillon pour encadrer une moyenne ou une proportion inconnue, par une méthode qui réussit par exemple 95 fois sur 100.
    Encadrement aléatoire qui recouvre un paramètre fixe avec une probabilité donnée, sur des répétitions de l'échantillonnage. Ce niveau qualifie la procédure, non l'encadrement obtenu ; la largeur décroît d'ordinaire comme l'inverse de la racine de l'effectif.
    Pour une proportion proche de 0 ou de 1, la formule de Wald couvre mal ; on lui préfère celles de Wilson ou de Clopper-Pearson. Le chevauchement de deux encadrements n'exclut pas une différence significative. Seule l'erreur d'échantillonnage est couverte, pas les biais de collecte.
  formalism: |
    P(L ≤ θ ≤ U) ≥ 1 − α
    moyenne, à 95 %, n grand : m ± 1,96 s/√n
    m, s : moyenne et écart type observés
  references: |
    Neyman | Outline of a Theory of Statistical Estimation Based on the Classical Theory of Probability | 1937
  related: [intervalle de prédiction, erreur type, bootstrap, test d'hypothèse]
- headword: erreur type
  english: standard error
  domain: evaluation
  aliases: [erreur standard]
  minLevel: 5
  texts: |
    Nombre qui dit de combien une moyenne bougerait si l'on recommençait l'enquête avec d'autres personnes.
    Mesure de la variation d'un résultat d'un échantillon à l'autre ; pour une moyenne, il faut quatre fois plus de données pour la diviser par deux.
    Écart type de la distribution d'échantillonnage d'un estimateur. Il décrit la précision de l'estimation et diminue avec l'effectif, contrairement à l'écart type des observations, qui décrit leur dispersion.
    La formule usuelle suppose des observations non corrélées : des questions tirées d'un même document ou les plis d'une validation croisée la font sous-estimer. Des groupes de taille m et de corrélation interne ρ multiplient la variance par 1 + (m − 1)ρ.
  formalism: |
    moyenne : s / √n
    proportion : √(p (1 − p) / n)
    s : écart type observé ; n : effectif
  related: [intervalle de confiance, bootstrap, écart type]
- headword: puissance statistique
  english: statistical power
  domain: evaluation
  minLevel: 5
  texts: |
    Chance qu'une expérience réussisse à voir une différence qui existe vraiment.
    Probabilité qu'une étude détecte un effet réel, d'autant plus grande que cet effet est fort et que les données sont nombreuses.
    Probabilité de rejeter l'hypothèse nulle sous une alternative donnée, complément du risque de seconde espèce. Fonction du niveau, de l'effectif et de la taille d'effet, elle sert à dimensionner une expérience, souvent pour atteindre 80 %.
    Lorsqu'elle est faible, les résultats significatifs exagèrent l'effet et peuvent en inverser le signe. Diviser par deux l'effet à détecter quadruple l'effectif requis ; l'appariement le réduit. La recalculer après coup avec l'effet observé n'apporte rien de plus que la valeur p.
  formalism: |
    1 − β = P(rejeter H₀ | H₁)
    n ≈ 16/d² par groupe pour 80 %
    α = 5 % bilatéral ; d : effet standardisé
  references: |
    Cohen | Statistical Power Analysis for the Behavioral Sciences | 1969
  related: [test d'hypothèse, taille d'effet, taux de faux négatifs]
- headword: taille d'effet
  english: effect size
  domain: evaluation
  minLevel: 5
  texts: |
    Nombre qui dit si une différence est énorme ou minuscule, et pas seulement si elle existe.
    Mesure de l'ampleur d'une différence ou d'un lien, qui aide à juger si un résultat a une importance pratique.
    Grandeur, brute ou standardisée, qui quantifie l'intensité d'un phénomène : différence de moyennes, corrélation ou rapport de cotes. Contrairement à une statistique de test, elle ne croît pas mécaniquement avec le nombre d'observations.
    Le d de Cohen est biaisé vers le haut sur de petits échantillons, ce que corrige le g de Hedges. Sa valeur dépend de la dispersion prise pour référence, et les repères 0,2, 0,5 et 0,8 sont conventionnels. Ne publier que les résultats significatifs le gonfle.
  formalism: |
    d = (m₁ − m₂) / s
    m₁, m₂ : moyennes ; s : écart type commun
  references: |
    Cohen | Statistical Power Analysis for the Behavioral Sciences | 1969
  related: [valeur p, puissance statistique, intervalle de confiance]
- headword: test de Student
  english: Student's t-test
  domain: evaluation
  aliases: [test t]
  minLevel: 5
  texts: |
    Calcul qui dit si l'écart entre les moyennes de deux classes peut venir du hasard.
    Méthode statistique qui compare deux moyennes en rapportant leur écart à la dispersion des mesures, même lorsque celles-ci sont peu nombreuses.
    Test portant sur une moyenne ou une différence de deux moyennes lorsque la variance est inconnue. La statistique divise l'écart par son erreur type estimée ; la version appariée s'applique aux différences mesurées sur les mêmes sujets.
    Exact pour des observations gaussiennes indépendantes, il reste asymptotiquement valide à variance finie. La variante de Welch dispense de l'égalité des variances. Appliqué à des découpages répétés dont les jeux d'entraînement se recouvrent, il rejette trop souvent, d'où la correction de Nadeau et Bengio.
  formalism: |
    t = (m − μ₀) / (s/√n)
    m, s : moyenne et écart type observés
    n − 1 degrés de liberté sous H₀ : μ = μ₀
  references: |
    Student | The Probable Error of a Mean | 1908
  related: [test d'hypothèse, test de Wilcoxon, analyse de la variance, erreur type]
- headword: test du khi-deux
  english: chi-squared test
  domain: evaluation
  aliases: [test du χ², test du chi carré]
  minLevel: 5
  texts: |
    Calcul qui compare des comptages à ceux qu'on attendait, par exemple pour repérer un dé truqué.
    Méthode statistique qui compare les effectifs observés dans plusieurs catégories à ceux que prévoit une supposition, comme l'absence de lien entre deux caractères.
    Test d'adéquation ou d'indépendance sur des données catégorielles, sommant les carrés des écarts entre effectifs observés et attendus, divisés par ces derniers. Un tableau à r lignes et c colonnes donne (r − 1)(c − 1) degrés de liberté.
    La loi de référence n'est qu'asymptotique : l'usage demande des effectifs attendus d'au moins cinq, faute de quoi on recourt à un test exact. Les observations doivent être indépendantes, ce qui exclut de comparer ainsi deux exactitudes mesurées sur les mêmes exemples. Le V de Cramér mesure l'intensité du lien.
  formalism: |
    χ² = ∑ᵢ (Oᵢ − Eᵢ)² / Eᵢ
    O : effectifs observés ; E : attendus
  related: [test d'hypothèse, test de McNemar, test de Kolmogorov-Smirnov]
- headword: test de McNemar
  english: McNemar's test
  domain: evaluation
  minLevel: 6
  texts: |
    Calcul qui départage deux machines en comptant seulement les questions où l'une a juste et l'autre faux.
    Méthode statistique qui compare deux modèles interrogés sur les mêmes exemples, en ne retenant que les cas où un seul des deux réussit.
    Test d'égalité de deux proportions appariées, fondé sur les seules paires discordantes. Si deux classifieurs ont le même taux d'erreur, chaque désaccord sur la réussite a une chance sur deux de favoriser l'un ou l'autre.
    Avec peu de discordances, on remplace l'approximation du khi-deux par la loi binomiale exacte. Il compare deux modèles figés et ignore la variabilité due à l'échantillon d'entraînement ou à la graine ; il ne s'applique pas aux mesures non décomposables, comme le score F1.
  formalism: |
    χ² = (b − c)² / (b + c), 1 degré de liberté
    b : seul A réussit ; c : seul B réussit
  references: |
    McNemar | Note on the Sampling Error of the Difference between Correlated Proportions or Percentages | 1947
  related: [test du khi-deux, test de Wilcoxon, test de permutation, test d'hypothèse]
- headword: test de Wilcoxon
  english: Wilcoxon signed-rank test
  domain: evaluation
  aliases: [test des rangs signés]
  minLevel: 6
  texts: |
    Calcul qui départage deux joueurs en classant leurs matchs du plus serré au plus net.
    Méthode statistique qui compare deux séries de mesures associées deux à deux, en utilisant le rang de leurs écarts plutôt que leur valeur.
    Test non paramétrique pour données appariées, qui ordonne les différences par valeur absolue et somme les rangs des différences positives. Il sert notamment à comparer deux algorithmes sur plusieurs jeux de données, sans supposer de loi normale.
    L'hypothèse nulle est la symétrie autour de zéro de différences indépendantes ; zéros et ex æquo demandent un traitement explicite. Son efficacité asymptotique relative au test de Student vaut 3/π sous la loi normale. Son homonyme de la somme des rangs concerne deux échantillons indépendants.
  formalism: |
    W = ∑ᵢ rang(|dᵢ|) × 1[dᵢ > 0]
    sous H₀ : E[W] = n (n + 1)/4
    dᵢ : différence dans la paire i
  references: |
    Wilcoxon | Individual Comparisons by Ranking Methods | 1945
  related: [test de Student, test de permutation, test de McNemar, test d'hypothèse]
- headword: test de Kolmogorov-Smirnov
  english: Kolmogorov-Smirnov test
  domain: evaluation
  aliases: [test KS]
  minLevel: 6
  texts: |
    Calcul qui dessine deux séries de mesures en escaliers, puis cherche où ces escaliers s'écartent le plus.
    Méthode statistique qui vérifie si deux séries de nombres se répartissent de la même façon, d'après le plus grand écart entre leurs fréquences cumulées.
    Test non paramétrique fondé sur la distance maximale entre deux fonctions de répartition. Il compare un échantillon à une loi donnée, ou deux échantillons entre eux, par exemple pour détecter la dérive d'une variable.
    Pour une loi continue entièrement spécifiée, la distribution de la statistique sous l'hypothèse nulle ne dépend pas de cette loi. Estimer les paramètres sur les mêmes données le rend conservateur, d'où la correction de Lilliefors. Peu sensible aux queues, il n'a pas d'extension multivariée canonique.
  formalism: |
    D = supₓ |Fₙ(x) − F(x)|
    Fₙ : répartition empirique ; F : de référence
  references: |
    Massey | The Kolmogorov-Smirnov Test for Goodness of Fit | 1951
  related: [test du khi-deux, test d'hypothèse, fonction de répartition]
- headword: test de permutation
  english: permutation test
  domain: evaluation
  aliases: [test de randomisation]
  minLevel: 6
  texts: |
    Calcul qui rebat de nombreuses fois les joueurs entre deux équipes, pour voir si l'écart réel est étonnant.
    Méthode statistique qui mélange de nombreuses fois les données entre deux groupes, et compte combien de mélanges donnent un écart aussi grand que celui observé.
    Test dont la loi de référence s'obtient en recalculant une statistique quelconque après réaffectation des étiquettes de groupe. Pour comparer deux systèmes sur les mêmes exemples, on échange au hasard leurs sorties dans chaque paire.
    Il contrôle exactement le niveau si les données sont échangeables sous l'hypothèse nulle, ce qu'une simple égalité des moyennes n'assure pas ; studentiser rétablit alors une validité asymptotique. Avec un nombre limité de tirages, compter la configuration observée évite une valeur p nulle.
  formalism: |
    p = (1 + ∑ₖ 1[Tₖ ≥ t]) / (B + 1)
    t : statistique observée
    Tₖ : sa valeur sur chacun des B mélanges
  references: |
    Fisher | The Design of Experiments | 1935
  related: [bootstrap, test d'hypothèse, valeur p]
- headword: analyse de la variance
  english: analysis of variance
  domain: evaluation
  acronym: ANOVA
  minLevel: 5
  texts: |
    Calcul qui regarde si plusieurs classes diffèrent plus entre elles que ne le laissent attendre les écarts entre élèves.
    Méthode statistique qui compare d'un coup les moyennes de plusieurs groupes, en confrontant les écarts entre les groupes aux écarts à l'intérieur de chacun.
    Décomposition de la somme des carrés d'une réponse en parts dues à des facteurs qualitatifs et en un résidu. Le rapport F des carrés moyens teste l'égalité de toutes les moyennes, sans indiquer lesquelles diffèrent.
    Cas particulier du modèle linéaire, elle suppose des erreurs indépendantes, gaussiennes et de même variance ; avec deux groupes, F est le carré du t de Student. Dans un plan déséquilibré, la décomposition séquentielle dépend de l'ordre des facteurs. Des mesures répétées appellent des effets aléatoires.
  formalism: |
    F = (S₁/(k − 1)) / (S₂/(n − k))
    S₁, S₂ : sommes des carrés inter et intra
    k : groupes ; n : observations
  references: |
    Fisher | Statistical Methods for Research Workers | 1925
  related: [test de Student, test d'hypothèse, correction de Bonferroni, indice de Calinski-Harabasz]
- headword: correction de Bonferroni
  english: Bonferroni correction
  domain: evaluation
  minLevel: 5
  texts: |
    Règle de prudence : avec dix essais, être dix fois plus exigeant avant de crier victoire.
    Précaution qui divise le risque d'erreur accepté par le nombre de tests effectués, pour éviter qu'un seul paraisse concluant par pur hasard.
    Procédure de comparaisons multiples qui effectue chacun des m tests au niveau α/m. La probabilité de commettre au moins un rejet à tort dans toute la famille reste ainsi inférieure ou égale à α.
    Fondée sur l'inégalité de Boole, elle vaut sous toute dépendance, mais devient très conservatrice lorsque les tests sont fortement corrélés, et coûte de la puissance lorsqu'ils sont nombreux. La procédure séquentielle de Holm offre la même garantie en rejetant toujours au moins autant d'hypothèses.
  formalism: |
    rejeter Hᵢ si pᵢ ≤ α/m
    alors P(au moins un faux rejet) ≤ α
  references: |
    Dunn | Multiple Comparisons Among Means | 1961
  related: [taux de fausses découvertes, valeur p, p-hacking]
- headword: taux de fausses découvertes
  english: false discovery rate
  domain: evaluation
  acronym: FDR
  minLevel: 6
  texts: |
    Part des trouvailles annoncées par des chercheurs qui ne sont en fait que des coups de chance.
    Proportion moyenne de résultats trompeurs parmi tous ceux que l'on déclare concluants, lorsqu'on effectue un grand nombre de tests.
    Espérance de la proportion de rejets erronés parmi les hypothèses rejetées. La contrôler est moins exigeant que d'éviter tout rejet à tort, et préserve la puissance quand on teste des milliers de variables.
    La procédure de Benjamini-Hochberg le borne sous indépendance ou sous une forme de dépendance positive ; celle de Benjamini-Yekutieli couvre toute dépendance, au prix d'un facteur logarithmique. La garantie porte sur une moyenne, et ne s'étend ni à une découverte particulière ni à un sous-ensemble choisi ensuite.
  formalism: |
    FDR = E[V / max(R, 1)]
    V : faux rejets ; R : rejets
    BH : rejeter jusqu'au plus grand rang k
    tel que p₍ₖ₎ ≤ k q/m (m tests, niveau q)
  references: |
    Benjamini et Hochberg | Controlling the False Discovery Rate: A Practical and Powerful Approach to Multiple Testing | 1995
  related: [correction de Bonferroni, taux de faux positifs, valeur p, précision]
- headword: p-hacking
  english: p-hacking
  domain: evaluation
  aliases: [triturage de données]
  minLevel: 5
  texts: |
    Mauvaise habitude de refaire ses calculs de mille façons, puis de ne montrer que celle qui arrange.
    Pratique consistant à multiplier les analyses jusqu'à obtenir un résultat qui semble concluant, sans signaler les tentatives qui ont échoué.
    Exploitation, volontaire ou non, des choix d'analyse pour franchir un seuil de signification : exclusion d'observations, changement de mesure, arrêt opportuniste de la collecte. Le risque réel de faux positif dépasse alors le niveau annoncé.
    Une seule analyse suffit à créer le biais si elle a été choisie au vu des données. En apprentissage, le tri des graines, des prompts ou des bancs d'essai joue le même rôle. Préenregistrement, données de confirmation et publication de toutes les variantes le limitent.
  formalism: |
    P(au moins un faux positif) = 1 − (1 − α)ᵐ
    m tests indépendants, sans effet réel
    ≈ 0,64 pour m = 20 et α = 0,05
  references: |
    Simmons et al. | False-Positive Psychology: Undisclosed Flexibility in Data Collection and Analysis Allows Presenting Anything as Significant | 2011
  related: [valeur p, correction de Bonferroni, reproductibilité]
- headword: oubli de la fréquence de base
  english: base rate fallacy
  domain: evaluation
  aliases: [négligence du taux de base]
  minLevel: 4
  texts: |
    Erreur de celui qui croit une alarme sans penser que le danger annoncé est très rare.
    Erreur de raisonnement qui juge un résultat d'après la seule fiabilité du test, sans tenir compte de la rareté de ce que l'on cherche.
    Biais consistant à négliger la probabilité a priori d'un événement lorsqu'on interprète un indice. Avec une sensibilité et une spécificité de 99 % et un cas sur mille, seules 9 % des alertes environ sont justes.
    Il revient à confondre la vraisemblance de l'indice et la probabilité de l'hypothèse, comme dans le sophisme du procureur. Transposer au déploiement une précision mesurée sur un jeu équilibré en est une forme. Présenter des effectifs plutôt que des probabilités conditionnelles le réduit.
  formalism: |
    P(M | +) = Se π / (Se π + (1 − Sp)(1 − π))
    π : prévalence de M
    Se : sensibilité ; Sp : spécificité
  references: |
    Kahneman et Tversky | On the Psychology of Prediction | 1973
  related: [prévalence, théorème de Bayes, faux positif, précision]
- headword: calibration
  english: calibration
  domain: evaluation
  minLevel: 5
  texts: |
    Qualité d'une météo qui dit vrai sur ses doutes : « huit chances sur dix » se réalise huit fois sur dix.
    Accord entre les probabilités annoncées par un modèle et la réalité : parmi les événements prévus à 80 %, environ 80 % doivent se produire.
    Propriété d'un prédicteur dont les probabilités coïncident avec les fréquences observées, conditionnellement à la valeur annoncée. Elle est distincte de la discrimination : prédire toujours la prévalence la respecte, sans séparer aucun cas.
    En multiclasse, on peut l'exiger de la seule confiance maximale, de chaque classe ou du vecteur entier. Vérifiée globalement, elle peut échouer dans des sous-groupes et ne survit pas en général à un changement de distribution. Diviser les logits par une température l'améliore sans modifier la classe prédite.
  formalism: |
    P(Y = 1 | f(X) = p) = p pour tout p
    f(X) : probabilité annoncée
  references: |
    Guo et al. | On Calibration of Modern Neural Networks | 2017
  related: [erreur de calibration attendue, diagramme de fiabilité, calibration de Platt, score de confiance]
- headword: erreur de calibration attendue
  english: expected calibration error
  domain: evaluation
  acronym: ECE
  minLevel: 6
  texts: |
    Nombre qui mesure l'écart entre l'assurance qu'affiche une machine et sa vraie réussite.
    Nombre obtenu en groupant les réponses d'un modèle par niveau de certitude annoncé, puis en faisant la moyenne des écarts avec leur taux de réussite.
    Moyenne, pondérée par les effectifs, des écarts absolus entre confiance moyenne et exactitude dans des tranches de confiance. Elle résume un diagramme de fiabilité en une valeur, idéalement nulle.
    Des tranches larges laissent se compenser excès et défaut de confiance ; des tranches fines ajoutent un biais positif d'échantillonnage. Sa version usuelle ignore les classes non prédites. Ce n'est pas une règle de score propre : un prédicteur constant et sans information peut l'annuler.
  formalism: |
    ECE = ∑ₘ (nₘ/n) |aₘ − cₘ|
    dans la tranche m : nₘ exemples,
    aₘ : exactitude ; cₘ : confiance moyenne
  references: |
    Naeini et al. | Obtaining Well Calibrated Probabilities Using Bayesian Binning | 2015
  related: [calibration, diagramme de fiabilité, score de Brier]
- headword: diagramme de fiabilité
  english: reliability diagram
  domain: evaluation
  aliases: [courbe de calibration]
  minLevel: 6
  texts: |
    Dessin qui montre si une machine est trop sûre d'elle, ou pas assez.
    Graphique qui compare les probabilités annoncées par un modèle aux fréquences réellement observées, l'idéal étant de suivre la diagonale.
    Tracé de la fréquence observée d'un événement en fonction de sa probabilité prédite, après regroupement des prédictions en tranches. Un point situé sous la diagonale indique que le modèle surestime cette probabilité.
    Son allure dépend du découpage, et les tranches peu peuplées s'écartent de la diagonale par simple bruit : il faut afficher effectifs et bandes d'incertitude. Un ajustement isotone évite de choisir les tranches. L'alignement ne dit rien de la finesse des prévisions, visible sur leur histogramme.
  references: |
    Niculescu-Mizil et Caruana | Predicting Good Probabilities with Supervised Learning | 2005
  related: [calibration, erreur de calibration attendue, score de Brier]
- headword: calibration de Platt
  english: Platt scaling
  domain: evaluation
  minLevel: 6
  texts: |
    Réglage qui change les notes d'une machine en chances d'avoir raison, grâce à une courbe en S.
    Méthode qui transforme après coup les scores d'un modèle en probabilités, en ajustant une courbe en S sur des exemples mis de côté.
    Post-traitement qui ajuste une sigmoïde à deux paramètres sur les scores d'un classifieur figé, par maximum de vraisemblance. Conçu pour les machines à vecteurs de support, il s'estime sur des données distinctes de celles de l'entraînement.
    La forme est exacte si les scores des deux classes sont gaussiens de même variance. Croissante, elle conserve la courbe ROC ; un lissage des cibles limite le surajustement. La régression isotone corrige des déformations plus variées, mais demande davantage de données.
  formalism: |
    P(y = 1 | s) = 1 / (1 + exp(A s + B))
    s : score ; A, B : paramètres ajustés
  references: |
    Platt | Probabilistic Outputs for Support Vector Machines and Comparisons to Regularized Likelihood Methods | 1999
  related: [calibration, régression logistique, machine à vecteurs de support]
- headword: score de Brier
  english: Brier score
  domain: evaluation
  minLevel: 6
  texts: |
    Note d'un pronostic du type « pluie ou pas », qui punit surtout celui qui était sûr et s'est trompé.
    Moyenne des carrés des écarts entre les probabilités annoncées et ce qui est arrivé, noté 1 ou 0 ; plus elle est basse, mieux c'est.
    Erreur quadratique moyenne entre les probabilités prédites et les indicatrices des événements observés. Strictement propre, elle varie de 0 à 1 dans sa forme binaire, où annoncer toujours une chance sur deux donne 0,25.
    La décomposition de Murphy l'écrit comme un défaut de fiabilité, moins une résolution, plus l'incertitude de l'événement : il ne mesure donc pas la seule calibration et dépend de la prévalence. Borné, il distingue mal les très petites probabilités, contrairement au score logarithmique.
  formalism: |
    BS = (1/n) ∑ᵢ (pᵢ − yᵢ)², yᵢ ∈ {0, 1}
  references: |
    Brier | Verification of Forecasts Expressed in Terms of Probability | 1950
  related: [règle de score propre, calibration, CRPS, entropie croisée]
- headword: règle de score propre
  english: proper scoring rule
  domain: evaluation
  minLevel: 7
  texts: |
    Façon de compter les points d'un pari où l'on a toujours intérêt à dire ce qu'on croit vraiment.
    Tout barème pour noter des probabilités, conçu de sorte qu'exagérer ou minimiser sa certitude ne rapporte jamais davantage en moyenne.
    Fonction d'une loi annoncée et du résultat observé, dont l'espérance est optimale lorsqu'on annonce la vraie loi. Elle est dite stricte si cet optimum est unique, comme pour les scores logarithmique et de Brier.
    Sous des conditions de régularité, chacune dérive d'une entropie concave, et son regret est une divergence de Bregman. Le score logarithmique est essentiellement la seule qui soit locale, dès trois issues. L'écart absolu entre probabilité et résultat n'en est pas une : il pousse à annoncer 0 ou 1.
  formalism: |
    E[S(P, Y)] ≤ E[S(Q, Y)] pour toute loi Q
    Y ∼ P ; S : pénalité à minimiser
  references: |
    Gneiting et Raftery | Strictly Proper Scoring Rules, Prediction, and Estimation | 2007
  related: [score de Brier, CRPS, entropie croisée, calibration]
- headword: CRPS
  english: continuous ranked probability score
  domain: evaluation
  minLevel: 7
  texts: |
    Note d'une météo qui annonce plusieurs températures possibles : mieux vaut qu'elles soient serrées autour de la vraie.
    Score qui compare tout l'éventail des valeurs prévues pour une grandeur, avec leurs probabilités, à l'unique valeur finalement observée.
    Intégrale du carré de l'écart entre la fonction de répartition prédite et l'échelon placé sur l'observation. Exprimée dans l'unité de la variable, elle se réduit à l'erreur absolue pour une prévision ponctuelle.
    Strictement propre pour les lois de premier moment fini, il intègre les scores de Brier sur tous les seuils, ou deux fois la perte pinball sur tous les quantiles. Il se calcule sur de simples échantillons, mais l'estimateur naïf pénalise les petits ensembles.
  formalism: |
    CRPS = ∫ (F(x) − 1[x ≥ y])² dx
    = E|X − y| − ½ E|X − X′|
    X, X′ : tirages indépendants de la loi F
  references: |
    Matheson et Winkler | Scoring Rules for Continuous Probability Distributions | 1976
  related: [règle de score propre, score de Brier, erreur absolue moyenne]
- headword: quantification de l'incertitude
  english: uncertainty quantification
  domain: evaluation
  acronym: UQ
  minLevel: 5
  texts: |
    Art de faire dire à une machine combien elle doute, et pourquoi.
    Ensemble des méthodes qui accompagnent les résultats d'un modèle d'une mesure du doute, venant du hasard des données ou du manque de connaissances.
    Domaine qui modélise, propage et évalue les sources de doute sur une prédiction, pour fournir une loi ou un ensemble de valeurs plausibles. Il mobilise l'inférence bayésienne, les ensembles de modèles et la prédiction conforme.
    On vise des prédictions aussi concentrées que possible sous contrainte de calibration. Les garanties diffèrent : une loi a posteriori dépend de la justesse du modèle, une couverture conforme de l'échangeabilité des données. Les unes comme les autres se dégradent lors d'un changement de distribution.
  formalism: |
    Var(Y) = E[Var(Y | θ)] + Var(E[Y | θ])
    à x fixé : part aléatoire + part épistémique
    θ : paramètres, selon leur loi a posteriori
  related: [incertitude aléatoire, incertitude épistémique, prédiction conforme, score de confiance]
- headword: incertitude aléatoire
  english: aleatoric uncertainty
  domain: evaluation
  minLevel: 6
  texts: |
    Doute dû au pur hasard : même après mille lancers, on ne peut pas deviner le prochain dé.
    Part du doute sur une prévision qui vient du hasard ou du bruit des mesures, et que des exemples supplémentaires ne feraient pas disparaître.
    Variabilité de la cible qui subsiste à entrée fixée, même lorsque la loi des données est parfaitement connue. Elle est dite hétéroscédastique si elle dépend de l'entrée, et s'apprend en prédisant une variance ou des quantiles.
    Elle n'est irréductible que relativement aux variables observées : un capteur supplémentaire peut la diminuer. Son estimation absorbe le biais d'un modèle mal spécifié et s'effondre en cas de surapprentissage ; sa séparation d'avec la part épistémique dépend donc de la modélisation.
  formalism: |
    y = f(x) + ε ; Var(ε | x) = σ²(x)
  references: |
    Kendall et Gal | What Uncertainties Do We Need in Bayesian Deep Learning for Computer Vision? | 2017
  related: [incertitude épistémique, erreur de Bayes, quantification de l'incertitude]
- headword: incertitude épistémique
  english: epistemic uncertainty
  domain: evaluation
  minLevel: 6
  texts: |
    Doute d'une machine qui n'a pas vu assez d'exemples, et qui diminuerait si elle apprenait davantage.
    Part du doute sur une prévision qui vient d'un manque de connaissances, et que l'on peut réduire en recueillant plus de données.
    Ignorance portant sur les paramètres ou la structure d'un modèle, due à des données limitées. Elle se manifeste par le désaccord entre plusieurs modèles compatibles avec les observations, et guide l'exploration ou l'apprentissage actif.
    On la mesure souvent par l'information mutuelle entre prédiction et paramètres, approchée par un ensemble ou par dropout de Monte-Carlo. Cette quantité ignore les erreurs communes à toute la famille de modèles : loin des données, tous peuvent s'accorder sur une réponse fausse.
  formalism: |
    I = H(E[p(y | x, θ)]) − E[H(p(y | x, θ))]
    H : entropie ; θ ∼ loi a posteriori
  references: |
    Hüllermeier et Waegeman | Aleatoric and Epistemic Uncertainty in Machine Learning: An Introduction to Concepts and Methods | 2021
  related: [incertitude aléatoire, quantification de l'incertitude, détection hors distribution]
- headword: score de confiance
  english: confidence score
  domain: evaluation
  minLevel: 3
  texts: |
    Nombre qu'une machine ajoute à sa réponse pour dire si elle en est sûre : « chat, à 90 % ».
    Nombre qui accompagne une prédiction et indique à quel point le modèle la juge sûre, sans garantir qu'elle soit juste.
    Valeur associée à une prédiction particulière et censée croître avec ses chances d'être correcte, comme la plus grande sortie d'un softmax. Elle ne s'interprète comme une probabilité que si le modèle est calibré.
    Bien ordonner réussites et erreurs et être calibré sont deux qualités distinctes. Un réseau à ReLU peut afficher une valeur proche de 1 arbitrairement loin des données. Pour un texte généré, la probabilité de la séquence mêle doute sur le fond, longueur et choix de formulation.
  formalism: |
    choix usuel : c(x) = maxₖ p(k | x)
  related: [calibration, seuil de décision, classification avec rejet, quantification de l'incertitude]
- headword: intervalle de prédiction
  english: prediction interval
  domain: evaluation
  aliases: [intervalle de prévision]
  minLevel: 5
  texts: |
    Fourchette annoncée pour un événement à venir : « ton colis arrivera dans trois à cinq jours ».
    Fourchette censée contenir la prochaine valeur observée avec une probabilité choisie, par exemple la température de demain neuf fois sur dix.
    Encadrement qui contient une observation future avec une probabilité donnée. Il ajoute le bruit individuel à l'erreur d'estimation, si bien que sa largeur ne tend pas vers zéro quand l'échantillon grandit.
    La formule gaussienne reste sensible à la non-normalité même avec beaucoup de données ; la régression quantile s'adapte à l'asymétrie et à l'hétéroscédasticité. Une bonne couverture moyenne peut cacher des régions mal couvertes, et doit se juger avec la largeur, comme le fait le score de Winkler.
  formalism: |
    cas gaussien : m ± t × s √(1 + 1/n)
    m, s : moyenne et écart type de n valeurs
    t : quantile de Student à n − 1 degrés
  related: [intervalle de confiance, prédiction conforme, incertitude aléatoire]
- headword: prédiction conforme
  english: conformal prediction
  domain: evaluation
  minLevel: 6
  texts: |
    Méthode qui regarde les erreurs passées d'une machine pour donner une liste de réponses contenant presque toujours la bonne.
    Méthode qui transforme la réponse de n'importe quel modèle en un ensemble de réponses possibles, avec un taux de réussite moyen garanti.
    Construction d'ensembles de sorties à couverture garantie, sans hypothèse sur la forme de la loi. On retient toutes les réponses dont le score de non-conformité ne dépasse pas un quantile calculé sur un jeu de calibration.
    La garantie vaut à taille finie dès que les exemples de calibration et de test sont échangeables ; un mauvais modèle donne seulement des ensembles plus grands. Elle est marginale : une couverture conditionnelle à chaque entrée continue est impossible sans hypothèses supplémentaires, sauf ensembles triviaux.
  formalism: |
    C(x) = {y : s(x, y) ≤ q}
    q : score de rang ⌈(n + 1)(1 − α)⌉ parmi n
    P(Y ∈ C(X)) ≥ 1 − α
  references: |
    Vovk et al. | Algorithmic Learning in a Random World | 2005
  related: [intervalle de prédiction, quantification de l'incertitude, calibration]
- headword: classification avec rejet
  english: selective classification
  domain: evaluation
  aliases: [classification sélective]
  minLevel: 6
  texts: |
    Tri où la machine a le droit de répondre « je ne sais pas » quand elle hésite trop.
    Méthode où un modèle s'abstient sur les cas douteux, confiés par exemple à une personne, afin de moins se tromper sur les autres.
    Cadre associant à un prédicteur une fonction de sélection qui l'autorise à s'abstenir. On l'évalue par la courbe reliant la couverture, part des cas traités, au risque mesuré sur ces seuls cas.
    La règle de Chow est optimale si les probabilités a posteriori sont exactes et le coût d'abstention constant. Déléguer à un expert demande aussi de modéliser les erreurs de celui-ci. Les abstentions peuvent se concentrer sur certains groupes et accroître les écarts de performance.
  formalism: |
    s'abstenir si maxₖ P(k | x) < 1 − c
    c : coût d'un rejet ; une erreur coûte 1
  references: |
    Chow | On Optimum Recognition Error and Reject Tradeoff | 1970
  related: [score de confiance, détection hors distribution, seuil de décision]
- headword: détection hors distribution
  english: out-of-distribution detection
  domain: evaluation
  aliases: [détection OOD]
  minLevel: 6
  texts: |
    Capacité d'une machine qui ne connaît que chats et chiens à remarquer qu'on lui montre un camion.
    Repérage des données très différentes de celles sur lesquelles un modèle a appris, et pour lesquelles sa réponse n'est pas digne de confiance.
    Tâche consistant à décider si une entrée provient d'une autre loi que celle de l'entraînement, par exemple d'une classe inconnue. Elle seuille un score tel que la probabilité maximale, l'énergie ou une distance entre représentations.
    Aucun détecteur ne convient à toutes les lois étrangères, et les cas sémantiquement proches sont les plus difficiles. La vraisemblance d'un modèle génératif peut tromper : entraîné sur CIFAR-10, il note parfois mieux SVHN. On rapporte l'aire ROC et les faux positifs à 95 % de rappel.
  references: |
    Hendrycks et Gimpel | A Baseline for Detecting Misclassified and Out-of-Distribution Examples in Neural Networks | 2017
  related: [classification avec rejet, incertitude épistémique, détection d'anomalies, score de confiance]
- headword: exactitude top-k
  english: top-k accuracy
  domain: evaluation
  minLevel: 5
  texts: |
    Note où la machine propose plusieurs noms pour une photo, et gagne si le bon est dans sa liste.
    Part des exemples dont la vraie catégorie figure parmi les premières propositions d'un modèle, par exemple les cinq qu'il juge les plus probables.
    Proportion d'exemples dont la classe correcte appartient aux k classes de plus haut score. Elle tolère les confusions entre catégories voisines et les images à plusieurs objets, d'où l'usage de k = 5 sur ImageNet.
    Croissante avec k, elle vaut k/K pour un classement aléatoire de K classes et ignore l'ordre au sein des classes retenues. La règle optimale choisit les k plus fortes probabilités a posteriori. La taille de la liste est fixe, alors que la prédiction conforme l'adapte à l'entrée.
  formalism: |
    top-k = (1/n) ∑ᵢ 1[yᵢ ∈ Tₖ(xᵢ)]
    Tₖ(x) : les k classes de plus haut score
  references: |
    Russakovsky et al. | ImageNet Large Scale Visual Recognition Challenge | 2015
  related: [exactitude, précision à k, pass@k, ImageNet]
