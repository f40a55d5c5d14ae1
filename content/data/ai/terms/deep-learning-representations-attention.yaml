- headword: invariance
  english: invariance
  domain: deep-learning
  minLevel: 5
  texts: |
    Qualité d'une machine qui répond toujours « chat », que l'animal soit à gauche ou à droite de l'image.
    Propriété d'un modèle dont la réponse ne change pas quand on fait subir à l'entrée certaines transformations, comme un déplacement ou une rotation.
    Propriété d'une fonction dont la sortie reste identique sous l'action d'un groupe de transformations sur l'entrée. On l'impose par l'architecture ou on l'encourage par l'augmentation de données.
    C'est l'équivariance pour une action triviale en sortie : la fonction est constante sur chaque orbite. Moyenner sur un groupe compact la garantit et, si la tâche possède cette symétrie, n'augmente pas un risque convexe. Une symétrie imposée à tort confond des classes, comme 6 et 9.
  formalism: |
    f(g · x) = f(x) pour tout g ∈ G
    G : groupe de transformations
  related: [équivariance, biais inductif, augmentation de données]
- headword: équivariance
  english: equivariance
  domain: deep-learning
  minLevel: 6
  texts: |
    Qualité d'un calcul dont le résultat suit le mouvement : si le chat se déplace, son contour dessiné aussi.
    Propriété d'un modèle dont la sortie se transforme comme l'entrée : faire tourner l'image fait tourner le résultat d'autant.
    Propriété d'une fonction qui commute avec l'action d'un groupe : transformer puis calculer revient à calculer puis transformer. La convolution la possède pour les translations, l'auto-attention sans positions pour les permutations.
    Elle se conserve par composition. Pour un groupe compact agissant transitivement, les applications linéaires qui la vérifient sont des convolutions généralisées. Bords et sous-échantillonnage ne la laissent qu'approchée ; exacte, elle interdit à la sortie d'être moins symétrique que l'entrée.
  formalism: |
    f(g · x) = g · f(x) pour tout g ∈ G
    G : groupe agissant sur l'entrée et la sortie
  references: |
    Cohen et Welling | Group Equivariant Convolutional Networks | 2016
  related: [invariance, apprentissage profond géométrique, convolution]
- headword: représentation distribuée
  english: distributed representation
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon de coder une idée avec plusieurs neurones à la fois, comme un accord avec plusieurs touches de piano.
    Codage où chaque notion correspond à l'activité de nombreux neurones, et où chaque neurone participe à de nombreuses notions.
    Codage d'un concept par un motif d'activité sur plusieurs unités, par opposition au codage local qui lui en réserve une. Des concepts voisins partagent des composantes, ce qui favorise la généralisation.
    Avec n unités binaires, on distingue 2ⁿ motifs au lieu de n, et la perte d'une unité ne dégrade un code redondant que progressivement. En contrepartie, les apprentissages interfèrent, les unités s'interprètent mal et coder plusieurs objets simultanément pose le problème du liage.
  related: [plongement, connexionnisme, encodage one-hot, superposition]
- headword: représentation démêlée
  english: disentangled representation
  domain: deep-learning
  aliases: [représentation désenchevêtrée]
  minLevel: 7
  texts: |
    Description d'une image où chaque curseur règle une seule chose : la couleur, la taille ou le sourire.
    Codage dans lequel chaque nombre correspond à un seul aspect de la donnée, que l'on peut modifier sans toucher aux autres.
    Code latent dont chaque coordonnée, ou groupe de coordonnées, ne dépend que d'un facteur de variation des données. Il vise l'interprétabilité et le contrôle de la génération.
    Sans supervision ni biais inductif sur le modèle et les données, les facteurs ne sont pas identifiables : une infinité de codes enchevêtrés donnent la même loi observée. Variables auxiliaires, structure temporelle ou interventions rétablissent l'identifiabilité sous conditions. Les métriques proposées ne concordent pas toujours.
  references: |
    Locatello et al. | Challenging Common Assumptions in the Unsupervised Learning of Disentangled Representations | 2019
  related: [bêta-VAE, espace latent, analyse en composantes indépendantes]
- headword: effondrement des représentations
  english: representation collapse
  domain: deep-learning
  minLevel: 7
  texts: |
    Panne où une machine triche en décrivant toutes les images exactement de la même manière.
    Échec d'un entraînement où le modèle attribue presque la même description chiffrée à toutes les données, qui deviennent impossibles à distinguer.
    Solution triviale d'un objectif de similarité, dans laquelle l'encodeur produit un vecteur constant quelle que soit l'entrée. La perte est minimale, mais le plongement ne porte plus d'information.
    Sa forme partielle, dite dimensionnelle, confine les plongements à un sous-espace et se lit dans le spectre de leur covariance. On le prévient par des négatifs, par des contraintes de variance et de décorrélation, ou par une asymétrie entre branches avec arrêt du gradient.
  references: |
    Jing et al. | Understanding Dimensional Collapse in Contrastive Self-supervised Learning | 2022
  related: [effondrement neuronal, effondrement des modes, effondrement de la loi a posteriori, apprentissage contrastif]
- headword: tâche prétexte
  english: pretext task
  domain: deep-learning
  minLevel: 6
  texts: |
    Jeu inventé, comme un puzzle, qui sert seulement à préparer une machine à son vrai travail.
    Exercice artificiel dont la réponse se déduit des données elles-mêmes, comme retrouver le sens d'une image tournée, et qui prépare un modèle à d'autres usages.
    Problème dont les cibles sont fabriquées automatiquement à partir de données non annotées, dans le seul but d'apprendre une représentation transférable. Masquage, colorisation et prédiction de rotation en sont des exemples.
    Le réseau exploite tout raccourci disponible, comme l'aberration chromatique pour situer un fragment d'image. Bien résoudre le problème ne prédit donc pas la qualité du transfert. Les dernières couches s'y spécialisent, si bien que les couches intermédiaires fournissent souvent de meilleures caractéristiques.
  references: |
    Doersch et al. | Unsupervised Visual Representation Learning by Context Prediction | 2015
  related: [apprentissage autosupervisé, préentraînement, perte auxiliaire]
- headword: réseau dorsal
  english: backbone
  domain: deep-learning
  aliases: [dorsale]
  minLevel: 6
  texts: |
    Grand tronc d'un programme, qui analyse l'image et sur lequel on branche de petites pièces spécialisées.
    Partie principale et réutilisable d'un modèle, qui extrait des données les indices dont se servent ensuite des modules propres à chaque tâche.
    Corps d'un modèle, souvent préentraîné et interchangeable, qui fournit des caractéristiques à une ou plusieurs têtes de prédiction. Un détecteur d'objets peut ainsi reposer sur un ResNet ou un transformeur de vision.
    Il concentre en général l'essentiel des paramètres et du calcul. Les tâches denses y prélèvent des cartes à plusieurs résolutions, fusionnées par un module intermédiaire. On le fige ou on l'ajuste à taux réduit ; comparer deux méthodes exige de garder le même, avec le même préentraînement.
  related: [tête de prédiction, encodeur, extraction de caractéristiques, apprentissage par transfert]
- headword: tête de prédiction
  english: prediction head
  domain: deep-learning
  minLevel: 6
  texts: |
    Petit embout interchangeable fixé au bout d'un grand programme, comme sur un tournevis, pour un travail précis.
    Petit module ajouté à la fin d'un modèle général, qui convertit ses calculs en réponse pour une tâche donnée.
    Module propre à une tâche, formé d'une ou de quelques couches, greffé sur les caractéristiques d'un réseau dorsal. On le remplace lors d'un transfert ; plusieurs peuvent partager le même tronc.
    Linéaire sur un tronc figé, elle mesure la séparabilité des représentations ; plus expressive, elle résout une part de la tâche par elle-même. Initialisée au hasard, elle peut déformer le tronc au début de l'ajustement fin. La tête de projection des méthodes contrastives est jetée après le préentraînement.
  related: [réseau dorsal, couche de sortie, sonde linéaire]
- headword: couche goulot
  english: bottleneck layer
  domain: deep-learning
  aliases: [goulot d'étranglement]
  minLevel: 6
  texts: |
    Étage très étroit d'un réseau, comme le milieu d'un sablier, où seul l'essentiel peut passer.
    Rangée de neurones beaucoup plus petite que ses voisines, qui oblige le réseau à résumer l'information ou allège ses calculs.
    Étage de dimension inférieure à celle des étages qui l'entourent. Dans un auto-encodeur, il empêche la simple copie ; dans un bloc de ResNet, il réduit les canaux avant une convolution coûteuse.
    Sa dimension r borne le rang de la jacobienne de tout chemin qui le traverse ; linéaire, il factorise une matrice d × d en 2dr paramètres. Il ne borne pas l'information mutuelle tant que les valeurs ne sont ni bruitées ni quantifiées.
  related: [auto-encodeur, goulot d'information, couche cachée, espace latent]
- headword: modèle enseignant
  english: teacher model
  domain: deep-learning
  aliases: [modèle professeur]
  minLevel: 6
  texts: |
    Programme déjà doué, dont les réponses servent d'exemples à suivre pour un autre programme.
    Réseau, souvent grand et déjà entraîné, qui fournit les réponses qu'un second réseau doit apprendre à reproduire.
    Réseau qui produit les cibles d'une distillation : probabilités, représentations internes ou textes générés. Il ne reçoit généralement pas de gradient et n'est plus nécessaire au déploiement.
    Le plus exact n'est pas toujours le plus utile : comptent aussi la qualité de ses probabilités et l'écart de capacité avec l'élève. Ce peut être un ensemble ou une moyenne mobile de l'élève. Ses biais et ses erreurs se transmettent avec ses compétences.
  references: |
    Hinton et al. | Distilling the Knowledge in a Neural Network | 2015
  related: [modèle élève, distillation de connaissances, autodistillation]
- headword: modèle élève
  english: student model
  domain: deep-learning
  aliases: [modèle étudiant]
  minLevel: 6
  texts: |
    Programme débutant, souvent petit, qui progresse en copiant les réponses d'un programme plus fort.
    Réseau, en général plus léger, que l'on entraîne à imiter un autre réseau afin de l'utiliser à sa place.
    Réseau dont les paramètres sont optimisés, lors d'une distillation, pour reproduire les sorties d'un enseignant. Son architecture peut être différente, et il peut apprendre en même temps des vraies étiquettes.
    Fidélité à l'enseignant et exactitude sont distinctes : même à capacité égale, l'optimisation laisse souvent des désaccords. S'il est trop petit, la divergence de Kullback-Leibler directe lui fait couvrir tous les modes, l'inverse en privilégier certains. L'entraîner sur ses propres générations réduit le biais d'exposition.
  references: |
    Stanton et al. | Does Knowledge Distillation Really Work? | 2021
  related: [modèle enseignant, distillation de connaissances, compression de modèle]
- headword: autodistillation
  english: self-distillation
  domain: deep-learning
  minLevel: 7
  texts: |
    Méthode où un programme prend des leçons auprès d'une copie de lui-même.
    Technique où un réseau apprend à imiter ses propres réponses ou celles d'un jumeau de même taille, plutôt que celles d'un modèle plus grand.
    Transfert de connaissances dans lequel l'enseignant a la même architecture que l'élève : génération précédente, moyenne mobile ou couches profondes du même réseau. Le but est d'améliorer le modèle, non de le comprimer.
    En régression à noyau, chaque tour renforce la régularisation en éteignant les composantes de faible valeur propre : quelques tours aident, davantage mènent au sous-apprentissage. Sans étiquettes, comme dans DINO, il faut centrer et accentuer les sorties de l'enseignant pour éviter l'effondrement.
  references: |
    Furlanello et al. | Born Again Neural Networks | 2018
  related: [distillation de connaissances, modèle enseignant, modèle élève, DINO]
- headword: fusion de modèles
  english: model merging
  domain: deep-learning
  minLevel: 6
  texts: |
    Mélange des réglages de plusieurs programmes spécialisés, pour en obtenir un seul qui réunit leurs talents.
    Technique qui combine directement les poids de plusieurs réseaux entraînés séparément, pour en former un seul sans nouvel entraînement.
    Combinaison, dans l'espace des paramètres, de réseaux de même architecture, en général ajustés depuis un même préentraînement. Contrairement à un ensemble, le résultat ne coûte qu'une seule inférence.
    Elle suppose l'absence de barrière de perte entre les solutions ; des réseaux entraînés indépendamment demandent d'abord un alignement de leurs neurones par permutation. Pondérer par l'information de Fisher, élaguer les petites variations ou résoudre les conflits de signe limite les interférences.
  formalism: |
    θ = ∑ᵢ αᵢ θᵢ, avec ∑ᵢ αᵢ = 1
    θᵢ : paramètres du modèle i
  references: |
    Matena et Raffel | Merging Models with Fisher-Weighted Averaging | 2022
  related: [vecteur de tâche, moyennage stochastique des poids, ensemble profond]
- headword: vecteur de tâche
  english: task vector
  domain: deep-learning
  minLevel: 7
  texts: |
    Liste des changements qu'une leçon a produits dans une machine, qu'on peut ensuite ajouter ou retirer.
    Différence entre les réglages d'un modèle après et avant une spécialisation, que l'on additionne ou soustrait pour donner ou ôter une compétence.
    Écart entre les paramètres d'un modèle ajusté et ceux du modèle préentraîné dont il provient. Additionner plusieurs de ces écarts combine des compétences ; en soustraire un atténue le comportement correspondant.
    Cette arithmétique exige un point de départ commun et un coefficient choisi par validation. Elle réussit lorsque chaque direction n'agit que sur les entrées de sa propre tâche ; les interférences croissent avec leur nombre. La soustraction ne garantit pas l'effacement des données apprises.
  formalism: |
    τᵢ = θᵢ − θ₀
    θ = θ₀ + λ ∑ᵢ τᵢ
    θ₀ : poids préentraînés ; θᵢ : poids ajustés
  references: |
    Ilharco et al. | Editing Models with Task Arithmetic | 2023
  related: [fusion de modèles, ajustement fin, désapprentissage]
- headword: recherche d'architecture neuronale
  english: neural architecture search
  domain: deep-learning
  acronym: NAS
  minLevel: 6
  texts: |
    Méthode où l'ordinateur essaie lui-même de nombreux plans de réseaux pour garder le plus réussi.
    Exploration automatique des façons d'assembler les couches d'un réseau, pour trouver celle qui convient le mieux à une tâche ou à un appareil.
    Automatisation de la conception d'un réseau, définie par un espace de structures, une stratégie d'exploration et une méthode d'évaluation. Elle emploie le renforcement, l'évolution ou une relaxation différentiable.
    C'est une optimisation à deux niveaux, souvent sous contrainte de latence. Partager les poids dans un super-réseau réduit le coût, mais fausse le classement des candidats. Une grande part du résultat tient à l'espace choisi, où la recherche aléatoire est une référence difficile à battre.
  references: |
    Zoph et Le | Neural Architecture Search with Reinforcement Learning | 2017
    Elsken et al. | Neural Architecture Search: A Survey | 2019
  related: [AutoML, architecture de réseau, optimisation des hyperparamètres, neuroévolution]
- headword: MAML
  english: model-agnostic meta-learning
  domain: deep-learning
  minLevel: 7
  texts: |
    Méthode qui cherche un bon point de départ, d'où une machine apprend chaque nouvel exercice en quelques essais.
    Méthode de 2017 qui entraîne un réseau sur de nombreuses petites tâches, pour que quelques corrections suffisent ensuite à en apprendre une nouvelle.
    Algorithme de méta-apprentissage qui optimise une initialisation pour la perte obtenue après quelques pas de gradient sur chaque tâche. Une boucle interne adapte le modèle, une boucle externe corrige le point de départ.
    Le métagradient traverse l'adaptation : il demande des produits hessienne-vecteur et une mémoire proportionnelle au nombre de pas internes. Les variantes du premier ordre et Reptile s'en dispensent. En classification d'images, le gain tient surtout à la réutilisation des caractéristiques : adapter la seule tête suffit presque.
  formalism: |
    θᵢ = θ − α ∇Lᵢ(θ)
    minimiser ∑ᵢ L′ᵢ(θᵢ) par rapport à θ
    Lᵢ, L′ᵢ : pertes de support et de requête
  references: |
    Finn et al. | Model-Agnostic Meta-Learning for Fast Adaptation of Deep Networks | 2017
  related: [méta-apprentissage, apprentissage en quelques exemples, réseau prototypique]
- headword: réseau prototypique
  english: prototypical network
  domain: deep-learning
  minLevel: 7
  texts: |
    Programme qui fait un portrait moyen de chaque famille avec quelques exemples, puis cherche le portrait le plus ressemblant.
    Modèle qui résume chaque catégorie par la moyenne de quelques exemples, et range toute nouvelle donnée dans celle dont la moyenne est la plus proche.
    Classifieur en quelques exemples qui représente chaque classe par le barycentre de ses plongements de support. Une softmax sur l'opposé des distances donne les probabilités ; l'encodeur s'entraîne par épisodes.
    La moyenne est le représentant optimal pour toute divergence de Bregman. Avec la distance euclidienne au carré, le classifieur est linéaire dans l'espace des plongements et suppose des classes gaussiennes de même covariance isotrope. Aucun gradient n'est requis au test, mais les classes multimodales sont mal décrites.
  formalism: |
    cₖ = moyenne des f(xᵢ) de la classe k
    p(k | x) ∝ exp(−‖f(x) − cₖ‖²)
  references: |
    Snell et al. | Prototypical Networks for Few-shot Learning | 2017
  related: [apprentissage en quelques exemples, réseau siamois, MAML]
- headword: réseau siamois
  english: Siamese network
  domain: deep-learning
  aliases: [réseau jumeau]
  minLevel: 6
  category: architecture
  texts: |
    Paire de programmes jumeaux qui examinent chacun une image, pour dire si les deux montrent la même chose.
    Modèle qui fait passer deux données par deux branches identiques et compare les résultats, par exemple pour vérifier une signature.
    Architecture qui applique le même encodeur, à poids partagés, à deux entrées, puis mesure la distance entre leurs plongements. Elle apprend une similarité applicable à des classes jamais vues.
    Le partage rend la comparaison symétrique et permet de précalculer les plongements, au prix de l'absence d'interaction fine entre les entrées. Entraîné sur des paires positives seules, il admet une solution constante ; on l'écarte par des négatifs ou par une asymétrie entre branches.
  formalism: |
    d(x, x′) = ‖f(x) − f(x′)‖₂
    f : encodeur commun aux deux branches
  references: |
    Chopra et al. | Learning a Similarity Metric Discriminatively, with Application to Face Verification | 2005
  related: [apprentissage de métrique, apprentissage contrastif, perte triplet, bi-encodeur]
- headword: consolidation élastique des poids
  english: elastic weight consolidation
  domain: deep-learning
  acronym: EWC
  minLevel: 7
  texts: |
    Méthode qui retient par des ressorts les réglages importants d'une machine pendant qu'elle apprend autre chose.
    Technique qui freine la modification des paramètres les plus utiles aux tâches déjà apprises, pour qu'un réseau ne les oublie pas.
    Régularisation pour l'apprentissage continu, qui pénalise quadratiquement l'écart aux anciens paramètres. Chacun est pondéré par son importance, estimée par la diagonale de l'information de Fisher.
    Elle découle d'une approximation de Laplace de la loi a posteriori de la tâche précédente, locale et aveugle aux corrélations entre poids. Elle ne stocke aucun exemple, mais les pénalités cumulées réduisent la plasticité, et elle échoue généralement quand les classes arrivent sans identifiant de tâche.
  formalism: |
    L(θ) = L₂(θ) + (λ/2) ∑ᵢ Fᵢ (θᵢ − θᵢ*)²
    L₂ : perte de la nouvelle tâche
    θ* : anciens poids ; F : diagonale de Fisher
  references: |
    Kirkpatrick et al. | Overcoming Catastrophic Forgetting in Neural Networks | 2017
  related: [oubli catastrophique, apprentissage continu, information de Fisher]
- headword: dilemme stabilité-plasticité
  english: stability-plasticity dilemma
  domain: deep-learning
  minLevel: 6
  texts: |
    Choix difficile entre rester assez souple pour apprendre du nouveau et assez ferme pour garder ses souvenirs.
    Tension, dans tout système qui apprend en continu, entre la capacité d'acquérir de nouvelles connaissances et celle de préserver les anciennes.
    Compromis entre la rétention des acquis et l'adaptation à de nouvelles données, formulé par Stephen Grossberg. Un système trop malléable subit l'oubli catastrophique ; trop rigide, il cesse d'apprendre.
    La théorie de la résonance adaptative y répond par un seuil de vigilance qui crée de nouvelles catégories ; celle des systèmes complémentaires, par deux mémoires de vitesses différentes. Les deux échecs peuvent coexister : un réseau longtemps entraîné oublie tout en perdant sa capacité d'apprendre.
  related: [oubli catastrophique, apprentissage continu, consolidation élastique des poids]
- headword: FixMatch
  english: FixMatch
  domain: deep-learning
  minLevel: 7
  texts: |
    Méthode où une machine devine ce que montre une image nette, puis s'exerce à redire pareil sur l'image déformée.
    Méthode de 2020 qui utilise les réponses très sûres d'un modèle sur des images sans légende comme corrigés pour leurs versions fortement modifiées.
    Algorithme semi-supervisé qui tire une pseudo-étiquette d'une vue faiblement augmentée et l'impose à une vue fortement augmentée. Seules comptent les prédictions dont la confiance dépasse un seuil.
    Le seuil, 0,95 dans la plupart des expériences d'origine, crée un curriculum : peu d'exemples contribuent au début. Fixe et commun à toutes les classes, il favorise les plus faciles et entretient le biais de confirmation. La méthode dépend d'augmentations fortes qui préservent l'étiquette.
  formalism: |
    L = 1[max q ≥ τ] × H(argmax q, p)
    q, p : prédictions sur les vues faible, forte
    H : entropie croisée ; τ : seuil
  references: |
    Sohn et al. | FixMatch: Simplifying Semi-Supervised Learning with Consistency and Confidence | 2020
  related: [régularisation par cohérence, pseudo-étiquetage, apprentissage semi-supervisé]
- headword: JEPA
  english: joint-embedding predictive architecture
  domain: deep-learning
  aliases: [architecture prédictive à plongements joints]
  minLevel: 7
  category: architecture
  texts: |
    Programme qui devine l'idée générale de la partie cachée d'une image, sans essayer de la redessiner.
    Type de modèle défendu par Yann LeCun, qui apprend en prévoyant le résumé abstrait d'un morceau manquant plutôt que chacun de ses pixels.
    Architecture autosupervisée qui prédit le plongement d'une cible à partir de celui d'un contexte, sans reconstruire l'entrée ni recourir à des négatifs. L'encodeur peut ainsi ignorer les détails imprévisibles.
    La cible étant elle-même apprise, l'objectif admet une solution constante. I-JEPA et V-JEPA l'évitent par un encodeur cible en moyenne mobile avec arrêt du gradient ; d'autres variantes régularisent la distribution des plongements. Conditionné par des actions, le prédicteur devient un modèle du monde latent.
  formalism: |
    L = ‖g(f(x), z) − sg(f′(y))‖²
    f, f′ : encodeurs du contexte x, de la cible y
    g : prédicteur ; z : position ou variable latente
    sg : arrêt du gradient
  references: |
    LeCun | A Path Towards Autonomous Machine Intelligence | 2022
  related: [apprentissage autosupervisé, codage prédictif contrastif, auto-encodeur masqué, modèle du monde]
- headword: codage prédictif contrastif
  english: contrastive predictive coding
  domain: deep-learning
  acronym: CPC
  minLevel: 7
  texts: |
    Jeu où une machine écoute le début d'un son et doit reconnaître la vraie suite parmi des fausses.
    Méthode qui apprend à décrire un signal sans annotation, en entraînant un modèle à distinguer sa véritable suite d'extraits pris ailleurs.
    Méthode autosupervisée où un modèle autorégressif résume le passé d'une séquence pour identifier ses représentations futures parmi des négatifs. Elle a introduit la perte InfoNCE.
    Le score bilinéaire estime un rapport de densités, ce qui dispense de modéliser le signal brut. Viser plusieurs pas en avant favorise les facteurs lents, comme les phonèmes. L'origine des négatifs décide de l'information retenue : pris chez le même locuteur, ils rendent son identité inutile.
  formalism: |
    score = zₜ₊ₖᵀ Wₖ cₜ
    cₜ : résumé du passé ; zₜ₊ₖ : code futur
  references: |
    van den Oord et al. | Representation Learning with Contrastive Predictive Coding | 2018
  related: [InfoNCE, apprentissage contrastif, codage prédictif, wav2vec 2.0]
- headword: fusion multimodale
  english: multimodal fusion
  domain: deep-learning
  minLevel: 6
  texts: |
    Moment où une machine réunit ce qu'elle voit et ce qu'elle entend pour prendre une seule décision.
    Étape qui combine des informations de types différents, comme une image et un son, en une description ou une réponse unique.
    Opération qui intègre plusieurs sources de natures différentes dans une même prédiction. Elle est dite précoce, intermédiaire ou tardive selon qu'elle porte sur les entrées, les représentations internes ou les décisions.
    Tardive, elle tolère une source absente mais ignore les interactions fines ; précoce, elle les capte au prix d'un alignement spatial ou temporel. Concaténation, produits bilinéaires, portes et attention croisée en sont les opérateurs usuels. Masquer aléatoirement une source limite la dépendance à la plus informative.
  references: |
    Baltrušaitis et al. | Multimodal Machine Learning: A Survey and Taxonomy | 2019
  related: [apprentissage multimodal, modalité, attention croisée]
- headword: modalité
  english: modality
  domain: deep-learning
  minLevel: 4
  texts: |
    Chacune des formes sous lesquelles une information arrive : texte, image, son ou vidéo.
    Type de données qu'un modèle peut recevoir ou produire, comparable à l'un de nos sens, comme l'image, le son ou l'écrit.
    Catégorie de signal définie par son mode d'acquisition et sa structure : suite de symboles, grille de pixels, forme d'onde, nuage de points. Chacune demande en général son propre encodeur ou sa propre tokenisation.
    Débit d'information, résolution temporelle et bruit varient fortement de l'une à l'autre. Même après un alignement contrastif, leurs plongements occupent souvent des régions distinctes de l'espace commun. En statistique, le mot a un autre sens : valeur possible d'une variable catégorielle.
  related: [apprentissage multimodal, fusion multimodale, données non structurées]
- headword: état caché
  english: hidden state
  domain: deep-learning
  minLevel: 5
  texts: |
    Petit résumé qu'une machine garde en tête pendant sa lecture et met à jour à chaque mot.
    Liste de nombres qui sert de mémoire à un réseau lisant une suite, et qui résume tout ce qu'il a vu jusque-là.
    Vecteur qu'un réseau récurrent calcule à chaque instant à partir de l'entrée courante et de sa valeur précédente. Par extension, activation d'une position dans une couche intermédiaire de transformeur.
    Sa taille fixe assure un coût constant par pas, mais borne, en précision finie, ce qui peut être recopié ou rappelé d'un long contexte. Il est une fonction déterministe du passé, contrairement à celui d'un modèle de Markov caché, variable aléatoire dont on infère la loi.
  formalism: |
    hₜ = f(hₜ₋₁, xₜ)
  related: [réseau de neurones récurrent, LSTM, couche cachée]
- headword: mécanisme de porte
  english: gating mechanism
  domain: deep-learning
  minLevel: 6
  texts: |
    Sorte de robinet qu'un réseau ouvre plus ou moins pour laisser passer une information.
    Procédé général qui multiplie un signal par un nombre entre 0 et 1, calculé par le réseau, afin d'en doser le passage.
    Modulation multiplicative d'un signal par des coefficients dépendant de l'entrée, souvent issus d'une sigmoïde. Ce principe est commun aux LSTM, aux GRU, aux réseaux highway et aux mélanges d'experts.
    Il rend la dynamique conditionnelle aux données : dans une récurrence, il équivaut à un pas de temps appris, donc à une adaptation aux déformations temporelles. Une porte saturée conserve bien l'information, mais ses propres paramètres ne reçoivent presque plus de gradient, d'où l'importance du biais initial.
  formalism: |
    y = σ(Wx + b) ⊙ v
    v : signal contrôlé ; σ : sigmoïde
  related: [porte d'oubli, unité linéaire à porte, LSTM, réseau highway]
- headword: porte d'oubli
  english: forget gate
  domain: deep-learning
  minLevel: 6
  texts: |
    Gomme d'un réseau de neurones, qui choisit à chaque instant quels souvenirs effacer.
    Partie d'une cellule à mémoire qui décide, à chaque étape, quelle proportion de l'ancien contenu est conservée ou effacée.
    Vecteur de coefficients entre 0 et 1 qui multiplie l'état de cellule précédent dans un LSTM. Une valeur proche de 1 conserve l'information ; une valeur proche de 0 la supprime.
    Elle a été ajoutée pour empêcher la cellule de croître sans limite sur un flux continu. Une valeur constante f donne une mémoire d'environ 1/(1 − f) pas. Initialiser son biais à une valeur positive évite que le gradient soit d'emblée divisé par deux à chaque pas.
  formalism: |
    fₜ = σ(Wxₜ + Uhₜ₋₁ + b)
    cₜ = fₜ ⊙ cₜ₋₁ + iₜ ⊙ gₜ
    c : cellule ; i : porte d'entrée ; g : candidat
  references: |
    Gers et al. | Learning to Forget: Continual Prediction with LSTM | 2000
  related: [mécanisme de porte, LSTM, GRU]
- headword: rétropropagation à travers le temps
  english: backpropagation through time
  domain: deep-learning
  acronym: BPTT
  minLevel: 6
  texts: |
    Façon de corriger une machine en rembobinant sa lecture, pour retrouver à quel moment l'erreur est née.
    Méthode d'entraînement des réseaux à boucle, qui fait remonter l'erreur de la fin d'une suite jusqu'à son début, étape par étape.
    Calcul du gradient d'un réseau récurrent que l'on déroule en une couche par instant. Les poids étant partagés, on additionne les contributions de tous les pas de temps.
    Temps et mémoire sont linéaires en la longueur de la séquence. La version tronquée transmet l'état, mais coupe le gradient au-delà de k pas, ce qui le biaise contre les dépendances longues. L'apprentissage récurrent en temps réel évite le stockage, pour O(n⁴) opérations par pas avec n unités.
  formalism: |
    δₜ = ∂ℓₜ/∂hₜ + (∂hₜ₊₁/∂hₜ)ᵀ δₜ₊₁
    δₜ : gradient de la perte totale en hₜ
    ℓₜ : perte à l'instant t
  references: |
    Werbos | Backpropagation Through Time: What It Does and How to Do It | 1990
  related: [rétropropagation, réseau de neurones récurrent, disparition du gradient]
- headword: réseau récurrent bidirectionnel
  english: bidirectional recurrent neural network
  domain: deep-learning
  acronym: BiRNN
  minLevel: 6
  category: architecture
  texts: |
    Programme qui lit une phrase deux fois : du début à la fin, et de la fin au début.
    Modèle qui parcourt une suite dans les deux sens, afin de décrire chaque élément d'après ce qui le précède et ce qui le suit.
    Architecture formée de deux récurrences distinctes, l'une dans l'ordre de la séquence et l'autre à rebours, dont les états sont concaténés. Elle convient à l'étiquetage de séquences.
    Elle exige la séquence entière, ce qui exclut la génération autorégressive et impose, en flux, un découpage avec anticipation bornée. Dans une même couche, les deux sens n'interagissent pas ; seul l'empilement les mêle. Le remplissage doit être masqué pour ne pas contaminer la passe inverse.
  formalism: |
    aₜ = f(aₜ₋₁, xₜ) ; bₜ = g(bₜ₊₁, xₜ)
    hₜ = concat(aₜ, bₜ)
  references: |
    Schuster et Paliwal | Bidirectional Recurrent Neural Networks | 1997
  related: [réseau de neurones récurrent, LSTM, étiquetage de séquences]
- headword: réseau de neurones récursif
  english: recursive neural network
  domain: deep-learning
  aliases: [TreeRNN]
  minLevel: 7
  category: architecture
  texts: |
    Programme qui assemble les mots en petits groupes, puis les groupes entre eux, jusqu'à former toute la phrase.
    Modèle qui suit la structure en arbre d'une phrase ou d'une formule, en calculant le sens de chaque groupe à partir de ses parties.
    Architecture qui applique une même fonction de composition à chaque nœud d'un arbre, des feuilles vers la racine. Le réseau récurrent en est le cas particulier où l'arbre est une chaîne.
    Le gradient se calcule par rétropropagation à travers la structure. Le modèle dépend d'un arbre fourni ou induit, dont il hérite les erreurs, et la diversité des formes complique le traitement par lots. Les Tree-LSTM lui ajoutent une porte d'oubli par enfant.
  formalism: |
    h = tanh(W concat(h₁, h₂) + b)
    h : nœud parent ; h₁, h₂ : ses enfants
  references: |
    Socher et al. | Recursive Deep Models for Semantic Compositionality Over a Sentiment Treebank | 2013
  related: [réseau de neurones récurrent, arbre syntaxique, compositionnalité]
- headword: forçage par l'enseignant
  english: teacher forcing
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon d'entraîner une machine à réciter en lui soufflant toujours le bon mot précédent, même si elle s'est trompée.
    Technique d'entraînement où le modèle prévoit chaque élément d'une suite à partir du vrai début, et non de ses propres réponses.
    Entraînement d'un modèle séquentiel dans lequel chaque pas reçoit l'élément de référence précédent plutôt que la prédiction du modèle. Il correspond au maximum de vraisemblance d'un modèle autorégressif.
    Tous les préfixes étant connus, un transformeur calcule les positions en parallèle. Le modèle ne rencontre toutefois jamais ses propres erreurs, d'où le biais d'exposition. L'échantillonnage programmé mêle progressivement ses prédictions aux références, mais son objectif ne définit plus un estimateur convergent.
  formalism: |
    L = −∑ₜ ln p(yₜ | y₁, …, yₜ₋₁)
    y : séquence de référence
  references: |
    Williams et Zipser | A Learning Algorithm for Continually Running Fully Recurrent Neural Networks | 1989
  related: [biais d'exposition, modèle autorégressif, prédiction du jeton suivant]
- headword: calcul par réservoir
  english: reservoir computing
  domain: deep-learning
  minLevel: 7
  texts: |
    Méthode qui lance un signal dans un réseau jamais réglé, comme un caillou dans l'eau, puis lit les vagues.
    Approche où un réseau à boucles, tiré au hasard et laissé tel quel, transforme un signal, et où seule la lecture finale est apprise.
    Paradigme où un système dynamique non linéaire fixe projette une séquence en grande dimension, et où l'on n'entraîne qu'une sortie linéaire. Il regroupe réseaux à états d'écho et machines à état liquide.
    L'état doit oublier asymptotiquement sa condition initiale : avec une tangente hyperbolique, une norme spectrale inférieure à 1 y suffit, tandis que le critère usuel sur le rayon spectral n'est qu'heuristique. La lecture s'obtient par régression ridge, et le réservoir peut être un dispositif physique, par exemple photonique.
  formalism: |
    hₜ = tanh(Whₜ₋₁ + Uxₜ) ; yₜ = Vhₜ
    W, U : fixées au hasard ; V : apprise
  references: |
    Lukoševičius et Jaeger | Reservoir Computing Approaches to Recurrent Neural Network Training | 2009
  related: [réseau de neurones récurrent, régression ridge, série temporelle]
- headword: réseau d'Elman
  english: Elman network
  domain: deep-learning
  acronym: SRN
  aliases: [réseau récurrent simple]
  minLevel: 6
  category: architecture
  texts: |
    Petit programme de 1990 qui recopie son dernier calcul interne pour s'en servir au mot suivant.
    Modèle à boucle très simple, publié en 1990, dont la couche du milieu reçoit à chaque étape une copie de son activité précédente.
    Réseau récurrent sans porte, dont des unités de contexte renvoient à la couche cachée son état précédent. Le réseau de Jordan, lui, réinjecte la sortie.
    Entraîné à prédire le mot suivant dans un langage artificiel, il a fait apparaître des catégories grammaticales et sémantiques dans ses états. L'apprentissage d'origine tronquait le gradient à un pas ; même déroulé, il apprend mal les dépendances longues, faute de chemin additif.
  formalism: |
    hₜ = φ(Wxₜ + Uhₜ₋₁ + b)
    yₜ = ψ(Vhₜ + c)
    φ, ψ : fonctions d'activation
  references: |
    Elman | Finding Structure in Time | 1990
  related: [réseau de neurones récurrent, état caché, LSTM]
- headword: réseau convolutif temporel
  english: temporal convolutional network
  domain: deep-learning
  acronym: TCN
  minLevel: 6
  category: architecture
  texts: |
    Programme qui passe sur une suite de mesures des peignes de plus en plus larges, sans regarder l'avenir.
    Modèle qui analyse un signal au fil du temps avec des filtres glissants de plus en plus espacés, tournés uniquement vers le passé.
    Architecture pour séquences qui empile des convolutions unidimensionnelles causales et dilatées, avec des connexions résiduelles. Toutes les positions se calculent en parallèle, contrairement à une récurrence.
    Doubler la dilatation à chaque couche fait croître exponentiellement le champ récepteur, qui reste fini et doit être choisi d'avance. Le trajet du gradient dépend de la profondeur et non de la durée. En flux, il faut conserver un historique d'activations couvrant ce champ.
  formalism: |
    yₜ = ∑ᵢ wᵢ x(t − d i), i = 0, …, k − 1
    champ récepteur = 1 + (k − 1)(2ⁿ − 1)
    pour n couches de dilatations d = 1, 2, 4…
  references: |
    Bai et al. | An Empirical Evaluation of Generic Convolutional and Recurrent Networks for Sequence Modeling | 2018
  related: [convolution dilatée, WaveNet, réseau de neurones convolutif]
- headword: modèle à espace d'états structuré
  english: structured state space model
  domain: deep-learning
  acronym: SSM
  aliases: [S4]
  minLevel: 7
  category: architecture
  texts: |
    Famille de programmes qui suivent de très longs signaux avec une petite mémoire, réglée par des équations d'ingénieur.
    Famille de réseaux inspirés de l'automatique, qui résument une très longue suite dans une mémoire de taille fixe mise à jour par des équations linéaires.
    Couche séquentielle issue d'un système dynamique linéaire discrétisé, dont la matrice de transition a une forme particulière, par exemple diagonale. Elle se calcule comme une convolution à l'entraînement et comme une récurrence à l'inférence.
    La forme convolutive, en O(n log n) par transformée de Fourier, suppose des paramètres invariants dans le temps, ce qui interdit de sélectionner selon le contenu. S4 associe l'initialisation HiPPO à une matrice diagonale plus un terme de rang faible. Le rappel associatif reste un point faible.
  formalism: |
    hₜ = A hₜ₋₁ + B xₜ ; yₜ = C hₜ
    y = K ∗ x, K = (CB, CAB, CA²B, …)
  references: |
    Gu et al. | Efficiently Modeling Long Sequences with Structured State Spaces | 2022
  related: [Mamba, réseau de neurones récurrent, attention linéaire, RWKV]
- headword: Mamba
  english: Mamba
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme de 2023 qui lit de très longs textes en choisissant, mot par mot, ce qu'il retient.
    Réseau proposé par Albert Gu et Tri Dao, qui traite de longues suites sans attention, grâce à une mémoire filtrant les éléments selon leur contenu.
    Architecture à espace d'états sélectif, dont le pas de discrétisation et les matrices d'entrée et de sortie dépendent du jeton lu. Son coût est linéaire en la longueur, et sa mémoire de génération constante.
    La sélectivité supprime la forme convolutive ; un balayage parallèle, fusionné dans la mémoire rapide du processeur graphique, la remplace. L'état de taille fixe limite la copie et le rappel exact, d'où des hybrides avec attention. Mamba-2 restreint la transition à un scalaire et rejoint l'attention linéaire.
  formalism: |
    hₜ = exp(Δₜ A) hₜ₋₁ + Δₜ Bₜ xₜ
    yₜ = Cₜ hₜ
    Δₜ, Bₜ, Cₜ : fonctions de l'entrée xₜ
  references: |
    Gu et Dao | Mamba: Linear-Time Sequence Modeling with Selective State Spaces | 2023
  related: [modèle à espace d'états structuré, RWKV, attention linéaire]
- headword: RWKV
  english: RWKV
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme d'écriture lancé par Bo Peng et des bénévoles, où le souvenir des anciens mots s'estompe peu à peu.
    Famille ouverte de modèles de langage, née d'un projet communautaire, qui s'entraîne comme un transformeur mais écrit avec une mémoire de taille fixe.
    Architecture récurrente qui alterne mélange temporel et mélange de canaux, et remplace l'attention par une moyenne des valeurs à décroissance exponentielle, filtrée par une porte de réceptance.
    Son nom réunit réceptance, poids, clé et valeur. Dans la version 4, la décroissance est apprise par canal et aucun produit requête-clé n'est calculé : le coût par jeton est constant, mais le rappel de détails limité. Les versions suivantes adoptent un état matriciel et une décroissance dépendant des données.
  references: |
    Peng et al. | RWKV: Reinventing RNNs for the Transformer Era | 2023
  related: [Mamba, attention linéaire, réseau de neurones récurrent]
- headword: attention croisée
  english: cross-attention
  domain: deep-learning
  minLevel: 6
  texts: |
    Procédé qui laisse une machine jeter un œil sur un autre texte pendant qu'elle écrit, comme un traducteur.
    Calcul par lequel les éléments d'une suite vont chercher l'information utile dans une autre suite, par exemple une traduction dans la phrase d'origine.
    Attention dont les requêtes viennent d'une séquence, et les clés et valeurs d'une autre. Elle relie le décodeur à l'encodeur, ou conditionne la génération d'une image par un texte.
    Son coût est en O(nm) et sa sortie a la longueur des requêtes, ce qui permet de comprimer une grande entrée. Clés et valeurs de la source ne se calculent qu'une fois par génération. Ses poids ressemblent à un alignement, sans en constituer toujours un fiable.
  formalism: |
    Q = XW₁, K = ZW₂, V = ZW₃
    Y = softmax(QKᵀ / √d) V
    X : séquence cible ; Z : séquence source
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [auto-attention, mécanisme d'attention, attention additive, architecture encodeur-décodeur]
- headword: tête d'attention
  english: attention head
  domain: deep-learning
  minLevel: 5
  texts: |
    Un seul des nombreux petits projecteurs avec lesquels une machine éclaire les mots utiles d'une phrase.
    Chacune des unités parallèles d'une couche de transformeur, qui choisit à sa manière les mots à prendre en compte.
    Sous-module doté de ses propres projections de requête, de clé et de valeur, qui calcule une seule distribution de poids par position. Une couche en réunit plusieurs, de dimension réduite.
    Elle se décompose en deux circuits de rang faible : requête-clé, qui décide où lire, et valeur-sortie, qui décide quoi écrire dans le flux résiduel. Certaines ont un rôle identifiable, comme viser le jeton précédent, mais leurs seuls poids ne prouvent aucun effet causal.
  references: |
    Michel et al. | Are Sixteen Heads Really Better than One? | 2019
  related: [attention multitête, "requête, clé et valeur", tête d'induction]
- headword: requête, clé et valeur
  english: query, key and value
  domain: deep-learning
  acronym: QKV
  minLevel: 5
  texts: |
    Trois fiches données à chaque mot : ce qu'il cherche, ce qu'il annonce et ce qu'il transmet.
    Trio de listes de nombres qu'un transformeur tire de chaque mot, comparables à une demande, à l'étiquette d'un livre et à son contenu.
    Trois vecteurs sur lesquels opère l'attention : le premier est comparé aux deuxièmes pour obtenir des poids, qui servent à moyenner les troisièmes. Ils proviennent de projections linéaires apprises.
    Le calcul est une consultation différentiable de table associative. Des projections distinctes rendent la compatibilité asymétrique et séparent l'adressage du contenu. Sans rotation ni normalisation intermédiaire, seul le produit des deux premières matrices est identifiable. Au décodage, les requêtes passées sont inutiles et ne sont pas conservées.
  formalism: |
    qᵢ = W₁xᵢ, kᵢ = W₂xᵢ, vᵢ = W₃xᵢ
    yᵢ = ∑ⱼ αᵢⱼ vⱼ, αᵢⱼ ∝ exp(qᵢᵀkⱼ / √d)
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [mécanisme d'attention, attention par produit scalaire, cache clé-valeur]
- headword: masque causal
  english: causal mask
  domain: deep-learning
  minLevel: 6
  texts: |
    Cache posé sur la suite d'une phrase, pour qu'une machine ne triche pas en devinant le prochain mot.
    Dispositif qui interdit à chaque mot de consulter ceux qui viennent après lui, afin que le modèle apprenne vraiment à les prévoir.
    Matrice triangulaire qui met à −∞ les scores d'attention vers les positions futures, avant la softmax. Elle permet d'entraîner un modèle autorégressif sur toutes les positions en parallèle.
    Les représentations passées ne dépendant pas des jetons suivants, clés et valeurs peuvent être mises en cache. Il rompt la symétrie de permutation et fournit à lui seul une information de position. Les modèles à préfixe le lèvent sur l'entrée ; le regroupement de documents le rend diagonal par blocs.
  formalism: |
    Y = softmax(QKᵀ / √d + M) V
    Mᵢⱼ = 0 si j ≤ i, −∞ sinon
  related: [modèle autorégressif, auto-attention, architecture à décodeur seul]
- headword: attention additive
  english: additive attention
  domain: deep-learning
  aliases: [attention de Bahdanau]
  minLevel: 6
  texts: |
    Façon de choisir les mots à regarder pour traduire, en les faisant noter par un tout petit réseau.
    Procédé présenté en 2014 pour la traduction, où un petit réseau de neurones note l'utilité de chaque mot de la phrase d'origine.
    Attention dont le score est calculé par un perceptron à une couche cachée, appliqué à la somme des projections de la requête et de la clé. Celles-ci peuvent avoir des dimensions différentes.
    Sa complexité est du même ordre que celle du produit scalaire, mais elle forme un vecteur caché par paire de positions et ne se ramène pas à un produit matriciel. La tangente hyperbolique borne les scores. Elle a levé le goulot du vecteur de contexte unique en traduction.
  formalism: |
    eᵢⱼ = aᵀ tanh(Wqᵢ + Ukⱼ)
    αᵢⱼ = exp(eᵢⱼ) / ∑ₗ exp(eᵢₗ)
    a, W, U : paramètres appris
  references: |
    Bahdanau et al. | Neural Machine Translation by Jointly Learning to Align and Translate | 2015
  related: [attention par produit scalaire, mécanisme d'attention, attention croisée]
- headword: attention par produit scalaire
  english: scaled dot-product attention
  domain: deep-learning
  acronym: SDPA
  minLevel: 6
  texts: |
    Façon de noter l'accord entre deux mots en multipliant leurs nombres deux à deux, puis en additionnant.
    Calcul de base du transformeur, qui donne d'autant plus d'importance à un mot que son vecteur pointe dans la direction recherchée.
    Attention dont les scores sont obtenus en multipliant les matrices des requêtes et des clés, puis en divisant par la racine de leur dimension. Une softmax les convertit en poids appliqués aux valeurs.
    Pour des composantes indépendantes, centrées et réduites, le score brut a une variance égale à d : la division évite de saturer la softmax à l'initialisation. Elle n'empêche pas les scores de croître ensuite, d'où la normalisation des requêtes et des clés. Le calcul s'apparente à un estimateur de Nadaraya-Watson.
  formalism: |
    Attention(Q, K, V) = softmax(QKᵀ / √d) V
    d : dimension des clés
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [attention additive, auto-attention, mécanisme d'attention, "requête, clé et valeur"]
- headword: attention parcimonieuse
  english: sparse attention
  domain: deep-learning
  aliases: [attention creuse]
  minLevel: 6
  texts: |
    Lecture économe où chaque mot ne regarde qu'une sélection d'autres mots, proches ou lointains.
    Famille de procédés qui allègent un transformeur en ne comparant que certaines paires de mots, choisies selon un motif ou selon leur contenu.
    Famille d'attentions qui ne calculent qu'un sous-ensemble des scores entre positions. Le motif peut être fixe (blocs, pas régulier, jetons globaux) ou dépendre des données, par hachage ou sélection.
    Les motifs factorisés du Sparse Transformer coûtent O(n√n) ; ceux de BigBird, locaux, globaux et aléatoires, O(n). Relier deux positions peut alors demander plusieurs couches. Le gain réel suppose une structure par blocs adaptée au matériel, et les tâches comparant toutes les paires en pâtissent.
  references: |
    Child et al. | Generating Long Sequences with Sparse Transformers | 2019
  related: [attention à fenêtre glissante, attention linéaire, Longformer]
- headword: attention linéaire
  english: linear attention
  domain: deep-learning
  minLevel: 7
  texts: |
    Lecture où chaque mot consulte un résumé commun du texte, au lieu d'interroger tous les mots un par un.
    Procédé qui réordonne les multiplications d'un transformeur pour qu'un texte deux fois plus long demande deux fois plus de calculs, et non quatre.
    Attention qui remplace l'exponentielle de la softmax par un produit de caractéristiques des requêtes et des clés. Par associativité, on agrège d'abord clés et valeurs, pour un coût proportionnel à la longueur.
    En mode causal, elle équivaut à un réseau récurrent dont l'état est une matrice de poids rapides. Cette mémoire de rang borné subit des interférences et dégrade le rappel exact. Portes de décroissance et règle delta y remédient en partie ; l'entraînement se parallélise par tronçons.
  formalism: |
    Sₜ = Sₜ₋₁ + vₜ φ(kₜ)ᵀ ; zₜ = zₜ₋₁ + φ(kₜ)
    yₜ = Sₜ φ(qₜ) / (zₜᵀ φ(qₜ))
    φ : caractéristiques positives
  references: |
    Katharopoulos et al. | Transformers are RNNs: Fast Autoregressive Transformers with Linear Attention | 2020
  related: [attention parcimonieuse, auto-attention, Mamba, RWKV]
- headword: attention à fenêtre glissante
  english: sliding window attention
  domain: deep-learning
  aliases: [attention locale]
  minLevel: 6
  texts: |
    Lecture où chaque mot ne voit que ses voisins, comme à travers une loupe qui avance sur la ligne.
    Procédé qui limite chaque mot à un nombre fixe de mots voisins, ce qui réduit les calculs sur les longs textes.
    Attention restreinte, pour chaque position, aux w positions les plus proches ou précédentes. Son coût est en O(nw), et l'empilement des couches étend la portée indirecte.
    En décodage causal, un tampon circulaire de w entrées borne le cache. La portée théorique atteint environ w fois le nombre de couches, mais l'information lointaine se dilue, d'où l'alternance avec des couches globales. L'imposer après l'entraînement échoue si l'on évince les puits d'attention.
  formalism: |
    i consulte j si i − w < j ≤ i (cas causal)
    coût : O(nw) pour n positions
  references: |
    Beltagy et al. | Longformer: The Long-Document Transformer | 2020
  related: [attention parcimonieuse, Longformer, puits d'attention]
- headword: attention à requêtes groupées
  english: grouped-query attention
  domain: deep-learning
  acronym: GQA
  minLevel: 7
  texts: |
    Organisation où les petits lecteurs d'une machine travaillent par équipes, avec un carnet de notes par équipe.
    Procédé qui économise la mémoire d'un transformeur en répartissant ses têtes en quelques équipes, dont chacune partage les mêmes informations sur le texte lu.
    Attention dont les têtes sont réparties en plusieurs ensembles, chacun partageant une seule projection de clés et de valeurs. Elle est intermédiaire entre l'attention multitête et l'attention multirequête.
    Avec h têtes et g groupes, le cache et son trafic mémoire sont divisés par h/g, sans réduire le calcul des scores. Un modèle multitête se convertit en moyennant ses projections par groupe, puis en prolongeant brièvement le préentraînement. Les groupes se répartissent naturellement entre accélérateurs.
  formalism: |
    cache par jeton et par couche : 2 g d valeurs
    g : groupes ; d : dimension d'une tête
  references: |
    Ainslie et al. | GQA: Training Generalized Multi-Query Transformer Models from Multi-Head Checkpoints | 2023
  related: [attention multirequête, attention multitête, attention latente multitête, cache clé-valeur]
- headword: attention multirequête
  english: multi-query attention
  domain: deep-learning
  acronym: MQA
  minLevel: 7
  texts: |
    Organisation où tous les petits lecteurs d'une machine posent leurs questions à un unique carnet de notes.
    Procédé qui accélère l'écriture d'un transformeur en faisant consulter à toutes ses têtes une seule et même mémoire du texte déjà lu.
    Attention où toutes les têtes partagent une unique projection de clés et de valeurs, chacune gardant ses propres requêtes. Le cache est divisé par le nombre de têtes.
    Elle vise le décodage incrémental, limité par la bande passante mémoire plutôt que par le calcul, et accélère peu l'entraînement. Elle peut coûter un peu de qualité et de stabilité. En parallélisme de tenseurs, l'unique tête de clés doit être répliquée, ce qui réduit l'économie.
  formalism: |
    têteᵢ = softmax(Qᵢ Kᵀ / √d) V
    K, V : communs à toutes les têtes
  references: |
    Shazeer | Fast Transformer Decoding: One Write-Head is All You Need | 2019
  related: [attention à requêtes groupées, attention multitête, attention latente multitête, cache clé-valeur]
- headword: attention latente multitête
  english: multi-head latent attention
  domain: deep-learning
  acronym: MLA
  minLevel: 7
  texts: |
    Façon pour une machine de noter en abrégé chaque mot lu, puis de déplier ces notes au besoin.
    Procédé introduit par DeepSeek en 2024, qui garde en mémoire une version comprimée de chaque mot, d'où chaque tête tire ses propres informations.
    Attention qui comprime conjointement les clés et les valeurs de chaque jeton en un vecteur de faible dimension. Ce vecteur est mis en cache, et des projections propres à chaque tête le décompressent.
    À l'inférence, les matrices de décompression s'absorbent dans les projections de requête et de sortie, sans matérialiser clés ni valeurs. L'encodage rotatif empêchant cette absorption, une petite clé positionnelle séparée, commune aux têtes, est conservée en plus du vecteur comprimé.
  formalism: |
    c = Dx ; kᵢ = Aᵢc ; vᵢ = Bᵢc
    c : vecteur mis en cache ; i : tête
  references: |
    DeepSeek-AI | DeepSeek-V2: A Strong, Economical, and Efficient Mixture-of-Experts Language Model | 2024
  related: [attention à requêtes groupées, attention multirequête, attention multitête, cache clé-valeur]
- headword: puits d'attention
  english: attention sink
  domain: deep-learning
  minLevel: 7
  texts: |
    Mot sans importance, souvent le premier, où une machine pose son regard quand elle n'a rien à chercher.
    Position d'un texte, en général la toute première, sur laquelle un transformeur se concentre fortement alors qu'elle n'apporte presque aucune information.
    Jeton qui reçoit une part disproportionnée des poids de nombreuses têtes, indépendamment de son sens. La softmax imposant une somme égale à 1, il absorbe la masse dont une tête n'a pas l'usage.
    Visible de toutes les positions sous masque causal, le premier jeton s'y prête ; ses valeurs ont souvent une faible norme. L'évincer d'un cache glissant fait exploser la perplexité, alors qu'en garder quelques-uns stabilise la lecture en flux, sans étendre la mémoire. Un logit appris peut en tenir lieu.
  references: |
    Xiao et al. | Efficient Streaming Language Models with Attention Sinks | 2024
  related: [attention à fenêtre glissante, softmax, cache clé-valeur]
- headword: encodage positionnel
  english: positional encoding
  domain: deep-learning
  aliases: [plongement positionnel, codage de position]
  minLevel: 5
  texts: |
    Sorte de numéro donné à chaque mot, pour qu'une machine connaisse sa place dans la phrase.
    Information ajoutée aux mots pour indiquer leur ordre à un transformeur, qui confondrait sinon « Léa suit Tom » et « Tom suit Léa ».
    Signal qui injecte le rang des jetons dans un transformeur, dont l'auto-attention ignore l'ordre. Sous sa forme absolue, c'est un vecteur sinusoïdal ou appris, additionné au plongement.
    Pour les sinusoïdes, un décalage fixe correspond à une transformation linéaire, ce qui facilite l'adressage relatif. Une table apprise s'arrête à la longueur d'entraînement ; la version sinusoïdale est définie au-delà, mais extrapole mal. Un décodeur causal peut inférer les positions sans signal explicite.
  formalism: |
    PE(p, 2i) = sin(p / 10000^(2i/d))
    PE(p, 2i + 1) = cos(p / 10000^(2i/d))
    p : position ; d : dimension du plongement
  references: |
    Vaswani et al. | Attention Is All You Need | 2017
  related: [encodage positionnel rotatif, encodage de position relative, ALiBi, transformeur]
- headword: encodage positionnel rotatif
  english: rotary position embedding
  domain: deep-learning
  acronym: RoPE
  minLevel: 6
  texts: |
    Façon d'indiquer la place d'un mot en faisant tourner ses nombres, comme les aiguilles d'une montre.
    Procédé qui fait pivoter les vecteurs de chaque mot d'un angle proportionnel à son rang, si bien que l'écart d'angle traduit leur éloignement.
    Méthode qui fait tourner les requêtes et les clés, par paires de coordonnées, d'angles proportionnels à la position. Leur produit scalaire ne dépend alors des positions que par leur différence.
    Sans paramètre appris, il conserve les normes et reste compatible avec le cache. Au-delà de la longueur d'entraînement, les basses fréquences atteignent des angles jamais vus ; on étend le contexte en interpolant les positions ou en augmentant la base, souvent avec un court ajustement.
  formalism: |
    (Rₘq)ᵀ(Rₙk) = qᵀ Rₙ₋ₘ k
    Rₘ : rotations d'angles m θᵢ
    θᵢ = b^(−2i/d), b = 10 000 à l'origine
  references: |
    Su et al. | RoFormer: Enhanced Transformer with Rotary Position Embedding | 2021
  related: [encodage positionnel, encodage de position relative, ALiBi]
- headword: encodage de position relative
  english: relative position encoding
  domain: deep-learning
  minLevel: 6
  texts: |
    Façon de situer les mots les uns par rapport aux autres : « deux mots avant », plutôt que « dixième mot ».
    Famille de procédés qui indiquent à un transformeur l'écart entre deux mots, plutôt que le rang de chacun dans le texte.
    Famille de méthodes qui ajoutent au calcul de l'attention un vecteur ou un biais, en général appris, indexé par le décalage entre deux jetons. Les scores sont ainsi invariants par translation de la séquence.
    Shaw et ses coauteurs apprennent un vecteur par décalage, plafonné à une distance maximale ; T5, un scalaire par tête et par tranche logarithmique. La généralisation en longueur est souvent meilleure qu'en absolu, mais le terme par paire complique les noyaux de calcul fusionnés.
  formalism: |
    eᵢⱼ = qᵢᵀ(kⱼ + aⱼ₋ᵢ) / √d
    aⱼ₋ᵢ : vecteur appris pour le décalage j − i
  references: |
    Shaw et al. | Self-Attention with Relative Position Representations | 2018
  related: [encodage positionnel, encodage positionnel rotatif, ALiBi]
- headword: ALiBi
  english: ALiBi
  domain: deep-learning
  aliases: [Attention with Linear Biases]
  minLevel: 7
  texts: |
    Règle qui retire à un mot d'autant plus de points qu'il est loin de celui qu'on lit.
    Procédé qui signale l'ordre des mots par un simple malus proportionnel à leur distance, pour traiter des textes plus longs qu'à l'entraînement.
    Méthode qui soustrait aux scores d'attention une pénalité proportionnelle à la distance entre jetons, sans plongement de position. La pente, fixée d'avance, diffère d'une tête à l'autre.
    Les pentes suivent une suite géométrique, de 1/2 à 1/256 pour huit têtes. Après la softmax, la pénalité devient une décroissance exponentielle, proche d'une fenêtre souple : la perplexité reste stable sur de longues séquences, sans que le modèle exploite pour autant l'information lointaine.
  formalism: |
    eᵢⱼ = qᵢᵀkⱼ / √d − m (i − j), j ≤ i
    m : pente fixe propre à la tête
  references: |
    Press et al. | Train Short, Test Long: Attention with Linear Biases Enables Input Length Extrapolation | 2022
  related: [encodage de position relative, encodage positionnel rotatif, encodage positionnel, généralisation en longueur]
- headword: flux résiduel
  english: residual stream
  domain: deep-learning
  minLevel: 7
  texts: |
    Tapis roulant qui traverse tout un réseau, où chaque étage lit des informations et dépose les siennes.
    Liste de nombres associée à chaque mot, qui parcourt un transformeur de bout en bout et à laquelle chaque couche ajoute sa contribution.
    Vecteur propre à chaque position d'un transformeur, égal au plongement initial augmenté des sorties de tous les sous-blocs précédents. On le voit comme un canal de communication partagé entre les couches.
    Son additivité, exacte en prénormalisation, permet de décomposer les logits en contributions directes, à la normalisation finale près. Sa dimension, bien inférieure au nombre de caractéristiques transportées, impose la superposition. Sondes, auto-encodeurs parcimonieux et vecteurs de pilotage s'y appliquent.
  formalism: |
    xₙ = x₀ + ∑ₗ Fₗ(xₗ₋₁), l = 1, …, n
    x₀ : plongement ; Fₗ : sous-bloc l
  references: |
    Elhage et al. | A Mathematical Framework for Transformer Circuits | 2021
  related: [connexion résiduelle, interprétabilité mécaniste, logit lens, état caché]
- headword: routeur d'experts
  english: expert router
  domain: deep-learning
  minLevel: 6
  texts: |
    Aiguilleur qui envoie chaque mot vers les bons spécialistes à l'intérieur d'un grand programme.
    Petit module qui choisit, pour chaque morceau de texte, les quelques sous-réseaux chargés de le traiter et l'importance de chacun.
    Composant d'un mélange d'experts, souvent une simple projection linéaire, qui note les sous-réseaux pour chaque jeton. Il retient les k meilleurs et pondère leurs sorties.
    La sélection n'étant pas différentiable, le gradient passe par les poids des experts retenus, ce qui renforce ceux déjà favorisés. On équilibre par une perte auxiliaire ou des biais ajustés. Laisser chaque expert choisir ses jetons garantit l'équilibre, mais viole la causalité en génération.
  formalism: |
    g(x) = softmax(TopK(Wx))
    TopK met à −∞ les scores non retenus
  references: |
    Shazeer et al. | Outrageously Large Neural Networks: The Sparsely-Gated Mixture-of-Experts Layer | 2017
  related: [mélange d'experts, Switch Transformer, mécanisme de porte]
- headword: Switch Transformer
  english: Switch Transformer
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme géant de Google où, à chaque étape, un mot est confié à un seul spécialiste parmi beaucoup.
    Modèle de langage présenté par Google en 2021, qui dépasse mille milliards de paramètres en n'activant qu'un sous-réseau à la fois pour chaque mot.
    Mélange d'experts dérivé de T5, qui dirige chaque jeton vers un unique expert par couche concernée. Ce routage simplifié réduit le calcul et les communications par rapport au choix de deux experts.
    Multiplier la sortie par la probabilité de routage suffit à entraîner le routeur. Un facteur de capacité plafonne la charge de chaque expert ; les jetons en excès ne passent que par la connexion résiduelle. Perte d'équilibrage, initialisation réduite et routeur en simple précision stabilisent l'entraînement.
  references: |
    Fedus et al. | Switch Transformers: Scaling to Trillion Parameter Models with Simple and Efficient Sparsity | 2022
  related: [mélange d'experts, routeur d'experts, T5]
- headword: Perceiver
  english: Perceiver
  domain: deep-learning
  minLevel: 7
  category: architecture
  texts: |
    Programme de DeepMind qui résume images, sons ou vidéos dans un même petit carnet avant de les étudier.
    Réseau présenté par DeepMind en 2021, qui condense de très grandes entrées de tout type dans un petit nombre fixe de vecteurs.
    Architecture où un petit tableau latent appris interroge l'entrée par attention croisée, puis se traite lui-même par auto-attention. La profondeur du calcul est ainsi dissociée de la taille des données.
    Pour M entrées, N latents et L couches, le coût est en O(MN + LN²). Sans hypothèse de grille, la structure spatiale ne vient que des encodages de position, et le goulot latent peut perdre des détails. Perceiver IO ajoute des requêtes de sortie pour les prédictions structurées.
  references: |
    Jaegle et al. | Perceiver: General Perception with Iterative Attention | 2021
  related: [attention croisée, transformeur, apprentissage multimodal]
