- headword: traitement automatique des langues
  english: natural language processing
  domain: language
  acronym: NLP
  aliases: [TAL, TALN, traitement du langage naturel]
  minLevel: 3
  texts: |
    Science qui apprend aux ordinateurs à lire, à écrire et à se servir de nos mots.
    Domaine qui conçoit des programmes capables d'analyser ou de produire du français, de l'anglais ou tout autre parler humain, pour traduire, corriger ou répondre.
    Discipline, à la rencontre de l'informatique et de la linguistique, qui modélise l'analyse et la production des énoncés humains. Les règles écrites à la main y ont largement cédé la place aux méthodes statistiques, puis neuronales.
    Ses difficultés tiennent à l'ambiguïté à tous les niveaux, à la rareté de la plupart des formes et à l'implicite du contexte. Les modèles préentraînés ont unifié des chaînes autrefois modulaires, sans résoudre l'évaluation des sorties libres ni l'inégalité des ressources entre langues.
  references: |
    Jurafsky et Martin | Speech and Language Processing | 2000
  related: [langage naturel, modèle de langage, traduction automatique, grand modèle de langage]
- headword: modèle de langage
  english: language model
  domain: language
  acronym: LM
  aliases: [modèle de langue]
  minLevel: 3
  texts: |
    Programme qui devine la suite d'une phrase : après « il était une », il propose « fois ».
    Programme qui calcule, d'après les textes qu'il a lus, les chances de chaque mot de venir à la suite d'un début de phrase.
    Loi de probabilité sur les suites de mots ou de jetons, estimée à partir d'un corpus. Fondée sur des comptages de n-grammes ou sur un réseau, elle permet de noter un texte ou d'en générer.
    La factorisation de gauche à droite est exacte ; l'approximation vient de la paramétrisation des lois conditionnelles et du contexte borné. Maximiser la vraisemblance équivaut à minimiser la longueur d'un codage arithmétique du corpus, ce qui relie prédiction et compression.
  formalism: |
    P(x₁, …, xₙ) = ∏ₜ P(xₜ | x₁, …, xₜ₋₁)
  references: |
    Shannon | Prediction and Entropy of Printed English | 1951
  related: [grand modèle de langage, GPT, n-gramme, perplexité]
- headword: grand modèle de langage
  english: large language model
  domain: language
  acronym: LLM
  aliases: [GML]
  minLevel: 3
  texts: |
    Programme géant qui a lu des bibliothèques entières et sait écrire sur presque tous les sujets.
    Réseau de neurones géant, entraîné sur d'immenses quantités de textes, capable de rédiger, de résumer ou de répondre, sans garantie de dire vrai.
    Réseau comptant des milliards de paramètres, généralement un transformeur, préentraîné à prédire des jetons sur un corpus massif. Un post-entraînement lui apprend ensuite à suivre des instructions, pour des tâches très variées.
    Sa perte décroît empiriquement en loi de puissance des paramètres et des données, qu'il convient d'augmenter ensemble à budget d'entraînement optimal. Aucun seuil de taille ne le définit ; ses connaissances, diffuses dans les poids, sont difficiles à dater, à sourcer et à corriger.
  formalism: |
    C ≈ 6 N D
    C : opérations d'entraînement d'un modèle dense
    N : paramètres ; D : jetons
  references: |
    Brown et al. | Language Models Are Few-Shot Learners | 2020
    Hoffmann et al. | Training Compute-Optimal Large Language Models | 2022
  related: [modèle de langage, modèle de fondation, GPT, agent conversationnel]
- headword: jeton
  english: token
  domain: language
  aliases: [jeton textuel]
  minLevel: 3
  texts: |
    Petit morceau de texte, mot ou bout de mot, qu'une machine assemble comme une brique.
    Petit fragment de texte, mot, partie de mot ou signe de ponctuation, qui sert d'unité de lecture et d'écriture à une IA.
    Unité discrète issue du découpage d'un texte et identifiée par son indice dans un vocabulaire fini. La longueur des entrées, la vitesse de génération et le coût d'usage se comptent dans cette unité.
    Les vocabulaires de sous-mots arbitrent entre longueur des séquences et taille de la table de plongements ; un repli sur les octets supprime les mots inconnus. Le découpage allonge les textes des langues peu représentées et gêne les tâches portant sur les lettres ou les chiffres.
  references: |
    Sennrich et al. | Neural Machine Translation of Rare Words with Subword Units | 2016
  related: [tokenisation, sous-mot, vocabulaire, fenêtre de contexte]
- headword: prompt
  english: prompt
  domain: language
  aliases: [instruction générative, invite]
  minLevel: 1
  texts: |
    Consigne que l'on écrit à une machine pour lui dire ce qu'elle doit créer.
    Question ou consigne adressée à une IA générative, dont la clarté et les détails influencent fortement la réponse obtenue.
    Entrée qui conditionne la génération d'un modèle, composée d'instructions, de documents et parfois d'exemples. Elle oriente son comportement sans modifier ses paramètres, et inclut souvent un message système invisible pour l'utilisateur.
    Préfixe de la séquence, sérialisé selon un gabarit dont des jetons spéciaux marquent les rôles. Des reformulations de même sens peuvent changer nettement les performances ; instructions et données empruntant le même canal, leur hiérarchie est apprise et non garantie.
  formalism: |
    P(y | c) = ∏ₜ P(yₜ | c, y₁, …, yₜ₋₁)
    c : prompt ; y : réponse
  references: |
    Brown et al. | Language Models Are Few-Shot Learners | 2020
  related: [ingénierie de prompt, prompt système, injection de prompt, apprentissage en contexte]
- headword: agent conversationnel
  english: chatbot
  domain: language
  aliases: [dialogueur, robot conversationnel]
  minLevel: 1
  texts: |
    Programme avec lequel on discute par messages, et qui répond un peu comme une personne.
    Logiciel qui dialogue en langage courant avec un utilisateur, pour le renseigner, l'aider dans une démarche ou simplement discuter.
    Application qui mène un dialogue en plusieurs tours en tenant compte de l'historique. Ses réponses proviennent de règles, d'une base de réponses préparées ou d'un modèle génératif.
    Les systèmes orientés tâche séparent compréhension, suivi d'état, politique et génération ; ceux de bout en bout relisent l'historique à chaque tour. La cohérence sur la durée reste fragile, et la fluidité porte l'utilisateur à surestimer la compréhension, effet déjà observé avec ELIZA.
  references: |
    Weizenbaum | ELIZA—A Computer Program for the Study of Natural Language Communication Between Man and Machine | 1966
  related: [ChatGPT, ELIZA, assistant vocal, GPT]
- headword: hallucination
  english: hallucination
  domain: language
  aliases: [confabulation]
  minLevel: 2
  texts: |
    Réponse inventée qu'une machine donne avec assurance, comme si elle était vraie.
    Affirmation fausse ou inventée qu'une IA présente avec aplomb, par exemple une citation imaginaire ou le titre d'un livre qui n'existe pas.
    Contenu généré plausible, mais contraire aux faits ou non étayé par la source fournie. Le phénomène vient notamment de ce que le modèle apprend des suites probables, sans vérification de leur vérité.
    On distingue l'erreur intrinsèque, qui contredit la source, de l'ajout extrinsèque, qu'elle ne permet pas de vérifier. Les faits rares dans le corpus et les évaluations qui pénalisent l'abstention la favorisent ; récupération de documents et calibration la réduisent sans l'éliminer.
  references: |
    Ji et al. | Survey of Hallucination in Natural Language Generation | 2023
  related: [factualité, ancrage factuel, génération augmentée par récupération]
- headword: fenêtre de contexte
  english: context window
  domain: language
  aliases: [longueur de contexte]
  minLevel: 4
  texts: |
    Quantité de texte qu'une machine peut garder sous les yeux en même temps.
    Longueur maximale de texte qu'une IA peut prendre en compte à la fois ; ce qui dépasse doit être coupé ou résumé.
    Nombre maximal de jetons qu'un modèle traite dans une même séquence, consigne et réponse comprises. Cette mémoire de travail se distingue des connaissances inscrites dans les poids.
    Elle est limitée par les positions vues à l'entraînement, par le coût quadratique de l'attention et par un cache clé-valeur qui croît linéairement. La longueur réellement exploitée est souvent inférieure à la longueur nominale, en particulier pour les informations situées au milieu.
  formalism: |
    calcul de l'attention : O(n² d) par couche
    cache clé-valeur : O(n d) par couche
    n : jetons ; d : dimension du modèle
  references: |
    Liu et al. | Lost in the Middle: How Language Models Use Long Contexts | 2024
  related: [jeton, cache clé-valeur, encodage positionnel]
- headword: préentraînement
  english: pre-training
  domain: language
  aliases: [pré-entraînement, pretraining]
  minLevel: 4
  texts: |
    Première longue étape où une machine apprend un peu de tout, comme à l'école avant un métier.
    Première phase, longue et coûteuse, où un modèle acquiert des connaissances générales sur une masse de données, avant d'être spécialisé.
    Phase initiale d'optimisation sur un vaste corpus généraliste, le plus souvent autosupervisée. Elle fournit des représentations et des poids de départ que l'on adapte ensuite à moindre coût à de nombreuses tâches.
    Le résultat dépend de l'objectif, causal, masqué ou contrastif, et tout autant du filtrage, de la déduplication et du dosage des sources. Les lois d'échelle guident le partage du budget ; prolonger l'entraînement d'un petit modèle au-delà de cet optimum réduit le coût d'inférence à qualité égale.
  references: |
    Raffel et al. | Exploring the Limits of Transfer Learning with a Unified Text-to-Text Transformer | 2020
  related: [ajustement fin, apprentissage autosupervisé, modèle de base, post-entraînement]
- headword: ajustement fin
  english: fine-tuning
  domain: language
  aliases: [affinage, réglage fin]
  minLevel: 4
  texts: |
    Petites leçons en plus, données à une machine déjà instruite pour en faire une spécialiste.
    Entraînement complémentaire d'un modèle généraliste sur des exemples choisis, pour l'adapter à un métier, à une tâche ou à un style.
    Poursuite de l'optimisation d'un modèle existant sur un jeu restreint et ciblé, généralement avec un faible taux d'apprentissage. Contrairement à un prompt, l'opération modifie tout ou partie des poids.
    Les mises à jour utiles occupent souvent un sous-espace de faible dimension, ce qu'exploitent les méthodes économes en paramètres. L'opération expose à l'oubli catastrophique et peut défaire un entraînement de sûreté, même avec des données anodines ; elle enseigne mieux un format que des faits nouveaux.
  references: |
    Howard et Ruder | Universal Language Model Fine-tuning for Text Classification | 2018
  related: [préentraînement, apprentissage par transfert, ajustement fin supervisé, LoRA]
- headword: génération augmentée par récupération
  english: retrieval-augmented generation
  domain: language
  acronym: RAG
  minLevel: 5
  texts: |
    Façon de répondre où la machine va d'abord chercher les bonnes pages, comme un élève à livre ouvert.
    Technique où une IA cherche d'abord des passages utiles dans des documents, puis rédige sa réponse en s'appuyant sur eux.
    Méthode qui insère dans le contexte d'un modèle des passages trouvés par un moteur de recherche. Elle donne accès à des connaissances privées ou actualisées, et permet de citer des sources sans réentraînement.
    La formulation d'origine traite le document comme une variable latente, marginalisée sur les meilleurs résultats ; la pratique se contente souvent de les concaténer. Le rappel de la recherche limite le gain, et le générateur peut ignorer un passage ou suivre des instructions qui y sont cachées.
  formalism: |
    p(y | x) ≈ ∑ᵢ p(zᵢ | x) p(y | x, zᵢ)
    z₁, …, zₖ : passages récupérés
  references: |
    Lewis et al. | Retrieval-Augmented Generation for Knowledge-Intensive NLP Tasks | 2020
  related: [ancrage factuel, recherche sémantique, base de données vectorielle, hallucination]
- headword: chaîne de pensée
  english: chain of thought
  domain: language
  acronym: CoT
  minLevel: 4
  texts: |
    Brouillon où une machine écrit les étapes d'un problème avant de donner sa réponse.
    Suite d'étapes de raisonnement qu'une IA rédige avant de conclure, ce qui l'aide à résoudre des problèmes de calcul ou de logique.
    Texte intermédiaire par lequel un modèle décompose un problème avant sa réponse finale. Suscité par une consigne, des exemples ou un entraînement par renforcement, il améliore surtout les tâches à plusieurs étapes.
    Les jetons produits servent de mémoire de travail et permettent un calcul séquentiel que la profondeur fixe d'une passe interdit. La trace n'est pas nécessairement fidèle : elle peut taire l'indice qui a déterminé la réponse, ou justifier celle-ci après coup.
  formalism: |
    p(y | x) = ∑ᵣ p(r | x) p(y | x, r)
    r : raisonnement intermédiaire
  references: |
    Wei et al. | Chain-of-Thought Prompting Elicits Reasoning in Large Language Models | 2022
  related: [modèle de raisonnement, jeton de raisonnement, autocohérence, calcul à l'inférence]
- headword: apprentissage en contexte
  english: in-context learning
  domain: language
  acronym: ICL
  aliases: [few-shot prompting]
  minLevel: 5
  texts: |
    Fait, pour une machine, de comprendre un jeu grâce aux deux ou trois exemples glissés dans la question.
    Capacité d'une IA à accomplir une nouvelle tâche en imitant quelques exemples placés dans la consigne, sans être entraînée de nouveau.
    Adaptation d'un modèle à une tâche à partir de démonstrations fournies dans son entrée, sans mise à jour des poids. L'effet disparaît avec la requête et dépend du choix et de l'ordre des exemples.
    On l'explique par une inférence bayésienne implicite de la tâche, par des têtes d'induction ou, dans des cas simplifiés, par une descente de gradient simulée dans la passe avant. Les démonstrations servent parfois davantage à signaler un format qu'à enseigner la relation entre entrées et sorties.
  formalism: |
    ŷ = argmax p(y | x₁, y₁, …, xₖ, yₖ, x)
  references: |
    Brown et al. | Language Models Are Few-Shot Learners | 2020
  related: [prompt, apprentissage en quelques exemples, tête d'induction, ajustement fin]
- headword: température
  english: temperature
  domain: language
  minLevel: 4
  texts: |
    Bouton qui rend les réponses d'une machine plus sages ou plus surprenantes.
    Réglage de la part de hasard dans le choix des mots : bas, il donne des textes prévisibles ; haut, des textes variés, parfois incohérents.
    Coefficient positif par lequel on divise les logits avant le softmax, lors de l'échantillonnage. Inférieur à 1, il concentre la distribution sur les jetons les plus probables ; supérieur à 1, il l'aplatit.
    Empruntée à la distribution de Boltzmann, elle fait croître l'entropie sans changer l'ordre des jetons, du décodage glouton en zéro à la loi uniforme à l'infini. Appliquée à chaque pas, elle n'équivaut pas à tempérer la loi jointe des séquences.
  formalism: |
    pᵢ = exp(zᵢ / T) / ∑ⱼ exp(zⱼ / T)
  references: |
    Holtzman et al. | The Curious Case of Neural Text Degeneration | 2020
  related: [softmax, échantillonnage top-p, décodage glouton]
- headword: traduction automatique
  english: machine translation
  domain: language
  acronym: MT
  minLevel: 1
  category: text-task
  texts: |
    Passage d'une langue à une autre fait par un ordinateur : « hello » devient « bonjour ».
    Conversion d'un texte d'une langue vers une autre par un logiciel, qui cherche à en conserver le sens sans intervention humaine.
    Tâche consistant à produire dans une langue cible l'équivalent d'un énoncé source. D'abord fondée sur des règles, puis sur des statistiques, elle emploie des réseaux entraînés sur des corpus parallèles.
    Les modèles neuronaux estiment directement la loi conditionnelle que l'approche du canal bruité factorisait, et la décodent de façon approchée. Cohérence du document, genre grammatical et langues peu dotées restent difficiles ; la pluralité des bonnes réponses limite les métriques de recouvrement comme BLEU.
  formalism: |
    ŷ = argmax P(y | x) = argmax P(x | y) P(y)
    x : source ; y : cible
  references: |
    Brown et al. | The Mathematics of Statistical Machine Translation: Parameter Estimation | 1993
    Sutskever et al. | Sequence to Sequence Learning with Neural Networks | 2014
  related: [traduction automatique neuronale, corpus parallèle, score BLEU, transformeur]
- headword: résumé automatique
  english: automatic summarization
  domain: language
  minLevel: 2
  category: text-task
  texts: |
    Travail d'un ordinateur qui raccourcit un long texte en gardant le plus important.
    Production, par un logiciel, d'une version courte d'un document qui en conserve les idées principales.
    Tâche consistant à condenser un ou plusieurs documents sous une contrainte de longueur. L'approche extractive sélectionne des phrases existantes, tandis que l'approche abstractive en rédige de nouvelles.
    Il faut concilier couverture, faible redondance, cohérence et fidélité, alors que l'importance d'une information dépend du lecteur. Les systèmes abstractifs ajoutent des faits absents de la source, que ROUGE détecte mal ; dans la presse, retenir les premières phrases constitue déjà une référence solide.
  references: |
    Luhn | The Automatic Creation of Literature Abstracts | 1958
  related: [résumé extractif, résumé abstractif, score ROUGE, hallucination]
- headword: analyse de sentiments
  english: sentiment analysis
  domain: language
  aliases: [fouille d'opinions]
  minLevel: 3
  category: text-task
  texts: |
    Travail d'un programme qui devine si l'auteur d'un message est content ou fâché.
    Repérage, par un logiciel, du ton favorable, défavorable ou neutre d'un texte, par exemple dans des avis de clients.
    Tâche de classification qui détermine la polarité de l'opinion exprimée dans un document ou une phrase. Elle s'appuie sur des lexiques de mots évaluatifs ou sur un modèle supervisé.
    Une opinion complète associe un porteur, une cible, un aspect, une polarité et une date, ce qu'une étiquette globale écrase. Portée de la négation, ironie et comparaison déjouent les indices lexicaux, et la polarité d'un même mot varie avec le domaine.
  references: |
    Pang et Lee | Opinion Mining and Sentiment Analysis | 2008
  related: [classification de textes, analyse de sentiments par aspects, classification]
- headword: corpus
  english: corpus
  domain: language
  minLevel: 3
  texts: |
    Grande réserve de textes rassemblés pour être étudiés, comme une bibliothèque pour ordinateur.
    Vaste collection de textes ou d'enregistrements, réunie pour étudier une langue ou pour entraîner un programme à la manier.
    Ensemble de productions langagières sélectionnées selon des critères explicites, brut ou enrichi d'annotations. Il peut être monolingue ou parallèle, général ou spécialisé, et sa composition se reflète dans les modèles qu'il entraîne.
    La linguistique y recherche un échantillon équilibré, le préentraînement un volume que seul le Web fournit. Les filtres de qualité y modifient la représentation des variétés de langue ; doublons, données personnelles et fragments de bancs d'essai favorisent mémorisation et contamination.
  references: |
    Kučera et Francis | Computational Analysis of Present-Day American English | 1967
  related: [jeu de données, corpus parallèle, Common Crawl]
- headword: BERT
  english: BERT
  domain: language
  aliases: [Bidirectional Encoder Representations from Transformers]
  minLevel: 5
  texts: |
    Programme de Google qui a appris à lire en remplissant des millions de textes à trous.
    Modèle présenté par Google en 2018, qui interprète chaque mot grâce à ceux qui le précèdent et à ceux qui le suivent.
    Transformeur réduit à sa partie encodeur, préentraîné à retrouver des jetons masqués d'après leur contexte gauche et droit. On l'ajuste ensuite pour classer des textes, repérer des entités ou extraire des réponses.
    Le préentraînement porte sur 15 % des positions et y ajoute la prédiction de la phrase suivante, que RoBERTa abandonnera. Publié en versions de 110 et 340 millions de paramètres, limité à 512 jetons, il ne définit pas de factorisation autorégressive et se prête mal à la génération.
  formalism: |
    L = −∑ᵢ log p(xᵢ | x′), i ∈ M
    M : positions à prédire ; x′ : texte masqué
  references: |
    Devlin et al. | BERT: Pre-training of Deep Bidirectional Transformers for Language Understanding | 2019
  related: [modèle de langage masqué, RoBERTa, CamemBERT, transformeur]
- headword: GPT
  english: GPT
  domain: language
  aliases: [generative pre-trained transformer]
  minLevel: 3
  texts: |
    Famille de programmes de l'entreprise OpenAI, qui écrivent un texte en ajoutant un mot après l'autre.
    Famille de modèles lancée par OpenAI en 2018, entraînés à prolonger des textes, et sur laquelle a été bâti ChatGPT.
    Lignée de modèles à décodeur seul d'OpenAI, qui apprennent à prédire le jeton suivant. La deuxième version compte 1,5 milliard de paramètres ; la troisième, 175 milliards, a popularisé l'apprentissage en contexte.
    Le masque causal permet de calculer en une passe la perte de toutes les positions, alors que la génération reste séquentielle. Les trois premières versions changent surtout d'échelle, et font passer de l'ajustement par tâche à la description de la tâche dans le prompt.
  formalism: |
    L = −∑ₜ log p(xₜ | x₁, …, xₜ₋₁)
  references: |
    Radford et al. | Improving Language Understanding by Generative Pre-Training | 2018
  related: [ChatGPT, grand modèle de langage, architecture à décodeur seul, BERT]
- headword: modèle de fondation
  english: foundation model
  domain: language
  minLevel: 5
  texts: |
    Gros programme à tout faire, qui sert de socle pour en construire beaucoup d'autres.
    Système entraîné sur des données très nombreuses et variées, textes, images ou sons, qui sert de base commune à beaucoup d'applications.
    Réseau préentraîné à grande échelle sur des données diverses et adaptable à un large éventail de tâches en aval. La notion couvre le texte, mais aussi l'image, le son ou la biologie.
    Proposé à Stanford en 2021, le terme désigne un rôle plutôt qu'une architecture. Il souligne l'émergence de capacités non spécifiées et l'homogénéisation des systèmes : les défauts d'un petit nombre de modèles se propagent à toutes les applications qui en dérivent.
  references: |
    Bommasani et al. | On the Opportunities and Risks of Foundation Models | 2021
  related: [grand modèle de langage, modèle d'IA à usage général, modèle de base, GPT]
