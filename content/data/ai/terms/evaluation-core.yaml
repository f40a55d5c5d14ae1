- headword: jeu d'entraînement
  english: training set
  domain: evaluation
  aliases: [données d'entraînement, ensemble d'apprentissage]
  minLevel: 3
  texts: |
    Pile d'exercices sur lesquels une machine s'exerce pour progresser.
    Partie des exemples que le modèle étudie pour régler ses calculs, par opposition à ceux que l'on réserve pour le contrôler.
    Échantillon sur lequel la perte est minimisée pour ajuster les paramètres d'un modèle. Les prétraitements, comme la standardisation, doivent eux aussi être estimés sur lui seul.
    L'erreur qu'on y mesure est optimiste, puisque le prédicteur dépend de ces mêmes exemples, et cet optimisme croît avec les degrés de liberté effectifs. Tracer la performance selon sa taille indique si collecter davantage sera utile ; la quantité ne corrige pas un biais de sélection.
  references: |
    Hastie et al. | The Elements of Statistical Learning | 2001
  related: [jeu de validation, jeu de test, jeu de données, entraînement]
- headword: jeu de validation
  english: validation set
  domain: evaluation
  aliases: [ensemble de validation, jeu de développement]
  minLevel: 5
  texts: |
    Exercices d'examen blanc, qui servent à choisir les meilleurs réglages avant le vrai contrôle.
    Partie des exemples mise de côté pour comparer plusieurs versions d'un modèle et choisir la meilleure, avant l'évaluation finale.
    Échantillon exclu de l'ajustement des paramètres, qui sert à choisir les hyperparamètres et le moment d'arrêter l'entraînement. Comme il guide ces choix, il ne peut pas fournir l'estimation finale.
    Retenir le meilleur de nombreux scores bruités produit une estimation optimiste, dont le biais est borné par un terme en racine du logarithme du nombre de candidats. Des consultations adaptatives l'aggravent ; la séparation doit reproduire celle, temporelle ou par groupe, que rencontrera le déploiement.
  references: |
    Cawley et Talbot | On Over-fitting in Model Selection and Subsequent Selection Bias in Performance Evaluation | 2010
  related: [jeu de test, validation croisée, hyperparamètre, validation simple]
- headword: jeu de test
  english: test set
  domain: evaluation
  aliases: [données de test, ensemble de test]
  minLevel: 3
  texts: |
    Questions gardées secrètes jusqu'au contrôle final, pour voir si la machine a vraiment compris.
    Partie des exemples que le modèle ne voit jamais pendant sa mise au point, et qui sert à mesurer sa réussite à la fin.
    Échantillon réservé à l'estimation finale de la performance, une fois le modèle et ses réglages figés. Toute décision prise au vu de ses résultats compromet son indépendance.
    S'il est indépendant du modèle et tiré de la loi cible, la perte moyenne y estime le risque sans biais, avec une erreur type en 1/√n. Quasi-doublons, contamination du corpus de préentraînement et réutilisation répétée rompent cette garantie.
  formalism: |
    erreur type = √(p (1 − p) / n)
    p : exactitude mesurée sur n exemples
  references: |
    Recht et al. | Do ImageNet Classifiers Generalize to ImageNet? | 2019
  related: [jeu de validation, généralisation, fuite de données, banc d'essai]
- headword: validation croisée
  english: cross-validation
  domain: evaluation
  aliases: [k-fold cross-validation]
  minLevel: 5
  texts: |
    Façon de noter une machine en coupant les exercices en paquets, dont chacun sert à son tour de contrôle.
    Méthode qui partage les exemples en plusieurs blocs, utilise chacun à tour de rôle pour l'évaluation, puis fait la moyenne des résultats.
    Procédure qui partitionne l'échantillon en k blocs, entraîne sur tous sauf un, évalue sur le dernier, puis permute. Chaque exemple sert ainsi à l'évaluation, au prix de k entraînements.
    Elle estime le risque moyen de la procédure sur des échantillons un peu plus petits, plutôt que celui du modèle final. Les scores des blocs étant corrélés, l'erreur type naïve sous-estime l'incertitude ; toute sélection de variables doit être refaite dans chaque bloc.
  formalism: |
    CV = (1/k) ∑ⱼ L(f₋ⱼ, Bⱼ)
    f₋ⱼ : modèle entraîné sans le bloc Bⱼ
  references: |
    Stone | Cross-Validatory Choice and Assessment of Statistical Predictions | 1974
  related: [jeu de validation, validation leave-one-out, validation croisée imbriquée]
- headword: exactitude
  english: accuracy
  domain: evaluation
  aliases: [justesse, taux de bonne classification]
  minLevel: 3
  texts: |
    Note qui compte les réponses réussies sur l'ensemble des questions, comme 18 sur 20.
    Part des réponses correctes parmi toutes celles que donne un modèle, toutes catégories confondues.
    Proportion des exemples dont la catégorie prédite est la vraie. Elle trompe quand les classes sont déséquilibrées : avec 1 % de fraudes, ne jamais en signaler donne 99 %.
    Complément du risque empirique pour la perte 0-1, elle est la moyenne des rappels pondérée par les prévalences et varie donc avec celles-ci. Elle suppose des erreurs de même coût et ignore la confiance des prédictions, si bien qu'elle ne renseigne pas sur la calibration.
  formalism: |
    exactitude = (VP + VN) / (VP + VN + FP + FN)
    V, F : vrais, faux ; P, N : positifs, négatifs
  related: [précision, taux d'erreur, exactitude équilibrée, matrice de confusion]
- headword: précision
  english: precision
  domain: evaluation
  aliases: [valeur prédictive positive]
  minLevel: 5
  texts: |
    Note qui dit si une machine a souvent raison quand elle sonne l'alarme.
    Part des alertes justifiées parmi toutes celles qu'un modèle déclenche, par exemple la part de vrais indésirables parmi les courriels bloqués.
    Proportion de cas réellement pertinents parmi ceux que le classifieur signale. Elle pénalise les fausses alertes, ignore les cas manqués, et augmente en général quand on relève le seuil de décision.
    À sensibilité et spécificité fixées, elle chute avec la prévalence et ne se transpose donc pas d'une population à l'autre. Contrairement au rappel, elle n'est pas nécessairement monotone en fonction du seuil, et reste indéfinie lorsque rien n'est signalé.
  formalism: |
    précision = VP / (VP + FP)
    VP : vrais positifs ; FP : faux positifs
  references: |
    Davis et Goadrich | The Relationship Between Precision-Recall and ROC Curves | 2006
  related: [rappel, score F1, exactitude, faux positif]
- headword: rappel
  english: recall
  domain: evaluation
  aliases: [sensibilité, taux de vrais positifs]
  minLevel: 5
  texts: |
    Note qui dit combien de trésors une machine a trouvés parmi tous ceux qui étaient cachés.
    Part des cas recherchés qu'un modèle parvient à repérer, par exemple la part des malades qu'un dépistage détecte.
    Proportion des exemples de la classe recherchée que le classifieur retrouve. Elle pénalise les oublis et non les fausses alertes : tout signaler suffit à la porter à 100 %.
    Conditionné à la classe réelle, il ne dépend pas de la prévalence tant que la loi des positifs reste la même, et décroît quand le seuil monte. En recherche d'information, son dénominateur est rarement connu et s'estime en jugeant les résultats réunis de plusieurs systèmes.
  formalism: |
    rappel = VP / (VP + FN)
    VP : vrais positifs ; FN : faux négatifs
  references: |
    Manning et al. | Introduction to Information Retrieval | 2008
  related: [précision, score F1, spécificité, faux négatif]
- headword: score F1
  english: F1 score
  domain: evaluation
  aliases: [F-mesure]
  minLevel: 5
  texts: |
    Note qui n'est bonne que si la machine oublie peu de choses et fait peu de fausses alertes.
    Note unique, entre 0 et 1, qui n'est élevée que si un modèle évite à la fois les oublis et les fausses alertes.
    Moyenne harmonique de la précision et du rappel, tirée vers le plus faible des deux. On la préfère à l'exactitude lorsque la classe recherchée est rare.
    Égal au coefficient de Dice entre ensembles prédit et réel, il ignore les vrais négatifs et change si l'on échange les classes. Il ne se décompose pas par exemple ; en multiclasse, la macro-moyenne traite les classes à égalité, la micro-moyenne favorise les plus fréquentes.
  formalism: |
    F₁ = 2PR / (P + R) = 2VP / (2VP + FP + FN)
    P : précision ; R : rappel
  references: |
    van Rijsbergen | Information Retrieval | 1979
  related: [précision, rappel, coefficient de Dice, exactitude]
- headword: matrice de confusion
  english: confusion matrix
  domain: evaluation
  minLevel: 4
  texts: |
    Tableau qui montre ce qu'une machine mélange : combien de chats elle a pris pour des chiens.
    Tableau qui croise les vraies catégories et les réponses d'un modèle, pour voir combien d'erreurs il commet et lesquelles.
    Tableau de contingence dont chaque case compte les exemples d'une classe réelle attribués à une classe prédite. Sa diagonale porte les succès ; exactitude, précision et rappel s'en déduisent.
    Normalisée par classe réelle, sa diagonale donne les rappels ; par classe prédite, les précisions. Pondérée case par case par des coûts, elle fournit le risque empirique. Elle ne décrit qu'un seuil de décision, et l'orientation des axes varie selon les auteurs.
  formalism: |
    Cᵢⱼ = |{k : yₖ = i et ŷₖ = j}|
  references: |
    Fawcett | An Introduction to ROC Analysis | 2006
  related: [faux positif, faux négatif, exactitude]
- headword: faux positif
  english: false positive
  domain: evaluation
  acronym: FP
  aliases: [erreur de première espèce]
  minLevel: 3
  texts: |
    Alarme qui sonne pour rien, comme un détecteur de fumée déclenché par la vapeur de la douche.
    Cas où un système signale à tort ce qu'il recherche, par exemple un message normal rangé parmi les indésirables.
    Exemple attribué à la classe recherchée alors qu'il n'en fait pas partie. Relever le seuil de décision en réduit le nombre, mais multiplie les cas manqués.
    Son taux se rapporte aux négatifs réels et ne doit pas être confondu avec la part des alertes erronées, qui dépend de la prévalence. Avec des probabilités calibrées, le seuil optimal se déduit du rapport entre son coût et celui d'un cas manqué.
  formalism: |
    taux de faux positifs = FP / (FP + VN)
    VN : vrais négatifs
  references: |
    Neyman et Pearson | On the Problem of the Most Efficient Tests of Statistical Hypotheses | 1933
  related: [faux négatif, taux de faux positifs, précision, matrice de confusion]
- headword: courbe ROC
  english: ROC curve
  domain: evaluation
  aliases: [receiver operating characteristic]
  minLevel: 5
  texts: |
    Dessin qui compare les bonnes et les fausses alertes quand on rend une alarme de plus en plus sensible.
    Graphique qui montre, pour chaque réglage de sensibilité d'un détecteur, la part de cas repérés face à la part de fausses alertes.
    Tracé du taux de vrais positifs en fonction du taux de faux positifs, lorsque le seuil de décision varie. La diagonale correspond au hasard, le coin supérieur gauche à un classifieur parfait.
    Invariante par transformation strictement croissante des scores, elle mesure la discrimination et non la calibration. Son aire est la probabilité qu'un positif soit mieux noté qu'un négatif ; indépendante de la prévalence, elle peut masquer une faible précision lorsque les positifs sont rares.
  formalism: |
    ROC(t) = (P(s > t | y = 0), P(s > t | y = 1))
    s : score ; t : seuil
  references: |
    Fawcett | An Introduction to ROC Analysis | 2006
  related: [aire sous la courbe ROC, courbe précision-rappel, seuil de décision, rappel]
- headword: erreur quadratique moyenne
  english: mean squared error
  domain: evaluation
  acronym: MSE
  aliases: [EQM, perte L2]
  minLevel: 5
  category: loss
  texts: |
    Note qui dit de combien on rate le bon nombre, en punissant très fort les gros écarts.
    Mesure obtenue en élevant au carré chaque écart entre valeur prévue et valeur réelle, puis en divisant leur somme par le nombre de cas.
    Somme des carrés des résidus divisée par le nombre d'exemples, critère usuel en régression. Exprimée dans le carré de l'unité de la cible, elle est très sensible aux valeurs aberrantes.
    Minimisée par l'espérance conditionnelle, elle correspond à la log-vraisemblance négative d'un bruit gaussien de variance fixe, et se décompose en biais au carré, variance et bruit. Face à une cible multimodale, elle prédit une moyenne parfois invraisemblable, d'où le flou des images ainsi reconstruites.
  formalism: |
    MSE = (1/n) ∑ᵢ (yᵢ − ŷᵢ)²
  references: |
    Bishop | Pattern Recognition and Machine Learning | 2006
  related: [erreur absolue moyenne, racine de l'erreur quadratique moyenne, régression, fonction de perte]
- headword: perplexité
  english: perplexity
  domain: evaluation
  acronym: PPL
  minLevel: 6
  texts: |
    Nombre qui dit entre combien de mots une machine hésite pour continuer une phrase.
    Mesure de la surprise d'un modèle devant un texte : plus elle est basse, mieux il en prévoyait les mots.
    Exponentielle de l'entropie croisée moyenne par jeton d'un modèle de langage sur un texte. Une valeur de k équivaut à hésiter uniformément entre k possibilités à chaque position.
    Inverse de la moyenne géométrique des probabilités attribuées, elle n'est comparable qu'à corpus et découpage identiques, sinon il faut la ramener à des bits par octet. Elle ne s'applique pas directement aux modèles masqués et ne mesure ni la factualité ni l'utilité des réponses.
  formalism: |
    PPL = exp(−(1/n) ∑ₜ ln p(xₜ | x₁, …, xₜ₋₁))
  references: |
    Jelinek et al. | Perplexity—a Measure of the Difficulty of Speech Recognition Tasks | 1977
  related: [entropie croisée, modèle de langage, bits par caractère]
- headword: banc d'essai
  english: benchmark
  domain: evaluation
  aliases: [test de référence]
  minLevel: 4
  texts: |
    Même concours passé par plusieurs machines, pour savoir laquelle est la plus forte.
    Série d'épreuves identiques pour tous, avec une notation commune, qui permet de comparer équitablement plusieurs modèles.
    Ensemble normalisé de tâches, de données et de métriques, accompagné d'un protocole, destiné à comparer des systèmes. Il rend les progrès mesurables, mais perd son pouvoir discriminant quand les scores plafonnent.
    Sa validité dépend du lien entre les épreuves et la capacité prétendument mesurée. Contamination des corpus, optimisation ciblée et sensibilité au format gonflent ou déplacent les scores ; un écart n'a de sens qu'avec un intervalle de confiance et des budgets de calcul comparables.
  references: |
    Raji et al. | AI and the Everything in the Whole Wide World Benchmark | 2021
  related: [jeu de test, tableau de classement, contamination des données de test, métrique]
