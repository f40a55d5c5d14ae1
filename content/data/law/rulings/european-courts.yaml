- headword: Van Gend en Loos
  court: cjeu
  date: 1963-02-05
  docket: 26/62
  domain: european
  minLevel: 4
  plain: Les traités européens donnent des droits aux particuliers eux-mêmes, et pas seulement aux États.
  principle: Le traité institue un nouvel ordre juridique dont les particuliers tirent des droits qu'ils peuvent invoquer devant le juge national.
  facts: Un transporteur néerlandais conteste la hausse d'un droit de douane sur un produit venu d'Allemagne, hausse qu'interdit le traité de Rome.
  question: Un particulier peut-il se prévaloir d'un article du traité adressé aux États ?
  solution: L'interdiction, claire et inconditionnelle, engendre des droits individuels que les juridictions internes doivent sauvegarder.
  significance: L'arrêt fonde l'effet direct et fait des justiciables les gardiens du droit communautaire.
  status: standing
  terms: [effet direct, Union européenne]
- headword: Costa c. ENEL
  otherNames: [Costa]
  court: cjeu
  date: 1964-07-15
  docket: 6/64
  domain: european
  minLevel: 4
  plain: Un État ne peut pas faire passer sa propre loi avant les règles européennes qu'il a acceptées.
  principle: Issu d'une source autonome, le droit né du traité ne peut se voir opposer un texte interne, quel qu'il soit.
  facts: Un avocat milanais refuse de payer une facture d'électricité, pour contester la nationalisation du secteur par une loi de 1962.
  question: Une loi nationale postérieure peut-elle prévaloir sur le traité ?
  solution: En créant un ordre juridique propre, intégré au leur, les États ont limité leurs droits souverains. Ils ne peuvent y déroger unilatéralement.
  significance: L'arrêt fonde la primauté du droit de l'Union.
  status: standing
  terms: [primauté du droit de l'Union, Union européenne]
- headword: Internationale Handelsgesellschaft
  otherNames: [Handelsgesellschaft]
  court: cjeu
  date: 1970-12-17
  docket: 11/70
  domain: european
  plain: Une règle européenne ne se juge pas d'après la Constitution d'un pays, mais le juge européen protège lui-même les libertés.
  principle: La validité d'un acte communautaire ne dépend pas des constitutions nationales, mais des droits fondamentaux protégés comme principes généraux du droit.
  facts: Un exportateur allemand perd une caution exigée par un règlement agricole. Il invoque les droits garantis par la Loi fondamentale.
  question: Un acte communautaire peut-il être écarté au nom d'une constitution nationale ?
  solution: Il ne le peut pas. La Cour vérifie elle-même le respect des droits fondamentaux, inspirés des traditions communes, et valide le règlement.
  significance: La primauté s'étend aux normes constitutionnelles, ce qui provoque la réplique allemande dite Solange.
  status: standing
  terms: [primauté du droit de l'Union, principe général du droit]
- headword: Dassonville
  court: cjeu
  date: 1974-07-11
  docket: 8/74
  domain: european
  plain: Toute règle d'un pays qui risque de gêner, même indirectement, les importations venues des autres est en principe interdite.
  principle: Est une mesure d'effet équivalent toute réglementation susceptible d'entraver le commerce intracommunautaire, directement ou non, actuellement ou potentiellement.
  facts: Des négociants importent en Belgique du whisky écossais acheté en France. Ils sont poursuivis faute d'un certificat d'origine, difficile à obtenir pour un importateur indirect.
  question: Cette formalité équivaut-elle à une restriction quantitative ?
  solution: Favorisant les importateurs directs, elle est interdite par le traité.
  significance: L'arrêt donne de l'entrave une définition très large, fondée sur ses seuls effets.
  status: qualified
  statusNote: L'arrêt Keck et Mithouard (1993) en exclut certaines modalités de vente.
  terms: [marché intérieur]
- headword: Van Duyn
  court: cjeu
  date: 1974-12-04
  docket: 41/74
  domain: european
  plain: Un particulier peut opposer à un État une directive européenne suffisamment claire.
  principle: L'effet utile d'une directive exige que les particuliers puissent en invoquer contre l'État les dispositions précises et inconditionnelles.
  facts: Le Royaume-Uni refuse l'entrée à une Néerlandaise venue travailler pour l'Église de scientologie. Elle invoque une directive de 1964.
  question: Une directive peut-elle produire un effet direct ?
  solution: La disposition confère des droits invocables en justice. L'État pouvait néanmoins tenir compte de cette affiliation au titre de l'ordre public.
  significance: L'effet direct est étendu aux directives, ce que le Conseil d'État refusera jusqu'en 2009.
  status: standing
  terms: [directive, effet direct]
- headword: Simmenthal
  court: cjeu
  date: 1978-03-09
  docket: 106/77
  domain: european
  plain: Tout juge doit écarter aussitôt une loi contraire au droit européen, sans attendre qu'elle soit supprimée.
  principle: Le juge national doit laisser inappliquée, de sa propre autorité, toute loi contraire au droit communautaire, sans attendre son élimination.
  facts: Un importateur de viande conteste des taxes sanitaires italiennes. Le droit italien réserve à la Cour constitutionnelle le soin d'écarter la loi qui les prévoit.
  question: Le juge ordinaire doit-il attendre la déclaration d'inconstitutionnalité ?
  solution: Toute règle qui retarde, même temporairement, le plein effet du droit communautaire lui est contraire.
  significance: Le juge national devient le juge de droit commun du droit de l'Union.
  status: standing
  terms: [primauté du droit de l'Union, effet direct]
- headword: Cassis de Dijon
  otherNames: [Rewe-Zentral]
  court: cjeu
  date: 1979-02-20
  docket: 120/78
  domain: european
  minLevel: 4
  plain: Un produit vendu légalement dans un pays de l'Union doit en principe pouvoir l'être dans tous les autres.
  principle: Un produit légalement fabriqué et commercialisé dans un État membre doit être admis dans les autres, sauf exigence impérative d'intérêt général.
  facts: L'Allemagne interdit la vente d'une liqueur française, dont la teneur en alcool est inférieure au minimum qu'elle impose.
  question: Une règle applicable à tous les produits, nationaux comme importés, peut-elle être une entrave interdite ?
  solution: Ni la santé ni la protection des consommateurs, qu'un étiquetage assurerait, ne justifient cette mesure.
  significance: L'arrêt est à l'origine du principe de reconnaissance mutuelle.
  status: standing
  terms: [marché intérieur]
- headword: Cilfit
  court: cjeu
  date: 1982-10-06
  docket: 283/81
  domain: european
  plain: Une cour suprême n'a pas à interroger le juge européen quand la réponse est déjà connue ou évidente.
  principle: Le juge de dernier ressort est dispensé de renvoi si la question n'est pas pertinente, a déjà été résolue ou ne laisse place à aucun doute raisonnable.
  facts: Des importateurs de laine contestent un droit de visite sanitaire. L'administration italienne soutient que le règlement invoqué est trop clair pour justifier un renvoi.
  question: L'obligation de renvoi préjudiciel connaît-elle des exceptions ?
  solution: Elle en connaît trois. L'évidence doit s'imposer aussi aux juges des autres États, compte tenu des différentes versions linguistiques.
  significance: La Cour admet la théorie de l'acte clair en l'encadrant strictement.
  status: standing
  terms: [renvoi préjudiciel, Cour de justice de l'Union européenne]
- headword: Marshall
  court: cjeu
  date: 1986-02-26
  docket: 152/84
  domain: european
  plain: Une directive que le pays n'a pas reprise dans ses lois ne peut pas être opposée à une personne privée.
  principle: Une directive ne peut pas, par elle-même, créer d'obligations pour un particulier ni être invoquée contre lui.
  facts: Une diététicienne d'une autorité sanitaire britannique est mise à la retraite plus tôt que ses collègues masculins. Elle invoque une directive sur l'égalité de traitement.
  question: Contre qui une directive non transposée peut-elle être invoquée ?
  solution: Elle ne peut l'être que contre l'État, mais y compris lorsqu'il agit comme employeur, ce qui était le cas.
  significance: L'arrêt refuse l'effet direct horizontal des directives, refus confirmé en 1994 par l'arrêt Faccini Dori.
  status: standing
  terms: [directive, effet direct]
- headword: Foto-Frost
  court: cjeu
  date: 1987-10-22
  docket: 314/85
  domain: european
  plain: Seul le juge européen peut dire qu'un texte de l'Union est illégal.
  principle: Les juridictions nationales ne peuvent pas constater elles-mêmes l'invalidité d'un acte des institutions communautaires.
  facts: Un importateur de jumelles conteste un rappel de droits de douane, fondé sur une décision de la Commission que le juge allemand croit invalide.
  question: Un juge national peut-il déclarer invalide un acte communautaire ?
  solution: Il peut rejeter le moyen d'invalidité, mais doit saisir la Cour s'il le croit fondé.
  significance: L'unité de l'ordre juridique impose ici le renvoi à toutes les juridictions, même de première instance.
  status: standing
  terms: [renvoi préjudiciel, Cour de justice de l'Union européenne, primauté du droit de l'Union]
- headword: Francovich
  otherNames: [Francovich et Bonifaci]
  court: cjeu
  date: 1991-11-19
  docket: C-6/90 et C-9/90
  domain: european
  plain: Un État qui n'applique pas le droit européen doit indemniser ceux qui en souffrent.
  principle: L'État doit réparer les dommages causés aux particuliers par les violations du droit communautaire qui lui sont imputables.
  facts: Des salariés restent impayés parce que l'Italie n'a pas transposé la directive qui les garantit contre l'insolvabilité de leur employeur.
  question: L'État répond-il de la non-transposition d'une directive dépourvue d'effet direct ?
  solution: Il en répond si la directive attribue des droits identifiables et si le manquement a causé le dommage.
  significance: Inhérente au système du traité, cette responsabilité a été étendue à toute violation suffisamment caractérisée.
  status: standing
  terms: [directive, responsabilité administrative]
- headword: Keck et Mithouard
  otherNames: [Keck]
  court: cjeu
  date: 1993-11-24
  docket: C-267/91 et C-268/91
  domain: european
  plain: Un pays peut réglementer la manière de vendre, s'il traite de la même façon ses produits et ceux des autres.
  principle: Les modalités de vente échappent à l'interdiction des entraves si elles affectent de la même manière, en droit et en fait, produits nationaux et importés.
  facts: Deux responsables de supermarchés alsaciens, poursuivis pour revente à perte, invoquent la libre circulation des marchandises.
  question: Toute règle qui réduit le volume des ventes est-elle une mesure d'effet équivalent ?
  solution: Non discriminatoire et étrangère aux caractéristiques des produits, l'interdiction ne relève pas de cette qualification.
  significance: La Cour restreint expressément la portée de la jurisprudence Dassonville.
  status: qualified
  statusNote: Depuis 2009, la Cour recherche aussi si la mesure entrave l'accès au marché.
  terms: [marché intérieur]
- headword: Bosman
  court: cjeu
  date: 1995-12-15
  docket: C-415/93
  domain: european
  minLevel: 3
  plain: Un footballeur européen en fin de contrat peut aller jouer librement dans un autre pays de l'Union.
  principle: La libre circulation des travailleurs interdit les indemnités de transfert en fin de contrat et les quotas de joueurs d'autres États membres.
  facts: Un footballeur de Liège, en fin de contrat, ne peut rejoindre Dunkerque en raison du système des indemnités de transfert.
  question: Les règlements des fédérations sportives sont-ils soumis à la libre circulation ?
  solution: Le sport professionnel est une activité économique. Les deux règles sont des entraves injustifiées, bien qu'elles émanent d'organismes privés.
  significance: L'arrêt condamne même les entraves non discriminatoires et a transformé le football européen.
  status: standing
  terms: [marché intérieur]
- headword: Google Spain
  hasRevealingName: true
  court: cjeu
  formation: grande chambre
  date: 2014-05-13
  docket: C-131/12
  domain: european
  minLevel: 3
  plain: On peut demander à un moteur de recherche de ne plus afficher certaines pages quand on tape son nom.
  principle: Responsable d'un traitement de données, l'exploitant d'un moteur de recherche peut être tenu de déréférencer des pages liées au nom d'une personne.
  facts: La recherche du nom d'un Espagnol renvoie à des annonces de 1998 sur la vente forcée de ses biens, pour des dettes réglées depuis.
  question: Peut-on faire retirer des résultats une information publiée licitement ?
  solution: Les droits de la personne prévalent en principe lorsque l'information n'est plus pertinente, sauf intérêt prépondérant du public.
  significance: L'arrêt consacre le droit au déréférencement, souvent appelé droit à l'oubli.
  status: codified
  statusNote: Ce droit repose aujourd'hui sur l'article 17 du règlement général sur la protection des données.
  terms: [vie privée]
- headword: Golder c. Royaume-Uni
  otherNames: [Golder]
  court: echr
  date: 1975-02-21
  docket: 4451/70
  domain: european
  minLevel: 4
  plain: Le droit d'être bien jugé commence par celui de pouvoir s'adresser à un juge.
  principle: Le droit à un procès équitable comprend le droit d'accès à un tribunal.
  facts: Un détenu se voit refuser l'autorisation de consulter un avocat pour agir en diffamation contre un gardien.
  question: L'article 6 ne protège-t-il que les procès déjà engagés ?
  solution: Ses garanties seraient vaines sans accès au juge. La Cour constate la violation des articles 6 et 8.
  significance: Elle déduit de la prééminence du droit une garantie implicite, susceptible de limitations.
  status: standing
  terms: [procès équitable, action en justice]
- headword: Engel c. Pays-Bas
  otherNames: [Engel]
  court: echr
  date: 1976-06-08
  domain: european
  plain: Un État ne peut pas priver quelqu'un des garanties d'un procès pénal en appelant sa punition « disciplinaire ».
  principle: La matière pénale se définit de façon autonome, selon la qualification interne, la nature de l'infraction et la sévérité de la sanction.
  facts: Des appelés du contingent subissent des sanctions disciplinaires, dont certaines les exposent à une privation de liberté.
  question: La qualification disciplinaire retenue par l'État écarte-t-elle l'article 6 ?
  solution: Elle n'est qu'un point de départ. Les poursuites qui exposaient à une lourde privation de liberté relevaient de la matière pénale.
  significance: Ces critères ont étendu le procès équitable à de nombreuses sanctions administratives et fiscales.
  status: standing
  terms: [procès équitable, peine]
- headword: Handyside c. Royaume-Uni
  otherNames: [Handyside]
  court: echr
  date: 1976-12-07
  docket: 5493/72
  domain: european
  minLevel: 3
  plain: Le droit de s'exprimer protège aussi les idées qui dérangent.
  principle: La liberté d'expression vaut aussi pour les idées qui heurtent, choquent ou inquiètent, sous réserve de la marge d'appréciation des États.
  facts: Un éditeur est condamné pour obscénité après avoir publié un manuel pour écoliers qui traite librement de la sexualité.
  question: Cette condamnation était-elle nécessaire dans une société démocratique ?
  solution: Faute de conception européenne uniforme de la morale, l'État est resté dans sa marge d'appréciation. L'article 10 n'est pas violé.
  significance: L'arrêt fait du pluralisme et de la tolérance les marques d'une société démocratique.
  status: standing
  terms: [liberté d'expression, Convention européenne des droits de l'homme]
- headword: Marckx c. Belgique
  otherNames: [Marckx]
  court: echr
  date: 1979-06-13
  domain: family
  plain: Une mère célibataire et son enfant forment une famille que l'État doit protéger comme les autres.
  principle: Le respect de la vie familiale vaut aussi pour la famille hors mariage et met des obligations positives à la charge de l'État.
  facts: Une mère célibataire doit reconnaître puis adopter sa propre fille, qui n'a pourtant que des droits réduits dans la famille maternelle.
  question: L'article 8 protège-t-il également la famille dite naturelle ?
  solution: Il ne distingue pas. L'État doit permettre l'intégration de l'enfant dans sa famille dès la naissance, sans discrimination.
  significance: L'arrêt développe la notion d'obligation positive et lance l'égalisation des filiations en Europe.
  status: standing
  terms: [filiation, Convention européenne des droits de l'homme]
- headword: Soering c. Royaume-Uni
  otherNames: [Soering]
  court: echr
  date: 1989-07-07
  docket: 14038/88
  domain: european
  minLevel: 4
  plain: Un État ne peut pas livrer une personne à un pays où elle risque des traitements inhumains.
  principle: Un État viole la Convention s'il extrade une personne vers un pays où elle court un risque réel de traitement inhumain ou dégradant.
  facts: Un jeune Allemand, accusé d'un double meurtre en Virginie, doit être extradé vers les États-Unis, où il encourt la peine capitale.
  question: Un État répond-il des traitements qu'un pays tiers pourrait infliger ?
  solution: Vu la longue attente dans le couloir de la mort, son âge et son état mental, l'extradition violerait l'article 3.
  significance: Cette protection par ricochet a été étendue à l'éloignement des étrangers.
  status: standing
  terms: [extradition, dignité de la personne humaine]
- headword: Selmouni c. France
  otherNames: [Selmouni]
  court: echr
  formation: grande chambre
  date: 1999-07-28
  docket: 25803/94
  domain: european
  plain: Des violences policières graves et répétées contre un suspect sont de la torture.
  principle: L'exigence croissante de protection des droits conduit à qualifier de torture des actes autrefois tenus pour seulement inhumains ou dégradants.
  facts: Un homme gardé à vue pour trafic de stupéfiants subit pendant plusieurs jours des coups et des humiliations, que des médecins constatent.
  question: Ces sévices atteignent-ils le seuil de la torture ?
  solution: L'État doit expliquer les blessures survenues en garde à vue. Par leur gravité et leur cruauté, ces actes sont des tortures contraires à l'article 3.
  significance: La France est condamnée pour la première fois sous cette qualification.
  status: standing
  terms: [garde à vue, dignité de la personne humaine]
- headword: Mazurek c. France
  otherNames: [Mazurek]
  court: echr
  date: 2000-02-01
  docket: 34406/97
  domain: family
  minLevel: 4
  plain: Un enfant né d'une infidélité doit hériter autant que ses frères et sœurs.
  principle: Réduire la part successorale d'un enfant parce qu'il est adultérin constitue une discrimination.
  facts: Né d'un adultère, un fils ne reçoit que le quart de la succession de sa mère, contre trois quarts pour son demi-frère.
  question: La protection du mariage justifie-t-elle cette inégalité ?
  solution: On ne peut reprocher à l'enfant des faits qui ne lui sont pas imputables. L'article 14, combiné avec le droit au respect des biens, est violé.
  significance: L'arrêt a conduit la France à achever l'égalité successorale entre enfants.
  status: codified
  statusNote: La loi du 3 décembre 2001 a supprimé cette inégalité.
  terms: [succession, filiation, principe d'égalité]
- headword: Kress c. France
  otherNames: [Kress]
  court: echr
  formation: grande chambre
  date: 2001-06-07
  domain: administrative
  plain: Le magistrat qui a donné publiquement son avis sur une affaire ne doit pas se retirer avec les juges quand ils décident.
  principle: La participation du commissaire du gouvernement au délibéré méconnaît, au nom des apparences, le droit à un procès équitable.
  facts: Déboutée d'une action contre un hôpital, une patiente critique le rôle du commissaire du gouvernement devant le Conseil d'État.
  question: Celui qui a conclu publiquement peut-il assister au délibéré ?
  solution: Son indépendance n'est pas en cause, mais sa présence peut inspirer un doute légitime au plaideur. L'article 6 est violé.
  significance: Devenu rapporteur public en 2009, il n'assiste plus au délibéré, sauf au Conseil d'État si aucune partie ne s'y oppose.
  status: standing
  terms: [procès équitable, Conseil d'État]
- headword: Pretty c. Royaume-Uni
  otherNames: [Pretty]
  court: echr
  date: 2002-04-29
  docket: 2346/02
  domain: european
  plain: Un État n'est pas obligé d'autoriser une personne malade à se faire aider pour mourir.
  principle: Le droit à la vie ne confère pas un droit de mourir.
  facts: Paralysée par une maladie incurable, une femme demande que son mari ne soit pas poursuivi s'il l'aide à mettre fin à ses jours.
  question: La Convention impose-t-elle d'admettre le suicide assisté ?
  solution: L'article 2 ne garantit pas un tel droit. L'interdiction touche à la vie privée, mais la protection des personnes vulnérables la justifie.
  significance: L'arrêt fait apparaître la notion d'autonomie personnelle dans l'article 8.
  status: standing
  terms: [vie privée, dignité de la personne humaine]
- headword: Salduz c. Turquie
  otherNames: [Salduz]
  court: echr
  formation: grande chambre
  date: 2008-11-27
  docket: 36391/02
  domain: procedure
  minLevel: 4
  plain: Un suspect doit pouvoir être aidé d'un avocat dès les premières questions de la police.
  principle: L'accès à un avocat doit être assuré dès le premier interrogatoire de police, sauf raisons impérieuses.
  facts: Un mineur arrêté après une manifestation avoue en garde à vue, sans avocat. Il se rétracte, mais est condamné sur ses aveux.
  question: Le procès équitable exige-t-il un avocat dès l'enquête de police ?
  solution: Fonder la condamnation sur ces déclarations a irrémédiablement nui aux droits de la défense.
  significance: L'arrêt a entraîné la réforme de la garde à vue dans plusieurs pays, dont la France.
  status: qualified
  statusNote: Depuis les arrêts Ibrahim (2016) et Beuze (2018), la Cour apprécie l'équité globale de la procédure.
  terms: [garde à vue, avocat, procès équitable]
- headword: Mennesson c. France
  otherNames: [Mennesson]
  court: echr
  date: 2014-06-26
  docket: 65192/11
  domain: family
  plain: Un enfant né d'une mère porteuse à l'étranger a droit à ce que son père biologique soit reconnu.
  principle: Refuser d'établir la filiation paternelle biologique d'un enfant né d'une gestation pour autrui à l'étranger viole son droit à la vie privée.
  facts: Les actes de naissance de jumelles, nées en Californie d'une mère porteuse, ne peuvent être transcrits à l'état civil français.
  question: L'interdiction de la gestation pour autrui justifie-t-elle de priver l'enfant de toute filiation en droit interne ?
  solution: L'État peut interdire cette pratique, mais non porter ainsi atteinte à l'identité des enfants. L'article 8 est violé à leur égard.
  significance: La Cour de cassation a modifié sa jurisprudence dès 2015.
  status: standing
  terms: [filiation, vie privée]
- headword: S.A.S. c. France
  court: echr
  formation: grande chambre
  date: 2014-07-01
  docket: 43835/11
  domain: european
  plain: Un État peut interdire de cacher son visage dans la rue, au nom de la vie en société.
  principle: La préservation du « vivre ensemble » peut justifier l'interdiction de dissimuler son visage dans l'espace public.
  facts: Une Française qui souhaite porter le voile intégral conteste la loi du 11 octobre 2010.
  question: Cette interdiction générale viole-t-elle la vie privée et la liberté de religion ?
  solution: Ni la sécurité ni la dignité ne la justifient, mais elle protège les droits d'autrui et reste dans l'ample marge d'appréciation de l'État.
  significance: La Cour fait preuve de retenue devant ce qu'elle tient pour un choix de société.
  status: standing
  terms: [vie privée, Convention européenne des droits de l'homme]
