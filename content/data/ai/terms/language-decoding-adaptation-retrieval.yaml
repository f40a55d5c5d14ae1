- headword: modèle de langage masqué
  english: masked language model
  domain: language
  acronym: MLM
  minLevel: 5
  texts: |
    Type de programme qui apprend une langue en remplissant des textes à trous.
    Type de réseau entraîné à retrouver des mots cachés dans un texte, en s'aidant de tout ce qui les précède et les suit.
    Catégorie d'encodeurs préentraînés à prédire une fraction de jetons dissimulés, à partir de leur contexte bidirectionnel. Ils fournissent des représentations pour l'analyse plutôt qu'ils ne génèrent du texte.
    BERT sélectionne 15 % des jetons, dont 80 % sont masqués, 10 % remplacés et 10 % conservés, pour réduire l'écart avec l'usage. Les cibles sont prédites indépendamment, et les lois conditionnelles apprises ne définissent pas forcément une loi jointe : on note une phrase par pseudo-vraisemblance.
  formalism: |
    L = −∑ᵢ ln p(xᵢ | x′), pour i ∈ M
    M : positions choisies ; x′ : texte corrompu
  references: |
    Devlin et al. | BERT: Pre-training of Deep Bidirectional Transformers for Language Understanding | 2019
  related: [BERT, RoBERTa, modèle de langage, modèle de langage à diffusion]
- headword: architecture à décodeur seul
  english: decoder-only architecture
  domain: language
  minLevel: 6
  category: architecture
  texts: |
    Plan de programme où un seul bloc lit la question et écrit la réponse, toujours de gauche à droite.
    Organisation d'un transformeur en une seule pile de couches, qui traite la demande et la réponse comme un même texte à prolonger.
    Transformeur formé d'une unique pile de blocs à auto-attention causale, sans encodeur ni attention croisée. Entrée et sortie sont concaténées et traitées par les mêmes poids, comme dans GPT.
    Chaque position fournit une cible d'entraînement, et le cache se prolonge d'un tour à l'autre sans réencodage. En contrepartie, un jeton du prompt ignore ce qui le suit, ce qui rend l'ordre important et dessert les plongements. La variante à préfixe autorise une attention bidirectionnelle sur l'entrée.
  references: |
    Radford et al. | Improving Language Understanding by Generative Pre-Training | 2018
  related: [GPT, masque causal, architecture encodeur-décodeur, décodeur]
- headword: modèle de langage à diffusion
  english: diffusion language model
  domain: language
  minLevel: 7
  texts: |
    Programme qui écrit en dévoilant des mots un peu partout dans la page, plutôt que l'un après l'autre.
    Générateur de texte qui part d'une suite entièrement cachée ou brouillée et la précise par étapes, à plusieurs endroits à la fois.
    Modèle génératif de texte qui apprend à inverser une corruption progressive, portant sur des jetons ou sur leurs plongements. Il met à jour plusieurs positions en parallèle, avec un contexte bidirectionnel.
    Avec un état de masque absorbant, la borne variationnelle se réduit à une perte de modélisation masquée pondérée sur tous les taux. Les jetons tirés au même pas sont indépendants, d'où un compromis entre vitesse et cohérence. La bidirectionnalité empêche un cache exact, que rétablit la génération par blocs.
  references: |
    Austin et al. | Structured Denoising Diffusion Models in Discrete State-Spaces | 2021
  related: [modèle de diffusion, modèle de langage masqué, modèle autorégressif]
- headword: prédiction de la phrase suivante
  english: next sentence prediction
  domain: language
  acronym: NSP
  minLevel: 6
  texts: |
    Jeu où une machine dit si deux morceaux de texte se suivaient vraiment ou ont été réunis au hasard.
    Exercice d'entraînement qui présente deux passages à un modèle et lui demande si le second venait bien juste après le premier.
    Objectif secondaire du préentraînement de BERT, qui classe une paire de segments comme consécutive ou non, à partir du jeton CLS. Une fois sur deux, le second est tiré ailleurs dans le corpus.
    Les négatifs venant d'autres documents, la tâche se résout surtout par le thème et enseigne peu la cohérence du discours. RoBERTa la supprime sans perte en s'entraînant sur de longs passages contigus ; ALBERT la remplace par la détection de deux segments intervertis.
  references: |
    Devlin et al. | BERT: Pre-training of Deep Bidirectional Transformers for Language Understanding | 2019
  related: [BERT, modèle de langage masqué, jeton CLS, tâche prétexte]
- headword: prédiction multijeton
  english: multi-token prediction
  domain: language
  acronym: MTP
  minLevel: 7
  texts: |
    Entraînement où une machine doit deviner plusieurs mots à venir, et pas seulement le prochain.
    Exercice d'entraînement qui demande à un modèle d'annoncer, à chaque endroit d'un texte, plusieurs des morceaux suivants, pour l'obliger à anticiper.
    Objectif qui ajoute à un tronc commun des têtes chargées des positions t + 2, t + 3 et au-delà. Il densifie le signal d'entraînement ; ces têtes peuvent ensuite servir au décodage spéculatif.
    Des têtes parallèles n'estiment que des lois marginales, non la loi jointe de la suite ; DeepSeek-V3 conserve la chaîne causale par des modules séquentiels. Les gains rapportés concernent surtout les grands modèles et le code, les petits pouvant régresser. Les têtes se retirent sans modifier le décodage ordinaire.
  formalism: |
    L = −∑ₜ ∑ₖ ln pₖ(xₜ₊ₖ | x₁, …, xₜ)
    pₖ : tête du décalage k = 1, …, n
  references: |
    Gloeckle et al. | Better & Faster Large Language Models via Multi-token Prediction | 2024
  related: [prédiction du jeton suivant, décodage spéculatif, perte auxiliaire]
- headword: décodage glouton
  english: greedy decoding
  domain: language
  minLevel: 5
  texts: |
    Façon d'écrire où la machine prend toujours son mot favori, sans hasard ni retour en arrière.
    Méthode de génération qui retient à chaque étape le seul mot le plus probable, sans envisager ce qui viendra après.
    Stratégie déterministe qui choisit à chaque pas l'argmax de la distribution du jeton suivant. Localement optimale, elle ne donne pas nécessairement la séquence la plus probable.
    Il équivaut à un faisceau de largeur 1 et à la limite de température nulle. En génération ouverte, il tombe facilement dans des boucles qui se renforcent. Son déterminisme est théorique : des arrondis dépendant du lot peuvent départager autrement deux logits voisins et changer toute la suite.
  formalism: |
    yₜ = argmax p(w | y₁, …, yₜ₋₁), sur les w
  related: [recherche en faisceau, échantillonnage top-k, température, algorithme glouton]
- headword: recherche en faisceau
  english: beam search
  domain: language
  minLevel: 5
  category: search
  texts: |
    Façon d'écrire en gardant plusieurs débuts de phrase en course, et en éliminant les moins bons à chaque mot.
    Méthode qui prolonge en parallèle un petit nombre de débuts de texte, et ne conserve à chaque étape que les plus probables.
    Exploration en largeur élaguée, qui étend à chaque pas k hypothèses partielles et garde les k meilleures selon leur log-probabilité cumulée. Elle ne garantit pas l'optimum.
    Elle note k|V| extensions par pas. La somme des log-probabilités favorise les sorties courtes, d'où une normalisation par la longueur ; sans elle, élargir le faisceau peut dégrader la qualité. Ses hypothèses, peu diverses, conviennent mieux à la traduction ou à la transcription qu'à la génération ouverte.
  formalism: |
    s(y) = ∑ₜ ln p(yₜ | y₁, …, yₜ₋₁)
    Bₜ = les k meilleures extensions de Bₜ₋₁
  related: [décodage glouton, décodage à risque bayésien minimal, arbre de pensées, parcours en largeur]
- headword: échantillonnage top-k
  english: top-k sampling
  domain: language
  minLevel: 5
  texts: |
    Tirage au sort du prochain mot parmi un nombre fixe de favoris, par exemple les dix premiers.
    Méthode de génération qui tire chaque mot au hasard dans une liste de longueur fixe, formée des candidats les plus probables.
    Décodage stochastique qui ne conserve que les k jetons de plus forte probabilité, renormalise leur masse et tire parmi eux. Il écarte la traîne peu fiable de la distribution.
    Un seuil de rang ignore l'entropie : il admet des jetons absurdes quand la distribution est piquée et en exclut de bons quand elle est plate. L'ensemble retenu ne dépend pas de la température. Pour k = 1, on retrouve le décodage glouton.
  formalism: |
    q(w) = p(w) / p(S) si w ∈ S, 0 sinon
    S : les k jetons les plus probables
  references: |
    Fan et al. | Hierarchical Neural Story Generation | 2018
  related: [échantillonnage top-p, température, décodage glouton]
- headword: échantillonnage top-p
  english: nucleus sampling
  domain: language
  aliases: [échantillonnage par noyau]
  minLevel: 5
  texts: |
    Tirage du prochain mot dans une liste qui s'allonge quand la machine hésite et raccourcit quand elle est sûre.
    Méthode de génération qui tire chaque mot parmi les meilleurs candidats totalisant une part donnée des chances, par exemple 90 %.
    Décodage stochastique restreint au plus petit ensemble de jetons, pris par probabilité décroissante, dont la masse cumulée atteint un seuil. Le nombre de candidats s'adapte à l'incertitude du modèle.
    Il ne commute pas avec la température : appliquée avant, une valeur élevée fait entrer une longue traîne dans l'ensemble. La troncature donne une probabilité nulle à des suites valides et peut être trop sévère sur une loi piquée. La variante min-p fixe un seuil relatif au meilleur jeton.
  formalism: |
    S : plus petit ensemble de tête où P(S) ≥ p
    q(w) = P(w) / P(S) si w ∈ S, 0 sinon
  references: |
    Holtzman et al. | The Curious Case of Neural Text Degeneration | 2020
  related: [échantillonnage top-k, température, décodage glouton]
- headword: pénalité de répétition
  english: repetition penalty
  domain: language
  minLevel: 5
  texts: |
    Malus donné aux mots déjà écrits, pour empêcher une machine de radoter.
    Réglage qui diminue les chances des mots déjà employés, afin qu'un texte généré ne tourne pas en boucle.
    Heuristique de décodage qui abaisse les logits des jetons déjà présents dans le contexte. Elle est multiplicative, ou additive selon leur présence ou leur nombre d'occurrences.
    La forme multiplicative dépend du signe du logit et n'est donc pas invariante par translation, contrairement à la softmax. Elle frappe aussi mots grammaticaux, noms propres et identifiants, ce qui abîme code et sorties structurées. On la limite à une fenêtre ou l'on vise plutôt des n-grammes.
  formalism: |
    z ← z / r si z > 0, z × r sinon
    z : logit d'un jeton déjà vu ; r > 1
  references: |
    Keskar et al. | CTRL: A Conditional Transformer Language Model for Controllable Generation | 2019
  related: [logit, température, décodage glouton]
- headword: décodage contraint
  english: constrained decoding
  domain: language
  aliases: [génération guidée]
  minLevel: 6
  texts: |
    Rails posés devant une machine qui écrit : à chaque pas, les mots interdits lui sont retirés.
    Méthode qui élimine, à chaque étape de la génération, les mots qui violeraient une règle imposée, comme une grammaire.
    Technique qui masque à chaque pas les jetons ne pouvant mener à une chaîne valide, selon un automate ou une grammaire. Elle garantit la forme sans réentraîner le modèle.
    Les jetons ne coïncidant pas avec les terminaux, on précalcule des masques par état de l'automate. La renormalisation locale ne donne pas la loi du modèle conditionnée par la validité, et peut l'engager dans des suites improbables. Une limite de longueur peut encore laisser la sortie incomplète.
  formalism: |
    q(w | y) ∝ p(w | y) × 1[yw préfixe valide]
    y : texte déjà produit ; w : jeton candidat
  references: |
    Willard et Louf | Efficient Guided Generation for Large Language Models | 2023
  related: [sortie structurée, grammaire hors contexte, expression régulière]
- headword: décodage spéculatif
  english: speculative decoding
  domain: language
  aliases: [échantillonnage spéculatif]
  minLevel: 6
  texts: |
    Ruse où un petit programme rapide propose quelques mots d'avance, qu'un grand vérifie d'un seul coup.
    Technique d'accélération où un modèle léger rédige un bout de brouillon, que le grand modèle accepte ou corrige en un seul calcul.
    Méthode qui fait proposer plusieurs jetons par un modèle peu coûteux, puis les vérifie en parallèle avec le modèle cible. Une règle de rejet conserve exactement la distribution de ce dernier.
    Le taux d'acceptation α vaut 1 moins la distance en variation totale entre les deux lois ; supposé constant, il donne (1 − αᵏ⁺¹)/(1 − α) jetons par passe pour k propositions. Le gain suppose un décodage limité par la mémoire et diminue souvent avec de grands lots.
  formalism: |
    accepter x ∼ q avec probabilité min(1, p(x)/q(x))
    sinon, tirer selon max(0, p − q) renormalisé
    p : modèle cible ; q : modèle de brouillon
  references: |
    Leviathan et al. | Fast Inference from Transformers via Speculative Decoding | 2023
  related: [prédiction multijeton, méthode de rejet, latence]
- headword: décodage à risque bayésien minimal
  english: minimum Bayes risk decoding
  domain: language
  acronym: MBR
  minLevel: 7
  texts: |
    Façon de choisir, parmi plusieurs traductions, celle qui ressemble le plus à toutes les autres.
    Méthode qui génère de nombreux textes et retient le plus proche de l'ensemble, plutôt que le plus probable.
    Règle de décision qui choisit la sortie d'utilité espérée maximale sous la distribution du modèle. On l'estime en comparant chaque candidat à des échantillons pris comme pseudo-références.
    Elle évite les pathologies du mode, comme les sorties vides, pour un nombre quadratique d'appels à la métrique. Avec la correspondance exacte pour utilité, elle redonne le maximum a posteriori. Elle exploite les défauts de la métrique choisie, qui ne doit donc pas servir aussi à l'évaluation.
  formalism: |
    ŷ = argmax (1/N) ∑ⱼ u(y, yⱼ), sur les y
    yⱼ ∼ p(· | x) ; u : mesure de similarité
  references: |
    Kumar et Byrne | Minimum Bayes-Risk Decoding for Statistical Machine Translation | 2004
  related: [autocohérence, sélection du meilleur parmi N, recherche en faisceau]
- headword: séquence d'arrêt
  english: stop sequence
  domain: language
  minLevel: 5
  texts: |
    Mot choisi à l'avance, qui fait couper la parole à une machine dès qu'elle l'écrit.
    Suite de caractères fixée par le développeur, comme un saut de ligne, dont l'apparition interrompt la génération d'un texte.
    Chaîne fournie en paramètre, que le moteur d'inférence guette dans la sortie pour y mettre fin. Contrairement au jeton de fin, elle n'est pas apprise par le modèle.
    Elle peut chevaucher plusieurs jetons ou finir au milieu de l'un d'eux : la détection porte sur le texte décodé et oblige, en flux, à retenir tout suffixe qui pourrait la commencer. Trop banale, elle tronque des réponses légitimes. Elle est souvent retirée du texte renvoyé.
  related: [jeton de fin de séquence, génération de texte, serveur d'inférence]
- headword: sortie structurée
  english: structured output
  domain: language
  minLevel: 5
  texts: |
    Réponse d'une machine rangée dans des cases, comme un formulaire, pour qu'un autre programme puisse la lire.
    Réponse d'un modèle qui suit un format précis, avec des champs nommés, au lieu d'un texte libre.
    Résultat d'un modèle conforme à un schéma exploitable par un programme, souvent en JSON. On l'obtient par consigne, par validation suivie de nouveaux essais ou par décodage contraint.
    Validité syntaxique, conformité au schéma et justesse des valeurs sont trois garanties distinctes. Un champ obligatoire sans valeur nulle permise pousse à inventer. La génération étant séquentielle, l'ordre des champs compte : une conclusion placée avant sa justification n'en profite pas.
  related: [décodage contraint, appel d'outils, extraction d'information]
- headword: log-probabilité
  english: log probability
  domain: language
  aliases: [logprob]
  minLevel: 5
  texts: |
    Note sous zéro donnée à un mot : plus elle est basse, plus la machine le trouve surprenant.
    Façon d'écrire la chance d'un mot par un nombre négatif ou nul, qui permet d'additionner au lieu de multiplier des valeurs minuscules.
    Logarithme de la masse qu'un modèle attribue à un jeton ou à une séquence. Normalisée, contrairement au logit, elle s'additionne le long du texte sans dépassement numérique par le bas.
    L'exponentielle de l'opposé de sa moyenne par jeton est la perplexité. Sa somme défavorise les réponses longues, et les formulations d'une même idée se partagent la masse : elle ne mesure donc pas directement la confiance dans un fait. Température et troncature modifient les valeurs rapportées.
  formalism: |
    ln pᵢ = zᵢ − ln ∑ⱼ exp(zⱼ), z : logits
    ln p(y) = ∑ₜ ln p(yₜ | y₁, …, yₜ₋₁)
  related: [logit, perplexité, vraisemblance]
- headword: biais d'exposition
  english: exposure bias
  domain: language
  minLevel: 7
  texts: |
    Faiblesse d'une machine entraînée sur des débuts parfaits, qui se perd dès qu'elle doit continuer après sa propre faute.
    Décalage entre l'entraînement d'un modèle, où il prolonge des textes corrects, et son usage, où il prolonge ses propres productions.
    Écart de distribution entre les préfixes de référence vus sous forçage par l'enseignant et les préfixes générés à l'inférence. Une erreur mène à des contextes inconnus, où d'autres s'ajoutent.
    En apprentissage par imitation, une erreur ε par pas peut coûter de l'ordre de εT² sur un horizon T. Échantillonnage programmé, objectifs de séquence et distillation sur les sorties de l'élève le réduisent. Son ampleur est débattue, les grands modèles se rétablissant souvent après un préfixe perturbé.
  references: |
    Ranzato et al. | Sequence Level Training with Recurrent Neural Networks | 2016
  related: [forçage par l'enseignant, modèle autorégressif, décalage de distribution]
- headword: cache clé-valeur
  english: key-value cache
  domain: language
  aliases: [cache KV]
  minLevel: 6
  texts: |
    Notes qu'une machine garde pendant qu'elle écrit, pour ne pas tout relire à chaque nouveau mot.
    Mémoire où un transformeur conserve, au cours d'une réponse, ses calculs sur les mots précédents afin de produire le suivant plus vite.
    Stockage, couche par couche, des projections d'attention des jetons déjà traités pendant une génération. Le coût de l'attention pour un nouveau jeton devient linéaire, et non quadratique, en la longueur.
    Le masque causal rend cette réutilisation exacte. Sa taille croît avec le contexte et le lot, jusqu'à dépasser celle des poids, et sa lecture limite le débit. On la réduit par partage de têtes, quantification ou éviction ; la pagination évite la fragmentation.
  formalism: |
    valeurs stockées = 2 × L × n × h × d
    L : couches ; n : jetons
    h, d : nombre et dimension des têtes de clés
  references: |
    Kwon et al. | Efficient Memory Management for Large Language Model Serving with PagedAttention | 2023
  related: [mise en cache de prompt, préremplissage, attention à requêtes groupées, PagedAttention]
- headword: préremplissage
  english: prefill
  domain: language
  minLevel: 6
  texts: |
    Moment où une machine lit toute la question d'un coup, avant d'écrire son premier mot.
    Première phase du travail d'un modèle de langage, pendant laquelle il traite la demande entière avant de commencer sa réponse.
    Phase de l'inférence qui traite en parallèle tous les jetons du prompt, construit le cache clé-valeur et fournit le premier jeton. Elle précède le décodage séquentiel.
    Elle est en général limitée par le calcul, alors que le décodage l'est par la mémoire. Un long prompt retardant les autres requêtes, on le découpe en tronçons ou l'on sépare les deux phases sur des machines distinctes. Le mot désigne aussi le fait d'imposer le début d'une réponse.
  formalism: |
    coût ≈ 2 N n opérations, hors attention
    N : paramètres actifs ; n : jetons du prompt
  related: [cache clé-valeur, délai du premier jeton, mise en cache de prompt]
- headword: mise en cache de prompt
  english: prompt caching
  domain: language
  aliases: [cache de préfixe]
  minLevel: 6
  texts: |
    Ruse qui évite à une machine de relire le même début quand plusieurs demandes commencent pareil.
    Réutilisation, d'une demande à l'autre, des calculs faits sur un début de texte identique, pour répondre plus vite et à moindre coût.
    Conservation entre requêtes des clés et valeurs d'attention d'un préfixe commun, ce qui évite d'en refaire le préremplissage. La réponse, elle, est toujours générée à nouveau.
    La correspondance doit être exacte depuis le premier jeton : toute modification invalide la suite, d'où l'intérêt de placer le contenu variable à la fin. Les préfixes s'indexent par arbre radix ou par hachage de blocs. Un cache partagé entre clients crée un canal auxiliaire temporel.
  related: [cache clé-valeur, préremplissage, prompt système]
- headword: gabarit de conversation
  english: chat template
  domain: language
  minLevel: 6
  texts: |
    Mise en page qui indique à une machine qui parle et quand, comme dans une pièce de théâtre.
    Format propre à chaque modèle, qui transforme une suite de messages en un seul texte où sont balisés les tours de l'utilisateur et de l'assistant.
    Règle de sérialisation d'une liste de messages en une séquence de jetons, avec des marqueurs de rôle et de fin de tour. Elle doit reproduire le format vu au post-entraînement.
    Une espace en trop, un jeton de début doublé ou l'oubli de l'amorce du tour de l'assistant dégradent les réponses sans lever d'erreur. Souvent distribué en Jinja avec le tokeniseur, il encode aussi les outils et détermine les segments sur lesquels porte la perte.
  related: [gabarit de prompt, jeton spécial, prompt système]
- headword: gabarit de prompt
  english: prompt template
  domain: language
  minLevel: 5
  texts: |
    Demande toute prête avec des blancs à compléter, comme « Traduis … en … ».
    Consigne réutilisable dont certaines parties sont remplacées, à chaque usage, par les données du moment.
    Texte paramétré qui associe des instructions fixes à des variables, instanciées pour chaque entrée. Il permet de versionner et d'évaluer une formulation sur tout un jeu d'exemples.
    Des variantes équivalentes pour un lecteur peuvent inverser le classement de deux modèles, d'où l'intérêt d'en tester plusieurs. En classification, un verbaliseur relie les mots prédits aux classes. Contrairement à une requête SQL paramétrée, la substitution n'isole pas les données des instructions.
  related: [prompt, gabarit de conversation, ingénierie de prompt]
- headword: chaînage de prompts
  english: prompt chaining
  domain: language
  minLevel: 5
  texts: |
    Travail découpé en plusieurs demandes, où chaque réponse sert à poser la suivante : le plan, puis le texte.
    Technique qui divise une tâche en étapes prévues d'avance, chacune confiée à un appel du modèle qui reçoit le résultat du précédent.
    Composition de plusieurs appels à un modèle, dans un ordre fixé par le programme, la sortie de l'un alimentant le suivant. Une chaîne de pensée, elle, tient dans une seule génération.
    Chaque étape devient testable et peut recevoir son propre modèle ou un contrôle déterministe. En contrepartie, les latences s'additionnent, les erreurs se propagent et toute information omise à une interface est perdue pour la suite. Des sorties structurées fiabilisent ces interfaces.
  references: |
    Wu et al. | AI Chains: Transparent and Controllable Human-AI Interaction by Chaining Large Language Model Prompts | 2022
  related: [ingénierie de prompt, orchestration d'agents, chaîne de pensée]
- headword: ingénierie de contexte
  english: context engineering
  domain: language
  minLevel: 5
  texts: |
    Art de choisir quels documents et quels souvenirs poser sur le petit bureau d'une machine au travail.
    Gestion de toutes les informations fournies à un modèle à chaque étape, pour qu'il dispose de l'utile sans être encombré.
    Conception des mécanismes qui sélectionnent, ordonnent et compriment le contenu de la fenêtre d'un modèle : historique, documents, outils et mémoire. Elle dépasse la seule formulation des consignes.
    La qualité baisse souvent avant la limite nominale de la fenêtre, sous l'effet des distracteurs et des contradictions. Résumés, chargement à la demande et sous-agents économisent ce budget, au risque de perdre un détail décisif. Réécrire l'historique invalide en outre le cache de préfixe.
  related: [ingénierie de prompt, fenêtre de contexte, mémoire d'agent, génération augmentée par récupération]
- headword: autocohérence
  english: self-consistency
  domain: language
  minLevel: 6
  texts: |
    Méthode où une machine refait plusieurs fois le même problème et garde le résultat qui revient le plus.
    Technique qui fait produire à un modèle plusieurs raisonnements indépendants, puis choisit la réponse finale par un vote.
    Stratégie qui échantillonne plusieurs chaînes de pensée et retient la réponse majoritaire. Elle marginalise approximativement les raisonnements, sans vérificateur ni entraînement supplémentaire.
    Le vote converge vers la réponse modale du modèle : il réduit la variance, non une erreur systématique, et ses gains plafonnent alors que le coût croît linéairement. Il exige des réponses comparables après normalisation. Le taux d'accord fournit un indice de confiance et un critère d'arrêt.
  formalism: |
    â = argmax ∑ᵢ 1[aᵢ = a], sur les a
    aᵢ : réponse finale du tirage i
  references: |
    Wang et al. | Self-Consistency Improves Chain of Thought Reasoning in Language Models | 2023
  related: [sélection du meilleur parmi N, décodage à risque bayésien minimal, chaîne de pensée, calcul à l'inférence]
- headword: arbre de pensées
  english: tree of thoughts
  domain: language
  acronym: ToT
  minLevel: 6
  texts: |
    Méthode où une machine essaie plusieurs pistes, comme dans un labyrinthe, et fait demi-tour dans les impasses.
    Technique où un modèle propose plusieurs étapes de raisonnement possibles, juge les plus prometteuses et revient en arrière si nécessaire.
    Méthode d'inférence qui explore, en largeur ou en profondeur, des solutions partielles rédigées en texte. Le modèle de langage sert à la fois à engendrer les successeurs et à les évaluer.
    Elle aide quand les premiers choix sont décisifs et les états partiels évaluables, comme au jeu du 24. La granularité des étapes se définit tâche par tâche. Le nombre d'appels dépasse de loin celui d'une chaîne unique, et une autoévaluation bruitée élague de bonnes branches.
  references: |
    Yao et al. | Tree of Thoughts: Deliberate Problem Solving with Large Language Models | 2023
  related: [chaîne de pensée, autocohérence, calcul à l'inférence, recherche en faisceau]
- headword: ReAct
  english: ReAct
  domain: language
  minLevel: 6
  texts: |
    Méthode en trois temps pour une machine : réfléchir, agir, regarder le résultat, puis recommencer.
    Méthode de 2022 où un modèle écrit tour à tour une réflexion et une action, comme une recherche, dont il lit le résultat avant de poursuivre.
    Schéma de prompt qui entrelace pensées, actions et observations dans une même trace. Le raisonnement guide le choix des outils, et leurs retours corrigent le raisonnement.
    Les pensées sont des actions sans effet sur l'environnement, qui ne modifient que le contexte. Dans l'étude d'origine, il invente moins de faits qu'une chaîne de pensée seule, mais échoue sur des recherches infructueuses et des boucles répétitives. L'historique s'allonge à chaque tour, ce qui impose un budget.
  references: |
    Yao et al. | ReAct: Synergizing Reasoning and Acting in Language Models | 2023
  related: [IA agentique, appel d'outils, chaîne de pensée]
- headword: autocorrection d'un modèle
  english: self-refinement
  domain: language
  minLevel: 6
  texts: |
    Méthode où une machine relit sa propre réponse, en cherche les défauts et la réécrit.
    Technique qui demande à un assistant de critiquer son premier jet, puis de l'améliorer d'après cette critique, une ou plusieurs fois.
    Boucle d'inférence où un même réseau produit une réponse, formule un retour sur celle-ci et la révise, sans mise à jour de ses poids.
    Le gain suppose que vérifier soit plus facile que produire. Sans signal externe, comme des tests, le modèle localise mal ses fautes de raisonnement et peut gâter une réponse juste. Arrêter la boucle d'après la vérité terrain gonfle les résultats ; il faut comparer au vote à budget égal.
  references: |
    Madaan et al. | Self-Refine: Iterative Refinement with Self-Feedback | 2023
    Huang et al. | Large Language Models Cannot Self-Correct Reasoning Yet | 2024
  related: [autocohérence, calcul à l'inférence, LLM juge]
- headword: calcul à l'inférence
  english: test-time compute
  domain: language
  aliases: [calcul au moment du test]
  minLevel: 6
  texts: |
    Temps de réflexion laissé à une machine au moment de répondre : on l'allonge pour les questions difficiles.
    Quantité d'opérations qu'un modèle déjà entraîné consacre à une question, et que l'on peut augmenter pour améliorer sa réponse.
    Budget dépensé par requête, considéré comme un levier de performance distinct de la taille du modèle. Il s'emploie en série, par un raisonnement plus long, ou en parallèle, par plusieurs tirages.
    La chance qu'un tirage au moins soit juste croît avec leur nombre, mais seul un bon vérificateur la convertit en exactitude. L'allocation optimale dépend de la difficulté : un petit modèle peut rattraper un grand sur des problèmes à sa portée, rarement sur les plus durs.
  references: |
    Snell et al. | Scaling LLM Test-Time Compute Optimally can be More Effective than Scaling Model Parameters | 2024
  related: [modèle de raisonnement, sélection du meilleur parmi N, autocohérence, jeton de raisonnement]
- headword: sélection du meilleur parmi N
  english: best-of-N sampling
  domain: language
  acronym: BoN
  minLevel: 6
  texts: |
    Concours où une machine écrit plusieurs réponses, et où un programme juge désigne la gagnante.
    Technique qui génère plusieurs réponses indépendantes, les fait noter une à une par un évaluateur et garde la mieux notée.
    Méthode qui tire plusieurs sorties complètes d'un modèle et renvoie celle qui maximise le score d'un vérificateur ou d'un modèle de récompense. Elle ne modifie aucun poids.
    La divergence de Kullback-Leibler à la politique initiale ne croît que logarithmiquement, pour un coût linéaire. Avec une récompense approchée, la qualité réelle finit par baisser, la sélection exploitant les erreurs du juge. Entraîner sur les sorties retenues amortit le coût.
  formalism: |
    ŷ = argmax r(x, yᵢ), i = 1, …, N
    KL ≤ ln N − (N − 1) / N
    yᵢ ∼ p(· | x) ; r : score
  references: |
    Gao et al. | Scaling Laws for Reward Model Overoptimization | 2023
  related: [autocohérence, décodage à risque bayésien minimal, modèle de récompense, reclassement]
- headword: jeton de raisonnement
  english: reasoning token
  domain: language
  aliases: [jeton de réflexion]
  minLevel: 5
  texts: |
    Chacun des bouts de mots qu'une machine écrit au brouillon, avant sa vraie réponse.
    Morceau de texte produit par un modèle pendant sa réflexion, parfois caché à l'utilisateur, mais qui demande du temps et du calcul.
    Unité générée dans la trace intermédiaire qui précède la réponse finale, souvent entre des balises dédiées. Produite comme toute autre, elle occupe la fenêtre de contexte et compte dans le budget de sortie.
    Chacun ajoute une passe séquentielle et une mémoire relisible, ce qui étend la classe des problèmes accessibles à un transformeur de profondeur fixe. Un plafond trop bas peut épuiser le budget avant toute réponse. Leur nombre mesure un coût, non la qualité ni la fidélité de la trace.
  references: |
    Merrill et Sabharwal | The Expressive Power of Transformers with Chain of Thought | 2024
  related: [chaîne de pensée, modèle de raisonnement, calcul à l'inférence, jeton]
- headword: modèle de récompense de processus
  english: process reward model
  domain: language
  acronym: PRM
  minLevel: 7
  texts: |
    Programme correcteur qui note chaque ligne d'un calcul, et pas seulement le résultat.
    Évaluateur automatique qui juge une à une les étapes d'un raisonnement, afin de repérer l'endroit où il déraille.
    Vérificateur appris qui attribue un score à chaque étape d'une solution, par opposition à celui qui ne juge que l'issue. Il guide une recherche ou fournit un signal dense au renforcement.
    Les étiquettes viennent d'annotateurs ou du taux de réussite de complétions simulées ; dans ce second cas, il estime une valeur dépendant de la politique plutôt que la justesse de l'étape. Les scores s'agrègent par produit ou minimum. Les additionner comme récompenses encourage des étapes correctes mais inutiles.
  references: |
    Lightman et al. | Let's Verify Step by Step | 2023
  related: [modèle de récompense, sélection du meilleur parmi N, attribution du crédit]
- headword: ajustement fin supervisé
  english: supervised fine-tuning
  domain: language
  acronym: SFT
  minLevel: 5
  texts: |
    Leçon où une machine déjà instruite s'exerce à reproduire mot pour mot des réponses modèles.
    Étape où l'on poursuit l'entraînement d'un modèle en lui faisant imiter des réponses exemplaires, plutôt qu'en notant ses propres essais.
    Adaptation d'un modèle préentraîné par maximum de vraisemblance sur des paires d'entrée et de sortie de référence. La perte ne porte en général que sur les jetons de la réponse.
    C'est un clonage comportemental : sans exemple négatif ni exploration, il reprend les défauts des démonstrations et subit le biais d'exposition. Il fournit la politique initiale et la référence de l'optimisation des préférences. Trop prolongé, il réduit la diversité et provoque de l'oubli.
  formalism: |
    L = −∑ₜ ln p(yₜ | x, y₁, …, yₜ₋₁)
    x : prompt ; y : réponse de référence
  references: |
    Ouyang et al. | Training Language Models to Follow Instructions with Human Feedback | 2022
  related: [ajustement fin, ajustement par instructions, post-entraînement, clonage comportemental]
- headword: ajustement économe en paramètres
  english: parameter-efficient fine-tuning
  domain: language
  acronym: PEFT
  minLevel: 6
  texts: |
    Ensemble des ruses pour spécialiser un énorme programme en ne touchant qu'à une toute petite part de ses réglages.
    Famille de techniques qui adaptent un grand modèle en n'entraînant qu'une faible fraction de valeurs, pour réduire la mémoire et le stockage.
    Famille de méthodes qui figent l'essentiel d'un modèle préentraîné et n'optimisent qu'un petit ensemble de poids, ajoutés, sélectionnés ou reparamétrés. Une même base sert ainsi à de nombreuses tâches.
    L'économie porte sur les gradients et l'état de l'optimiseur ; la rétropropagation traverse toujours le réseau, si bien que le calcul et la mémoire des activations baissent bien moins. La faible dimension intrinsèque des tâches motive l'approche, dont la capacité limite l'assimilation de grands corpus.
  references: |
    Houlsby et al. | Parameter-Efficient Transfer Learning for NLP | 2019
  related: [LoRA, adaptateur, ajustement de préfixe, ajustement de prompt]
- headword: LoRA
  english: low-rank adaptation
  domain: language
  aliases: [adaptation de rang faible]
  minLevel: 5
  texts: |
    Méthode qui retouche un immense tableau de réglages à l'aide de deux fines bandes de nombres.
    Technique qui spécialise un modèle en ajoutant à ses grands tableaux de poids, laissés intacts, le produit de deux tableaux très étroits.
    Méthode d'ajustement qui fige une matrice de poids et apprend sa correction sous la forme d'un produit de rang faible. Pour une matrice m × n, elle entraîne r(m + n) valeurs.
    Un facteur est initialisé à zéro pour partir du modèle d'origine. La correction se fusionne dans les poids, sans latence ajoutée, ou reste séparée pour servir plusieurs variantes. À rang faible, elle apprend moins qu'un ajustement complet sur de gros corpus, mais oublie moins aussi.
  formalism: |
    W′ = W + (α / r) B A
    B : m × r ; A : r × n ; r ≪ min(m, n)
  references: |
    Hu et al. | LoRA: Low-Rank Adaptation of Large Language Models | 2022
  related: [QLoRA, ajustement économe en paramètres, adaptateur, approximation de rang faible]
- headword: QLoRA
  english: QLoRA
  domain: language
  minLevel: 6
  texts: |
    Méthode qui tasse un énorme programme pour le faire tenir dans un seul ordinateur, puis lui ajoute des retouches.
    Technique de 2023 qui comprime un grand modèle sur quatre bits par poids, afin de le spécialiser avec une seule carte graphique.
    Méthode qui entraîne des corrections de rang faible au-dessus d'un modèle figé et quantifié sur 4 bits. Elle a permis d'ajuster 65 milliards de paramètres avec 48 Go de mémoire.
    Elle associe le format NF4, adapté à des poids gaussiens, la quantification des constantes d'échelle et un optimiseur paginé. Les poids sont déquantifiés à la volée pour calculer sur 16 bits : le gain porte sur la mémoire, non sur la vitesse. Requantifier après fusion ajoute une erreur.
  formalism: |
    y = déquant(W₄) x + (α / r) B A x
    W₄ : poids figés sur 4 bits ; A, B : appris
  references: |
    Dettmers et al. | QLoRA: Efficient Finetuning of Quantized LLMs | 2023
  related: [LoRA, quantification, ajustement économe en paramètres]
- headword: adaptateur
  english: adapter
  domain: language
  minLevel: 6
  texts: |
    Petite pièce glissée entre les étages d'un grand programme pour lui apprendre un nouveau métier.
    Petit module intercalé entre les couches d'un modèle, que l'on entraîne seul et que l'on échange selon la tâche ou la langue.
    Bloc résiduel à goulot, formé d'une réduction, d'une non-linéarité et d'une expansion, inséré dans chaque couche d'un réseau figé. Il est initialisé près de l'identité.
    Sa non-linéarité interdit de le fusionner dans les poids, contrairement à LoRA, d'où une latence sensible à petit lot. Les modules se composent, par exemple en empilant un module de langue et un module de tâche. Le mot désigne aussi, plus largement, tout jeu de poids ajouté.
  formalism: |
    h′ = h + U φ(D h)
    D : r × d ; U : d × r ; r ≪ d
  references: |
    Houlsby et al. | Parameter-Efficient Transfer Learning for NLP | 2019
  related: [ajustement économe en paramètres, LoRA, couche goulot]
- headword: ajustement de préfixe
  english: prefix tuning
  domain: language
  minLevel: 7
  texts: |
    Méthode qui glisse une antisèche faite de nombres à chaque étage d'un programme, sans le modifier.
    Technique qui spécialise un modèle inchangé en apprenant, pour chacune de ses couches, quelques vecteurs qu'il consulte comme un début de texte.
    Méthode qui apprend des clés et des valeurs virtuelles, placées avant la séquence dans toutes les couches d'attention d'un modèle figé.
    L'optimisation directe étant instable, les vecteurs sont produits par un petit réseau, jeté ensuite. Ils ajoutent un terme à la sortie d'une tête sans changer les poids relatifs entre les vrais jetons, ce qui borne l'expressivité. Ils allongent le cache et ne se fusionnent pas.
  formalism: |
    K′ = concat(P₁, K) ; V′ = concat(P₂, V)
    P₁, P₂ : vecteurs appris pour chaque couche
  references: |
    Li et Liang | Prefix-Tuning: Optimizing Continuous Prompts for Generation | 2021
  related: [ajustement de prompt, ajustement économe en paramètres, adaptateur]
- headword: ajustement de prompt
  english: prompt tuning
  domain: language
  aliases: [soft prompt]
  minLevel: 6
  texts: |
    Méthode où la machine invente sa propre consigne, faite de nombres illisibles, à placer devant la question.
    Technique qui remplace une consigne écrite par quelques vecteurs appris, ajoutés seulement à l'entrée d'un modèle laissé intact.
    Méthode qui optimise par gradient quelques plongements continus, concaténés à la seule couche d'entrée d'un modèle figé. Ces jetons virtuels ne correspondent à aucun mot du vocabulaire.
    Avec T5, il rejoint l'ajustement complet vers dix milliards de paramètres, mais reste en retrait sur de petits modèles, où l'initialisation compte beaucoup. La convergence est lente et exige l'accès aux gradients. Un même lot peut mêler plusieurs tâches, chacune avec ses vecteurs.
  formalism: |
    entrée = concat(P, E(x))
    P : m vecteurs appris ; E : plongements figés
  references: |
    Lester et al. | The Power of Scale for Parameter-Efficient Prompt Tuning | 2021
  related: [ajustement de préfixe, ajustement économe en paramètres, ingénierie de prompt]
- headword: préentraînement continu
  english: continued pre-training
  domain: language
  aliases: [poursuite du préentraînement]
  minLevel: 6
  texts: |
    Lectures supplémentaires données à une machine déjà instruite, par exemple toute une bibliothèque de médecine.
    Reprise de la première phase d'apprentissage d'un modèle sur de nouveaux textes bruts, pour lui apporter un domaine, une langue ou des faits nouveaux.
    Prolongation de l'entraînement autosupervisé d'un modèle existant sur un nouveau corpus non annoté. Contrairement à l'ajustement supervisé, il garde l'objectif d'origine et vise surtout les connaissances.
    Remonter puis redescendre le taux d'apprentissage favorise l'adaptation, mais accroît l'oubli, que limite le rejeu d'une fraction des anciennes données. Une nouvelle langue peut justifier d'étendre le vocabulaire. Appliqué à un modèle déjà aligné, il dégrade souvent le suivi d'instructions.
  references: |
    Gururangan et al. | Don't Stop Pretraining: Adapt Language Models to Domains and Tasks | 2020
  related: [préentraînement, ajustement fin, adaptation de domaine, oubli catastrophique]
- headword: Self-Instruct
  english: Self-Instruct
  domain: language
  minLevel: 7
  texts: |
    Méthode où une machine invente elle-même des exercices et leurs corrigés, puis s'entraîne dessus.
    Méthode de 2022 qui fait rédiger à un modèle des milliers de consignes et de réponses à partir de quelques exemples, pour lui apprendre à obéir.
    Procédure d'amorçage où un modèle génère de nouvelles instructions et leurs instances à partir d'un petit lot écrit à la main. Après filtrage, ces données servent à l'ajuster.
    L'article tire environ 52 000 instructions de 175 tâches initiales, en écartant celles trop proches selon ROUGE-L. Pour la classification, l'étiquette est générée avant l'entrée afin d'équilibrer les classes. Le filtrage ne vérifie pas la justesse. Alpaca reprend la recette avec un enseignant distinct.
  references: |
    Wang et al. | Self-Instruct: Aligning Language Models with Self-Generated Instructions | 2023
  related: [ajustement par instructions, données synthétiques, autodistillation]
- headword: édition de connaissances
  english: knowledge editing
  domain: language
  aliases: [édition de modèle]
  minLevel: 7
  texts: |
    Petite opération qui change un seul souvenir dans une machine, sans toucher aux autres.
    Modification ciblée d'un modèle pour corriger un fait précis, comme le nom d'un dirigeant, sans refaire son entraînement.
    Intervention locale qui remplace une association factuelle dans un modèle. Elle doit réussir sur la requête visée, s'étendre à ses paraphrases et laisser inchangés les faits sans rapport.
    ROME traite un sous-bloc dense comme une mémoire associative et lui applique une correction de rang un ; MEMIT répartit de nombreux faits sur plusieurs couches. Les conséquences logiques se propagent mal, les éditions successives dégradent le modèle, et localiser un fait n'indique pas toujours où l'éditer.
  references: |
    Meng et al. | Locating and Editing Factual Associations in GPT | 2022
  related: [mémoire paramétrique, désapprentissage, ajustement fin]
- headword: mémoire paramétrique
  english: parametric memory
  domain: language
  aliases: [connaissances paramétriques]
  minLevel: 6
  texts: |
    Tout ce qu'une machine sait de tête, sans consulter aucun document.
    Savoir qu'un modèle a emmagasiné dans ses réglages pendant l'entraînement, par opposition à celui qu'on lui fournit dans la demande.
    Ensemble des connaissances encodées implicitement dans les poids d'un modèle. Elle s'oppose à un index documentaire externe, que l'on peut consulter, citer et mettre à jour.
    Le rappel d'un fait croît avec sa fréquence et la variété de ses formulations dans le corpus, si bien que la longue traîne est mal couverte. Un sondage par prompt n'en donne qu'une borne inférieure. En cas de conflit avec le contexte, l'arbitrage du modèle est peu prévisible.
  references: |
    Petroni et al. | Language Models as Knowledge Bases? | 2019
  related: [génération augmentée par récupération, édition de connaissances, mémorisation, mémoire d'agent]
- headword: mélange de données
  english: data mixture
  domain: language
  minLevel: 6
  texts: |
    Menu de lecture d'une machine : tant de livres, tant de pages d'Internet, tant de mathématiques.
    Dosage des différentes sources de textes dans l'entraînement d'un modèle, qui influence ses points forts et ses points faibles.
    Ensemble des proportions selon lesquelles domaines et langues sont échantillonnés pendant l'entraînement. Elles peuvent s'écarter de la taille des sources, certaines étant répétées et d'autres tronquées.
    On règle les poids sur de petits modèles, par ablation, par régression ou par optimisation robuste comme DoReMi, sans garantie de transfert à grande échelle. Les répétitions d'une petite source ont un rendement décroissant. Les données de haute qualité sont souvent renforcées pendant la baisse finale du taux d'apprentissage.
  formalism: |
    p(x) = ∑ₖ wₖ pₖ(x), avec ∑ₖ wₖ = 1
    passages sur la source k = wₖ D / Dₖ
    D : jetons vus ; Dₖ : taille de la source
  references: |
    Xie et al. | DoReMi: Optimizing Data Mixtures Speeds Up Language Model Pretraining | 2023
  related: [préentraînement, The Pile, apprentissage par curriculum]
- headword: généralisation en longueur
  english: length generalization
  domain: language
  aliases: [extrapolation en longueur]
  minLevel: 7
  texts: |
    Fait de réussir des additions de vingt chiffres quand on ne s'est exercé que sur cinq.
    Capacité d'un modèle à traiter correctement des textes ou des problèmes plus longs que tous ceux de son entraînement.
    Maintien des performances sur des séquences dont la taille dépasse celle des exemples d'entraînement. Ce cas de décalage de distribution teste si le modèle a appris un algorithme plutôt qu'un raccourci.
    Positions inédites et dilution de la softmax mettent les transformeurs en échec. Le résultat dépend de l'encodage positionnel, du format des étapes intermédiaires et même de la graine aléatoire. Une perplexité stable sur de longs textes ne prouve ni l'usage du contexte lointain ni l'extrapolation d'un raisonnement.
  references: |
    Anil et al. | Exploring Length Generalization in Large Language Models | 2022
  related: [encodage positionnel, ALiBi, fenêtre de contexte, généralisation]
- headword: lost in the middle
  english: lost in the middle
  domain: language
  minLevel: 6
  texts: |
    Défaut d'une machine qui retient le début et la fin d'un long texte, mais néglige le reste.
    Tendance d'un modèle à moins bien utiliser une information placée au centre d'un long document qu'à l'une de ses extrémités.
    Biais de position par lequel l'exactitude d'un modèle dessine une courbe en U selon l'emplacement du passage utile dans le contexte. Il associe un effet de primauté et un effet de récence.
    On le mesure en déplaçant un document pertinent parmi des distracteurs, à contenu constant. Masque causal, encodage positionnel et structure des données d'entraînement sont mis en cause. Son ampleur varie selon le modèle et la tâche ; réduire et réordonner les passages l'atténue.
  references: |
    Liu et al. | Lost in the Middle: How Language Models Use Long Contexts | 2024
  related: [fenêtre de contexte, test de l'aiguille dans une botte de foin, ingénierie de contexte]
- headword: malédiction de l'inversion
  english: reversal curse
  domain: language
  minLevel: 7
  texts: |
    Défaut d'une machine qui a appris « Anne est la mère de Paul », mais ignore qui est le fils d'Anne.
    Difficulté d'un modèle à retrouver dans l'autre sens un fait qu'il n'a lu que dans un seul ordre pendant son entraînement.
    Échec d'un modèle autorégressif entraîné sur « A est B » à en déduire « B est A ». Il touche les faits stockés dans les poids, non ceux fournis dans le contexte.
    Le gradient qui accroît p(B|A) ne modifie guère p(A|B), et ni la taille du modèle ni des paraphrases de même ordre n'y remédient. Les faits fréquents y échappent, car le corpus les présente dans les deux sens. Inverser des segments ou varier l'ordre de factorisation l'atténue.
  references: |
    Berglund et al. | The Reversal Curse: LLMs trained on "A is B" fail to learn "B is A" | 2024
  related: [mémoire paramétrique, modèle autorégressif, généralisation]
- headword: perroquet stochastique
  english: stochastic parrot
  domain: language
  minLevel: 4
  texts: |
    Surnom moqueur d'une machine qui recombine des phrases entendues sans les comprendre, comme un oiseau bavard.
    Image critique selon laquelle un modèle de langage assemble des mots d'après leurs probabilités, sans savoir de quoi il parle.
    Métaphore proposée en 2021 par Emily Bender, Timnit Gebru et leurs coautrices pour décrire un système qui enchaîne des formes linguistiques sans référence au sens ni intention de communiquer.
    L'article traite aussi du coût environnemental, des corpus trop vastes pour être documentés et de la cohérence que le lecteur projette sur le texte. La thèse ne se réduit pas à la copie littérale. Ses critiques lui opposent les généralisations et les représentations internes structurées observées dans ces modèles.
  references: |
    Bender et al. | On the Dangers of Stochastic Parrots: Can Language Models Be Too Big? | 2021
  related: [grand modèle de langage, chambre chinoise, problème de l'ancrage des symboles]
- headword: ancrage factuel
  english: grounding
  domain: language
  minLevel: 5
  texts: |
    Fait, pour une machine, d'appuyer chaque chose qu'elle dit sur un document qu'on peut vérifier.
    Rattachement des affirmations d'un modèle à des sources identifiables, pour que le lecteur puisse contrôler d'où elles viennent.
    Propriété d'une réponse dont chaque affirmation est étayée par des sources fournies au modèle. La recherche documentaire est un moyen de l'obtenir, sans la garantir.
    Il se distingue de la vérité : une réponse fidèle à une source fausse reste fausse. On le mesure en décomposant le texte en assertions, puis en testant leur implication par les passages cités. Une citation correcte ne prouve pas que le modèle s'en soit réellement servi.
  references: |
    Rashkin et al. | Measuring Attribution in Natural Language Generation Models | 2023
  related: [génération augmentée par récupération, fidélité à la source, hallucination, vérification automatique des faits]
- headword: Model Context Protocol
  english: Model Context Protocol
  domain: language
  acronym: MCP
  minLevel: 5
  texts: |
    Sorte de prise universelle pour brancher un assistant artificiel sur d'autres logiciels.
    Norme ouverte, lancée par Anthropic en 2024, qui permet de relier de la même façon des assistants à des outils et à des données.
    Standard client-serveur fondé sur JSON-RPC, par lequel une application d'IA découvre et utilise les outils, les ressources et les prompts qu'expose un service externe.
    Il ramène M × N intégrations à M + N implémentations, sur l'entrée-sortie standard ou sur HTTP. Il normalise l'échange entre hôte et serveur, non la façon dont le modèle choisit ses appels. Descriptions d'outils et résultats entrent dans le contexte : un serveur non fiable peut y injecter des instructions.
  related: [appel d'outils, IA agentique, interface de programmation]
- headword: mémoire d'agent
  english: agent memory
  domain: language
  minLevel: 5
  texts: |
    Carnet où un assistant artificiel note des choses pour s'en souvenir à la prochaine conversation.
    Dispositif qui permet à un assistant de conserver des faits, des préférences ou des expériences d'une session à l'autre, et de les relire au besoin.
    Stockage persistant, extérieur aux poids et à la fenêtre de contexte, qu'un système alimente au fil de ses interactions. Il comprend des opérations d'écriture, de recherche, de consolidation et d'oubli.
    On distingue contenus épisodiques, sémantiques et procéduraux, rappelés selon la pertinence, la récence et l'importance. Les résumés successifs déforment, et les faits périmés contredisent les nouveaux. Une injection enregistrée survit à la session, d'où le besoin de provenance, de cloisonnement et d'effacement.
  references: |
    Park et al. | Generative Agents: Interactive Simulacra of Human Behavior | 2023
  related: [ingénierie de contexte, IA agentique, mémoire paramétrique]
- headword: orchestration d'agents
  english: agent orchestration
  domain: language
  minLevel: 5
  texts: |
    Organisation d'une équipe d'assistants artificiels : qui fait quoi, et dans quel ordre.
    Coordination de plusieurs assistants spécialisés, entre lesquels on répartit un travail avant de rassembler leurs résultats.
    Couche de contrôle qui distribue des sous-tâches à plusieurs instances autonomes de modèles et gère leurs échanges, leur état et leur arrêt. Elle prend la forme d'un superviseur, de relais ou d'un graphe.
    Le gain vient surtout du parallélisme et de l'isolement des contextes, donc des tâches décomposables. Les transmissions perdent de l'information, les écritures concurrentes entrent en conflit et les copies d'un même modèle font des erreurs corrélées. La comparaison pertinente est un agent unique à budget égal.
  related: [IA agentique, système multiagent, chaînage de prompts]
- headword: agent de navigation web
  english: web agent
  domain: language
  minLevel: 5
  texts: |
    Assistant qui clique et remplit des pages sur Internet à votre place, par exemple pour réserver une table.
    Programme qui accomplit une demande en utilisant des sites comme le ferait une personne : il lit, clique et saisit du texte.
    Système où un modèle pilote un navigateur pour atteindre un but exprimé en langue naturelle. Il observe des captures d'écran ou la structure de la page et émet des actions d'interface.
    L'environnement est partiellement observable et changeant, et relier une intention au bon élément reste une source d'échecs. On évalue l'état final sur des sites reproductibles plutôt que la suite des clics. Chaque page peut contenir une injection, dangereuse dans une session authentifiée.
  references: |
    Zhou et al. | WebArena: A Realistic Web Environment for Building Autonomous Agents | 2024
  related: [IA agentique, WebArena, robot d'indexation, injection indirecte de prompt]
- headword: découpage en passages
  english: chunking
  domain: language
  minLevel: 5
  texts: |
    Partage d'un gros document en petites fiches, pour pouvoir retrouver juste celle qui sert.
    Division de longs documents en extraits de quelques paragraphes, que l'on peut chercher séparément et fournir à un modèle.
    Segmentation d'une collection en unités d'indexation de taille bornée, par longueur fixe, selon la structure ou aux changements de sujet. Un chevauchement limite les coupures malheureuses.
    De petits segments donnent des plongements précis, mais perdent titres et antécédents ; de grands diluent le signal. On peut indexer finement et renvoyer le bloc parent, ou encoder le document entier avant d'agréger par segment. Tableaux et code demandent de respecter leur structure.
  related: [génération augmentée par récupération, recherche dense, segmentation en phrases]
- headword: recherche dense
  english: dense retrieval
  domain: language
  minLevel: 6
  texts: |
    Façon de trouver un texte en plaçant question et documents sur une même carte, puis en prenant les plus proches.
    Méthode qui fait convertir la demande et les documents en vecteurs par un réseau, puis renvoie les documents aux vecteurs les plus voisins.
    Sélection de documents par plus proches voisins entre plongements appris de quelques centaines ou milliers de dimensions. Elle s'oppose aux méthodes lexicales, fondées sur des vecteurs creux de termes.
    L'entraînement contrastif dépend des négatifs du lot et des négatifs difficiles. Hors domaine, sur les entités rares ou les identifiants, BM25 peut rester supérieur. La dimension borne les combinaisons de documents qu'un vecteur unique peut placer en tête, et l'index approché ajoute sa propre perte de rappel.
  formalism: |
    résultats : les k plus grands f(q)ᵀ g(d)
    f, g : encodeurs de requête et de document
  references: |
    Karpukhin et al. | Dense Passage Retrieval for Open-Domain Question Answering | 2020
  related: [recherche sémantique, bi-encodeur, recherche hybride, modèle vectoriel]
- headword: recherche hybride
  english: hybrid search
  domain: language
  minLevel: 6
  texts: |
    Façon de chercher deux fois, par les mots exacts et par le sens, puis de réunir les trouvailles.
    Méthode qui combine les résultats d'un moteur à mots-clés et ceux d'un moteur fondé sur le sens, pour profiter des forces de chacun.
    Association d'un classement lexical, comme BM25, et d'un classement par plongements, fusionnés par leurs scores ou leurs rangs. Le premier retrouve les termes rares, le second les paraphrases.
    Les scores n'ayant pas la même échelle, leur combinaison convexe demande une normalisation et un poids validé. La fusion par rangs réciproques s'en dispense, mais ignore les écarts de score. Le gain dépend de la complémentarité des erreurs, et deux index doivent rester synchronisés.
  formalism: |
    RRF(d) = ∑ᵢ 1 / (k + rangᵢ(d))
    i : moteur ; k : constante, souvent 60
  references: |
    Cormack et al. | Reciprocal Rank Fusion Outperforms Condorcet and Individual Rank Learning Methods | 2009
  related: [recherche dense, BM25, recherche sémantique, reclassement]
- headword: reclassement
  english: reranking
  domain: language
  aliases: [réordonnancement]
  minLevel: 6
  texts: |
    Second tri, plus soigneux, des premiers résultats d'une recherche, pour mettre les meilleurs en haut.
    Étape où un modèle lent mais précis remet en ordre les quelques dizaines de documents trouvés par une première recherche rapide.
    Second étage d'une cascade de recherche, qui recalcule la pertinence d'une courte liste de candidats avec un modèle plus coûteux. Il améliore la précision en tête de liste.
    Le rappel du premier étage plafonne le résultat. Le modèle note les documents isolément, par paires ou par listes, ces dernières étant sensibles à l'ordre de présentation. Ses négatifs d'entraînement doivent ressembler aux candidats réels ; allonger la liste accroît la latence sans toujours aider.
  references: |
    Nogueira et Cho | Passage Re-ranking with BERT | 2019
  related: [encodeur croisé, apprentissage de l'ordonnancement, recherche hybride]
- headword: bi-encodeur
  english: bi-encoder
  domain: language
  aliases: [encodeur double, modèle à deux tours]
  minLevel: 6
  category: architecture
  texts: |
    Programme qui résume la question d'un côté, le document de l'autre, et ne compare que les deux résumés.
    Type de modèle qui transforme séparément deux textes en un vecteur chacun, ce qui permet de préparer à l'avance ceux de toute une collection.
    Architecture qui représente indépendamment la requête et le document par un vecteur, et les compare par produit scalaire ou cosinus. Ses deux branches peuvent partager ou non leurs poids.
    La factorisation du score permet l'indexation et fournit B² paires d'entraînement pour 2B encodages. Le document étant comprimé sans connaître la requête, les correspondances fines se perdent. Distiller un encodeur croisé réduit l'écart ; toute mise à jour de la branche documentaire impose de réindexer.
  formalism: |
    s(q, d) = f(q)ᵀ g(d)
    f, g : encodeurs ; g(d) est précalculé
  references: |
    Karpukhin et al. | Dense Passage Retrieval for Open-Domain Question Answering | 2020
  related: [encodeur croisé, recherche dense, Sentence-BERT, réseau siamois]
- headword: encodeur croisé
  english: cross-encoder
  domain: language
  minLevel: 6
  category: architecture
  texts: |
    Programme qui lit une question et un document collés ensemble, pour noter s'ils vont bien l'un avec l'autre.
    Type de modèle qui examine deux textes en même temps, en comparant tous leurs mots, ce qui est précis mais lent.
    Architecture qui traite la concaténation de deux textes dans un même transformeur et produit un score. Tous leurs jetons interagissent à chaque couche, mais aucun plongement réutilisable n'est obtenu.
    Chaque paire demande une passe complète, quadratique en la longueur cumulée, ce qui exclut l'indexation et le réserve à de courtes listes. Malgré son nom, il repose sur l'auto-attention. Son score n'est ni symétrique ni forcément comparable entre requêtes ; il sert souvent d'enseignant.
  formalism: |
    s(q, d) = wᵀ f([CLS] q [SEP] d)
    f : état final du jeton CLS
  references: |
    Nogueira et Cho | Passage Re-ranking with BERT | 2019
  related: [bi-encodeur, reclassement, ColBERT]
- headword: BM25
  english: BM25
  domain: language
  aliases: [Okapi BM25]
  minLevel: 6
  texts: |
    Recette qui note une page selon les mots cherchés, sans trop récompenser les répétitions ni les textes très longs.
    Formule de classement des moteurs de recherche, qui valorise les mots rares de la demande, plafonne l'effet de leurs répétitions et corrige la longueur des documents.
    Fonction de score lexicale issue du modèle probabiliste de pertinence, qui pondère chaque terme de la requête par sa rareté et par une fréquence saturante, normalisée par la longueur du document.
    Le paramètre k₁, souvent entre 1,2 et 2, règle la saturation, inspirée d'un mélange de deux lois de Poisson ; b, souvent 0,75, la normalisation. L'IDF d'origine devient négative pour un terme présent dans plus de la moitié des documents. Aveugle aux synonymes, il reste robuste hors domaine.
  formalism: |
    s = ∑ₜ IDF(t) fₜ (k₁ + 1) / (fₜ + k₁ K)
    K = 1 − b + b × longueur / longueur moyenne
    fₜ : occurrences du terme t dans le document
  references: |
    Robertson et Zaragoza | The Probabilistic Relevance Framework: BM25 and Beyond | 2009
  related: [TF-IDF, index inversé, recherche hybride]
- headword: index inversé
  english: inverted index
  domain: language
  aliases: [fichier inverse]
  minLevel: 5
  texts: |
    Liste qui donne, pour chaque mot, toutes les pages où il se trouve, comme à la fin d'un livre.
    Répertoire préparé à l'avance, qui associe chaque mot aux documents qui le contiennent et évite de tous les relire à chaque recherche.
    Structure de données qui relie chaque terme à la liste triée des documents où il apparaît, avec fréquences et parfois positions. Une requête se résout par intersection ou union de ces listes.
    Les identifiants se compriment par codage des écarts, et des pointeurs de saut accélèrent les intersections. WAND et MaxScore ignorent les documents dont le score majoré ne peut entrer dans les k premiers, sans changer le résultat. Les mises à jour passent souvent par des segments immuables, fusionnés ensuite.
  formalism: |
    chat → [2, 5, 9] ; noir → [5, 7, 9]
    chat ET noir → [5, 9], en O(m + n)
    m, n : longueurs des deux listes
  references: |
    Zobel et Moffat | Inverted Files for Text Search Engines | 2006
  related: [moteur de recherche, matrice termes-documents, BM25]
- headword: modèle vectoriel
  english: vector space model
  domain: language
  acronym: VSM
  minLevel: 5
  texts: |
    Idée de voir chaque texte comme une flèche, avec une direction par mot, et de comparer leurs angles.
    Cadre classique de la recherche documentaire, où chaque mot définit un axe et où deux textes se ressemblent s'ils pointent dans la même direction.
    Cadre de recherche d'information, dû à Gerard Salton, qui place documents et requêtes dans un espace ayant une dimension par terme. Les documents sont classés par leur cosinus avec la requête.
    Contrairement au modèle booléen, il permet une correspondance partielle et graduée, mais ne prescrit aucune pondération. L'orthogonalité des axes ignore la synonymie. La normalisation par le cosinus favorise les documents courts, ce que corrige la normalisation à pivot.
  formalism: |
    s(q, d) = qᵀd / (‖q‖₂ ‖d‖₂)
    qᵢ, dᵢ : poids du terme i
  references: |
    Salton et al. | A Vector Space Model for Automatic Indexing | 1975
  related: [sac de mots, TF-IDF, similarité cosinus, recherche dense]
- headword: expansion de requête
  english: query expansion
  domain: language
  minLevel: 6
  texts: |
    Ajout automatique de mots voisins à une recherche : à « voiture », on joint « auto » et « véhicule ».
    Technique qui complète la demande d'un utilisateur par des synonymes ou des termes liés, pour manquer moins de documents utiles.
    Enrichissement d'une interrogation par des termes issus d'un thésaurus, de cooccurrences ou d'un modèle génératif. Il réduit le décalage de vocabulaire et vise surtout le rappel.
    Un terme ambigu peut faire dériver le sujet : le gain moyen cache des requêtes dégradées, d'où un poids plus fort pour les mots d'origine. Les méthodes globales ignorent les premiers résultats, les locales les exploitent. Enrichir plutôt les documents reporte le coût sur l'indexation.
  references: |
    Carpineto et Romano | A Survey of Automatic Query Expansion in Information Retrieval | 2012
  related: [retour de pertinence, recherche sémantique, recherche d'information]
- headword: retour de pertinence
  english: relevance feedback
  domain: language
  aliases: [réinjection de pertinence, bouclage de pertinence]
  minLevel: 6
  texts: |
    Façon d'améliorer une recherche en montrant à la machine les résultats qui conviennent : « encore des comme ça ! ».
    Technique où l'utilisateur signale les bons et les mauvais résultats, dont le moteur se sert pour relancer une recherche mieux ciblée.
    Reformulation d'une requête d'après des jugements portés sur ses premiers résultats. La méthode de Rocchio la rapproche du centroïde des documents approuvés et l'éloigne de celui des autres.
    La variante aveugle suppose pertinents les k premiers documents et dérive quand ils ne le sont pas. Un centroïde unique décrit mal un besoin à plusieurs facettes. L'évaluation doit porter sur la collection résiduelle, faute de quoi faire remonter les documents déjà jugés gonfle le gain.
  formalism: |
    q′ = α q + β c⁺ − γ c⁻
    c⁺, c⁻ : centroïdes des pertinents et des autres
  references: |
    Rocchio | Relevance Feedback in Information Retrieval | 1971
  related: [expansion de requête, modèle vectoriel, retour implicite]
- headword: négatif difficile
  english: hard negative
  domain: language
  minLevel: 6
  texts: |
    Mauvaise réponse qui ressemble beaucoup à la bonne, montrée exprès à une machine pour l'exercer.
    Exemple piège, proche de la réponse attendue mais incorrect, qui oblige un modèle à apprendre des distinctions fines.
    Exemple non pertinent auquel un modèle attribue un score élevé pour une requête donnée. En apprentissage contrastif, il fournit un gradient bien plus informatif qu'un contre-exemple tiré au hasard.
    On les extrait par BM25 ou d'un index du modèle, rafraîchi pendant l'entraînement. Les annotations étant incomplètes, les mieux classés sont souvent des positifs ignorés : on les filtre par un encodeur croisé ou par une marge. Les mêler à des tirages aléatoires stabilise l'apprentissage.
  references: |
    Xiong et al. | Approximate Nearest Neighbor Negative Contrastive Learning for Dense Text Retrieval | 2021
  related: [échantillonnage négatif, apprentissage contrastif, recherche dense, perte triplet]
- headword: HNSW
  english: hierarchical navigable small world
  domain: language
  minLevel: 6
  texts: |
    Façon de trouver vite un point voisin en prenant d'abord l'autoroute, puis les routes, puis les ruelles.
    Méthode qui relie des vecteurs en plusieurs réseaux superposés, du plus clairsemé au plus complet, pour atteindre en quelques sauts les plus ressemblants.
    Index de recherche approchée des plus proches voisins, formé de graphes de proximité emboîtés. Le parcours descend de façon gloutonne depuis la couche la moins peuplée, puis élargit l'exploration dans la dernière.
    Le niveau d'un point est tiré selon une loi à décroissance exponentielle, comme dans une liste à enjambements. Le degré M règle la mémoire, la largeur ef le compromis entre rappel et latence. Le coût logarithmique est empirique, sans garantie au pire, et les suppressions sont délicates.
  references: |
    Malkov et Yashunin | Efficient and Robust Approximate Nearest Neighbor Search Using Hierarchical Navigable Small World Graphs | 2020
  related: [recherche approchée des plus proches voisins, base de données vectorielle, quantification par produit]
- headword: quantification par produit
  english: product quantization
  domain: language
  acronym: PQ
  minLevel: 7
  texts: |
    Ruse qui coupe une longue liste de nombres en tranches, et remplace chacune par un numéro de catalogue.
    Méthode de compression qui divise un vecteur en morceaux et code chacun par le plus proche d'un petit jeu de modèles, pour en stocker des milliards.
    Compression qui partage un vecteur en m sous-vecteurs, codés chacun par un dictionnaire de k centroïdes. Elle représente kᵐ points avec m log₂ k bits par vecteur.
    Le calcul asymétrique garde la requête exacte : après construction de tables, chaque distance coûte m lectures. L'erreur augmente si les sous-espaces sont corrélés ou de variances inégales, ce que corrige une rotation apprise. On l'applique souvent aux résidus d'un index à listes inversées.
  formalism: |
    ‖q − x‖² ≈ ∑ⱼ ‖qⱼ − cⱼ(xⱼ)‖², j = 1, …, m
    cⱼ(xⱼ) : centroïde codant le sous-vecteur xⱼ
  references: |
    Jégou et al. | Product Quantization for Nearest Neighbor Search | 2011
  related: [quantification vectorielle, HNSW, Faiss, recherche approchée des plus proches voisins]
- headword: GraphRAG
  english: GraphRAG
  domain: language
  minLevel: 6
  texts: |
    Méthode où une machine dessine les liens entre les personnages et les lieux de ses documents avant de répondre.
    Technique qui organise des documents en un réseau de personnes, de lieux et d'idées reliés, que le modèle consulte pour rédiger sa réponse.
    Génération augmentée par récupération qui s'appuie sur des entités et leurs relations plutôt que sur des passages isolés. Elle vise les questions à plusieurs sauts ou portant sur tout un corpus.
    La version de Microsoft extrait le graphe avec un modèle de langage, le partitionne par l'algorithme de Leiden et résume chaque communauté ; une question globale agrège des réponses partielles. L'indexation est coûteuse et hérite des erreurs d'extraction, sans avantage assuré pour les questions factuelles simples.
  references: |
    Edge et al. | From Local to Global: A Graph RAG Approach to Query-Focused Summarization | 2024
  related: [génération augmentée par récupération, graphe de connaissances, raisonnement multi-sauts]
- headword: plongement matriochka
  english: Matryoshka embedding
  domain: language
  minLevel: 7
  texts: |
    Liste de nombres qui décrit un texte et reste utile si on n'en garde que le début.
    Vecteur dont les premiers nombres portent l'essentiel de l'information, si bien qu'on peut le raccourcir pour économiser de la place.
    Représentation entraînée pour que ses préfixes de différentes longueurs soient chacun utilisables seuls. La perte est additionnée sur plusieurs dimensions emboîtées.
    Un seul encodage permet une présélection en petite dimension, puis un reclassement avec le vecteur entier. Il faut renormaliser après troncature pour qu'un produit scalaire reste un cosinus. L'économie porte sur le stockage et la recherche, non sur l'encodeur, et se cumule avec la quantification.
  formalism: |
    L = ∑ₘ cₘ ℓ(z₁, …, zₘ)
    m : dimensions retenues, comme 64, 128, 256
  references: |
    Kusupati et al. | Matryoshka Representation Learning | 2022
  related: [plongement de phrase, réduction de dimension, recherche dense]
- headword: robot d'indexation
  english: web crawler
  domain: language
  aliases: [collecteur, crawler]
  minLevel: 3
  texts: |
    Programme qui se promène sans arrêt sur Internet, de lien en lien, pour recopier les pages.
    Logiciel qui visite automatiquement les sites en suivant leurs liens, afin d'alimenter un moteur de recherche ou une collection de textes.
    Programme qui parcourt le graphe du Web à partir d'adresses initiales : il télécharge chaque page, en extrait les liens et les ajoute à une file de priorité.
    Il arbitre entre couverture, fraîcheur et charge imposée aux serveurs, et doit déjouer doublons et espaces d'adresses infinis. Le fichier robots.txt exprime des exclusions, sans constituer un contrôle d'accès. Pages non liées, protégées ou rendues par script sont sous-représentées dans la collecte.
  references: |
    Olston et Najork | Web Crawling | 2010
  related: [moteur de recherche, moissonnage de données, Common Crawl, agent de navigation web]
- headword: Common Crawl
  english: Common Crawl
  domain: language
  minLevel: 5
  category: dataset
  texts: |
    Gigantesque réserve de pages d'Internet, recopiées telles quelles par une association et offertes à tous.
    Archive publique de milliards de pages web brutes, constituée par une organisation américaine sans but lucratif, d'où sont tirés beaucoup de textes d'entraînement.
    Archive ouverte du Web, alimentée par des collectes périodiques depuis 2008 et comptant plusieurs pétaoctets. Non nettoyée, elle sert de matière première à des corpus comme C4 ou FineWeb.
    Elle fournit réponses brutes (WARC), métadonnées (WAT) et texte extrait (WET). Ce n'est ni tout le Web ni un échantillon uniforme : la sélection favorise les domaines centraux, respecte robots.txt et donne une large place à l'anglais. Le libre accès ne lève pas les droits sur les contenus.
  related: [corpus C4, FineWeb, robot d'indexation, The Pile]
- headword: The Pile
  english: The Pile
  domain: language
  minLevel: 6
  category: dataset
  texts: |
    Bibliothèque pour machines, où des bénévoles ont réuni vingt-deux sortes de textes : livres, sciences, programmes.
    Recueil de textes anglais publié fin 2020 par le collectif EleutherAI, qui rassemble vingt-deux sources variées pour entraîner des modèles de langage.
    Corpus de préentraînement de 825 Gio, composé de 22 sous-ensembles pondérés, dont arXiv, PubMed, GitHub et Wikipédia. Il a servi aux modèles GPT-J et Pythia.
    Il a étayé l'intérêt de la diversité des domaines face au seul Web, et ses composantes identifiées en font un support d'étude des mélanges et de la mémorisation. Le sous-ensemble Books3, formé de livres protégés, a entraîné des demandes de retrait et des procès.
  references: |
    Gao et al. | The Pile: An 800GB Dataset of Diverse Text for Language Modeling | 2020
  related: [corpus C4, FineWeb, Common Crawl, mélange de données]
- headword: corpus C4
  english: Colossal Clean Crawled Corpus
  domain: language
  aliases: [C4]
  minLevel: 6
  category: dataset
  texts: |
    Énorme tas de pages d'Internet en anglais, que Google a nettoyé en 2019 avec quelques règles simples.
    Recueil de pages web anglaises, filtré par Google en 2019 pour ne garder que des phrases complètes, afin d'entraîner son modèle T5.
    Jeu de préentraînement d'environ 750 Go, tiré de la collecte Common Crawl d'avril 2019 pour T5. Des heuristiques en retirent lignes sans ponctuation finale, code, doublons et pages contenant des mots proscrits.
    Un audit y a trouvé beaucoup de brevets, des traductions automatiques et des exemples de bancs d'essai. La liste de mots proscrits écarte de façon disproportionnée des textes écrits par des minorités ou parlant d'elles. Sa déclinaison mC4 couvre une centaine de langues.
  references: |
    Raffel et al. | Exploring the Limits of Transfer Learning with a Unified Text-to-Text Transformer | 2020
    Dodge et al. | Documenting Large Webtext Corpora: A Case Study on the Colossal Clean Crawled Corpus | 2021
  related: [Common Crawl, T5, FineWeb, The Pile]
- headword: FineWeb
  english: FineWeb
  domain: language
  minLevel: 6
  category: dataset
  texts: |
    Immense collection de pages d'Internet, triée en 2024 par l'entreprise Hugging Face, qui a publié sa recette.
    Recueil ouvert de textes web anglais, publié par Hugging Face en 2024, dont chaque étape de nettoyage a été testée en entraînant de petits modèles.
    Corpus de préentraînement comptant à sa sortie 15 000 milliards de jetons, issus de 96 collectes de Common Crawl. Ses choix d'extraction, de filtrage et de déduplication sont justifiés par des ablations.
    La déduplication MinHash collecte par collecte y a mieux réussi qu'une déduplication globale, qui surreprésentait des pages médiocres. Le sous-ensemble Edu, choisi par un classifieur entraîné sur les notes d'un modèle de langage, améliore les tests de connaissances, au risque d'orienter le corpus vers ces tests.
  references: |
    Penedo et al. | The FineWeb Datasets: Decanting the Web for the Finest Text Data at Scale | 2024
  related: [Common Crawl, corpus C4, The Pile, déduplication]
- headword: Europarl
  english: Europarl
  domain: language
  minLevel: 6
  category: dataset
  texts: |
    Collection de discours de députés européens, avec leurs traductions, qui a servi d'école aux traducteurs automatiques.
    Recueil des débats du Parlement européen, alignés phrase par phrase avec leurs traductions dans une vingtaine de langues.
    Corpus parallèle constitué par Philipp Koehn à partir des comptes rendus du Parlement européen depuis 1996. Sa version 7 couvre 21 langues, avec environ deux millions de paires français-anglais.
    Son caractère multiparallèle a permis de comparer 110 directions de traduction à contenu presque égal. Le registre parlementaire se transfère mal à d'autres domaines, et les langues entrées tard dans l'Union sont moins fournies. Les deux côtés d'une paire sont souvent des traductions d'une troisième langue.
  references: |
    Koehn | Europarl: A Parallel Corpus for Statistical Machine Translation | 2005
  related: [corpus parallèle, traduction automatique statistique, alignement de mots]
- headword: complétion au milieu
  english: fill-in-the-middle
  domain: language
  acronym: FIM
  minLevel: 6
  texts: |
    Exercice où une machine reçoit le début et la fin d'un texte, et écrit tout le passage manquant.
    Technique qui permet à un modèle d'insérer un passage entre un début et une fin donnés, par exemple à l'endroit du curseur dans un programme.
    Objectif qui découpe un document en trois segments et déplace le segment central à la fin. Un décodeur causal apprend ainsi à le générer sachant le préfixe et le suffixe.
    Transformer une large part des documents ne dégrade presque pas la génération de gauche à droite. Couper au niveau des caractères apprend à gérer un curseur situé dans un jeton. Placer le suffixe en premier préserve le cache pendant la frappe ; s'arrêter au bon raccord reste difficile.
  formalism: |
    <PRE> préfixe <SUF> suffixe <MID> milieu
  references: |
    Bavarian et al. | Efficient Training of Language Models to Fill in the Middle | 2022
  related: [génération de code, prédiction du jeton suivant, modèle de langage masqué]
