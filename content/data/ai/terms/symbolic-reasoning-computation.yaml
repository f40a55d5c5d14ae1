- headword: programme informatique
  english: computer program
  domain: symbolic
  minLevel: 1
  texts: |
    Liste d'ordres écrits dans une langue spéciale, qu'un ordinateur exécute pour faire un travail.
    Suite d'instructions rédigées dans un langage précis, qu'une machine exécute pour transformer des données en résultats.
    Expression d'un ou de plusieurs algorithmes dans un langage de programmation. Le code source est traduit par un compilateur ou exécuté par un interpréteur.
    Son sens se définit par une sémantique opérationnelle, dénotationnelle ou axiomatique. Dans un langage Turing-complet, toute propriété non triviale de la fonction calculée est indécidable (théorème de Rice), ce qui contraint l'analyse statique à des approximations.
  related: [algorithme, machine de Turing, synthèse de programmes]
- headword: raisonnement automatique
  english: automated reasoning
  domain: symbolic
  aliases: [raisonnement automatisé]
  minLevel: 4
  texts: |
    Art de faire tirer des conclusions à une machine, comme un détective qui part de ses indices.
    Domaine qui conçoit des programmes capables de tirer des conclusions à partir de faits et de règles logiques.
    Discipline qui étudie la mécanisation de l'inférence sur des énoncés formalisés. Elle englobe la démonstration de théorèmes, la satisfiabilité et les inférences révisables ou incertaines.
    L'expressivité se paie en complexité : la conséquence logique est coNP-complète en calcul propositionnel et seulement semi-décidable au premier ordre. Les outils exploitent donc des fragments restreints et des heuristiques, et peuvent émettre des certificats vérifiables indépendamment.
  related: [démonstration automatique de théorèmes, moteur d'inférence, déduction, IA symbolique]
- headword: représentation des connaissances
  english: knowledge representation
  domain: symbolic
  minLevel: 4
  texts: |
    Art d'écrire ce que l'on sait du monde sous une forme qu'une machine peut utiliser.
    Domaine qui cherche comment coder des faits, des catégories et des règles pour qu'un programme puisse raisonner dessus.
    Étude des formalismes qui décrivent un domaine par des symboles dotés d'une sémantique et de procédures d'inférence. Logiques, règles, cadres et réseaux sémantiques en sont les grandes familles.
    Tout formalisme arbitre entre pouvoir expressif et coût de l'inférence : un seul constructeur ajouté peut rendre la subsomption intraitable. Il porte aussi un engagement ontologique, en fixant ce qui existe et la manière de traiter exceptions, temps et ignorance.
  references: |
    Brachman et Levesque | Knowledge Representation and Reasoning | 2004
  related: [ingénierie des connaissances, ontologie, base de connaissances, réseau sémantique]
- headword: base de connaissances
  english: knowledge base
  domain: symbolic
  minLevel: 4
  texts: |
    Réserve de faits et de règles où une machine puise pour répondre aux questions.
    Ensemble organisé de faits et de règles sur un sujet, qu'un programme consulte pour en tirer des conclusions.
    Ensemble d'énoncés formels, généraux ou particuliers, décrivant un domaine et séparés du moteur qui les exploite. Une requête porte aussi sur leurs conséquences implicites.
    En logique de description, elle se partage entre axiomes terminologiques (TBox) et assertions sur les individus (ABox). Sa cohérence conditionne tout usage en logique classique, puisqu'une seule contradiction permet de déduire n'importe quelle formule.
  related: [base de faits, moteur d'inférence, ontologie, graphe de connaissances]
- headword: règle de production
  english: production rule
  domain: symbolic
  minLevel: 5
  texts: |
    Consigne en deux morceaux donnée à une machine : s'il pleut, alors prends un parapluie.
    Instruction de la forme « si conditions, alors action », qu'un système expert déclenche quand les conditions sont remplies.
    Couple condition-action dont la partie gauche est confrontée à une mémoire de travail et dont la partie droite ajoute, modifie ou retire des faits.
    L'exécution répète un cycle de filtrage, de résolution des conflits et de déclenchement. Dès que les actions retirent des faits, le résultat peut dépendre de la stratégie de choix (priorité, récence, spécificité), ce qui l'éloigne d'une implication purement déclarative.
  formalism: |
    SI c₁ ET … ET cₙ ALORS action
  related: [système expert, règle d'inférence, chaînage avant, algorithme de Rete]
- headword: base de faits
  english: fact base
  domain: symbolic
  minLevel: 5
  texts: |
    Carnet où une machine note ce qu'elle sait du cas en cours, comme « ce malade tousse ».
    Partie d'un système expert qui garde les informations connues sur le cas traité et s'enrichit des conclusions obtenues.
    Mémoire de travail d'un système à règles, contenant les assertions initiales et celles déjà déduites. Elle varie d'un cas à l'autre, alors que les règles restent fixes.
    Ses éléments sont en général des atomes clos ou des triplets objet-attribut-valeur. Interpréter une absence exige de choisir entre monde clos et monde ouvert ; retirer une assertion oblige à réexaminer les conclusions qui en dépendaient.
  related: [base de connaissances, règle de production, moteur d'inférence]
- headword: chaînage avant
  english: forward chaining
  domain: symbolic
  minLevel: 5
  texts: |
    Façon de raisonner qui part des faits connus et applique des règles jusqu'à ne plus rien découvrir.
    Méthode qui part des faits disponibles, déclenche les règles applicables et recommence avec les conclusions obtenues.
    Stratégie d'inférence dirigée par les données, qui ajoute la conclusion de toute règle dont les prémisses sont établies, jusqu'à saturation ou obtention du but.
    Sur des clauses définies, il calcule le plus petit modèle de Herbrand, en temps linéaire dans le cas propositionnel. Il termine en Datalog, mais pas toujours avec des symboles de fonction, et peut produire de nombreux faits étrangers à la requête.
  formalism: |
    Fₖ₊₁ = Fₖ ∪ {c : (P → c) ∈ R, P ⊆ Fₖ}
    F : faits ; R : règles ; P : prémisses
  related: [chaînage arrière, moteur d'inférence, modus ponens, déduction]
- headword: chaînage arrière
  english: backward chaining
  domain: symbolic
  minLevel: 5
  texts: |
    Façon de raisonner à rebours : on part de ce qu'on veut prouver et on remonte aux faits connus.
    Méthode qui part d'une conclusion à établir, cherche une règle qui y mène, puis tente de prouver ses conditions.
    Stratégie d'inférence dirigée par le but, qui le remplace récursivement par les prémisses d'une règle concluant sur lui, jusqu'à atteindre des faits.
    La résolution SLD le formalise pour les clauses définies. Le parcours en profondeur de Prolog économise la mémoire, mais peut boucler sur une récursion à gauche et recalculer les mêmes sous-buts ; la tabulation mémorise ceux-ci avec leurs réponses.
  related: [chaînage avant, Prolog, moteur d'inférence, abduction]
- headword: déduction
  english: deduction
  domain: symbolic
  aliases: [raisonnement déductif]
  minLevel: 3
  texts: |
    Raisonnement dont la conclusion est forcément vraie si les points de départ le sont.
    Raisonnement qui tire d'affirmations admises une conclusion certaine, par exemple en appliquant une règle générale à un cas particulier.
    Inférence qui préserve la vérité : les prémisses ne peuvent être vraies et la conclusion fausse. Sa validité tient à la forme de l'argument.
    En logique classique, elle est monotone : ajouter des prémisses n'annule aucune conclusion. La dérivabilité syntaxique coïncide avec la conséquence sémantique lorsque le calcul est correct et complet ; elle ne garantit rien sur la vérité des prémisses.
  formalism: |
    Γ ⊢ φ
    φ se dérive des prémisses Γ
  related: [induction, abduction, syllogisme, conséquence logique]
- headword: induction
  english: induction
  domain: symbolic
  aliases: [raisonnement inductif]
  minLevel: 4
  texts: |
    Raisonnement qui devine une règle à partir d'exemples : ces corbeaux sont noirs, donc tous doivent l'être.
    Raisonnement qui passe de cas observés à une loi générale, probable mais qu'un seul contre-exemple peut démentir.
    Inférence qui généralise des observations à des cas non observés, sans garantie de préserver la vérité. L'apprentissage à partir d'exemples en est une forme automatisée.
    Hume a soutenu qu'on ne peut la justifier par l'expérience sans circularité. Ses garanties statistiques supposent un biais inductif et un lien entre données passées et futures. L'induction mathématique, ou récurrence, relève au contraire de la déduction.
  related: [déduction, abduction, généralisation, biais inductif]
- headword: abduction
  english: abduction
  domain: symbolic
  aliases: [raisonnement abductif]
  minLevel: 5
  texts: |
    Raisonnement qui devine une cause : l'herbe est mouillée, il a donc sans doute plu.
    Raisonnement qui cherche l'explication la plus plausible d'un fait observé, comme un médecin devant des symptômes.
    Inférence d'une hypothèse qui, ajoutée à une théorie sans la contredire, permet d'en déduire une observation. Peirce l'a distinguée de la déduction et de l'induction.
    Les explications étant multiples, on les restreint à des atomes dits abductibles, puis on les départage par minimalité, coût ou probabilité. Le raisonnement est non monotone ; décider si une explication existe est Σ₂ᵖ-complet dans le cas propositionnel général.
  formalism: |
    T ∪ H ⊨ O, avec T ∪ H cohérent
    T : théorie ; H : hypothèse ; O : observation
  related: [déduction, induction, raisonnement non monotone]
- headword: syllogisme
  english: syllogism
  domain: symbolic
  minLevel: 4
  texts: |
    Raisonnement en trois phrases : les chats sont des animaux, Félix est un chat, donc Félix est un animal.
    Raisonnement étudié par Aristote, où deux affirmations ayant un terme en commun conduisent à une troisième.
    Argument formé de deux prémisses, la majeure et la mineure, et d'une conclusion d'où disparaît le moyen terme qui les reliait.
    Quatre types de propositions et quatre figures donnent 256 formes, dont 24 sont traditionnellement valides ; 15 le restent sans supposer les classes non vides. La syllogistique se traduit dans le fragment monadique, décidable, du premier ordre.
  formalism: |
    tout M est P ; tout S est M
    donc tout S est P (mode Barbara)
  related: [déduction, modus ponens, règle d'inférence]
- headword: raisonnement de sens commun
  english: commonsense reasoning
  domain: symbolic
  minLevel: 4
  texts: |
    Capacité à utiliser les évidences de tous les jours, comme savoir qu'un verre renversé se vide.
    Capacité à tirer des conclusions à partir de ce que tout le monde sait sans le dire sur les objets et les gens.
    Inférence fondée sur les connaissances tacites de la vie ordinaire : physique naïve, temps, intentions, usages sociaux. Ses conclusions sont plausibles et admettent des exceptions.
    Sa formalisation bute sur les problèmes du cadre et de la qualification. L'apprendre dans des textes se heurte au fait que les évidences sont rarement écrites, et les bancs d'essai contiennent souvent des indices superficiels qui gonflent les scores.
  references: |
    McCarthy | Programs with Common Sense | 1959
  related: [raisonnement non monotone, Cyc, ConceptNet, schéma de Winograd]
- headword: raisonnement par analogie
  english: analogical reasoning
  domain: symbolic
  minLevel: 4
  texts: |
    Façon de comprendre par comparaison : l'électricité circule dans un fil comme l'eau dans un tuyau.
    Démarche qui transpose ce que l'on sait d'un domaine familier à un autre domaine organisé de façon semblable.
    Inférence qui met en correspondance les relations d'un domaine source et d'un domaine cible, puis projette sur la cible des propriétés de la source.
    La théorie de l'appariement structurel privilégie les systèmes de relations sur les attributs de surface. La recherche de correspondances s'apparente à un appariement de graphes, difficile en général ; les conclusions obtenues restent des conjectures à vérifier.
  formalism: |
    a : b :: c : d
    a est à b ce que c est à d
  references: |
    Gentner | Structure-Mapping: A Theoretical Framework for Analogy | 1983
  related: [raisonnement à partir de cas, induction]
- headword: raisonnement à partir de cas
  english: case-based reasoning
  domain: symbolic
  acronym: RàPC
  aliases: [CBR]
  minLevel: 5
  texts: |
    Façon de résoudre un problème en retrouvant un ancien problème presque pareil et en adaptant sa solution.
    Méthode qui garde en mémoire des problèmes déjà résolus, retrouve le plus proche du nouveau et en ajuste la solution.
    Résolution de problèmes par un cycle de remémoration, de réutilisation, de révision et de mémorisation d'expériences passées. La généralisation est différée jusqu'à la requête.
    L'approche suppose que des problèmes proches ont des solutions proches. Or l'expérience la plus similaire n'est pas toujours la plus adaptable ; acquérir les connaissances d'adaptation et élaguer la mémoire sans réduire sa couverture restent les points délicats.
  references: |
    Aamodt et Plaza | Case-Based Reasoning: Foundational Issues, Methodological Variations, and System Approaches | 1994
  related: [raisonnement par analogie, k plus proches voisins, système expert]
- headword: IA neurosymbolique
  english: neuro-symbolic AI
  domain: symbolic
  minLevel: 5
  texts: |
    Mélange de deux sortes de programmes : ceux qui apprennent par l'exemple et ceux qui suivent des règles logiques.
    Approche qui associe des réseaux apprenant sur des données à des règles logiques, pour à la fois percevoir et raisonner.
    Famille de méthodes couplant apprentissage neuronal et inférence sur des représentations formelles. Un réseau peut alimenter un solveur, guider sa recherche ou être contraint par des formules.
    Propager un gradient à travers des choix discrets demande une relaxation floue, un comptage pondéré de modèles ou un estimateur stochastique. Une pénalité logique ne garantit pas le respect des contraintes, et le réseau peut les satisfaire avec des concepts erronés.
  related: [IA symbolique, réseau de neurones, AlphaGeometry]
- headword: IA étroite
  english: narrow AI
  domain: symbolic
  aliases: [IA spécialisée, IA faible]
  minLevel: 3
  texts: |
    Machine douée pour une seule chose : championne d'échecs, mais incapable de reconnaître un chat.
    Système conçu pour une tâche précise, comme trier des courriels, et dont le savoir-faire ne s'étend pas aux autres.
    Système dont la compétence est limitée à une tâche ou à un domaine fixé à la conception, par opposition à une intelligence générale.
    Généralité et performance sont deux axes distincts : un système spécialisé peut dépasser l'humain et échouer après un léger changement de conditions. L'usage la confond avec l'IA faible, qui désigne chez Searle la simulation de l'esprit sans compréhension réelle.
  related: [intelligence artificielle générale, IA forte, système expert]
- headword: IA forte
  english: strong AI
  domain: symbolic
  minLevel: 4
  texts: |
    Idée d'une machine qui comprendrait et penserait pour de vrai, au lieu de faire semblant.
    Hypothèse d'une machine possédant un véritable esprit, qui comprendrait ce qu'elle fait au lieu d'en donner seulement l'apparence.
    Thèse, nommée et combattue par Searle, selon laquelle un ordinateur convenablement programmé possède littéralement des états mentaux et n'est pas qu'un modèle de l'esprit.
    Elle affirme que l'exécution du bon programme suffit à l'intentionnalité, quel que soit le support. L'usage courant en fait un synonyme d'intelligence générale, alors que l'étendue des capacités et l'existence d'une compréhension sont deux questions distinctes.
  references: |
    Searle | Minds, Brains, and Programs | 1980
  related: [conscience artificielle, chambre chinoise, computationnalisme, intelligence artificielle générale]
- headword: hiver de l'IA
  english: AI winter
  domain: symbolic
  minLevel: 3
  texts: |
    Période où, déçus par les machines pensantes, les gens ne donnent presque plus d'argent pour les inventer.
    Période de désintérêt et de baisse des financements pour l'intelligence artificielle, après des promesses non tenues.
    Phase de reflux des crédits et de la réputation de la discipline. On en distingue usuellement deux, à partir du milieu des années 1970 et de la fin des années 1980.
    Le premier est associé au rapport Lighthill de 1973 et aux restrictions de la DARPA ; le second, à l'effondrement du marché des machines Lisp et au coût d'entretien des systèmes experts. Cette périodisation, surtout anglo-américaine, est discutée par les historiens.
  related: [système expert, IA symbolique, effet IA]
- headword: conférence de Dartmouth
  english: Dartmouth workshop
  domain: symbolic
  aliases: [atelier de Dartmouth]
  minLevel: 3
  texts: |
    Rencontre de savants, pendant l'été 1956 aux États-Unis, qui a lancé la science des machines intelligentes.
    Réunion de chercheurs tenue en 1956 dans une université américaine, considérée comme l'acte de naissance de l'intelligence artificielle.
    Atelier de l'été 1956, proposé par McCarthy, Minsky, Rochester et Shannon, qui a donné son nom à l'intelligence artificielle et l'a constituée en champ de recherche.
    Le projet de 1955 conjecture que tout aspect de l'intelligence peut être décrit assez précisément pour être simulé. La rencontre n'aboutit à aucun programme commun, mais Newell et Simon y présentent le Logic Theorist, qui annonce l'approche symbolique.
  references: |
    McCarthy et al. | A Proposal for the Dartmouth Summer Research Project on Artificial Intelligence | 1955
  related: [intelligence artificielle, Logic Theorist, cybernétique]
- headword: cybernétique
  english: cybernetics
  domain: symbolic
  minLevel: 4
  texts: |
    Science qui compare la façon dont animaux et machines se corrigent en observant l'effet de leurs actions.
    Science née dans les années 1940, qui étudie comment êtres vivants et machines se régulent grâce à des échanges d'information.
    Théorie de la commande et de la communication chez l'animal et la machine, formulée par Wiener. Elle explique les comportements finalisés par la rétroaction.
    Les conférences Macy y ont réuni mathématiciens, neurophysiologistes et anthropologues autour de la causalité circulaire. Ashby lui apporte la loi de la variété requise ; sa version de second ordre inclut l'observateur dans le système étudié.
  references: |
    Wiener | Cybernetics: Or Control and Communication in the Animal and the Machine | 1948
  related: [boucle de rétroaction, théorie du contrôle, sciences cognitives]
- headword: sciences cognitives
  english: cognitive science
  domain: symbolic
  minLevel: 4
  texts: |
    Ensemble des recherches sur la façon dont nous pensons, parlons, apprenons et nous souvenons.
    Groupe de disciplines qui étudient ensemble la perception, la mémoire, le langage et le raisonnement, chez l'humain, l'animal ou la machine.
    Champ interdisciplinaire réunissant psychologie, neurosciences, linguistique, philosophie, anthropologie et informatique pour expliquer les mécanismes de la pensée.
    Marr y distingue trois niveaux d'explication : le problème calculé, l'algorithme et son implantation physique. Cognitivisme, connexionnisme et approches incarnées s'opposent sur la nature des représentations ; reproduire un comportement ne suffit pas à en identifier le mécanisme.
  related: [architecture cognitive, computationnalisme, cybernétique]
- headword: chambre chinoise
  english: Chinese room
  domain: symbolic
  minLevel: 4
  texts: |
    Histoire d'un homme enfermé qui répond dans une langue inconnue grâce à un manuel, sans rien comprendre.
    Expérience imaginaire où une personne répond à des messages dans une langue qu'elle ignore en suivant des règles : bien répondre ne prouverait pas que l'on comprend.
    Expérience de pensée de Searle visant à montrer que la manipulation syntaxique de symboles ne suffit pas à produire du sens, même si le test de Turing est réussi.
    L'objection du système attribue la compréhension à l'ensemble plutôt qu'à l'opérateur ; Searle réplique que celui-ci pourrait tout mémoriser. Celles du robot et du simulateur de cerveau invoquent l'ancrage et la structure causale. L'argument ne borne aucune performance observable.
  references: |
    Searle | Minds, Brains, and Programs | 1980
  related: [IA forte, test de Turing, problème de l'ancrage des symboles]
- headword: problème de l'ancrage des symboles
  english: symbol grounding problem
  domain: symbolic
  minLevel: 6
  texts: |
    Difficulté, pour une machine, à relier le mot « pomme » aux vraies pommes, qu'elle n'a jamais vues.
    Question de savoir comment les mots manipulés par une machine peuvent avoir un sens s'ils ne sont définis que par d'autres mots.
    Question, posée par Harnad, de la façon dont les signes d'un système formel peuvent acquérir une signification propre, indépendante d'un interprète extérieur.
    Harnad propose de fonder les symboles élémentaires sur des représentations iconiques et catégorielles issues des capteurs, les autres héritant leur sens par composition. Le débat se prolonge avec les modèles entraînés sur du texte seul, dont la capacité à référer est contestée.
  references: |
    Harnad | The Symbol Grounding Problem | 1990
  related: [chambre chinoise, IA incarnée, hypothèse du système de symboles physiques]
- headword: hypothèse du système de symboles physiques
  english: physical symbol system hypothesis
  domain: symbolic
  minLevel: 6
  texts: |
    Pari de deux chercheurs : pour être intelligent, il faut et il suffit de savoir combiner des signes.
    Idée de Newell et Simon selon laquelle toute intelligence, humaine ou non, repose sur la manipulation de signes d'après des règles.
    Conjecture de Newell et Simon attribuant aux machines qui créent et transforment des structures symboliques les moyens nécessaires et suffisants de l'action intelligente générale.
    Elle est présentée comme empirique : la suffisance s'éprouve en construisant des programmes, la nécessité en modélisant la cognition humaine. Le connexionnisme et la robotique réactive la contestent, l'issue dépendant beaucoup de ce que l'on accepte d'appeler symbole.
  references: |
    Newell et Simon | Computer Science as Empirical Inquiry: Symbols and Search | 1976
  related: [computationnalisme, IA symbolique, problème de l'ancrage des symboles]
- headword: computationnalisme
  english: computationalism
  domain: symbolic
  aliases: [théorie computationnelle de l'esprit]
  minLevel: 6
  texts: |
    Idée que penser, c'est calculer, et que le cerveau est une sorte d'ordinateur.
    Théorie philosophique qui voit dans la pensée un traitement d'information, l'esprit étant au cerveau ce qu'un logiciel est à une machine.
    Position en philosophie de l'esprit qui identifie les processus cognitifs à des calculs, en général sur des représentations. Putnam et Fodor en ont donné les versions classiques.
    Souvent lié au fonctionnalisme, il admet la réalisabilité multiple des états mentaux. Il doit préciser ce qu'implanter un calcul veut dire, faute de quoi tout objet en réaliserait n'importe lequel ; intentionnalité et expérience subjective nourrissent les autres objections.
  references: |
    Fodor | The Language of Thought | 1975
  related: [hypothèse du système de symboles physiques, IA forte, sciences cognitives]
- headword: conscience artificielle
  english: artificial consciousness
  domain: symbolic
  minLevel: 4
  texts: |
    Idée qu'une machine pourrait un jour ressentir des choses et se rendre compte qu'elle existe.
    Possibilité, débattue et non démontrée, qu'une machine ait une vie intérieure et éprouve réellement des sensations.
    Existence hypothétique d'une expérience subjective dans un système construit, et champ de recherche qui en étudie les conditions. Elle est distincte de la performance intellectuelle.
    On sépare l'accès global à l'information de l'expérience phénoménale. La théorie de l'espace de travail global retient des critères fonctionnels, celle de l'information intégrée la structure causale du support. Aucun test ne fait consensus, et les déclarations d'un modèle peuvent refléter son corpus.
  related: [IA forte, chambre chinoise, théorie de l'esprit]
- headword: effet IA
  english: AI effect
  domain: symbolic
  minLevel: 4
  texts: |
    Habitude de dire « ce n'est pas vraiment de l'intelligence » dès qu'une machine réussit quelque chose.
    Tendance à ne plus juger une tâche intelligente une fois qu'un ordinateur sait l'accomplir, comme jouer aux échecs.
    Déplacement de la frontière de l'intelligence à mesure que des tâches sont automatisées, chaque succès étant requalifié en simple calcul.
    Il conduit à définir la discipline par ses problèmes non résolus, ses acquis se fondant dans l'informatique ordinaire. La révision n'est pas toujours de mauvaise foi : un succès peut révéler qu'une épreuve n'exigeait pas les facultés générales qu'on lui prêtait.
  related: [intelligence artificielle, IA étroite, Deep Blue]
- headword: leçon amère
  english: bitter lesson
  domain: symbolic
  minLevel: 6
  texts: |
    Constat qu'à la longue, les machines qui calculent énormément battent celles qu'on a bourrées de conseils d'experts.
    Observation selon laquelle les méthodes générales profitant d'ordinateurs plus puissants finissent par dépasser celles bâties sur le savoir des spécialistes.
    Thèse de Sutton selon laquelle la recherche et l'apprentissage, qui tirent parti d'un calcul croissant, l'emportent à long terme sur les connaissances humaines codées dans les systèmes.
    L'essai s'appuie sur les échecs, le go, la parole et la vision, et suppose une baisse durable du coût du calcul. C'est une généralisation historique : ses critiques rappellent le rôle des biais d'architecture et les limites en données et en énergie.
  references: |
    Sutton | The Bitter Lesson | 2019
  related: [loi d'échelle, biais inductif, ingénierie des connaissances]
- headword: théorie de l'esprit
  english: theory of mind
  domain: symbolic
  minLevel: 5
  texts: |
    Capacité à deviner ce qu'une autre personne croit ou veut, même quand elle se trompe.
    Aptitude à comprendre que les autres ont des croyances et des désirs différents des nôtres, et à prévoir ainsi leurs actes.
    Faculté d'attribuer des états mentaux à autrui pour expliquer et prédire son comportement. On l'évalue classiquement par des tâches de fausse croyance.
    Elle se modélise par planification inverse bayésienne ou par croyances imbriquées en logique épistémique. Chez les modèles de langage, la réussite aux épreuves classiques est difficile à interpréter, en raison de la contamination et de la sensibilité aux reformulations.
  references: |
    Premack et Woodruff | Does the Chimpanzee Have a Theory of Mind? | 1978
  related: [logique épistémique, sciences cognitives, architecture BDI]
- headword: créativité computationnelle
  english: computational creativity
  domain: symbolic
  aliases: [créativité artificielle]
  minLevel: 5
  texts: |
    Recherche sur les machines qui inventent des histoires, des musiques ou des idées surprenantes.
    Domaine qui étudie comment un programme peut produire des œuvres ou des idées à la fois nouvelles et intéressantes.
    Champ qui modélise et évalue la production automatique d'artefacts jugés nouveaux, surprenants et dotés de valeur, en art comme en science.
    Boden distingue la combinaison d'idées familières, l'exploration d'un espace conceptuel et la transformation de cet espace. L'évaluation dépend du référentiel de nouveauté et doit séparer la part du système de celle des humains qui trient ses productions.
  references: |
    Boden | The Creative Mind: Myths and Mechanisms | 1990
  related: [IA générative, génération procédurale]
- headword: informatique affective
  english: affective computing
  domain: symbolic
  minLevel: 5
  texts: |
    Recherche sur les machines qui essaient de deviner si l'on est joyeux ou triste, et d'y réagir.
    Domaine qui conçoit des systèmes cherchant à repérer ou à imiter des émotions, d'après la voix, le visage ou les mots.
    Étude des systèmes qui reconnaissent, modélisent ou expriment des émotions à partir de signaux faciaux, vocaux, textuels ou physiologiques.
    Les états sont codés en catégories discrètes ou sur des axes de valence et d'activation. Le lien entre expression et ressenti varie selon la personne, la culture et le contexte : les étiquettes reflètent souvent l'émotion perçue plutôt que l'émotion vécue.
  references: |
    Picard | Affective Computing | 1997
  related: [analyse de sentiments, robot social, théorie de l'esprit]
- headword: rationalité limitée
  english: bounded rationality
  domain: symbolic
  minLevel: 5
  texts: |
    Idée qu'on se contente d'un choix assez bon, faute de temps pour tout comparer.
    Idée selon laquelle un décideur, manquant de temps, d'informations et de mémoire, retient une solution satisfaisante plutôt que parfaite.
    Conception de la décision, due à Simon, qui tient compte des bornes d'information et de calcul de l'agent. La recherche cesse dès qu'une option atteint un niveau d'aspiration.
    Optimiser le coût de la délibération exige de délibérer, d'où une régression à l'infini. L'optimalité bornée de Russell et Subramanian l'évite en faisant porter l'optimum sur le programme, pour une machine et une classe d'environnements données.
  references: |
    Simon | A Behavioral Model of Rational Choice | 1955
  related: [agent rationnel, heuristique, théorie de la décision]
- headword: agent rationnel
  english: rational agent
  domain: symbolic
  minLevel: 5
  texts: |
    Programme ou robot qui choisit toujours l'action la plus prometteuse d'après ce qu'il sait.
    Système qui, compte tenu de ce qu'il a perçu, choisit l'action dont il peut attendre le résultat le plus favorable.
    Entité qui sélectionne l'action maximisant l'espérance d'une mesure de performance, étant donné ses perceptions passées et ses connaissances initiales.
    Le critère porte sur le résultat attendu et n'implique ni omniscience ni succès ; il peut imposer de s'informer avant d'agir. Cet idéal ignore le coût du calcul et suppose que la mesure de performance traduit fidèlement les intentions du concepteur.
  formalism: |
    a* = argmaxₐ ∑ₛ P(s | a, e) U(s)
    e : observations ; U : utilité du résultat s
  references: |
    Russell et Norvig | Artificial Intelligence: A Modern Approach | 1995
  related: [agent, fonction d'utilité, rationalité limitée, AIXI]
- headword: machine de Turing
  english: Turing machine
  domain: symbolic
  minLevel: 4
  texts: |
    Ordinateur imaginaire très simple, qui lit et écrit des signes sur un ruban sans fin.
    Appareil théorique qui lit et écrit sur un ruban infini, case par case, et sert à définir ce qu'est un calcul.
    Modèle de calcul composé d'un ruban non borné, d'une tête de lecture-écriture et d'une table de transitions sur un ensemble fini d'états.
    Une machine universelle simule toutes les autres à partir de leur description. Ni les rubans multiples ni le non-déterminisme n'étendent les langages reconnus ; les premiers se simulent à un coût quadratique, le second à un coût exponentiel par les méthodes connues.
  formalism: |
    δ : Q × Γ → Q × Γ × {gauche, droite}
    Q : états ; Γ : alphabet du ruban
  references: |
    Turing | On Computable Numbers, with an Application to the Entscheidungsproblem | 1936
  related: [thèse de Church-Turing, automate fini, problème de l'arrêt, lambda-calcul]
- headword: thèse de Church-Turing
  english: Church-Turing thesis
  domain: symbolic
  aliases: [thèse de Church]
  minLevel: 5
  texts: |
    Idée que tout calcul faisable en suivant une recette peut être fait par une machine très simple.
    Affirmation selon laquelle tout ce qu'une méthode mécanique peut calculer, un ordinateur élémentaire à la mémoire illimitée le peut aussi.
    Principe identifiant la notion intuitive de fonction effectivement calculable à celle de fonction calculable par une machine de Turing.
    Reliant une notion informelle à une définition, elle n'est pas un théorème ; l'équivalence du lambda-calcul, des fonctions récursives et des machines l'étaye. Sa version étendue, qui postule une simulation à surcoût polynomial, est mise en doute par le calcul quantique.
  references: |
    Church | An Unsolvable Problem of Elementary Number Theory | 1936
  related: [machine de Turing, lambda-calcul, décidabilité]
- headword: problème de l'arrêt
  english: halting problem
  domain: symbolic
  minLevel: 4
  texts: |
    Question qu'aucune machine ne sait toujours trancher : ce programme va-t-il finir, ou tourner sans fin ?
    Question de savoir si un programme donné finira par se terminer, à laquelle aucun algorithme ne peut répondre dans tous les cas.
    Problème de décision demandant si un programme termine sur une entrée donnée. Un argument diagonal prouve son indécidabilité, en construisant un programme qui contredit tout décideur supposé.
    Il est semi-décidable, par simple simulation, et complet pour les ensembles récursivement énumérables ; son complémentaire n'est pas semi-décidable. Cela n'empêche pas de prouver la terminaison de programmes particuliers, par exemple au moyen d'un variant dans un ordre bien fondé.
  formalism: |
    H = {⟨M, x⟩ : M s'arrête sur x}
    H est indécidable
  related: [décidabilité, machine de Turing, théorèmes d'incomplétude de Gödel]
- headword: décidabilité
  english: decidability
  domain: symbolic
  minLevel: 5
  texts: |
    Fait qu'une machine puisse toujours finir par répondre oui ou non, sans erreur, à un genre de question.
    Propriété d'une famille de questions pour laquelle il existe un algorithme donnant toujours la bonne réponse, oui ou non, en un temps fini.
    Propriété d'un problème pour lequel un algorithme termine sur toute instance en indiquant si elle est positive. Une procédure de semi-décision n'est tenue de terminer que sur les instances positives.
    Un langage est décidable si et seulement si lui et son complémentaire sont récursivement énumérables. L'arithmétique de Presburger est décidable, à un coût au moins doublement exponentiel ; la validité au premier ordre et l'arithmétique de Peano ne le sont pas.
  related: [problème de l'arrêt, complétude, complexité algorithmique]
- headword: complexité algorithmique
  english: computational complexity
  domain: symbolic
  minLevel: 4
  texts: |
    Mesure de la façon dont le travail d'un ordinateur augmente quand le problème grossit.
    Quantité de temps ou de mémoire que demande une méthode de calcul, exprimée selon la taille des données à traiter.
    Croissance asymptotique des ressources consommées par un algorithme en fonction de la taille de l'entrée. On l'évalue dans le pire cas, en moyenne ou de façon amortie.
    Celle d'un problème porte sur tous les algorithmes possibles et définit des classes comparées par réductions. Elle dépend du modèle de calcul et du codage des entrées ; le pire cas peut mal prédire la pratique, comme pour le simplexe.
  formalism: |
    T(n) = O(f(n)) si ∃ c, n₀ :
    ∀ n ≥ n₀, T(n) ≤ c f(n)
  references: |
    Hartmanis et Stearns | On the Computational Complexity of Algorithms | 1965
  related: [problème NP-complet, explosion combinatoire, algorithme]
- headword: problème NP-complet
  english: NP-complete problem
  domain: symbolic
  aliases: [NP-complétude]
  minLevel: 5
  texts: |
    Casse-tête dont une solution se vérifie vite, mais que personne ne sait résoudre vite à tous les coups.
    Question parmi les plus dures de celles dont une solution se vérifie rapidement : savoir la résoudre vite permettrait de les résoudre toutes vite.
    Problème de décision dont les instances positives ont un certificat vérifiable en temps polynomial, et auquel tout autre problème de ce type se réduit polynomialement.
    Le théorème de Cook-Levin établit ce statut pour SAT, et Karp l'étend à une série de problèmes combinatoires. Un algorithme polynomial pour l'un d'eux entraînerait P = NP. La difficulté concerne le pire cas et ne préjuge pas de l'approximabilité.
  formalism: |
    L ∈ NP et ∀ L′ ∈ NP, L′ ≤ₚ L
    ≤ₚ : réduction en temps polynomial
  references: |
    Cook | The Complexity of Theorem-Proving Procedures | 1971
    Karp | Reducibility Among Combinatorial Problems | 1972
  related: [complexité algorithmique, problème SAT, problème du voyageur de commerce, problème du sac à dos]
- headword: explosion combinatoire
  english: combinatorial explosion
  domain: symbolic
  minLevel: 4
  texts: |
    Montée vertigineuse du nombre de possibilités dès qu'on ajoute quelques choix, comme les coups aux échecs.
    Croissance si rapide du nombre de cas à examiner qu'il devient impossible de tous les essayer, même avec un ordinateur puissant.
    Croissance exponentielle ou factorielle du nombre de configurations avec la taille d'un problème, qui rend l'énumération impraticable.
    Face à un coût exponentiel, multiplier la puissance de calcul n'ajoute qu'une constante à la taille traitable. Un espace immense n'implique pourtant pas un problème difficile : le plus court chemin à poids positifs se trouve en temps polynomial parmi exponentiellement de candidats.
  formalism: |
    n variables binaires : 2ⁿ affectations
    n objets : n! ordres possibles
  related: [complexité algorithmique, facteur de branchement, recherche exhaustive]
- headword: récursivité
  english: recursion
  domain: symbolic
  aliases: [récursion]
  minLevel: 4
  texts: |
    Façon de résoudre un problème en le ramenant au même en plus petit, comme des poupées russes.
    Technique où une fonction s'appelle elle-même sur un cas plus simple, jusqu'à atteindre un cas dont la réponse est connue.
    Définition d'une fonction ou d'une structure en termes d'elle-même, à partir de cas de base. Les appels en attente sont conservés dans une pile.
    La terminaison se prouve par décroissance dans un ordre bien fondé, et le sens se définit comme un plus petit point fixe. Les appels terminaux peuvent s'exécuter à pile constante ; la mémoïsation évite de recalculer les sous-problèmes communs.
  formalism: |
    0! = 1
    n! = n × (n − 1)! pour n ≥ 1
  related: [tours de Hanoï, programmation dynamique, lambda-calcul]
- headword: automate fini
  english: finite-state machine
  domain: symbolic
  acronym: FSM
  aliases: [machine à états finis]
  minLevel: 5
  texts: |
    Mécanisme qui passe d'une situation à une autre parmi quelques-unes, comme un tourniquet bloqué ou débloqué.
    Modèle de machine ayant un nombre limité d'états, qui passe de l'un à l'autre à chaque signal reçu.
    Modèle de calcul sans autre mémoire que son état courant, pris dans un ensemble fini. Il accepte un mot si sa lecture mène de l'état initial à un état final.
    Il reconnaît exactement les langages rationnels (théorème de Kleene), donc pas les parenthésages de profondeur arbitraire. La déterminisation peut porter le nombre d'états de n à 2ⁿ ; l'automate déterministe minimal est unique à isomorphisme près.
  formalism: |
    A = (Q, Σ, δ, q₀, F), δ : Q × Σ → Q
    Q : états ; Σ : alphabet ; F : états finaux
  references: |
    Rabin et Scott | Finite Automata and Their Decision Problems | 1959
  related: [machine de Turing, automate cellulaire, arbre de comportement]
- headword: automate cellulaire
  english: cellular automaton
  domain: symbolic
  minLevel: 4
  texts: |
    Grille dont chaque case change de couleur, tour après tour, selon la couleur de ses voisines.
    Grille de cases qui évoluent toutes en même temps selon une même règle simple, ne dépendant que de leur voisinage.
    Système dynamique discret formé d'un réseau régulier de cellules à états finis, mises à jour de façon synchrone par une règle locale uniforme.
    Ses applications globales sont exactement les fonctions continues commutant aux translations (théorème de Curtis-Hedlund-Lyndon). Parmi les 256 règles élémentaires, la règle 110 est universelle ; la réversibilité, décidable en dimension un, ne l'est plus en dimension deux.
  formalism: |
    xᵢ(t+1) = f(xᵢ₋₁(t), xᵢ(t), xᵢ₊₁(t))
    cas d'une dimension, voisinage de rayon 1
  references: |
    von Neumann | Theory of Self-Reproducing Automata | 1966
  related: [jeu de la vie, vie artificielle, automate fini]
- headword: jeu de la vie
  english: Game of Life
  domain: symbolic
  minLevel: 3
  texts: |
    Damier inventé par John Conway, où des cases naissent et meurent selon le nombre de leurs voisines.
    Simulation sur une grille où une case naît si elle a trois voisines vivantes, et survit si elle en a deux ou trois.
    Automate cellulaire binaire à deux dimensions et à huit voisines, conçu par Conway et publié en 1970. Il engendre des structures stables, des oscillateurs et des vaisseaux.
    Des flux de planeurs permettent d'y construire portes logiques et mémoires, ce qui le rend Turing-complet. Savoir si une configuration finie s'éteindra est donc indécidable. La dynamique est irréversible et admet des configurations sans antécédent, les jardins d'Éden.
  formalism: |
    naissance si n = 3 ; survie si n ∈ {2, 3}
    n : voisines vivantes parmi les 8
  related: [automate cellulaire, vie artificielle]
- headword: vie artificielle
  english: artificial life
  domain: symbolic
  minLevel: 4
  texts: |
    Recherche qui fabrique, souvent dans un ordinateur, des créatures qui se nourrissent, se reproduisent et évoluent.
    Domaine qui cherche à comprendre le vivant en recréant ses propriétés, comme la reproduction, dans des programmes, des robots ou des éprouvettes.
    Étude par synthèse des propriétés des systèmes vivants, telles qu'autoréplication, auto-organisation et évolution, sur des supports logiciels, matériels ou chimiques.
    Dans Tierra ou Avida, des programmes autoréplicateurs se disputent mémoire et temps de calcul, et la sélection découle de leur reproduction. Obtenir une évolution ouverte, dont la nouveauté et la complexité ne plafonnent pas, demeure un problème non résolu.
  related: [automate cellulaire, algorithme évolutionnaire, jeu de la vie, simulation à base d'agents]
- headword: lambda-calcul
  english: lambda calculus
  domain: symbolic
  minLevel: 6
  texts: |
    Minuscule langage mathématique où tout, même les nombres, est une recette qui transforme d'autres recettes.
    Langage inventé par Alonzo Church, où tout programme s'écrit seulement en définissant des fonctions et en les appliquant.
    Système formel dont les termes sont des variables, des abstractions et des applications, et dont l'évaluation procède par substitution. Il fonde la programmation fonctionnelle.
    La version non typée est Turing-complète et confluente : la forme normale, si elle existe, est unique. La version simplement typée normalise fortement, perd l'universalité et correspond aux preuves de la logique implicative intuitionniste par l'isomorphisme de Curry-Howard.
  formalism: |
    t ::= x | λx.t | t t
    β-réduction : (λx.t) u → t[x := u]
  references: |
    Church | The Calculi of Lambda-Conversion | 1941
  related: [machine de Turing, Lisp, système de réécriture]
- headword: induction de Solomonoff
  english: Solomonoff induction
  domain: symbolic
  minLevel: 7
  texts: |
    Façon idéale de deviner la suite : imaginer toutes les explications possibles et croire davantage les plus courtes.
    Théorie de la prédiction qui considère tous les programmes capables de produire les données observées, en donnant plus de poids aux plus courts.
    Prédiction bayésienne de séquences sous un a priori universel, où chaque programme pèse exponentiellement moins avec sa longueur. Elle formalise le rasoir d'Occam.
    Pour toute source calculable, l'erreur quadratique cumulée attendue est bornée proportionnellement à la complexité de Kolmogorov de la source. L'a priori n'est que semi-calculable inférieurement et dépend de la machine universelle à une constante multiplicative près.
  formalism: |
    M(x) = ∑ₚ 2^(−|p|)
    p : programmes minimaux dont la sortie
    commence par x
  references: |
    Solomonoff | A Formal Theory of Inductive Inference | 1964
  related: [AIXI, induction, complexité de Kolmogorov]
- headword: AIXI
  english: AIXI
  domain: symbolic
  minLevel: 7
  texts: |
    Joueur mathématique idéal, impossible à construire, qui imagine tous les mondes possibles pour gagner le plus de points.
    Agent théorique défini par Marcus Hutter, qui choisit ses actions en envisageant tous les mondes programmables, les plus simples comptant davantage.
    Agent incalculable qui maximise la récompense attendue sous un mélange universel d'environnements. Il combine l'induction de Solomonoff et la décision séquentielle par expectimax.
    Son optimalité bayésienne est relative à la machine universelle choisie, dont un mauvais choix peut bloquer l'exploration. Il se suppose extérieur à son environnement. AIXItl et MC-AIXI-CTW en sont des approximations calculables, à ressources ou à classe de modèles restreintes.
  references: |
    Hutter | Universal Artificial Intelligence: Sequential Decisions Based on Algorithmic Probability | 2005
  related: [induction de Solomonoff, agent rationnel, intelligence artificielle générale]
- headword: théorèmes d'incomplétude de Gödel
  english: Gödel's incompleteness theorems
  domain: symbolic
  minLevel: 5
  texts: |
    Découverte qu'aucun livre de règles justes ne permet de prouver toutes les vérités sur les nombres.
    Résultats de 1931 montrant qu'un système de règles sans contradiction, assez riche pour l'arithmétique, contient des énoncés qu'il ne peut ni prouver ni réfuter.
    Résultats selon lesquels une théorie cohérente, récursivement axiomatisée et contenant assez d'arithmétique admet un énoncé indécidable et ne prouve pas sa propre cohérence.
    La preuve code la syntaxe par des entiers et construit par diagonalisation un énoncé affirmant sa non-prouvabilité ; Rosser a ramené l'hypothèse d'ω-cohérence à la cohérence simple. L'argument de Lucas et Penrose, qui en tire une supériorité de l'esprit sur les machines, est largement contesté.
  formalism: |
    T ⊢ G ↔ ¬Prouvable(⌜G⌝)
    T cohérente ⇒ T ⊬ G et T ⊬ Cohérence(T)
  references: |
    Gödel | Über formal unentscheidbare Sätze der Principia Mathematica und verwandter Systeme I | 1931
  related: [complétude, décidabilité, problème de l'arrêt]
