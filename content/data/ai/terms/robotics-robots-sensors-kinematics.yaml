- headword: robotique
  english: robotics
  domain: robotics
  minLevel: 2
  texts: |
    Science qui invente et construit des machines capables de bouger et d'agir toutes seules.
    Domaine qui réunit mécanique, électronique et informatique pour concevoir des machines capables de percevoir ce qui les entoure, de décider et d'agir.
    Discipline qui étudie la conception et la commande de machines programmables reliant la perception à l'action dans le monde physique. Elle couvre la modélisation mécanique, l'estimation d'état, la planification et l'asservissement.
    Les décisions s'y prennent en temps réel, sous observation partielle, avec des erreurs parfois irréversibles. Contacts et frottements rendent la dynamique non lisse et difficile à identifier ; le coût des essais physiques limite l'apprentissage, d'où l'association de modèles, de simulation et de rétroaction.
  references: |
    Siciliano et Khatib | Springer Handbook of Robotics | 2008
  related: [robot, mécatronique, IA incarnée, automatisation]
- headword: automate
  english: automaton
  domain: robotics
  minLevel: 1
  texts: |
    Poupée ou animal mécanique qui refait toujours les mêmes gestes grâce à des ressorts et des rouages.
    Machine animée par un mécanisme intérieur, qui répète une suite de mouvements fixée d'avance sans tenir compte de ce qui l'entoure.
    Dispositif exécutant une séquence prédéterminée, inscrite dans des cames, des cylindres ou des engrenages, souvent pour imiter un être vivant. Ceux de Vaucanson et des Jaquet-Droz, au XVIIIᵉ siècle, préfigurent les robots sans en avoir la perception.
    La séquence se déroule en boucle ouverte, le profil des cames tenant lieu de mémoire ; des pièces interchangeables, comme dans l'Écrivain de Jaquet-Droz, la rendent programmable. Le mot désigne aussi un modèle abstrait de calcul et le contrôleur industriel programmable, qui lit des capteurs.
  related: [robot, commande en boucle ouverte, automate fini]
- headword: automatisation
  english: automation
  domain: robotics
  minLevel: 2
  texts: |
    Fait de confier à des machines un travail que des personnes faisaient avant.
    Transfert à des machines ou à des logiciels de tâches jusque-là accomplies par des humains, comme trier des colis ou remplir des factures.
    Délégation totale ou partielle à un système technique de l'acquisition d'information, de son analyse, de la décision ou de l'exécution. Elle porte sur des tâches plutôt que sur des métiers entiers et déplace le travail humain vers la supervision.
    Bainbridge en a décrit les ironies : l'opérateur hérite des situations les plus difficiles, alors qu'il perd la pratique et la conscience de la situation nécessaires pour les traiter. Une fiabilité élevée favorise l'excès de confiance et retarde la détection des défaillances.
  references: |
    Bainbridge | Ironies of Automation | 1983
  related: [autonomie, robot industriel, robotique, contrôle humain]
- headword: autonomie
  english: autonomy
  domain: robotics
  minLevel: 3
  texts: |
    Capacité d'une machine à se débrouiller seule, même quand il arrive quelque chose d'imprévu.
    Capacité d'un robot ou d'un programme à choisir lui-même ses actions pour accomplir une mission, sans qu'une personne le guide.
    Aptitude d'un système à réaliser une tâche d'après son état et ses perceptions, sans intervention humaine. Elle admet des degrés, de la simple assistance à l'exécution complète, et se distingue de la durée de fonctionnement sur batterie.
    Elle est relative à une tâche, à un environnement et à une durée, et n'implique pas de choisir ses propres buts. Le temps moyen entre interventions ne se compare qu'à difficulté égale. Les formes partagées ou ajustables exigent des règles explicites de transfert d'autorité.
  related: [automatisation, téléopération, navigation autonome, niveaux d'automatisation de la conduite]
- headword: robot industriel
  english: industrial robot
  domain: robotics
  minLevel: 2
  category: robot
  texts: |
    Machine d'usine qui soude, peint ou assemble toute la journée, et qu'on peut régler pour un autre travail.
    Machine reprogrammable installée dans une usine pour répéter vite et précisément des opérations de fabrication, comme souder des carrosseries.
    Manipulateur à commande automatique, reprogrammable et polyvalent, comportant au moins trois axes et destiné à la production. On le caractérise par sa charge utile, sa portée, son temps de cycle et sa répétabilité.
    Sa répétabilité est généralement bien meilleure que son exactitude absolue, d'où l'étalonnage nécessaire à la programmation hors ligne. Sa rigidité et son inertie rendent les contacts dangereux ; la norme ISO 10218 traite de sa sécurité et de celle de la cellule qui l'intègre.
  related: [bras manipulateur, cobot, robot SCARA, robot de service]
- headword: bras manipulateur
  english: robotic arm
  domain: robotics
  aliases: [bras robotique, bras robotisé]
  minLevel: 2
  category: robot
  texts: |
    Machine avec une sorte d'épaule, de coude et de poignet, qui attrape et déplace des objets.
    Suite de segments articulés et motorisés, fixée à un socle, qui amène une pince ou un outil à l'endroit voulu.
    Mécanisme formé de corps rigides reliés en série par des liaisons motorisées, qui positionne et oriente un organe terminal. Six axes sont nécessaires pour régler librement une pose dans l'espace ; un septième le rend redondant.
    La structure série offre un grand volume accessible, mais cumule les erreurs et oblige chaque moteur à porter les suivants. Un poignet à trois axes concourants découple position et orientation. La dynamique, couplée et non linéaire, reste linéaire en les paramètres inertiels.
  formalism: |
    M(q) q̈ + C(q, q̇) q̇ + g(q) = τ
    M : inertie ; C : Coriolis et centrifuge
    g : gravité ; τ : couples ; q : articulations
  related: [robot industriel, organe terminal, chaîne cinématique, robot SCARA]
- headword: robot mobile
  english: mobile robot
  domain: robotics
  minLevel: 2
  category: robot
  texts: |
    Machine qui n'est pas fixée au sol et se déplace seule, par exemple sur des roues.
    Machine capable de se déplacer tout entière dans son environnement, sur des roues, des chenilles ou des pattes, contrairement à un bras fixé sur un socle.
    Plateforme dotée de ses propres moyens de locomotion et de capteurs, dont la base change de pose. Agir seule lui demande de se localiser, de représenter les lieux, de planifier un chemin et de le suivre.
    Sa pose ne se déduit pas de ses seuls angles articulaires : elle s'obtient par intégration, donc dérive sans mesure extérieure. Le roulement sans glissement des roues classiques impose des contraintes non holonomes, que les roues omnidirectionnelles lèvent au prix d'une moins bonne motricité.
  related: [navigation autonome, véhicule à guidage automatique, robot quadrupède, astromobile]
- headword: robot aspirateur
  english: robot vacuum
  domain: robotics
  minLevel: 1
  category: robot
  texts: |
    Petite machine, souvent ronde, qui roule toute seule dans la maison pour avaler la poussière.
    Appareil ménager qui parcourt seul les pièces pour nettoyer le sol, évite les escaliers et retourne se recharger sur sa base.
    Plateforme domestique de nettoyage des sols, généralement à deux roues motrices, munie de détecteurs de choc et de vide. Elle couvre la surface par rebonds aléatoires ou par bandes parallèles planifiées sur une carte.
    Sa tâche est un problème de couverture plutôt que de trajet entre deux points. La marche aléatoire se passe de localisation, mais repasse souvent aux mêmes endroits ; le balayage en boustrophédon demande une cartographie par lidar ou caméra. Câbles et obstacles bas échappent à un télémètre plan.
  related: [robot de service, robot mobile, localisation et cartographie simultanées]
- headword: robot de service
  english: service robot
  domain: robotics
  minLevel: 3
  category: robot
  texts: |
    Machine qui aide les gens hors des usines, par exemple en apportant les plats au restaurant.
    Machine qui accomplit des tâches utiles aux personnes en dehors des chaînes de fabrication, comme livrer, nettoyer ou guider des visiteurs.
    Catégorie de machines programmables, à usage personnel ou professionnel, qui effectuent des tâches utiles à des humains ou à des équipements. Elle se définit par l'application, hors production industrielle, plutôt que par la mécanique.
    L'environnement est peu structuré et partagé avec un public non formé, ce qui exclut d'assurer la sécurité par une enceinte. La norme ISO 8373 en fixe le vocabulaire. La viabilité dépend des situations rares, qui déterminent la fréquence des interventions à distance.
  related: [robot industriel, robot social, robot aspirateur, robot mobile]
- headword: robot social
  english: social robot
  domain: robotics
  minLevel: 2
  category: robot
  texts: |
    Machine faite pour tenir compagnie, qui parle, regarde les gens et fait des mimiques.
    Machine conçue pour échanger avec les personnes par la parole, le regard et les gestes, afin d'accueillir, d'accompagner ou de réconforter.
    Agent physique dont la fonction principale est la relation avec des humains, selon leurs codes de communication. Il perçoit et produit des signaux verbaux et non verbaux, comme le tour de parole, l'attention conjointe ou les expressions.
    Son apparence crée des attentes que ses capacités peuvent décevoir, et l'effet de nouveauté biaise les études courtes. Auprès d'enfants ou de personnes dépendantes, l'attachement à des émotions simulées et la collecte de données intimes posent des questions de tromperie et de consentement.
  references: |
    Breazeal | Designing Sociable Robots | 2002
  related: [interaction humain-robot, robot de service, NAO, robot humanoïde]
- headword: robot chirurgical
  english: surgical robot
  domain: robotics
  minLevel: 2
  category: robot
  texts: |
    Machine aux bras très fins, qu'un médecin dirige pour opérer un malade avec précision.
    Appareil qui aide un médecin à opérer, en reproduisant ses gestes en plus petit et sans tremblement, souvent par de petites incisions.
    Dispositif médical qui positionne ou déplace des instruments pendant une intervention, le plus souvent sous téléopération. Il réduit l'échelle des mouvements, filtre le tremblement et rend aux instruments la mobilité d'un poignet à l'intérieur du corps.
    En cœlioscopie, l'instrument doit pivoter autour du point d'incision, centre de rotation déporté imposé par la mécanique ou la commande. La déformation des tissus mous complique le recalage sur l'imagerie et limite l'autonomie ; le bénéfice clinique s'établit séparément pour chaque type d'intervention.
  related: [téléopération, retour haptique, bras manipulateur]
- headword: robot agricole
  english: agricultural robot
  domain: robotics
  minLevel: 2
  category: robot
  texts: |
    Machine qui travaille seule à la ferme : elle désherbe, cueille des fruits ou trait les vaches.
    Machine qui effectue sans conducteur des travaux de culture ou d'élevage, en repérant les plantes ou les animaux grâce à ses capteurs.
    Système autonome destiné au semis, au désherbage, à la récolte ou au soin des animaux. Au champ, il associe souvent un positionnement satellitaire centimétrique à la vision, pour intervenir plante par plante.
    Éclairage, saison et variété décalent la distribution des images, tandis que le sol meuble fausse l'odométrie. La cueillette cumule occultations par le feuillage, fragilité des fruits et exigence de cadence ; détecter une personne dans une végétation haute reste une difficulté de sécurité.
  related: [robot mobile, robot de service, positionnement par satellites]
- headword: robot éducatif
  english: educational robot
  domain: robotics
  aliases: [robot pédagogique]
  minLevel: 1
  category: robot
  texts: |
    Petite machine que les enfants font bouger en classe pour apprendre à programmer.
    Type de machine simple et solide, conçue pour que des élèves découvrent la programmation, les capteurs et les moteurs en expérimentant.
    Plateforme pédagogique programmable par boutons, blocs graphiques ou texte, qui rend visible l'exécution d'un algorithme. Elle sert à enseigner séquences, boucles, conditions et événements, ainsi que la démarche de correction des erreurs.
    L'approche prolonge le constructionnisme de Papert et la tortue Logo : on apprend en fabriquant un objet dont on peut examiner le comportement. Les effets dépendent du scénario et de la formation des enseignants ; le transfert à d'autres disciplines est inégalement établi.
  references: |
    Papert | Mindstorms: Children, Computers, and Powerful Ideas | 1980
  related: [Thymio, NAO, robot mobile]
- headword: robot quadrupède
  english: quadruped robot
  domain: robotics
  aliases: [robot chien]
  minLevel: 2
  category: robot
  texts: |
    Machine qui marche sur quatre pattes, comme un chien, et peut monter des escaliers.
    Machine à quatre pattes articulées, capable de garder l'équilibre sur des terrains accidentés où des roues ne passeraient pas.
    Plateforme à quatre jambes, ayant souvent trois moteurs chacune, qui se déplace par appuis discrets. La marche lente conserve trois pieds au sol, alors que le trot, sur deux appuis diagonaux, exige un équilibre dynamique.
    La base flottante n'est commandée qu'à travers des forces de contact unilatérales, bornées par les cônes de frottement. On optimise ces forces par commande prédictive sur un modèle réduit, ou l'on apprend une politique en simulation ; des actionneurs réversibles absorbent les impacts.
  references: |
    Raibert | Legged Robots That Balance | 1986
  related: [robot mobile, locomotion bipède, commande corps complet]
- headword: robot parallèle
  english: parallel robot
  domain: robotics
  minLevel: 5
  category: robot
  texts: |
    Machine dont plusieurs bras tiennent ensemble un même plateau, pour le bouger vite et précisément.
    Machine dont l'outil est porté par plusieurs bras agissant ensemble, comme les vérins qui inclinent la cabine d'un simulateur de vol.
    Mécanisme en boucle fermée dont la plateforme est reliée à la base par plusieurs chaînes cinématiques, comme le Delta ou l'hexapode de Gough-Stewart. Il gagne en rigidité ou en rapidité ce qu'il perd en volume accessible.
    À l'inverse d'une structure série, son modèle géométrique inverse est généralement simple et son modèle direct difficile : jusqu'à 40 solutions pour l'hexapode général. Dans certaines singularités, la plateforme gagne une mobilité incontrôlée, moteurs bloqués, et les efforts internes peuvent diverger.
  formalism: |
    A ẋ + B q̇ = 0
    singularité parallèle : det A = 0
    x : pose ; q : articulations motorisées
  references: |
    Stewart | A Platform with Six Degrees of Freedom | 1965
  related: [chaîne cinématique, robot industriel, singularité cinématique]
- headword: robot SCARA
  english: SCARA robot
  domain: robotics
  minLevel: 5
  category: robot
  texts: |
    Bras d'usine qui se plie seulement à plat, puis descend tout droit pour poser une petite pièce.
    Bras d'assemblage rapide dont les articulations tournent dans un plan horizontal, et dont l'outil monte et descend à la verticale.
    Manipulateur généralement à quatre axes, soit trois rotations d'axes verticaux et une translation verticale. Rigide en hauteur et légèrement flexible dans le plan, il convient à l'insertion de composants et aux transferts rapides.
    Conçu par Hiroshi Makino à la fin des années 1970, il engendre les mouvements de Schönflies et ne peut incliner l'outil. La gravité ne sollicite pas les moteurs de rotation. Son modèle inverse a deux solutions, coude à gauche ou à droite, confondues bras tendu.
  formalism: |
    x = l₁ cos θ₁ + l₂ cos(θ₁ + θ₂)
    y = l₁ sin θ₁ + l₂ sin(θ₁ + θ₂)
    l₁, l₂ : longueurs des segments
  related: [robot industriel, bras manipulateur, prise et dépose]
- headword: astromobile
  english: rover
  domain: robotics
  minLevel: 2
  category: robot
  texts: |
    Véhicule envoyé sur Mars ou sur la Lune pour y rouler, prendre des photos et étudier les cailloux.
    Véhicule d'exploration qui se déplace à la surface d'un autre astre, y fait des mesures et les transmet à la Terre.
    Engin mobile d'exploration planétaire, qui reçoit des objectifs depuis la Terre et gère localement une partie de sa conduite. Vers Mars, un délai radio de plusieurs minutes interdit le pilotage en direct.
    Faute de positionnement satellitaire, il combine mesures inertielles, visée solaire et odométrie visuelle, qui révèle le patinage dans le sable. La stéréovision alimente une carte de franchissabilité. L'énergie disponible et les processeurs durcis contre les radiations bornent le calcul, sans réparation possible.
  related: [robot mobile, odométrie visuelle, navigation autonome]
- headword: véhicule à guidage automatique
  english: automated guided vehicle
  domain: robotics
  acronym: AGV
  aliases: [véhicule autoguidé]
  minLevel: 4
  category: robot
  texts: |
    Chariot sans conducteur qui transporte des colis dans un entrepôt en suivant un chemin tracé.
    Chariot sans conducteur qui déplace des charges sur des trajets fixés d'avance, en suivant un fil, une bande ou des repères.
    Engin de manutention circulant sur un réseau de voies prédéfinies, matérialisées au sol ou repérées par laser. Devant un obstacle, il s'arrête, tandis qu'un robot mobile autonome recalcule un chemin pour le contourner.
    Un gestionnaire de flotte affecte les missions et réserve les tronçons pour prévenir collisions et interblocages. Des trajets fixes rendent les temps prévisibles, mais une panne peut bloquer une voie entière ; au-delà d'une certaine densité, ajouter des engins réduit le débit.
  related: [robot mobile, navigation autonome, suivi de trajectoire]
- headword: véhicule sous-marin autonome
  english: autonomous underwater vehicle
  domain: robotics
  acronym: AUV
  aliases: [drone sous-marin]
  minLevel: 3
  category: robot
  texts: |
    Engin sans pilote et sans câble, qui plonge tout seul pour explorer le fond des océans.
    Engin qui accomplit une mission en plongée sans équipage ni câble, par exemple pour cartographier les fonds ou inspecter des conduites.
    Submersible inhabité qui embarque son énergie et exécute sa mission sans lien physique avec la surface, contrairement à un engin téléopéré. Il perçoit surtout par sonar et communique par ondes acoustiques, à faible débit.
    Les signaux satellitaires ne pénétrant pas l'eau, il navigue par centrale inertielle, capteur de pression et loch Doppler, et se recale sur des balises acoustiques ou en surface. Les planeurs avancent par variation de flottabilité, gagnant en endurance ce qu'ils perdent face aux courants.
  related: [drone, sonar, navigation à l'estime, robot mobile]
- headword: robotaxi
  english: robotaxi
  domain: robotics
  aliases: [taxi autonome]
  minLevel: 2
  texts: |
    Voiture sans chauffeur qu'on appelle avec son téléphone pour se faire conduire quelque part.
    Voiture sans conducteur qui transporte des clients à la demande, dans une zone où elle est autorisée à circuler.
    Véhicule automatisé, typiquement de niveau 4, exploité en flotte pour un service de transport à la demande. Il assure toute la conduite dans un périmètre défini et doit pouvoir se mettre en sécurité sans l'aide des passagers.
    L'exploitation s'appuie souvent sur des cartes détaillées et sur une assistance à distance, qui conseille sans nécessairement conduire. Comparer son accidentologie à celle des humains exige des routes, des conditions et des seuils de déclaration équivalents ; la rareté des accidents mortels demande des distances considérables.
  related: [véhicule autonome, domaine de conception opérationnelle, niveaux d'automatisation de la conduite]
- headword: exosquelette
  english: exoskeleton
  domain: robotics
  minLevel: 2
  texts: |
    Armature qu'on enfile sur son corps pour porter plus lourd ou pour réussir à marcher.
    Structure articulée portée sur le corps, qui accompagne les mouvements pour soulager un effort ou aider une personne à se rééduquer.
    Dispositif mécanique porté en parallèle des membres, qui leur transmet des couples d'assistance. Il est passif s'il restitue l'énergie de ressorts, actif s'il est motorisé ; contrairement à une prothèse, il ne remplace aucun membre.
    Un mauvais alignement avec les axes anatomiques crée des efforts parasites, et la masse ajoutée aux extrémités peut annuler le gain métabolique. L'assistance doit être synchronisée avec l'intention ou la phase de marche ; l'optimisation avec l'humain dans la boucle l'ajuste à chaque porteur.
  related: [prothèse myoélectrique, commande en impédance, interaction humain-robot]
- headword: prothèse myoélectrique
  english: myoelectric prosthesis
  domain: robotics
  minLevel: 3
  texts: |
    Main artificielle qui s'ouvre et se ferme quand la personne contracte les muscles de son bras.
    Membre artificiel motorisé, commandé par les petits signaux électriques que produisent les muscles restants lorsqu'ils se contractent.
    Appareil remplaçant un membre, dont les moteurs sont pilotés par l'électromyogramme des muscles résiduels. La commande est proportionnelle à l'amplitude de deux signaux antagonistes, ou déduite de plusieurs électrodes par reconnaissance de formes.
    Sueur, fatigue, posture et glissement des électrodes décalent les signaux, si bien que l'exactitude hors ligne prédit mal l'usage réel. La réinnervation musculaire ciblée multiplie les sites de commande ; le manque de retour sensoriel oblige à surveiller la prise du regard.
  related: [exosquelette, interface cerveau-machine, retour haptique]
- headword: microrobot
  english: microrobot
  domain: robotics
  minLevel: 3
  category: robot
  texts: |
    Machine plus petite qu'un grain de riz, qu'on peut guider dans des endroits minuscules.
    Engin mesurant en général moins d'un millimètre, étudié par exemple pour déplacer des cellules ou porter un médicament dans le corps.
    Dispositif commandable de taille micrométrique à millimétrique, pour lequel les forces de surface et la viscosité l'emportent sur le poids et l'inertie. Il est souvent mû de l'extérieur, par un champ magnétique, des ultrasons ou de la lumière.
    À faible nombre de Reynolds, un mouvement réciproque ne produit aucun déplacement net dans un fluide newtonien (théorème de la coquille Saint-Jacques), d'où hélices et flagelles souples. Un champ commun rend difficile la commande individuelle, et l'usage médical exige imagerie et biocompatibilité.
  related: [robotique en essaim, robotique bio-inspirée, actionneur]
- headword: robotique souple
  english: soft robotics
  domain: robotics
  aliases: [robotique molle]
  minLevel: 4
  texts: |
    Art de fabriquer des machines molles, qui se plient et se faufilent comme une pieuvre.
    Domaine qui construit des machines en matériaux déformables, comme le silicone, capables d'épouser un objet fragile sans l'abîmer.
    Étude des robots dont le mouvement provient de la déformation continue de matériaux peu rigides, actionnés par fluide, câbles ou matériaux actifs. Leur élasticité les adapte passivement aux contacts, au détriment de la force et de la précision.
    La configuration étant de dimension infinie, on la réduit par courbure constante par morceaux, poutres de Cosserat discrétisées ou éléments finis. Hystérésis, viscoélasticité et sous-actionnement compliquent la commande, et les capteurs doivent s'étirer sans rigidifier le corps.
  references: |
    Rus et Tolley | Design, Fabrication and Control of Soft Robots | 2015
  related: [robotique bio-inspirée, préhenseur, actionneur]
- headword: robotique en essaim
  english: swarm robotics
  domain: robotics
  minLevel: 3
  texts: |
    Art de faire travailler ensemble une foule de petites machines sans chef, comme des fourmis.
    Domaine qui fait coopérer un grand nombre de machines simples, chacune ne communiquant qu'avec ses voisines, pour explorer un lieu ou déplacer un objet.
    Conception de groupes nombreux de robots physiques, souvent identiques, dont le comportement collectif résulte de perceptions et de communications locales. Elle vise la tolérance aux pannes et le passage à l'échelle, sans commande centralisée.
    Agrégation, formation et décision collective se modélisent par consensus sur un graphe ou par équations de champ moyen. La convergence dépend de la connexité des échanges ; l'encombrement physique fait chuter le rendement à forte densité, et quelques individus défaillants peuvent biaiser tout le groupe.
  references: |
    Brambilla et al. | Swarm Robotics: A Review from the Swarm Engineering Perspective | 2013
  related: [intelligence en essaim, robotique modulaire, système multiagent]
- headword: robotique modulaire
  english: modular robotics
  domain: robotics
  minLevel: 5
  texts: |
    Art de fabriquer des machines en briques qui s'assemblent autrement pour changer de forme.
    Domaine qui construit des machines à partir de blocs interchangeables, pouvant se réassembler en serpent, en roue ou en marcheur selon le besoin.
    Conception de robots composés d'unités standardisées, dotées de connecteurs mécaniques et électriques, dont l'assemblage détermine la morphologie. Le système est autoreconfigurable si les unités modifient elles-mêmes leurs connexions.
    Les architectures en treillis discrétisent la reconfiguration, celles en chaîne facilitent la locomotion mais compliquent l'amarrage. Le nombre d'assemblages croît exponentiellement, et la planification doit préserver connexité et stabilité. La masse et le jeu des connecteurs pénalisent l'ensemble face à une machine spécialisée.
  related: [robotique en essaim, chaîne cinématique, robotique]
- headword: robotique développementale
  english: developmental robotics
  domain: robotics
  aliases: [robotique épigénétique]
  minLevel: 6
  texts: |
    Recherche sur des machines qui apprennent comme des bébés, en jouant et en découvrant leur corps.
    Domaine qui s'inspire de la croissance de l'enfant pour créer des machines acquérant peu à peu des savoir-faire, par curiosité et par imitation.
    Étude de l'acquisition progressive et ouverte de compétences sensorimotrices et sociales par un agent physique, sans tâche fixée d'avance. Elle mobilise motivation intrinsèque, maturation et guidage social, et sert à tester des hypothèses de psychologie.
    Récompenser le progrès d'apprentissage plutôt que l'erreur de prédiction évite l'attirance pour le bruit et fait émerger des stades. Explorer l'espace des buts plutôt que celui des commandes exploite la redondance du corps. L'absence d'objectif final rend les systèmes difficiles à comparer.
  references: |
    Oudeyer et al. | Intrinsic Motivation Systems for Autonomous Mental Development | 2007
  related: [IA incarnée, robotique bio-inspirée, sciences cognitives]
- headword: robotique bio-inspirée
  english: bio-inspired robotics
  domain: robotics
  minLevel: 3
  texts: |
    Art de construire des machines en copiant les astuces des animaux, comme les pattes collantes du gecko.
    Domaine qui emprunte aux êtres vivants des formes, des sens ou des façons de bouger pour concevoir des machines qui nagent, volent ou grimpent.
    Démarche qui transpose à des robots des principes observés chez les organismes : adhérence sèche, nage ondulatoire, guidage par flux optique. En retour, la machine fournit un modèle physique pour éprouver une hypothèse de biologie.
    La transposition doit respecter les similitudes d'échelle, exprimées par les nombres de Froude, de Reynolds ou de Strouhal. L'évolution ne livrant pas un optimum pour la tâche de l'ingénieur, on extrait un modèle réduit, tel le système masse-ressort de la course, plutôt que de copier l'anatomie.
  related: [robotique souple, générateur central de rythme, robotique en essaim, robotique développementale]
- headword: mécatronique
  english: mechatronics
  domain: robotics
  minLevel: 4
  texts: |
    Art de réunir des rouages, des circuits et des programmes dans un même objet, comme une imprimante.
    Façon de concevoir un produit en pensant ensemble ses pièces mobiles, ses circuits et son logiciel, comme pour un freinage antiblocage.
    Démarche d'ingénierie qui intègre mécanique, électronique, automatique et informatique dès la conception d'un produit. Structure, capteurs, actionneurs et loi de commande y sont dimensionnés conjointement plutôt que l'un après l'autre.
    Les couplages fixent les performances : résonances, jeux, saturations et retards d'échantillonnage limitent la bande passante, quel que soit le correcteur. Les graphes de liaison décrivent les échanges de puissance entre domaines physiques, et les essais avec matériel dans la boucle valident le calculateur.
  related: [robotique, système cyberphysique, servomoteur]
- headword: IA incarnée
  english: embodied AI
  domain: robotics
  minLevel: 5
  texts: |
    Idée qu'une machine devient intelligente en ayant un corps pour toucher, bouger et essayer.
    Approche où un système apprend en agissant avec un corps, réel ou simulé, au lieu de seulement analyser des textes ou des images.
    Étude d'agents dont les capacités se construisent dans une boucle sensorimotrice avec un environnement physique ou simulé. Leurs actions déterminent leurs observations suivantes, contrairement à l'apprentissage sur un jeu de données fixe.
    Au sens fort, morphologie et matériaux assurent une part de la commande, comme chez les marcheurs passifs ; au sens courant, le terme couvre navigation et manipulation apprises. Les erreurs s'y cumulent en boucle fermée. Qu'un corps soit nécessaire à l'intelligence demeure une thèse débattue.
  references: |
    Brooks | Intelligence without Representation | 1991
  related: [robotique développementale, problème de l'ancrage des symboles, modèle vision-langage-action, robotique]
- headword: paradoxe de Moravec
  english: Moravec's paradox
  domain: robotics
  minLevel: 4
  texts: |
    Constat étonnant : pour une machine, gagner aux échecs est plus facile que plier une serviette.
    Observation selon laquelle les calculs difficiles pour nous sont faciles pour les machines, tandis que les gestes d'un jeune enfant leur résistent.
    Constat que le raisonnement formel s'automatise plus aisément que la perception et la motricité ordinaires. Son explication usuelle est que ces dernières, affinées par une longue évolution, mobilisent des calculs considérables dont nous n'avons pas conscience.
    Il s'agit d'une observation informelle, exposée à un biais de sélection, car les tâches faciles ou difficiles pour tous attirent peu l'attention. L'apprentissage profond a réduit l'écart en perception ; en manipulation, la rareté des données et les limites du matériel offrent des explications concurrentes.
  references: |
    Moravec | Mind Children: The Future of Robot and Human Intelligence | 1988
  related: [IA incarnée, manipulation dextre, effet IA]
- headword: vallée de l'étrange
  english: uncanny valley
  domain: robotics
  aliases: [vallée dérangeante]
  minLevel: 3
  texts: |
    Malaise qu'on ressent devant un robot qui ressemble presque à une personne, mais pas tout à fait.
    Impression de gêne provoquée par un robot ou un personnage presque humain, dont les petits défauts dérangent plus qu'une apparence franchement mécanique.
    Hypothèse formulée par Masahiro Mori en 1970, selon laquelle l'affinité croît avec la ressemblance humaine, chute à l'approche du réalisme complet, puis remonte. Le mouvement accentuerait ce creux de la courbe.
    La courbe d'origine ne repose sur aucune mesure, et les résultats varient avec les stimulus et les échelles. L'incohérence de réalisme entre traits, comme des yeux artificiels sur un visage naturel, est une explication mieux étayée que la seule ambiguïté de catégorie.
  related: [robot humanoïde, robot social, interaction humain-robot]
- headword: lois d'Asimov
  english: Three Laws of Robotics
  domain: robotics
  aliases: [trois lois de la robotique]
  minLevel: 2
  texts: |
    Trois règles imaginées par un écrivain pour les robots : ne blesser personne, obéir et se protéger.
    Règles de science-fiction qui imposent à un robot, par ordre de priorité, de protéger les humains, de leur obéir et de préserver sa propre existence.
    Trois principes fictifs hiérarchisés, énoncés en 1942 dans la nouvelle Cercle vicieux : ne pas nuire à un humain, même par inaction, obéir, puis se préserver. Ils n'ont aucune valeur juridique ni traduction technique directe.
    Les récits explorent précisément leurs échecs : notion de tort indéfinie, ordres contradictoires, connaissance incomplète des conséquences. La clause d'inaction autorise un paternalisme sans borne, qu'aggrave la loi zéro, relative à l'humanité. Ils illustrent la difficulté de spécifier un comportement sûr par quelques règles.
  references: |
    Asimov | Runaround | 1942
  related: [robot, alignement, logique déontique]
- headword: interaction humain-robot
  english: human-robot interaction
  domain: robotics
  acronym: HRI
  aliases: [interaction homme-robot]
  minLevel: 4
  texts: |
    Étude de la façon dont les gens et les machines qui bougent peuvent se comprendre et travailler ensemble.
    Domaine qui étudie comment des personnes et des machines autonomes communiquent, partagent un espace et coopèrent sans danger ni malentendu.
    Champ interdisciplinaire consacré à la conception et à l'évaluation des échanges physiques, cognitifs et sociaux avec des robots. Il traite du partage des tâches, de la lisibilité des intentions, de la confiance et de la sécurité.
    L'adaptation est mutuelle, ce qui invalide un modèle fixe de l'utilisateur. Un mouvement lisible, qui révèle tôt son but, peut différer du mouvement le plus efficace. Les protocoles en magicien d'Oz, où un opérateur caché pilote la machine, ne valident pas son fonctionnement autonome.
  references: |
    Goodrich et Schultz | Human-Robot Interaction: A Survey | 2007
  related: [robot social, cobot, téléopération, vallée de l'étrange]
- headword: interface cerveau-machine
  english: brain-computer interface
  domain: robotics
  acronym: ICM
  aliases: [BCI, interface cerveau-ordinateur, interface neuronale directe]
  minLevel: 3
  texts: |
    Appareil qui capte l'activité dans la tête pour commander un ordinateur sans bouger.
    Système qui mesure l'activité des neurones et la traduit en commandes, permettant par exemple à une personne paralysée de déplacer un curseur.
    Dispositif qui décode des signaux cérébraux en actions sans passer par les nerfs périphériques ni les muscles. La mesure est externe, comme l'électroencéphalographie, ou implantée, avec une meilleure résolution mais un risque chirurgical.
    Les paradigmes non invasifs exploitent l'imagerie motrice, l'onde P300 ou les potentiels visuels stationnaires. Les signaux varient entre sujets et séances, ce qui impose de recalibrer ; utilisateur et décodeur s'adaptant l'un à l'autre, seule l'évaluation en boucle fermée est probante.
  references: |
    Vidal | Toward Direct Brain-Computer Communication | 1973
  related: [prothèse myoélectrique, exosquelette, téléopération]
- headword: téléopération
  english: teleoperation
  domain: robotics
  minLevel: 3
  texts: |
    Pilotage d'un robot de loin, avec des manettes et un écran.
    Conduite à distance d'une machine par une personne, qui voit par ses caméras et agit ainsi dans un lieu dangereux ou inaccessible.
    Commande d'un robot distant par un opérateur, dont les gestes sont transmis par une interface. Elle est bilatérale lorsque les efforts lui sont renvoyés, et sert aussi à recueillir des démonstrations pour l'apprentissage par imitation.
    Transparence et stabilité s'opposent : un retard de transmission peut injecter de l'énergie dans la boucle d'effort. Les variables d'onde rendent le canal passif pour tout retard constant, au prix d'un ressenti dégradé. Les longs délais imposent une commande supervisée, par objectifs.
  references: |
    Sheridan | Telerobotics, Automation, and Human Supervisory Control | 1992
  related: [retour haptique, autonomie, robot chirurgical, enseignement kinesthésique]
- headword: retour haptique
  english: haptic feedback
  domain: robotics
  minLevel: 3
  texts: |
    Sensation de toucher créée par un appareil, comme une manette qui vibre ou un volant qui résiste.
    Technique qui transmet des vibrations ou des forces à l'utilisateur, pour lui faire sentir un objet virtuel ou situé à distance.
    Restitution d'informations par le toucher, sous forme cutanée (vibration, pression) ou kinesthésique (force, couple). L'interface mesure le geste de l'utilisateur et lui oppose l'effort calculé par une simulation ou mesuré par un robot distant.
    Rendre un contact rigide demande une boucle de l'ordre du kilohertz. L'échantillonnage injecte de l'énergie : la raideur virtuelle restituable passivement est bornée par l'amortissement physique de l'interface et par la période. Inertie et frottement dégradent à l'inverse la sensation de mouvement libre.
  formalism: |
    mur virtuel : F = −K x si x > 0, sinon 0
    x : pénétration ; K : raideur
  related: [téléopération, capteur d'effort, capteur tactile, commande en impédance]
- headword: système cyberphysique
  english: cyber-physical system
  domain: robotics
  acronym: CPS
  minLevel: 5
  texts: |
    Ensemble où des ordinateurs reliés surveillent et commandent de vraies choses, comme les trains d'un métro.
    Installation où des logiciels en réseau mesurent et pilotent en permanence des équipements réels, comme un réseau électrique ou une usine.
    Ensemble intégrant calcul, communication et processus matériels dans des boucles de rétroaction. Sa correction dépend autant de l'instant où une commande est produite que de sa valeur, car le procédé évolue pendant le calcul.
    Les automates hybrides y couplent transitions discrètes et équations différentielles ; leur accessibilité est indécidable en général, d'où des surapproximations. Retards, gigue et pertes de paquets affectent la stabilité, et une falsification de mesures peut causer un dommage matériel, ce qui lie sûreté et cybersécurité.
  references: |
    Lee | Cyber Physical Systems: Design Challenges | 2008
  related: [jumeau numérique, mécatronique, boucle de rétroaction, IA embarquée]
- headword: jumeau numérique
  english: digital twin
  domain: robotics
  minLevel: 3
  texts: |
    Copie d'une vraie machine dans un ordinateur, qui change en même temps qu'elle.
    Réplique virtuelle d'un objet, d'une usine ou d'une ville, mise à jour par des mesures, pour prévoir des pannes ou tester des changements.
    Modèle d'un exemplaire physique particulier, synchronisé avec lui par un flux de données tout au long de sa vie. Ce lien le distingue d'une simulation ordinaire et permet diagnostic, prévision et aide à la conduite.
    Il combine modèles physiques réduits, composants appris et assimilation de données. Des paramètres mal identifiables peuvent ajuster les mesures tout en faussant les extrapolations, d'où le besoin de quantifier l'incertitude. Les définitions strictes exigent un couplage dans les deux sens avec le système réel.
  related: [système cyberphysique, moteur physique, identification de système]
- headword: caméra
  english: camera
  domain: robotics
  minLevel: 1
  category: sensor
  texts: |
    Appareil qui filme et sert d'œil à un robot ou à un téléphone.
    Appareil qui concentre la lumière sur une grille de cellules sensibles pour produire des images, plusieurs fois par seconde.
    Capteur passif qui projette une scène, à travers un objectif, sur une matrice de photosites lue à cadence régulière. Chaque pixel mesure une intensité dans une direction, sans indiquer la distance du point observé.
    L'usage métrique demande d'étalonner focale, point principal et distorsion. Un obturateur déroulant expose les lignes à des instants différents et déforme les scènes en mouvement ; allonger la pose réduit le bruit mais accroît le flou. Une vue monoculaire laisse l'échelle indéterminée.
  formalism: |
    u = f X/Z + u₀ ; v = f Y/Z + v₀
    f : focale en pixels ; (u₀, v₀) : point principal
  related: [caméra de profondeur, caméra événementielle, capteur, pixel]
- headword: caméra de profondeur
  english: depth camera
  domain: robotics
  aliases: [caméra RGB-D, caméra 3D]
  minLevel: 4
  category: sensor
  texts: |
    Appareil qui prend des images où chaque point indique s'il est proche ou lointain.
    Appareil qui fournit une image dont chaque pixel donne une distance, ce qui permet à une machine de percevoir le relief.
    Capteur produisant une carte dense de distances, par stéréoscopie, lumière structurée ou temps de vol. Avec ses paramètres intrinsèques, cette carte se convertit en un nuage de points, souvent associé à une image en couleurs.
    En triangulation, l'erreur croît comme le carré de la distance ; en temps de vol, les trajets multiples et l'ambiguïté de phase biaisent la mesure. Surfaces transparentes, brillantes ou sombres laissent des trous, et le soleil peut noyer l'éclairage infrarouge.
  formalism: |
    triangulation : Z = f b / d
    f : focale ; b : base ; d : disparité
  related: [caméra, lidar, nuage de points]
- headword: caméra événementielle
  english: event camera
  domain: robotics
  aliases: [caméra à événements, caméra neuromorphique]
  minLevel: 6
  category: sensor
  texts: |
    Œil électronique qui ne prend pas de photos, mais signale seulement les points où la lumière change.
    Capteur inspiré de la rétine, dont chaque pixel envoie un signal dès que sa luminosité varie, au lieu de produire des images complètes.
    Capteur visuel asynchrone dont chaque pixel émet sa position, une date et une polarité lorsque le logarithme de l'intensité a varié d'un seuil. Il offre une faible latence, une grande dynamique et peu de flou de mouvement.
    Une scène immobile sous éclairage constant ne produit que du bruit, tandis qu'un scintillement ou un mouvement rapide peut saturer la liaison. Le signal dépend à la fois du contraste et du déplacement ; l'agréger en grilles facilite le traitement, mais sacrifie une part de la résolution temporelle.
  formalism: |
    émission si |log I(t) − log I(t₀)| ≥ C
    t₀ : dernière émission du pixel ; C : seuil
  related: [caméra, odométrie visuelle, flux optique]
- headword: radar
  english: radar
  domain: robotics
  minLevel: 2
  category: sensor
  texts: |
    Appareil qui envoie des ondes radio et guette leur écho pour repérer avions ou voitures, même dans le brouillard.
    Appareil qui mesure la distance et la vitesse d'objets grâce à l'écho d'ondes radio, de nuit comme par mauvais temps.
    Capteur actif à ondes radio, qui déduit la distance du retard de l'écho et la vitesse radiale de l'effet Doppler. Moins sensible aux intempéries qu'un lidar, il a une résolution angulaire plus faible.
    Les modèles automobiles émettent une onde continue modulée en fréquence vers 77 GHz. La bande fixe la résolution en distance, l'ouverture de l'antenne celle en angle, que les réseaux MIMO améliorent. Les trajets multiples créent des cibles fantômes, et les obstacles fixes se confondent avec le décor.
  formalism: |
    d = c Δt / 2 ; résolution = c / (2 B)
    c : vitesse de la lumière ; B : bande émise
  related: [lidar, sonar, fusion de capteurs]
- headword: accéléromètre
  english: accelerometer
  domain: robotics
  minLevel: 3
  category: sensor
  texts: |
    Petite pièce qui sent les secousses et devine où est le bas, pour faire pivoter l'écran d'un téléphone.
    Capteur sensible aux changements de vitesse et à la pesanteur, qui permet de compter des pas, de détecter un choc ou une inclinaison.
    Capteur inertiel mesurant la force spécifique, c'est-à-dire l'accélération diminuée de la gravité, par la déflexion d'une masse d'épreuve. Il indique 1 g vers le haut au repos, et zéro en chute libre.
    Seul, il ne distingue pas une inclinaison d'une mise en mouvement et ne renseigne pas sur le cap. Un biais constant produit, après double intégration, une erreur de position quadratique en temps ; une petite erreur d'attitude y ajoute une projection parasite de la gravité.
  formalism: |
    mesure = Rᵀ (a − g) + b + bruit
    R : orientation ; g : gravité ; b : biais
  related: [gyromètre, centrale inertielle, magnétomètre]
- headword: gyromètre
  english: rate gyroscope
  domain: robotics
  minLevel: 4
  category: sensor
  texts: |
    Petite pièce qui sent à quelle vitesse un drone ou un téléphone tourne sur lui-même.
    Capteur qui mesure la vitesse de rotation de l'objet qui le porte, sans aucun repère extérieur, par exemple pour stabiliser un drone.
    Capteur inertiel de vitesse angulaire, exploitant la force de Coriolis sur une structure vibrante ou l'effet Sagnac dans un trajet optique. L'orientation s'en déduit par intégration, avec une dérive qu'il faut corriger.
    Un biais constant donne une erreur d'angle linéaire en temps, le bruit blanc une marche aléatoire en racine du temps ; la variance d'Allan caractérise les composantes du bruit. Les modèles assez stables perçoivent la rotation terrestre, environ 15° par heure, et trouvent ainsi le nord géographique.
  formalism: |
    mesure = ω + b + bruit
    sur un axe : θ(t) = θ₀ + ∫ ω dt
    ω : vitesse angulaire ; b : biais
  related: [accéléromètre, centrale inertielle, magnétomètre, codeur rotatif]
- headword: magnétomètre
  english: magnetometer
  domain: robotics
  minLevel: 4
  category: sensor
  texts: |
    Boussole électronique qui aide un robot ou un téléphone à trouver le nord.
    Capteur sensible aux aimants et au champ de la Terre, qui sert de boussole pour connaître la direction suivie.
    Capteur mesurant le champ magnétique local, généralement sur trois axes. Après compensation de l'inclinaison et de la déclinaison, il fournit un cap absolu, qui corrige la dérive en lacet des gyromètres.
    Les aimantations du porteur (fer dur) décalent les mesures et ses matériaux perméables (fer doux) transforment leur sphère en ellipsoïde, que l'étalonnage ajuste. Cette correction n'élimine ni les champs variables des moteurs ni les perturbations dues aux structures en acier des bâtiments.
  formalism: |
    mesure = A Rᵀ m + b + bruit
    m : champ terrestre ; R : orientation
    A : fer doux ; b : fer dur
  related: [gyromètre, accéléromètre, centrale inertielle]
- headword: codeur rotatif
  english: rotary encoder
  domain: robotics
  aliases: [encodeur rotatif, roue codeuse]
  minLevel: 4
  category: sensor
  texts: |
    Petit disque rayé qui permet à un robot de compter de combien sa roue a tourné.
    Capteur fixé sur un axe, qui indique de quel angle il a tourné en lisant les marques d'un disque.
    Capteur optique ou magnétique qui numérise la position angulaire d'un arbre. Incrémental, il émet des impulsions à compter depuis une origine ; absolu, il donne directement l'angle, même après une coupure d'alimentation.
    Deux voies en quadrature donnent le sens et quadruplent la résolution ; le code de Gray évite les lectures transitoires erronées des disques absolus. Dériver la position amplifie la quantification à basse vitesse. Monté côté moteur, il ne voit ni le jeu ni la flexion du réducteur.
  formalism: |
    θ = 2π n / (4 N)
    n : fronts comptés en quadrature
    N : traits par tour
  related: [odométrie, servomoteur, proprioception, gyromètre]
- headword: capteur tactile
  english: tactile sensor
  domain: robotics
  minLevel: 2
  category: sensor
  texts: |
    Sorte de peau électronique qui permet à un robot de sentir ce qu'il touche.
    Surface sensible qui indique à une machine où elle est en contact avec un objet et avec quelle pression, comme le bout d'un doigt.
    Dispositif mesurant la répartition des pressions, et parfois des cisaillements, sur une zone de contact. Résistif, capacitif ou optique, il renseigne sur la forme locale, la texture et le début d'un glissement.
    Les modèles optiques filment la déformation d'un élastomère, avec une grande résolution spatiale, mais un encombrement et une cadence liés à la caméra. Hystérésis, usure et variations de fabrication gênent l'étalonnage ; l'information, purement locale, n'existe que pendant le contact et demande une exploration active.
  related: [capteur d'effort, préhension, retour haptique, capteur de proximité]
- headword: capteur d'effort
  english: force-torque sensor
  domain: robotics
  aliases: [capteur force-couple]
  minLevel: 5
  category: sensor
  texts: |
    Sorte de balance au poignet d'un robot, qui lui dit s'il pousse, tire ou tord trop fort.
    Instrument qui mesure les poussées et les torsions subies par un bras de robot, pour doser son appui en ponçant ou en assemblant.
    Dispositif mesurant jusqu'à trois forces et trois moments, par la déformation d'un corps d'épreuve muni de jauges. Placé au poignet ou à la cheville, il fournit la résultante des contacts, sans leur répartition.
    Une matrice d'étalonnage découple les axes. Isoler le contact exige de retrancher le poids et l'inertie de l'outil, ainsi que la dérive thermique. La sensibilité se paie en rigidité, et un montage au poignet ne détecte pas les collisions sur les segments situés en amont.
  formalism: |
    (F, M) = C (v − v₀)
    v : signaux des jauges ; v₀ : valeurs à vide
    C : matrice d'étalonnage
  related: [capteur tactile, commande en impédance, retour haptique]
- headword: capteur de proximité
  english: proximity sensor
  domain: robotics
  aliases: [détecteur de proximité]
  minLevel: 2
  category: sensor
  texts: |
    Petit détecteur qui prévient une machine qu'un objet est tout près, sans le toucher.
    Détecteur qui signale sans contact la présence d'un objet à courte distance, comme celui qui éteint l'écran d'un téléphone contre l'oreille.
    Dispositif de détection sans contact à faible portée, dont la sortie est souvent binaire. Il exploite la réflexion d'infrarouges ou d'ultrasons, une variation de capacité ou, pour les métaux, les courants de Foucault.
    La portée dépend de la cible : un modèle à intensité infrarouge confond objet sombre et objet lointain, et un modèle inductif réagit différemment selon le métal. Une hystérésis évite les commutations répétées près du seuil ; moduler l'émission limite l'effet de la lumière ambiante.
  related: [sonar, évitement d'obstacles, capteur tactile, capteur]
- headword: positionnement par satellites
  english: satellite navigation
  domain: robotics
  acronym: GNSS
  aliases: [GPS, géolocalisation par satellite]
  minLevel: 2
  texts: |
    Façon de savoir où l'on est sur Terre grâce à des signaux venus de l'espace.
    Technique qui calcule où se trouve un récepteur d'après le temps mis par des signaux envoyés depuis l'espace, comme avec le GPS ou Galileo.
    Localisation absolue fondée sur les pseudodistances à des émetteurs en orbite, dont les positions et les horloges sont connues. Quatre signaux au moins sont nécessaires pour déterminer trois coordonnées et le décalage d'horloge du récepteur.
    L'erreur, de quelques mètres en mode autonome, dépend de l'atmosphère et de la géométrie des émetteurs. Le mode RTK atteint le centimètre en résolvant les ambiguïtés entières de phase à l'aide d'une station de référence. Masquages, trajets multiples, brouillage et leurrage motivent l'hybridation inertielle.
  formalism: |
    ρᵢ = ‖x − sᵢ‖ + c δt + εᵢ
    ρ : pseudodistance ; sᵢ : position du satellite
    δt : décalage d'horloge du récepteur
  related: [centrale inertielle, navigation à l'estime, fusion de capteurs]
- headword: proprioception
  english: proprioception
  domain: robotics
  minLevel: 4
  texts: |
    Sens qui permet de savoir où sont ses bras et ses jambes, même les yeux fermés.
    Perception qu'un être vivant ou un robot a de son propre corps : position des membres, mouvements et efforts fournis.
    Mesure de l'état interne d'un robot, comme ses angles articulaires, ses vitesses et ses couples, par codeurs et capteurs inertiels. Elle s'oppose à l'extéroception, qui renseigne sur l'environnement par caméra ou télémètre.
    Rapide et indépendante de l'éclairage, elle laisse inobservables la position absolue et le lacet d'un robot à pattes. Son historique permet d'inférer contacts, charge ou adhérence, ce qu'exploitent les politiques de marche aveugle, incapables toutefois d'anticiper un obstacle avant de le toucher.
  related: [codeur rotatif, centrale inertielle, estimation d'état, odométrie]
- headword: perception active
  english: active perception
  domain: robotics
  minLevel: 6
  texts: |
    Fait de bouger exprès pour mieux voir, comme se pencher pour regarder derrière une boîte.
    Stratégie d'un robot qui se déplace, oriente ses capteurs ou touche un objet dans le but d'obtenir l'information qui lui manque.
    Commande des capteurs et des mouvements en vue de réduire l'incertitude utile à une tâche. Le choix de la prochaine vue met en balance le gain d'information attendu et le coût du déplacement.
    Sa formulation exacte est un processus de décision partiellement observable, généralement hors de portée. Le choix glouton de l'information mutuelle possède des garanties sous des hypothèses de sous-modularité, que les coûts de trajet compliquent ; réduire toute l'entropie peut gaspiller des mesures sans effet sur la décision.
  formalism: |
    a* = argmaxₐ [I(X ; Z | a) − λ c(a)]
    I : information mutuelle ; c : coût
    X : état ; Z : mesure future
  references: |
    Bajcsy | Active Perception | 1988
  related: [valeur de l'information, estimation d'état, asservissement visuel]
- headword: fusion de capteurs
  english: sensor fusion
  domain: robotics
  aliases: [fusion multicapteur]
  minLevel: 4
  texts: |
    Mélange de ce que disent les différents sens d'un robot, comme nous réunissons la vue et l'ouïe.
    Combinaison des mesures de plusieurs instruments, comme une caméra et un radar, pour obtenir une information plus fiable qu'avec chacun séparément.
    Combinaison de mesures redondantes ou complémentaires en une estimation unique, pondérée par leurs incertitudes. Elle s'opère sur les données brutes, les caractéristiques ou les décisions, après synchronisation et expression dans un repère commun.
    La pondération par l'inverse des variances est optimale parmi les estimateurs linéaires sans biais si les erreurs sont centrées et décorrélées. Ignorer une corrélation compte deux fois l'information et rend l'estimation trop confiante ; l'intersection de covariances reste cohérente quand cette corrélation est inconnue.
  formalism: |
    x̂ = (∑ᵢ zᵢ/σᵢ²) / (∑ᵢ 1/σᵢ²)
    zᵢ : mesures indépendantes, de variance σᵢ²
  related: [estimation d'état, filtre de Kalman, capteur]
- headword: servomoteur
  english: servomotor
  domain: robotics
  minLevel: 3
  texts: |
    Petit mécanisme qui tourne jusqu'à l'angle demandé, vérifie qu'il y est et y revient si on le pousse.
    Moteur muni d'un capteur et d'un circuit qui corrigent sans cesse son mouvement pour atteindre et tenir la position demandée.
    Actionneur asservi en position ou en vitesse, associant un moteur, un capteur, un correcteur et souvent un réducteur. Contrairement à un moteur pas à pas en boucle ouverte, il mesure son erreur et compense les variations de charge.
    La commande emboîte d'ordinaire des boucles de courant, de vitesse et de position, de la plus rapide à la plus lente. Un réducteur de rapport N multiplie le couple par N, mais l'inertie apparente du rotor par N², ce qui nuit à la réversibilité et à la tolérance aux chocs.
  related: [moteur pas à pas, actionneur, codeur rotatif, régulateur PID]
- headword: moteur pas à pas
  english: stepper motor
  domain: robotics
  minLevel: 4
  texts: |
    Mécanisme qui tourne par petits crans tous égaux, comme la trotteuse d'une montre.
    Actionneur électrique qui avance d'un angle fixe à chaque impulsion reçue, ce qui permet de placer la tête d'une imprimante en comptant les impulsions.
    Machine synchrone dont le rotor s'aligne sur des positions discrètes lorsque ses phases sont alimentées successivement. Elle assure un positionnement en boucle ouverte, sans capteur, tant que la charge reste inférieure au couple disponible.
    Le couple chute avec la vitesse ; une surcharge ou une résonance provoque un décrochage que la commande ignore, d'où des rampes d'accélération. Les micropas adoucissent le mouvement et affinent la résolution sans améliorer d'autant l'exactitude. Le maintien sous couple consomme du courant à l'arrêt.
  formalism: |
    θ = n × 360° / N
    n : impulsions ; N : pas par tour (souvent 200)
  related: [servomoteur, actionneur, commande en boucle ouverte]
- headword: articulation
  english: joint
  domain: robotics
  minLevel: 2
  texts: |
    Endroit où deux morceaux d'un robot bougent l'un par rapport à l'autre, comme un coude.
    Liaison entre deux pièces d'un robot, qui leur permet de tourner ou de coulisser l'une par rapport à l'autre.
    Liaison mécanique qui restreint le mouvement relatif de deux corps à certains degrés de liberté. Les types usuels, rotoïde et prismatique, n'en laissent qu'un, décrit par un angle ou par une longueur.
    Les six couples inférieurs, à contact surfacique, sont les liaisons pivot, glissière, hélicoïdale, pivot glissant, rotule et appui plan. Le modèle idéal néglige jeu, frottement et élasticité de transmission ; cette dernière oblige à distinguer la position du moteur de celle du segment.
  related: [degré de liberté, chaîne cinématique, actionneur]
- headword: degré de liberté
  english: degree of freedom
  domain: robotics
  acronym: DDL
  aliases: [DoF]
  minLevel: 4
  texts: |
    Chacune des façons différentes dont une chose peut bouger : une porte n'en a qu'une, tourner.
    Mouvement indépendant que peut faire un mécanisme ; un objet libre dans l'espace en a six, trois déplacements et trois rotations.
    Chacun des paramètres indépendants nécessaires pour décrire la configuration d'un système mécanique. Leur nombre est la dimension de l'espace des configurations : trois pour un solide dans le plan, six dans l'espace.
    Une contrainte holonome indépendante en retire un, tandis qu'une contrainte non holonome ne restreint que les vitesses. La formule de Grübler suppose les liaisons indépendantes et sous-estime la mobilité des mécanismes surcontraints. Un système ayant moins de commandes indépendantes que de tels paramètres est sous-actionné.
  formalism: |
    mobilité = 6 (N − 1 − J) + ∑ᵢ fᵢ
    N : corps, bâti compris ; J : liaisons
    fᵢ : libertés de la liaison i
  related: [articulation, espace des configurations, redondance cinématique]
- headword: organe terminal
  english: end effector
  domain: robotics
  aliases: [effecteur terminal]
  minLevel: 4
  texts: |
    Outil fixé tout au bout d'un bras de robot : pinceau, tournevis ou perceuse, selon le travail.
    Dispositif monté à l'extrémité d'un bras de robot pour accomplir la tâche, qu'il s'agisse de souder, de peindre, de visser ou de saisir.
    Élément fixé à l'interface mécanique du poignet, par lequel un manipulateur agit sur son environnement. Les tâches sont spécifiées par la pose d'un repère qui lui est attaché, dont l'origine est le centre d'outil.
    Sa masse et son inertie entament la charge utile et doivent figurer dans le modèle dynamique. Sa longueur amplifie les erreurs d'orientation du poignet. Le centre d'outil s'étalonne en touchant un même point sous plusieurs orientations, puis en résolvant un problème de moindres carrés.
  related: [préhenseur, bras manipulateur, cinématique directe]
- headword: préhenseur
  english: gripper
  domain: robotics
  minLevel: 3
  texts: |
    Pince ou ventouse qui sert de main à un robot pour attraper les objets.
    Outil qui permet à un robot de saisir, de tenir et de relâcher un objet, à l'aide de doigts, de ventouses ou d'aimants.
    Organe terminal destiné à la saisie, par serrage, dépression, magnétisme ou adhérence. Son choix dépend de la masse, de la forme, de la porosité et de la fragilité des pièces, ainsi que des accélérations prévues.
    Des doigts sous-actionnés ou souples épousent l'objet et tolèrent les erreurs de pose, mais contrôlent moins bien sa position finale. Une ventouse ne demande qu'une face accessible, à condition d'y assurer l'étanchéité, et résiste mal aux moments d'arrachement.
  formalism: |
    pince à deux mors : 2 μ F ≥ m (g + a)
    F : serrage par mors ; μ : frottement
    a : accélération vers le haut
  related: [organe terminal, préhension, robotique souple]
- headword: préhension
  english: grasping
  domain: robotics
  minLevel: 4
  texts: |
    Action d'attraper un objet et de le tenir sans le lâcher ni l'écraser.
    Action de saisir un objet, qui demande à un robot de choisir où poser ses doigts et avec quelle force serrer.
    Établissement de contacts qui immobilisent un objet par rapport à la main malgré les perturbations. La prise est à fermeture de forme si la géométrie suffit à le bloquer, à fermeture de force si le frottement permet d'équilibrer tout effort.
    La fermeture de force équivaut à placer l'origine à l'intérieur de l'enveloppe convexe des torseurs de contact ; le rayon de la plus grande boule centrée inscrite donne la qualité de Ferrari-Canny. Ce critère suppose géométrie et frottement connus, d'où des prédicteurs de succès appris sur des images.
  formalism: |
    G f + w = 0, f dans les cônes de frottement
    G : matrice de prise ; f : forces de contact
    w : torseur extérieur
  references: |
    Ferrari et Canny | Planning Optimal Grasps | 1992
  related: [préhenseur, manipulation dextre, prise et dépose, dévracage]
- headword: manipulation dextre
  english: dexterous manipulation
  domain: robotics
  minLevel: 5
  texts: |
    Art de faire bouger un objet entre ses doigts, comme retourner un dé d'une seule main.
    Capacité d'une main de robot à déplacer et à réorienter finement un objet avec ses doigts, sans avoir à le reposer.
    Commande du mouvement d'un objet par la coordination de plusieurs doigts, qui roulent, glissent ou changent d'appui. Elle modifie la pose de l'objet dans la main, alors que la simple saisie cherche à la figer.
    Les changements de contact rendent la dynamique hybride, avec un nombre combinatoire de modes, et les doigts masquent l'objet. L'apprentissage par renforcement en simulation randomisée évite d'énumérer ces modes, au prix d'une expérience massive. La dextérité extrinsèque exploite aussi la gravité et les appuis extérieurs.
  references: |
    Murray et al. | A Mathematical Introduction to Robotic Manipulation | 1994
  related: [préhension, capteur tactile, randomisation de domaine]
- headword: prise et dépose
  english: pick and place
  domain: robotics
  minLevel: 4
  texts: |
    Travail d'un robot qui attrape un objet ici, le pose là, puis recommence.
    Tâche qui consiste à saisir un objet à un endroit pour le placer à un autre, comme ranger des biscuits dans leur boîte.
    Opération de transfert enchaînant approche, saisie, dégagement, transport et lâcher d'une pièce. Seules les poses de départ et d'arrivée sont imposées, ce qui laisse optimiser la trajectoire intermédiaire pour réduire le temps de cycle.
    La saisie doit être accessible et sans collision aux deux extrémités ; sinon, il faut reposer l'objet et le ressaisir, ce qui couple choix discrets et mouvement continu. La cadence est bornée par l'adhérence sous accélération et par l'amortissement des vibrations à l'arrivée.
  related: [dévracage, préhension, robot SCARA]
- headword: dévracage
  english: bin picking
  domain: robotics
  minLevel: 5
  texts: |
    Travail d'un robot qui sort une à une des pièces jetées en désordre dans un bac.
    Tâche où un robot repère, dans une caisse d'objets entassés au hasard, celui qu'il peut saisir, puis l'extrait sans heurter les parois.
    Extraction unitaire de pièces disposées aléatoirement dans un conteneur, guidée par la vision en trois dimensions. Elle enchaîne segmentation, estimation de pose ou prédiction directe de prise, puis calcul d'un mouvement sans collision.
    Occultations, reflets métalliques et symétries rendent la pose ambiguë, tandis que les pièces enchevêtrées provoquent des prises multiples. Les dernières, plaquées dans les coins, demandent de pousser ou de secouer. On mesure donc le taux de vidage complet en plus de la cadence.
  related: [prise et dépose, préhension, caméra de profondeur]
- headword: affordance
  english: affordance
  domain: robotics
  minLevel: 6
  texts: |
    Ce qu'un objet nous permet de faire : une poignée se tire, une chaise invite à s'asseoir.
    Possibilité d'action qu'un objet offre à une personne ou à un robot, selon sa forme et selon le corps de celui qui agit.
    Relation entre les propriétés d'un environnement et les capacités d'un agent, qui rend une action possible. Due à Gibson, la notion conduit à percevoir des zones saisissables ou franchissables plutôt que des catégories d'objets.
    On la formalise par des triplets objet-action-effet, ou par une probabilité de succès conditionnée à l'état et à l'action. Dépendant du corps, elle ne se transfère pas directement d'une vidéo humaine à une pince. En design, Norman insiste plutôt sur la possibilité perçue.
  references: |
    Gibson | The Ecological Approach to Visual Perception | 1979
  related: [préhension, IA incarnée, perception active]
- headword: chaîne cinématique
  english: kinematic chain
  domain: robotics
  minLevel: 5
  texts: |
    Squelette d'une machine : des morceaux rigides attachés les uns aux autres par des jointures.
    Assemblage de pièces rigides reliées par des articulations, qui décrit comment le mouvement se transmet d'un bout à l'autre d'un mécanisme.
    Modèle d'un mécanisme sous forme de graphe, dont les sommets sont des corps rigides et les arêtes des liaisons. Il est ouvert pour un bras série, arborescent pour un humanoïde, fermé s'il contient une boucle.
    Chaque boucle impose des équations de fermeture, qui rendent les coordonnées articulaires dépendantes et la dynamique algébro-différentielle. Les structures arborescentes admettent des algorithmes récursifs linéaires en nombre de corps. Les contacts changent la topologie : deux pieds au sol ferment une boucle.
  related: [articulation, degré de liberté, bras manipulateur, robot parallèle]
- headword: cinématique directe
  english: forward kinematics
  domain: robotics
  aliases: [modèle géométrique direct]
  minLevel: 5
  texts: |
    Calcul qui dit où arrive la main d'un robot quand on sait comment son bras est plié.
    Calcul de la position et de l'orientation de l'outil d'un robot à partir des angles connus de ses articulations.
    Application qui associe aux variables articulaires la pose de l'organe terminal. Pour une structure série, elle s'obtient de manière unique en multipliant les transformations homogènes des liaisons, de la base vers l'outil.
    Elle se paramètre selon Denavit-Hartenberg ou par un produit d'exponentielles de torseurs ; sa différentielle est la jacobienne. Sur un mécanisme parallèle, elle admet plusieurs solutions. L'école française parle de modèle géométrique et réserve le nom de modèle cinématique à la relation entre vitesses.
  formalism: |
    T(q) = T₁(q₁) T₂(q₂) … Tₙ(qₙ) ∈ SE(3)
    qᵢ : variable de l'articulation i
  references: |
    Lynch et Park | Modern Robotics: Mechanics, Planning, and Control | 2017
  related: [cinématique inverse, paramètres de Denavit-Hartenberg, chaîne cinématique]
- headword: cinématique inverse
  english: inverse kinematics
  domain: robotics
  acronym: IK
  aliases: [modèle géométrique inverse]
  minLevel: 5
  texts: |
    Calcul qui trouve comment plier le bras d'un robot pour que sa main arrive à l'endroit voulu.
    Calcul des angles à donner aux articulations d'un robot pour amener son outil dans une position et une orientation choisies.
    Recherche des variables articulaires qui réalisent une pose donnée de l'organe terminal. Ce système non linéaire peut n'avoir aucune solution, en avoir plusieurs ou une infinité ; on le résout analytiquement ou par itérations sur la jacobienne.
    Un bras général à six pivots admet jusqu'à seize solutions ; trois axes consécutifs concourants garantissent une forme explicite. Les méthodes itératives sont locales et deviennent instables près des singularités, ce que les moindres carrés amortis corrigent au prix d'une erreur de suivi.
  formalism: |
    trouver q tel que f(q) = x*
    q ← q + J⁺ (x* − f(q))
    J⁺ : pseudo-inverse de la jacobienne de f
  references: |
    Lynch et Park | Modern Robotics: Mechanics, Planning, and Control | 2017
  related: [cinématique directe, singularité cinématique, redondance cinématique, dynamique inverse]
- headword: dynamique inverse
  english: inverse dynamics
  domain: robotics
  minLevel: 6
  texts: |
    Calcul de la force que chaque moteur d'un robot doit fournir pour réussir un geste.
    Calcul des efforts que doivent produire les moteurs pour obtenir un mouvement voulu, compte tenu du poids et de l'inertie des pièces.
    Détermination des couples articulaires à partir des positions, des vitesses et des accélérations souhaitées. Elle sert à dimensionner les actionneurs et à compenser par anticipation la gravité, l'inertie et les couplages entre axes.
    L'algorithme récursif de Newton-Euler la calcule en O(n) pour n corps. Insérée dans la boucle, elle linéarise et découple un robot complètement actionné, si le modèle est exact. Avec une base flottante, les accélérations doivent être compatibles avec des forces de contact admissibles.
  formalism: |
    τ = M(q) q̈ + C(q, q̇) q̇ + g(q)
    M : inertie ; C : Coriolis et centrifuge
    g : gravité ; τ : couples
  references: |
    Featherstone | Rigid Body Dynamics Algorithms | 2008
  related: [cinématique inverse, commande corps complet, identification de système]
- headword: paramètres de Denavit-Hartenberg
  english: Denavit-Hartenberg parameters
  domain: robotics
  aliases: [paramètres DH]
  minLevel: 6
  texts: |
    Quatre nombres par jointure, qui suffisent à décrire la forme d'un bras de robot.
    Convention qui décrit un bras de robot par un tableau, avec deux longueurs et deux angles pour passer de chaque articulation à la suivante.
    Paramétrage de la transformation entre deux corps successifs par quatre grandeurs : longueur, vrillage, décalage et angle. Quatre suffisent au lieu de six, car les axes z suivent les articulations et les axes x leurs perpendiculaires communes.
    Les conventions classique et modifiée placent les repères différemment, et leurs tables ne sont pas interchangeables. Le paramétrage est discontinu pour des axes consécutifs presque parallèles, ce qui gêne l'étalonnage ; l'angle de Hayati ou le produit d'exponentielles y remédie.
  formalism: |
    Tᵢ = Rot(z, θᵢ) Trans(z, dᵢ)
    × Trans(x, aᵢ) Rot(x, αᵢ)
    convention classique
  references: |
    Denavit et Hartenberg | A Kinematic Notation for Lower-Pair Mechanisms Based on Matrices | 1955
  related: [cinématique directe, chaîne cinématique, URDF]
- headword: singularité cinématique
  english: kinematic singularity
  domain: robotics
  minLevel: 6
  texts: |
    Posture où un robot ne peut plus bouger sa main dans une direction, comme un bras complètement tendu.
    Position particulière d'un bras de robot, par exemple quand deux axes s'alignent, où son outil perd une possibilité de mouvement.
    Configuration où la jacobienne d'un manipulateur perd du rang, de sorte que certaines vitesses de l'outil deviennent irréalisables. À son voisinage, un petit déplacement cartésien peut exiger des vitesses articulaires très élevées.
    La plus petite valeur singulière ou l'indice de manipulabilité de Yoshikawa en mesure la proximité. Par dualité, les efforts dans la direction perdue sont repris par la structure, sans couple moteur. Propre au mécanisme, elle ne disparaît pas en changeant de représentation de l'orientation.
  formalism: |
    ẋ = J(q) q̇
    manipulabilité : w = √det(J Jᵀ)
    w = 0 dans une configuration singulière
  references: |
    Yoshikawa | Manipulability of Robotic Mechanisms | 1985
  related: [cinématique inverse, redondance cinématique, espace de travail]
- headword: redondance cinématique
  english: kinematic redundancy
  domain: robotics
  minLevel: 6
  texts: |
    Fait d'avoir plus de jointures que nécessaire : on peut bouger le coude sans déplacer la main.
    Situation d'un robot qui possède plus d'articulations que sa tâche n'en exige, et peut donc l'accomplir dans une infinité de postures.
    Excès du nombre de degrés de liberté sur la dimension de la tâche. Les mouvements internes, situés dans le noyau de la jacobienne, permettent d'éviter obstacles, butées et singularités sans déplacer l'outil.
    La pseudo-inverse donne la vitesse articulaire de norme minimale, et des projections successives hiérarchisent les objectifs secondaires. Cette résolution est locale et généralement non cyclique : un trajet fermé de l'outil ne ramène pas le bras à sa posture initiale.
  formalism: |
    q̇ = J⁺ ẋ + (I − J⁺ J) z
    J⁺ : pseudo-inverse ; z : vitesse secondaire
  related: [degré de liberté, cinématique inverse, singularité cinématique, commande corps complet]
- headword: espace de travail
  english: workspace
  domain: robotics
  minLevel: 4
  texts: |
    Zone qui contient tous les endroits qu'un robot peut toucher du bout de son bras.
    Volume formé par tous les points que l'outil d'un robot peut atteindre, selon la longueur de ses segments et les limites de ses articulations.
    Ensemble des positions ou des poses accessibles à l'organe terminal, image des configurations admissibles par le modèle géométrique direct. Sa partie dextre regroupe les points atteignables avec n'importe quelle orientation.
    Ses frontières proviennent des singularités, des butées et des autocollisions. Que deux poses lui appartiennent ne garantit pas qu'un segment cartésien les relie sans changement de posture. Des cartes d'accessibilité, obtenues par échantillonnage, servent à choisir l'emplacement de la base.
  formalism: |
    W = {f(q) : q admissible}
    bras plan à deux pivots, sans butées :
    |l₁ − l₂| ≤ ‖x‖ ≤ l₁ + l₂
  related: [espace des configurations, cinématique directe, singularité cinématique]
- headword: espace des configurations
  english: configuration space
  domain: robotics
  aliases: [C-space]
  minLevel: 5
  texts: |
    Carte imaginaire où chaque point représente une posture entière d'un robot.
    Ensemble de toutes les postures possibles d'un robot, dans lequel chacune devient un simple point et chaque mouvement une ligne.
    Variété dont chaque point fixe la position de tous les corps d'un mécanisme, et dont la dimension est le nombre de degrés de liberté. Planifier un mouvement revient à y relier deux points sans traverser les régions de collision.
    Sa topologie n'est pas toujours euclidienne : deux pivots sans butées donnent un tore, un solide libre SE(3). En translation pure, un obstacle y devient sa somme de Minkowski avec le robot symétrisé. En grande dimension, on renonce à le construire et l'on teste des échantillons.
  formalism: |
    partie libre = {q : A(q) ∩ O = ∅}
    A(q) : volume du robot ; O : obstacles
  references: |
    Lozano-Pérez | Spatial Planning: A Configuration Space Approach | 1983
  related: [espace de travail, planification de mouvement, degré de liberté]
- headword: angles d'Euler
  english: Euler angles
  domain: robotics
  minLevel: 5
  texts: |
    Trois nombres qui disent comment un avion est tourné : vers où il pointe, s'il se cabre, s'il penche.
    Description de l'orientation d'un objet par trois rotations successives, par exemple le lacet, le tangage et le roulis d'un avion.
    Paramétrage minimal d'une orientation par trois rotations élémentaires, effectuées dans un ordre convenu. Lisible, il souffre du blocage de cardan : lorsque le premier et le troisième axe s'alignent, leurs rotations ne se distinguent plus.
    Il existe douze séquences d'axes, six propres et six de Tait-Bryan, chacune intrinsèque ou extrinsèque. En lacet-tangage-roulis, la singularité survient à ±90° de tangage, où les dérivées peuvent diverger. Aucun paramétrage à trois nombres ne couvre SO(3) sans singularité.
  formalism: |
    R = Rot(z, ψ) Rot(y, θ) Rot(x, φ)
    ψ : lacet ; θ : tangage ; φ : roulis
  related: [quaternion, matrice de rotation, centrale inertielle]
- headword: quaternion
  english: quaternion
  domain: robotics
  minLevel: 5
  texts: |
    Paquet de quatre nombres qui sert aux robots et aux jeux vidéo à faire tourner les objets sans à-coups.
    Nombre à quatre composantes, inventé par Hamilton, qui permet de représenter une rotation dans l'espace à partir de son axe et de son angle.
    Élément d'une algèbre non commutative de dimension quatre, qui étend les nombres complexes. De norme 1, il code une rotation sans blocage de cardan, et le produit de deux tels éléments compose les rotations.
    La sphère unité recouvre deux fois SO(3) : q et −q désignent la même rotation, ce dont distances, pertes et interpolation sphérique doivent tenir compte. L'intégration numérique demande de renormaliser. Les conventions de Hamilton et du JPL, comme la place du scalaire, varient selon les bibliothèques.
  formalism: |
    i² = j² = k² = ijk = −1
    q = cos(θ/2) + u sin(θ/2) ; v′ = q v q⁻¹
    u : axe unitaire ; θ : angle
  related: [angles d'Euler, matrice de rotation]
- headword: matrice de rotation
  english: rotation matrix
  domain: robotics
  minLevel: 5
  texts: |
    Tableau de nombres qui fait pivoter un objet sans le déformer ni changer sa taille.
    Tableau de nombres, trois sur trois dans l'espace, par lequel on multiplie les coordonnées d'un point pour le faire tourner autour d'un axe.
    Matrice orthogonale de déterminant 1, dont les colonnes sont les axes d'un repère exprimés dans un autre. Elle conserve longueurs et angles, et son inverse est sa transposée ; en dimension trois, l'ordre des produits compte.
    Elle représente SO(3) de façon unique et sans singularité, avec neuf coefficients liés par six contraintes. La formule de Rodrigues la relie au couple axe-angle. Arrondis et moyennes font sortir du groupe ; la décomposition en valeurs singulières, avec correction du déterminant, l'y reprojette.
  formalism: |
    Rᵀ R = I ; det R = 1
    R = I + sin θ K + (1 − cos θ) K²
    K : matrice antisymétrique de l'axe unitaire
  related: [quaternion, angles d'Euler, matrice]
- headword: contrainte non holonome
  english: nonholonomic constraint
  domain: robotics
  minLevel: 6
  texts: |
    Limite qui empêche une voiture de glisser de côté, et l'oblige à manœuvrer pour se garer.
    Restriction qui interdit certaines directions de mouvement sur le moment, sans empêcher d'atteindre la position voulue par des manœuvres, comme lors d'un créneau.
    Relation entre les vitesses d'un système qui ne s'intègre pas en une relation entre ses seules positions, comme le roulement sans dérapage. Elle réduit les mouvements instantanés possibles, mais pas la dimension des configurations accessibles.
    Sans dérive, le système est commandable si les crochets de Lie de ses champs engendrent l'espace tangent (théorème de Chow). La condition de Brockett interdit pourtant de stabiliser l'unicycle en une pose par un retour d'état continu et stationnaire, d'où des lois discontinues ou dépendant du temps.
  formalism: |
    A(q) q̇ = 0, non intégrable
    roue : ẋ sin θ − ẏ cos θ = 0
  references: |
    Murray et al. | A Mathematical Introduction to Robotic Manipulation | 1994
  related: [entraînement différentiel, degré de liberté, commandabilité]
- headword: entraînement différentiel
  english: differential drive
  domain: robotics
  minLevel: 5
  texts: |
    Façon de diriger un robot sans volant, en faisant tourner une roue plus vite que l'autre.
    Mode de déplacement à deux roues motorisées séparément : à vitesses égales, le robot va droit ; à vitesses opposées, il pivote sur place.
    Architecture de locomotion à deux roues coaxiales indépendantes, généralement complétées d'une roue folle. La moyenne de leurs vitesses fixe l'avance et leur écart la rotation, le centre instantané de rotation restant sur leur axe.
    Sans glissement, le modèle équivaut à l'unicycle, non holonome mais différentiellement plat, avec le milieu de l'essieu pour sortie. Des diamètres inégaux courbent les lignes droites et une erreur sur la voie fausse les virages : ces deux biais dominent l'erreur systématique d'odométrie.
  formalism: |
    v = r (ω₁ + ω₂) / 2 ; ω = r (ω₁ − ω₂) / L
    ω₁, ω₂ : roues droite et gauche
    r : rayon ; L : écart entre les roues
  related: [contrainte non holonome, odométrie, robot mobile]
- headword: locomotion bipède
  english: bipedal locomotion
  domain: robotics
  minLevel: 4
  texts: |
    Marche sur deux jambes, où l'on se rattrape à chaque pas pour ne pas tomber.
    Déplacement sur deux jambes, qui oblige un robot à corriger sans cesse son équilibre en choisissant où poser le pied.
    Mode de déplacement alternant des phases de simple et de double appui, ou de vol pendant la course. L'équilibre se règle par le centre de pression, le moment cinétique du corps et le placement des pas.
    La dynamique est hybride, avec impacts et contacts unilatéraux. La stabilité d'une allure périodique s'étudie par l'application de Poincaré, le rattrapage par le point de capture. Les marcheurs passifs montrent qu'un cycle stable peut exister sur une pente douce sans aucun moteur.
  formalism: |
    point de capture : ξ = x + ẋ √(h/g)
    x, h : abscisse et hauteur du centre de masse
  references: |
    McGeer | Passive Dynamic Walking | 1990
  related: [point de moment nul, robot humanoïde, pendule inversé]
- headword: point de moment nul
  english: zero moment point
  domain: robotics
  acronym: ZMP
  minLevel: 6
  texts: |
    Endroit où se concentre l'appui d'un robot marcheur, à garder bien sous ses pieds pour ne pas basculer.
    Endroit du sol où se résume la pression des pieds d'un robot en mouvement ; s'il atteint le bord de l'appui, le pied risque de basculer.
    Lieu du sol où les forces de gravité et d'inertie n'exercent aucun couple autour des axes horizontaux. Le maintenir à l'intérieur du polygone de sustentation garde les pieds à plat ; à l'arrêt, il coïncide avec la projection du centre de masse.
    Sur un sol plan, il se confond avec le centre de pression. Le critère suppose des contacts coplanaires et un frottement suffisant ; il exprime la faisabilité du contact, sans être nécessaire ni suffisant pour éviter la chute. Les cônes de torseurs le généralisent aux appuis multiples.
  formalism: |
    p = x − (h/g) ẍ
    x : centre de masse, à hauteur h constante
    moment cinétique supposé constant
  references: |
    Vukobratović et Borovac | Zero-Moment Point — Thirty Five Years of Its Life | 2004
  related: [locomotion bipède, pendule inversé, commande corps complet]
- headword: pendule inversé
  english: inverted pendulum
  domain: robotics
  aliases: [pendule inverse]
  minLevel: 4
  texts: |
    Exercice d'équilibre pour machines, qui ressemble à un balai tenu debout sur la main.
    Tige posée en équilibre au-dessus de son pivot, qui tombe si l'on ne déplace pas sans cesse sa base pour la rattraper.
    Système mécanique dont le centre de masse se trouve au-dessus du pivot, d'où un équilibre instable. Monté sur un chariot, il constitue l'exemple type de système sous-actionné et sert de modèle réduit de la marche.
    Pour une masse ponctuelle, le linéarisé a un pôle instable en √(g/l) : une tige courte exige une boucle plus rapide et tolère moins de retard. Un retour linéaire ne stabilise que localement ; le redressement depuis le bas demande une commande en énergie ou une trajectoire optimisée.
  formalism: |
    l θ̈ = g sin θ − a cos θ
    θ : écart à la verticale ; l : longueur
    a : accélération horizontale du pivot
  related: [locomotion bipède, régulateur linéaire quadratique, point de moment nul]
- headword: générateur central de rythme
  english: central pattern generator
  domain: robotics
  acronym: CPG
  minLevel: 7
  texts: |
    Sorte de métronome intérieur qui fait bouger les pattes en cadence, sans avoir à y penser.
    Circuit de neurones, ou son imitation dans un robot, qui produit de lui-même les signaux répétés de la marche ou de la nage.
    Réseau capable de produire une activité périodique coordonnée sans entrée périodique. En robotique, on le modélise par des oscillateurs couplés, dont les fréquences, les amplitudes et les déphasages définissent l'allure.
    Son cycle limite absorbe les perturbations et lisse les transitions d'allure, tout en réduisant la commande à quelques paramètres. Un retour sensoriel permet la synchronisation avec la mécanique du corps. La stabilité des oscillateurs ne garantit ni l'équilibre du robot ni un placement précis des pieds.
  formalism: |
    dθᵢ/dt = ωᵢ + ∑ⱼ wᵢⱼ sin(θⱼ − θᵢ − φᵢⱼ)
    θ : phases ; w : couplages ; φ : déphasages
  references: |
    Ijspeert | Central Pattern Generators for Locomotion Control in Animals and Robots: A Review | 2008
  related: [robotique bio-inspirée, robot quadrupède, primitive de mouvement dynamique]
