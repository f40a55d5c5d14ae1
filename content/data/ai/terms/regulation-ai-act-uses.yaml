- headword: gouvernance de l'IA
  english: AI governance
  domain: regulation
  minLevel: 4
  texts: |
    Façon de décider qui fixe les règles des machines intelligentes et qui vérifie qu'on les suit.
    Ensemble des lois, des institutions et des pratiques par lesquelles une société ou une entreprise oriente et contrôle l'intelligence artificielle.
    Ensemble des mécanismes de décision et de contrôle encadrant le développement et l'usage des systèmes intelligents. Plus large que la réglementation, il comprend normes techniques, accords internationaux et procédures internes.
    Elle peut agir sur les intrants, comme le calcul et les données, sur les modèles ou sur leurs usages. Polycentrique, elle affronte l'asymétrie d'information entre développeurs et autorités, le risque de capture du régulateur et le décalage entre le rythme du droit et celui de la technique.
  related: [éthique de l'IA, règlement européen sur l'IA, droit souple, gouvernance des données]
- headword: système d'IA
  english: AI system
  domain: regulation
  minLevel: 4
  texts: |
    Nom que la loi donne à un programme qui déduit lui-même des réponses à partir de ce qu'il reçoit.
    Pour le droit européen, outil automatisé, plus ou moins autonome, qui déduit de ses données des prédictions, des contenus, des conseils ou des décisions.
    Dispositif automatisé à autonomie variable qui infère de ses entrées la manière de produire des sorties pouvant influencer un environnement. Cette définition délimite le champ du règlement (UE) 2024/1689.
    Alignée sur celle de l'OCDE, la définition fait de l'inférence le critère décisif, l'adaptation après déploiement restant facultative. Elle couvre l'apprentissage et les approches fondées sur la logique, non la simple exécution de règles fixées par des personnes ; un modèle seul n'en est qu'un composant.
  related: [système d'IA à haut risque, modèle d'IA à usage général, intelligence artificielle, règlement européen sur l'IA]
- headword: approche fondée sur les risques
  english: risk-based approach
  domain: regulation
  minLevel: 4
  texts: |
    Idée que plus un usage est dangereux, plus ses règles doivent être sévères.
    Manière de légiférer qui gradue les obligations selon le danger, depuis la liberté presque totale jusqu'à l'interdiction.
    Méthode de régulation qui proportionne les exigences à la probabilité et à la gravité des dommages. On résume ainsi le règlement (UE) 2024/1689 en quatre niveaux : inacceptable, élevé, lié à la transparence et minimal.
    L'image de la pyramide est trompeuse : les obligations de transparence se cumulent avec celles du haut risque, et les modèles à usage général suivent un régime distinct. Le classement procède surtout de listes fixées d'avance, et l'on conteste qu'une atteinte aux droits se laisse quantifier comme un défaut de produit.
  related: [règlement européen sur l'IA, pratique d'IA interdite, système d'IA à haut risque, obligation de transparence]
- headword: pratique d'IA interdite
  english: prohibited AI practice
  domain: regulation
  aliases: [risque inacceptable]
  minLevel: 4
  texts: |
    Nom donné à tout usage des machines intelligentes jugé si grave que l'Europe ne le permet pas.
    Catégorie des usages de l'intelligence artificielle que l'Union européenne bannit, parce qu'ils portent une atteinte inacceptable à la dignité ou aux libertés.
    Usage relevant de la liste de prohibitions de l'article 5 du règlement (UE) 2024/1689. Y figurent notamment la manipulation préjudiciable, la notation sociale et le moissonnage non ciblé de visages pour des bases de reconnaissance.
    Chaque prohibition a ses conditions cumulatives et parfois ses exceptions, de sorte qu'un usage voisin peut relever du seul haut risque. La violation expose à une amende pouvant atteindre 35 millions d'euros ou 7 % du chiffre d'affaires annuel mondial, le plus élevé étant retenu, sauf pour les PME.
  related: [notation sociale, technique subliminale, approche fondée sur les risques, identification biométrique à distance]
- headword: obligation de transparence
  english: transparency obligation
  domain: regulation
  minLevel: 4
  texts: |
    Devoir de prévenir les gens quand ils parlent à une machine ou regardent une image truquée par elle.
    Règle européenne qui impose de signaler qu'un interlocuteur est une IA ou qu'un contenu a été créé artificiellement.
    Devoir d'informer les personnes exposées à certains systèmes, prévu à l'article 50 du règlement (UE) 2024/1689. Il vise l'interaction directe, les contenus synthétiques, la reconnaissance des émotions et la catégorisation biométrique.
    Le fournisseur assure un marquage lisible par machine, tandis que le déployeur signale les hypertrucages au public. Le devoir est allégé pour les œuvres manifestement artistiques ou satiriques, et la mention n'est pas due pour un texte relu sous responsabilité éditoriale ; s'y conformer ne rend pas le contenu licite.
  related: [transparence algorithmique, tatouage numérique, hypertrucage, règlement européen sur l'IA]
- headword: risque systémique
  english: systemic risk
  domain: regulation
  minLevel: 5
  texts: |
    Danger qu'un seul programme très puissant cause des dégâts en chaîne dans toute la société.
    Menace à grande échelle liée aux modèles les plus puissants, dont les effets peuvent se propager à tous les services qui en dépendent.
    Danger propre aux modèles à usage général les plus capables, qui pèse sensiblement sur le marché de l'Union et peut se propager le long de la chaîne de valeur. Le règlement (UE) 2024/1689 lui attache des obligations renforcées.
    L'article 55 impose alors évaluations et essais contradictoires, atténuation, signalement des incidents graves et cybersécurité, sans exemption pour les licences libres. Le règlement sur les services numériques emploie la même expression dans un autre sens, pour les effets sociétaux des très grandes plateformes.
  related: [capacités à fort impact, seuil de calcul, modèle d'IA à usage général]
- headword: fournisseur
  english: provider
  domain: regulation
  minLevel: 4
  texts: |
    Celui qui crée un programme intelligent, ou le fait créer, et le propose sous son nom.
    Entreprise ou personne qui développe une IA et la lance sous sa propre marque, gratuitement ou non, et qui en est la première responsable.
    Opérateur qui développe ou fait développer un système ou un modèle d'IA et le commercialise, ou met le système en service, sous son nom. Le règlement (UE) 2024/1689 lui impose l'essentiel des obligations.
    La qualité ne dépend pas du lieu d'établissement. Selon l'article 25, elle passe à l'opérateur qui appose sa marque sur un système à haut risque, le modifie substantiellement ou change la destination d'un système au point de le rendre à haut risque.
  related: [fournisseur en aval, déployeur, importateur, mise sur le marché]
- headword: déployeur
  english: deployer
  domain: regulation
  minLevel: 5
  texts: |
    Entreprise, école ou mairie qui se sert d'un programme intelligent pour son travail.
    Organisation ou personne qui utilise une IA dans un cadre professionnel et sous son autorité, comme un employeur pour trier des candidatures.
    Opérateur qui utilise un système d'IA sous sa propre autorité, hors activité personnelle non professionnelle. Le règlement (UE) 2024/1689 le distingue du fournisseur et des personnes qui subissent les décisions.
    Pour un système à haut risque, l'article 26 lui impose de suivre la notice, de confier le contrôle humain à des personnes compétentes, de conserver les journaux et d'informer les travailleurs concernés. Il est souvent aussi responsable du traitement au sens du RGPD ; ses salariés n'ont pas eux-mêmes cette qualité.
  related: [fournisseur, responsable du traitement, notice d'utilisation, contrôle humain]
- headword: mandataire
  english: authorised representative
  domain: regulation
  minLevel: 6
  texts: |
    Personne installée en Europe et chargée de parler aux autorités au nom d'un fabricant étranger.
    Représentant établi dans l'Union européenne, désigné par écrit par un créateur d'IA étranger pour accomplir ses démarches légales.
    Personne située dans l'Union qui a accepté par écrit d'exécuter, au nom d'un fournisseur, des obligations du règlement (UE) 2024/1689. Elle sert d'interlocuteur aux autorités.
    Les articles 22 et 54 imposent sa désignation aux fournisseurs de pays tiers, pour les systèmes à haut risque et, sauf exemption, les modèles à usage général. Il tient la documentation à disposition pendant dix ans et doit mettre fin à sa mission s'il estime que le fournisseur enfreint le règlement.
  related: [fournisseur, importateur, distributeur]
- headword: importateur
  english: importer
  domain: regulation
  minLevel: 5
  texts: |
    Entreprise qui fait entrer en Europe un programme de marque étrangère pour le vendre.
    Société européenne qui introduit la première dans l'Union une IA portant la marque d'une entreprise établie hors de celle-ci.
    Opérateur situé dans l'Union qui met sur le marché un système d'IA portant le nom ou la marque d'une personne établie dans un pays tiers. Il est défini par le règlement (UE) 2024/1689.
    Pour le haut risque, l'article 23 l'oblige à vérifier au préalable l'évaluation de la conformité, la documentation technique, le marquage CE et la désignation d'un mandataire. Il indique ses coordonnées, s'abstient en cas de doute sérieux et devient fournisseur s'il appose sa propre marque.
  related: [distributeur, mandataire, fournisseur, mise sur le marché]
- headword: distributeur
  english: distributor
  domain: regulation
  minLevel: 5
  texts: |
    Marchand qui revend un programme intelligent sans l'avoir fabriqué ni fait venir de l'étranger.
    Intermédiaire, comme un revendeur, qui propose à ses clients une IA déjà commercialisée dans l'Union européenne par quelqu'un d'autre.
    Acteur de la chaîne d'approvisionnement, autre que le fournisseur ou l'importateur, qui met un système d'IA à disposition sur le marché de l'Union. Il est défini par le règlement (UE) 2024/1689.
    L'article 24 lui confie un contrôle surtout formel des systèmes à haut risque : marquage CE, déclaration de conformité et notice. S'il a des raisons de croire à une non-conformité, il suspend la fourniture et fait corriger, retirer ou rappeler le système.
  related: [importateur, fournisseur, mandataire]
- headword: fournisseur en aval
  english: downstream provider
  domain: regulation
  minLevel: 6
  texts: |
    Entreprise qui bâtit son application autour d'un moteur intelligent déjà prêt, souvent fabriqué par une autre.
    Société qui intègre un modèle d'IA existant dans son propre produit, par exemple un assistant juridique construit sur un grand modèle de langage.
    Opérateur qui propose sous son nom un système intégrant un modèle d'IA, que ce modèle soit le sien ou celui d'un tiers. Le règlement (UE) 2024/1689 organise son information.
    L'article 53 et l'annexe XII lui donnent droit à une documentation sur les capacités et les limites du modèle à usage général, sauf exemption liée aux licences libres. Il répond de son propre système et peut déposer une réclamation pour violation du règlement par l'auteur du modèle.
  related: [fournisseur, modèle d'IA à usage général, déployeur]
- headword: mise sur le marché
  english: placing on the market
  domain: regulation
  minLevel: 5
  texts: |
    Moment où un produit est proposé pour la toute première fois aux clients en Europe.
    Première fois qu'une IA est offerte commercialement dans l'Union européenne, qu'elle soit vendue ou gratuite.
    Première fourniture d'un système ou d'un modèle d'IA destiné à être distribué ou utilisé dans l'Union, dans le cadre d'une activité commerciale. La conformité doit être acquise à cet instant.
    Héritée du droit des produits, la notion se distingue de la mise à disposition, qui couvre aussi toutes les fournitures ultérieures. Dans le règlement (UE) 2024/1689, elle peut résulter d'un téléchargement ou d'un accès par interface de programmation ; la recherche antérieure échappe au texte, hors essais en conditions réelles.
  related: [mise en service, fournisseur, importateur]
- headword: mise en service
  english: putting into service
  domain: regulation
  minLevel: 5
  texts: |
    Moment où un programme est remis directement à celui qui va s'en servir, même si c'est son créateur.
    Livraison d'une IA pour sa première utilisation, y compris quand une organisation l'a développée pour elle-même sans jamais la vendre.
    Fourniture d'un système d'IA pour une première utilisation dans l'Union, directement au déployeur ou pour usage propre, conformément à sa destination. Elle déclenche l'application du règlement (UE) 2024/1689.
    Ce fait générateur empêche les développements internes d'échapper au texte faute de commercialisation : l'organisation cumule alors les qualités de fournisseur et de déployeur. Il ne concerne que les systèmes, non les modèles, et un essai en conditions réelles régulier ne le constitue pas.
  related: [mise sur le marché, déployeur, fournisseur, déploiement de modèle]
- headword: destination d'un système d'IA
  english: intended purpose
  domain: regulation
  minLevel: 5
  texts: |
    Ce à quoi un programme doit servir, d'après celui qui l'a fabriqué.
    Usage pour lequel un créateur annonce avoir conçu son outil, avec le contexte et les conditions dans lesquels l'employer.
    Utilisation prévue par le fournisseur, telle qu'elle ressort de la notice, de la documentation technique et des supports commerciaux. Dans le règlement (UE) 2024/1689, elle commande le classement à haut risque.
    Une même technique change donc de régime selon l'usage déclaré, et une exclusion inscrite dans la notice ne neutralise pas une publicité contraire. La notion convient mal aux systèmes polyvalents ; celui qui en réoriente un vers un usage à haut risque en devient le fournisseur.
  related: [mauvaise utilisation raisonnablement prévisible, notice d'utilisation, modification substantielle, limitation des finalités]
- headword: mauvaise utilisation raisonnablement prévisible
  english: reasonably foreseeable misuse
  domain: regulation
  minLevel: 6
  texts: |
    Façon de se servir de travers d'un outil, à laquelle son fabricant pouvait s'attendre, comme monter sur une chaise.
    Emploi d'une IA contraire à ce qui était prévu, mais assez probable pour que son créateur doive l'anticiper.
    Usage non conforme à la destination d'un système, mais pouvant résulter d'un comportement humain ou d'une interaction technique qu'il était possible d'anticiper. Il ne suppose aucune intention de nuire.
    Les articles 9 et 13 du règlement (UE) 2024/1689 obligent à en évaluer les risques et à les signaler dans la notice des systèmes à haut risque. Une interdiction contractuelle n'en dispense pas, et les retours du terrain élargissent au fil du temps ce que le fournisseur est censé prévoir.
  related: [destination d'un système d'IA, usage malveillant, système de gestion des risques]
- headword: composant de sécurité
  english: safety component
  domain: regulation
  minLevel: 6
  texts: |
    Partie d'un appareil qui protège les gens, comme celle qui arrête un robot quand quelqu'un approche.
    Élément d'un produit chargé d'éviter les accidents, ou dont la panne mettrait en danger des personnes ou des biens.
    Partie d'un produit ou d'un système qui remplit une fonction de protection, ou dont la défaillance menace la santé des personnes ou les biens. Elle peut être purement logicielle.
    Selon l'article 6 du règlement (UE) 2024/1689, une IA jouant ce rôle est à haut risque si le produit relève de l'annexe I et doit être évalué par un tiers. Dans les infrastructures critiques, les éléments servant uniquement à la cybersécurité ne reçoivent pas cette qualification.
  related: [système d'IA à haut risque, règlement sur les machines, évaluation de la conformité]
- headword: modification substantielle
  english: substantial modification
  domain: regulation
  minLevel: 6
  texts: |
    Changement si important d'un programme déjà vendu qu'il faut le contrôler à nouveau.
    Transformation imprévue d'une IA déjà commercialisée, qui change son usage ou peut remettre en cause son respect des règles.
    Changement postérieur à la commercialisation, non prévu lors de l'évaluation initiale, qui affecte la conformité d'un système ou sa destination. Le règlement (UE) 2024/1689 exige alors une nouvelle évaluation pour le haut risque.
    Les évolutions d'un système qui continue d'apprendre y échappent si elles ont été déterminées à l'avance et décrites dans la documentation technique. Le critère est l'effet juridique, non l'ampleur du réentraînement ; le tiers qui l'opère assume les obligations du fournisseur.
  related: [évaluation de la conformité, destination d'un système d'IA, fournisseur]
- headword: capacités à fort impact
  english: high-impact capabilities
  domain: regulation
  minLevel: 6
  texts: |
    Talents d'un programme qui égalent ceux des plus puissants, et lui valent d'être surveillé de près.
    Aptitudes d'un modèle qui atteignent ou dépassent celles des IA polyvalentes les plus avancées, selon le vocabulaire du droit européen.
    Aptitudes égales ou supérieures à celles constatées dans les modèles à usage général les plus avancés. Le règlement (UE) 2024/1689 en fait le critère principal du classement en risque systémique.
    La définition est relative à l'état de l'art et n'énumère aucune aptitude précise. L'article 51 les présume au-delà d'un volume de calcul d'entraînement, mais la Commission peut aussi désigner un modèle d'effet équivalent selon l'annexe XIII, qui retient notamment paramètres, évaluations et nombre d'utilisateurs.
  related: [risque systémique, seuil de calcul, modèle de pointe, modèle d'IA à usage général]
- headword: seuil de calcul
  english: compute threshold
  domain: regulation
  minLevel: 5
  texts: |
    Nombre d'opérations à partir duquel un programme est jugé si gros qu'il doit suivre plus de règles.
    Quantité d'opérations dépensée pour entraîner un modèle, au-delà de laquelle la loi lui impose des contrôles supplémentaires.
    Volume cumulé d'opérations d'entraînement qui déclenche un régime juridique. En 2024, le règlement (UE) 2024/1689 l'a fixé à 10²⁵ opérations en virgule flottante pour présumer des capacités à fort impact.
    Quantifiable et connu avant l'entraînement, cet indicateur ignore la qualité des données, les progrès algorithmiques et le calcul dépensé à l'inférence. En droit européen, la présomption est réfragable, la valeur révisable par acte délégué, et son franchissement doit être notifié à la Commission sous deux semaines.
  formalism: |
    présomption (texte de 2024) : C > 10²⁵ FLOP
    modèle dense : C ≈ 6 × paramètres × jetons
  related: [capacités à fort impact, risque systémique, opération en virgule flottante, puissance de calcul]
- headword: évaluation de la conformité
  english: conformity assessment
  domain: regulation
  minLevel: 5
  texts: |
    Contrôle fait avant la vente pour vérifier qu'un produit respecte toutes les règles.
    Procédure obligatoire par laquelle on vérifie, avant son lancement, qu'une IA à haut risque satisfait aux exigences de la loi.
    Procédure préalable à la commercialisation, qui démontre qu'un système à haut risque respecte les exigences du règlement (UE) 2024/1689. Elle repose sur un contrôle interne ou sur un organisme tiers.
    L'article 43 retient l'autoévaluation pour la plupart des usages de l'annexe III ; en biométrie, un organisme notifié intervient à défaut d'application complète de normes harmonisées ou de spécifications communes. Pour un produit déjà réglementé, comme un dispositif médical, ces exigences s'intègrent à la procédure sectorielle.
  related: [organisme notifié, déclaration UE de conformité, marquage CE, audit algorithmique]
- headword: organisme notifié
  english: notified body
  domain: regulation
  minLevel: 6
  texts: |
    Contrôleur indépendant, reconnu par un pays, qui examine certains produits avant leur vente.
    Entité indépendante habilitée par un État européen à examiner certains produits à risque et à leur délivrer un certificat.
    Tiers désigné par un État membre et déclaré à la Commission pour évaluer la conformité de produits. Pour l'IA, il examine le système de gestion de la qualité et la documentation technique.
    Choisi et rémunéré par le fournisseur, il est tenu à l'indépendance et ne peut le conseiller. Le règlement (UE) 2024/1689 lui ouvre l'accès aux jeux de données et, en dernier recours, aux modèles ; il peut restreindre, suspendre ou retirer ses certificats.
  related: [autorité notifiante, évaluation de la conformité, marquage CE, autorité de surveillance du marché]
- headword: autorité notifiante
  english: notifying authority
  domain: regulation
  minLevel: 6
  texts: |
    Service de l'État qui choisit et surveille les contrôleurs de produits.
    Administration nationale qui habilite les organismes chargés de certifier les IA et vérifie qu'ils restent compétents et indépendants.
    Instance nationale chargée d'évaluer, de désigner et de contrôler les organismes d'évaluation de la conformité, puis de les déclarer à la Commission. Elle n'examine pas elle-même les systèmes.
    L'article 28 du règlement (UE) 2024/1689 en exige au moins une par État membre, qui peut confier évaluation et contrôle à son organisme d'accréditation. Elle ne doit offrir ni certification ni conseil commercial, et ceux qui décident d'une désignation diffèrent de ceux qui l'ont instruite.
  related: [organisme notifié, autorité de surveillance du marché, évaluation de la conformité]
- headword: marquage CE
  english: CE marking
  domain: regulation
  minLevel: 4
  texts: |
    Deux lettres imprimées sur un jouet ou un appareil pour dire qu'il suit les règles européennes.
    Sigle apposé sur un produit, par lequel son fabricant affirme respecter les exigences européennes, ce qui lui permet de circuler dans l'Union.
    Signe réglementaire par lequel un fabricant indique, sous sa responsabilité, la conformité d'un produit à la législation d'harmonisation de l'Union. Il est exigé des systèmes d'IA à haut risque.
    Ce n'est ni un label de qualité ni une autorisation administrative. L'article 48 du règlement (UE) 2024/1689 en prévoit une forme numérique, suivie le cas échéant du numéro de l'organisme notifié ; les modèles à usage général n'y sont pas soumis en tant que tels.
  related: [déclaration UE de conformité, évaluation de la conformité, organisme notifié]
- headword: déclaration UE de conformité
  english: EU declaration of conformity
  domain: regulation
  minLevel: 6
  texts: |
    Papier signé dans lequel un fabricant promet que son produit suit les règles européennes.
    Document signé par lequel le créateur d'une IA à haut risque atteste qu'elle respecte le droit européen et en prend la responsabilité.
    Acte écrit par lequel le fournisseur atteste, sous sa seule responsabilité, qu'un système identifié satisfait aux exigences applicables. Il se distingue du certificat délivré par un tiers.
    Selon l'article 47 du règlement (UE) 2024/1689, elle est lisible par machine, tenue à jour et conservée dix ans ; un document unique couvre tous les textes d'harmonisation applicables. L'annexe V y fait mentionner les normes utilisées et, s'il y a lieu, le respect du droit des données personnelles.
  related: [marquage CE, évaluation de la conformité, documentation technique]
- headword: norme harmonisée
  english: harmonised standard
  domain: regulation
  minLevel: 6
  texts: |
    Recette technique, écrite par des spécialistes à la demande de l'Europe, qui montre comment respecter une loi.
    Document technique facultatif, rédigé par un organisme européen spécialisé à la demande de la Commission, qui traduit une loi en méthodes concrètes.
    Référentiel technique adopté par le CEN, le Cenelec ou l'ETSI sur demande de la Commission pour appliquer une législation de l'Union. Volontaire, il confère une présomption de conformité une fois cité au Journal officiel.
    Régie par le règlement (UE) 1025/2012, elle fait partie du droit de l'Union selon l'arrêt James Elliott de 2016. Pour l'IA, confier à des comités privés la traduction d'exigences touchant aux droits fondamentaux soulève des questions de compétence, de représentativité et de libre accès.
  related: [spécification commune, présomption de conformité, ISO/IEC 42001, droit souple]
- headword: spécification commune
  english: common specification
  domain: regulation
  minLevel: 7
  texts: |
    Recette technique de secours, écrite par la Commission européenne quand celle des spécialistes manque.
    Règles techniques que la Commission européenne peut fixer elle-même lorsque les normes attendues sont absentes ou insuffisantes.
    Ensemble d'exigences techniques adopté par acte d'exécution de la Commission, à défaut de norme harmonisée satisfaisante. Son respect ouvre la même présomption de conformité.
    L'article 41 du règlement (UE) 2024/1689 en fait une solution subsidiaire, notamment en cas de demande refusée, de retard ou de prise en compte insuffisante des droits fondamentaux. Le fournisseur qui s'en écarte doit justifier de solutions au moins équivalentes ; elle est abrogée quand une norme couvre les mêmes exigences.
  related: [norme harmonisée, présomption de conformité, code de bonnes pratiques]
- headword: présomption de conformité
  english: presumption of conformity
  domain: regulation
  minLevel: 6
  texts: |
    Avantage du fabricant qui suit la recette officielle : on le croit en règle, sauf preuve du contraire.
    Règle selon laquelle un produit qui applique les normes reconnues est considéré comme respectant la loi, jusqu'à preuve du contraire.
    Effet juridique par lequel le respect d'une norme harmonisée publiée ou d'une spécification commune fait tenir pour satisfaites les exigences correspondantes. Il allège la preuve incombant au fournisseur.
    Prévue notamment à l'article 40 du règlement (UE) 2024/1689, elle est réfragable et limitée aux exigences que le référentiel couvre. Elle ne dispense pas de la procédure d'évaluation et n'exonère pas de la responsabilité civile ; une norme internationale non citée au Journal officiel ne la procure pas.
  related: [norme harmonisée, spécification commune, évaluation de la conformité]
- headword: documentation technique
  english: technical documentation
  domain: regulation
  minLevel: 5
  texts: |
    Gros dossier qui raconte aux contrôleurs comment un programme a été construit et testé.
    Dossier détaillé sur la conception, les données et les essais d'une IA, que son créateur doit tenir à la disposition des autorités.
    Dossier établi par le fournisseur avant la commercialisation pour permettre aux autorités d'apprécier la conformité d'un système. Il décrit architecture, données, essais, performances et gestion des risques.
    Le règlement (UE) 2024/1689 en fixe le contenu à l'annexe IV pour le haut risque et à l'annexe XI pour les modèles à usage général. Dans le premier cas, elle se conserve dix ans et peut être simplifiée pour les PME ; non publique, elle bénéficie des règles de confidentialité.
  related: [notice d'utilisation, déclaration UE de conformité, fiche de modèle, traçabilité]
- headword: notice d'utilisation
  english: instructions for use
  domain: regulation
  minLevel: 4
  texts: |
    Mode d'emploi qui explique comment bien se servir d'un programme et quand s'en méfier.
    Mode d'emploi obligatoire d'une IA à haut risque, qui indique aux professionnels son usage prévu, sa fiabilité et ses limites.
    Ensemble des informations que le fournisseur remet au déployeur sur la destination et le bon emploi d'un système. L'article 13 du règlement (UE) 2024/1689 l'impose pour le haut risque.
    Elle déclare niveaux d'exactitude et métriques, circonstances qui les dégradent, mesures de contrôle humain et besoins de maintenance. Elle répartit ainsi les responsabilités : le déployeur doit s'y conformer et s'en sert pour son analyse d'impact, mais un avertissement ne remplace pas une conception sûre.
  related: [documentation technique, destination d'un système d'IA, déployeur, fiche de modèle]
- headword: journalisation
  english: record-keeping
  domain: regulation
  minLevel: 5
  texts: |
    Fait, pour un programme, de noter tout seul ce qu'il fait et à quelle heure.
    Enregistrement automatique et daté des événements survenus pendant le fonctionnement d'un système, comme dans la boîte noire d'un avion.
    Consignation automatique et horodatée des événements d'un système en fonctionnement. L'article 12 du règlement (UE) 2024/1689 exige que les systèmes à haut risque la permettent pendant toute leur durée de vie.
    Fournisseurs et déployeurs conservent les journaux placés sous leur contrôle au moins six mois, sauf disposition contraire. Leur valeur probante suppose l'intégrité et l'identification de la version du modèle ; contenant souvent des données personnelles, ils restent soumis à la minimisation.
  related: [traçabilité, surveillance après commercialisation, limitation de la conservation]
- headword: traçabilité
  english: traceability
  domain: regulation
  minLevel: 4
  texts: |
    Possibilité de remonter tout le chemin d'un résultat, comme on retrouve la ferme d'où vient un œuf.
    Capacité de retrouver après coup quelles données, quelle version d'un modèle et quelles personnes sont à l'origine d'une décision.
    Aptitude à reconstituer l'historique d'un système et de ses résultats, depuis l'origine des données jusqu'à la décision. Elle repose sur la documentation, le versionnage et les journaux.
    Condition de l'audit et de l'imputation d'un dommage, elle établit ce qui s'est passé sans expliquer pourquoi le modèle a répondu ainsi. Elle se rompt aux frontières de la chaîne de valeur, avec un corpus non documenté ou un service tiers modifié sans préavis.
  related: [journalisation, documentation technique, versionnage des données, principe de responsabilité]
- headword: système de gestion des risques
  english: risk management system
  domain: regulation
  minLevel: 5
  texts: |
    Travail sans cesse recommencé pour chercher les dangers d'un programme et les rendre plus petits.
    Démarche continue, imposée aux créateurs de certaines IA, qui consiste à repérer les dangers, à les estimer et à les réduire.
    Processus itératif d'identification, d'évaluation et de réduction des dangers pour la santé, la sécurité et les droits fondamentaux. L'article 9 du règlement (UE) 2024/1689 l'impose sur tout le cycle de vie des systèmes à haut risque.
    Les mesures privilégient l'élimination par conception, puis l'atténuation, enfin l'information et la formation. Le risque résiduel doit être jugé acceptable, sans que le texte fixe de seuil ; les essais emploient des indicateurs définis d'avance, et une attention particulière va aux mineurs et aux groupes vulnérables.
  related: [système de gestion de la qualité, cadre de gestion des risques du NIST, surveillance après commercialisation, approche fondée sur les risques]
- headword: système de gestion de la qualité
  english: quality management system
  domain: regulation
  minLevel: 6
  texts: |
    Ensemble de consignes écrites qui disent qui fait quoi dans une entreprise pour que le travail soit toujours soigné.
    Organisation écrite des rôles et des procédures d'un créateur d'IA, qui garantit que ses produits respectent les règles de façon constante.
    Ensemble documenté de politiques et de procédures par lequel un fournisseur assure durablement la conformité, de la conception au suivi. Il est prévu à l'article 17 du règlement (UE) 2024/1689.
    Il porte sur l'organisation plutôt que sur un produit et englobe gestion des risques, des données, des modifications et des incidents. Proportionné à la taille du fournisseur, il peut s'intégrer à un dispositif sectoriel existant ; lorsqu'un organisme notifié intervient, il l'audite périodiquement.
  related: [système de gestion des risques, ISO/IEC 42001, évaluation de la conformité]
- headword: gouvernance des données
  english: data governance
  domain: regulation
  minLevel: 5
  texts: |
    Règles qu'une équipe se donne pour bien choisir, vérifier et ranger ses informations.
    Organisation interne qui fixe qui s'occupe des informations d'une entreprise et comment on en contrôle l'origine, la qualité et l'accès.
    Ensemble des rôles et des procédures encadrant la collecte, la préparation, la qualité et l'usage des informations d'une organisation. Pour l'IA, il inclut l'examen des biais des jeux d'entraînement.
    L'article 10 du règlement (UE) 2024/1689 exige, pour le haut risque, des jeux pertinents, suffisamment représentatifs et, dans toute la mesure possible, exempts d'erreurs et complets. Ces qualités s'apprécient au regard de la destination ; le règlement admet sous garanties strictes des données sensibles pour corriger les biais.
  related: [règlement sur la gouvernance des données, gouvernance de l'IA, fiche de jeu de données, système de gestion de la qualité]
- headword: surveillance après commercialisation
  english: post-market monitoring
  domain: regulation
  minLevel: 6
  texts: |
    Devoir du fabricant de continuer à vérifier son programme une fois qu'il est chez les clients.
    Suivi organisé par le créateur d'une IA après son lancement, afin de recueillir les retours du terrain et de corriger les problèmes.
    Collecte et analyse systématiques, par le fournisseur, de l'expérience d'utilisation de ses systèmes, en vue de mesures correctives. L'article 72 du règlement (UE) 2024/1689 l'impose pour le haut risque.
    Inspirée du droit des dispositifs médicaux, elle repose sur un plan versé à la documentation technique et alimente la gestion des risques. Active, elle ne se réduit pas à attendre les plaintes, mais dépend de données détenues par les déployeurs ; elle se distingue du contrôle exercé par les autorités.
  related: [incident grave, autorité de surveillance du marché, système de gestion des risques, surveillance de modèle]
- headword: incident grave
  english: serious incident
  domain: regulation
  minLevel: 5
  texts: |
    Gros accident causé par un programme, qu'il faut obligatoirement signaler aux autorités.
    Événement lié à une IA qui entraîne un décès, une blessure sérieuse ou un autre dommage majeur, et qui doit être déclaré.
    Événement ou dysfonctionnement d'un système d'IA causant, même indirectement, un dommage majeur soumis à signalement. Il couvre santé, infrastructures critiques, obligations protégeant les droits fondamentaux, biens et environnement.
    Pour le haut risque, l'article 73 du règlement (UE) 2024/1689 impose le signalement dès qu'un lien causal est établi ou raisonnablement probable. Le délai maximal est de quinze jours après en avoir eu connaissance, ramené à dix en cas de décès et à deux pour une infrastructure critique.
  related: [surveillance après commercialisation, violation de données, autorité de surveillance du marché]
- headword: essai en conditions réelles
  english: real-world testing
  domain: regulation
  minLevel: 6
  texts: |
    Test d'un programme hors du laboratoire, avec de vrais volontaires, avant de le vendre.
    Expérimentation temporaire d'une IA sur le terrain, auprès de personnes informées, pour vérifier son fonctionnement avant son lancement.
    Mise à l'épreuve temporaire d'un système hors laboratoire ou simulation, afin de recueillir des données fiables et de vérifier sa conformité. Régulièrement menée, elle ne vaut pas commercialisation.
    Hors bac à sable, l'article 60 du règlement (UE) 2024/1689 exige un plan soumis à l'autorité de surveillance et limite la durée à six mois, prolongeables d'autant. Le consentement éclairé est en principe requis, les décisions doivent pouvoir être annulées et la responsabilité du fournisseur demeure.
  related: [bac à sable réglementaire, mise en service, autorité de surveillance du marché]
- headword: analyse d'impact sur les droits fondamentaux
  english: fundamental rights impact assessment
  domain: regulation
  acronym: FRIA
  minLevel: 6
  texts: |
    Étude faite avant d'utiliser un programme, pour voir s'il menace la liberté ou l'égalité des gens.
    Examen que certains utilisateurs d'une IA à haut risque, comme les administrations, doivent mener pour prévoir ses effets sur les libertés et l'égalité.
    Évaluation préalable, par le déployeur, des atteintes qu'un système à haut risque peut porter aux libertés dans son contexte d'usage. Elle est prévue à l'article 27 du règlement (UE) 2024/1689.
    Elle incombe aux organismes publics, aux entités privées fournissant des services publics et aux déployeurs évaluant la solvabilité ou tarifant l'assurance vie et maladie. Elle recense groupes touchés, préjudices, contrôle humain et recours, complète l'analyse du RGPD, et ses résultats sont notifiés à l'autorité de surveillance.
  related: [analyse d'impact relative à la protection des données, déployeur, système de gestion des risques, audit algorithmique]
- headword: maîtrise de l'IA
  english: AI literacy
  domain: regulation
  aliases: [littératie en IA]
  minLevel: 4
  texts: |
    Fait d'en savoir assez sur les machines intelligentes pour bien s'en servir et garder son esprit critique.
    Ensemble des connaissances qui permettent d'utiliser l'intelligence artificielle de façon éclairée, en comprenant ses possibilités, ses limites et ses dangers.
    Compétences et compréhension permettant aux opérateurs et aux personnes affectées de recourir aux systèmes en connaissance de cause. L'article 4 du règlement (UE) 2024/1689 lui est consacré.
    Dans sa rédaction de 2024, le texte demande aux fournisseurs et aux déployeurs des mesures adaptées à l'expérience du personnel et au contexte, quel que soit le niveau de risque, sans imposer de certificat. Elle conditionne l'effectivité du contrôle humain et ne se réduit pas à l'art du prompt.
  references: |
    Long et Magerko | What is AI Literacy? Competencies and Design Considerations | 2020
  related: [contrôle humain, déployeur, biais d'automatisation, fracture numérique]
- headword: code de bonnes pratiques
  english: code of practice
  domain: regulation
  minLevel: 5
  texts: |
    Guide que les fabricants de grands programmes peuvent signer pour montrer comment ils suivront la loi européenne.
    Recueil d'engagements volontaires que les créateurs de modèles polyvalents peuvent signer pour montrer qu'ils respectent leurs obligations européennes.
    Instrument volontaire, élaboré sous l'égide du Bureau de l'IA, qui détaille comment satisfaire à des obligations du règlement (UE) 2024/1689. Son article 56 le prévoit pour les modèles à usage général.
    Celui qui a été publié en 2025 comporte trois chapitres : transparence, droit d'auteur, sûreté et sécurité, le dernier ne visant que le risque systémique. L'adhésion facilite la preuve sans conférer la présomption attachée aux normes harmonisées ; les non-signataires doivent justifier d'autres moyens appropriés.
  related: [droit souple, norme harmonisée, Bureau de l'IA, modèle d'IA à usage général]
- headword: Bureau de l'IA
  english: AI Office
  domain: regulation
  aliases: [Bureau européen de l'IA]
  minLevel: 5
  texts: |
    Équipe de la Commission européenne chargée de surveiller les plus grands programmes intelligents.
    Service de la Commission européenne, créé en 2024, qui contrôle les créateurs de modèles polyvalents et aide à appliquer les règles communes.
    Structure interne de la Commission chargée de superviser les modèles à usage général et de soutenir la mise en œuvre du règlement (UE) 2024/1689. Elle facilite l'élaboration des codes de bonnes pratiques.
    Ce n'est pas une agence indépendante : ses pouvoirs sont juridiquement ceux de la Commission, seule compétente pour ces modèles. Celle-ci peut exiger des documents, conduire des évaluations, demander un retrait et infliger des amendes atteignant 3 % du chiffre d'affaires mondial ou 15 millions d'euros.
  related: [Comité européen de l'intelligence artificielle, autorité de surveillance du marché, institut de sûreté de l'IA, modèle d'IA à usage général]
- headword: Comité européen de l'intelligence artificielle
  english: European Artificial Intelligence Board
  domain: regulation
  aliases: [Comité IA]
  minLevel: 6
  texts: |
    Réunion où chaque pays de l'Union envoie quelqu'un pour appliquer de la même façon la loi sur l'IA.
    Assemblée des représentants des États membres, qui conseille la Commission pour que le règlement sur l'IA soit appliqué partout de manière cohérente.
    Organe consultatif composé d'un représentant par État membre, institué par l'article 65 du règlement (UE) 2024/1689. Il coordonne les autorités nationales et émet avis et recommandations.
    Le Bureau de l'IA en assure le secrétariat sans voter, et le Contrôleur européen de la protection des données y siège comme observateur. À la différence de son homologue créé par le RGPD, il n'a ni personnalité juridique ni pouvoir de décision contraignante.
  related: [Bureau de l'IA, Comité européen de la protection des données, autorité de surveillance du marché]
- headword: autorité de surveillance du marché
  english: market surveillance authority
  domain: regulation
  minLevel: 5
  texts: |
    Sorte de police des produits, qui contrôle ceux déjà en vente et fait retirer les dangereux.
    Administration nationale qui contrôle les produits et les IA déjà commercialisés, et peut exiger leur correction ou leur retrait.
    Instance nationale chargée de vérifier a posteriori la conformité des produits en circulation, avec des pouvoirs d'enquête, de retrait et de rappel. Chaque État membre en désigne au moins une pour l'IA.
    Elle tient ses pouvoirs du règlement (UE) 2019/1020, complété par le règlement (UE) 2024/1689, qui lui ouvre les jeux de données et, subsidiairement, le code source des systèmes à haut risque. La fonction peut être répartie entre régulateurs sectoriels, et toute personne peut lui adresser une réclamation.
  related: [autorité notifiante, Bureau de l'IA, surveillance après commercialisation, CNIL]
- headword: notation sociale
  english: social scoring
  domain: regulation
  aliases: [score social]
  minLevel: 4
  texts: |
    Fait de donner des points aux habitants selon leur conduite, puis de punir ceux qui en ont peu.
    Classement des personnes d'après leur comportement ou leur personnalité, qui sert à les désavantager dans des domaines sans rapport ou de façon excessive.
    Évaluation de personnes dans la durée, selon leur conduite ou leurs traits, dont le score entraîne un traitement défavorable hors contexte ou disproportionné. L'article 5 du règlement (UE) 2024/1689 l'interdit.
    L'interdiction vise les acteurs privés comme publics, et ses deux conditions sont alternatives : contexte étranger à celui de la collecte, ou traitement injustifié au regard du comportement. Les évaluations licites à finalité précise, comme celle de la solvabilité sur des données pertinentes, restent permises.
  related: [pratique d'IA interdite, notation de crédit, profilage, surveillance de masse]
- headword: technique subliminale
  english: subliminal technique
  domain: regulation
  minLevel: 5
  texts: |
    Façon d'influencer quelqu'un par des images ou des sons trop discrets pour qu'il les remarque.
    Procédé qui cherche à orienter le comportement d'une personne par des signaux qu'elle ne perçoit pas consciemment.
    Moyen d'influence opérant sous le seuil de la conscience. Le règlement (UE) 2024/1689 l'interdit lorsqu'un système d'IA altère ainsi substantiellement une décision et cause, ou risque raisonnablement de causer, un préjudice important.
    L'article 5 vise l'objectif ou l'effet, sans exiger l'intention de nuire. L'efficacité des stimuli imperceptibles étant faible et discutée, la portée pratique du texte tient surtout aux procédés délibérément manipulateurs ou trompeurs qu'il leur assimile, et qu'il faut distinguer de la persuasion licite.
  related: [pratique d'IA interdite, interface trompeuse, économie de l'attention]
- headword: police prédictive
  english: predictive policing
  domain: regulation
  minLevel: 4
  texts: |
    Emploi de programmes pour deviner où des vols auront lieu et y envoyer des patrouilles.
    Utilisation de statistiques par les forces de l'ordre pour anticiper les lieux, les moments ou les auteurs de futures infractions.
    Orientation de l'action des forces de l'ordre par des modèles estimant un risque d'infraction, par zone ou par individu. Ils apprennent sur la délinquance enregistrée, qui dépend elle-même des contrôles.
    Patrouiller là où l'on a déjà constaté des faits crée une boucle qui peut amplifier un faible écart initial. Le règlement (UE) 2024/1689 interdit la prédiction individuelle fondée uniquement sur le profilage ou la personnalité, mais non l'appui à une appréciation humaine reposant sur des faits objectifs et vérifiables.
  references: |
    Ensign et al. | Runaway Feedback Loops in Predictive Policing | 2018
  related: [justice prédictive, profilage, pratique d'IA interdite, prédiction performative]
- headword: justice prédictive
  english: predictive justice
  domain: regulation
  minLevel: 4
  texts: |
    Emploi de programmes qui lisent d'anciens jugements pour deviner comment finira un procès.
    Analyse automatique de nombreuses décisions de tribunaux, afin d'estimer les chances de gagner une affaire ou le montant d'une indemnité.
    Exploitation statistique de la jurisprudence pour estimer l'issue d'un litige. Elle modélise des régularités entre décisions passées, sans reproduire le raisonnement juridique du juge.
    Prédire l'issue à partir de faits rédigés par le juge après sa décision constitue une fuite, et les affaires réglées à l'amiable manquent aux données. En France, la loi du 23 mars 2019 interdit de réutiliser l'identité des magistrats pour évaluer ou prédire leurs pratiques professionnelles.
  related: [police prédictive, COMPAS, prédiction performative]
- headword: vidéosurveillance algorithmique
  english: algorithmic video surveillance
  domain: regulation
  acronym: VSA
  aliases: [caméra augmentée, vidéoprotection algorithmique]
  minLevel: 4
  texts: |
    Caméras aidées d'un programme qui donne l'alerte tout seul, par exemple pour un sac abandonné.
    Analyse automatique des images de caméras publiques pour repérer des situations, comme un mouvement de foule, sans nécessairement identifier les personnes.
    Traitement automatisé de flux de caméras qui détecte des événements prédéterminés et les signale à un opérateur. Il se distingue de la reconnaissance faciale, qui vise l'identité.
    En France, la loi du 19 mai 2023 relative aux Jeux olympiques en a autorisé l'expérimentation, en excluant identification biométrique et décision automatique. La rareté des événements multiplie les fausses alertes, et le caractère biométrique du suivi d'une silhouette reste discuté.
  related: [identification biométrique à distance, surveillance de masse, reconnaissance faciale]
- headword: donnée biométrique
  english: biometric data
  domain: regulation
  minLevel: 3
  texts: |
    Mesure du corps qui peut servir à reconnaître quelqu'un, comme le dessin de son doigt.
    Information tirée par un procédé technique du corps ou des gestes d'une personne, comme son empreinte digitale, son iris ou sa voix.
    Information personnelle issue d'un traitement technique spécifique de caractéristiques physiques, physiologiques ou comportementales. Selon le RGPD, elle permet ou confirme l'identification unique d'une personne.
    Une photographie n'en est pas une par elle-même, et le régime de l'article 9 du RGPD suppose une finalité d'identification unique ; la définition du règlement sur l'IA omet ce critère. Le trait d'origine étant irrévocable et les gabarits partiellement inversibles, une fuite a des effets durables.
  related: [donnée sensible, donnée à caractère personnel, vérification biométrique, identification biométrique à distance]
- headword: identification biométrique à distance
  english: remote biometric identification
  domain: regulation
  minLevel: 5
  texts: |
    Fait de retrouver le nom de passants grâce à leur visage, de loin, sans rien leur demander.
    Recherche de l'identité de personnes, sans leur participation, en comparant leur visage ou leur démarche à un fichier.
    Établissement de l'identité de personnes sans leur concours actif, par comparaison de leurs traits à une base de référence. Cette recherche parmi de nombreux gabarits s'effectue en temps réel ou a posteriori.
    Le règlement (UE) 2024/1689 l'interdit en temps réel dans les espaces accessibles au public à des fins répressives, sauf exceptions limitatives prévues par le droit national et soumises à autorisation. Les autres usages sont à haut risque ; à seuil fixé, les fausses correspondances croissent avec la taille de la base.
  related: [vérification biométrique, reconnaissance faciale, vidéosurveillance algorithmique, pratique d'IA interdite]
- headword: vérification biométrique
  english: biometric verification
  domain: regulation
  aliases: [authentification biométrique]
  minLevel: 4
  texts: |
    Contrôle du doigt ou du visage pour prouver qu'on est bien soi, comme pour ouvrir son téléphone.
    Contrôle qui confirme qu'une personne est bien celle qu'elle prétend être, en comparant son visage ou son empreinte à ceux qu'elle a enregistrés.
    Comparaison automatisée, un à un, des traits d'une personne avec un gabarit fourni auparavant, afin de confirmer une identité déclarée. Elle n'implique aucune recherche dans une population.
    Le seuil arbitre entre fausses acceptations et faux rejets, et la détection des imitations demande un mécanisme distinct. L'annexe III du règlement (UE) 2024/1689 l'exclut du haut risque attaché à l'identification à distance, sans écarter le RGPD ; un gabarit gardé par l'utilisateur limite l'exposition.
  related: [identification biométrique à distance, donnée biométrique, reconnaissance faciale]
- headword: catégorisation biométrique
  english: biometric categorisation
  domain: regulation
  minLevel: 5
  texts: |
    Fait de ranger les gens dans des groupes d'après leur corps, par exemple jeunes ou vieux.
    Classement automatique de personnes dans des groupes, comme une tranche d'âge, à partir de leur visage ou de leur voix, sans chercher leur nom.
    Affectation de personnes à des classes sur la base de leurs caractéristiques physiques ou comportementales mesurées. Elle infère un attribut, non une identité.
    Le règlement (UE) 2024/1689 l'interdit pour déduire race, opinions politiques, affiliation syndicale, convictions, vie ou orientation sexuelles, et classe à haut risque d'autres inférences d'attributs sensibles. Une fonction purement accessoire et techniquement nécessaire à un service, comme un essayage virtuel, échappe à la définition.
  related: [donnée biométrique, système de reconnaissance des émotions, profilage, pratique d'IA interdite]
- headword: système de reconnaissance des émotions
  english: emotion recognition system
  domain: regulation
  minLevel: 4
  texts: |
    Programme qui prétend deviner si l'on est triste ou en colère d'après le visage ou la voix.
    Outil qui cherche à déduire ce que ressent une personne de ses expressions ou de sa voix, en principe interdit en Europe à l'école et au travail.
    Dispositif d'IA destiné à inférer les états affectifs ou les intentions de personnes à partir de leurs données biométriques. La détection d'états physiques, comme la fatigue, n'en relève pas.
    Le règlement (UE) 2024/1689 l'interdit au travail et dans l'enseignement, sauf raison médicale ou de sécurité, et le classe ailleurs à haut risque. Sa validité est contestée : le lien entre mouvements du visage et état ressenti varie selon les cultures, les situations et les individus.
  references: |
    Barrett et al. | Emotional Expressions Reconsidered: Challenges to Inferring Emotion From Human Facial Movements | 2019
  related: [catégorisation biométrique, pratique d'IA interdite, analyse de sentiments]
- headword: notation de crédit
  english: credit scoring
  domain: regulation
  aliases: [score de crédit]
  minLevel: 4
  texts: |
    Note calculée pour aider une banque à décider si elle prête de l'argent à quelqu'un.
    Calcul d'un score qui estime, d'après ses revenus et son passé bancaire, si une personne remboursera un emprunt.
    Estimation statistique de la probabilité de défaut d'un emprunteur, qui guide l'octroi et le prix d'un prêt. Pour les personnes physiques, le règlement (UE) 2024/1689 classe à haut risque les systèmes d'IA qui la réalisent.
    Selon l'arrêt SCHUFA de 2023, établir le score est déjà une décision automatisée au sens de l'article 22 du RGPD lorsqu'un tiers s'y fie de manière déterminante. L'apprentissage souffre d'un biais de sélection, le remboursement n'étant observé que pour les dossiers acceptés.
  related: [décision individuelle automatisée, profilage, notation sociale, système d'IA à haut risque]
- headword: management algorithmique
  english: algorithmic management
  domain: regulation
  aliases: [gestion algorithmique]
  minLevel: 4
  texts: |
    Situation où une application joue le rôle du chef : elle donne les tâches et note les travailleurs.
    Direction de travailleurs par des logiciels qui distribuent les missions, mesurent les performances et déclenchent primes ou sanctions, comme pour les livreurs.
    Délégation à des systèmes automatisés des fonctions de direction, d'évaluation et de discipline du travail. Répandue sur les plateformes, elle gagne entrepôts, centres d'appels et bureaux.
    Le contrôle exercé par l'application peut caractériser un lien de subordination malgré un statut d'indépendant. La directive (UE) 2024/2831 sur le travail via une plateforme impose transparence et réexamen, proscrit certains traitements et réserve à un être humain la suspension ou la fermeture d'un compte.
  references: |
    Kellogg et al. | Algorithms at Work: The New Contested Terrain of Control | 2020
  related: [décision individuelle automatisée, microtravail, profilage]
- headword: collusion algorithmique
  english: algorithmic collusion
  domain: regulation
  minLevel: 6
  texts: |
    Situation où les programmes de magasins concurrents gardent tous des prix élevés, comme s'ils s'étaient entendus.
    Coordination des prix entre entreprises rivales par l'intermédiaire de leurs logiciels, avec ou sans accord entre leurs dirigeants.
    Maintien de prix supraconcurrentiels par des programmes de tarification, qui exécutent une entente, dépendent d'un prestataire commun ou apprennent seuls à se coordonner.
    En simulation, des agents de Q-learning apprennent sans communiquer à punir temporairement les baisses de prix, résultat dont la portée sur les marchés réels est débattue. L'article 101 du TFUE exigeant un accord ou une pratique concertée, un parallélisme purement autonome lui échappe en principe.
  references: |
    Calvano et al. | Artificial Intelligence, Algorithmic Pricing, and Collusion | 2020
  related: [trading algorithmique, Q-learning, théorie des jeux]
- headword: trading algorithmique
  english: algorithmic trading
  domain: regulation
  aliases: [négociation algorithmique]
  minLevel: 4
  texts: |
    Achats et ventes en Bourse décidés par des ordinateurs, parfois plus vite qu'un clin d'œil.
    Passage d'ordres sur les marchés financiers par des programmes qui en choisissent seuls le moment, le prix et la quantité.
    Négociation d'instruments financiers où un programme détermine les paramètres des ordres avec peu ou pas d'intervention humaine. La haute fréquence en est la forme fondée sur une latence minimale.
    La directive 2014/65/UE, dite MiFID II, et ses textes d'application imposent essais, limites de négociation et mécanisme d'arrêt d'urgence. Il resserre souvent les écarts de cotation, mais des stratégies corrélées peuvent assécher brutalement la liquidité, comme lors du krach éclair du 6 mai 2010.
  related: [collusion algorithmique, latence, série temporelle]
- headword: audit algorithmique
  english: algorithmic audit
  domain: regulation
  minLevel: 5
  texts: |
    Enquête où des spécialistes mettent un programme à l'épreuve pour voir s'il traite les gens correctement.
    Examen méthodique d'un système automatique, souvent par des experts extérieurs, pour découvrir ses erreurs, ses biais ou ses effets cachés.
    Examen documenté d'un système de décision au regard de critères explicites, mené en interne, par un prestataire ou par un tiers indépendant. Il porte sur les données, le comportement et l'organisation.
    Ses conclusions dépendent de l'accès : des profils fictifs révèlent des écarts sans en établir la cause, et un opérateur qui reconnaît le test peut s'y adapter. Sans indépendance, référentiel ni suites obligatoires, il risque de servir de caution ; il ne vaut que pour la version examinée.
  references: |
    Raji et al. | Closing the AI Accountability Gap: Defining an End-to-End Framework for Internal Algorithmic Auditing | 2020
  related: [évaluation de la conformité, analyse d'impact sur les droits fondamentaux, red teaming, transparence algorithmique]
