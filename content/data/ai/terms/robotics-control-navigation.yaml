- headword: théorie du contrôle
  english: control theory
  domain: robotics
  aliases: [automatique, théorie de la commande]
  minLevel: 5
  texts: |
    Science qui explique comment piloter une machine pour qu'elle garde le bon cap ou la bonne vitesse.
    Branche des mathématiques et de l'ingénierie qui étudie comment agir sur un système en évolution pour qu'il se comporte comme on le souhaite.
    Discipline qui analyse les systèmes dynamiques munis d'entrées et conçoit les lois qui les pilotent. Elle cherche à garantir stabilité, précision et rapidité malgré les perturbations, par des méthodes fréquentielles ou par représentation d'état.
    Dans le cas linéaire invariant, stabilisabilité et détectabilité permettent de concevoir séparément observateur et retour d'état, séparation qui échoue en général en non linéaire. Retards, saturations et zéros instables imposent des limites de performance qu'aucun correcteur ne peut lever.
  formalism: |
    ẋ = f(x, u) ; y = h(x)
    x : état ; u : commande ; y : sortie
  references: |
    Åström et Murray | Feedback Systems: An Introduction for Scientists and Engineers | 2008
  related: [boucle de rétroaction, commande optimale, commandabilité, stabilité de Liapounov]
- headword: boucle de rétroaction
  english: feedback loop
  domain: robotics
  aliases: [boucle fermée]
  minLevel: 3
  texts: |
    Principe du thermostat : regarder le résultat, corriger ce qu'on fait, puis regarder de nouveau.
    Mécanisme dans lequel le résultat d'une action est mesuré, comparé à l'objectif, puis utilisé pour ajuster l'action suivante.
    Structure où la sortie d'un système est réinjectée à son entrée. Négative, elle réduit l'écart à la consigne et l'effet des perturbations ou des erreurs de modèle ; positive, elle amplifie les écarts.
    Un gain élevé combiné à un retard peut déstabiliser un procédé stable, ce que quantifient les marges de gain et de phase. Les fonctions de sensibilité vérifiant S + T = 1, on ne peut rejeter à la même fréquence les perturbations et le bruit de mesure.
  formalism: |
    e = r − y ; Y/R = C P / (1 + C P)
    r : consigne ; y : sortie
    C : correcteur ; P : procédé
  related: [commande en boucle ouverte, régulateur PID, théorie du contrôle, cybernétique]
- headword: commande en boucle ouverte
  english: open-loop control
  domain: robotics
  minLevel: 4
  texts: |
    Façon d'agir sans vérifier le résultat, comme un grille-pain qui chauffe deux minutes, même si le pain brûle.
    Pilotage d'une machine par des ordres fixés à l'avance, sans mesurer leur effet, si bien qu'aucune erreur n'est corrigée.
    Loi de pilotage qui dépend de la consigne et du temps, mais pas de la sortie mesurée. Elle se passe de capteur, et sa précision repose entièrement sur la justesse du modèle et l'absence de perturbation.
    Elle n'injecte aucun bruit de mesure, mais ne peut stabiliser un procédé linéaire instable. L'inversion du modèle bute sur les retards et les zéros instables. On l'emploie surtout comme terme d'anticipation, une rétroaction corrigeant l'erreur résiduelle.
  formalism: |
    u(t) = g(r, t), indépendante de y
    r : consigne ; y : sortie
  related: [boucle de rétroaction, moteur pas à pas, automate]
- headword: régulateur PID
  english: PID controller
  domain: robotics
  aliases: [correcteur PID, régulateur proportionnel-intégral-dérivé]
  minLevel: 4
  texts: |
    Pilote automatique qui corrige une erreur en regardant sa taille, sa durée et la vitesse à laquelle elle change.
    Correcteur qui additionne trois réactions à l'écart entre la mesure et l'objectif : à sa valeur actuelle, à son cumul passé et à sa tendance.
    Loi de commande sommant des termes proportionnel, intégral et dérivé de l'erreur. Le premier règle la rapidité, le deuxième annule l'erreur statique sous perturbation constante, le troisième amortit les oscillations.
    La saturation de l'actionneur emballe l'intégrateur, d'où un dispositif d'antisaturation. La dérivée amplifie le bruit : on la filtre et on l'applique souvent à la mesure seule. Les réglages de Ziegler-Nichols sont peu amortis ; grands retards et couplages forts appellent d'autres structures.
  formalism: |
    u = K (e + (1/Tᵢ) ∫ e dt + Td de/dt)
    e : consigne − mesure ; K : gain
    Tᵢ, Td : temps d'intégration et de dérivation
  references: |
    Ziegler et Nichols | Optimum Settings for Automatic Controllers | 1942
  related: [boucle de rétroaction, régulateur linéaire quadratique, servomoteur]
- headword: commande optimale
  english: optimal control
  domain: robotics
  aliases: [contrôle optimal]
  minLevel: 6
  texts: |
    Recherche de la meilleure façon de piloter, par exemple pour poser une fusée avec le moins de carburant.
    Domaine qui calcule comment piloter un système pour atteindre un but au moindre coût, que ce coût soit du temps, de l'énergie ou de l'erreur.
    Théorie qui détermine les entrées d'un système dynamique minimisant un critère cumulé quelconque, sous contraintes. Ses deux outils sont le principe du maximum de Pontriaguine, le long d'une trajectoire, et la programmation dynamique, sur tout l'espace d'état.
    Le principe du maximum ne fournit en général que des conditions nécessaires, sous forme d'un problème aux deux bouts. En temps minimal avec entrées bornées, les solutions sont souvent en tout ou rien. L'apprentissage par renforcement traite le même problème lorsque la dynamique n'est accessible que par essais.
  formalism: |
    minᵤ ∫₀ᵀ ℓ(x, u) dt + φ(x(T))
    sous ẋ = f(x, u), x(0) = x₀
    ℓ : coût instantané ; φ : coût final
  references: |
    Pontryagin et al. | The Mathematical Theory of Optimal Processes | 1962
  related: [optimisation de trajectoire, régulateur linéaire quadratique, commande prédictive, équation de Hamilton-Jacobi-Bellman]
- headword: commande prédictive
  english: model predictive control
  domain: robotics
  acronym: MPC
  aliases: [commande à horizon glissant]
  minLevel: 6
  texts: |
    Pilotage qui imagine les prochaines secondes, fait seulement le premier geste prévu, puis imagine de nouveau.
    Méthode de pilotage qui simule l'avenir proche pour choisir une suite d'actions, n'applique que la première, puis refait le calcul avec les nouvelles mesures.
    Méthode qui résout à chaque pas un problème d'optimisation à horizon fini depuis l'état courant, et n'applique que la première entrée. Elle prend explicitement en compte les contraintes sur les états et les actionneurs.
    Avec un modèle linéaire, un coût quadratique convexe et des contraintes polyédriques, chaque pas est un programme quadratique. Un horizon fini n'assure ni stabilité ni faisabilité au pas suivant ; un coût terminal de Liapounov et un ensemble terminal invariant les garantissent dans le cas nominal.
  formalism: |
    min ∑ₖ ℓ(xₖ, uₖ) + V(xₙ), k = 0…n − 1
    sous xₖ₊₁ = f(xₖ, uₖ), xₖ ∈ X, uₖ ∈ U
    appliquer u₀, puis recommencer
  references: |
    Mayne et al. | Constrained Model Predictive Control: Stability and Optimality | 2000
  related: [commande optimale, optimisation de trajectoire, régulateur linéaire quadratique]
- headword: commande adaptative
  english: adaptive control
  domain: robotics
  minLevel: 6
  texts: |
    Pilotage qui change ses propres réglages en route, par exemple quand un robot soulève une charge plus lourde.
    Méthode de pilotage qui ajuste ses réglages pendant le fonctionnement, à mesure qu'elle découvre les caractéristiques de la machine ou qu'elles changent.
    Technique où les paramètres du correcteur sont mis à jour en ligne pour compenser un procédé inconnu ou lentement variable. Elle est directe si elle ajuste les gains, indirecte si elle identifie d'abord le modèle.
    L'erreur de suivi peut tendre vers zéro sans que les paramètres convergent vers leurs vraies valeurs ; garantir cette convergence demande une excitation persistante. Bruit et dynamiques négligées peuvent faire dériver les estimations jusqu'à l'instabilité ; projection, zone morte ou terme de fuite les contiennent.
  formalism: |
    règle du MIT : dθ/dt = −γ e ∂e/∂θ
    θ : réglages ; e : écart au modèle visé
  references: |
    Slotine et Li | On the Adaptive Control of Robot Manipulators | 1987
  related: [commande robuste, identification de système, stabilité de Liapounov]
- headword: commande robuste
  english: robust control
  domain: robotics
  minLevel: 6
  texts: |
    Pilotage réglé une fois pour toutes, assez prudemment pour marcher même dans le pire cas prévu.
    Méthode de pilotage dont les réglages fixes garantissent un bon comportement même si la machine diffère de son modèle, dans des limites connues.
    Synthèse d'un correcteur unique assurant stabilité et performances pour tous les procédés d'un ensemble d'incertitude borné. L'approche H∞ minimise ainsi la pire amplification d'énergie entre les perturbations et les erreurs.
    Le théorème du petit gain traite les incertitudes non structurées ; la valeur singulière structurée réduit son conservatisme, mais son calcul exact est NP-difficile. La garantie se paie en performance nominale et cesse hors de l'ensemble prévu. Les modes glissants en sont une variante non linéaire.
  formalism: |
    stabilité si ‖M‖∞ × ‖Δ‖∞ < 1
    M : boucle nominale ; Δ : incertitude
    M et Δ supposées stables
  references: |
    Zhou et al. | Robust and Optimal Control | 1996
  related: [commande adaptative, commande optimale, théorie du contrôle]
- headword: commande en impédance
  english: impedance control
  domain: robotics
  minLevel: 6
  texts: |
    Pilotage qui rend un bras de robot souple comme un ressort quand on le pousse.
    Méthode qui fait réagir un robot aux contacts comme un ressort amorti de raideur réglable, au lieu de lui imposer une position coûte que coûte.
    Loi qui impose une relation dynamique de type masse-ressort-amortisseur entre l'écart de position et l'effort extérieur. Elle traite ainsi mouvement libre et contact sans commutation, au lieu d'asservir séparément la position ou la force.
    Elle suppose des actionneurs pilotables en couple ; sa duale, en admittance, convertit un effort mesuré en déplacement et devient délicate face à un milieu rigide. Un comportement passif assure un couplage stable avec tout environnement passif, propriété que retards et raideur variable peuvent détruire.
  formalism: |
    M ë + D ė + K e = F
    e : écart à la consigne ; F : effort extérieur
    M, D, K : inertie, amortissement, raideur
  references: |
    Hogan | Impedance Control: An Approach to Manipulation | 1985
  related: [capteur d'effort, cobot, enseignement kinesthésique]
- headword: commande corps complet
  english: whole-body control
  domain: robotics
  acronym: WBC
  minLevel: 7
  texts: |
    Pilotage qui fait travailler ensemble jambes, dos et bras d'un robot, pour attraper un objet sans tomber.
    Méthode qui coordonne toutes les articulations d'un robot pour mener plusieurs tâches à la fois, en donnant la priorité à l'équilibre.
    Calcul simultané des consignes de tous les actionneurs d'un robot redondant, pour réaliser plusieurs tâches sous contraintes de dynamique et de contact. Les conflits sont arbitrés par des poids ou par une hiérarchie stricte.
    Un programme quadratique porte à chaque cycle sur accélérations, couples et forces de contact, avec des cônes de frottement linéarisés et six coordonnées de base non actionnées. Instantané, il n'anticipe pas et dépend d'un planificateur ; les changements de contact ou de priorité créent des discontinuités.
  formalism: |
    min ∑ᵢ wᵢ ‖aᵢ(q̈) − aᵢ*‖²
    sous M q̈ + h = Sᵀ τ + Jᵀ f
    aᵢ : accélération de la tâche i ; f : contacts
    S : sélection des axes motorisés
  related: [redondance cinématique, dynamique inverse, robot humanoïde, locomotion bipède]
- headword: régulateur linéaire quadratique
  english: linear-quadratic regulator
  domain: robotics
  acronym: LQR
  aliases: [commande LQ]
  minLevel: 6
  texts: |
    Pilote automatique dont une formule fixe les réglages, en pesant deux envies : rester près du but et peu forcer.
    Correcteur qui réagit proportionnellement aux écarts, avec des coefficients calculés pour minimiser la somme des carrés des erreurs et des efforts.
    Retour d'état optimal pour une dynamique linéaire et un coût du second degré en l'état et en l'entrée. Son gain se déduit d'une équation de Riccati, deux matrices de pondération réglant le compromis entre précision et effort.
    À horizon infini, il stabilise si (A, B) est stabilisable, R définie positive et (A, √Q) détectable. En temps continu à une entrée, sa marge de phase atteint au moins 60°, garantie perdue lorsque l'état est estimé par un filtre de Kalman. Il ignore les saturations.
  formalism: |
    ẋ = A x + B u ; J = ∫ (xᵀQx + uᵀRu) dt
    u = −R⁻¹ Bᵀ P x
    AᵀP + PA − P B R⁻¹ Bᵀ P + Q = 0
  references: |
    Kalman | Contributions to the Theory of Optimal Control | 1960
  related: [commande optimale, commande prédictive, filtre de Kalman, régulateur PID]
- headword: équation de Hamilton-Jacobi-Bellman
  english: Hamilton-Jacobi-Bellman equation
  domain: robotics
  acronym: HJB
  minLevel: 7
  texts: |
    Formule qui décrit, en chaque lieu et à chaque instant, le plus petit effort restant pour finir un trajet.
    Relation mathématique que vérifie le coût minimal restant d'un système évoluant de façon continue, et dont on déduit la meilleure action dans chaque situation.
    Équation aux dérivées partielles non linéaire satisfaite par la fonction de valeur d'un problème de commande optimale en temps continu. Une solution régulière fournit une condition suffisante d'optimalité et une loi en boucle fermée.
    La valeur étant souvent non différentiable, on la caractérise comme solution de viscosité, au sens de Crandall et Lions. Un bruit brownien ajoute un terme du second ordre. Les grilles coûtent exponentiellement en la dimension ; le cas linéaire quadratique se réduit à une équation de Riccati.
  formalism: |
    −∂V/∂t = minᵤ [ℓ(x, u) + ∇ₓV · f(x, u)]
    V(x, T) = φ(x)
    f : dynamique ; ℓ, φ : coûts courant et final
  references: |
    Bellman | Dynamic Programming | 1957
  related: [commande optimale, équation de Bellman, régulateur linéaire quadratique]
- headword: stabilité de Liapounov
  english: Lyapunov stability
  domain: robotics
  aliases: [stabilité de Lyapunov]
  minLevel: 6
  texts: |
    Qualité d'une bille au fond d'un bol : un peu poussée, elle ne s'éloigne jamais beaucoup.
    Propriété d'un équilibre dont un système reste proche pour toujours, pourvu qu'il en parte d'assez près.
    Propriété d'un équilibre tel que toute trajectoire issue d'un voisinage assez petit demeure dans un voisinage donné ; elle est asymptotique s'il y a aussi convergence. On la prouve par une fonction définie positive qui ne croît pas le long des trajectoires.
    La méthode directe évite d'intégrer la dynamique, mais ne dit pas comment trouver la fonction ; on la cherche par sommes de carrés ou par apprentissage vérifié. Ses sous-niveaux estiment le bassin d'attraction, et le principe de LaSalle traite les dérivées seulement semi-définies.
  formalism: |
    V(0) = 0 ; V(x) > 0 pour x ≠ 0
    ∇V · f(x) ≤ 0 ⇒ 0 est stable pour ẋ = f(x)
    < 0 pour x ≠ 0 ⇒ asymptotiquement stable
  references: |
    Slotine et Li | Applied Nonlinear Control | 1991
  related: [fonction barrière de commande, théorie du contrôle, commande adaptative]
- headword: commandabilité
  english: controllability
  domain: robotics
  aliases: [contrôlabilité]
  minLevel: 6
  texts: |
    Fait d'avoir les bonnes manettes pour amener une machine dans n'importe quelle situation voulue.
    Propriété d'un système que l'on peut conduire de n'importe quel état à n'importe quel autre en agissant seulement sur ses entrées.
    Existence, pour tout couple d'états, d'une entrée qui mène de l'un à l'autre en temps fini. Pour un système linéaire invariant, elle se vérifie par le critère de rang de Kalman et permet de placer librement les pôles.
    Le critère de rang est binaire et ignore les saturations ; le gramien mesure l'énergie requise dans chaque direction. La stabilisabilité demande seulement que les modes hors d'atteinte soient stables. Un système non linéaire peut avoir la propriété sans que son linéarisé l'ait, comme une voiture à l'arrêt.
  formalism: |
    ẋ = A x + B u, x ∈ ℝⁿ
    rang [B, AB, …, Aⁿ⁻¹B] = n
  references: |
    Kalman | On the General Theory of Control Systems | 1960
  related: [observabilité, théorie du contrôle, contrainte non holonome]
- headword: observabilité
  english: observability
  domain: robotics
  minLevel: 6
  texts: |
    Fait d'avoir assez de cadrans pour deviner tout ce qui se passe dans une machine.
    Propriété d'un système dont les mesures, suivies pendant un certain temps, suffisent à retrouver tout l'état intérieur.
    Possibilité de déterminer de façon unique l'état initial d'un système à partir de ses entrées et de ses sorties sur une durée finie. En linéaire, elle est duale de la commandabilité et permet de construire un estimateur convergent.
    En non linéaire, elle dépend de la trajectoire et s'étudie par les dérivées de Lie. En navigation visuo-inertielle, position globale et lacet restent indéterminés ; un filtre mal linéarisé y gagne une information fictive. La détectabilité exige seulement que les modes invisibles soient stables.
  formalism: |
    ẋ = A x + B u ; y = C x ; x ∈ ℝⁿ
    rang [C ; CA ; … ; CAⁿ⁻¹] = n (blocs empilés)
  references: |
    Kalman | On the General Theory of Control Systems | 1960
  related: [commandabilité, estimation d'état, filtre de Kalman]
- headword: fonction barrière de commande
  english: control barrier function
  domain: robotics
  acronym: CBF
  minLevel: 7
  texts: |
    Clôture invisible faite de calculs, qui freine un robot juste assez pour qu'il reste hors de danger.
    Outil mathématique qui mesure la marge de sécurité d'un robot et corrige ses ordres le moins possible pour qu'elle ne devienne jamais négative.
    Fonction de l'état, positive sur un ensemble sûr, dont une entrée admissible peut toujours limiter la décroissance. Imposer cette inégalité rend l'ensemble invariant : une trajectoire qui y commence n'en sort pas.
    Pour une dynamique affine en l'entrée, la condition est linéaire et un programme quadratique filtre toute politique nominale. La garantie suppose modèle et état exacts, ainsi qu'une faisabilité que les saturations compromettent. Un degré relatif élevé demande une extension, et le filtre peut créer des équilibres indésirables.
  formalism: |
    ensemble sûr : {x : h(x) ≥ 0}
    ∇h · (f(x) + g(x) u) ≥ −α(h(x))
    α strictement croissante, α(0) = 0
  references: |
    Ames et al. | Control Barrier Functions: Theory and Applications | 2019
  related: [stabilité de Liapounov, évitement d'obstacles, commande prédictive]
- headword: identification de système
  english: system identification
  domain: robotics
  minLevel: 6
  texts: |
    Enquête où l'on secoue une machine et note ses réactions, pour trouver les calculs qui la décrivent.
    Construction du modèle mathématique d'une machine à partir d'essais, en comparant les ordres envoyés aux réponses mesurées.
    Estimation de la structure et des paramètres d'un modèle dynamique à partir de signaux d'entrée et de sortie. Elle comprend le choix d'une excitation, l'ajustement d'un modèle physique ou en boîte noire, puis la validation sur d'autres essais.
    La convergence demande un modèle identifiable et une excitation persistante. En boucle fermée, la corrélation entre entrée et bruit biaise les méthodes naïves ; une bonne prédiction à un pas ne garantit pas une bonne simulation. Sur un bras, seules certaines combinaisons des paramètres inertiels sont accessibles.
  formalism: |
    θ* = argmin ∑ₜ ‖yₜ − ŷₜ(θ)‖²
    ŷₜ : sortie prédite d'après le passé
  references: |
    Ljung | System Identification: Theory for the User | 1987
  related: [commande adaptative, estimation d'état, transfert de la simulation au réel]
- headword: asservissement visuel
  english: visual servoing
  domain: robotics
  minLevel: 6
  texts: |
    Guidage d'un robot par ses yeux : il corrige son geste tout en regardant sa cible.
    Technique qui corrige en continu le mouvement d'un robot d'après une caméra, jusqu'à ce que l'image observée corresponde à l'image souhaitée.
    Commande en boucle fermée dont l'erreur est définie à partir de mesures d'une caméra, dans l'image ou sur une pose reconstruite. Une matrice d'interaction relie la vitesse de la caméra à la variation de ces mesures.
    Le schéma fondé sur l'image tolère un étalonnage grossier, mais demande une profondeur approchée et n'est stable que localement ; une grande rotation autour de l'axe optique fait reculer la caméra. Celui fondé sur la pose donne de meilleures trajectoires cartésiennes, au risque de perdre la cible de vue.
  formalism: |
    v = −λ L⁺ (s − s*)
    s : primitives observées ; s* : désirées
    L : matrice d'interaction ; v : vitesse
  references: |
    Espiau et al. | A New Approach to Visual Servoing in Robotics | 1992
  related: [boucle de rétroaction, caméra, perception active]
- headword: estimation d'état
  english: state estimation
  domain: robotics
  minLevel: 5
  texts: |
    Art de deviner où est un robot et à quelle vitesse il va, malgré des mesures imparfaites.
    Problème général qui consiste à retrouver des grandeurs changeantes, comme la position et la vitesse d'un robot, à partir de mesures incomplètes et bruitées.
    Inférence des variables internes d'un système dynamique à partir de ses commandes, de ses mesures et d'un modèle. Le filtrage n'utilise que les observations passées et présentes, tandis que le lissage exploite aussi les suivantes.
    La récurrence bayésienne suppose un état markovien et des mesures conditionnellement indépendantes. Exacte dans les cas fini et linéaire gaussien, elle s'approche ailleurs par linéarisation, particules ou optimisation sur une fenêtre. Les innovations normalisées permettent de contrôler que l'incertitude annoncée correspond aux erreurs.
  formalism: |
    bₜ(x) ∝ p(zₜ | x) ∫ p(x | x′, uₜ) bₜ₋₁(x′) dx′
    b : croyance ; z : mesure ; u : commande
  references: |
    Thrun et al. | Probabilistic Robotics | 2005
  related: [filtre de Kalman, filtre particulaire, fusion de capteurs, observabilité]
- headword: filtre de Kalman étendu
  english: extended Kalman filter
  domain: robotics
  acronym: EKF
  minLevel: 6
  texts: |
    Méthode qui suit un objet au mouvement courbe en faisant comme si chaque petit bout était droit.
    Méthode de suivi qui alterne prévision et correction, en remplaçant à chaque instant les équations courbes du système par leurs tangentes.
    Estimateur récursif pour systèmes non linéaires, qui linéarise les modèles d'évolution et de mesure autour de l'estimation courante. La moyenne passe par les fonctions exactes, et la covariance par leurs matrices jacobiennes.
    Il n'a pas de garantie générale d'optimalité ni de convergence : une mauvaise initialisation ou une forte courbure le rend trop confiant, puis divergent, et il ne représente qu'un mode. Les formulations à état d'erreur ou invariantes respectent mieux la géométrie des rotations.
  formalism: |
    x ← f(x, u) ; P ← F P Fᵀ + Q
    K = P Hᵀ (H P Hᵀ + R)⁻¹
    x ← x + K (z − h(x)) ; P ← (I − K H) P
    F, H : jacobiennes de f et h ; Q, R : bruits
  references: |
    Thrun et al. | Probabilistic Robotics | 2005
  related: [filtre de Kalman, filtre de Kalman sans parfum, filtre particulaire, estimation d'état]
- headword: filtre de Kalman sans parfum
  english: unscented Kalman filter
  domain: robotics
  acronym: UKF
  minLevel: 7
  texts: |
    Méthode qui suit un objet en faisant avancer quelques points bien choisis autour de sa position supposée.
    Méthode de suivi qui résume l'incertitude par quelques points placés sans hasard, les fait passer dans les vraies équations, puis recalcule leur centre et leur dispersion.
    Estimateur gaussien récursif qui propage un jeu déterministe de points sigma à travers les modèles non linéaires. Moyenne et covariance sont reconstruites par sommes pondérées, sans calculer de matrice jacobienne.
    La transformation restitue exactement la moyenne d'une fonction quadratique, là où la linéarisation est biaisée, pour un coût cubique comparable. La loi reste unimodale. Un poids central négatif peut faire perdre la positivité de la covariance ; les versions en racine carrée améliorent la tenue numérique.
  formalism: |
    χ₀ = μ ; χ±ᵢ = μ ± (√((n + λ) P))ᵢ
    2n + 1 points ; n : dimension
    P : covariance ; λ : réglage de l'écartement
  references: |
    Julier et Uhlmann | Unscented Filtering and Nonlinear Estimation | 2004
  related: [filtre de Kalman étendu, filtre de Kalman, filtre particulaire, estimation d'état]
- headword: filtre particulaire
  english: particle filter
  domain: robotics
  aliases: [filtre à particules, méthode de Monte-Carlo séquentielle]
  minLevel: 6
  texts: |
    Méthode qui suit une chose cachée avec des milliers de suppositions, en recopiant celles qui collent aux indices.
    Méthode de suivi qui fait évoluer au hasard un nuage d'hypothèses, multiplie celles qui s'accordent avec les mesures et élimine les autres.
    Approximation du filtrage bayésien par des échantillons pondérés, successivement propagés, repondérés par la vraisemblance et rééchantillonnés. Elle accepte des modèles non linéaires, des bruits non gaussiens et des lois à plusieurs modes.
    L'erreur décroît en 1/√N, mais le nombre d'échantillons requis peut croître exponentiellement avec la dimension. Le rééchantillonnage combat la dégénérescence des poids tout en appauvrissant la diversité. Une vraisemblance très étroite demande une meilleure proposition ; la rao-blackwellisation traite analytiquement une partie de l'état.
  formalism: |
    xᵢ ∼ p(x | xᵢ précédent) ; wᵢ ∝ wᵢ p(z | xᵢ)
    taille effective = 1 / ∑ᵢ wᵢ²
    z : mesure ; w : poids de somme 1
  references: |
    Gordon et al. | Novel Approach to Nonlinear/Non-Gaussian Bayesian State Estimation | 1993
  related: [localisation Monte-Carlo, estimation d'état, filtre de Kalman, filtre de Kalman sans parfum]
- headword: odométrie
  english: odometry
  domain: robotics
  minLevel: 4
  texts: |
    Façon pour un robot de savoir quel chemin il a fait en comptant ses tours de roue.
    Estimation du déplacement d'un robot d'après la rotation de ses roues, dont les petites erreurs s'additionnent au fil du trajet.
    Calcul incrémental de la pose d'un véhicule par intégration des mesures de ses codeurs de roues. Continue et précise à court terme, elle ne donne qu'une position relative au départ et dérive sans recalage.
    Les erreurs systématiques, dues aux rayons et à la voie, s'étalonnent ; celles du glissement et du relief se modélisent comme un bruit. L'erreur de cap domine, car elle se transforme en écart latéral croissant et donne à la loi de position une forme de banane.
  formalism: |
    x ← x + Δs cos(θ + Δθ/2)
    y ← y + Δs sin(θ + Δθ/2) ; θ ← θ + Δθ
    Δs : avance ; Δθ : rotation
  references: |
    Borenstein et Feng | Measurement and Correction of Systematic Odometry Errors in Mobile Robots | 1996
  related: [navigation à l'estime, odométrie visuelle, codeur rotatif, entraînement différentiel]
- headword: odométrie visuelle
  english: visual odometry
  domain: robotics
  acronym: VO
  minLevel: 6
  texts: |
    Façon pour un robot de mesurer son trajet en regardant le paysage défiler.
    Estimation du déplacement d'un appareil en comparant les images successives de sa caméra, ce qui fonctionne même si les roues patinent.
    Estimation incrémentale du mouvement d'une caméra à partir d'une séquence d'images, par minimisation d'une erreur de reprojection ou d'intensité. À la différence d'une cartographie complète, elle ne ferme pas de boucle et accumule une dérive.
    Avec une seule caméra, l'échelle est inobservable et une rotation pure empêche de trianguler ; la stéréovision ou une centrale inertielle fournit l'échelle métrique. Elle suppose une scène texturée et surtout statique. Un ajustement de faisceaux sur une fenêtre d'images clés ralentit la dérive.
  formalism: |
    T* = argmin ∑ᵢ ‖uᵢ − π(T Xᵢ)‖²
    T : pose ; Xᵢ : points 3D ; uᵢ : pixels
    π : projection
  references: |
    Nistér et al. | Visual Odometry | 2004
  related: [odométrie, localisation et cartographie simultanées, navigation à l'estime, caméra]
- headword: navigation à l'estime
  english: dead reckoning
  domain: robotics
  minLevel: 4
  texts: |
    Méthode des anciens marins pour deviner leur position avec leur direction, leur vitesse et le temps écoulé.
    Calcul de sa position à partir du dernier point connu, du cap, de la vitesse et de la durée du trajet, sans repère extérieur.
    Principe de localisation relative qui intègre vitesse et cap depuis une position connue, quelle que soit la source de ces mesures. Il assure la continuité entre deux recalages absolus, par exemple dans un tunnel ou sous l'eau.
    L'incertitude n'est pas bornée : un bruit blanc de vitesse donne une erreur en racine du temps, un biais une erreur linéaire. Un degré d'erreur de cap écarte d'environ 1,7 % de la distance parcourue. Vent et courant faussent toute vitesse mesurée par rapport au fluide.
  formalism: |
    p(t) = p(0) + ∫₀ᵗ v(s) ds
    p : position ; v : vecteur vitesse
  related: [odométrie, centrale inertielle, positionnement par satellites]
- headword: localisation Monte-Carlo
  english: Monte Carlo localization
  domain: robotics
  acronym: MCL
  minLevel: 6
  texts: |
    Méthode où un robot sème sur son plan plein de positions possibles, puis garde celles qui ressemblent aux alentours.
    Méthode qui situe un robot sur une carte connue en tirant au sort de nombreuses positions, puis en conservant celles qui expliquent ses mesures.
    Application du filtre particulaire à l'estimation de la pose d'un robot dans une carte donnée. Les hypothèses sont déplacées selon l'odométrie, pondérées par l'accord entre télémétrie et carte, puis rééchantillonnées ; la pose initiale peut être inconnue.
    Dans des lieux symétriques, le rééchantillonnage peut éliminer trop tôt le bon mode, qui ne réapparaît pas de lui-même. Injecter des poses aléatoires lorsque la vraisemblance moyenne chute permet de récupérer ; l'échantillonnage KLD adapte le nombre de particules à la dispersion de la croyance.
  formalism: |
    xᵢ ∼ p(x | xᵢ précédent, u) ; wᵢ ∝ p(z | xᵢ, m)
    u : odométrie ; z : mesure ; m : carte
  references: |
    Dellaert et al. | Monte Carlo Localization for Mobile Robots | 1999
  related: [filtre particulaire, problème du robot kidnappé, grille d'occupation, estimation d'état]
- headword: problème du robot kidnappé
  english: kidnapped robot problem
  domain: robotics
  minLevel: 6
  texts: |
    Épreuve d'une machine qu'on a déplacée en cachette, et qui doit comprendre qu'elle n'est plus au même endroit.
    Situation d'une machine transportée ailleurs à son insu, qui doit s'apercevoir que sa position supposée est fausse, puis se repérer de nouveau.
    Cas de localisation où la pose change brusquement sans que l'odométrie l'indique. Il est plus difficile que la localisation globale, car l'estimateur part d'une certitude erronée au lieu de se savoir perdu.
    Il éprouve en fait la récupération après toute panne de localisation. Un filtre qui donne une probabilité nulle à la vraie pose ne peut la retrouver ; il faut surveiller la vraisemblance et relancer des hypothèses, sans confondre un déplacement avec une occultation passagère.
  references: |
    Thrun et al. | Probabilistic Robotics | 2005
  related: [localisation Monte-Carlo, fermeture de boucle, amer]
- headword: amer
  english: landmark
  domain: robotics
  minLevel: 5
  texts: |
    Objet fixe et facile à reconnaître, comme un phare, qui aide à savoir où l'on est.
    Point de repère immobile, naturel ou installé exprès, qu'un robot reconnaît avec ses capteurs pour calculer ou corriger sa position.
    Élément stable et identifiable de l'environnement, dont on mesure la distance ou la direction pour contraindre une pose. Sa position est connue en localisation, et estimée avec la trajectoire en cartographie simultanée.
    Dans le plan, deux points identifiés mesurés en distance et en gisement déterminent la pose ; avec des gisements seuls, il en faut trois, hors configurations dégénérées. L'association des observations est le point fragile : confondre deux repères semblables peut corrompre toute la carte.
  formalism: |
    r = √((a − x)² + (b − y)²)
    φ = atan2(b − y, a − x) − θ
    (a, b) : repère ; (x, y, θ) : pose du robot
  related: [localisation et cartographie simultanées, fermeture de boucle, filtre de Kalman étendu]
- headword: grille d'occupation
  english: occupancy grid
  domain: robotics
  minLevel: 5
  texts: |
    Plan quadrillé où un robot noircit les cases encombrées et laisse en blanc celles où il peut passer.
    Carte découpée en petites cases, dont chacune indique la probabilité qu'un obstacle s'y trouve, d'après les mesures des capteurs.
    Représentation métrique qui discrétise l'espace en cellules, chacune portant une variable binaire estimée par la règle de Bayes. Un rayon de télémètre rend plus probablement libres les cellules traversées, et plus probablement pleine celle où il s'arrête.
    La mise à jour suppose des poses connues, un monde statique et des cellules indépendantes, hypothèse fausse pour un faisceau large. Borner les logarithmes de cotes permet de suivre les changements. La mémoire croît comme le cube de la finesse en 3D, d'où les octrees.
  formalism: |
    lₜ = lₜ₋₁ + logit p(m | zₜ, xₜ) − l₀
    l : log-cote de la cellule m ; l₀ : a priori
    z : mesure ; x : pose
  references: |
    Moravec et Elfes | High Resolution Maps from Wide Angle Sonar | 1985
  related: [carte topologique, localisation et cartographie simultanées, lidar]
- headword: carte topologique
  english: topological map
  domain: robotics
  minLevel: 5
  texts: |
    Plan qui montre seulement les lieux et les passages entre eux, comme un plan de métro.
    Représentation d'un environnement par des lieux reliés entre eux, qui indique comment aller de l'un à l'autre sans donner les formes ni les distances exactes.
    Graphe dont les sommets sont des lieux reconnaissables et les arêtes des trajets praticables. Plus compact qu'une représentation métrique, il ne demande pas de repère global et laisse à un contrôleur local le soin de parcourir chaque arête.
    Peu sensible à la dérive odométrique, elle dépend de la reconnaissance des lieux : deux couloirs semblables risquent d'être fusionnés, et un changement d'éclairage de dédoubler un sommet. Elle ne révèle pas les raccourcis inexplorés ; les approches hybrides attachent une carte métrique locale à chaque sommet.
  related: [grille d'occupation, graphe de poses, carte de routes probabiliste]
- headword: fermeture de boucle
  english: loop closure
  domain: robotics
  minLevel: 6
  texts: |
    Moment où un robot reconnaît un endroit déjà visité et en profite pour redresser son plan.
    Reconnaissance d'un lieu déjà traversé, qui permet à un robot de corriger les erreurs accumulées sur tout son trajet et sur sa carte.
    Détection d'un retour en un lieu cartographié, suivie de l'ajout d'une contrainte entre deux poses éloignées dans le temps. L'optimisation répartit alors la dérive sur la trajectoire et rétablit la cohérence globale.
    Les candidats, retrouvés par sacs de mots visuels ou descripteurs globaux, subissent une vérification géométrique. Un seul faux positif peut replier la carte, alors qu'un oubli ne fait que laisser de la dérive : on privilégie la précision et l'on emploie des coûts robustes.
  references: |
    Cummins et Newman | FAB-MAP: Probabilistic Localization and Mapping in the Space of Appearance | 2008
  related: [graphe de poses, localisation et cartographie simultanées, odométrie visuelle]
- headword: graphe de poses
  english: pose graph
  domain: robotics
  minLevel: 7
  texts: |
    Collier des positions successives d'un robot, reliées par des sortes de ressorts qui remettent le trajet en forme.
    Réseau reliant les positions passées d'un robot par les déplacements mesurés entre elles, que l'on ajuste pour contredire le moins possible ces mesures.
    Modèle dont les sommets sont les positions et orientations successives d'un robot, et les arêtes des transformations relatives incertaines. Sous bruit gaussien, la trajectoire la plus vraisemblable s'obtient par moindres carrés non linéaires, sans estimer d'amers.
    Il faut fixer une pose pour lever la liberté de jauge. Gauss-Newton exploite le caractère creux du système, mais les rotations rendent le coût non convexe et sensible à l'initialisation ; des relaxations semi-définies certifient l'optimum global lorsque le bruit est modéré.
  formalism: |
    min ∑ᵢⱼ eᵢⱼᵀ Ωᵢⱼ eᵢⱼ
    eᵢⱼ = log(Zᵢⱼ⁻¹ Tᵢ⁻¹ Tⱼ)
    T : poses ; Z : mesures ; Ω : information
  references: |
    Lu et Milios | Globally Consistent Range Scan Alignment for Environment Mapping | 1997
  related: [fermeture de boucle, localisation et cartographie simultanées, algorithme ICP]
- headword: algorithme ICP
  english: iterative closest point
  domain: robotics
  minLevel: 6
  texts: |
    Méthode qui fait glisser et tourner un nuage de points, petit à petit, pour le superposer à un autre.
    Méthode qui superpose deux relevés en relief en associant chaque point à son plus proche voisin, en les rapprochant, puis en recommençant.
    Méthode de recalage rigide de deux nuages de points, alternant appariement au plus proche voisin et estimation de la transformation par moindres carrés. Pour des distances de point à point, cette dernière s'obtient par décomposition en valeurs singulières.
    L'erreur décroît de façon monotone vers un minimum seulement local, d'où le besoin d'une bonne initialisation. La variante de point à plan converge souvent plus vite ; un recouvrement partiel impose de rejeter des paires. Un couloir uniforme laisse la translation indéterminée le long de son axe.
  formalism: |
    min sur R, t de ∑ᵢ ‖R pᵢ + t − qᵢ‖²
    qᵢ : point cible le plus proche de pᵢ déplacé
  references: |
    Besl et McKay | A Method for Registration of 3-D Shapes | 1992
  related: [lidar, nuage de points, graphe de poses]
- headword: navigation autonome
  english: autonomous navigation
  domain: robotics
  minLevel: 3
  texts: |
    Capacité d'un robot à aller tout seul d'un endroit à un autre sans se perdre.
    Capacité d'une machine à rejoindre une destination sans pilote, ce qui demande à la fois de se repérer, de choisir un chemin et de le suivre.
    Fonction globale qui conduit un robot mobile à un but en combinant perception, localisation, planification et commande. Un planificateur global calcule l'itinéraire sur une carte, tandis qu'un module local l'adapte aux obstacles rencontrés.
    Une chaîne modulaire se diagnostique bien, mais transmet mal l'incertitude ; une politique apprise de bout en bout offre moins de garanties. Dans une foule, prédire les piétons sans modéliser leur coopération peut rendre tout chemin dangereux et immobiliser le robot.
  related: [planification de mouvement, évitement d'obstacles, localisation et cartographie simultanées, autonomie]
- headword: planification de mouvement
  english: motion planning
  domain: robotics
  minLevel: 5
  texts: |
    Préparation d'un déplacement entier sans rien cogner, comme pour faire passer un piano dans un escalier.
    Problème qui consiste à calculer à l'avance comment un robot peut passer d'une posture à une autre sans rien heurter.
    Recherche d'un chemin continu entre deux configurations, entièrement contenu dans l'espace libre et compatible avec les contraintes du robot. Les méthodes procèdent par décomposition en cellules, échantillonnage aléatoire ou optimisation.
    Le problème généralisé du déménageur est PSPACE-difficile, et les algorithmes exacts connus sont exponentiels en la dimension. L'échantillonnage n'offre qu'une complétude probabiliste : il ne prouve pas l'absence de solution et peine dans les passages étroits. La version kinodynamique ajoute vitesses et limites d'effort.
  formalism: |
    trouver γ : [0, 1] → espace libre, continu
    γ(0) = départ ; γ(1) = but
  references: |
    LaValle | Planning Algorithms | 2006
  related: [RRT, carte de routes probabiliste, optimisation de trajectoire, évitement d'obstacles]
- headword: évitement d'obstacles
  english: obstacle avoidance
  domain: robotics
  minLevel: 2
  texts: |
    Réflexe d'un robot qui freine ou fait un détour quand quelque chose lui barre la route.
    Capacité d'une machine en mouvement à détecter ce qui se trouve sur son passage et à modifier aussitôt sa course pour ne pas le heurter.
    Adaptation locale et réactive du mouvement, à partir des mesures courantes, pour prévenir les collisions avec des éléments absents de la carte. Elle complète la planification globale, à une cadence plus élevée et sur un horizon plus court.
    Un état sans contact peut déjà rendre la collision inévitable : la distance d'arrêt, latence comprise, doit rester dans la zone perçue comme libre. Les méthodes locales se piègent dans les impasses ; entre robots, partager l'effort de manœuvre, comme dans ORCA, limite les oscillations.
  formalism: |
    v τ + v² / (2 a) ≤ d
    τ : latence ; a : décélération
    d : distance à un obstacle fixe
  related: [champ de potentiel, approche par fenêtre dynamique, planification de mouvement, navigation autonome]
- headword: champ de potentiel
  english: potential field
  domain: robotics
  minLevel: 5
  texts: |
    Guidage où le but attire le robot comme un aimant, tandis que les obstacles le repoussent.
    Méthode qui dirige un robot comme une bille sur un relief imaginaire, où la destination forme un creux et chaque obstacle une bosse.
    Méthode de navigation qui fait descendre au robot le gradient d'une fonction, somme d'un terme attractif centré sur le but et de termes répulsifs autour des obstacles. Peu coûteuse, elle peut rester bloquée dans un minimum local.
    Elle oscille dans les couloirs étroits et peut rendre inaccessible un but proche d'un mur. Les fonctions de navigation de Rimon et Koditschek ou les fonctions harmoniques suppriment les minimums parasites, mais demandent une connaissance globale et laissent subsister des points selles.
  formalism: |
    F = −∇U ; attraction : U = ½ k ‖q − but‖²
    répulsion : ½ η (1/d − 1/d₀)² si d ≤ d₀
    d : distance à l'obstacle ; d₀ : portée
  references: |
    Khatib | Real-Time Obstacle Avoidance for Manipulators and Mobile Robots | 1986
  related: [évitement d'obstacles, approche par fenêtre dynamique, planification de mouvement]
- headword: RRT
  english: rapidly-exploring random tree
  domain: robotics
  aliases: [arbre aléatoire à exploration rapide]
  minLevel: 6
  texts: |
    Méthode qui fait pousser des branches au hasard depuis un robot, jusqu'à ce que l'une touche le but.
    Méthode de recherche de chemin qui fait grandir un arbre depuis le départ, en l'allongeant chaque fois vers un point tiré au sort.
    Planificateur à requête unique qui tire une configuration, cherche le nœud le plus proche dans un arbre et l'étend d'un pas sans collision. Les nœuds aux grandes cellules de Voronoï étant favorisés, l'arbre gagne les zones inexplorées.
    Il est probabilistiquement complet en planification géométrique, mais converge presque sûrement vers un chemin sous-optimal ; RRT* obtient l'optimalité asymptotique en recâblant les voisins. La variante Connect fait croître deux arbres. Les passages étroits et une métrique mal adaptée à la dynamique le ralentissent.
  formalism: |
    nouveau nœud = p + ε (q − p) / ‖q − p‖
    q : tirage ; p : nœud le plus proche ; ε : pas
  references: |
    LaValle | Rapidly-Exploring Random Trees: A New Tool for Path Planning | 1998
  related: [carte de routes probabiliste, planification de mouvement, espace des configurations]
- headword: carte de routes probabiliste
  english: probabilistic roadmap
  domain: robotics
  acronym: PRM
  minLevel: 6
  texts: |
    Réseau de chemins préparé en reliant des points semés au hasard, qu'un robot réutilise à chaque trajet.
    Méthode qui tire au sort des positions libres et relie les voisines, pour former un réseau où l'on cherchera ensuite de nombreux itinéraires.
    Planificateur à requêtes multiples, qui construit d'abord un graphe de configurations aléatoires reliées par des chemins locaux sans collision. Chaque requête y raccorde un départ et un but, puis lance une recherche de plus court chemin.
    S'il existe un chemin à distance non nulle des obstacles, la probabilité d'échec de la version simplifiée décroît exponentiellement avec le nombre de tirages. Le précalcul suppose un décor fixe et un connecteur local exact ; les variantes paresseuses diffèrent les tests de collision.
  formalism: |
    rayon de PRM* : r = γ (log n / n)^(1/d)
    n : échantillons ; d : dimension
  references: |
    Kavraki et al. | Probabilistic Roadmaps for Path Planning in High-Dimensional Configuration Spaces | 1996
  related: [RRT, planification de mouvement, graphe de visibilité]
- headword: algorithme D*
  english: D* algorithm
  domain: robotics
  minLevel: 6
  category: search
  texts: |
    Méthode qui répare l'itinéraire d'un robot quand il découvre un passage bouché, sans tout recalculer.
    Méthode de recherche de chemin en terrain mal connu, qui ne met à jour que les calculs touchés par un obstacle nouvellement découvert.
    Algorithme incrémental de plus court chemin, qui calcule les coûts depuis le but et propage localement les modifications d'arcs constatées en route. Le chemin reste optimal par rapport à la carte connue à cet instant.
    Chercher depuis le but préserve l'essentiel des calculs, les changements survenant près du robot. Le trajet réellement parcouru peut dépasser de loin l'optimum à information complète. D* Lite, dérivé de LPA*, offre le même service plus simplement ; après de grands changements, relancer A* peut coûter moins.
  references: |
    Stentz | Optimal and Efficient Path Planning for Partially-Known Environments | 1994
  related: [algorithme A*, algorithme de Dijkstra, planification de mouvement]
- headword: graphe de visibilité
  english: visibility graph
  domain: robotics
  minLevel: 6
  texts: |
    Réseau de lignes droites tendues entre les coins des obstacles, pour trouver le trajet le plus court.
    Réseau qui relie le départ, l'arrivée et les coins des obstacles chaque fois qu'un segment peut les joindre sans rien traverser.
    Structure reliant deux à deux les sommets d'obstacles polygonaux, le départ et le but, lorsque leur segment ne traverse aucun obstacle. Dans le plan, elle contient un plus court chemin euclidien pour un robot ponctuel.
    Il compte jusqu'à un nombre quadratique d'arêtes, dont seules les bitangentes sont utiles. Les chemins rasent les obstacles, qu'il faut dilater pour tenir compte du gabarit. En dimension trois, l'optimum peut passer par l'intérieur des arêtes des polyèdres, et le problème devient NP-difficile.
  formalism: |
    construction naïve : O(n³)
    par balayage angulaire : O(n² log n)
    n : nombre de sommets
  references: |
    Lozano-Pérez et Wesley | An Algorithm for Planning Collision-Free Paths Among Polyhedral Obstacles | 1979
  related: [planification de mouvement, carte de routes probabiliste, espace des configurations]
- headword: approche par fenêtre dynamique
  english: dynamic window approach
  domain: robotics
  acronym: DWA
  minLevel: 6
  texts: |
    Méthode où un robot compare les petits virages possibles tout de suite, en gardant le temps de freiner.
    Méthode de conduite qui choisit, parmi les vitesses qu'un robot peut atteindre dans l'instant, celle qui le rapproche du but tout en lui permettant de s'arrêter.
    Planificateur local opérant dans l'espace des vitesses de translation et de rotation, restreint à celles qui sont atteignables en un cycle et permettent de freiner. Chaque couple définit un arc, noté selon le cap, le dégagement et la rapidité.
    Elle intègre directement les limites d'accélération et la non-holonomie, mais suppose des obstacles immobiles et une vitesse constante sur l'horizon. Elle ne trouve donc pas les manœuvres en plusieurs temps et se bloque dans les impasses sans chemin global ; les pondérations demandent un réglage.
  formalism: |
    max sur (v, ω) de α cap + β dégagement + γ v
    sous |v − v₀| ≤ a Δt et v ≤ √(2 a d)
    a : accélération maximale ; d : distance libre
  references: |
    Fox et al. | The Dynamic Window Approach to Collision Avoidance | 1997
  related: [évitement d'obstacles, champ de potentiel, commande prédictive]
- headword: optimisation de trajectoire
  english: trajectory optimization
  domain: robotics
  minLevel: 6
  texts: |
    Retouche d'un geste prévu, encore et encore, pour le rendre plus doux, plus rapide ou moins fatigant.
    Calcul qui améliore peu à peu un mouvement complet, depuis un départ donné, pour réduire sa durée ou son énergie en respectant les limites du robot.
    Résolution numérique d'un problème de commande optimale pour un état initial donné, qui produit une suite d'états et d'entrées en boucle ouverte. Le tir intègre la dynamique, tandis que la collocation l'impose comme contrainte entre des points de discrétisation.
    Le tir simple est mal conditionné sur un horizon long ; la collocation donne un problème plus grand, mais creux. Obstacles et contacts le rendent non convexe, donc dépendant de l'initialisation. DDP et iLQR ont un coût par itération linéaire en l'horizon et fournissent des gains de retour locaux.
  formalism: |
    min sur (xₖ, uₖ) de ∑ₖ ℓ(xₖ, uₖ)
    sous xₖ₊₁ = f(xₖ, uₖ) et g(xₖ, uₖ) ≤ 0
  references: |
    Betts | Survey of Numerical Methods for Trajectory Optimization | 1998
  related: [commande optimale, planification de mouvement, commande prédictive, suivi de trajectoire]
- headword: suivi de trajectoire
  english: trajectory tracking
  domain: robotics
  aliases: [poursuite de trajectoire]
  minLevel: 5
  texts: |
    Travail d'un robot qui s'efforce d'être au bon endroit au bon moment, tout le long du parcours prévu.
    Tâche qui consiste à faire exécuter à une machine un mouvement déjà calculé, en corrigeant à chaque instant ses écarts et ses retards.
    Asservissement de l'état d'un système sur une référence paramétrée par le temps, combinant en général anticipation et rétroaction. Le suivi de chemin, lui, n'impose que la courbe géométrique et laisse libre la vitesse de parcours.
    La référence doit être dynamiquement réalisable et laisser une marge aux actionneurs, faute de quoi le rattrapage d'un retard coupe les virages. Linéariser autour d'elle donne un système variant dans le temps ; pour un unicycle, celui-ci perd sa commandabilité quand la référence s'arrête.
  formalism: |
    u = u*(t) − K(t) (x − x*(t))
    x*, u* : état et commande de référence
  related: [optimisation de trajectoire, boucle de rétroaction, régulateur PID, commande prédictive]
- headword: primitive de mouvement dynamique
  english: dynamic movement primitive
  domain: robotics
  acronym: DMP
  minLevel: 7
  texts: |
    Geste appris une fois par un robot, qu'il peut étirer ou accélérer pour viser un autre endroit.
    Façon de coder un geste comme un ressort tiré vers un but et dévié par une force apprise, pour le rejouer vers d'autres cibles.
    Représentation d'un geste par un attracteur du second ordre, modulé par un terme de forçage appris qui dépend d'une variable de phase. Une seule démonstration suffit à l'ajuster, puis le but et la durée se modifient librement.
    Dans la version discrète, le forçage s'éteint avec la phase, ce qui garantit la convergence vers le but ; linéaire en ses poids, il s'ajuste par régression. La mise à l'échelle d'origine dégénère si départ et but coïncident. La variabilité entre démonstrations n'est pas représentée.
  formalism: |
    τ² ÿ = α (β (g − y) − τ ẏ) + f(s)
    τ ṡ = −γ s
    g : but ; s : phase ; f : forçage ; τ : durée
  references: |
    Ijspeert et al. | Dynamical Movement Primitives: Learning Attractor Models for Motor Behaviors | 2013
  related: [enseignement kinesthésique, générateur central de rythme, apprentissage par imitation]
- headword: enseignement kinesthésique
  english: kinesthetic teaching
  domain: robotics
  aliases: [guidage manuel]
  minLevel: 5
  texts: |
    Façon de montrer un geste à un robot en le prenant par le bras pour le guider.
    Méthode où une personne déplace à la main le bras d'un robot, qui enregistre le mouvement pour le refaire ensuite seul.
    Mode de démonstration dans lequel l'opérateur guide physiquement un robot rendu docile par compensation de gravité. Les trajectoires étant mesurées par ses propres codeurs, aucune transposition du corps humain vers la machine n'est nécessaire.
    Les postures recueillies sont atteignables par construction, mais coordonner de nombreux axes ou un geste rapide est malaisé. Les efforts de l'opérateur se mêlent à ceux de la tâche, et sa présence dans les images crée un décalage pour une politique visuelle ensuite exécutée sans lui.
  references: |
    Argall et al. | A Survey of Robot Learning from Demonstration | 2009
  related: [téléopération, primitive de mouvement dynamique, cobot, apprentissage par imitation]
- headword: arbre de comportement
  english: behavior tree
  domain: robotics
  acronym: BT
  minLevel: 5
  texts: |
    Plan à branches qui dit à un robot quoi faire dans l'ordre, et quoi tenter en cas d'échec.
    Organisation ramifiée des actions d'un robot ou d'un personnage de jeu, qui les enchaîne tant qu'elles réussissent et prévoit des solutions de repli.
    Structure hiérarchique d'exécution, réévaluée périodiquement depuis sa racine, dont les nœuds renvoient succès, échec ou en cours. Une séquence s'interrompt au premier enfant qui échoue, un sélecteur au premier qui réussit.
    L'interface commune de retour rend les sous-arbres réutilisables, là où un automate fini multiplie les transitions explicites. La réactivité suppose des conditions peu coûteuses et des actions interruptibles ; les nœuds à mémoire la réduisent, et les variables partagées réintroduisent des dépendances cachées.
  references: |
    Colledanchise et Ögren | Behavior Trees in Robotics and AI: An Introduction | 2018
  related: [automate fini, architecture de subsomption, personnage non joueur]
- headword: architecture de subsomption
  english: subsumption architecture
  domain: robotics
  minLevel: 6
  texts: |
    Cerveau de robot fait de réflexes empilés, où un étage peut prendre le dessus sur celui d'en dessous.
    Organisation d'un robot en couches de réflexes fonctionnant en même temps, comme éviter, errer et explorer, sans carte ni plan d'ensemble.
    Schéma de commande réactif proposé par Brooks, où chaque couche relie directement les capteurs aux actionneurs. Les couches supérieures peuvent inhiber ou remplacer les signaux des couches inférieures, qui fonctionnent sans les connaître.
    Les modules sont des automates finis augmentés de temporisateurs, asynchrones et sans modèle central du monde. La construction incrémentale laisse un robot opérationnel à chaque étape, mais les priorités câblées deviennent difficiles à maîtriser quand les couches se multiplient, d'où les architectures hybrides à trois niveaux.
  references: |
    Brooks | A Robust Layered Control System for a Mobile Robot | 1986
  related: [agent réactif, arbre de comportement, véhicule de Braitenberg, IA incarnée]
- headword: véhicule de Braitenberg
  english: Braitenberg vehicle
  domain: robotics
  minLevel: 5
  texts: |
    Petit chariot aux yeux branchés directement sur les roues, qui semble aimer ou fuir la lumière.
    Robot imaginaire très simple, dont les capteurs sont reliés directement aux moteurs, et qui paraît pourtant éprouver de la peur ou de l'agressivité.
    Agent d'une expérience de pensée, dont deux capteurs excitent ou inhibent deux moteurs, sans représentation interne. Avec des liaisons excitatrices du même côté, il fuit la source ; avec des liaisons croisées, il fonce sur elle.
    Il illustre l'asymétrie entre synthèse et analyse : construire un mécanisme est plus facile que le deviner d'après son comportement, dont l'observateur surestime la complexité. Les trajectoires résultent du couplage avec le champ de stimulus ; des liaisons non monotones suffisent à produire des orbites.
  formalism: |
    liaisons croisées : v₁ = k s₂ ; v₂ = k s₁
    v : roues ; s : capteurs ; 1, 2 : les deux côtés
  references: |
    Braitenberg | Vehicles: Experiments in Synthetic Psychology | 1984
  related: [agent réactif, architecture de subsomption, entraînement différentiel]
- headword: transfert de la simulation au réel
  english: sim-to-real transfer
  domain: robotics
  aliases: [sim2real]
  minLevel: 5
  texts: |
    Passage d'un robot entraîné dans un monde virtuel au vrai monde, où tout est un peu différent.
    Utilisation sur un vrai robot d'un comportement appris dans un monde virtuel, où les essais sont rapides et sans danger, mais imparfaitement fidèles.
    Déploiement sur un système physique d'un modèle ou d'une politique entraînés dans un simulateur. Il faut surmonter l'écart de dynamique et de perception, par identification, randomisation, adaptation de domaine ou ajustement sur quelques essais physiques.
    L'optimisation exploite les défauts du simulateur, notamment dans les contacts, les retards et les actionneurs, et les erreurs se cumulent avec l'horizon. Un enseignant disposant de l'état complet peut être distillé en un élève limité aux capteurs embarqués. Le classement des politiques simulées ne se conserve pas forcément.
  references: |
    Jakobi et al. | Noise and the Reality Gap: The Use of Simulation in Evolutionary Robotics | 1995
  related: [randomisation de domaine, moteur physique, identification de système]
- headword: randomisation de domaine
  english: domain randomization
  domain: robotics
  minLevel: 6
  texts: |
    Entraînement d'un robot dans des milliers de mondes virtuels, aux couleurs et aux poids changés au hasard.
    Technique qui fait varier au hasard l'éclairage, les masses ou les frottements d'un simulateur, pour que la réalité ne soit qu'une variante de plus.
    Entraînement sur une distribution de simulateurs dont les paramètres visuels ou physiques sont tirés aléatoirement. Le modèle doit réussir en moyenne sur cette famille, ce qui l'empêche de dépendre des particularités d'un seul réglage.
    Des plages trop étroites manquent le réel, trop larges elles donnent une politique prudente ou bloquent l'apprentissage ; on peut les élargir selon les succès. Une politique à mémoire identifie implicitement les paramètres. Un phénomène absent du simulateur n'est pas couvert par le tirage de ses paramètres.
  formalism: |
    π* = argmax E[J(π, ξ)], ξ ∼ p(ξ)
    ξ : paramètres du simulateur ; J : retour
  references: |
    Tobin et al. | Domain Randomization for Transferring Deep Neural Networks from Simulation to the Real World | 2017
  related: [transfert de la simulation au réel, augmentation de données, commande robuste]
- headword: moteur physique
  english: physics engine
  domain: robotics
  minLevel: 4
  texts: |
    Programme qui fait tomber, rouler et rebondir les objets d'un monde virtuel comme dans la réalité.
    Type de logiciel qui calcule, instant après instant, l'effet de la gravité, des chocs et des frottements sur des objets virtuels.
    Composant logiciel qui intègre numériquement les équations du mouvement de corps rigides ou déformables. À chaque pas, il détecte les collisions, calcule les forces de liaison et de contact, puis met à jour vitesses et positions.
    Le contact rigide avec frottement de Coulomb conduit à un problème de complémentarité, que l'on linéarise, assouplit ou résout incomplètement. Pas de temps et itérations arbitrent entre vitesse, pénétrations et dérive d'énergie ; dans les versions différentiables, les impacts rendent les gradients discontinus ou trompeurs.
  formalism: |
    v ← v + Δt M⁻¹ (f + Jᵀ λ) ; q ← q + Δt v
    M : inertie ; f : forces ; λ : contacts
  related: [MuJoCo, Gazebo, transfert de la simulation au réel, CARLA]
- headword: modèle vision-langage-action
  english: vision-language-action model
  domain: robotics
  acronym: VLA
  minLevel: 6
  texts: |
    Programme qui regarde la scène, lit une demande comme « range la tasse » et fait bouger le robot.
    Réseau de neurones qui transforme directement les images d'une caméra et une consigne écrite en mouvements de robot.
    Politique robotique obtenue en ajustant un modèle préentraîné sur des images et du texte avec des démonstrations, pour qu'il produise des commandes motrices. Elle vise à transférer des connaissances sémantiques vers des objets et des instructions nouveaux.
    Les commandes sont discrétisées en jetons, comme dans RT-2, ou générées par blocs par une tête continue de diffusion ou de flot. Le préentraînement améliore surtout la généralisation sémantique, sans créer de gestes absents des démonstrations ; latence et hétérogénéité des robots limitent le déploiement.
  formalism: |
    aₜ ∼ π(a | oₜ, c)
    oₜ : images et état du robot ; c : consigne
  references: |
    Brohan et al. | RT-2: Vision-Language-Action Models Transfer Web Knowledge to Robotic Control | 2023
  related: [politique de diffusion, IA incarnée, modèle de fondation]
- headword: politique de diffusion
  english: diffusion policy
  domain: robotics
  minLevel: 7
  texts: |
    Méthode où un robot part d'un geste gribouillé au hasard et le nettoie jusqu'à obtenir un bon mouvement.
    Méthode d'imitation qui produit les prochains mouvements d'un robot en débruitant peu à peu une suite de commandes aléatoires, d'après ce qu'il observe.
    Contrôleur appris qui génère une séquence d'actions par débruitage itératif, conditionné aux dernières observations. Il représente des démonstrations multimodales, dont une régression quadratique ferait une moyenne inutilisable, et s'exécute à horizon glissant.
    Prédire un bloc d'actions évite d'alterner entre deux modes, mais réduit la réactivité. Les passes de débruitage ajoutent une latence, diminuée par échantillonnage accéléré ou distillation. Entraînée par clonage de comportement, elle reste exposée au cumul d'erreurs hors des états démontrés.
  formalism: |
    L = E ‖ε − f(Aₖ, k, O)‖²
    Aₖ : actions bruitées par ε au niveau k
    O : observations ; f : réseau
  references: |
    Chi et al. | Diffusion Policy: Visuomotor Policy Learning via Action Diffusion | 2023
  related: [modèle de diffusion, modèle vision-langage-action, politique, apprentissage par imitation]
- headword: aide à la conduite
  english: advanced driver-assistance system
  domain: robotics
  acronym: ADAS
  minLevel: 3
  texts: |
    Équipement d'une voiture qui bipe, freine ou redresse le volant, pendant que la personne continue de piloter.
    Ensemble de fonctions d'une voiture, comme le freinage d'urgence ou le maintien dans la voie, qui assistent l'automobiliste sans le remplacer.
    Système embarqué qui avertit le conducteur, intervient ponctuellement ou règle en continu la vitesse et la direction. Il relève des niveaux 0 à 2 de la classification SAE : l'humain doit surveiller la route en permanence.
    Le seuil d'intervention arbitre entre collisions manquées et freinages intempestifs, notamment devant les objets immobiles. Une assistance continue et fiable fait baisser la vigilance et favorise la confusion sur le mode actif, d'où la surveillance du regard ou des mains.
  formalism: |
    temps avant collision = d / v
    d : distance ; v : vitesse de rapprochement
  related: [niveaux d'automatisation de la conduite, véhicule autonome, radar]
- headword: niveaux d'automatisation de la conduite
  english: levels of driving automation
  domain: robotics
  aliases: [niveaux SAE]
  minLevel: 3
  texts: |
    Échelle de 0 à 5 qui dit ce qu'une voiture sait faire toute seule.
    Classement en six échelons du partage des rôles entre une personne et sa voiture, depuis le pilotage entièrement humain jusqu'au pilotage automatique en tout lieu.
    Classification SAE J3016, graduée de 0 à 5 selon qui dirige le véhicule, surveille la route et assure le repli. L'humain supervise jusqu'au niveau 2, reprend sur demande au niveau 3 et n'est plus requis aux niveaux 4 et 5.
    Le niveau 1 règle en continu un seul axe, longitudinal ou latéral, le niveau 2 les deux ; le niveau 4 diffère du 5 par son domaine d'emploi limité. L'échelle qualifie une fonction telle qu'elle est conçue, et ne mesure ni sa sécurité ni sa performance.
  related: [aide à la conduite, domaine de conception opérationnelle, véhicule autonome, robotaxi]
- headword: domaine de conception opérationnelle
  english: operational design domain
  domain: robotics
  acronym: ODD
  minLevel: 6
  texts: |
    Liste des routes et des météos pour lesquelles une voiture sans chauffeur a été prévue.
    Ensemble des conditions dans lesquelles un véhicule automatisé est censé fonctionner, par exemple sur autoroute, de jour et par temps sec.
    Spécification des conditions géographiques, routières, météorologiques et de trafic pour lesquelles une fonction de conduite automatisée est conçue. Le système doit détecter qu'il va en sortir, puis rendre la main ou se mettre en sécurité.
    Il délimite l'argumentaire de sécurité et les scénarios de validation, dont le nombre croît de façon combinatoire avec ses attributs. Ses frontières doivent être mesurables à bord, assez tôt pour permettre un repli. Deux systèmes de même niveau SAE ne se comparent qu'à conditions d'emploi équivalentes.
  related: [niveaux d'automatisation de la conduite, véhicule autonome, robotaxi]
- headword: ROS
  english: Robot Operating System
  domain: robotics
  minLevel: 5
  category: software
  texts: |
    Boîte à outils gratuite qui permet aux différents programmes d'un robot de s'envoyer des messages.
    Ensemble de logiciels libres qui fait communiquer les capteurs, les moteurs et les programmes d'un robot, et fournit des briques prêtes à l'emploi.
    Intergiciel libre de robotique, popularisé par Willow Garage, qui organise une application en nœuds échangeant des messages typés par publication et abonnement, services ou actions. Malgré son nom, il s'exécute au-dessus d'un système d'exploitation.
    La première génération dépend d'un maître central pour la découverte des nœuds ; la seconde, conçue autour de DDS, la décentralise et offre des qualités de service réglables. Elle ne garantit pas à elle seule le temps réel, qui dépend aussi du noyau, de l'exécuteur et des allocations.
  references: |
    Quigley et al. | ROS: An Open-Source Robot Operating System | 2009
  related: [Gazebo, URDF, navigation autonome]
- headword: URDF
  english: Unified Robot Description Format
  domain: robotics
  minLevel: 6
  texts: |
    Fiche qui décrit à l'ordinateur le corps d'un robot : ses morceaux, leur poids et leurs jointures.
    Format de fichier qui décrit les pièces et les articulations d'un robot, pour que des logiciels puissent l'afficher, le simuler ou le piloter.
    Format XML issu de ROS, représentant un robot comme un arbre de corps reliés par des articulations. Chaque corps porte une inertie et des géométries d'affichage et de collision, chaque articulation un type, un axe et des limites.
    Sa structure arborescente exclut les boucles cinématiques, et ses corps sont supposés rigides ; SDFormat et MJCF décrivent davantage de contraintes ainsi que la scène. Les macros Xacro en limitent les répétitions. Des inerties physiquement incohérentes passent inaperçues à l'affichage, mais déstabilisent la simulation.
  related: [ROS, chaîne cinématique, Gazebo, paramètres de Denavit-Hartenberg]
- headword: Gazebo
  english: Gazebo
  domain: robotics
  minLevel: 6
  category: software
  texts: |
    Monde virtuel gratuit où l'on essaie un robot entier, avec de faux capteurs et ses vrais programmes.
    Simulateur libre né en 2002 en Californie, souvent associé à ROS, qui reproduit des robots, leurs capteurs et leur environnement en trois dimensions.
    Simulateur robotique généraliste créé par Koenig et Howard, réunissant dynamique, rendu et modèles de capteurs dans une architecture à greffons. Relié à ROS, il permet de tester la même chaîne logicielle que sur le matériel.
    Les mondes sont décrits en SDFormat, et le moteur physique est interchangeable, ce qui modifie le comportement des contacts. Les nœuds doivent suivre l'horloge simulée lorsque le calcul s'écarte du temps réel. La lignée Classic et sa réécriture, un temps nommée Ignition, ont des greffons incompatibles.
  references: |
    Koenig et Howard | Design and Use Paradigms for Gazebo, an Open-Source Multi-Robot Simulator | 2004
  related: [MuJoCo, ROS, moteur physique, CARLA]
- headword: MuJoCo
  english: MuJoCo
  domain: robotics
  minLevel: 6
  category: software
  texts: |
    Simulateur très rapide où des pantins virtuels apprennent à marcher, à sauter ou à manier des objets.
    Simulateur de corps articulés et de contacts créé par Emanuel Todorov, puis rendu libre par DeepMind, qui sert à entraîner des robots virtuels.
    Moteur physique en coordonnées généralisées, conçu pour la commande fondée sur un modèle, qui calcule les contacts par optimisation convexe. Il fournit des environnements classiques d'apprentissage par renforcement à actions continues, comme Hopper ou HalfCheetah.
    Ses contacts souples relâchent la complémentarité stricte, ce qui définit une dynamique inverse unique, mais autorise de légères pénétrations et un glissement lent. Les modèles s'écrivent en MJCF ; les collisions de maillages utilisent par défaut leur enveloppe convexe. MJX le transpose sur accélérateurs.
  references: |
    Todorov et al. | MuJoCo: A Physics Engine for Model-Based Control | 2012
  related: [moteur physique, Gazebo, transfert de la simulation au réel]
- headword: CARLA
  english: CARLA
  domain: robotics
  minLevel: 6
  category: software
  texts: |
    Ville virtuelle gratuite, avec piétons et pluie, où s'entraînent les voitures sans chauffeur.
    Simulateur libre de circulation urbaine, présenté en 2017, qui permet de tester des programmes de conduite automatique sans mettre personne en danger.
    Simulateur ouvert de conduite autonome, bâti sur Unreal Engine, qui fournit villes, trafic, météo et capteurs configurables. Il donne accès à la vérité terrain et permet d'évaluer un agent en boucle fermée sur des scénarios dangereux.
    Son architecture client-serveur demande un mode synchrone à pas fixe pour obtenir des essais reproductibles. Le score de conduite multiplie la part de trajet accomplie par une pénalité d'infractions. Le réalisme limité des capteurs et des autres usagers interdit d'en déduire la sécurité sur route.
  references: |
    Dosovitskiy et al. | CARLA: An Open Urban Driving Simulator | 2017
  related: [véhicule autonome, Gazebo, transfert de la simulation au réel]
- headword: Shakey
  english: Shakey
  domain: robotics
  minLevel: 4
  texts: |
    Robot tremblotant des années 1960, le premier à préparer lui-même un plan avant de se déplacer.
    Robot à roues construit en Californie entre 1966 et 1972, le premier capable de raisonner sur ses actions pour circuler et pousser des caisses.
    Robot mobile du Stanford Research Institute, premier à intégrer perception, modèle logique du monde, planification et exécution. Son projet a donné naissance à l'algorithme A* et au planificateur STRIPS.
    Relié par radio à un ordinateur, il évoluait dans des pièces aménagées pour sa vision. L'exécutif PLANEX surveillait les plans à l'aide de tables triangulaires et réutilisait leurs fragments. Sa lenteur a nourri la critique du schéma percevoir-planifier-agir par la robotique réactive.
  references: |
    Nilsson | Shakey the Robot | 1984
  related: [STRIPS, algorithme A*, robot mobile]
- headword: Unimate
  english: Unimate
  domain: robotics
  minLevel: 4
  texts: |
    Tout premier bras robot d'usine, mis au travail en 1961 chez un fabricant de voitures.
    Premier robot industriel, installé en 1961 dans une usine de General Motors pour manipuler des pièces de métal brûlantes.
    Manipulateur programmable issu d'un brevet déposé par George Devol en 1954 et commercialisé avec Joseph Engelberger. D'abord affecté au déchargement d'une machine de moulage sous pression, il s'est ensuite répandu dans le soudage par points.
    Hydraulique et de structure polaire, il rejouait des positions articulaires apprises, stockées sur un tambour magnétique. Sa commande point à point, sans perception de l'environnement, exigeait des pièces toujours présentées de la même façon. Une licence accordée à Kawasaki a contribué à lancer la robotique japonaise.
  related: [robot industriel, bras manipulateur, automatisation]
- headword: NAO
  english: NAO
  domain: robotics
  minLevel: 3
  texts: |
    Petit robot à deux jambes né en France, qui parle, marche et danse dans les écoles.
    Robot de forme humaine d'environ 58 centimètres, créé par la société française Aldebaran pour l'enseignement et la recherche.
    Petit humanoïde programmable conçu par Aldebaran, doté de 25 degrés de liberté dans sa version complète, de caméras et de microphones. Il a succédé en 2008 au chien Aibo comme plateforme standard de la RoboCup.
    Son intergiciel NAOqi et l'éditeur graphique Choregraphe en ont fait un support d'études d'interaction, notamment avec des enfants. Un matériel identique permet de comparer les logiciels, mais la commande en position, le jeu des réducteurs et l'échauffement des moteurs limitent les mouvements dynamiques.
  references: |
    Gouaillier et al. | Mechatronic Design of NAO Humanoid | 2009
  related: [robot humanoïde, robot social, RoboCup, robot éducatif]
- headword: ASIMO
  english: ASIMO
  domain: robotics
  minLevel: 3
  texts: |
    Robot japonais blanc, aux airs de petit astronaute, qui savait courir et monter des escaliers.
    Robot de forme humaine présenté par Honda en 2000, connu pour ses démonstrations de marche, de course et de montée d'escaliers.
    Humanoïde de Honda, issu d'un programme de recherche sur la marche lancé en 1986 et des prototypes P2 et P3. Il générait ses pas en temps réel et anticipait les virages en déplaçant son centre de masse.
    Son équilibre combinait réglage de la réaction du sol, accélération du tronc et correction du placement des pieds autour d'un point de moment nul visé. La marche à genoux fléchis évitait les singularités, au prix d'un coût énergétique bien supérieur à celui de l'humain.
  references: |
    Sakagami et al. | The Intelligent ASIMO: System Overview and Integration | 2002
  related: [robot humanoïde, locomotion bipède, point de moment nul]
- headword: Thymio
  english: Thymio
  domain: robotics
  minLevel: 2
  texts: |
    Petit robot suisse blanc à deux roues, qui change de couleur et sert à apprendre la programmation.
    Petit robot scolaire à deux roues conçu à Lausanne, dont les lumières montrent ce que détectent ses capteurs et que l'on programme avec des images ou des blocs.
    Robot éducatif à matériel et logiciel ouverts, développé par l'EPFL avec l'école d'art ECAL. Il propose six comportements préinstallés, associés à des couleurs, et se programme par paires événement-action visuelles ou par du texte.
    Son microcontrôleur exécute la machine virtuelle événementielle Aseba. Neuf capteurs infrarouges, dont deux tournés vers le sol, permettent évitement et suivi de ligne, leurs diodes rendant la perception visible. Sans codeurs de roues, il estime sa vitesse par la force contre-électromotrice, d'où une odométrie approximative.
  related: [robot éducatif, entraînement différentiel, capteur de proximité]
- headword: RoboCup
  english: RoboCup
  domain: robotics
  minLevel: 2
  texts: |
    Championnat du monde où des équipes de machines jouent au football sans être télécommandées.
    Compétition internationale disputée depuis 1997, où des machines autonomes jouent au football, avec l'ambition de battre les champions du monde humains vers 2050.
    Initiative scientifique et tournoi qui font du football un problème de référence pour la perception, la locomotion et la coopération en temps réel. D'autres ligues portent sur le secours, l'assistance domestique et l'industrie.
    À l'opposé des échecs, l'environnement y est continu, dynamique, partiellement observable et la décision répartie. Les ligues isolent les difficultés par la simulation, un matériel imposé ou une vision globale. Le durcissement régulier des règles limite la surspécialisation, mais complique les comparaisons entre années.
  references: |
    Kitano et al. | RoboCup: The Robot World Cup Initiative | 1997
  related: [NAO, système multiagent, DARPA Grand Challenge]
- headword: DARPA Grand Challenge
  english: DARPA Grand Challenge
  domain: robotics
  minLevel: 4
  texts: |
    Course de voitures sans conducteur organisée dans un désert américain en 2004 et en 2005.
    Compétition de véhicules sans pilote dans le désert, lancée par une agence de recherche militaire américaine : aucun ne termina en 2004, cinq y parvinrent en 2005.
    Épreuve de conduite autonome tout-terrain sur plus de deux cents kilomètres, remportée en 2005 par Stanley, de l'université Stanford. Sa suite urbaine de 2007, avec trafic et code de la route, fut gagnée par Boss, de Carnegie Mellon.
    Le parcours étant fourni sous forme de points de passage GPS, la difficulté tenait à la perception du terrain et à la fiabilité plutôt qu'à l'itinéraire. Stanley étiquetait le sol proche par lidar pour entraîner en ligne un classifieur visuel de plus longue portée.
  references: |
    Thrun et al. | Stanley: The Robot That Won the DARPA Grand Challenge | 2006
  related: [véhicule autonome, lidar, RoboCup, navigation autonome]
