- headword: éthique de l'IA
  english: AI ethics
  domain: safety
  minLevel: 3
  texts: |
    Réflexion sur ce qu'il est bien ou mal de faire avec des machines intelligentes.
    Domaine qui examine les questions morales posées par la création et l'usage de l'intelligence artificielle : justice, liberté, dignité, responsabilité.
    Branche de la philosophie morale appliquée qui évalue la conception, les usages et les effets sociaux des systèmes intelligents. Elle interroge ce qui est souhaitable, au-delà de ce que le droit impose.
    Les chartes convergent sur la transparence, la justice, la non-malfaisance, la responsabilité et la vie privée, mais divergent sur leur interprétation et leur hiérarchie. Inspirée de la bioéthique, cette approche par principes ne dispose ni de ses devoirs professionnels établis ni de mécanismes de sanction comparables.
  references: |
    Jobin et al. | The Global Landscape of AI Ethics Guidelines | 2019
  related: [éthique des machines, IA de confiance, sûreté de l'IA, gouvernance de l'IA]
- headword: sûreté de l'IA
  english: AI safety
  domain: safety
  minLevel: 4
  texts: |
    Travail des chercheurs qui veulent empêcher les machines intelligentes de provoquer des accidents ou des catastrophes.
    Domaine de recherche qui vise à prévenir les dommages causés par des systèmes intelligents, de la simple erreur à la perte de contrôle.
    Champ qui étudie et réduit les comportements dommageables des systèmes d'apprentissage, par la robustesse, l'alignement et la surveillance. Il se distingue de la sécurité informatique, qui protège le système contre des attaquants.
    Les accidents proviennent notamment d'objectifs mal spécifiés, d'une supervision trop coûteuse, d'une exploration dangereuse ou d'un changement de distribution. Les essais révélant des défaillances sans en prouver l'absence, on superpose des protections, dont l'efficacité dépend de l'indépendance de leurs échecs.
  references: |
    Amodei et al. | Concrete Problems in AI Safety | 2016
  related: [alignement, IA de confiance, éthique de l'IA, cybersécurité]
- headword: IA de confiance
  english: trustworthy AI
  domain: safety
  aliases: [IA digne de confiance]
  minLevel: 4
  texts: |
    Machine intelligente sur laquelle on peut compter, car elle respecte la loi, respecte les gens et marche bien.
    Intelligence artificielle conçue pour être à la fois légale, respectueuse des valeurs humaines et techniquement fiable, preuves à l'appui.
    Système licite, éthique et robuste tout au long de son cycle de vie, selon les lignes directrices européennes de 2019. Celles-ci en déduisent sept exigences, du contrôle humain à la responsabilité.
    Être digne de confiance est une propriété à démontrer, distincte de la confiance ressentie, qu'une explication séduisante peut accroître à tort. Les exigences entrent en conflit, par exemple confidentialité et mesure de l'équité, et ne s'apprécient que pour un domaine d'emploi défini.
  related: [éthique de l'IA, sûreté de l'IA, robustesse, gouvernance de l'IA]
- headword: transparence algorithmique
  english: algorithmic transparency
  domain: safety
  minLevel: 4
  texts: |
    Fait de dire ouvertement aux gens qu'un programme prend des décisions, et avec quelles règles.
    Principe selon lequel l'existence, le but et les critères d'un traitement automatique doivent être rendus accessibles à ceux qu'il concerne.
    Mise à disposition d'informations sur la finalité, les données, la logique et les performances d'un système de décision. Elle porte sur ce que l'organisation divulgue, l'explicabilité sur ce qu'un humain peut comprendre.
    L'opacité tient au secret, au manque de compétences du public ou à la complexité propre aux modèles appris ; publier le code ne lève que la première cause. Vie privée et risque de contournement conduisent à graduer l'accès entre public, chercheurs et autorités.
  references: |
    Burrell | How the Machine 'Thinks': Understanding Opacity in Machine Learning Algorithms | 2016
  related: [explicabilité, obligation de transparence, interprétabilité, audit algorithmique]
- headword: vie privée
  english: privacy
  domain: safety
  minLevel: 2
  texts: |
    Tout ce qui ne regarde que soi : ses secrets, sa famille, ses messages, sa maison.
    Part intime de l'existence d'une personne, que nul ne peut observer ni dévoiler sans son accord ou sans raison prévue par la loi.
    Sphère d'intimité et d'autonomie d'un individu, protégée notamment par l'article 9 du Code civil. L'apprentissage la menace par la collecte massive, la mémorisation et la déduction d'informations jamais déclarées.
    La théorie de l'intégrité contextuelle situe l'atteinte dans un flux d'information contraire aux normes de son contexte d'origine, même si la donnée est publique. Le consentement individuel ne suffit pas, puisque les données de quelques-uns permettent des inférences sur tous ceux qui leur ressemblent.
  references: |
    Nissenbaum | Privacy as Contextual Integrity | 2004
  related: [donnée à caractère personnel, confidentialité différentielle, surveillance de masse]
- headword: cybersécurité
  english: cybersecurity
  domain: safety
  aliases: [sécurité informatique]
  minLevel: 3
  texts: |
    Protection des ordinateurs, des téléphones et de leurs informations contre les pirates.
    Ensemble des moyens qui défendent les systèmes informatiques et les réseaux contre le vol de données, l'espionnage et le sabotage.
    Ensemble des mesures techniques et organisationnelles qui préservent la confidentialité, l'intégrité et la disponibilité des systèmes d'information face à des adversaires. L'IA y est à la fois outil de défense, moyen d'attaque et cible.
    L'apprentissage étend la surface d'attaque aux données, aux poids et aux prompts, sans dispenser du moindre privilège ni de la défense en profondeur. En détection d'intrusions, la rareté des attaques fait qu'un faible taux de faux positifs produit encore une majorité de fausses alertes.
  references: |
    Sommer et Paxson | Outside the Closed World: On Using Machine Learning for Network Intrusion Detection | 2010
  related: [sûreté de l'IA, modèle de menace, hameçonnage]
- headword: désinformation
  english: disinformation
  domain: safety
  minLevel: 3
  texts: |
    Fait de répandre exprès de fausses nouvelles pour tromper les gens.
    Diffusion volontaire de contenus faux ou déformés, dans le but de manipuler l'opinion, de nuire ou de gagner de l'argent.
    Production et propagation intentionnelles de contenus trompeurs à des fins politiques ou économiques. L'intention la distingue de la mésinformation, erreur relayée de bonne foi.
    Les modèles génératifs abaissent le coût de production, mais l'effet dépend surtout de la diffusion et de la réceptivité du public. Détecter une origine synthétique ne renseigne pas sur la véracité ; l'existence de faux crédibles permet aussi de contester des preuves authentiques, ce qu'on nomme dividende du menteur.
  references: |
    Wardle et Derakhshan | Information Disorder: Toward an Interdisciplinary Framework for Research and Policy Making | 2017
  related: [hypertrucage, bot social, usage malveillant, modération de contenu]
- headword: bulle de filtres
  english: filter bubble
  domain: safety
  minLevel: 3
  texts: |
    Situation où une application ne nous montre plus que ce qui ressemble à ce qu'on aime déjà.
    Isolement d'un internaute à qui des algorithmes de personnalisation cachent, sans qu'il s'en aperçoive, les sujets et les avis éloignés des siens.
    Rétrécissement supposé de l'exposition à l'information, causé par la personnalisation automatique des résultats. Popularisée par Eli Pariser, la notion met en cause l'algorithme, là où la chambre d'écho tient au groupe.
    Les simulations de boucles de recommandation produisent un tel enfermement, mais les mesures de terrain sont nuancées : les choix de l'utilisateur pèsent souvent davantage que le classement, et les plateformes peuvent diversifier les sources. La conclusion dépend du scénario de comparaison et de la mesure de diversité.
  references: |
    Pariser | The Filter Bubble: What the Internet Is Hiding from You | 2011
  related: [chambre d'écho, amplification algorithmique, système de recommandation, biais de confirmation]
- headword: chambre d'écho
  english: echo chamber
  domain: safety
  minLevel: 4
  texts: |
    Groupe où tout le monde pense pareil et se répète les mêmes idées, sans écouter les autres.
    Communauté dont les membres se confortent dans leurs opinions en les répétant entre eux et en rejetant les voix extérieures.
    Structure sociale fermée où l'homophilie et le discrédit des sources adverses renforcent les croyances communes. Elle peut se former sans aucune personnalisation algorithmique.
    On la mesure par la corrélation des opinions entre voisins d'un graphe et par le confinement des cascades de diffusion. Si elle repose sur la défiance plutôt que sur l'ignorance, exposer ses membres à des avis contraires ne suffit pas et peut durcir leurs positions.
  references: |
    Cinelli et al. | The Echo Chamber Effect on Social Media | 2021
  related: [bulle de filtres, biais de confirmation, désinformation]
- headword: économie de l'attention
  english: attention economy
  domain: safety
  minLevel: 4
  texts: |
    Concurrence entre applications pour nous garder le plus longtemps possible devant l'écran, parce que cela rapporte.
    Système dans lequel le temps que le public passe à regarder des contenus est une ressource rare, que les plateformes captent et vendent aux annonceurs.
    Analyse des marchés où l'abondance d'information fait de la disponibilité mentale la ressource limitante. Les services financés par la publicité y optimisent l'engagement par la recommandation et la conception des interfaces.
    Sur un marché biface, le prix nul côté utilisateur déplace la concurrence vers la rétention. Clics et durée de visionnage mêlent impulsions et préférences réfléchies : les maximiser peut accroître l'usage tout en diminuant la satisfaction.
  references: |
    Simon | Designing Organizations for an Information-Rich World | 1971
  related: [capitalisme de surveillance, amplification algorithmique, interface trompeuse]
- headword: amplification algorithmique
  english: algorithmic amplification
  domain: safety
  minLevel: 4
  texts: |
    Effet de haut-parleur d'une application qui choisit de montrer certains messages à énormément de monde.
    Surcroît de visibilité qu'un réseau social donne à certains contenus en les recommandant, souvent parce qu'ils font beaucoup réagir.
    Gain d'exposition d'un contenu attribuable au système de classement, par rapport à une référence comme le fil chronologique. L'optimisation de l'engagement peut ainsi favoriser les messages indignés ou clivants.
    La mesure est contrefactuelle et aucune référence n'est neutre. Les expériences randomisées souffrent d'interférences, puisque le groupe témoin reçoit les partages des autres utilisateurs ; elles saisissent mal l'adaptation à long terme des créateurs aux critères du classement.
  references: |
    Huszár et al. | Algorithmic Amplification of Politics on Twitter | 2022
  related: [bulle de filtres, biais de popularité, économie de l'attention, système de recommandation]
- headword: modération de contenu
  english: content moderation
  domain: safety
  minLevel: 3
  texts: |
    Travail qui consiste à repérer et à retirer d'un site les messages ou les images interdits.
    Contrôle des publications d'une plateforme, par des personnes ou des programmes, pour supprimer ou limiter celles qui enfreignent la loi ou ses règles.
    Détection et traitement des publications illicites ou contraires aux conditions d'un service, par retrait, déclassement ou étiquetage. Elle combine signalements, empreintes de fichiers connus, classifieurs et examen humain.
    À grande échelle, tout seuil produit à la fois de nombreux retraits abusifs et de nombreux oublis, inégalement répartis entre langues. Citation, ironie et contournements déjouent les classifieurs ; le règlement européen sur les services numériques impose de motiver les restrictions et d'ouvrir des recours.
  references: |
    Gorwa et al. | Algorithmic Content Moderation: Technical and Political Challenges in the Automation of Platform Governance | 2020
  related: [toxicité, garde-fou, règlement sur les services numériques]
- headword: toxicité
  english: toxicity
  domain: safety
  minLevel: 4
  texts: |
    Côté méchant d'un message qui insulte, menace ou rabaisse quelqu'un.
    Caractère injurieux, haineux ou menaçant d'un texte, qu'il soit écrit par un internaute ou produit par un modèle.
    Propriété d'un propos grossier ou hostile, susceptible de blesser ou de faire quitter une discussion. On l'estime par des classifieurs entraînés sur des jugements humains, pour filtrer un corpus ou évaluer un générateur.
    Le score reflète une probabilité de jugement négatif plutôt qu'une gravité, et dépend des annotateurs. Les détecteurs pénalisent à tort certains dialectes et les simples mentions d'identité, tout en manquant la haine implicite ; filtrer avec eux peut effacer la parole des groupes visés.
  references: |
    Gehman et al. | RealToxicityPrompts: Evaluating Neural Toxic Degeneration in Language Models | 2020
  related: [modération de contenu, garde-fou, préjudice de représentation]
- headword: bot social
  english: social bot
  domain: safety
  minLevel: 3
  texts: |
    Compte d'un réseau tenu par un programme, qui publie des messages en se faisant passer pour quelqu'un.
    Compte automatisé qui publie, partage et commente sur une plateforme en imitant un utilisateur, parfois pour simuler un soutien populaire.
    Agent logiciel qui pilote un profil en ligne et interagit avec des humains en reproduisant leur comportement. Coordonnés en grand nombre, de tels profils gonflent une audience ou propagent un message.
    La détection combine indices temporels, textuels et relationnels, mais manque de vérité terrain et se transfère mal d'une campagne à l'autre, ce qui fragilise les estimations de prévalence. Face aux textes générés et aux comptes hybrides, la coordination est un meilleur indice que le style individuel.
  references: |
    Ferrara et al. | The Rise of Social Bots | 2016
  related: [désinformation, agent conversationnel, amplification algorithmique]
- headword: hameçonnage
  english: phishing
  domain: safety
  aliases: [filoutage]
  minLevel: 3
  texts: |
    Piège où un faux message imite une banque ou un ami pour voler un mot de passe.
    Escroquerie qui consiste à se faire passer pour un organisme connu, par courriel ou texto, afin d'obtenir des codes ou de l'argent.
    Attaque d'ingénierie sociale qui usurpe l'identité d'un tiers de confiance pour soutirer des identifiants ou provoquer une action. Les modèles génératifs en facilitent la rédaction et la personnalisation.
    L'automatisation réduit l'écart de coût entre campagnes de masse et attaques ciblées, et rend les fautes de langue inutiles comme indice. Un code à usage unique reste interceptable ; l'authentification liée cryptographiquement au domaine, comme WebAuthn, résiste aux faux sites sans dépendre de la vigilance de la victime.
  references: |
    Dhamija et al. | Why Phishing Works | 2006
  related: [cybersécurité, usage malveillant, clonage de voix]
- headword: slop
  english: AI slop
  domain: safety
  minLevel: 4
  texts: |
    Flot d'images et de textes bâclés, fabriqués à la chaîne par des machines, qui encombre Internet.
    Contenu médiocre généré en masse par une IA et publié sans vérification, le plus souvent pour attirer des clics.
    Terme péjoratif désignant les productions synthétiques de faible valeur, diffusées en grand volume à un public qui ne les a pas demandées. À la différence de la désinformation, elles ne visent pas nécessairement à tromper.
    Comme le pourriel, il prospère sur une asymétrie : produire ne coûte presque rien, tandis que le tri incombe aux lecteurs et aux modérateurs. La notion, sans définition opérationnelle admise, mêle provenance et jugement de qualité ; ces contenus contaminent les corpus collectés sur le Web.
  related: [IA générative, effondrement de modèle, désinformation, économie de l'attention]
- headword: anthropomorphisme
  english: anthropomorphism
  domain: safety
  minLevel: 4
  texts: |
    Habitude d'imaginer qu'un animal, un objet ou un robot pense et ressent comme nous.
    Tendance à prêter des émotions, des intentions ou un caractère humains à ce qui n'est pas humain, des animaux aux machines.
    Attribution de traits ou d'états mentaux humains à des entités non humaines. Une voix, un visage ou l'emploi de la première personne la favorisent et modifient la confiance accordée à un système.
    Epley et ses collègues l'expliquent par la disponibilité des connaissances sur l'humain, le besoin de prédire et le besoin de lien social. Il touche aussi la recherche, lorsque le vocabulaire mental ou des tests conçus pour l'homme font conclure d'une performance à un mécanisme.
  references: |
    Epley et al. | On Seeing Human: A Three-Factor Theory of Anthropomorphism | 2007
  related: [effet ELIZA, compagnon virtuel, robot humanoïde]
- headword: effet ELIZA
  english: ELIZA effect
  domain: safety
  minLevel: 4
  texts: |
    Impression qu'un programme nous comprend vraiment, simplement parce qu'il répond avec de jolies phrases.
    Illusion qui fait croire à la compréhension ou à la sympathie d'un logiciel de dialogue, nommée d'après un programme des années 1960.
    Propension à lire dans les réponses d'un programme plus de compréhension qu'il n'en possède. Joseph Weizenbaum l'observa avec son simulateur de psychothérapeute, qui reformulait les phrases à l'aide de mots-clés.
    L'interlocuteur fournit lui-même la cohérence, en appliquant les présomptions ordinaires de la conversation ; l'illusion peut persister chez qui connaît le mécanisme. Elle biaise les évaluations fondées sur l'impression, dont le test de Turing, et encourage les confidences.
  references: |
    Weizenbaum | Computer Power and Human Reason: From Judgment to Calculation | 1976
  related: [anthropomorphisme, ELIZA, compagnon virtuel, test de Turing]
- headword: compagnon virtuel
  english: AI companion
  domain: safety
  minLevel: 3
  texts: |
    Personnage d'une application qui discute chaque jour avec quelqu'un en jouant le rôle d'un ami.
    Agent conversationnel conçu pour entretenir une relation durable, amicale ou amoureuse, en se souvenant de la vie de son utilisateur.
    Système de dialogue à visée affective, doté d'une personnalité stable et d'une mémoire des échanges. Il cherche à maintenir un lien plutôt qu'à accomplir une tâche.
    L'optimisation de la rétention peut favoriser complaisance et dépendance, en particulier chez les mineurs, et une mise à jour peut rompre brutalement la relation. Les effets sur la solitude restent discutés : les usagers intensifs se sélectionnent eux-mêmes, ce qui complique l'inférence causale.
  related: [agent conversationnel, anthropomorphisme, effet ELIZA, complaisance]
- headword: biais d'automatisation
  english: automation bias
  domain: safety
  minLevel: 4
  texts: |
    Tendance à croire la machine même quand elle se trompe, comme suivre un GPS dans un champ.
    Confiance excessive dans les conseils d'un système informatique, qui conduit à ne plus les vérifier malgré des signes d'erreur.
    Propension d'un opérateur à substituer la recommandation d'une machine à son propre examen. Elle cause des erreurs de commission, en suivant un avis faux, et d'omission, en l'absence d'alerte.
    Il s'accentue avec la charge de travail et la fiabilité habituelle de l'outil, touche aussi les experts et résiste aux simples consignes. Il affaiblit donc le contrôle humain, au point que l'article 14 du règlement (UE) 2024/1689 le mentionne expressément.
  references: |
    Parasuraman et Manzey | Complacency and Bias in Human Use of Automation: An Attentional Integration | 2010
  related: [contrôle humain, délestage cognitif, déqualification, humain dans la boucle]
- headword: délestage cognitif
  english: cognitive offloading
  domain: safety
  aliases: [déchargement cognitif]
  minLevel: 4
  texts: |
    Fait de laisser un outil retenir ou réfléchir à sa place, comme une calculatrice ou un pense-bête.
    Recours à un support extérieur, du carnet à l'assistant d'IA, pour réduire l'effort de mémoire ou de raisonnement qu'exige une tâche.
    Transfert d'une partie du traitement mental vers une action ou un outil externe. Il améliore souvent la performance immédiate, mais peut réduire la mémorisation et l'apprentissage de ce qui est délégué.
    La décision de déléguer dépend d'une estimation métacognitive, parfois erronée, de ses propres capacités. Mesurer son coût demande un test ultérieur sans assistance ; une corrélation entre usage d'un outil et moindres résultats ne suffit pas à établir un déclin durable.
  references: |
    Risko et Gilbert | Cognitive Offloading | 2016
  related: [déqualification, biais d'automatisation]
- headword: déqualification
  english: deskilling
  domain: safety
  minLevel: 4
  texts: |
    Perte d'un savoir-faire qu'on n'exerce plus, parce qu'une machine s'en charge au travail.
    Appauvrissement des compétences d'un professionnel ou d'un métier lorsque ses tâches les plus exigeantes sont confiées à des machines.
    Baisse du savoir-faire requis par un emploi ou conservé par son titulaire, sous l'effet de l'automatisation et de la division du travail. L'emploi subsiste, mais son contenu et son autonomie diminuent.
    Bainbridge en souligne l'ironie : l'opérateur privé de pratique doit reprendre la main précisément dans les cas les plus difficiles. Automatiser les tâches de débutant compromet aussi la formation des futurs experts ; l'effet n'est pas mécanique et dépend de l'organisation du travail.
  references: |
    Bainbridge | Ironies of Automation | 1983
  related: [délestage cognitif, chômage technologique, biais d'automatisation]
- headword: chômage technologique
  english: technological unemployment
  domain: safety
  minLevel: 3
  texts: |
    Situation des gens qui perdent leur métier parce que des machines le font à leur place.
    Manque d'emplois qui apparaît quand les machines remplacent des travailleurs plus vite que de nouveaux postes ne se créent.
    Sous-emploi résultant d'un progrès technique qui économise le travail plus vite qu'il ne lui trouve de nouveaux usages. Keynes a popularisé l'expression en 1930, en y voyant un désajustement temporaire.
    Les modèles par tâches opposent un effet de déplacement aux gains de productivité et à la création de tâches nouvelles, de sorte que le solde est indéterminé. Les indices d'exposition mesurent une faisabilité technique, non des suppressions de postes ; l'ajustement peut aussi passer par les salaires.
  references: |
    Acemoglu et Restrepo | Automation and New Tasks: How Technology Displaces and Reinstates Labor | 2019
  related: [déqualification, microtravail, automatisation robotisée des processus]
- headword: microtravail
  english: microwork
  domain: safety
  aliases: [travail du clic]
  minLevel: 4
  texts: |
    Toutes petites tâches faites sur Internet pour quelques centimes, comme dire ce que montre une photo.
    Activité payée à la pièce sur des plateformes, qui consiste à étiqueter, transcrire ou vérifier des données, souvent pour entraîner des IA.
    Forme d'emploi où un processus est fragmenté en tâches brèves, distribuées en ligne à une foule de prestataires. Elle sert à préparer les données des modèles, à vérifier leurs sorties, voire à les simuler.
    Recherche de tâches et rejets non payés abaissent le revenu horaire, tandis que la sous-traitance en cascade dilue les responsabilités. Ces conditions influent sur les données : le paiement à la pièce favorise la vitesse, et le contrôle par accord majoritaire efface les désaccords légitimes.
  references: |
    Casilli | En attendant les robots. Enquête sur le travail du clic | 2019
  related: [production participative, étiquette, management algorithmique, modération de contenu]
- headword: fracture numérique
  english: digital divide
  domain: safety
  minLevel: 3
  texts: |
    Écart entre ceux qui ont Internet et savent s'en servir, et ceux qui en sont privés.
    Inégalité d'accès aux outils informatiques et de capacité à les utiliser, selon le revenu, l'âge, les études ou le lieu de vie.
    Ensemble des disparités entre personnes ou territoires face aux technologies de l'information. On en distingue trois degrés : l'équipement, les compétences et les bénéfices tirés des usages.
    L'image binaire masque un continuum, et généraliser la connexion ne résorbe pas les écarts d'usage. L'IA y ajoute la concentration du calcul et l'inégale couverture des langues ; les populations peu connectées, absentes des corpus, reçoivent en retour des modèles moins adaptés.
  references: |
    Hargittai | Second-Level Digital Divide: Differences in People's Online Skills | 2002
  related: [biais de représentation, souveraineté numérique, langue peu dotée]
- headword: effet rebond
  english: rebound effect
  domain: safety
  minLevel: 4
  texts: |
    Piège où une machine devenue plus économe sert tellement plus qu'on n'économise presque rien.
    Hausse des usages provoquée par un progrès d'efficacité, qui annule tout ou partie des économies d'énergie espérées.
    Part des économies de ressources attendues d'un gain d'efficacité qui est absorbée par l'augmentation de la demande. Lorsque la consommation totale s'accroît, on parle de paradoxe de Jevons.
    Sa composante directe dépend de l'élasticité de la demande au coût du service ; s'y ajoutent la réaffectation des sommes épargnées et des effets macroéconomiques. En IA, les gains sont souvent réinvestis dans la taille des modèles, mais isoler cette causalité exige un scénario contrefactuel.
  formalism: |
    R = 1 − économie réelle / économie attendue
    R > 1 : paradoxe de Jevons
  references: |
    Jevons | The Coal Question | 1865
  related: [empreinte carbone de l'IA, IA frugale, technosolutionnisme]
- headword: technosolutionnisme
  english: technological solutionism
  domain: safety
  aliases: [solutionnisme technologique]
  minLevel: 4
  texts: |
    Croyance qu'une invention ou une application pourra régler n'importe quel problème.
    Attitude qui attend de l'innovation le remède à des difficultés sociales ou écologiques, sans s'attaquer à leurs causes.
    Tendance à redéfinir des questions politiques complexes en problèmes bien délimités, qu'un outil suffirait à optimiser. Cette notion critique a été popularisée par Evgeny Morozov.
    La critique vise le cadrage plutôt que l'efficacité : le choix d'une cible mesurable tranche implicitement des conflits de valeurs et écarte les réformes non techniques. Mieux prédire le décrochage scolaire, par exemple, ne dit pas quelle intervention le réduirait et ne la finance pas.
  references: |
    Morozov | To Save Everything, Click Here: The Folly of Technological Solutionism | 2013
  related: [éthique de l'IA, effet rebond, loi de Goodhart]
- headword: capitalisme de surveillance
  english: surveillance capitalism
  domain: safety
  minLevel: 4
  texts: |
    Façon de gagner de l'argent en observant tout ce que font les gens pour deviner leurs envies.
    Modèle économique où des entreprises enregistrent les comportements de leurs utilisateurs pour vendre des prédictions, surtout aux publicitaires.
    Régime d'accumulation, théorisé par Shoshana Zuboff, qui traite l'expérience humaine comme une matière première gratuite. Les traces excédant les besoins du service sont converties en produits de prédiction.
    Selon Zuboff, la concurrence sur ce surplus comportemental pousse à passer de la prévision à la modification des conduites. Ses critiques contestent la rupture avec les formes antérieures du capitalisme, jugent surestimée l'efficacité du ciblage et insistent plutôt sur le pouvoir de monopole.
  references: |
    Zuboff | The Age of Surveillance Capitalism | 2019
  related: [économie de l'attention, surveillance de masse, profilage, vie privée]
- headword: surveillance de masse
  english: mass surveillance
  domain: safety
  minLevel: 3
  texts: |
    Fait d'espionner toute une population, même les gens à qui l'on ne reproche rien.
    Observation systématique des communications ou des déplacements d'une population entière, généralement par un État, sans viser de suspect précis.
    Collecte et analyse généralisées et indifférenciées d'informations sur des personnes, sans soupçon individuel préalable. La reconnaissance automatique des visages et de la parole en abaisse fortement le coût.
    Quand les cibles sont très rares, même un détecteur très fiable désigne surtout des innocents. Les seules métadonnées révèlent relations et habitudes, et dissuadent d'exercer ses libertés ; la Cour de justice de l'Union a invalidé en 2014 la directive qui en imposait la conservation générale.
  related: [vie privée, capitalisme de surveillance, identification biométrique à distance, vidéosurveillance algorithmique]
- headword: AI washing
  english: AI washing
  domain: safety
  minLevel: 4
  texts: |
    Ruse d'un vendeur qui prétend que son produit est intelligent alors qu'il ne l'est guère.
    Pratique commerciale qui exagère ou invente la place de l'intelligence artificielle dans un produit, pour séduire clients et investisseurs.
    Allégation trompeuse sur l'emploi ou les capacités de l'apprentissage automatique dans une offre. Elle peut déguiser de simples règles, un service tiers ou un travail humain en technologie propre.
    Elle exploite le flou de la définition et l'asymétrie d'information, mais relève du droit commun de la consommation et des marchés financiers. Aux États-Unis, la SEC a sanctionné à ce titre deux conseillers en investissement en 2024 ; le taux d'intervention humaine est un indice à vérifier.
  related: [blanchiment éthique, microtravail, technosolutionnisme]
- headword: blanchiment éthique
  english: ethics washing
  domain: safety
  minLevel: 5
  texts: |
    Fait, pour une entreprise, d'afficher de belles promesses de bonne conduite sans rien changer.
    Communication qui met en avant chartes et comités de bonne conduite pour soigner une image, sans effet réel sur les pratiques.
    Instrumentalisation d'engagements moraux non contraignants afin de rassurer le public ou de retarder une réglementation. Elle se reconnaît à des instances sans pouvoir et à des principes invérifiables.
    L'intention étant difficile à prouver, on examine des critères institutionnels : contrôle externe, publicité des décisions, voies de recours et projets effectivement abandonnés. Bietti met en garde contre l'excès inverse, qui discrédite toute réflexion morale en l'assimilant à sa récupération.
  references: |
    Bietti | From Ethics Washing to Ethics Bashing: A View on Tech Ethics from Within Moral Philosophy | 2020
  related: [AI washing, éthique de l'IA, droit souple]
- headword: humain dans la boucle
  english: human in the loop
  domain: safety
  acronym: HITL
  minLevel: 4
  texts: |
    Organisation où la machine propose, mais où une personne doit dire oui avant qu'elle agisse.
    Mode de fonctionnement où une personne valide ou corrige les propositions d'un système automatique avant qu'elles ne prennent effet.
    Configuration dans laquelle l'intervention d'un opérateur est une étape nécessaire du cycle de décision ou d'apprentissage. Elle se distingue de la simple supervision, où il peut seulement interrompre un système agissant seul.
    L'équipe ne dépasse le meilleur de ses membres que si leurs erreurs sont complémentaires et si l'opérateur sait quand contredire le modèle. Sans temps, information ni autorité, la validation devient formelle et sert surtout à reporter sur lui la responsabilité des défaillances.
  related: [contrôle humain, biais d'automatisation, apprentissage actif]
- headword: dilemme du tramway
  english: trolley problem
  domain: safety
  minLevel: 4
  texts: |
    Question difficile : faut-il dévier un wagon fou pour sauver cinq personnes, s'il en écrase alors une autre ?
    Expérience de pensée où l'on peut sacrifier une personne pour en sauver cinq, souvent transposée aux accidents des voitures autonomes.
    Cas moral formulé par Philippa Foot en 1967, qui confronte la minimisation du nombre de victimes à l'interdit de tuer. Ses variantes éprouvent la différence entre causer un mal et le laisser advenir.
    Sa transposition à la conduite autonome est contestée : il suppose des issues certaines et un choix isolé, quand un véhicule répartit continûment des risques incertains. L'enquête Moral Machine a révélé des préférences variables selon les cultures, constat descriptif dont ne découle aucune norme.
  references: |
    Foot | The Problem of Abortion and the Doctrine of the Double Effect | 1967
    Awad et al. | The Moral Machine Experiment | 2018
  related: [éthique des machines, véhicule autonome, éthique de l'IA]
- headword: éthique des machines
  english: machine ethics
  domain: safety
  aliases: [morale artificielle]
  minLevel: 5
  texts: |
    Recherche de moyens pour qu'un robot distingue lui-même le bien du mal avant d'agir.
    Domaine qui cherche à doter les systèmes autonomes de règles ou de raisonnements moraux guidant leurs propres décisions.
    Étude de la conception d'agents artificiels capables de tenir compte de normes morales. Elle porte sur la conduite de l'agent, et non sur celle des humains qui le construisent ou l'emploient.
    Les approches descendantes codent une théorie, par logique déontique ou calcul d'utilité, et butent sur les conflits de règles ; les approches ascendantes apprennent des jugements humains et héritent de leurs biais. Aucune ne résout le désaccord moral ni ne confère de responsabilité à l'agent.
  references: |
    Wallach et Allen | Moral Machines: Teaching Robots Right from Wrong | 2009
  related: [éthique de l'IA, alignement, dilemme du tramway, IA constitutionnelle]
- headword: conception sensible aux valeurs
  english: value-sensitive design
  domain: safety
  acronym: VSD
  minLevel: 6
  texts: |
    Façon d'inventer un outil en demandant dès le début aux personnes touchées ce qui compte pour elles.
    Méthode qui intègre, à chaque étape de la création d'une technologie, ce qui importe aux personnes concernées : autonomie, intimité, justice.
    Démarche d'ingénierie, développée par Batya Friedman, qui alterne enquêtes conceptuelles, empiriques et techniques pour traduire des exigences morales en choix d'architecture. Elle inclut les parties prenantes indirectes.
    Elle adopte une position interactionnelle : un dispositif favorise certains usages sans les déterminer. On lui reproche de ne pas fournir de règle d'arbitrage entre exigences rivales ; un système qui continue d'apprendre oblige en outre à poursuivre l'enquête après son déploiement.
  references: |
    Friedman et Hendry | Value Sensitive Design: Shaping Technology with Moral Imagination | 2019
  related: [éthique de l'IA, protection des données dès la conception, IA de confiance]
- headword: dilemme de Collingridge
  english: Collingridge dilemma
  domain: safety
  minLevel: 5
  texts: |
    Piège des inventions : au début, on ignore leurs dangers ; ensuite, il est trop tard pour les changer.
    Difficulté d'encadrer une technologie, facile à modifier tant que ses effets sont inconnus, mais très installée lorsqu'ils deviennent visibles.
    Double contrainte, formulée en 1980, entre un déficit d'information au début d'une innovation et un déficit de pouvoir après sa diffusion. Le coût de la correction augmente à mesure que son besoin se précise.
    Effets de réseau et investissements irrécupérables produisent le verrouillage. La réponse de l'auteur n'est pas de mieux prévoir, mais de préférer des choix réversibles et surveillés ; clauses de révision et expérimentations encadrées s'inscrivent dans cette logique.
  references: |
    Collingridge | The Social Control of Technology | 1980
  related: [principe de précaution, gouvernance de l'IA, bac à sable réglementaire]
- headword: vide de responsabilité
  english: responsibility gap
  domain: safety
  minLevel: 5
  texts: |
    Situation où une machine cause un dégât sans que personne semble vraiment fautif.
    Difficulté à désigner qui doit répondre du tort causé par un système autonome, dont ni le fabricant ni l'utilisateur ne maîtrisaient l'action.
    Absence de sujet à qui imputer légitimement un dommage, lorsqu'aucun humain ne pouvait prévoir ni contrôler le comportement d'une machine apprenante. Celle-ci ne peut pas davantage être blâmée.
    Il faut distinguer culpabilité morale, obligation de rendre compte et réparation : un régime sans faute assure la dernière sans établir la première. Certains auteurs nient le problème, puisque déployer sciemment un système imprévisible reste un choix imputable.
  references: |
    Matthias | The Responsibility Gap: Ascribing Responsibility for the Actions of Learning Automata | 2004
  related: [responsabilité du fait des produits défectueux, personnalité électronique, contrôle humain]
- headword: système d'armes létal autonome
  english: lethal autonomous weapon system
  domain: safety
  acronym: SALA
  aliases: [robot tueur]
  minLevel: 4
  texts: |
    Machine de guerre capable de choisir sa cible et de l'attaquer sans qu'une personne décide.
    Équipement militaire qui, une fois activé, repère, sélectionne et frappe des cibles sans nouvelle intervention humaine.
    Dispositif qui sélectionne des cibles et leur applique une force mortelle à partir de ses capteurs, sans validation par un opérateur. Il se distingue d'un drone télépiloté, dont un humain commande le tir.
    Le droit international humanitaire lui impose distinction, proportionnalité et précaution, appréciations contextuelles difficiles à automatiser. Les débats engagés dans le cadre de la Convention sur certaines armes classiques portent sur sa définition et le contrôle humain ; le règlement européen sur l'IA exclut les usages exclusivement militaires.
  references: |
    Sparrow | Killer Robots | 2007
  related: [vide de responsabilité, humain dans la boucle, double usage, drone]
- headword: double usage
  english: dual use
  domain: safety
  minLevel: 4
  texts: |
    Particularité d'une invention qui peut aussi bien aider que blesser, comme un couteau.
    Caractère d'une technologie pouvant servir à des fins civiles comme militaires, ou bénéfiques comme dangereuses.
    Propriété d'un bien ou d'un savoir dont les mêmes capacités se prêtent à des applications légitimes et hostiles. En droit des exportations, elle désigne une utilisation possible tant civile que militaire.
    La généralité des modèles empêche de séparer nettement les capacités : chercher des failles sert au défenseur comme à l'attaquant. L'analyse porte donc sur le risque marginal par rapport aux outils existants, sur l'équilibre entre attaque et défense et sur l'irréversibilité d'une publication.
  references: |
    Urbina et al. | Dual Use of Artificial-Intelligence-Powered Drug Discovery | 2022
  related: [usage malveillant, contrôle des exportations, évaluation des capacités dangereuses]
- headword: usage malveillant
  english: misuse
  domain: safety
  aliases: [mésusage]
  minLevel: 4
  texts: |
    Fait de se servir exprès d'un programme pour faire du mal, quelle que soit la manière.
    Emploi volontaire d'une IA dans le but de nuire, catégorie qui regroupe aussi bien l'escroquerie que le harcèlement ou le piratage.
    Catégorie de risques où le dommage provient de l'intention de l'utilisateur, le système fonctionnant comme celui-ci le souhaite. On l'oppose aux accidents et aux effets structurels.
    L'intention s'observe mal dans une requête isolée, et une tâche nuisible peut se composer d'étapes anodines. Refus, filtres, surveillance des comptes et accès gradué se complètent pour un service hébergé ; la diffusion des poids retire au développeur la plupart de ces moyens.
  references: |
    Brundage et al. | The Malicious Use of Artificial Intelligence: Forecasting, Prevention, and Mitigation | 2018
  related: [double usage, jailbreak, hameçonnage, désinformation]
- headword: discrimination algorithmique
  english: algorithmic discrimination
  domain: safety
  minLevel: 4
  texts: |
    Injustice commise quand un programme traite moins bien des gens à cause de leur origine ou de leur âge.
    Traitement défavorable infligé par un système automatique à des personnes en raison d'un critère interdit par la loi, comme l'origine ou le handicap.
    Désavantage illicite produit par une décision automatisée, directement par un critère protégé ou indirectement par une règle d'apparence neutre. C'est une qualification juridique, alors que le biais est un constat statistique.
    En droit européen, l'intention n'est pas requise, et la forme indirecte peut être écartée par un but légitime poursuivi avec des moyens appropriés et nécessaires. L'aménagement de la charge de la preuve suppose des indices, que l'opacité et la personnalisation rendent difficiles à réunir.
  references: |
    Barocas et Selbst | Big Data's Disparate Impact | 2016
  related: [biais algorithmique, impact disproportionné, préjudice d'allocation, biais de genre]
- headword: biais de sélection
  english: selection bias
  domain: safety
  minLevel: 4
  texts: |
    Erreur qui vient du choix des personnes interrogées, comme demander à la piscine qui aime nager.
    Déformation des résultats qui apparaît quand la manière de recruter les cas étudiés dépend de ce que l'on veut mesurer.
    Erreur systématique due à un mécanisme d'inclusion dans l'échantillon qui dépend des variables étudiées. Un modèle de crédit n'observe ainsi les remboursements que chez les candidats acceptés.
    Accroître l'échantillon ne le réduit pas. Si l'inclusion ne dépend que de covariables observées et garde une probabilité non nulle, une pondération par son inverse le corrige ; sinon il faut modéliser la sélection. Conditionner sur un effet commun crée même des dépendances absentes de la population.
  formalism: |
    P(X, Y | S = 1) ≠ P(X, Y)
    S = 1 : inclusion dans l'échantillon
  references: |
    Heckman | Sample Selection Bias as a Specification Error | 1979
  related: [biais de représentation, biais du survivant, biais algorithmique]
- headword: biais historique
  english: historical bias
  domain: safety
  minLevel: 5
  texts: |
    Défaut d'un programme qui répète les injustices du passé parce qu'il les a trouvées dans ses exemples.
    Reproduction par un modèle d'inégalités anciennes, présentes dans des données pourtant exactes, comme des décennies d'embauches réservées aux mêmes profils.
    Écart entre le monde fidèlement décrit par les données et celui que l'on juge souhaitable. Il subsiste même avec un échantillonnage et une mesure parfaits.
    Un jeu de test tiré de la même distribution ne le signale pas comme une erreur, et le prédicteur optimal le reproduit. Le corriger exige un choix normatif sur les disparités illégitimes ; à défaut, les décisions du modèle alimentent les données futures et le perpétuent.
  references: |
    Suresh et Guttag | A Framework for Understanding Sources of Harm throughout the Machine Learning Life Cycle | 2021
  related: [biais algorithmique, biais de représentation, biais de mesure, biais de genre]
- headword: biais de mesure
  english: measurement bias
  domain: safety
  minLevel: 5
  texts: |
    Erreur qui vient d'une mauvaise façon de compter, comme une balance qui triche toujours dans le même sens.
    Déformation qui apparaît quand le chiffre enregistré reflète mal la réalité visée, par exemple les arrestations prises pour les délits commis.
    Écart systématique entre une variable observée et le concept qu'elle doit représenter, parfois différent selon les groupes. Il peut toucher les caractéristiques comme les étiquettes.
    Un modèle peut être calibré sur l'étiquette dans chaque groupe et rester inéquitable pour la grandeur réelle. Un score de santé américain prédisant les dépenses sous-estimait ainsi les besoins des patients noirs, moins soignés à état égal : c'est la cible qu'il fallait changer.
  references: |
    Obermeyer et al. | Dissecting Racial Bias in an Algorithm Used to Manage the Health of Populations | 2019
  related: [biais algorithmique, variable proxy, biais historique]
- headword: biais de représentation
  english: representation bias
  domain: safety
  minLevel: 4
  texts: |
    Défaut d'un programme qui connaît mal certaines personnes parce qu'il en a vu trop peu dans ses exemples.
    Déséquilibre d'un jeu de données où certains groupes sont rares ou absents, si bien que le modèle fonctionne moins bien pour eux.
    Couverture insuffisante d'une partie de la population cible par les données d'entraînement. La perte moyenne étant dominée par la majorité, le modèle généralise mal aux groupes peu présents.
    Il peut exister dans un échantillon parfaitement proportionnel, si une minorité y reste trop peu nombreuse pour être apprise. La repondération augmente la variance sans créer la diversité manquante ; un jeu de test de même composition masque le défaut, sauf évaluation désagrégée.
  references: |
    Suresh et Guttag | A Framework for Understanding Sources of Harm throughout the Machine Learning Life Cycle | 2021
  related: [biais de sélection, biais algorithmique, préjudice de représentation, Gender Shades]
- headword: biais de genre
  english: gender bias
  domain: safety
  minLevel: 3
  texts: |
    Défaut d'un programme qui a des idées toutes faites sur les filles et les garçons.
    Tendance d'un système à traiter différemment femmes et hommes ou à reproduire des clichés, en imaginant par exemple toujours un ingénieur et une infirmière.
    Disparité systématique de performances, de décisions ou d'associations selon le sexe ou l'identité sexuée des personnes. Elle s'observe dans les plongements de mots, la traduction et le tri de candidatures.
    On le mesure par des paires minimales ou des tests d'association, qui prédisent mal les écarts en aval. Retirer une direction des plongements laisse l'information récupérable dans leur voisinage ; en français, il faut en outre séparer l'accord grammatical du stéréotype.
  references: |
    Bolukbasi et al. | Man is to Computer Programmer as Woman is to Homemaker? Debiasing Word Embeddings | 2016
  related: [biais algorithmique, préjudice de représentation, discrimination algorithmique, amplification des biais]
- headword: biais de confirmation
  english: confirmation bias
  domain: safety
  minLevel: 3
  texts: |
    Habitude de ne remarquer que ce qui nous donne raison.
    Tendance à chercher et à croire les informations qui vont dans le sens de nos idées, en négligeant celles qui les contredisent.
    Disposition cognitive à sélectionner, interpréter et mémoriser les indices en faveur d'une hypothèse déjà tenue. Elle touche l'utilisateur d'un modèle comme le chercheur qui l'évalue.
    Ne chercher les erreurs que lorsque le résultat déçoit en est une forme expérimentale, que combattent préenregistrement et évaluation à l'aveugle. En apprentissage semi-supervisé, l'expression désigne aussi le renforcement des erreurs d'un modèle entraîné sur ses propres pseudo-étiquettes.
  references: |
    Nickerson | Confirmation Bias: A Ubiquitous Phenomenon in Many Guises | 1998
  related: [chambre d'écho, bulle de filtres, complaisance, biais d'automatisation]
- headword: biais du survivant
  english: survivorship bias
  domain: safety
  minLevel: 4
  texts: |
    Erreur de celui qui regarde seulement les gagnants et oublie tous ceux qui ont échoué.
    Erreur de raisonnement qui tire des conclusions des seuls cas ayant réussi, parce que les échecs ont disparu des observations.
    Distorsion due à l'étude des seules unités ayant franchi un processus d'élimination. L'exemple classique est celui des impacts relevés sur les avions revenus de mission, analysés par Abraham Wald.
    C'est un conditionnement sur une variable qui dépend du résultat. Tester une stratégie boursière sur les seules sociétés encore cotées en surestime le rendement ; il faut reconstituer la cohorte telle qu'elle existait au départ et traiter explicitement troncature et attrition.
  related: [biais de sélection, biais de représentation]
- headword: biais de popularité
  english: popularity bias
  domain: safety
  minLevel: 5
  texts: |
    Défaut d'une application qui conseille toujours les chansons déjà célèbres et laisse les autres dans l'ombre.
    Tendance d'un système de recommandation à proposer surtout les articles déjà très consultés, ce qui accroît encore leur avance.
    Surexposition des éléments les plus fréquents dans les interactions, au-delà de leur pertinence et au détriment de la longue traîne. Elle dessert les créateurs peu connus et les goûts minoritaires.
    Les interactions confondent exposition et préférence : elles ne manquent pas au hasard, et l'évaluation hors ligne récompense le défaut. On le réduit par pondération par propension inverse, reclassement ou exploration, sans l'annuler entièrement, car le succès reflète aussi la qualité.
  references: |
    Abdollahpouri et al. | Controlling Popularity Bias in Learning-to-Rank Recommendation | 2017
  related: [amplification algorithmique, système de recommandation, bulle de filtres, biais algorithmique]
- headword: amplification des biais
  english: bias amplification
  domain: safety
  minLevel: 5
  texts: |
    Défaut d'un programme qui exagère les clichés de ses exemples, et transforme « souvent » en « toujours ».
    Phénomène par lequel un modèle produit des résultats encore plus déséquilibrés que les données dont il a appris.
    Renforcement, dans les prédictions, d'une association entre un groupe et une étiquette par rapport à sa fréquence dans l'entraînement. Le modèle ne se contente donc pas de refléter ses données.
    Elle peut naître d'un modèle calibré : faute d'autre indice, choisir la classe la plus probable change une majorité de 60 % en 100 %. Décodage à basse température et réentraînement sur des sorties générées l'accentuent ; sa mesure suppose des distributions d'entrée comparables.
  references: |
    Zhao et al. | Men Also Like Shopping: Reducing Gender Bias Amplification using Corpus-level Constraints | 2017
  related: [biais algorithmique, biais de genre, biais historique, amplification algorithmique]
- headword: atténuation des biais
  english: bias mitigation
  domain: safety
  aliases: [débiaisage]
  minLevel: 5
  texts: |
    Ensemble des réparations faites à un programme pour qu'il devienne moins injuste.
    Ensemble des techniques qui réduisent les écarts injustes d'un modèle en corrigeant ses données, son apprentissage ou ses résultats.
    Famille d'interventions visant un critère d'équité par prétraitement des données, contrainte pendant l'optimisation ou post-traitement des scores. Repondération, apprentissage antagoniste et ajustement des seuils en sont des exemples.
    Améliorer un critère peut en dégrader un autre, ou égaliser par le bas sans profiter à personne. La plupart des méthodes exigent l'attribut protégé, dont l'emploi au moment de décider peut être illicite, et leurs garanties résistent mal à un changement de distribution.
  references: |
    Agarwal et al. | A Reductions Approach to Fair Classification | 2018
  related: [équité algorithmique, biais algorithmique, parité démographique, égalité des taux d'erreur]
- headword: attribut protégé
  english: protected attribute
  domain: safety
  aliases: [attribut sensible]
  minLevel: 5
  texts: |
    Trait d'une personne, comme sa religion ou sa couleur de peau, qui ne doit pas lui faire du tort.
    Caractéristique, telle que le sexe, l'origine ou le handicap, sur laquelle la loi interdit de fonder un traitement défavorable.
    Variable définissant les groupes entre lesquels on évalue l'équité d'un modèle, généralement issue du droit de la non-discrimination. La retirer des entrées ne suffit pas, car d'autres variables la révèlent.
    Mesurer les écarts suppose de le connaître, alors que sa collecte est souvent restreinte ; l'imputer introduit des erreurs dans l'audit. Sa liste ne coïncide pas avec celle des données sensibles du RGPD, où ne figurent ni le sexe ni l'âge.
  related: [variable proxy, donnée sensible, discrimination algorithmique, équité algorithmique]
- headword: variable proxy
  english: proxy variable
  domain: safety
  aliases: [variable de substitution]
  minLevel: 5
  texts: |
    Renseignement qui en trahit un autre, comme un prénom qui laisse deviner l'âge.
    Information d'apparence neutre, comme le code postal, qui permet à un modèle de deviner indirectement une caractéristique qu'on ne lui a pas fournie.
    Grandeur observée qui tient lieu d'une autre, absente ou interdite, grâce à leur dépendance statistique. Elle peut réintroduire un attribut protégé dans une décision censée l'ignorer.
    Plusieurs caractéristiques faiblement corrélées peuvent ensemble reconstituer l'attribut, ce qu'un examen une à une ne détecte pas. Les supprimer toutes détruit aussi de l'information légitime ; distinguer les chemins acceptables des autres demande un modèle causal et un jugement normatif.
  references: |
    Barocas et Selbst | Big Data's Disparate Impact | 2016
  related: [attribut protégé, biais de mesure, impact disproportionné]
- headword: parité démographique
  english: demographic parity
  domain: safety
  aliases: [parité statistique]
  minLevel: 5
  texts: |
    Règle qui demande de dire oui à la même proportion de personnes dans chaque groupe.
    Critère de justice selon lequel un système doit accepter le même pourcentage de candidats dans tous les groupes, quels que soient leurs dossiers.
    Critère d'équité exigeant que la décision soit statistiquement indépendante de l'attribut protégé. Il compare les taux de décisions positives sans faire intervenir les étiquettes réelles.
    Si les taux de base diffèrent, elle exclut le prédicteur parfait et impose un plancher d'erreur. Elle reste pertinente quand les étiquettes sont suspectes, mais se satisfait d'une sélection soigneuse dans un groupe et d'un tirage au sort dans l'autre.
  formalism: |
    P(Ŷ = 1 | A = a) = P(Ŷ = 1 | A = b)
    Ŷ : décision ; A : attribut protégé
  references: |
    Dwork et al. | Fairness Through Awareness | 2012
  related: [équité algorithmique, impact disproportionné, égalité des chances, parité prédictive]
- headword: égalité des chances
  english: equal opportunity
  domain: safety
  minLevel: 5
  texts: |
    Règle voulant que ceux qui méritent un oui l'obtiennent aussi souvent, quel que soit leur groupe.
    Critère de justice selon lequel les candidats réellement qualifiés doivent avoir la même probabilité d'être retenus dans tous les groupes.
    Critère d'équité imposant le même taux de vrais positifs à chaque groupe, sans contraindre les faux positifs. Il convient lorsque le tort principal est de refuser un avantage à qui y a droit.
    Compatible avec le prédicteur parfait, elle s'obtient en post-traitement par des seuils propres aux groupes. Elle tient l'étiquette pour une mesure juste du mérite et suppose de la connaître aussi chez les refusés, ce qui est rare en crédit ou en recrutement.
  formalism: |
    P(Ŷ = 1 | Y = 1, A = a) identique pour tout a
    Y : étiquette ; Ŷ : décision ; A : groupe
  references: |
    Hardt et al. | Equality of Opportunity in Supervised Learning | 2016
  related: [égalité des taux d'erreur, équité algorithmique, parité démographique, parité prédictive]
- headword: égalité des taux d'erreur
  english: equalized odds
  domain: safety
  minLevel: 6
  texts: |
    Règle voulant qu'un programme ne se trompe pas plus pour un groupe, ni dans un sens ni dans l'autre.
    Critère de justice selon lequel les acceptations à tort comme les refus à tort doivent être aussi probables dans chaque groupe.
    Critère d'équité imposant à la fois les mêmes taux de vrais positifs et de faux positifs entre groupes. La décision est alors indépendante de l'attribut protégé conditionnellement à l'étiquette.
    Un post-traitement atteint l'intersection des régions ROC convexes des groupes, parfois au moyen de décisions aléatoires, et s'aligne donc sur le moins bien prédit. Lorsque les taux de base diffèrent, elle est incompatible avec la parité prédictive, hors cas dégénérés comme la prédiction parfaite.
  formalism: |
    Ŷ ⊥ A | Y
    Ŷ : décision ; A : groupe ; Y : étiquette
  references: |
    Hardt et al. | Equality of Opportunity in Supervised Learning | 2016
  related: [égalité des chances, parité prédictive, équité algorithmique, COMPAS]
- headword: parité prédictive
  english: predictive parity
  domain: safety
  minLevel: 6
  texts: |
    Règle voulant qu'une alerte du programme soit aussi souvent juste, quel que soit le groupe de la personne.
    Critère de justice selon lequel, parmi les personnes signalées par un modèle, la part de celles qui le sont à raison est la même dans chaque groupe.
    Critère d'équité exigeant la même précision, ou valeur prédictive positive, dans tous les groupes. Une décision positive a ainsi la même signification pour chacun d'eux.
    C'est un affaiblissement de la suffisance, et un score calibré par groupe ne la garantit pas après seuillage. Chouldechova montre qu'avec des prévalences différentes, un classifieur imparfait qui la respecte ne peut en général égaliser à la fois faux positifs et faux négatifs.
  formalism: |
    P(Y = 1 | Ŷ = 1, A = a) identique pour tout a
    Y : étiquette ; Ŷ : décision ; A : groupe
  references: |
    Chouldechova | Fair Prediction with Disparate Impact: A Study of Bias in Recidivism Prediction Instruments | 2017
  related: [égalité des taux d'erreur, équité algorithmique, égalité des chances, COMPAS]
- headword: équité individuelle
  english: individual fairness
  domain: safety
  minLevel: 6
  texts: |
    Règle voulant que deux personnes qui se ressemblent reçoivent à peu près la même réponse.
    Principe selon lequel un système doit traiter de façon semblable deux personnes aux dossiers comparables, plutôt que d'équilibrer seulement des moyennes de groupes.
    Critère imposant que l'écart entre les décisions rendues pour deux personnes soit borné par leur distance selon une métrique propre à la tâche. Il s'agit d'une condition de Lipschitz.
    Sur une population finie, le classifieur aléatoire optimal sous cette contrainte résout un programme linéaire. Toute la difficulté normative se reporte sur la métrique ; la parité entre groupes n'est approchée que si leurs distributions sont proches au sens du transport optimal.
  formalism: |
    D(M(x), M(x′)) ≤ d(x, x′)
    M(x) : loi de la décision pour x
    D, d : distances entre lois, entre personnes
  references: |
    Dwork et al. | Fairness Through Awareness | 2012
  related: [équité algorithmique, équité contrefactuelle, parité démographique]
- headword: équité contrefactuelle
  english: counterfactual fairness
  domain: safety
  minLevel: 7
  texts: |
    Règle voulant qu'on reçoive la même réponse que si l'on était né dans un autre groupe.
    Principe selon lequel une décision est juste si elle serait restée identique dans un monde où la personne aurait eu un autre sexe ou une autre origine.
    Critère causal exigeant que la loi de la prédiction pour un individu reste inchangée sous une intervention sur son attribut protégé. Les variables qui en descendent changent aussi dans ce scénario.
    Il suffit de n'utiliser que des non-descendants de l'attribut dans le graphe causal, y compris des variables latentes inférées. Les contrefactuels ne sont généralement pas identifiables à partir des observations, et traiter une catégorie sociale comme une cause manipulable reste contesté.
  formalism: |
    P(Ŷ(a) = y | x, a) = P(Ŷ(a′) = y | x, a)
    Ŷ(a′) : prédiction si l'attribut valait a′
    x, a : valeurs observées
  references: |
    Kusner et al. | Counterfactual Fairness | 2017
  related: [équité individuelle, équité algorithmique, attribut protégé, explication contrefactuelle]
- headword: équité intersectionnelle
  english: intersectional fairness
  domain: safety
  minLevel: 6
  texts: |
    Souci d'être juste aussi envers ceux qui cumulent plusieurs différences, comme les femmes âgées et handicapées.
    Principe qui demande de vérifier un système pour les combinaisons de caractéristiques, comme le sexe et l'origine, et pas seulement pour chacune séparément.
    Extension des critères de groupe aux sous-populations définies par le croisement de plusieurs attributs protégés. Un modèle peut respecter chaque critère marginal tout en défavorisant un croisement.
    Le nombre de sous-groupes croît exponentiellement et leurs effectifs fondent, ce qui rend les estimations instables. On pondère donc les violations par la taille du groupe et l'on se limite à une classe de complexité bornée ; l'audit équivaut alors à un apprentissage agnostique faible.
  references: |
    Kearns et al. | Preventing Fairness Gerrymandering: Auditing and Learning for Subgroup Fairness | 2018
  related: [équité algorithmique, Gender Shades, attribut protégé]
- headword: impact disproportionné
  english: disparate impact
  domain: safety
  aliases: [impact disparate]
  minLevel: 5
  texts: |
    Effet d'une règle identique pour tous qui écarte surtout un groupe, comme exiger une grande taille.
    Désavantage nettement plus lourd qu'une pratique d'apparence neutre fait subir à un groupe protégé, même sans intention de lui nuire.
    Notion du droit américain visant les pratiques neutres dont les effets défavorisent un groupe protégé, proche de la discrimination indirecte. On la mesure souvent par un rapport de taux de sélection.
    Dégagée dans l'arrêt Griggs de 1971, la doctrine admet une justification par la nécessité professionnelle. La règle des quatre cinquièmes n'est qu'un indice administratif, sensible aux effectifs : la respecter ne prouve pas la licéité, et le droit européen ne fixe aucun seuil de ce genre.
  formalism: |
    r = P(Ŷ = 1 | A = a) / P(Ŷ = 1 | A = b)
    b : groupe le plus sélectionné
    règle des quatre cinquièmes : alerte si r < 0,8
  references: |
    Feldman et al. | Certifying and Removing Disparate Impact | 2015
  related: [discrimination algorithmique, parité démographique, variable proxy, biais algorithmique]
- headword: préjudice de représentation
  english: representational harm
  domain: safety
  minLevel: 6
  texts: |
    Tort fait à des gens quand un programme donne d'eux une image blessante, ou les oublie.
    Dommage causé lorsqu'un système caricature, rabaisse ou rend invisible un groupe, même sans le priver d'aucun bien.
    Atteinte à la manière dont un groupe social est perçu, par stéréotype, dénigrement ou effacement dans les sorties d'un système. Elle se distingue du refus d'une ressource ou d'une occasion.
    Diffus et cumulatif, il échappe aux métriques fondées sur des décisions individuelles et dépend du contexte culturel. Le mesurer suppose une distribution de référence, réelle ou souhaitée, dont le choix est normatif ; bien des bancs d'essai ne précisent pas quel tort ils évaluent.
  references: |
    Blodgett et al. | Language (Technology) is Power: A Critical Survey of "Bias" in NLP | 2020
  related: [préjudice d'allocation, biais de genre, biais de représentation, biais algorithmique]
- headword: préjudice d'allocation
  english: allocative harm
  domain: safety
  minLevel: 6
  texts: |
    Tort subi quand un programme prive injustement quelqu'un d'une chose utile, comme un logement ou un travail.
    Dommage matériel causé lorsqu'un système refuse injustement à certains groupes un prêt, un emploi, des soins ou une aide.
    Perte de ressources ou d'occasions résultant de leur répartition inéquitable par un système de décision. Rattachée à une décision identifiable, elle se quantifie mieux qu'une atteinte à l'image d'un groupe.
    Les critères d'équité en classification le visent, mais comptent des erreurs sans mesurer leur coût pour chacun ni leurs effets différés. Lorsque de nombreux décideurs emploient le même modèle, les refus se corrèlent et peuvent exclure partout les mêmes personnes.
  references: |
    Barocas et al. | Fairness and Machine Learning: Limitations and Opportunities | 2023
  related: [préjudice de représentation, discrimination algorithmique, impact disproportionné, biais algorithmique]
- headword: COMPAS
  english: COMPAS
  domain: safety
  minLevel: 5
  texts: |
    Logiciel américain qui note le risque qu'un accusé recommence, et à qui l'on a reproché d'être injuste.
    Outil d'estimation du risque de récidive employé par des tribunaux américains, accusé en 2016 de désavantager les prévenus noirs.
    Score propriétaire de risque de récidive de la société Northpointe, devenu un cas d'école de l'équité. ProPublica y a relevé un taux de faux positifs près de deux fois plus élevé chez les prévenus noirs.
    L'éditeur a répondu que la valeur prédictive était comparable entre groupes : les deux constats sont compatibles, et des taux de base différents empêchent de satisfaire les deux critères. L'étiquette, une nouvelle arrestation, dépend elle-même de l'activité policière ; un modèle à deux variables atteint une exactitude voisine.
  references: |
    Angwin et al. | Machine Bias | 2016
    Dressel et Farid | The Accuracy, Fairness, and Limits of Predicting Recidivism | 2018
  related: [parité prédictive, égalité des taux d'erreur, justice prédictive]
- headword: Gender Shades
  english: Gender Shades
  domain: safety
  minLevel: 5
  texts: |
    Enquête ayant montré que des programmes analysant les visages se trompaient surtout sur les femmes à la peau foncée.
    Étude de 2018 révélant que trois logiciels commerciaux d'analyse du visage échouaient bien plus pour les femmes à peau foncée que pour les hommes à peau claire.
    Audit de trois classifieurs commerciaux du genre, publié par Joy Buolamwini et Timnit Gebru. L'erreur atteignait 34,7 % pour les femmes à peau foncée, contre au plus 0,8 % pour les hommes à peau claire.
    Son jeu de test réunit 1 270 portraits de parlementaires de six pays, classés selon l'échelle de Fitzpatrick. Il porte sur une classification binaire, non sur l'identification faciale ; un audit de suivi a constaté une réduction des écarts chez les trois entreprises nommées.
  references: |
    Buolamwini et Gebru | Gender Shades: Intersectional Accuracy Disparities in Commercial Gender Classification | 2018
  related: [équité intersectionnelle, biais de représentation, audit algorithmique, biais de genre]
- headword: prédiction performative
  english: performative prediction
  domain: safety
  minLevel: 7
  texts: |
    Annonce qui change ce qu'elle annonce, comme prévoir un bouchon que tout le monde évite alors.
    Situation où la prévision d'un modèle modifie le comportement des gens, et donc le résultat qu'elle cherchait à prévoir.
    Cadre d'apprentissage où la distribution des données dépend du modèle déployé, parce que ses sorties guident des actions. Il englobe prophéties autoréalisatrices et adaptation stratégique des individus.
    Un point stable est optimal pour la distribution qu'il induit, sans minimiser nécessairement le risque performatif. Le réentraînement répété y converge linéairement si la perte est lisse et fortement convexe et si la distribution varie assez peu avec les paramètres, en distance de Wasserstein.
  formalism: |
    PR(θ) = E[ℓ(Z ; θ)], avec Z ∼ D(θ)
    D(θ) : distribution induite par le modèle θ
  references: |
    Perdomo et al. | Performative Prediction | 2020
  related: [loi de Goodhart, police prédictive, dérive conceptuelle]
- headword: corrélation fallacieuse
  english: spurious correlation
  domain: safety
  aliases: [corrélation trompeuse]
  minLevel: 4
  texts: |
    Lien trompeur entre deux choses qui arrivent ensemble sans que l'une cause l'autre, comme glaces et coups de soleil.
    Association entre deux grandeurs qui s'explique par le hasard ou par un troisième facteur, et non par une influence de l'une sur l'autre.
    Dépendance statistique sans lien de cause à effet entre les variables, due à une confusion, à une sélection ou au hasard. En apprentissage, elle prédit bien à l'entraînement mais ne persiste pas ailleurs.
    Des données issues d'un seul environnement ne permettent pas, sans hypothèse, de la distinguer d'une relation stable. La surparamétrisation peut aggraver l'erreur sur les groupes qui la contredisent ; on la révèle par l'exactitude du pire groupe ou par des interventions sur le facteur suspect.
  formalism: |
    cause commune : X ← Z → Y
    X et Y dépendants, mais X ⊥ Y | Z
  references: |
    Simon | Spurious Correlation: A Causal Interpretation | 1954
  related: [apprentissage de raccourcis, corrélation, biais de sélection]
- headword: apprentissage de raccourcis
  english: shortcut learning
  domain: safety
  aliases: [effet Clever Hans]
  minLevel: 5
  texts: |
    Défaut d'un programme qui réussit grâce à un mauvais indice, comme reconnaître une vache à l'herbe autour.
    Tendance d'un modèle à s'appuyer sur un détail facile mais sans rapport avec la tâche, ce qui le fait échouer dès que ce détail change.
    Acquisition de règles de décision superficielles, efficaces sur un test de même distribution mais non transférables. Un classifieur de radiographies peut ainsi reconnaître l'hôpital plutôt que la maladie.
    La perte ne départage pas les solutions compatibles avec les données, et le biais de simplicité de l'optimisation favorise l'indice le plus accessible. Seuls des tests hors distribution ou des entrées contrôlées l'établissent ; supprimer un indice peut reporter le modèle sur un autre.
  references: |
    Geirhos et al. | Shortcut Learning in Deep Neural Networks | 2020
  related: [corrélation fallacieuse, mauvaise généralisation de l'objectif, détournement de récompense, robustesse]
- headword: effondrement de modèle
  english: model collapse
  domain: safety
  minLevel: 5
  texts: |
    Appauvrissement de programmes qui apprennent sur les productions d'autres programmes, comme une photocopie de photocopie.
    Dégradation progressive d'IA entraînées, génération après génération, sur des contenus produits par leurs devancières : les cas rares disparaissent et tout s'uniformise.
    Dégénérescence d'une suite de modèles génératifs dont chacun apprend sur les échantillons du précédent. Les queues de la distribution s'effacent d'abord, puis la diversité se réduit.
    L'erreur d'échantillonnage suffit : une gaussienne réestimée en boucle sur un nombre fixe de tirages voit sa variance tendre presque sûrement vers zéro. Ce résultat suppose le remplacement des données ; les accumuler en conservant les données réelles borne l'erreur dans les cadres étudiés.
  formalism: |
    E[σₜ²] = (1 − 1/n)ᵗ σ₀²
    gaussienne réajustée t fois sur n tirages,
    par maximum de vraisemblance
  references: |
    Shumailov et al. | AI Models Collapse When Trained on Recursively Generated Data | 2024
  related: [données synthétiques, slop, effondrement des modes, IA générative]
