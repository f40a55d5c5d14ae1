- headword: Fonds monétaire international
  acronym: FMI
  domain: international
  minLevel: 4
  plain: Organisation mondiale qui prête de l'argent aux pays en crise financière, en échange de réformes.
  licence: Institution issue des accords de Bretton Woods de 1944, qui veille à la stabilité des changes et prête sous conditions aux États en difficulté de balance des paiements.
  contrasts: [Banque mondiale]
  related: [institution spécialisée]
- headword: Banque mondiale
  domain: international
  minLevel: 4
  plain: Organisation qui finance des écoles, des routes ou des hôpitaux dans les pays pauvres.
  licence: Institution issue des accords de Bretton Woods de 1944, qui finance à long terme des projets de développement. Les voix des États y sont pondérées selon leur part de capital.
  contrasts: [Fonds monétaire international]
  related: [institution spécialisée]
- headword: Organisation mondiale de la santé
  acronym: OMS
  domain: international
  minLevel: 3
  plain: Agence de l'ONU qui aide les pays à lutter ensemble contre les maladies et les épidémies.
  licence: Institution spécialisée, établie à Genève en 1948, qui coordonne l'action sanitaire internationale. Ses règlements lient les États membres qui ne les ont pas refusés dans le délai fixé.
  related: [institution spécialisée]
- headword: Organisation mondiale du commerce
  acronym: OMC
  domain: international
  minLevel: 4
  plain: Institution où les pays fixent les règles de leurs échanges de produits et règlent leurs disputes à ce sujet.
  licence: Institution ayant succédé au GATT en 1995 pour administrer les accords multilatéraux sur les échanges de biens et de services. Elle possède un mécanisme de règlement des différends.
  related: [clause de la nation la plus favorisée, organisation internationale]
- headword: Organisation internationale du travail
  acronym: OIT
  domain: international
  minLevel: 4
  plain: Agence où gouvernements, patrons et syndicats du monde entier fixent des règles pour protéger les salariés.
  licence: Institution tripartite fondée en 1919, où gouvernements, employeurs et salariés élaborent des conventions et recommandations en matière sociale. Elle est rattachée aux Nations unies depuis 1946.
  related: [institution spécialisée]
- headword: Organisation du traité de l'Atlantique nord
  acronym: OTAN
  domain: international
  minLevel: 3
  plain: Alliance militaire dans laquelle les États-Unis, le Canada et des pays européens promettent de se défendre.
  licence: Alliance de défense collective issue du pacte signé à Washington en 1949. Selon son article 5, une attaque armée contre un membre est considérée comme dirigée contre tous.
  related: [organisation internationale, sécurité collective]
- headword: Société des Nations
  acronym: SDN
  domain: international
  minLevel: 3
  plain: Ancêtre de l'ONU, créée après la Première Guerre mondiale pour tenter de garder la paix.
  licence: Première organisation politique à vocation universelle, instituée par le traité de Versailles de 1919. Affaiblie par la règle de l'unanimité et l'absence des États-Unis, elle fut dissoute en 1946.
  contrasts: [Organisation des Nations unies]
  related: [sécurité collective]
- headword: Charte des Nations unies
  domain: international
  minLevel: 4
  plain: Texte de 1945 qui a fondé l'ONU et interdit aux pays de s'attaquer.
  licence: Traité constitutif de l'ONU, signé à San Francisco le 26 juin 1945. Les obligations qui en découlent prévalent sur celles de tout autre accord international.
  articles: [onu 103]
  related: [Organisation des Nations unies]
- headword: Assemblée générale des Nations unies
  domain: international
  minLevel: 3
  plain: Grande réunion de tous les pays de l'ONU, où chacun a une voix.
  licence: Organe plénier de l'ONU, où chaque État membre dispose d'une voix. Il vote le budget, mais ses résolutions adressées aux États ne sont en principe que des recommandations.
  articles: [onu 9, onu 10, onu 18]
  contrasts: [Conseil de sécurité]
  related: [Organisation des Nations unies]
- headword: Secrétaire général des Nations unies
  domain: international
  minLevel: 3
  plain: Personne qui dirige l'administration de l'ONU et parle en son nom dans le monde.
  licence: Plus haut fonctionnaire de l'ONU, nommé par l'Assemblée sur recommandation du Conseil de sécurité. Il peut alerter celui-ci sur toute affaire menaçant la paix.
  articles: [onu 97, onu 99]
  related: [Organisation des Nations unies, bons offices]
- headword: institution spécialisée
  domain: international
  minLevel: 5
  plain: Organisation liée à l'ONU qui s'occupe d'un seul grand domaine, comme l'Unesco pour l'éducation et la culture.
  licence: Organisation intergouvernementale sectorielle, créée par son propre traité et reliée à l'ONU par un accord. Elle garde sa personnalité, ses membres et son budget.
  articles: [onu 57, onu 63]
  related: [organisation internationale]
- headword: organisation non gouvernementale
  acronym: ONG
  domain: international
  minLevel: 3
  plain: Association indépendante des États qui agit pour une cause, comme soigner des populations ou protéger la nature.
  licence: Groupement privé sans but lucratif dont l'action dépasse les frontières. Régi par un droit national, il peut obtenir un statut consultatif auprès d'institutions interétatiques.
  articles: [onu 71]
  contrasts: [organisation internationale]
  related: [association]
- headword: Commission du droit international
  domain: international
  minLevel: 6
  plain: Groupe de juristes chargé par l'ONU de mettre par écrit les règles entre pays.
  licence: Organe subsidiaire de l'Assemblée générale, créé en 1947 pour codifier et développer progressivement les règles entre États. Ses trente-quatre membres siègent à titre personnel.
  articles: [onu 13]
  related: [coutume internationale, responsabilité internationale]
- headword: Cour permanente d'arbitrage
  acronym: CPA
  domain: international
  minLevel: 6
  plain: Institution de La Haye qui aide les pays à faire trancher leurs disputes par des juges qu'ils choisissent.
  licence: Institution créée à La Haye en 1899, qui fournit une liste de personnalités et un greffe aux tribunaux constitués pour chaque litige. Malgré son nom, elle ne juge pas elle-même.
  contrasts: [Cour internationale de justice]
  related: [arbitrage, règlement pacifique des différends]
- headword: Tribunal international du droit de la mer
  acronym: TIDM
  domain: international
  minLevel: 6
  plain: Juridiction installée à Hambourg qui règle les disputes entre pays sur les océans et les navires.
  licence: Juridiction de vingt et un juges siégeant à Hambourg, compétente pour les différends relatifs à la Convention de Montego Bay. Elle statue notamment sur la prompte mainlevée des navires immobilisés.
  related: [convention de Montego Bay]
- headword: Conseil des droits de l'homme
  domain: international
  minLevel: 5
  plain: Organe de l'ONU, à Genève, où des pays examinent le respect des libertés partout dans le monde.
  licence: Organe intergouvernemental de quarante-sept États, créé en 2006 par l'Assemblée générale de l'ONU pour promouvoir les libertés fondamentales. Il conduit l'examen périodique universel.
  related: [Assemblée générale des Nations unies]
- headword: Haut-Commissariat pour les réfugiés
  acronym: HCR
  domain: international
  minLevel: 4
  plain: Agence de l'ONU qui protège et aide les personnes obligées de fuir leur pays.
  licence: Organe des Nations unies créé en 1950 pour assurer la protection internationale des personnes fuyant les persécutions. Il surveille l'application de la Convention de Genève de 1951.
  related: [réfugié, apatride]
- headword: Interpol
  domain: international
  minLevel: 3
  plain: Organisation installée à Lyon qui aide les polices du monde entier à retrouver des criminels.
  licence: Organisation mondiale de coopération policière, siégeant à Lyon. Ses notices rouges signalent des personnes recherchées, sans constituer par elles-mêmes des mandats d'arrêt.
  contrasts: [Europol]
  related: [extradition]
- headword: Déclaration universelle des droits de l'homme
  acronym: DUDH
  domain: international
  minLevel: 2
  plain: Texte adopté par l'ONU en 1948, qui affirme que tous les humains sont libres et égaux.
  licence: Résolution de l'Assemblée générale de l'ONU, adoptée à Paris le 10 décembre 1948, proclamant les libertés de tout être humain. Elle n'a pas la force obligatoire d'un traité.
  related: [Pacte international relatif aux droits civils et politiques]
- headword: Convention internationale des droits de l'enfant
  acronym: CIDE
  domain: international
  minLevel: 2
  plain: Accord de 1989 par lequel presque tous les pays promettent de protéger les moins de dix-huit ans.
  licence: Traité adopté par l'ONU le 20 novembre 1989 pour garantir la protection et les libertés des mineurs. Seules certaines de ses stipulations sont d'effet direct en France.
  related: [intérêt supérieur de l'enfant]
- headword: Pacte international relatif aux droits civils et politiques
  acronym: PIDCP
  domain: international
  minLevel: 5
  plain: Traité de l'ONU de 1966 qui oblige les pays à respecter des libertés comme l'expression ou le vote.
  licence: Traité des Nations unies de 1966 donnant force obligatoire aux libertés classiques proclamées en 1948. Un comité d'experts en contrôle le respect et peut examiner des plaintes individuelles.
  related: [Déclaration universelle des droits de l'homme]
- headword: convention de Vienne sur le droit des traités
  domain: international
  minLevel: 5
  plain: Texte de 1969 qui explique comment les accords entre pays se concluent, se comprennent et prennent fin.
  licence: Instrument de 1969 codifiant la conclusion, l'interprétation, la nullité et l'extinction des accords écrits entre États. Sans y être partie, la France en applique les règles coutumières.
  related: [traité, jus cogens]
- headword: traité bilatéral
  domain: international
  minLevel: 4
  plain: Accord officiel conclu entre deux pays seulement, par exemple la France et l'Allemagne.
  licence: Accord international ne liant que deux parties. Il repose d'ordinaire sur la réciprocité, et une réserve y équivaut à une offre de renégociation.
  contrasts: [traité multilatéral]
  related: [traité]
- headword: traité multilatéral
  domain: international
  minLevel: 4
  plain: Accord officiel qui engage au moins trois pays, et parfois presque tous ceux du monde.
  licence: Accord international liant plus de deux parties. Souvent négocié en conférence et confié à un dépositaire, il peut être ouvert à l'adhésion et aux réserves.
  contrasts: [traité bilatéral]
  related: [traité, réserve à un traité]
- headword: accord en forme simplifiée
  domain: international
  minLevel: 6
  plain: Engagement entre pays qui devient définitif dès la signature, sans autre étape.
  licence: Engagement international conclu par la seule signature ou par échange de lettres, sans ratification. Il a, entre les parties, la même force qu'un traité solennel.
  articles: [cvdt 12, cvdt 13]
  related: [traité, ratification]
- headword: adhésion à un traité
  domain: international
  minLevel: 5
  plain: Fait, pour un pays, de rejoindre un accord que d'autres ont déjà conclu sans lui.
  licence: Acte par lequel un État consent à être lié par une convention qu'il n'a pas signée. Il suppose que le texte ou les parties l'admettent.
  articles: [cvdt 15]
  contrasts: [dénonciation d'un traité]
  related: [ratification]
- headword: dénonciation d'un traité
  domain: international
  minLevel: 5
  plain: Décision d'un pays de quitter un accord international qu'il avait accepté.
  licence: Acte unilatéral par lequel un État met fin, pour ce qui le concerne, à un engagement conventionnel. Il doit être permis par le texte, sa nature ou l'intention des parties.
  articles: [cvdt 54, cvdt 56]
  contrasts: [adhésion à un traité]
  related: [traité]
- headword: paraphe
  domain: international
  minLevel: 5
  plain: Initiales que l'on inscrit au bas des pages d'un document pour montrer qu'on en a arrêté le texte.
  licence: Signature abrégée, réduite aux initiales. Apposée par les négociateurs d'un traité, elle en authentifie le texte sans exprimer, sauf accord contraire, le consentement à être lié.
  articles: [cvdt 10]
  related: [ratification]
- headword: protocole
  domain: international
  minLevel: 5
  plain: Accord entre pays qui vient compléter ou modifier un accord plus ancien.
  licence: Traité, le plus souvent accessoire, qui complète ou amende une convention principale. Conclu séparément, il ne lie que les États qui y ont consenti.
  related: [traité]
- headword: déclaration interprétative
  domain: international
  minLevel: 6
  plain: Texte par lequel un pays explique comment il comprend un passage d'un traité, sans le refuser.
  licence: Énoncé unilatéral par lequel un État précise le sens qu'il donne à une disposition conventionnelle, sans prétendre en modifier l'effet. Le juge peut le requalifier en réserve.
  contrasts: [réserve à un traité]
  related: [traité]
- headword: réciprocité
  domain: international
  minLevel: 5
  plain: Idée qu'un pays n'accorde un avantage ou ne respecte un accord que si l'autre en fait autant.
  licence: Condition subordonnant l'application d'un engagement ou d'un avantage à un comportement équivalent de l'autre État. Elle ne joue pas pour les traités humanitaires ni en droit de l'Union.
  articles: [const 55]
  related: [traité]
- headword: monisme
  domain: international
  minLevel: 5
  plain: Idée que les traités s'appliquent dans un pays sans avoir à être recopiés dans une loi.
  licence: Conception selon laquelle droit international et droit interne forment un seul ordre juridique, sans acte de réception. Défendue par Kelsen et Scelle, elle inspire la Constitution française.
  articles: [const 55]
  contrasts: [dualisme]
  related: [hiérarchie des normes]
- headword: dualisme
  domain: international
  minLevel: 5
  plain: Idée qu'un traité ne s'applique dans un pays qu'après avoir été repris par une loi nationale.
  licence: Conception selon laquelle droit international et droit interne sont deux ordres séparés, le premier devant être reçu dans le second. Triepel et Anzilotti l'ont systématisée.
  contrasts: [monisme]
  related: [traité]
- headword: opinio juris
  kind: latin
  domain: international
  minLevel: 5
  plain: Conviction qu'une habitude est obligatoire, et non suivie par simple politesse ou commodité.
  licence: Sentiment de se conformer à une obligation de droit, élément psychologique de la coutume. Il s'ajoute à la pratique générale et la distingue du simple usage.
  related: [coutume internationale, coutume]
- headword: objecteur persistant
  domain: international
  minLevel: 6
  plain: Pays qui échappe à une coutume parce qu'il l'a toujours refusée, dès son apparition.
  licence: État qui s'est clairement et constamment opposé à une règle coutumière pendant sa formation, et auquel elle est inopposable. Cette faculté ne vaut pas contre une norme impérative.
  related: [coutume internationale, jus cogens]
- headword: courtoisie internationale
  domain: international
  minLevel: 6
  plain: Gestes de politesse que les pays ont entre eux sans y être obligés.
  licence: Ensemble d'usages que les États observent par convenance, sans conviction d'y être juridiquement tenus. Leur méconnaissance est inamicale, mais n'engage pas la responsabilité.
  contrasts: [coutume internationale]
  related: [opinio juris]
- headword: territoire
  domain: international
  minLevel: 2
  plain: Espace sur lequel un pays commande, avec ses terres, ses eaux et le ciel au-dessus.
  licence: Espace terrestre, maritime et aérien sur lequel un État exerce sa souveraineté de manière pleine et exclusive. Il en est un élément constitutif, avec la population et le gouvernement.
  related: [État, frontière, souveraineté]
- headword: frontière
  domain: international
  minLevel: 1
  plain: Ligne qui marque l'endroit où un pays s'arrête et où un autre commence.
  licence: Ligne séparant les espaces soumis à des souverainetés différentes. Elle est fixée par la délimitation, puis reportée sur le terrain par la démarcation.
  related: [territoire, uti possidetis juris]
- headword: reconnaissance d'État
  domain: international
  minLevel: 5
  plain: Déclaration par laquelle un pays admet officiellement qu'un autre pays existe et accepte de traiter avec lui.
  licence: Acte unilatéral et discrétionnaire par lequel un gouvernement admet la qualité souveraine d'une entité. La doctrine dominante lui donne une portée déclarative plutôt que constitutive.
  related: [État, souveraineté]
- headword: succession d'États
  domain: international
  minLevel: 6
  plain: Remplacement d'un pays par un autre sur un territoire, qui oblige à régler le sort des traités et des dettes.
  licence: Substitution d'un souverain à un autre dans la responsabilité des relations internationales d'un territoire. Elle affecte les traités, les biens, les dettes et la nationalité, non les frontières établies.
  related: [sécession, uti possidetis juris]
- headword: sécession
  domain: international
  minLevel: 4
  plain: Fait, pour une région, de se séparer de son pays pour devenir indépendante.
  licence: Séparation d'une partie du territoire d'un État, sans son accord, en vue de former un État nouveau. Hors décolonisation, le droit international ne la consacre ni ne l'interdit en principe.
  contrasts: [annexion]
  related: [autodétermination, intégrité territoriale]
- headword: annexion
  domain: international
  minLevel: 3
  plain: Fait, pour un pays, de s'emparer d'un territoire étranger et de le déclarer sien.
  licence: Incorporation à un État de tout ou partie du territoire d'un autre. Obtenue par la force, elle est illicite et les tiers ne doivent pas la reconnaître.
  contrasts: [sécession, occupation militaire]
  related: [intégrité territoriale]
- headword: protectorat
  domain: international
  minLevel: 4
  plain: Régime colonial où un pays gardait son souverain mais laissait une puissance étrangère diriger sa diplomatie.
  licence: Régime conventionnel par lequel un État, sans disparaître, confie à un autre ses relations extérieures et sa défense. La Tunisie et le Maroc y furent soumis jusqu'en 1956.
  related: [souveraineté]
- headword: condominium
  domain: international
  minLevel: 6
  plain: Territoire gouverné en commun par plusieurs pays, comme l'île des Faisans par la France et l'Espagne.
  licence: Régime dans lequel plusieurs États exercent conjointement la souveraineté sur un même territoire. Les Nouvelles-Hébrides furent ainsi franco-britanniques jusqu'en 1980.
  related: [souveraineté, territoire]
- headword: égalité souveraine
  domain: international
  minLevel: 5
  plain: Règle selon laquelle tous les pays, grands ou petits, ont la même valeur en droit.
  licence: Principe reconnaissant à tous les États le même statut juridique, quelle que soit leur puissance. Il fonde les immunités et la règle du consentement aux engagements.
  articles: [onu 2]
  related: [souveraineté, par in parem non habet imperium]
- headword: non-ingérence
  domain: international
  minLevel: 4
  plain: Règle qui interdit à un pays de se mêler, par la pression, des affaires intérieures d'un autre.
  licence: Principe coutumier défendant à un État d'intervenir par la contrainte dans les matières qu'un autre règle librement. La Cour internationale de justice l'a précisé dans l'affaire du Nicaragua, en 1986.
  synonyms: [non-intervention]
  related: [souveraineté, responsabilité de protéger]
- headword: intégrité territoriale
  domain: international
  minLevel: 4
  plain: Droit d'un pays de ne pas être envahi ni amputé d'une partie de ses terres.
  licence: Principe protégeant l'assise spatiale d'un État contre l'invasion ou le démembrement par d'autres. Selon l'avis de 2010 sur le Kosovo, il ne régit que les rapports entre États.
  articles: [onu 2]
  related: [annexion, frontière]
- headword: autodétermination
  domain: international
  minLevel: 4
  plain: Droit d'un peuple de choisir librement son avenir, par exemple de devenir indépendant.
  licence: Libre choix par un peuple de son statut politique et de son développement. Ce principe ouvre l'indépendance aux peuples colonisés ou soumis à une domination étrangère.
  articles: [onu 1]
  related: [sécession, droit des peuples à disposer d'eux-mêmes]
- headword: extraterritorialité
  domain: international
  minLevel: 5
  plain: Fait, pour un pays, d'appliquer ses lois à des personnes ou des actes situés hors de ses frontières.
  licence: Application des normes d'un État à des situations localisées à l'étranger. Contrairement à une idée reçue, une ambassade, bien qu'inviolable, reste sur le sol de l'État d'accueil.
  related: [compétence universelle, souveraineté]
- headword: immunité de juridiction
  domain: international
  minLevel: 5
  plain: Protection qui empêche de faire un procès à un pays devant les tribunaux d'un autre.
  licence: Privilège permettant à un État étranger, à certains agents ou à une organisation de ne pas être jugés par les tribunaux nationaux. Pour l'État, il couvre seulement les actes de souveraineté.
  contrasts: [immunité d'exécution]
  related: [par in parem non habet imperium, immunité diplomatique]
- headword: immunité d'exécution
  domain: international
  minLevel: 6
  plain: Protection qui empêche de saisir les biens d'un pays étranger, même s'il a été condamné à payer.
  licence: Privilège soustrayant aux saisies les biens d'un État étranger ou d'une organisation. Pour l'État, il cède notamment en cas de renonciation ou d'affectation commerciale des biens.
  contrasts: [immunité de juridiction]
  related: [souveraineté]
- headword: ambassadeur
  domain: international
  minLevel: 2
  plain: Personne envoyée dans un pays étranger pour y parler officiellement au nom du sien.
  licence: Chef de mission diplomatique du rang le plus élevé, accrédité auprès d'un chef d'État étranger. Sa désignation suppose l'agrément de l'État d'accueil.
  articles: [const 14]
  contrasts: [consul]
  related: [mission diplomatique, lettres de créance]
- headword: consul
  domain: international
  minLevel: 3
  plain: Agent qui, dans une ville étrangère, aide les gens de son pays et leur délivre des papiers.
  licence: Agent chargé à l'étranger d'assister les nationaux et d'exercer des fonctions administratives, comme l'état civil et les visas. Son immunité se limite en principe aux actes de sa fonction.
  contrasts: [ambassadeur]
  related: [ressortissant, visa]
- headword: mission diplomatique
  domain: international
  minLevel: 5
  plain: Équipe installée dans une capitale étrangère pour y représenter son pays, autrement dit une ambassade.
  licence: Organe permanent représentant un État auprès d'un autre, chargé de négocier, d'informer et de protéger ses intérêts. Ses locaux et ses archives sont inviolables.
  related: [ambassadeur, immunité diplomatique]
- headword: lettres de créance
  domain: international
  minLevel: 6
  plain: Document qu'un nouvel ambassadeur remet au chef du pays d'accueil pour prouver qu'il représente le sien.
  licence: Document par lequel un chef d'État accrédite un ambassadeur auprès d'un autre. Sa présentation, ou celle d'une copie selon l'usage local, marque l'entrée en fonctions.
  related: [ambassadeur]
- headword: valise diplomatique
  domain: international
  minLevel: 4
  plain: Courrier ou colis officiel d'une ambassade, que la douane n'a pas le droit d'ouvrir.
  licence: Envoi identifié par des marques extérieures, servant aux communications officielles entre un État et ses missions. Il ne peut être ni ouvert ni retenu.
  related: [mission diplomatique]
- headword: persona non grata
  kind: latin
  domain: international
  minLevel: 4
  plain: Se dit d'un diplomate dont le pays d'accueil ne veut plus et qui doit partir.
  licence: Agent diplomatique déclaré indésirable par l'État d'accueil, qui n'a pas à motiver sa décision. L'État d'envoi doit le rappeler ou mettre fin à ses fonctions.
  related: [immunité diplomatique, rétorsion]
- headword: protection diplomatique
  domain: international
  minLevel: 6
  plain: Démarche d'un pays qui réclame réparation à un autre pour le tort fait à l'un de ses citoyens.
  licence: Endossement par un État de la réclamation de son national, lésé par le fait illicite d'un autre État. Discrétionnaire, il suppose l'épuisement des recours internes.
  contrasts: [immunité diplomatique]
  related: [responsabilité internationale, nationalité]
- headword: fait internationalement illicite
  domain: international
  minLevel: 6
  plain: Action ou inaction par laquelle un pays viole un traité ou une autre règle qui l'oblige.
  licence: Comportement attribuable à un État et contraire à l'une de ses obligations de droit des gens. Sa conformité au droit interne est indifférente.
  related: [responsabilité internationale]
- headword: contre-mesure
  domain: international
  minLevel: 6
  plain: Riposte sans armes, normalement interdite, qu'un pays peut prendre contre un autre qui a violé ses droits.
  licence: Inexécution temporaire d'une obligation par un État lésé, pour amener l'auteur d'un fait illicite à respecter les siennes. Elle doit être proportionnée et exclut la force armée.
  contrasts: [rétorsion]
  related: [représailles, responsabilité internationale]
- headword: rétorsion
  domain: international
  minLevel: 5
  plain: Riposte désagréable mais permise d'un pays contre un autre, comme le renvoi de diplomates.
  licence: Mesure inamicale mais licite en elle-même, prise par un État en réponse au comportement d'un autre. Elle ne suppose aucune violation préalable du droit.
  contrasts: [contre-mesure, représailles]
  related: [persona non grata]
- headword: représailles
  domain: international
  minLevel: 4
  plain: Actes par lesquels un pays rend le mal qu'un autre lui a fait, pour le forcer à arrêter.
  licence: Nom traditionnel des actes, illicites en eux-mêmes, répondant à une violation antérieure du droit par un autre État. Sous leur forme armée, ils sont interdits en temps de paix.
  contrasts: [rétorsion]
  related: [contre-mesure]
- headword: embargo
  domain: international
  minLevel: 3
  plain: Interdiction de vendre ou d'acheter certains produits à un pays, pour faire pression sur lui.
  licence: Interdiction totale ou partielle des échanges avec un État, décidée à titre de pression ou de sanction. Le mot désignait à l'origine l'immobilisation de navires étrangers.
  articles: [onu 41]
  contrasts: [blocus]
  related: [Conseil de sécurité]
- headword: règlement pacifique des différends
  domain: international
  minLevel: 5
  plain: Devoir des pays de résoudre leurs disputes par la discussion ou devant un juge, sans faire la guerre.
  licence: Obligation pour les États de résoudre leurs litiges sans la force, par des moyens diplomatiques ou juridictionnels qu'ils choisissent librement.
  articles: [onu 2, onu 33]
  related: [bons offices, arbitrage]
- headword: bons offices
  domain: international
  minLevel: 6
  plain: Aide d'un pays ou d'une personnalité neutre pour amener deux adversaires à se parler.
  licence: Intervention d'un tiers qui se borne à rapprocher les parties à un différend pour qu'elles négocient. À la différence du médiateur, il ne propose pas de solution.
  related: [règlement pacifique des différends, médiation]
- headword: avis consultatif
  domain: international
  minLevel: 5
  plain: Réponse d'une cour internationale à une question de droit, qui éclaire sans obliger.
  licence: Opinion sans force obligatoire qu'une juridiction rend sur une question juridique. À La Haye, seuls des organes de l'ONU et des institutions autorisées peuvent la demander, non les États.
  articles: [onu 96]
  related: [Cour internationale de justice]
- headword: clause facultative de juridiction obligatoire
  domain: international
  minLevel: 6
  plain: Possibilité pour un pays d'accepter d'avance d'être jugé à La Haye face à ceux qui ont fait de même.
  licence: Mécanisme permettant à un État d'accepter d'avance, par déclaration et sous réciprocité, la compétence de la Cour internationale de justice. La France a retiré sa déclaration en 1974.
  related: [Cour internationale de justice]
- headword: juge ad hoc
  domain: international
  minLevel: 6
  plain: Personne qu'un pays choisit pour siéger dans un seul procès international, quand aucun magistrat n'a sa nationalité.
  licence: Membre occasionnel d'une juridiction internationale, désigné pour une affaire par un État partie qui n'y compte aucun national. Il siège à égalité avec les autres.
  related: [Cour internationale de justice]
- headword: ex aequo et bono
  kind: latin
  domain: international
  minLevel: 6
  plain: Se dit d'une décision prise selon ce qui paraît juste, sans appliquer strictement les règles.
  licence: Selon l'équité, au besoin en écartant le droit positif. La Cour internationale de justice ne peut statuer ainsi qu'avec l'accord des parties.
  related: [équité, amiable composition]
- headword: clause de la nation la plus favorisée
  domain: international
  minLevel: 5
  plain: Promesse de donner à un pays partenaire tous les avantages commerciaux que l'on accorde à un autre.
  licence: Stipulation étendant à un État partenaire tout avantage consenti à un État tiers dans le même domaine. Pilier du GATT, elle admet une exception pour les unions douanières.
  contrasts: [traitement national]
  related: [Organisation mondiale du commerce]
- headword: traitement national
  domain: international
  minLevel: 6
  plain: Règle qui oblige un pays à ne pas désavantager les produits ou entreprises étrangers par rapport aux siens.
  licence: Obligation d'accorder aux produits, services ou investisseurs étrangers des conditions au moins aussi favorables qu'à leurs homologues locaux. Pour les marchandises, elle joue après le passage en douane.
  contrasts: [clause de la nation la plus favorisée]
  related: [Organisation mondiale du commerce]
- headword: arbitrage d'investissement
  domain: international
  minLevel: 6
  plain: Procès devant des juges privés, par lequel une entreprise étrangère attaque le pays où elle a placé son argent.
  licence: Mode juridictionnel de règlement des litiges entre un opérateur étranger et l'État qui l'accueille, hors des tribunaux étatiques. Souvent fondé sur un traité bilatéral, il se déroule notamment sous l'égide du CIRDI.
  related: [arbitrage, traité bilatéral]
- headword: terra nullius
  kind: latin
  domain: international
  minLevel: 6
  plain: Région qui n'appartient à aucun pays et que l'un d'eux pouvait prendre en s'y installant.
  licence: Espace sans maître, susceptible d'être acquis par occupation effective. L'avis de 1975 sur le Sahara occidental refuse cette qualification aux régions habitées par des peuples organisés.
  related: [territoire, souveraineté]
- headword: uti possidetis juris
  kind: latin
  domain: international
  minLevel: 6
  plain: Règle selon laquelle un pays devenu indépendant garde les limites qu'il avait comme colonie ou province.
  licence: Principe transformant en frontières internationales les limites administratives existant à l'indépendance. Né en Amérique hispanique, il a été jugé de portée générale dans l'affaire Burkina Faso contre Mali de 1986.
  related: [frontière, succession d'États]
- headword: rebus sic stantibus
  kind: latin
  domain: international
  minLevel: 6
  plain: Idée qu'un engagement ne vaut que tant que la situation n'a pas complètement changé.
  licence: Les choses demeurant en l'état. Un changement fondamental et imprévu des circonstances permet, à des conditions très strictes, de mettre fin à un traité, sauf s'il établit une frontière.
  articles: [cvdt 62]
  contrasts: [pacta sunt servanda]
  related: [imprévision]
- headword: pacta tertiis nec nocent nec prosunt
  kind: maxim
  domain: international
  minLevel: 6
  plain: Un accord entre des pays n'impose rien et ne donne rien à ceux qui ne l'ont pas accepté.
  licence: Les traités ne nuisent ni ne profitent aux États tiers. Une obligation ne peut naître pour ceux-ci que de leur acceptation expresse et écrite.
  articles: [cvdt 34, cvdt 35]
  related: [effet relatif, res inter alios acta aliis neque nocere neque prodesse potest]
- headword: par in parem non habet imperium
  kind: maxim
  domain: international
  minLevel: 6
  plain: Comme les pays sont égaux, aucun ne peut commander à un autre ni le juger.
  licence: Un égal n'a pas d'autorité sur son égal. Cet adage médiéval sert de fondement aux immunités dont un État jouit devant les tribunaux d'un autre.
  related: [égalité souveraine, immunité de juridiction]
- headword: ex injuria jus non oritur
  kind: maxim
  domain: international
  minLevel: 7
  plain: On ne gagne aucun droit en violant les règles, par exemple en envahissant un voisin.
  licence: Un droit ne naît pas d'un acte illicite. L'adage fonde le devoir de ne pas reconnaître les acquisitions territoriales obtenues par la force.
  related: [annexion]
- headword: sic utere tuo ut alienum non laedas
  kind: maxim
  domain: international
  minLevel: 7
  plain: Chacun, même un pays, doit se servir de ce qu'il a sans faire de tort à ses voisins.
  licence: Use de ton bien sans léser celui d'autrui. La maxime inspire l'interdiction des dommages transfrontières, affirmée par la sentence de la Fonderie de Trail en 1941.
  related: [trouble anormal de voisinage, responsabilité internationale]
- headword: cujus regio, ejus religio
  kind: maxim
  domain: international
  minLevel: 6
  plain: Ancienne règle selon laquelle les habitants devaient avoir la même foi que leur prince.
  licence: À chaque pays la confession de son prince. La formule résume la paix d'Augsbourg de 1555, qui laissait aux souverains de l'Empire le choix entre catholicisme et luthéranisme.
  related: [souveraineté]
- headword: ne impediatur legatio
  kind: maxim
  domain: international
  minLevel: 7
  plain: Les diplomates sont protégés pour que rien ne les empêche de faire leur travail.
  licence: Que l'ambassade ne soit pas entravée. L'adage donne aux immunités diplomatiques un fondement fonctionnel, tiré des besoins de la mission et non de l'intérêt personnel de l'agent.
  related: [immunité diplomatique]
- headword: quidquid est in territorio est de territorio
  kind: maxim
  domain: international
  minLevel: 7
  plain: Toute personne et toute chose présentes dans un pays sont soumises à ses lois.
  licence: Tout ce qui se trouve sur le sol d'un État relève de lui. L'adage exprime la plénitude de sa compétence, sous réserve des immunités.
  related: [territoire, souveraineté, territorialité de la loi pénale]
- headword: extra territorium jus dicenti impune non paretur
  kind: maxim
  domain: international
  minLevel: 7
  plain: On peut désobéir sans risque à un juge qui donne des ordres hors de sa zone.
  licence: On désobéit impunément à celui qui juge hors de son ressort. Cette règle du Digeste est invoquée pour borner aux frontières le pouvoir de contrainte de l'État.
  related: [extraterritorialité, exequatur]
