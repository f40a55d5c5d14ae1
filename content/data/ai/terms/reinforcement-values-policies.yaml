- headword: état
  english: state
  domain: reinforcement
  minLevel: 4
  texts: |
    Situation complète d'un jeu à un moment donné, comme la place de tous les pions.
    Description complète de la situation où se trouve un agent à un instant, à partir de laquelle la suite peut être prévue.
    Variable d'un processus de décision qui résume tout le passé utile pour prédire transitions et récompenses. Elle se distingue de l'observation, qui peut n'en révéler qu'une partie.
    Sa définition est un choix de modélisation : omettre une vitesse, ou le temps restant en horizon fini, peut rendre insuffisantes les politiques stationnaires. Le nombre de configurations croît exponentiellement avec celui des variables ; la bisimulation regroupe celles dont récompenses et transitions sont équivalentes.
  related: [observation, propriété de Markov, processus de décision markovien, action]
- headword: action
  english: action
  domain: reinforcement
  minLevel: 3
  texts: |
    Ce qu'un robot ou un joueur choisit de faire à un moment : avancer, sauter, tourner.
    Choix qu'un agent effectue à une étape pour influencer son environnement, comme jouer un coup ou actionner un moteur.
    Variable de décision que l'agent transmet à l'environnement à chaque pas, selon sa politique. Avec l'état courant, elle détermine la loi de la récompense et de l'état suivant.
    Son niveau d'abstraction, du couple moteur à la consigne de déplacement, fixe la frontière entre agent et environnement. Quand le pas de temps diminue, les écarts de valeur entre décisions s'amenuisent et l'exploration devient difficile, d'où leur répétition sur plusieurs pas.
  formalism: |
    aₜ ∼ π(· | sₜ)
  related: [espace d'actions, politique, état, option]
- headword: observation
  english: observation
  domain: reinforcement
  minLevel: 4
  texts: |
    Ce qu'un robot voit ou entend à un moment, sans forcément savoir tout ce qui l'entoure.
    Information qu'un agent reçoit de son environnement à chaque étape, souvent incomplète, comme ses seules cartes au poker.
    Signal perçu par l'agent, fonction éventuellement bruitée de l'état. L'environnement est dit totalement observable lorsque ce signal suffit à retrouver l'état.
    Des états demandant des décisions opposées peuvent produire le même signal : la meilleure politique sans mémoire peut alors être stochastique. Empiler quelques images restitue les vitesses, mais les dépendances longues exigent une mémoire récurrente ou un état de croyance.
  formalism: |
    oₜ ∼ O(· | sₜ, aₜ₋₁)
    O : loi d'observation
  related: [état, POMDP, état de croyance]
- headword: épisode
  english: episode
  domain: reinforcement
  minLevel: 4
  texts: |
    Une partie entière jouée par une machine, du départ jusqu'à la victoire ou la défaite.
    Essai complet d'un agent, du début d'une tâche à sa fin, après lequel tout est remis à zéro.
    Séquence d'interaction allant d'un état initial à un état terminal, suivie d'une réinitialisation de l'environnement. Les tâches ainsi découpées s'opposent aux tâches continues, qui n'ont pas de fin.
    La loi des états initiaux fait partie de l'objectif et conditionne l'exploration. Une interruption par limite de temps n'est pas une vraie terminaison et ne doit pas annuler la valeur future ; gratuite en simulation, la réinitialisation est un coût majeur en robotique.
  related: [trajectoire, état terminal, horizon]
- headword: trajectoire
  english: trajectory
  domain: reinforcement
  aliases: [rollout]
  minLevel: 5
  texts: |
    Liste, dans l'ordre, de ce qu'une machine a vu, fait et gagné pendant un moment de jeu.
    Suite des situations, des choix et des récompenses vécus par un agent, enregistrée pour servir à son apprentissage.
    Séquence d'états, d'actions et de récompenses engendrée par une politique dans un environnement. Elle peut couvrir un épisode entier ou seulement un fragment.
    Sa probabilité se factorise en termes de politique et de dynamique. Ces derniers disparaissent du gradient du logarithme comme du rapport entre deux politiques, ce qui rend possibles gradient de politique et échantillonnage préférentiel sans connaître les transitions.
  formalism: |
    τ = (s₀, a₀, r₁, s₁, a₁, …)
    p(τ) = p(s₀) ∏ₜ π(aₜ|sₜ) p(sₜ₊₁, rₜ₊₁|sₜ, aₜ)
  related: [épisode, retour cumulé, politique]
- headword: retour cumulé
  english: return
  domain: reinforcement
  aliases: [gain cumulé, retour actualisé]
  minLevel: 5
  texts: |
    Total des points gagnés à partir de maintenant jusqu'à la fin de la partie.
    Somme des récompenses qu'un agent obtient effectivement à partir d'un instant, les plus lointaines comptant souvent un peu moins.
    Somme, généralement actualisée, des récompenses futures le long d'une trajectoire. C'est une variable aléatoire, dont l'espérance conditionnelle définit la fonction de valeur.
    Pour des récompenses bornées par R en valeur absolue et γ < 1, il est borné par R/(1 − γ). Sa réalisation estime sans biais la valeur de la politique suivie, mais avec une forte variance ; n'en maximiser que l'espérance ignore le risque.
  formalism: |
    Gₜ = rₜ₊₁ + γ rₜ₊₂ + γ² rₜ₊₃ + …
    Gₜ = rₜ₊₁ + γ Gₜ₊₁
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
  related: [récompense, facteur d'actualisation, fonction de valeur, retour à n pas]
- headword: facteur d'actualisation
  english: discount factor
  domain: reinforcement
  aliases: [facteur d'escompte]
  minLevel: 5
  texts: |
    Réglage qui dit combien un bonbon promis pour demain vaut moins qu'un bonbon tout de suite.
    Nombre entre 0 et 1 qui réduit le poids des récompenses lointaines : plus il est petit, plus l'agent vise le gain immédiat.
    Coefficient γ dont les puissances pondèrent les récompenses futures. Strictement inférieur à un, il fait converger le retour pour des récompenses bornées et rend l'opérateur de Bellman contractant.
    Il équivaut en espérance à une probabilité d'arrêt de 1 − γ à chaque pas. Le réduire diminue la variance et accélère la convergence, mais peut changer la politique optimale ; dans un processus fini, une même politique reste optimale pour tout γ assez proche de un.
  formalism: |
    poids d'une récompense retardée de k pas : γᵏ
    horizon effectif ≈ 1 / (1 − γ)
  related: [retour cumulé, horizon, équation de Bellman]
- headword: horizon
  english: horizon
  domain: reinforcement
  minLevel: 5
  texts: |
    Nombre de coups à venir dont un joueur tient compte pour décider.
    Nombre d'étapes futures sur lesquelles un agent cherche à gagner le plus possible, qui peut être limité ou infini.
    Nombre de pas de décision pris en compte par le critère d'optimisation. S'il est fini, la politique optimale dépend en général du temps restant et se calcule par récurrence arrière.
    Le cas infini exige un critère actualisé, moyen ou une terminaison assurée. La difficulté statistique en dépend fortement : avec un simulateur, estimer les valeurs optimales à ε près demande de l'ordre de 1/((1 − γ)³ε²) tirages par couple état-action, aux logarithmes près.
  formalism: |
    J = E[r₁ + r₂ + … + r_H]
    H : horizon fini
  references: |
    Puterman | Markov Decision Processes: Discrete Stochastic Dynamic Programming | 1994
  related: [facteur d'actualisation, épisode, retour cumulé]
- headword: espace d'actions
  english: action space
  domain: reinforcement
  minLevel: 5
  texts: |
    Liste de tout ce qu'un joueur a le droit de faire, comme les boutons d'une manette.
    Ensemble de tous les choix offerts à un agent, en nombre fini comme des coups d'échecs ou continus comme l'angle d'un volant.
    Ensemble des décisions admissibles d'un processus de décision, discret, continu ou mixte, et parfois dépendant de l'état. Sa nature détermine la paramétrisation de la politique.
    Maximiser une valeur par énumération devient impraticable s'il est continu ou combinatoire, d'où les acteurs explicites et les factorisations autorégressives. Les choix illicites se masquent avant le softmax ; borner une gaussienne par une tangente hyperbolique impose de corriger sa densité par le jacobien.
  related: [action, politique, processus de décision markovien]
- headword: fonction de transition
  english: transition function
  domain: reinforcement
  aliases: [noyau de transition]
  minLevel: 5
  texts: |
    Règle du jeu qui dit ce qui peut arriver après chaque coup.
    Règle qui donne les chances d'aboutir à chaque nouvelle situation, selon la situation actuelle et le choix de l'agent.
    Loi de probabilité de l'état suivant, conditionnellement à l'état et à l'action courants. Elle décrit la dynamique de l'environnement, connue en planification et inconnue en apprentissage.
    Sa forme tabulaire compte |S|² × |A| coefficients ; un simulateur permet seulement d'en tirer des échantillons. Moyennée par une politique stationnaire, elle définit une chaîne de Markov. Les processus robustes optimisent le pire cas sur un ensemble de dynamiques plausibles.
  formalism: |
    P(s′ | s, a) = Pr(sₜ₊₁ = s′ | sₜ = s, aₜ = a)
  related: [processus de décision markovien, propriété de Markov, modèle du monde]
- headword: état terminal
  english: terminal state
  domain: reinforcement
  minLevel: 5
  texts: |
    Situation où la partie s'arrête, comme un échec et mat.
    Situation qui met fin à une tâche, par réussite ou par échec, et après laquelle plus aucune récompense n'est reçue.
    Configuration qui clôt un épisode et dont la valeur est nulle par convention. On la modélise comme absorbante et sans récompense, ce qui unifie tâches épisodiques et continues.
    La cible d'apprentissage s'y réduit à la dernière récompense, alors qu'une simple troncature doit conserver la valeur estimée de la suite. Ajouter une constante aux récompenses cesse d'être neutre : des valeurs négatives poussent à finir vite, des positives à prolonger l'épisode.
  formalism: |
    cible = r + γ (1 − d) V(s′)
    d = 1 si s′ est terminal, 0 sinon
  related: [épisode, état, horizon]
- headword: propriété de Markov
  english: Markov property
  domain: reinforcement
  aliases: [hypothèse de Markov]
  minLevel: 5
  texts: |
    Idée que seule compte la case où l'on est, et pas le chemin suivi pour y arriver.
    Caractère d'un système dont l'avenir dépend seulement de la situation présente, sans que le passé apporte d'information en plus.
    Indépendance conditionnelle du futur et du passé sachant l'état présent et, dans un processus de décision, l'action choisie. Elle fonde les équations de Bellman.
    Elle tient à la représentation : tout processus la vérifie si l'on prend l'historique entier pour état, au prix d'un espace croissant. Une fonction d'un processus markovien ne l'est généralement pas, si bien qu'agrégation d'états et observation partielle la détruisent.
  formalism: |
    P(sₜ₊₁ | s₀, a₀, …, sₜ, aₜ) = P(sₜ₊₁ | sₜ, aₜ)
  related: [chaîne de Markov, processus de décision markovien, état]
- headword: fonction de valeur d'action
  english: action-value function
  domain: reinforcement
  aliases: [fonction Q, valeur Q]
  minLevel: 5
  texts: |
    Note donnée à chaque coup possible, selon tous les points qu'il devrait rapporter jusqu'à la fin.
    Estimation du gain total qu'un agent peut espérer s'il fait un choix précis dans une situation, puis poursuit selon sa stratégie.
    Espérance du retour lorsqu'on exécute une action donnée dans un état, puis qu'on suit une politique. Contrairement à la valeur d'état, elle permet de décider sans modèle des transitions.
    Toute politique gloutonne pour Q* est optimale, et une erreur uniforme ε sur Q* coûte au plus 2ε/(1 − γ) en valeur. Les estimations d'actions rarement essayées sont des extrapolations, dont la maximisation sélectionne justement les erreurs positives.
  formalism: |
    Q(s, a) = E[Gₜ | sₜ = s, aₜ = a]
    V(s) = ∑ₐ π(a | s) Q(s, a)
    Gₜ : retour en suivant ensuite π
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
  related: [fonction de valeur, fonction d'avantage, Q-learning]
- headword: fonction d'avantage
  english: advantage function
  domain: reinforcement
  minLevel: 6
  texts: |
    Note qui dit si un coup est meilleur ou moins bon que ce qu'on joue d'habitude.
    Écart entre le gain attendu d'un choix précis et le gain moyen que l'agent obtient d'ordinaire dans la même situation.
    Différence entre la valeur d'une action et la valeur de l'état, sous une même politique. Elle pondère le gradient de politique, généralement avec moins de variance que le retour brut.
    Sa moyenne sous la politique est nulle, et l'erreur de différence temporelle l'estime sans biais si la valeur d'état est exacte. L'écart de performance entre deux politiques est l'espérance, sous la nouvelle, de la somme actualisée des avantages de l'ancienne.
  formalism: |
    A(s, a) = Q(s, a) − V(s)
    ∑ₐ π(a | s) A(s, a) = 0
  related: [fonction de valeur d'action, estimation généralisée de l'avantage, acteur-critique]
- headword: politique optimale
  english: optimal policy
  domain: reinforcement
  minLevel: 5
  texts: |
    Meilleure façon possible de jouer, qui rapporte en moyenne le plus de points.
    Stratégie qu'aucune autre ne dépasse en gain moyen à long terme, quelle que soit la situation de départ.
    Règle de décision dont la valeur est maximale en tout état. Un processus de décision markovien fini et actualisé en admet toujours une qui soit déterministe et stationnaire.
    La valeur optimale est unique, mais toute règle qui se concentre sur les maxima de Q* l'atteint. Sous contraintes, l'aléa peut devenir nécessaire ; dans une classe paramétrée restreinte, le meilleur choix dépend en général de la loi des états initiaux.
  formalism: |
    π*(s) ∈ argmaxₐ Q*(s, a)
  references: |
    Puterman | Markov Decision Processes: Discrete Stochastic Dynamic Programming | 1994
  related: [politique, politique gloutonne, équation de Bellman]
- headword: politique stochastique
  english: stochastic policy
  domain: reinforcement
  minLevel: 5
  texts: |
    Façon d'agir où, dans chaque situation, un robot lance une sorte de dé pour choisir.
    Stratégie d'un agent qui donne, pour chaque situation, une probabilité à chaque choix au lieu d'en imposer un seul.
    Règle de décision qui associe à chaque état une loi de probabilité sur les actions. On la paramètre typiquement par un softmax dans le cas discret, par une gaussienne dans le cas continu.
    Elle assure l'exploration et rend l'objectif dérivable même avec des actions discrètes. Superflue à l'optimum d'un processus markovien sans contrainte, elle peut être nécessaire face à un adversaire ; un bonus d'entropie l'empêche de devenir trop tôt déterministe.
  formalism: |
    π(a | s) ≥ 0 et ∑ₐ π(a | s) = 1
  related: [politique, stratégie mixte, gradient de politique, exploration de Boltzmann]
- headword: politique gloutonne
  english: greedy policy
  domain: reinforcement
  minLevel: 5
  texts: |
    Façon de jouer qui prend toujours le coup le mieux noté, sans jamais en essayer d'autres.
    Stratégie qui retient systématiquement le choix jugé le meilleur d'après les estimations du moment, sans aucune exploration.
    Règle qui sélectionne en chaque état une action de valeur estimée maximale. Elle n'est pas myope pour autant, puisque cette valeur intègre les récompenses futures.
    Construite sur la valeur exacte d'une politique, elle fait au moins aussi bien que celle-ci. Suivie pendant l'apprentissage, elle peut ne jamais corriger une sous-estimation ; la discontinuité de l'argmax provoque en outre des oscillations avec l'approximation de fonction.
  formalism: |
    π(s) ∈ argmaxₐ Q(s, a)
  related: [stratégie epsilon-gloutonne, politique optimale, amélioration de politique]
- headword: politique de comportement
  english: behavior policy
  domain: reinforcement
  minLevel: 6
  texts: |
    Façon de jouer utilisée pour récolter des exemples, même si l'on veut en apprendre une autre.
    Stratégie réellement suivie pour recueillir de l'expérience, qui peut différer de celle que l'agent cherche à évaluer ou à améliorer.
    Règle de décision qui engendre les données d'apprentissage, par opposition à la politique cible. Les deux coïncident en on-policy et diffèrent en off-policy.
    La condition de couverture exige une probabilité non nulle pour toute action que la cible peut choisir, et de faibles probabilités font exploser les poids d'importance. Si elle dépend de variables non enregistrées, les estimations subissent un biais de confusion.
  formalism: |
    π(a | s) > 0 ⇒ b(a | s) > 0
    ρ = π(a | s) / b(a | s)
    b : comportement ; π : cible ; ρ : poids
  related: [apprentissage off-policy, évaluation hors politique, politique]
- headword: apprentissage par essais et erreurs
  english: trial-and-error learning
  domain: reinforcement
  minLevel: 2
  texts: |
    Façon de progresser en tentant, en ratant et en recommençant, comme pour faire du vélo.
    Manière d'apprendre sans qu'on montre la solution : on tente plusieurs choses, on garde ce qui réussit et on abandonne le reste.
    Acquisition d'un comportement par variation des actions et sélection selon leurs conséquences. Le signal reçu est évaluatif : il note ce qui a été fait sans indiquer ce qu'il fallait faire.
    La loi de l'effet de Thorndike y réunit recherche et mémoire, en associant à une situation les réponses suivies de satisfaction. Le procédé suppose des échecs tolérables, et une recherche non dirigée peut demander un nombre de tentatives exponentiel en la longueur de la solution.
  references: |
    Thorndike | Animal Intelligence: Experimental Studies | 1911
  related: [apprentissage par renforcement, conditionnement opérant, dilemme exploration-exploitation]
- headword: conditionnement opérant
  english: operant conditioning
  domain: reinforcement
  aliases: [conditionnement instrumental]
  minLevel: 4
  texts: |
    Façon dont un animal apprend à refaire un geste parce qu'il lui rapporte une friandise.
    Mécanisme étudié par le psychologue Skinner, par lequel un comportement devient plus ou moins fréquent selon ses conséquences agréables ou pénibles.
    Forme d'apprentissage animal où la probabilité d'une réponse est modifiée par les renforcements et les punitions qui en dépendent. Dans le conditionnement pavlovien, le stimulus survient quoi que fasse le sujet.
    Le renforcement négatif accroît une réponse en retirant un stimulus aversif et ne se confond pas avec la punition ; un renforcement intermittent résiste mieux à l'extinction. Dévaluer la récompense distingue habitudes et conduites dirigées vers un but, rapprochées des méthodes sans et avec modèle.
  references: |
    Skinner | The Behavior of Organisms: An Experimental Analysis | 1938
  related: [apprentissage par essais et erreurs, récompense, apprentissage par renforcement]
- headword: stratégie epsilon-gloutonne
  english: epsilon-greedy strategy
  domain: reinforcement
  aliases: [epsilon-greedy]
  minLevel: 5
  texts: |
    Habitude de prendre presque toujours son plat préféré, mais parfois un plat tiré au sort.
    Règle qui fait le plus souvent le choix jugé le meilleur et, avec une petite probabilité, un choix entièrement au hasard.
    Règle d'exploration qui tire une action uniformément avec la probabilité ε et prend sinon celle de plus forte valeur estimée. On fait souvent décroître ε au cours de l'apprentissage.
    À ε constant, le regret d'un bandit est linéaire ; une décroissance en 1/t le rend logarithmique si la constante est adaptée aux écarts entre bras. Aveugle à l'incertitude et sans cohérence temporelle, elle peut exiger un temps exponentiel pour atteindre une récompense lointaine.
  formalism: |
    π(a | s) = 1 − ε + ε/|A| pour l'action gloutonne
    π(a | s) = ε/|A| pour chacune des autres
  related: [politique gloutonne, dilemme exploration-exploitation, exploration de Boltzmann]
- headword: programmation dynamique
  english: dynamic programming
  domain: reinforcement
  minLevel: 4
  texts: |
    Façon de résoudre un gros problème en notant les réponses des petits, pour ne jamais les recalculer.
    Méthode qui décompose un problème en sous-problèmes, résout chacun une seule fois et combine leurs résultats gardés en mémoire.
    Méthode d'optimisation, due à Bellman, qui exploite une récurrence entre sous-problèmes se recouvrant. En renforcement, elle désigne le calcul des valeurs et des politiques à partir d'un modèle connu.
    Son coût est polynomial en nombre d'états et d'actions, alors que les politiques sont en nombre exponentiel. Mais les états croissent eux-mêmes exponentiellement avec le nombre de variables : ce fléau de la dimension motive les variantes asynchrones, échantillonnées et approchées.
  formalism: |
    Vₜ(s) = maxₐ E[r + Vₜ₊₁(s′) | s, a]
    calcul à rebours, depuis la dernière étape
  references: |
    Bellman | Dynamic Programming | 1957
  related: [principe d'optimalité, itération sur la valeur, itération sur la politique, équation de Bellman]
- headword: itération sur la valeur
  english: value iteration
  domain: reinforcement
  minLevel: 5
  texts: |
    Calcul qui renote sans cesse chaque case d'un labyrinthe d'après sa meilleure voisine, jusqu'à ce que rien ne bouge.
    Méthode qui, connaissant les règles, recalcule la note de chaque situation d'après le meilleur choix possible, jusqu'à ce que les notes se stabilisent.
    Algorithme de programmation dynamique qui applique de façon répétée l'opérateur d'optimalité de Bellman à tous les états. La politique s'extrait à la fin par un choix glouton.
    Pour γ < 1, l'erreur en norme infinie est multipliée par au plus γ à chaque balayage, de coût O(|S|²|A|). La politique gloutonne devient souvent optimale bien avant la convergence des valeurs ; les mises à jour asynchrones convergent si aucun état n'est délaissé.
  formalism: |
    Vₖ₊₁(s) = maxₐ E[r + γ Vₖ(s′) | s, a]
    ‖Vₖ − V*‖∞ ≤ γᵏ ‖V₀ − V*‖∞
  references: |
    Bellman | Dynamic Programming | 1957
  related: [itération sur la politique, opérateur de Bellman, programmation dynamique]
- headword: itération sur la politique
  english: policy iteration
  domain: reinforcement
  minLevel: 5
  texts: |
    Méthode en boucle : on note entièrement sa façon de jouer, on la corrige, puis on recommence.
    Méthode qui alterne deux étapes, calculer ce que rapporte une stratégie puis la corriger, jusqu'à ce qu'elle ne change plus.
    Algorithme de programmation dynamique qui alterne évaluation exacte de la politique courante et amélioration gloutonne. Dans un processus fini actualisé, il atteint l'optimum en un nombre fini d'étapes.
    Il s'interprète comme une méthode de Newton sur l'équation de Bellman : peu d'étapes, mais chacune résout un système linéaire en O(|S|³). Tronquer l'évaluation donne la variante modifiée, dont le cas à un seul balayage est l'itération sur la valeur.
  formalism: |
    Qₖ = valeur d'action exacte de πₖ
    πₖ₊₁(s) ∈ argmaxₐ Qₖ(s, a)
  references: |
    Howard | Dynamic Programming and Markov Processes | 1960
  related: [itération sur la valeur, évaluation de politique, amélioration de politique]
- headword: évaluation de politique
  english: policy evaluation
  domain: reinforcement
  minLevel: 5
  texts: |
    Calcul des points que rapporte en moyenne une façon de jouer, sans la modifier.
    Calcul du gain moyen qu'une stratégie fixée procure depuis chaque situation, sans chercher encore à faire mieux.
    Problème de prédiction qui consiste à déterminer la fonction de valeur d'une politique donnée. Il se résout par système linéaire avec un modèle, par Monte-Carlo ou différence temporelle sinon.
    La matrice I − γP est inversible pour γ < 1, et l'itération du point fixe évite le coût cubique de la résolution directe. Avec une approximation linéaire, Monte-Carlo vise la projection de la vraie valeur, tandis que TD atteint le point fixe de l'opérateur projeté.
  formalism: |
    V = r + γ P V, soit V = (I − γ P)⁻¹ r
    P, r : transitions et récompenses sous π
  related: [amélioration de politique, itération sur la politique, fonction de valeur, évaluation hors politique]
- headword: amélioration de politique
  english: policy improvement
  domain: reinforcement
  minLevel: 5
  texts: |
    Étape où l'on remplace ses coups habituels par ceux qui ont reçu une meilleure note.
    Étape qui construit une stratégie au moins aussi bonne que l'ancienne, en adoptant partout le choix le mieux évalué.
    Construction d'une nouvelle règle de décision, gloutonne par rapport à la valeur d'action de la précédente. Un théorème garantit que la valeur ne diminue en aucun état.
    La preuve repose sur la monotonie de l'opérateur de Bellman ; l'absence de tout progrès strict signifie que l'équation d'optimalité est satisfaite. Avec des valeurs approchées, la garantie tombe, d'où les mises à jour prudentes par mélange ou par région de confiance.
  formalism: |
    si Q(s, π′(s)) ≥ V(s) pour tout s,
    alors V′(s) ≥ V(s) pour tout s
    Q, V : valeurs de π ; V′ : valeur de π′
  related: [évaluation de politique, itération sur la politique, politique gloutonne]
- headword: opérateur de Bellman
  english: Bellman operator
  domain: reinforcement
  minLevel: 6
  texts: |
    Calcul qui refait une fois les notes de toutes les cases en regardant un seul coup plus loin.
    Transformation qui remplace la note de chaque situation par la récompense immédiate augmentée de la note, un peu réduite, de la situation suivante.
    Application qui transforme une fonction de valeur par une anticipation à un pas, en moyenne sous une politique ou en maximisant sur les actions. Son point fixe est la valeur cherchée.
    Monotone et γ-contractant en norme infinie, il admet un point fixe unique pour γ < 1, par le théorème de Banach. Composé avec une projection aux moindres carrés, il peut cesser d'être contractant, ce qui explique des divergences avec approximation de fonction.
  formalism: |
    (TV)(s) = maxₐ E[r + γ V(s′) | s, a]
    ‖TU − TV‖∞ ≤ γ ‖U − V‖∞
  references: |
    Bertsekas et Tsitsiklis | Neuro-Dynamic Programming | 1996
  related: [équation de Bellman, itération sur la valeur, fonction de valeur]
- headword: principe d'optimalité
  english: principle of optimality
  domain: reinforcement
  aliases: [principe de Bellman]
  minLevel: 5
  texts: |
    Idée que la fin du plus court chemin est elle-même un plus court chemin.
    Règle selon laquelle, dans un plan qui est le meilleur possible, ce qui reste à faire est toujours le meilleur plan depuis le point atteint.
    Propriété énoncée par Bellman : quelle que soit la première décision d'une politique optimale, les suivantes sont optimales pour l'état qui en résulte. Elle justifie la programmation dynamique.
    Elle suppose un état suffisant et un critère qui se décompose récursivement de façon monotone. Elle échoue pour un objectif moyenne-variance ou une actualisation hyperbolique, qui rendent les préférences temporellement incohérentes ; enrichir l'état permet parfois de la rétablir.
  references: |
    Bellman | Dynamic Programming | 1957
  related: [programmation dynamique, équation de Bellman, politique optimale]
- headword: apprentissage par différence temporelle
  english: temporal-difference learning
  domain: reinforcement
  acronym: TD
  minLevel: 5
  texts: |
    Façon de corriger sa prévision à chaque pas du trajet, sans attendre d'être arrivé.
    Méthode qui ajuste une prévision de gain d'après la récompense reçue et la prévision suivante, sans attendre la fin de la partie.
    Famille de méthodes sans modèle qui rapprochent la valeur d'un état d'une cible construite sur l'estimation de son successeur. Elle combine l'échantillonnage de Monte-Carlo et l'amorçage de la programmation dynamique.
    La cible est biaisée mais moins variable qu'un retour complet. La convergence est établie en tabulaire, ou en linéaire on-policy, avec des pas de Robbins-Monro ; ce n'est pas une vraie descente de gradient, et elle peut diverger hors politique ou en non linéaire.
  formalism: |
    V(s) ← V(s) + α [r + γ V(s′) − V(s)]
    α : taux d'apprentissage
  references: |
    Sutton | Learning to Predict by the Methods of Temporal Differences | 1988
  related: [erreur de différence temporelle, SARSA, Q-learning, contrôle Monte-Carlo]
- headword: erreur de différence temporelle
  english: temporal-difference error
  domain: reinforcement
  aliases: [erreur TD]
  minLevel: 6
  texts: |
    Bonne ou mauvaise surprise d'une machine qui compare, après un coup, ses gains à ce qu'elle attendait.
    Écart entre une prévision de gain et sa version révisée un pas plus tard, une fois la récompense connue.
    Différence entre la cible à un pas, récompense plus valeur actualisée de l'état suivant, et la valeur estimée de l'état courant. Elle sert de signal de mise à jour.
    Son espérance conditionnelle est l'erreur de Bellman ; minimiser son carré pénalise en plus la variance des cibles et ne donne donc pas la vraie valeur en milieu stochastique. L'activité phasique des neurones dopaminergiques présente des propriétés analogues.
  formalism: |
    δₜ = rₜ₊₁ + γ V(sₜ₊₁) − V(sₜ)
  references: |
    Schultz et al. | A Neural Substrate of Prediction and Reward | 1997
  related: [apprentissage par différence temporelle, fonction d'avantage, équation de Bellman]
- headword: SARSA
  english: SARSA
  domain: reinforcement
  minLevel: 5
  texts: |
    Méthode qui note un coup d'après le coup vraiment joué ensuite, même si c'était une maladresse.
    Méthode qui apprend la valeur d'un choix à partir du choix suivant réellement effectué, et tient donc compte des risques de l'exploration.
    Algorithme de contrôle on-policy par différence temporelle, nommé d'après le quintuplet état, action, récompense, état, action. Sa cible utilise l'action suivante tirée par la politique, là où Q-learning prend le maximum.
    En tabulaire, il converge vers l'optimum avec des pas adaptés si l'exploration est infinie et la politique gloutonne à la limite. À exploration constante, il évite les chemins où un écart coûte cher ; Expected SARSA réduit la variance en moyennant sur l'action suivante.
  formalism: |
    Q(s, a) ← Q(s, a) + α δ
    δ = r + γ Q(s′, a′) − Q(s, a)
  references: |
    Rummery et Niranjan | On-Line Q-Learning Using Connectionist Systems | 1994
  related: [Q-learning, apprentissage on-policy, apprentissage par différence temporelle]
- headword: trace d'éligibilité
  english: eligibility trace
  domain: reinforcement
  minLevel: 6
  texts: |
    Marque laissée sur les cases visitées, qui s'efface peu à peu et indique lesquelles récompenser.
    Mémoire qui s'estompe avec le temps et permet de répartir une récompense sur les situations récemment traversées.
    Variable décroissante associée à chaque état ou paramètre, qui module sa part dans la mise à jour par l'erreur courante. Dans TD(λ), elle relie la méthode à un pas, λ = 0, à Monte-Carlo, λ = 1.
    Cette vue arrière réalise en ligne une moyenne géométrique des retours à n pas. L'équivalence est exacte pour des mises à jour différées, ou avec les traces hollandaises en linéaire ; hors politique, il faut couper ou pondérer la mémoire, comme dans Retrace.
  formalism: |
    z ← γ λ z + ∇V(s)
    w ← w + α δ z
    δ : erreur de différence temporelle
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
  related: [retour à n pas, apprentissage par différence temporelle, attribution du crédit]
- headword: retour à n pas
  english: n-step return
  domain: reinforcement
  minLevel: 6
  texts: |
    Total qui compte les vrais points de quelques coups, puis devine ceux du reste de la partie.
    Estimation du gain qui additionne les récompenses observées pendant un nombre fixé d'étapes et complète par une prévision pour la suite.
    Cible formée des n premières récompenses actualisées et de la valeur estimée de l'état atteint. Elle est intermédiaire entre la différence temporelle à un pas et Monte-Carlo.
    Le biais dû à l'estimation finale est réduit d'un facteur γⁿ, tandis que la variance et le délai de mise à jour augmentent. Sur des données rejouées, les actions intermédiaires viennent d'une autre politique ; ce biais est souvent toléré pour de petits n.
  formalism: |
    G = rₜ₊₁ + … + γⁿ⁻¹ rₜ₊ₙ + γⁿ V(sₜ₊ₙ)
  related: [retour cumulé, trace d'éligibilité, apprentissage par différence temporelle]
- headword: contrôle Monte-Carlo
  english: Monte Carlo control
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode qui attend la fin de chaque partie pour noter les coups joués et mieux choisir ensuite.
    Méthode qui améliore une stratégie en jouant des parties entières et en faisant la moyenne des gains obtenus après chaque choix.
    Recherche d'une politique optimale qui estime les valeurs d'action par la moyenne de retours complets, puis améliore la politique de façon gloutonne. Elle n'utilise ni modèle ni amorçage.
    Elle exige des épisodes finis et une exploration entretenue, par départs exploratoires ou politiques ε-douces. À politique fixée, l'estimateur de première visite est sans biais mais très variable ; ne s'appuyant pas sur les états suivants, il souffre moins d'une violation de l'hypothèse markovienne.
  formalism: |
    Q(s, a) ← Q(s, a) + (G − Q(s, a)) / N(s, a)
    G : retour observé ; N : nombre de visites
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
  related: [apprentissage par différence temporelle, retour cumulé, REINFORCE]
- headword: apprentissage on-policy
  english: on-policy learning
  domain: reinforcement
  aliases: [apprentissage sur politique]
  minLevel: 6
  texts: |
    Façon de progresser en étudiant seulement les parties que l'on vient de jouer soi-même.
    Manière d'apprendre où l'agent améliore la stratégie même qu'il est en train de suivre, à partir de son expérience toute fraîche.
    Régime où la politique évaluée ou optimisée est celle qui engendre les données. SARSA et REINFORCE en relèvent ; les transitions deviennent périmées dès que la politique change.
    Pondérer les états par leur fréquence de visite stabilise l'évaluation linéaire par différence temporelle, mais la faible réutilisation coûte beaucoup d'interactions. Plusieurs passes sur un lot ou des acteurs asynchrones rompent déjà l'hypothèse, d'où les rapports d'importance de PPO et de V-trace.
  related: [apprentissage off-policy, SARSA, optimisation proximale de politique]
- headword: apprentissage off-policy
  english: off-policy learning
  domain: reinforcement
  aliases: [apprentissage hors politique]
  minLevel: 6
  texts: |
    Façon d'apprendre une manière de jouer tout en jouant d'une autre manière.
    Manière d'apprendre où l'agent améliore une stratégie grâce à l'expérience produite par une autre, plus ancienne ou plus aventureuse.
    Régime où la politique cible diffère de la politique de comportement qui engendre les données. Il autorise le rejeu d'expérience et, contrairement au cadre hors ligne, n'interdit pas de nouvelles interactions.
    Une cible à un pas sur les valeurs d'action se passe de correction, alors que les retours plus longs demandent des poids d'importance très variables. Le décalage de la distribution des états subsiste et peut faire diverger l'amorçage avec approximation de fonction.
  related: [apprentissage on-policy, politique de comportement, Q-learning, apprentissage par renforcement hors ligne]
- headword: renforcement sans modèle
  english: model-free reinforcement learning
  domain: reinforcement
  minLevel: 5
  texts: |
    Façon d'apprendre les bons réflexes par la pratique, sans jamais chercher à prévoir comment le monde va changer.
    Approche où l'agent apprend directement quels choix rapportent, sans se construire de description du fonctionnement de son environnement.
    Famille de méthodes qui estiment une valeur ou une politique à partir des transitions vécues, sans représenter la dynamique ni planifier. Q-learning et les gradients de politique en font partie.
    Elle évite le biais d'une dynamique apprise et décide à faible coût, mais réclame souvent plus d'interactions et s'adapte lentement à un changement de récompense. La frontière est poreuse, une mémoire de rejeu jouant le rôle d'un modèle non paramétrique.
  related: [renforcement fondé sur un modèle, Q-learning, gradient de politique]
- headword: renforcement fondé sur un modèle
  english: model-based reinforcement learning
  domain: reinforcement
  acronym: MBRL
  minLevel: 5
  texts: |
    Façon d'apprendre à jouer en comprenant d'abord les règles, pour réfléchir avant d'agir.
    Approche où l'agent prévoit les conséquences de ses choix grâce à une description de son environnement, et s'en sert pour préparer sa stratégie.
    Famille de méthodes qui exploitent une dynamique, connue ou apprise, pour planifier ou produire des transitions simulées. Elle réduit souvent le nombre d'interactions réelles nécessaires.
    Les erreurs de prédiction se composent avec l'horizon et l'optimiseur les exploite, d'où les simulations courtes, les ensembles de modèles et la replanification. La vraisemblance des prédictions reflète mal la performance de contrôle, ce qui motive des modèles ne préservant que les valeurs.
  related: [renforcement sans modèle, modèle du monde, Dyna, MuZero]
- headword: apprentissage par renforcement profond
  english: deep reinforcement learning
  domain: reinforcement
  acronym: DRL
  minLevel: 5
  texts: |
    Façon d'apprendre en gagnant des points, avec un grand réseau de neurones pour regarder l'écran et décider.
    Association de l'apprentissage par récompenses et des réseaux de neurones, qui permet d'agir dans des situations trop nombreuses pour être listées.
    Ensemble des méthodes où politique, valeur ou dynamique sont représentées par des réseaux à plusieurs couches. Les caractéristiques sont apprises à partir d'observations de grande dimension, comme des pixels.
    Données corrélées, cibles mobiles et perte de plasticité font disparaître les garanties tabulaires. Les résultats varient fortement selon la graine et les détails d'implémentation, ce qui impose plusieurs exécutions et des intervalles de confiance ; tester sur l'environnement d'entraînement masque le surapprentissage.
  references: |
    Mnih et al. | Human-level control through deep reinforcement learning | 2015
  related: [apprentissage par renforcement, apprentissage profond, DQN, approximation de fonction]
- headword: apprentissage par renforcement hors ligne
  english: offline reinforcement learning
  domain: reinforcement
  aliases: [batch reinforcement learning]
  minLevel: 6
  texts: |
    Façon d'apprendre à gagner en étudiant de vieilles parties, bonnes ou mauvaises, sans jamais pouvoir jouer.
    Recherche d'une bonne stratégie à partir d'expériences déjà enregistrées, lorsque faire de nouveaux essais serait trop coûteux ou dangereux.
    Optimisation d'une politique sur un jeu fixe de transitions, sans interaction supplémentaire. À la différence de l'imitation, elle exploite les récompenses pour tenter de dépasser le comportement enregistré.
    La valeur des actions absentes des données est extrapolée sans jamais être corrigée, d'où les contraintes de proximité et les estimations pessimistes. Le pessimisme permet de ne supposer couverte que la politique de comparaison ; choisir les hyperparamètres sans essai réel reste difficile.
  references: |
    Levine et al. | Offline Reinforcement Learning: Tutorial, Review, and Perspectives on Open Problems | 2020
  related: [apprentissage off-policy, Q-learning conservateur, évaluation hors politique, Decision Transformer]
- headword: apprentissage par renforcement inverse
  english: inverse reinforcement learning
  domain: reinforcement
  acronym: IRL
  minLevel: 6
  texts: |
    Façon de deviner ce que quelqu'un cherche à obtenir en le regardant agir.
    Méthode qui observe un expert pour retrouver le but qu'il poursuit, plutôt que de copier simplement ses gestes.
    Inférence d'une fonction de récompense sous laquelle des démonstrations sont optimales ou presque. La récompense obtenue peut ensuite être optimisée, y compris sous une autre dynamique.
    Le problème n'est pas identifiable : une récompense nulle explique tout, et le façonnage par potentiel préserve les politiques optimales. Marge maximale, entropie maximale ou a priori bayésien départagent les solutions ; un modèle erroné de la rationalité de l'expert fausse les préférences inférées.
  references: |
    Ng et Russell | Algorithms for Inverse Reinforcement Learning | 2000
  related: [apprentissage par imitation, GAIL, récompense]
- headword: apprentissage par renforcement hiérarchique
  english: hierarchical reinforcement learning
  domain: reinforcement
  acronym: HRL
  minLevel: 6
  texts: |
    Façon d'apprendre une longue mission avec un chef qui fixe les étapes et des exécutants qui les réalisent.
    Approche qui organise les décisions en plusieurs étages : le plus haut choisit des sous-objectifs, le plus bas les gestes pour les atteindre.
    Famille de méthodes qui décomposent une politique en niveaux opérant à des échelles de temps différentes. L'abstraction temporelle raccourcit l'horizon de décision et permet de réutiliser des compétences.
    Options, MAXQ et architectures féodales en sont les principaux cadres ; l'optimum dans la hiérarchie peut être inférieur à l'optimum global. L'évolution du niveau bas rend non stationnaire le problème du niveau haut, et la découverte des sous-tâches dégénère facilement.
  references: |
    Barto et Mahadevan | Recent Advances in Hierarchical Reinforcement Learning | 2003
  related: [option, processus de décision semi-markovien, renforcement conditionné par un but]
- headword: apprentissage par renforcement multiagent
  english: multi-agent reinforcement learning
  domain: reinforcement
  acronym: MARL
  minLevel: 6
  texts: |
    Entraînement de plusieurs machines qui apprennent en même temps à jouer ensemble ou les unes contre les autres.
    Domaine où plusieurs agents apprennent par récompenses dans un même environnement, en coopérant ou en s'affrontant.
    Étude d'agents qui adaptent simultanément leurs politiques, transitions et récompenses dépendant de l'action conjointe. Le cadre est coopératif, compétitif ou mixte, et se formalise par un jeu stochastique.
    Pour chacun, l'adaptation des autres rend l'environnement non stationnaire, et l'espace des actions conjointes croît exponentiellement. Les dynamiques de gradient peuvent cycler au lieu d'atteindre un équilibre ; des conventions apprises ensemble échouent souvent avec des partenaires inconnus.
  references: |
    Littman | Markov Games as a Framework for Multi-Agent Reinforcement Learning | 1994
  related: [jeu stochastique, entraînement centralisé et exécution décentralisée, jeu contre soi-même]
- headword: apprentissage par renforcement distributionnel
  english: distributional reinforcement learning
  domain: reinforcement
  minLevel: 7
  texts: |
    Façon d'apprendre tous les scores possibles et leurs chances d'arriver, plutôt que le seul score moyen.
    Approche où l'agent prévoit l'éventail complet de ses gains futurs, ce qui distingue un choix sûr d'un pari de même moyenne.
    Famille de méthodes qui estiment la loi du retour au lieu de sa seule espérance. C51 la représente sur un support fixe, QR-DQN par des quantiles.
    L'opérateur d'évaluation est contractant pour la distance de Wasserstein maximale, mais celui de contrôle ne l'est pas en général. La loi apprise décrit l'aléa intrinsèque et non l'incertitude épistémique ; les gains observés à décision neutre au risque sont surtout attribués à de meilleures représentations.
  formalism: |
    Z(s, a) = r + γ Z(s′, a′), en loi
    Q(s, a) = E[Z(s, a)]
  references: |
    Bellemare et al. | A Distributional Perspective on Reinforcement Learning | 2017
  related: [retour cumulé, Rainbow, opérateur de Bellman]
- headword: apprentissage par renforcement sûr
  english: safe reinforcement learning
  domain: reinforcement
  minLevel: 6
  texts: |
    Façon de laisser un robot s'exercer sans qu'il casse quelque chose ou blesse quelqu'un.
    Domaine qui cherche à faire progresser un agent tout en lui évitant les comportements dangereux, pendant ses essais comme après.
    Ensemble des méthodes qui optimisent le retour en respectant des exigences de sécurité à l'entraînement ou au déploiement. Elles emploient contraintes de coût, critères de risque ou filtrage des actions.
    Une contrainte en espérance n'exclut pas des accidents rares, et les méthodes lagrangiennes la violent pendant l'apprentissage. Éviter toute violation exige une connaissance préalable, comme un modèle ou une politique de repli ; les garanties des boucliers ne valent que sous ces hypothèses.
  references: |
    García et Fernández | A Comprehensive Survey on Safe Reinforcement Learning | 2015
  related: [processus de décision markovien contraint, robustesse, apprentissage par renforcement]
- headword: méta-apprentissage par renforcement
  english: meta-reinforcement learning
  domain: reinforcement
  aliases: [meta-RL]
  minLevel: 7
  texts: |
    Entraînement sur beaucoup de jeux différents, pour savoir ensuite en apprendre un nouveau en quelques parties.
    Approche qui entraîne un agent sur de nombreuses tâches voisines afin qu'il s'adapte très vite à une tâche inconnue.
    Optimisation, sur une distribution de processus de décision, d'une procédure d'adaptation rapide. Celle-ci prend la forme de pas de gradient, d'une mémoire récurrente ou de l'inférence d'une variable de tâche.
    Le problème équivaut à un POMDP dont la tâche est la variable cachée, et sa solution à une exploration bayésienne optimale pour l'a priori d'entraînement. Les premiers essais doivent être crédités de l'information qu'ils apportent ; l'adaptation se dégrade hors de cette distribution.
  references: |
    Wang et al. | Learning to reinforcement learn | 2016
  related: [méta-apprentissage, POMDP, efficacité en échantillons]
- headword: renforcement conditionné par un but
  english: goal-conditioned reinforcement learning
  domain: reinforcement
  acronym: GCRL
  minLevel: 7
  texts: |
    Entraînement d'un robot à rejoindre n'importe quel endroit qu'on lui indique, et pas toujours le même.
    Approche où l'agent reçoit en entrée l'objectif à atteindre, si bien qu'une seule stratégie sert pour de nombreux objectifs.
    Cadre où politique, valeur et récompense dépendent d'un objectif fourni, comme un état, une image ou une instruction. La dynamique étant commune, l'expérience se partage entre objectifs.
    La récompense, souvent simple indicatrice de réussite, est rare, d'où le réétiquetage a posteriori et les curriculums. Avec un coût unitaire par pas et sans actualisation, l'opposé de la valeur optimale est un temps d'atteinte, qui forme une quasi-métrique sur les états.
  formalism: |
    max E[∑ₜ γᵗ r(sₜ, aₜ, g)], avec aₜ ∼ π(· | sₜ, g)
    g : but, tiré selon une loi donnée
  references: |
    Schaul et al. | Universal Value Function Approximators | 2015
  related: [rejeu rétrospectif, apprentissage par renforcement hiérarchique, récompense rare]
- headword: renforcement à entropie maximale
  english: maximum entropy reinforcement learning
  domain: reinforcement
  minLevel: 7
  texts: |
    Façon d'apprendre à gagner tout en gardant des manières de jouer aussi variées que possible.
    Approche qui récompense l'agent à la fois pour ses gains et pour la diversité de ses choix, afin qu'il ne se fige pas trop tôt.
    Cadre qui ajoute à chaque récompense l'entropie de la politique, pondérée par une température. La politique optimale est alors une loi de Boltzmann sur des valeurs d'action régularisées.
    Le maximum de l'équation de Bellman devient un log-somme-exp, ce qui relie contrôle et inférence probabiliste. Contrairement à un simple bonus local, l'objectif valorise aussi l'entropie des états futurs ; il dépend de l'échelle des récompenses et redonne le critère usuel à température nulle.
  formalism: |
    J = E[∑ₜ γᵗ (rₜ₊₁ + α H(π(· | sₜ)))]
    π*(a | s) ∝ exp(Q*(s, a) / α)
  references: |
    Haarnoja et al. | Reinforcement Learning with Deep Energy-Based Policies | 2017
  related: [soft actor-critic, entropie, exploration de Boltzmann]
- headword: renforcement à récompenses vérifiables
  english: reinforcement learning with verifiable rewards
  domain: reinforcement
  acronym: RLVR
  minLevel: 6
  texts: |
    Entraînement où une machine gagne un point quand un correcteur automatique confirme que sa réponse est juste.
    Entraînement d'un modèle de langage sur des problèmes dont la solution se contrôle automatiquement, comme un calcul ou un programme à tester.
    Post-entraînement d'un modèle de langage où le signal vient d'un contrôle programmé, réponse attendue ou tests unitaires, plutôt que d'un modèle de préférences appris.
    Le signal, souvent binaire et final, ne valide pas le raisonnement intermédiaire et reste muet si aucun tirage ne réussit. Un vérificateur incomplet peut être exploité ; la part des gains due à de nouvelles capacités, plutôt qu'à la concentration sur des solutions déjà accessibles, est débattue.
  formalism: |
    max E[v(x, y)] − β KL(π ‖ π₀)
    v = 1 si la réponse y est validée, 0 sinon
    π₀ : modèle de référence
  references: |
    Lambert et al. | Tulu 3: Pushing Frontiers in Open Language Model Post-Training | 2024
  related: [GRPO, apprentissage par renforcement à partir de retours humains, chaîne de pensée]
- headword: apprentissage par imitation
  english: imitation learning
  domain: reinforcement
  minLevel: 4
  texts: |
    Façon d'apprendre en regardant faire quelqu'un qui sait déjà.
    Ensemble des méthodes où un agent acquiert un savoir-faire à partir de démonstrations, sans qu'on ait à définir de récompense.
    Famille de méthodes qui construisent une politique à partir du comportement d'un expert. Elle comprend le clonage supervisé, l'interrogation interactive de l'expert et l'appariement des distributions de trajectoires.
    Les décisions de l'élève modifient les états qu'il rencontre, ce qui rompt l'hypothèse de données identiquement distribuées. Un expert disposant d'informations cachées ou d'une autre morphologie peut être inimitable ; sans actions enregistrées, il faut les inférer ou n'apparier que les états.
  references: |
    Osa et al. | An Algorithmic Perspective on Imitation Learning | 2018
  related: [clonage comportemental, DAgger, apprentissage par renforcement inverse, GAIL]
- headword: clonage comportemental
  english: behavioral cloning
  domain: reinforcement
  acronym: BC
  minLevel: 5
  texts: |
    Copie directe des gestes enregistrés d'un champion, sans s'exercer soi-même ni connaître son but.
    Méthode qui entraîne un modèle à prédire le geste d'un expert dans chaque situation enregistrée, comme l'angle du volant d'un conducteur.
    Forme d'imitation qui apprend une politique par simple apprentissage supervisé sur des couples état-action d'un expert. Elle ne demande ni récompense ni interaction.
    Une erreur ε sous la distribution de l'expert peut coûter de l'ordre de εT² sur un horizon T, car les écarts mènent à des états inconnus. La régression quadratique moyenne des actions incompatibles, d'où les politiques à mélanges ou à diffusion.
  formalism: |
    θ* = argmax ∑ᵢ log π(aᵢ | sᵢ ; θ)
    (sᵢ, aᵢ) : démonstrations de l'expert
  references: |
    Ross et Bagnell | Efficient Reductions for Imitation Learning | 2010
  related: [apprentissage par imitation, DAgger, apprentissage supervisé]
- headword: DAgger
  english: DAgger
  domain: reinforcement
  aliases: [Dataset Aggregation]
  minLevel: 6
  texts: |
    Méthode où l'élève conduit lui-même, tandis qu'un moniteur lui dit chaque fois ce qu'il aurait dû faire.
    Méthode d'imitation qui laisse l'agent agir, demande à un expert le bon choix dans les situations rencontrées, puis réentraîne sur l'ensemble.
    Algorithme d'imitation itératif qui fait étiqueter par l'expert les états visités par la politique apprise et agrège ces données aux précédentes. Il corrige le décalage de distribution du clonage comportemental.
    La réduction à l'apprentissage en ligne sans regret donne un surcoût linéaire en l'horizon, pourvu que les erreurs soient rattrapables. Elle exige un expert interrogeable partout, alors qu'un humain étiquette mal sans tenir les commandes, et expose à exécuter une politique imparfaite.
  formalism: |
    D ← D ∪ {(s, π*(s)) : s visité par πᵢ}
    πᵢ₊₁ : apprise sur D ; π* : expert
  references: |
    Ross et al. | A Reduction of Imitation Learning and Structured Prediction to No-Regret Online Learning | 2011
  related: [clonage comportemental, apprentissage par imitation, GAIL]
- headword: GAIL
  english: generative adversarial imitation learning
  domain: reinforcement
  minLevel: 7
  texts: |
    Méthode où un robot s'exerce jusqu'à ce qu'un juge ne distingue plus ses gestes de ceux du maître.
    Méthode d'imitation où l'agent est récompensé lorsqu'il trompe un réseau chargé de distinguer son comportement de celui d'un expert.
    Algorithme d'imitation antagoniste où un discriminateur sépare les couples état-action de l'expert et ceux de l'agent. Sa sortie sert de récompense à un gradient de politique.
    Il minimise une divergence de Jensen-Shannon entre mesures d'occupation, régularisée par l'entropie. Économe en démonstrations mais non en interactions, il ne fournit pas de récompense transférable ; le signe de celle qu'il emploie biaise l'agent vers la survie ou vers une fin rapide.
  formalism: |
    min_π max_D E_π[log D] + E_exp[log(1 − D)]
    − λ H(π)
    D(s, a) : discriminateur ; exp : expert
  references: |
    Ho et Ermon | Generative Adversarial Imitation Learning | 2016
  related: [apprentissage par imitation, apprentissage par renforcement inverse, réseau antagoniste génératif]
- headword: modèle du monde
  english: world model
  domain: reinforcement
  minLevel: 5
  texts: |
    Sorte d'imagination qui permet à une machine de prévoir ce qui se passera si elle fait un geste.
    Simulateur interne qu'un agent se construit par l'expérience, pour anticiper l'évolution de ce qui l'entoure.
    Représentation apprise de la dynamique d'un environnement, qui prédit états ou observations futurs selon les actions. Elle opère souvent dans un espace latent et sert à planifier ou à s'entraîner en simulation.
    Reconstruire les pixels gaspille de la capacité sur des détails inutiles, tandis que prédire seulement des latents expose à l'effondrement. Des prédictions réalistes sur les trajectoires observées ne garantissent pas la justesse sous d'autres actions, et une politique peut en exploiter les failles.
  formalism: |
    zₜ = encodeur(o₁, …, oₜ)
    zₜ₊₁ ∼ p(· | zₜ, aₜ)
  references: |
    Ha et Schmidhuber | World Models | 2018
  related: [renforcement fondé sur un modèle, Dreamer, fonction de transition, MuZero]
- headword: approximation de fonction
  english: function approximation
  domain: reinforcement
  minLevel: 6
  texts: |
    Astuce qui devine la note d'une situation nouvelle grâce à celles qui lui ressemblent, sans tout retenir.
    Remplacement d'un immense tableau de valeurs par une formule réglable, capable d'estimer aussi les situations jamais rencontrées.
    Représentation d'une valeur ou d'une politique par un modèle ayant bien moins de paramètres qu'il n'y a d'états. Chaque mise à jour se généralise alors à d'autres états.
    La solution dépend de la distribution qui pondère les erreurs, et le théorème d'amélioration de politique ne s'applique plus. En linéaire on-policy, TD converge vers un point dont l'erreur est bornée par un multiple de la meilleure possible ; hors politique, il peut diverger.
  formalism: |
    V(s) ≈ wᵀ φ(s) (cas linéaire)
    φ(s) : caractéristiques de l'état
  references: |
    Tsitsiklis et Van Roy | An Analysis of Temporal-Difference Learning with Function Approximation | 1997
  related: [codage par tuiles, triade mortelle, apprentissage par renforcement profond]
- headword: codage par tuiles
  english: tile coding
  domain: reinforcement
  minLevel: 6
  texts: |
    Façon de repérer une position grâce à plusieurs quadrillages superposés et un peu décalés.
    Technique qui décrit une situation continue par les cases qu'elle occupe dans plusieurs grilles décalées, si bien que deux situations proches partagent des cases.
    Construction de caractéristiques binaires parcimonieuses à partir de plusieurs pavages décalés de l'espace d'états. Une seule case est active par pavage, et la valeur est la somme de leurs poids.
    La largeur des cases règle la généralisation, le nombre de pavages la finesse ; on divise le taux d'apprentissage par ce dernier. Des décalages asymétriques évitent les artefacts diagonaux, et le hachage contient la mémoire sans lever le fléau de la dimension.
  formalism: |
    V(s) = ∑ₖ w[cₖ(s)]
    cₖ(s) : case active du pavage k
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
  related: [approximation de fonction, Mountain Car, caractéristique]
- headword: triade mortelle
  english: deadly triad
  domain: reinforcement
  minLevel: 6
  texts: |
    Trois astuces d'apprentissage, utiles chacune, qui peuvent affoler les calculs quand on les réunit.
    Réunion risquée de trois procédés : généraliser entre situations, s'appuyer sur ses propres prévisions et apprendre d'une autre stratégie que la sienne.
    Combinaison de l'approximation de fonction, de l'amorçage et de l'apprentissage off-policy, qui peut faire diverger les valeurs estimées.
    Le contre-exemple de Baird diverge avec des caractéristiques linéaires, alors même que la vraie valeur est représentable et que les mises à jour sont sans bruit. Gradient-TD et les pondérations emphatiques rétablissent la convergence linéaire ; réseaux cibles et retours à plusieurs pas ne font qu'atténuer le risque.
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
  related: [approximation de fonction, apprentissage off-policy, réseau cible]
- headword: DQN
  english: deep Q-network
  domain: reinforcement
  minLevel: 5
  texts: |
    Programme de DeepMind qui a appris de vieux jeux vidéo en regardant seulement l'écran et le score.
    Méthode de DeepMind où un réseau de neurones note chaque mouvement de la manette d'après l'image, rendue célèbre en 2015 sur des jeux Atari.
    Algorithme qui approche la valeur d'action optimale par un réseau profond entraîné par Q-learning. Un rejeu d'expérience et un réseau cible stabilisent l'apprentissage.
    La version de 2015 empile quatre images 84×84 et entraîne un réseau par jeu, avec les mêmes hyperparamètres sur 49 jeux. L'écrêtage des récompenses modifie l'objectif ; la maximisation impose des actions discrètes et surestime les valeurs, et l'exploration aléatoire échoue sur les récompenses rares.
  formalism: |
    y = r + γ maxₐ Q(s′, a ; θ⁻)
    L = E[(y − Q(s, a ; θ))²]
    θ⁻ : paramètres du réseau cible
  references: |
    Mnih et al. | Human-level control through deep reinforcement learning | 2015
  related: [Q-learning, rejeu d'expérience, réseau cible, apprentissage par renforcement profond]
- headword: double Q-learning
  english: double Q-learning
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode à deux carnets de notes : l'un choisit le meilleur coup, l'autre dit ce qu'il vaut.
    Méthode qui tient deux estimations séparées, l'une pour choisir et l'autre pour évaluer, afin de ne pas se laisser tromper par un coup chanceux.
    Algorithme qui découple la sélection et l'évaluation de l'action suivante entre deux estimateurs entraînés sur des expériences distinctes. Il combat le biais de surestimation du maximum.
    Avec des estimateurs indépendants et sans biais, l'espérance de la cible ne dépasse pas le vrai maximum, mais peut le sous-estimer. Double DQN confie l'évaluation au réseau cible : les deux réseaux étant corrélés, la correction n'est que partielle.
  formalism: |
    a* = argmaxₐ Q₁(s′, a)
    cible de Q₁ = r + γ Q₂(s′, a*)
    les rôles de Q₁ et Q₂ sont tirés au sort
  references: |
    van Hasselt | Double Q-learning | 2010
  related: [biais de surestimation, Q-learning, TD3, DQN]
- headword: architecture dueling
  english: dueling network
  domain: reinforcement
  minLevel: 7
  texts: |
    Programme à deux branches : l'une juge la situation, l'autre ce que chaque coup y change.
    Réseau qui estime séparément la qualité d'une situation et le bonus propre à chaque choix, puis les additionne.
    Structure de réseau qui décompose la valeur d'action en une valeur d'état et un avantage, calculés par deux têtes sur un tronc commun. L'algorithme d'apprentissage reste inchangé.
    La somme n'étant définie qu'à une constante près, on soustrait l'avantage moyen, plus stable que le maximum mais qui décale le sens des deux têtes. Chaque transition met à jour la composante commune, ce qui aide surtout quand beaucoup d'actions se valent.
  formalism: |
    Q(s, a) = V(s) + A(s, a) − Ā(s)
    Ā(s) : moyenne de A sur les actions
  references: |
    Wang et al. | Dueling Network Architectures for Deep Reinforcement Learning | 2016
  related: [fonction d'avantage, DQN, Rainbow]
- headword: Rainbow
  english: Rainbow
  domain: reinforcement
  minLevel: 7
  texts: |
    Joueur artificiel de jeux vidéo qui réunit six améliorations inventées séparément.
    Agent de DeepMind qui combine six perfectionnements d'une même méthode et montre, sur des jeux Atari, qu'ils se complètent.
    Agent qui ajoute à DQN le double Q-learning, le rejeu priorisé, l'architecture dueling, les retours à n pas, l'estimation distributionnelle et des couches bruitées pour explorer.
    Dans les ablations sur 57 jeux, retirer la priorisation ou les retours à plusieurs pas nuit le plus, devant la composante distributionnelle. Le double estimateur compte peu, peut-être parce que le support borné limite déjà la surestimation ; les priorités reposent sur la perte de Kullback-Leibler.
  references: |
    Hessel et al. | Rainbow: Combining Improvements in Deep Reinforcement Learning | 2018
  related: [DQN, rejeu priorisé, apprentissage par renforcement distributionnel, architecture dueling]
- headword: itération Q ajustée
  english: fitted Q-iteration
  domain: reinforcement
  acronym: FQI
  minLevel: 7
  texts: |
    Méthode qui réapprend plusieurs fois ses notes sur les mêmes souvenirs, en voyant chaque fois un coup plus loin.
    Méthode qui entraîne une suite de modèles de prédiction sur un même lot d'expériences, chacun fournissant les réponses à apprendre au suivant.
    Algorithme qui approche l'itération sur la valeur par une suite de régressions supervisées sur un lot fixe de transitions. Tout régresseur convient, notamment des ensembles d'arbres.
    La convergence est assurée pour des régresseurs non expansifs en norme infinie, comme les moyennes locales à poids fixes. Dans le cas général, les bornes d'erreur exigent une bonne couverture des données et une classe de fonctions presque stable par l'opérateur de Bellman.
  formalism: |
    yᵢ = rᵢ + γ maxₐ Qₖ(s′ᵢ, a)
    Qₖ₊₁ = argmin ∑ᵢ (Q(sᵢ, aᵢ) − yᵢ)²
  references: |
    Ernst et al. | Tree-Based Batch Mode Reinforcement Learning | 2005
  related: [itération sur la valeur, apprentissage par renforcement hors ligne, DQN]
- headword: rejeu d'expérience
  english: experience replay
  domain: reinforcement
  aliases: [mémoire de rejeu, replay buffer]
  minLevel: 6
  texts: |
    Fait, pour une machine, de garder ses souvenirs de jeu et d'en réviser quelques-uns au hasard.
    Technique qui stocke les étapes vécues par un agent et les lui fait revoir dans le désordre, pour qu'il en tire plusieurs fois des leçons.
    Mécanisme qui conserve les transitions dans une mémoire tampon et y tire les mini-lots d'entraînement. Il réduit la corrélation temporelle des exemples et réutilise chaque interaction.
    Les données provenant de politiques anciennes, il suppose un algorithme off-policy et une dynamique stable. Capacité de la mémoire et nombre de mises à jour par interaction se règlent ensemble : trop de réutilisation fait surapprendre les premières expériences.
  references: |
    Lin | Self-Improving Reactive Agents Based on Reinforcement Learning, Planning and Teaching | 1992
  related: [rejeu priorisé, rejeu rétrospectif, DQN, apprentissage off-policy]
- headword: rejeu priorisé
  english: prioritized experience replay
  domain: reinforcement
  acronym: PER
  minLevel: 6
  texts: |
    Révision où la machine revoit plus souvent les souvenirs qui l'ont le plus surprise.
    Technique qui fait réviser plus souvent à un agent les expériences sur lesquelles ses prévisions étaient les plus fausses.
    Échantillonnage de la mémoire de transitions avec une probabilité croissante en l'erreur de différence temporelle absolue. Des poids d'importance compensent le biais ainsi introduit.
    Un arbre de sommes assure tirage et mise à jour en temps logarithmique ; la correction n'est complète que pour β = 1. Les priorités vieillissent entre deux tirages, et des récompenses très bruitées monopolisent l'échantillonnage sans rien apprendre à l'agent.
  formalism: |
    P(i) ∝ (|δᵢ| + ε)^α
    wᵢ = (N P(i))^(−β)
    δᵢ : erreur ; N : taille de la mémoire
  references: |
    Schaul et al. | Prioritized Experience Replay | 2016
  related: [rejeu d'expérience, erreur de différence temporelle, Rainbow]
- headword: rejeu rétrospectif
  english: hindsight experience replay
  domain: reinforcement
  acronym: HER
  minLevel: 7
  texts: |
    Astuce pour apprendre d'un tir raté, en faisant comme si l'on avait visé l'endroit touché.
    Technique qui transforme un échec en exemple de réussite, en remplaçant après coup l'objectif visé par le résultat obtenu.
    Réétiquetage des transitions mémorisées avec des buts effectivement atteints, la récompense étant recalculée. Il fournit un signal à un algorithme off-policy malgré des récompenses rares.
    Il suppose une dynamique indépendante du but et une récompense calculable pour tout but ; on choisit d'ordinaire des états ultérieurs du même épisode. En milieu stochastique, ce choix surreprésente les issues chanceuses, et il n'aide guère si l'agent ne déplace jamais l'objet.
  references: |
    Andrychowicz et al. | Hindsight Experience Replay | 2017
  related: [renforcement conditionné par un but, rejeu d'expérience, récompense rare]
- headword: réseau cible
  english: target network
  domain: reinforcement
  minLevel: 6
  texts: |
    Copie d'un programme que l'on garde immobile un moment, pour lui servir de repère pendant qu'il apprend.
    Copie rarement mise à jour d'un modèle, qui calcule les valeurs à atteindre afin qu'elles ne changent pas à chaque correction.
    Version retardée du réseau de valeur, utilisée sans gradient pour calculer les cibles de différence temporelle. Elle est recopiée périodiquement ou suit une moyenne mobile.
    Entre deux copies, l'apprentissage se ramène à une régression, comme dans l'itération Q ajustée. Le retard freine la boucle par laquelle une mise à jour gonfle sa propre cible, mais ralentit la propagation des récompenses et ne garantit pas à lui seul la convergence.
  formalism: |
    θ⁻ ← θ tous les C pas
    ou θ⁻ ← τ θ + (1 − τ) θ⁻, avec τ ≪ 1
  references: |
    Mnih et al. | Human-level control through deep reinforcement learning | 2015
  related: [DQN, triade mortelle, double Q-learning]
- headword: biais de surestimation
  english: overestimation bias
  domain: reinforcement
  aliases: [biais de maximisation]
  minLevel: 6
  texts: |
    Tendance à croire un coup meilleur qu'il n'est, parce qu'on retient celui qui a eu de la chance.
    Erreur systématique qui apparaît quand on prend la plus grande de plusieurs estimations imprécises, car on sélectionne aussi leurs erreurs favorables.
    Écart positif entre l'espérance du maximum de valeurs bruitées et le maximum de leurs espérances. Dans Q-learning, il vient de ce qu'un même estimateur choisit et évalue l'action.
    Conséquence de l'inégalité de Jensen, il existe même si chaque estimation est sans biais et croît comme σ√(2 ln n) pour n actions équivalentes à bruits gaussiens indépendants. L'amorçage le propage ; il fausse la politique parce qu'il n'est pas uniforme.
  formalism: |
    E[maxₐ Q(s, a)] ≥ maxₐ E[Q(s, a)]
  references: |
    Thrun et Schwartz | Issues in Using Function Approximation for Reinforcement Learning | 1993
  related: [double Q-learning, Q-learning, TD3]
- headword: REINFORCE
  english: REINFORCE
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode qui, après une bonne partie, augmente les chances de rejouer tous les coups de cette partie.
    Méthode publiée par Ronald Williams en 1992, qui rend chaque choix plus ou moins probable selon le gain total obtenu ensuite.
    Algorithme de gradient de politique de type Monte-Carlo, qui pondère le gradient de la log-probabilité de chaque action par le retour observé. Il ne demande ni modèle ni critique.
    L'estimateur est sans biais et n'exige pas de récompense dérivable, mais sa variance croît avec l'horizon. Soustraire une référence indépendante de l'action ne change pas son espérance et peut fortement la réduire ; la même identité sert aux variables latentes discrètes.
  formalism: |
    θ ← θ + α γᵗ (Gₜ − b(sₜ)) ∇ log π(aₜ | sₜ)
    Gₜ : retour ; b : valeur de référence
  references: |
    Williams | Simple Statistical Gradient-Following Algorithms for Connectionist Reinforcement Learning | 1992
  related: [gradient de politique, acteur-critique, contrôle Monte-Carlo]
- headword: acteur-critique
  english: actor-critic
  domain: reinforcement
  minLevel: 5
  texts: |
    Duo formé d'un joueur qui choisit les coups et d'un entraîneur qui apprend à les juger.
    Famille de méthodes à deux parties, l'une qui décide et l'autre qui estime les gains à venir pour guider la première.
    Schéma qui apprend conjointement une politique paramétrée et une fonction de valeur. La seconde remplace le retour observé dans le gradient de la première, ce qui réduit la variance au prix d'un biais.
    Les preuves classiques de convergence utilisent deux échelles de temps, la valeur évoluant plus vite que la politique. Le gradient reste exact si l'approximateur est compatible, c'est-à-dire linéaire en ∇ log π et ajusté aux moindres carrés, condition rarement remplie par les réseaux profonds.
  formalism: |
    δ = r + γ V(s′) − V(s)
    critique : w ← w + β δ ∇V(s)
    acteur : θ ← θ + α δ ∇ log π(a | s)
  references: |
    Barto et al. | Neuronlike Adaptive Elements That Can Solve Difficult Learning Control Problems | 1983
  related: [gradient de politique, A3C, soft actor-critic, fonction d'avantage]
- headword: A3C
  english: asynchronous advantage actor-critic
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode où plusieurs copies d'un joueur s'exercent chacune de son côté et partagent leurs progrès sans s'attendre.
    Méthode de DeepMind, publiée en 2016, où plusieurs copies d'un agent jouent en parallèle et corrigent, chacune à son rythme, un réseau commun.
    Algorithme acteur-critique dont plusieurs fils d'exécution appliquent de façon asynchrone leurs gradients à des paramètres partagés. La diversité de leurs environnements décorrèle les données sans rejeu d'expérience.
    Conçu pour un processeur multicœur, il associe avantages à n pas, bonus d'entropie et mises à jour sans verrou. Les gradients sont calculés sur des paramètres légèrement périmés ; la variante synchrone A2C obtient des résultats comparables en exploitant mieux les processeurs graphiques.
  references: |
    Mnih et al. | Asynchronous Methods for Deep Reinforcement Learning | 2016
  related: [acteur-critique, fonction d'avantage, retour à n pas]
- headword: optimisation proximale de politique
  english: proximal policy optimization
  domain: reinforcement
  acronym: PPO
  minLevel: 6
  texts: |
    Méthode qui fait progresser un joueur par petites retouches, en cessant de récompenser les changements trop grands.
    Méthode d'OpenAI, publiée en 2017, qui améliore une stratégie en plafonnant l'intérêt de s'éloigner de sa version précédente.
    Algorithme de gradient de politique dont l'objectif écrête le rapport entre nouvelles et anciennes probabilités des actions. Il autorise plusieurs passes d'optimisation du premier ordre sur un même lot.
    L'écrêtage annule l'incitation à sortir de l'intervalle, sans borner réellement le rapport ni la divergence de Kullback-Leibler, et ne garantit pas d'amélioration monotone. Les performances dépendent beaucoup de détails comme la normalisation des avantages et des observations.
  formalism: |
    L = E[min(ρ A, clip(ρ, 1 − ε, 1 + ε) A)]
    ρ = π(a | s) / π_ancienne(a | s)
    A : avantage estimé ; L est maximisé
  references: |
    Schulman et al. | Proximal Policy Optimization Algorithms | 2017
  related: [TRPO, GRPO, gradient de politique, estimation généralisée de l'avantage]
- headword: TRPO
  english: trust region policy optimization
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode qui cherche une meilleure façon de jouer sans sortir d'un petit cercle tracé autour de l'ancienne.
    Méthode de 2015 qui améliore une stratégie en imposant une limite stricte à son écart moyen avec la précédente.
    Algorithme qui maximise un avantage pondéré par importance sous une contrainte de divergence de Kullback-Leibler moyenne entre politiques successives. Il procède par gradient conjugué, puis recherche linéaire.
    La direction est celle du gradient naturel, obtenue par des produits entre matrice de Fisher et vecteurs. La garantie d'amélioration monotone porte sur une pénalité en divergence maximale et des avantages exacts ; l'algorithme pratique n'en est qu'une approximation.
  formalism: |
    max E[A(s, a) π(a | s) / π₀(a | s)]
    sous E[KL(π₀ ‖ π)] ≤ δ
    π₀ : politique précédente
  references: |
    Schulman et al. | Trust Region Policy Optimization | 2015
  related: [optimisation proximale de politique, gradient de politique, divergence de Kullback-Leibler]
- headword: GRPO
  english: group relative policy optimization
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode où la machine écrit plusieurs réponses à une question et apprend de celles qui battent les autres.
    Méthode de DeepSeek, publiée en 2024, qui entraîne un modèle de langage en comparant chacune de ses réponses à la moyenne de ses autres essais.
    Variante de PPO sans critique, où l'avantage d'une réponse est sa récompense centrée et réduite dans un groupe de tirages pour le même prompt. Elle économise le réseau de valeur.
    Avec une récompense finale, tous les jetons d'une réponse partagent le même avantage, nul si le groupe est unanime. Les divisions par l'écart type et par la longueur repondèrent questions et réponses ; la formulation initiale ajoute une pénalité de Kullback-Leibler vers un modèle de référence.
  formalism: |
    Aᵢ = (rᵢ − μ) / σ
    μ, σ : moyenne et écart type des récompenses
    du groupe
  references: |
    Shao et al. | DeepSeekMath: Pushing the Limits of Mathematical Reasoning in Open Language Models | 2024
  related: [optimisation proximale de politique, renforcement à récompenses vérifiables, REINFORCE]
- headword: DDPG
  english: deep deterministic policy gradient
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode qui apprend à doser un geste, en le modifiant dans le sens qui plaît à un juge.
    Méthode de DeepMind pour les commandes continues, où un réseau propose un réglage précis et un autre lui indique dans quel sens le corriger.
    Algorithme acteur-critique off-policy pour actions continues, dont l'acteur déterministe suit le gradient du critique par rapport à l'action. Il reprend de DQN le rejeu et les réseaux cibles.
    L'acteur tient lieu d'argmax approché, et l'exploration provient d'un bruit ajouté, d'Ornstein-Uhlenbeck dans l'article. Il exploite les pics erronés du critique, d'où surestimation et forte sensibilité aux hyperparamètres, que TD3 cherche à corriger.
  formalism: |
    ∇J = E[∇μ(s) ∇ₐQ(s, a)], en a = μ(s)
    μ : acteur déterministe
  references: |
    Lillicrap et al. | Continuous control with deep reinforcement learning | 2016
  related: [TD3, acteur-critique, soft actor-critic, DQN]
- headword: TD3
  english: twin delayed DDPG
  domain: reinforcement
  minLevel: 7
  texts: |
    Méthode qui apprend à doser ses gestes avec deux juges, en se fiant au plus sévère.
    Méthode de 2018 pour les commandes continues, qui retient la plus basse de deux estimations du gain et modifie moins souvent sa stratégie.
    Variante de DDPG qui prend le minimum de deux critiques dans la cible, retarde les mises à jour de l'acteur et bruite l'action cible. Elle limite ainsi la surestimation.
    Le minimum introduit une sous-estimation, jugée moins nuisible parce que la politique ne la recherche pas. Le bruit écrêté lisse la valeur autour de l'action, à la manière d'Expected SARSA ; l'acteur est typiquement mis à jour une fois sur deux, d'après le premier critique seul.
  formalism: |
    a′ = μ⁻(s′) + clip(ε, −c, c)
    y = r + γ min(Q₁⁻(s′, a′), Q₂⁻(s′, a′))
    ε : bruit gaussien ; ⁻ : réseaux cibles
  references: |
    Fujimoto et al. | Addressing Function Approximation Error in Actor-Critic Methods | 2018
  related: [DDPG, double Q-learning, biais de surestimation, soft actor-critic]
- headword: soft actor-critic
  english: soft actor-critic
  domain: reinforcement
  acronym: SAC
  minLevel: 6
  texts: |
    Méthode qui entraîne un robot avec ses souvenirs, en lui offrant un bonus quand il varie ses gestes.
    Méthode de Berkeley, publiée en 2018, qui apprend des commandes continues en réutilisant l'expérience passée et en encourageant une part de hasard.
    Algorithme acteur-critique off-policy qui maximise le retour augmenté de l'entropie d'une politique stochastique. Il utilise un rejeu d'expérience et le minimum de deux critiques.
    L'acteur, gaussienne bornée par une tangente hyperbolique, est optimisé par reparamétrisation, ce qui le projette vers la loi de Boltzmann du critique. La version initiale est sensible à l'échelle des récompenses ; la suivante règle la température par dualité pour viser une entropie donnée.
  formalism: |
    y = r + γ (minᵢ Qᵢ⁻(s′, a′) − α log π(a′ | s′))
    a′ ∼ π(· | s′) ; α : température
  references: |
    Haarnoja et al. | Soft Actor-Critic: Off-Policy Maximum Entropy Deep Reinforcement Learning with a Stochastic Actor | 2018
  related: [renforcement à entropie maximale, acteur-critique, TD3, DDPG]
- headword: estimation généralisée de l'avantage
  english: generalized advantage estimation
  domain: reinforcement
  acronym: GAE
  minLevel: 7
  texts: |
    Façon de juger un coup en additionnant les surprises qui le suivent, les plus proches comptant davantage.
    Calcul qui évalue un choix en mélangeant des prévisions à court et à long terme, grâce à un réglage entre stabilité et justesse.
    Estimateur de l'avantage défini comme une somme exponentiellement pondérée des erreurs de différence temporelle futures. Son paramètre λ règle le compromis entre biais et variance.
    Pour λ = 0, il se réduit à l'erreur à un pas, biaisée si le critique est inexact ; pour λ = 1, au retour actualisé moins la valeur. Il se calcule par récurrence arrière, à interrompre aux frontières d'épisode en distinguant terminaison et troncature.
  formalism: |
    Âₜ = ∑ₖ (γλ)ᵏ δₜ₊ₖ
    δₜ = rₜ₊₁ + γ V(sₜ₊₁) − V(sₜ)
  references: |
    Schulman et al. | High-Dimensional Continuous Control Using Generalized Advantage Estimation | 2016
  related: [fonction d'avantage, trace d'éligibilité, optimisation proximale de politique]
- headword: Q-learning conservateur
  english: conservative Q-learning
  domain: reinforcement
  acronym: CQL
  minLevel: 7
  texts: |
    Méthode méfiante qui baisse la note des coups jamais vus dans les parties enregistrées.
    Méthode qui apprend sur des expériences déjà enregistrées en sous-évaluant volontairement les choix dont elle n'a pas d'exemple.
    Algorithme hors ligne qui ajoute à l'erreur de Bellman un terme abaissant la valeur des actions hors distribution et relevant celle des actions du jeu de données.
    Pour un coefficient assez grand, la valeur espérée sous la politique minore la vraie valeur, sans que la borne vaille pour chaque action. En continu, le log-somme-exp s'estime par échantillonnage ; une pénalité excessive ramène la méthode vers le clonage comportemental.
  formalism: |
    L = L_Bellman + α E[log ∑ᵤ exp Q(s, u) − Q(s, a)]
    (s, a) : tiré des données ; u : toute action
  references: |
    Kumar et al. | Conservative Q-Learning for Offline Reinforcement Learning | 2020
  related: [apprentissage par renforcement hors ligne, Q-learning, biais de surestimation]
- headword: Decision Transformer
  english: Decision Transformer
  domain: reinforcement
  minLevel: 7
  texts: |
    Programme à qui l'on annonce le score voulu, et qui devine les coups à jouer pour l'obtenir.
    Modèle de 2021 qui lit une partie comme un texte et prédit le choix suivant en fonction du gain qu'on lui demande d'atteindre.
    Méthode hors ligne qui entraîne un transformeur causal à prédire les actions à partir des états, des actions passées et du retour restant à obtenir. Elle n'utilise aucune équation de Bellman.
    À l'exécution, le retour demandé est diminué de chaque récompense reçue. En milieu stochastique, conditionner sur le résultat confond chance et compétence ; faute de programmation dynamique, le modèle recombine mal des fragments de trajectoires sous-optimales.
  formalism: |
    séquence : (R₁, s₁, a₁, R₂, s₂, a₂, …)
    Rₜ : somme des récompenses restantes
  references: |
    Chen et al. | Decision Transformer: Reinforcement Learning via Sequence Modeling | 2021
  related: [apprentissage par renforcement hors ligne, transformeur, clonage comportemental]
