- headword: calcul parallèle
  english: parallel computing
  domain: hardware
  minLevel: 4
  texts: |
    Façon d'aller plus vite en partageant un gros travail entre plusieurs puces qui avancent en même temps.
    Technique qui découpe un problème en morceaux traités simultanément par plusieurs processeurs, afin de raccourcir la durée totale.
    Exécution simultanée de plusieurs parties d'un programme sur des unités distinctes, en mémoire partagée ou distribuée. Le gain est limité par les dépendances entre tâches, les communications et le déséquilibre de charge.
    Un algorithme se caractérise par son travail total W et sa profondeur D, longueur du chemin critique. Hors communications, un ordonnancement glouton sur p processeurs termine en au plus W/p + D ; le rapport W/D borne l'accélération, quel que soit le matériel ajouté.
  formalism: |
    accélération S = T₁ / Tₚ ; efficacité = S / p
    Tₚ : durée sur p processeurs
  related: [loi d'Amdahl, entraînement distribué, SIMD, calcul haute performance]
- headword: loi d'Amdahl
  english: Amdahl's law
  domain: hardware
  minLevel: 5
  texts: |
    Règle disant qu'ajouter des ouvriers finit par ne plus aider si une partie du travail ne se partage pas.
    Règle selon laquelle la portion d'un programme impossible à répartir fixe une limite au gain obtenu en multipliant les processeurs.
    Formule donnant l'accélération maximale d'un problème de taille fixe selon sa fraction parallélisable. Avec 5 % de temps séquentiel, le gain ne dépasse jamais vingt, quel que soit le nombre de processeurs.
    Elle suppose un partage parfait et néglige communications et effets de cache. Gustafson adopte l'hypothèse inverse d'un problème grandissant avec la machine, d'où une accélération affine. Le raisonnement vaut pour toute optimisation partielle, par exemple celle du seul noyau d'attention.
  formalism: |
    S(n) = 1 / ((1 − f) + f / n) ≤ 1 / (1 − f)
    f : fraction parallélisable ; n : processeurs
  references: |
    Amdahl | Validity of the Single Processor Approach to Achieving Large Scale Computing Capabilities | 1967
  related: [calcul parallèle, passage à l'échelle]
- headword: entraînement distribué
  english: distributed training
  domain: hardware
  minLevel: 5
  texts: |
    Fait de mettre beaucoup d'ordinateurs au travail ensemble pour instruire un seul programme.
    Apprentissage d'un même modèle réparti sur plusieurs machines, lorsqu'une seule serait trop lente ou manquerait de mémoire.
    Optimisation d'un modèle unique par plusieurs accélérateurs qui échangent gradients, paramètres ou activations. Elle combine le découpage des données, des couches et des tenseurs, de façon synchrone ou asynchrone.
    Le mode synchrone reproduit, aux arrondis près, l'algorithme séquentiel à grand lot, mais attend les retardataires ; le mode asynchrone subit des gradients périmés. L'efficacité tient au recouvrement des communications par le calcul et à la rapidité de reprise après panne.
  references: |
    Dean et al. | Large Scale Distributed Deep Networks | 2012
  related: [parallélisme de données, parallélisme de modèle, calcul parallèle, apprentissage fédéré]
- headword: parallélisme de données
  english: data parallelism
  domain: hardware
  minLevel: 6
  texts: |
    Travail d'équipe où chaque machine possède une copie du même programme, mais étudie des exemples différents.
    Répartition où chaque processeur entraîne une copie complète du modèle sur sa part des exemples, avant une mise en commun des corrections.
    Stratégie qui réplique le modèle sur chaque appareil et partage le lot entre les répliques. Les gradients locaux sont moyennés à chaque pas, de sorte que toutes les copies restent identiques.
    Pour des sous-lots égaux et une perte séparable, elle équivaut à un grand lot, ce que rompt une normalisation par lots locale. Au-delà de la taille de lot critique, ajouter des répliques ne réduit presque plus le nombre de pas nécessaires.
  formalism: |
    θ ← θ − η × (1/K) ∑ₖ gₖ
    gₖ : gradient calculé par la réplique k
  references: |
    Goyal et al. | Accurate, Large Minibatch SGD: Training ImageNet in 1 Hour | 2017
  related: [entraînement distribué, parallélisme de modèle, all-reduce, ZeRO]
- headword: parallélisme de modèle
  english: model parallelism
  domain: hardware
  minLevel: 6
  texts: |
    Découpage d'un programme trop gros pour une seule machine en morceaux confiés à plusieurs.
    Répartition des différentes parties d'un même réseau de neurones entre plusieurs processeurs, lorsqu'il ne tient pas dans la mémoire d'un seul.
    Famille de stratégies qui partitionnent les paramètres et les calculs d'un réseau entre appareils, par couches ou à l'intérieur des couches. Les appareils échangent alors des activations et leurs gradients.
    Le volume communiqué dépend de la taille des activations aux coupures plutôt que du nombre de paramètres. Le placement optimal sous contraintes de mémoire est combinatoire ; on réserve les découpages les plus bavards aux liaisons internes d'un nœud et les autres au réseau.
  related: [parallélisme de tenseurs, parallélisme en pipeline, parallélisme d'experts, entraînement distribué]
- headword: parallélisme de tenseurs
  english: tensor parallelism
  domain: hardware
  aliases: [parallélisme tensoriel]
  minLevel: 6
  texts: |
    Partage d'un immense tableau de nombres en bandes, chaque puce faisant sa part de la même multiplication.
    Répartition où plusieurs processeurs calculent ensemble une même couche d'un réseau, chacun ne détenant qu'une tranche de ses matrices.
    Découpage des matrices de poids d'une couche, par lignes ou par colonnes, entre plusieurs appareils. Des opérations collectives recombinent les résultats partiels, ce qui exige une interconnexion très rapide.
    Dans Megatron-LM, un découpage en colonnes suivi d'un découpage en lignes évite toute synchronisation autour de la non-linéarité. Il reste, par couche de transformeur, deux all-reduce à l'aller et deux au retour ; un degré trop élevé rétrécit les produits matriciels et dégrade leur rendement.
  formalism: |
    f(XA) B = ∑ₖ f(XAₖ) Bₖ
    Aₖ : bloc de colonnes ; Bₖ : bloc de lignes
    f : activation élément par élément
  references: |
    Shoeybi et al. | Megatron-LM: Training Multi-Billion Parameter Language Models Using Model Parallelism | 2019
  related: [parallélisme de modèle, parallélisme en pipeline, Megatron-LM, all-reduce]
- headword: parallélisme en pipeline
  english: pipeline parallelism
  domain: hardware
  minLevel: 6
  texts: |
    Travail à la chaîne où chaque machine fait une étape du calcul, puis passe son résultat à la suivante.
    Répartition où chaque processeur reçoit quelques couches successives d'un réseau, les exemples avançant de l'un à l'autre comme sur une chaîne de montage.
    Découpage d'un réseau en étages de couches consécutives, placés sur des appareils distincts. Le lot est divisé en microlots pour que plusieurs étages travaillent simultanément.
    Le remplissage et la vidange créent une bulle d'inactivité, qui décroît avec le nombre de microlots. L'ordonnancement alternant une passe avant et une passe arrière borne la mémoire des activations ; supprimer la vidange introduit des poids périmés. L'étage le plus lent fixe le débit.
  formalism: |
    part d'inactivité = (p − 1) / (m + p − 1)
    p : étages équilibrés ; m : microlots
  references: |
    Huang et al. | GPipe: Efficient Training of Giant Neural Networks using Pipeline Parallelism | 2019
  related: [parallélisme de modèle, parallélisme de tenseurs, entraînement distribué]
- headword: parallélisme d'experts
  english: expert parallelism
  domain: hardware
  minLevel: 7
  texts: |
    Organisation où chaque machine héberge quelques spécialistes d'un programme, et reçoit seulement les mots qui leur sont destinés.
    Répartition des sous-réseaux spécialisés d'un modèle sur différents processeurs, chaque morceau de texte étant envoyé à ceux qui doivent le traiter.
    Placement des sous-réseaux d'une couche à routage conditionnel sur des appareils distincts. Deux échanges de tous à tous acheminent les jetons vers les sous-réseaux choisis, puis en rapportent les sorties.
    Le trafic dépend du routeur, donc des données : un expert surchargé retarde tout le groupe. Un facteur de capacité fixe la taille des tampons au prix de jetons écartés ; pertes d'équilibrage, réplication et routage limité à quelques nœuds réduisent ce coût.
  references: |
    Lepikhin et al. | GShard: Scaling Giant Models with Conditional Computation and Automatic Sharding | 2020
  related: [parallélisme de modèle, mélange d'experts, parallélisme de tenseurs]
- headword: ZeRO
  english: zero redundancy optimizer
  domain: hardware
  minLevel: 7
  texts: |
    Astuce de Microsoft qui évite à des machines apprenant ensemble de garder toutes les mêmes informations en double.
    Méthode qui économise la mémoire pendant un entraînement à plusieurs processeurs : chacun ne conserve qu'une part de ce que tous recopiaient auparavant.
    Technique qui supprime la redondance du parallélisme de données en partitionnant les états de l'optimiseur, puis les gradients, puis les paramètres. Ces trois niveaux cumulatifs ont été introduits dans DeepSpeed.
    Les deux premiers niveaux conservent le volume de communication du parallélisme de données ; le troisième, qui rassemble les poids couche par couche, le multiplie par 1,5. Ces niveaux ne réduisent pas la mémoire des activations. FSDP applique le même principe dans PyTorch.
  formalism: |
    octets par appareil (Adam, précision mixte) :
    niveau 1 : 4P + 12P / N
    niveau 2 : 2P + 14P / N
    niveau 3 : 16P / N
    P : paramètres ; N : appareils
  references: |
    Rajbhandari et al. | ZeRO: Memory Optimizations Toward Training Trillion Parameter Models | 2020
  related: [parallélisme de données, DeepSpeed, déchargement mémoire]
- headword: all-reduce
  english: all-reduce
  domain: hardware
  minLevel: 6
  texts: |
    Échange où chaque machine apporte ses nombres, et où toutes repartent avec le même total.
    Opération de groupe qui combine les valeurs de plusieurs processeurs, le plus souvent en les additionnant, et remet le résultat à chacun.
    Communication collective qui applique un opérateur associatif aux tableaux de tous les processus et leur distribue le résultat. Elle synchronise les gradients sans serveur central.
    La version en anneau enchaîne reduce-scatter et all-gather : optimale en volume, elle demande 2(p − 1) étapes, là où un arbre offre une latence logarithmique. L'addition flottante n'étant pas associative, le résultat peut varier avec l'algorithme et la topologie.
  formalism: |
    y = ∑ₖ xₖ, connu des p processus
    envoi par processus (anneau) : 2n (p − 1) / p
    n : taille du tableau
  references: |
    Patarasuk et Yuan | Bandwidth Optimal All-reduce Algorithms for Clusters of Workstations | 2009
  related: [parallélisme de données, serveur de paramètres, compression de gradients]
- headword: serveur de paramètres
  english: parameter server
  domain: hardware
  minLevel: 6
  texts: |
    Machine qui garde les réglages communs, reçoit les corrections des autres et leur renvoie la version à jour.
    Ordinateur central qui conserve les poids d'un modèle pendant que d'autres machines calculent les corrections et les lui envoient.
    Architecture d'entraînement où des nœuds dédiés stockent et mettent à jour les poids, tandis que des nœuds de calcul leur envoient des gradients. Les échanges peuvent être synchrones ou asynchrones.
    Le partitionnement par clés évite la saturation d'un nœud unique, et une obsolescence bornée préserve des garanties de convergence. Souvent remplacé par all-reduce pour les modèles denses, ce schéma convient aux immenses tables de plongements dont chaque lot ne touche que quelques lignes.
  references: |
    Li et al. | Scaling Distributed Machine Learning with the Parameter Server | 2014
  related: [all-reduce, parallélisme de données, entraînement distribué]
- headword: compression de gradients
  english: gradient compression
  domain: hardware
  minLevel: 7
  texts: |
    Façon de raccourcir les messages de correction que s'envoient des machines qui apprennent ensemble.
    Réduction de la taille des corrections échangées pendant un entraînement à plusieurs machines, en les arrondissant ou en ne gardant que les principales.
    Codage avec perte des mises à jour transmises en apprentissage distribué, par quantification, sélection des plus grandes composantes ou approximation de rang faible. Il soulage un réseau trop lent.
    Les compresseurs sans biais augmentent la variance ; les compresseurs biaisés, comme le signe ou top-k, peuvent diverger sans réinjection de l'erreur résiduelle. Le gain réel dépend du temps de codage et de la compatibilité du format avec une sommation par all-reduce.
  formalism: |
    cₜ = C(gₜ + eₜ)
    eₜ₊₁ = gₜ + eₜ − cₜ
    C : compresseur ; e : erreur mémorisée
  references: |
    Alistarh et al. | QSGD: Communication-Efficient SGD via Gradient Quantization and Encoding | 2017
  related: [all-reduce, parallélisme de données, quantification]
- headword: recalcul des activations
  english: gradient checkpointing
  domain: hardware
  aliases: [rematérialisation, activation checkpointing]
  minLevel: 6
  texts: |
    Astuce qui jette des résultats de brouillon pour gagner de la place, quitte à les refaire plus tard.
    Technique qui économise la mémoire pendant l'entraînement en ne gardant que certains résultats intermédiaires, les autres étant refaits au moment voulu.
    Échange de temps contre de la mémoire, où la passe avant ne conserve que quelques points de reprise. La rétropropagation réexécute chaque segment pour retrouver les valeurs manquantes.
    Pour une chaîne de n couches, des segments de longueur √n donnent une mémoire en O(√n) contre une passe avant supplémentaire, soit environ un tiers de calcul en plus. Le gradient reste exact si l'on rejoue les mêmes tirages aléatoires, notamment ceux du dropout.
  formalism: |
    mémoire = O(k + n / k), minimale pour k = √n
    n : couches ; k : segments
  references: |
    Chen et al. | Training Deep Nets with Sublinear Memory Cost | 2016
  related: [déchargement mémoire, rétropropagation, FlashAttention]
- headword: déchargement mémoire
  english: offloading
  domain: hardware
  minLevel: 6
  texts: |
    Fait de ranger ailleurs, pour un moment, ce qui ne tient pas dans la carte graphique.
    Technique qui déplace une partie d'un modèle vers la mémoire vive ou le disque quand la carte graphique est pleine.
    Transfert temporaire de poids, d'activations ou d'états d'optimiseur de l'accélérateur vers un stockage plus vaste et plus lent. Il permet de traiter un modèle qui excède la mémoire vidéo.
    Le préchargement ne masque les copies que si le calcul d'une couche dure au moins autant que son transfert, ce qui favorise les grands lots. En décodage interactif, exécuter sur le processeur central les couches déportées peut coûter moins que les rapatrier à chaque jeton.
  references: |
    Ren et al. | ZeRO-Offload: Democratizing Billion-Scale Model Training | 2021
  related: [mémoire vidéo, recalcul des activations, ZeRO, PCI Express]
- headword: nombre à virgule flottante
  english: floating-point number
  domain: hardware
  aliases: [flottant]
  minLevel: 4
  texts: |
    Façon pour un ordinateur d'écrire des valeurs minuscules ou énormes en ne gardant que leurs premiers chiffres.
    Valeur codée comme en notation scientifique, avec un signe, quelques chiffres significatifs et un exposant qui donne l'ordre de grandeur.
    Représentation approchée d'un réel par un signe, une mantisse et un exposant de tailles fixes. La norme IEEE 754 en définit les formats, les arrondis et les valeurs spéciales.
    Dans la plage normale, l'arrondi au plus proche commet une erreur relative d'au plus 2⁻ᵖ pour p bits significatifs. L'addition n'est pas associative, d'où des réductions parallèles non reproductibles ; les nombres sous-normaux assurent une perte de précision graduelle près de zéro.
  formalism: |
    x = (−1)ˢ × (1 + f) × 2^(e − b)
    s : signe ; f ∈ [0, 1[ : fraction
    e : exposant codé ; b : biais (cas normal)
  references: |
    Goldberg | What Every Computer Scientist Should Know About Floating-Point Arithmetic | 1991
  related: [simple précision, demi-précision, bfloat16, FP8]
- headword: simple précision
  english: single precision
  domain: hardware
  acronym: FP32
  aliases: [float32, binary32]
  minLevel: 5
  texts: |
    Façon d'écrire un nombre à virgule dans 32 petites cases, en gardant environ sept chiffres.
    Format qui code un nombre à virgule sur quatre octets et conserve environ sept chiffres significatifs.
    Format flottant IEEE 754 sur 32 bits : un de signe, huit d'exposant et vingt-trois de fraction. Il sert de référence pour juger les formats réduits en apprentissage profond.
    Les entiers n'y sont tous représentables que jusqu'à 2²⁴. On le conserve pour les accumulations et les états d'optimiseur ; certains GPU lui substituent dans les produits matriciels le mode TF32, de même plage mais à dix bits de fraction.
  formalism: |
    ε = 2⁻²³ ≈ 1,19 × 10⁻⁷ ; maximum ≈ 3,4 × 10³⁸
    ε : écart entre 1 et le flottant suivant
  related: [nombre à virgule flottante, demi-précision, bfloat16, précision mixte]
- headword: demi-précision
  english: half precision
  domain: hardware
  acronym: FP16
  aliases: [float16, binary16]
  minLevel: 5
  texts: |
    Façon d'écrire un nombre à virgule dans 16 petites cases, sans pouvoir dépasser environ 65 000.
    Format qui code un nombre à virgule sur deux octets, avec environ trois chiffres significatifs et un maximum de 65 504.
    Format flottant IEEE 754 sur 16 bits : un de signe, cinq d'exposant et dix de fraction. Il divise par deux la mémoire du format 32 bits, au prix d'une plage étroite.
    Le plus petit nombre normal positif vaut 2⁻¹⁴ et le plus petit sous-normal 2⁻²⁴ : de faibles gradients s'annulent sans mise à l'échelle de la perte. À l'autre extrémité, l'exponentielle déborde dès 11,1, et un modèle entraîné en bfloat16 peut produire des infinis après conversion.
  formalism: |
    ε = 2⁻¹⁰ ≈ 9,8 × 10⁻⁴ ; maximum = 65 504
    ε : écart entre 1 et le flottant suivant
  related: [bfloat16, nombre à virgule flottante, simple précision, mise à l'échelle de la perte]
- headword: bfloat16
  english: bfloat16
  domain: hardware
  acronym: BF16
  minLevel: 6
  texts: |
    Écriture courte des nombres, inventée chez Google, qui garde peu de chiffres mais accepte des valeurs gigantesques.
    Format de nombres sur deux octets, conçu par Google, qui couvre les mêmes ordres de grandeur que celui sur quatre octets, avec moins de chiffres.
    Format flottant comprenant un bit de signe, huit d'exposant et sept de fraction. Il reprend la plage de la simple précision, ce qui dispense généralement de mettre la perte à l'échelle.
    Avec huit bits significatifs, les entiers ne sont tous exacts que jusqu'à 256, et une mise à jour très petite devant le poids disparaît à l'arrondi. On y remédie par des poids maîtres sur 32 bits, un arrondi stochastique ou une sommation compensée.
  formalism: |
    ε = 2⁻⁷ ≈ 7,8 × 10⁻³ ; maximum ≈ 3,4 × 10³⁸
    ε : écart entre 1 et le flottant suivant
  references: |
    Kalamkar et al. | A Study of BFLOAT16 for Deep Learning Training | 2019
  related: [demi-précision, nombre à virgule flottante, simple précision, précision mixte]
- headword: FP8
  english: FP8
  domain: hardware
  aliases: [float8]
  minLevel: 6
  texts: |
    Écriture très arrondie d'un nombre à virgule, qui tient dans huit petites cases seulement.
    Format qui code un nombre à virgule, exposant compris, sur un seul octet, pour accélérer les très grands modèles.
    Famille de formats flottants sur huit bits, dont les variantes E4M3 et E5M2 répartissent différemment exposant et fraction. La première privilégie la précision, la seconde la plage.
    Dans la spécification de 2022, E4M3 renonce aux infinis et plafonne à 448, tandis qu'E5M2 atteint 57 344 et vise les gradients. Ces plages imposent des facteurs d'échelle par tenseur ou par bloc, ainsi qu'une accumulation dans un format plus large.
  references: |
    Micikevicius et al. | FP8 Formats for Deep Learning | 2022
  related: [INT8, nombre à virgule flottante, bfloat16, précision mixte]
- headword: INT8
  english: INT8
  domain: hardware
  minLevel: 5
  texts: |
    Écriture d'un nombre sans virgule dans huit petites cases, ce qui laisse 256 possibilités.
    Format qui code sur un octet un entier compris entre −128 et 127, employé pour alléger les modèles.
    Type entier signé sur huit bits, cible usuelle de la quantification pour l'inférence. Associé à un facteur d'échelle, il représente des réels régulièrement espacés avec quatre fois moins de mémoire que la simple précision.
    Les produits s'accumulent sur 32 bits avant requantification. Le pas étant uniforme, quelques activations extrêmes suffisent à écraser la résolution des autres : les grands modèles de langage demandent des échelles plus fines, un lissage ou un traitement séparé de ces canaux.
  formalism: |
    x ≈ s × (q − z), q ∈ {−128, …, 127}
    s : échelle ; z : point zéro
  references: |
    Jacob et al. | Quantization and Training of Neural Networks for Efficient Integer-Arithmetic-Only Inference | 2018
  related: [quantification, FP8, octet, quantification après entraînement]
- headword: précision mixte
  english: mixed precision
  domain: hardware
  minLevel: 6
  texts: |
    Façon de calculer vite avec des nombres arrondis, en gardant des nombres détaillés pour les étapes délicates.
    Technique qui combine des formats de nombres courts, pour la vitesse, et des formats longs, là où les arrondis seraient dangereux.
    Emploi conjoint de plusieurs formats flottants : 16 bits ou moins pour les produits matriciels, 32 bits pour les accumulations et les mises à jour. Il accélère l'entraînement et allège les activations.
    Une copie maîtresse des poids en simple précision évite l'absorption des petites mises à jour, si bien que l'état du modèle ne diminue pas. Softmax, normalisations et pertes restent généralement en format large ; FP16 exige en outre une mise à l'échelle de la perte.
  references: |
    Micikevicius et al. | Mixed Precision Training | 2018
  related: [demi-précision, bfloat16, mise à l'échelle de la perte, cœur tensoriel]
- headword: mise à l'échelle de la perte
  english: loss scaling
  domain: hardware
  minLevel: 6
  texts: |
    Astuce qui grossit de toutes petites corrections, comme une loupe, pour qu'elles ne soient pas arrondies à zéro.
    Technique qui multiplie l'erreur par un grand nombre pendant l'entraînement, afin que les corrections minuscules survivent aux arrondis, puis annule ce grossissement.
    Multiplication de l'objectif par un facteur avant la rétropropagation, suivie de la division des gradients par ce facteur. Elle ramène les petits gradients dans la plage représentable en demi-précision.
    La variante dynamique saute la mise à jour et réduit le facteur dès qu'apparaît un infini ou un NaN, puis l'augmente après une série de pas sains. Une puissance de deux n'ajoute aucun arrondi ; la division doit précéder l'écrêtage du gradient.
  formalism: |
    g = ∇(S × L) / S
    S : facteur d'échelle ; L : perte
  references: |
    Micikevicius et al. | Mixed Precision Training | 2018
  related: [précision mixte, demi-précision, stabilité numérique]
- headword: stabilité numérique
  english: numerical stability
  domain: hardware
  minLevel: 5
  texts: |
    Qualité d'un calcul dont les petites erreurs d'arrondi ne font pas boule de neige.
    Capacité d'une méthode de calcul à donner un résultat fiable bien que l'ordinateur arrondisse les nombres à chaque étape.
    Propriété d'un algorithme qui n'amplifie pas les erreurs d'arrondi au-delà de ce qu'impose le problème. Deux formules mathématiquement égales peuvent différer sur ce point : on soustrait ainsi le maximum avant un softmax.
    Un algorithme est inversement stable s'il résout exactement un problème voisin ; l'erreur sur le résultat est alors bornée, au premier ordre, par le conditionnement multiplié par l'erreur inverse. Calculer une variance par E[X²] − E[X]² expose au contraire à une annulation catastrophique.
  formalism: |
    log ∑ᵢ exp(xᵢ) = m + log ∑ᵢ exp(xᵢ − m)
    m = maxᵢ xᵢ évite le débordement
  references: |
    Higham | Accuracy and Stability of Numerical Algorithms | 1996
  related: [nombre à virgule flottante, NaN, conditionnement d'une matrice]
- headword: NaN
  english: not a number
  domain: hardware
  minLevel: 5
  texts: |
    Réponse spéciale de l'ordinateur quand un calcul n'a pas de sens, comme zéro divisé par zéro.
    Valeur particulière qui signale un résultat indéfini et qui contamine ensuite presque tous les calculs où elle intervient.
    Valeur flottante spéciale produite par une opération invalide, telle que 0/0 ou ∞ − ∞. Son apparition dans la perte révèle souvent une divergence ; elle sert aussi à noter les données manquantes.
    IEEE 754 la code par un exposant maximal et une fraction non nulle, en version silencieuse ou signalante. Elle n'est égale à rien, pas même à elle-même ; comme son produit par zéro reste indéfini, un masque multiplicatif ne l'élimine ni des sorties ni des gradients.
  formalism: |
    NaN ≠ NaN
    0 × NaN donne NaN
  related: [nombre à virgule flottante, stabilité numérique]
- headword: compression de modèle
  english: model compression
  domain: hardware
  minLevel: 5
  texts: |
    Ensemble des façons de faire maigrir un programme intelligent pour qu'il tienne dans un petit appareil.
    Ensemble des techniques qui rendent un réseau de neurones plus petit et moins coûteux, en conservant au mieux la qualité de ses réponses.
    Famille de méthodes réduisant la mémoire ou le calcul d'un réseau : élagage, quantification, distillation et factorisation de rang faible. Elles arbitrent entre coût d'inférence et qualité.
    Le taux de réduction ne prédit pas la latence, qui dépend des noyaux offerts par le matériel. Une exactitude moyenne préservée peut cacher une dégradation concentrée sur les classes rares ; les techniques se combinent, sans que leurs gains se multiplient nécessairement.
  references: |
    Han et al. | Deep Compression: Compressing Deep Neural Networks with Pruning, Trained Quantization and Huffman Coding | 2016
  related: [élagage de réseau, quantification, distillation de connaissances, IA frugale]
- headword: élagage de réseau
  english: network pruning
  domain: hardware
  aliases: [pruning]
  minLevel: 5
  texts: |
    Fait de couper les liaisons peu utiles d'un cerveau artificiel, comme les branches mortes d'un arbre.
    Technique qui allège un modèle en supprimant les connexions ou les neurones qui comptent le moins dans ses résultats.
    Suppression des paramètres jugés peu importants selon leur amplitude ou leur effet sur la perte. Elle se fait en une fois ou par étapes, généralement suivies d'un réentraînement.
    Les critères du second ordre estiment la hausse de perte par un développement de Taylor autour d'un minimum. Retirer des poids isolés préserve mieux la qualité, mais n'accélère guère un matériel dense ; retirer canaux ou têtes réduit directement les dimensions des calculs.
  formalism: |
    par amplitude : wᵢ ← 0 si |wᵢ| < τ
    τ : seuil
  references: |
    LeCun et al. | Optimal Brain Damage | 1989
  related: [compression de modèle, parcimonie structurée, hypothèse du ticket de loterie]
- headword: parcimonie structurée
  english: structured sparsity
  domain: hardware
  minLevel: 6
  texts: |
    Façon de placer les zéros d'un tableau selon un dessin régulier, pour que la puce les saute facilement.
    Organisation où les poids nuls d'un modèle forment des lignes, des blocs ou des motifs réguliers, que le matériel sait ignorer pour gagner du temps.
    Contrainte imposant aux coefficients nuls un motif exploitable par le matériel : canaux, blocs ou schéma N:M. Elle s'oppose à une dispersion libre des zéros, difficile à accélérer.
    Le motif 2:4, dit semi-structuré, garde au plus deux valeurs non nulles sur quatre et double le débit théorique des unités compatibles. Une pénalité de lasso par groupes annule des structures entières ; à taux égal, un motif plus rigide coûte généralement plus en exactitude.
  formalism: |
    motif N:M : ‖w‖₀ ≤ N
    w : chaque groupe de M poids consécutifs
  references: |
    Wen et al. | Learning Structured Sparsity in Deep Neural Networks | 2016
  related: [élagage de réseau, compression de modèle, cœur tensoriel]
- headword: quantification après entraînement
  english: post-training quantization
  domain: hardware
  acronym: PTQ
  aliases: [quantification post-entraînement]
  minLevel: 6
  texts: |
    Fait d'arrondir les nombres d'un programme qui a fini d'apprendre, sans lui redonner de leçons.
    Conversion d'un modèle déjà terminé vers des nombres plus courts, sans reprendre son apprentissage, pour le rendre plus léger.
    Famille de méthodes abaissant la précision des poids, voire des activations, d'un modèle figé, sans le réentraîner. Un petit jeu de calibration suffit à fixer les échelles.
    Les échelles d'activation sont statiques ou recalculées à l'exécution. L'arrondi au plus proche convient souvent sur huit bits ; en dessous, il faut reconstruire les sorties couche par couche et traiter les valeurs extrêmes, avec un risque d'ajustement excessif aux données de calibration.
  formalism: |
    q = clip(round(x / s) + z, qmin, qmax)
    s : échelle ; z : point zéro
  references: |
    Nagel et al. | A White Paper on Neural Network Quantization | 2021
  related: [quantification, GPTQ, AWQ, entraînement avec quantification simulée]
- headword: entraînement avec quantification simulée
  english: quantization-aware training
  domain: hardware
  acronym: QAT
  minLevel: 6
  texts: |
    Façon d'habituer un programme, pendant qu'il apprend, aux nombres arrondis qu'il devra utiliser plus tard.
    Apprentissage pendant lequel on imite les arrondis du futur appareil, afin que le modèle s'y adapte et perde moins en qualité.
    Optimisation qui insère arrondis et écrêtages dans la passe avant tout en mettant à jour des poids flottants. Le réseau apprend ainsi à compenser l'erreur de sa future représentation en basse précision.
    L'arrondi ayant une dérivée nulle presque partout, on le remplace au retour par l'identité dans la plage utile, estimateur biaisé dit straight-through. Les échelles peuvent être apprises ; à très peu de bits, les poids latents oscillent autour des seuils et perturbent les statistiques de normalisation.
  formalism: |
    aller : ŵ = s × clip(round(w / s), qmin, qmax)
    retour : ∂ŵ/∂w ≈ 1 dans la plage, 0 ailleurs
  references: |
    Jacob et al. | Quantization and Training of Neural Networks for Efficient Integer-Arithmetic-Only Inference | 2018
  related: [quantification, quantification après entraînement, réseau de neurones binaire]
- headword: réseau de neurones binaire
  english: binary neural network
  domain: hardware
  aliases: [réseau binarisé]
  minLevel: 6
  texts: |
    Cerveau artificiel simplifié à l'extrême, où chaque réglage vaut seulement « plus un » ou « moins un ».
    Modèle dont chaque poids ne prend que deux valeurs et tient donc sur un seul bit, ce qui le rend très léger.
    Modèle dont les poids, et souvent les activations, sont restreints à −1 et +1. Les produits scalaires se ramènent alors à des opérations XNOR suivies d'un comptage de bits.
    L'apprentissage conserve des poids latents réels et contourne la fonction signe par un gradient approché. Le stockage des couches concernées est divisé par 32 face à la simple précision ; des facteurs d'échelle et des couches extrêmes non binarisées limitent la perte d'exactitude.
  formalism: |
    xᵀw = 2 × popcount(XNOR(x, w)) − n
    x, w ∈ {−1, +1}ⁿ, codés sur n bits
  references: |
    Rastegari et al. | XNOR-Net: ImageNet Classification Using Binary Convolutional Neural Networks | 2016
  related: [quantification, entraînement avec quantification simulée, compression de modèle]
- headword: GPTQ
  english: GPTQ
  domain: hardware
  minLevel: 7
  texts: |
    Méthode qui arrondit un à un les nombres d'un grand programme, en retouchant les suivants pour rattraper chaque erreur.
    Méthode qui réduit les poids d'un grand modèle de langage à trois ou quatre bits, en compensant chaque arrondi sur les poids restants.
    Algorithme de quantification des poids, couche par couche, qui reporte l'erreur d'arrondi sur les colonnes non traitées grâce à une information du second ordre. Il n'utilise qu'un petit jeu de calibration.
    Traiter toutes les lignes dans le même ordre permet de partager la hessienne inverse, exploitée par factorisation de Cholesky et mises à jour par blocs. Les activations restant flottantes, le gain vient du trafic mémoire ; la qualité baisse nettement vers deux bits.
  formalism: |
    minimiser ‖WX − ŴX‖² sur Ŵ quantifiée
    hessienne : H = 2XXᵀ
    X : entrées de calibration de la couche
  references: |
    Frantar et al. | GPTQ: Accurate Post-Training Quantization for Generative Pre-trained Transformers | 2022
  related: [quantification après entraînement, AWQ, quantification]
- headword: AWQ
  english: activation-aware weight quantization
  domain: hardware
  minLevel: 7
  texts: |
    Méthode qui repère les réglages les plus sollicités d'un programme pour les protéger avant de tout arrondir.
    Méthode d'allègement qui observe où passent les signaux les plus forts d'un modèle, puis agrandit les poids concernés pour qu'ils souffrent moins de l'arrondi.
    Algorithme de quantification des poids qui protège les canaux associés aux fortes activations par un changement d'échelle. Le facteur inverse est appliqué aux entrées, ce qui préserve la fonction avant arrondi.
    L'échelle de chaque canal est une puissance de son amplitude moyenne d'activation, l'exposant étant choisi sur une grille. Sans rétropropagation ni compensation du second ordre, la méthode dépend peu du jeu de calibration et évite un stockage en formats mélangés.
  formalism: |
    WX ≈ Q(W diag(s)) diag(s)⁻¹ X
    s = a^α, α ∈ [0, 1]
    a : amplitude moyenne des entrées par canal
  references: |
    Lin et al. | AWQ: Activation-aware Weight Quantization for LLM Compression and Acceleration | 2023
  related: [quantification après entraînement, GPTQ, quantification]
- headword: latence
  english: latency
  domain: hardware
  minLevel: 4
  texts: |
    Temps d'attente entre le moment où l'on demande quelque chose à une machine et sa réponse.
    Durée qui sépare l'envoi d'une requête de la réception de son résultat, souvent mesurée en millisecondes.
    Temps de traitement d'une requête de bout en bout, somme de la transmission, de l'attente en file et du calcul. On la décrit par des centiles plutôt que par sa seule moyenne.
    Elle diverge à l'approche de la saturation, et le regroupement en lots l'échange contre du débit. Quand une requête attend cent serveurs indépendants, chacun lent une fois sur cent, elle est ralentie dans 63 % des cas : la queue de distribution domine.
  formalism: |
    file M/M/1 : temps moyen = 1 / (μ − λ)
    λ < μ : taux d'arrivée et de service
  references: |
    Dean et Barroso | The Tail at Scale | 2013
  related: [délai du premier jeton, débit, temps réel]
- headword: débit
  english: throughput
  domain: hardware
  minLevel: 4
  texts: |
    Quantité de demandes qu'une machine termine chaque seconde, comme les clients passant à une caisse.
    Nombre de tâches achevées par unité de temps, par exemple les images analysées ou les mots produits chaque seconde.
    Volume de travail utile qu'un système achève par unité de temps, exprimé en requêtes, en exemples ou en jetons par seconde. De grands lots l'augmentent souvent au détriment de la latence.
    Il est plafonné par la ressource la plus chargée ; en régime stable, la loi de Little le relie à la concurrence et au temps de séjour. Une comparaison suppose les mêmes longueurs d'entrée et de sortie et le même objectif de latence.
  formalism: |
    loi de Little : X = N / T
    X : débit ; N : requêtes en cours (moyenne)
    T : temps de séjour moyen
  related: [latence, bande passante mémoire, puissance de calcul]
- headword: délai du premier jeton
  english: time to first token
  domain: hardware
  acronym: TTFT
  minLevel: 6
  texts: |
    Temps qu'un assistant met à écrire le tout début de sa réponse.
    Durée entre l'envoi d'une question à un modèle de langage et l'apparition du tout début de son texte.
    Temps écoulé entre la soumission d'un prompt et le début du flux de sortie. Il comprend l'attente en file et le préremplissage, mais non le décodage de la suite.
    Le préremplissage, généralement limité par le calcul, croît avec la longueur du prompt ; un cache de préfixes le raccourcit. Le fractionner protège la cadence des autres requêtes mais retarde celle-ci, conflit que lève la séparation des serveurs de préremplissage et de décodage.
  formalism: |
    durée totale = TTFT + (n − 1) × t
    n : jetons produits ; t : intervalle moyen
  related: [latence, débit, serveur d'inférence]
- headword: temps réel
  english: real time
  domain: hardware
  minLevel: 4
  texts: |
    Fonctionnement d'une machine obligée de réagir avant qu'il soit trop tard, comme un frein automatique.
    Mode de fonctionnement où chaque résultat doit arriver avant une limite fixée, pour suivre le rythme des événements extérieurs.
    Régime d'un système dont la correction dépend autant du respect d'échéances que des valeurs calculées. La contrainte est dure si tout retard est une défaillance, souple s'il dégrade seulement le service.
    La garantie porte sur le pire temps d'exécution, que caches et accélérateurs partagés rendent difficile à borner. Sur un processeur, des tâches périodiques indépendantes et préemptibles, à échéance égale à la période, sont ordonnançables par échéance la plus proche si leur utilisation n'excède pas 1.
  formalism: |
    condition EDF : ∑ᵢ Cᵢ / Tᵢ ≤ 1
    Cᵢ : pire durée ; Tᵢ : période de la tâche i
  references: |
    Liu et Layland | Scheduling Algorithms for Multiprogramming in a Hard-Real-Time Environment | 1973
  related: [latence, IA embarquée, inférence par lots]
- headword: intensité arithmétique
  english: arithmetic intensity
  domain: hardware
  aliases: [intensité opérationnelle]
  minLevel: 6
  texts: |
    Nombre de calculs qu'une puce fait avec chaque information qu'elle est allée chercher.
    Rapport entre la quantité de calculs d'un programme et la quantité de données qu'il déplace pour les effectuer.
    Nombre d'opérations effectuées par octet échangé avec la mémoire. Comparé au rapport entre puissance de crête et bande passante de la machine, il indique quelle ressource limite un noyau.
    Elle reste en O(1) pour une opération élément par élément ou un produit matrice-vecteur, mais atteint O(n) pour un produit de matrices d'ordre n avec réutilisation idéale. En décodage, grossir le lot l'élève dans les couches linéaires, non dans l'attention, chaque séquence ayant son cache.
  formalism: |
    I = opérations / octets transférés
  related: [modèle roofline, bande passante mémoire, fusion d'opérateurs]
- headword: modèle roofline
  english: roofline model
  domain: hardware
  minLevel: 6
  texts: |
    Dessin en forme de toit qui montre si une puce est freinée par ses calculs ou par ses transports.
    Graphique qui donne la vitesse maximale d'un programme sur une machine et révèle s'il est limité par le processeur ou par la mémoire.
    Borne de performance égale au minimum de la puissance de crête et du produit de la bande passante par l'intensité arithmétique. En échelle logarithmique, elle dessine une pente suivie d'un plateau.
    Le coude indique l'intensité minimale qui sature les unités de calcul. La borne suppose un recouvrement parfait entre transferts et opérations, et ignore latences et coûts de lancement ; des plafonds supplémentaires représentent chaque niveau de cache ou chaque format numérique.
  formalism: |
    P ≤ min(Pmax, B × I)
    B : bande passante ; I : intensité arithmétique
  references: |
    Williams et al. | Roofline: An Insightful Visual Performance Model for Multicore Architectures | 2009
  related: [intensité arithmétique, bande passante mémoire, taux d'utilisation des FLOPS]
- headword: taux d'utilisation des FLOPS
  english: model FLOPs utilization
  domain: hardware
  acronym: MFU
  minLevel: 7
  texts: |
    Part de la force d'une machine qui sert vraiment à faire apprendre un programme.
    Pourcentage de la puissance théorique des processeurs réellement converti en calculs utiles pendant l'entraînement d'un modèle.
    Rapport entre les opérations par seconde strictement requises par un modèle, au débit observé, et la puissance de crête du matériel. Il mesure l'efficacité globale d'un entraînement.
    Contrairement au taux d'utilisation matérielle, il exclut le recalcul des activations et ne récompense donc pas le travail redondant. Communications, bulles de pipeline et noyaux limités par la mémoire l'abaissent ; sa valeur dépend de la crête retenue et du décompte de l'attention.
  formalism: |
    MFU ≈ 6 × N × T / P
    N : paramètres ; T : jetons par seconde
    P : crête cumulée, en opérations par seconde
  references: |
    Chowdhery et al. | PaLM: Scaling Language Modeling with Pathways | 2022
  related: [opération en virgule flottante, modèle roofline, débit]
- headword: noyau de calcul
  english: compute kernel
  domain: hardware
  aliases: [kernel GPU]
  minLevel: 6
  texts: |
    Petit bout de programme que des milliers d'ouvriers d'une carte graphique exécutent tous ensemble.
    Petite fonction envoyée à un processeur graphique pour y réaliser une opération précise sur beaucoup de données à la fois.
    Routine lancée par l'hôte sur un accélérateur et exécutée par une grille de fils parallèles. Chaque opérateur d'un réseau se traduit par une ou plusieurs de ces routines.
    Son rendement dépend de la coalescence des accès, du pavage en mémoire partagée, de la pression sur les registres et de la divergence des branchements. Un lancement coûtant quelques microsecondes, les petites opérations gagnent à être fusionnées ou rejouées sous forme de graphe capturé.
  related: [CUDA, Triton, fusion d'opérateurs, processeur graphique]
- headword: fusion d'opérateurs
  english: operator fusion
  domain: hardware
  aliases: [fusion de noyaux]
  minLevel: 6
  texts: |
    Astuce qui réunit plusieurs petits calculs en un seul, comme on fait toutes ses courses en un voyage.
    Optimisation qui regroupe plusieurs étapes successives d'un modèle en une seule, pour éviter d'écrire puis de relire les résultats intermédiaires.
    Transformation de compilation qui remplace plusieurs nœuds d'un graphe de calcul par un noyau unique. Les valeurs intermédiaires restent dans les registres, ce qui réduit le trafic mémoire et les lancements.
    Elle profite surtout aux chaînes élément par élément et aux épilogues de produits matriciels, comme un biais suivi d'une activation. Réductions globales et consommateurs multiples la contraignent ; poussée trop loin, elle sature les registres et diminue l'occupation du GPU.
  references: |
    Chen et al. | TVM: An Automated End-to-End Optimizing Compiler for Deep Learning | 2018
  related: [noyau de calcul, XLA, intensité arithmétique, FlashAttention]
- headword: vectorisation
  english: vectorization
  domain: hardware
  minLevel: 5
  texts: |
    Fait de réécrire un programme pour qu'il traite toute une liste d'un coup, au lieu d'avancer nombre par nombre.
    Manière de programmer qui remplace les boucles par des opérations sur des tableaux entiers, exécutées beaucoup plus vite.
    Réécriture d'un calcul scalaire itératif en opérations sur des tableaux, par le programmeur ou le compilateur. Elle supprime le coût d'interprétation des boucles et permet d'exploiter les instructions SIMD.
    Elle suppose des itérations indépendantes ou exprimables comme réductions ou balayages associatifs. La complexité asymptotique ne change pas, et les tableaux temporaires peuvent accroître la mémoire ; une transformation comme vmap ajoute automatiquement un axe de lot à une fonction écrite pour un exemple.
  related: [SIMD, broadcasting, NumPy]
- headword: broadcasting
  english: broadcasting
  domain: hardware
  minLevel: 5
  texts: |
    Règle qui répète automatiquement un petit tableau de nombres pour l'ajuster à un plus grand.
    Mécanisme qui permet de combiner des tableaux de tailles différentes, par exemple d'ajouter la même ligne à toutes celles d'une matrice.
    Extension implicite des axes de taille 1 lors d'une opération élément par élément entre tenseurs. Les formes sont alignées par la droite ; deux dimensions sont compatibles si elles sont égales ou si l'une vaut 1.
    Un pas mémoire nul évite de copier l'opérande, mais le résultat est bien alloué en entier ; le gradient se somme sur les axes étendus. Soustraire des formes (n, 1) et (n) produit silencieusement une matrice n × n, erreur classique dans une perte.
  formalism: |
    formes (m, 1) et (1, n) → (m, n)
    Cᵢⱼ = Aᵢ₁ + B₁ⱼ
  related: [vectorisation, NumPy, tenseur]
- headword: compilation à la volée
  english: just-in-time compilation
  domain: hardware
  acronym: JIT
  aliases: [compilation juste-à-temps]
  minLevel: 5
  texts: |
    Traduction d'un programme dans la langue de la machine au moment même où l'on s'en sert.
    Technique qui transforme des parties d'un programme en code machine rapide pendant son exécution, puis réutilise cette traduction aux appels suivants.
    Génération de code natif pendant l'exécution, spécialisée selon les types et les formes observés. Le premier appel paie la traduction, que les suivants amortissent grâce à un cache.
    La capture par traçage fige le flot de contrôle rencontré et ne rejoue pas les effets de bord du langage hôte. Des gardes vérifient les hypothèses de spécialisation ; formes variables et ruptures de graphe provoquent des recompilations ou des retours à l'interpréteur.
  references: |
    Aycock | A Brief History of Just-In-Time | 2003
  related: [exécution immédiate, XLA, JAX, fusion d'opérateurs]
- headword: exécution immédiate
  english: eager execution
  domain: hardware
  aliases: [mode eager]
  minLevel: 6
  texts: |
    Façon de travailler où l'ordinateur fait chaque calcul dès qu'il le lit, sans préparer de plan.
    Mode d'une bibliothèque d'apprentissage où chaque opération est lancée dès son appel, ce qui permet d'examiner les résultats pas à pas.
    Mode d'évaluation où les opérations tensorielles sont lancées au fil du programme, sans construction préalable d'un graphe statique. Il autorise le flot de contrôle et les outils de débogage du langage hôte.
    Le graphe de différentiation est réenregistré à chaque passe, ce qui convient aux structures dynamiques mais prive d'optimisations globales. Sur GPU, les lancements restent asynchrones : lire une valeur force une synchronisation, et un chronométrage qui l'omet ne mesure que la mise en file.
  references: |
    Paszke et al. | PyTorch: An Imperative Style, High-Performance Deep Learning Library | 2019
  related: [compilation à la volée, PyTorch, graphe de calcul]
- headword: FlashAttention
  english: FlashAttention
  domain: hardware
  minLevel: 6
  texts: |
    Astuce qui compare les mots d'un long texte par petits paquets, sans jamais écrire l'immense tableau complet.
    Méthode qui accélère les transformeurs en comparant les mots bloc par bloc dans la mémoire la plus rapide de la puce, sans changer le résultat.
    Algorithme exact qui calcule l'attention par tuiles en mémoire sur puce, sans matérialiser la matrice des scores. La mémoire devient linéaire en longueur de séquence, mais le nombre d'opérations reste quadratique.
    Un softmax en ligne entretient, pour chaque requête, le maximum et la somme de normalisation ; la passe arrière recalcule les scores à partir de ces statistiques. Le gain provient des transferts évités vers la HBM, malgré un surcroît d'opérations arithmétiques.
  formalism: |
    accès HBM : Θ(n²d² / M) au lieu de Θ(nd + n²)
    n : longueur ; d : dimension d'une tête
    M : taille de la mémoire sur puce
  references: |
    Dao et al. | FlashAttention: Fast and Memory-Efficient Exact Attention with IO-Awareness | 2022
  related: [mécanisme d'attention, PagedAttention, fusion d'opérateurs, recalcul des activations]
- headword: PagedAttention
  english: PagedAttention
  domain: hardware
  minLevel: 7
  texts: |
    Astuce qui range les souvenirs de chaque conversation dans de petites cases distribuées au besoin, pour éviter le gaspillage.
    Méthode qui découpe en petits blocs la mémoire des textes en cours de génération, afin de servir plus d'utilisateurs sur la même carte.
    Gestion du cache clé-valeur par blocs non contigus de taille fixe, inspirée de la mémoire virtuelle. Une table associe blocs logiques et physiques, alloués à mesure que la séquence s'allonge.
    La fragmentation externe disparaît, et la fragmentation interne se limite au dernier bloc de chaque séquence. Comptage de références et copie sur écriture permettent de partager un préfixe entre échantillons ; l'indirection ralentit le noyau, mais des lots plus grands augmentent le débit.
  references: |
    Kwon et al. | Efficient Memory Management for Large Language Model Serving with PagedAttention | 2023
  related: [vLLM, cache clé-valeur, traitement par lots continu, FlashAttention]
- headword: traitement par lots continu
  english: continuous batching
  domain: hardware
  aliases: [in-flight batching]
  minLevel: 6
  texts: |
    Organisation où une nouvelle question prend la place d'une autre dès qu'elle est finie, comme sur un télésiège.
    Méthode qui fait entrer et sortir les demandes d'un groupe pendant la génération, sans attendre que la réponse la plus longue soit terminée.
    Ordonnancement qui recompose le groupe de requêtes à chaque itération de décodage. Les séquences achevées libèrent aussitôt leur place, ce qui accroît le débit quand les longueurs de sortie varient.
    Les couches linéaires traitent ensemble tous les jetons, tandis que l'attention respecte la longueur propre à chaque séquence. L'admission est bornée par le cache clé-valeur, dont la croissance imprévisible impose des préemptions ; un long préremplissage non fractionné retarde les décodages en cours.
  references: |
    Yu et al. | Orca: A Distributed Serving System for Transformer-Based Generative Models | 2022
  related: [inférence par lots, PagedAttention, serveur d'inférence, vLLM]
- headword: inférence par lots
  english: batch inference
  domain: hardware
  aliases: [inférence hors ligne]
  minLevel: 5
  texts: |
    Fait de donner à un programme une grosse pile de questions à traiter plus tard, par exemple la nuit.
    Utilisation d'un modèle sur un grand ensemble de données accumulées, en une seule fois, quand personne n'attend de réponse immédiate.
    Calcul différé des prédictions sur un ensemble d'entrées connu d'avance, dont les résultats sont stockés. Il privilégie le débit et le coût, à l'inverse du service en ligne.
    L'absence d'échéance courte permet de trier les entrées par longueur et d'employer des machines interruptibles, à condition que les tâches soient idempotentes. Les prédictions vieillissent entre deux exécutions et ne couvrent pas les entités apparues depuis, ce qui motive des architectures hybrides.
  related: [traitement par lots continu, inférence, débit, serveur d'inférence]
- headword: serveur d'inférence
  english: inference server
  domain: hardware
  minLevel: 5
  texts: |
    Guichet informatique qui reçoit les questions, les passe à une intelligence artificielle et renvoie ses réponses.
    Logiciel qui garde un modèle chargé en mémoire et répond, par le réseau, aux demandes de prédiction des applications.
    Service qui expose des modèles entraînés derrière une interface réseau et gère files d'attente, regroupement des requêtes et versions. Il mutualise les accélérateurs entre de nombreux clients.
    Il maximise le débit sous un objectif de latence en réglant taille des lots, attente maximale et contrôle d'admission. Le chargement des poids ralentit l'ajout de répliques ; pour un modèle autorégressif, le cache rend avantageux un routage tenant compte des préfixes.
  references: |
    Crankshaw et al. | Clipper: A Low-Latency Online Prediction Serving System | 2017
  related: [serveur, déploiement de modèle, vLLM, Ollama]
