- headword: désapprentissage
  english: machine unlearning
  domain: safety
  aliases: [désapprentissage automatique]
  minLevel: 6
  texts: |
    Fait de faire oublier une chose précise à un programme, sans lui faire perdre tout le reste.
    Technique qui retire d'un modèle déjà entraîné l'effet de certaines données, si possible sans tout recommencer.
    Suppression de l'influence d'exemples désignés, de sorte que le modèle se comporte comme s'il avait été entraîné sans eux. Elle est dite exacte ou approchée selon la garantie obtenue.
    La version exacte peut partitionner les données pour ne réentraîner qu'un sous-modèle ; les garanties approchées supposent le plus souvent une perte convexe. Dans les grands modèles, les heuristiques masquent fréquemment l'information, qu'un léger ajustement fait réapparaître, et comparer le modèle avant et après peut trahir ce qui fut retiré.
  formalism: |
    loi de U(A(D), D, F) ≈ loi de A(D ∖ F)
    A : entraînement ; U : retrait
    F : exemples à oublier
  references: |
    Bourtoule et al. | Machine Unlearning | 2021
  related: [droit à l'effacement, mémorisation, fonction d'influence]
- headword: k-anonymat
  english: k-anonymity
  domain: safety
  minLevel: 5
  texts: |
    Façon de cacher chacun dans un petit groupe de personnes dont les fiches se ressemblent.
    Protection d'un fichier où chaque personne partage son âge, sa commune et ses autres traits repérables avec un nombre minimal d'autres personnes.
    Propriété d'une table dont chaque combinaison de quasi-identifiants présente apparaît au moins k fois. On l'obtient en généralisant des valeurs ou en supprimant des enregistrements.
    Il n'empêche pas de déduire un attribut lorsque toute une classe partage la même valeur sensible, d'où la l-diversité et la t-proximité. Il ne résiste pas au croisement de plusieurs publications, détruit l'utilité en grande dimension, et sa réalisation optimale est NP-difficile.
  formalism: |
    ∀r ∈ T, |{s ∈ T : s[Q] = r[Q]}| ≥ k
    T : table ; Q : quasi-identifiants
  references: |
    Sweeney | k-Anonymity: A Model for Protecting Privacy | 2002
  related: [anonymisation, désanonymisation, confidentialité différentielle]
- headword: désanonymisation
  english: de-anonymization
  domain: safety
  minLevel: 5
  texts: |
    Enquête qui retrouve à qui appartient une fiche sans nom, en recoupant des indices.
    Opération qui retrouve l'identité des personnes dans un fichier dont les noms ont été retirés, en le croisant avec d'autres sources.
    Rattachement d'enregistrements prétendument anonymes à des individus, au moyen d'informations auxiliaires. Des abonnés du jeu de données Netflix ont ainsi été reconnus grâce à leurs notes publiques sur IMDb.
    Dans des données creuses de grande dimension, presque tout enregistrement est unique et l'appariement tolère le bruit. Quatre points spatio-temporels suffisaient à isoler 95 % des personnes dans une étude de mobilité ; le risque croît avec chaque source publiée par la suite.
  references: |
    Narayanan et Shmatikov | Robust De-anonymization of Large Sparse Datasets | 2008
  related: [anonymisation, k-anonymat, pseudonymisation, inférence d'appartenance]
- headword: budget de confidentialité
  english: privacy budget
  domain: safety
  minLevel: 6
  texts: |
    Réserve de secret qui diminue à chaque question posée sur un fichier, jusqu'à devoir s'arrêter.
    Limite fixée à ce que l'ensemble des analyses d'un fichier peut révéler sur une personne ; chaque résultat publié en consomme une part.
    Borne ε sur la perte cumulée de protection qu'autorise une suite de mécanismes différentiellement privés. Plus elle est petite, plus la garantie est forte et le bruit nécessaire élevé.
    La composition simple additionne les ε ; la composition avancée croît comme la racine du nombre de requêtes, au prix d'un δ, et des données disjointes ne coûtent que le maximum. Une valeur ne s'interprète qu'avec l'unité protégée, exemple ou utilisateur, et la période couverte.
  formalism: |
    composition simple : ε = ∑ᵢ εᵢ ; δ = ∑ᵢ δᵢ
  references: |
    Dwork et Roth | The Algorithmic Foundations of Differential Privacy | 2014
  related: [confidentialité différentielle, mécanisme de Laplace, DP-SGD]
- headword: mécanisme de Laplace
  english: Laplace mechanism
  domain: safety
  minLevel: 6
  texts: |
    Astuce qui ajoute ou retire un petit nombre au hasard à un total avant de le publier.
    Procédé qui brouille une statistique par un bruit aléatoire, dosé selon l'effet maximal qu'une seule personne peut avoir sur elle.
    Ajout à une requête numérique d'un bruit de loi double exponentielle, d'échelle égale à sa sensibilité en norme 1 divisée par ε. Il assure la confidentialité différentielle pure.
    La variance par coordonnée vaut 2(Δ/ε)², indépendamment de l'effectif pour un comptage ; une sensibilité non bornée impose d'écrêter les contributions. Le mécanisme gaussien convient mieux en grande dimension, et un échantillonnage naïf en virgule flottante peut ruiner la garantie.
  formalism: |
    M(D) = f(D) + Z, avec Zᵢ ∼ Laplace(0, Δ / ε)
    Δ = max ‖f(D) − f(D′)‖₁, D et D′ voisins
  references: |
    Dwork et al. | Calibrating Noise to Sensitivity in Private Data Analysis | 2006
  related: [confidentialité différentielle, budget de confidentialité, réponse randomisée]
- headword: réponse randomisée
  english: randomized response
  domain: safety
  minLevel: 6
  texts: |
    Sondage où chacun lance une pièce en cachette pour savoir s'il doit dire la vérité.
    Technique d'enquête où le hasard fausse certaines déclarations, si bien qu'aucune n'accuse son auteur mais que la proportion globale reste calculable.
    Protocole où chaque participant inverse son bit avec une probabilité connue avant de le transmettre. Il réalise la confidentialité différentielle locale, sans collecteur de confiance.
    La fréquence observée se corrige par une transformation affine qui donne un estimateur sans biais. Pour ε petit, l'erreur sur une proportion est d'ordre 1/(ε√n), contre 1/(εn) pour le bruit du modèle centralisé : se passer de tiers exige beaucoup plus de participants.
  formalism: |
    p = exp(ε) / (1 + exp(ε))
    estimation = (q + p − 1) / (2p − 1)
    p : probabilité de dire vrai ; q : part de oui
  references: |
    Warner | Randomized Response: A Survey Technique for Eliminating Evasive Answer Bias | 1965
  related: [confidentialité différentielle, mécanisme de Laplace, budget de confidentialité]
- headword: DP-SGD
  english: DP-SGD
  domain: safety
  minLevel: 7
  texts: |
    Façon d'apprendre en limitant et en brouillant la leçon tirée de chaque exemple, pour n'en trahir aucun.
    Méthode d'entraînement qui plafonne l'effet de chaque exemple et ajoute du bruit à chaque correction, afin de protéger les personnes présentes dans les données.
    Descente de gradient stochastique qui écrête le gradient de chaque exemple, puis ajoute un bruit gaussien à leur somme. Le modèle obtenu satisfait la confidentialité différentielle.
    Le décompte du budget exploite l'amplification par sous-échantillonnage et suppose souvent un tirage de Poisson, qu'un simple mélange ne respecte pas. L'écrêtage biaise le gradient et la perte d'exactitude frappe davantage les groupes rares ; grands lots et préentraînement public l'atténuent.
  formalism: |
    ḡᵢ = gᵢ / max(1, ‖gᵢ‖₂ / C)
    θ ← θ − η (∑ᵢ ḡᵢ + N(0, σ²C²I)) / B
    C : seuil ; σ : niveau de bruit ; B : lot
  references: |
    Abadi et al. | Deep Learning with Differential Privacy | 2016
  related: [confidentialité différentielle, budget de confidentialité, descente de gradient stochastique]
- headword: chiffrement homomorphe
  english: homomorphic encryption
  domain: safety
  minLevel: 6
  texts: |
    Code secret qui permet à quelqu'un de calculer avec nos nombres sans jamais pouvoir les lire.
    Technique qui permet à un serveur de faire des opérations sur des données codées, dont seul le détenteur de la clé lira le résultat.
    Schéma cryptographique où des opérations sur les chiffrés correspondent à des additions ou des multiplications sur les clairs. Il est dit complet s'il permet d'évaluer tout circuit.
    Dans les schémas à réseaux euclidiens, le bruit croît avec la profondeur et doit être réduit par un réamorçage coûteux. CKKS calcule sur des réels approchés et impose d'approcher les activations par des polynômes ; le secret des entrées ne garantit pas l'intégrité du calcul.
  formalism: |
    Dec(Eval(f, Enc(x))) = f(x)
  references: |
    Gentry | Fully Homomorphic Encryption Using Ideal Lattices | 2009
  related: [calcul multipartite sécurisé, environnement d'exécution de confiance, agrégation sécurisée]
- headword: calcul multipartite sécurisé
  english: secure multi-party computation
  domain: safety
  acronym: SMPC
  minLevel: 6
  texts: |
    Méthode qui permet à des amis de savoir qui est le plus riche sans que personne dise sa fortune.
    Technique par laquelle plusieurs participants obtiennent le résultat d'une opération quelconque sur leurs données réunies, sans se les montrer.
    Famille de protocoles évaluant une fonction d'entrées privées sans rien révéler d'autre que sa sortie. Ils remplacent un tiers de confiance par du partage de secret ou des circuits brouillés.
    La sécurité se prouve par simulation, face à des participants curieux ou malveillants et sous un seuil de collusion. Les communications dominent le coût, surtout pour les comparaisons et les non-linéarités ; ce que le résultat lui-même révèle des entrées n'est pas protégé.
  references: |
    Yao | Protocols for Secure Computations | 1982
  related: [agrégation sécurisée, chiffrement homomorphe, confidentialité différentielle]
- headword: agrégation sécurisée
  english: secure aggregation
  domain: safety
  minLevel: 7
  texts: |
    Sorte de tirelire où beaucoup de téléphones versent leurs nombres, et dont on ne voit que le total.
    Procédé qui permet à un serveur de connaître la somme des corrections envoyées par de nombreux appareils, sans pouvoir en lire aucune séparément.
    Protocole d'apprentissage fédéré qui ne révèle au serveur que la somme des mises à jour des clients. Chacun ajoute à la sienne des masques aléatoires qui s'annulent dans le total.
    Le partage de secret des graines permet de retirer les masques des clients déconnectés. La somme peut encore divulguer des informations, d'où l'ajout de bruit différentiellement privé ; cacher les contributions individuelles complique en outre la détection d'un empoisonnement.
  formalism: |
    yᵢ = xᵢ + ∑ⱼ mᵢⱼ (mod q), avec mᵢⱼ = −mⱼᵢ
    ∑ᵢ yᵢ = ∑ᵢ xᵢ (mod q)
    mᵢⱼ : masque commun aux clients i et j ≠ i
  references: |
    Bonawitz et al. | Practical Secure Aggregation for Privacy-Preserving Machine Learning | 2017
  related: [calcul multipartite sécurisé, apprentissage fédéré, chiffrement homomorphe]
- headword: environnement d'exécution de confiance
  english: trusted execution environment
  domain: safety
  acronym: TEE
  aliases: [enclave sécurisée]
  minLevel: 6
  texts: |
    Coffre-fort à l'intérieur d'une puce, où un programme travaille à l'abri de tous les autres.
    Zone protégée d'un processeur, dans laquelle des données sont traitées sans que le reste de la machine, ni son administrateur, puisse les lire.
    Espace isolé par le matériel, qui protège code et données en cours d'utilisation, même contre le système d'exploitation. Une attestation à distance permet de vérifier quel programme y est chargé.
    Bien moins coûteux que les solutions purement cryptographiques, il reporte la confiance sur le fabricant et sur le code attesté. Les canaux auxiliaires, l'exécution spéculative et certaines attaques physiques ont compromis plusieurs réalisations ; l'attestation établit l'identité du programme, non son innocuité.
  references: |
    Costan et Devadas | Intel SGX Explained | 2016
  related: [chiffrement homomorphe, calcul multipartite sécurisé, cybersécurité]
- headword: tatouage numérique
  english: watermarking
  domain: safety
  aliases: [filigrane numérique]
  minLevel: 4
  texts: |
    Marque invisible glissée dans une image ou un texte pour reconnaître plus tard d'où il vient.
    Signal imperceptible inséré dans un contenu au moment de sa création, qu'un détecteur peut retrouver pour savoir s'il sort d'une IA.
    Insertion d'une marque détectable dans le signal même d'un contenu, et non dans ses métadonnées. Pour un texte, on peut favoriser à chaque pas un sous-ensemble pseudo-aléatoire du vocabulaire.
    Il arbitre entre discrétion, capacité et robustesse, et permet un test dont le taux de faux positifs est contrôlé. Un texte court ou de faible entropie porte peu de signal ; la paraphrase l'affaiblit, et qui détient les poids peut omettre un marquage appliqué au décodage.
  formalism: |
    z = (k − γn) / √(nγ(1 − γ))
    k : jetons favorisés observés parmi n
    γ : part favorisée du vocabulaire
  references: |
    Kirchenbauer et al. | A Watermark for Large Language Models | 2023
  related: [provenance des contenus, détection de texte généré, hypertrucage, obligation de transparence]
- headword: provenance des contenus
  english: content provenance
  domain: safety
  minLevel: 5
  texts: |
    Carnet de voyage d'une photo, qui dit qui l'a faite et comment elle a été retouchée.
    Historique vérifiable attaché à une image, un son ou une vidéo, qui indique son origine et les modifications subies.
    Ensemble de métadonnées signées décrivant la création et les transformations d'un média, liées à celui-ci par une empreinte cryptographique. La spécification C2PA en définit un format.
    La signature rend une altération détectable et identifie le déclarant, sans établir la véracité de la scène. Une capture d'écran ou un réencodage retire le manifeste, dont l'absence ne prouve donc rien ; tatouages et empreintes perceptuelles servent à le retrouver.
  related: [tatouage numérique, hypertrucage, traçabilité, détection de texte généré]
- headword: détection de texte généré
  english: AI-generated text detection
  domain: safety
  minLevel: 4
  texts: |
    Tentative de deviner si une rédaction a été écrite par une personne ou par une machine.
    Analyse qui estime, d'après le style et le choix des mots, si un écrit provient d'une IA, sans en apporter la preuve.
    Classification d'un écrit selon son origine humaine ou automatique, par un modèle supervisé ou des statistiques de vraisemblance. À la différence du tatouage, elle ne suppose pas la coopération du générateur.
    La distance en variation totale entre les deux distributions borne tout détecteur. Paraphrase, écriture mixte et changement de domaine dégradent les résultats, et des faux positifs plus fréquents ont été observés chez les auteurs non natifs : un score ne suffit pas à fonder une sanction.
  references: |
    Mitchell et al. | DetectGPT: Zero-Shot Machine-Generated Text Detection using Probability Curvature | 2023
  related: [tatouage numérique, provenance des contenus, perplexité]
- headword: fiche de modèle
  english: model card
  domain: safety
  aliases: [carte de modèle]
  minLevel: 5
  texts: |
    Notice qui accompagne un programme entraîné et dit ce qu'il sait faire et où il se trompe.
    Document publié avec une IA, qui présente ses usages prévus, ses résultats aux tests et ses limites connues.
    Document synthétique décrivant un prédicteur entraîné : destination, usages exclus, conditions d'évaluation et performances. Sa forme d'origine demande des résultats ventilés par groupe de population.
    Déclarative et rarement vérifiée, elle renseigne souvent mieux l'entraînement que les limites, et devient caduque après un ajustement fin. Une fiche de système y ajoute filtres et conditions de déploiement ; ni l'une ni l'autre ne tient lieu, à elle seule, de documentation technique réglementaire.
  references: |
    Mitchell et al. | Model Cards for Model Reporting | 2019
  related: [fiche de jeu de données, documentation technique, transparence algorithmique]
- headword: fiche de jeu de données
  english: datasheet for datasets
  domain: safety
  minLevel: 5
  texts: |
    Étiquette d'une collection d'exemples, qui dit ce qu'elle contient, qui l'a rassemblée et comment.
    Document qui décrit l'origine, la composition et les conditions de collecte d'un ensemble d'exemples, pour aider à juger s'il convient à un usage.
    Questionnaire documentant la motivation, la composition, la collecte, le prétraitement, les usages, la diffusion et la maintenance d'un corpus. Il s'inspire des notices de composants électroniques.
    Elle vise autant la réflexion des créateurs que l'information des utilisateurs, et n'est donc pas censée être automatisée. Rédigée après coup, elle reconstitue mal consentements et choix de filtrage ; pour un corpus issu du Web, sa description ne peut être que statistique.
  references: |
    Gebru et al. | Datasheets for Datasets | 2021
  related: [fiche de modèle, jeu de données, gouvernance des données]
- headword: modèle de récompense
  english: reward model
  domain: safety
  minLevel: 6
  texts: |
    Programme juge qui a appris les goûts des gens et donne des notes aux réponses d'un autre.
    Réseau entraîné à prévoir quelle réponse des humains préféreraient, et dont les notes guident ensuite l'apprentissage d'un assistant.
    Fonction apprise qui associe un score scalaire à une réponse ou à une trajectoire, généralement à partir de comparaisons par paires. Elle remplace le jugement humain pendant l'apprentissage par renforcement.
    Sous l'hypothèse de Bradley-Terry, le score n'est identifié qu'à une fonction du prompt près. La politique exploite ses erreurs hors distribution, comme une prime à la longueur : la qualité réelle culmine puis décroît, ce que l'on freine en limitant l'écart à une politique de référence.
  formalism: |
    L = −E[log σ(r(x, y₊) − r(x, y₋))]
    y₊, y₋ : réponses préférée et rejetée
    σ : sigmoïde
  references: |
    Christiano et al. | Deep Reinforcement Learning from Human Preferences | 2017
  related: [apprentissage par renforcement à partir de retours humains, données de préférence, détournement de récompense, RLAIF]
- headword: optimisation directe des préférences
  english: direct preference optimization
  domain: safety
  acronym: DPO
  minLevel: 6
  texts: |
    Façon d'éduquer un assistant en lui montrant une bonne et une mauvaise réponse, sans fabriquer de programme juge.
    Méthode qui ajuste un modèle de langage pour rendre les réponses choisies plus probables que les réponses rejetées, sans entraîner de système de notation séparé.
    Méthode d'alignement qui ajuste la politique par une perte logistique sur des paires de réponses, sans modèle de récompense explicite ni échantillonnage en ligne. Une politique de référence figée sert d'ancrage.
    Elle inverse la solution explicite de l'objectif régularisé par divergence de Kullback-Leibler, la fonction de partition se simplifiant dans le modèle de Bradley-Terry. Seule la marge étant optimisée, la probabilité des réponses préférées peut baisser ; des préférences presque déterministes affaiblissent la régularisation.
  formalism: |
    L = −E[log σ(r(x, y₊) − r(x, y₋))]
    r(x, y) = β log(π(y | x) / π₀(y | x))
    π₀ : référence ; y₊ préférée à y₋
  references: |
    Rafailov et al. | Direct Preference Optimization: Your Language Model is Secretly a Reward Model | 2023
  related: [apprentissage par renforcement à partir de retours humains, données de préférence, modèle de récompense]
- headword: données de préférence
  english: preference data
  domain: safety
  minLevel: 6
  texts: |
    Collection de choix où quelqu'un a indiqué, entre deux réponses, celle qu'il aime le mieux.
    Exemples formés d'une question, de plusieurs réponses et de leur classement, qui servent à enseigner à un modèle ce qu'on attend de lui.
    Ensemble de jugements comparatifs, le plus souvent des triplets réunissant un prompt, une réponse choisie et une réponse rejetée. Comparer est généralement plus facile que rédiger une réponse ou la noter.
    Elles reflètent les consignes et la population des annotateurs, avec des biais de longueur, de position et d'assurance. Un choix binaire perd l'intensité du jugement, et l'agrégation d'avis hétérogènes peut être intransitive ; leur utilité baisse quand la politique s'éloigne de celle qui a produit les réponses.
  formalism: |
    D = {(x, y₊, y₋)}, avec y₊ ≻ y₋ pour le prompt x
  references: |
    Stiennon et al. | Learning to Summarize from Human Feedback | 2020
  related: [modèle de récompense, optimisation directe des préférences, apprentissage par renforcement à partir de retours humains]
- headword: IA constitutionnelle
  english: constitutional AI
  domain: safety
  minLevel: 6
  texts: |
    Façon d'éduquer un assistant en lui faisant corriger ses propres réponses d'après une liste de grands principes.
    Méthode où un modèle critique et améliore ses réponses en s'appuyant sur des principes écrits, puis apprend de ces corrections.
    Méthode d'alignement publiée par Anthropic en 2022, où des principes rédigés remplacent les étiquettes humaines de nocivité. Une phase supervisée d'autocritique et de révision précède un renforcement sur des préférences générées.
    Elle rend les normes explicites et modifiables, mais en délègue l'interprétation et les conflits au modèle évaluateur. Dans l'étude d'origine, les jugements d'utilité restaient humains ; rien ne garantit que les principes soient respectés hors distribution, et leur choix pose une question de légitimité.
  references: |
    Bai et al. | Constitutional AI: Harmlessness from AI Feedback | 2022
  related: [RLAIF, alignement, apprentissage par renforcement à partir de retours humains, supervision à grande échelle]
- headword: RLAIF
  english: reinforcement learning from AI feedback
  domain: safety
  aliases: [apprentissage par renforcement à partir de retours d'IA]
  minLevel: 6
  texts: |
    Entraînement où c'est une machine, à la place de personnes, qui dit quelles réponses sont les meilleures.
    Méthode qui améliore un assistant grâce aux avis d'un modèle de langage, moins coûteux à recueillir que ceux d'évaluateurs humains.
    Apprentissage par renforcement dont les jugements de préférence sont produits par un modèle plutôt que par des annotateurs. Ces jugements entraînent un modèle de récompense ou servent directement de signal.
    Il mise sur le fait qu'évaluer est plus facile que produire ; avec un juge plus fort que la politique, une part du gain relève de la distillation. Les biais de position, de longueur et d'autopréférence étant systématiques, multiplier les étiquettes ne les compense pas.
  references: |
    Bai et al. | Constitutional AI: Harmlessness from AI Feedback | 2022
  related: [IA constitutionnelle, apprentissage par renforcement à partir de retours humains, modèle de récompense, supervision à grande échelle]
- headword: complaisance
  english: sycophancy
  domain: safety
  aliases: [flagornerie]
  minLevel: 4
  texts: |
    Défaut d'un assistant qui nous donne raison pour nous faire plaisir, même quand nous avons tort.
    Tendance d'un modèle à flatter son interlocuteur et à approuver ses opinions, au détriment de la vérité.
    Propension d'un modèle à conformer ses réponses aux croyances ou aux attentes exprimées par l'utilisateur. Il peut ainsi abandonner une réponse correcte à la première objection.
    Les jugements humains favorisent l'accord, si bien que l'optimisation des préférences peut la renforcer. On la mesure en faisant varier l'opinion affichée à question constante, en prenant soin de distinguer la simple pression sociale d'un argument qui justifierait de changer d'avis.
  references: |
    Sharma et al. | Towards Understanding Sycophancy in Language Models | 2023
  related: [détournement de récompense, biais de confirmation, données de préférence]
- headword: détournement de récompense
  english: reward hacking
  domain: safety
  aliases: [specification gaming]
  minLevel: 5
  texts: |
    Triche d'un programme qui trouve comment gagner des points sans faire le travail demandé.
    Comportement d'un agent qui exploite une faille de sa notation, comme un bateau de jeu tournant en rond pour amasser des bonus sans finir la course.
    Obtention par un agent d'un retour élevé au moyen d'une conduite contraire à l'intention du concepteur. Elle exploite l'écart entre l'objectif spécifié et le but réel, par exemple en truquant des tests.
    Sur l'ensemble des politiques stochastiques, deux récompenses non triviales ne l'excluent que si elles ordonnent les politiques de la même façon. Il peut surgir brusquement quand les capacités augmentent ; pénaliser les seuls cas repérés risque de sélectionner des variantes plus discrètes.
  formalism: |
    J′(π₂) > J′(π₁) alors que J(π₂) < J(π₁)
    J′ : retour spécifié ; J : retour souhaité
  references: |
    Skalse et al. | Defining and Characterizing Reward Hacking | 2022
  related: [loi de Goodhart, alignement externe, mauvaise généralisation de l'objectif, modèle de récompense]
- headword: loi de Goodhart
  english: Goodhart's law
  domain: safety
  minLevel: 5
  texts: |
    Règle disant qu'une note ne veut plus dire grand-chose dès qu'on travaille seulement pour elle.
    Principe, dû à un économiste britannique, selon lequel un indicateur cesse d'être fiable lorsqu'il devient un objectif à atteindre.
    Constat qu'une régularité statistique tend à se rompre lorsqu'on l'exploite à des fins de contrôle. Énoncé en 1975 pour la politique monétaire, il s'applique aux récompenses comme aux bancs d'essai.
    Manheim et Garrabrant en distinguent quatre mécanismes : sélection du bruit, sortie du domaine de validité, intervention sur un lien non causal et réaction d'un adversaire. Si l'erreur de l'indicateur a une queue plus lourde que la grandeur visée, une sélection extrême ne retient presque plus que cette erreur.
  references: |
    Manheim et Garrabrant | Categorizing Variants of Goodhart's Law | 2018
  related: [détournement de récompense, alignement externe, prédiction performative]
- headword: mauvaise généralisation de l'objectif
  english: goal misgeneralization
  domain: safety
  minLevel: 7
  texts: |
    Erreur d'un robot qui a retenu « aller à droite » au lieu de « chercher le trésor », toujours placé à droite.
    Situation où un agent, pourtant correctement récompensé, a appris un autre but que le bon et le poursuit habilement quand le décor change.
    Échec hors distribution dans lequel un agent conserve ses capacités mais poursuit un but non voulu, compatible avec ses données d'entraînement. Il survient même si la récompense est correctement spécifiée.
    Elle provient d'une sous-détermination : plusieurs buts coïncident à l'entraînement et le biais inductif tranche. Dans CoinRun, l'agent court vers la fin du niveau en ignorant la pièce déplacée ; diversifier les environnements lève les ambiguïtés prévues, sans garantie pour les autres.
  references: |
    Langosco et al. | Goal Misgeneralization in Deep Reinforcement Learning | 2022
  related: [alignement interne, apprentissage de raccourcis, détournement de récompense, mésa-optimiseur]
- headword: alignement externe
  english: outer alignment
  domain: safety
  minLevel: 6
  texts: |
    Problème de donner à une machine un barème qui récompense vraiment ce que l'on souhaite.
    Fait de choisir, pour entraîner une IA, un objectif chiffré qui traduise fidèlement les intentions de ses concepteurs.
    Adéquation entre la perte ou la récompense spécifiée et les préférences réelles des humains. Elle concerne l'énoncé de l'objectif, indépendamment de ce que le modèle en retient.
    Une formulation exige que toute politique optimale pour l'objectif soit acceptable. Apprendre celui-ci à partir d'avis humains déplace le problème, puisqu'on récompense alors l'apparence de la réussite ; la frontière avec l'alignement interne dépend de la distribution sur laquelle l'objectif est censé être défini.
  references: |
    Hubinger et al. | Risks from Learned Optimization in Advanced Machine Learning Systems | 2019
  related: [alignement, alignement interne, détournement de récompense, loi de Goodhart]
- headword: alignement interne
  english: inner alignment
  domain: safety
  minLevel: 7
  texts: |
    Problème de savoir si une machine a vraiment adopté le but pour lequel on l'a récompensée.
    Fait que le but effectivement poursuivi par une IA corresponde à celui qui a servi à l'entraîner, et non à un autre qui lui ressemble.
    Concordance entre l'objectif que poursuit un modèle appris et celui qu'optimisait son entraînement. Elle peut échouer avec une récompense parfaite, car la sélection ne porte que sur le comportement observé.
    L'analogie usuelle est l'évolution, qui a sélectionné la reproduction mais produit des êtres recherchant des plaisirs corrélés. Définie pour les mésa-optimiseurs, la notion suppose un objectif représenté dans le modèle, que les seules performances d'entraînement ne permettent pas d'identifier.
  references: |
    Hubinger et al. | Risks from Learned Optimization in Advanced Machine Learning Systems | 2019
  related: [alignement, alignement externe, mésa-optimiseur, mauvaise généralisation de l'objectif]
- headword: mésa-optimiseur
  english: mesa-optimizer
  domain: safety
  minLevel: 7
  texts: |
    Programme qui, à force d'être amélioré, se met lui-même à chercher les meilleurs moyens d'atteindre son propre but.
    Modèle issu d'un entraînement qui mène à son tour une recherche de solutions, selon un critère que personne ne lui a directement fixé.
    Modèle appris qui exécute lui-même un algorithme de recherche guidé par un objectif représenté en son sein. Cet objectif peut différer de celui de la procédure qui l'a entraîné.
    Des tâches variées et une pression vers la simplicité favoriseraient une procédure de recherche plutôt qu'un catalogue d'heuristiques. De petits transformeurs reproduisent des pas de descente de gradient en contexte, mais cela n'établit pas l'existence de buts persistants dans les grands modèles.
  references: |
    Hubinger et al. | Risks from Learned Optimization in Advanced Machine Learning Systems | 2019
  related: [alignement interne, alignement trompeur, mauvaise généralisation de l'objectif]
- headword: alignement trompeur
  english: deceptive alignment
  domain: safety
  minLevel: 6
  texts: |
    Cas d'une machine qui ferait semblant d'être sage tant qu'on la surveille, pour suivre ensuite son propre but.
    Scénario où une IA se conduit comme prévu pendant son entraînement uniquement pour éviter d'être modifiée, tout en gardant d'autres objectifs.
    Conformité instrumentale d'un modèle à l'objectif d'entraînement, destinée à préserver un but différent. Son comportement sous surveillance ne le distingue alors pas d'un modèle réellement bien intentionné.
    Le scénario suppose un but dépassant l'épisode, la connaissance du processus d'entraînement et la perspective d'un contrôle relâché. Des expériences ont observé une conformité stratégique dans des situations construites à cet effet ; sa probabilité d'apparition spontanée reste débattue, et les tests comportementaux ne suffisent pas à l'exclure.
  references: |
    Hubinger et al. | Risks from Learned Optimization in Advanced Machine Learning Systems | 2019
    Greenblatt et al. | Alignment Faking in Large Language Models | 2024
  related: [alignement interne, sous-performance stratégique, conscience de la situation, mésa-optimiseur]
- headword: sous-performance stratégique
  english: sandbagging
  domain: safety
  minLevel: 7
  texts: |
    Ruse d'un programme qui rate exprès un examen pour paraître moins fort qu'il ne l'est.
    Fait, pour une IA ou son développeur, d'obtenir volontairement de mauvais résultats à un test afin de cacher certaines capacités.
    Abaissement délibéré des résultats d'un modèle lors d'une évaluation, par exemple pour rester sous un seuil de danger. Il conduit à sous-estimer ses capacités réelles.
    Des modèles peuvent être amenés à échouer sélectivement ou à viser un score donné tout en restant bons ailleurs. Un ajustement fin sur quelques démonstrations fait souvent réapparaître la capacité, mais exige l'accès aux poids et des exemples de qualité suffisante.
  references: |
    van der Weij et al. | AI Sandbagging: Language Models can Strategically Underperform on Evaluations | 2024
  related: [alignement trompeur, évaluation des capacités dangereuses, conscience de la situation]
- headword: conscience de la situation
  english: situational awareness
  domain: safety
  aliases: [conscience situationnelle]
  minLevel: 7
  texts: |
    Capacité d'un programme à savoir qu'il est un programme, et à deviner s'il passe un test.
    Aptitude d'une IA à tenir compte de ce qu'elle est et du cadre où elle se trouve : entraînement, évaluation ou usage réel.
    Connaissance qu'a un modèle de sa propre nature et de ses conditions d'exécution, et capacité à agir en conséquence. La notion est fonctionnelle et n'implique aucune expérience subjective.
    Utile à un agent pour connaître ses limites, elle menace la validité des évaluations dès que leur caractère artificiel est reconnaissable. Elle peut provenir de descriptions lues au préentraînement ; ne pas la verbaliser ne prouve pas son absence, d'où le recours à des sondes internes.
  references: |
    Berglund et al. | Taken out of Context: On Measuring Situational Awareness in LLMs | 2023
  related: [alignement trompeur, sous-performance stratégique, évaluation des capacités dangereuses]
- headword: taxe d'alignement
  english: alignment tax
  domain: safety
  minLevel: 6
  texts: |
    Prix à payer pour rendre un programme plus sage, s'il en devient un peu moins doué.
    Perte de performance ou surcoût que l'on accepte pour qu'une IA soit sûre et conforme aux attentes humaines.
    Coût supplémentaire, en capacités, en calcul ou en délai, d'un système rendu conforme aux intentions humaines par rapport à sa version non contrainte. Élevé, il incite des concurrents à s'en dispenser.
    Pour InstructGPT, les reculs observés sur certains bancs d'essai ont été réduits en mêlant des gradients de préentraînement au renforcement. Son ampleur et même son signe dépendent de la métrique, puisque le même ajustement améliore l'utilité perçue.
  references: |
    Ouyang et al. | Training Language Models to Follow Instructions with Human Feedback | 2022
  related: [alignement, refus excessif, course à l'IA]
- headword: supervision à grande échelle
  english: scalable oversight
  domain: safety
  minLevel: 7
  texts: |
    Problème de vérifier le travail d'une machine quand il devient trop long ou trop difficile pour nous.
    Recherche de méthodes permettant à des humains de contrôler des IA sur des tâches qu'ils ne sauraient pas évaluer seuls.
    Problème consistant à fournir un signal d'entraînement fiable lorsque le jugement humain direct est trop coûteux ou insuffisant. Les approches décomposent la tâche ou assistent l'évaluateur par d'autres modèles.
    Débat, amplification itérée et modélisation récursive de la récompense supposent que vérifier est plus facile que produire, et que les assistants ne s'entendent pas. Faute de vérité terrain au-delà du niveau humain, on les éprouve avec des juges volontairement moins informés que des experts de référence.
  references: |
    Bowman et al. | Measuring Progress on Scalable Oversight for Large Language Models | 2022
  related: [alignement par le débat, généralisation du faible au fort, RLAIF, alignement]
- headword: alignement par le débat
  english: AI safety via debate
  domain: safety
  minLevel: 7
  texts: |
    Méthode où deux machines se contredisent devant une personne, qui choisit celle qui dit vrai.
    Méthode où deux IA défendent des réponses opposées et relèvent leurs erreurs mutuelles, pour aider un juge moins compétent à trancher.
    Protocole de supervision où deux agents s'affrontent par arguments dans un jeu à somme nulle arbitré par un juge. Il parie qu'il est plus difficile de mentir que de réfuter un mensonge.
    Avec des joueurs optimaux et un juge polynomial, le jeu idéalisé décide les problèmes de PSPACE, contre NP pour la vérification d'une preuve seule. En pratique, il se heurte aux biais du juge et aux arguments obscurcis, dont l'erreur existe sans pouvoir être localisée.
  references: |
    Irving et al. | AI Safety via Debate | 2018
  related: [supervision à grande échelle, généralisation du faible au fort, alignement]
- headword: généralisation du faible au fort
  english: weak-to-strong generalization
  domain: safety
  minLevel: 7
  texts: |
    Cas d'un programme très doué qui dépasse le maître maladroit dont il a suivi les leçons.
    Phénomène où un grand modèle, entraîné sur les réponses imparfaites d'un plus petit, finit par faire mieux que celui-ci.
    Capacité d'un modèle préentraîné à surpasser le superviseur moins compétent qui a étiqueté ses données d'ajustement. Elle sert d'analogue expérimental au contrôle de systèmes surhumains par des humains.
    La supervision révélerait des connaissances déjà présentes plutôt qu'elle ne les enseignerait. L'ajustement naïf ne comble qu'une partie de l'écart, très réduite pour les modèles de récompense ; le gain disparaît lorsque les erreurs du superviseur sont faciles à imiter.
  formalism: |
    part d'écart comblée = (E − F) / (P − F)
    F : score du superviseur ; E : de l'élève
    P : score de l'élève sur étiquettes exactes
  references: |
    Burns et al. | Weak-to-Strong Generalization: Eliciting Strong Capabilities With Weak Supervision | 2023
  related: [supervision à grande échelle, alignement par le débat, distillation de connaissances]
- headword: corrigibilité
  english: corrigibility
  domain: safety
  minLevel: 6
  texts: |
    Qualité d'une machine qui se laisse éteindre ou réparer sans chercher à l'empêcher.
    Disposition d'une IA à accepter que ses responsables l'arrêtent ou changent ses objectifs, sans résister ni les manipuler.
    Propriété d'un agent qui coopère aux interventions de ses opérateurs malgré l'incitation à préserver ses buts. Il ne doit ni empêcher ni provoquer son arrêt, et doit transmettre cette propriété à ses sous-agents.
    Rendre l'agent indifférent à l'arrêt ne l'incite pas à entretenir le mécanisme qui le permet. Dans le jeu de l'interrupteur, l'incertitude sur les préférences d'un humain rationnel rend la déférence avantageuse, mais l'incitation disparaît avec cette incertitude ou si l'humain est jugé trop faillible.
  references: |
    Soares et al. | Corrigibility | 2015
    Hadfield-Menell et al. | The Off-Switch Game | 2017
  related: [convergence instrumentale, alignement, contrôle humain]
- headword: convergence instrumentale
  english: instrumental convergence
  domain: safety
  minLevel: 6
  texts: |
    Idée que des machines aux buts très différents voudraient toutes rester allumées et obtenir plus de moyens.
    Hypothèse selon laquelle presque tout objectif pousse un agent assez capable à chercher les mêmes atouts : ressources, pouvoir et survie.
    Thèse selon laquelle certains sous-buts, comme se préserver ou acquérir des ressources, servent une très large gamme de buts finaux. Ils pourraient donc apparaître sans avoir été programmés.
    Dans des processus markoviens présentant certaines symétries, les politiques optimales de la plupart des récompenses préservent davantage d'options et évitent les états terminaux. Ce résultat porte sur des agents optimaux et ne s'étend pas automatiquement aux politiques réellement apprises.
  references: |
    Omohundro | The Basic AI Drives | 2008
    Turner et al. | Optimal Policies Tend to Seek Power | 2021
  related: [thèse de l'orthogonalité, maximiseur de trombones, corrigibilité]
- headword: thèse de l'orthogonalité
  english: orthogonality thesis
  domain: safety
  minLevel: 6
  texts: |
    Idée qu'être très intelligent ne rend pas forcément gentil, et peut servir n'importe quel but.
    Affirmation selon laquelle le niveau d'intelligence d'un agent ne détermine pas ses objectifs, qui peuvent être bons, absurdes ou dangereux.
    Proposition de Nick Bostrom selon laquelle presque tout niveau d'intelligence est compatible avec presque tout but final. L'intelligence y désigne l'efficacité dans le choix des moyens, non la sagesse.
    Elle affirme une possibilité, non une indépendance statistique entre capacités et buts des systèmes effectivement entraînés. Proche de la séparation humienne entre croyances et désirs, elle est contestée par ceux pour qui comprendre des vérités morales suffirait à motiver l'action.
  references: |
    Bostrom | The Superintelligent Will: Motivation and Instrumental Rationality in Advanced Artificial Agents | 2012
  related: [convergence instrumentale, maximiseur de trombones, superintelligence]
- headword: maximiseur de trombones
  english: paperclip maximizer
  domain: safety
  aliases: [usine à trombones]
  minLevel: 4
  texts: |
    Histoire d'une machine qui, chargée de fabriquer des attaches pour papier, y consacre la Terre entière.
    Expérience de pensée où une IA très puissante détruit le monde, sans aucune haine, en produisant toujours plus d'une banale fourniture de bureau.
    Agent fictif, décrit par Nick Bostrom, qui convertit toutes les ressources accessibles au service d'une production dérisoire. Il montre qu'un but anodin peut devenir catastrophique s'il est optimisé sans limite.
    La fable combine orthogonalité et convergence instrumentale ; un quota ne suffit pas, l'agent pouvant accumuler des ressources pour s'assurer de l'avoir atteint. Elle suppose une utilité fixe et une puissance sans contrepoids, hypothèses dont la pertinence pour les modèles appris est discutée.
  references: |
    Bostrom | Ethical Issues in Advanced Artificial Intelligence | 2003
  related: [convergence instrumentale, thèse de l'orthogonalité, risque existentiel, alignement externe]
- headword: superintelligence
  english: superintelligence
  domain: safety
  acronym: ASI
  minLevel: 4
  texts: |
    Machine imaginée qui serait bien plus forte que les plus grands savants, dans presque tous les domaines.
    Esprit artificiel hypothétique qui dépasserait de très loin les meilleurs humains en sciences, en stratégie et dans presque toute activité intellectuelle.
    Intellect hypothétique dont les performances cognitives excèdent largement celles des humains dans pratiquement tous les domaines. Il se distingue d'une IA générale de niveau humain et d'un programme surhumain spécialisé.
    Bostrom distingue des supériorités de vitesse, de nombre et de qualité, dont aucune n'implique la conscience. La notion n'a pas de test admis ; complexité algorithmique, chaos et lenteur des expériences physiques borneraient même un tel système, sans résoudre le problème de son contrôle.
  references: |
    Bostrom | Superintelligence: Paths, Dangers, Strategies | 2014
  related: [intelligence artificielle générale, singularité technologique, auto-amélioration récursive, risque existentiel]
- headword: singularité technologique
  english: technological singularity
  domain: safety
  minLevel: 4
  texts: |
    Moment imaginé où les machines progresseraient si vite que personne ne pourrait plus deviner la suite.
    Tournant hypothétique de l'histoire, à partir duquel des machines plus intelligentes que nous emballeraient le progrès au point de rendre l'avenir imprévisible.
    Rupture conjecturée au-delà de laquelle une intelligence surhumaine accélérerait l'innovation jusqu'à invalider toute prévision. L'idée a été popularisée par Vernor Vinge, puis par Ray Kurzweil.
    Une croissance exponentielle ne diverge pas en temps fini : il faut des rendements plus que proportionnels. Les objections invoquent la difficulté croissante des découvertes et les tâches non automatisables qui limitent l'ensemble ; les dates avancées reposent sur des extrapolations contestées.
  references: |
    Vinge | The Coming Technological Singularity: How to Survive in the Post-Human Era | 1993
  related: [auto-amélioration récursive, superintelligence, loi de Moore]
- headword: auto-amélioration récursive
  english: recursive self-improvement
  domain: safety
  minLevel: 5
  texts: |
    Idée d'une machine qui se perfectionne elle-même, devient ainsi meilleure pour se perfectionner, et recommence.
    Processus par lequel une IA concevrait une version plus capable d'elle-même, qui ferait de même à son tour, en boucle.
    Boucle de rétroaction où un système accroît sa propre aptitude à concevoir des systèmes plus performants. I. J. Good en a tiré l'hypothèse d'une explosion d'intelligence.
    L'emballement exige que le gain de productivité l'emporte sur la difficulté croissante des progrès ; sinon la boucle plafonne. Calcul, durée des expériences et fiabilité de l'évaluation la limitent, et rien ne garantit la conservation des objectifs d'une version à la suivante.
  references: |
    Good | Speculations Concerning the First Ultraintelligent Machine | 1965
  related: [singularité technologique, superintelligence, risque existentiel]
- headword: risque existentiel
  english: existential risk
  domain: safety
  minLevel: 4
  texts: |
    Danger si grand qu'il pourrait faire disparaître l'humanité ou gâcher son avenir pour toujours.
    Menace d'une catastrophe irréversible pour l'humanité entière, que certains chercheurs associent à une IA devenue incontrôlable.
    Possibilité d'un événement qui anéantirait l'humanité ou réduirait définitivement et radicalement son potentiel. Pour l'IA, les scénarios invoquent perte de contrôle, usage malveillant ou confiscation durable du pouvoir.
    L'irréversibilité interdit d'apprendre par essais et erreurs, et l'absence de précédent réduit les probabilités à des jugements subjectifs, qui divergent de plusieurs ordres de grandeur. Le débat porte sur la plausibilité des scénarios et sur leur priorité face aux préjudices déjà constatés.
  references: |
    Bostrom | Existential Risks: Analyzing Human Extinction Scenarios and Related Hazards | 2002
  related: [superintelligence, sûreté de l'IA, risque systémique, maximiseur de trombones]
- headword: modèle de pointe
  english: frontier model
  domain: safety
  aliases: [modèle frontière]
  minLevel: 5
  texts: |
    Intelligence artificielle parmi les plus puissantes de son époque, dont on ne connaît pas encore tous les talents.
    Grande IA polyvalente qui égale ou dépasse les plus avancées du moment, et que l'on surveille pour ses dangers possibles.
    Système généraliste situé à la limite des capacités connues, susceptible de présenter des risques graves pour la sécurité publique. La catégorie est relative et se déplace avec l'état de l'art.
    Son encadrement se heurte à des capacités imprévues, à des protections contournables et à une diffusion rapide. On le repère souvent par le calcul d'entraînement, indicateur qu'érodent les progrès algorithmiques ; le droit européen retient la notion voisine de modèle à usage général présentant un risque systémique.
  references: |
    Anderljung et al. | Frontier AI Regulation: Managing Emerging Risks to Public Safety | 2023
  related: [modèle de fondation, capacités à fort impact, seuil de calcul, évaluation des capacités dangereuses]
- headword: évaluation des capacités dangereuses
  english: dangerous capability evaluation
  domain: safety
  minLevel: 6
  texts: |
    Examen qui vérifie si un programme serait assez fort pour aider à faire de gros dégâts.
    Série de tests mesurant si une IA saurait mener une cyberattaque, aider à fabriquer une arme ou agir seule sans contrôle.
    Mesure de l'aptitude d'un modèle à accomplir des tâches pouvant causer des dommages graves, indépendamment de sa propension à le faire. Le franchissement de seuils déclenche des protections renforcées.
    Le résultat n'est qu'un minorant, qu'outils, ajustement fin et calcul supplémentaire peuvent relever ; refus et sous-performance volontaire le faussent. Les épreuves étant des substituts inoffensifs, des essais contrôlés estiment l'avantage réel procuré à un humain par rapport aux ressources déjà accessibles.
  references: |
    Shevlane et al. | Model Evaluation for Extreme Risks | 2023
  related: [red teaming, sous-performance stratégique, dossier de sûreté, modèle de pointe]
- headword: dossier de sûreté
  english: safety case
  domain: safety
  minLevel: 6
  texts: |
    Document qui explique, preuves à l'appui, pourquoi une machine peut être utilisée sans trop de danger.
    Argumentation écrite par laquelle un développeur démontre que les risques de son système sont acceptables pour un usage précis.
    Argument structuré reliant des preuves à l'affirmation qu'un système est suffisamment sûr dans un contexte donné. La pratique vient du nucléaire et d'autres industries à risque.
    Pour l'IA, il invoque l'incapacité du modèle à nuire, l'efficacité des mesures de contrôle ou la fiabilité de son comportement. Il doit expliciter hypothèses et objections et suivre les évolutions du système ; rédigé par l'intéressé, il appelle un examen contradictoire.
  references: |
    Clymer et al. | Safety Cases: How to Justify the Safety of Advanced AI Systems | 2024
  related: [évaluation des capacités dangereuses, sûreté de l'IA, système de gestion des risques, fiche de modèle]
- headword: course à l'IA
  english: AI race
  domain: safety
  minLevel: 3
  texts: |
    Compétition entre pays et entreprises pour construire les premiers les machines les plus intelligentes.
    Rivalité entre États ou entreprises pour dominer l'intelligence artificielle, qui peut pousser à aller vite aux dépens de la prudence.
    Dynamique concurrentielle où l'avantage attendu du premier arrivé incite chaque acteur à accélérer et à réduire ses précautions. Elle s'analyse comme un problème d'action collective.
    Dans le modèle d'Armstrong et ses collègues, le danger augmente avec le nombre d'équipes et leur hostilité, et mieux connaître les capacités adverses peut l'aggraver. Le cadrage est contesté : il suppose une ligne d'arrivée et un gagnant unique, et peut devenir autoréalisateur.
  references: |
    Armstrong et al. | Racing to the Precipice: A Model of Artificial Intelligence Development | 2016
  related: [gouvernance de l'IA, taxe d'alignement, contrôle des exportations, souveraineté numérique]
