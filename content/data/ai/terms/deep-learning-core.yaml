- headword: apprentissage profond
  english: deep learning
  domain: deep-learning
  acronym: DL
  minLevel: 3
  texts: |
    Façon pour une machine d'apprendre par étages : d'abord des détails simples, puis des idées de plus en plus compliquées.
    Famille de méthodes qui empilent de nombreuses couches de neurones artificiels pour apprendre directement à partir d'images, de sons ou de textes bruts.
    Branche de l'apprentissage automatique qui compose de nombreuses transformations non linéaires, ajustées ensemble par descente de gradient. Les représentations intermédiaires sont apprises au lieu d'être conçues à la main, au prix de beaucoup de données et de calcul.
    La profondeur permet de représenter certaines fonctions avec exponentiellement moins d'unités qu'un réseau peu profond. L'optimisation, non convexe, est rendue praticable par l'initialisation, la normalisation et les connexions résiduelles ; la bonne généralisation en régime surparamétré n'est que partiellement expliquée.
  formalism: |
    f = fₙ ∘ … ∘ f₂ ∘ f₁
  references: |
    LeCun et al. | Deep Learning | 2015
  related: [réseau de neurones, apprentissage automatique, apprentissage de représentations, perceptron multicouche]
- headword: réseau de neurones
  english: neural network
  domain: deep-learning
  acronym: ANN
  aliases: [réseau de neurones artificiels, réseau neuronal]
  minLevel: 2
  texts: |
    Programme fait de nombreux petits calculateurs reliés entre eux, un peu comme les cellules du cerveau.
    Modèle formé de nombreuses unités de calcul connectées, librement inspiré du cerveau, qui apprend en renforçant ou en affaiblissant ses connexions.
    Fonction paramétrée définie par un graphe d'unités qui combinent linéairement leurs entrées puis appliquent une non-linéarité. L'architecture fixe les connexions, tandis que l'entraînement en ajuste l'intensité, généralement par rétropropagation.
    Une couche cachée assez large, d'activation continue non polynomiale, approche toute fonction continue sur un compact. Ce résultat d'existence ne dit rien de la taille requise ni de l'apprenabilité ; en pratique, l'architecture compte surtout par les symétries et les biais inductifs qu'elle impose.
  formalism: |
    h₀ = x
    hₖ = φ(Wₖ hₖ₋₁ + bₖ)
    φ : fonction d'activation
  references: |
    Bishop | Neural Networks for Pattern Recognition | 1995
  related: [neurone artificiel, couche, perceptron multicouche, apprentissage profond]
- headword: neurone artificiel
  english: artificial neuron
  domain: deep-learning
  aliases: [neurone formel]
  minLevel: 3
  texts: |
    Minuscule calculateur qui reçoit des nombres, les mélange et envoie un seul résultat à ses voisins.
    Unité de calcul élémentaire qui additionne les signaux reçus, en donnant plus d'importance à certains, puis transmet un résultat aux unités suivantes.
    Unité qui calcule une somme pondérée de ses entrées, y ajoute un biais et applique une fonction d'activation. Brique de base des réseaux, elle ne garde de la cellule nerveuse qu'une analogie lointaine.
    Le modèle de McCulloch et Pitts, binaire et sans apprentissage, suffit à composer toute fonction booléenne. La sortie d'une unité moderne est constante sur des hyperplans parallèles ; dans un grand réseau, elle répond souvent à plusieurs concepts sans rapport, ce qui gêne son interprétation.
  formalism: |
    y = φ(∑ᵢ wᵢxᵢ + b)
    w : poids ; b : biais ; φ : activation
  references: |
    McCulloch et Pitts | A Logical Calculus of the Ideas Immanent in Nervous Activity | 1943
  related: [poids, fonction d'activation, perceptron, réseau de neurones]
- headword: perceptron
  english: perceptron
  domain: deep-learning
  minLevel: 4
  texts: |
    Une des toutes premières machines capables d'apprendre, qui triait des dessins simples en deux familles.
    Modèle inventé par Frank Rosenblatt à la fin des années 1950, qui apprend à séparer deux catégories en corrigeant ses réglages après chaque erreur.
    Classifieur linéaire à seuil dont les poids ne sont mis à jour que sur les exemples mal classés. Il converge si les classes sont linéairement séparables, mais ne peut pas représenter le ou exclusif.
    Pour des exemples de norme au plus R, séparables avec une marge γ, le nombre d'erreurs est borné par (R/γ)², indépendamment de la dimension. L'hyperplan obtenu n'est pas de marge maximale ; sans séparabilité, les mises à jour ne s'arrêtent jamais.
  formalism: |
    ŷ = signe(wᵀx)
    si y wᵀx ≤ 0 : w ← w + y x
    y ∈ {−1, 1}
  references: |
    Rosenblatt | The Perceptron: A Probabilistic Model for Information Storage and Organization in the Brain | 1958
  related: [neurone artificiel, perceptron multicouche, problème du XOR, ADALINE]
- headword: perceptron multicouche
  english: multilayer perceptron
  domain: deep-learning
  acronym: MLP
  minLevel: 5
  category: architecture
  texts: |
    Rangées de petits calculateurs où chacun passe son résultat à tous ceux de la rangée suivante.
    Réseau de neurones classique, organisé en étages successifs, où chaque unité est reliée à toutes celles de l'étage suivant, sans retour en arrière.
    Réseau à propagation avant composé de couches entièrement connectées, dont au moins une cachée, séparées par des non-linéarités. Il apprend des frontières de décision qu'aucun classifieur linéaire ne peut tracer.
    Approximateur universel, il n'exploite aucune structure spatiale ou séquentielle des entrées et réclame donc davantage d'exemples sur les images. Avec des ReLU, il réalise une fonction affine par morceaux ; appliqué à chaque position, il porte la majorité des paramètres d'un bloc de transformeur.
  formalism: |
    f(x) = W₂ φ(W₁x + b₁) + b₂
  references: |
    Hornik et al. | Multilayer Feedforward Networks Are Universal Approximators | 1989
  related: [perceptron, couche dense, réseau à propagation avant, réseau de neurones]
- headword: poids
  english: weight
  domain: deep-learning
  aliases: [poids synaptique]
  minLevel: 4
  texts: |
    Nombre qui règle la force d'un lien entre deux petits calculateurs, comme un bouton de volume.
    Nombre attaché à une connexion entre deux neurones artificiels, qui fixe l'influence du premier sur le second et change pendant l'entraînement.
    Coefficient appris qui multiplie une entrée dans la somme calculée par un neurone. Par extension, le pluriel désigne tous les paramètres d'un réseau entraîné, biais compris, tels qu'on les enregistre et les diffuse.
    Une valeur isolée s'interprète mal : permuter les unités cachées, ou changer leur échelle de façon compensée autour d'une ReLU, laisse la fonction inchangée. Une initialisation aléatoire brise la symétrie entre unités, et sa variance conditionne la propagation du signal en profondeur.
  formalism: |
    zᵢ = ∑ⱼ wᵢⱼ xⱼ + bᵢ
  references: |
    Glorot et Bengio | Understanding the Difficulty of Training Deep Feedforward Neural Networks | 2010
  related: [paramètre, biais d'un neurone, initialisation des poids, neurone artificiel]
- headword: couche
  english: layer
  domain: deep-learning
  minLevel: 4
  texts: |
    Étage de petits calculateurs qui travaillent en même temps, puis passent leur résultat à l'étage suivant.
    Groupe de neurones artificiels situés à la même étape du calcul, qui transforme ce qu'il reçoit avant de le transmettre au groupe suivant.
    Module d'un réseau qui applique une même étape de transformation à un tenseur, avec ou sans paramètres appris. Elle peut être dense, convolutive, récurrente ou d'attention, et se dit cachée entre l'entrée et la sortie.
    Le découpage est conventionnel : le mot désigne tantôt une opération, tantôt un bloc entier. Des transformations affines empilées sans non-linéarité se réduisent à une seule. En vision, les premières apprennent des motifs génériques et transférables, les dernières des traits propres à la tâche.
  formalism: |
    h′ = φ(Wh + b), pour une couche dense
  references: |
    Yosinski et al. | How Transferable Are Features in Deep Neural Networks? | 2014
  related: [couche cachée, couche dense, réseau de neurones, perceptron multicouche]
- headword: fonction d'activation
  english: activation function
  domain: deep-learning
  minLevel: 5
  texts: |
    Règle qui décide si un petit calculateur reste éteint ou s'allume, et avec quelle force.
    Opération qui transforme le total reçu par un neurone artificiel en signal de sortie, et permet au réseau de représenter autre chose que des droites.
    Non-linéarité appliquée au résultat d'une transformation affine, le plus souvent composante par composante. Sans elle, un réseau de profondeur quelconque ne calculerait qu'une fonction affine de son entrée.
    Sa dérivée entre dans le produit de jacobiennes de la rétropropagation : une saturation y éteint le gradient. Parmi les fonctions continues, être non polynomiale est nécessaire et suffisant pour l'approximation universelle à une couche cachée ; l'initialisation doit être adaptée à son gain.
  formalism: |
    a = φ(z), avec z = wᵀx + b
  references: |
    Leshno et al. | Multilayer Feedforward Networks with a Nonpolynomial Activation Function Can Approximate Any Function | 1993
  related: [ReLU, sigmoïde, softmax, neurone artificiel]
- headword: ReLU
  english: rectified linear unit
  domain: deep-learning
  aliases: [unité linéaire rectifiée]
  minLevel: 5
  category: activation
  texts: |
    Petite règle qui laisse passer les nombres au-dessus de zéro et remplace tous les autres par zéro.
    Opération très simple placée à la sortie d'un neurone artificiel, qui conserve les valeurs positives et annule les valeurs négatives.
    Fonction d'activation égale au maximum entre son entrée et zéro. Peu coûteuse, elle ne sature pas du côté positif, ce qui facilite l'entraînement des réseaux profonds, et produit des activations creuses.
    Positivement homogène et non dérivable en zéro, elle rend le réseau affine par morceaux. Une unité dont l'entrée reste négative sur toutes les données ne reçoit plus de gradient ; l'initialisation de He compense la division par deux du moment d'ordre deux.
  formalism: |
    ReLU(x) = max(0, x)
    dérivée : 1 si x > 0 ; 0 si x < 0
  references: |
    Nair et Hinton | Rectified Linear Units Improve Restricted Boltzmann Machines | 2010
  related: [fonction d'activation, Leaky ReLU, GELU, neurone mort]
- headword: sigmoïde
  english: sigmoid
  domain: deep-learning
  aliases: [fonction logistique]
  minLevel: 5
  category: activation
  texts: |
    Courbe en forme de S qui ramène n'importe quel nombre entre zéro et un.
    Fonction en forme de S qui convertit un score quelconque en une valeur entre 0 et 1, lisible comme les chances d'un « oui ».
    Fonction croissante et dérivable qui envoie la droite réelle sur l'intervalle ouvert de 0 à 1, réciproque du logit. Elle fournit la probabilité d'une classification binaire et commande les portes des réseaux récurrents.
    Sa dérivée ne dépasse pas 1/4 et tend vers zéro aux extrémités, ce qui atténue le gradient de couche en couche ; ses sorties ne sont pas centrées. En sortie, l'associer à l'entropie croisée supprime cet effet de saturation dans le gradient.
  formalism: |
    σ(x) = 1 / (1 + exp(−x))
    σ′(x) = σ(x) (1 − σ(x))
  related: [fonction d'activation, softmax, régression logistique, tangente hyperbolique]
- headword: softmax
  english: softmax
  domain: deep-learning
  aliases: [exponentielle normalisée]
  minLevel: 5
  category: activation
  texts: |
    Calcul qui partage un gâteau entre plusieurs réponses : la mieux notée reçoit la plus grosse part.
    Calcul qui transforme une liste de scores en pourcentages dont le total fait 100, en avantageant nettement les scores les plus élevés.
    Fonction qui convertit un vecteur de logits en loi de probabilité, en divisant l'exponentielle de chacun par la somme des exponentielles. Elle sert en sortie des classifieurs multiclasses et dans le calcul de l'attention.
    Gradient de la fonction log-sum-exp, elle est invariante par ajout d'une constante, ce qui permet de soustraire le maximum pour éviter les dépassements. Une température interpole entre l'argmax et la loi uniforme ; aucune composante n'est exactement nulle pour des logits finis.
  formalism: |
    softmax(z)ᵢ = exp(zᵢ) / ∑ⱼ exp(zⱼ)
  references: |
    Goodfellow et al. | Deep Learning | 2016
  related: [logit, sigmoïde, température, fonction d'activation]
- headword: rétropropagation
  english: backpropagation
  domain: deep-learning
  aliases: [rétropropagation du gradient, backprop]
  minLevel: 4
  texts: |
    Façon de remonter un calcul à l'envers pour trouver quels réglages ont causé l'erreur.
    Méthode qui fait remonter l'erreur de la sortie d'un réseau vers son entrée, pour savoir dans quel sens corriger chaque connexion.
    Algorithme qui calcule le gradient de la perte par rapport à tous les poids en appliquant la règle de dérivation en chaîne de la sortie vers l'entrée. La mise à jour revient ensuite à l'optimiseur.
    Cas de différentiation automatique en mode inverse, elle enchaîne des produits vecteur-jacobienne pour un coût voisin du double de la passe avant. Elle exige de conserver ou de recalculer les activations, et les produits répétés de jacobiennes expliquent disparition et explosion du gradient.
  formalism: |
    δₖ = (Wₖ₊₁ᵀ δₖ₊₁) ⊙ φ′(zₖ)
    ∂L/∂Wₖ = δₖ hₖ₋₁ᵀ
    zₖ : préactivation ; hₖ = φ(zₖ) ; δₖ = ∂L/∂zₖ
  references: |
    Rumelhart et al. | Learning Representations by Back-Propagating Errors | 1986
  related: [gradient, descente de gradient, différentiation automatique, propagation avant]
- headword: taux d'apprentissage
  english: learning rate
  domain: deep-learning
  aliases: [pas d'apprentissage]
  minLevel: 5
  texts: |
    Taille des pas que fait une machine pour se corriger : trop grands, elle dépasse le but.
    Réglage qui fixe l'ampleur de chaque correction d'un modèle : trop faible, les progrès sont lents ; trop fort, l'entraînement devient instable.
    Hyperparamètre positif qui multiplie la direction de descente à chaque mise à jour des paramètres. On le fait souvent croître brièvement au début de l'entraînement, puis décroître selon un programme fixé.
    Sur une quadratique strictement convexe, la descente de gradient converge si le pas reste inférieur à deux fois l'inverse de la plus grande courbure. En régime stochastique, son rapport à la taille du lot règle le bruit des itérés et influe sur la solution atteinte.
  formalism: |
    θ ← θ − η ∇L(θ)
    stabilité : 0 < η < 2 / λ
    λ : plus grande valeur propre de la hessienne
  references: |
    LeCun et al. | Efficient BackProp | 1998
  related: [descente de gradient, hyperparamètre, programme de taux d'apprentissage, Adam]
- headword: entropie croisée
  english: cross-entropy
  domain: deep-learning
  aliases: [perte logarithmique, log loss]
  minLevel: 5
  category: loss
  texts: |
    Pénalité qui devient énorme quand la machine est très sûre d'elle et se trompe.
    Mesure d'erreur d'autant plus forte que le modèle accordait peu de chances à la bonne réponse, utilisée pour lui apprendre à classer ou à écrire.
    Perte égale à l'opposé du logarithme de la probabilité attribuée à la bonne classe, en moyenne sur les exemples. La minimiser revient à maximiser la vraisemblance des étiquettes observées.
    Somme de l'entropie de la cible et d'une divergence de Kullback-Leibler, elle constitue une règle de score strictement propre. Composée avec un softmax, son gradient par rapport aux logits vaut q − p ; non bornée, elle est sensible aux étiquettes erronées.
  formalism: |
    H(p, q) = −∑ₖ pₖ log qₖ = H(p) + KL(p ‖ q)
    p : loi cible ; q : loi prédite
  references: |
    Goodfellow et al. | Deep Learning | 2016
  related: [fonction de perte, entropie, maximum de vraisemblance, perplexité]
- headword: Adam
  english: Adam
  domain: deep-learning
  aliases: [adaptive moment estimation]
  minLevel: 5
  category: optimizer
  texts: |
    Méthode de correction qui garde son élan et choisit une longueur de pas différente pour chaque réglage.
    Méthode d'entraînement qui adapte la taille des corrections à chaque réglage du modèle, en tenant compte de la direction et de l'ampleur des précédentes.
    Optimiseur stochastique qui divise une moyenne mobile des gradients par la racine d'une moyenne mobile de leurs carrés. Il combine ainsi momentum et pas adaptatif, avec une correction du biais des premières itérations.
    Presque invariant à une remise à l'échelle diagonale des gradients, il stocke deux états par paramètre. Sa version d'origine peut ne pas converger sur certains problèmes convexes ; la pénalité L2 n'y équivaut pas à une décroissance des poids, ce que corrige AdamW.
  formalism: |
    m ← β₁m + (1 − β₁) g
    v ← β₂v + (1 − β₂) g²
    m′ = m / (1 − β₁ᵗ) ; v′ = v / (1 − β₂ᵗ)
    θ ← θ − η m′ / (√v′ + ε)
    g : gradient à l'itération t
  references: |
    Kingma et Ba | Adam: A Method for Stochastic Optimization | 2015
  related: [descente de gradient stochastique, AdamW, RMSProp, optimiseur]
- headword: dropout
  english: dropout
  domain: deep-learning
  aliases: [régularisation par abandon]
  minLevel: 5
  texts: |
    Exercice où l'on éteint au hasard des morceaux du programme, pour que les autres apprennent à se débrouiller.
    Technique qui désactive au hasard une partie des neurones à chaque étape de l'entraînement, pour que le réseau ne dépende pas trop de quelques-uns.
    Régularisation qui annule chaque activation avec une probabilité fixée pendant l'entraînement, et remet les autres à l'échelle. Elle limite la coadaptation des unités ; à l'inférence, toutes sont conservées.
    Il entraîne implicitement un ensemble exponentiel de sous-réseaux à poids partagés, dont le réseau complet approche la moyenne géométrique. En régression linéaire, il équivaut en espérance à une pénalité ridge pondérée ; maintenu au test, il fournit une estimation approchée de l'incertitude.
  formalism: |
    h′ = (m ⊙ h) / (1 − p)
    mᵢ ∼ Bernoulli(1 − p) ; p : taux d'abandon
  references: |
    Srivastava et al. | Dropout: A Simple Way to Prevent Neural Networks from Overfitting | 2014
  related: [régularisation, surapprentissage, dropout de Monte-Carlo, profondeur stochastique]
- headword: réseau de neurones convolutif
  english: convolutional neural network
  domain: deep-learning
  acronym: CNN
  aliases: [réseau convolutionnel, ConvNet]
  minLevel: 4
  category: architecture
  texts: |
    Programme qui examine une image par petits morceaux pour y repérer des traits, des formes, puis des objets.
    Modèle qui fait glisser de petits filtres appris sur toute une image, ce qui lui permet de reconnaître un motif où qu'il se trouve.
    Architecture qui alterne filtrages locaux à poids partagés, non-linéarités et sous-échantillonnages. Elle exige bien moins de paramètres qu'un réseau dense et convient aux données disposées en grille.
    Localité et partage des poids imposent une équivariance par translation, que le sous-échantillonnage ne préserve qu'en partie. Le champ récepteur croît avec la profondeur ; ce biais inductif avantage l'architecture sur les transformeurs quand les données sont peu nombreuses.
  formalism: |
    paramètres d'une couche = (k² × C + 1) × C′
    k : côté du noyau ; C, C′ : canaux d'entrée et de sortie
  references: |
    LeCun et al. | Gradient-Based Learning Applied to Document Recognition | 1998
  related: [convolution, pooling, champ récepteur, ResNet]
- headword: réseau de neurones récurrent
  english: recurrent neural network
  domain: deep-learning
  acronym: RNN
  minLevel: 5
  category: architecture
  texts: |
    Programme qui lit une phrase mot après mot, en gardant un petit souvenir de ce qui précède.
    Modèle qui traite une suite élément par élément, en mettant à jour une mémoire interne qui résume tout ce qu'il a déjà lu.
    Architecture séquentielle dont l'état caché dépend de l'entrée courante et de l'état précédent, avec les mêmes poids à chaque pas. On l'entraîne en la dépliant dans le temps.
    Le produit répété des jacobiennes fait disparaître ou exploser le gradient, ce qu'atténuent respectivement les portes et l'écrêtage. L'inférence se contente d'une mémoire constante, mais la récurrence non linéaire empêche de paralléliser simplement l'entraînement le long de la séquence.
  formalism: |
    hₜ = tanh(W hₜ₋₁ + U xₜ + b)
  references: |
    Elman | Finding Structure in Time | 1990
  related: [LSTM, GRU, réseau d'Elman, transformeur]
- headword: transformeur
  english: transformer
  domain: deep-learning
  minLevel: 4
  category: architecture
  texts: |
    Sorte de programme qui regarde tous les mots d'un texte à la fois pour comprendre leurs liens.
    Type de réseau apparu en 2017, qui met en relation tous les mots d'un texte en parallèle et sert de base aux grands modèles de langage.
    Architecture sans récurrence qui empile des blocs d'auto-attention multitête et de couches denses, avec connexions résiduelles et normalisation. Un encodage positionnel lui indique l'ordre des jetons, traités en parallèle à l'entraînement.
    Sans information de position ni masque, il est équivariant par permutation. Deux jetons quelconques communiquent en une seule couche, au prix d'un calcul quadratique en longueur ; il se décline en encodeur bidirectionnel, en décodeur causal et en encodeur-décodeur relié par attention croisée.
  formalism: |
    y = x + Attention(Norm(x))
    z = y + MLP(Norm(y))
    bloc à prénormalisation
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [mécanisme d'attention, auto-attention, encodage positionnel, grand modèle de langage]
- headword: mécanisme d'attention
  english: attention mechanism
  domain: deep-learning
  aliases: [attention]
  minLevel: 4
  texts: |
    Sorte de surligneur avec lequel un programme repère les mots les plus utiles à chaque instant.
    Procédé par lequel un modèle donne plus ou moins d'importance à chaque partie d'un texte ou d'une image, selon ce qu'il doit produire.
    Opération qui calcule une moyenne de vecteurs valeurs, pondérée par la compatibilité entre une requête et des clés. Les coefficients dépendent de l'entrée, ce qui permet d'aller chercher une information à n'importe quelle position.
    Introduit en traduction pour éviter de comprimer la source en un seul vecteur, il s'apparente à un lissage par noyau appris. La division par √d limite la saturation du softmax ; ses coefficients ne constituent pas à eux seuls une explication fidèle de la prédiction.
  formalism: |
    Attention(Q, K, V) = softmax(QKᵀ / √d) V
    Q : requêtes ; K : clés ; V : valeurs
    d : dimension des clés
  references: |
    Bahdanau et al. | Neural Machine Translation by Jointly Learning to Align and Translate | 2015
  related: [transformeur, auto-attention, attention multitête, softmax]
- headword: plongement
  english: embedding
  domain: deep-learning
  aliases: [représentation vectorielle]
  minLevel: 5
  texts: |
    Place donnée à un mot sur une carte imaginaire, où « chat » se trouve tout près de « chaton ».
    Liste de nombres qui représente un mot, une image ou un objet, de sorte que des choses semblables reçoivent des listes voisines.
    Représentation d'un objet par un vecteur dense appris, dans un espace où la proximité traduit une similarité. Elle remplace un codage one-hot et sert d'entrée aux réseaux comme à la recherche sémantique.
    La géométrie obtenue reflète l'objectif d'entraînement et n'est définie qu'à certaines transformations près : les vecteurs de deux modèles ne se comparent pas sans alignement. Une table donne une représentation statique, un encodeur une représentation contextuelle ; l'injectivité du sens mathématique n'est pas exigée.
  formalism: |
    e(i) = Eᵀ uᵢ
    E : table de V lignes et d colonnes
    uᵢ : vecteur one-hot de l'objet i
  references: |
    Bengio et al. | A Neural Probabilistic Language Model | 2003
  related: [plongement lexical, espace latent, similarité cosinus, vecteur]
- headword: auto-encodeur
  english: autoencoder
  domain: deep-learning
  aliases: [autoencodeur]
  minLevel: 5
  category: architecture
  texts: |
    Programme qui s'exerce à résumer une image, puis à la redessiner à partir de son seul résumé.
    Réseau qui apprend à comprimer une donnée en un code court, puis à la reconstruire, ce qui l'oblige à en garder l'essentiel.
    Réseau entraîné à reproduire son entrée à travers une représentation latente contrainte. Un goulot, une pénalité ou du bruit l'empêchent d'apprendre l'identité ; il sert à réduire la dimension ou à détecter des anomalies.
    Linéaire et muni d'une perte quadratique, il retrouve le sous-espace de l'analyse en composantes principales. Sa version déterministe n'impose aucune loi à l'espace latent : décoder un point arbitraire ne donne pas forcément un exemple plausible, ce qui motive la variante variationnelle.
  formalism: |
    min ∑ᵢ ‖xᵢ − g(f(xᵢ))‖²
    f : encodeur ; g : décodeur
  references: |
    Hinton et Salakhutdinov | Reducing the Dimensionality of Data with Neural Networks | 2006
  related: [auto-encodeur variationnel, espace latent, architecture encodeur-décodeur, analyse en composantes principales]
- headword: réseau antagoniste génératif
  english: generative adversarial network
  domain: deep-learning
  acronym: GAN
  minLevel: 4
  category: architecture
  texts: |
    Duel entre deux programmes : un faussaire fabrique des images, un détective essaie de repérer les fausses.
    Couple de modèles entraînés l'un contre l'autre, où le premier fabrique des imitations et le second tente de les distinguer des vrais exemples.
    Modèle où un générateur transforme du bruit en échantillons tandis qu'un discriminateur apprend à les séparer des données réelles. La génération se fait en une passe, mais l'entraînement conjoint est instable.
    Avec un discriminateur optimal, le jeu d'origine minimise la divergence de Jensen-Shannon, dont le gradient devient inutile quand les supports sont disjoints. Le modèle n'offre pas de vraisemblance explicite et peut omettre des modes ; contraintes de Lipschitz et pertes non saturantes le stabilisent.
  formalism: |
    V = E[log D(x)] + E[log(1 − D(G(z)))]
    D maximise V ; G le minimise
    x : donnée réelle ; z : bruit
  references: |
    Goodfellow et al. | Generative Adversarial Nets | 2014
  related: [générateur, discriminateur, modèle de diffusion, IA générative]
- headword: modèle de diffusion
  english: diffusion model
  domain: deep-learning
  aliases: [modèle à bruit statistique]
  minLevel: 4
  texts: |
    Programme qui part d'un brouillard de points et le nettoie peu à peu jusqu'à faire apparaître une image.
    Système qui apprend à retirer le bruit ajouté à des images, puis en crée de nouvelles en nettoyant pas à pas un bruit tiré au hasard.
    Modèle génératif qui apprend à inverser un processus de bruitage progressif des données. Un réseau prédit le bruit à chaque niveau ; l'échantillonnage l'applique de façon répétée, éventuellement guidé par un texte.
    Prédire le bruit revient à estimer le score des lois bruitées, qui définit une équation différentielle stochastique en temps inversé et un flot déterministe de mêmes marginales. L'entraînement est stable et couvre bien les modes, mais l'échantillonnage exige de nombreuses évaluations, que réduit la distillation.
  formalism: |
    xₜ = √ᾱₜ x₀ + √(1 − ᾱₜ) ε, ε ∼ N(0, I)
    L = E[‖ε − f(xₜ, t)‖²]
    ᾱₜ : part de signal restante ; f : réseau
  references: |
    Ho et al. | Denoising Diffusion Probabilistic Models | 2020
  related: [DDPM, diffusion latente, réseau antagoniste génératif, IA générative]
- headword: IA générative
  english: generative AI
  domain: deep-learning
  acronym: GenAI
  aliases: [intelligence artificielle générative]
  minLevel: 1
  texts: |
    Programme qui fabrique un texte, un dessin ou une musique quand on le lui demande.
    Ensemble des systèmes capables de produire des textes, des images, des sons ou du code nouveaux, en imitant les régularités d'innombrables exemples.
    Famille de systèmes qui apprennent la distribution de leurs données et en tirent de nouveaux contenus, souvent conditionnés par une consigne. Elle repose surtout sur des modèles autorégressifs pour le texte et de diffusion pour l'image.
    Les familles de modèles arbitrent entre fidélité, couverture des modes, vitesse d'échantillonnage et accès à la vraisemblance. L'objectif récompense la plausibilité et non la vérité ; une bonne vraisemblance ne garantit ni la qualité perçue ni l'absence de reproduction d'exemples d'entraînement.
  formalism: |
    x ∼ p(x | c ; θ)
    x : contenu produit ; c : consigne
  references: |
    Theis et al. | A Note on the Evaluation of Generative Models | 2016
  related: [modèle génératif, grand modèle de langage, modèle de diffusion, agent conversationnel]
- headword: apprentissage par transfert
  english: transfer learning
  domain: deep-learning
  minLevel: 5
  texts: |
    Réemploi de ce que l'on sait déjà pour apprendre autre chose, comme le vélo aide pour la moto.
    Méthode qui réutilise un modèle déjà entraîné sur une tâche pour en apprendre une autre, voisine, avec moins d'exemples et de calcul.
    Exploitation des connaissances acquises sur une tâche ou un domaine source pour améliorer un modèle sur une cible. On gèle les représentations préentraînées sous une nouvelle tête, ou on les ajuste elles aussi.
    Le gain dépend de la parenté des distributions et des tâches, et peut devenir négatif. Les bornes d'adaptation font intervenir l'erreur source, une divergence entre domaines et l'erreur du meilleur prédicteur commun ; un ajustement complet peut déformer des représentations utiles hors distribution.
  references: |
    Pan et Yang | A Survey on Transfer Learning | 2010
  related: [ajustement fin, préentraînement, adaptation de domaine, transfert négatif]
