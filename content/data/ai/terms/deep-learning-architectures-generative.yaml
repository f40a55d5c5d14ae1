- headword: réseau de pointeurs
  english: pointer network
  domain: deep-learning
  aliases: [Ptr-Net]
  minLevel: 7
  category: architecture
  texts: |
    Programme qui répond en montrant du doigt, un à un, des éléments de la liste qu'on lui donne.
    Modèle dont chaque réponse désigne un élément de son entrée, par exemple la prochaine ville à visiter dans une liste.
    Architecture séquentielle qui utilise les poids d'attention comme distribution de sortie sur les positions de l'entrée. Le nombre de choix possibles varie donc avec la longueur de celle-ci.
    Il a été évalué sur l'enveloppe convexe, la triangulation de Delaunay et le voyageur de commerce. Masquer les positions déjà choisies garantit une permutation, non son optimalité, pour un coût quadratique. Les modèles pointeurs-générateurs mélangent cette copie avec une distribution sur un vocabulaire fixe.
  formalism: |
    uⱼ = vᵀ tanh(W₁eⱼ + W₂dₜ)
    P(position j) = softmax(u)ⱼ
    eⱼ, dₜ : états de l'encodeur et du décodeur
  references: |
    Vinyals et al. | Pointer Networks | 2015
  related: [attention additive, architecture encodeur-décodeur, optimisation combinatoire]
- headword: réseau à mémoire
  english: memory network
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme qui range les phrases d'une histoire sur des fiches, puis les relit pour répondre à une question.
    Modèle qui conserve des faits dans des cases séparées et les consulte, en une ou plusieurs fois, avant de répondre.
    Architecture de questions-réponses qui stocke des plongements de phrases dans un tableau externe et y cherche les plus pertinents. Plusieurs lectures successives permettent d'enchaîner les faits.
    La première version sélectionnait par argmax et exigeait l'annotation des faits justificatifs ; la version de bout en bout emploie une attention douce, supervisée par la seule réponse. Chaque lecture coûte un temps linéaire en la taille de la mémoire. Une variante sépare clés d'adressage et valeurs.
  formalism: |
    pᵢ ∝ exp(uᵀmᵢ) ; u ← u + ∑ᵢ pᵢ cᵢ
    u : requête ; mᵢ, cᵢ : deux codes du fait i
  references: |
    Weston et al. | Memory Networks | 2015
    Sukhbaatar et al. | End-To-End Memory Networks | 2015
  related: [machine de Turing neuronale, mécanisme d'attention, raisonnement multi-sauts]
- headword: machine de Turing neuronale
  english: neural Turing machine
  domain: deep-learning
  acronym: NTM
  minLevel: 7
  category: architecture
  texts: |
    Programme qui apprend à lire et à écrire sur un brouillon, pour recopier ou trier des listes.
    Modèle proposé par DeepMind en 2014, où un réseau pilote des têtes de lecture et d'écriture pour apprendre de petits algorithmes à partir d'exemples.
    Architecture différentiable qui couple un contrôleur à une matrice de mémoire externe, lue et modifiée par pondérations douces. L'adressage combine la similarité de contenu et le décalage de position.
    La taille de la mémoire est dissociée du nombre de paramètres, mais chaque accès touche toutes les cases. L'entraînement est instable et la généralisation en longueur imparfaite. Son successeur, le Differentiable Neural Computer, ajoute l'allocation dynamique et la trace de l'ordre des écritures.
  formalism: |
    lecture : r = ∑ᵢ wᵢ Mᵢ
    écriture : Mᵢ ← Mᵢ ⊙ (1 − wᵢe) + wᵢa
    w : adressage ; e : effacement ; a : ajout
  references: |
    Graves et al. | Neural Turing Machines | 2014
  related: [réseau à mémoire, machine de Turing, programmation différentiable]
- headword: hyperréseau
  english: hypernetwork
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme dont le travail est de fabriquer les réglages d'un autre programme.
    Modèle qui calcule les poids d'un second modèle, par exemple pour l'adapter aussitôt à une tâche ou à un style.
    Réseau dont la sortie constitue tout ou partie des paramètres d'un réseau cible, en fonction d'un contexte. La perte du réseau cible est rétropropagée jusqu'à lui.
    Il réalise un partage souple des poids et amortit le coût de l'adaptation. Sa sortie étant de très grande dimension, on génère souvent des blocs, des facteurs de rang faible ou de simples modulations. Les initialisations usuelles ne donnent pas la bonne échelle aux poids produits.
  formalism: |
    θ = h(c ; φ) ; y = f(x ; θ)
    h : hyperréseau ; c : contexte ; f : réseau cible
  references: |
    Ha et al. | HyperNetworks | 2017
  related: [méta-apprentissage, partage de poids, adaptateur]
- headword: réseau à capsules
  english: capsule network
  domain: deep-learning
  aliases: [CapsNet]
  minLevel: 7
  category: architecture
  texts: |
    Programme qui reconnaît un visage en vérifiant que les yeux, le nez et la bouche sont bien placés.
    Modèle de vision dont des groupes de neurones décrivent la position et l'orientation des parties d'un objet, puis votent pour l'objet entier.
    Architecture dont les unités produisent des vecteurs codant la présence d'une entité par leur norme et sa pose par leur direction. Un routage par accord dirige chaque partie vers le tout qu'elle prédit correctement.
    Il vise l'équivariance au point de vue, là où le pooling perd les relations spatiales, sans la garantir formellement. Une variante emploie des matrices de pose et un routage par espérance-maximisation. Le routage itératif, coûteux, a mal résisté au passage à de grands jeux d'images.
  formalism: |
    sⱼ = ∑ᵢ cᵢⱼ Wᵢⱼ uᵢ
    vⱼ = sⱼ ‖sⱼ‖ / (1 + ‖sⱼ‖²)
    uᵢ : capsule d'entrée ; cᵢⱼ : poids de routage
  references: |
    Sabour et al. | Dynamic Routing Between Capsules | 2017
  related: [réseau de neurones convolutif, équivariance, pooling]
- headword: réseau highway
  english: highway network
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme à très nombreux étages, où des barrières réglables envoient une part de l'information sur une voie rapide.
    Modèle très profond de 2015, dont chaque couche apprend quelle part du signal transformer et quelle part transmettre telle quelle.
    Architecture sans boucle dont chaque couche interpole entre son entrée et une transformation de celle-ci, au moyen d'une porte apprise. Elle transpose à la profondeur le principe du LSTM.
    Un biais de porte initialement négatif rapproche chaque couche de l'identité, ce qui a permis d'en entraîner des centaines. Entrée et sortie doivent avoir la même dimension. Le bloc résiduel correspond à deux portes découplées et fixées à 1, dont le raccourci n'est jamais atténué.
  formalism: |
    y = T(x) ⊙ H(x) + (1 − T(x)) ⊙ x
    H : transformation ; T : porte sigmoïde
  references: |
    Srivastava et al. | Highway Networks | 2015
  related: [connexion résiduelle, ResNet, mécanisme de porte]
- headword: réseau de Kolmogorov-Arnold
  english: Kolmogorov-Arnold network
  domain: deep-learning
  acronym: KAN
  minLevel: 7
  category: architecture
  texts: |
    Programme dont chaque fil porte une petite courbe à modeler, au lieu d'un simple nombre.
    Modèle qui apprend la forme d'une fonction sur chacune de ses liaisons, tandis que ses nœuds se contentent d'additionner.
    Architecture qui remplace les poids scalaires par des fonctions d'une variable apprises, souvent des splines. Elle s'inspire d'un théorème de décomposition des fonctions continues en sommes et compositions de fonctions univariées.
    Le théorème autorise des fonctions internes très irrégulières et ne garantit donc pas leur apprentissage. Les courbes se prêtent à l'inspection et à la régression symbolique en petite dimension. Le calcul est plus lent que celui d'un perceptron multicouche, sans avantage général établi à budget égal.
  formalism: |
    yⱼ = ∑ᵢ φⱼᵢ(xᵢ)
    φⱼᵢ : fonction apprise sur la liaison i → j
  references: |
    Liu et al. | KAN: Kolmogorov-Arnold Networks | 2024
  related: [perceptron multicouche, spline, théorème d'approximation universelle]
- headword: réseau de neurones bayésien
  english: Bayesian neural network
  domain: deep-learning
  acronym: BNN
  minLevel: 6
  texts: |
    Programme qui garde une fourchette pour chaque réglage, et peut ainsi dire quand il n'est pas sûr.
    Modèle neuronal dont chaque poids est décrit par des valeurs plus ou moins probables, ce qui permet d'assortir ses réponses d'une incertitude.
    Modèle neuronal dont les poids sont des variables aléatoires munies d'une loi a priori. Sa prédiction moyenne les sorties selon la loi a posteriori, ce qui exprime l'incertitude épistémique.
    La loi a posteriori, multimodale et de très grande dimension, s'approche par inférence variationnelle, méthode de Laplace ou Monte-Carlo hamiltonien. Un a priori simple sur les poids induit une loi peu lisible sur les fonctions. À ne pas confondre avec le réseau bayésien, qui est un modèle graphique.
  formalism: |
    p(y | x, D) = ∫ p(y | x, w) p(w | D) dw
    w : poids ; D : données d'entraînement
  references: |
    Neal | Bayesian Learning for Neural Networks | 1996
  related: [ensemble profond, dropout de Monte-Carlo, inférence bayésienne, incertitude épistémique]
- headword: ensemble profond
  english: deep ensemble
  domain: deep-learning
  minLevel: 6
  texts: |
    Jury de plusieurs réseaux entraînés chacun de son côté, dont le désaccord signale un cas douteux.
    Groupe de réseaux de neurones entraînés séparément sur la même tâche, dont on combine les réponses pour gagner en fiabilité.
    Prédicteur qui moyenne les distributions de plusieurs réseaux entraînés depuis des initialisations aléatoires différentes. Il améliore en général l'exactitude et la calibration ; la dispersion de ses membres estime l'incertitude.
    Les membres atteignent des modes fonctionnellement distincts, que les approximations bayésiennes locales ne couvrent pas ; le rééchantillonnage des données est inutile, voire nuisible. Les coûts sont multipliés par leur nombre, et un biais commun peut les mettre d'accord sur une réponse fausse.
  formalism: |
    p(y | x) = (1/M) ∑ₘ p(y | x, θₘ)
    θₘ : paramètres du membre m
  references: |
    Lakshminarayanan et al. | Simple and Scalable Predictive Uncertainty Estimation using Deep Ensembles | 2017
  related: [apprentissage ensembliste, réseau de neurones bayésien, dropout de Monte-Carlo]
- headword: réseau à mélange de densités
  english: mixture density network
  domain: deep-learning
  acronym: MDN
  minLevel: 7
  category: architecture
  texts: |
    Programme qui propose plusieurs valeurs possibles, chacune avec ses chances, au lieu de répondre par leur moyenne.
    Modèle qui décrit sa réponse par plusieurs courbes en cloche, utile quand une même situation peut mener à des résultats très différents.
    Modèle de régression dont les sorties sont les proportions, les moyennes et les variances de plusieurs gaussiennes. Il représente une loi conditionnelle multimodale, là où l'erreur quadratique n'en estime que l'espérance.
    Il convient aux problèmes inverses, où la moyenne de deux solutions n'en est pas une. La vraisemblance n'est pas bornée quand une variance tend vers zéro, et des composantes peuvent rester inutilisées. On impose un plancher aux variances et l'on calcule la perte par log-sum-exp.
  formalism: |
    p(y | x) = ∑ₖ πₖ(x) N(y ; μₖ(x), σₖ²(x))
    πₖ ≥ 0 et ∑ₖ πₖ = 1
  references: |
    Bishop | Mixture Density Networks | 1994
  related: [modèle de mélange gaussien, incertitude aléatoire, problème inverse]
- headword: réseau à fonctions de base radiale
  english: radial basis function network
  domain: deep-learning
  aliases: [réseau RBF]
  minLevel: 6
  category: architecture
  texts: |
    Programme dont chaque neurone réagit d'autant plus fort qu'on s'approche de son exemple préféré.
    Modèle dont chaque neurone surveille une petite zone autour d'un point de référence, et dont la réponse additionne ces réactions locales.
    Architecture à une couche cachée dont les activations, souvent gaussiennes, ne dépendent que de la distance de l'entrée à un centre. La sortie en est une combinaison linéaire.
    Une fois fixés les largeurs et les centres, par exemple par k-moyennes, les poids de sortie s'obtiennent par moindres carrés. C'est un approximateur universel, mais couvrir l'espace demande un nombre de centres exponentiel en la dimension. Avec un centre par exemple, on retrouve l'interpolation à noyau.
  formalism: |
    f(x) = ∑ₖ wₖ exp(−‖x − cₖ‖² / (2σₖ²))
    cₖ : centre ; σₖ : largeur
  references: |
    Moody et Darken | Fast Learning in Networks of Locally-Tuned Processing Units | 1989
  related: [noyau gaussien, perceptron multicouche, interpolation]
- headword: réseau de Hopfield
  english: Hopfield network
  domain: deep-learning
  minLevel: 6
  category: architecture
  texts: |
    Groupe de neurones tous reliés, qui basculent comme de petits aimants jusqu'à reformer un dessin appris.
    Modèle de 1982, inspiré de la physique des aimants, dont les neurones s'influencent jusqu'à se stabiliser sur un motif mémorisé.
    Système récurrent d'unités binaires déterministes, à poids symétriques, dont la mise à jour asynchrone fait décroître une énergie. Les motifs enregistrés par la règle de Hebb en sont des attracteurs.
    Avec N unités, il restitue environ 0,14 N motifs aléatoires si l'on tolère quelques erreurs ; des états parasites apparaissent, et la mise à jour synchrone peut osciller. Les versions à énergie exponentielle ont une capacité exponentielle et, en continu, une règle de mise à jour identique à l'attention.
  formalism: |
    E = −½ ∑ᵢⱼ wᵢⱼ sᵢ sⱼ
    sᵢ ← signe(∑ⱼ wᵢⱼ sⱼ)
    sᵢ = ±1 ; wᵢⱼ = wⱼᵢ ; wᵢᵢ = 0
  references: |
    Hopfield | Neural Networks and Physical Systems with Emergent Collective Computational Abilities | 1982
  related: [mémoire associative, machine de Boltzmann, règle de Hebb]
- headword: mémoire associative
  english: associative memory
  domain: deep-learning
  aliases: [mémoire adressable par le contenu]
  minLevel: 5
  texts: |
    Façon de retrouver un souvenir entier à partir d'un bout, comme une chanson dès ses premières notes.
    Système qui retrouve une information à partir d'un fragment ou d'un indice ressemblant, sans avoir besoin de savoir où elle est rangée.
    Dispositif de stockage que l'on interroge par le contenu plutôt que par une adresse. Il complète un motif partiel ou bruité, ou restitue un second motif appris avec le premier.
    Stocker davantage de motifs rétrécit leurs bassins d'attraction. Le stockage linéaire par produits dyadiques est exact pour des clés orthonormées ; sinon, leurs recouvrements créent des interférences, que réduisent la pseudo-inverse ou une fonction de séparation non linéaire comme la softmax.
  formalism: |
    W = ∑ᵢ vᵢ kᵢᵀ
    W kⱼ = vⱼ si les clés kᵢ sont orthonormées
  references: |
    Kohonen | Correlation Matrix Memories | 1972
  related: [réseau de Hopfield, règle de Hebb, réseau à mémoire]
- headword: machine de Boltzmann
  english: Boltzmann machine
  domain: deep-learning
  minLevel: 6
  category: architecture
  texts: |
    Groupe de neurones tous reliés, qui clignotent avec une part de hasard et apprennent à imiter des exemples.
    Modèle des années 1980, inspiré de la physique statistique, dont les neurones librement reliés s'allument au hasard et reproduisent les régularités des données.
    Modèle génératif non orienté, formé d'unités binaires stochastiques visibles et cachées, aux connexions symétriques quelconques. La probabilité d'une configuration décroît exponentiellement avec son énergie.
    Le gradient de la log-vraisemblance est la différence entre les corrélations mesurées avec les unités visibles fixées aux données et celles du modèle libre. Cette règle est locale, mais ses deux phases demandent des chaînes de Markov au mélange lent, ce qui limite la taille du modèle.
  formalism: |
    E(s) = −½ sᵀWs − bᵀs
    p(s) = exp(−E(s)) / Z
    Z : fonction de partition
  references: |
    Ackley et al. | A Learning Algorithm for Boltzmann Machines | 1985
  related: [machine de Boltzmann restreinte, réseau de Hopfield, modèle à base d'énergie]
- headword: machine de Boltzmann restreinte
  english: restricted Boltzmann machine
  domain: deep-learning
  acronym: RBM
  minLevel: 6
  category: architecture
  texts: |
    Deux rangées de neurones qui clignotent au hasard et se répondent, sans jamais parler à leurs voisins de rangée.
    Modèle aléatoire à deux couches, l'une pour les données et l'autre pour des traits cachés, sans aucune liaison à l'intérieur d'une couche.
    Modèle à énergie dont le graphe est biparti entre unités visibles et cachées. Les unités d'une couche sont indépendantes sachant l'autre, ce qui permet un échantillonnage de Gibbs par blocs.
    Les variables cachées se marginalisent exactement, ce qui donne un produit d'experts, mais la fonction de partition reste hors de portée. Proposée par Smolensky sous le nom d'harmonium, elle s'entraîne par divergence contrastive et a servi au préentraînement couche par couche comme au filtrage collaboratif.
  formalism: |
    E(v, h) = −aᵀv − bᵀh − vᵀWh
    P(hⱼ = 1 | v) = σ(bⱼ + ∑ᵢ vᵢ Wᵢⱼ)
    v, h : unités visibles et cachées
  references: |
    Hinton et Salakhutdinov | Reducing the Dimensionality of Data with Neural Networks | 2006
  related: [machine de Boltzmann, divergence contrastive, réseau de croyances profond]
- headword: réseau de croyances profond
  english: deep belief network
  domain: deep-learning
  acronym: DBN
  minLevel: 7
  category: architecture
  texts: |
    Programme de 2006 construit étage par étage, chacun apprenant seul à décrire celui du dessous.
    Modèle de 2006 dont les couches sont entraînées l'une après l'autre sans réponses fournies, et qui a relancé l'étude des réseaux à nombreuses couches.
    Modèle génératif à plusieurs couches de variables latentes, entraîné de façon gloutonne en empilant des machines de Boltzmann restreintes. Ses poids peuvent ensuite initialiser un classifieur.
    Les deux couches supérieures forment un modèle non orienté, les autres un réseau sigmoïde orienté vers les données, à la différence d'une machine de Boltzmann profonde. Sous conditions, chaque ajout améliore une borne variationnelle. ReLU et meilleures initialisations ont rendu ce préentraînement superflu.
  formalism: |
    p(v, h₁, h₂, h₃) = p(h₂, h₃) p(h₁|h₂) p(v|h₁)
    cas de trois couches cachées ; v : données
  references: |
    Hinton et al. | A Fast Learning Algorithm for Deep Belief Nets | 2006
  related: [machine de Boltzmann restreinte, divergence contrastive, préentraînement]
- headword: divergence contrastive
  english: contrastive divergence
  domain: deep-learning
  acronym: CD
  minLevel: 7
  texts: |
    Méthode où une machine rêve un court instant à partir d'un vrai exemple, puis apprend à préférer le vrai.
    Méthode d'entraînement qui rend les données réelles plus probables que les versions déformées que le modèle en tire en quelques étapes.
    Approximation du gradient de la log-vraisemblance d'un modèle à énergie, où la chaîne de Markov part des données et s'arrête après k pas, souvent un seul.
    La mise à jour est biaisée et n'est en général le gradient d'aucune fonction. Restant près des données, les chaînes ne suppriment pas les modes parasites lointains. La variante persistante conserve leur état d'une itération à l'autre pour mieux approcher la loi du modèle.
  formalism: |
    Δwᵢⱼ = η (⟨vᵢhⱼ⟩₀ − ⟨vᵢhⱼ⟩ₖ)
    ⟨·⟩ₖ : moyenne après k pas de Gibbs
    v, h : unités visibles et cachées
  references: |
    Hinton | Training Products of Experts by Minimizing Contrastive Divergence | 2002
  related: [machine de Boltzmann restreinte, modèle à base d'énergie, échantillonnage de Gibbs]
- headword: règle de Hebb
  english: Hebbian learning
  domain: deep-learning
  aliases: [apprentissage hebbien]
  minLevel: 5
  texts: |
    Idée que le lien entre deux neurones se renforce quand ils s'allument souvent ensemble.
    Principe énoncé en 1949, selon lequel une connexion devient plus efficace lorsqu'un neurone contribue de façon répétée à en activer un autre.
    Loi d'apprentissage locale et non supervisée, qui modifie un poids proportionnellement au produit des activités des deux neurones qu'il relie. Elle n'utilise aucun signal d'erreur.
    Sa rétroaction positive fait diverger les poids en l'absence de normalisation. La règle d'Oja ajoute un terme d'oubli qui conduit un neurone linéaire vers la première composante principale de données centrées. Les règles à trois facteurs la modulent par un signal global, par exemple de récompense.
  formalism: |
    Δwᵢⱼ = η xᵢ yⱼ
    xᵢ, yⱼ : activités pré- et postsynaptique
  references: |
    Hebb | The Organization of Behavior | 1949
  related: [STDP, règle delta, synapse, réseau de Hopfield]
- headword: règle delta
  english: delta rule
  domain: deep-learning
  aliases: [règle de Widrow-Hoff, algorithme LMS]
  minLevel: 5
  texts: |
    Façon de corriger un seul neurone : plus sa réponse est loin du but, plus on retouche ses réglages.
    Méthode qui modifie chaque poids d'un neurone en proportion de l'erreur commise et du signal arrivé par cette liaison.
    Mise à jour d'un neurone par le produit de son entrée et de l'écart entre la cible et sa sortie continue. C'est une descente de gradient stochastique sur l'erreur quadratique.
    Contrairement à la règle du perceptron, elle reste stable sur des données non séparables et approche la solution des moindres carrés. La convergence en moyenne demande un pas inférieur à 2/λ, où λ est la plus grande valeur propre de E[xxᵀ]. La rétropropagation la généralise aux couches cachées.
  formalism: |
    w ← w + η (y − wᵀx) x
    y : cible ; η : taux d'apprentissage
  references: |
    Widrow et Hoff | Adaptive Switching Circuits | 1960
  related: [ADALINE, descente de gradient stochastique, perceptron, rétropropagation]
- headword: ADALINE
  english: ADALINE
  domain: deep-learning
  aliases: [Adaptive Linear Neuron]
  minLevel: 6
  texts: |
    Boîtier de 1960 qui imitait un seul neurone et apprenait à reconnaître des formes entrées avec des interrupteurs.
    Neurone artificiel construit à Stanford en 1960 par Widrow et Hoff, qui se corrige selon l'ampleur de son erreur.
    Classifieur à un neurone dont les poids minimisent l'erreur quadratique mesurée avant le seuillage. Le perceptron, lui, ne se corrige que d'après sa décision binaire.
    Son objectif est convexe, mais pénalise aussi les points bien classés éloignés de la frontière : il peut manquer un séparateur qui existe. Des résistances électrochimiques, les memistors, ont matérialisé ses poids. MADALINE en assemble plusieurs, et son algorithme fonde le filtrage adaptatif.
  formalism: |
    ŷ = signe(wᵀx + b)
    L = ½ (y − wᵀx − b)², y = ±1
  references: |
    Widrow et Hoff | Adaptive Switching Circuits | 1960
  related: [règle delta, perceptron, neurone artificiel]
- headword: problème du XOR
  english: XOR problem
  domain: deep-learning
  aliases: [problème du ou exclusif]
  minLevel: 5
  texts: |
    Devinette « l'un ou l'autre, mais pas les deux », qu'un neurone artificiel seul ne sait pas apprendre.
    Exemple de quatre points aux coins d'un carré, colorés en damier, qu'aucune droite ne sépare et qui met en échec un neurone unique.
    Impossibilité pour un classifieur linéaire de représenter le ou exclusif, dont les deux classes ne sont pas linéairement séparables. Une couche cachée de deux neurones, ou le produit des entrées, suffit à la lever.
    Les enveloppes convexes des deux classes se coupent au centre du carré. C'est la parité sur deux bits ; Minsky et Papert ont montré que, sur n bits, un perceptron a besoin d'un prédicat dépendant de toutes les entrées. Ce résultat ne vise pas les réseaux multicouches en général.
  formalism: |
    (0, 0) ↦ 0 ; (1, 1) ↦ 0
    (0, 1) ↦ 1 ; (1, 0) ↦ 1
    XOR(a, b) = a + b − 2ab
  references: |
    Minsky et Papert | Perceptrons: An Introduction to Computational Geometry | 1969
  related: [séparabilité linéaire, perceptron, perceptron multicouche]
- headword: réseau de neurones impulsionnels
  english: spiking neural network
  domain: deep-learning
  acronym: SNN
  aliases: [réseau de neurones à impulsions]
  minLevel: 6
  category: architecture
  texts: |
    Programme dont les nombreuses cellules se parlent par de brefs éclairs, comme celles du cerveau.
    Modèle proche du cerveau, dont les unités échangent de courtes décharges à des instants précis plutôt que des valeurs continues.
    Architecture dont les unités ont une dynamique temporelle et communiquent par événements binaires. L'information est portée par la fréquence des décharges ou par leurs instants.
    Le seuil n'étant pas dérivable, on l'entraîne par gradient de substitution, par plasticité locale ou par conversion d'un réseau classique. L'économie d'énergie suppose une activité rare et un matériel événementiel ; sur processeur graphique, la simulation de nombreux pas de temps peut l'annuler.
  references: |
    Maass | Networks of Spiking Neurons: The Third Generation of Neural Network Models | 1997
  related: [neurone intègre-et-tire, STDP, calcul neuromorphique]
- headword: neurone intègre-et-tire
  english: integrate-and-fire neuron
  domain: deep-learning
  aliases: [neurone LIF]
  minLevel: 6
  texts: |
    Imitation d'une cellule du cerveau, qui se remplit comme un seau et se vide d'un coup une fois pleine.
    Modèle simplifié de cellule nerveuse, qui accumule les signaux reçus, émet une décharge quand un seuil est atteint, puis repart de zéro.
    Modèle où le potentiel de membrane cumule le courant d'entrée, souvent avec une fuite, jusqu'à un seuil qui déclenche une impulsion et une réinitialisation. Il équivaut à un circuit résistance-condensateur muni d'un seuil.
    Rattaché aux travaux de Lapicque en 1907, il ne décrit pas la forme du potentiel d'action, contrairement au modèle de Hodgkin-Huxley. Avec fuite, un courant constant inférieur à la rhéobase ne déclenche rien. Reproduire l'adaptation ou les bouffées demande une variable supplémentaire.
  formalism: |
    τ dV/dt = −(V − V₀) + R I(t)
    si V atteint le seuil : impulsion, puis V ← V₀
    V₀ : repos ; R : résistance ; I : courant
  references: |
    Gerstner et Kistler | Spiking Neuron Models: Single Neurons, Populations, Plasticity | 2002
  related: [réseau de neurones impulsionnels, neurone biologique, neurone artificiel]
- headword: neurone biologique
  english: biological neuron
  domain: deep-learning
  aliases: [cellule nerveuse]
  minLevel: 2
  texts: |
    Cellule vivante du cerveau et des nerfs, qui reçoit et envoie de petits messages électriques.
    Cellule du système nerveux qui recueille des signaux par ses ramifications et en transmet à d'autres cellules par un long prolongement.
    Cellule excitable formée de dendrites, d'un corps cellulaire et d'un axone, qui émet un potentiel d'action lorsque sa membrane est assez dépolarisée. Le cerveau humain en compte environ 86 milliards.
    Ses canaux ioniques et ses dendrites actives réalisent des calculs non linéaires et temporels que la somme pondérée d'une unité artificielle ignore. Son effet est en général soit excitateur, soit inhibiteur sur toutes ses cibles, selon le principe de Dale, et dépend de neuromodulateurs.
  references: |
    Dayan et Abbott | Theoretical Neuroscience | 2001
  related: [synapse, neurone artificiel, neurone intègre-et-tire]
- headword: synapse
  english: synapse
  domain: deep-learning
  minLevel: 3
  texts: |
    Minuscule point de rencontre où une cellule du cerveau passe un message à une autre.
    Zone de contact entre deux neurones, où le message passe le plus souvent grâce à des molécules, et dont l'efficacité change quand on apprend.
    Jonction, chimique ou électrique, par laquelle un neurone agit sur une autre cellule. Son efficacité modifiable est un support de la mémoire et a inspiré les poids des réseaux artificiels.
    La libération du neurotransmetteur est aléatoire et dépend de l'activité passée, par facilitation ou dépression à court terme ; potentialisation et dépression à long terme la modifient durablement. Sa transmission essentiellement à sens unique rend peu plausible la réutilisation des mêmes poids au retour, qu'exige la rétropropagation.
  related: [neurone biologique, poids, règle de Hebb, STDP]
- headword: STDP
  english: spike-timing-dependent plasticity
  domain: deep-learning
  aliases: [plasticité fonction du temps d'occurrence des impulsions]
  minLevel: 7
  texts: |
    Règle qui renforce un lien si un neurone s'allume juste avant son voisin, et l'affaiblit s'il s'allume juste après.
    Forme d'apprentissage observée dans le cerveau, où une connexion se renforce ou s'affaiblit selon l'ordre dans lequel ses deux neurones déchargent.
    Plasticité synaptique dont le signe et l'amplitude dépendent du délai entre les impulsions présynaptique et postsynaptique. Dans sa forme classique, le poids augmente si la première précède la seconde, et diminue sinon.
    La fenêtre couvre quelques dizaines de millisecondes et varie selon les synapses. La version additive met les entrées en compétition et pousse les poids vers leurs bornes ; la version multiplicative donne une distribution unimodale. Les modèles par paires expliquent mal l'effet de la fréquence, d'où les règles à triplets.
  formalism: |
    Δw = A₊ exp(−Δt / τ₊) si Δt > 0
    Δw = −A₋ exp(Δt / τ₋) si Δt < 0
    Δt : instant postsynaptique − présynaptique
  references: |
    Song et al. | Competitive Hebbian Learning through Spike-Timing-Dependent Synaptic Plasticity | 2000
  related: [règle de Hebb, réseau de neurones impulsionnels, synapse]
- headword: codage prédictif
  english: predictive coding
  domain: deep-learning
  minLevel: 7
  texts: |
    Idée que le cerveau devine sans cesse ce qu'il va voir, et ne fait circuler que les surprises.
    Théorie selon laquelle le cerveau anticipe ses sensations et ne transmet à ses étages supérieurs que l'écart entre l'attendu et le perçu.
    Modèle hiérarchique de la perception où les connexions descendantes portent des prédictions, et les connexions montantes les erreurs correspondantes. Activités et poids s'ajustent pour réduire ces erreurs.
    Sous des hypothèses gaussiennes, il minimise une énergie libre variationnelle, les erreurs étant pondérées par l'inverse de leur variance. Ses mises à jour locales approchent la rétropropagation dans certaines limites, au prix d'une inférence itérative. L'existence de populations neuronales dédiées aux erreurs reste discutée.
  formalism: |
    εₗ = xₗ − Wₗ f(xₗ₊₁)
    F = ½ ∑ₗ ‖εₗ‖²
    xₗ : activité du niveau l ; εₗ : son erreur
  references: |
    Rao et Ballard | Predictive Coding in the Visual Cortex: A Functional Interpretation of Some Extra-Classical Receptive-Field Effects | 1999
  related: [inférence variationnelle, rétropropagation, codage prédictif contrastif]
- headword: équation différentielle neuronale
  english: neural ordinary differential equation
  domain: deep-learning
  aliases: [Neural ODE, EDO neuronale]
  minLevel: 7
  category: architecture
  texts: |
    Programme qui transforme les données en glissant comme sur une rampe, au lieu de monter marche par marche.
    Modèle où un réseau indique à chaque instant la vitesse à laquelle évolue un état, dont on calcule ensuite la trajectoire continue.
    Modèle de profondeur continue, dont l'état caché a pour dérivée la sortie d'un réseau et s'obtient par un solveur numérique. Un réseau résiduel en est une discrétisation d'Euler.
    La méthode de l'état adjoint donne les gradients avec une mémoire indépendante du nombre de pas, au risque d'erreurs lors de l'intégration à rebours. Pour un champ lipschitzien, les trajectoires ne se croisent pas : le flot est un homéomorphisme, limite que lève l'ajout de dimensions.
  formalism: |
    dh/dt = f(h(t), t ; θ)
    h(1) = h(0) + ∫₀¹ f(h(t), t ; θ) dt
  references: |
    Chen et al. | Neural Ordinary Differential Equations | 2018
  related: [équation différentielle ordinaire, modèle à équilibre profond, flot normalisant, connexion résiduelle]
- headword: réseau informé par la physique
  english: physics-informed neural network
  domain: deep-learning
  acronym: PINN
  minLevel: 6
  texts: |
    Programme qui perd des points chaque fois que ses réponses désobéissent aux lois de la nature.
    Modèle entraîné à respecter à la fois des mesures et des équations connues, comme celles de la chaleur ou de l'écoulement d'un fluide.
    Réseau qui approche la solution d'une équation aux dérivées partielles en pénalisant son résidu en des points de collocation. Les dérivées viennent de la différentiation automatique, sans maillage.
    Il traite de la même façon problèmes directs et inverses, mais se réentraîne pour chaque instance et ne satisfait les lois qu'approximativement. Mauvais conditionnement, déséquilibre des termes et biais spectral le font échouer sur des solutions raides ; en basse dimension, les solveurs classiques sont généralement plus précis.
  formalism: |
    L = L₀ + (λ/n) ∑ᵢ ‖D[u](xᵢ)‖²
    D[u] = 0 : équation à résoudre ; u : réseau
    L₀ : écart aux mesures et aux conditions
  references: |
    Karniadakis et al. | Physics-Informed Machine Learning | 2021
  related: [opérateur neuronal, équation différentielle neuronale, problème inverse]
- headword: opérateur neuronal
  english: neural operator
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme qui change une carte entière, comme celle des vents, en une autre, quelle que soit sa finesse.
    Modèle qui apprend à transformer une fonction en une autre, par exemple l'état initial d'un fluide en son état futur, pour remplacer une simulation.
    Architecture qui approche une application entre espaces de fonctions, avec des paramètres indépendants de la discrétisation. Une fois entraînée, elle résout toute une famille d'équations aux dérivées partielles sans nouvelle optimisation.
    La version de Fourier paramètre le noyau intégral par un nombre fini de modes, en O(n log n) sur une grille régulière ; DeepONet combine deux sous-réseaux. Changer de résolution expose au repliement de spectre, et l'entraînement dépend en général de solutions fournies par un solveur.
  formalism: |
    v′(x) = φ(W v(x) + ∫ κ(x, y) v(y) dy)
    v, v′ : fonctions d'entrée et de sortie
    κ : noyau appris ; φ : activation
  references: |
    Li et al. | Fourier Neural Operator for Parametric Partial Differential Equations | 2021
  related: [réseau informé par la physique, modèle de substitution, transformée de Fourier]
- headword: modèle à équilibre profond
  english: deep equilibrium model
  domain: deep-learning
  acronym: DEQ
  minLevel: 7
  category: architecture
  texts: |
    Programme qui refait le même calcul encore et encore, jusqu'à ce que le résultat ne bouge plus.
    Réseau qui remplace une pile de couches par une seule, dont on cherche la valeur qu'elle laisse inchangée.
    Architecture implicite dont la sortie est le point fixe d'une couche conditionnée par l'entrée. Elle équivaut à un réseau de profondeur infinie à poids partagés.
    Le théorème des fonctions implicites ramène le gradient à un système linéaire, sans stocker les itérations : la mémoire est celle d'une couche. On résout par les méthodes de Broyden ou d'Anderson. Existence, unicité et convergence ne sont garanties que sous des contraintes comme la contraction ou la monotonie.
  formalism: |
    z* = f(z*, x ; θ)
    ∂z*/∂θ = (I − ∂f/∂z)⁻¹ ∂f/∂θ
  references: |
    Bai et al. | Deep Equilibrium Models | 2019
  related: [point fixe, équation différentielle neuronale, partage de poids]
- headword: apprentissage profond géométrique
  english: geometric deep learning
  domain: deep-learning
  minLevel: 7
  texts: |
    Art de construire des programmes qui respectent la forme de ce qu'ils étudient : grille, boule ou toile.
    Domaine qui conçoit des réseaux de neurones d'après les symétries des données, pour traiter aussi bien des surfaces et des molécules que des images.
    Cadre qui déduit les architectures de la structure du domaine et de son groupe de symétries. Il unifie réseaux convolutifs, réseaux sur graphes et modèles sur ensembles ou variétés.
    Son schéma compose des couches locales équivariantes, des réductions d'échelle et une agrégation invariante ; symétrie et séparation des échelles atténuent le fléau de la dimension. Sur une variété, l'absence de repère canonique conduit à l'équivariance de jauge. Les contraintes exactes ont un coût de calcul.
  references: |
    Bronstein et al. | Geometric Deep Learning: Grids, Groups, Graphs, Geodesics, and Gauges | 2021
  related: [équivariance, réseau de neurones sur graphes, invariance]
- headword: passage de messages
  english: message passing
  domain: deep-learning
  minLevel: 6
  texts: |
    Procédé où chaque point d'une toile écoute ses voisins et met à jour ce qu'il sait, tour après tour.
    Principe de calcul sur un graphe, où chaque sommet reçoit des informations de ses voisins, les combine, puis actualise sa propre description.
    Schéma général des réseaux sur graphes, en trois étapes : calcul d'un vecteur par arête, agrégation invariante par permutation et mise à jour du sommet. Chaque tour étend la portée d'un saut.
    Son coût est linéaire en nombre d'arêtes. Une somme peut coder injectivement un multiensemble, contrairement à la moyenne et au maximum, et atteint alors le pouvoir du test de Weisfeiler-Leman. Sans identifiants ni attributs structurels, il ne sait pas compter les triangles.
  formalism: |
    mᵢ = ∑ⱼ M(hᵢ, hⱼ, eᵢⱼ), j voisin de i
    hᵢ ← U(hᵢ, mᵢ)
    M, U : fonctions apprises ; eᵢⱼ : arête
  references: |
    Gilmer et al. | Neural Message Passing for Quantum Chemistry | 2017
  related: [réseau de neurones sur graphes, réseau convolutif sur graphes, propagation de croyances, test de Weisfeiler-Leman]
- headword: réseau convolutif sur graphes
  english: graph convolutional network
  domain: deep-learning
  acronym: GCN
  minLevel: 6
  category: architecture
  texts: |
    Programme où chaque point d'une toile fait une moyenne avec tous ses voisins, selon des parts fixées d'avance.
    Modèle qui décrit chaque sommet en mêlant ses informations à celles de ses voisins, dans des proportions fixées par leur nombre de liens.
    Architecture dont chaque couche multiplie les caractéristiques des sommets par la matrice d'adjacence normalisée, boucles comprises, puis par des poids appris. Les coefficients d'agrégation ne dépendent que des degrés.
    La règle de Kipf et Welling est une approximation du premier ordre des filtres spectraux de Tchebychev. Elle agit comme un filtre passe-bas : efficace quand les voisins se ressemblent, elle l'est souvent moins en hétérophilie et mène au surlissage quand on empile les couches.
  formalism: |
    H′ = φ(D^(−1/2) (A + I) D^(−1/2) H W)
    A : adjacence ; D : degrés de A + I
  references: |
    Kipf et Welling | Semi-Supervised Classification with Graph Convolutional Networks | 2017
  related: [réseau de neurones sur graphes, réseau d'attention sur graphes, GraphSAGE, passage de messages]
- headword: réseau d'attention sur graphes
  english: graph attention network
  domain: deep-learning
  acronym: GAT
  minLevel: 6
  category: architecture
  texts: |
    Programme où chaque point d'une toile apprend lesquels de ses voisins méritent d'être le plus écoutés.
    Modèle dans lequel chaque sommet accorde à chacun de ses voisins une importance différente, calculée d'après leur contenu.
    Architecture à passage de messages qui pondère les voisins d'un sommet par des scores appris, normalisés par une softmax sur le voisinage. Plusieurs têtes peuvent opérer en parallèle.
    Dans la forme d'origine, le classement des voisins ne dépend pas du sommet qui interroge ; GATv2 corrige cette attention statique en changeant l'ordre des opérations. La normalisation fait perdre le nombre de voisins, et le pouvoir de distinction reste borné par le test de Weisfeiler-Leman.
  formalism: |
    eᵢⱼ = LeakyReLU(aᵀ concat(Whᵢ, Whⱼ))
    hᵢ′ = φ(∑ⱼ αᵢⱼ Whⱼ), αᵢⱼ ∝ exp(eᵢⱼ)
    j parcourt les voisins de i, i compris
  references: |
    Veličković et al. | Graph Attention Networks | 2018
  related: [réseau convolutif sur graphes, réseau de neurones sur graphes, mécanisme d'attention]
- headword: GraphSAGE
  english: GraphSAGE
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme qui décrit un nouveau venu dans un immense groupe en interrogeant quelques-uns de ses amis, tirés au sort.
    Méthode de 2017 qui décrit un sommet d'après un petit échantillon de ses voisins, même s'il a été ajouté après l'entraînement.
    Architecture inductive qui échantillonne un nombre fixe de voisins, agrège leurs caractéristiques et concatène le résultat à celles du sommet. Elle s'entraîne par mini-lots sur de très grands graphes.
    Le coût par sommet ne dépend plus de la taille du graphe, mais croît comme le produit des tailles d'échantillon, donc exponentiellement avec la profondeur. L'article compare des agrégateurs par moyenne, maximum et LSTM, ce dernier n'étant pas invariant par permutation.
  formalism: |
    hᵢ′ = φ(W concat(hᵢ, AGG{hⱼ : j ∈ Sᵢ}))
    Sᵢ : voisins tirés ; AGG : agrégateur
  references: |
    Hamilton et al. | Inductive Representation Learning on Large Graphs | 2017
  related: [réseau de neurones sur graphes, réseau convolutif sur graphes, node2vec]
- headword: node2vec
  english: node2vec
  domain: deep-learning
  minLevel: 6
  texts: |
    Méthode qui se promène au hasard de lien en lien et rapproche les points souvent rencontrés ensemble.
    Méthode de 2016 qui attribue un vecteur à chaque sommet d'un graphe, en lisant des promenades aléatoires comme si c'étaient des phrases.
    Algorithme de plongement de sommets qui applique skip-gram à des marches aléatoires biaisées du second ordre. Deux paramètres règlent la tendance à revenir en arrière et à s'éloigner.
    Pour p = q = 1, on retrouve les marches de DeepWalk ; l'objectif factorise implicitement une matrice de cooccurrences. La méthode est transductive et ignore les attributs des sommets. Deux sommets de même rôle, mais éloignés dans le graphe, ne reçoivent pas des vecteurs proches.
  formalism: |
    poids du pas v → x, en venant de t :
    1/p si x = t
    1 si x est voisin de t ; 1/q sinon
  references: |
    Grover et Leskovec | node2vec: Scalable Feature Learning for Networks | 2016
  related: [skip-gram, marche aléatoire, GraphSAGE]
- headword: surlissage
  english: oversmoothing
  domain: deep-learning
  minLevel: 7
  texts: |
    Défaut où, à force de se mélanger avec leurs voisins, tous les points d'une toile finissent par se ressembler.
    Perte des différences entre les sommets d'un graphe lorsqu'un réseau leur fait échanger des informations un trop grand nombre de fois.
    Convergence des représentations des sommets vers des valeurs indiscernables quand la profondeur d'un réseau sur graphes augmente. Les agrégations répétées agissent comme une diffusion qui efface l'information locale.
    On le mesure par la décroissance exponentielle de l'énergie de Dirichlet, à un rythme lié au trou spectral et aux normes des poids. Raccourcis vers l'entrée et normalisations le freinent. Il diffère de l'oversquashing, écrasement de l'information lointaine dans les goulots du graphe.
  formalism: |
    E(H) = ∑ ‖hᵢ − hⱼ‖², somme sur les arêtes
    E(H) → 0 quand la profondeur croît
  references: |
    Li et al. | Deeper Insights into Graph Convolutional Networks for Semi-Supervised Learning | 2018
  related: [réseau convolutif sur graphes, passage de messages, effondrement des représentations]
- headword: test de Weisfeiler-Leman
  english: Weisfeiler-Leman test
  domain: deep-learning
  acronym: WL
  aliases: [test de Weisfeiler-Lehman, raffinement de couleurs]
  minLevel: 7
  texts: |
    Jeu de coloriage qui aide à voir que deux dessins de points et de traits sont différents.
    Procédé qui compare deux graphes en recoloriant plusieurs fois chaque sommet selon les couleurs de ses voisins, puis en comptant les couleurs.
    Heuristique d'isomorphisme qui raffine la couleur de chaque sommet d'après le multiensemble des couleurs voisines. Des histogrammes différents prouvent que deux graphes ne sont pas isomorphes ; leur égalité ne prouve rien.
    Sa version de dimension 1 borne l'expressivité du passage de messages. Elle distingue tous les arbres, mais aucune paire de graphes réguliers de même ordre et de même degré, comme un hexagone et deux triangles. Colorer des k-uplets donne une hiérarchie plus puissante, à coût exponentiel en k.
  formalism: |
    cᵢ ← hachage(cᵢ, {{cⱼ : j voisin de i}})
    {{…}} : multiensemble ; hachage injectif
  references: |
    Xu et al. | How Powerful are Graph Neural Networks? | 2019
  related: [passage de messages, réseau de neurones sur graphes, graphe]
- headword: Deep Sets
  english: Deep Sets
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme qui examine un à un les objets d'un sac, puis additionne tout, sans se soucier de leur ordre.
    Modèle de 2017 pour les collections sans ordre, qui applique le même calcul à chaque élément avant de faire la somme des résultats.
    Architecture invariante par permutation, qui encode séparément les éléments d'un ensemble, additionne leurs codes et transforme cette somme par un second réseau. Elle accepte un nombre variable d'éléments.
    La décomposition est universelle sur un domaine dénombrable ; pour représenter toutes les fonctions continues de n réels, la dimension latente doit atteindre n. Le coût est linéaire, mais les interactions ne passent que par la somme. PointNet suit le même schéma avec un maximum.
  formalism: |
    f({x₁, …, xₙ}) = ρ(∑ᵢ φ(xᵢ))
    φ, ρ : réseaux appris
  references: |
    Zaheer et al. | Deep Sets | 2017
  related: [invariance, PointNet, apprentissage profond géométrique]
- headword: AlphaFold
  english: AlphaFold
  domain: deep-learning
  minLevel: 4
  texts: |
    Programme qui devine la forme des protéines, ces minuscules pièces qui font marcher les êtres vivants.
    Système de DeepMind qui prévoit la forme en trois dimensions d'une protéine à partir de la liste de ses acides aminés.
    Modèle de prédiction de la structure des protéines, qui exploite des alignements de séquences apparentées. Sa deuxième version a dominé le concours CASP14 et valu à Demis Hassabis et John Jumper une part du prix Nobel de chimie 2024.
    La version 2 couple l'Evoformer à un module de structure équivariant et estime sa confiance par le pLDDT ; la version 3 génère les coordonnées par diffusion et traite ligands et acides nucléiques. Il ne décrit ni le chemin de repliement ni la dynamique, et cerne mal les régions désordonnées.
  references: |
    Jumper et al. | Highly Accurate Protein Structure Prediction with AlphaFold | 2021
  related: [apprentissage profond géométrique, mécanisme d'attention, apprentissage profond]
- headword: GraphCast
  english: GraphCast
  domain: deep-learning
  minLevel: 6
  texts: |
    Programme qui a étudié des années de météo pour prévoir le temps sur toute la Terre.
    Modèle de Google DeepMind, publié en 2023, qui calcule en moins d'une minute une prévision météorologique mondiale à dix jours.
    Réseau sur graphes qui prédit l'état de l'atmosphère par pas de six heures, sur une grille de 0,25 degré. Entraîné sur la réanalyse ERA5, il s'applique de façon autorégressive.
    Il encode les deux derniers états sur un maillage icosaédrique multiéchelle, y propage des messages, puis revient à la grille. Déterministe et entraîné à l'erreur quadratique, il lisse les champs aux longues échéances. Ses conditions initiales proviennent toujours d'une assimilation de données classique.
  references: |
    Lam et al. | Learning Skillful Medium-Range Global Weather Forecasting | 2023
  related: [réseau de neurones sur graphes, prévision, opérateur neuronal]
- headword: TabPFN
  english: TabPFN
  domain: deep-learning
  minLevel: 7
  texts: |
    Programme qui s'est exercé sur des millions de tableaux inventés, et complète aussitôt une colonne d'un vrai tableau.
    Modèle préparé sur des données artificielles, qui fait des prédictions sur un petit tableau en le lisant, sans nouvel entraînement.
    Transformeur pour données tabulaires, préentraîné sur des jeux synthétiques, qui reçoit les exemples étiquetés dans son contexte. Il prédit en une passe, sans mise à jour de ses poids.
    Il amortit l'inférence bayésienne : sa sortie approche la loi prédictive a posteriori sous un a priori fondé notamment sur des modèles causaux structurels. L'attention étant quadratique en nombre de lignes, la première version visait au plus mille exemples, cent variables et dix classes.
  references: |
    Hollmann et al. | TabPFN: A Transformer That Solves Small Tabular Classification Problems in a Second | 2023
  related: [données tabulaires, apprentissage en contexte, inférence amortie]
- headword: générateur
  english: generator
  domain: deep-learning
  minLevel: 5
  texts: |
    Programme qui joue le faussaire : il fabrique de fausses images pour tromper un programme détective.
    Celui des deux réseaux mis en compétition qui crée des exemples à partir de nombres tirés au hasard, en cherchant à les faire passer pour vrais.
    Composant d'un réseau antagoniste qui transforme un vecteur de bruit en donnée synthétique. Il ne voit pas les données réelles et n'apprend que par le gradient transmis par le discriminateur.
    Il définit une loi implicite, image de celle du bruit, que l'on échantillonne en une passe sans pouvoir en évaluer la densité. La perte minimax sature quand l'adversaire domine, d'où sa forme non saturante. Continu sur un espace latent connexe, il ne peut produire un support disjoint.
  formalism: |
    x = G(z), z ∼ N(0, I)
    perte non saturante : −E[ln D(G(z))]
    D : discriminateur
  references: |
    Goodfellow et al. | Generative Adversarial Nets | 2014
  related: [discriminateur, réseau antagoniste génératif, décodeur]
- headword: discriminateur
  english: discriminator
  domain: deep-learning
  minLevel: 5
  texts: |
    Programme qui joue le détective : il doit distinguer les vraies images de celles d'un programme faussaire.
    Celui des deux réseaux mis en compétition qui juge si un exemple est réel ou fabriqué, obligeant son rival à progresser.
    Classifieur d'un réseau antagoniste, entraîné à séparer les données réelles des données générées. Il tient lieu de fonction de perte apprise pour le générateur.
    À l'optimum, il code un rapport de densités, et l'objectif minimax devient, à des constantes près, la divergence de Jensen-Shannon. Si les supports sont disjoints, il sépare parfaitement et ne transmet plus de gradient utile ; on le contraint donc par du bruit, une pénalité ou une normalisation spectrale.
  formalism: |
    D*(x) = p(x) / (p(x) + q(x))
    p : densité réelle ; q : densité générée
  references: |
    Goodfellow et al. | Generative Adversarial Nets | 2014
  related: [générateur, réseau antagoniste génératif, pénalité de gradient]
- headword: effondrement des modes
  english: mode collapse
  domain: deep-learning
  minLevel: 6
  texts: |
    Défaut d'une machine à dessiner qui refait toujours les quelques mêmes images et oublie toutes les autres.
    Perte de variété d'un modèle génératif, qui ne produit plus qu'un petit nombre de résultats, par exemple un seul chiffre sur les dix appris.
    Échec d'un générateur qui envoie de nombreux codes latents vers des sorties presque identiques et délaisse des régions entières de la distribution. Il est typique de l'entraînement antagoniste.
    Face à un discriminateur fixé, la meilleure réponse concentre toute la masse sur le point le mieux noté ; l'alternance peut alors sauter de mode en mode. Précision élevée et rappel faible le signalent. Statistiques de mini-lot, optimisation déroulée et objectif de Wasserstein l'atténuent.
  references: |
    Salimans et al. | Improved Techniques for Training GANs | 2016
  related: [réseau antagoniste génératif, effondrement des représentations, effondrement de modèle, GAN de Wasserstein]
- headword: GAN conditionnel
  english: conditional GAN
  domain: deep-learning
  acronym: cGAN
  minLevel: 6
  category: architecture
  texts: |
    Duel entre un faussaire et un détective, où le faux dessin doit aussi respecter une commande.
    Paire de réseaux rivaux qui reçoivent tous deux une consigne, comme une catégorie, afin que l'on puisse choisir ce qui sera créé.
    Réseau antagoniste dont le générateur et le discriminateur reçoivent une information supplémentaire : classe, texte ou image. Le discriminateur juge à la fois le réalisme et l'accord avec cette information.
    La condition s'injecte par concaténation, par modulation des normalisations ou, dans le discriminateur, par projection. Lorsqu'elle est très informative, comme dans pix2pix, le générateur tend à ignorer le bruit et devient presque déterministe. Un classifieur auxiliaire peut réduire la diversité à l'intérieur des classes.
  formalism: |
    V = E[ln D(x, c)] + E[ln(1 − D(G(z, c), c))]
    G minimise V, D le maximise ; c : condition
  references: |
    Mirza et Osindero | Conditional Generative Adversarial Nets | 2014
  related: [réseau antagoniste génératif, génération conditionnelle, pix2pix]
- headword: GAN de Wasserstein
  english: Wasserstein GAN
  domain: deep-learning
  acronym: WGAN
  minLevel: 6
  category: architecture
  texts: |
    Duel de programmes où le juge, au lieu de dire « vrai » ou « faux », estime le chemin qui reste.
    Paire de réseaux rivaux dont le juge mesure l'effort nécessaire pour changer les données fabriquées en données réelles, ce qui stabilise l'entraînement.
    Réseau antagoniste qui minimise une distance de transport optimal entre lois réelle et générée. Le discriminateur y devient un critique à valeurs réelles, contraint à être 1-lipschitzien.
    L'objectif vient de la dualité de Kantorovitch-Rubinstein et reste informatif quand les supports sont disjoints, contrairement à la divergence de Jensen-Shannon. L'écrêtage des poids d'origine bride le critique, d'où la pénalité de gradient. Imparfaitement optimisé, le critique n'estime que grossièrement la distance.
  formalism: |
    V = E[f(x)] − E[f(G(z))]
    G minimise V ; f, 1-lipschitzien, le maximise
  references: |
    Arjovsky et al. | Wasserstein Generative Adversarial Networks | 2017
  related: [réseau antagoniste génératif, distance de Wasserstein, pénalité de gradient]
- headword: pénalité de gradient
  english: gradient penalty
  domain: deep-learning
  minLevel: 7
  texts: |
    Amende donnée à un programme juge quand sa note varie trop brusquement entre deux images presque pareilles.
    Terme ajouté à l'erreur d'un réseau pour contrôler la pente de sa réponse lorsque l'entrée change un peu.
    Régularisation qui porte sur la norme de la dérivée du discriminateur par rapport à son entrée. Dans WGAN-GP, elle la rapproche de 1 en des points interpolés entre données réelles et générées.
    La cible 1 vient de ce que le critique optimal a une pente unitaire le long des lignes de transport ; la contrainte de Lipschitz n'est ainsi encouragée que localement. Elle demande une double rétropropagation et s'accorde mal avec la normalisation par lots. La variante R1 vise zéro sur les données réelles.
  formalism: |
    P = λ E[(‖∇D(u)‖₂ − 1)²]
    u = t x + (1 − t) G(z), t ∼ U(0, 1)
  references: |
    Gulrajani et al. | Improved Training of Wasserstein GANs | 2017
  related: [GAN de Wasserstein, normalisation spectrale, fonction lipschitzienne]
- headword: auto-encodeur débruiteur
  english: denoising autoencoder
  domain: deep-learning
  acronym: DAE
  minLevel: 6
  category: architecture
  texts: |
    Programme à qui l'on donne des images abîmées exprès, et qui apprend à les réparer d'un seul coup.
    Réseau entraîné à retrouver une donnée intacte à partir d'une copie volontairement altérée, ce qui l'oblige à en saisir la structure.
    Réseau qui encode une entrée corrompue, par bruit ou masquage, et doit reconstruire l'original. La corruption l'empêche d'apprendre l'identité, même si son code est plus grand que l'entrée.
    À perte quadratique, l'optimum est l'espérance de la donnée sachant sa version corrompue. Pour un bruit gaussien, la formule de Tweedie montre que la correction apportée vaut σ² fois le score de la loi bruitée, lien qui fonde les modèles de diffusion.
  formalism: |
    L = E[‖x − g(f(x′))‖²]
    x′ : version corrompue de x
    f : encodeur ; g : décodeur
  references: |
    Vincent et al. | Extracting and Composing Robust Features with Denoising Autoencoders | 2008
  related: [auto-encodeur, appariement de scores, auto-encodeur masqué, modèle de diffusion]
- headword: auto-encodeur parcimonieux
  english: sparse autoencoder
  domain: deep-learning
  acronym: SAE
  minLevel: 6
  category: architecture
  texts: |
    Programme qui doit décrire puis refaire chaque exemple en n'allumant que quelques-unes de ses nombreuses lampes.
    Réseau qui reconstruit ses données en n'activant que très peu de neurones à la fois, si bien que chacun tend à prendre un sens précis.
    Réseau de reconstruction dont le code, souvent surcomplet, est contraint à n'avoir que peu de composantes non nulles. Il sert notamment à décomposer les activations d'un modèle de langage en caractéristiques interprétables.
    C'est un apprentissage de dictionnaire à inférence amortie. La pénalité L1 sous-estime les amplitudes, ce que corrigent les variantes TopK et JumpReLU. Unités mortes, scission des caractéristiques avec la taille du dictionnaire et erreur résiduelle interdisent d'y voir une décomposition canonique.
  formalism: |
    h = ReLU(Wx + b)
    L = ‖x − Dh‖² + λ ‖h‖₁
    D : dictionnaire aux colonnes de norme 1
  references: |
    Bricken et al. | Towards Monosemanticity: Decomposing Language Models With Dictionary Learning | 2023
  related: [auto-encodeur, apprentissage de dictionnaire, superposition, interprétabilité mécaniste]
- headword: VQ-VAE
  english: VQ-VAE
  domain: deep-learning
  aliases: [auto-encodeur variationnel à quantification vectorielle]
  minLevel: 7
  category: architecture
  texts: |
    Programme qui résume une image par des numéros de pièces choisies dans un catalogue, comme une mosaïque.
    Réseau de 2017 qui convertit une image ou un son en une suite de codes pris dans un répertoire appris, puis les reconstruit.
    Auto-encodeur à latents discrets, qui remplace chaque vecteur de l'encodeur par son plus proche voisin dans un dictionnaire appris. Un second modèle apprend la loi des indices pour générer.
    Le gradient traverse la quantification par l'estimateur straight-through, et un terme d'engagement retient l'encodeur près des codes. Avec un a priori uniforme, la divergence de Kullback-Leibler est constante. Une partie du dictionnaire reste souvent inutilisée, d'où les réinitialisations ou la quantification scalaire.
  formalism: |
    k = argminⱼ ‖z − eⱼ‖
    L = L₀ + ‖sg(z) − eₖ‖² + β ‖z − sg(eₖ)‖²
    z : sortie de l'encodeur ; eⱼ : codes
    L₀ : reconstruction ; sg : arrêt du gradient
  references: |
    van den Oord et al. | Neural Discrete Representation Learning | 2017
  related: [auto-encodeur variationnel, quantification vectorielle, estimateur straight-through]
- headword: bêta-VAE
  english: beta-VAE
  domain: deep-learning
  aliases: [β-VAE]
  minLevel: 7
  category: architecture
  texts: |
    Programme qu'on force à faire des résumés très serrés, pour qu'il range à part couleur, taille et position.
    Modèle génératif de 2017 où un coefficient renforce la compression des données, afin que chaque nombre du résumé corresponde à un aspect distinct.
    Auto-encodeur variationnel dont le terme de Kullback-Leibler est multiplié par un coefficient, en général supérieur à 1. Il favorise un code démêlé, au détriment de la reconstruction.
    Le coefficient est un multiplicateur de Lagrange qui choisit un point de la courbe débit-distorsion. Il pénalise ensemble la corrélation totale du code et l'information sur l'entrée, que FactorVAE dissocie. Le démêlage varie beaucoup avec la graine aléatoire, et une valeur excessive éteint les latents.
  formalism: |
    L = −E[ln p(x|z)] + β KL(q(z|x) ‖ p(z))
    espérance sur z ∼ q(z|x)
  references: |
    Higgins et al. | beta-VAE: Learning Basic Visual Concepts with a Constrained Variational Framework | 2017
  related: [auto-encodeur variationnel, représentation démêlée, goulot d'information]
- headword: effondrement de la loi a posteriori
  english: posterior collapse
  domain: deep-learning
  minLevel: 7
  texts: |
    Panne où une machine cesse de lire le résumé qu'elle devait utiliser, et invente tout sans lui.
    Échec d'un modèle génératif dont la partie qui reconstruit les données ignore le code reçu, lequel finit par ne contenir que du hasard.
    Dégénérescence d'un auto-encodeur variationnel où la distribution produite par l'encodeur rejoint l'a priori pour toute entrée. Le terme de Kullback-Leibler s'annule et le décodeur ignore la variable latente.
    Fréquent avec un décodeur autorégressif, il peut être un optimum global de la borne, et survient même dans le cas linéaire si le bruit d'observation est grand. On le combat en introduisant progressivement le terme de divergence, en garantissant un débit minimal ou en affaiblissant le décodeur.
  formalism: |
    q(z | x) ≈ p(z) pour tout x
    donc I(X ; Z) ≈ 0
  references: |
    Bowman et al. | Generating Sentences from a Continuous Space | 2016
  related: [auto-encodeur variationnel, effondrement des représentations, borne inférieure de l'évidence]
- headword: inférence amortie
  english: amortized inference
  domain: deep-learning
  minLevel: 7
  texts: |
    Idée de s'exercer longtemps une bonne fois, pour deviner ensuite d'un coup la cause cachée de chaque cas.
    Méthode qui entraîne un réseau à estimer directement les causes cachées d'une observation, au lieu de refaire un long calcul pour chacune.
    Emploi d'une fonction apprise, commune à toutes les observations, pour prédire les paramètres de leur loi a posteriori approchée. L'encodeur d'un auto-encodeur variationnel en est l'exemple type.
    À l'erreur due à la famille variationnelle s'ajoute l'écart d'amortissement, entre la sortie du réseau et l'optimum propre à chaque exemple. Quelques pas d'optimisation locale le réduisent. Hors de la distribution d'entraînement ou sous un simulateur mal spécifié, l'approximation peut être fausse sans le signaler.
  formalism: |
    q(z ; f(x)) ≈ p(z | x)
    f : réseau partagé entre toutes les observations
  references: |
    Gershman et Goodman | Amortized Inference in Probabilistic Reasoning | 2014
  related: [inférence variationnelle, auto-encodeur variationnel, encodeur]
- headword: flot normalisant
  english: normalizing flow
  domain: deep-learning
  aliases: [flux normalisant, flot de normalisation]
  minLevel: 6
  category: architecture
  texts: |
    Programme qui déforme du hasard comme de la pâte à modeler, par des gestes qu'il sait tous défaire.
    Modèle qui change un tirage simple en donnée réaliste par des transformations réversibles, ce qui permet de calculer exactement à quel point elle est plausible.
    Modèle génératif qui transporte une loi simple par une composition de bijections différentiables. La formule de changement de variables donne sa densité exacte, que l'on maximise sur les données.
    Les couches de couplage ou autorégressives ont une jacobienne triangulaire, dont le déterminant coûte O(d) au lieu de O(d³) ; les secondes sont lentes dans un sens. La bijectivité conserve dimension et topologie. Une forte vraisemblance peut être attribuée à des données hors distribution.
  formalism: |
    ln p(x) = ln p₀(f(x)) + ln |det J(x)|
    f : bijection vers le bruit, de jacobienne J
    p₀ : loi de base
  references: |
    Rezende et Mohamed | Variational Inference with Normalizing Flows | 2015
  related: [appariement de flots, modèle génératif, estimation de densité, flot rectifié]
- headword: modèle à base d'énergie
  english: energy-based model
  domain: deep-learning
  acronym: EBM
  minLevel: 6
  texts: |
    Programme qui donne une note de bizarrerie à chaque possibilité, puis cherche la moins bizarre.
    Famille de modèles qui attribuent un score bas aux situations plausibles et élevé aux autres, comme un relief dont les vraies données occupent les creux.
    Modèle défini par une fonction scalaire quelconque, dont l'exponentielle de l'opposé donne une densité non normalisée. Prédire revient à minimiser cette fonction ; générer, à échantillonner la loi associée.
    La fonction de partition est en général incalculable : le maximum de vraisemblance exige des tirages par chaîne de Markov, qu'évitent l'appariement de scores et l'estimation contrastive par le bruit. Additionner des énergies compose les modèles en produit d'experts. Le mélange entre modes éloignés reste lent.
  formalism: |
    p(x) = exp(−E(x)) / Z
    Z = ∫ exp(−E(x)) dx
  references: |
    LeCun et al. | A Tutorial on Energy-Based Learning | 2006
  related: [machine de Boltzmann, divergence contrastive, appariement de scores, distribution de Boltzmann]
- headword: appariement de scores
  english: score matching
  domain: deep-learning
  minLevel: 7
  texts: |
    Façon d'apprendre, en chaque endroit, une flèche qui montre où les vrais exemples deviennent plus nombreux.
    Méthode qui apprend dans quelle direction modifier une donnée pour la rendre plus probable, sans jamais calculer sa probabilité.
    Méthode d'estimation qui ajuste le gradient de la log-densité par rapport aux données, plutôt que la densité elle-même. Ce gradient ne dépend pas de la constante de normalisation.
    Une intégration par parties élimine de la divergence de Fisher le score inconnu, au prix d'une trace de jacobienne que contournent les variantes par débruitage ou par projections. L'estimation est mauvaise en faible densité et presque aveugle aux poids de modes isolés, d'où plusieurs niveaux de bruit.
  formalism: |
    J = ½ E[‖s(x) − ∇ₓ ln p(x)‖²]
    J = E[div s(x) + ½ ‖s(x)‖²] + constante
    s : score du modèle ; p : loi des données
  references: |
    Hyvärinen | Estimation of Non-Normalized Statistical Models by Score Matching | 2005
  related: [modèle de diffusion, appariement de flots, modèle à base d'énergie, dynamique de Langevin]
- headword: appariement de flots
  english: flow matching
  domain: deep-learning
  minLevel: 7
  texts: |
    Façon d'apprendre le courant qui emporte des points jetés au hasard jusqu'à former une image.
    Méthode qui enseigne à un réseau la vitesse à suivre, à chaque instant, pour transformer peu à peu du bruit en donnée réaliste.
    Entraînement d'un modèle génératif continu par régression d'un champ de vitesses, le long d'un chemin de probabilité choisi entre bruit et données. On génère ensuite en intégrant une équation différentielle ordinaire.
    Régresser sur les vitesses conditionnelles à chaque exemple donne le même gradient que sur le champ marginal, inaccessible : aucune simulation n'est requise à l'entraînement. Les chemins gaussiens englobent ceux de la diffusion. Des chemins conditionnels rectilignes ne rendent le flot marginal ni droit ni optimal.
  formalism: |
    xₜ = aₜ x₁ + bₜ x₀
    L = E[‖v(xₜ, t) − dxₜ/dt‖²]
    x₀ : bruit ; x₁ : donnée ; aₜ, bₜ : chemin
  references: |
    Lipman et al. | Flow Matching for Generative Modeling | 2023
  related: [flot rectifié, flot normalisant, modèle de diffusion, appariement de scores]
- headword: flot rectifié
  english: rectified flow
  domain: deep-learning
  minLevel: 7
  texts: |
    Méthode qui redresse le chemin entre un brouillard de points et une image, pour arriver en peu de pas.
    Méthode de génération qui relie bruit et données par des lignes droites, puis se réentraîne sur ses propres trajets pour les rendre plus directs.
    Modèle génératif dont le champ de vitesses est appris sur des interpolations linéaires entre bruit et données. Le réentraîner sur les couples qu'il produit redresse ses trajectoires et réduit le nombre de pas d'intégration.
    À l'optimum, chaque rectification conserve les lois marginales et n'augmente aucun coût de transport convexe, sans atteindre en général le transport optimal. Des trajectoires parfaitement droites s'intègrent en un pas d'Euler. En pratique, les erreurs s'accumulent d'un réentraînement à l'autre.
  formalism: |
    xₜ = (1 − t) x₀ + t x₁
    L = E[‖v(xₜ, t) − (x₁ − x₀)‖²]
    x₀ : bruit ; x₁ : donnée
  references: |
    Liu et al. | Flow Straight and Fast: Learning to Generate and Transfer Data with Rectified Flow | 2023
  related: [appariement de flots, modèle de cohérence, transport optimal]
- headword: modèle de cohérence
  english: consistency model
  domain: deep-learning
  aliases: [modèle de consistance]
  minLevel: 7
  texts: |
    Programme qui saute d'un seul bond à la même image nette, qu'elle soit un peu ou très brouillée.
    Générateur entraîné à donner le même résultat final depuis n'importe quelle étape d'un débruitage, ce qui lui permet de créer en une seule fois.
    Réseau qui envoie tout point d'une trajectoire déterministe de diffusion sur l'extrémité non bruitée de celle-ci. Il génère en un ou quelques pas, sans entraînement antagoniste.
    La condition au bord, imposée par la paramétrisation, exclut la solution constante. On égalise les sorties en deux instants voisins, obtenus par un modèle de diffusion enseignant ou en bruitant une même donnée. Alterner prédiction et rebruitage améliore la qualité, avec des gains vite décroissants.
  formalism: |
    f(xₜ, t) = f(xₛ, s) sur une même trajectoire
    f(x, ε) = x, pour un instant ε proche de 0
  references: |
    Song et al. | Consistency Models | 2023
  related: [modèle de diffusion, flot rectifié, DDIM, distillation de connaissances]
- headword: DDPM
  english: denoising diffusion probabilistic model
  domain: deep-learning
  aliases: [modèle probabiliste de diffusion par débruitage]
  minLevel: 6
  texts: |
    Recette de 2020 qui fait apparaître une image en nettoyant un écran brouillé, en mille petites étapes.
    Méthode de génération publiée en 2020, où un réseau devine le bruit ajouté à une image et le retire par un millier de petits pas aléatoires.
    Modèle de diffusion en temps discret, qui apprend à inverser une chaîne de Markov de bruitages gaussiens. Le réseau prédit le bruit par erreur quadratique, et l'échantillonnage en réinjecte à chaque pas.
    La perte simplifiée est une borne variationnelle repondérée, équivalente à un appariement de scores par débruitage ; elle privilégie la qualité perçue sur la vraisemblance. L'hypothèse de transitions inverses gaussiennes ne vaut que pour de petits pas, d'où la lenteur de la génération.
  formalism: |
    xₜ = √ᾱₜ x₀ + √(1 − ᾱₜ) ε, ε ∼ N(0, I)
    L = E[‖ε − f(xₜ, t)‖²]
    ᾱₜ : part de signal conservée ; f : réseau
  references: |
    Ho et al. | Denoising Diffusion Probabilistic Models | 2020
  related: [modèle de diffusion, DDIM, programme de bruit, appariement de scores]
- headword: DDIM
  english: denoising diffusion implicit model
  domain: deep-learning
  minLevel: 7
  texts: |
    Raccourci qui fait sortir une image du brouillard en sautant des étapes, sans relancer les dés en route.
    Méthode qui accélère un générateur d'images par débruitage sans le réentraîner, et donne toujours le même résultat pour un même bruit de départ.
    Échantillonneur de diffusion fondé sur un processus non markovien ayant les mêmes marginales que celui de DDPM. Déterministe, il réutilise le même réseau sur une sous-suite des pas de temps.
    Il discrétise l'équation différentielle du flot de probabilité ; un paramètre permet de réintroduire du bruit jusqu'à retrouver DDPM. Le parcourir à l'envers associe un bruit à une image réelle, pour la retoucher, mais cette inversion n'est qu'approchée et se dégrade sous un fort guidage.
  formalism: |
    u = (xₜ − √(1 − ᾱₜ) e) / √ᾱₜ
    xₛ = √ᾱₛ u + √(1 − ᾱₛ) e, s < t
    e : bruit prédit ; u : donnée estimée
  references: |
    Song et al. | Denoising Diffusion Implicit Models | 2021
  related: [DDPM, modèle de diffusion, modèle de cohérence]
- headword: diffusion latente
  english: latent diffusion
  domain: deep-learning
  acronym: LDM
  minLevel: 6
  texts: |
    Façon de créer une image en débrouillant d'abord un tout petit résumé, déplié seulement à la fin.
    Technique qui effectue le débruitage sur une version comprimée de l'image plutôt que sur ses pixels, pour générer avec beaucoup moins de calculs.
    Génération par débruitage itératif dans l'espace réduit d'un auto-encodeur préentraîné, dont le décodeur restitue ensuite l'image. C'est le principe de Stable Diffusion.
    Elle sépare la compression perceptuelle de la modélisation sémantique. L'auto-encodeur, faiblement régularisé et entraîné avec des pertes perceptuelle et antagoniste, divise souvent chaque côté par huit. Sa reconstruction plafonne la qualité des détails, comme les petits caractères ; ajouter des canaux l'améliore, mais complique la génération.
  formalism: |
    z₀ = enc(x)
    L = E[‖ε − f(zₜ, t, c)‖²]
    zₜ : code bruité par ε ; c : condition
  references: |
    Rombach et al. | High-Resolution Image Synthesis with Latent Diffusion Models | 2022
  related: [modèle de diffusion, Stable Diffusion, espace latent, auto-encodeur variationnel]
- headword: programme de bruit
  english: noise schedule
  domain: deep-learning
  minLevel: 7
  texts: |
    Calendrier qui dit combien brouiller une image à chaque étape, jusqu'à ce qu'on n'y voie plus rien.
    Règle qui fixe le rythme auquel un modèle de diffusion dégrade ses exemples, de la donnée intacte jusqu'au pur hasard.
    Suite des variances ajoutées au fil du processus direct d'une diffusion, par exemple linéaire ou en cosinus. Elle détermine la part de signal qui subsiste à chaque instant.
    En temps continu, la borne variationnelle ne dépend que des rapports signal sur bruit extrêmes ; la forme agit sur la variance de l'estimateur et sur la pondération de la perte simplifiée. Les hautes résolutions demandent davantage de bruit, et un signal terminal non nul biaise la luminosité générée.
  formalism: |
    xₜ = √(1 − βₜ) xₜ₋₁ + √βₜ ε, ε ∼ N(0, I)
    ᾱₜ = (1 − β₁) × … × (1 − βₜ)
    signal sur bruit : ᾱₜ / (1 − ᾱₜ)
  references: |
    Nichol et Dhariwal | Improved Denoising Diffusion Probabilistic Models | 2021
  related: [DDPM, modèle de diffusion, rapport signal sur bruit]
- headword: guidage sans classifieur
  english: classifier-free guidance
  domain: deep-learning
  acronym: CFG
  minLevel: 6
  texts: |
    Ruse qui compare un dessin fait avec et sans la consigne, puis exagère la différence pour mieux obéir.
    Technique qui renforce la fidélité d'une image à sa description, en amplifiant l'écart entre les prévisions du même modèle avec et sans cette description.
    Méthode d'échantillonnage qui extrapole de la prédiction non conditionnelle d'un modèle de diffusion vers sa prédiction conditionnelle. Un seul réseau apprend les deux, la condition étant parfois retirée à l'entraînement.
    Il échange de la diversité contre de la fidélité et double les évaluations par pas. Un coefficient élevé sature les couleurs. Le champ obtenu n'est en général le score d'aucune diffusion de la loi visée. Remplacer la condition vide par un texte donne le prompt négatif.
  formalism: |
    e = f(xₜ, ∅) + w (f(xₜ, c) − f(xₜ, ∅))
    f : bruit prédit ; c : condition
    w > 1 renforce la condition
  references: |
    Ho et Salimans | Classifier-Free Diffusion Guidance | 2022
  related: [guidage par classifieur, génération conditionnelle, prompt négatif, modèle de diffusion]
- headword: guidage par classifieur
  english: classifier guidance
  domain: deep-learning
  minLevel: 7
  texts: |
    Méthode où un second programme souffle « tu chauffes » à celui qui dessine, pour l'amener au sujet voulu.
    Technique qui oriente la création d'une image, étape après étape, grâce à un réseau séparé capable de reconnaître la catégorie demandée.
    Méthode qui ajoute au score d'un modèle de diffusion le gradient de la log-probabilité de la classe visée, fourni par un réseau distinct. Le modèle génératif n'a pas à être réentraîné.
    Pour w = 1, la règle de Bayes donne exactement le score conditionnel ; au-delà, la fidélité augmente aux dépens de la diversité. Le réseau auxiliaire doit être entraîné sur des données bruitées à tous les niveaux, et son gradient peut se comporter comme une perturbation antagoniste.
  formalism: |
    s = ∇ ln p(xₜ) + w ∇ ln p(y | xₜ)
    ∇ : gradient en xₜ ; y : classe ; w : intensité
  references: |
    Dhariwal et Nichol | Diffusion Models Beat GANs on Image Synthesis | 2021
  related: [guidage sans classifieur, génération conditionnelle, modèle de diffusion]
- headword: transformeur de diffusion
  english: diffusion transformer
  domain: deep-learning
  acronym: DiT
  minLevel: 7
  category: architecture
  texts: |
    Programme qui découpe une image brouillée en petits carrés et les lit comme des mots pour la nettoyer.
    Générateur d'images ou de vidéos qui confie le retrait du bruit au même type de réseau que celui des modèles de langage.
    Architecture de débruitage qui remplace le U-Net par des blocs d'auto-attention opérant sur des patchs, en général latents. Le pas de temps et la condition modulent les normalisations.
    Dans la variante adaLN-Zero, chaque bloc est initialisé à l'identité. La qualité suit étroitement le calcul par passe, que l'on augmente par la taille du modèle ou par des patchs plus petits. Diviser leur côté par deux quadruple les jetons et multiplie par seize les scores d'attention.
  references: |
    Peebles et Xie | Scalable Diffusion Models with Transformers | 2023
  related: [diffusion latente, transformeur de vision, U-Net, modèle de diffusion]
- headword: génération conditionnelle
  english: conditional generation
  domain: deep-learning
  minLevel: 5
  texts: |
    Création sur commande : la machine invente une image, un son ou un texte qui respecte une demande.
    Production de contenu orientée par une information donnée au modèle, comme une description, une catégorie ou un croquis, quelle que soit la technique employée.
    Tâche qui consiste à échantillonner une donnée selon sa loi sachant un signal de contrôle, plutôt que selon sa loi marginale. Plusieurs sorties peuvent convenir à un même signal.
    Le signal s'injecte par préfixe, concaténation, attention croisée ou modulation, ou seulement à l'échantillonnage par la règle de Bayes. Il faut évaluer séparément réalisme, respect de la consigne et diversité. Les combinaisons rares révèlent des échecs de composition, comme des attributs affectés au mauvais objet.
  formalism: |
    x ∼ p(x | c), avec p(x | c) ∝ p(c | x) p(x)
    c : condition
  related: [GAN conditionnel, guidage sans classifieur, guidage par classifieur, IA générative]
- headword: GFlowNet
  english: GFlowNet
  domain: deep-learning
  aliases: [réseau de flot génératif]
  minLevel: 7
  texts: |
    Programme qui assemble des objets pièce par pièce, et fabrique chacun d'autant plus souvent qu'il est bien noté.
    Modèle qui construit pas à pas des solutions variées, comme des molécules, avec des chances proportionnelles à leur qualité.
    Modèle génératif dont la politique construit des objets par étapes, avec une probabilité finale proportionnelle à une récompense positive. Il vise la diversité, là où le renforcement classique cherche le maximum.
    La conservation d'un flot sur le graphe acyclique des états évite de favoriser les objets atteints par de nombreux chemins. L'entraînement peut se faire hors politique, mais la garantie suppose une perte nulle sur toutes les trajectoires. Il amortit un échantillonnage que les chaînes de Markov paient à chaque tirage.
  formalism: |
    but : P(x) = R(x) / Z
    Z ∏ₜ F(sₜ₊₁ | sₜ) = R(x) ∏ₜ B(sₜ | sₜ₊₁)
    F, B : politiques avant et arrière
    R : récompense ; x : état final
  references: |
    Bengio et al. | Flow Network based Generative Models for Non-Iterative Diverse Candidate Generation | 2021
  related: [modèle à base d'énergie, inférence amortie, renforcement à entropie maximale]
