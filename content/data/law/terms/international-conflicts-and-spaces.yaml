- headword: conflit armé
  domain: international
  minLevel: 3
  plain: Nom juridique de la guerre, qu'elle oppose des pays ou des groupes organisés dans un même pays.
  licence: Recours à la force entre États, ou affrontement prolongé impliquant des groupes organisés. Cette situation de fait déclenche le droit humanitaire, même sans déclaration de guerre.
  related: [droit des conflits armés]
- headword: droit des conflits armés
  domain: international
  minLevel: 4
  plain: Règles qui limitent ce que l'on peut faire pendant une guerre, pour protéger civils, blessés et prisonniers.
  licence: Ensemble des règles protégeant les victimes de la guerre et restreignant les moyens et méthodes de combat. Elles lient également tous les belligérants, quelle que soit leur cause.
  synonyms: [jus in bello, droit international humanitaire]
  contrasts: [jus ad bellum]
  related: [conventions de Genève, principe de distinction]
- headword: jus ad bellum
  kind: latin
  domain: international
  minLevel: 5
  plain: Règles qui disent dans quels cas un pays a le droit d'entrer en guerre.
  licence: Droit régissant la licéité du recours à la force entre États. La Charte ne l'admet qu'en légitime défense ou sur autorisation du Conseil de sécurité.
  articles: [onu 42, onu 51]
  contrasts: [droit des conflits armés]
  related: [interdiction du recours à la force]
- headword: conventions de Genève
  domain: international
  minLevel: 3
  plain: Quatre grands accords de 1949 qui protègent les blessés, les prisonniers et les civils pendant les guerres.
  licence: Ensemble de quatre traités du 12 août 1949 protégeant blessés, naufragés, prisonniers de guerre et civils. Universellement acceptés, ils ont été complétés par des protocoles en 1977 et 2005.
  related: [droit des conflits armés, crime de guerre]
- headword: combattant
  domain: international
  minLevel: 4
  plain: Personne, en général un soldat, qui a le droit de se battre dans une guerre entre pays.
  licence: Membre des forces armées d'une partie à un conflit international, habilité à participer aux hostilités. Cible licite, il ne peut être puni pour des actes de guerre réguliers.
  contrasts: [mercenaire]
  related: [prisonnier de guerre, principe de distinction]
- headword: prisonnier de guerre
  domain: international
  minLevel: 3
  plain: Soldat capturé par l'ennemi, qui doit être bien traité puis libéré à la fin des combats.
  licence: Combattant tombé au pouvoir de l'adversaire dans un conflit international. La troisième Convention de Genève impose de le traiter humainement et de le rapatrier après la fin des hostilités actives.
  related: [combattant, conventions de Genève]
- headword: mercenaire
  domain: international
  minLevel: 4
  plain: Personne qui se bat pour de l'argent dans une guerre qui n'est pas celle de son pays.
  licence: Étranger spécialement recruté, hors des forces régulières, pour prendre part aux hostilités en vue d'un gain personnel. Il n'a pas droit au statut de prisonnier de guerre.
  articles: [pen 436-1]
  contrasts: [combattant]
  related: [conflit armé]
- headword: principe de distinction
  domain: international
  minLevel: 5
  plain: Règle de la guerre qui ordonne de viser seulement des cibles militaires, jamais la population.
  licence: Règle obligeant les belligérants à différencier en tout temps civils et combattants, biens civils et objectifs militaires. Elle prohibe les attaques sans discrimination.
  related: [droit des conflits armés, combattant]
- headword: nécessité militaire
  domain: international
  minLevel: 6
  plain: Idée qu'une armée ne peut employer que la force vraiment utile pour vaincre, dans le respect des règles.
  licence: Principe n'autorisant que les mesures de guerre requises pour affaiblir l'ennemi et non interdites par ailleurs. Il ne permet de déroger à une règle que si celle-ci le prévoit.
  related: [droit des conflits armés]
- headword: clause de Martens
  domain: international
  minLevel: 7
  plain: Règle rappelant qu'à la guerre, même sans texte précis, il faut respecter un minimum d'humanité.
  licence: Disposition plaçant civils et combattants, dans le silence des traités, sous la protection des usages, des principes d'humanité et de la conscience publique. Elle apparaît à La Haye en 1899.
  related: [droit des conflits armés]
- headword: occupation militaire
  domain: international
  minLevel: 4
  plain: Situation d'un territoire contrôlé par une armée étrangère sans l'accord du pays auquel il appartient.
  licence: Contrôle effectif d'un territoire par une armée ennemie, sans transfert de souveraineté. La puissance qui l'exerce doit protéger les habitants et ne peut y transférer sa propre population.
  contrasts: [annexion]
  related: [conventions de Genève]
- headword: neutralité
  domain: international
  minLevel: 3
  plain: Position d'un pays qui ne participe pas à une guerre et n'aide militairement aucun camp.
  licence: Statut de l'État qui reste hors d'un conflit, tenu à l'abstention et à l'impartialité en échange de l'inviolabilité de son territoire. Il peut être permanent, comme en Suisse.
  otherSenses: [{ domain: administrative, text: "Devoir du service public et de ses agents de ne manifester ni favoriser aucune opinion politique ou religieuse." }]
  related: [conflit armé]
- headword: blocus
  domain: international
  minLevel: 4
  plain: Fait d'encercler un port ou un pays avec des forces armées pour que rien n'entre ni ne sorte.
  licence: Opération militaire coupant par la force l'accès aux côtes ou aux ports d'un adversaire. Elle doit être notifiée et effective, et ne peut viser à affamer les civils.
  contrasts: [embargo]
  related: [agression]
- headword: déclaration de guerre
  domain: international
  minLevel: 3
  plain: Annonce officielle par laquelle un pays fait savoir à un autre qu'il va le combattre.
  licence: Acte unilatéral par lequel un État notifie à un autre l'ouverture des hostilités. Tombé en désuétude, il doit en France être autorisé par le Parlement.
  articles: [const 35]
  related: [ultimatum, conflit armé]
- headword: ultimatum
  domain: international
  minLevel: 4
  plain: Dernier avertissement qui fixe un délai à un pays pour obéir, sous peine de graves conséquences.
  licence: Sommation par laquelle un État exige d'un autre un comportement dans un délai, sous menace de mesures de contrainte. La menace d'un emploi illicite de la force est elle-même interdite.
  related: [déclaration de guerre, interdiction du recours à la force]
- headword: agression
  domain: international
  minLevel: 4
  plain: Attaque militaire lancée par un pays contre un autre sans en avoir le droit.
  licence: Emploi illicite de la force armée par un État contre la souveraineté, le territoire ou l'indépendance d'un autre. Définie en 1974 par l'Assemblée générale, elle peut constituer un crime des dirigeants.
  articles: [onu 39]
  related: [interdiction du recours à la force, Cour pénale internationale]
- headword: interdiction du recours à la force
  domain: international
  minLevel: 4
  plain: Règle qui défend aux pays d'utiliser leur armée contre les autres, ou de les en menacer.
  licence: Principe conventionnel et coutumier prohibant la menace ou l'emploi des armes dans les relations entre États. Annoncé par le pacte Briand-Kellogg de 1928, il est généralisé en 1945.
  articles: [onu 2, onu 51]
  related: [jus ad bellum, agression]
- headword: sécurité collective
  domain: international
  minLevel: 5
  plain: Système où tous les pays s'engagent à réagir ensemble contre celui d'entre eux qui menace la paix.
  licence: Système dans lequel toute atteinte à la paix par un membre appelle une réaction commune et institutionnalisée des autres. Il se distingue de l'alliance, tournée contre un ennemi extérieur.
  articles: [onu 39]
  related: [Conseil de sécurité]
- headword: opération de maintien de la paix
  acronym: OMP
  domain: international
  minLevel: 4
  plain: Envoi de Casques bleus dans un pays pour surveiller l'arrêt des combats et protéger les habitants.
  licence: Déploiement de personnels sous l'autorité de l'ONU pour stabiliser une zone de conflit. Né de la pratique, il repose sur le consentement des parties, l'impartialité et un usage limité de la force.
  related: [Conseil de sécurité, cessez-le-feu]
- headword: responsabilité de protéger
  domain: international
  minLevel: 6
  plain: Idée que le monde doit réagir quand un pays laisse massacrer sa propre population.
  licence: Doctrine, endossée par l'ONU en 2005, chargeant chaque État et subsidiairement la communauté internationale de préserver les populations des crimes de masse. La force reste soumise au Conseil de sécurité.
  related: [non-ingérence, Conseil de sécurité]
- headword: désarmement
  domain: international
  minLevel: 3
  plain: Fait, pour des pays, de réduire ou de détruire leurs bombes, missiles et autres moyens de guerre.
  licence: Réduction ou élimination de capacités militaires, en général par traité assorti de vérifications. Les arsenaux biologiques et chimiques font ainsi l'objet d'interdictions complètes.
  related: [non-prolifération]
- headword: non-prolifération
  domain: international
  minLevel: 4
  plain: Effort pour empêcher que de nouveaux pays obtiennent la bombe atomique ou des armes semblables.
  licence: Régime visant à empêcher la diffusion des armes de destruction massive. Le traité de 1968 réserve l'arme nucléaire à cinq États et soumet les autres parties à des contrôles.
  related: [désarmement]
- headword: pacte de non-agression
  domain: international
  minLevel: 4
  plain: Accord par lequel deux pays se promettent de ne pas s'attaquer l'un l'autre.
  licence: Traité par lequel des États renoncent à employer la force l'un contre l'autre, sans se promettre assistance. L'accord germano-soviétique de 1939 en est l'exemple le plus connu.
  related: [traité, interdiction du recours à la force]
- headword: armistice
  domain: international
  minLevel: 2
  plain: Accord entre ennemis pour arrêter les combats, comme celui du 11 novembre 1918.
  licence: Convention entre belligérants suspendant les opérations militaires sans mettre juridiquement fin à l'état de guerre. Elle prépare souvent un règlement définitif.
  contrasts: [traité de paix]
  related: [cessez-le-feu]
- headword: cessez-le-feu
  domain: international
  minLevel: 3
  plain: Arrêt des tirs, souvent provisoire, décidé par exemple pour secourir des blessés ou négocier.
  licence: Interruption des combats, locale ou générale, qui peut être convenue, unilatérale ou ordonnée par le Conseil de sécurité. Elle ne règle pas le fond du différend.
  contrasts: [traité de paix]
  related: [armistice]
- headword: traité de paix
  domain: international
  minLevel: 2
  plain: Accord qui termine une guerre pour de bon et fixe ce que chaque pays devra faire.
  licence: Accord mettant définitivement fin à l'état de guerre et réglant ses suites, telles les frontières et les réparations. En France, sa ratification doit être autorisée par la loi.
  articles: [const 53]
  contrasts: [armistice]
  related: [traité]
- headword: tribunal de Nuremberg
  domain: international
  minLevel: 3
  plain: Cour créée par les vainqueurs de la Seconde Guerre mondiale pour juger les grands chefs nazis.
  licence: Juridiction militaire instituée par l'accord de Londres du 8 août 1945 pour juger les principaux dirigeants nazis. Elle a consacré la responsabilité pénale internationale de l'individu.
  related: [crime contre l'humanité, Tribunal pénal international]
- headword: Tribunal pénal international
  acronym: TPI
  domain: international
  minLevel: 4
  plain: Cour temporaire créée par l'ONU pour juger les massacres commis en ex-Yougoslavie ou au Rwanda.
  licence: Juridiction répressive ad hoc créée par le Conseil de sécurité, en 1993 pour l'ex-Yougoslavie et en 1994 pour le Rwanda. Ces deux juridictions, aujourd'hui fermées, primaient les juges nationaux.
  contrasts: [Cour pénale internationale]
  related: [génocide, crime de guerre]
- headword: principe de complémentarité
  domain: international
  minLevel: 6
  plain: Règle selon laquelle la Cour pénale internationale n'intervient que si un pays ne juge pas lui-même les criminels.
  licence: Règle rendant une affaire irrecevable devant la Cour pénale internationale lorsqu'un État compétent s'en saisit, sauf manque de volonté ou incapacité d'agir véritablement.
  related: [Cour pénale internationale]
- headword: inter arma silent leges
  kind: maxim
  domain: international
  minLevel: 6
  plain: Vieille formule affirmant que, pendant la guerre, plus personne n'écoute le droit.
  licence: Au milieu des combats, les lois se taisent. Le droit humanitaire dément cette formule tirée de Cicéron, dont les régimes d'exception gardent pourtant la trace.
  related: [droit des conflits armés, circonstances exceptionnelles]
- headword: aut dedere aut judicare
  kind: maxim
  domain: international
  minLevel: 6
  plain: Un pays qui trouve chez lui l'auteur présumé d'un crime grave doit le livrer ou le poursuivre lui-même.
  licence: Extrader ou poursuivre. De nombreuses conventions, dont celle contre la torture, imposent cette alternative à l'État où se trouve le suspect, pour éviter l'impunité.
  related: [extradition, compétence universelle]
- headword: male captus, bene detentus
  kind: maxim
  domain: international
  minLevel: 7
  plain: Idée contestée selon laquelle on peut juger une personne même si elle a été capturée illégalement.
  licence: Irrégulièrement arrêté, régulièrement détenu. Selon cette thèse discutée, illustrée par l'affaire Eichmann, un enlèvement à l'étranger ne prive pas le tribunal de sa compétence.
  related: [extradition]
- headword: double incrimination
  domain: international
  minLevel: 6
  plain: Condition selon laquelle un acte doit être puni dans les deux pays pour que l'un livre un suspect à l'autre.
  licence: Exigence que les faits soient punissables dans chacun des deux États concernés. Classique en matière d'extradition, son contrôle est écarté pour trente-deux catégories d'infractions dans le mandat d'arrêt européen.
  related: [extradition, mandat d'arrêt européen]
- headword: entraide judiciaire internationale
  domain: international
  minLevel: 5
  plain: Coup de main que les juges de différents pays se donnent, par exemple pour entendre un témoin.
  licence: Assistance qu'un État prête à la justice d'un autre pour notifier des actes ou recueillir des preuves. Elle repose sur des conventions ou, à défaut, sur la réciprocité.
  articles: [cpp 694]
  related: [commission rogatoire, décision d'enquête européenne]
- headword: convention de Montego Bay
  domain: international
  minLevel: 4
  plain: Grand traité de 1982 qui partage les océans en zones et fixe les droits des pays dans chacune.
  licence: Traité des Nations unies sur le droit de la mer, signé en Jamaïque en 1982 et en vigueur depuis 1994. Il définit les espaces maritimes et leur régime.
  related: [mer territoriale, zone économique exclusive, haute mer]
- headword: haute mer
  domain: international
  minLevel: 3
  plain: Partie des océans, loin des côtes, qui n'appartient à aucun pays et reste ouverte à tous.
  licence: Espace maritime situé au-delà des eaux sous souveraineté et des zones économiques exclusives. Insusceptible d'appropriation, il est ouvert à tous les États, même sans littoral.
  contrasts: [mer territoriale, zone économique exclusive]
  related: [liberté des mers, État du pavillon]
- headword: liberté des mers
  domain: international
  minLevel: 5
  plain: Idée que les navires de tous les pays peuvent circuler sur les océans sans demander de permission.
  licence: Principe ouvrant le large à tous les États, notamment pour la navigation, le survol et la pêche. Grotius l'a défendu en 1609 contre les prétentions au monopole.
  related: [haute mer]
- headword: eaux intérieures
  domain: international
  minLevel: 5
  plain: Ports, rades et petites baies, où un pays commande autant que sur sa terre ferme.
  licence: Espaces maritimes situés en deçà des lignes de base, soumis à la pleine souveraineté de l'État côtier. Le passage inoffensif n'y est en principe pas garanti.
  contrasts: [mer territoriale]
  related: [ligne de base]
- headword: ligne de base
  domain: international
  minLevel: 6
  plain: Tracé le long de la côte, à partir duquel on mesure toutes les zones maritimes d'un pays.
  licence: Limite à partir de laquelle se calcule la largeur des espaces maritimes. Elle suit la laisse de basse mer ou, sur les côtes très découpées, des segments droits.
  related: [mer territoriale, eaux intérieures]
- headword: zone contiguë
  domain: international
  minLevel: 6
  plain: Bande de mer, juste après les eaux d'un pays, où il peut encore faire des contrôles de douane.
  licence: Espace adjacent à la mer territoriale, jusqu'à vingt-quatre milles des lignes de base, où l'État côtier exerce des contrôles douaniers, fiscaux, sanitaires et d'immigration.
  contrasts: [mer territoriale]
  related: [ligne de base, zone économique exclusive]
- headword: zone économique exclusive
  acronym: ZEE
  domain: international
  minLevel: 4
  plain: Étendue de mer, jusqu'à environ 370 kilomètres des côtes, dont un pays seul peut exploiter les richesses.
  licence: Espace s'étendant jusqu'à deux cents milles des lignes de base, où l'État côtier a des droits souverains sur les ressources. La navigation et le survol y restent libres.
  contrasts: [mer territoriale, haute mer]
  related: [plateau continental]
- headword: plateau continental
  domain: international
  minLevel: 5
  plain: Fond de la mer qui prolonge les terres d'un pays, et dont il peut exploiter le pétrole ou les minerais.
  licence: Fonds marins et sous-sol dont l'État côtier exploite seul les ressources, jusqu'à deux cents milles ou au-delà si sa marge se prolonge. Ses droits y existent sans proclamation.
  related: [zone économique exclusive]
- headword: passage inoffensif
  domain: international
  minLevel: 5
  plain: Droit pour un navire étranger de traverser les eaux d'un pays s'il ne le menace pas.
  licence: Traversée continue et rapide de la mer territoriale, permise aux navires étrangers qui ne troublent ni la paix ni la sécurité du riverain. Les sous-marins doivent naviguer en surface.
  contrasts: [passage en transit]
  related: [mer territoriale]
- headword: passage en transit
  domain: international
  minLevel: 6
  plain: Droit pour les navires et les avions de franchir librement un détroit important, comme celui de Gibraltar.
  licence: Liberté de navigation et de survol pour franchir sans délai un détroit servant à la navigation internationale. Les États riverains ne peuvent pas la suspendre.
  contrasts: [passage inoffensif]
  related: [convention de Montego Bay]
- headword: droit de poursuite
  domain: international
  minLevel: 6
  plain: Possibilité de pourchasser jusqu'au large un navire étranger qui a enfreint la loi près des côtes.
  licence: Faculté pour l'État côtier de pourchasser sans interruption, jusqu'en haute mer, un navire en infraction dans ses eaux. Elle cesse à l'entrée dans la mer territoriale d'un autre État.
  related: [haute mer]
- headword: État du pavillon
  domain: international
  minLevel: 5
  plain: Pays où un navire est enregistré, dont il porte le drapeau et suit les lois.
  licence: Pays qui confère sa nationalité à un navire et doit le contrôler effectivement. Il a sur lui, en haute mer, une juridiction en principe exclusive.
  related: [pavillon de complaisance, haute mer]
- headword: pavillon de complaisance
  domain: international
  minLevel: 4
  plain: Drapeau d'un pays peu exigeant, choisi par le propriétaire d'un navire pour payer moins et éviter les contrôles.
  licence: Nationalité accordée à un navire sans lien substantiel avec l'État d'immatriculation, recherchée pour ses règles fiscales, sociales ou de sécurité peu contraignantes.
  related: [État du pavillon]
- headword: piraterie
  domain: international
  minLevel: 2
  plain: Attaque d'un bateau en pleine mer par des bandits qui veulent le piller ou obtenir une rançon.
  licence: Violence ou déprédation commise à des fins privées, en haute mer, depuis un navire contre un autre. Tout État peut en arrêter et en juger les auteurs.
  related: [compétence universelle, pirata hostis humani generis]
- headword: pirata hostis humani generis
  kind: maxim
  domain: international
  minLevel: 7
  plain: Le bandit des mers est l'ennemi de tous, et n'importe quel pays peut donc le punir.
  licence: Le brigand des mers est l'ennemi du genre humain. La formule justifie le plus ancien cas de compétence universelle, par exception à la loi du pavillon.
  related: [piraterie, compétence universelle]
- headword: cabotage
  domain: international
  minLevel: 6
  plain: Transport de marchandises ou de voyageurs entre deux points d'un même pays, notamment par une entreprise étrangère.
  licence: Transport effectué entre deux points d'un même État, que celui-ci peut traditionnellement réserver à ses opérateurs. L'Union européenne l'a libéralisé, avec des limites pour la route.
  related: [libre prestation de services]
- headword: patrimoine commun de l'humanité
  domain: international
  minLevel: 5
  plain: Richesses, comme celles des grands fonds marins, qu'aucun pays ne peut s'approprier et qui doivent profiter à tous.
  licence: Statut d'espaces et de ressources soustraits à l'appropriation et gérés dans l'intérêt de tous les peuples. Il régit les fonds marins situés au-delà des juridictions nationales.
  contrasts: [terra nullius]
  related: [convention de Montego Bay]
- headword: espace aérien
  domain: international
  minLevel: 3
  plain: Partie du ciel située au-dessus d'un pays, où les avions étrangers n'entrent qu'avec son accord.
  licence: Portion de l'atmosphère surplombant le sol et la mer territoriale d'un État. La Convention de Chicago de 1944 y reconnaît sa souveraineté complète et exclusive.
  contrasts: [espace extra-atmosphérique]
  related: [territoire]
- headword: espace extra-atmosphérique
  domain: international
  minLevel: 5
  plain: Immensité située au-delà du ciel, avec la Lune et les planètes, qui n'appartient à aucun pays.
  licence: Milieu situé au-delà de la zone aérienne, corps célestes compris. Le traité de 1967 en garantit la libre exploration et en interdit l'appropriation nationale.
  contrasts: [espace aérien]
  related: [patrimoine commun de l'humanité]
- headword: disparition forcée
  domain: international
  minLevel: 5
  plain: Enlèvement d'une personne par des agents d'un État, qui cachent ensuite ce qu'elle est devenue.
  licence: Privation de liberté imputable à l'État, suivie du déni des faits ou de la dissimulation du sort de la victime. Une convention des Nations unies de 2006 impose de l'incriminer.
  articles: [pen 221-12]
  related: [crime contre l'humanité, enlèvement]
- headword: potestas terrae finitur ubi finitur armorum vis
  kind: maxim
  domain: international
  minLevel: 7
  plain: Autrefois, un pays commandait sur la mer aussi loin que ses canons pouvaient tirer depuis la côte.
  licence: Le pouvoir de la terre s'arrête où cesse la force des armes. Cette formule de Bynkershoek est à l'origine de l'ancienne limite des trois milles marins.
  related: [mer territoriale]
