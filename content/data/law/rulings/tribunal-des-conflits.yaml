- headword: Blanco
  court: tribunalConflits
  date: 1873-02-08
  docket: "00012"
  domain: administrative
  minLevel: 3
  plain: L'État doit réparer les dommages causés par ses services, selon des règles spéciales et devant un juge spécial.
  principle: La responsabilité de l'État du fait des services publics échappe au Code civil ; elle obéit à des règles propres et relève du juge administratif.
  facts: À Bordeaux, une fillette est renversée par un wagonnet que poussent des ouvriers de la manufacture des tabacs, exploitée par l'État. Son père assigne l'État devant le tribunal civil.
  question: L'État répond-il des dommages causés par ses agents selon le Code civil, devant le juge judiciaire ?
  solution: Cette responsabilité, « ni générale ni absolue », a ses règles spéciales, qui concilient les besoins du service et les droits privés. La juridiction administrative est seule compétente.
  significance: Tenu après coup pour l'acte de naissance du droit administratif, l'arrêt affirme son autonomie et lie la compétence du juge au droit applicable.
  status: qualified
  statusNote: Le principe demeure, mais les dommages causés par un véhicule relèvent du juge judiciaire depuis la loi du 31 décembre 1957.
  terms: [responsabilité administrative, service public, Tribunal des conflits]
- headword: Pelletier
  court: tribunalConflits
  date: 1873-07-30
  docket: "00035"
  domain: administrative
  minLevel: 4
  plain: Un fonctionnaire ne paie lui-même que pour ses fautes propres, pas pour celles qui relèvent de son service.
  principle: Un agent public ne peut être poursuivi devant le juge civil que pour un fait personnel, détachable de ses fonctions.
  facts: Sous l'état de siège, l'autorité militaire fait saisir un journal dans l'Oise. L'éditeur assigne devant le tribunal civil le général, le préfet et le commissaire de police.
  question: L'abrogation, en 1870, de la garantie des fonctionnaires permet-elle au juge judiciaire d'apprécier tous leurs actes ?
  solution: La séparation des autorités subsiste. Aucun fait personnel n'étant reproché aux agents, l'action vise en réalité l'acte administratif et échappe au juge judiciaire.
  significance: L'arrêt est à l'origine de la distinction entre faute personnelle et faute de service.
  status: standing
  terms: [faute personnelle, faute de service]
- headword: Association syndicale du canal de Gignac
  otherNames: [Canal de Gignac]
  court: tribunalConflits
  date: 1899-12-09
  docket: "00515"
  domain: administrative
  minLevel: 6
  plain: Un organisme qui peut imposer des adhésions et lever des taxes est public, et ses biens ne peuvent être saisis.
  principle: Un groupement doté de prérogatives de puissance publique présente les caractères d'un établissement public et échappe aux voies d'exécution du droit commun.
  facts: Des créanciers pratiquent une saisie contre une association syndicale de propriétaires, autorisée par le préfet pour un canal d'irrigation.
  question: Une association syndicale autorisée est-elle une personne privée, exposée aux saisies ?
  solution: L'adhésion forcée, les taxes et les pouvoirs du préfet en font un établissement public, contre lequel les voies d'exécution ordinaires sont exclues.
  significance: L'arrêt identifie l'établissement public par un faisceau d'indices et annonce le principe d'insaisissabilité des biens publics.
  status: qualified
  statusNote: Des personnes privées pouvant détenir de telles prérogatives, celles-ci ne sont plus qu'un indice.
  terms: [établissement public]
- headword: Société immobilière de Saint-Just
  otherNames: [Saint-Just]
  court: tribunalConflits
  date: 1902-12-02
  docket: "00543"
  domain: administrative
  plain: L'administration ne peut employer la force sans passer par un juge que dans des cas exceptionnels.
  principle: L'exécution forcée d'une décision n'est licite que si la loi la prévoit, en cas d'urgence ou à défaut de toute autre voie de droit.
  facts: Le préfet du Rhône fait évacuer un établissement congréganiste non autorisé et apposer des scellés. La société propriétaire en demande la levée au juge judiciaire.
  question: L'administration peut-elle exécuter elle-même sa décision par la force ?
  solution: Les scellés ne sont que l'exécution d'une mesure administrative prise en vertu de la loi ; le juge judiciaire ne peut en ordonner la levée.
  significance: Les conditions de l'exécution d'office viennent des conclusions de Romieu, pour qui l'on ne demande pas au juge la permission d'envoyer les pompiers quand la maison brûle.
  status: standing
  terms: [acte administratif unilatéral, voie de fait]
- headword: Bac d'Eloka
  otherNames: [Société commerciale de l'Ouest africain, Eloka]
  court: tribunalConflits
  date: 1921-01-22
  docket: "00706"
  domain: administrative
  minLevel: 4
  plain: Quand l'administration gère une activité comme le ferait une entreprise, elle est jugée comme une entreprise.
  principle: Un service qu'une personne publique exploite dans les mêmes conditions qu'un industriel ordinaire relève du juge judiciaire.
  facts: Un bac payant, exploité par la colonie de Côte d'Ivoire, coule dans une lagune. Une société demande réparation pour son automobile endommagée.
  question: Quel juge connaît des dommages causés par un service de transport qu'exploite une personne publique ?
  solution: La colonie se comporte comme un transporteur privé ; faute de texte contraire, le litige appartient au juge judiciaire.
  significance: Sans employer l'expression, l'arrêt donne naissance au service public industriel et commercial et ébranle le service public comme critère de compétence.
  status: standing
  terms: [service public industriel et commercial, service public]
- headword: Septfonds
  court: tribunalConflits
  date: 1923-06-16
  docket: "00732"
  domain: administrative
  plain: Le juge civil peut dire ce que signifie un règlement, mais pas s'il est légal.
  principle: Le juge civil peut interpréter un acte réglementaire, mais doit renvoyer au juge administratif l'appréciation de sa légalité.
  facts: Un expéditeur réclame à une compagnie de chemin de fer la valeur de marchandises perdues. Le litige dépend du sens d'un arrêté interministériel pris pendant la guerre.
  question: Le juge civil doit-il surseoir à statuer pour faire interpréter un règlement ?
  solution: Général comme la loi, le règlement peut être interprété par le tribunal chargé de l'appliquer ; seul le contrôle de sa légalité est réservé au juge administratif.
  significance: L'arrêt fixe le régime des questions préjudicielles posées par le juge civil.
  status: qualified
  statusNote: L'arrêt SCEA du Chéneau (2011) a assoupli l'obligation de renvoi.
  terms: [compétence, acte administratif unilatéral]
- headword: Thépaz
  court: tribunalConflits
  date: 1935-01-14
  docket: "00820"
  domain: administrative
  plain: Un agent condamné au pénal pour une imprudence commise en service n'a pas forcément à indemniser lui-même la victime.
  principle: Une infraction pénale commise par un agent ne constitue pas nécessairement une faute personnelle.
  facts: Le conducteur d'un camion militaire donne un coup de volant pour éviter le véhicule qui le précède, et sa remorque renverse un cycliste. Il est condamné pénalement.
  question: La condamnation pénale d'un agent rend-elle sa faute détachable du service ?
  solution: Le fait reproché ne se détache pas des fonctions. Le juge pénal ne peut donc condamner l'agent à réparer le dommage.
  significance: L'arrêt dissocie la faute pénale de la faute personnelle, jusque-là assimilées.
  status: standing
  terms: [faute personnelle, faute de service]
- headword: Action française
  court: tribunalConflits
  date: 1935-04-08
  docket: "00822"
  domain: administrative
  plain: Faire saisir partout un journal sans vraie nécessité est un abus si grave que le juge ordinaire peut le sanctionner.
  principle: La saisie générale d'un journal, qui n'est pas indispensable au maintien de l'ordre, constitue une voie de fait.
  facts: Au lendemain de l'émeute du 6 février 1934, le préfet de police fait saisir le quotidien chez tous les dépositaires de Paris et de la Seine. La société éditrice l'assigne en réparation.
  question: Le juge judiciaire peut-il connaître d'une telle mesure de police ?
  solution: Rien n'établit qu'une saisie aussi générale était indispensable à l'ordre public. Elle n'est qu'une voie de fait, dont connaissent les tribunaux judiciaires.
  significance: L'arrêt est l'illustration classique de la voie de fait, où l'acte dénaturé perd son caractère administratif.
  status: qualified
  statusNote: Depuis l'arrêt Bergoend (2013), l'atteinte à la liberté de la presse ne suffit plus à caractériser une voie de fait.
  terms: [voie de fait, liberté d'expression, police administrative]
- headword: Préfet de la Guyane
  court: tribunalConflits
  date: 1952-11-27
  docket: "01420"
  domain: administrative
  plain: La façon dont les tribunaux sont organisés relève du juge administratif, mais pas la façon dont ils jugent.
  principle: L'organisation du service public de la justice judiciaire relève du juge administratif, à la différence de l'exercice de la fonction juridictionnelle.
  facts: Faute de magistrats, les juridictions de Guyane cessent un temps de fonctionner. Des officiers ministériels demandent réparation à l'État.
  question: Quel ordre de juridiction connaît d'un litige né de l'absence de tribunaux constitués ?
  solution: Le dommage tient à l'organisation même du service et non à l'activité de juger ; le juge administratif est compétent.
  significance: L'arrêt pose la distinction entre organisation et fonctionnement de la justice judiciaire.
  status: standing
  terms: [compétence, service public, séparation des pouvoirs]
- headword: Société Entreprise Peyrot
  otherNames: [Peyrot]
  court: tribunalConflits
  date: 1963-07-08
  docket: "01804"
  domain: administrative
  plain: Un contrat pour construire une autoroute relève du droit public, même s'il est signé entre deux sociétés privées.
  principle: Les travaux routiers nationaux appartenant par nature à l'État, les marchés qu'un concessionnaire privé passe pour les réaliser sont administratifs.
  facts: Une entreprise reproche à la société concessionnaire de l'autoroute Estérel-Côte d'Azur de l'avoir poussée par des manœuvres à renoncer à un marché.
  question: Un contrat conclu entre deux personnes privées peut-il être administratif ?
  solution: La construction des autoroutes est un travail public qui revient par nature à l'État. Le marché relève du juge administratif, quel que soit le statut du concessionnaire.
  significance: L'arrêt fut la principale exception au critère organique du contrat administratif.
  status: overruled
  statusNote: Solution abandonnée, pour les contrats à venir, par l'arrêt Rispal du 9 mars 2015.
  terms: [contrat administratif]
- headword: Époux Barbier
  otherNames: [Barbier, Compagnie Air France c. Époux Barbier]
  court: tribunalConflits
  date: 1968-01-15
  docket: "01908"
  domain: administrative
  plain: Le règlement par lequel une société organise le service public dont elle est chargée se conteste devant le juge administratif.
  principle: Les règlements d'une société privée gérant un service industriel et commercial sont administratifs lorsqu'ils touchent à l'organisation de ce service.
  facts: Air France licencie une hôtesse de l'air en application d'un règlement qui met fin aux fonctions des hôtesses qui se marient.
  question: Quel juge apprécie la légalité de ce règlement, adopté par une société anonyme ?
  solution: La clause touche à l'organisation du service public. Elle a un caractère administratif, même si le litige individuel reste au juge judiciaire.
  significance: Une personne privée peut édicter des actes administratifs jusque dans un service industriel et commercial.
  status: standing
  terms: [service public industriel et commercial, acte administratif unilatéral]
- headword: Berkani
  court: tribunalConflits
  date: 1996-03-25
  docket: "03000"
  domain: administrative
  plain: Toute personne embauchée par l'administration pour un service non commercial est un agent public, même aux cuisines.
  principle: Les contractuels employés par une personne publique dans un service public administratif sont des agents de droit public, quel que soit leur emploi.
  facts: Un aide de cuisine du CROUS de Lyon-Saint-Étienne conteste son licenciement devant le conseil de prud'hommes.
  question: La qualité d'agent public dépend-elle d'une participation directe au service ?
  solution: Seule compte la nature administrative du service. Le litige relève de la juridiction administrative.
  significance: L'arrêt met fin aux distinctions subtiles tirées des fonctions de chaque agent. La loi peut toujours qualifier certains contrats de droit privé.
  status: standing
  terms: [contrat administratif, service public]
- headword: SCEA du Chéneau
  otherNames: [Chéneau]
  court: tribunalConflits
  date: 2011-10-17
  docket: C3828
  domain: administrative
  minLevel: 6
  plain: Le juge civil peut écarter lui-même un règlement lorsque la réponse est déjà évidente ou que le droit européen l'exige.
  principle: Le juge civil apprécie lui-même la validité d'un acte administratif si une jurisprudence établie rend l'illégalité manifeste, ou au regard du droit de l'Union.
  facts: Des producteurs réclament devant le juge civil le remboursement de cotisations interprofessionnelles, rendues obligatoires par des arrêtés qu'ils estiment contraires au régime européen des aides d'État.
  question: Le juge civil doit-il poser une question préjudicielle au juge administratif ?
  solution: La bonne administration de la justice et l'effectivité du droit de l'Union l'en dispensent dans ces deux cas. Il peut interroger directement la Cour de justice.
  significance: L'arrêt assouplit la jurisprudence Septfonds pour abréger les procès.
  status: standing
  terms: [compétence, acte administratif unilatéral, primauté du droit de l'Union]
- headword: Bergoend
  court: tribunalConflits
  date: 2013-06-17
  docket: C3911
  domain: administrative
  plain: Le juge ordinaire ne sanctionne les abus de l'administration que s'ils privent quelqu'un de sa liberté ou lui font perdre sa propriété.
  principle: La voie de fait se limite aux atteintes à la liberté individuelle et à l'extinction d'un droit de propriété.
  facts: Un propriétaire demande au juge judiciaire le déplacement d'un poteau électrique implanté sans titre sur son terrain.
  question: L'implantation irrégulière d'un ouvrage public est-elle une voie de fait ?
  solution: Elle n'éteint pas le droit de propriété et se rattache à un pouvoir de l'administration. Le juge administratif est compétent.
  significance: La voie de fait, qui visait toute atteinte grave à la propriété ou à une liberté fondamentale, devient résiduelle.
  status: standing
  terms: [voie de fait, propriété]
