- headword: couche d'entrée
  english: input layer
  domain: deep-learning
  minLevel: 4
  texts: |
    Premier étage d'un réseau de neurones, qui reçoit l'image ou le son sous forme de nombres.
    Première rangée d'un réseau de neurones, dont chaque unité porte une valeur de l'exemple à traiter, comme la luminosité d'un pixel.
    Ensemble des unités qui présentent au réseau les caractéristiques d'un exemple, sans calcul ni paramètre propre. Sa taille est imposée par la dimension des données : 784 unités pour une image de 28 × 28 pixels en gris.
    Par convention, elle n'est généralement pas comptée dans la profondeur. Des variables non centrées ou d'échelles disparates dégradent le conditionnement de l'optimisation, d'où leur standardisation. Le gradient calculé par rapport à ses valeurs fournit les cartes de saillance et les exemples antagonistes.
  related: [couche cachée, couche de sortie, couche]
- headword: couche cachée
  english: hidden layer
  domain: deep-learning
  minLevel: 4
  texts: |
    Étage situé au milieu d'un réseau de neurones, qui fait des calculs qu'on ne voit pas de l'extérieur.
    Rangée de neurones placée entre l'entrée et la sortie d'un réseau, qui transforme les données en indices utiles pour la réponse finale.
    Étage intermédiaire d'un réseau, dont les données d'entraînement ne prescrivent pas les valeurs. Il applique en général une transformation affine puis une non-linéarité, et ses poids sont ajustés grâce à la rétropropagation.
    Sans non-linéarité, tout empilement se réduit à une seule application affine. Permuter les n unités avec leurs poids entrants et sortants laisse la fonction inchangée : ces n! symétries rendent les paramètres non identifiables et multiplient les minima équivalents.
  formalism: |
    hₗ = φ(Wₗ hₗ₋₁ + bₗ)
    φ : fonction d'activation ; h₀ : entrée
  related: [couche d'entrée, couche de sortie, couche, perceptron multicouche]
- headword: couche de sortie
  english: output layer
  domain: deep-learning
  minLevel: 4
  texts: |
    Dernier étage d'un réseau de neurones, celui qui donne la réponse, par exemple « chat » ou « chien ».
    Dernière rangée de neurones d'un réseau, qui fournit le résultat : un nombre à prévoir ou un score pour chaque réponse possible.
    Transformation finale qui convertit la dernière représentation interne en prédiction. Son activation dépend de la tâche : identité en régression, sigmoïde en classification binaire ou multiétiquette, softmax pour des classes exclusives.
    Elle paramètre une loi conditionnelle dont la log-vraisemblance fixe la perte. Avec le lien canonique, le gradient par rapport aux préactivations vaut la prédiction moins la cible et ne s'éteint pas sur une erreur confiante. Son coût croît linéairement avec le nombre de classes.
  related: [tête de prédiction, couche cachée, couche d'entrée, logit]
- headword: couche dense
  english: fully connected layer
  domain: deep-learning
  aliases: [couche entièrement connectée, couche linéaire]
  minLevel: 5
  texts: |
    Étage d'un réseau où chaque neurone est relié à tous ceux de l'étage précédent.
    Rangée de neurones dont chacun reçoit toutes les valeurs de la rangée précédente et les additionne avec ses propres coefficients.
    Transformation affine à matrice pleine, où chaque sortie dépend de toutes les entrées, souvent suivie d'une activation. À la différence d'une convolution, elle n'impose ni localité ni partage de poids.
    Son coût est en O(mn) par exemple et elle n'exploite aucune structure spatiale. À petit lot, la lecture des poids en mémoire limite sa vitesse ; à grand lot, c'est le calcul. Factorisation de rang faible, élagage et quantification en réduisent la taille.
  formalism: |
    y = φ(Wx + b), x ∈ ℝⁿ, y ∈ ℝᵐ
    nombre de paramètres : m × (n + 1)
  related: [couche, perceptron multicouche, convolution]
- headword: biais d'un neurone
  english: bias term
  domain: deep-learning
  aliases: [terme de biais]
  minLevel: 5
  texts: |
    Petit nombre qu'un neurone artificiel ajoute à son calcul pour réagir plus ou moins facilement.
    Valeur apprise qui s'ajoute à la somme des signaux reçus par un neurone et déplace ainsi son seuil de déclenchement.
    Paramètre additif, indépendant des entrées, qui rend affine la combinaison calculée par une unité. Sans lui, l'hyperplan qu'elle définit passerait toujours par l'origine. Il n'a pas de rapport avec le biais statistique.
    Il équivaut au poids d'une entrée constante égale à 1. On l'initialise souvent à zéro et on l'exclut de la décroissance des poids. Placé juste avant une normalisation par lots, il est redondant, car le centrage annule son effet.
  formalism: |
    y = φ(∑ᵢ wᵢxᵢ + b)
    b : biais ; φ : fonction d'activation
  related: [poids, neurone artificiel, ordonnée à l'origine]
- headword: propagation avant
  english: forward pass
  domain: deep-learning
  aliases: [passe avant]
  minLevel: 5
  texts: |
    Trajet des nombres à travers un réseau de neurones, de la question jusqu'à la réponse.
    Étape où un réseau calcule sa réponse en faisant passer les données d'une couche à la suivante, sans modifier ses réglages.
    Évaluation successive des couches d'un réseau, de l'entrée vers la sortie, à paramètres fixés. Elle suffit à l'inférence ; à l'entraînement, elle fournit la perte et précède la rétropropagation.
    Elle parcourt le graphe de calcul dans un ordre topologique. Pour un transformeur dense, elle coûte environ deux opérations par paramètre et par jeton, hors scores d'attention, soit la moitié de la passe arrière. Les activations conservées pour celle-ci occupent une mémoire proportionnelle à la profondeur.
  formalism: |
    h₀ = x
    hₗ = fₗ(hₗ₋₁), l = 1, …, n
    ŷ = hₙ
  related: [rétropropagation, inférence, réseau à propagation avant, graphe de calcul]
- headword: époque
  english: epoch
  domain: deep-learning
  minLevel: 4
  texts: |
    Tour complet des exemples qu'une machine étudie, comme une relecture de tout son cahier.
    Passage de tous les exemples d'entraînement dans un modèle, que l'on répète souvent plusieurs fois pour qu'il s'améliore.
    Parcours complet du jeu d'entraînement, au cours duquel chaque exemple est présenté une fois. Il comprend autant de mises à jour que de mini-lots ; les données sont en général mélangées avant le parcours suivant.
    Le mélange réalise un tirage sans remise, alors que l'analyse classique du gradient stochastique suppose des tirages indépendants. À nombre de passages égal, grossir le lot réduit le nombre de mises à jour. Pour les très grands corpus, on compte plutôt les jetons vus.
  formalism: |
    itérations par époque = ⌈N / B⌉
    N : nombre d'exemples ; B : taille de lot
  related: [itération, mini-lot, jeu d'entraînement]
- headword: mini-lot
  english: mini-batch
  domain: deep-learning
  aliases: [minibatch]
  minLevel: 5
  texts: |
    Petit paquet d'exemples qu'une machine regarde ensemble avant de corriger ses réglages.
    Petit groupe d'exemples tirés au hasard, sur lequel un modèle mesure son erreur avant chaque correction, au lieu d'utiliser toutes les données.
    Sous-ensemble du jeu d'entraînement sur lequel on moyenne le gradient pour effectuer une mise à jour. Il offre un compromis entre le gradient complet, coûteux, et celui d'un seul exemple, très bruité.
    Sous tirage uniforme et pour une perte décomposable par exemple, l'estimateur est sans biais et sa variance décroît en 1/B. La normalisation par lots et les pertes contrastives couplent les exemples : la composition du lot modifie alors l'objectif lui-même.
  formalism: |
    g = (1/B) ∑ᵢ ∇ℓ(xᵢ, yᵢ ; θ)
    B : nombre d'exemples du lot ; ℓ : perte
  related: [taille de lot, descente de gradient stochastique, époque, itération]
- headword: taille de lot
  english: batch size
  domain: deep-learning
  minLevel: 5
  texts: |
    Nombre d'exemples qu'une machine examine d'un coup avant de se corriger.
    Réglage qui fixe combien d'exemples un modèle traite ensemble entre deux corrections de ses poids, par exemple 32 ou 256.
    Hyperparamètre égal au nombre d'exemples utilisés pour estimer le gradient à chaque pas. L'augmenter réduit le bruit de l'estimation et occupe mieux le matériel parallèle, mais demande davantage de mémoire.
    Pour le gradient stochastique, le niveau de bruit dépend du rapport entre le taux d'apprentissage et cette taille, d'où la règle qui les multiplie par un même facteur. Au-delà d'une valeur critique, le nombre de pas nécessaires ne diminue presque plus.
  related: [mini-lot, taille de lot critique, taux d'apprentissage, accumulation de gradients]
- headword: itération
  english: iteration
  domain: deep-learning
  aliases: [pas d'entraînement]
  minLevel: 4
  texts: |
    Une des petites étapes qu'une machine répète pour apprendre : essayer, mesurer l'erreur, se corriger.
    Un tour de la boucle d'entraînement, pendant lequel le modèle traite un paquet d'exemples et corrige une seule fois ses réglages.
    Pas élémentaire d'un algorithme d'optimisation, qui aboutit à une mise à jour des paramètres. Pour un réseau, il enchaîne propagation avant, calcul de la perte, rétropropagation et correction, sur un mini-lot.
    Les vitesses de convergence et les programmes de taux d'apprentissage s'expriment dans cette unité, qui ne mesure pas le coût : celui-ci dépend du lot et de l'optimiseur. Avec l'accumulation de gradients, un pas regroupe plusieurs passes avant et arrière.
  related: [époque, mini-lot, descente de gradient]
- headword: optimiseur
  english: optimizer
  domain: deep-learning
  minLevel: 5
  texts: |
    Partie d'un programme qui décide comment retoucher les réglages d'une machine après chaque erreur.
    Nom général des algorithmes qui modifient pas à pas les poids d'un réseau pour faire baisser son erreur.
    Composant de l'entraînement qui convertit les gradients de la perte en mises à jour des paramètres. La rétropropagation calcule les gradients ; lui choisit la direction et la longueur du pas, souvent d'après leur historique.
    Les variantes diffèrent par leur inertie et leur préconditionnement, diagonal ou matriciel. Leur état pèse en mémoire : deux valeurs par paramètre pour Adam. En régime surparamétré, le choix influe aussi sur la solution atteinte ; une comparaison n'a de sens qu'à budget de réglage égal.
  related: [Adam, descente de gradient stochastique, momentum, rétropropagation]
- headword: logit
  english: logit
  domain: deep-learning
  minLevel: 5
  texts: |
    Note brute qu'une machine donne à une réponse possible, avant de la changer en pourcentage.
    Score positif ou négatif qu'un réseau attribue à chaque réponse possible, et qui est ensuite converti en probabilité.
    Score réel non normalisé produit par un classifieur avant la softmax ou la sigmoïde. Dans le cas binaire, il est égal au logarithme de la cote p / (1 − p), sens d'origine du mot en statistique.
    Devant une softmax, ces scores ne sont définis qu'à une constante additive près : seules leurs différences, logarithmes de rapports de probabilités, ont un sens. Calculer la perte directement sur eux est numériquement plus stable ; les diviser par une température positive conserve leur classement.
  formalism: |
    logit(p) = ln(p / (1 − p))
    pᵢ = exp(zᵢ) / ∑ⱼ exp(zⱼ)
    zᵢ : logit de la classe i
  related: [softmax, sigmoïde, log-probabilité, température]
- headword: architecture de réseau
  english: network architecture
  domain: deep-learning
  minLevel: 4
  texts: |
    Plan de construction d'un ensemble de neurones artificiels : combien d'étages, et qui est relié à qui.
    Organisation d'un modèle neuronal, choisie avant l'entraînement : le nombre de couches, leur type, leur taille et leurs liaisons.
    Structure d'un modèle neuronal, c'est-à-dire la nature, les dimensions et l'agencement de ses couches, indépendamment de la valeur des poids. Elle définit la famille de fonctions dans laquelle l'entraînement cherche.
    Elle fixe à la fois l'expressivité, le biais inductif, la circulation du gradient et l'efficacité sur un matériel donné. Ses effets se confondent facilement avec ceux de la recette d'entraînement : les isoler exige des ablations à données et à calcul égaux.
  related: [réseau de neurones, profondeur d'un réseau, largeur d'un réseau, recherche d'architecture neuronale]
- headword: réseau à propagation avant
  english: feedforward neural network
  domain: deep-learning
  aliases: [réseau feedforward, réseau non bouclé]
  minLevel: 5
  category: architecture
  texts: |
    Ensemble de neurones artificiels où l'information avance à sens unique, sans jamais revenir en arrière.
    Modèle neuronal sans boucle, dans lequel les données vont de l'entrée à la sortie sans laisser de souvenir pour le calcul suivant.
    Modèle neuronal dont les connexions forment un graphe orienté acyclique. Contrairement à un réseau récurrent, il ne conserve aucun état : sa sortie ne dépend que de l'entrée présente.
    La classe comprend perceptrons multicouches et réseaux convolutifs, y compris résiduels ; le nombre d'étapes de calcul séquentielles y est borné par la profondeur. Dans un transformeur, le terme désigne plus étroitement le sous-bloc dense appliqué séparément à chaque position.
  formalism: |
    f = fₙ ∘ … ∘ f₂ ∘ f₁
    fᵢ : fonction calculée par la couche i
  references: |
    Goodfellow et al. | Deep Learning | 2016
  related: [perceptron multicouche, réseau de neurones récurrent, propagation avant]
- headword: profondeur d'un réseau
  english: network depth
  domain: deep-learning
  minLevel: 4
  texts: |
    Nombre d'étages de neurones artificiels que l'information traverse avant de donner une réponse.
    Nombre de couches successives d'un modèle neuronal, donc de transformations que les données subissent entre l'entrée et la sortie.
    Nombre de couches paramétrées sur le plus long chemin de l'entrée à la sortie. L'accroître permet de composer des caractéristiques de plus en plus abstraites, mais complique la circulation du gradient.
    Certaines fonctions calculées par un réseau profond et étroit exigent une largeur exponentielle avec peu de couches. Ces séparations concernent l'expressivité, non l'apprentissage : entraîner des centaines de couches demande en pratique connexions résiduelles, normalisation ou initialisation soignée.
  references: |
    Telgarsky | Benefits of Depth in Neural Networks | 2016
  related: [largeur d'un réseau, couche, apprentissage profond]
- headword: largeur d'un réseau
  english: network width
  domain: deep-learning
  minLevel: 5
  texts: |
    Nombre de neurones artificiels rangés côte à côte sur un même étage.
    Nombre de neurones par couche dans un modèle, qui limite la quantité d'informations traitées en parallèle à chaque étape.
    Dimension des couches cachées, comptée en unités ou en canaux. À nombre de couches fixé, le nombre de paramètres d'un modèle dense croît à peu près comme son carré.
    Quand elle tend vers l'infini, un réseau initialisé au hasard avec une variance adaptée converge vers un processus gaussien. Selon la paramétrisation, l'entraînement limite suit un régime à noyau figé ou continue d'apprendre des caractéristiques. Trop faible, elle interdit l'approximation universelle, à toute profondeur.
  related: [profondeur d'un réseau, couche cachée, noyau tangent neuronal]
- headword: encodeur
  english: encoder
  domain: deep-learning
  aliases: [codeur]
  minLevel: 5
  texts: |
    Partie d'un programme qui résume une phrase ou une image par une liste de nombres.
    Partie d'un réseau qui lit une donnée et la transforme en une description chiffrée, utilisable par la suite du modèle.
    Sous-réseau qui associe à une entrée une représentation latente, vecteur unique ou suite de vecteurs. Dans un transformeur, il emploie une auto-attention bidirectionnelle : chaque position voit toute la séquence.
    L'objectif d'entraînement décide de l'information conservée : la reconstruction préserve les détails, le contraste efface ce que modifient les augmentations. Dans un auto-encodeur variationnel, il produit les paramètres d'une loi a posteriori approchée plutôt qu'un point.
  related: [décodeur, architecture encodeur-décodeur, espace latent, réseau dorsal]
- headword: décodeur
  english: decoder
  domain: deep-learning
  minLevel: 5
  texts: |
    Partie d'un programme qui fabrique une phrase ou une image à partir d'un résumé fait de nombres.
    Partie d'un réseau qui part d'une description chiffrée interne pour produire le résultat visible : texte traduit, image reconstruite ou son.
    Sous-réseau qui transforme une représentation latente en donnée de l'espace de sortie. Dans un transformeur, il génère un jeton à la fois, sous un masque causal, et peut consulter la source par attention croisée.
    Sa loi de sortie conditionne le résultat : une gaussienne factorisée moyenne les détails incertains et produit du flou. Une version autorégressive modélise les dépendances, mais impose une génération séquentielle et peut apprendre à ignorer le code latent.
  related: [encodeur, architecture encodeur-décodeur, générateur, architecture à décodeur seul]
- headword: architecture encodeur-décodeur
  english: encoder-decoder architecture
  domain: deep-learning
  aliases: [seq2seq, modèle séquence à séquence]
  minLevel: 5
  category: architecture
  texts: |
    Programme en deux moitiés : l'une lit une phrase, l'autre en écrit une nouvelle, par exemple sa traduction.
    Organisation en deux réseaux, dont le premier résume l'entrée en nombres et le second en tire une sortie de forme ou de longueur différente.
    Schéma où un premier réseau représente l'entrée et un second génère la sortie conditionnellement à cette représentation. Entraînés ensemble, ils relient des séquences de longueurs différentes, comme en traduction.
    Les premières versions récurrentes comprimaient la source en un vecteur fixe, goulot qui dégradait les longues phrases et que l'attention a levé. La source n'est encodée qu'une fois pour toute la génération. En vision, des connexions de saut restituent les détails perdus au sous-échantillonnage.
  formalism: |
    p(y | x) = ∏ₜ p(yₜ | y₁, …, yₜ₋₁, enc(x))
  references: |
    Sutskever et al. | Sequence to Sequence Learning with Neural Networks | 2014
  related: [encodeur, décodeur, auto-encodeur, transformeur]
- headword: espace latent
  english: latent space
  domain: deep-learning
  minLevel: 5
  texts: |
    Sorte de carte cachée dans une machine, où chaque point correspond à une image ou une idée possible.
    Ensemble des descriptions chiffrées internes d'un modèle, dans lequel des données qui se ressemblent occupent des positions voisines.
    Domaine des variables non observées par lesquelles un modèle représente ses données, souvent de dimension réduite. Dans un modèle génératif, s'y déplacer fait varier progressivement la donnée décodée.
    Ses coordonnées ne sont pas identifiables sans contrainte : toute bijection peut être compensée par le décodeur, si bien que la distance euclidienne n'y a pas de sens intrinsèque. En grande dimension, une loi gaussienne se concentre près d'une sphère, d'où l'interpolation sphérique.
  related: [plongement, variable latente, auto-encodeur, encodeur]
- headword: apprentissage de représentations
  english: representation learning
  domain: deep-learning
  aliases: [apprentissage de caractéristiques]
  minLevel: 5
  texts: |
    Façon pour une machine de découvrir seule les détails utiles pour décrire ce qu'on lui montre.
    Démarche où le modèle trouve lui-même comment décrire les données brutes, au lieu de recevoir des indices choisis par un spécialiste.
    Ensemble des méthodes qui tirent des données une transformation rendant les tâches ultérieures plus faciles. Il remplace la conception manuelle de caractéristiques et peut être supervisé, non supervisé ou autosupervisé.
    La qualité obtenue n'a de sens que pour une famille de tâches : une invariance utile à l'une détruit l'information nécessaire à l'autre. On la mesure par sonde linéaire, plus proches voisins ou ajustement fin, protocoles qui ne classent pas toujours les méthodes pareillement.
  references: |
    Bengio et al. | Representation Learning: A Review and New Perspectives | 2013
  related: [apprentissage profond, plongement, ingénierie des caractéristiques, apprentissage contrastif]
- headword: apprentissage de bout en bout
  english: end-to-end learning
  domain: deep-learning
  minLevel: 5
  texts: |
    Façon d'enseigner tout un travail d'un seul bloc à une machine, sans le découper en étapes.
    Entraînement d'un modèle unique qui va directement des données brutes au résultat, par exemple du son au texte, sans étapes réglées séparément.
    Optimisation conjointe de tous les modules d'un système selon le seul objectif final. Elle s'oppose aux chaînes de traitement dont chaque étage est conçu à part, et suppose en général des opérations différentiables.
    Il évite le désaccord entre objectifs intermédiaires et la propagation de décisions prématurées. En contrepartie, il réclame beaucoup de paires entrée-sortie, complique le diagnostic des pannes et favorise les raccourcis ; sur certains problèmes composés, le gradient global est trop peu informatif.
  related: [programmation différentiable, apprentissage de représentations, apprentissage profond]
- headword: LSTM
  english: long short-term memory
  domain: deep-learning
  aliases: [mémoire longue à court terme]
  minLevel: 5
  category: architecture
  texts: |
    Programme qui lit mot après mot avec un carnet, où trois portes décident quoi noter, effacer et relire.
    Réseau récurrent proposé en 1997, doté d'une case mémoire protégée par des portes, qui lui permet de retenir longtemps une information.
    Réseau récurrent dont l'état de cellule est mis à jour de façon additive, sous le contrôle de portes d'entrée, d'oubli et de sortie. Ce chemin presque linéaire atténue la disparition du gradient.
    Le long de la cellule, le gradient direct n'est multiplié que par la porte d'oubli, absente de la version de 1997. L'explosion reste possible et demande un écrêtage. Le modèle compte quatre fois les paramètres d'une récurrence simple et ne se parallélise pas dans le temps.
  formalism: |
    cₜ = fₜ ⊙ cₜ₋₁ + iₜ ⊙ gₜ
    hₜ = oₜ ⊙ tanh(cₜ)
    f, i, o : portes d'oubli, d'entrée, de sortie
    c : cellule ; g : contenu candidat
  references: |
    Hochreiter et Schmidhuber | Long Short-Term Memory | 1997
  related: [GRU, réseau de neurones récurrent, porte d'oubli, mécanisme de porte]
- headword: GRU
  english: gated recurrent unit
  domain: deep-learning
  aliases: [unité récurrente à portes]
  minLevel: 5
  category: architecture
  texts: |
    Programme qui lit mot après mot et trie ses souvenirs avec seulement deux portes.
    Réseau récurrent allégé, proposé en 2014, dont deux portes dosent ce qu'il garde du passé et ce qu'il ajoute de nouveau.
    Cellule récurrente à deux portes, de mise à jour et de réinitialisation, sans mémoire distincte de l'état caché. Le nouvel état est une interpolation entre l'ancien et un état candidat.
    À dimensions égales, elle a les trois quarts des paramètres d'un LSTM, pour des résultats souvent voisins. Son état restant borné par l'interpolation, elle ne réalise pas aussi naturellement un compteur. Les bibliothèques diffèrent sur la place de la réinitialisation dans le calcul.
  formalism: |
    gₜ = tanh(Wxₜ + U(rₜ ⊙ hₜ₋₁))
    hₜ = zₜ ⊙ hₜ₋₁ + (1 − zₜ) ⊙ gₜ
    z : mise à jour ; r : réinitialisation
  references: |
    Cho et al. | Learning Phrase Representations using RNN Encoder-Decoder for Statistical Machine Translation | 2014
  related: [LSTM, réseau de neurones récurrent, mécanisme de porte]
- headword: auto-attention
  english: self-attention
  domain: deep-learning
  minLevel: 5
  texts: |
    Procédé qui laisse chaque mot regarder les autres mots de sa propre phrase pour préciser son sens.
    Calcul par lequel chaque élément d'une suite s'enrichit des éléments de la même suite qui le concernent, comme un pronom et le nom qu'il remplace.
    Attention dont les requêtes, les clés et les valeurs sont des projections d'une même séquence. Chaque position reçoit une moyenne pondérée des valeurs, ce qui relie deux éléments quelconques en une seule couche.
    Sans masque ni information de position, elle est équivariante par permutation. Son temps de calcul est en O(n²d) ; un calcul par blocs évite de stocker la matrice n × n. Empilée sans connexions résiduelles ni sous-blocs denses, elle tend à rendre tous les jetons identiques.
  formalism: |
    Q = XW₁, K = XW₂, V = XW₃
    Y = softmax(QKᵀ / √d) V
    X : séquence ; d : dimension des clés
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [mécanisme d'attention, attention croisée, attention multitête, transformeur]
- headword: attention multitête
  english: multi-head attention
  domain: deep-learning
  acronym: MHA
  minLevel: 5
  texts: |
    Lecture d'une phrase par plusieurs regards à la fois, chacun cherchant un autre lien entre les mots.
    Procédé qui examine un texte de plusieurs façons en parallèle, par exemple selon la grammaire et selon le sens, puis réunit les résultats.
    Calcul parallèle de plusieurs attentions, chacune dotée de ses propres projections des requêtes, des clés et des valeurs. Leurs sorties sont concaténées puis projetées, ce qui permet de suivre plusieurs relations simultanément.
    Avec h têtes de dimension d/h, le coût reste proche de celui d'une tête unique, mais le rang de chaque matrice de scores est borné par d/h. Beaucoup de têtes peuvent être élaguées après l'entraînement. Au décodage, chacune conserve ses clés et valeurs en cache.
  formalism: |
    têteᵢ = Attention(QAᵢ, KBᵢ, VCᵢ)
    Y = concat(tête₁, …, têteₕ) W
    Aᵢ, Bᵢ, Cᵢ, W : projections apprises
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [tête d'attention, auto-attention, attention à requêtes groupées, mécanisme d'attention]
- headword: connexion résiduelle
  english: residual connection
  domain: deep-learning
  aliases: [connexion de saut, skip connection]
  minLevel: 5
  texts: |
    Raccourci qui permet à l'information de sauter un étage d'un réseau de neurones sans être abîmée.
    Liaison qui ajoute l'entrée d'un bloc de calcul à sa sortie, de sorte que ce bloc n'a qu'une correction à apprendre.
    Raccourci identité additionné à la sortie d'un bloc de couches. Il offre au gradient un chemin direct et rend entraînables des réseaux très profonds, dont l'erreur d'entraînement augmenterait sinon.
    La jacobienne du bloc devient I + J, proche de l'identité si la branche est petite. Sans normalisation ni mise à l'échelle des branches, la variance des activations croît exponentiellement avec la profondeur. Le bloc s'interprète comme un pas d'Euler d'une équation différentielle.
  formalism: |
    y = x + F(x)
    ∂y/∂x = I + ∂F/∂x
  references: |
    He et al. | Deep Residual Learning for Image Recognition | 2016
  related: [ResNet, réseau highway, flux résiduel, disparition du gradient]
- headword: normalisation par lots
  english: batch normalization
  domain: deep-learning
  aliases: [BatchNorm]
  minLevel: 5
  texts: |
    Remise à la même échelle des nombres d'un réseau, en comparant les exemples d'un même paquet.
    Opération qui recentre et remet à l'échelle les valeurs de chaque neurone d'après le paquet d'exemples en cours, pour accélérer l'entraînement.
    Opération qui centre et réduit chaque canal avec la moyenne et la variance du mini-lot, puis applique un gain et un décalage appris. À l'inférence, des statistiques accumulées pendant l'entraînement les remplacent.
    Elle autorise de plus grands taux d'apprentissage et régularise par le bruit de ses statistiques, mais se dégrade sur des lots petits ou corrélés. L'explication d'origine, la réduction du décalage interne des covariables, est contestée au profit d'un lissage du paysage de perte.
  formalism: |
    y = γ (x − μ) / √(σ² + ε) + β
    μ, σ² : moyenne et variance sur le mini-lot
    γ, β : gain et décalage appris
  references: |
    Ioffe et Szegedy | Batch Normalization: Accelerating Deep Network Training by Reducing Internal Covariate Shift | 2015
  related: [normalisation de couche, normalisation par groupes, normalisation d'instance, mini-lot]
- headword: normalisation de couche
  english: layer normalization
  domain: deep-learning
  aliases: [LayerNorm]
  minLevel: 5
  texts: |
    Réglage qui recentre tous les nombres d'un étage du réseau, pour chaque exemple pris à part.
    Opération qui recentre et remet à l'échelle l'ensemble des valeurs d'un étage du réseau, sans tenir compte des autres exemples traités.
    Opération qui centre et réduit un vecteur d'activations selon la moyenne et la variance de toutes ses composantes, puis applique un gain et un décalage appris. Elle est identique à l'entraînement et à l'inférence.
    Indépendante du lot, elle convient aux séquences de longueur variable et s'applique jeton par jeton dans un transformeur. Avant le gain, elle projette sur l'hyperplan de somme nulle puis sur une sphère de rayon √d. Sa place dans le bloc résiduel conditionne la stabilité.
  formalism: |
    y = γ ⊙ (x − μ) / √(σ² + ε) + β
    μ, σ² : statistiques des d composantes de x
  references: |
    Ba et al. | Layer Normalization | 2016
  related: [RMSNorm, normalisation par lots, normalisation par groupes, normalisation d'instance]
- headword: disparition du gradient
  english: vanishing gradient
  domain: deep-learning
  aliases: [évanescence du gradient, gradient évanescent]
  minLevel: 5
  texts: |
    Problème où le message de correction faiblit d'étage en étage, comme un écho, et n'atteint plus les premiers neurones.
    Affaiblissement du signal d'erreur à mesure qu'il remonte un réseau profond, si bien que les premières couches n'apprennent presque plus.
    Décroissance exponentielle des dérivées rétropropagées avec le nombre de couches ou de pas de temps traversés. Elle vient d'un produit de jacobiennes contractantes et empêche d'apprendre des dépendances lointaines.
    Il suffit que la norme spectrale des poids, multipliée par la pente maximale de l'activation (1/4 pour la sigmoïde), reste sous une constante inférieure à 1. L'écrêtage n'y change rien ; les remèdes sont les activations non saturantes, l'initialisation adaptée, les portes et les raccourcis résiduels.
  formalism: |
    ∂hₙ/∂h₀ = Jₙ … J₂ J₁
    ‖Jₗ‖ ≤ ρ < 1 ⇒ ‖∂hₙ/∂h₀‖ ≤ ρⁿ
    Jₗ : jacobienne de la couche l
  references: |
    Bengio et al. | Learning Long-Term Dependencies with Gradient Descent is Difficult | 1994
  related: [explosion du gradient, saturation d'un neurone, connexion résiduelle, LSTM]
- headword: explosion du gradient
  english: exploding gradient
  domain: deep-learning
  minLevel: 5
  texts: |
    Problème où les corrections d'un réseau grossissent comme une boule de neige et dérèglent tout.
    Emballement du signal d'erreur à mesure qu'il remonte un réseau, qui provoque des corrections énormes et fait échouer l'entraînement.
    Croissance exponentielle de la norme des dérivées rétropropagées avec la profondeur ou la longueur de la séquence. Elle se manifeste par des pics de perte ou des dépassements numériques, et se traite par écrêtage.
    Dans une récurrence, il faut que la plus grande valeur singulière des poids, multipliée par la pente maximale de l'activation, dépasse 1 ; la condition n'est pas suffisante. La perte présente alors des falaises, où un seul pas projette les paramètres très loin.
  references: |
    Pascanu et al. | On the Difficulty of Training Recurrent Neural Networks | 2013
  related: [disparition du gradient, écrêtage du gradient, initialisation des poids]
- headword: arrêt précoce
  english: early stopping
  domain: deep-learning
  aliases: [arrêt anticipé]
  minLevel: 5
  texts: |
    Décision de stopper l'entraînement d'une machine avant qu'elle se mette à apprendre par cœur.
    Méthode qui interrompt l'entraînement dès que les résultats cessent de progresser sur des exemples mis de côté.
    Régularisation qui met fin à l'optimisation quand l'erreur de validation ne baisse plus pendant un nombre fixé d'évaluations. On restaure alors les paramètres qui avaient obtenu la meilleure valeur.
    Pour une perte quadratique et un départ à l'origine, t pas de taille η équivalent à peu près à une pénalité ridge de coefficient 1/(ηt). Le score de validation retenu est optimiste, et la règle peut manquer une amélioration tardive, comme dans la double descente.
  references: |
    Prechelt | Early Stopping - But When? | 1998
  related: [surapprentissage, régularisation, jeu de validation]
- headword: auto-encodeur variationnel
  english: variational autoencoder
  domain: deep-learning
  acronym: VAE
  minLevel: 6
  category: architecture
  texts: |
    Programme qui résume des images avec une part de hasard, puis en invente d'autres à partir de nouveaux résumés.
    Réseau qui comprime chaque donnée en une petite zone de valeurs possibles et la reconstruit, ce qui permet ensuite de créer des données par tirage au sort.
    Modèle génératif à variables latentes dont l'encodeur approche la loi a posteriori et le décodeur définit la vraisemblance. On maximise une borne inférieure de la log-vraisemblance : un terme de reconstruction moins une divergence à la loi a priori.
    L'écart entre la borne et la log-vraisemblance est la divergence de Kullback-Leibler entre la loi approchée et la vraie loi a posteriori. La reparamétrisation fournit des gradients de faible variance. Un décodeur gaussien donne des échantillons flous ; un décodeur trop expressif peut ignorer le code.
  formalism: |
    ln p(x) ≥ E[ln p(x|z)] − KL(q(z|x) ‖ p(z))
    espérance sur z ∼ q(z|x), loi de l'encodeur
  references: |
    Kingma et Welling | Auto-Encoding Variational Bayes | 2014
  related: [auto-encodeur, bêta-VAE, borne inférieure de l'évidence, astuce de reparamétrisation]
- headword: réseau de neurones sur graphes
  english: graph neural network
  domain: deep-learning
  acronym: GNN
  minLevel: 5
  category: architecture
  texts: |
    Programme qui apprend à partir de points reliés entre eux, comme des amis ou des villes sur une carte.
    Famille de modèles faits pour les données en forme de points et de liens, comme les molécules, où chaque point s'informe auprès de ses voisins.
    Famille d'architectures qui calculent une représentation de chaque sommet en agrégeant celles de son voisinage, indépendamment de leur numérotation. Elles prédisent des propriétés de sommets, d'arêtes ou du graphe entier.
    Après k couches de passage de messages, un sommet ne dépend que de son voisinage à k sauts, et le pouvoir de distinction est borné par le test de Weisfeiler-Leman. La profondeur se heurte au surlissage et à l'écrasement de l'information dans les goulots du graphe.
  references: |
    Scarselli et al. | The Graph Neural Network Model | 2009
  related: [passage de messages, réseau convolutif sur graphes, réseau d'attention sur graphes, GraphSAGE]
- headword: mélange d'experts
  english: mixture of experts
  domain: deep-learning
  acronym: MoE
  minLevel: 5
  category: architecture
  texts: |
    Grand programme formé d'une équipe de spécialistes, dont seuls quelques-uns travaillent à chaque fois.
    Modèle divisé en plusieurs sous-réseaux, dont quelques-uns seulement sont activés pour chaque donnée, afin de grandir sans trop augmenter les calculs.
    Architecture qui combine les sorties de plusieurs sous-réseaux selon des poids calculés par un routeur en fonction de l'entrée. Sa version parcimonieuse n'en évalue que k, ce qui dissocie nombre de paramètres et coût par jeton.
    Tous les experts doivent rester accessibles en mémoire, et leur répartition entre machines impose des échanges de tous vers tous. Sans équilibrage de charge, le routage se concentre sur quelques-uns. La spécialisation observée est souvent lexicale ou syntaxique plutôt que thématique.
  formalism: |
    y = ∑ᵢ gᵢ(x) Eᵢ(x)
    Eᵢ : expert ; gᵢ : poids donné par le routeur
  references: |
    Jacobs et al. | Adaptive Mixtures of Local Experts | 1991
    Shazeer et al. | Outrageously Large Neural Networks: The Sparsely-Gated Mixture-of-Experts Layer | 2017
  related: [routeur d'experts, Switch Transformer, Mixtral, parallélisme d'experts]
- headword: distillation de connaissances
  english: knowledge distillation
  domain: deep-learning
  aliases: [distillation]
  minLevel: 5
  texts: |
    Méthode où un petit programme apprend à imiter un gros, pour faire presque aussi bien plus vite.
    Technique qui entraîne un modèle léger à reproduire les réponses d'un modèle plus puissant, afin de réduire la mémoire et les calculs nécessaires.
    Entraînement d'un modèle élève sur les distributions de sortie d'un modèle enseignant, adoucies par une température. Ces cibles souples indiquent des ressemblances entre classes que les étiquettes ne contiennent pas.
    Le facteur T² compense la baisse des gradients ; à haute température, l'objectif revient à rapprocher les logits centrés. Des variantes alignent les couches internes ou imitent des séquences générées. Un trop grand écart de capacité entre les deux modèles peut nuire au transfert.
  formalism: |
    L = (1 − α) H(y, q) + α T² KL(p′ ‖ q′)
    q : sortie de l'élève ; H : entropie croisée
    p′, q′ : enseignant et élève à température T
  references: |
    Hinton et al. | Distilling the Knowledge in a Neural Network | 2015
  related: [modèle enseignant, modèle élève, autodistillation, compression de modèle]
- headword: apprentissage contrastif
  english: contrastive learning
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon d'apprendre en rapprochant les choses qui vont ensemble et en éloignant les autres, comme au jeu des paires.
    Méthode qui entraîne un modèle à décrire de façon voisine deux versions d'une même donnée, et de façon éloignée deux données différentes.
    Famille de méthodes qui rapprochent les plongements de paires positives et écartent ceux de paires négatives. Les paires positives viennent souvent de deux augmentations d'un exemple ou de deux modalités, sans étiquetage.
    Sur la sphère unité, l'objectif se décompose asymptotiquement en alignement des positifs et uniformité des représentations. Les augmentations déterminent les invariances acquises. Les négatifs préviennent l'effondrement, mais doivent être nombreux et contiennent parfois des exemples de même classe.
  references: |
    Hadsell et al. | Dimensionality Reduction by Learning an Invariant Mapping | 2006
  related: [InfoNCE, perte triplet, réseau siamois, SimCLR]
- headword: apprentissage multimodal
  english: multimodal learning
  domain: deep-learning
  aliases: [IA multimodale]
  minLevel: 4
  texts: |
    Façon pour une machine d'apprendre à la fois avec des images, des sons et des mots.
    Entraînement d'un même modèle sur plusieurs types de données, comme le texte, l'image et le son, pour qu'il sache les relier.
    Domaine qui étudie les modèles exploitant conjointement des données de natures différentes. Il couvre leur représentation commune, leur alignement, leur fusion et la traduction de l'une vers l'autre.
    Les sources apportent une information redondante, propre ou synergique, et ne s'apprennent pas à la même vitesse : la plus facile peut évincer les autres. Données appariées rares et entrées manquantes compliquent l'entraînement ; une référence unimodale est nécessaire pour établir le gain réel.
  references: |
    Baltrušaitis et al. | Multimodal Machine Learning: A Survey and Taxonomy | 2019
  related: [fusion multimodale, modalité, modèle vision-langage, CLIP]
- headword: oubli catastrophique
  english: catastrophic forgetting
  domain: deep-learning
  aliases: [interférence catastrophique]
  minLevel: 5
  texts: |
    Défaut d'une machine qui perd ce qu'elle savait faire dès qu'elle apprend autre chose.
    Perte brutale des anciennes compétences d'un réseau entraîné sur une nouvelle tâche, parce que les nouveaux réglages écrasent les précédents.
    Chute des performances sur des tâches antérieures lors d'un entraînement séquentiel sans accès à leurs données. Les mêmes poids servant à toutes les tâches, les nouveaux gradients détruisent les solutions acquises.
    Au premier ordre, l'interférence apparaît quand les gradients de deux tâches ont un produit scalaire négatif. Les parades relèvent du rejeu, de la régularisation ou de l'isolement de paramètres. L'ajout de classes sans identifiant de tâche met en échec la plupart des méthodes de simple régularisation.
  references: |
    McCloskey et Cohen | Catastrophic Interference in Connectionist Networks: The Sequential Learning Problem | 1989
  related: [dilemme stabilité-plasticité, apprentissage continu, consolidation élastique des poids]
- headword: différentiation automatique
  english: automatic differentiation
  domain: deep-learning
  aliases: [dérivation automatique, autodiff]
  minLevel: 5
  texts: |
    Outil qui suit un calcul pas à pas pour savoir comment le résultat bouge quand un nombre change.
    Technique par laquelle un ordinateur obtient les dérivées de tout un programme en combinant celles de ses opérations élémentaires.
    Calcul des dérivées d'un programme par application systématique de la règle de dérivation en chaîne, en mode direct ou inverse. Contrairement aux différences finies, le résultat est exact aux arrondis près.
    Le mode direct donne un produit jacobienne-vecteur ; le mode inverse, un produit vecteur-jacobienne, donc tout le gradient d'un scalaire pour un petit multiple du coût d'évaluation, en mémorisant les intermédiaires. On dérive le programme exécuté : aux points non dérivables, la valeur relève d'une convention.
  formalism: |
    mode direct : v ↦ Jv
    mode inverse : u ↦ Jᵀu
    J : matrice jacobienne du programme
  references: |
    Baydin et al. | Automatic Differentiation in Machine Learning: a Survey | 2018
  related: [rétropropagation, graphe de calcul, programmation différentiable, différences finies]
- headword: graphe de calcul
  english: computational graph
  domain: deep-learning
  minLevel: 5
  texts: |
    Schéma de cases et de flèches qui montre dans quel ordre faire des opérations.
    Représentation d'une formule sous forme d'opérations simples reliées par des flèches, qui indiquent où va chaque résultat intermédiaire.
    Structure orientée acyclique dont les nœuds sont des opérations et les arcs les tenseurs qu'elles échangent. On la parcourt dans un sens pour évaluer la fonction, dans l'autre pour obtenir ses gradients.
    Statique, il est construit avant l'exécution et se prête à la fusion d'opérateurs et à la planification de la mémoire. Dynamique, il est enregistré à chaque passe et suit le flot de contrôle du langage. Un simple traçage ne capture que les branches empruntées.
  related: [différentiation automatique, rétropropagation, graphe orienté acyclique]
- headword: connexionnisme
  english: connectionism
  domain: deep-learning
  minLevel: 5
  texts: |
    Idée que l'intelligence naît de très nombreux petits éléments reliés entre eux, comme dans le cerveau.
    Courant de recherche qui explique la pensée par des réseaux d'unités simples dont les liens se modifient, plutôt que par des règles écrites.
    Courant des sciences cognitives et de l'IA pour lequel les connaissances résident dans les poids d'unités simples travaillant en parallèle. Il s'oppose à l'approche symbolique, fondée sur des règles explicites.
    Ses thèses sont la représentation distribuée, l'apprentissage graduel et la dégradation progressive en cas de lésion. Fodor et Pylyshyn lui ont objecté en 1988 de ne pas expliquer la systématicité de la pensée, débat que prolongent les études sur la généralisation compositionnelle.
  references: |
    Fodor et Pylyshyn | Connectionism and Cognitive Architecture: A Critical Analysis | 1988
  related: [réseau de neurones, IA symbolique, représentation distribuée]
- headword: théorème d'approximation universelle
  english: universal approximation theorem
  domain: deep-learning
  minLevel: 6
  texts: |
    Preuve qu'avec assez de neurones, un réseau peut imiter n'importe quelle courbe tracée sans lever le crayon.
    Résultat mathématique selon lequel un réseau assez large peut reproduire, d'aussi près qu'on veut, toute fonction continue sur un segment.
    Résultat selon lequel les réseaux à une couche cachée approchent uniformément toute fonction continue sur un compact, pourvu qu'ils aient assez d'unités. Il affirme l'existence des poids, sans dire comment les trouver.
    Pour une activation continue et des unités avec biais, la densité équivaut à ce que l'activation ne soit pas polynomiale. Le nombre d'unités peut croître exponentiellement avec la dimension. L'énoncé ne garantit ni la réussite de l'optimisation, ni la généralisation, ni l'extrapolation hors du compact.
  formalism: |
    g(x) = ∑ᵢ aᵢ φ(wᵢᵀx + bᵢ)
    ∀ε > 0, ∃g, ∀x ∈ K : |f(x) − g(x)| < ε
    f : fonction continue sur le compact K
  references: |
    Cybenko | Approximation by Superpositions of a Sigmoidal Function | 1989
    Hornik et al. | Multilayer Feedforward Networks Are Universal Approximators | 1989
  related: [perceptron multicouche, largeur d'un réseau, erreur d'approximation]
- headword: point de contrôle
  english: checkpoint
  domain: deep-learning
  aliases: [point de sauvegarde]
  minLevel: 5
  texts: |
    Sauvegarde d'une machine en train d'apprendre, pour reprendre au même endroit, comme dans un jeu vidéo.
    Copie des réglages d'un modèle enregistrée à un moment de son entraînement, qui permet de le tester ou de repartir après une panne.
    Instantané des paramètres d'un modèle, écrit sur disque à une étape de l'entraînement. Il sert à reprendre le calcul, à retenir la meilleure version ou à démarrer un ajustement fin.
    Une reprise fidèle exige aussi l'état de l'optimiseur, du programme de taux, des générateurs aléatoires et du chargeur de données. La fréquence arbitre entre coût d'écriture et calcul perdu. L'anglais gradient checkpointing désigne une autre technique, le recalcul des activations.
  related: [poids, arrêt précoce, safetensors, recalcul des activations]
- headword: modèle autorégressif
  english: autoregressive model
  domain: deep-learning
  minLevel: 5
  texts: |
    Programme qui fabrique une suite morceau par morceau, en regardant chaque fois ce qu'il a déjà produit.
    Système qui prévoit chaque élément d'une suite à partir des précédents, puis réutilise son résultat pour continuer, mot après mot ou note après note.
    Modèle génératif qui factorise la loi jointe d'une séquence en produit de lois conditionnelles, chaque élément dépendant de ses prédécesseurs. Sa vraisemblance se calcule exactement et la génération est séquentielle.
    La factorisation est exacte pour tout ordre, mais l'ordre choisi influe sur la difficulté d'apprentissage. Un masque causal parallélise l'entraînement, non l'échantillonnage, où les erreurs peuvent se cumuler. Le processus AR(p) des séries temporelles en est le cas linéaire à mémoire finie.
  formalism: |
    p(x₁, …, xₙ) = ∏ₜ p(xₜ | x₁, …, xₜ₋₁)
  related: [prédiction du jeton suivant, masque causal, modèle génératif, réseau de neurones récurrent]
- headword: tangente hyperbolique
  english: hyperbolic tangent
  domain: deep-learning
  aliases: [tanh]
  minLevel: 5
  category: activation
  texts: |
    Règle de calcul qui tasse en douceur n'importe quel nombre entre moins un et plus un.
    Fonction en forme de S, symétrique autour de zéro, qui ramène le signal d'un neurone entre −1 et 1.
    Fonction d'activation impaire et strictement croissante, à valeurs dans ]−1, 1[. C'est une sigmoïde dilatée et recentrée ; sa pente vaut 1 à l'origine et tend vers zéro aux extrémités.
    Ses sorties centrées conditionnent mieux l'optimisation que celles de la sigmoïde, mais sa double saturation éteint le gradient dans les réseaux profonds. Elle s'accorde avec l'initialisation de Xavier et sert à borner les états récurrents ou les actions d'une politique continue.
  formalism: |
    tanh(x) = (eˣ − e⁻ˣ) / (eˣ + e⁻ˣ)
    tanh′(x) = 1 − tanh²(x)
  related: [sigmoïde, fonction d'activation, saturation d'un neurone]
- headword: fonction de Heaviside
  english: Heaviside step function
  domain: deep-learning
  aliases: [fonction échelon, fonction seuil]
  minLevel: 5
  category: activation
  texts: |
    Règle en tout ou rien, comme un interrupteur : éteint sous zéro, allumé au-dessus.
    Règle en forme de marche d'escalier, qui répond 0 pour un nombre négatif et 1 pour un nombre positif.
    Activation binaire et discontinue, qui vaut 0 sous le seuil et 1 au-delà. Elle définit le neurone de McCulloch et Pitts ainsi que la décision du perceptron.
    Sa dérivée est nulle presque partout, et vaut une masse de Dirac au sens des distributions : la rétropropagation n'en tire aucun signal. On la remplace par une sigmoïde ou par un gradient de substitution, comme dans les réseaux impulsionnels. Sa valeur en zéro est conventionnelle.
  formalism: |
    H(x) = 1 si x ≥ 0, 0 sinon
  related: [fonction d'activation, perceptron, sigmoïde]
- headword: Leaky ReLU
  english: Leaky ReLU
  domain: deep-learning
  aliases: [ReLU à fuite]
  minLevel: 5
  category: activation
  texts: |
    Règle qui laisse passer les nombres positifs et un mince filet des négatifs, comme un robinet qui fuit.
    Fonction qui garde les valeurs positives et multiplie les négatives par un petit nombre fixe, pour qu'un neurone ne s'éteigne jamais complètement.
    Activation linéaire par morceaux, égale à l'identité sur les positifs et de faible pente constante sur les négatifs, souvent 0,01. Son gradient ne s'annule pas, ce qui évite les neurones morts.
    Positivement homogène comme la ReLU, elle est en outre bijective, mais ne produit plus d'activations exactement nulles. Pour conserver la variance du signal, celle de l'initialisation de He se divise par 1 + α². Les discriminateurs antagonistes emploient souvent une pente de 0,2.
  formalism: |
    f(x) = max(αx, x), 0 < α < 1 fixé
  references: |
    Maas et al. | Rectifier Nonlinearities Improve Neural Network Acoustic Models | 2013
  related: [ReLU, PReLU, ELU, neurone mort]
- headword: PReLU
  english: parametric ReLU
  domain: deep-learning
  aliases: [ReLU paramétrique]
  minLevel: 6
  category: activation
  texts: |
    Règle où le neurone apprend lui-même quelle part des nombres négatifs il laisse passer.
    Fonction qui garde les valeurs positives et multiplie les négatives par un coefficient que le réseau règle pendant son entraînement.
    Activation linéaire par morceaux dont la pente du côté négatif est un paramètre appris par rétropropagation. Cette pente peut être propre à chaque canal ou commune à toute la couche.
    Elle contient la ReLU, l'identité et la valeur absolue, pour des pentes de 0, 1 et −1. Ses auteurs initialisent la pente à 0,25 et l'excluent de la décroissance des poids, qui la ramènerait vers la ReLU. Le surcoût en paramètres est négligeable.
  formalism: |
    f(x) = max(0, x) + a min(0, x)
    a : pente apprise
  references: |
    He et al. | Delving Deep into Rectifiers: Surpassing Human-Level Performance on ImageNet Classification | 2015
  related: [Leaky ReLU, ReLU, initialisation de He]
- headword: ELU
  english: exponential linear unit
  domain: deep-learning
  aliases: [unité linéaire exponentielle]
  minLevel: 6
  category: activation
  texts: |
    Règle qui garde les nombres positifs et fait glisser doucement les négatifs vers un plancher.
    Fonction qui laisse intactes les valeurs positives et courbe les négatives vers une limite, souvent −1, au lieu de les annuler.
    Activation égale à l'identité sur les positifs et à une exponentielle décalée, qui sature en −α, sur les négatifs. Ses valeurs négatives rapprochent de zéro la moyenne des activations.
    Elle n'est continûment dérivable en zéro que pour α = 1. La saturation rend l'état inactif peu sensible au bruit, contrairement à une pente de fuite, mais le gradient y tend vers zéro. Le recentrage réduit le décalage transmis à la couche suivante.
  formalism: |
    f(x) = x si x > 0
    f(x) = α (eˣ − 1) sinon
  references: |
    Clevert et al. | Fast and Accurate Deep Network Learning by Exponential Linear Units (ELUs) | 2016
  related: [SELU, ReLU, Leaky ReLU]
- headword: SELU
  english: scaled exponential linear unit
  domain: deep-learning
  minLevel: 7
  category: activation
  texts: |
    Règle de calcul dosée pour que les nombres d'un réseau gardent tout seuls une taille raisonnable.
    Fonction d'activation dont deux constantes sont choisies pour que les signaux restent d'eux-mêmes centrés et de même ampleur, couche après couche.
    Activation exponentielle-linéaire multipliée par un facteur supérieur à 1, de sorte que moyenne nulle et variance unité forment un point fixe attractif. Elle rend un réseau dense autonormalisant.
    La preuve, par le théorème du point fixe de Banach, suppose des couches larges et des poids centrés de variance 1/n. Le dropout ordinaire rompt la propriété et cède la place à l'alpha-dropout ; les connexions résiduelles sortent aussi du cadre de la garantie.
  formalism: |
    f(x) = λx si x > 0, λα (eˣ − 1) sinon
    λ ≈ 1,0507 ; α ≈ 1,6733
  references: |
    Klambauer et al. | Self-Normalizing Neural Networks | 2017
  related: [ELU, normalisation par lots, fonction d'activation]
- headword: GELU
  english: Gaussian error linear unit
  domain: deep-learning
  minLevel: 6
  category: activation
  texts: |
    Règle qui laisse d'autant mieux passer un nombre qu'il est grand, en s'aidant d'une courbe en cloche.
    Fonction d'activation au coude arrondi, qui multiplie chaque valeur par la probabilité qu'un tirage selon la courbe de Gauss lui soit inférieur.
    Activation lisse égale au produit de l'entrée par la fonction de répartition de la loi normale centrée réduite. Elle équipe les sous-blocs denses de BERT et de GPT-2.
    C'est l'espérance d'un masquage aléatoire qui conserve x avec la probabilité Φ(x). Ni convexe ni monotone, elle atteint un minimum d'environ −0,17. Ses approximations par tangente hyperbolique ou par x σ(1,702x) ne sont pas numériquement interchangeables avec la forme exacte.
  formalism: |
    f(x) = x Φ(x) = x (1 + erf(x/√2)) / 2
    Φ : fonction de répartition de N(0, 1)
  references: |
    Hendrycks et Gimpel | Gaussian Error Linear Units (GELUs) | 2016
  related: [SiLU, ReLU, softplus, fonction d'activation]
- headword: SiLU
  english: sigmoid linear unit
  domain: deep-learning
  aliases: [Swish]
  minLevel: 6
  category: activation
  texts: |
    Règle où chaque nombre ouvre lui-même sa porte, plus ou moins, en suivant une courbe en S.
    Fonction d'activation qui multiplie une valeur par un coefficient entre 0 et 1, tiré de cette même valeur par la courbe logistique.
    Activation lisse égale au produit de l'entrée par sa sigmoïde. Proche de la ReLU loin de l'origine, elle est légèrement négative pour les entrées négatives et n'est pas monotone.
    Elle est le cas β = 1 de la famille Swish, x σ(βx), qui va de x/2 à la ReLU quand β croît de zéro à l'infini. Son minimum vaut environ −0,28, et sa dérivée dépasse légèrement 1 pour des entrées positives assez grandes.
  formalism: |
    f(x) = x σ(x) = x / (1 + e⁻ˣ)
  references: |
    Ramachandran et al. | Searching for Activation Functions | 2017
  related: [GELU, SwiGLU, sigmoïde, ReLU]
- headword: softplus
  english: softplus
  domain: deep-learning
  minLevel: 6
  category: activation
  texts: |
    Règle en forme de rampe arrondie, qui change tout nombre en un nombre plus grand que zéro.
    Fonction sans angle, presque nulle pour les valeurs très négatives et presque égale aux grandes valeurs, dont le résultat est toujours strictement positif.
    Activation lisse, convexe et strictement positive, dont la dérivée est la sigmoïde. Elle approche la ReLU et sert à contraindre une sortie, comme un écart type, à rester positive.
    Son écart à la ReLU est maximal à l'origine, où il vaut ln 2. La forme max(x, 0) + ln(1 + exp(−|x|)) évite les dépassements. Appliquée à l'opposé de la marge, elle donne la perte logistique ; sa croissance linéaire la rend plus stable qu'une exponentielle.
  formalism: |
    f(x) = ln(1 + eˣ)
    f′(x) = 1 / (1 + e⁻ˣ)
  related: [ReLU, sigmoïde, fonction d'activation]
- headword: maxout
  english: maxout
  domain: deep-learning
  minLevel: 7
  category: activation
  texts: |
    Neurone qui fait plusieurs calculs différents et ne garde que le plus grand résultat.
    Unité qui calcule plusieurs sommes pondérées de ses entrées et transmet la plus élevée, ce qui lui permet d'apprendre la forme de sa réponse.
    Activation apprise, définie comme le maximum de k fonctions affines de l'entrée. Elle représente une fonction convexe linéaire par morceaux et contient la ReLU et la valeur absolue.
    La différence de deux unités ayant assez de morceaux approche toute fonction continue sur un compact. Conçue pour s'accorder avec le dropout, elle n'a pas de zone de saturation imposée, mais multiplie par k les paramètres ; seul le morceau gagnant reçoit un gradient.
  formalism: |
    f(x) = maxⱼ (wⱼᵀx + bⱼ), j = 1, …, k
  references: |
    Goodfellow et al. | Maxout Networks | 2013
  related: [ReLU, fonction d'activation, dropout]
- headword: unité linéaire à porte
  english: gated linear unit
  domain: deep-learning
  acronym: GLU
  minLevel: 6
  category: activation
  texts: |
    Calcul en deux branches, dont l'une transporte un message et l'autre en règle le volume.
    Bloc qui tire deux listes de nombres d'une même entrée et les multiplie, la seconde, comprise entre 0 et 1, servant de filtre à la première.
    Couche qui multiplie terme à terme deux projections affines de l'entrée, dont une seule passe par une sigmoïde. Elle a été introduite pour des modèles de langage convolutifs.
    La branche linéaire transmet un gradient pondéré par la porte sans être multiplié par la dérivée d'une fonction saturante. Le produit crée des interactions multiplicatives entre composantes. Changer la non-linéarité donne ReGLU, GEGLU ou SwiGLU ; la supprimer donne une couche bilinéaire.
  formalism: |
    GLU(x) = (Wx + b) ⊙ σ(Vx + c)
    ⊙ : produit terme à terme ; σ : sigmoïde
  references: |
    Dauphin et al. | Language Modeling with Gated Convolutional Networks | 2017
  related: [SwiGLU, mécanisme de porte, sigmoïde]
- headword: SwiGLU
  english: SwiGLU
  domain: deep-learning
  minLevel: 7
  category: activation
  texts: |
    Filtre à deux branches de programmes d'écriture comme Llama, qui peut étouffer un signal ou l'amplifier.
    Bloc de calcul proposé en 2020 pour les transformeurs, où une branche, passée par une rampe arrondie, multiplie une seconde branche.
    Activation à porte qui multiplie une projection linéaire de l'entrée par la SiLU d'une autre projection. Elle remplace l'activation simple du sous-bloc dense dans des transformeurs comme PaLM et Llama.
    Le sous-bloc comptant trois matrices au lieu de deux, on réduit sa dimension cachée aux deux tiers, soit 8d/3, pour comparer à coût égal. Le gain de perplexité est empirique. Sa croissance quadratique peut créer des activations extrêmes, gênantes en basse précision.
  formalism: |
    y = W₂ (SiLU(W₁x) ⊙ W₃x)
  references: |
    Shazeer | GLU Variants Improve Transformer | 2020
  related: [unité linéaire à porte, SiLU, GELU]
- headword: Gumbel-softmax
  english: Gumbel-softmax
  domain: deep-learning
  aliases: [loi Concrete]
  minLevel: 7
  texts: |
    Ruse qui remplace un tirage au sort tranché par un choix un peu flou, plus facile à corriger.
    Technique qui imite un tirage entre plusieurs options par un mélange presque tranché, pour qu'un réseau puisse apprendre malgré ce choix aléatoire.
    Relaxation continue et différentiable d'un tirage catégoriel, obtenue en bruitant les log-probabilités puis en remplaçant l'argmax par une softmax. Une température règle la proximité avec un vecteur one-hot.
    Quand la température tend vers zéro, la loi rejoint la loi catégorielle, mais la variance du gradient augmente ; à température positive, l'estimateur est biaisé pour l'objectif discret. La variante straight-through emploie le choix discret à l'aller et la relaxation au retour.
  formalism: |
    y = softmax((ln π + g) / τ)
    gᵢ = −ln(−ln uᵢ), uᵢ ∼ U(0, 1)
    π : probabilités ; τ : température
  references: |
    Jang et al. | Categorical Reparameterization with Gumbel-Softmax | 2017
  related: [astuce de reparamétrisation, estimateur straight-through, softmax, loi de Gumbel]
- headword: neurone mort
  english: dead neuron
  domain: deep-learning
  aliases: [dying ReLU]
  minLevel: 5
  texts: |
    Petit élément d'un réseau qui reste toujours éteint, comme une ampoule grillée, et n'apprend plus rien.
    Unité d'un réseau qui répond zéro à tous les exemples et ne reçoit donc plus aucune correction pendant l'entraînement.
    Unité ReLU dont la préactivation est négative sur toutes les données, si bien que sa sortie et son gradient sont nuls. Un pas trop grand ou un biais très négatif en est souvent la cause.
    L'unité peut se réactiver si les couches précédentes déplacent ses entrées, mais non par son propre gradient. Le phénomène accompagne la perte de plasticité sur des données non stationnaires et touche les auto-encodeurs parcimonieux. On y répond par une pente de fuite ou une réinitialisation.
  formalism: |
    wᵀx + b < 0 pour tout exemple x
    ⇒ sortie nulle et ∂L/∂w = 0
  related: [saturation d'un neurone, ReLU, Leaky ReLU]
- headword: saturation d'un neurone
  english: neuron saturation
  domain: deep-learning
  minLevel: 5
  texts: |
    État d'un élément de réseau poussé à fond, comme un bouton de volume en butée, qui ne réagit plus.
    Situation où une unité reçoit un signal si fort que sa réponse plafonne et ne varie presque plus, ce qui ralentit son apprentissage.
    Régime où la préactivation se trouve dans une zone presque plate d'une activation bornée, comme la sigmoïde. La dérivée locale, proche de zéro, bloque alors le gradient.
    Des poids initiaux trop grands ou des entrées non standardisées la provoquent. En sortie, l'entropie croisée compense la dérivée de la sigmoïde, contrairement à l'erreur quadratique. Elle est parfois recherchée : une porte d'oubli bloquée près de 1 préserve la mémoire.
  formalism: |
    σ′(z) = σ(z) (1 − σ(z)) → 0 quand |z| → ∞
  related: [disparition du gradient, neurone mort, sigmoïde, tangente hyperbolique]
- headword: astuce log-sum-exp
  english: log-sum-exp trick
  domain: deep-learning
  minLevel: 6
  texts: |
    Ruse qui retranche le plus grand nombre avant un calcul, pour éviter des résultats trop énormes pour l'ordinateur.
    Façon d'additionner des exponentielles sans dépasser les capacités de l'ordinateur, en mettant d'abord la plus grande en facteur.
    Réécriture du logarithme d'une somme d'exponentielles qui soustrait le maximum à chaque exposant, puis le rajoute au résultat. Mathématiquement exacte, elle stabilise le calcul de la softmax et de l'entropie croisée.
    Après décalage, la somme est comprise entre 1 et n : ni dépassement ni logarithme de zéro, sauf si toutes les entrées valent −∞. La fonction est convexe, de gradient égal à la softmax. Une version à maximum courant permet le calcul par blocs de FlashAttention.
  formalism: |
    ln ∑ᵢ exp(xᵢ) = m + ln ∑ᵢ exp(xᵢ − m)
    m = maxᵢ xᵢ
  related: [softmax, stabilité numérique, log-probabilité]
