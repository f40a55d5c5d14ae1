- headword: alignement
  english: alignment
  domain: safety
  aliases: [alignement de l'IA]
  minLevel: 4
  texts: |
    Travail pour qu'une machine fasse ce que nous voulons vraiment, sans prendre nos ordres de travers.
    Effort pour que les buts et le comportement d'une IA correspondent aux intentions et aux valeurs des personnes qu'elle sert.
    Problème consistant à faire poursuivre par un système les objectifs réellement voulus, plutôt qu'une approximation mesurable de ceux-ci. Le mot désigne aussi les étapes de post-entraînement qui visent un assistant utile, honnête et inoffensif.
    On sépare la spécification d'un objectif fidèle, dite externe, de son adoption effective par le modèle appris, dite interne. Un bon comportement observé ne garantit pas sa généralisation, la supervision faiblit quand la tâche dépasse l'évaluateur, et le choix des valeurs reste une question normative.
  references: |
    Amodei et al. | Concrete Problems in AI Safety | 2016
    Russell | Human Compatible | 2019
  related: [sûreté de l'IA, apprentissage par renforcement à partir de retours humains, détournement de récompense, garde-fou]
- headword: biais algorithmique
  english: algorithmic bias
  domain: safety
  minLevel: 2
  texts: |
    Défaut d'un programme qui traite moins bien certaines personnes, souvent parce que ses exemples étaient mal choisis.
    Tendance d'un programme à désavantager régulièrement certains groupes, souvent parce qu'il reproduit les déséquilibres ou les préjugés présents dans ses données.
    Écart systématique et injustifié dans les résultats d'un système, au détriment de certaines populations. Il peut naître de l'échantillon, des étiquettes, de l'objectif choisi ou des conditions d'emploi.
    Distinct du biais d'un estimateur, il suppose une norme de traitement juste. Retirer l'attribut protégé ne suffit pas, car des variables corrélées le reconstituent ; une cible mal choisie, comme les dépenses de santé prises pour les besoins, discrimine même si elle est bien prédite.
  references: |
    Obermeyer et al. | Dissecting Racial Bias in an Algorithm Used to Manage the Health of Populations | 2019
  related: [équité algorithmique, discrimination algorithmique, variable proxy, biais de sélection]
- headword: équité algorithmique
  english: algorithmic fairness
  domain: safety
  aliases: [fairness]
  minLevel: 4
  texts: |
    Souci de fabriquer des programmes qui soient justes avec tout le monde.
    Exigence selon laquelle les décisions d'un programme ne doivent défavoriser personne en raison de son sexe, de son origine ou d'un critère comparable.
    Champ qui formalise l'absence de discrimination d'un modèle par des critères individuels ou de groupe, et cherche à les satisfaire. On intervient sur les données, sur l'objectif d'entraînement ou sur les seuils de décision.
    Les critères de groupe se ramènent à l'indépendance, à la séparation et à la suffisance. Lorsque les taux de base diffèrent entre groupes, ils sont deux à deux incompatibles hors cas dégénérés : en retenir un est un choix normatif, que la statistique ne tranche pas.
  formalism: |
    indépendance : Ŷ ⊥ A
    séparation : Ŷ ⊥ A | Y
    suffisance : Y ⊥ A | Ŷ
    A : attribut protégé
  references: |
    Hardt et al. | Equality of Opportunity in Supervised Learning | 2016
  related: [biais algorithmique, parité démographique, égalité des chances]
- headword: explicabilité
  english: explainability
  domain: safety
  acronym: XAI
  aliases: [IA explicable]
  minLevel: 4
  texts: |
    Possibilité de savoir pourquoi une machine a donné telle réponse plutôt qu'une autre.
    Capacité à fournir des raisons compréhensibles au résultat d'un programme, par exemple les éléments qui ont conduit à refuser un prêt.
    Aptitude d'un système à rendre compte de ses sorties en des termes adaptés à un destinataire humain. Les méthodes sont locales ou globales, et procèdent par attribution aux variables, par exemples ou par contrefactuels.
    Une explication plausible n'est pas forcément fidèle au calcul : certaines cartes de saillance changent à peine quand on rend les poids aléatoires. Les méthodes a posteriori se contredisent et se manipulent, d'où la recommandation de modèles interprétables par construction pour les décisions graves.
  references: |
    Adebayo et al. | Sanity Checks for Saliency Maps | 2018
  related: [interprétabilité, boîte noire, transparence algorithmique, SHAP]
- headword: boîte noire
  english: black box
  domain: safety
  minLevel: 3
  texts: |
    Machine dont on voit les réponses, sans pouvoir comprendre ce qui se passe dedans.
    Système dont on connaît les entrées et les résultats, mais dont le fonctionnement interne reste caché ou trop compliqué pour être compris.
    Modèle dont le mécanisme de décision échappe à l'observateur, par secret ou par complexité. On ne peut alors l'étudier qu'en faisant varier ses entrées et en observant ses sorties.
    L'opacité peut être intentionnelle, tenir au manque de compétence technique ou naître de l'écart entre un calcul en grande dimension et le raisonnement humain : publier les poids ne lève que la première. En sécurité, le terme désigne un accès limité aux requêtes.
  references: |
    Pasquale | The Black Box Society | 2015
  related: [explicabilité, interprétabilité, attaque en boîte noire]
- headword: hypertrucage
  english: deepfake
  domain: safety
  aliases: [infox vidéo]
  minLevel: 2
  texts: |
    Fausse vidéo très réaliste, où une personne semble dire ou faire ce qu'elle n'a jamais fait.
    Image, son ou vidéo fabriqués ou modifiés par une IA pour imiter une personne ou un événement, au point de paraître authentiques.
    Contenu audiovisuel synthétique ou manipulé qui ressemble à des personnes, des lieux ou des faits réels et peut passer pour véridique. Le règlement européen sur l'IA prévoit que sa nature artificielle soit signalée.
    Les détecteurs apprennent des artefacts propres à un générateur et résistent mal à la compression comme aux nouveaux modèles, d'où l'intérêt du tatouage et de la provenance signée. L'existence même de ces faux permet aussi de contester des preuves authentiques, effet nommé dividende du menteur.
  references: |
    Chesney et Citron | Deep Fakes: A Looming Challenge for Privacy, Democracy, and National Security | 2019
  related: [clonage de voix, échange de visages, désinformation, tatouage numérique]
- headword: exemple antagoniste
  english: adversarial example
  domain: safety
  aliases: [exemple contradictoire, exemple adverse]
  minLevel: 5
  texts: |
    Image à peine retouchée pour piéger une machine, qui prend alors un panda pour un singe.
    Image ou son modifié exprès, de façon presque imperceptible pour nous, afin qu'un modèle se trompe en le reconnaissant.
    Entrée obtenue par une petite perturbation calculée pour provoquer une erreur de prédiction. On la construit souvent en suivant le gradient de la perte par rapport à l'entrée, sous une contrainte de norme.
    Ces perturbations se transfèrent souvent entre modèles, ce qui suggère qu'elles exploitent des caractéristiques prédictives mais fragiles des données. Une boule en norme ℓₚ n'approche que grossièrement l'imperceptibilité ; beaucoup de défenses masquent seulement le gradient et cèdent aux attaques adaptatives.
  formalism: |
    δ* = argmax ℓ(f(x + δ), y), avec ‖δ‖ ≤ ε
  references: |
    Szegedy et al. | Intriguing Properties of Neural Networks | 2014
  related: [robustesse, attaque par évasion, entraînement antagoniste, méthode du signe du gradient]
- headword: injection de prompt
  english: prompt injection
  domain: safety
  minLevel: 4
  texts: |
    Piège qui consiste à cacher un ordre dans un texte pour qu'une machine lui obéisse en le lisant.
    Attaque qui glisse des ordres dans un message ou un document lu par une IA, pour la détourner de sa mission.
    Attaque où une donnée non fiable est interprétée par un modèle de langage comme une instruction prioritaire. Elle vise l'application qui l'emploie, alors que le jailbreak vise les refus du modèle lui-même.
    Faute de séparation formelle entre instructions et données, il n'existe pas d'équivalent des requêtes préparées de SQL. Le risque culmine quand un agent réunit contenus non fiables, données privées et canal de sortie ; les défenses solides restreignent ses privilèges et contrôlent les flux hors du modèle.
  references: |
    Perez et Ribeiro | Ignore Previous Prompt: Attack Techniques For Language Models | 2022
  related: [injection indirecte de prompt, jailbreak, prompt, exemple antagoniste]
- headword: garde-fou
  english: guardrail
  domain: safety
  minLevel: 3
  texts: |
    Barrière de sécurité qui empêche un programme de dire ou de faire des choses dangereuses.
    Protection ajoutée autour d'une IA pour bloquer les demandes, les réponses ou les actions dangereuses ou hors de son rôle.
    Mécanisme de contrôle qui filtre à l'exécution les entrées, les sorties ou les actions d'un modèle. Il prend la forme de règles, de classifieurs, de permissions restreintes ou d'une confirmation humaine.
    Un filtre appris arbitre entre contenus nuisibles manqués et refus injustifiés, et reste lui-même attaquable ; une contrainte déterministe offre une garantie, mais sur une propriété étroite. Superposer des défenses ne multiplie leurs effets que si leurs défaillances sont peu corrélées.
  references: |
    Inan et al. | Llama Guard: LLM-based Input-Output Safeguard for Human-AI Conversations | 2023
  related: [modération de contenu, jailbreak, refus excessif, alignement]
- headword: apprentissage par renforcement à partir de retours humains
  english: reinforcement learning from human feedback
  domain: safety
  acronym: RLHF
  minLevel: 5
  texts: |
    Façon d'éduquer une machine : des personnes choisissent ses meilleures réponses, et elle en produit davantage de semblables.
    Méthode où des personnes comparent plusieurs réponses d'une IA, qui est ensuite entraînée à produire celles qu'elles préfèrent.
    Procédure qui ajuste un modèle de récompense sur des comparaisons faites par des annotateurs, puis optimise une politique selon ce modèle. Elle transmet des critères difficiles à écrire, comme l'utilité d'une réponse.
    Les préférences sont généralement modélisées selon Bradley-Terry, et une pénalité de Kullback-Leibler retient la politique près de sa référence pour limiter la suroptimisation. La méthode hérite des biais des évaluateurs, favorise longueur et complaisance, et réduit des avis divergents à un seul score.
  formalism: |
    max E[r(x, y)] − β KL(π ‖ π₀)
    r : modèle de récompense ; π₀ : référence
  references: |
    Christiano et al. | Deep Reinforcement Learning from Human Preferences | 2017
    Ouyang et al. | Training Language Models to Follow Instructions with Human Feedback | 2022
  related: [alignement, modèle de récompense, optimisation directe des préférences, apprentissage par renforcement]
- headword: confidentialité différentielle
  english: differential privacy
  domain: safety
  acronym: DP
  minLevel: 6
  texts: |
    Façon de brouiller un peu les résultats d'une enquête, pour que personne ne devine ta réponse.
    Protection qui ajoute une dose calculée de hasard à des statistiques, afin qu'elles ne révèlent presque rien de propre à une personne.
    Garantie mathématique selon laquelle ajouter ou retirer un individu change très peu la loi du résultat d'un algorithme. On l'obtient par un bruit calibré ; plus le paramètre ε est petit, plus la protection est forte.
    Propriété du mécanisme et non des données, elle résiste à tout post-traitement et à toute information auxiliaire, et se dégrade de façon quantifiable par composition. Elle n'interdit pas les inférences valables pour toute une population, et son coût en utilité pèse davantage sur les groupes rares.
  formalism: |
    P(M(D) ∈ S) ≤ exp(ε) P(M(D′) ∈ S) + δ
    pour tout S et tous D, D′ différant d'un individu
  references: |
    Dwork et al. | Calibrating Noise to Sensitivity in Private Data Analysis | 2006
  related: [budget de confidentialité, mécanisme de Laplace, réponse randomisée, donnée à caractère personnel]
- headword: intelligence artificielle générale
  english: artificial general intelligence
  domain: safety
  acronym: AGI
  aliases: [IAG]
  minLevel: 3
  texts: |
    Idée d'une machine qui saurait apprendre et faire tout ce qu'un humain sait faire avec sa tête.
    Système hypothétique capable d'égaler l'être humain dans presque toutes les activités de l'esprit, et non dans quelques tâches seulement.
    Objectif d'un système dont les compétences cognitives auraient l'étendue et la souplesse de celles d'un humain. La notion, sans définition ni test consensuels, porte sur les capacités et n'implique pas la conscience.
    Les définitions privilégient tantôt la couverture de tâches économiques, tantôt la réussite dans des environnements variés, tantôt l'efficacité à acquérir des compétences nouvelles. Des profils de capacités très inégaux rendent tout seuil unique discutable, d'où des échelles séparant performance, généralité et autonomie.
  references: |
    Legg et Hutter | Universal Intelligence: A Definition of Machine Intelligence | 2007
    Chollet | On the Measure of Intelligence | 2019
  related: [superintelligence, IA forte, IA étroite, intelligence artificielle]
- headword: robustesse
  english: robustness
  domain: safety
  minLevel: 4
  texts: |
    Qualité d'un programme qui continue de bien marcher quand la photo est floue ou la question mal écrite.
    Capacité d'un système à rester fiable malgré le bruit, les situations inhabituelles ou les tentatives de le tromper.
    Maintien de la performance d'un modèle sous des perturbations des entrées ou un changement de distribution. Elle se définit toujours par rapport à une famille précise de variations, naturelles ou malveillantes.
    On la formalise par un risque dans le pire cas, sur un voisinage des entrées ou de la loi. Une attaque ne fournit qu'un minorant de ce risque, une certification un majorant ; les gains se transfèrent mal entre types de perturbations et coûtent souvent de l'exactitude nominale.
  formalism: |
    R = E[max ℓ(f(x + δ), y)], δ ∈ Δ
    Δ : perturbations admises
  references: |
    Madry et al. | Towards Deep Learning Models Resistant to Adversarial Attacks | 2018
  related: [exemple antagoniste, décalage de distribution, robustesse certifiée, généralisation]
