- headword: Teffaine
  court: courCassation
  formation: chambre civile
  date: 1896-06-16
  domain: civil
  plain: Le propriétaire d'une machine qui explose doit indemniser la victime, même si le défaut était invisible.
  principle: Le propriétaire d'une machine répond de son explosion sur le fondement de l'article 1384, sans pouvoir s'exonérer par le vice caché de celle-ci.
  facts: Un mécanicien est tué par l'explosion de la machine à vapeur d'un remorqueur, due à un défaut de soudure. Aucune faute de l'employeur n'est prouvée.
  question: La victime d'une chose peut-elle être indemnisée sans établir de faute ?
  solution: Le vice de construction exclut la force majeure et engage le propriétaire, qui ne peut invoquer ni son caractère occulte ni la faute du constructeur.
  significance: La Cour donne une portée propre à l'alinéa 1er de l'article 1384, devenu 1242, que l'on tenait pour une simple annonce.
  status: standing
  terms: [responsabilité du fait des choses]
- headword: Jand'heur
  court: courCassation
  formation: chambres réunies
  date: 1930-02-13
  domain: civil
  minLevel: 4
  plain: Celui qui a la garde d'un objet répond des dégâts qu'il cause, même s'il prouve avoir été prudent.
  principle: Le gardien de toute chose, même actionnée par l'homme et sans vice, est présumé responsable et ne s'exonère que par une cause étrangère.
  facts: Une adolescente est renversée par un camion. Les juges du fond exigent la preuve d'une faute, parce que le véhicule était conduit.
  question: La responsabilité du gardien est-elle réservée aux choses viciées ou laissées à elles-mêmes ?
  solution: La loi attache la responsabilité à la garde et non à la chose. Il ne suffit pas au gardien de prouver qu'il n'a commis aucune faute.
  significance: L'arrêt consacre un principe général de responsabilité de plein droit du fait des choses.
  status: qualified
  statusNote: Le principe demeure, mais les accidents de la circulation relèvent de la loi du 5 juillet 1985.
  terms: [responsabilité du fait des choses, force majeure]
- headword: Franck
  court: courCassation
  formation: chambres réunies
  date: 1941-12-02
  domain: civil
  minLevel: 3
  plain: Celui dont la voiture a été volée n'est pas responsable de l'accident causé par le voleur.
  principle: La garde d'une chose appartient à celui qui en a l'usage, la direction et le contrôle.
  facts: La voiture qu'un médecin avait confiée à son fils est volée une nuit de Noël. Le voleur, jamais retrouvé, renverse et tue un facteur.
  question: Le propriétaire dépossédé reste-t-il gardien de son véhicule ?
  solution: Privé de tout pouvoir sur la voiture, il n'en avait plus la garde et échappe à la présomption de responsabilité.
  significance: La garde matérielle l'emporte sur la garde juridique. Le propriétaire reste seulement présumé gardien.
  status: standing
  terms: [responsabilité du fait des choses]
- headword: Comité d'établissement de Saint-Chamond
  otherNames: [Saint-Chamond]
  court: courCassation
  formation: deuxième chambre civile
  date: 1954-01-28
  domain: civil
  plain: Un groupe organisé pour défendre des intérêts légitimes peut agir en justice, même si aucune loi ne le dit.
  principle: La personnalité civile appartient en principe à tout groupement doté d'une expression collective pour la défense d'intérêts licites.
  facts: Un comité d'établissement agit contre un fournisseur de vêtements. Sa demande est jugée irrecevable, les textes ne reconnaissant la personnalité qu'aux comités d'entreprise.
  question: La personnalité morale suppose-t-elle un texte qui l'accorde ?
  solution: Elle n'est pas une création de la loi. En instituant ces comités, le législateur la leur a implicitement reconnue.
  significance: L'arrêt consacre la théorie de la réalité des personnes morales.
  status: qualified
  statusNote: La solution ne joue que dans le silence de la loi, qui exige des sociétés une immatriculation.
  terms: [personne morale, personnalité juridique]
- headword: Dangereux
  court: courCassation
  formation: chambre mixte
  date: 1970-02-27
  docket: "68-10.276"
  domain: civil
  minLevel: 4
  plain: On peut être indemnisé pour la mort de son compagnon, même sans avoir été marié avec lui.
  principle: La réparation du préjudice causé par un décès n'exige pas de lien de droit entre le défunt et le demandeur.
  facts: Une femme demande réparation après la mort de son concubin dans un accident de la route. La cour d'appel refuse, le concubinage ne créant aucun droit.
  question: La concubine peut-elle obtenir réparation comme victime par ricochet ?
  solution: En exigeant un lien de droit, les juges ont ajouté à l'article 1382, devenu 1240, une condition qu'il ne contient pas. Leur arrêt est cassé.
  significance: L'arrêt met fin à l'opposition entre les chambres civile et criminelle sur la légitimité de ce préjudice.
  status: standing
  terms: [préjudice, concubinage]
- headword: Desmares
  court: courCassation
  formation: deuxième chambre civile
  date: 1982-07-21
  docket: "81-12.850"
  domain: civil
  plain: Le piéton imprudent est entièrement indemnisé, sauf si son comportement était impossible à prévoir et à éviter.
  principle: La faute de la victime qui n'a pas les caractères de la force majeure n'exonère pas le gardien, même partiellement.
  facts: Deux piétons sont renversés par une voiture en traversant une rue à la nuit tombée. Le conducteur invoque leur imprudence.
  question: La faute de la victime réduit-elle l'indemnité due par le gardien ?
  solution: Seule la force majeure exonère le gardien ; à défaut, la réparation est intégrale.
  significance: Ce système du tout ou rien, vu comme un appel au législateur, a hâté la loi Badinter du 5 juillet 1985.
  status: overruled
  statusNote: La Cour a rétabli l'exonération partielle en 1987.
  terms: [responsabilité du fait des choses, force majeure, faute]
- headword: Lemaire
  otherNames: [Lemaire et Derguini]
  court: courCassation
  formation: assemblée plénière
  date: 1984-05-09
  docket: "80-93.031"
  domain: civil
  plain: On peut reprocher une imprudence à un enfant sans vérifier qu'il en comprenait le danger.
  principle: La faute civile d'un mineur peut être retenue sans rechercher s'il était capable de discerner les conséquences de son acte.
  facts: Un garçon de treize ans meurt électrocuté en vissant une ampoule, après des travaux mal vérifiés par un électricien. Il n'avait pas coupé le courant.
  question: Le discernement est-il une condition de la faute civile ?
  solution: Les juges ont pu retenir la faute de l'enfant et partager la responsabilité, sans vérifier son discernement.
  significance: Avec l'arrêt Derguini du même jour, il consacre la faute objective, au détriment des enfants victimes.
  status: standing
  terms: [faute, mineur]
- headword: Fullenwarth
  court: courCassation
  formation: assemblée plénière
  date: 1984-05-09
  docket: "79-16.612"
  domain: civil
  plain: Les parents paient pour le dommage causé par leur enfant, même si celui-ci n'a rien fait de répréhensible.
  principle: Un acte du mineur qui est la cause directe du dommage suffit, même non fautif, à engager ses parents.
  facts: Un enfant de sept ans éborgne un camarade avec une flèche. Son père objecte qu'il n'avait pas de discernement.
  question: La responsabilité des parents suppose-t-elle celle de l'enfant ?
  solution: Il suffit que l'acte de l'enfant ait directement causé le dommage. Le pourvoi du père est rejeté.
  significance: Le simple fait causal remplace la faute de l'enfant, ce que confirme l'arrêt Levert en 2001.
  status: standing
  terms: [responsabilité du fait d'autrui, mineur]
- headword: Blieck
  court: courCassation
  formation: assemblée plénière
  date: 1991-03-29
  docket: "89-15.231"
  domain: civil
  minLevel: 4
  plain: L'association qui prend en charge une personne au quotidien répond des dommages que celle-ci cause.
  principle: Celui qui a accepté d'organiser et de contrôler à titre permanent le mode de vie d'une personne répond des dommages qu'elle cause.
  facts: Un adulte handicapé mental, confié à un centre d'aide par le travail et libre de circuler le jour, met le feu à une forêt.
  question: Peut-on répondre d'autrui hors des cas énumérés par le Code civil ?
  solution: L'association qui gère le centre doit réparer le dommage, sur le fondement de l'alinéa 1er de l'article 1384, devenu 1242.
  significance: La liste des responsabilités du fait d'autrui cesse d'être limitative.
  status: standing
  terms: [responsabilité du fait d'autrui]
- headword: Bertrand
  court: courCassation
  formation: deuxième chambre civile
  date: 1997-02-19
  docket: "94-21.111"
  domain: civil
  minLevel: 3
  plain: Les parents doivent réparer les dégâts de leur enfant, même s'ils l'ont bien élevé et bien surveillé.
  principle: Les parents répondent de plein droit de leur enfant mineur ; seules la force majeure ou la faute de la victime les exonèrent.
  facts: Un garçon de douze ans, à vélo, entre en collision avec un motocycliste. Son père soutient n'avoir commis aucun défaut de surveillance.
  question: Les parents s'exonèrent-ils en prouvant leur absence de faute ?
  solution: Les juges n'avaient pas à rechercher un défaut de surveillance ; la responsabilité du père est retenue.
  significance: La présomption de faute des parents devient une responsabilité objective.
  status: codified
  statusNote: L'article 1242 du Code civil déclare désormais les parents responsables de plein droit.
  terms: [responsabilité du fait d'autrui, autorité parentale, mineur]
- headword: Costedoat
  court: courCassation
  formation: assemblée plénière
  date: 2000-02-25
  docket: "97-17.378"
  domain: civil
  minLevel: 4
  plain: L'employé qui cause un dommage en faisant simplement son travail n'a pas à payer ; c'est son patron qui paie.
  principle: Le préposé qui agit sans excéder les limites de sa mission n'engage pas sa responsabilité envers les tiers.
  facts: Un pilote d'hélicoptère salarié épand des herbicides par grand vent et endommage un fonds voisin. Il est condamné personnellement.
  question: La victime peut-elle agir contre le préposé resté dans sa mission ?
  solution: Sa condamnation est cassée, car il n'était pas prétendu qu'il avait dépassé la mission confiée.
  significance: Le préposé bénéficie d'une immunité civile, et le commettant supporte seul la réparation.
  status: qualified
  statusNote: L'immunité cède en cas de faute pénale ou intentionnelle, depuis l'arrêt Cousin de 2001 et ses suites.
  terms: [responsabilité du fait d'autrui]
- headword: Perruche
  court: courCassation
  formation: assemblée plénière
  date: 2000-11-17
  docket: "99-13.701"
  domain: civil
  minLevel: 4
  plain: Un enfant né handicapé peut être indemnisé lorsque des erreurs médicales ont empêché sa mère de choisir d'avorter.
  principle: L'enfant né handicapé peut obtenir réparation lorsque des fautes médicales ont empêché sa mère d'interrompre sa grossesse.
  facts: Un médecin et un laboratoire assurent à tort une femme enceinte qu'elle est immunisée contre la rubéole. Elle avait décidé d'avorter en cas d'infection ; son fils naît lourdement handicapé.
  question: L'enfant peut-il demander réparation d'un handicap que les fautes n'ont pas provoqué ?
  solution: Ces fautes ayant privé la mère de son choix, l'enfant peut être indemnisé du préjudice résultant de son handicap.
  significance: L'arrêt a soulevé un vif débat sur la causalité et sur l'idée d'un préjudice d'être né.
  status: overruled
  statusNote: Selon la loi du 4 mars 2002, nul ne peut se prévaloir d'un préjudice du seul fait de sa naissance.
  terms: [préjudice, lien de causalité]
- headword: Erika
  court: courCassation
  formation: chambre criminelle
  date: 2012-09-25
  docket: "10-82.938"
  domain: civil
  minLevel: 3
  plain: Le mal fait à la nature doit être réparé pour lui-même, en plus des pertes subies par les personnes.
  principle: L'atteinte directe ou indirecte à l'environnement constitue un préjudice écologique réparable en tant que tel.
  facts: En décembre 1999, un pétrolier fait naufrage au large de la Bretagne et souille environ quatre cents kilomètres de côtes.
  question: Le dommage causé à l'environnement est-il réparable indépendamment de ses répercussions sur les personnes ?
  solution: Les condamnations pour pollution et l'indemnisation du préjudice écologique sont approuvées. Total est en outre déclarée civilement responsable.
  significance: Un préjudice dépourvu de caractère personnel entre dans le droit de la responsabilité.
  status: codified
  statusNote: La loi du 8 août 2016 l'a inscrit aux articles 1246 et suivants du Code civil.
  terms: [préjudice, responsabilité civile]
- headword: Canal de Craponne
  otherNames: [Craponne]
  court: courCassation
  formation: chambre civile
  date: 1876-03-06
  domain: contract
  minLevel: 4
  plain: Le juge ne peut pas modifier le prix d'un contrat, même devenu dérisoire avec le temps.
  principle: Le juge ne peut prendre en considération le temps et les circonstances pour modifier une convention, si équitable que cela paraisse.
  facts: Des contrats du XVIe siècle fixent à trois sols une redevance d'arrosage. Trois cents ans plus tard, elle ne couvre plus l'entretien, et la cour d'Aix l'augmente.
  question: Le juge peut-il réviser un contrat déséquilibré par un changement de circonstances ?
  solution: La force obligatoire est générale et absolue, même pour les contrats à exécution successive. L'arrêt est cassé.
  significance: Ce refus de la révision pour imprévision a dominé le droit civil pendant cent quarante ans.
  status: overruled
  statusNote: L'article 1195 du Code civil admet la révision pour les contrats conclus depuis le 1er octobre 2016.
  terms: [imprévision, force obligatoire]
- headword: Boudier
  otherNames: [Patureau-Miran, Marchand d'engrais]
  court: courCassation
  formation: chambre des requêtes
  date: 1892-06-15
  domain: contract
  plain: Celui qui a profité sans raison de la dépense d'un autre doit le dédommager, même sans contrat entre eux.
  principle: L'équité, qui défend de s'enrichir au détriment d'autrui, fonde même sans texte l'action de in rem verso.
  facts: Un marchand livre des engrais à un fermier insolvable. Le bail ayant été résilié, il réclame son dû au propriétaire, qui a profité de la récolte.
  question: L'appauvri peut-il agir contre l'enrichi avec lequel il n'a pas contracté ?
  solution: Il lui suffit d'établir l'avantage qu'il a procuré par son sacrifice ou son fait personnel.
  significance: L'arrêt fait de l'enrichissement sans cause une source autonome d'obligation, dont les conditions seront ensuite resserrées.
  status: codified
  statusNote: L'action, devenue subsidiaire, figure depuis 2016 aux articles 1303 et suivants du Code civil.
  terms: [enrichissement injustifié]
- headword: Compagnie générale transatlantique
  court: courCassation
  formation: chambre civile
  date: 1911-11-21
  domain: contract
  minLevel: 4
  plain: Celui qui vend un billet de voyage s'engage aussi à ce que le passager arrive sans blessure.
  principle: Le contrat de transport oblige à conduire le voyageur sain et sauf à destination.
  facts: Entre Tunis et Bône, un passager est blessé par la chute d'un tonneau mal arrimé. Son billet attribue compétence au tribunal de commerce de Marseille.
  question: L'action du voyageur blessé est-elle contractuelle ou délictuelle ?
  solution: Sa sécurité fait partie du contrat ; la clause de compétence s'applique donc à son action.
  significance: La Cour découvre l'obligation de sécurité, exemple type du forçage du contrat par le juge.
  status: qualified
  statusNote: La plupart des transports relèvent aujourd'hui de régimes spéciaux, internes, européens ou internationaux.
  terms: [responsabilité contractuelle, obligation]
- headword: Mercier
  court: courCassation
  formation: chambre civile
  date: 1936-05-20
  domain: contract
  minLevel: 3
  plain: Un médecin s'engage à bien soigner son patient, mais pas à le guérir.
  principle: Le médecin s'oblige par contrat non à guérir, mais à donner des soins consciencieux, attentifs et conformes aux données acquises de la science.
  facts: Une patiente atteinte de lésions après un traitement aux rayons X agit plus de trois ans après. Le médecin lui oppose la prescription pénale, alors applicable à l'action délictuelle.
  question: La responsabilité du médecin est-elle contractuelle ?
  solution: Un véritable contrat le lie à son patient. L'action échappe donc à la courte prescription.
  significance: L'arrêt fonde le contrat médical et fournit le modèle de l'obligation de moyens.
  status: qualified
  statusNote: Depuis la loi du 4 mars 2002, cette responsabilité pour faute a un fondement légal.
  terms: [responsabilité contractuelle, obligation]
- headword: Poussin
  court: courCassation
  formation: première chambre civile
  date: 1978-02-22
  docket: "76-11.551"
  domain: contract
  plain: Celui qui vend un tableau en étant sûr qu'il n'est pas d'un grand peintre peut s'être trompé, même si le doute subsiste.
  principle: Le vendeur convaincu à tort qu'une œuvre ne peut pas être d'un maître peut invoquer l'erreur, même si l'authenticité reste incertaine.
  facts: Des époux vendent aux enchères un tableau attribué à l'école des Carrache. Les musées nationaux le préemptent, puis le Louvre l'expose comme un Poussin.
  question: L'erreur suppose-t-elle que l'authenticité de l'œuvre soit prouvée ?
  solution: Les juges devaient rechercher si le consentement avait été vicié par la conviction que le tableau ne pouvait pas être de Poussin. Leur arrêt est cassé.
  significance: L'erreur peut porter sur sa propre prestation et naître de l'écart entre une certitude et une réalité douteuse.
  status: codified
  statusNote: L'article 1133 du Code civil admet l'erreur sur la prestation de l'une ou l'autre partie.
  terms: [erreur, consentement, vente]
- headword: Fragonard
  otherNames: [Verrou de Fragonard]
  court: courCassation
  formation: première chambre civile
  date: 1987-03-24
  docket: "85-15.736"
  domain: contract
  plain: Celui qui vend un tableau en sachant son auteur incertain ne peut pas se plaindre s'il se révèle être un chef-d'œuvre.
  principle: L'acceptation d'un aléa sur l'authenticité d'une œuvre interdit aux deux parties d'invoquer ensuite l'erreur.
  facts: "« Le Verrou » est vendu comme « attribué à » Fragonard. Son authenticité ayant été reconnue, les héritiers du vendeur demandent la nullité."
  question: Peut-on invoquer l'erreur lorsque se dissipe un doute connu lors de la vente ?
  solution: L'incertitude était entrée dans le champ contractuel ; la demande est rejetée.
  significance: La doctrine résume la solution par la formule « l'aléa chasse l'erreur ».
  status: codified
  statusNote: La règle figure à l'article 1133 du Code civil.
  terms: [erreur, vente]
- headword: Besse
  court: courCassation
  formation: assemblée plénière
  date: 1991-07-12
  docket: "90-13.602"
  domain: contract
  plain: Le client n'a pas de contrat avec le sous-traitant de son entrepreneur, et l'attaque donc comme un tiers.
  principle: L'action du maître de l'ouvrage contre le sous-traitant, avec lequel il n'a pas contracté, est de nature délictuelle.
  facts: Plus de dix ans après la construction de sa maison, un propriétaire agit contre le plombier sous-traitant. On lui oppose le délai applicable à l'entrepreneur principal.
  question: L'appartenance à un même groupe de contrats rend-elle l'action contractuelle ?
  solution: Les conventions n'ont d'effet qu'entre les parties, et le sous-traitant n'est pas lié au maître de l'ouvrage. L'arrêt est cassé.
  significance: La théorie des groupes de contrats est écartée, hors des chaînes translatives de propriété.
  status: standing
  terms: [effet relatif, responsabilité contractuelle]
- headword: Consorts Cruz
  otherNames: [Cruz]
  court: courCassation
  formation: troisième chambre civile
  date: 1993-12-15
  domain: contract
  plain: Celui qui a promis de vendre et change d'avis à temps doit payer une indemnité, mais garde son bien.
  principle: La rétractation du promettant avant la levée de l'option empêche la vente de se former et ne donne lieu qu'à des dommages et intérêts.
  facts: Une propriétaire promet de vendre un immeuble, puis se rétracte. Les bénéficiaires lèvent l'option dans le délai et demandent la réalisation forcée.
  question: La vente se forme-t-elle malgré la rétractation ?
  solution: La promettante n'avait qu'une obligation de faire, et les volontés ne se sont pas rencontrées. La demande est rejetée.
  significance: Très critiqué, l'arrêt ramenait la promesse unilatérale à la force d'une simple offre.
  status: overruled
  statusNote: L'article 1124 du Code civil retient depuis 2016 la solution inverse, que la Cour a étendue en 2021 aux promesses antérieures.
  terms: [promesse unilatérale, vente]
- headword: Indétermination du prix
  hasRevealingName: true
  otherNames: [Compagnie atlantique de téléphone]
  court: courCassation
  formation: assemblée plénière
  date: 1995-12-01
  docket: "91-15.578"
  domain: contract
  plain: Un accord de longue durée peut laisser le fournisseur fixer ses tarifs plus tard, à condition qu'il n'en abuse pas.
  principle: Un contrat-cadre est valable sans fixer le montant dû au titre des contrats ultérieurs ; seul l'abus dans sa fixation donne lieu à résiliation ou à indemnisation.
  facts: Dans quatre affaires, notamment de téléphonie et de franchise, des contractants invoquent la nullité de conventions qui renvoient au tarif futur de leur partenaire.
  question: La détermination du prix est-elle une condition de validité de ces contrats ?
  solution: Sauf texte particulier, elle ne l'est pas. Le juge sanctionne seulement l'abus.
  significance: Ces arrêts déplacent le contrôle de la formation du contrat vers son exécution.
  status: codified
  statusNote: Les articles 1164 et 1165 du Code civil reprennent la solution pour les contrats-cadres et les prestations de service.
  terms: [contrat, nullité, abus de droit]
- headword: Chronopost
  court: courCassation
  formation: chambre commerciale
  date: 1996-10-22
  docket: "93-18.632"
  domain: contract
  minLevel: 4
  plain: Une entreprise qui promet une livraison rapide ne peut pas prévoir qu'un retard ne lui coûtera presque rien.
  principle: Sur le fondement de la cause, la clause limitative qui contredit l'engagement essentiel de célérité d'un transporteur est réputée non écrite.
  facts: Deux plis contenant une soumission à une adjudication sont livrés en retard. Le transporteur oppose une clause qui limite l'indemnité au prix du transport.
  question: Une clause peut-elle priver de sanction l'obligation essentielle du contrat ?
  solution: Spécialiste du transport rapide, la société a manqué à son obligation essentielle. La clause, qui contredisait la portée de son engagement, est réputée non écrite.
  significance: La cause devient un instrument de contrôle de la cohérence du contrat.
  status: codified
  statusNote: La solution, précisée par l'arrêt Faurecia II, figure à l'article 1170 du Code civil.
  terms: [responsabilité contractuelle, dommages et intérêts]
- headword: Baldus
  court: courCassation
  formation: première chambre civile
  date: 2000-05-03
  docket: "98-11.381"
  domain: contract
  minLevel: 3
  plain: L'acheteur qui fait une très bonne affaire n'est pas obligé de dire au vendeur ce que vaut vraiment l'objet.
  principle: L'acheteur n'est pas tenu d'informer le vendeur de la valeur de la chose vendue.
  facts: Une femme vend des photographies anciennes, au prix qu'elle fixe elle-même, à un acheteur qui en connaît la valeur bien supérieure.
  question: Le silence de l'acheteur sur la valeur est-il une réticence dolosive ?
  solution: Aucune obligation d'information ne pesait sur lui ; sa condamnation est cassée.
  significance: L'arrêt préserve le droit de tirer profit de ses connaissances.
  status: codified
  statusNote: Les articles 1112-1 et 1137 du Code civil excluent l'estimation de la valeur de l'information due.
  terms: [dol, bonne foi, vente]
- headword: Manoukian
  court: courCassation
  formation: chambre commerciale
  date: 2003-11-26
  docket: "00-10.243"
  domain: contract
  plain: Celui qui rompt déloyalement une négociation rembourse les frais de l'autre, mais pas les gains que celui-ci espérait.
  principle: La rupture fautive des pourparlers n'oblige pas à réparer la perte de chance de réaliser les gains attendus du contrat.
  facts: Des actionnaires cèdent leurs titres à un tiers, tout en laissant croire à un premier candidat que les négociations se poursuivent.
  question: Quel préjudice la victime d'une rupture abusive peut-elle faire réparer ?
  solution: Seuls ses frais de négociation et d'études sont indemnisés. Le tiers n'est pas fautif, sauf intention de nuire ou manœuvres frauduleuses.
  significance: La faute tient aux circonstances de la rupture, et non à la rupture elle-même, qui reste libre.
  status: codified
  statusNote: La règle figure à l'article 1112 du Code civil.
  terms: [bonne foi, préjudice]
- headword: Boot shop
  otherNames: [Myr'Ho]
  court: courCassation
  formation: assemblée plénière
  date: 2006-10-06
  docket: "05-13.255"
  domain: contract
  plain: Celui à qui la mauvaise exécution d'un contrat fait du tort peut être indemnisé, même s'il ne l'a pas signé.
  principle: Le tiers peut invoquer, sur le fondement délictuel, un manquement contractuel qui lui a causé un dommage.
  facts: Le locataire-gérant d'un commerce souffre du défaut d'entretien de l'immeuble. Il agit contre les bailleurs, avec lesquels il n'a pas de contrat.
  question: Le tiers doit-il prouver une faute distincte de l'inexécution du contrat ?
  solution: Le manquement au bail et le dommage qui en résulte suffisent à fonder son action.
  significance: L'arrêt assimile les fautes contractuelle et délictuelle ; l'assemblée plénière l'a confirmé en 2020.
  status: qualified
  statusNote: Depuis 2024, la chambre commerciale permet d'opposer au tiers les limites de responsabilité prévues au contrat.
  terms: [effet relatif, responsabilité contractuelle, faute]
- headword: Les Maréchaux
  court: courCassation
  formation: chambre commerciale
  date: 2007-07-10
  docket: "06-14.768"
  domain: contract
  minLevel: 6
  plain: Même déloyal, celui à qui un contrat donne droit à une somme peut la réclamer.
  principle: La bonne foi permet de sanctionner l'usage déloyal d'une prérogative contractuelle, non de porter atteinte à la substance des droits convenus.
  facts: Le président d'une société exploitant une discothèque achète des actions avec une garantie de passif. Il l'invoque après un redressement fiscal dû à des irrégularités qu'il ne pouvait ignorer.
  question: La mauvaise foi du créancier le prive-t-elle de sa créance ?
  solution: L'arrêt qui l'avait débouté pour ce motif est cassé.
  significance: La Cour trace la limite entre la bonne foi et la force obligatoire du contrat.
  status: standing
  terms: [bonne foi, force obligatoire]
- headword: Faurecia II
  court: courCassation
  formation: chambre commerciale
  date: 2010-06-29
  docket: "09-11.841"
  domain: contract
  plain: Un plafond d'indemnisation négocié et raisonnable reste valable, même si la promesse principale n'a pas été tenue.
  principle: Le manquement à une obligation essentielle ne suffit ni à écarter un plafond de réparation non dérisoire ni à constituer une faute lourde.
  facts: Un éditeur ne livre jamais le logiciel promis à un équipementier automobile, puis invoque le plafond d'indemnisation du contrat.
  question: La clause limitative tombe-t-elle dès qu'une obligation essentielle est inexécutée ?
  solution: Négociée et non dérisoire, elle ne vidait pas l'obligation de sa substance. La faute lourde se déduit de la gravité du comportement.
  significance: L'arrêt met fin à une lecture extensive de la jurisprudence Chronopost.
  status: codified
  statusNote: Le critère figure à l'article 1170 du Code civil.
  terms: [responsabilité contractuelle, dommages et intérêts]
- headword: Clément-Bayard
  court: courCassation
  formation: chambre des requêtes
  date: 1915-08-03
  domain: property
  minLevel: 3
  plain: On n'a pas le droit de construire chez soi dans le seul but de nuire à son voisin.
  principle: Abuse de son droit le propriétaire qui installe sur son fonds un dispositif sans utilité pour lui, dans le seul but de nuire.
  facts: Le voisin d'un hangar à dirigeables dresse sur son terrain de hautes carcasses de bois surmontées de pointes de fer. Un ballon s'y déchire.
  question: L'exercice du droit de propriété peut-il être fautif ?
  solution: Le dispositif n'ayant d'autre but que de nuire, son auteur doit réparer le dommage et enlever les pointes.
  significance: L'arrêt consacre l'abus de droit à propos du droit que le Code dit le plus absolu.
  status: standing
  terms: [abus de droit, propriété]
- headword: Houssin
  otherNames: [Houssin c. Legrasse]
  court: courCassation
  formation: troisième chambre civile
  date: 2002-03-20
  docket: "00-16.015"
  domain: property
  minLevel: 4
  plain: Une clôture ne peut pas déborder chez le voisin, même d'un demi-centimètre.
  principle: Tout empiètement sur le fonds d'autrui doit être sanctionné, quelle qu'en soit la mesure.
  facts: Une clôture déborde de cinq millimètres sur le terrain voisin. La cour d'appel tient l'empiètement pour négligeable.
  question: Le juge peut-il tolérer un empiètement minime ?
  solution: Nul ne pouvant être contraint de céder sa propriété hors de l'utilité publique, l'arrêt est cassé.
  significance: La Cour protège l'exclusivité de la propriété sans contrôle de proportionnalité, même si un rabotage peut éviter la démolition.
  status: standing
  terms: [propriété]
- headword: Hôtel de Girancourt
  otherNames: [Girancourt]
  court: courCassation
  formation: assemblée plénière
  date: 2004-05-07
  docket: "02-10.450"
  domain: property
  minLevel: 4
  plain: On peut utiliser la photo de la maison d'un autre, tant que cela ne lui cause pas de gêne anormale.
  principle: Le propriétaire n'a pas de droit exclusif sur l'image de son bien et ne peut s'opposer à son utilisation qu'en cas de trouble anormal.
  facts: Un promoteur reproduit dans une brochure la façade d'un monument historique de Rouen, sans l'accord de la société propriétaire.
  question: L'image d'un bien est-elle un attribut du droit de propriété ?
  solution: Elle ne l'est pas. Aucun trouble anormal n'étant établi, la demande est rejetée.
  significance: L'arrêt revient sur la jurisprudence Café Gondrée de 1999.
  status: standing
  terms: [propriété]
- headword: Maison de poésie
  court: courCassation
  formation: troisième chambre civile
  date: 2012-10-31
  domain: property
  minLevel: 6
  plain: Un propriétaire peut inventer, au profit d'un autre, un droit sur son bien que le Code ne prévoit pas.
  principle: Le propriétaire peut consentir, sous réserve de l'ordre public, un droit réel conférant la jouissance spéciale de son bien.
  facts: En 1932, une fondation vend un hôtel particulier en gardant la jouissance d'une partie des locaux. L'acquéreur soutient que ce droit s'est éteint au bout de trente ans.
  question: Les parties peuvent-elles créer un droit réel autre que l'usufruit ou le droit d'usage ?
  solution: Elles avaient conféré ce droit à la fondation pour toute son existence. L'arrêt qui ordonnait l'expulsion est cassé.
  significance: La liste des droits réels est ouverte ; leur durée possible a nourri la jurisprudence ultérieure.
  status: standing
  terms: [droit réel, usufruit, propriété]
- headword: Berthon
  otherNames: [Forçat libéré]
  court: courCassation
  formation: chambres réunies
  date: 1862-04-24
  domain: family
  plain: Découvrir que son mari est un ancien bagnard ne permet pas de faire annuler le mariage.
  principle: Seule l'erreur sur l'identité du conjoint, et non sur ses qualités, permet d'annuler le mariage.
  facts: Une femme apprend après ses noces que son mari a été condamné à quinze ans de travaux forcés.
  question: L'ignorance de ce passé est-elle une erreur dans la personne ?
  solution: Elle ne touche pas à l'identité de l'époux ; la nullité est refusée.
  significance: L'arrêt fait prévaloir la stabilité du mariage, à une époque où le divorce est interdit.
  status: overruled
  statusNote: Depuis la loi du 11 juillet 1975, l'article 180 du Code civil admet l'erreur sur les qualités essentielles.
  terms: [mariage, erreur]
- headword: Appietto
  court: courCassation
  formation: première chambre civile
  date: 1963-11-20
  domain: family
  plain: Un mariage célébré seulement pour obtenir un avantage sans rapport avec la vie de famille peut être annulé.
  principle: Le mariage est nul, faute de consentement, lorsque les époux n'ont recherché qu'un résultat étranger à l'union matrimoniale.
  facts: Un homme demande la nullité de son mariage, conclu sans projet de vie commune, dans le seul but de légitimer un enfant.
  question: Un mariage dont les époux ne veulent qu'un seul effet est-il valable ?
  solution: La légitimation n'étant pas étrangère au mariage, celui-ci est valable.
  significance: L'arrêt fournit le critère du mariage fictif, appliqué depuis aux unions conclues à seule fin d'obtenir un titre de séjour.
  status: standing
  terms: [mariage, consentement, nullité]
- headword: Alma Mater
  court: courCassation
  formation: assemblée plénière
  date: 1991-05-31
  docket: "90-20.105"
  domain: family
  plain: Une femme ne peut pas s'engager, même gratuitement, à porter un enfant pour le remettre à d'autres.
  principle: La convention par laquelle une femme s'engage à porter un enfant pour autrui viole l'indisponibilité du corps humain et de l'état des personnes.
  facts: Une épouse obtient l'adoption plénière de l'enfant de son mari, conçu et porté par une autre femme pour être abandonné à la naissance.
  question: L'adoption peut-elle achever une maternité de substitution ?
  solution: Le procédé est illicite et détourne l'adoption. L'arrêt est cassé dans l'intérêt de la loi.
  significance: La prohibition a été inscrite en 1994 à l'article 16-7 du Code civil.
  status: qualified
  statusNote: La convention reste nulle, mais la filiation d'un enfant ainsi né à l'étranger peut aujourd'hui être établie.
  terms: [filiation, adoption, ordre public]
- headword: Galopin
  court: courCassation
  formation: assemblée plénière
  date: 2004-10-29
  domain: family
  plain: Une personne mariée peut valablement léguer ses biens à celle avec qui elle trompait son conjoint.
  principle: La libéralité consentie à l'occasion d'une relation adultère n'est pas nulle pour contrariété aux bonnes mœurs.
  facts: Un homme marié très âgé institue sa maîtresse légataire universelle. Sa veuve et sa fille font annuler le legs, qui aurait rémunéré ses faveurs.
  question: Un tel legs a-t-il une cause immorale ?
  solution: L'annulation est cassée, quel qu'ait été le rôle du legs dans la relation.
  significance: Confirmant un revirement de 1999, l'arrêt marque le déclin des bonnes mœurs ; la famille n'est protégée que par la réserve.
  status: standing
  terms: [testament, donation, réserve héréditaire]
- headword: Laurent-Atthalin
  otherNames: [Placet]
  court: courCassation
  formation: chambre criminelle
  date: 1906-12-08
  domain: procedure
  plain: Une victime peut obliger la justice à enquêter, même si le procureur ne veut pas poursuivre.
  principle: La plainte avec constitution de partie civile met en mouvement l'action publique, même contre l'avis du parquet.
  facts: Un plaignant se constitue partie civile devant un juge d'instruction, alors que le ministère public refuse de requérir l'ouverture d'une information.
  question: Le juge d'instruction doit-il instruire sans réquisitions en ce sens ?
  solution: Régulièrement saisi par la partie civile, il a le devoir d'informer, quelles que soient les réquisitions.
  significance: L'arrêt, qui porte le nom de son rapporteur, donne un contrepoids à l'opportunité des poursuites.
  status: codified
  statusNote: La règle figure aux articles 1er et 85 du Code de procédure pénale, avec une plainte préalable pour la plupart des délits.
  terms: [partie civile, action publique, ministère public]
- headword: Laboube
  court: courCassation
  formation: chambre criminelle
  date: 1956-12-13
  domain: criminal
  minLevel: 3
  plain: Un enfant trop jeune pour comprendre ce qu'il fait ne peut pas être déclaré coupable.
  principle: Toute infraction, même non intentionnelle, suppose que son auteur ait agi avec intelligence et volonté.
  facts: Un enfant de six ans blesse un camarade. Il est poursuivi pour blessures involontaires devant le tribunal pour enfants.
  question: Une mesure éducative pénale peut-elle viser un mineur sans discernement ?
  solution: Il faut que le mineur ait compris et voulu son acte. À défaut, aucune mesure ne peut être prononcée.
  significance: Le discernement devient la condition de la responsabilité pénale des mineurs.
  status: codified
  statusNote: La règle figure à l'article 122-8 du Code pénal ; avant treize ans, l'absence de discernement est présumée.
  terms: [responsabilité pénale, mineur, infraction]
- headword: Lacour
  court: courCassation
  formation: chambre criminelle
  date: 1962-10-25
  domain: criminal
  plain: Payer un tueur qui ne passe pas à l'acte n'est ni essayer de tuer ni en être complice.
  principle: Commanditer un crime que l'exécutant ne commence pas ne constitue ni une tentative ni une complicité punissable.
  facts: Un médecin paie un homme pour assassiner le fils adoptif de sa compagne. L'homme prévient la victime et simule un enlèvement.
  question: L'instigateur est-il punissable lorsque le crime n'a pas été tenté ?
  solution: Ses actes sont seulement préparatoires, et la complicité suppose un fait principal punissable. Il échappe aux poursuites.
  significance: L'arrêt définit le commencement d'exécution et montre la limite de l'emprunt de criminalité.
  status: qualified
  statusNote: Depuis 2004, l'article 221-5-1 du Code pénal punit ce mandat criminel comme une infraction autonome.
  terms: [tentative, complicité]
- headword: Cousinet
  court: courCassation
  formation: chambre criminelle
  date: 1967-02-16
  domain: criminal
  plain: On ne peut pas dire que l'on s'est défendu quand on est poursuivi pour avoir blessé quelqu'un sans le vouloir.
  principle: La légitime défense est inconciliable avec le caractère involontaire de l'infraction.
  facts: Un homme repousse brutalement un individu ivre, qui se blesse gravement en tombant. Il est condamné pour blessures involontaires.
  question: La légitime défense peut-elle justifier une infraction d'imprudence ?
  solution: La défense suppose un acte volontaire ; le pourvoi est rejeté.
  significance: La solution est critiquée, car le prévenu a intérêt à soutenir qu'il a frappé exprès.
  status: standing
  terms: [légitime défense]
- headword: Perdereau
  court: courCassation
  formation: chambre criminelle
  date: 1986-01-16
  docket: "85-95.461"
  domain: criminal
  plain: Celui qui essaie de tuer une personne sans savoir qu'elle est déjà morte peut être puni.
  principle: Commet une tentative de meurtre celui qui frappe, pour la tuer, une personne qu'il croit vivante alors qu'elle est déjà morte.
  facts: Après une rixe, un homme frappe et étrangle la victime pour l'achever. Elle avait déjà succombé aux coups d'un autre.
  question: L'infraction impossible est-elle punissable ?
  solution: Les violences sont un commencement d'exécution, et le décès antérieur une circonstance indépendante de la volonté de l'auteur.
  significance: L'infraction impossible est assimilée à la tentative, selon une conception subjective.
  status: standing
  terms: [tentative, meurtre]
- headword: Enfant à naître
  hasRevealingName: true
  court: courCassation
  formation: assemblée plénière
  date: 2001-06-29
  docket: "99-85.973"
  domain: criminal
  plain: Causer par accident la perte d'un fœtus n'est pas puni comme le fait de tuer une personne.
  principle: L'interprétation stricte de la loi pénale interdit d'étendre l'homicide involontaire au fœtus.
  facts: Un conducteur alcoolisé heurte la voiture d'une femme enceinte de six mois, qui perd l'enfant qu'elle portait.
  question: Le fœtus est-il « autrui » au sens de l'article 221-6 du Code pénal ?
  solution: Son régime relève de textes particuliers. La relaxe du chef d'homicide involontaire est approuvée.
  significance: L'infraction suppose un enfant né vivant, même s'il meurt peu après de ses lésions prénatales.
  status: standing
  terms: [homicide involontaire, légalité des délits et des peines, personnalité juridique]
- headword: Cesareo
  court: courCassation
  formation: assemblée plénière
  date: 2006-07-07
  docket: "04-10.672"
  domain: procedure
  plain: Après avoir perdu, on ne peut pas refaire le même procès avec un autre argument de droit.
  principle: Le demandeur doit présenter dès le premier procès tous les moyens propres à fonder sa demande.
  facts: Débouté d'une demande de salaire différé contre la succession de son père, un homme réclame la même somme au titre de l'enrichissement sans cause.
  question: Un nouveau fondement juridique permet-il d'échapper à l'autorité de la chose jugée ?
  solution: Le changement de fondement ne modifie pas la cause de la demande, qui est irrecevable.
  significance: L'arrêt crée le principe de concentration des moyens, étendu ensuite au défendeur.
  status: standing
  terms: [autorité de la chose jugée, action en justice]
- headword: Preuve déloyale
  hasRevealingName: true
  court: courCassation
  formation: assemblée plénière
  date: 2023-12-22
  docket: "20-20.648"
  domain: procedure
  plain: Un enregistrement fait en cachette peut être accepté par le juge civil s'il n'existe aucun autre moyen d'établir la vérité.
  principle: Le juge civil peut admettre un enregistrement clandestin si sa production est indispensable et l'atteinte aux autres droits strictement proportionnée.
  facts: Pour justifier un licenciement, un employeur produit des entretiens enregistrés à l'insu du salarié. La cour d'appel les écarte.
  question: La déloyauté dans l'obtention d'une preuve la rend-elle nécessairement irrecevable ?
  solution: Le juge doit mettre en balance le droit à la preuve et les droits opposés. L'arrêt est cassé.
  significance: La Cour abandonne l'irrecevabilité de principe qu'elle avait réaffirmée en 2011.
  status: standing
  terms: [preuve, procès équitable]
- headword: Caisse rurale de Manigod
  otherNames: [Manigod]
  court: courCassation
  formation: chambres réunies
  date: 1914-03-11
  domain: business
  plain: Un groupement qui fait seulement réaliser des économies à ses membres est une association, et non une société.
  principle: Le bénéfice, dont le partage distingue la société de l'association, est un gain pécuniaire ou matériel qui ajoute à la fortune des associés.
  facts: Le fisc veut taxer comme une société une coopérative qui prête à ses adhérents au taux le plus bas, sans distribuer de dividendes.
  question: Procurer une économie à ses membres, est-ce partager un bénéfice ?
  solution: Une économie n'est pas un bénéfice ; la caisse est une association.
  significance: Cette définition étroite du bénéfice sert encore à délimiter ce que l'association ne peut pas partager.
  status: qualified
  statusNote: Depuis la loi du 4 janvier 1978, une société peut aussi avoir pour but de profiter d'une économie.
  terms: [société]
- headword: Motte
  court: courCassation
  formation: chambre civile
  date: 1946-06-04
  domain: business
  plain: Dans une grande société, les actionnaires ne peuvent pas retirer au conseil les pouvoirs que la loi lui donne.
  principle: Les organes de la société anonyme sont hiérarchisés, et l'assemblée générale ne peut empiéter sur les prérogatives du conseil d'administration.
  facts: Une assemblée générale transfère au président-directeur général l'ensemble des pouvoirs du conseil d'administration.
  question: Les actionnaires peuvent-ils modifier la répartition légale des pouvoirs ?
  solution: Cette répartition s'impose à l'assemblée, dont la résolution est nulle.
  significance: L'arrêt illustre la conception institutionnelle de la société anonyme.
  status: standing
  terms: [société anonyme]
- headword: Schumann-Piquard
  otherNames: [Piquard]
  court: courCassation
  formation: chambre commerciale
  date: 1961-04-18
  domain: business
  plain: Les associés les plus puissants ne peuvent pas voter contre l'intérêt de l'entreprise juste pour s'avantager aux dépens des autres.
  principle: Est abusive la résolution prise contrairement à l'intérêt général de la société et dans l'unique dessein de favoriser la majorité au détriment de la minorité.
  facts: Des actionnaires minoritaires contestent la mise en réserve d'importants bénéfices, qui les prive de dividendes.
  question: À quelles conditions le juge peut-il annuler une décision régulièrement votée ?
  solution: Les juges du fond n'ayant pas relevé ces deux éléments, leur arrêt d'annulation est cassé.
  significance: L'arrêt définit l'abus de majorité et interdit au juge de contrôler la simple opportunité de la gestion.
  status: standing
  terms: [associé, abus de droit, société]
- headword: Rozenblum
  court: courCassation
  formation: chambre criminelle
  date: 1985-02-04
  docket: "84-91.581"
  domain: business
  plain: Une société peut aider une autre société du même groupe, à condition de ne pas être sacrifiée.
  principle: L'intérêt du groupe justifie un concours financier dicté par une politique commune, s'il a une contrepartie et n'excède pas les possibilités de la société qui le supporte.
  facts: Un dirigeant puise dans la trésorerie de sociétés de construction pour soutenir des commerces sans rapport, dans lesquels il est intéressé.
  question: L'appartenance à un groupe écarte-t-elle l'abus de biens sociaux ?
  solution: Elle le peut sous conditions. Faute de véritable groupe et de politique commune, la condamnation est maintenue.
  significance: La Cour crée un fait justificatif propre aux groupes de sociétés.
  status: standing
  terms: [abus de biens sociaux]
- headword: Vilgrain
  court: courCassation
  formation: chambre commerciale
  date: 1996-02-27
  domain: business
  plain: Le patron qui rachète les actions d'un associé ne peut pas lui cacher qu'il négocie leur revente bien plus cher.
  principle: Le dirigeant est tenu d'un devoir de loyauté envers l'associé dont il acquiert les titres.
  facts: Un président achète les actions d'une associée, sans lui révéler les démarches engagées pour les revendre. Il les cède quelques jours plus tard à un prix très supérieur.
  question: Le silence du dirigeant acquéreur est-il un dol ?
  solution: Il a manqué à son devoir de loyauté et commis une réticence dolosive.
  significance: Le dirigeant doit une information dont un acheteur ordinaire est dispensé.
  status: standing
  terms: [dol, associé, bonne foi]
- headword: Château d'Yquem
  otherNames: [Yquem]
  court: courCassation
  formation: chambre commerciale
  date: 1999-02-09
  docket: "96-17.661"
  domain: business
  plain: Les statuts d'une société ne peuvent pas empêcher un associé de voter, sauf si la loi le permet.
  principle: Tout associé a le droit de participer aux décisions collectives et de voter, sans que les statuts puissent y déroger.
  facts: Les statuts d'une société en commandite par actions étendent aux proches du gérant l'interdiction de voter sur les conventions qui l'intéressent.
  question: Les statuts peuvent-ils créer un cas de privation du droit de vote ?
  solution: Ils ne peuvent supprimer ce droit hors des cas prévus par la loi. L'arrêt qui appliquait la clause est cassé.
  significance: Le droit de vote est rattaché au droit d'ordre public de l'article 1844 du Code civil.
  status: standing
  terms: [associé]
- headword: Seusse
  otherNames: [SATI]
  court: courCassation
  formation: chambre commerciale
  date: 2003-05-20
  docket: "99-17.092"
  domain: business
  plain: Un dirigeant ne paie lui-même les victimes extérieures à l'entreprise que s'il a commis exprès une faute très grave.
  principle: Le dirigeant ne répond envers les tiers que d'une faute intentionnelle d'une particulière gravité, incompatible avec l'exercice normal des fonctions sociales.
  facts: Pour obtenir des livraisons, une gérante cède à un fournisseur des créances qu'elle avait déjà cédées à une banque.
  question: Qu'est-ce qu'une faute séparable des fonctions ?
  solution: En trompant volontairement le fournisseur sur la solvabilité de la société, elle a engagé sa responsabilité personnelle.
  significance: La faute séparable, enfin définie, peut être commise dans l'exercice même des fonctions.
  status: standing
  terms: [société à responsabilité limitée, faute]
- headword: Société générale
  court: courCassation
  formation: chambre sociale
  date: 1996-11-13
  docket: "94-13.187"
  domain: labour
  minLevel: 4
  plain: Est salarié celui à qui un employeur peut donner des ordres, qu'il peut contrôler et qu'il peut sanctionner.
  principle: La subordination se définit par le pouvoir de donner des ordres, d'en contrôler l'exécution et de sanctionner les manquements.
  facts: L'URSSAF réclame à une banque des cotisations sur les honoraires de conférenciers extérieurs, au motif qu'ils travaillent dans un service organisé.
  question: L'intégration à un service organisé suffit-elle à caractériser le salariat ?
  solution: Elle n'est qu'un indice, lorsque l'employeur fixe seul les conditions du travail. La décision favorable à l'URSSAF est cassée sur ce point.
  significance: L'arrêt donne une définition commune au droit du travail et à celui de la sécurité sociale.
  status: standing
  terms: [lien de subordination, contrat de travail]
- headword: Nikon
  court: courCassation
  formation: chambre sociale
  date: 2001-10-02
  docket: "99-42.942"
  domain: labour
  minLevel: 3
  plain: Un employeur n'a pas le droit de lire les messages personnels de son salarié, même sur l'ordinateur du bureau.
  principle: Le salarié a droit, même au temps et au lieu de travail, au respect de sa vie privée et au secret de ses messages personnels.
  facts: Un ingénieur est licencié pour une activité parallèle, découverte dans un dossier intitulé « personnel » de sa messagerie professionnelle.
  question: L'employeur peut-il consulter les messages personnels échangés avec l'outil de travail ?
  solution: Il ne le peut pas, même s'il a interdit l'usage privé de l'ordinateur.
  significance: L'arrêt étend le secret des correspondances au courrier électronique du salarié.
  status: qualified
  statusNote: Les messages et fichiers non identifiés comme personnels sont présumés professionnels.
  terms: [vie privée, licenciement, preuve]
- headword: Amiante
  court: courCassation
  formation: chambre sociale
  date: 2002-02-28
  docket: "00-10.051"
  domain: labour
  plain: L'employeur qui devait connaître un danger et n'a pas protégé ses salariés leur doit une meilleure indemnisation.
  principle: Commet une faute inexcusable l'employeur qui avait ou aurait dû avoir conscience du danger et n'a pas pris les mesures nécessaires.
  facts: Des salariés atteints de maladies professionnelles, ou leurs ayants droit, agissent contre les entreprises qui les ont exposés aux poussières d'amiante.
  question: La faute inexcusable exige-t-elle une gravité exceptionnelle ?
  solution: Tenu d'une obligation de sécurité de résultat, l'employeur la commet dès qu'il n'a pas paré un danger qu'il devait connaître.
  significance: Cette série d'arrêts facilite l'indemnisation complémentaire des risques professionnels.
  status: qualified
  statusNote: La définition demeure, mais l'obligation de sécurité n'est plus dite de résultat depuis l'arrêt Air France de 2015 et ses suites.
  terms: [contrat de travail, faute]
- headword: Salembier
  court: courCassation
  formation: chambre sociale
  date: 2002-07-10
  docket: "00-45.135"
  domain: labour
  plain: Pour interdire à un ancien salarié de travailler chez un concurrent, il faut le payer.
  principle: Une clause de non-concurrence n'est licite que si elle comporte une contrepartie financière.
  facts: Un salarié du secteur de l'assurance conteste une clause qui lui interdit de concurrencer son ancien employeur, sans aucune indemnité.
  question: La contrepartie financière est-elle une condition de validité de la clause ?
  solution: Elle l'est. La clause doit aussi être indispensable aux intérêts légitimes de l'entreprise, limitée dans le temps et l'espace, et adaptée à l'emploi.
  significance: Ce revirement, opéré par trois arrêts et appliqué aux clauses déjà signées, a relancé le débat sur la rétroactivité de la jurisprudence.
  status: standing
  terms: [contrat de travail, jurisprudence]
- headword: Baby-Loup
  court: courCassation
  formation: assemblée plénière
  date: 2014-06-25
  docket: "13-28.369"
  domain: labour
  minLevel: 4
  plain: Une petite crèche privée a pu imposer à ses salariées de ne pas porter de signe religieux.
  principle: Le règlement intérieur d'un employeur privé peut restreindre la manifestation des convictions religieuses, si la nature des tâches le justifie et de façon proportionnée.
  facts: La directrice adjointe d'une crèche associative est licenciée pour avoir refusé d'ôter son voile, malgré une clause de neutralité.
  question: Une association peut-elle imposer la neutralité religieuse à son personnel ?
  solution: Dans une petite structure où tous sont au contact des enfants, la restriction était assez précise, justifiée et proportionnée. Le licenciement est validé.
  significance: La solution repose sur le Code du travail et non sur la laïcité. Depuis 2016, la loi autorise expressément les clauses de neutralité.
  status: standing
  terms: [licenciement, laïcité, faute grave]
- headword: Uber
  hasRevealingName: true
  court: courCassation
  formation: chambre sociale
  date: 2020-03-04
  docket: "19-13.316"
  domain: labour
  minLevel: 4
  plain: Un chauffeur dit indépendant est en réalité salarié si l'application lui impose ses prix et peut le sanctionner.
  principle: Le statut d'indépendant d'un chauffeur est fictif lorsque la plateforme dirige, contrôle et sanctionne son activité.
  facts: Après la désactivation de son compte, un chauffeur inscrit comme indépendant demande la reconnaissance d'un contrat de travail.
  question: La liberté de se connecter exclut-elle la subordination ?
  solution: Sans clientèle propre ni maîtrise des tarifs, exposé à des déconnexions, il était subordonné. La requalification est approuvée.
  significance: Le critère classique s'applique aux plateformes, au cas par cas ; d'autres demandes ont depuis été rejetées sur des faits différents.
  status: standing
  terms: [lien de subordination, contrat de travail]
- headword: Forgo
  court: courCassation
  formation: chambre civile
  date: 1878-06-24
  domain: international
  plain: Quand la loi étrangère désignée par le droit français désigne à son tour la loi française, le juge applique celle-ci.
  principle: Le juge accepte le renvoi que la règle de conflit étrangère fait à la loi française.
  facts: Un Bavarois, enfant naturel, meurt à Pau sans testament ni domicile légal en France. Des collatéraux et l'État se disputent ses biens meubles.
  question: La désignation d'un droit étranger inclut-elle ses règles de conflit ?
  solution: Le droit bavarois renvoie à la loi du domicile de fait. La loi française s'applique, et la succession revient à l'État.
  significance: L'affaire est à l'origine de la théorie du renvoi au premier degré.
  status: qualified
  statusNote: Le renvoi est aujourd'hui exclu dans plusieurs matières, dont les contrats et les délits.
  terms: [conflit de lois, succession]
- headword: Rivière
  court: courCassation
  formation: chambre civile
  date: 1953-04-17
  domain: international
  minLevel: 6
  plain: La France peut accepter les effets d'une situation créée à l'étranger, alors qu'elle aurait refusé de la créer elle-même.
  principle: L'ordre public n'a qu'un effet atténué à l'égard des droits acquis sans fraude à l'étranger.
  facts: Une Française divorce par consentement mutuel en Équateur, où elle vit avec son mari russe, puis se remarie. Ce divorce était alors inconnu en France.
  question: Un divorce que le juge français n'aurait pu prononcer peut-il produire effet en France ?
  solution: Obtenu sans fraude selon la loi du domicile commun, il est reconnu, et le second mariage est valable.
  significance: L'arrêt distingue la création d'un droit en France de la reconnaissance d'un droit acquis ailleurs.
  status: qualified
  statusNote: L'ordre public retrouve sa pleine force lorsque la situation a des liens étroits avec la France.
  terms: [conflit de lois, ordre public, divorce]
- headword: Jacques Vabre
  otherNames: [Vabre, Société des cafés Jacques Vabre]
  court: courCassation
  formation: chambre mixte
  date: 1975-05-24
  docket: "73-13.556"
  domain: international
  minLevel: 4
  plain: Les tribunaux judiciaires écartent une loi contraire à un traité, même si elle est plus récente.
  principle: Le juge judiciaire fait prévaloir un traité sur une loi contraire, même postérieure.
  facts: Une société importe du café soluble des Pays-Bas. Elle conteste une taxe, issue d'une loi de 1966, plus lourde que celle des produits français.
  question: Le juge judiciaire peut-il écarter une loi postérieure au traité de Rome ?
  solution: En vertu de l'article 55 de la Constitution et de la spécificité de l'ordre communautaire, le traité devait s'appliquer à l'exclusion de la loi.
  significance: Quatre mois après la décision IVG, la Cour inaugure le contrôle de conventionnalité des lois.
  status: standing
  terms: [contrôle de conventionnalité, traité, hiérarchie des normes, primauté du droit de l'Union]
- headword: Fraisse
  court: courCassation
  formation: assemblée plénière
  date: 2000-06-02
  docket: "99-60.274"
  domain: international
  plain: Pour les tribunaux judiciaires français, la Constitution passe avant les traités.
  principle: Devant le juge judiciaire, les engagements internationaux ne priment pas les dispositions de valeur constitutionnelle.
  facts: Une habitante de Nouvelle-Calédonie, écartée d'une liste électorale faute de dix ans de domicile, invoque des traités contre la loi organique.
  question: Une règle qui reprend des dispositions constitutionnelles peut-elle être confrontée à un traité ?
  solution: Reprenant l'accord de Nouméa, la règle a valeur constitutionnelle. Le moyen est écarté.
  significance: La Cour de cassation adopte la solution de l'arrêt Sarran.
  status: standing
  terms: [hiérarchie des normes, Constitution, traité]
- headword: Cornelissen
  court: courCassation
  formation: première chambre civile
  date: 2007-02-20
  docket: "05-14.082"
  domain: international
  minLevel: 6
  plain: Un jugement étranger peut être exécuté en France même s'il n'a pas appliqué la loi qu'aurait choisie un juge français.
  principle: L'exequatur n'exige que la compétence indirecte du juge étranger, la conformité à l'ordre public international et l'absence de fraude.
  facts: Condamné aux États-Unis au profit de compagnies aériennes, un Colombien établi en France objecte que la loi colombienne aurait dû s'appliquer.
  question: Le juge de l'exequatur doit-il contrôler la loi appliquée par le juge étranger ?
  solution: Il n'a pas à vérifier qu'elle est celle que désigne la règle de conflit française. Le pourvoi est rejeté.
  significance: Des cinq conditions posées par l'arrêt Munzer en 1964, il n'en reste que trois.
  status: standing
  terms: [exequatur, conflit de lois]
