- headword: ordinateur
  english: computer
  domain: hardware
  minLevel: 1
  texts: |
    Machine, souvent munie d'un écran et d'un clavier, qui suit des programmes pour calculer, écrire ou jouer.
    Machine électronique programmable qui reçoit des informations, les garde en mémoire et les transforme en suivant des instructions.
    Machine programmable de traitement de l'information, composée de processeurs, de mémoire et d'entrées-sorties. Le programme étant enregistré, elle change de tâche sans modification de ses circuits.
    À la finitude de sa mémoire près, il réalise une machine de Turing universelle : les architectures diffèrent par le coût des calculs, non par les fonctions calculables. Le jeu d'instructions sert de contrat entre le logiciel et la microarchitecture.
  related: [serveur, processeur central, architecture de von Neumann, logiciel]
- headword: logiciel
  english: software
  domain: hardware
  minLevel: 2
  texts: |
    Ensemble d'instructions installé dans un appareil pour lui dire quoi faire, comme un jeu ou une application.
    Ensemble de programmes et de fichiers qui font fonctionner un appareil informatique, par opposition à ses pièces matérielles.
    Ensemble des programmes, des données associées et de la documentation nécessaires à un traitement informatique. On distingue la couche système, qui gère le matériel, et les applications.
    Lorsqu'il intègre un modèle appris, une part de son comportement découle des données plutôt que d'une spécification. Relire le code ne suffit plus : dépendances aux données, boucles de rétroaction et absence d'oracle de test créent une dette technique particulière.
  references: |
    Sculley et al. | Hidden Technical Debt in Machine Learning Systems | 2015
  related: [ordinateur, algorithme, logiciel libre]
- headword: serveur
  english: server
  domain: hardware
  minLevel: 3
  texts: |
    Ordinateur toujours allumé qui répond aux demandes d'autres appareils, par exemple pour leur envoyer une page web.
    Machine reliée à un réseau, qui fournit à distance des fichiers, des pages ou des calculs aux appareils qui les réclament.
    Ordinateur ou processus qui attend les requêtes de clients et y répond par un réseau. Le matériel est généralement monté en baie et conçu pour fonctionner sans interruption.
    Un nœud d'entraînement associe couramment quatre ou huit accélérateurs à des processeurs hôtes et à plusieurs cartes réseau. Les liaisons internes étant plus rapides que celles entre nœuds, cette frontière dicte le placement des différentes formes de parallélisme.
  related: [ordinateur, serveur d'inférence, centre de données, grappe de calcul]
- headword: bit
  english: bit
  domain: hardware
  aliases: [chiffre binaire]
  minLevel: 3
  texts: |
    Plus petit morceau d'information d'un ordinateur : 0 ou 1, comme une lampe éteinte ou allumée.
    Unité élémentaire de l'informatique, qui ne prend que deux valeurs et dont les suites codent nombres, textes et images.
    Chiffre de la numération binaire, et unité de quantité d'information correspondant au choix entre deux issues équiprobables. Une suite de n chiffres binaires distingue 2ⁿ états.
    Il faut distinguer l'unité de stockage de l'unité d'information, aussi nommée shannon : un symbole binaire déséquilibré porte moins d'une unité d'entropie. Une perte calculée en logarithmes naturels s'exprime en nats et se convertit par division par ln 2.
  formalism: |
    I(x) = −log₂ p(x), en bits
  references: |
    Shannon | A Mathematical Theory of Communication | 1948
  related: [octet, qubit, entropie]
- headword: octet
  english: byte
  domain: hardware
  minLevel: 3
  texts: |
    Paquet de huit 0 ou 1, assez grand pour garder une lettre simple dans un ordinateur.
    Groupe de huit bits, capable de prendre 256 valeurs, qui sert d'unité pour la taille des fichiers et des mémoires.
    Suite de huit bits formant la plus petite unité adressable de la plupart des ordinateurs. Ses multiples sont décimaux, comme le gigaoctet, ou binaires, comme le gibioctet.
    UTF-8 code chaque point de code sur un à quatre octets. Prendre leurs 256 valeurs comme alphabet de base supprime les jetons inconnus, mais allonge les séquences des écritures non latines peu représentées dans le vocabulaire appris.
  formalism: |
    1 o = 8 bits
    1 Go = 10⁹ o ; 1 Gio = 2³⁰ o
  related: [bit, mémoire vive, INT8]
- headword: transistor
  english: transistor
  domain: hardware
  minLevel: 3
  texts: |
    Minuscule interrupteur commandé par l'électricité ; une puce peut en contenir des milliards.
    Composant électronique qui bloque, laisse passer ou amplifie un courant selon un signal de commande, brique de base des processeurs.
    Dispositif semi-conducteur dans lequel une électrode commande le courant circulant entre deux autres. Employé en commutation, il réalise les portes logiques ; il fut inventé aux laboratoires Bell en 1947.
    En logique CMOS, la puissance dynamique croît comme la fréquence et le carré de la tension. Les courants de fuite limitent l'abaissement de celle-ci ; les structures FinFET puis à grille enrobante rétablissent le contrôle électrostatique des canaux courts.
  related: [semi-conducteur, puce électronique, loi de Moore]
- headword: semi-conducteur
  english: semiconductor
  domain: hardware
  minLevel: 4
  texts: |
    Matière, comme le silicium, qui laisse plus ou moins passer l'électricité et sert à fabriquer les puces.
    Matériau intermédiaire entre un métal et un isolant, dont on sait régler la capacité à transporter le courant.
    Matériau à bande interdite modérée, dont la conductivité se contrôle par dopage, champ électrique ou éclairement. Par extension, le mot désigne les composants qui en sont faits.
    Le dopage déplace le niveau de Fermi et rend majoritaires les électrons (type n) ou les trous (type p). Le silicium, de bande interdite voisine de 1,1 eV, possède un oxyde stable, mais son gap indirect en fait un mauvais émetteur de lumière.
  related: [transistor, puce électronique, fonderie de semi-conducteurs]
- headword: mémoire vive
  english: random-access memory
  domain: hardware
  acronym: RAM
  minLevel: 3
  texts: |
    Espace de travail où l'ordinateur garde ce qu'il utilise, et qui se vide quand on l'éteint.
    Composant qui conserve les programmes ouverts et leurs données ; bien plus rapide qu'un disque, il perd son contenu sans courant.
    Mémoire principale volatile, lisible et modifiable à n'importe quelle adresse, où résident les programmes en cours d'exécution. Elle se situe entre les caches et le stockage de masse.
    Une cellule DRAM associe un transistor à un condensateur qu'il faut rafraîchir ; la SRAM, plus rapide mais moins dense, sert aux caches. L'organisation en bancs et en lignes rend les accès séquentiels nettement plus efficaces que les accès dispersés.
  related: [mémoire vidéo, mémoire cache, mémoire unifiée, bande passante mémoire]
- headword: base de données
  english: database
  domain: hardware
  minLevel: 3
  texts: |
    Grand classeur informatique où des informations sont rangées pour être retrouvées et corrigées facilement.
    Collection organisée d'informations, conservée durablement, que plusieurs programmes peuvent interroger et mettre à jour, comme le catalogue d'une bibliothèque.
    Ensemble structuré et persistant d'enregistrements, administré par un système qui gère requêtes, intégrité et accès concurrents. Le modèle relationnel l'organise en tables liées par des clés.
    Les transactions ACID garantissent atomicité, cohérence, isolation et durabilité ; les index accélèrent les lectures aux dépens des écritures. En cas de partition du réseau, un système réparti doit arbitrer entre cohérence forte et disponibilité, selon le théorème CAP.
  references: |
    Codd | A Relational Model of Data for Large Shared Data Banks | 1970
  related: [entrepôt de données, lac de données, SQL, jeu de données]
- headword: puissance de calcul
  english: compute
  domain: hardware
  minLevel: 3
  texts: |
    Quantité d'opérations qu'une machine peut faire en une seconde.
    Capacité d'une machine ou d'un parc de machines à effectuer beaucoup d'opérations en peu de temps, ressource indispensable à l'entraînement.
    Ressource de traitement disponible, mesurée en opérations en virgule flottante par seconde. Le terme anglais désigne aussi le total des opérations consommées par un entraînement, qui est une quantité et non un débit.
    Pour un transformeur dense, l'entraînement coûte environ six opérations par paramètre et par jeton, hors terme quadratique de l'attention. Les valeurs de crête ne se comparent qu'à format numérique et hypothèse de parcimonie identiques, et dépassent nettement le débit soutenu.
  formalism: |
    C ≈ 6 × N × D
    C : opérations ; N : paramètres ; D : jetons
  references: |
    Kaplan et al. | Scaling Laws for Neural Language Models | 2020
  related: [opération en virgule flottante, heure-GPU, débit, seuil de calcul]
- headword: loi de Moore
  english: Moore's law
  domain: hardware
  minLevel: 4
  texts: |
    Constat que le nombre de minuscules interrupteurs d'une puce double environ tous les deux ans.
    Observation, due à un cofondateur d'Intel, selon laquelle le nombre de transistors par puce double à intervalles réguliers.
    Tendance empirique à la croissance exponentielle du nombre de composants par circuit intégré. Énoncée en 1965 avec un doublement annuel, elle fut révisée en 1975 à un doublement tous les deux ans.
    L'énoncé initial est économique : il porte sur la complexité qui minimise le coût par composant, non sur la vitesse. La fin de la mise à l'échelle de Dennard, vers 2005, a plafonné les fréquences et reporté les gains sur le parallélisme et la spécialisation.
  formalism: |
    N(t) ≈ N₀ × 2^(t/2), t en années
  references: |
    Moore | Cramming More Components onto Integrated Circuits | 1965
  related: [transistor, finesse de gravure, puissance de calcul]
- headword: accélérateur d'IA
  english: AI accelerator
  domain: hardware
  minLevel: 4
  texts: |
    Nom général des puces ajoutées à un ordinateur pour faire plus vite les calculs de l'intelligence artificielle.
    Famille de circuits spécialisés qui déchargent le processeur principal des calculs des réseaux de neurones, pour gagner du temps et de l'énergie.
    Classe de coprocesseurs optimisés pour l'algèbre linéaire de l'apprentissage, qui regroupe GPU, TPU et NPU. Ils misent sur le parallélisme massif, la précision réduite et la réutilisation locale des données.
    Déplacer un opérande depuis la DRAM coûte bien plus d'énergie que le multiplier. Les architectures se distinguent donc par leur flot de données, à poids, sorties ou lignes stationnaires ; le gain réel dépend aussi des opérateurs couverts par le compilateur.
  references: |
    Sze et al. | Efficient Processing of Deep Neural Networks: A Tutorial and Survey | 2017
  related: [processeur neuronal, TPU, processeur graphique, ASIC]
- headword: processeur neuronal
  english: neural processing unit
  domain: hardware
  acronym: NPU
  minLevel: 4
  category: processor
  texts: |
    Petite partie d'un téléphone qui reconnaît les visages ou la voix sans trop vider la batterie.
    Circuit intégré aux téléphones et aux ordinateurs portables pour exécuter sur place des modèles d'IA en consommant peu.
    Coprocesseur consacré à l'inférence à faible consommation, généralement intégré à un système sur puce. Il associe des rangées de multiplieurs en précision réduite à une mémoire locale.
    Il exige souvent un graphe compilé, des formes statiques et des poids quantifiés ; un opérateur non pris en charge provoque un repli coûteux sur le processeur central. Les TOPS annoncés ignorent la bande passante mémoire, qui borne pourtant le décodage autorégressif.
  related: [accélérateur d'IA, TPU, système sur puce, IA embarquée]
- headword: FPGA
  english: field-programmable gate array
  domain: hardware
  aliases: [circuit logique programmable]
  minLevel: 5
  category: processor
  texts: |
    Puce dont on peut refaire les branchements après sa fabrication, comme un jeu de construction.
    Circuit reconfigurable dont l'utilisateur définit lui-même le câblage interne, afin d'obtenir un matériel adapté à sa tâche sans fabriquer de puce.
    Circuit intégré formé de blocs logiques et d'interconnexions programmables après fabrication. Décrit en VHDL ou en Verilog, il réalise des chemins de données sur mesure à latence déterministe.
    Tables de correspondance, blocs DSP et mémoires embarquées autorisent des largeurs de mots arbitraires, propices aux réseaux très quantifiés. Le routage programmable coûte en surface, en fréquence et en énergie face à un ASIC, mais épargne les frais de masques.
  related: [ASIC, accélérateur d'IA, puce électronique]
- headword: ASIC
  english: application-specific integrated circuit
  domain: hardware
  aliases: [circuit intégré spécifique]
  minLevel: 5
  category: processor
  texts: |
    Puce fabriquée sur mesure pour un seul travail, et dont les circuits ne peuvent plus changer.
    Circuit conçu pour une application précise et figé à la fabrication, très efficace mais coûteux à mettre au point.
    Circuit intégré dont la logique est définitivement gravée pour une application donnée. Il sacrifie la souplesse d'un processeur généraliste ou d'un FPGA à l'efficacité en surface et en énergie.
    Les coûts non récurrents de conception, de vérification et de masques ne s'amortissent qu'en grand volume. Le cycle de développement expose à l'obsolescence si les modèles changent, d'où le maintien d'une programmabilité restreinte à un domaine, comme dans le TPU.
  related: [FPGA, TPU, accélérateur d'IA, puce électronique]
- headword: microcontrôleur
  english: microcontroller
  domain: hardware
  acronym: MCU
  minLevel: 4
  category: processor
  texts: |
    Tout petit ordinateur bon marché, caché dans un jouet ou un lave-linge pour le commander.
    Puce simple et sobre qui réunit un petit processeur, un peu de mémoire et des broches pour lire des capteurs ou piloter des moteurs.
    Circuit de commande embarquée intégrant un cœur modeste, de la mémoire flash, de la SRAM et des périphériques. Il fonctionne sans système d'exploitation ou sous un noyau temps réel.
    Avec souvent quelques dizaines à centaines de kilooctets de SRAM, le pic d'activations contraint l'inférence autant que les poids, logés en flash. On privilégie l'allocation statique et l'arithmétique entière ; l'autonomie dépend surtout de la part du temps passée en veille.
  related: [système sur puce, TinyML, IA embarquée, processeur central]
- headword: processeur de signal numérique
  english: digital signal processor
  domain: hardware
  acronym: DSP
  minLevel: 5
  category: processor
  texts: |
    Puce spécialisée qui nettoie ou transforme les sons et les ondes radio au moment où ils arrivent.
    Circuit programmable conçu pour filtrer et analyser en continu des mesures échantillonnées, comme le son d'un microphone.
    Microprocesseur optimisé pour le filtrage et la transformée de Fourier en temps réel. Il offre une multiplication-accumulation par cycle, un adressage circulaire et des boucles matérielles.
    L'architecture Harvard permet de lire simultanément instruction et opérandes ; arithmétique saturante et bits de garde maîtrisent les débordements en virgule fixe. Les variantes VLIW et vectorielles exécutent aussi de petits réseaux, notamment pour la détection permanente d'un mot de réveil.
  related: [multiplication-accumulation, microcontrôleur, processeur neuronal]
- headword: système sur puce
  english: system on a chip
  domain: hardware
  acronym: SoC
  minLevel: 4
  texts: |
    Presque tout l'ordinateur d'un téléphone, réuni sur un seul petit carré de silicium.
    Circuit unique qui rassemble processeur, partie graphique, modem et autres fonctions d'un appareil, pour économiser place et énergie.
    Circuit intégré réunissant des unités hétérogènes, telles que CPU, GPU, NPU et contrôleurs, autour d'une interconnexion commune. À la différence d'un microcontrôleur, il exécute généralement un système d'exploitation complet.
    Ses blocs, souvent acquis sous licence, partagent la bande passante de la DRAM et une même enveloppe thermique. Les performances soutenues en inférence dépendent donc de la contention et de l'ajustement dynamique de la tension et de la fréquence.
  related: [microcontrôleur, puce électronique, mémoire unifiée, chiplet]
- headword: cœur de processeur
  english: processor core
  domain: hardware
  minLevel: 4
  texts: |
    Chacun des petits ouvriers d'une puce, capable de suivre son propre programme pendant que les autres travaillent.
    Unité d'une puce qui exécute seule une suite d'instructions ; en avoir plusieurs permet de mener plusieurs tâches à la fois.
    Unité d'exécution autonome dotée de ses registres, de sa logique de contrôle et de ses unités arithmétiques. Plusieurs cohabitent sur une puce, où elles partagent généralement le dernier niveau de cache.
    Exécution superscalaire, réordonnancement et prédiction de branchement exploitent le parallélisme d'instructions ; le multithreading simultané expose plusieurs cœurs logiques. Les « cœurs » annoncés pour un GPU sont plutôt des voies arithmétiques : les deux décomptes ne se comparent pas.
  related: [processeur central, cœur tensoriel, calcul parallèle]
- headword: cœur tensoriel
  english: tensor core
  domain: hardware
  minLevel: 6
  texts: |
    Petite zone d'une carte graphique qui multiplie d'un coup deux petits tableaux de nombres.
    Unité de certains processeurs graphiques, réservée à la multiplication de petits blocs de matrices, l'opération dominante des réseaux de neurones.
    Unité de GPU exécutant en une instruction un produit-accumulation sur des tuiles matricielles. Introduite par Nvidia avec l'architecture Volta en 2017, elle accepte des entrées en précision réduite.
    L'accumulation se fait généralement dans un format plus large que celui des opérandes. Le débit de crête suppose des dimensions alignées sur les tuiles et une forte intensité arithmétique ; les opérations élément par élément et les produits matrice-vecteur n'en profitent guère.
  formalism: |
    D = A × B + C, sur des tuiles de taille fixe
  related: [processeur graphique, réseau systolique, multiplication-accumulation, précision mixte]
- headword: réseau systolique
  english: systolic array
  domain: hardware
  minLevel: 6
  texts: |
    Grille de petites calculatrices qui se passent les nombres de voisine en voisine, en rythme, comme un cœur qui bat.
    Organisation d'une puce où les données traversent en cadence une grille de cellules de calcul, sans retourner en mémoire à chaque étape.
    Maillage régulier d'unités élémentaires qui calculent puis transmettent leurs opérandes à leurs voisines à chaque cycle. Chaque valeur lue sert de nombreuses fois, comme dans l'unité matricielle des TPU.
    Une grille n × n multiplie deux matrices d'ordre n en O(n) cycles, avec des communications purement locales. Le remplissage, la vidange et les dimensions mal ajustées réduisent l'utilisation ; la parcimonie irrégulière s'y exploite difficilement.
  references: |
    Kung | Why Systolic Architectures? | 1982
  related: [TPU, cœur tensoriel, multiplication-accumulation]
- headword: multiplication-accumulation
  english: multiply-accumulate
  domain: hardware
  acronym: MAC
  minLevel: 5
  texts: |
    Petit calcul répété sans cesse : faire « tant fois tant », puis ajouter le résultat à un total.
    Opération élémentaire qui ajoute le produit de deux nombres à une somme en cours, répétée pour chaque connexion d'un réseau de neurones.
    Opération scalaire qui ajoute à un registre le produit de deux opérandes, brique des produits scalaires et des convolutions. On la compte conventionnellement pour deux opérations arithmétiques.
    Sa version fusionnée, FMA, normalisée par IEEE 754-2008, n'effectue qu'un arrondi. Un produit de matrices m × k et k × n en demande mkn ; la confusion entre MAC et FLOP fausse d'un facteur deux bien des comparaisons de modèles.
  formalism: |
    a ← a + b × c
  related: [opération en virgule flottante, cœur tensoriel, produit scalaire]
- headword: SIMD
  english: single instruction, multiple data
  domain: hardware
  minLevel: 5
  texts: |
    Façon de calculer où un seul ordre s'applique à toute une rangée de nombres à la fois.
    Mode de fonctionnement d'un processeur dans lequel une même instruction traite simultanément plusieurs valeurs, par exemple huit additions d'un coup.
    Classe de la taxonomie de Flynn où un flot unique d'instructions agit sur plusieurs flots de données. Les extensions AVX et NEON la réalisent au moyen de registres vectoriels.
    Le gain est borné par le nombre de voies et suppose des accès réguliers ; les branchements se traduisent par des masques qui laissent des voies inactives. Le modèle SIMT des GPU présente un matériel voisin sous forme de fils d'exécution scalaires.
  references: |
    Flynn | Some Computer Organizations and Their Effectiveness | 1972
  related: [vectorisation, calcul parallèle, processeur graphique]
- headword: mémoire vidéo
  english: video memory
  domain: hardware
  acronym: VRAM
  minLevel: 4
  texts: |
    Espace de rangement réservé à la carte graphique, où elle garde ses images et ses nombres.
    Stockage rapide propre à une carte graphique, dont la capacité limite la taille des modèles qu'elle peut exécuter.
    Mémoire dédiée d'un GPU, distincte de celle de l'hôte. Elle contient poids et activations, ainsi que les gradients et les états de l'optimiseur à l'entraînement ; elle emploie la technologie GDDR ou HBM.
    Un entraînement classique avec Adam en précision mixte demande environ 16 octets par paramètre, hors activations, contre 2 pour les seuls poids sur 16 bits. En inférence s'ajoute le cache clé-valeur ; la fragmentation peut faire échouer une allocation avant saturation.
  related: [mémoire à haute bande passante, mémoire vive, processeur graphique, mémoire unifiée]
- headword: mémoire à haute bande passante
  english: high-bandwidth memory
  domain: hardware
  acronym: HBM
  minLevel: 6
  texts: |
    Puces de rangement empilées comme des étages, tout contre le processeur, pour lui livrer les nombres très vite.
    Type de stockage fait de puces superposées et placées près du processeur, auquel les relient des milliers de fils très courts.
    DRAM empilée en trois dimensions, traversée de vias et reliée au processeur par une interface très large dans le même boîtier. Elle offre un fort débit pour une faible énergie par bit.
    Le débit provient de la largeur du bus, d'au moins 1 024 bits par pile, plus que de la fréquence ; la latence reste celle d'une DRAM. Interposeur, rendement d'assemblage et dissipation thermique limitent la capacité et élèvent le coût.
  related: [mémoire vidéo, bande passante mémoire, mur de la mémoire]
- headword: mémoire cache
  english: cache memory
  domain: hardware
  aliases: [antémémoire]
  minLevel: 4
  texts: |
    Petite réserve où le processeur garde sous la main ce dont il vient de se servir.
    Petit espace de stockage très rapide qui conserve une copie des données souvent utilisées, pour éviter d'aller les rechercher plus loin.
    Mémoire rapide de faible capacité, interposée entre processeur et mémoire principale, qui exploite la localité temporelle et spatiale des accès. Elle s'organise en niveaux, de L1 à L3.
    Les défauts sont obligatoires, de capacité ou de conflit, auxquels s'ajoutent ceux de cohérence en multicœur. Le pavage d'un produit matriciel ramène les transferts à O(n³/√M) pour une capacité de M mots, ordre optimal pour l'algorithme classique.
  formalism: |
    temps moyen d'accès = t + m × p
    t : temps d'un succès ; m : taux de défauts
    p : pénalité d'un défaut
  related: [mémoire vive, mur de la mémoire, processeur central]
- headword: mémoire unifiée
  english: unified memory
  domain: hardware
  minLevel: 5
  texts: |
    Espace de rangement commun au processeur et à la partie graphique, qui évite de tout recopier.
    Organisation où processeur central et processeur graphique accèdent aux mêmes données, sans que le programme ait à les transférer de l'un à l'autre.
    Espace d'adressage unique partagé par le CPU et les accélérateurs. Il repose soit sur une même mémoire physique, soit sur une migration automatique des pages entre mémoires distinctes.
    Le partage physique supprime les copies et ouvre une grande capacité au GPU, mais met les unités en concurrence pour la bande passante. La variante virtuelle de CUDA masque seulement les transferts : des accès alternés peuvent multiplier les défauts de page.
  related: [mémoire vive, mémoire vidéo, système sur puce]
- headword: bande passante mémoire
  english: memory bandwidth
  domain: hardware
  minLevel: 5
  texts: |
    Quantité de nombres qu'une puce peut aller chercher dans sa réserve chaque seconde.
    Volume de données échangé par seconde entre un processeur et son espace de stockage de travail, exprimé en gigaoctets par seconde.
    Débit maximal des transferts entre un processeur et sa mémoire, produit de la largeur du bus par la cadence des transferts. Il borne la vitesse des calculs qui réutilisent peu leurs données.
    En décodage autorégressif d'un modèle dense avec un lot unitaire, chaque jeton relit tous les poids : leur taille divisée par ce débit minore le temps par jeton. Approcher la valeur théorique exige des accès contigus et assez de requêtes simultanées.
  formalism: |
    B = w × f / 8, en octets par seconde
    w : bus en bits ; f : transferts par seconde
  related: [débit, mur de la mémoire, mémoire à haute bande passante, modèle roofline]
- headword: mur de la mémoire
  english: memory wall
  domain: hardware
  minLevel: 6
  texts: |
    Problème d'une puce devenue si rapide qu'elle passe son temps à attendre les nombres à calculer.
    Écart grandissant entre la vitesse des processeurs et celle des composants qui leur fournissent les données, au point de freiner les calculs.
    Plafonnement des performances dû à des progrès plus lents des accès à la DRAM que des unités arithmétiques. Accélérer le processeur n'apporte alors presque plus rien.
    Formulé d'abord pour la latence, l'argument montre que tout taux de défauts de cache non nul finit par dominer le temps d'exécution. En apprentissage profond, il vise aussi débit et capacité, et motive fusion d'opérateurs, quantification et empilement des mémoires.
  references: |
    Wulf et McKee | Hitting the Memory Wall: Implications of the Obvious | 1995
  related: [bande passante mémoire, architecture de von Neumann, calcul en mémoire]
- headword: architecture de von Neumann
  english: von Neumann architecture
  domain: hardware
  minLevel: 4
  texts: |
    Plan classique des ordinateurs : une partie calcule, une autre garde à la fois le programme et les informations.
    Organisation d'un ordinateur, décrite en 1945, où une même mémoire contient instructions et données, que le processeur vient lire tour à tour.
    Modèle de machine à programme enregistré comprenant unité de contrôle, unité arithmétique, entrées-sorties et mémoire commune au code et aux données. L'architecture Harvard sépare au contraire ces deux mémoires.
    Le canal entre processeur et mémoire forme le goulot d'étranglement dénoncé par Backus. Les processeurs l'atténuent par des caches séparés pour instructions et données ; calcul en mémoire et circuits neuromorphiques remettent en cause la séparation même entre stockage et traitement.
  references: |
    von Neumann | First Draft of a Report on the EDVAC | 1945
  related: [ordinateur, processeur central, mur de la mémoire, calcul en mémoire]
- headword: calcul en mémoire
  english: in-memory computing
  domain: hardware
  minLevel: 6
  texts: |
    Idée de faire les opérations là où les nombres sont rangés, au lieu de les transporter.
    Technique qui effectue les opérations directement dans les circuits de stockage, pour économiser le temps et l'énergie des allers-retours vers le processeur.
    Paradigme matériel où les cellules de stockage participent elles-mêmes aux opérations. Dans une grille résistive, les lois d'Ohm et de Kirchhoff réalisent un produit matrice-vecteur sans déplacer les poids.
    Les réalisations analogiques subissent bruit, dérive des conductances et chutes de tension, et leurs convertisseurs peuvent dominer le bilan énergétique. Les variantes numériques en SRAM sont exactes mais moins denses. En bases de données, l'expression désigne autre chose : un traitement entièrement en mémoire vive.
  formalism: |
    Iⱼ = ∑ᵢ Gᵢⱼ Vᵢ
    G : conductances ; V : tensions ; I : courants
  related: [memristor, calcul neuromorphique, mur de la mémoire]
- headword: calcul neuromorphique
  english: neuromorphic computing
  domain: hardware
  aliases: [informatique neuromorphique]
  minLevel: 5
  texts: |
    Façon de construire des puces qui imitent le cerveau, avec des cellules s'envoyant de brefs signaux.
    Approche qui reproduit dans des circuits le fonctionnement des cellules nerveuses, actives seulement par impulsions, afin de consommer très peu.
    Paradigme matériel inspiré du système nerveux, où des neurones impulsionnels communiquent par événements et stockent localement leurs poids. Les puces TrueNorth d'IBM et Loihi d'Intel en relèvent.
    Le gain énergétique dépend de la rareté des impulsions et se manifeste surtout sur des flux événementiels. Le seuil de décharge n'étant pas dérivable, l'apprentissage recourt à des gradients de substitution, à des règles locales ou à la conversion de réseaux classiques.
  references: |
    Mead | Neuromorphic Electronic Systems | 1990
  related: [réseau de neurones impulsionnels, calcul en mémoire, memristor, processeur neuronal]
- headword: memristor
  english: memristor
  domain: hardware
  aliases: [memristance]
  minLevel: 6
  texts: |
    Petite pièce électronique qui se souvient du courant qui l'a traversée, même une fois éteinte.
    Composant dont la résistance dépend du courant reçu auparavant et se conserve hors tension, ce qui permet d'imiter une synapse.
    Dipôle passif dont la résistance dépend de l'historique de la charge qui l'a traversé. Postulé par Leon Chua en 1971, il peut stocker un poids sous forme de conductance.
    Sa signature est une hystérésis courant-tension pincée à l'origine. Les dispositifs à oxydes, rattachés à ce modèle en 2008, souffrent de variabilité, d'une endurance limitée et de mises à jour asymétriques, plus gênantes pour l'apprentissage sur puce que pour l'inférence.
  formalism: |
    v(t) = M(q(t)) × i(t), avec M = dφ/dq
    q : charge ; φ : intégrale de la tension
  references: |
    Chua | Memristor—The Missing Circuit Element | 1971
  related: [calcul en mémoire, calcul neuromorphique, transistor]
- headword: calcul photonique
  english: photonic computing
  domain: hardware
  aliases: [calcul optique]
  minLevel: 6
  texts: |
    Façon de faire des opérations avec de la lumière plutôt qu'avec du courant électrique.
    Technique qui code des nombres dans des faisceaux lumineux et les combine pour effectuer très vite des additions et des multiplications.
    Traitement de l'information par propagation et interférence de la lumière. Des réseaux d'interféromètres ou de résonateurs réalisent des transformations linéaires, parallélisables sur plusieurs longueurs d'onde.
    Un maillage de n(n − 1)/2 interféromètres de Mach-Zehnder, complété de déphaseurs, réalise toute matrice unitaire d'ordre n. Conversions électro-optiques, dérive thermique, précision analogique et difficulté à obtenir mémoire et non-linéarités réduisent le gain à l'échelle du système.
  references: |
    Shen et al. | Deep Learning with Coherent Nanophotonic Circuits | 2017
  related: [calcul en mémoire, calcul neuromorphique, accélérateur d'IA]
- headword: ordinateur quantique
  english: quantum computer
  domain: hardware
  aliases: [calculateur quantique]
  minLevel: 4
  texts: |
    Machine qui utilise les lois étranges du monde des atomes pour résoudre certains problèmes particuliers.
    Machine qui calcule avec des qubits et exploite la physique de l'infiniment petit pour traiter certains problèmes en beaucoup moins d'étapes.
    Calculateur qui exploite superposition, intrication et interférence en appliquant des opérations unitaires à des qubits, puis en les mesurant. Il n'accélère que certaines classes de problèmes.
    L'algorithme de Shor factorise en temps polynomial ; celui de Grover n'offre qu'un gain quadratique, et rien n'indique que BQP contienne NP. La décohérence impose une correction d'erreurs coûteuse ; en apprentissage, chargement des données et plateaux stériles compromettent bien des accélérations annoncées.
  references: |
    Nielsen et Chuang | Quantum Computation and Quantum Information | 2000
  related: [qubit, ordinateur, supercalculateur]
- headword: qubit
  english: qubit
  domain: hardware
  aliases: [bit quantique]
  minLevel: 4
  texts: |
    Grain d'information qui peut combiner 0 et 1, mais ne donne que l'un des deux quand on le lit.
    Unité d'information d'un ordinateur quantique, qui peut se trouver dans une superposition de deux états jusqu'à ce qu'on la mesure.
    Système quantique à deux niveaux, dont l'état pur est un vecteur unitaire de ℂ². Sa mesure donne 0 ou 1, avec des probabilités égales aux carrés des modules des amplitudes.
    Un registre de taille n se décrit par 2ⁿ amplitudes, mais la borne de Holevo limite à n bits l'information classique qu'on en extrait. Un état inconnu ne peut être cloné ; la correction d'erreurs répartit chaque unité logique sur de nombreuses unités physiques.
  formalism: |
    |ψ⟩ = α|0⟩ + β|1⟩
    |α|² + |β|² = 1
  references: |
    Schumacher | Quantum Coding | 1995
  related: [bit, ordinateur quantique]
- headword: photolithographie
  english: photolithography
  domain: hardware
  minLevel: 5
  texts: |
    Technique qui dessine les circuits d'une puce avec de la lumière, comme au pochoir.
    Procédé de fabrication qui projette le dessin d'un circuit sur une plaque de silicium recouverte d'une résine sensible aux ultraviolets.
    Transfert optique du motif d'un masque vers une résine photosensible, avant gravure ou implantation. L'opération est répétée pour chaque niveau d'un circuit intégré.
    La résolution suit le critère de Rayleigh : elle progresse par l'ouverture numérique ou par la longueur d'onde, passée de 193 nm à 13,5 nm dans l'extrême ultraviolet. Celui-ci impose vide et optique à miroirs, et accentue les défauts stochastiques.
  formalism: |
    dimension minimale = k₁ × λ / NA
    k₁ : facteur de procédé ; λ : longueur d'onde
    NA : ouverture numérique
  related: [finesse de gravure, fonderie de semi-conducteurs, puce électronique]
- headword: finesse de gravure
  english: process node
  domain: hardware
  aliases: [nœud technologique]
  minLevel: 4
  texts: |
    Indication de la petitesse des éléments d'une puce : plus le nombre est bas, plus on peut en loger.
    Appellation, exprimée en nanomètres, d'une génération de fabrication des puces ; une valeur plus faible annonce des transistors plus serrés.
    Désignation d'une génération de procédé de fabrication de circuits intégrés, associée à une densité et à une consommation. Autrefois liée à la longueur de grille, sa valeur en nanomètres est devenue commerciale.
    Deux procédés de même nom ne sont pas équivalents d'un fondeur à l'autre : on compare plutôt pas de grille, pas métallique et densité. La SRAM et les circuits analogiques rétrécissent moins que la logique, ce qui encourage les assemblages hétérogènes.
  related: [photolithographie, loi de Moore, transistor]
- headword: fonderie de semi-conducteurs
  english: semiconductor foundry
  domain: hardware
  minLevel: 4
  texts: |
    Usine ultrapropre qui fabrique des puces d'après les plans d'autres entreprises.
    Entreprise qui produit sur des plaques de silicium les circuits conçus par ses clients, comme le fait TSMC à Taïwan.
    Fabricant de circuits intégrés pour le compte de tiers, notamment de concepteurs sans usine. Ce modèle se distingue de celui du fabricant intégré, qui conçoit et produit ses propres puces.
    Le kit de conception lie chaque circuit à un procédé, ce qui rend coûteux tout changement de fournisseur. Investissements fixes et apprentissage du rendement concentrent les procédés avancés chez très peu d'acteurs, devenus un point d'application des contrôles à l'exportation.
  related: [semi-conducteur, photolithographie, finesse de gravure, contrôle des exportations]
- headword: chiplet
  english: chiplet
  domain: hardware
  minLevel: 6
  texts: |
    Petit morceau de puce fabriqué à part, puis assemblé à d'autres comme une brique.
    Petit circuit conçu pour être réuni avec d'autres dans un même boîtier, afin de former un grand processeur à moindre coût.
    Puce élémentaire réalisant une partie d'un processeur et reliée à ses voisines dans un même boîtier. Ce découpage améliore le rendement de fabrication et permet de mêler plusieurs procédés.
    L'assemblage dépasse la surface maximale d'exposition lithographique et n'emploie que des puces déjà testées. Il se paie en latence, en énergie par bit échangé et en complexité d'encapsulation ; la spécification UCIe vise à normaliser ces liaisons.
  related: [puce électronique, système sur puce, finesse de gravure]
- headword: NVLink
  english: NVLink
  domain: hardware
  minLevel: 6
  texts: |
    Voie rapide créée par Nvidia pour que ses cartes graphiques se parlent directement.
    Liaison propre à Nvidia qui relie des processeurs graphiques voisins, pour qu'ils échangent leurs données plus vite que par le connecteur ordinaire.
    Interconnexion point à point propriétaire de Nvidia, qui donne à un GPU un accès à haut débit à la mémoire de ses pairs. Elle est apparue avec l'architecture Pascal.
    Des commutateurs NVSwitch l'étendent en un domaine où tous les GPU communiquent à plein débit. La taille de ce domaine borne en pratique le parallélisme de tenseurs, dont les opérations collectives se trouvent sur le chemin critique de chaque couche.
  related: [PCI Express, InfiniBand, parallélisme de tenseurs]
- headword: InfiniBand
  english: InfiniBand
  domain: hardware
  minLevel: 6
  texts: |
    Réseau de câbles très rapides qui relie entre elles les nombreuses machines d'un ordinateur géant.
    Norme de réseau à très faible délai, concurrente d'Ethernet, qui relie les serveurs des supercalculateurs.
    Standard de réseau commuté à haut débit et à faible latence, doté d'un accès direct à la mémoire distante (RDMA). Les transferts entre nœuds évitent le noyau du système d'exploitation.
    Un contrôle de flux par crédits évite les pertes dues à la congestion. Les performances collectives dépendent de la topologie, souvent en arbre élargi, et de sa bande passante de bissection ; RoCE transpose la même sémantique RDMA sur Ethernet.
  related: [NVLink, PCI Express, grappe de calcul, all-reduce]
- headword: PCI Express
  english: PCI Express
  domain: hardware
  acronym: PCIe
  minLevel: 5
  texts: |
    Prise standard, à l'intérieur d'un ordinateur, où l'on enfiche une carte graphique ou un disque rapide.
    Norme de connexion qui relie au processeur les cartes d'extension d'un ordinateur : carte graphique, carte réseau ou stockage.
    Bus d'extension série, point à point, dont chaque lien agrège généralement une à seize voies bidirectionnelles. Il assure les transferts entre la mémoire de l'hôte et les accélérateurs.
    Le débit par voie double à peu près à chaque génération : seize voies offrent environ 32 Go/s par sens en version 4.0. Bien inférieur à celui de la mémoire vidéo, il impose mémoire épinglée et copies asynchrones recouvertes par le calcul.
  related: [NVLink, InfiniBand, déchargement mémoire]
- headword: grappe de calcul
  english: computer cluster
  domain: hardware
  aliases: [cluster de calcul, grappe de serveurs]
  minLevel: 5
  texts: |
    Groupe d'ordinateurs reliés qui travaillent en équipe, comme s'ils n'en formaient qu'un.
    Ensemble de serveurs connectés par un réseau rapide et gérés comme une seule ressource, entre lesquels les travaux sont répartis.
    Ensemble de nœuds à mémoire distincte, réunis par un réseau local, un stockage partagé et un ordonnanceur. Les processus d'un même travail y coopèrent par échange de messages.
    À pannes indépendantes, le temps moyen entre incidents décroît comme l'inverse du nombre de nœuds, d'où des sauvegardes fréquentes. Un entraînement synchrone exige une allocation simultanée, tenant compte de la topologie, et avance au rythme du nœud le plus lent.
  related: [supercalculateur, centre de données, calcul haute performance, Slurm]
- headword: calcul haute performance
  english: high-performance computing
  domain: hardware
  acronym: HPC
  aliases: [calcul intensif]
  minLevel: 5
  texts: |
    Art d'utiliser des ordinateurs géants pour d'énormes problèmes, comme prévoir la météo.
    Domaine de l'informatique qui mobilise des milliers de processeurs pour des simulations ou des analyses hors de portée d'une machine ordinaire.
    Discipline qui conçoit architectures, algorithmes et logiciels parallèles pour résoudre de très grands problèmes numériques. Elle s'appuie sur les supercalculateurs et sur des modèles de programmation comme MPI et OpenMP.
    On y distingue passage à l'échelle fort, à problème fixé, et faible, à charge constante par processeur. Le classement TOP500 mesure une résolution linéaire dense en double précision, peu représentative des codes limités par la mémoire comme de l'apprentissage en précision réduite.
  related: [supercalculateur, calcul parallèle, grappe de calcul]
- headword: supercalculateur Jean Zay
  english: Jean Zay supercomputer
  domain: hardware
  aliases: [Jean Zay]
  minLevel: 5
  texts: |
    Ordinateur géant installé près de Paris et prêté aux chercheurs français en intelligence artificielle.
    Grande machine publique française, installée en 2019 dans un centre du CNRS à Orsay, qui sert à la simulation et à la recherche en IA.
    Calculateur national acquis par GENCI et exploité par l'IDRIS du CNRS, doté de partitions CPU et GPU. Le modèle de langage multilingue BLOOM y a été entraîné en 2022.
    Déployé dans le sillage du rapport Villani, il fait converger simulation et apprentissage sur une même infrastructure, étendue à plusieurs reprises. Ses heures sont attribuées gratuitement, sur dossier, à la recherche ouverte ; il est refroidi par eau tiède.
  related: [supercalculateur, calcul haute performance, BLOOM, rapport Villani]
- headword: refroidissement liquide
  english: liquid cooling
  domain: hardware
  minLevel: 4
  texts: |
    Façon d'empêcher les puces de surchauffer en faisant circuler de l'eau tout près d'elles.
    Technique qui évacue la chaleur des serveurs grâce à de l'eau ou à un autre fluide, bien plus efficace que l'air des ventilateurs.
    Évacuation de la chaleur des composants par un caloporteur, au moyen de plaques froides ou par immersion dans un bain diélectrique. Elle autorise des baies de forte densité électrique.
    Une boucle d'eau tiède réduit le recours aux groupes frigorifiques et facilite la récupération de chaleur. Le circuit interne étant fermé, la consommation d'eau dépend surtout du rejet final, par tour évaporative ou par aéroréfrigérant sec.
  formalism: |
    P = ṁ × c × ΔT
    ṁ : débit massique ; c : chaleur massique
  related: [centre de données, indicateur d'efficacité énergétique, serveur]
- headword: indicateur d'efficacité énergétique
  english: power usage effectiveness
  domain: hardware
  acronym: PUE
  minLevel: 5
  texts: |
    Note qui compare toute l'électricité d'un bâtiment informatique à celle qui sert vraiment à ses ordinateurs.
    Rapport entre l'électricité totale d'un centre de données et celle de ses seuls équipements informatiques ; l'idéal vaut 1.
    Quotient de l'énergie annuelle d'un centre de données par celle de ses équipements informatiques. Il mesure le surcoût du refroidissement et de la distribution électrique.
    Normalisé par ISO/IEC 30134-2, il dépend du climat, de la charge et du périmètre de mesure. Il ignore le travail utile, l'eau et l'intensité carbone : installer des serveurs plus sobres peut le dégrader tout en réduisant la consommation totale.
  formalism: |
    PUE = énergie totale / énergie informatique
    PUE ≥ 1
  related: [centre de données, empreinte carbone de l'IA, refroidissement liquide]
- headword: heure-GPU
  english: GPU hour
  domain: hardware
  minLevel: 5
  texts: |
    Unité qui compte le travail d'une carte graphique occupée pendant soixante minutes.
    Unité de facturation du calcul, correspondant à un processeur graphique mobilisé pendant soixante minutes, ou à deux pendant trente.
    Unité d'allocation égale au produit du nombre de processeurs graphiques réservés par la durée de réservation. Elle sert à budgéter et à déclarer le coût d'un entraînement.
    Elle mesure une occupation, non un travail : la convertir en opérations exige le type de carte, le format numérique et le taux d'utilisation. Les totaux publiés omettent souvent essais préliminaires, recherche d'hyperparamètres et reprises après panne.
  formalism: |
    H = nombre de GPU × durée en heures
  related: [puissance de calcul, processeur graphique, taux d'utilisation des FLOPS]
- headword: IA frugale
  english: frugal AI
  domain: hardware
  minLevel: 4
  texts: |
    Façon de créer des programmes intelligents en dépensant le moins possible d'énergie et de matériel.
    Démarche qui cherche à répondre à un besoin avec le minimum de calcul, de données et d'énergie, quitte à choisir un modèle plus simple.
    Démarche de conception qui minimise les ressources d'un système d'apprentissage sur tout son cycle de vie. Au-delà de l'efficacité, elle interroge le besoin et la nécessité même de recourir à l'IA.
    Le référentiel AFNOR Spec 2314 la distingue de la seule efficience, qui optimise à usage donné. Son évaluation demande une unité fonctionnelle et plusieurs critères environnementaux ; un gain par requête peut être annulé par l'effet rebond.
  references: |
    Schwartz et al. | Green AI | 2020
  related: [empreinte carbone de l'IA, TinyML, compression de modèle, effet rebond]
- headword: empreinte carbone de l'IA
  english: AI carbon footprint
  domain: hardware
  minLevel: 3
  texts: |
    Quantité de gaz réchauffant la planète rejetée pour fabriquer et faire marcher les machines intelligentes.
    Total des gaz à effet de serre émis pour fabriquer le matériel, entraîner les modèles et répondre aux utilisateurs.
    Bilan, en équivalent CO₂, des émissions attribuables au cycle de vie d'un système d'apprentissage. Il additionne la fabrication des équipements et l'électricité de l'entraînement et de l'inférence.
    Le résultat varie fortement avec le mix électrique, le périmètre et l'amortissement du matériel. Les comptabilités fondées sur la localisation et sur les contrats d'achat divergent ; pour un service très sollicité, l'inférence cumulée peut dépasser l'entraînement.
  formalism: |
    émissions = E × PUE × I + F
    E : énergie informatique ; I : CO₂e par kWh
    F : part de la fabrication
  references: |
    Strubell et al. | Energy and Policy Considerations for Deep Learning in NLP | 2019
  related: [IA frugale, indicateur d'efficacité énergétique, effet rebond]
- headword: informatique en périphérie
  english: edge computing
  domain: hardware
  minLevel: 5
  texts: |
    Idée de traiter les informations près de l'endroit où elles naissent, sans les envoyer très loin.
    Organisation qui place les calculs près des capteurs et des utilisateurs, sur des relais locaux, plutôt que dans un centre de données lointain.
    Architecture répartie qui rapproche traitement et stockage des sources de données, sur des terminaux, des passerelles ou des serveurs de proximité. Elle réduit la latence et le trafic vers le nuage.
    Le partage d'un modèle entre terminal, relais et nuage arbitre entre calcul local et volume transmis, sous une connectivité variable. La localité limite l'exposition des données, mais un parc hétérogène et physiquement accessible complique sécurité et mises à jour.
  references: |
    Shi et al. | Edge Computing: Vision and Challenges | 2016
  related: [IA embarquée, TinyML, informatique en nuage, Internet des objets]
- headword: Internet des objets
  english: Internet of Things
  domain: hardware
  acronym: IoT
  aliases: [IdO, objets connectés]
  minLevel: 3
  texts: |
    Ensemble des montres, lampes et autres appareils de tous les jours qui s'échangent des informations à distance.
    Réseau d'appareils du quotidien ou de l'industrie, munis de capteurs, qui transmettent leurs mesures et reçoivent des ordres à distance.
    Infrastructure reliant des équipements physiques identifiables, dotés de capteurs ou d'actionneurs, à des services numériques. Elle emploie des protocoles légers, comme MQTT, et des liaisons radio à basse consommation.
    Transmettre coûte souvent plus d'énergie que calculer, ce qui favorise l'inférence locale. Les flux sont bruités, lacunaires et hétérogènes ; la longévité d'appareils rarement mis à jour en fait une source durable de vulnérabilités.
  related: [informatique en périphérie, capteur, TinyML, microcontrôleur]
- headword: TinyML
  english: TinyML
  domain: hardware
  minLevel: 5
  texts: |
    Intelligence artificielle si petite qu'elle tient dans une puce minuscule alimentée par une pile bouton.
    Domaine qui fait fonctionner de très petits modèles sur des microcontrôleurs, par exemple pour repérer un mot ou une vibration anormale.
    Apprentissage automatique déployé sur des microcontrôleurs, avec une puissance de l'ordre du milliwatt et une mémoire comptée en kilooctets. Il combine architectures compactes, quantification et moteurs d'exécution minimaux.
    La flash borne les poids et la SRAM le pic d'activations, d'où la conception conjointe du réseau et de son ordonnancement mémoire. Le nombre d'opérations ne résume pas l'énergie du système, qui comprend capteur, prétraitement et réveils.
  references: |
    Lin et al. | MCUNet: Tiny Deep Learning on IoT Devices | 2020
  related: [IA embarquée, microcontrôleur, informatique en périphérie, IA frugale]
