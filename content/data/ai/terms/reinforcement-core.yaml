- headword: apprentissage par renforcement
  english: reinforcement learning
  domain: reinforcement
  acronym: RL
  minLevel: 2
  texts: |
    Façon de progresser en essayant et en gagnant des points, comme un chien dressé avec des friandises.
    Méthode où un programme découvre par essais et erreurs quelles actions lui rapportent le plus de points, sans qu'on lui montre la solution.
    Cadre dans lequel un système améliore ses décisions par interaction, afin de maximiser un gain cumulé. Le signal reçu évalue l'action sans indiquer la meilleure, et peut n'arriver que longtemps après.
    Commande optimale d'un processus de décision dont la dynamique n'est connue que par échantillons. Les données dépendent de la politique, ce qui mêle exploration, attribution du crédit et non-stationnarité ; les garanties du cas tabulaire ne s'étendent pas en général à l'approximation non linéaire.
  formalism: |
    π* = argmax E[∑ₜ γᵗ rₜ₊₁ | π]
    π : politique ; γ : facteur d'actualisation
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 1998
  related: [récompense, politique, Q-learning, apprentissage par essais et erreurs]
- headword: agent
  english: agent
  domain: reinforcement
  aliases: [agent intelligent]
  minLevel: 3
  texts: |
    Programme ou robot qui observe ce qui l'entoure et choisit quoi faire, comme un joueur.
    Programme ou machine qui perçoit une situation, décide seul d'une action et l'exécute pour atteindre un but.
    Entité qui reçoit des observations et choisit des actions en vue d'un objectif. Elle est dite rationnelle si elle maximise l'espérance de sa mesure de performance, compte tenu de ce qu'elle a perçu.
    Formellement, une application des historiques d'interaction vers des lois sur les actions, qu'un état interne résume en observabilité partielle. Sa frontière est celle du contrôle et non du corps : moteurs, capteurs et calcul de la récompense relèvent de l'environnement.
  formalism: |
    aₜ ∼ π(· | o₀, a₀, …, oₜ)
    o : observations ; a : actions
  references: |
    Russell et Norvig | Artificial Intelligence: A Modern Approach | 1995
  related: [environnement, politique, agent rationnel, IA agentique]
- headword: environnement
  english: environment
  domain: reinforcement
  minLevel: 3
  texts: |
    Monde, vrai ou imaginaire, dans lequel un programme agit, comme le labyrinthe d'un jeu.
    Monde réel ou simulé où évolue un programme qui apprend, et qui réagit à chacune de ses actions par une nouvelle situation.
    Système extérieur au décideur, qui reçoit ses actions et lui renvoie des observations et un signal de gain. Il peut être déterministe ou aléatoire, discret ou continu, entièrement ou partiellement observable.
    On le modélise par un noyau de transition, une loi initiale et un mécanisme d'observation. D'autres apprenants le rendent non stationnaire du point de vue de chacun ; en simulation, confondre fin réelle et troncature d'un épisode biaise l'estimation des valeurs.
  formalism: |
    (sₜ₊₁, rₜ₊₁) ∼ p(·, · | sₜ, aₜ)
  references: |
    Brockman et al. | OpenAI Gym | 2016
  related: [agent, état, processus de décision markovien, monde en grille]
- headword: récompense
  english: reward
  domain: reinforcement
  aliases: [fonction de récompense]
  minLevel: 2
  texts: |
    Points donnés à une machine quand elle fait bien, pour qu'elle recommence.
    Note, positive ou négative, qu'un programme reçoit après une action, et dont il cherche à obtenir le plus grand total possible.
    Signal scalaire reçu à chaque transition, dont le cumul définit l'objectif à maximiser. Il exprime un gain immédiat, à la différence de la valeur, qui anticipe les gains futurs.
    Plusieurs signaux induisent les mêmes politiques optimales : multiplier par une constante positive ou ajouter une différence actualisée de potentiels les préserve. Rare, le signal rend l'exploration difficile ; mal spécifié, il est maximisé par des comportements contraires à l'intention du concepteur.
  formalism: |
    Gₜ = rₜ₊₁ + γ rₜ₊₂ + γ² rₜ₊₃ + …
    Gₜ : retour cumulé ; γ : facteur d'actualisation
  references: |
    Ng et al. | Policy Invariance Under Reward Transformations: Theory and Application to Reward Shaping | 1999
  related: [retour cumulé, fonction de valeur, détournement de récompense]
- headword: politique
  english: policy
  domain: reinforcement
  minLevel: 5
  texts: |
    Plan de jeu d'un programme, qui lui dit quoi faire dans chaque situation.
    Règle de conduite qui indique à un programme l'action à choisir dans chacune des situations qu'il peut rencontrer.
    Application qui associe à chaque état une action, ou une loi de probabilité sur les actions. Stockée dans une table ou représentée par un réseau, elle est l'objet que le renforcement cherche à optimiser.
    Un processus de décision markovien fini et actualisé admet toujours une solution optimale stationnaire et déterministe. L'aléa reste utile pour explorer, et peut devenir nécessaire sous contraintes, face à un adversaire ou lorsque l'on décide sans mémoire en observabilité partielle.
  formalism: |
    π(a | s) = P(Aₜ = a | Sₜ = s)
  references: |
    Puterman | Markov Decision Processes: Discrete Stochastic Dynamic Programming | 1994
  related: [politique optimale, gradient de politique, fonction de valeur, agent]
- headword: fonction de valeur
  english: value function
  domain: reinforcement
  minLevel: 5
  texts: |
    Note qui dit si une situation est prometteuse pour la suite de la partie.
    Estimation du total de points qu'un programme peut espérer gagner à partir d'une situation, s'il continue à jouer de la même façon.
    Espérance du retour actualisé obtenu depuis un état en suivant une stratégie donnée. Sa variante Q fixe aussi la première action, ce qui permet de décider sans connaître les transitions.
    Unique point fixe de l'opérateur de Bellman lorsque γ < 1, elle s'estime par Monte-Carlo, sans biais mais avec une forte variance, ou par différences temporelles. Agir de façon gloutonne par rapport à sa valeur exacte donne une politique au moins aussi bonne.
  formalism: |
    V(s) = E[∑ₜ γᵗ rₜ₊₁ | s₀ = s, π]
    V(s) = ∑ₐ π(a | s) Q(s, a)
  references: |
    Sutton | Learning to Predict by the Methods of Temporal Differences | 1988
  related: [équation de Bellman, fonction de valeur d'action, retour cumulé, Q-learning]
- headword: processus de décision markovien
  english: Markov decision process
  domain: reinforcement
  acronym: MDP
  minLevel: 5
  texts: |
    Description complète d'un jeu de hasard et de choix : les cases, les coups possibles et les points gagnés.
    Description mathématique d'une suite de choix aux effets incertains, où ce qui arrive dépend seulement de la situation présente et de l'action choisie.
    Modèle de choix séquentiels défini par des états, des actions, des probabilités de transition et des gains. L'état courant y résume tout le passé utile pour prévoir la suite.
    Dans le cas fini et de modèle connu, il se résout par itération sur la valeur, sur la politique ou par programmation linéaire. Le nombre d'états croît exponentiellement avec celui des variables ; si l'état est caché, on se ramène à un processus sur les croyances.
  formalism: |
    M = (S, A, P, R, γ)
    P(s′ | s, a) : transition ; R(s, a) : récompense
  references: |
    Bellman | A Markovian Decision Process | 1957
  related: [chaîne de Markov, POMDP, équation de Bellman, environnement]
- headword: équation de Bellman
  english: Bellman equation
  domain: reinforcement
  minLevel: 6
  texts: |
    Règle disant qu'une case vaut ce qu'elle rapporte tout de suite, plus ce que promet la suivante.
    Relation qui découpe un long problème en deux : l'intérêt d'une situation est égal au gain immédiat, plus l'intérêt de la situation suivante.
    Relation récursive qui exprime la valeur d'un état par le gain immédiat et la valeur actualisée de ses successeurs. Sa forme d'optimalité prend le maximum sur les actions et fonde la programmation dynamique.
    L'opérateur associé est une contraction de rapport γ pour la norme infinie, d'où l'unicité du point fixe et la convergence géométrique des itérations. Composé avec une projection sur une classe de fonctions, il peut perdre cette propriété, notamment hors politique.
  formalism: |
    V*(s) = maxₐ (R(s, a) + γ E[V*(s′) | s, a])
  references: |
    Bellman | Dynamic Programming | 1957
  related: [fonction de valeur, opérateur de Bellman, principe d'optimalité, Q-learning]
- headword: Q-learning
  english: Q-learning
  domain: reinforcement
  aliases: [apprentissage Q]
  minLevel: 5
  texts: |
    Méthode où un programme tient un carnet de notes de chaque coup possible, corrigé après chaque essai.
    Méthode qui remplit peu à peu un tableau notant chaque action dans chaque situation, puis choisit l'action la mieux notée.
    Algorithme sans modèle qui rapproche la valeur d'un couple état-action du gain reçu, augmenté de la meilleure valeur actualisée de l'état suivant. Il apprend le comportement optimal tout en en suivant un autre, exploratoire.
    Dans le cas tabulaire, il converge presque sûrement si chaque couple est visité infiniment souvent et si les pas vérifient les conditions de Robbins-Monro. Le maximum sur des estimations bruitées crée un biais de surestimation ; avec une approximation de fonction, la divergence est possible.
  formalism: |
    y = r + γ max Q(s′, ·)
    Q(s, a) ← Q(s, a) + α (y − Q(s, a))
    α : taux d'apprentissage
  references: |
    Watkins et Dayan | Q-learning | 1992
  related: [SARSA, DQN, apprentissage par différence temporelle, équation de Bellman]
- headword: dilemme exploration-exploitation
  english: exploration-exploitation tradeoff
  domain: reinforcement
  minLevel: 4
  texts: |
    Hésitation entre reprendre son parfum de glace préféré et en goûter un nouveau, peut-être meilleur.
    Choix permanent entre profiter de la meilleure option connue et en essayer d'autres, au risque d'y perdre, pour peut-être trouver mieux.
    Arbitrage entre les actions qui maximisent le gain estimé et celles qui apportent de l'information. Une stratégie purement gloutonne peut rester bloquée sur une option médiocre, faute d'avoir assez essayé les autres.
    On le quantifie par le regret, qu'un taux constant d'actions aléatoires rend linéaire, tandis que l'optimisme ou l'échantillonnage a posteriori le rendent logarithmique dans les bandits stochastiques. Sur de longs horizons, un bruit non dirigé peut demander un nombre exponentiel d'essais.
  formalism: |
    aₜ = argmaxₐ (mₐ + √(2 ln t / nₐ))
    règle UCB1 ; mₐ : gain moyen ; nₐ : essais
  references: |
    Auer et al. | Finite-time Analysis of the Multiarmed Bandit Problem | 2002
  related: [bandit manchot, stratégie epsilon-gloutonne, regret]
- headword: bandit manchot
  english: multi-armed bandit
  domain: reinforcement
  acronym: MAB
  aliases: [bandit à plusieurs bras]
  minLevel: 5
  texts: |
    Jeu où il faut trouver, en les essayant, quel distributeur de bonbons est le plus généreux.
    Problème où l'on choisit à répétition entre plusieurs machines à sous aux gains inconnus, en cherchant à gagner le plus possible au total.
    Problème de décision séquentielle sans état, où seul le gain aléatoire de l'option choisie est observé. Il modélise les essais cliniques adaptatifs ou le choix d'une publicité.
    Dans le cas stochastique, Lai et Robbins minorent le regret de toute stratégie uniformément bonne par un terme logarithmique, qui dépend de divergences de Kullback-Leibler entre bras. Dans le pire cas, il est d'ordre √(KT) pour K bras et T tours.
  formalism: |
    R(T) = T μ* − E[∑ₜ rₜ]
    R : regret ; μ* : gain moyen du meilleur bras
  references: |
    Lai et Robbins | Asymptotically Efficient Adaptive Allocation Rules | 1985
  related: [dilemme exploration-exploitation, regret, bandit contextuel, identification du meilleur bras]
- headword: gradient de politique
  english: policy gradient
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode qui rend un peu plus fréquents les gestes faits pendant les parties réussies.
    Famille de méthodes qui ajustent directement le comportement d'un programme, en augmentant les chances des actions suivies de bons résultats.
    Approche qui optimise directement les paramètres d'une loi sur les actions, par montée stochastique du retour espéré. Elle s'applique aux actions continues et ne demande pas de connaître la dynamique.
    L'identité de la dérivée logarithmique fournit un estimateur sans biais qui ne fait pas intervenir la dérivée des transitions. Sa forte variance se réduit en soustrayant une référence dépendant de l'état, ou par un critique, au prix d'un biais ; les régions de confiance stabilisent les pas.
  formalism: |
    ∇J(θ) = E[∑ₜ ∇log π(aₜ | sₜ ; θ) (Gₜ − b(sₜ))]
    Gₜ : retour non actualisé ; b : référence
  references: |
    Williams | Simple Statistical Gradient-Following Algorithms for Connectionist Reinforcement Learning | 1992
  related: [politique, REINFORCE, acteur-critique, apprentissage par renforcement]
- headword: AlphaGo
  english: AlphaGo
  domain: reinforcement
  minLevel: 3
  texts: |
    Programme célèbre pour avoir battu, en 2016, un immense champion du jeu de go.
    Programme de DeepMind qui a vaincu le champion de go Lee Sedol par quatre parties à une, en mars 2016.
    Système de jeu de DeepMind qui guide une recherche arborescente par deux réseaux, l'un proposant des coups, l'autre évaluant les positions. Il a appris sur des parties humaines, puis en jouant contre lui-même.
    Le réseau de politique réduit la largeur de la recherche, celui de valeur sa profondeur ; la première version mélange cette évaluation à des simulations rapides. AlphaGo Zero supprime ensuite données humaines et simulations, et réunit les deux réseaux en un seul, entraîné sur les résultats de la recherche.
  formalism: |
    a = argmax (Q(a) + c P(a) √N / (1 + N(a)))
    P : probabilité a priori du coup
    N, N(a) : visites du nœud et du coup
  references: |
    Silver et al. | Mastering the Game of Go with Deep Neural Networks and Tree Search | 2016
  related: [AlphaZero, recherche arborescente Monte-Carlo, jeu contre soi-même]
