- headword: robot
  english: robot
  domain: robotics
  minLevel: 1
  texts: |
    Machine qui sent ce qui l'entoure et bouge toute seule pour faire un travail.
    Machine programmable qui perçoit son entourage et agit physiquement sur lui, avec plus ou moins d'autonomie, pour déplacer des objets ou se déplacer.
    Mécanisme actionné et programmable qui accomplit des tâches de locomotion ou de manipulation en bouclant perception, décision et action. Il n'emploie pas nécessairement d'apprentissage : beaucoup répètent des trajectoires fixées.
    On le modélise comme un ensemble de corps rigides articulés, à la dynamique non linéaire, que les contacts rendent hybride. La commande superpose des asservissements rapides et une planification plus lente, sous des contraintes de temps réel, d'incertitude sur l'état et de sécurité physique.
  formalism: |
    M(q) q″ + C(q, q′) q′ + g(q) = τ
    q : positions articulaires ; τ : couples
    M : inertie ; C : Coriolis ; g : gravité
  references: |
    Lynch et Park | Modern Robotics: Mechanics, Planning, and Control | 2017
  related: [capteur, actionneur, véhicule autonome, drone]
- headword: capteur
  english: sensor
  domain: robotics
  minLevel: 1
  texts: |
    Petite pièce qui sert d'œil, d'oreille ou de peau à une machine.
    Composant qui mesure une grandeur physique, comme la lumière, la chaleur ou la pression, et la transforme en signal utilisable par une machine.
    Dispositif qui convertit une grandeur physique en signal, caractérisé par son étendue, sa résolution, sa cadence et son bruit. Il est proprioceptif s'il mesure l'état du robot, extéroceptif s'il observe l'environnement.
    Un modèle d'observation relie la mesure à l'état, en séparant erreurs systématiques, corrigées par étalonnage, et bruit aléatoire. La fusion de plusieurs sources exige synchronisation et connaissance de leurs poses relatives ; ignorer la corrélation de leurs erreurs rend l'estimation trop confiante.
  formalism: |
    z = h(x) + v
    z : mesure ; x : état ; v : bruit
  references: |
    Thrun et al. | Probabilistic Robotics | 2005
  related: [actionneur, fusion de capteurs, lidar, sonar]
- headword: actionneur
  english: actuator
  domain: robotics
  minLevel: 3
  texts: |
    Pièce qui sert de muscle à une machine et la fait bouger, comme un moteur.
    Composant qui transforme un ordre et de l'énergie en mouvement ou en force, comme un moteur électrique ou un vérin.
    Organe qui convertit une énergie électrique, hydraulique ou pneumatique en effort mécanique, sous l'effet d'une commande. On le pilote en position, en vitesse ou en couple, dans les limites de sa puissance.
    Un réducteur multiplie le couple par son rapport, mais l'inertie ramenée par son carré, ce qui nuit à la réversibilité et aux contacts sûrs. Jeu, frottement, saturation et retard, souvent mal simulés, comptent parmi les principales causes d'échec du transfert au réel.
  formalism: |
    τ = N k i
    moteur à courant continu, sans pertes
    N : réduction ; k : constante de couple ; i : courant
  related: [capteur, servomoteur, moteur pas à pas]
- headword: véhicule autonome
  english: autonomous vehicle
  domain: robotics
  aliases: [voiture autonome, self-driving car]
  minLevel: 1
  category: robot
  texts: |
    Auto capable de rouler sans que personne tienne le volant.
    Automobile ou navette capable de circuler sans conducteur, en observant la route et en décidant seule de tourner, d'accélérer ou de freiner.
    Engin routier dont un système assure la conduite, en enchaînant perception, localisation, prédiction, planification et commande. La classification SAE gradue cette automatisation de 0 à 5, les niveaux 1 et 2 restant de simples assistances.
    Au niveau 4, le système assure lui-même le repli en sécurité, mais dans un domaine de conception opérationnelle limité. La rareté des accidents rend une validation par le seul roulage irréaliste, d'où la simulation de scénarios ; les situations rares et les interactions humaines concentrent la difficulté.
  references: |
    Thrun et al. | Stanley: The Robot That Won the DARPA Grand Challenge | 2006
  related: [robotaxi, aide à la conduite, niveaux d'automatisation de la conduite, lidar]
- headword: robot humanoïde
  english: humanoid robot
  domain: robotics
  minLevel: 1
  category: robot
  texts: |
    Machine qui a la forme d'une personne, avec une tête, deux bras et deux jambes.
    Machine dont le corps imite le nôtre, afin de marcher, de saisir des objets et d'utiliser des lieux conçus pour des personnes.
    Système articulé anthropomorphe, généralement bipède et doté de deux bras. Ses dizaines de degrés de liberté obligent à coordonner en permanence équilibre, locomotion et manipulation.
    Sa base flottante le rend sous-actionné : le centre de masse ne se commande que par des forces de contact unilatérales, bornées par le frottement. La marche repose sur des modèles réduits et une commande corps complet, ou sur des politiques apprises en simulation.
  formalism: |
    p = x − (h / g) x″
    p : point de moment nul ; g : pesanteur
    x, h : position et hauteur fixe du centre de masse
  references: |
    Kajita et al. | Introduction to Humanoid Robotics | 2014
  related: [robot, locomotion bipède, point de moment nul, vallée de l'étrange]
- headword: drone
  english: drone
  domain: robotics
  acronym: UAV
  minLevel: 1
  category: robot
  texts: |
    Engin qui vole sans pilote à bord, souvent grâce à quatre hélices.
    Appareil volant sans personne à bord, télécommandé ou guidé par un programme, qui sert à filmer, à inspecter ou à livrer.
    Aéronef sans équipage, à voilure fixe ou tournante, stabilisé par un pilote automatique. Son autonomie va du simple maintien d'assiette à la navigation avec évitement d'obstacles.
    Le quadrirotor est sous-actionné, avec quatre commandes pour six degrés de liberté : il doit s'incliner pour accélérer latéralement. Sa platitude différentielle permet de planifier en position et en lacet, puis de suivre la trajectoire par des boucles en cascade.
  formalism: |
    m p″ = f R e₃ − m g e₃
    p : position ; f : poussée ; R : orientation
    e₃ : axe vertical
  references: |
    Mellinger et Kumar | Minimum Snap Trajectory Generation and Control for Quadrotors | 2011
  related: [centrale inertielle, navigation autonome, robot mobile, véhicule autonome]
- headword: cobot
  english: collaborative robot
  domain: robotics
  aliases: [robot collaboratif]
  minLevel: 3
  category: robot
  texts: |
    Bras mécanique prudent, fait pour travailler juste à côté d'une personne sans la blesser.
    Machine d'atelier conçue pour partager le poste d'un ouvrier, sans cage de protection, et qui ralentit ou s'arrête en cas de contact.
    Manipulateur destiné à partager un espace de travail avec un opérateur, grâce à une limitation des efforts et à la détection des collisions. Il se programme souvent en le guidant à la main.
    La sécurité qualifie l'application entière, outil et pièce compris, et non le bras seul. Les normes prévoient notamment le guidage manuel, le contrôle de la vitesse et de la distance, et la limitation de puissance et de force, avec des seuils par région du corps.
  references: |
    Colgate et al. | Cobots: Robots for Collaboration with Human Operators | 1996
  related: [robot, robot industriel, bras manipulateur, interaction humain-robot]
- headword: lidar
  english: lidar
  domain: robotics
  aliases: [light detection and ranging]
  minLevel: 3
  category: sensor
  texts: |
    Appareil qui envoie des éclairs de laser pour mesurer à quelle distance sont les choses.
    Instrument qui mesure le temps d'aller-retour d'impulsions laser pour dresser une carte en trois dimensions de ce qui l'entoure.
    Télémètre actif qui balaie la scène avec un faisceau laser et produit un nuage de points. Précis même de nuit, il est perturbé par le brouillard, la pluie et les surfaces transparentes ou réfléchissantes.
    La mesure se fait par temps de vol ou par modulation continue de fréquence, qui donne aussi la vitesse radiale. La densité des points décroît avec le carré de la distance, et le mouvement pendant le balayage déforme le nuage, qu'on corrige par des mesures inertielles.
  formalism: |
    d = c Δt / 2
    c : vitesse de la lumière ; Δt : aller-retour
  related: [capteur, radar, nuage de points 3D, caméra de profondeur]
- headword: centrale inertielle
  english: inertial measurement unit
  domain: robotics
  acronym: IMU
  minLevel: 5
  category: sensor
  texts: |
    Petit boîtier qui donne à une machine le sens de l'équilibre : il sent quand elle penche ou tourne.
    Boîtier qui mesure les accélérations et les rotations d'un appareil, pour suivre son orientation et ses mouvements sans repère extérieur.
    Ensemble de trois accéléromètres et de trois gyromètres, dont on intègre les signaux pour estimer orientation, vitesse et position. Rapide et autonome, il dérive avec le temps et doit être recalé.
    Les accéléromètres mesurent la force spécifique, dont il faut séparer la pesanteur grâce à l'orientation estimée. Un biais constant d'accéléromètre produit une erreur de position quadratique en temps, un biais de gyromètre une erreur cubique ; on les inclut donc dans l'état du filtre.
  formalism: |
    erreur de position = ½ b t²
    b : biais constant de l'accéléromètre
  references: |
    Woodman | An Introduction to Inertial Navigation | 2007
  related: [capteur, accéléromètre, gyromètre, filtre de Kalman]
- headword: sonar
  english: sonar
  domain: robotics
  aliases: [télémètre à ultrasons]
  minLevel: 2
  category: sensor
  texts: |
    Appareil qui repère les obstacles en écoutant l'écho d'un son, comme une chauve-souris.
    Instrument qui émet un son et chronomètre son écho pour connaître la distance d'un obstacle, dans l'eau ou dans l'air.
    Dispositif de détection acoustique qui, en mode actif, déduit une distance du temps de retour d'une impulsion. Il équipe les engins sous-marins et, sous une forme très économique, les petits robots mobiles.
    La largeur du faisceau limite la résolution angulaire ; réflexions spéculaires, trajets multiples et diaphonie créent des mesures aberrantes. Une fréquence plus haute affine la mesure mais réduit la portée, et la célérité dépend de la température ainsi que, sous l'eau, de la salinité et de la pression.
  formalism: |
    d = v Δt / 2
    v ≈ 340 m/s dans l'air, 1 500 m/s dans l'eau
  references: |
    Moravec et Elfes | High Resolution Maps from Wide Angle Sonar | 1985
  related: [capteur, radar, capteur de proximité, grille d'occupation]
- headword: localisation et cartographie simultanées
  english: simultaneous localization and mapping
  domain: robotics
  acronym: SLAM
  minLevel: 5
  texts: |
    Façon pour une machine de dessiner le plan d'un lieu inconnu tout en trouvant où elle est.
    Technique par laquelle une machine mobile construit le plan d'un endroit inconnu et, en même temps, se repère sur ce plan.
    Estimation conjointe de la trajectoire d'un mobile et d'une représentation de son environnement, à partir de ses seules mesures. Reconnaître un lieu déjà visité permet de corriger la dérive accumulée.
    Le lissage sur un graphe de facteurs, résolu par moindres carrés non linéaires creux, a largement remplacé le filtrage. Une fausse fermeture de boucle peut ruiner la carte ; la solution n'est définie qu'à un déplacement global près, et à une échelle près avec une seule caméra.
  formalism: |
    (X*, m*) = argmax p(X, m | Z, U)
    X : trajectoire ; m : carte
    Z : mesures ; U : commandes
  references: |
    Durrant-Whyte et Bailey | Simultaneous Localization and Mapping: Part I | 2006
  related: [fermeture de boucle, graphe de poses, odométrie visuelle, filtre de Kalman]
- headword: filtre de Kalman
  english: Kalman filter
  domain: robotics
  minLevel: 6
  texts: |
    Calcul qui devine où se trouve un engin en mélangeant ce qui était prévu et des mesures imprécises.
    Méthode qui suit une grandeur changeante, comme une position, en corrigeant à chaque instant une prévision par une mesure, selon leur fiabilité respective.
    Estimateur récursif de l'état d'un système linéaire bruité, qui alterne prédiction par le modèle et correction par l'observation. Il propage une moyenne et une covariance, sans conserver l'historique.
    Avec une dynamique linéaire et des bruits blancs gaussiens, il calcule exactement la loi a posteriori ; sans normalité, il reste le meilleur estimateur linéaire en moyenne quadratique. Sa covariance suit une équation de Riccati indépendante des mesures ; ses extensions non linéaires perdent ces garanties.
  formalism: |
    prédiction : x ← Fx ; P ← FPFᵀ + Q
    gain : K = PHᵀ (HPHᵀ + R)⁻¹
    correction : x ← x + K(z − Hx) ; P ← (I − KH)P
    F : dynamique ; H : observation ; z : mesure
    P, Q, R : covariances de l'état et des bruits
  references: |
    Kalman | A New Approach to Linear Filtering and Prediction Problems | 1960
  related: [filtre de Kalman étendu, estimation d'état, fusion de capteurs, loi normale]
