- headword: Dyna
  english: Dyna
  domain: reinforcement
  aliases: [Dyna-Q]
  minLevel: 6
  texts: |
    Méthode où, après chaque vrai pas, un robot s'exerce sur quelques pas imaginaires.
    Méthode de Richard Sutton, où l'agent applique la même règle d'apprentissage à ses expériences réelles et à des expériences qu'il simule.
    Architecture qui entrelace action, apprentissage d'un modèle et planification. Après chaque transition réelle, plusieurs mises à jour de la valeur sont faites sur des transitions tirées du modèle.
    La planification se fait en arrière-plan et non au moment de décider ; avec un modèle tabulaire déterministe, elle se rapproche du rejeu d'expérience. Le balayage priorisé cible les mises à jour utiles, et un bonus aux actions longtemps délaissées aide à détecter un modèle périmé.
  references: |
    Sutton | Dyna, an Integrated Architecture for Learning, Planning, and Reacting | 1991
  related: [renforcement fondé sur un modèle, Q-learning, rejeu d'expérience, Dreamer]
- headword: Dreamer
  english: Dreamer
  domain: reinforcement
  minLevel: 7
  texts: |
    Programme qui se fabrique un monde à partir des images d'un jeu, puis s'y entraîne comme en rêve.
    Famille d'agents de Danijar Hafner et de ses collègues, qui apprennent leur stratégie uniquement sur des suites imaginées à partir de résumés d'images.
    Agent qui apprend un modèle du monde récurrent à état latent, puis entraîne un acteur et un critique sur de courtes trajectoires imaginées dans cet espace. Il n'effectue aucune recherche au moment d'agir.
    L'état latent associe une mémoire déterministe et une variable stochastique, gaussienne dans la première version, catégorielle ensuite. La troisième stabilise les échelles pour garder les mêmes hyperparamètres d'un domaine à l'autre, et obtient des diamants dans Minecraft sans démonstrations humaines.
  references: |
    Hafner et al. | Dream to Control: Learning Behaviors by Latent Imagination | 2020
  related: [modèle du monde, renforcement fondé sur un modèle, Dyna, MuZero]
- headword: AlphaZero
  english: AlphaZero
  domain: reinforcement
  minLevel: 4
  texts: |
    Programme devenu champion d'échecs et de go en jouant seul, avec les règles pour tout bagage.
    Programme présenté par DeepMind en 2017, qui a appris les échecs, le shogi et le go à partir des seules règles, sans partie humaine.
    Algorithme de jeu contre soi-même où un réseau de politique et de valeur guide une recherche arborescente Monte-Carlo. Le réseau apprend à prédire les fréquences de visite de la recherche et l'issue des parties.
    La recherche sert d'opérateur d'amélioration de politique et évalue ses feuilles sans simulations aléatoires ; un bruit de Dirichlet à la racine entretient l'exploration. La méthode suppose un simulateur exact et une information parfaite, et entraîne un réseau distinct pour chaque jeu.
  formalism: |
    L = (z − v)² − πᵀ log p + c ‖θ‖²
    z : issue ; π : visites de la recherche
    p, v : politique et valeur prédites
  references: |
    Silver et al. | A general reinforcement learning algorithm that masters chess, shogi, and Go through self-play | 2018
  related: [AlphaGo, MuZero, jeu contre soi-même, recherche arborescente Monte-Carlo]
- headword: MuZero
  english: MuZero
  domain: reinforcement
  minLevel: 6
  texts: |
    Programme qui prévoit plusieurs coups d'avance dans un jeu dont il a dû deviner le fonctionnement.
    Programme de DeepMind qui maîtrise le go, les échecs et des jeux Atari en planifiant avec un modèle appris, au lieu de règles fournies.
    Algorithme qui mène une recherche arborescente dans un espace latent, grâce à trois fonctions apprises : représentation, dynamique et prédiction. Le modèle ne prédit que récompense, valeur et politique.
    Aucune reconstruction des observations ne contraint les états latents, qui n'ont à être justes que pour la planification. Les coups légaux ne sont fournis qu'à la racine et la dynamique d'origine est déterministe ; la variante Reanalyze recalcule les cibles d'anciennes trajectoires.
  references: |
    Schrittwieser et al. | Mastering Atari, Go, chess and shogi by planning with a learned model | 2020
  related: [AlphaZero, renforcement fondé sur un modèle, recherche arborescente Monte-Carlo, modèle du monde]
- headword: AlphaStar
  english: AlphaStar
  domain: reinforcement
  minLevel: 5
  texts: |
    Programme qui a appris à diriger des armées dans le jeu vidéo StarCraft II.
    Programme de DeepMind qui a atteint en 2019 le rang de grand maître au jeu de stratégie StarCraft II.
    Agent de DeepMind pour StarCraft II, initialisé par imitation de parties humaines puis entraîné par renforcement dans une ligue d'adversaires. Il gère information partielle et actions combinatoires en temps réel.
    La ligue associe agents principaux et exploiteurs chargés d'en révéler les failles, afin d'éviter les cycles stratégiques. La version publiée, limitée par une caméra et une cadence d'actions, s'est classée au-dessus de 99,8 % des joueurs ; son exploration dépend fortement des données humaines.
  references: |
    Vinyals et al. | Grandmaster level in StarCraft II using multi-agent reinforcement learning | 2019
  related: [OpenAI Five, jeu contre soi-même, apprentissage par renforcement multiagent]
- headword: OpenAI Five
  english: OpenAI Five
  domain: reinforcement
  minLevel: 5
  texts: |
    Équipe de cinq joueurs artificiels qui a battu des champions du jeu vidéo Dota 2.
    Programme qui contrôle une équipe entière au jeu Dota 2 et a vaincu les champions du monde en titre en 2019.
    Système jouant à Dota 2, entraîné à grande échelle par PPO et jeu contre soi-même. Chacun des cinq héros est piloté par une copie du même réseau récurrent.
    Une récompense façonnée mêle gains individuels et collectifs, et des transferts de poids ont permis de poursuivre dix mois d'entraînement malgré les changements du modèle. Le système lisait un état structuré plutôt que l'écran, et la victoire contre OG portait sur un jeu limité à 17 héros.
  references: |
    Berner et al. | Dota 2 with Large Scale Deep Reinforcement Learning | 2019
  related: [AlphaStar, optimisation proximale de politique, jeu contre soi-même]
- headword: TD-Gammon
  english: TD-Gammon
  domain: reinforcement
  minLevel: 6
  texts: |
    Programme des années 1990 devenu très fort à un jeu de pions et de dés en jouant seul.
    Programme de backgammon créé chez IBM par Gerald Tesauro, qui a approché le niveau des champions en s'entraînant contre lui-même.
    Programme de backgammon dont un perceptron à une couche cachée évalue les positions, entraîné par TD(λ) en jeu contre soi-même. Il choisit ses coups par une recherche très courte.
    Le réseau évalue les positions obtenues après le coup, et l'ajout de caractéristiques expertes l'a mené près du meilleur niveau humain. Les dés assurent l'exploration et lissent la valeur, ce qui expliquerait son difficile transfert à d'autres jeux ; il a modifié la théorie des ouvertures.
  references: |
    Tesauro | Temporal Difference Learning and TD-Gammon | 1995
  related: [apprentissage par différence temporelle, jeu contre soi-même, trace d'éligibilité]
- headword: Libratus
  english: Libratus
  domain: reinforcement
  minLevel: 6
  texts: |
    Programme capable de bluffer, qui a battu quatre champions de poker en 2017.
    Programme de l'université Carnegie Mellon qui a dominé quatre professionnels du poker en tête-à-tête, sur 120 000 mains, en 2017.
    Système de Brown et Sandholm pour le Texas hold'em sans limite à deux joueurs. Il précalcule une stratégie sur un jeu abstrait par minimisation du regret contrefactuel, puis l'affine en cours de partie.
    La résolution imbriquée et sûre de sous-jeux répond aux mises absentes de l'abstraction, et un troisième module comble les lacunes que les adversaires ont sondées. Sans réseau de neurones, il vise un équilibre de Nash plutôt que l'exploitation des erreurs adverses.
  references: |
    Brown et Sandholm | Superhuman AI for heads-up no-limit poker: Libratus beats top professionals | 2018
  related: [minimisation du regret contrefactuel, jeu à information imparfaite, équilibre de Nash]
- headword: jeu contre soi-même
  english: self-play
  domain: reinforcement
  minLevel: 4
  texts: |
    Entraînement où une machine affronte sa propre copie pour devenir plus forte.
    Méthode où un programme progresse en affrontant ses propres versions, ce qui lui fournit toujours un adversaire à son niveau.
    Schéma d'entraînement où les adversaires d'un agent sont ses copies actuelles ou passées. Il engendre des données sans expert et une difficulté qui croît automatiquement.
    Dans un jeu non transitif, répondre à la seule dernière version peut cycler, d'où les populations d'anciens adversaires. Hors des jeux à deux joueurs et à somme nulle, atteindre un équilibre ne garantit rien face à des partenaires qui suivent d'autres conventions.
  references: |
    Samuel | Some Studies in Machine Learning Using the Game of Checkers | 1959
  related: [AlphaZero, jeu fictif, apprentissage par renforcement multiagent]
- headword: récompense rare
  english: sparse reward
  domain: reinforcement
  aliases: [récompense éparse, récompense parcimonieuse]
  minLevel: 5
  texts: |
    Point qu'on ne gagne presque jamais, par exemple seulement à la sortie d'un grand labyrinthe.
    Signal de réussite qui n'arrive qu'exceptionnellement, si bien que l'agent ignore longtemps s'il se rapproche du but.
    Signal de renforcement non informatif sur presque toutes les transitions, typiquement réduit à un indicateur de succès. Simple à spécifier, il rend difficiles l'exploration et l'attribution du crédit.
    Si une seule suite de H actions réussit, une politique uniforme la trouve avec une probabilité exponentiellement faible en H, et rien n'oriente le gradient avant ce premier succès. Démonstrations, curriculum, réétiquetage des buts et bonus de nouveauté fournissent un signal intermédiaire.
  related: [récompense, façonnage de récompense, rejeu rétrospectif, motivation intrinsèque]
- headword: façonnage de récompense
  english: reward shaping
  domain: reinforcement
  minLevel: 6
  texts: |
    Ajout de petits points en chemin pour guider une machine, comme quand on dit « tu chauffes ».
    Technique où le concepteur ajoute des bonus intermédiaires pour orienter un agent vers le but et accélérer son apprentissage.
    Ajout à la récompense d'un terme auxiliaire qui code une connaissance de la tâche. S'il est la différence actualisée d'un potentiel sur les états, les politiques optimales sont préservées.
    Sans autre hypothèse sur le processus, cette forme est aussi nécessaire à l'invariance ; un bonus quelconque peut rendre des boucles profitables. Le potentiel doit être nul aux états terminaux, et son effet équivaut en tabulaire à une initialisation des valeurs.
  formalism: |
    r′ = r + γ Φ(s′) − Φ(s)
    Φ : potentiel
  references: |
    Ng et al. | Policy Invariance Under Reward Transformations: Theory and Application to Reward Shaping | 1999
  related: [récompense rare, récompense, motivation intrinsèque]
- headword: motivation intrinsèque
  english: intrinsic motivation
  domain: reinforcement
  minLevel: 5
  texts: |
    Envie donnée à une machine de s'exercer pour le plaisir d'apprendre, même sans points à gagner.
    Mécanisme par lequel un agent s'attribue ses propres récompenses, par exemple quand il découvre ou maîtrise quelque chose.
    Famille de signaux de récompense calculés par l'agent indépendamment de la tâche : nouveauté, gain d'information, progrès d'apprentissage ou capacité de contrôle. Ils guident l'exploration et l'acquisition de compétences.
    Dépendant des connaissances de l'agent, ces signaux sont non stationnaires et peuvent le détourner de la tâche s'ils ne s'éteignent pas. Récompenser le progrès plutôt que l'erreur écarte à la fois le trivial et l'imprévisible, et fait émerger un curriculum.
  formalism: |
    r = r_externe + β r_interne
  references: |
    Oudeyer et al. | Intrinsic Motivation Systems for Autonomous Mental Development | 2007
  related: [exploration par curiosité, exploration par comptage, distillation de réseau aléatoire, récompense rare]
- headword: exploration par curiosité
  english: curiosity-driven exploration
  domain: reinforcement
  minLevel: 6
  texts: |
    Façon de pousser une machine vers les endroits où elle n'arrive pas à prévoir ce qui va se passer.
    Méthode qui récompense un agent lorsque les conséquences de ses gestes le surprennent, pour l'attirer vers ce qu'il comprend mal.
    Stratégie qui prend pour récompense intrinsèque l'erreur d'un modèle prédisant l'état suivant. Le bonus diminue à mesure que la dynamique d'une région est apprise.
    L'erreur confond ignorance et aléa irréductible, si bien qu'un écran de bruit peut captiver l'agent. Le module ICM prédit dans un espace appris par dynamique inverse pour ignorer l'incontrôlable ; le désaccord d'un ensemble de modèles isole mieux l'incertitude épistémique.
  formalism: |
    bonus = ‖f(φ(s), a) − φ(s′)‖²
    φ : encodeur ; f : modèle de dynamique
  references: |
    Pathak et al. | Curiosity-driven Exploration by Self-supervised Prediction | 2017
  related: [motivation intrinsèque, distillation de réseau aléatoire, exploration par comptage]
- headword: exploration par comptage
  english: count-based exploration
  domain: reinforcement
  minLevel: 6
  texts: |
    Méthode qui note combien de fois on est passé partout, pour aller vers les coins les moins visités.
    Méthode qui offre à un agent un bonus d'autant plus grand qu'il a rarement rencontré une situation.
    Stratégie qui ajoute à la récompense un terme décroissant avec le nombre de visites d'un état ou d'un couple état-action, typiquement en inverse de sa racine carrée.
    Le bonus reproduit la largeur d'un intervalle de confiance et donne des garanties polynomiales en tabulaire. En grande dimension, presque aucun état ne se répète : on recourt à un hachage ou à des pseudo-comptes tirés d'un modèle de densité.
  formalism: |
    bonus = β / √N(s, a)
    N : nombre de visites
  references: |
    Bellemare et al. | Unifying Count-Based Exploration and Intrinsic Motivation | 2016
  related: [motivation intrinsèque, optimisme face à l'incertitude, borne de confiance supérieure, exploration par curiosité]
- headword: exploration de Boltzmann
  english: Boltzmann exploration
  domain: reinforcement
  aliases: [exploration softmax]
  minLevel: 6
  texts: |
    Tirage au sort d'un coup, où les mieux notés ont plus de tickets que les autres.
    Règle qui choisit au hasard en favorisant les options les mieux évaluées, avec un réglage de température qui dose la part de hasard.
    Stratégie qui tire chaque action avec une probabilité proportionnelle à l'exponentielle de sa valeur divisée par une température. Elle va du choix glouton, à basse température, au tirage uniforme.
    Elle dépend de l'échelle des valeurs et ignore leur incertitude. Sur un bandit, un refroidissement monotone commun à tous les bras peut soit se figer sur un mauvais choix, soit trop explorer ; des perturbations de Gumbel adaptées au nombre de tirages corrigent ce défaut.
  formalism: |
    π(a | s) = exp(Q(s, a)/τ) / ∑ᵤ exp(Q(s, u)/τ)
    τ : température
  references: |
    Cesa-Bianchi et al. | Boltzmann Exploration Done Right | 2017
  related: [stratégie epsilon-gloutonne, softmax, politique stochastique, température]
- headword: distillation de réseau aléatoire
  english: random network distillation
  domain: reinforcement
  acronym: RND
  minLevel: 7
  texts: |
    Astuce qui juge un endroit nouveau quand un programme y imite mal un autre programme, réglé au hasard.
    Méthode qui mesure la nouveauté d'une situation par la difficulté d'un modèle à y reproduire la réponse d'un second modèle, tiré au sort et figé.
    Méthode d'exploration dont le bonus est l'erreur d'un prédicteur entraîné à imiter, sur les observations visitées, un réseau fixe initialisé au hasard. L'erreur reste forte sur les observations inédites.
    La cible, déterministe et représentable, élimine l'erreur due aux transitions stochastiques, sans protéger d'observations sans cesse nouvelles. Observations et bonus doivent être normalisés ; deux têtes de valeur séparent retours intrinsèque et extrinsèque. La méthode s'est illustrée sur Montezuma's Revenge.
  formalism: |
    bonus = ‖g(s′) − f(s′)‖²
    f : réseau aléatoire figé ; g : prédicteur
  references: |
    Burda et al. | Exploration by Random Network Distillation | 2019
  related: [exploration par curiosité, motivation intrinsèque, exploration par comptage]
- headword: attribution du crédit
  english: credit assignment
  domain: reinforcement
  minLevel: 5
  texts: |
    Casse-tête qui consiste à savoir, après une victoire, quels coups l'ont vraiment permise.
    Problème consistant à déterminer quelles décisions passées sont responsables d'un résultat obtenu bien plus tard.
    Problème de la répartition d'un résultat entre ses causes : décisions successives dans sa forme temporelle, composants ou agents dans sa forme structurelle. Retard des récompenses et aléa le compliquent.
    Actualisation et traces d'éligibilité prennent la proximité temporelle pour un indice de causalité, ce qui échoue lorsque des événements sans rapport s'intercalent. Redistribution du retour et références contrefactuelles cherchent à séparer l'effet d'une action de la chance et des décisions ultérieures.
  references: |
    Minsky | Steps toward Artificial Intelligence | 1961
  related: [trace d'éligibilité, récompense rare, fonction d'avantage, rétropropagation]
- headword: hypothèse de la récompense
  english: reward hypothesis
  domain: reinforcement
  minLevel: 6
  texts: |
    Idée que n'importe quel but peut se ramener à gagner le plus de points possible.
    Thèse selon laquelle tout objectif peut se traduire par un seul score, que l'agent cherche à rendre maximal en moyenne.
    Postulat, formulé par Sutton, selon lequel tout but se conçoit comme la maximisation de l'espérance du cumul d'un signal scalaire. Il fonde la généralité de l'apprentissage par renforcement.
    Il suppose des préférences conformes aux axiomes de l'utilité espérée et à une condition de cohérence temporelle. Certaines tâches ne s'expriment par aucune récompense markovienne sur un espace d'états donné, et l'existence d'un signal adéquat ne dit pas comment le spécifier.
  references: |
    Sutton et Barto | Reinforcement Learning: An Introduction | 2018
    Abel et al. | On the Expressivity of Markov Reward | 2021
  related: [récompense, retour cumulé, alignement]
- headword: efficacité en échantillons
  english: sample efficiency
  domain: reinforcement
  minLevel: 6
  texts: |
    Qualité d'une machine qui n'a besoin que de peu d'essais pour apprendre.
    Capacité d'une méthode à atteindre un bon niveau avec peu d'expériences, précieuse quand chaque essai coûte cher, comme avec un robot.
    Performance obtenue rapportée au nombre d'interactions avec l'environnement, indépendamment du temps de calcul. Rejeu d'expérience, modèles appris et préentraînement l'améliorent.
    Son pendant théorique est le nombre d'interactions suffisant pour obtenir une politique ε-optimale avec forte probabilité. Les comparaisons à budget fixé, comme Atari 100k, omettent souvent les données du préentraînement et du réglage des hyperparamètres, et ne préjugent pas du niveau asymptotique.
  related: [renforcement fondé sur un modèle, rejeu d'expérience, regret]
- headword: option
  english: option
  domain: reinforcement
  minLevel: 6
  texts: |
    Petit savoir-faire complet, comme « aller à la porte », qu'un robot lance d'un seul ordre.
    Comportement qui dure plusieurs étapes et qu'un agent peut choisir d'un bloc, avec ses conditions de départ et d'arrêt.
    Action temporellement étendue, définie par un ensemble d'états d'initiation, une politique interne et une probabilité de terminaison. Une action primitive en est le cas de durée un.
    Un processus markovien muni de tels comportements devient semi-markovien, mais leur structure interne permet d'apprendre sur plusieurs à la fois. L'architecture option-critic les découvre par gradient ; sans coût de changement, ils tendent à ne durer qu'un pas ou à absorber toute la tâche.
  formalism: |
    ω = (I, π, β)
    I : états d'initiation ; π : politique interne
    β(s) : probabilité d'arrêt en s
  references: |
    Sutton et al. | Between MDPs and semi-MDPs: A framework for temporal abstraction in reinforcement learning | 1999
  related: [apprentissage par renforcement hiérarchique, processus de décision semi-markovien, action]
- headword: représentation des successeurs
  english: successor representation
  domain: reinforcement
  acronym: SR
  minLevel: 7
  texts: |
    Carte qui décrit chaque endroit par les lieux où l'on passe d'habitude ensuite.
    Description d'une situation par la fréquence à laquelle l'agent visitera ensuite chacune des autres, quelles que soient les récompenses.
    Matrice des nombres actualisés de visites futures de chaque état, sous une politique donnée. La valeur s'obtient en la multipliant par le vecteur des récompenses.
    Apprenable par différence temporelle, elle réévalue aussitôt une politique quand les récompenses changent, mais doit être réapprise si la dynamique ou la politique varie. Les caractéristiques de successeurs l'étendent aux grands espaces ; elle sert aussi de modèle des cellules de lieu de l'hippocampe.
  formalism: |
    M = ∑ₜ γᵗ Pᵗ = (I − γ P)⁻¹
    V = M r
    P : transitions sous la politique
  references: |
    Dayan | Improving Generalization for Temporal Difference Learning: The Successor Representation | 1993
  related: [fonction de valeur, évaluation de politique, apprentissage par transfert]
- headword: POMDP
  english: partially observable Markov decision process
  domain: reinforcement
  aliases: [processus de décision markovien partiellement observable]
  minLevel: 6
  texts: |
    Problème où un robot doit décider sans tout voir, comme s'il avançait dans le brouillard.
    Cadre mathématique pour un agent qui enchaîne des décisions en ne recevant que des indices incomplets ou bruités sur sa situation.
    Processus de décision markovien dont l'état est caché et perçu à travers une loi d'observation. La décision optimale dépend de l'historique, que résume un état de croyance.
    En horizon fini, la valeur optimale est convexe et linéaire par morceaux en la croyance, et le problème de décision est PSPACE-complet ; en horizon infini, il est indécidable en général. Les solveurs approchés échantillonnent des croyances ou déploient une recherche arborescente à particules.
  formalism: |
    (S, A, P, R, Ω, O, γ)
    Ω : observations ; O(o | s′, a) : leur loi
  references: |
    Kaelbling et al. | Planning and Acting in Partially Observable Stochastic Domains | 1998
  related: [processus de décision markovien, état de croyance, observation, jeu à information imparfaite]
- headword: état de croyance
  english: belief state
  domain: reinforcement
  minLevel: 6
  texts: |
    Liste des endroits où un robot pense pouvoir être, avec les chances de chacun.
    Ensemble des probabilités qu'un agent accorde aux situations possibles quand il ne voit pas tout, révisées à chaque nouvel indice.
    Loi a posteriori de l'état caché sachant l'historique des actions et des observations. Mise à jour par la règle de Bayes, elle est une statistique suffisante pour décider.
    Elle transforme un POMDP en processus markovien totalement observable, mais sur un simplexe continu. Son calcul exige le modèle et coûte O(|S|²) par pas ; le filtre de Kalman le réalise exactement dans le cas linéaire gaussien, les filtres particulaires de façon approchée ailleurs.
  formalism: |
    b′(s′) ∝ O(o | s′, a) ∑ₛ P(s′ | s, a) b(s)
  references: |
    Åström | Optimal Control of Markov Processes with Incomplete State Information | 1965
  related: [POMDP, théorème de Bayes, filtre de Kalman, observation]
- headword: processus de décision semi-markovien
  english: semi-Markov decision process
  domain: reinforcement
  acronym: SMDP
  minLevel: 7
  texts: |
    Problème de choix où certaines actions prennent plus de temps que d'autres.
    Cadre mathématique pour enchaîner des décisions dont la durée varie, comme des réparations ou des trajets.
    Généralisation du processus de décision markovien où le temps séparant deux décisions est aléatoire. La récompense s'accumule pendant cet intervalle, et l'actualisation dépend de sa durée.
    La propriété de Markov n'est requise qu'aux instants de décision, et les durées ne sont pas nécessairement exponentielles. Il faut exclure une infinité de décisions en temps fini ; le critère moyen devient un rapport entre récompense et durée espérées.
  formalism: |
    V(s) = maxₐ E[R + γ^τ V(s′) | s, a]
    τ : durée ; R : récompense actualisée sur τ
  references: |
    Puterman | Markov Decision Processes: Discrete Stochastic Dynamic Programming | 1994
  related: [processus de décision markovien, option, apprentissage par renforcement hiérarchique]
- headword: processus de décision markovien contraint
  english: constrained Markov decision process
  domain: reinforcement
  acronym: CMDP
  minLevel: 7
  texts: |
    Problème où il faut gagner le plus de points sans dépasser un budget, par exemple de batterie.
    Cadre mathématique où un agent maximise ses gains tout en gardant certains coûts, comme l'énergie ou le risque, sous une limite moyenne.
    Modèle de décision séquentielle qui maximise le retour espéré sous des bornes portant sur l'espérance de coûts cumulés. Le cas fini se résout par programmation linéaire sur les mesures d'occupation.
    La politique optimale peut devoir être stochastique et dépend de la loi initiale. La dualité forte justifie les méthodes lagrangiennes, dont les itérés oscillent toutefois autour de la limite ; une borne en espérance ne protège pas chaque trajectoire.
  formalism: |
    max E[∑ₜ γᵗ rₜ] sous E[∑ₜ γᵗ cₜ] ≤ d
    c : coût ; d : budget
  references: |
    Altman | Constrained Markov Decision Processes | 1999
  related: [processus de décision markovien, apprentissage par renforcement sûr, politique stochastique]
- headword: évaluation hors politique
  english: off-policy evaluation
  domain: reinforcement
  acronym: OPE
  minLevel: 7
  texts: |
    Façon de deviner ce que vaudrait une nouvelle manière de jouer, sans l'essayer, grâce aux anciennes parties.
    Estimation des résultats d'une stratégie à partir de données recueillies avec une autre, avant de prendre le risque de l'appliquer.
    Estimation de la valeur d'une politique cible à partir de trajectoires d'une politique de comportement. Elle procède par échantillonnage préférentiel, par modèle ou par une combinaison doublement robuste.
    Elle exige la couverture des actions cibles et l'absence de facteur de confusion caché. La pondération par trajectoire est sans biais, mais sa variance peut croître exponentiellement avec l'horizon ; normaliser les poids ou estimer des rapports d'occupation la réduit au prix d'un biais.
  formalism: |
    J(π) = E[G ∏ₜ π(aₜ | sₜ) / b(aₜ | sₜ)]
    espérance sous le comportement b ; G : retour
  references: |
    Precup et al. | Eligibility Traces for Off-Policy Policy Evaluation | 2000
  related: [évaluation de politique, politique de comportement, apprentissage par renforcement hors ligne, apprentissage off-policy]
- headword: regret
  english: regret
  domain: reinforcement
  minLevel: 5
  texts: |
    Points perdus parce qu'on ne connaissait pas le meilleur choix dès le début.
    Différence entre ce qu'un agent aurait gagné en faisant toujours le meilleur choix et ce qu'il a réellement gagné.
    Écart cumulé entre le gain d'une stratégie de référence, souvent la meilleure action fixe, et celui de l'algorithme. S'il est sous-linéaire, la perte moyenne par tour tend vers zéro.
    Pour un bandit stochastique fixé, Lai et Robbins établissent une borne inférieure logarithmique en T ; dans le pire cas à K bras, l'ordre est √(KT). La version simple ne juge que la recommandation finale, la version dynamique compare à une référence changeante.
  formalism: |
    R(T) = T μ* − E[∑ₜ rₜ] = ∑ₐ Δₐ E[Nₐ(T)]
    Δₐ = μ* − μₐ ; Nₐ : tirages du bras a
  references: |
    Lai et Robbins | Asymptotically Efficient Adaptive Allocation Rules | 1985
  related: [bandit manchot, dilemme exploration-exploitation, borne de confiance supérieure]
- headword: borne de confiance supérieure
  english: upper confidence bound
  domain: reinforcement
  acronym: UCB
  minLevel: 6
  texts: |
    Note d'un choix, égale à ce qu'il rapporte d'habitude plus un bonus s'il a été peu essayé.
    Règle qui choisit l'option dont le gain moyen, augmenté d'une marge d'incertitude, est le plus élevé.
    Indice de bandit égal à la moyenne empirique d'un bras plus un terme décroissant avec son nombre de tirages. Jouer le bras d'indice maximal équilibre exploration et exploitation sans tirage au sort.
    Pour des récompenses indépendantes dans [0, 1], l'inégalité de Hoeffding limite à O(ln T/Δ²) le nombre moyen de tirages d'un bras d'écart Δ. KL-UCB atteint la constante optimale pour des lois de Bernoulli ; queues lourdes et non-stationnarité exigent d'autres intervalles.
  formalism: |
    aₜ = argmaxₐ (mₐ + √(2 ln t / Nₐ)) (UCB1)
    mₐ : moyenne observée ; Nₐ : tirages du bras a
  references: |
    Auer et al. | Finite-time Analysis of the Multiarmed Bandit Problem | 2002
  related: [optimisme face à l'incertitude, échantillonnage de Thompson, UCT, bandit manchot]
- headword: échantillonnage de Thompson
  english: Thompson sampling
  domain: reinforcement
  minLevel: 6
  texts: |
    Façon de choisir chaque possibilité aussi souvent qu'elle a de chances d'être la meilleure.
    Règle qui tire au sort, pour chaque option, un gain plausible d'après les résultats passés, puis joue celle dont le tirage est le plus haut.
    Stratégie bayésienne qui tire des paramètres selon leur loi a posteriori et agit de façon optimale pour ce tirage. Chaque action est ainsi choisie avec sa probabilité d'être la meilleure.
    Pour des bras de Bernoulli, elle atteint asymptotiquement la borne de Lai et Robbins, et son aléa la rend tolérante aux retours différés. Une loi a posteriori approchée trop concentrée peut donner un regret linéaire ; elle néglige les actions informatives qui ne sont jamais optimales.
  formalism: |
    θₐ ∼ Bêta(1 + succèsₐ, 1 + échecsₐ)
    jouer argmaxₐ θₐ (récompenses binaires)
  references: |
    Thompson | On the Likelihood that One Unknown Probability Exceeds Another in View of the Evidence of Two Samples | 1933
  related: [borne de confiance supérieure, bandit manchot, théorème de Bayes]
- headword: bandit contextuel
  english: contextual bandit
  domain: reinforcement
  minLevel: 6
  texts: |
    Problème où le meilleur choix dépend d'un indice, comme proposer un dessert différent selon le client.
    Problème où un agent reçoit des informations sur chaque cas, fait un choix et ne découvre que le résultat de ce choix.
    Problème de décision répétée où la récompense dépend de l'action et de caractéristiques observées avant d'agir. Contrairement à un processus markovien, l'action n'influence pas les situations suivantes.
    Face à une classe finie de N politiques et K actions, EXP4 obtient un regret en O(√(KT ln N)), pour un coût linéaire en N que les réductions à un oracle évitent. Enregistrer les probabilités de choix permet ensuite une évaluation hors politique sans biais.
  formalism: |
    R(T) = ∑ₜ (maxₐ μ(xₜ, a) − μ(xₜ, aₜ))
    xₜ : contexte ; μ : récompense moyenne
  references: |
    Li et al. | A Contextual-Bandit Approach to Personalized News Article Recommendation | 2010
  related: [bandit manchot, bandit linéaire, système de recommandation]
- headword: bandit linéaire
  english: linear bandit
  domain: reinforcement
  minLevel: 7
  texts: |
    Problème où goûter une recette renseigne sur les autres, car chaque ingrédient ajoute toujours autant de points.
    Problème de choix répétés où le gain moyen de chaque option est une somme pondérée de ses caractéristiques, avec des poids à découvrir.
    Modèle de bandit où la récompense espérée est le produit scalaire du vecteur de l'action et d'un paramètre inconnu commun. Chaque tirage renseigne donc sur les autres bras.
    L'optimisme sur un ellipsoïde de confiance issu d'une régression ridge donne un regret d'ordre d√T, aux logarithmes près, indépendant du nombre de bras. Les actions étant choisies adaptativement, l'analyse demande des inégalités autonormalisées ; une erreur de modèle ajoute un terme linéaire en T.
  formalism: |
    rₜ = θᵀxₜ + bruit
    indice = wᵀx + β √(xᵀ V⁻¹ x)
    V = λI + ∑ₜ xₜxₜᵀ ; w : estimation de θ
  references: |
    Abbasi-Yadkori et al. | Improved Algorithms for Linear Stochastic Bandits | 2011
  related: [bandit contextuel, borne de confiance supérieure, régression linéaire]
- headword: bandit antagoniste
  english: adversarial bandit
  domain: reinforcement
  aliases: [bandit non stochastique]
  minLevel: 7
  texts: |
    Jeu de machines à sous où un adversaire rusé décide des gains à chaque tour.
    Problème de choix répétés où les gains ne suivent aucune loi du hasard et peuvent être fixés par un adversaire.
    Modèle de bandit où les récompenses forment une suite bornée arbitraire, dont seule celle du bras joué est révélée. Le regret se mesure face au meilleur bras fixe a posteriori.
    Tout algorithme déterministe y subit un regret linéaire, alors que l'aléa permet l'ordre minimax √(KT). Si l'adversaire réagit aux choix passés, le regret usuel perd son sens contrefactuel ; Tsallis-INF atteint les ordres optimaux dans les cas stochastique et antagoniste à la fois.
  formalism: |
    R(T) = maxₐ ∑ₜ rₜ(a) − E[∑ₜ rₜ(aₜ)]
  references: |
    Auer et al. | The Nonstochastic Multiarmed Bandit Problem | 2002
  related: [EXP3, bandit manchot, regret]
- headword: EXP3
  english: EXP3
  domain: reinforcement
  minLevel: 7
  texts: |
    Méthode de tirage au sort contre un tricheur, où un gain compte davantage si le choix était rare.
    Méthode qui tire ses choix au sort et renforce celui qui vient de rapporter, d'autant plus qu'il avait peu de chances d'être tiré.
    Algorithme de bandit antagoniste qui applique des poids exponentiels à des récompenses estimées par pondération d'importance. Diviser le gain observé par la probabilité du bras rend l'estimation sans biais.
    Son regret espéré est en O(√(KT ln K)), soit un facteur √K de plus qu'en information complète. La variance des estimations empêche une garantie en forte probabilité, qu'obtiennent EXP3.P et EXP3-IX en les biaisant ; la version sur les pertes se passe d'exploration uniforme.
  formalism: |
    pₐ = (1 − γ) wₐ / ∑ᵤ wᵤ + γ / K
    bras joué : wₐ ← wₐ exp(γ r / (K pₐ))
    K : bras ; γ : taux d'exploration
  references: |
    Auer et al. | The Nonstochastic Multiarmed Bandit Problem | 2002
  related: [bandit antagoniste, poids multiplicatifs, regret]
- headword: indice de Gittins
  english: Gittins index
  domain: reinforcement
  minLevel: 7
  texts: |
    Note calculée pour chaque machine à sous prise seule, qui suffit à savoir laquelle il vaut mieux jouer.
    Nombre attribué séparément à chaque option, qui tient compte de son gain et de ce qu'on peut encore en apprendre, et désigne le choix optimal.
    Plus grand rapport, sur les temps d'arrêt, entre récompense et durée actualisées espérées d'un bras. Jouer le bras où il est maximal résout exactement le bandit bayésien actualisé.
    Le théorème ramène un problème à K bras à K problèmes d'arrêt optimal. Il exige des bras indépendants, figés quand ils ne sont pas joués, et une actualisation géométrique en horizon infini ; si les bras évoluent seuls, l'indice de Whittle n'est qu'une heuristique.
  formalism: |
    G(s) = sup E[∑ₜ γᵗ rₜ] / E[∑ₜ γᵗ]
    sommes de t = 0 à τ − 1, depuis l'état s
    sup sur les temps d'arrêt τ ≥ 1
  references: |
    Gittins | Bandit Processes and Dynamic Allocation Indices | 1979
  related: [bandit manchot, arrêt optimal, borne de confiance supérieure]
- headword: identification du meilleur bras
  english: best-arm identification
  domain: reinforcement
  acronym: BAI
  minLevel: 7
  texts: |
    Problème où l'on goûte plusieurs glaces seulement pour désigner la meilleure, en aussi peu de cuillères que possible.
    Problème où l'on teste des options pour trouver la plus rentable de façon fiable, sans se soucier des gains perdus pendant les essais.
    Problème d'exploration pure qui vise à désigner l'action de plus forte moyenne. On minimise le nombre de tirages à confiance fixée, ou la probabilité d'erreur à budget fixé.
    La difficulté est gouvernée par la somme des inverses des carrés des écarts. Un algorithme à regret cumulé minimal échantillonne trop peu les concurrents ; Track-and-Stop est asymptotiquement optimal à confiance fixée, et l'algorithme des rejets successifs convient au budget fixé.
  formalism: |
    tirages nécessaires ≈ H ln(1/δ), à un facteur près
    H = ∑ₐ 1/Δₐ², sur les bras sous-optimaux
    Δₐ : écart au meilleur ; δ : risque d'erreur
  references: |
    Garivier et Kaufmann | Optimal Best Arm Identification with Fixed Confidence | 2016
  related: [bandit manchot, regret, borne de confiance supérieure]
- headword: optimisme face à l'incertitude
  english: optimism in the face of uncertainty
  domain: reinforcement
  minLevel: 6
  texts: |
    Idée de faire comme si tout ce qu'on connaît mal était excellent, pour avoir envie de l'essayer.
    Principe qui prête à chaque choix mal connu le meilleur résultat encore plausible : soit on gagne, soit on apprend quelque chose.
    Principe d'exploration consistant à agir de façon optimale dans le plus favorable des environnements compatibles avec les données. Il sous-tend UCB, R-max et UCRL.
    Tant que l'ensemble de confiance contient le vrai modèle, le regret est borné par la somme des incertitudes aux points visités, lesquelles décroissent. Des ensembles trop larges font surexplorer, et le principe est dangereux lorsque certaines erreurs sont irréversibles.
  formalism: |
    πₜ = argmax_π max_M V(π, M), pour M ∈ Cₜ
    Cₜ : modèles plausibles à l'instant t
  references: |
    Jaksch et al. | Near-optimal Regret Bounds for Reinforcement Learning | 2010
  related: [borne de confiance supérieure, exploration par comptage, dilemme exploration-exploitation]
- headword: UCT
  english: upper confidence bounds applied to trees
  domain: reinforcement
  minLevel: 6
  category: search
  texts: |
    Règle pour fouiller l'arbre des coups d'un jeu, en suivant les branches prometteuses sans oublier les moins essayées.
    Méthode de 2006 qui choisit, à chaque embranchement d'un arbre de jeu, le coup au meilleur score moyen augmenté d'un bonus de rareté.
    Variante de la recherche arborescente Monte-Carlo qui traite chaque nœud comme un bandit et y applique la règle UCB1. L'arbre se développe de façon asymétrique vers les coups prometteurs.
    En horizon fini, la probabilité de choisir un mauvais coup à la racine tend vers zéro. Le régime transitoire peut toutefois être hyperexponentiel en la profondeur sur des arbres trompeurs ; la variante PUCT d'AlphaZero pondère le bonus par une politique a priori.
  formalism: |
    argmaxₐ Q(s, a) + c √(ln N(s) / N(s, a))
    N : visites ; c : constante d'exploration
  references: |
    Kocsis et Szepesvári | Bandit Based Monte-Carlo Planning | 2006
  related: [recherche arborescente Monte-Carlo, borne de confiance supérieure, AlphaZero]
- headword: poids multiplicatifs
  english: multiplicative weights
  domain: reinforcement
  aliases: [Hedge]
  minLevel: 6
  texts: |
    Façon d'écouter plusieurs conseillers, en faisant un peu moins confiance à chacun dès qu'il se trompe.
    Méthode qui combine les avis de plusieurs experts en réduisant d'un certain pourcentage l'influence de ceux qui font des erreurs.
    Algorithme d'apprentissage en ligne qui maintient une distribution sur N experts et pénalise chacun exponentiellement selon sa perte. Toutes les pertes sont observées à chaque tour.
    Pour des pertes bornées, même choisies par un adversaire, un pas bien réglé donne un regret en O(√(T ln N)). C'est une descente miroir à régularisation entropique ; dans un jeu à somme nulle, les stratégies moyennes approchent l'équilibre, mais pas nécessairement les itérés.
  formalism: |
    wᵢ ← wᵢ exp(−η ℓᵢ)
    pᵢ = wᵢ / ∑ⱼ wⱼ
    ℓᵢ : perte de l'expert i ; η : pas
  references: |
    Arora et al. | The Multiplicative Weights Update Method: A Meta-Algorithm and Applications | 2012
  related: [EXP3, regret, AdaBoost]
- headword: arrêt optimal
  english: optimal stopping
  domain: reinforcement
  minLevel: 5
  texts: |
    Art de savoir quand cesser de chercher, comme prendre cette place de parking ou espérer mieux plus loin.
    Problème qui consiste à choisir le bon moment pour accepter une offre, sans connaître les suivantes ni pouvoir revenir en arrière.
    Problème de décision séquentielle où l'on choisit, d'après le seul passé, l'instant d'interrompre un processus pour maximiser un gain espéré. On s'arrête dès que le gain immédiat atteint la valeur de continuation.
    La valeur est l'enveloppe de Snell, plus petite surmartingale majorant le gain. Dans le problème de la secrétaire, laisser passer une fraction 1/e des candidats puis retenir le premier qui les dépasse désigne le meilleur avec une probabilité tendant vers 1/e.
  formalism: |
    Vₜ(s) = max(g(s), E[Vₜ₊₁(s′) | s])
    g : gain en cas d'arrêt
  references: |
    Ferguson | Who Solved the Secretary Problem? | 1989
  related: [programmation dynamique, indice de Gittins, équation de Bellman]
- headword: théorie des jeux
  english: game theory
  domain: reinforcement
  minLevel: 4
  texts: |
    Science des choix à faire quand le résultat dépend aussi de ce que décident les autres.
    Branche des mathématiques qui étudie les décisions de plusieurs acteurs dont les intérêts sont liés, en concurrence comme en coopération.
    Étude formelle des interactions stratégiques, décrites par des joueurs, leurs stratégies, leur information et leurs utilités. Elle caractérise les issues par des concepts de solution, comme les équilibres.
    La branche non coopérative modélise les choix individuels, la branche coopérative le partage des gains entre coalitions. Ses prédictions reposent sur de fortes hypothèses de rationalité et souffrent de la multiplicité des équilibres ; l'approche algorithmique demande s'ils sont calculables ou apprenables.
  references: |
    von Neumann et Morgenstern | Theory of Games and Economic Behavior | 1944
  related: [équilibre de Nash, jeu à somme nulle, dilemme du prisonnier]
- headword: équilibre de Nash
  english: Nash equilibrium
  domain: reinforcement
  minLevel: 4
  texts: |
    Situation où aucun joueur ne gagnerait à changer d'idée tout seul.
    Combinaison de stratégies, choisies indépendamment, où chacun fait de son mieux compte tenu de ce que font les autres.
    Profil de stratégies dont chacune est une meilleure réponse aux autres, de sorte qu'aucune déviation unilatérale n'est profitable. Tout jeu fini en admet au moins un en stratégies mixtes.
    Il n'est en général ni unique ni optimal au sens de Pareto, et son calcul est PPAD-complet dès deux joueurs. Dans le cas à deux joueurs et à somme nulle, il s'obtient par programmation linéaire et garantit la valeur du jeu contre tout adversaire.
  formalism: |
    uᵢ(σᵢ*, σ₋ᵢ*) ≥ uᵢ(σᵢ, σ₋ᵢ*) pour tous i et σᵢ
    uᵢ : gain de i ; σ₋ᵢ : stratégies des autres
  references: |
    Nash | Equilibrium Points in N-Person Games | 1950
  related: [équilibre corrélé, stratégie mixte, stratégie dominante, théorie des jeux]
- headword: équilibre corrélé
  english: correlated equilibrium
  domain: reinforcement
  minLevel: 7
  texts: |
    Situation où chacun a intérêt à suivre le conseil d'un arbitre, comme les voitures à un feu tricolore.
    Accord où un signal tiré au sort conseille un choix à chaque joueur, et où personne ne gagne à désobéir si les autres obéissent.
    Loi sur les profils d'actions telle qu'aucun joueur, informé de sa seule recommandation, n'ait intérêt à en dévier. Les équilibres de Nash en sont les cas à recommandations indépendantes.
    Ces lois forment un polytope, calculable par programmation linéaire en temps polynomial dans la taille de la forme normale. Les fréquences de jeu s'en approchent si chacun annule son regret interne ; le seul regret externe mène à l'ensemble plus large des équilibres corrélés grossiers.
  formalism: |
    ∑ p(aᵢ, a₋ᵢ) [uᵢ(aᵢ, a₋ᵢ) − uᵢ(b, a₋ᵢ)] ≥ 0
    somme sur a₋ᵢ, pour tous i, aᵢ et b
  references: |
    Aumann | Subjectivity and Correlation in Randomized Strategies | 1974
  related: [équilibre de Nash, regret, théorie des jeux]
- headword: jeu à somme nulle
  english: zero-sum game
  domain: reinforcement
  minLevel: 4
  texts: |
    Partie où tout ce que l'un gagne, l'autre le perd.
    Situation où les gains des uns compensent exactement les pertes des autres, comme aux échecs ou au poker entre amis.
    Interaction dont les utilités s'additionnent à zéro pour toute issue. À deux joueurs et actions finies, le théorème du minimax lui attribue une valeur unique en stratégies mixtes.
    L'égalité du maximin et du minimax découle de la dualité linéaire ; les stratégies d'équilibre sont interchangeables et l'exploitabilité mesure l'écart à l'optimum. Ces propriétés disparaissent à trois joueurs, puisqu'un joueur fictif suffit à annuler la somme de n'importe quel jeu.
  formalism: |
    max_x min_y xᵀ A y = min_y max_x xᵀ A y
    A : gains du premier joueur
    x, y : stratégies mixtes
  references: |
    von Neumann | Zur Theorie der Gesellschaftsspiele | 1928
  related: [minimax, équilibre de Nash, théorie des jeux]
- headword: dilemme du prisonnier
  english: prisoner's dilemma
  domain: reinforcement
  minLevel: 4
  texts: |
    Histoire de deux complices qui ont chacun intérêt à dénoncer l'autre, alors que se taire ensemble vaudrait mieux.
    Situation où deux personnes, en suivant chacune son intérêt, se trahissent et obtiennent moins que si elles avaient coopéré.
    Jeu symétrique à deux joueurs où la défection domine strictement la coopération. Son unique équilibre de Nash est pourtant moins bon pour chacun que la coopération mutuelle.
    Répété un nombre fini et connu de fois, il mène à la défection par récurrence arrière ; en horizon infini, la coopération devient un équilibre si l'avenir pèse assez. La stratégie donnant-donnant, victorieuse des tournois d'Axelrod, est fragile aux erreurs d'exécution.
  formalism: |
    T > R > P > S
    T : trahir seul ; R : coopérer tous deux
    P : trahir tous deux ; S : coopérer seul
  references: |
    Axelrod | The Evolution of Cooperation | 1984
  related: [stratégie dominante, équilibre de Nash, théorie des jeux]
- headword: stratégie mixte
  english: mixed strategy
  domain: reinforcement
  minLevel: 5
  texts: |
    Façon de jouer en tirant son coup au sort pour rester imprévisible, comme à pierre-feuille-ciseaux.
    Manière de jouer où l'on choisit au hasard entre plusieurs plans, avec des probabilités fixées, pour que l'adversaire ne puisse pas anticiper.
    Loi de probabilité sur les stratégies pures d'un joueur, évaluée par son gain espéré. À l'équilibre, toutes celles qui sont jouées avec une probabilité positive rapportent autant.
    À deux joueurs et à supports donnés, les probabilités d'équilibre de l'un sont fixées par l'indifférence de l'autre, non par ses propres gains. En forme extensive, le théorème de Kuhn rend ce tirage initial équivalent à des tirages locaux à chaque ensemble d'information, sous l'hypothèse de mémoire parfaite.
  formalism: |
    σ(a) ≥ 0 et ∑ₐ σ(a) = 1
    uᵢ(σ) = ∑ uᵢ(a₁, …, aₙ) ∏ⱼ σⱼ(aⱼ)
  related: [équilibre de Nash, politique stochastique, jeu à somme nulle]
- headword: stratégie dominante
  english: dominant strategy
  domain: reinforcement
  minLevel: 5
  texts: |
    Choix qui reste le meilleur pour toi, quoi que fassent les autres joueurs.
    Manière de jouer qui rapporte au moins autant que toutes les autres, quelles que soient les décisions des adversaires.
    Plan d'un joueur qui est une meilleure réponse à tout profil adverse. La dominance est stricte si son gain est toujours supérieur à celui des autres plans, faible si des égalités sont permises.
    Elle dispense de toute croyance sur autrui, mais existe rarement et ne garantit pas une issue efficace. La conception de mécanismes cherche à la créer : dans l'enchère au second prix à valeurs privées, annoncer sa vraie valeur est faiblement dominant.
  formalism: |
    uᵢ(sᵢ*, s₋ᵢ) ≥ uᵢ(sᵢ, s₋ᵢ) pour tous sᵢ et s₋ᵢ
    s₋ᵢ : stratégies des autres joueurs
  related: [équilibre de Nash, dilemme du prisonnier, théorie des jeux]
- headword: jeu stochastique
  english: stochastic game
  domain: reinforcement
  aliases: [jeu de Markov]
  minLevel: 6
  texts: |
    Partie où les coups de tous les joueurs, avec un peu de hasard, décident de la situation suivante.
    Cadre où plusieurs joueurs passent de situation en situation, selon leurs choix réunis et le hasard, chacun recevant ses propres gains.
    Extension du processus de décision markovien à plusieurs agents, où transitions et récompenses individuelles dépendent de l'état et de l'action conjointe. Avec un seul état, c'est un jeu répété.
    Dans le cas fini, actualisé, à deux joueurs et à somme nulle, l'opérateur de Shapley est contractant et définit une valeur unique. En somme générale, un équilibre stationnaire existe, éventuellement mixte, mais l'itération sur la valeur peut ne pas converger.
  formalism: |
    s′ ∼ P(· | s, a₁, …, aₙ)
    gain du joueur i : rᵢ(s, a₁, …, aₙ)
  references: |
    Shapley | Stochastic Games | 1953
  related: [apprentissage par renforcement multiagent, processus de décision markovien, équilibre de Nash]
- headword: jeu à information imparfaite
  english: imperfect-information game
  domain: reinforcement
  minLevel: 5
  texts: |
    Partie où certaines choses te sont cachées, comme les cartes de ton adversaire.
    Situation où un joueur doit décider sans connaître tout ce que les autres ont reçu ou joué, comme au poker.
    Jeu sous forme extensive où un joueur ne distingue pas certains historiques, regroupés en ensembles d'information. L'information incomplète désigne plutôt l'ignorance des gains ou des types adverses.
    La valeur d'une situation dépend de croyances induites par les stratégies, si bien qu'un sous-arbre ne se résout pas isolément. Tirer les cartes cachées puis jouer comme si tout était visible suppose à tort des choix différents dans des états indiscernables et ne produit aucun bluff.
  references: |
    Kuhn | Extensive Games and the Problem of Information | 1953
  related: [minimisation du regret contrefactuel, Libratus, POMDP]
- headword: jeu de Stackelberg
  english: Stackelberg game
  domain: reinforcement
  aliases: [jeu meneur-suiveur]
  minLevel: 6
  texts: |
    Partie où un meneur annonce son choix le premier, en prévoyant comment l'autre va réagir.
    Situation où un premier joueur s'engage sur une stratégie, que le second observe avant de choisir sa meilleure réponse.
    Jeu séquentiel où un meneur optimise son engagement en anticipant la meilleure réponse d'un suiveur. Il se formule comme une optimisation à deux niveaux.
    Si le suiveur tranche les égalités en faveur du meneur, s'engager sur une stratégie mixte rapporte à celui-ci au moins autant que tout équilibre de Nash. Le cas fini à deux joueurs se résout par programmes linéaires, mais devient NP-difficile avec plusieurs types de suiveur.
  formalism: |
    maxₓ u₁(x, y*(x))
    y*(x) ∈ argmax u₂(x, ·)
  references: |
    von Stackelberg | Marktform und Gleichgewicht | 1934
    Conitzer et Sandholm | Computing the Optimal Strategy to Commit to | 2006
  related: [équilibre de Nash, théorie des jeux, stratégie mixte]
- headword: jeu fictif
  english: fictitious play
  domain: reinforcement
  minLevel: 7
  texts: |
    Méthode où l'on compte les coups passés de l'adversaire pour jouer ce qui bat ses habitudes.
    Procédure où chaque joueur suppose que les autres rejoueront selon leurs fréquences passées et choisit la meilleure riposte.
    Dynamique d'apprentissage où chacun joue à chaque tour une meilleure réponse à la distribution empirique des actions adverses. Si ces distributions convergent, leur limite est un équilibre de Nash.
    La convergence des fréquences vers les équilibres est établie pour les jeux à deux joueurs et à somme nulle et pour les jeux de potentiel ; Shapley a donné un contre-exemple 3×3. Déterministe, la règle peut subir un regret linéaire, ce que corrige sa version lissée.
  formalism: |
    aᵢ ∈ argmaxₐ uᵢ(a, f₋ᵢ)
    f₋ᵢ : fréquences passées des actions adverses
  references: |
    Robinson | An Iterative Method of Solving a Game | 1951
  related: [équilibre de Nash, jeu contre soi-même, minimisation du regret contrefactuel]
- headword: minimisation du regret contrefactuel
  english: counterfactual regret minimization
  domain: reinforcement
  acronym: CFR
  minLevel: 7
  texts: |
    Méthode pour apprendre le poker en jouant davantage les coups qu'on aurait aimé avoir joués.
    Méthode pour les jeux à cartes cachées, qui calcule à chaque point de décision ce qu'un autre choix aurait rapporté et ajuste la stratégie.
    Algorithme itératif pour jeux à information imparfaite, qui majore le regret global par des regrets locaux aux ensembles d'information. Chaque action y est jouée en proportion de son regret cumulé positif.
    Les valeurs sont pondérées par la probabilité d'atteinte due aux adversaires et au hasard. À deux joueurs, à somme nulle et à mémoire parfaite, la stratégie moyenne a une exploitabilité en O(1/√T) ; des variantes échantillonnées ou neuronales évitent de parcourir tout l'arbre.
  formalism: |
    σ(I, a) = R⁺(I, a) / ∑ᵤ R⁺(I, u)
    R⁺ : partie positive du regret cumulé
    choix uniforme si la somme est nulle
  references: |
    Zinkevich et al. | Regret Minimization in Games with Incomplete Information | 2007
  related: [jeu à information imparfaite, regret, Libratus, équilibre de Nash]
- headword: entraînement centralisé et exécution décentralisée
  english: centralized training with decentralized execution
  domain: reinforcement
  acronym: CTDE
  minLevel: 7
  texts: |
    Méthode où une équipe s'exerce avec un entraîneur qui voit tout, puis joue le match sans lui.
    Organisation où plusieurs agents apprennent en partageant toutes leurs informations, puis agissent chacun d'après ce qu'il perçoit seul.
    Paradigme multiagent où l'apprentissage accède à l'état global et aux actions conjointes, tandis que chaque politique ne dépend que d'observations locales. Il emploie un critique central ou une factorisation de la valeur.
    QMIX impose un mélange monotone des valeurs individuelles pour que leurs maxima locaux forment le maximum conjoint, ce qui exclut certaines coordinations. Un critique central, comme dans MADDPG, atténue la non-stationnarité, mais peut être biaisé s'il ignore les historiques en observation partielle.
  references: |
    Lowe et al. | Multi-Agent Actor-Critic for Mixed Cooperative-Competitive Environments | 2017
  related: [apprentissage par renforcement multiagent, acteur-critique, attribution du crédit]
- headword: communication émergente
  english: emergent communication
  domain: reinforcement
  minLevel: 6
  texts: |
    Code que des machines inventent toutes seules pour se comprendre et réussir ensemble.
    Apparition d'un système de signaux entre des agents qui doivent coopérer, sans que personne ait fixé le sens des messages.
    Formation d'un protocole d'échange entre agents optimisés pour une tâche commune. On l'étudie dans des jeux référentiels, où un émetteur doit faire reconnaître un objet à un récepteur.
    Les messages discrets s'apprennent par gradient de politique ou relaxation de Gumbel-softmax. La réussite n'implique ni compositionnalité ni lisibilité humaine, et une corrélation entre messages et actions ne prouve pas l'écoute : il faut intervenir sur le canal pour le vérifier.
  references: |
    Foerster et al. | Learning to Communicate with Deep Multi-Agent Reinforcement Learning | 2016
  related: [apprentissage par renforcement multiagent, entraînement centralisé et exécution décentralisée, agent]
- headword: monde en grille
  english: gridworld
  domain: reinforcement
  minLevel: 4
  texts: |
    Petit damier où un personnage avance de case en case, en évitant les pièges pour trouver un trésor.
    Terrain d'exercice formé de cases, avec des murs et des récompenses, où l'on voit facilement ce qu'un agent a appris.
    Environnement discret dont les états sont les cases d'un quadrillage et les actions des déplacements, parfois bruités. Sa petite taille permet de calculer et d'afficher les valeurs exactes.
    Chaque variante isole une difficulté : la falaise oppose SARSA à Q-learning, les quatre pièces illustrent les options et FrozenLake les transitions aléatoires. Une carte fixe s'apprend par cœur ; tester la généralisation demande des cartes engendrées procéduralement, comme dans MiniGrid.
  related: [environnement, processus de décision markovien, itération sur la valeur]
- headword: CartPole
  english: CartPole
  domain: reinforcement
  minLevel: 5
  category: dataset
  texts: |
    Jeu où il faut garder un bâton debout sur un chariot, en le poussant à gauche ou à droite.
    Exercice classique où un agent apprend à maintenir une perche en équilibre sur un chariot qui roule sur un rail.
    Environnement de pendule inversé à quatre variables d'état continues et deux actions. Chaque pas rapporte un point, jusqu'à ce que la perche penche trop ou que le chariot sorte de la piste.
    Dans la version v1 de Gymnasium, l'épisode se termine au-delà de 12 degrés ou de 2,4 unités de déplacement, et il est tronqué à 500 pas. Une politique linéaire trouvée par recherche aléatoire suffit : il teste une implémentation plus qu'un algorithme.
  references: |
    Barto et al. | Neuronlike Adaptive Elements That Can Solve Difficult Learning Control Problems | 1983
  related: [Mountain Car, Gymnasium, environnement]
- headword: Mountain Car
  english: Mountain Car
  domain: reinforcement
  minLevel: 5
  category: dataset
  texts: |
    Jeu où une voiture trop faible doit reculer pour prendre de l'élan et grimper une colline.
    Exercice classique où un véhicule coincé dans une vallée doit se balancer, donc s'éloigner d'abord du but, pour atteindre le sommet.
    Environnement à deux variables continues, position et vitesse, où un véhicule sous-motorisé doit accumuler de l'énergie pour sortir d'une vallée. Chaque pas coûte un point dans la version à trois actions.
    Tant que le but n'est pas atteint, tous les épisodes tronqués ont le même retour, et un bruit sans corrélation temporelle réussit rarement. Avec un codage par tuiles, initialiser les valeurs à zéro est optimiste et suffit à provoquer une exploration systématique.
  references: |
    Moore | Efficient Memory-based Learning for Robot Control | 1990
  related: [CartPole, récompense rare, codage par tuiles, Gymnasium]
- headword: Arcade Learning Environment
  english: Arcade Learning Environment
  domain: reinforcement
  acronym: ALE
  minLevel: 6
  category: dataset
  texts: |
    Collection de vieux jeux vidéo Atari qui sert de terrain d'examen aux machines.
    Plateforme qui permet à des programmes de jouer à des dizaines de jeux de la console Atari 2600, pour comparer leurs scores.
    Banc d'essai fondé sur un émulateur d'Atari 2600, qui fournit images, variations du score et jusqu'à 18 actions. Les résultats, souvent sur 57 jeux, sont normalisés par un score humain.
    L'émulateur étant déterministe, une suite d'actions mémorisée peut réussir ; les actions collantes, qui répètent la précédente avec une probabilité de 0,25, l'empêchent. Saut d'images, traitement des vies et budget changent les scores, et quelques jeux dominent la moyenne.
  formalism: |
    score normalisé = (agent − hasard)
    / (humain − hasard)
  references: |
    Bellemare et al. | The Arcade Learning Environment: An Evaluation Platform for General Agents | 2013
  related: [DQN, Gymnasium, banc d'essai]
- headword: Gymnasium
  english: Gymnasium
  domain: reinforcement
  aliases: [OpenAI Gym]
  minLevel: 5
  category: software
  texts: |
    Boîte d'exercices pour machines, où tous les jeux se branchent avec la même prise.
    Bibliothèque Python libre qui donne la même interface à de nombreux environnements, pour y entraîner et comparer des agents.
    Interface standard d'environnements d'apprentissage par renforcement, maintenue par la fondation Farama à la suite d'OpenAI Gym. Elle définit les méthodes reset et step ainsi que les espaces d'observations et d'actions.
    La méthode step distingue terminaison et troncature, que l'ancien indicateur done confondait au risque de fausser les cibles de valeur. Enveloppes, environnements vectorisés et identifiants versionnés facilitent la reproduction des expériences ; la bibliothèque ne fournit pas d'algorithmes d'apprentissage.
  references: |
    Towers et al. | Gymnasium: A Standard Interface for Reinforcement Learning Environments | 2024
  related: [environnement, CartPole, Arcade Learning Environment]
