- headword: règlement européen sur l'IA
  english: AI Act
  domain: regulation
  acronym: RIA
  aliases: [règlement sur l'intelligence artificielle, IA Act]
  minLevel: 3
  texts: |
    Grande loi commune à vingt-sept pays, qui dit ce que les machines « intelligentes » ont le droit de faire.
    Loi de l'Union adoptée en 2024, qui interdit certains usages des systèmes intelligents et encadre les autres d'autant plus strictement qu'ils sont dangereux.
    Texte de l'Union de 2024 qui gradue les obligations selon le risque : pratiques interdites, systèmes à haut risque, devoirs de transparence. Il ajoute un régime propre aux modèles à usage général et s'applique par étapes.
    Bâti sur le droit de la sécurité des produits, il combine exigences essentielles, normes harmonisées et surveillance du marché, et atteint les opérateurs de pays tiers dont les sorties sont utilisées dans l'Union. Les pratiques interdites exposent à une amende pouvant atteindre 35 millions d'euros ou 7 % du chiffre d'affaires mondial.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2024/1689 établissant des règles harmonisées concernant l'intelligence artificielle | 2024
  related: [système d'IA à haut risque, modèle d'IA à usage général, pratique d'IA interdite, approche fondée sur les risques]
- headword: système d'IA à haut risque
  english: high-risk AI system
  domain: regulation
  minLevel: 5
  texts: |
    Programme très surveillé par la loi, car ses erreurs peuvent changer une vie, à l'école ou à l'hôpital.
    Logiciel autorisé mais strictement encadré par le droit européen, parce qu'il peut nuire à la santé, à la sécurité ou aux droits, comme un tri de candidatures.
    Catégorie juridique couvrant des composants de sécurité de produits réglementés et des usages énumérés, tels l'emploi, l'éducation, le crédit ou la justice. Elle impose gestion des risques, qualité des données, documentation et évaluation de la conformité.
    L'article 6 du règlement (UE) 2024/1689 ouvre deux voies : les produits de l'annexe I soumis à évaluation par un tiers, et les usages de l'annexe III. Ces derniers y échappent faute de risque important, par exemple pour une tâche procédurale étroite, sauf profilage de personnes physiques.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2024/1689, article 6 et annexe III | 2024
  related: [règlement européen sur l'IA, évaluation de la conformité, contrôle humain]
- headword: modèle d'IA à usage général
  english: general-purpose AI model
  domain: regulation
  acronym: GPAI
  minLevel: 5
  texts: |
    Nom que la loi donne aux gros programmes capables de faire beaucoup de choses différentes.
    Nom donné par le droit européen aux grands programmes polyvalents, capables de nombreuses tâches et réutilisés dans toutes sortes d'applications.
    Qualification juridique d'un composant capable d'exécuter avec compétence un large éventail de tâches et d'être intégré à divers systèmes en aval. Son fournisseur doit le documenter, respecter le droit d'auteur et publier un résumé des contenus d'entraînement.
    Le règlement (UE) 2024/1689 le distingue du système qui l'incorpore. Au-delà de 10²⁵ opérations d'entraînement, des capacités à fort impact sont présumées, d'où un classement à risque systémique qui impose évaluations, signalement des incidents et cybersécurité ; l'allègement accordé aux licences libres cesse alors.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2024/1689, articles 51 à 55 | 2024
  related: [modèle de fondation, risque systémique, règlement européen sur l'IA, seuil de calcul]
- headword: règlement général sur la protection des données
  english: General Data Protection Regulation
  domain: regulation
  acronym: RGPD
  aliases: [GDPR]
  minLevel: 3
  texts: |
    Loi d'Europe qui empêche d'utiliser n'importe comment ton nom, ton adresse ou tes photos.
    Loi européenne appliquée depuis 2018, qui encadre l'usage des informations sur les personnes et permet à chacun de les consulter, corriger ou faire effacer.
    Texte de l'Union de 2016 qui soumet les traitements d'informations personnelles à une base légale et à des principes de finalité, de minimisation et de sécurité. Il vaut pour l'entraînement comme pour l'usage d'une IA.
    Il substitue largement aux formalités préalables une responsabilité démontrable, et s'étend aux acteurs étrangers qui ciblent ou suivent des personnes dans l'Union. Réutilisation de corpus et effacement dans un modèle en éprouvent les principes ; les amendes peuvent atteindre 20 millions d'euros ou 4 % du chiffre d'affaires mondial.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2016/679 | 2016
  related: [donnée à caractère personnel, CNIL, loi Informatique et Libertés, base légale]
- headword: donnée à caractère personnel
  english: personal data
  domain: regulation
  aliases: [donnée personnelle]
  minLevel: 1
  texts: |
    Renseignement qui parle de toi et permet de te reconnaître : ton nom, ta photo ou ton adresse.
    Information qui concerne quelqu'un que l'on peut identifier, directement ou par recoupement, comme un nom, une voix ou une position.
    Toute information se rapportant à un individu identifié ou identifiable, même indirectement. Être publique ou pseudonymisée ne lui retire pas en soi cette qualification, qui déclenche l'application du RGPD.
    L'identifiabilité s'apprécie selon les moyens raisonnablement susceptibles d'être employés, compte tenu du coût et des techniques disponibles ; une adresse IP dynamique peut suffire, d'après l'arrêt Breyer. Les informations inférées sont couvertes, et un modèle dont on peut extraire des exemples n'est pas nécessairement anonyme.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2016/679, article 4 et considérant 26 | 2016
  related: [règlement général sur la protection des données, donnée sensible, anonymisation, pseudonymisation]
- headword: contrôle humain
  english: human oversight
  domain: regulation
  aliases: [supervision humaine]
  minLevel: 3
  texts: |
    Règle qui veut qu'une personne surveille la machine et puisse toujours l'arrêter.
    Principe selon lequel une personne compétente doit pouvoir surveiller une IA, écarter ses résultats et l'arrêter si nécessaire.
    Exigence qu'un système à haut risque puisse être effectivement surveillé par des personnes physiques pendant son utilisation. Celles-ci doivent en comprendre les limites, interpréter ses sorties, pouvoir les ignorer et interrompre son fonctionnement.
    L'article 14 du règlement (UE) 2024/1689 en fait une obligation de conception, que le déployeur complète en désignant des personnes compétentes et dotées d'autorité. Biais d'automatisation et manque de temps peuvent le réduire à une validation de façade, qui déplace la responsabilité sans diminuer le risque.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2024/1689, articles 14 et 26 | 2024
    Bainbridge | Ironies of Automation | 1983
  related: [humain dans la boucle, biais d'automatisation, système d'IA à haut risque]
- headword: décision individuelle automatisée
  english: automated individual decision-making
  domain: regulation
  minLevel: 5
  texts: |
    Choix important qu'un ordinateur fait tout seul au sujet de quelqu'un, comme lui refuser un prêt.
    Choix concernant une personne, fait par un programme sans véritable intervention humaine, par exemple le rejet d'une demande de crédit.
    Mesure prise à l'égard d'une personne sur le seul fondement d'un traitement informatique. Si elle produit des effets juridiques ou comparables, le RGPD ne l'admet que par nécessité contractuelle, autorisation légale ou consentement explicite, avec des garanties.
    L'article 22 du RGPD pose une interdiction de principe, qu'une validation humaine purement formelle n'écarte pas. Selon l'arrêt SCHUFA de 2023, le calcul d'un score en relève déjà lorsqu'un tiers en fait dépendre sa décision de manière déterminante ; les garanties comprennent intervention humaine et contestation.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2016/679, article 22 | 2016
  related: [profilage, droit à l'explication, notation de crédit, système d'IA à haut risque]
- headword: CNIL
  english: CNIL
  domain: regulation
  aliases: [Commission nationale de l'informatique et des libertés]
  minLevel: 3
  texts: |
    Gendarme français de la vie privée, qui vérifie ce que l'on fait des renseignements sur nous.
    Autorité française créée en 1978 pour protéger la vie privée face aux fichiers et aux algorithmes, et que chacun peut saisir d'une plainte.
    Autorité administrative indépendante chargée en France de faire respecter le droit des données personnelles. Elle informe, conseille, contrôle et sanctionne, et publie des recommandations sur le développement des systèmes d'IA.
    Instituée par la loi du 6 janvier 1978, après l'émotion suscitée par le projet SAFARI, elle est l'autorité de contrôle française au sens du RGPD. Sa formation restreinte prononce des sanctions, contestables devant le Conseil d'État ; les traitements transfrontaliers relèvent du guichet unique européen.
  references: |
    République française | Loi n° 78-17 du 6 janvier 1978 relative à l'informatique, aux fichiers et aux libertés | 1978
  related: [règlement général sur la protection des données, loi Informatique et Libertés, Comité européen de la protection des données]
- headword: bac à sable réglementaire
  english: regulatory sandbox
  domain: regulation
  minLevel: 5
  texts: |
    Terrain d'essai où une entreprise teste son invention sous l'œil d'un arbitre, avant de la vendre.
    Dispositif qui permet à une entreprise d'essayer une innovation pendant un temps limité, avec les conseils et sous la surveillance d'une autorité.
    Cadre contrôlé, établi par une autorité, où un fournisseur développe et teste un système innovant selon un plan convenu et pour une durée limitée. Il vise à clarifier les obligations avant la mise sur le marché.
    Le règlement (UE) 2024/1689 en impose au moins un par État membre, éventuellement conjoint. Le participant qui suit de bonne foi le plan et les orientations échappe aux amendes administratives de ce texte, mais reste responsable des dommages causés aux tiers ; le rapport de sortie ne vaut pas certification.
  references: |
    Parlement européen et Conseil | Règlement (UE) 2024/1689, article 57 | 2024
  related: [essai en conditions réelles, règlement européen sur l'IA, évaluation de la conformité]
