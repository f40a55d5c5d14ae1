- headword: langage naturel
  english: natural language
  domain: language
  aliases: [langue naturelle]
  minLevel: 3
  texts: |
    Façon de parler et d'écrire des humains, comme le français, par opposition aux codes des ordinateurs.
    Toute langue née de l'usage entre les personnes, parlée, écrite ou signée, à la différence des notations inventées pour programmer.
    Système de communication humain qui s'est formé et évolue par l'usage, sans spécification préalable. Contrairement à un langage formel, il est ambigu et son interprétation dépend du contexte.
    L'ambiguïté touche le lexique, la syntaxe et la référence, et la distribution des formes a une longue traîne qu'aucun corpus n'épuise. Les dépendances croisées du suisse allemand dépassent les grammaires hors contexte, d'où l'hypothèse de langues faiblement contextuelles.
  related: [traitement automatique des langues, grammaire formelle, pragmatique]
- headword: génération de texte
  english: text generation
  domain: language
  acronym: NLG
  aliases: [génération automatique de textes, génération en langage naturel]
  minLevel: 3
  category: text-task
  texts: |
    Écriture de phrases par une machine, par exemple pour inventer une histoire ou rédiger une lettre.
    Production automatique de phrases nouvelles et cohérentes par un programme, à partir d'une consigne ou de quelques premiers mots.
    Famille des tâches dont la sortie est un énoncé libre en langue naturelle. Elle associe le plus souvent un modèle de langage, qui note les suites possibles, à une stratégie de décodage.
    Dans les tâches ouvertes, maximiser la probabilité donne des sorties plates et répétitives, tandis qu'échantillonner toute la distribution nuit à la cohérence. La multiplicité des réponses valables affaiblit les métriques à référence ; fluidité, fidélité à la source et diversité s'évaluent séparément.
  references: |
    Reiter et Dale | Building Natural Language Generation Systems | 2000
  related: [modèle de langage, prédiction du jeton suivant, génération de texte à partir de données, IA générative]
- headword: compréhension du langage naturel
  english: natural language understanding
  domain: language
  acronym: NLU
  minLevel: 4
  texts: |
    Travail d'une machine qui cherche ce qu'une phrase veut dire, au-delà des mots employés.
    Branche de l'informatique qui vise à tirer le sens de ce que les gens disent ou écrivent, plutôt qu'à produire des phrases.
    Sous-domaine du traitement des langues qui regroupe les tâches d'interprétation : intentions, entités, relations, implications. Il va du texte vers une représentation du sens, à l'inverse de la génération.
    On ne la mesure qu'indirectement, par des tâches que des artefacts d'annotation permettent parfois de réussir sans traiter le sens ; jeux contrastifs et tests hors distribution le révèlent. La possibilité d'acquérir le sens à partir de la seule forme reste débattue.
  references: |
    Bender et Koller | Climbing towards NLU: On Meaning, Form, and Understanding in the Age of Data | 2020
  related: [traitement automatique des langues, analyse sémantique, détection d'intention, compréhension de lecture automatique]
- headword: tokenisation
  english: tokenization
  domain: language
  aliases: [segmentation en jetons, tokénisation]
  minLevel: 4
  texts: |
    Découpage d'une phrase en petits morceaux, mots ou bouts de mots, avant qu'une machine la lise.
    Étape qui découpe un texte en unités et remplace chacune par un numéro, afin qu'un modèle puisse faire des calculs dessus.
    Conversion d'une chaîne de caractères en une suite de jetons d'un vocabulaire : mots, sous-mots, caractères ou octets. Un modèle doit être utilisé avec le découpage qui a servi à l'entraîner.
    Elle arbitre entre taille du vocabulaire et longueur des séquences. Les langues peu représentées sont plus fragmentées, donc plus coûteuses ; le découpage gêne aussi l'épellation et l'arithmétique. Deux perplexités par jeton ne sont comparables qu'à segmentation identique, d'où la normalisation par octet.
  related: [jeton, sous-mot, codage par paires d'octets, tokenisation unigramme]
- headword: vocabulaire
  english: vocabulary
  domain: language
  minLevel: 4
  texts: |
    Liste de tous les mots et bouts de mots qu'une machine sait lire et écrire.
    Répertoire fixe des unités de texte connues d'un modèle, où chacune porte un numéro, et dans lequel il puise pour écrire.
    Ensemble fini des jetons qu'un modèle peut recevoir ou produire. Sa taille fixe le nombre de lignes de la matrice de plongements et la dimension de la distribution de sortie.
    L'agrandir raccourcit les séquences, mais alourdit la softmax et multiplie les jetons sous-entraînés, aux effets erratiques. Inclure les 256 octets supprime les inconnus. L'étendre après le préentraînement demande d'initialiser de nouveaux plongements, par exemple à la moyenne de leurs fragments, puis de les entraîner.
  formalism: |
    paramètres des plongements = |V| × d
    |V| : nombre de jetons ; d : dimension
  related: [jeton, tokenisation, mot hors vocabulaire]
- headword: plongement lexical
  english: word embedding
  domain: language
  aliases: [plongement de mots, vecteur de mot]
  minLevel: 5
  texts: |
    Place donnée à un mot sur une sorte de carte, où « chat » se trouve tout près de « chien ».
    Liste de nombres attribuée une fois pour toutes à un mot, de sorte que des mots de sens voisin aient des listes voisines.
    Vecteur dense associé à un mot du vocabulaire, appris d'après ses contextes d'emploi. Dans sa forme statique, il est le même pour toutes les occurrences, et se compare par similarité cosinus.
    Méthodes prédictives et méthodes par comptage factorisent des statistiques de cooccurrence voisines. Un vecteur unique mêle les sens d'un mot, rapproche les antonymes et reprend les stéréotypes du corpus. Deux espaces appris séparément doivent être alignés, par exemple par rotation, avant toute comparaison.
  references: |
    Bengio et al. | A Neural Probabilistic Language Model | 2003
  related: [plongement, word2vec, plongement contextuel, GloVe]
- headword: prédiction du jeton suivant
  english: next-token prediction
  domain: language
  aliases: [modélisation causale du langage, prédiction du mot suivant]
  minLevel: 4
  texts: |
    Jeu d'entraînement où une machine devine le mot qui vient après « Il était une… ».
    Exercice de base des modèles de langage, qui consiste à estimer, d'après le début d'un texte, quel morceau de mot va suivre.
    Objectif autosupervisé qui minimise l'entropie croisée de chaque élément d'un texte sachant ceux qui le précèdent. Toutes les positions fournissent un signal, sans aucune annotation.
    Il maximise la vraisemblance de la séquence entière et équivaut à une compression sans perte par codage arithmétique ; l'entropie de la source borne la perte attendue. Il récompense l'imitation du corpus, non la vérité. Une cible locale n'empêche pas les représentations d'anticiper la suite.
  formalism: |
    L = −(1/n) ∑ₜ ln p(xₜ | x₁, …, xₜ₋₁)
  related: [modèle de langage, modèle autorégressif, prédiction multijeton, saisie prédictive]
- headword: ingénierie de prompt
  english: prompt engineering
  domain: language
  aliases: [ingénierie des invites, rédactique]
  minLevel: 3
  texts: |
    Art de bien formuler sa demande à une intelligence artificielle pour obtenir une meilleure réponse.
    Travail de rédaction et d'essai des consignes données à un modèle, en précisant le but, le format attendu et parfois des exemples.
    Conception itérative de la formulation des instructions et des exemples soumis à un modèle, sans modifier ses poids. Les variantes se comparent sur un jeu de cas représentatifs.
    Les résultats sont sensibles à l'ordre des exemples et à des détails de format, et se transfèrent mal d'un modèle à l'autre. Multiplier les essais surajuste le jeu de développement. La recherche peut s'automatiser ; aucune formulation ne constitue une barrière de sécurité.
  related: [prompt, ingénierie de contexte, apprentissage en contexte, gabarit de prompt]
- headword: prompt système
  english: system prompt
  domain: language
  aliases: [message système, invite système]
  minLevel: 4
  texts: |
    Consignes données à un assistant artificiel avant la conversation, pour lui dire comment se comporter.
    Texte placé par le concepteur avant les messages de l'utilisateur, souvent sans être affiché, qui fixe le rôle, le ton et les limites d'un assistant.
    Message de tête d'une conversation, marqué par un rôle particulier, qui porte les instructions valables pour tous les tours. Le modèle est entraîné à lui donner priorité sur les demandes de l'utilisateur.
    Cette priorité est un comportement appris, non un contrôle d'accès : une injection peut la contourner et le contenu peut être extrait, si bien qu'aucun secret ne doit y figurer. Il occupe la fenêtre de contexte à chaque appel, mais sa stabilité se prête à la mise en cache.
  references: |
    Wallace et al. | The Instruction Hierarchy: Training LLMs to Prioritize Privileged Instructions | 2024
  related: [prompt, gabarit de conversation, injection de prompt, fuite de prompt]
- headword: IA agentique
  english: agentic AI
  domain: language
  aliases: [agent d'IA]
  minLevel: 3
  texts: |
    Programmes qui ne font pas que répondre : ils enchaînent seuls des actions pour accomplir une mission.
    Systèmes qui poursuivent un objectif en plusieurs étapes, en choisissant eux-mêmes leurs actions, comme chercher sur le Web ou modifier un fichier.
    Approche où un modèle de langage dirige une boucle de décision, d'action et d'observation jusqu'à atteindre un but. Contrairement à une chaîne prédéfinie, c'est le modèle qui choisit les étapes et les outils.
    Sans mécanisme de correction, la probabilité de succès décroît géométriquement avec le nombre d'étapes. Lire des contenus non fiables tout en détenant des droits d'action expose à l'injection indirecte. Moindre privilège, isolement, budgets et validation humaine des actes irréversibles bornent les dégâts.
  related: [appel d'outils, ReAct, orchestration d'agents, agent de navigation web]
- headword: appel d'outils
  english: tool calling
  domain: language
  aliases: [appel de fonctions, function calling]
  minLevel: 4
  texts: |
    Possibilité pour un assistant artificiel de demander l'aide d'un autre programme, comme une calculatrice.
    Capacité d'un modèle à réclamer l'exécution d'un service extérieur, comme la météo ou un agenda, puis à utiliser le résultat dans sa réponse.
    Mécanisme par lequel un modèle émet le nom d'une fonction et ses arguments dans un format structuré. L'application, et non le modèle, exécute la fonction, puis ajoute le résultat au contexte.
    Les fonctions sont décrites par des schémas, que le décodage contraint peut faire respecter sans garantir la pertinence des valeurs. La sélection se dégrade quand les outils sont nombreux ou voisins. L'hôte doit valider arguments et autorisations, et traiter les résultats comme des données non fiables.
  references: |
    Schick et al. | Toolformer: Language Models Can Teach Themselves to Use Tools | 2023
  related: [IA agentique, Model Context Protocol, sortie structurée, ReAct]
- headword: modèle de raisonnement
  english: reasoning model
  domain: language
  minLevel: 4
  texts: |
    Programme entraîné à écrire un long brouillon avant de répondre aux questions difficiles.
    Assistant spécialement entraîné à détailler et à vérifier des étapes intermédiaires avant de conclure, ce qui l'aide en mathématiques et en programmation.
    Grand modèle de langage post-entraîné, souvent par renforcement sur des problèmes vérifiables, à produire une longue chaîne de pensée avant sa réponse. Il échange du calcul à l'inférence contre de l'exactitude.
    Vérification et retour en arrière peuvent se renforcer sous une récompense portant sur le seul résultat, puis se transmettre par distillation. La trace ne reflète pas toujours les causes de la réponse, et l'allonger n'aide pas systématiquement. La part des capacités créées plutôt que révélées est débattue.
  related: [chaîne de pensée, calcul à l'inférence, jeton de raisonnement, DeepSeek-R1]
- headword: petit modèle de langage
  english: small language model
  domain: language
  acronym: SLM
  minLevel: 4
  texts: |
    Programme d'écriture assez léger pour fonctionner dans un téléphone, même sans Internet.
    Générateur de texte de taille réduite, moins savant que les plus gros mais plus rapide et économe, utilisable sur un appareil personnel.
    Modèle génératif de texte dimensionné pour un matériel modeste, typiquement de quelques centaines de millions à quelques milliards de paramètres. Aucun seuil officiel ne le sépare des grands modèles.
    On l'obtient par distillation, élagage ou entraînement bien au-delà de l'optimum de calcul, pour réduire le coût d'inférence. Sa capacité limite surtout les connaissances rares et le multilinguisme. Les plongements y pèsent une part notable des paramètres, et la bande passante mémoire borne sa vitesse.
  related: [grand modèle de langage, IA embarquée, Gemma, Mistral 7B]
- headword: modèle de base
  english: base model
  domain: language
  minLevel: 5
  texts: |
    Programme qui a beaucoup lu et sait continuer un texte, mais n'a pas encore appris à obéir.
    Version brute d'un générateur de texte, issue de sa première phase d'entraînement, qui prolonge un document au lieu de répondre comme un assistant.
    Modèle de langage tel qu'il sort du préentraînement, avant tout ajustement par instructions ou par préférences. On le pilote en lui donnant un début de document ou quelques exemples.
    Il approche la distribution de son corpus : ses sorties sont plus variées et ses probabilités souvent mieux calibrées qu'après alignement, mais il n'a ni format de dialogue ni refus fiables. La frontière se brouille lorsque des données d'instructions entrent dans la fin du préentraînement.
  related: [modèle de fondation, préentraînement, post-entraînement, ajustement par instructions]
- headword: ajustement par instructions
  english: instruction tuning
  domain: language
  minLevel: 5
  texts: |
    Leçon où une machine apprend à suivre toutes sortes de consignes : traduis, résume, explique.
    Entraînement complémentaire sur des consignes très variées, accompagnées de bonnes réponses, pour qu'un modèle sache aussi en suivre de nouvelles.
    Ajustement fin d'un modèle préentraîné sur de nombreuses tâches formulées en langue naturelle. Il vise la généralisation, sans exemple, à des consignes absentes de l'entraînement.
    La diversité des tâches et la qualité des réponses comptent davantage que le nombre d'exemples par tâche. L'évaluation doit écarter des familles entières de tâches. Il enseigne surtout un format d'interaction : imposer des réponses que le modèle ne connaît pas peut encourager les hallucinations.
  references: |
    Wei et al. | Finetuned Language Models Are Zero-Shot Learners | 2022
  related: [ajustement fin supervisé, post-entraînement, ajustement fin, Self-Instruct]
- headword: post-entraînement
  english: post-training
  domain: language
  minLevel: 5
  texts: |
    Ensemble des leçons qui changent une machine ayant beaucoup lu en assistant utile et poli.
    Seconde grande phase de la fabrication d'un modèle de langage, qui regroupe toutes les étapes lui apprenant à dialoguer, à raisonner et à refuser.
    Ensemble des étapes qui transforment un modèle de base en assistant : ajustement supervisé, optimisation des préférences et apprentissage par renforcement. Il façonne le comportement plus qu'il n'ajoute de connaissances.
    Il procède souvent par cycles, le modèle courant produisant les données filtrées du suivant. Une pénalité de Kullback-Leibler ou du rejeu limite les régressions. Les signaux imparfaits induisent verbosité, complaisance ou détournement de récompense, et la diversité des sorties tend à baisser.
  references: |
    Ouyang et al. | Training Language Models to Follow Instructions with Human Feedback | 2022
  related: [ajustement par instructions, ajustement fin supervisé, ajustement fin, préentraînement]
- headword: loi d'échelle
  english: scaling law
  domain: language
  minLevel: 5
  texts: |
    Règle qui prévoit combien une machine progressera si on l'agrandit et qu'on lui donne plus à lire.
    Relation observée selon laquelle l'erreur d'un modèle baisse de façon régulière quand augmentent sa taille, ses données et le calcul employé.
    Relation empirique, en loi de puissance, entre la perte d'un modèle et ses paramètres, ses données ou son budget de calcul. Ajustée sur de petits entraînements, elle sert à dimensionner les grands.
    Ses coefficients dépendent des données et du protocole : Kaplan et ses coauteurs privilégiaient la taille, Hoffmann et les siens une croissance égale des paramètres et des jetons. Elle prédit mieux la perte que les scores en aval. Répétition des données et coût d'inférence déplacent l'optimum.
  formalism: |
    L(N, D) = E + A / N^α + B / D^β
    N : paramètres ; D : jetons
    E : perte irréductible
  references: |
    Kaplan et al. | Scaling Laws for Neural Language Models | 2020
    Hoffmann et al. | Training Compute-Optimal Large Language Models | 2022
  related: [Chinchilla, capacité émergente, loi de puissance]
- headword: capacité émergente
  english: emergent ability
  domain: language
  minLevel: 5
  texts: |
    Talent qui semble apparaître d'un coup quand un programme devient assez grand.
    Compétence absente des petits modèles et présente chez les grands, sans avoir été visée, comme réussir des calculs à plusieurs chiffres.
    Aptitude dont le score reste au niveau du hasard jusqu'à une certaine échelle, puis augmente nettement. On ne peut donc pas la prévoir en extrapolant les résultats de modèles plus petits.
    La discontinuité peut venir de la métrique : si chaque jeton est juste avec une probabilité p, une correspondance exacte sur n jetons vaut environ pⁿ. Des mesures continues lissent beaucoup de ces courbes, sans rendre pour autant prévisible le seuil d'utilité pratique.
  references: |
    Wei et al. | Emergent Abilities of Large Language Models | 2022
    Schaeffer et al. | Are Emergent Abilities of Large Language Models a Mirage? | 2023
  related: [loi d'échelle, grand modèle de langage, apprentissage en contexte]
- headword: date de coupure des connaissances
  english: knowledge cutoff
  domain: language
  aliases: [date limite des connaissances]
  minLevel: 3
  texts: |
    Moment où une machine a cessé de lire : elle ignore ce qui s'est passé ensuite.
    Limite dans le temps des textes ayant servi à entraîner un modèle, qui ne connaît pas les événements postérieurs sauf si on les lui fournit.
    Borne temporelle des données d'entraînement d'un modèle, au-delà de laquelle ses poids ne contiennent aucune information. La recherche documentaire la contourne en apportant les faits dans le contexte.
    La borne effective varie selon les sources et précède souvent la borne déclarée : les derniers mois sont sous-représentés, et les collectes contiennent d'anciennes versions des pages. Le modèle l'estime mal lui-même. Évaluer sur des documents postérieurs réduit le risque de contamination.
  related: [mémoire paramétrique, génération augmentée par récupération, préentraînement]
- headword: moteur de recherche
  english: search engine
  domain: language
  minLevel: 2
  texts: |
    Outil où l'on tape quelques mots pour trouver des pages sur Internet.
    Service qui explore et répertorie des pages à l'avance, puis affiche en un instant une liste de liens classés pour chaque demande.
    Logiciel qui collecte des documents, les indexe et renvoie une liste ordonnée de résultats pour une requête. Le classement combine correspondance du contenu, popularité, fraîcheur et contexte de l'utilisateur.
    La contrainte de latence impose une cascade : sélection peu coûteuse sur un index réparti, puis modèles de classement de plus en plus lourds. Les clics fournissent une supervision abondante, mais biaisée par la position, et les éditeurs adaptent leurs pages aux critères de classement.
  references: |
    Brin et Page | The Anatomy of a Large-Scale Hypertextual Web Search Engine | 1998
  related: [recherche d'information, robot d'indexation, index inversé, PageRank]
- headword: correcteur orthographique
  english: spell checker
  domain: language
  aliases: [vérificateur d'orthographe]
  minLevel: 1
  texts: |
    Outil qui souligne en rouge les mots mal écrits et propose la bonne façon de les écrire.
    Logiciel qui repère les mots absents de son dictionnaire ou mal tapés, et suggère les mots existants les plus proches.
    Système qui détecte les graphies erronées, engendre des candidats à faible distance d'édition et les classe. Les erreurs qui forment un autre mot existant ne se repèrent qu'en contexte.
    Le canal bruité combine un modèle d'erreur, fondé sur le clavier ou la phonétique, et un modèle de langage. Agrandir le lexique réduit les fausses alertes, mais masque des fautes derrière des mots rares. Les langues à morphologie riche demandent des règles d'affixes ou des transducteurs.
  formalism: |
    correction = argmax P(x | w) P(w), sur les w
    x : forme saisie ; w : mot candidat
  references: |
    Damerau | A Technique for Computer Detection and Correction of Spelling Errors | 1964
  related: [correction grammaticale, distance de Levenshtein, modèle du canal bruité, saisie prédictive]
- headword: saisie prédictive
  english: predictive text
  domain: language
  aliases: [saisie intuitive, clavier prédictif]
  minLevel: 2
  texts: |
    Aide du téléphone qui propose la fin d'un mot, ou le suivant, pendant qu'on écrit.
    Fonction d'un clavier qui suggère les mots les plus probables d'après les lettres déjà tapées et les habitudes de son utilisateur.
    Aide à la frappe qui classe les complétions possibles d'un préfixe grâce à un modèle de langage léger. On l'évalue notamment par la proportion de frappes économisées.
    Sur écran tactile, le décodeur combine un modèle spatial des appuis et un modèle linguistique, sous de fortes contraintes de latence. Lire les suggestions a un coût qui peut annuler le gain de temps. La personnalisation expose des données privées, d'où l'apprentissage local ou fédéré.
  references: |
    Hard et al. | Federated Learning for Mobile Keyboard Prediction | 2018
  related: [prédiction du jeton suivant, correcteur orthographique, modèle de langage]
- headword: système de questions-réponses
  english: question answering
  domain: language
  acronym: QA
  minLevel: 3
  texts: |
    Programme à qui l'on demande « Quelle est la capitale du Pérou ? » et qui dit directement « Lima ».
    Logiciel qui fournit directement le renseignement demandé en langage courant, au lieu d'une liste de documents à lire.
    Dispositif qui renvoie une information précise à une interrogation en langue naturelle, à partir de textes, d'une base de connaissances ou de ses paramètres. Le résultat est extrait ou généré.
    En domaine ouvert, un module de recherche précède le lecteur, et son rappel plafonne l'exactitude d'un lecteur extractif. Ambiguïté, présupposés faux et faits changeants demandent de savoir s'abstenir. La correspondance exacte et le score F1 pénalisent les reformulations correctes.
  references: |
    Chen et al. | Reading Wikipedia to Answer Open-Domain Questions | 2017
  related: [compréhension de lecture automatique, agent conversationnel, génération augmentée par récupération, Watson]
- headword: classification de textes
  english: text classification
  domain: language
  aliases: [catégorisation de textes]
  minLevel: 4
  category: text-task
  texts: |
    Tri automatique de messages ou d'articles dans des cases, comme « sport », « cuisine » ou « publicité ».
    Tâche qui consiste à ranger un document entier dans une ou plusieurs catégories fixées à l'avance, d'après son contenu.
    Attribution à un document d'étiquettes prises dans un ensemble prédéfini. Elle repose sur un modèle linéaire appliqué à un sac de mots, sur un encodeur ajusté ou sur un modèle guidé par prompt.
    Un modèle linéaire sur TF-IDF reste une référence solide pour le thème, moins lorsque l'ordre des mots ou la négation importent. Les classifieurs exploitent volontiers des indices de source ou d'époque : un découpage aléatoire surestime alors les performances. Les classes rares demandent une macro-moyenne.
  references: |
    Sebastiani | Machine Learning in Automated Text Categorization | 2002
  related: [analyse de sentiments, détection d'intention, filtre antispam, classification]
- headword: reconnaissance d'entités nommées
  english: named entity recognition
  domain: language
  acronym: NER
  aliases: [REN]
  minLevel: 5
  category: text-task
  texts: |
    Travail d'une machine qui surligne dans un texte les noms de personnes, de lieux et d'entreprises.
    Repérage automatique des noms propres, des dates ou des montants dans un texte, avec leur type : personne, lieu, organisation.
    Tâche qui délimite les mentions de personnes, de lieux, d'organisations ou d'autres types, et attribue à chacune sa catégorie. On la traite souvent comme un étiquetage de séquences au format BIO.
    L'évaluation usuelle est un score F1 par mention, exigeant frontières et type exacts. Les mentions imbriquées ou discontinues échappent à l'étiquetage plat et demandent des modèles par segments. Le recouvrement des noms entre entraînement et test masque une généralisation médiocre aux entités nouvelles.
  references: |
    Lample et al. | Neural Architectures for Named Entity Recognition | 2016
  related: [liage d'entités, extraction d'information, étiquetage de séquences, format BIO]
- headword: recherche d'information
  english: information retrieval
  domain: language
  acronym: RI
  aliases: [recherche documentaire]
  minLevel: 5
  texts: |
    Science qui étudie comment retrouver les bons documents dans une immense bibliothèque.
    Domaine de l'informatique qui étudie comment trouver et classer, dans une grande collection, les documents utiles à une demande.
    Discipline qui traite de l'indexation de documents peu structurés et de leur classement par pertinence pour un besoin exprimé par une requête. Contrairement à l'interrogation d'une base de données, la correspondance y est graduée.
    Ordonner par probabilité de pertinence est optimal si les documents sont jugés indépendamment, ce qui néglige la redondance. Le paradigme de Cranfield évalue sur des jugements figés et incomplets, qui peuvent défavoriser un système retrouvant des documents jamais examinés.
  references: |
    Manning et al. | Introduction to Information Retrieval | 2008
  related: [moteur de recherche, recherche sémantique, BM25, index inversé]
- headword: recherche sémantique
  english: semantic search
  domain: language
  minLevel: 4
  texts: |
    Façon de chercher par le sens : on tape « vélo » et on trouve aussi « bicyclette ».
    Manière de retrouver des documents d'après ce qu'ils veulent dire, même s'ils ne contiennent aucun des mots de la demande.
    Approche qui apparie requête et documents selon leur signification plutôt que leurs termes communs. Elle s'appuie sur des plongements ou sur des ressources explicites, comme une ontologie ou un graphe de connaissances.
    Elle réduit le décalage de vocabulaire, mais proximité de sens n'est pas pertinence : négations, nombres et identifiants exacts sont mal distingués. Une recherche de voisins renvoie toujours des résultats, et ses scores non calibrés compliquent le choix d'un seuil, d'où l'association à un moteur lexical.
  related: [recherche dense, recherche hybride, recherche d'information, expansion de requête]
- headword: base de données vectorielle
  english: vector database
  domain: language
  aliases: [base vectorielle]
  minLevel: 5
  texts: |
    Grand rangement informatique où textes et images sont classés par ressemblance, pour retrouver vite les plus proches.
    Logiciel qui stocke des millions de listes de nombres décrivant des contenus, et renvoie celles qui ressemblent le plus à une liste donnée.
    Système de stockage de plongements, interrogé par recherche des plus proches voisins. À un index, souvent approché, il ajoute la persistance, les mises à jour et le filtrage par métadonnées.
    L'index, graphe de proximité ou listes inversées quantifiées, arbitre entre rappel, latence et mémoire. Filtrer après la recherche peut vider les résultats ; filtrer pendant peut déconnecter le graphe. Changer de modèle de plongement impose de réencoder toute la collection.
  related: [HNSW, recherche approchée des plus proches voisins, recherche dense, Faiss]
- headword: génération de code
  english: code generation
  domain: language
  minLevel: 4
  category: text-task
  texts: |
    Écriture d'un programme par une machine, à partir d'une phrase qui dit ce qu'il doit faire.
    Tâche qui consiste à produire automatiquement des instructions dans un langage de programmation, d'après une description ou un début de fichier.
    Production d'un programme source par un modèle, conditionnée par une spécification en langue naturelle ou par son contexte. On l'évalue en exécutant des tests plutôt qu'en comparant les textes.
    L'exécution fournit un vérificateur, utile au filtrage d'échantillons et au renforcement, mais des tests incomplets acceptent des programmes faux. Contrairement à la synthèse déductive, elle n'apporte aucune preuve. Interfaces inventées, vulnérabilités et contamination des bancs d'essai sont ses écueils connus.
  references: |
    Chen et al. | Evaluating Large Language Models Trained on Code | 2021
  related: [assistant de programmation, vibe coding, synthèse de programmes, texte vers SQL]
- headword: assistant de programmation
  english: coding assistant
  domain: language
  aliases: [assistant de code]
  minLevel: 4
  texts: |
    Type d'outil qui aide à écrire des logiciels, en proposant des lignes et en expliquant les erreurs.
    Catégorie de logiciels qui accompagnent un développeur dans son éditeur, pour compléter, expliquer, tester ou corriger son travail.
    Outil qui intègre un modèle de langage à un environnement de développement et lui fournit le contexte du projet. Il va de la complétion en ligne à l'agent qui modifie des fichiers et lance des commandes.
    Sa qualité dépend de la sélection du contexte et des retours du compilateur ou des tests. Le taux d'acceptation ne mesure pas la productivité, dont les gains varient selon la tâche et l'expérience. L'accès au dépôt et au terminal expose aux fuites de secrets et aux injections.
  related: [GitHub Copilot, génération de code, vibe coding, complétion au milieu]
- headword: vibe coding
  english: vibe coding
  domain: language
  minLevel: 4
  texts: |
    Façon de créer une application en discutant avec une machine, sans lire ce qu'elle a écrit.
    Pratique qui consiste à décrire un logiciel à une IA et à accepter ses propositions en jugeant seulement le résultat visible.
    Mode de développement où l'on délègue l'écriture à un modèle sans relire le programme, en itérant sur son comportement. L'expression a été lancée par Andrej Karpathy en février 2025.
    L'absence de relecture le distingue de la programmation assistée, même si l'usage confond souvent les deux. Adapté aux prototypes jetables, il laisse passer ce qu'un essai ne montre pas : failles de contrôle d'accès, cas limites, duplications et dette que personne ne sait plus résorber.
  related: [assistant de programmation, génération de code, IA agentique]
- headword: ChatGPT
  english: ChatGPT
  domain: language
  minLevel: 2
  texts: |
    Assistant de l'entreprise OpenAI, sorti en 2022, avec qui l'on discute pour poser des questions ou écrire.
    Service de conversation lancé par OpenAI en novembre 2022, qui a fait connaître l'IA générative au grand public.
    Agent conversationnel d'OpenAI, ouvert au public le 30 novembre 2022. Il reposait à l'origine sur un modèle de la série GPT-3.5, adapté au dialogue par supervision puis par renforcement à partir de retours humains.
    Le nom désigne un produit, non un modèle : il combine des modèles successifs, des instructions système, des outils et des filtres. Ces éléments changeant sans que les poids soient publiés, une expérience menée dans l'interface est difficile à reproduire et doit préciser sa date et sa version.
  related: [GPT, InstructGPT, agent conversationnel]
- headword: Claude
  english: Claude
  domain: language
  minLevel: 3
  texts: |
    Assistant de l'entreprise Anthropic, qui discute, lit des documents et aide à écrire ou à programmer.
    Assistant conversationnel lancé en 2023 par la société américaine Anthropic, dont le comportement est guidé par des principes écrits.
    Famille de grands modèles de langage d'Anthropic, et assistant du même nom, rendus publics en 2023. Leur post-entraînement fait notamment appel à l'IA constitutionnelle.
    Dans cette méthode, un modèle critique et compare des réponses selon des principes explicites, ce qui remplace une partie des annotations humaines. La troisième génération a introduit en 2024 les gammes Haiku, Sonnet et Opus. Distribués sans leurs poids, ces modèles s'étudient de l'extérieur par leur comportement.
  references: |
    Bai et al. | Constitutional AI: Harmlessness from AI Feedback | 2022
  related: [agent conversationnel, grand modèle de langage, IA constitutionnelle]
- headword: Gemini
  english: Gemini
  domain: language
  minLevel: 3
  texts: |
    Assistant de Google, à qui l'on peut écrire, parler ou montrer des images.
    Famille de modèles présentée par Google fin 2023, qui traite texte, images, sons et vidéos, et a donné son nom à l'assistant d'abord appelé Bard.
    Famille de modèles multimodaux de Google DeepMind, annoncée en décembre 2023 pour succéder à PaLM 2. Elle est entraînée conjointement sur du texte, des images, du son et de la vidéo.
    La première génération, des transformeurs décodeurs entraînés sur TPU, se déclinait en Ultra, Pro et Nano, cette dernière distillée pour les téléphones. La version 1.5 Pro a adopté un mélange d'experts et un contexte de l'ordre du million de jetons. Gemma en est la parente à poids ouverts.
  references: |
    Gemini Team | Gemini: A Family of Highly Capable Multimodal Models | 2023
  related: [Gemma, PaLM, agent conversationnel, apprentissage multimodal]
- headword: Llama
  english: Llama
  domain: language
  minLevel: 4
  texts: |
    Famille de programmes d'écriture de l'entreprise Meta, que l'on peut télécharger sur son propre ordinateur.
    Série de modèles de langage lancée par Meta en 2023, dont les poids téléchargeables ont servi de point de départ à de nombreux dérivés.
    Famille de grands modèles de langage à poids ouverts de Meta. La première version, de 7 à 65 milliards de paramètres, a montré qu'un modèle plus petit, entraîné plus longtemps, pouvait égaler de bien plus grands.
    Son décodeur associe prénormalisation RMSNorm, SwiGLU et encodage rotatif, recette largement reprise ; l'attention à requêtes groupées arrive avec la deuxième génération. D'abord réservée à la recherche, sa licence a ensuite permis l'usage commercial sous des restrictions incompatibles avec la définition de l'open source.
  references: |
    Touvron et al. | LLaMA: Open and Efficient Foundation Language Models | 2023
  related: [grand modèle de langage, architecture à décodeur seul, llama.cpp, Mistral 7B]
- headword: Mistral 7B
  english: Mistral 7B
  domain: language
  minLevel: 5
  texts: |
    Premier programme d'écriture d'une jeune entreprise parisienne, assez petit et offert à tous en 2023.
    Modèle de langage d'environ sept milliards de paramètres, diffusé librement en septembre 2023 par une entreprise française fondée la même année.
    Transformeur décodeur dense de 7,3 milliards de paramètres, publié en 2023 sous licence Apache 2.0 par une société parisienne. Il dépassait Llama 2 13B sur les bancs d'essai rapportés par ses auteurs.
    Ses 32 couches emploient 32 têtes de requête pour 8 têtes de clés et de valeurs. La première version limite l'attention à une fenêtre glissante de 4 096 jetons, avec un cache circulaire. Le corpus n'est pas documenté, ce qui empêche d'attribuer les gains à l'architecture.
  references: |
    Jiang et al. | Mistral 7B | 2023
  related: [Mixtral, Llama, attention à fenêtre glissante, petit modèle de langage]
- headword: Mixtral
  english: Mixtral
  domain: language
  aliases: [Mixtral 8x7B]
  minLevel: 6
  texts: |
    Programme d'écriture français qui, à chaque étape, fait travailler deux spécialistes choisis parmi huit.
    Modèle de langage français diffusé librement fin 2023, qui n'active que deux de ses huit sous-réseaux par couche pour chaque morceau de texte.
    Mélange d'experts parcimonieux à poids ouverts de Mistral AI, dont chaque couche dirige un jeton vers deux blocs denses sur huit. La version 8x7B compte environ 47 milliards de paramètres, dont 13 milliards actifs par jeton.
    Le total n'atteint pas 56 milliards, car l'attention et les plongements ne sont pas dupliqués. Le calcul suit les paramètres actifs, la mémoire leur totalité. L'analyse des auteurs ne trouve pas de spécialisation nette par domaine, mais des régularités syntaxiques et entre jetons consécutifs.
  references: |
    Jiang et al. | Mixtral of Experts | 2024
  related: [Mistral 7B, mélange d'experts, routeur d'experts]
- headword: DeepSeek-R1
  english: DeepSeek-R1
  domain: language
  minLevel: 5
  texts: |
    Programme chinois offert à tous début 2025, qui montre son long brouillon avant de répondre.
    Modèle chinois téléchargeable, publié en janvier 2025, qui a appris à résoudre des problèmes pas à pas en étant récompensé pour ses résultats justes.
    Modèle de raisonnement à poids ouverts de janvier 2025, entraîné par l'algorithme GRPO avec des récompenses en grande partie vérifiables. C'est un mélange d'experts de 671 milliards de paramètres, dont 37 milliards actifs par jeton.
    La variante Zero, sans ajustement supervisé préalable, allonge d'elle-même ses traces, mais mélange les langues et se lit mal. La version finale alterne donc supervision et renforcement. Les petits modèles diffusés sous ce nom sont des Qwen et des Llama distillés sur ses sorties.
  references: |
    DeepSeek-AI | DeepSeek-R1: Incentivizing Reasoning Capability in LLMs via Reinforcement Learning | 2025
  related: [modèle de raisonnement, GRPO, renforcement à récompenses vérifiables]
- headword: Qwen
  english: Qwen
  domain: language
  aliases: [Tongyi Qianwen]
  minLevel: 5
  texts: |
    Famille de programmes d'écriture de toutes tailles, créée par l'entreprise chinoise Alibaba.
    Série de modèles de langage lancée par Alibaba en 2023, qui maîtrise de nombreuses langues et dont beaucoup de versions sont téléchargeables.
    Famille de modèles multilingues d'Alibaba Cloud, denses ou à mélange d'experts, souvent à poids ouverts. Elle comprend des variantes pour le code, les mathématiques, l'image et le son.
    Les premières générations reprennent un décodeur proche de Llama, avec un vocabulaire d'environ 150 000 jetons qui comprime bien le chinois. L'éventail des tailles en fait un support courant de distillation et d'expériences. Les licences varient selon les versions, et les corpus ne sont pas publiés.
  references: |
    Bai et al. | Qwen Technical Report | 2023
  related: [grand modèle de langage, modèle multilingue, Llama]
- headword: Gemma
  english: Gemma
  domain: language
  minLevel: 5
  texts: |
    Famille de petits programmes d'écriture de Google, que chacun peut télécharger et faire tourner chez soi.
    Série de modèles de langage légers et téléchargeables, lancée par Google en 2024 à partir des recherches menées pour ses grands modèles.
    Famille de modèles à poids ouverts de Google DeepMind, issue des travaux sur Gemini. Ses premières versions, de février 2024, étaient des décodeurs proposés en deux tailles, 2B et 7B.
    Son vocabulaire d'environ 256 000 jetons donne un poids important aux plongements. La deuxième génération alterne attention locale et globale et préentraîne ses petites tailles par distillation ; la troisième accepte des images. Les auto-encodeurs parcimonieux de Gemma Scope en font un terrain d'étude pour l'interprétabilité.
  references: |
    Gemma Team | Gemma: Open Models Based on Gemini Research and Technology | 2024
  related: [Gemini, petit modèle de langage, Llama]
- headword: BLOOM
  english: BLOOM
  domain: language
  minLevel: 5
  texts: |
    Programme qui écrit en quarante-six langues, fabriqué par des centaines de chercheurs sur un ordinateur géant français.
    Grand modèle de langage multilingue publié en 2022 par le collectif international BigScience, et entraîné en France sur le supercalculateur Jean Zay.
    Transformeur décodeur de 176 milliards de paramètres, issu du projet collaboratif BigScience. Son corpus documenté, ROOTS, couvre 46 langues naturelles et 13 langages de programmation.
    Il emploie ALiBi et une normalisation après les plongements. Avec moins de 400 milliards de jetons, il est sous-entraîné au sens de Chinchilla. Sa licence RAIL ouvre les poids tout en interdisant certains usages, et son empreinte carbone a fait l'objet d'une analyse détaillée.
  references: |
    BigScience Workshop | BLOOM: A 176B-Parameter Open-Access Multilingual Language Model | 2022
  related: [modèle multilingue, supercalculateur Jean Zay, grand modèle de langage]
- headword: PaLM
  english: PaLM
  domain: language
  aliases: [Pathways Language Model]
  minLevel: 6
  texts: |
    Énorme programme d'écriture présenté par Google en 2022, remarqué parce qu'il savait expliquer des blagues.
    Modèle de langage de 540 milliards de paramètres, présenté par Google en 2022, qui a montré l'intérêt de détailler un raisonnement par étapes.
    Transformeur décodeur dense de Google, à 540 milliards de paramètres, entraîné sur 780 milliards de jetons. Le système Pathways répartissait le calcul sur 6 144 puces TPU v4.
    Il combine attention multirequête, SwiGLU, encodage rotatif et calcul parallèle des sous-blocs d'attention et denses. Son article a proposé le taux d'utilisation des FLOPS du modèle comme mesure d'efficacité. Les pics de perte étaient contournés en reprenant un point de contrôle et en sautant des lots.
  references: |
    Chowdhery et al. | PaLM: Scaling Language Modeling with Pathways | 2022
  related: [Gemini, grand modèle de langage, chaîne de pensée]
- headword: Chinchilla
  english: Chinchilla
  domain: language
  minLevel: 6
  texts: |
    Programme de 2022 qui a battu un rival quatre fois plus gros, simplement en lisant davantage.
    Modèle de DeepMind qui a montré en 2022 que les grands modèles de l'époque étaient trop gros pour la quantité de texte qu'ils lisaient.
    Modèle de 70 milliards de paramètres, entraîné sur 1 400 milliards de jetons, qui surpasse Gopher à budget de calcul égal. Il établit que paramètres et données doivent croître dans les mêmes proportions.
    Le rapport d'environ vingt jetons par paramètre minimise la perte pour un budget d'entraînement fixé, en supposant des données non répétées. Il ignore le coût d'inférence, qui justifie des modèles plus petits entraînés bien plus longtemps. Une réplication a corrigé l'un des trois ajustements de l'article.
  formalism: |
    C ≈ 6 N D ; à l'optimum, D ≈ 20 N
    C : opérations ; N : paramètres ; D : jetons
  references: |
    Hoffmann et al. | Training Compute-Optimal Large Language Models | 2022
  related: [loi d'échelle, grand modèle de langage, préentraînement]
- headword: InstructGPT
  english: InstructGPT
  domain: language
  minLevel: 6
  texts: |
    Programme d'OpenAI qui a appris, début 2022, à mieux obéir grâce à des personnes classant ses réponses.
    Modèle présenté par OpenAI début 2022, corrigé à l'aide d'exemples et de jugements humains pour suivre des consignes, avant l'arrivée de son assistant grand public.
    Version de GPT-3 alignée en trois étapes : ajustement sur des démonstrations, apprentissage d'un modèle de récompense sur des classements, puis optimisation proximale de politique.
    Les évaluateurs préféraient sa version de 1,3 milliard de paramètres au GPT-3 de 175 milliards. Une pénalité de Kullback-Leibler limite la suroptimisation, et des gradients de préentraînement réduisent la taxe d'alignement. Les préférences apprises sont celles d'une quarantaine d'annotateurs suivant des consignes précises.
  references: |
    Ouyang et al. | Training Language Models to Follow Instructions with Human Feedback | 2022
  related: [ChatGPT, GPT, apprentissage par renforcement à partir de retours humains, ajustement par instructions]
- headword: GitHub Copilot
  english: GitHub Copilot
  domain: language
  minLevel: 4
  texts: |
    Outil d'une filiale de Microsoft, apparu en 2021, qui souffle aux programmeurs leurs prochaines lignes.
    Service lancé en 2021 par une filiale de Microsoft avec OpenAI, qui suggère du code directement dans l'éditeur du développeur.
    Assistant de programmation commercial, présenté en 2021 et fondé à l'origine sur le modèle Codex d'OpenAI. D'abord limité à la complétion, il s'est étendu au dialogue et aux agents.
    Pour compléter, le client assemble un prompt avec le code qui entoure le curseur et des extraits de fichiers voisins. L'entraînement sur des dépôts publics et la restitution occasionnelle de passages ont soulevé un contentieux sur les licences ; des études ont aussi relevé des suggestions vulnérables.
  references: |
    Chen et al. | Evaluating Large Language Models Trained on Code | 2021
  related: [assistant de programmation, génération de code, complétion au milieu]
- headword: T5
  english: T5
  domain: language
  aliases: [Text-to-Text Transfer Transformer]
  minLevel: 6
  texts: |
    Programme de Google qui traite tous ses exercices de la même manière : un texte entre, un texte sort.
    Modèle présenté par Google en 2019, qui traduit, résume ou classe selon quelques mots placés en tête, et répond toujours par du texte.
    Transformeur encodeur-décodeur qui formule toute tâche comme une transformation de texte en texte. Il est préentraîné sur le corpus C4 à restituer des segments masqués.
    Le préentraînement corrompt 15 % des jetons, par segments que remplacent des sentinelles ; le décodeur ne produit que les parties manquantes, ce qui raccourcit les cibles. Il emploie des biais de position relative et atteint 11 milliards de paramètres. mT5 et Flan-T5 en dérivent.
  references: |
    Raffel et al. | Exploring the Limits of Transfer Learning with a Unified Text-to-Text Transformer | 2020
  related: [BART, corpus C4, architecture encodeur-décodeur]
- headword: BART
  english: BART
  domain: language
  minLevel: 6
  texts: |
    Programme de Facebook qui s'est exercé à remettre en état des textes troués et mélangés.
    Modèle présenté par Facebook en 2019, entraîné à réécrire en entier des documents volontairement abîmés, puis souvent adapté au résumé.
    Transformeur encodeur-décodeur préentraîné comme auto-encodeur débruiteur : un encodeur bidirectionnel lit le texte corrompu, un décodeur autorégressif régénère tout l'original.
    La corruption retenue permute les phrases et remplace par un masque unique des segments dont la longueur suit une loi de Poisson, ce qui oblige à deviner combien de jetons manquent. Contrairement à T5, la cible est le document complet. mBART et BARThez en sont des déclinaisons multilingue et française.
  references: |
    Lewis et al. | BART: Denoising Sequence-to-Sequence Pre-training for Natural Language Generation, Translation, and Comprehension | 2020
  related: [T5, auto-encodeur débruiteur, résumé abstractif]
- headword: RoBERTa
  english: RoBERTa
  domain: language
  minLevel: 6
  texts: |
    Copie d'un programme de lecture de Google, que Facebook a rendue meilleure en l'entraînant bien plus longtemps.
    Modèle d'analyse de l'anglais publié par Facebook en 2019, qui dépasse son prédécesseur sans changer de structure, grâce à un entraînement mieux mené.
    Encodeur anglais de même architecture que BERT, préentraîné sur dix fois plus de texte, avec de grands lots et un masquage dynamique. Il abandonne la prédiction de la phrase suivante.
    Cette réplication, sur 160 Go de texte et avec un vocabulaire d'environ 50 000 sous-mots construits sur les octets, a montré que BERT était sous-entraîné. Des gains attribués à de nouveaux objectifs s'expliquaient donc en bonne partie par les données et le calcul.
  references: |
    Liu et al. | RoBERTa: A Robustly Optimized BERT Pretraining Approach | 2019
  related: [BERT, CamemBERT, XLM-R, modèle de langage masqué]
- headword: CamemBERT
  english: CamemBERT
  domain: language
  minLevel: 5
  texts: |
    Programme au nom de fromage, qui a appris le français en complétant des phrases à trous.
    Modèle d'analyse du français publié en 2019 par Inria et Facebook, entraîné sur des pages du Web.
    Encodeur pour le français, construit sur la recette de RoBERTa et préentraîné sur le corpus web OSCAR. On l'ajuste pour l'étiquetage, l'analyse en dépendances, les entités nommées ou l'inférence.
    Sa version de base compte 110 millions de paramètres, avec un vocabulaire SentencePiece de 32 000 unités et un masquage par mots entiers. Ses auteurs ont montré que 4 Go de Web varié approchent les résultats des 138 Go complets et valent mieux qu'autant de Wikipédia.
  references: |
    Martin et al. | CamemBERT: a Tasty French Language Model | 2020
  related: [FlauBERT, RoBERTa, BERT]
- headword: FlauBERT
  english: FlauBERT
  domain: language
  minLevel: 6
  texts: |
    Programme qui analyse des textes français, et dont le nom rappelle l'auteur de « Madame Bovary ».
    Modèle d'analyse du français conçu par des laboratoires de Grenoble et de Paris, et entraîné en 2019 sur le supercalculateur Jean Zay.
    Encodeur pour le français, préentraîné par masquage sur un corpus hétérogène mêlant Web, livres et encyclopédie. Il a été publié avec le banc d'essai FLUE.
    Entraîné sur environ 71 Go de texte nettoyé, sans prédiction de la phrase suivante, il emploie un codage par paires d'octets après segmentation en mots. Ses résultats sont proches de ceux de CamemBERT, développé en parallèle avec près de deux fois plus de données.
  references: |
    Le et al. | FlauBERT: Unsupervised Language Model Pre-training for French | 2020
  related: [CamemBERT, BERT, modèle de langage masqué]
- headword: DistilBERT
  english: DistilBERT
  domain: language
  minLevel: 6
  texts: |
    Petit programme de lecture qui a appris en copiant un grand, avec deux fois moins d'étages.
    Modèle d'analyse de texte allégé, publié par Hugging Face en 2019, qui imite un modèle plus gros en gardant l'essentiel de ses résultats.
    Encodeur de six couches, entraîné à reproduire les sorties de BERT dès le préentraînement. Selon ses auteurs, il a 40 % de paramètres en moins et conserve 97 % du score GLUE.
    Sa perte additionne imitation des probabilités, prédiction des jetons masqués et alignement en cosinus des états cachés. Il est initialisé avec une couche sur deux de l'enseignant, dont il garde la largeur : réduire la profondeur accélère davantage, à nombre de paramètres égal.
  references: |
    Sanh et al. | DistilBERT, a distilled version of BERT: smaller, faster, cheaper and lighter | 2019
  related: [BERT, distillation de connaissances, ALBERT]
- headword: ALBERT
  english: ALBERT
  domain: language
  aliases: [A Lite BERT]
  minLevel: 7
  texts: |
    Programme de lecture qui prend peu de place, car tous ses étages réutilisent les mêmes réglages.
    Modèle d'analyse de texte présenté par Google en 2019, qui économise la mémoire en répétant plusieurs fois une même couche.
    Encodeur qui réduit son nombre de paramètres en partageant les poids entre toutes ses couches et en factorisant la matrice des plongements. Il apprend aussi à reconnaître l'ordre de deux segments.
    Sa version de base compte 12 millions de paramètres, environ neuf fois moins que BERT, mais le calcul reste du même ordre, chaque couche étant exécutée. Prédire l'ordre de segments consécutifs retire l'indice thématique qui rendait trop facile la prédiction de la phrase suivante.
  formalism: |
    plongements : V × E + E × H au lieu de V × H
    V : vocabulaire ; H : dimension cachée ; E ≪ H
  references: |
    Lan et al. | ALBERT: A Lite BERT for Self-supervised Learning of Language Representations | 2020
  related: [BERT, DistilBERT, partage de poids]
- headword: DeBERTa
  english: DeBERTa
  domain: language
  minLevel: 7
  texts: |
    Programme de lecture de Microsoft, qui note à part ce que dit un mot et où il se trouve.
    Modèle d'analyse de texte présenté par Microsoft en 2020, qui décrit séparément le contenu des mots et leur position les uns par rapport aux autres.
    Encodeur à attention démêlée, dont les scores additionnent des termes contenu-contenu, contenu-position et position-contenu. Les positions absolues n'interviennent que juste avant la prédiction des jetons masqués.
    Les termes de position relative améliorent les résultats à taille égale, mais ralentissent l'attention. La troisième version adopte la détection de jetons remplacés d'ELECTRA et empêche le gradient du discriminateur de modifier les plongements du générateur, les deux objectifs les tirant en sens contraires.
  references: |
    He et al. | DeBERTa: Decoding-enhanced BERT with Disentangled Attention | 2021
  related: [BERT, RoBERTa, ELECTRA, encodage de position relative]
- headword: ELECTRA
  english: ELECTRA
  domain: language
  minLevel: 7
  texts: |
    Programme qui apprend une langue en cherchant les mots intrus glissés dans des phrases.
    Modèle publié en 2020 par Stanford et Google, qui s'entraîne à dire, pour chaque mot d'un texte, s'il est d'origine ou s'il a été remplacé.
    Encodeur préentraîné par détection de jetons remplacés : un petit modèle masqué substitue des jetons plausibles, que le modèle principal doit repérer. Seul ce dernier est conservé pour l'ajustement fin.
    La perte porte sur toutes les positions et non sur 15 % d'entre elles, d'où un meilleur rendement du calcul, surtout à petite taille. Le générateur est entraîné par maximum de vraisemblance, sans jeu antagoniste ; trop puissant, il rend la détection trop difficile.
  references: |
    Clark et al. | ELECTRA: Pre-training Text Encoders as Discriminators Rather Than Generators | 2020
  related: [BERT, modèle de langage masqué, DeBERTa]
- headword: XLNet
  english: XLNet
  domain: language
  minLevel: 7
  texts: |
    Programme qui s'exerce à deviner les mots d'une phrase dans un ordre tiré au sort.
    Modèle de 2019 qui prévoit les mots dans des ordres variés, afin de profiter du contexte de gauche et de droite sans insérer de trous.
    Modèle préentraîné de façon autorégressive sur des permutations aléatoires de l'ordre de factorisation, les positions restant inchangées. Il obtient un contexte bidirectionnel sans jeton de masque.
    Il évite l'hypothèse d'indépendance entre jetons masqués que fait BERT. Deux flux d'attention sont nécessaires, l'un connaissant la position cible sans son contenu. Il reprend la mémoire de Transformer-XL et ne prédit que la fin de chaque permutation, pour faciliter l'optimisation.
  references: |
    Yang et al. | XLNet: Generalized Autoregressive Pretraining for Language Understanding | 2019
  related: [Transformer-XL, BERT, modèle autorégressif]
- headword: XLM-R
  english: XLM-R
  domain: language
  aliases: [XLM-RoBERTa]
  minLevel: 6
  texts: |
    Programme de Facebook qui a appris à lire cent langues avec des phrases à trous, sans aucune traduction.
    Modèle d'analyse de texte publié par Facebook en 2019, entraîné sur cent langues, qui applique à l'une ce qu'on lui enseigne dans une autre.
    Encodeur multilingue préentraîné par masquage sur plus de deux téraoctets de Common Crawl filtré, en cent langues. Il permet le transfert interlingue sans avoir vu de corpus parallèle.
    Il partage un vocabulaire de 250 000 sous-mots, sans plongement de langue, et suréchantillonne les langues rares. Son article décrit la malédiction du multilinguisme : à capacité fixe, ajouter des langues aide d'abord les moins dotées, puis dégrade l'ensemble.
  references: |
    Conneau et al. | Unsupervised Cross-lingual Representation Learning at Scale | 2020
  related: [modèle multilingue, transfert interlingue, RoBERTa]
- headword: ELMo
  english: ELMo
  domain: language
  aliases: [Embeddings from Language Models]
  minLevel: 6
  texts: |
    Programme de 2018, au nom de marionnette, qui lit une phrase dans les deux sens pour décrire chaque mot.
    Modèle de l'institut Allen, publié en 2018, qui décrit chaque mot selon sa phrase grâce à deux lectures en sens opposés.
    Modèle de plongements contextuels tirés de deux modèles de langage à LSTM, l'un direct et l'autre inverse. Chaque tâche apprend sa propre combinaison pondérée de leurs couches.
    L'entrée est une convolution sur les caractères, ce qui évite les mots inconnus. Les couches basses portent surtout la syntaxe, les hautes le sens. Les deux directions ne sont que concaténées, et le réseau sert d'extracteur figé, deux différences avec BERT.
  formalism: |
    e = γ ∑ⱼ sⱼ hⱼ
    hⱼ : état de la couche j ; γ, sⱼ : poids appris
  references: |
    Peters et al. | Deep Contextualized Word Representations | 2018
  related: [plongement contextuel, BERT, LSTM]
- headword: Transformer-XL
  english: Transformer-XL
  domain: language
  minLevel: 7
  category: architecture
  texts: |
    Programme qui lit un long texte page par page, en gardant sous les yeux ses notes de la page précédente.
    Modèle de langage de 2019 qui traite un texte par tronçons et réutilise les calculs du tronçon précédent pour ne pas perdre le fil.
    Architecture à récurrence par segments, dont l'attention consulte les états cachés mémorisés du segment antérieur. Un encodage de position relative rend cette réutilisation cohérente.
    Le gradient ne traverse pas la mémoire. Chaque segment franchi faisant descendre d'une couche, la portée maximale croît comme le produit de la profondeur par la longueur du segment. L'évaluation est bien plus rapide qu'avec une fenêtre recalculée à chaque position.
  references: |
    Dai et al. | Transformer-XL: Attentive Language Models Beyond a Fixed-Length Context | 2019
  related: [Longformer, XLNet, encodage de position relative]
- headword: Longformer
  english: Longformer
  domain: language
  minLevel: 7
  category: architecture
  texts: |
    Programme pour gros documents, où chaque mot regarde ses voisins et où quelques mots vigies voient tout.
    Modèle de l'institut Allen, publié en 2020, qui lit des documents de plusieurs milliers de mots en limitant la plupart des comparaisons au voisinage.
    Transformeur qui combine une attention à fenêtre glissante et quelques jetons à attention globale, choisis selon la tâche. Son coût croît linéairement avec la longueur du document.
    L'encodeur prolonge le préentraînement de RoBERTa jusqu'à 4 096 positions, en recopiant ses plongements positionnels. L'attention globale, symétrique et dotée de projections propres, porte par exemple sur le jeton CLS ou sur la question. La variante LED ajoute un décodeur pour le résumé.
  formalism: |
    coût : O(n (w + g))
    n : jetons ; w : fenêtre ; g : jetons globaux
  references: |
    Beltagy et al. | Longformer: The Long-Document Transformer | 2020
  related: [attention à fenêtre glissante, attention parcimonieuse, Transformer-XL]
- headword: Sentence-BERT
  english: Sentence-BERT
  domain: language
  acronym: SBERT
  minLevel: 6
  texts: |
    Programme allemand de 2019, fait de deux lecteurs jumeaux, qui repère très vite les phrases de même sens.
    Modèle publié en 2019 à l'université technique de Darmstadt, qui résume chaque phrase par un vecteur pour en comparer rapidement des milliers.
    Encodeur obtenu en ajustant BERT dans un réseau siamois, à l'origine sur des données d'inférence textuelle. La moyenne de ses sorties donne un plongement de phrase comparable par cosinus.
    Comparer n phrases demande n passes au lieu de n(n − 1)/2 pour un encodeur croisé, avec une certaine perte de précision. Sans cet ajustement, les vecteurs de BERT faisaient moins bien en similarité qu'une moyenne de GloVe. La bibliothèque Sentence Transformers en est issue.
  references: |
    Reimers et Gurevych | Sentence-BERT: Sentence Embeddings using Siamese BERT-Networks | 2019
  related: [plongement de phrase, bi-encodeur, similarité textuelle sémantique, réseau siamois]
- headword: ColBERT
  english: ColBERT
  domain: language
  minLevel: 7
  texts: |
    Programme de recherche où chaque mot de la question trouve son meilleur partenaire dans le document.
    Modèle de recherche conçu à Stanford en 2020, qui garde un vecteur par mot des documents pour les comparer finement à ceux de la demande.
    Modèle de recherche à interaction tardive, qui encode séparément requête et document en un vecteur par jeton. Le score additionne, pour chaque jeton de la requête, sa similarité maximale avec ceux du document.
    Il garde le précalcul d'un bi-encodeur tout en approchant la finesse d'un encodeur croisé, et se transfère bien hors domaine. L'index croît avec le nombre total de jetons ; la deuxième version le comprime en codant chaque vecteur par un centroïde et un résidu quantifié.
  formalism: |
    s(q, d) = ∑ᵢ maxⱼ qᵢᵀdⱼ
    qᵢ, dⱼ : vecteurs normalisés des jetons
  references: |
    Khattab et Zaharia | ColBERT: Efficient and Effective Passage Search via Contextualized Late Interaction over BERT | 2020
  related: [bi-encodeur, encodeur croisé, recherche dense]
- headword: NLLB
  english: No Language Left Behind
  domain: language
  aliases: [NLLB-200]
  minLevel: 6
  texts: |
    Traducteur de l'entreprise Meta qui connaît deux cents langues, dont beaucoup sont rares sur Internet.
    Projet de Meta, publié en 2022, dont le modèle unique traduit directement entre quelque deux cents langues, y compris de nombreuses langues africaines.
    Famille de modèles de traduction encodeurs-décodeurs couvrant environ deux cents langues, pour la plupart peu dotées, sans langue pivot. Elle s'évalue sur le banc d'essai FLORES-200.
    Le plus grand est un mélange d'experts d'environ 54 milliards de paramètres, décliné en versions distillées. Les données associent paires extraites du Web par plongements multilingues, rétrotraduction et traductions professionnelles. Un masquage des sorties d'experts et un curriculum limitent le surapprentissage des langues rares.
  references: |
    NLLB Team | No Language Left Behind: Scaling Human-Centered Machine Translation | 2022
  related: [traduction automatique neuronale, langue peu dotée, modèle multilingue, FLORES]
- headword: ELIZA
  english: ELIZA
  domain: language
  minLevel: 3
  texts: |
    Très vieux programme de discussion qui jouait au psychologue en retournant vos phrases en questions.
    Programme créé au MIT par Joseph Weizenbaum et décrit en 1966, qui imitait un psychothérapeute sans rien comprendre à la conversation.
    Agent conversationnel de 1966 qui repère des mots-clés, décompose la phrase selon un motif et la réassemble en inversant les pronoms. Son script DOCTOR simule un entretien rogérien.
    Le moteur, écrit en MAD-SLIP, est séparé des scripts, dont les mots-clés sont ordonnés par priorité ; faute de correspondance, il relance ou ressort un propos mémorisé. Le rôle choisi dispense de toute connaissance du monde. L'attachement des utilisateurs a fait de son auteur un critique de l'IA.
  references: |
    Weizenbaum | ELIZA—A Computer Program for the Study of Natural Language Communication Between Man and Machine | 1966
  related: [effet ELIZA, agent conversationnel, SHRDLU, test de Turing]
- headword: SHRDLU
  english: SHRDLU
  domain: language
  minLevel: 5
  texts: |
    Ancien programme à qui l'on demandait par écrit de déplacer des cubes de couleur sur un écran.
    Programme réalisé au MIT par Terry Winograd vers 1970, qui obéissait à des ordres en anglais dans un petit monde de blocs simulé.
    Système de dialogue symbolique qui intègre analyse syntaxique, interprétation et planification pour manipuler un monde de blocs. Il résout les pronoms, apprend des définitions et explique ses actions.
    Écrit en Lisp et en Micro-Planner, il représente le sens par des procédures et consulte l'état de la scène pendant l'analyse pour lever les ambiguïtés. Sa réussite tenait à un micromonde clos, entièrement décrit à la main, et ne s'est pas étendue aux domaines ouverts.
  references: |
    Winograd | Understanding Natural Language | 1972
  related: [monde des blocs, ELIZA, compréhension du langage naturel]
- headword: Watson
  english: Watson
  domain: language
  aliases: [IBM Watson]
  minLevel: 4
  texts: |
    Ordinateur d'IBM qui a battu des champions dans un jeu télévisé de culture générale, en 2011.
    Système d'IBM qui a remporté en 2011 le jeu américain Jeopardy!, en cherchant ses réponses dans des documents stockés, sans accès à Internet.
    Système de questions-réponses d'IBM, fondé sur l'architecture DeepQA. Il engendre de nombreuses réponses candidates, rassemble des indices pour chacune et les combine en un score de confiance.
    Un classement appris fusionne les scores de nombreux analyseurs, exécutés en parallèle dans l'infrastructure UIMA ; la confiance décide s'il faut répondre. Le nom est ensuite devenu une marque couvrant des produits sans architecture commune, dont les applications en oncologie ont déçu.
  references: |
    Ferrucci et al. | Building Watson: An Overview of the DeepQA Project | 2010
  related: [système de questions-réponses, recherche d'information, Deep Blue]
