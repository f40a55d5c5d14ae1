- headword: socii mei socius meus socius non est
  kind: maxim
  domain: business
  minLevel: 7
  plain: Celui avec qui mon partenaire partage sa part ne devient pas pour autant mon partenaire.
  licence: L'associé de mon associé n'est pas mon associé. Le tiers avec lequel un membre partage ses gains et ses pertes, par une convention de croupier, reste étranger au groupement.
  related: [associé, intuitu personae]
- headword: quod universitas debet, singuli non debent
  kind: maxim
  domain: business
  minLevel: 7
  plain: Les dettes d'un groupe ne sont pas celles des personnes qui le composent.
  licence: Ce que doit la collectivité, ses membres ne le doivent pas. L'adage exprime l'autonomie patrimoniale de la personne morale, que tempèrent les sociétés à risque illimité.
  related: [personne morale]
- headword: societas delinquere non potest
  kind: maxim
  domain: business
  minLevel: 6
  plain: Ancienne idée selon laquelle seul un être humain, et jamais un groupement, peut commettre une infraction.
  licence: Un groupement ne peut commettre de délit. L'adage est abandonné en France depuis le code pénal entré en vigueur en 1994, qui admet la responsabilité pénale des personnes morales.
  articles: [pen 121-2]
  related: [personne morale, responsabilité pénale]
- headword: société à capital variable
  domain: business
  minLevel: 6
  plain: Entreprise dont les associés peuvent entrer et sortir facilement, en versant ou en reprenant leur mise, sans changer les statuts.
  licence: Groupement dont les statuts permettent aux apports d'augmenter ou de diminuer au gré des entrées et des retraits, sans formalités de modification. Cette modalité est usuelle dans les coopératives.
  articles: [com L231-1]
  related: [capital social, société coopérative]
- headword: statuts
  domain: business
  minLevel: 4
  plain: Document qui crée une société ou une association et fixe son nom, son but et ses règles de fonctionnement.
  licence: Acte constitutif écrit d'un groupement, qui en règle l'organisation. Ceux d'une société indiquent les apports, la forme, l'objet, l'appellation, le siège, le capital et la durée.
  articles: [civ 1835]
  contrasts: [pacte d'associés]
  related: [société, objet social]
- headword: parts sociales
  domain: business
  minLevel: 5
  plain: Droits qu'un associé reçoit en échange de sa mise dans une SARL ou une société civile, et qu'il ne peut pas vendre librement.
  licence: Droits d'associé non négociables, émis par les sociétés de personnes et les SARL. Leur cession exige un écrit et, lorsqu'elle profite à un tiers, en principe un agrément.
  variants: [part sociale]
  contrasts: [action]
  related: [capital social, associé]
- headword: autocontrôle
  domain: business
  minLevel: 7
  plain: Situation d'une société qui possède une partie de son propre capital par l'intermédiaire de ses filiales.
  licence: Détention d'actions d'une société par d'autres sociétés qu'elle domine directement ou indirectement. Les droits de vote attachés à ces titres ne peuvent pas être exercés.
  articles: [com L233-31]
  related: [filiale, groupe de sociétés]
- headword: gérant
  domain: business
  minLevel: 4
  plain: Personne qui dirige une SARL ou une société civile et signe les contrats en son nom.
  licence: Représentant légal d'une SARL, d'une société civile, en nom collectif ou en commandite. Associé ou non, il répond de ses fautes et de la violation de la loi ou des statuts.
  articles: [civ 1846, com L223-18]
  related: [dirigeant de droit, mandataire social]
- headword: siège social
  domain: business
  minLevel: 4
  plain: Adresse officielle d'une société, où se trouve en principe sa direction et où elle reçoit son courrier.
  licence: Domicile d'une personne morale, fixé par ses statuts, qui détermine la loi applicable et le tribunal compétent. Les tiers peuvent invoquer le lieu de direction réelle s'il diffère.
  articles: [civ 1837]
  related: [domicile, statuts]
- headword: actionnaire
  domain: business
  minLevel: 3
  plain: Personne qui possède des titres d'une société, comme ceux vendus en bourse, et peut voter et toucher une part des bénéfices.
  licence: Associé titulaire de titres de capital négociables, qui ne supporte les pertes qu'à hauteur de son apport. Il a des droits d'information, de vote et aux dividendes.
  related: [associé, action, dividende]
- headword: avance en compte courant d'associé
  domain: business
  minLevel: 6
  plain: Argent que le membre d'une société lui prête, en plus de sa mise, et qu'il peut se faire rembourser.
  licence: Prêt consenti à une société par l'un de ses membres, qui ne lui confère aucun droit social. Sauf convention contraire, il est remboursable à tout moment.
  variants: [compte courant d'associé]
  contrasts: [apport en numéraire]
  related: [associé]
- headword: dividende
  domain: business
  minLevel: 4
  plain: Part des bénéfices qu'une société verse à chacun de ses associés, en général une fois par an.
  licence: Quote-part des sommes distribuables attribuée à chaque associé. La créance ne naît qu'avec la décision de distribution prise après l'approbation des comptes.
  articles: [com L232-12]
  related: [actionnaire, approbation des comptes]
- headword: apport en nature
  domain: business
  minLevel: 5
  plain: Bien autre que de l'argent, comme un local ou une machine, qu'un associé met dans une société.
  licence: Mise en société d'un bien autre qu'une somme d'argent, en propriété, en usufruit ou en jouissance. Il doit être évalué et concourt à former le capital.
  articles: [civ 1843-3]
  contrasts: [apport en numéraire, apport en industrie]
  related: [apport en société, commissaire aux apports]
- headword: apport en numéraire
  domain: business
  minLevel: 5
  plain: Somme d'argent qu'une personne verse à une société pour en devenir associée.
  licence: Mise en société d'une somme d'argent en échange de droits sociaux. Son versement peut être échelonné dans les limites propres à chaque forme sociale.
  articles: [civ 1843-3]
  contrasts: [apport en nature, apport en industrie]
  related: [apport en société, libération du capital]
- headword: apport en industrie
  domain: business
  minLevel: 5
  plain: Travail ou talent qu'une personne met au service d'une société pour en devenir associée, à la place d'argent.
  licence: Engagement d'un associé de consacrer à la société son activité ou ses connaissances. Il donne des parts incessibles, n'entre pas dans le capital et est exclu dans la société anonyme.
  articles: [civ 1843-2]
  contrasts: [apport en nature]
  related: [apport en société]
- headword: dénomination sociale
  domain: business
  minLevel: 5
  plain: Nom officiel d'une société, choisi librement par ses fondateurs et inscrit dans ses statuts.
  licence: Appellation statutaire qui identifie une personne morale. Librement choisie sous réserve des droits antérieurs, elle est protégée contre les risques de confusion.
  articles: [civ 1835]
  contrasts: [enseigne]
  related: [raison sociale, nom commercial]
- headword: raison sociale
  domain: business
  minLevel: 5
  plain: Nom d'une société formé, à l'origine, des noms de ses associés ; dans le langage courant, son nom officiel.
  licence: Appellation composée du nom des associés indéfiniment responsables, autrefois imposée aux sociétés de personnes. La pratique emploie encore l'expression pour désigner le nom de toute société.
  related: [dénomination sociale]
- headword: libération du capital
  domain: business
  minLevel: 6
  plain: Versement effectif, par les associés, de l'argent qu'ils ont promis de mettre dans la société.
  licence: Exécution par les associés de leur promesse d'apport. Pour le numéraire, elle peut être partielle à la constitution, le solde étant dû dans les cinq ans dans les SARL et sociétés par actions.
  related: [apport en numéraire, capital social]
- headword: société de personnes
  domain: business
  minLevel: 5
  plain: Type d'entreprise fondée sur la confiance entre associés, où l'on n'entre qu'avec l'accord des autres et où chacun risque ses biens.
  licence: Catégorie de groupements dominés par l'intuitu personae, dont les parts ne sont pas librement cessibles et dont les associés répondent en principe indéfiniment du passif.
  contrasts: [sociétés de capitaux]
  related: [société en nom collectif, société civile, société en commandite simple]
- headword: sociétés de capitaux
  domain: business
  minLevel: 5
  plain: Entreprises où l'argent investi compte plus que l'identité des associés, qui ne risquent que leur mise.
  licence: Catégorie de groupements constitués en considération des apports, dont les titres sont négociables et dont les membres ne supportent en principe les pertes qu'à hauteur de leur mise.
  variants: [société de capitaux]
  contrasts: [société de personnes]
  related: [société anonyme, société par actions simplifiée]
- headword: société en participation
  domain: business
  minLevel: 5
  plain: Entreprise commune que des partenaires choisissent de ne pas déclarer au registre, et qui peut rester secrète.
  licence: Groupement que les associés sont convenus de ne pas immatriculer et qui n'a donc pas la personnalité morale. Occulte ou ostensible, il se prouve par tous moyens.
  articles: [civ 1871]
  contrasts: [société créée de fait]
  related: [société]
- headword: société créée de fait
  domain: business
  minLevel: 5
  plain: Situation de personnes qui se sont comportées comme des associés sans l'avoir décidé, par exemple des concubins tenant un commerce.
  licence: Groupement résultant du comportement de personnes qui agissent en associés sans en avoir exprimé la volonté. Entre elles, apports, partage des résultats et affectio societatis doivent être établis séparément.
  articles: [civ 1873]
  contrasts: [société en participation]
  related: [affectio societatis]
- headword: société en formation
  domain: business
  minLevel: 5
  plain: Entreprise en cours de création, qui n'est pas encore inscrite au registre et ne peut donc pas signer elle-même.
  licence: Groupement en cours de constitution, dépourvu de personnalité jusqu'à son immatriculation. Ceux qui agissent pour lui sont tenus des actes passés, sauf reprise rétroactive par la personne morale.
  articles: [civ 1843]
  related: [société, registre du commerce et des sociétés]
- headword: société unipersonnelle
  domain: business
  minLevel: 5
  plain: Entreprise qui a sa propre existence juridique alors qu'elle ne compte qu'un seul associé.
  licence: Personne morale instituée par la volonté d'un associé unique, dans les cas prévus par la loi. Ses principales formes sont l'EURL et la SASU.
  articles: [civ 1832]
  contrasts: [entrepreneur individuel]
  related: [entreprise unipersonnelle à responsabilité limitée, société]
- headword: entreprise unipersonnelle à responsabilité limitée
  domain: business
  minLevel: 5
  plain: SARL qui n'a qu'un seul associé, lequel ne risque en principe que ce qu'il y a mis.
  licence: SARL à associé unique, admise depuis 1985. Celui-ci exerce seul les pouvoirs de l'assemblée et ne supporte les pertes qu'à concurrence de son apport.
  articles: [com L223-1]
  acronym: EURL
  contrasts: [entrepreneur individuel]
  related: [société unipersonnelle, société à responsabilité limitée]
- headword: société civile professionnelle
  domain: business
  minLevel: 5
  plain: Structure où des notaires, des avocats ou des médecins exercent ensemble, partagent leurs honoraires et répondent des dettes sur leurs biens.
  licence: Personne morale non commerciale par laquelle des personnes physiques exercent en commun une activité libérale réglementée. Elle perçoit les honoraires, et ses associés répondent indéfiniment des dettes.
  acronym: SCP
  contrasts: [société civile de moyens, société d'exercice libéral]
  related: [société civile]
- headword: société civile de moyens
  domain: business
  minLevel: 6
  plain: Structure par laquelle des professionnels libéraux partagent locaux, matériel et secrétariat, chacun gardant ses clients et ses honoraires.
  licence: Personne morale ayant pour seul objet de fournir locaux, matériel ou personnel à des professionnels libéraux. Elle n'exerce pas elle-même leur activité.
  acronym: SCM
  contrasts: [société civile professionnelle]
  related: [société civile]
- headword: société d'exercice libéral
  domain: business
  minLevel: 6
  plain: Structure qui permet à des avocats, médecins ou pharmaciens de travailler sous une forme proche de la SARL ou de la SAS.
  licence: Personne morale à forme commerciale et à objet civil, permettant de pratiquer une profession réglementée sous des règles particulières de détention du capital. Chaque praticien répond personnellement de ses actes professionnels.
  acronym: SEL
  contrasts: [société civile professionnelle]
  related: [profession réglementée]
- headword: société civile immobilière
  domain: business
  minLevel: 4
  plain: Structure créée par plusieurs personnes, souvent d'une même famille, pour posséder et gérer ensemble une maison ou un appartement.
  licence: Personne morale non commerciale ayant pour objet de détenir et de gérer des bâtiments ou des terrains. Elle évite l'indivision et facilite la transmission, mais ses associés répondent indéfiniment des dettes.
  acronym: SCI
  contrasts: [indivision]
  related: [société civile, société civile de placement immobilier]
- headword: société en commandite simple
  domain: business
  minLevel: 6
  plain: Entreprise divisée en parts, où certains associés dirigent et risquent tous leurs biens, tandis que d'autres ne risquent que leur mise.
  licence: Groupement de personnes réunissant des associés indéfiniment et solidairement responsables et des bailleurs de fonds tenus à hauteur de leur apport, titulaires de parts non négociables.
  articles: [com L222-1]
  acronym: SCS
  related: [commandité, commanditaire, société en commandite par actions]
- headword: société en commandite par actions
  domain: business
  minLevel: 6
  plain: Entreprise pouvant entrer en bourse, où des associés qui risquent tous leurs biens gardent le pouvoir face aux simples investisseurs.
  licence: Groupement dont le capital est divisé en titres négociables et qui comprend au moins un associé indéfiniment et solidairement responsable. Dissociant pouvoir et capital, il protège des prises de contrôle.
  articles: [com L226-1]
  acronym: SCA
  related: [commandité, commanditaire, sociétés de capitaux]
- headword: commanditaire
  domain: business
  minLevel: 6
  plain: Associé qui fournit de l'argent sans diriger et ne risque que sa mise, aux côtés d'associés qui risquent tout.
  licence: Bailleur de fonds qui, dans une société à deux catégories d'associés, n'est tenu qu'à hauteur de son apport. Il n'est pas commerçant et ne peut accomplir aucun acte de gestion externe.
  contrasts: [commandité]
  related: [société en commandite simple, associé]
- headword: commandité
  domain: business
  minLevel: 6
  plain: Associé qui mène l'affaire et répond de toutes les dettes sur ses biens, aux côtés de simples investisseurs.
  licence: Membre qui, dans une société à deux catégories d'associés, a la qualité de commerçant et répond indéfiniment et solidairement du passif. La gérance lui revient normalement.
  contrasts: [commanditaire]
  related: [société en commandite simple, associé]
- headword: société coopérative
  domain: business
  minLevel: 4
  plain: Entreprise qui appartient à ses salariés, clients ou producteurs, et où chacun a une voix, quelle que soit sa mise.
  licence: Groupement formé pour satisfaire les besoins de ses membres, à la fois associés et clients, fournisseurs ou salariés. Chacun y dispose en principe d'une voix, et la rémunération du capital est limitée.
  variants: [coopérative]
  related: [société, société à capital variable]
- headword: société européenne
  domain: business
  minLevel: 6
  plain: Forme d'entreprise commune aux pays de l'Union, qui permet de déplacer facilement son siège de l'un à l'autre.
  licence: Forme de groupement par actions instituée par un règlement de l'Union de 2001 et complétée par le droit de l'État du siège. Elle peut transférer celui-ci sans perdre sa personnalité.
  synonyms: [societas europaea]
  related: [société anonyme]
- headword: société cotée
  domain: business
  minLevel: 4
  plain: Entreprise dont tout le monde peut acheter ou vendre les actions en bourse.
  licence: Émetteur dont les actions sont admises aux négociations sur un marché réglementé. Il supporte des obligations renforcées d'information et de gouvernance.
  related: [marché réglementé, introduction en bourse]
- headword: société à mission
  domain: business
  minLevel: 6
  plain: Entreprise qui inscrit dans ses statuts des objectifs sociaux ou écologiques et accepte qu'un organisme extérieur vérifie ses efforts.
  licence: Qualité, créée en 2019, d'une entreprise dont les statuts fixent une raison d'être et des objectifs sociaux et environnementaux, suivis en interne et vérifiés par un tiers indépendant.
  articles: [com L210-10]
  related: [raison d'être]
- headword: raison d'être
  domain: business
  minLevel: 6
  plain: Phrase par laquelle une entreprise affirme, dans ses statuts, les valeurs qui guident son activité au-delà du profit.
  licence: Ensemble de principes dont une société peut se doter dans ses statuts et auxquels elle entend consacrer des moyens. Cette faculté vient de la loi PACTE de 2019.
  articles: [civ 1835]
  contrasts: [objet social]
  related: [société à mission, intérêt social]
- headword: groupement d'intérêt économique
  domain: business
  minLevel: 5
  plain: Structure créée par des entreprises qui restent indépendantes, pour mettre en commun certains moyens, comme la recherche ou les achats.
  licence: Personne morale destinée à faciliter ou développer l'activité de ses membres, dont la sienne n'est que l'auxiliaire. Elle peut être sans capital, et ses membres répondent solidairement des dettes.
  articles: [com L251-1]
  acronym: GIE
  contrasts: [groupement d'intérêt public]
  related: [personne morale]
- headword: fondation
  domain: business
  minLevel: 4
  plain: Organisme sans membres, créé grâce à des biens donnés pour toujours à une cause utile, comme la recherche.
  licence: Affectation irrévocable de biens à une œuvre d'intérêt général sans but lucratif, et personne morale créée à cette fin. Elle repose sur un patrimoine et non sur un groupement de personnes.
  contrasts: [association]
  related: [personne morale]
- headword: directoire
  domain: business
  minLevel: 5
  plain: Petite équipe qui mène certaines sociétés anonymes, sous le regard d'un conseil chargé de la contrôler.
  licence: Organe de gestion, en principe collégial, de la société anonyme dualiste. Nommé par le conseil de surveillance, il dispose des pouvoirs les plus étendus pour agir au nom de la société.
  otherSenses: [{ domain: constitutional, text: "Régime de la France de 1795 à 1799, dont l'exécutif était confié à cinq membres." }]
  articles: [com L225-58]
  contrasts: [conseil de surveillance]
  related: [société anonyme]
- headword: conseil de surveillance
  domain: business
  minLevel: 5
  plain: Groupe chargé de contrôler en permanence les dirigeants d'une société, sans gérer lui-même les affaires.
  licence: Organe de la société anonyme dualiste qui nomme le directoire et en contrôle la gestion de façon permanente, sans s'y immiscer. Il existe aussi dans la commandite par actions.
  articles: [com L225-68]
  contrasts: [directoire, conseil d'administration]
  related: [société anonyme]
- headword: directeur général
  domain: business
  minLevel: 4
  plain: Personne qui mène au quotidien une société anonyme et la représente auprès des clients, des banques et des juges.
  licence: Personne physique nommée par le conseil d'administration pour assurer la gestion de la société anonyme et la représenter envers les tiers. Le président du conseil peut cumuler cette fonction.
  articles: [com L225-56]
  related: [mandataire social, conseil d'administration, dirigeant de droit]
- headword: mandataire social
  domain: business
  minLevel: 5
  plain: Personne nommée pour diriger, administrer ou surveiller une entreprise, sans être pour cela sa salariée.
  licence: Titulaire d'une fonction de direction, d'administration ou de surveillance dans une personne morale. Il ne cumule cette fonction avec un contrat de travail que pour un emploi effectif, distinct et subordonné.
  related: [dirigeant de droit, gérant, directeur général]
- headword: dirigeant de droit
  domain: business
  minLevel: 5
  plain: Personne officiellement nommée à la tête d'une société, selon la loi et les statuts.
  licence: Personne régulièrement investie, selon la loi ou les statuts, du pouvoir de gérer une personne morale. Elle reste responsable même si elle n'est qu'un prête-nom.
  contrasts: [dirigeant de fait]
  related: [mandataire social]
- headword: dirigeant de fait
  domain: business
  minLevel: 5
  plain: Personne qui commande réellement dans une société sans avoir été officiellement nommée à sa tête.
  licence: Personne qui, sans titre, exerce en toute indépendance une activité positive de gestion d'une personne morale. Elle encourt notamment les sanctions pénales et celles des procédures collectives.
  contrasts: [dirigeant de droit]
  related: [responsabilité pour insuffisance d'actif]
- headword: assemblée générale ordinaire
  domain: business
  minLevel: 5
  plain: Réunion des associés, tenue au moins une fois par an, pour valider les comptes et décider du sort des bénéfices.
  licence: Réunion des associés compétente pour les décisions qui ne modifient pas les statuts, telles l'approbation des comptes, l'affectation du résultat et la nomination des organes.
  articles: [com L225-98]
  acronym: AGO
  contrasts: [assemblée générale extraordinaire]
  related: [approbation des comptes]
- headword: assemblée générale extraordinaire
  domain: business
  minLevel: 5
  plain: Réunion des associés convoquée pour changer les règles de base de la société, comme son capital ou son activité.
  licence: Réunion des associés compétente pour modifier les statuts, à des conditions renforcées de quorum et de majorité. Elle ne peut augmenter les engagements d'un associé sans son accord.
  articles: [com L225-96]
  acronym: AGE
  contrasts: [assemblée générale ordinaire]
  related: [statuts]
- headword: approbation des comptes
  domain: business
  minLevel: 5
  plain: Vote annuel par lequel les associés valident les chiffres que leur présentent les dirigeants.
  licence: Décision par laquelle les associés adoptent les états financiers de l'exercice écoulé, en principe dans les six mois de sa clôture. Elle n'éteint pas l'action en responsabilité contre les dirigeants.
  related: [comptes annuels, assemblée générale ordinaire]
- headword: rapport de gestion
  domain: business
  minLevel: 6
  plain: Document dans lequel les dirigeants expliquent aux associés comment s'est passée l'année et ce qu'ils prévoient.
  licence: Document annuel par lequel les dirigeants exposent la situation de la société, son évolution prévisible et les événements importants postérieurs à la clôture. Les petites entreprises en sont dispensées.
  articles: [com L232-1]
  related: [comptes annuels]
- headword: commissaire aux comptes
  domain: business
  minLevel: 5
  plain: Professionnel indépendant qui vérifie chaque année que les chiffres publiés par une entreprise sont sincères.
  licence: Professionnel indépendant chargé par la loi de certifier la régularité, la sincérité et l'image fidèle des états financiers. Il déclenche l'alerte et révèle au procureur les faits délictueux.
  contrasts: [commissaire aux apports]
  related: [comptes annuels, procédure d'alerte]
- headword: commissaire aux apports
  domain: business
  minLevel: 6
  plain: Expert indépendant qui vérifie la valeur des biens qu'un associé met dans une société.
  licence: Professionnel indépendant qui apprécie, sous sa responsabilité, la valeur des biens transférés à une société contre des droits sociaux, afin d'éviter un capital fictif.
  contrasts: [commissaire aux comptes]
  related: [apport en nature]
- headword: clause léonine
  domain: business
  minLevel: 5
  plain: Accord interdit qui donne à un associé tous les gains, le met à l'abri de toute perte, ou fait l'inverse.
  licence: Stipulation attribuant à un associé la totalité du profit ou des pertes, ou l'en excluant entièrement. Elle est réputée non écrite, une répartition simplement inégale restant permise.
  articles: [civ 1844-1]
  related: [contribution aux pertes]
- headword: contribution aux pertes
  domain: business
  minLevel: 5
  plain: Part des mauvais résultats d'une société que chaque associé doit finalement supporter, en général selon sa mise.
  licence: Charge définitive du déficit social, répartie entre associés en proportion de leurs parts sauf clause contraire. Elle se distingue de l'obligation aux dettes, qui concerne les rapports avec les créanciers.
  articles: [civ 1832, civ 1844-1]
  related: [clause léonine, associé]
- headword: abus de majorité
  domain: business
  minLevel: 5
  plain: Décision que les associés les plus puissants imposent pour s'avantager aux dépens des autres, contre le bien de la société.
  licence: Décision contraire à l'intérêt social, prise dans l'unique dessein de favoriser les associés dominants au détriment des autres. Elle peut être annulée et ouvrir droit à réparation.
  contrasts: [abus de minorité]
  related: [intérêt social, abus de droit]
- headword: abus de minorité
  domain: business
  minLevel: 5
  plain: Blocage égoïste, par des associés détenant moins de la moitié des voix, d'une décision indispensable à la société.
  licence: Opposition égoïste d'associés détenant moins de la moitié des voix à une opération essentielle pour la société. Le juge peut désigner un mandataire pour voter, mais non décider lui-même (Com., Flandin, 1993).
  contrasts: [abus de majorité]
  related: [abus d'égalité, abus de droit]
- headword: abus d'égalité
  domain: business
  minLevel: 6
  plain: Blocage égoïste d'une décision indispensable par un associé qui possède exactement la moitié des voix.
  licence: Fait, pour le titulaire de la moitié des droits de vote, d'empêcher une opération essentielle à la société dans l'unique dessein de favoriser ses propres intérêts.
  related: [abus de minorité, abus de droit]
- headword: pacte d'associés
  domain: business
  minLevel: 5
  plain: Accord, souvent confidentiel, par lequel des membres d'une société organisent entre eux leurs votes ou la vente de leurs titres.
  licence: Convention extrastatutaire réglant entre ses seuls signataires l'exercice du pouvoir ou les mouvements de titres dans une société. Elle obéit au droit commun des contrats.
  variants: [pacte d'actionnaires]
  contrasts: [statuts]
  related: [droit de sortie conjointe]
- headword: clause d'agrément
  domain: business
  minLevel: 5
  plain: Règle des statuts qui oblige un associé à obtenir l'accord de la société avant de vendre ses titres.
  licence: Stipulation subordonnant la cession de droits sociaux à l'acceptation de l'acquéreur par un organe de la société. En cas de refus, les titres doivent en principe être rachetés.
  articles: [com L228-23]
  contrasts: [clause d'exclusion]
  related: [statuts, agrément]
- headword: clause d'exclusion
  domain: business
  minLevel: 6
  plain: Règle des statuts qui permet d'obliger un associé à vendre ses titres et à quitter la société.
  licence: Stipulation statutaire permettant d'imposer à un associé la cession de ses droits, pour les motifs et selon la procédure prévus. Si la décision est collective, il ne peut être privé de son vote.
  articles: [com L227-16]
  contrasts: [clause d'agrément]
  related: [statuts]
- headword: droit de sortie conjointe
  domain: business
  minLevel: 6
  plain: Possibilité pour un petit associé de vendre ses titres en même temps et au même prix que l'associé principal.
  licence: Faculté conventionnelle, pour un minoritaire, de faire acquérir ses titres aux mêmes conditions lorsque le majoritaire cède les siens à un tiers.
  synonyms: [tag along]
  related: [pacte d'associés]
- headword: action ut singuli
  domain: business
  minLevel: 6
  plain: Procès qu'un associé engage contre un dirigeant pour faire réparer le tort causé à la société elle-même.
  licence: Demande en responsabilité formée par un associé contre les dirigeants pour le compte de la société. Les dommages et intérêts sont alloués à celle-ci.
  articles: [civ 1843-5]
  related: [mandataire social, intérêt social]
- headword: action de préférence
  domain: business
  minLevel: 6
  plain: Titre d'une société qui donne des droits particuliers, comme une plus grande part des bénéfices, parfois sans droit de vote.
  licence: Titre de capital, avec ou sans droit de vote, assorti de prérogatives particulières définies par les statuts, à titre temporaire ou permanent. La catégorie date de 2004.
  articles: [com L228-11]
  related: [action, valeurs mobilières]
- headword: expertise de gestion
  domain: business
  minLevel: 6
  plain: Enquête que des associés minoritaires demandent au juge pour y voir clair sur une opération précise des dirigeants.
  licence: Mesure d'information par laquelle le juge charge un technicien d'un rapport sur des opérations déterminées des dirigeants, à la demande notamment d'associés détenant une fraction minimale du capital.
  articles: [com L225-231]
  synonyms: [expertise de minorité]
  related: [abus de majorité]
- headword: convention réglementée
  domain: business
  minLevel: 6
  plain: Contrat entre une société et l'un de ses dirigeants ou grands associés, contrôlé pour éviter qu'il ne s'avantage.
  licence: Contrat ni courant ni interdit entre une société et un dirigeant ou un associé important, soumis à une procédure de contrôle. Dans la société anonyme, le conseil l'autorise, puis l'assemblée l'approuve.
  articles: [com L225-38]
  related: [conflit d'intérêts]
- headword: faute séparable des fonctions
  domain: business
  minLevel: 6
  plain: Acte volontaire et très grave d'un dirigeant, qui l'oblige à dédommager lui-même une victime extérieure à la société.
  licence: Manquement intentionnel d'une particulière gravité, incompatible avec l'exercice normal du mandat social, qui engage personnellement le dirigeant envers les tiers (Com., Seusse, 2003).
  synonyms: [faute détachable des fonctions]
  related: [mandataire social, faute personnelle]
- headword: révocation ad nutum
  domain: business
  minLevel: 5
  plain: Renvoi d'un dirigeant qui peut être décidé à tout moment, sans avoir à donner de raison ni à l'indemniser.
  licence: Cessation d'un mandat social décidée discrétionnairement, sans motif, préavis ni indemnité. Elle devient abusive si elle est vexatoire ou si l'intéressé n'a pu présenter ses observations.
  related: [révocation, mandataire social, ad nutum]
- headword: administrateur provisoire
  domain: business
  minLevel: 6
  plain: Personne nommée par un juge pour diriger quelque temps une société paralysée par une crise grave.
  licence: Mandataire de justice substitué temporairement aux dirigeants lorsque le fonctionnement normal de la société est impossible et qu'un péril imminent la menace.
  contrasts: [mandataire ad hoc]
  related: [administrateur judiciaire]
- headword: augmentation de capital
  domain: business
  minLevel: 5
  plain: Opération par laquelle une société accroît sa mise de départ, souvent en créant de nouveaux titres vendus à des investisseurs.
  licence: Modification statutaire élevant le montant nominal total des droits sociaux, par apports nouveaux, incorporation de réserves ou conversion de créances.
  contrasts: [réduction de capital]
  related: [capital social, droit préférentiel de souscription]
- headword: réduction de capital
  domain: business
  minLevel: 5
  plain: Opération par laquelle une société diminue le nombre ou la valeur de ses titres, pour effacer des pertes ou rembourser des associés.
  licence: Modification statutaire abaissant le nombre ou le nominal des droits sociaux, dans le respect de l'égalité des associés. Si elle n'est pas motivée par des pertes, les créanciers peuvent s'y opposer.
  contrasts: [augmentation de capital]
  related: [capital social, coup d'accordéon]
- headword: coup d'accordéon
  domain: business
  minLevel: 6
  plain: Sauvetage d'une société qui efface ses pertes en annulant ses titres, puis en crée aussitôt de nouveaux contre de l'argent frais.
  licence: Réduction du capital motivée par des pertes, parfois jusqu'à zéro, immédiatement suivie d'une augmentation. Les associés qui ne souscrivent pas peuvent s'en trouver évincés.
  related: [réduction de capital, augmentation de capital]
- headword: droit préférentiel de souscription
  domain: business
  minLevel: 6
  plain: Priorité donnée aux actionnaires pour acheter les nouveaux titres de leur société, afin que leur part ne diminue pas.
  licence: Priorité de l'actionnaire sur les actions de numéraire nouvellement émises, en proportion de sa participation. Elle est négociable, et l'assemblée extraordinaire peut la supprimer.
  articles: [com L225-132]
  acronym: DPS
  related: [augmentation de capital]
- headword: garantie de passif
  domain: business
  minLevel: 6
  plain: Promesse du vendeur d'une société de prendre en charge les dettes anciennes que l'acheteur découvrirait après la vente.
  licence: Clause par laquelle le cédant de droits sociaux s'engage à supporter les dettes d'origine antérieure à la cession qui se révéleraient ensuite. Elle pallie l'insuffisance des protections légales.
  variants: [garantie d'actif et de passif]
  related: [passif, parts sociales]
- headword: transmission universelle du patrimoine
  domain: business
  minLevel: 6
  plain: Passage en un seul bloc de tous les biens et de toutes les dettes d'une société qui disparaît à une autre.
  licence: Transfert de plein droit de tout l'actif et de tout le passif d'une société dissoute sans liquidation. Il résulte d'une fusion, d'une scission ou d'une dissolution au profit de l'associé unique personne morale.
  articles: [civ 1844-5, com L236-3]
  acronym: TUP
  related: [fusion, scission]
- headword: fusion
  domain: business
  minLevel: 4
  plain: Opération par laquelle deux sociétés ou davantage se réunissent pour n'en former plus qu'une.
  licence: Opération par laquelle une ou plusieurs sociétés, dissoutes sans liquidation, transmettent leur patrimoine à une seule société existante ou nouvelle, dont leurs associés reçoivent des titres.
  articles: [civ 1844-4, com L236-1]
  contrasts: [scission]
  related: [transmission universelle du patrimoine]
- headword: scission
  domain: business
  minLevel: 5
  plain: Opération par laquelle une société disparaît en partageant ses activités entre plusieurs autres.
  licence: Opération par laquelle une société, dissoute sans liquidation, répartit son patrimoine entre plusieurs sociétés existantes ou nouvelles, dont ses associés reçoivent des titres.
  articles: [civ 1844-4]
  contrasts: [fusion]
  related: [apport partiel d'actifs, transmission universelle du patrimoine]
- headword: apport partiel d'actifs
  domain: business
  minLevel: 6
  plain: Opération par laquelle une société, sans disparaître, transfère une de ses activités à une autre en échange de titres.
  licence: Transfert par une société, qui subsiste, d'une branche d'activité à une autre contre des droits sociaux. Soumis sur option au régime des scissions, il emporte transmission universelle de cette branche.
  variants: [apport partiel d'actif]
  contrasts: [fusion]
  related: [scission, apport en nature]
- headword: filiale
  domain: business
  minLevel: 4
  plain: Société qui a sa propre existence, mais dont une autre possède plus de la moitié.
  licence: Société dont plus de la moitié du capital appartient à une autre. Elle conserve une personnalité morale et un patrimoine distincts.
  articles: [com L233-1]
  contrasts: [succursale, société mère]
  related: [groupe de sociétés]
- headword: succursale
  domain: business
  minLevel: 5
  plain: Agence ou magasin qu'une entreprise ouvre ailleurs qu'à son siège, sans créer de nouvelle société.
  licence: Établissement secondaire doté d'une certaine autonomie de gestion, mais sans personnalité juridique ni patrimoine propres. Ses engagements sont ceux de l'entreprise dont il dépend.
  contrasts: [filiale]
  related: [siège social]
- headword: société mère
  domain: business
  minLevel: 4
  plain: Entreprise qui en contrôle une ou plusieurs autres parce qu'elle possède la plus grande partie de leur capital.
  licence: Personne morale détenant plus de la moitié du capital d'une autre ou, plus largement, la contrôlant. Elle ne répond pas en principe des dettes de celle-ci.
  contrasts: [filiale]
  related: [holding, groupe de sociétés]
- headword: holding
  domain: business
  minLevel: 5
  plain: Société dont le rôle est de posséder des parts d'autres sociétés plutôt que de produire ou de vendre elle-même.
  licence: Société ayant pour objet de détenir et de gérer des participations. Elle est dite animatrice lorsqu'elle conduit activement la politique de son groupe.
  related: [société mère, groupe de sociétés]
- headword: groupe de sociétés
  domain: business
  minLevel: 5
  plain: Ensemble d'entreprises juridiquement séparées, mais dirigées en réalité par l'une d'entre elles.
  licence: Ensemble de personnes morales distinctes soumises à un même contrôle et à une unité de décision. Il n'a lui-même ni personnalité juridique ni patrimoine.
  related: [société mère, filiale, comptes consolidés]
- headword: devoir de vigilance
  domain: business
  minLevel: 5
  plain: Obligation pour les très grandes entreprises de prévenir les atteintes aux personnes et à la nature, jusque chez leurs filiales et fournisseurs.
  licence: Obligation des grandes sociétés d'établir et d'appliquer un plan prévenant les atteintes graves aux droits humains et à l'environnement dans leur chaîne d'activités. Elle résulte d'une loi de 2017.
  related: [société mère, responsabilité civile]
- headword: boni de liquidation
  domain: business
  minLevel: 6
  plain: Somme qui reste à partager entre les associés à la fin d'une société, une fois les dettes payées et les mises rendues.
  licence: Excédent d'actif subsistant, après dissolution, une fois les créanciers désintéressés et le capital remboursé. Il se partage, sauf clause contraire, comme les bénéfices.
  articles: [civ 1844-9]
  related: [liquidation amiable]
- headword: liquidation amiable
  domain: business
  minLevel: 5
  plain: Fermeture volontaire d'une société capable de payer ses dettes, dont on vend les biens avant de partager ce qui reste.
  licence: Réalisation de l'actif et apurement du passif d'une société dissoute et solvable, hors de toute procédure collective. La personnalité morale survit pour les besoins de ces opérations.
  articles: [civ 1844-8]
  contrasts: [liquidation judiciaire]
  related: [boni de liquidation]
- headword: bilan
  domain: business
  minLevel: 4
  plain: Tableau qui montre, à une date donnée, tout ce qu'une entreprise possède et tout ce qu'elle doit.
  licence: Document comptable décrivant séparément l'actif et le passif de l'entreprise à la clôture de l'exercice, et faisant apparaître ses capitaux propres.
  articles: [com L123-13]
  contrasts: [compte de résultat]
  related: [comptes annuels]
- headword: compte de résultat
  domain: business
  minLevel: 5
  plain: Tableau qui compare ce qu'une entreprise a gagné et dépensé pendant l'année, pour en tirer son bénéfice ou sa perte.
  licence: Document récapitulant les produits et les charges de l'exercice, quelle que soit leur date d'encaissement ou de paiement. Leur différence donne le bénéfice ou la perte.
  articles: [com L123-13]
  contrasts: [bilan]
  related: [comptes annuels]
- headword: comptes annuels
  domain: business
  minLevel: 5
  plain: Ensemble des documents chiffrés qu'une entreprise établit à la fin de chaque exercice pour présenter sa situation.
  licence: Ensemble indissociable formé du bilan, de l'état des produits et charges et de l'annexe, établi à chaque clôture. Réguliers et sincères, ils doivent donner une image fidèle de l'entreprise.
  articles: [com L123-12, com L123-14]
  related: [bilan, compte de résultat, comptes consolidés]
- headword: comptes consolidés
  domain: business
  minLevel: 6
  plain: Documents chiffrés qui présentent tout un groupe de sociétés comme s'il formait une seule entreprise.
  licence: États financiers présentant le patrimoine et le résultat d'un groupe comme ceux d'une entité unique, après élimination des opérations internes. Ils incombent à la société qui le contrôle.
  articles: [com L233-16]
  related: [groupe de sociétés, comptes annuels]
- headword: capitaux propres
  domain: business
  minLevel: 5
  plain: Ce qui resterait à une entreprise, d'après ses comptes, si elle payait toutes ses dettes.
  licence: Ressources correspondant à l'excédent de l'actif sur les dettes, formées notamment des apports, des réserves, du report à nouveau et du résultat. Leur montant varie avec l'activité.
  related: [capital social, bilan]
- headword: report à nouveau
  domain: business
  minLevel: 6
  plain: Bénéfice ou perte d'une année que les associés laissent en attente, pour en décider l'année suivante.
  licence: Poste du bilan recueillant le résultat antérieur qui n'a été ni distribué, ni mis en réserve, ni apuré. Il augmente ou diminue le bénéfice distribuable.
  contrasts: [réserve légale]
  related: [capitaux propres]
- headword: réserve légale
  domain: business
  minLevel: 6
  plain: Part des bénéfices que certaines sociétés sont obligées de mettre de côté au lieu de la distribuer.
  licence: Fonds non distribuable que les SARL et sociétés par actions doivent doter d'un vingtième au moins du bénéfice, jusqu'à ce qu'il atteigne le dixième du capital.
  articles: [com L232-10]
  contrasts: [report à nouveau]
  related: [capitaux propres]
- headword: chiffre d'affaires
  domain: business
  minLevel: 3
  plain: Total des ventes réalisées par une entreprise pendant une période, avant d'en retirer ses dépenses.
  licence: Montant hors taxes des ventes et prestations de l'activité courante au cours d'un exercice. Il sert de seuil à de nombreux régimes et d'assiette à certaines sanctions.
  related: [compte de résultat]
- headword: actif
  domain: business
  minLevel: 4
  plain: Ensemble de ce qu'une personne ou une entreprise possède, y compris l'argent qu'on lui doit.
  licence: Ensemble des biens et droits évaluables en argent qui composent un patrimoine. Au bilan, il est dit immobilisé ou circulant.
  contrasts: [passif]
  related: [patrimoine, bilan, actif disponible]
- headword: passif
  domain: business
  minLevel: 4
  plain: Ensemble des dettes d'une personne ou d'une entreprise, à payer maintenant ou plus tard.
  licence: Ensemble des dettes qui grèvent un patrimoine. Au bilan, le mot désigne toutes les ressources de l'entreprise, capitaux propres compris.
  contrasts: [actif]
  related: [patrimoine, bilan, passif exigible]
