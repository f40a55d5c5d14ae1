- headword: processeur graphique
  english: graphics processing unit
  domain: hardware
  acronym: GPU
  aliases: [carte graphique]
  minLevel: 3
  category: processor
  texts: |
    Pièce d'ordinateur, née pour les jeux vidéo, qui fait des milliers de petits calculs en même temps.
    Composant conçu pour afficher des images, dont les milliers d'unités de calcul simultané servent aussi à entraîner et à faire fonctionner les IA.
    Circuit massivement parallèle, issu du rendu d'images, qui applique les mêmes instructions à de nombreuses données. Son débit et sa bande passante mémoire conviennent aux produits matriciels des réseaux de neurones.
    Il exécute des groupes de fils selon le modèle SIMT et masque la latence mémoire en alternant entre eux ; les branchements divergents le pénalisent. Sa puissance de crête n'est atteinte qu'à forte intensité arithmétique, d'où le pavage, la fusion d'opérateurs et la précision réduite.
  formalism: |
    débit ≤ min(P, B × I)
    P : puissance de crête ; B : bande passante
    I : opérations par octet transféré
  references: |
    Raina et al. | Large-Scale Deep Unsupervised Learning Using Graphics Processors | 2009
  related: [processeur central, TPU, accélérateur d'IA, puce électronique]
- headword: processeur central
  english: central processing unit
  domain: hardware
  acronym: CPU
  aliases: [microprocesseur]
  minLevel: 2
  category: processor
  texts: |
    Chef d'orchestre de l'ordinateur, qui exécute très vite les ordres des programmes.
    Composant principal d'un ordinateur, capable d'exécuter toutes sortes d'instructions très rapidement et de coordonner les autres composants.
    Circuit généraliste doté de cœurs puissants mais peu nombreux, optimisé pour la latence des tâches séquentielles. En IA, il prépare les données, pilote les accélérateurs et suffit à exécuter les petits modèles.
    Caches hiérarchiques, prédiction de branchement et exécution dans le désordre y occupent une surface que les accélérateurs consacrent à l'arithmétique. Ses extensions vectorielles accélèrent l'inférence quantifiée, mais la bande passante de la mémoire vive borne le débit de génération des grands modèles.
  formalism: |
    durée = N × CPI / f
    N : instructions ; f : fréquence
    CPI : cycles par instruction
  references: |
    Hennessy et Patterson | Computer Architecture: A Quantitative Approach | 1990
  related: [processeur graphique, cœur de processeur, puce électronique]
- headword: TPU
  english: tensor processing unit
  domain: hardware
  aliases: [unité de traitement tensoriel]
  minLevel: 5
  category: processor
  texts: |
    Pièce d'ordinateur inventée par Google uniquement pour les calculs de l'intelligence artificielle.
    Circuit conçu par Google spécialement pour les multiplications de grands tableaux de nombres dont les réseaux de neurones ont besoin.
    Accélérateur spécialisé de Google, annoncé en 2016 et bâti autour de multiplicateurs matriciels en précision réduite. De nombreux exemplaires sont interconnectés en grappes pour entraîner de grands modèles.
    Son réseau systolique fait circuler les opérandes entre cellules voisines, ce qui économise les accès mémoire. La première génération, limitée à l'inférence, comptait 256 × 256 multiplicateurs sur huit bits ; la deuxième a ajouté l'entraînement en bfloat16. Le compilateur XLA privilégie les formes statiques.
  references: |
    Jouppi et al. | In-Datacenter Performance Analysis of a Tensor Processing Unit | 2017
  related: [processeur graphique, accélérateur d'IA, réseau systolique, puce électronique]
- headword: puce électronique
  english: chip
  domain: hardware
  aliases: [circuit intégré]
  minLevel: 1
  texts: |
    Petite plaque grande comme un ongle, remplie de minuscules interrupteurs qui calculent.
    Petit morceau de silicium sur lequel sont gravés jusqu'à des milliards de transistors, pour calculer ou garder des informations.
    Fragment de semi-conducteur réunissant des transistors et leurs connexions, fabriqué par photolithographie. Sa densité, sa consommation et ses liaisons avec la mémoire déterminent la puissance de calcul disponible.
    La fin de la réduction des tensions, au milieu des années 2000, a fait de la dissipation thermique la contrainte dominante et favorisé parallélisme et spécialisation. Le champ d'exposition et le rendement de fabrication bornent la surface, d'où l'assemblage de chiplets et l'empilement de mémoire.
  formalism: |
    P ≈ α C V² f
    P : puissance dynamique ; α : taux d'activité
    C : capacité ; V : tension ; f : fréquence
  references: |
    Moore | Cramming More Components onto Integrated Circuits | 1965
  related: [transistor, semi-conducteur, processeur central, loi de Moore]
- headword: centre de données
  english: data center
  domain: hardware
  aliases: [datacenter]
  minLevel: 2
  texts: |
    Immense bâtiment rempli d'ordinateurs qui travaillent jour et nuit et qu'il faut refroidir.
    Bâtiment qui abrite de nombreux serveurs pour stocker des informations et faire tourner des services en ligne, en consommant beaucoup d'électricité.
    Installation qui héberge serveurs, stockage et réseau, avec une alimentation et un refroidissement redondants. Les charges d'IA y concentrent une forte puissance par baie, ce qui pousse au refroidissement liquide.
    L'indicateur PUE ne mesure que le surcoût de l'infrastructure, non l'utilité du calcul. Un bilan complet ajoute l'intensité carbone de l'électricité, l'eau consommée et la fabrication du matériel ; les entraînements synchrones provoquent en outre de brusques variations de puissance appelée.
  formalism: |
    PUE = énergie totale / énergie informatique ≥ 1
  references: |
    Barroso et Hölzle | The Datacenter as a Computer | 2009
  related: [serveur, informatique en nuage, supercalculateur, indicateur d'efficacité énergétique]
- headword: supercalculateur
  english: supercomputer
  domain: hardware
  aliases: [superordinateur]
  minLevel: 2
  texts: |
    Machine géante, aussi puissante que des milliers d'ordinateurs unis sur un même problème.
    Machine formée de milliers de processeurs reliés, qui travaillent ensemble sur un même problème énorme, comme prévoir le climat ou entraîner une IA.
    Système de très haute performance dont les nœuds, reliés par un réseau à faible latence, exécutent une même tâche parallèle. Les plus puissants dépassent un milliard de milliards d'opérations par seconde.
    Le classement TOP500 repose sur la résolution d'un système linéaire dense en double précision, peu comparable aux débits en précision réduite annoncés pour l'IA. Communications collectives, fraction séquentielle et pannes, d'autant plus fréquentes que les nœuds sont nombreux, limitent l'accélération réelle.
  formalism: |
    accélération ≤ 1 / (s + (1 − s) / N)
    s : fraction séquentielle ; N : processeurs
  related: [calcul haute performance, grappe de calcul, centre de données, opération en virgule flottante]
- headword: informatique en nuage
  english: cloud computing
  domain: hardware
  aliases: [cloud, infonuagique]
  minLevel: 3
  texts: |
    Fait d'utiliser par Internet des ordinateurs situés très loin, à la place du sien.
    Location, par Internet, de stockage, de logiciels ou de puissance de calcul situés sur les machines d'un fournisseur.
    Fourniture à la demande de ressources mutualisées, accessibles par le réseau et facturées à l'usage. On distingue la location d'infrastructure, de plateforme et de logiciel, dont relève l'accès aux modèles par API.
    La virtualisation et le multiplexage des charges procurent l'élasticité et changent un investissement en dépense courante. En contrepartie viennent la latence, les frais de transfert, la dépendance au fournisseur et l'exposition à des droits étrangers ; la rareté des accélérateurs peut imposer des réservations longues.
  references: |
    Mell et Grance | The NIST Definition of Cloud Computing | 2011
  related: [centre de données, serveur, informatique en périphérie, souveraineté numérique]
- headword: opération en virgule flottante
  english: floating-point operation
  domain: hardware
  acronym: FLOP
  aliases: [FLOPS]
  minLevel: 5
  texts: |
    Un seul petit calcul, addition ou multiplication, que l'on compte pour mesurer le travail d'un ordinateur.
    Calcul élémentaire, comme une addition de deux nombres non entiers, qui sert d'unité pour chiffrer le travail demandé par l'entraînement d'une IA.
    Calcul arithmétique élémentaire sur des réels représentés par un signe, une mantisse et un exposant. Leur nombre total mesure un coût, à ne pas confondre avec leur nombre par seconde, qui mesure un débit.
    Une multiplication-accumulation compte par convention pour deux. Le décompte ignore la précision et les mouvements de données, si bien qu'il prédit mal durée et énergie ; l'arrondi rend l'addition non associative, d'où des résultats variables selon l'ordre des réductions parallèles.
  formalism: |
    produit de matrices m × n et n × p :
    environ 2mnp opérations
  references: |
    Goldberg | What Every Computer Scientist Should Know About Floating-Point Arithmetic | 1991
  related: [nombre à virgule flottante, puissance de calcul, multiplication-accumulation, supercalculateur]
- headword: quantification
  english: quantization
  domain: hardware
  minLevel: 5
  texts: |
    Façon d'alléger un programme en arrondissant tous ses nombres, pour qu'il prenne moins de place.
    Technique qui arrondit les nombres d'un modèle pour les écrire avec moins de chiffres, ce qui le rend plus léger et souvent plus rapide.
    Compression qui représente les poids, et parfois les activations, sur peu de bits, par exemple huit ou quatre. Appliquée après l'entraînement ou simulée pendant celui-ci, elle échange un peu de qualité contre de la mémoire.
    Le pas arbitre entre erreur d'arrondi et écrêtage, et se règle par tenseur, par canal ou par groupe. Les activations extrêmes des grands transformeurs demandent un traitement particulier ; l'arrondi ayant une dérivée presque partout nulle, l'entraînement recourt à l'estimateur straight-through.
  formalism: |
    q = écrêter(arrondi(x / s) + z, 0, 2ᵇ − 1)
    x ≈ s (q − z)
    s : pas ; z : point zéro ; b : bits
  references: |
    Jacob et al. | Quantization and Training of Neural Networks for Efficient Integer-Arithmetic-Only Inference | 2018
  related: [compression de modèle, quantification après entraînement, INT8, IA embarquée]
- headword: IA embarquée
  english: on-device AI
  domain: hardware
  aliases: [intelligence artificielle embarquée, edge AI]
  minLevel: 4
  texts: |
    Programme « intelligent » qui fonctionne directement dans une montre ou un téléphone, même sans Internet.
    Fonctionnement d'un modèle directement dans un appareil, comme un téléphone ou une voiture, sans envoyer les informations à un serveur lointain.
    Exécution de modèles sur le terminal qui recueille les données, sous de fortes contraintes de mémoire et d'énergie. Elle réduit la latence, fonctionne hors connexion et limite la circulation d'informations personnelles.
    Les accès à la mémoire externe coûtent bien plus d'énergie que l'arithmétique, d'où une conception conjointe du réseau et du matériel, avec quantification, élagage et distillation. L'hétérogénéité des puces complique le déploiement, et des poids stockés chez l'utilisateur sont exposés à l'extraction.
  references: |
    Sze et al. | Efficient Processing of Deep Neural Networks: A Tutorial and Survey | 2017
  related: [informatique en périphérie, TinyML, processeur neuronal, quantification]
