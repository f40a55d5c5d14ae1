- headword: droit européen
  domain: european
  minLevel: 4
  plain: Ensemble des règles communes que les pays de notre continent se sont données et qui s'appliquent en France.
  licence: Ensemble des normes issues des organisations régionales du continent, surtout celles de l'Union et celles de la Convention de sauvegarde des droits de l'homme.
  related: [Union européenne, Convention européenne des droits de l'homme, acquis de l'Union]
- headword: État membre
  domain: european
  minLevel: 3
  plain: Pays qui fait partie de l'Union européenne, comme la France, l'Espagne ou la Pologne.
  licence: Pays partie aux traités constitutifs d'une organisation, en particulier l'Union européenne. Il participe à ses institutions, applique son droit et conserve les compétences non transférées.
  related: [Union européenne, élargissement]
- headword: présidence du Conseil
  domain: european
  minLevel: 4
  plain: Rôle du pays qui dirige pendant six mois les réunions des ministres de l'Union européenne.
  licence: Fonction assurée par rotation semestrielle entre les États membres, consistant à conduire les travaux des formations ministérielles de l'Union, sauf celle des affaires étrangères.
  otherSenses: [{ domain: constitutional, text: "Fonction de chef du gouvernement sous les Troisième et Quatrième Républiques." }]
  articles: [tue 16]
  related: [Conseil de l'Union européenne]
- headword: Service européen pour l'action extérieure
  acronym: SEAE
  domain: european
  minLevel: 6
  plain: Équipe des diplomates de l'Union, présente à Bruxelles et dans de nombreux pays du monde.
  licence: Administration diplomatique de l'Union, prévue par le traité de Lisbonne pour assister le haut représentant. Elle réunit des fonctionnaires de l'Union et des diplomates nationaux.
  articles: [tue 27]
  related: [haut représentant de l'Union]
- headword: haut représentant de l'Union
  domain: european
  minLevel: 5
  plain: Personne qui dirige la diplomatie commune des Vingt-Sept et parle en leur nom dans le monde.
  licence: Responsable chargé de conduire la politique étrangère et de sécurité commune. Il préside le Conseil des affaires étrangères tout en étant vice-président de la Commission.
  articles: [tue 18]
  related: [politique étrangère et de sécurité commune, Service européen pour l'action extérieure]
- headword: Mécanisme européen de stabilité
  acronym: MES
  domain: european
  minLevel: 6
  plain: Fonds de secours qui prête de l'argent aux pays de la zone euro en grave difficulté.
  licence: Institution intergouvernementale créée en 2012 pour accorder une assistance financière conditionnelle aux États de la zone euro. L'arrêt Pringle l'a jugée compatible avec les traités.
  articles: [tfue 136]
  related: [zone euro]
- headword: Banque centrale européenne
  acronym: BCE
  domain: european
  minLevel: 3
  plain: Institution installée à Francfort qui gère l'euro et veille à ce que les prix n'augmentent pas trop.
  licence: Institution indépendante de l'Union qui conduit la politique monétaire de la zone euro, avec la stabilité des prix pour objectif principal. Elle surveille aussi les grands établissements de crédit.
  articles: [tfue 282]
  contrasts: [Banque européenne d'investissement]
  related: [zone euro, union bancaire]
- headword: Banque européenne d'investissement
  acronym: BEI
  domain: european
  minLevel: 5
  plain: Organisme de l'Union qui prête de l'argent pour de grands projets, comme des lignes de train.
  licence: Organisme financier de l'Union, établi à Luxembourg, qui emprunte sur les marchés pour accorder sans but lucratif des prêts et garanties à des projets d'intérêt commun.
  articles: [tfue 308, tfue 309]
  contrasts: [Banque centrale européenne]
  related: [politique de cohésion]
- headword: zone euro
  domain: european
  minLevel: 3
  plain: Ensemble des pays de l'Union qui ont remplacé leur monnaie par la monnaie unique.
  licence: Ensemble des États membres ayant adopté la monnaie unique, introduite en 1999. Leur politique monétaire relève de la compétence exclusive de l'Union.
  related: [Union économique et monétaire, Eurogroupe]
- headword: Eurogroupe
  domain: european
  minLevel: 5
  plain: Réunion régulière des ministres des Finances des pays qui utilisent la monnaie unique.
  licence: Enceinte informelle où les ministres des Finances des États ayant adopté la monnaie unique coordonnent leurs politiques. Elle n'adopte pas d'actes juridiquement contraignants.
  articles: [tfue 137]
  related: [zone euro]
- headword: traité de Rome
  domain: european
  minLevel: 3
  plain: Accord de 1957 par lequel six pays, dont la France, ont créé un marché commun.
  licence: Acte signé le 25 mars 1957 par six États pour instituer la Communauté économique européenne. Un second acte du même jour a créé Euratom.
  related: [Communauté économique européenne, traité sur le fonctionnement de l'Union européenne]
- headword: traité de Maastricht
  domain: european
  minLevel: 3
  plain: Accord de 1992 qui a créé l'Union européenne et décidé de lancer une monnaie unique.
  licence: Acte signé le 7 février 1992, qui a fondé l'Union européenne sur trois piliers, institué sa citoyenneté et programmé la monnaie unique. La France l'a approuvé par référendum.
  contrasts: [traité de Rome]
  related: [Union européenne, citoyenneté européenne]
- headword: traité de Lisbonne
  domain: european
  minLevel: 4
  plain: Accord de 2007 qui a réorganisé l'Union européenne après l'échec du projet de Constitution.
  licence: Acte de révision signé en 2007 et en vigueur depuis le 1er décembre 2009, qui a supprimé les piliers, donné la personnalité juridique à l'Union et rendu la Charte contraignante.
  contrasts: [traité de Maastricht]
  related: [droit primaire]
- headword: traité d'Amsterdam
  domain: european
  minLevel: 5
  plain: Accord de 1997 qui a fait entrer les règles de Schengen dans l'Union européenne.
  licence: Acte de révision signé en 1997, qui a intégré l'acquis de Schengen et communautarisé l'asile, l'immigration et la coopération judiciaire civile. Il est entré en vigueur en 1999.
  contrasts: [traité de Nice]
  related: ["espace de liberté, de sécurité et de justice"]
- headword: traité de Nice
  domain: european
  minLevel: 5
  plain: Accord de 2001 qui a préparé l'Union européenne à accueillir de nombreux pays de l'Est.
  licence: Acte de révision signé en 2001 pour adapter les institutions à l'élargissement, notamment la pondération des voix au Conseil. Il est entré en vigueur en 2003.
  contrasts: [traité d'Amsterdam]
  related: [élargissement]
- headword: Acte unique européen
  domain: european
  minLevel: 5
  plain: Accord de 1986 qui a lancé la création d'un grand marché sans frontières entre les pays membres.
  licence: Traité de révision signé en 1986, qui a programmé l'achèvement du marché intérieur pour la fin de 1992 et étendu le vote à la majorité qualifiée.
  related: [marché intérieur]
- headword: traité sur le fonctionnement de l'Union européenne
  acronym: TFUE
  domain: european
  minLevel: 5
  plain: Le plus long des deux textes de base des Vingt-Sept, qui détaille leurs politiques et leurs procédures communes.
  licence: Texte de droit primaire détaillant les compétences, les politiques et les procédures communes. Issu de l'acte signé à Rome en 1957, il porte ce nom depuis 2009.
  related: [droit primaire, traité de Rome, traité de Lisbonne]
- headword: Communauté économique européenne
  acronym: CEE
  domain: european
  minLevel: 3
  plain: Ancêtre de l'Union actuelle, fondée en 1957 par six pays pour commercer librement entre eux.
  licence: Organisation créée en 1957 pour établir un marché commun général et une union douanière. Renommée par le traité de Maastricht, elle a été remplacée par l'Union en 2009.
  related: [traité de Rome, Union européenne]
- headword: Communauté européenne du charbon et de l'acier
  acronym: CECA
  domain: european
  minLevel: 4
  plain: Première organisation commune à six pays, créée en 1951 pour gérer ensemble leurs mines et leur sidérurgie.
  licence: Organisation supranationale sectorielle créée par le traité de Paris de 1951, à la suite de la déclaration Schuman. Conclue pour cinquante ans, elle a pris fin en 2002.
  contrasts: [Euratom]
  related: [Communauté économique européenne]
- headword: Euratom
  domain: european
  minLevel: 5
  plain: Organisation créée en 1957 pour que les pays membres développent ensemble l'énergie nucléaire civile.
  licence: Communauté instituée à Rome en 1957 pour le développement et le contrôle du nucléaire civil. Elle subsiste à côté de l'Union, dont elle partage les institutions.
  synonyms: [Communauté européenne de l'énergie atomique]
  related: [traité de Rome]
- headword: Tribunal de l'Union européenne
  domain: european
  minLevel: 5
  plain: Juridiction de Luxembourg devant laquelle une entreprise ou un particulier conteste d'abord une décision de Bruxelles.
  licence: Juridiction de Luxembourg qui connaît en première instance des recours directs, notamment ceux des particuliers contre les institutions. Depuis 2024, certaines questions préjudicielles lui sont aussi confiées.
  articles: [tfue 256]
  related: [Cour de justice de l'Union européenne]
- headword: Cour des comptes européenne
  domain: european
  minLevel: 5
  plain: Institution qui vérifie que l'argent de l'Union est correctement perçu et bien dépensé.
  licence: Institution chargée de contrôler la légalité, la régularité et la bonne gestion des recettes et dépenses de l'Union. Elle n'a aucun pouvoir juridictionnel.
  articles: [tfue 285, tfue 287]
  related: [cadre financier pluriannuel]
- headword: Médiateur européen
  domain: european
  minLevel: 5
  plain: Personne indépendante à qui l'on peut se plaindre du mauvais fonctionnement d'une administration de l'Union.
  licence: Organe indépendant, élu par le Parlement, qui enquête sur les cas de mauvaise administration des institutions de l'Union. Ses recommandations ne sont pas contraignantes.
  articles: [tfue 228]
  related: [citoyenneté européenne]
- headword: Parquet européen
  domain: european
  minLevel: 5
  plain: Équipe de procureurs qui poursuit les fraudes commises contre le budget de l'Union.
  licence: Organe indépendant qui poursuit devant les juridictions nationales les infractions lésant les intérêts financiers de l'Union. Né d'une coopération renforcée, il fonctionne depuis 2021.
  articles: [tfue 86]
  contrasts: [Eurojust]
  related: [coopération renforcée]
- headword: Comité européen des régions
  domain: european
  minLevel: 5
  plain: Assemblée d'élus locaux qui donne son avis sur les projets de l'Union touchant les territoires.
  licence: Organe consultatif de l'Union composé de représentants des collectivités territoriales. Il peut saisir la Cour de justice pour défendre ses prérogatives ou le principe de subsidiarité.
  articles: [tfue 300]
  contrasts: [Comité économique et social européen]
  related: [principe de subsidiarité]
- headword: Comité économique et social européen
  domain: european
  minLevel: 5
  plain: Assemblée où patrons, syndicats et associations donnent leur avis sur les projets de l'Union.
  licence: Organe consultatif de l'Union représentant les employeurs, les salariés et la société civile organisée. Ses avis, parfois obligatoirement recueillis, ne lient pas les institutions.
  articles: [tfue 300]
  contrasts: [Comité européen des régions]
  related: [Union européenne]
- headword: Comité des représentants permanents
  acronym: Coreper
  domain: european
  minLevel: 5
  plain: Réunion des ambassadeurs des pays de l'Union, qui prépare les décisions de leurs ministres.
  licence: Organe composé des ambassadeurs des États membres auprès de l'Union ou de leurs adjoints, chargé de préparer les travaux du Conseil.
  articles: [tfue 240]
  related: [Conseil de l'Union européenne]
- headword: Europol
  domain: european
  minLevel: 4
  plain: Agence qui aide les polices des pays de l'Union à échanger leurs informations sur les grands criminels.
  licence: Agence de l'Union, établie à La Haye, qui appuie la coopération des services de police contre la criminalité grave et le terrorisme. Elle n'a aucun pouvoir de contrainte.
  articles: [tfue 88]
  contrasts: [Eurojust, Interpol]
  related: ["espace de liberté, de sécurité et de justice"]
- headword: Eurojust
  domain: european
  minLevel: 5
  plain: Agence qui aide les juges et les procureurs de plusieurs pays de l'Union à mener ensemble une enquête.
  licence: Agence de l'Union qui coordonne l'action des autorités judiciaires nationales contre la criminalité grave transfrontière. Établie à La Haye, elle n'exerce pas elle-même les poursuites.
  articles: [tfue 85]
  contrasts: [Europol, Parquet européen]
  related: [entraide judiciaire internationale]
- headword: Frontex
  domain: european
  minLevel: 4
  plain: Agence qui aide les pays de l'Union à surveiller les entrées par la terre et par la mer.
  licence: Agence de l'Union, établie à Varsovie, qui appuie les États dans le contrôle des frontières extérieures et les opérations de retour. Elle dispose d'un contingent permanent.
  related: [espace Schengen]
- headword: droit primaire
  domain: european
  minLevel: 5
  plain: Textes les plus importants de l'Union européenne, que toutes ses autres règles doivent respecter.
  licence: Ensemble des normes placées au sommet de l'ordre juridique de l'Union, à savoir les traités constitutifs, leurs protocoles, les actes d'adhésion et la Charte.
  contrasts: [droit dérivé]
  related: [traité sur le fonctionnement de l'Union européenne]
- headword: acquis de l'Union
  domain: european
  minLevel: 5
  plain: Totalité des règles européennes déjà adoptées, qu'un pays doit accepter pour devenir membre.
  licence: Socle des droits et obligations liant les États membres, jurisprudence comprise, que tout candidat doit reprendre. Les négociations d'adhésion le découpent en chapitres.
  synonyms: [acquis communautaire]
  related: [critères de Copenhague, droit européen]
- headword: acte délégué
  domain: european
  minLevel: 6
  plain: Texte par lequel la Commission, avec la permission du législateur, complète des détails d'une loi européenne.
  licence: Mesure de portée générale que le législateur de l'Union habilite la Commission à prendre pour compléter ou modifier des éléments non essentiels d'un texte législatif.
  articles: [tfue 290]
  contrasts: [acte d'exécution]
  related: [droit dérivé]
- headword: acte d'exécution
  domain: european
  minLevel: 6
  plain: Texte pris en général par la Commission pour qu'une règle européenne soit appliquée partout de la même façon.
  licence: Mesure adoptée par la Commission, ou exceptionnellement le Conseil, lorsqu'un texte contraignant de l'Union requiert des conditions uniformes de mise en œuvre.
  articles: [tfue 291]
  contrasts: [acte délégué]
  related: [comitologie]
- headword: comitologie
  domain: european
  minLevel: 6
  plain: Système où des représentants des pays surveillent la façon dont la Commission applique les lois européennes.
  licence: Ensemble des procédures par lesquelles des représentants des États contrôlent l'exercice par la Commission de ses compétences d'exécution, selon un mode consultatif ou d'examen.
  articles: [tfue 291]
  related: [acte d'exécution]
- headword: majorité qualifiée
  domain: european
  minLevel: 4
  plain: Façon de voter qui demande nettement plus que la moitié des voix, sans exiger l'accord de tous.
  licence: Règle de vote exigeant un seuil renforcé de suffrages. Au Conseil de l'Union, elle requiert en principe 55 % des États représentant 65 % de la population.
  articles: [tue 16]
  contrasts: [unanimité]
  related: [minorité de blocage]
- headword: unanimité
  domain: european
  minLevel: 3
  plain: Accord de tous les votants, si bien qu'un seul refus empêche la décision.
  licence: Règle de vote permettant à chaque membre d'empêcher seul la décision. Au Conseil de l'Union, elle subsiste notamment en fiscalité, et l'abstention n'y fait pas obstacle.
  articles: [tfue 238]
  contrasts: [majorité qualifiée]
  related: [clause passerelle]
- headword: minorité de blocage
  domain: european
  minLevel: 5
  plain: Petit groupe de votants assez important pour empêcher une décision, même si les autres sont plus nombreux.
  licence: Coalition suffisante pour faire échec à une décision soumise à la majorité qualifiée. Au Conseil de l'Union, elle doit compter au moins quatre États.
  otherSenses: [{ domain: business, text: "Fraction des droits de vote permettant à des associés d'empêcher une modification des statuts." }]
  articles: [tue 16]
  related: [majorité qualifiée]
- headword: compromis de Luxembourg
  domain: european
  minLevel: 6
  plain: Arrangement de 1966 permettant à un pays de prolonger la discussion européenne quand ses intérêts essentiels sont en jeu.
  licence: Arrangement politique de janvier 1966 qui a clos la crise de la chaise vide, en invitant à rechercher un accord unanime lorsqu'un État invoque des intérêts très importants.
  related: [unanimité, majorité qualifiée]
- headword: clause passerelle
  domain: european
  minLevel: 6
  plain: Possibilité de rendre le vote européen plus facile dans un domaine, sans réécrire les traités.
  licence: Disposition permettant, par décision unanime, de passer à la majorité qualifiée ou à la procédure législative ordinaire sans révision ordinaire des traités.
  articles: [tue 48]
  related: [unanimité, majorité qualifiée]
- headword: recommandation
  domain: european
  minLevel: 5
  plain: Texte par lequel une institution conseille une conduite sans obliger personne à la suivre.
  licence: Acte dépourvu de force obligatoire invitant ses destinataires à adopter un comportement. En droit de l'Union, le juge national doit en tenir compte pour l'interprétation, selon l'arrêt Grimaldi.
  articles: [tfue 288]
  contrasts: [directive]
  related: [droit dérivé, droit souple]
- headword: décision-cadre
  domain: european
  minLevel: 6
  plain: Ancien type de texte européen qui servait à rapprocher les lois pénales des pays membres.
  licence: Acte de l'ancien troisième pilier liant les États quant au résultat en matière pénale, sans effet direct. Le traité de Lisbonne a supprimé cet instrument pour l'avenir.
  related: [mandat d'arrêt européen, directive]
- headword: accord mixte
  domain: european
  minLevel: 6
  plain: Traité avec un pays étranger, conclu à la fois par l'Union européenne et par ses membres.
  licence: Traité conclu avec des tiers conjointement par l'Union et ses États membres, parce qu'il déborde ses compétences exclusives. Il appelle des ratifications nationales.
  related: [compétence partagée, accord d'association]
- headword: accord d'association
  domain: european
  minLevel: 6
  plain: Traité qui crée des liens étroits entre l'Union européenne et un pays qui n'en fait pas partie.
  licence: Traité établissant entre l'Union et un partenaire tiers des droits et obligations réciproques, des actions communes et des organes propres. Il peut préparer une adhésion.
  articles: [tfue 217]
  related: [accord mixte, élargissement]
- headword: procédure législative ordinaire
  domain: european
  minLevel: 5
  plain: Façon habituelle d'adopter une loi européenne, où députés et ministres doivent approuver le même texte.
  licence: Mode d'adoption conjointe d'un acte par le Parlement européen et le Conseil, à égalité, sur proposition de la Commission. Il comporte jusqu'à trois lectures.
  articles: [tfue 289, tfue 294]
  synonyms: [codécision]
  contrasts: [procédure législative spéciale]
  related: [colégislateur, trilogue]
- headword: procédure législative spéciale
  domain: european
  minLevel: 6
  plain: Façon d'adopter certaines lois européennes où, en général, les ministres décident et les députés sont seulement consultés ou approuvent.
  licence: Mode d'adoption d'un acte par le seul Conseil, plus rarement par le seul Parlement européen, après consultation ou approbation de l'autre institution.
  articles: [tfue 289]
  contrasts: [procédure législative ordinaire]
  related: [unanimité]
- headword: trilogue
  domain: european
  minLevel: 6
  plain: Réunion où députés, représentants des gouvernements et Commission cherchent un compromis sur une future loi européenne.
  licence: Négociation informelle entre représentants du Parlement européen, du Conseil et de la Commission. Non prévue par les traités, elle permet souvent un accord dès la première lecture.
  related: [procédure législative ordinaire]
- headword: colégislateur
  domain: european
  minLevel: 5
  plain: Chacune des deux institutions qui votent ensemble, à égalité, les lois de l'Union européenne.
  licence: Qualité du Parlement européen et du Conseil lorsqu'ils adoptent conjointement un acte. La Commission, qui détient l'initiative, n'a pas cette qualité.
  related: [Parlement européen, Conseil de l'Union européenne, procédure législative ordinaire]
- headword: initiative citoyenne européenne
  acronym: ICE
  domain: european
  minLevel: 4
  plain: Demande signée par un million de personnes pour inviter la Commission à proposer une loi.
  licence: Mécanisme permettant à un million de ressortissants d'au moins un quart des États membres d'inviter la Commission à proposer un acte. Celle-ci n'est pas tenue de le faire.
  articles: [tue 11]
  related: [citoyenneté européenne]
- headword: coopération renforcée
  domain: european
  minLevel: 5
  plain: Possibilité pour un groupe de pays de l'Union d'avancer ensemble sur un sujet sans attendre les autres.
  licence: Mécanisme autorisant en dernier ressort au moins neuf États membres à adopter, hors compétences exclusives, des actes ne liant qu'eux. Les autres peuvent les rejoindre.
  articles: [tue 20]
  related: [Parquet européen]
- headword: principe d'attribution
  domain: european
  minLevel: 5
  plain: Règle selon laquelle l'Union européenne n'a que les pouvoirs que les pays lui ont confiés.
  licence: Règle bornant l'action de l'Union aux compétences que les traités lui confèrent, toutes les autres restant aux États. Chaque acte doit donc avoir une base juridique.
  articles: [tue 5]
  contrasts: [principe de subsidiarité]
  related: [compétence exclusive, compétence partagée]
- headword: compétence exclusive
  domain: european
  minLevel: 5
  plain: Domaine où seule l'Union européenne peut faire des lois, comme les droits de douane.
  licence: Domaine dans lequel l'Union seule peut légiférer, les États n'agissant que sur habilitation ou pour exécuter ses actes. L'union douanière et la politique commerciale commune en relèvent.
  otherSenses: [{ domain: procedure, text: "Pouvoir de juger une matière réservé à une juridiction déterminée, à l'exclusion de toute autre." }]
  articles: [tfue 3]
  contrasts: [compétence partagée, compétence d'appui]
  related: [principe d'attribution]
- headword: compétence partagée
  domain: european
  minLevel: 5
  plain: Domaine, comme l'environnement, où les pays peuvent faire leurs lois tant que l'Union ne l'a pas fait.
  licence: Domaine ouvert à la fois à l'Union et aux États, ceux-ci ne légiférant que dans la mesure où elle n'est pas intervenue. Le principe de subsidiarité s'y applique.
  articles: [tfue 4]
  contrasts: [compétence exclusive, compétence d'appui]
  related: [principe de subsidiarité]
- headword: compétence d'appui
  domain: european
  minLevel: 5
  plain: Domaine, comme l'éducation, où l'Union européenne peut seulement aider les pays sans décider à leur place.
  licence: Domaine où l'Union se borne à soutenir, coordonner ou compléter l'action des États, sans pouvoir harmoniser leurs législations. La culture et le tourisme en relèvent.
  articles: [tfue 6]
  contrasts: [compétence exclusive, compétence partagée]
  related: [principe d'attribution]
- headword: méthode communautaire
  domain: european
  minLevel: 6
  plain: Façon de décider où les institutions européennes comptent plus que les négociations directes entre gouvernements.
  licence: Mode de décision combinant initiative de la Commission, vote du Parlement et du Conseil à la majorité et contrôle du juge. On l'oppose à la démarche intergouvernementale.
  related: [procédure législative ordinaire, équilibre institutionnel]
- headword: équilibre institutionnel
  domain: european
  minLevel: 6
  plain: Règle qui interdit à chaque grand organe de l'Union européenne d'empiéter sur le rôle des autres.
  licence: Principe imposant à chaque organe de l'Union d'exercer ses pouvoirs dans le respect de ceux des autres. La Cour l'a esquissé dans l'arrêt Meroni de 1958.
  articles: [tue 13]
  related: [séparation des pouvoirs]
- headword: critères de Copenhague
  domain: european
  minLevel: 5
  plain: Conditions qu'un pays doit remplir pour entrer dans l'Union européenne, à commencer par être une démocratie.
  licence: Conditions d'adhésion à l'Union fixées en 1993, qui exigent des institutions démocratiques stables, une économie de marché viable et la capacité de reprendre l'acquis.
  articles: [tue 49]
  contrasts: [critères de convergence]
  related: [élargissement, acquis de l'Union]
- headword: élargissement
  domain: european
  minLevel: 3
  plain: Entrée de nouveaux pays dans l'Union européenne, qui compte ainsi davantage de membres.
  licence: Extension de l'Union à de nouveaux États. Elle suppose un vote unanime du Conseil, l'approbation du Parlement et un traité d'adhésion ratifié par tous.
  otherSenses: [{ domain: criminal, text: "Mise en liberté d'une personne détenue." }]
  articles: [tue 49]
  contrasts: [retrait de l'Union]
  related: [critères de Copenhague]
- headword: retrait de l'Union
  domain: european
  minLevel: 4
  plain: Départ volontaire d'un pays qui quitte la construction européenne, comme le Royaume-Uni en 2020.
  licence: Sortie décidée unilatéralement par un État membre. Faute d'accord ou de prorogation, les traités cessent de lui être applicables deux ans après la notification.
  articles: [tue 50]
  contrasts: [élargissement]
  related: [État membre]
- headword: Association européenne de libre-échange
  acronym: AELE
  domain: european
  minLevel: 5
  plain: Groupe commercial formé par la Suisse, la Norvège, l'Islande et le Liechtenstein, en dehors de l'Union.
  licence: Organisation commerciale créée en 1960 comme solution de rechange à la CEE, sans tarif extérieur commun. Elle réunit l'Islande, le Liechtenstein, la Norvège et la Suisse.
  related: [Espace économique européen]
- headword: Espace économique européen
  acronym: EEE
  domain: european
  minLevel: 5
  plain: Grand marché qui réunit les pays de l'Union, la Norvège, l'Islande et le Liechtenstein.
  licence: Zone étendant depuis 1994 les règles du marché intérieur à l'Islande et à la Norvège, puis au Liechtenstein. La Suisse n'en fait pas partie.
  related: [marché intérieur, Association européenne de libre-échange]
