- headword: Loi référendaire
  hasRevealingName: true
  court: conseilConstitutionnel
  date: 1962-11-06
  docket: 62-20 DC
  domain: constitutional
  minLevel: 4
  plain: Le juge ne vérifie pas un texte que le peuple a lui-même adopté par son vote.
  principle: Les textes adoptés directement par le peuple, expression de la souveraineté nationale, échappent au contrôle de constitutionnalité.
  facts: Le général de Gaulle fait adopter l'élection du président au suffrage universel direct par la voie de l'article 11. Le président du Sénat dénonce le contournement de l'article 89.
  question: Le Conseil constitutionnel peut-il contrôler une loi adoptée par référendum ?
  solution: Selon l'esprit de la Constitution, il ne connaît que des lois votées par le Parlement. Il se déclare incompétent.
  significance: Cette immunité a été confirmée en 1992, puis étendue à la question prioritaire de constitutionnalité.
  status: standing
  terms: [référendum, contrôle de constitutionnalité, souveraineté]
- headword: Liberté d'association
  court: conseilConstitutionnel
  date: 1971-07-16
  docket: 71-44 DC
  domain: constitutional
  minLevel: 3
  plain: Pour la première fois, une loi est censurée parce qu'elle viole un droit garanti par le Préambule de la Constitution.
  principle: Le Préambule a valeur constitutionnelle, et le législateur doit respecter les principes fondamentaux reconnus par les lois de la République.
  facts: Après l'affaire des Amis de la Cause du peuple, une loi soumet certaines déclarations d'association à un contrôle préalable. Le président du Sénat saisit le Conseil.
  question: La formation d'une association peut-elle dépendre d'une autorisation, même judiciaire ?
  solution: La liberté d'association est un principe fondamental reconnu par les lois de la République. Le contrôle préalable est censuré.
  significance: La décision fonde le bloc de constitutionnalité et fait du Conseil un gardien des libertés.
  status: standing
  terms: [bloc de constitutionnalité, Conseil constitutionnel, contrôle de constitutionnalité]
- headword: Taxation d'office
  court: conseilConstitutionnel
  date: 1973-12-27
  docket: 73-51 DC
  domain: tax
  plain: La loi ne peut pas refuser aux seuls contribuables les plus riches le droit de prouver leur bonne foi.
  principle: L'égalité devant la loi, tirée de la Déclaration de 1789, interdit de réserver à certains contribuables le droit d'apporter une preuve contraire.
  facts: La loi de finances pour 1974 permet d'échapper à une imposition d'office en prouvant l'absence de ressources occultes, sauf au-delà d'un certain revenu.
  question: Le législateur peut-il priver de cette preuve les contribuables les plus imposés ?
  solution: Cette discrimination viole le principe d'égalité ; la disposition est censurée.
  significance: Le Conseil applique pour la première fois la Déclaration de 1789.
  status: standing
  terms: [principe d'égalité, bloc de constitutionnalité, contribuable]
- headword: IVG
  otherNames: [Interruption volontaire de grossesse I]
  court: conseilConstitutionnel
  date: 1975-01-15
  docket: 74-54 DC
  domain: constitutional
  minLevel: 4
  plain: Le Conseil constitutionnel compare les lois à la Constitution, mais pas aux traités.
  principle: Il n'appartient pas au juge constitutionnel d'examiner la conformité d'une loi à un traité.
  facts: Des députés soutiennent que la loi Veil méconnaît le droit à la vie garanti par la Convention européenne des droits de l'homme.
  question: Une loi contraire à un traité est-elle, par là même, contraire à la Constitution ?
  solution: La supériorité des traités est relative et contingente, et son contrôle diffère de celui de l'article 61. La loi est déclarée conforme à la Constitution.
  significance: La décision laisse le contrôle de conventionnalité aux juges judiciaire et administratif.
  status: standing
  terms: [contrôle de conventionnalité, contrôle de constitutionnalité, traité]
- headword: Fouille des véhicules
  hasRevealingName: true
  court: conseilConstitutionnel
  date: 1977-01-12
  docket: 76-75 DC
  domain: constitutional
  minLevel: 4
  plain: La police ne peut pas recevoir le pouvoir d'inspecter n'importe quelle voiture sans aucune raison.
  principle: La liberté individuelle, confiée à l'autorité judiciaire, s'oppose à des pouvoirs de visite policière généraux et imprécis.
  facts: Une loi autorise la police à visiter tout véhicule sur la voie publique, même sans infraction ni menace pour l'ordre public.
  question: Un pouvoir de fouille sans condition respecte-t-il la Constitution ?
  solution: Par son étendue et son imprécision, le texte porte atteinte à la liberté individuelle. Il est censuré.
  significance: La liberté individuelle reçoit valeur constitutionnelle, dans une acception large.
  status: qualified
  statusNote: Depuis 1999, l'article 66 ne vise plus que les privations de liberté ; la vie privée relève de la Déclaration de 1789.
  terms: [vie privée, police judiciaire, bloc de constitutionnalité]
- headword: Droit de grève à la radio et à la télévision
  hasRevealingName: true
  court: conseilConstitutionnel
  date: 1979-07-25
  docket: 79-105 DC
  domain: constitutional
  plain: La loi peut limiter les arrêts de travail pour que les services essentiels au pays ne s'interrompent pas.
  principle: La continuité du service public est un principe de valeur constitutionnelle, qui permet de limiter les cessations concertées du travail.
  facts: Une loi permet de requérir le personnel de l'audiovisuel public en grève pour assurer un service normal.
  question: Jusqu'où le législateur peut-il restreindre le droit de grève ?
  solution: Il peut aller jusqu'à l'interdire aux agents indispensables aux besoins essentiels du pays. Exiger un service normal est en revanche excessif.
  significance: La décision illustre la conciliation de deux principes de même valeur.
  status: standing
  terms: [grève, service public]
- headword: Nationalisations
  hasRevealingName: true
  otherNames: [Loi de nationalisation]
  court: conseilConstitutionnel
  date: 1982-01-16
  docket: 81-132 DC
  domain: constitutional
  minLevel: 4
  plain: L'État peut devenir propriétaire d'entreprises privées par la loi, mais il doit en payer le juste prix.
  principle: Le droit de propriété proclamé en 1789 a pleine valeur constitutionnelle, et sa privation exige une juste et préalable indemnité.
  facts: La majorité élue en 1981 transfère à l'État de grands groupes industriels, des banques et deux compagnies financières.
  question: Le Préambule de 1946 a-t-il affaibli la protection de la propriété ?
  solution: Il complète la Déclaration sans l'écarter. Les nationalisations sont admises en l'absence d'erreur manifeste, mais leur mode d'indemnisation est censuré.
  significance: La décision refuse de faire primer le texte de 1946 sur celui de 1789 et consacre la liberté d'entreprendre.
  status: standing
  terms: [propriété, bloc de constitutionnalité]
- headword: Blocage des prix et des revenus
  court: conseilConstitutionnel
  date: 1982-07-30
  docket: 82-143 DC
  domain: constitutional
  plain: Une loi n'est pas annulée simplement parce qu'elle traite d'un sujet réservé au Gouvernement.
  principle: Une loi qui empiète sur le domaine du règlement n'est pas pour autant inconstitutionnelle.
  facts: Des députés reprochent à une loi économique d'instituer une amende contraventionnelle, matière réglementaire.
  question: Les parlementaires peuvent-ils faire censurer une disposition de nature réglementaire ?
  solution: Le Gouvernement dispose de procédures facultatives, aux articles 37 et 41, pour défendre son domaine. La loi est conforme.
  significance: La frontière tracée en 1958 entre la loi et le règlement devient perméable.
  status: standing
  terms: [loi, pouvoir réglementaire]
- headword: Conseil de la concurrence
  court: conseilConstitutionnel
  date: 1987-01-23
  docket: 86-224 DC
  domain: administrative
  plain: La Constitution réserve en principe au juge administratif le pouvoir d'annuler les décisions de l'administration.
  principle: Un principe fondamental réserve au juge administratif l'annulation et la réformation des décisions prises dans l'exercice de prérogatives de puissance publique.
  facts: Une loi confie à la cour d'appel de Paris les recours contre les décisions d'une autorité administrative chargée de la concurrence.
  question: Le législateur peut-il transférer un contentieux administratif au juge judiciaire ?
  solution: Il le peut, de façon précise et limitée, pour une bonne administration de la justice. La loi est pourtant censurée, faute de prévoir un sursis à exécution.
  significance: Le noyau de la compétence du juge administratif reçoit une protection constitutionnelle.
  status: standing
  terms: [compétence, séparation des pouvoirs, bloc de constitutionnalité]
- headword: Maastricht I
  court: conseilConstitutionnel
  date: 1992-04-09
  docket: 92-308 DC
  domain: constitutional
  plain: Avant de confier à l'Europe un pouvoir essentiel, comme la monnaie, la France doit modifier sa Constitution.
  principle: Un traité qui affecte les conditions essentielles d'exercice de la souveraineté nationale ne peut être ratifié qu'après révision de la Constitution.
  facts: Le président de la République soumet au Conseil le traité sur l'Union européenne, sur le fondement de l'article 54.
  question: Les transferts de compétences prévus sont-ils compatibles avec la Constitution ?
  solution: La monnaie unique, la politique commune des visas et le vote des citoyens européens aux élections municipales exigent une révision.
  significance: La révision du 25 juin 1992 fait entrer la construction européenne dans la Constitution.
  status: standing
  terms: [souveraineté, traité, Union européenne]
- headword: Bioéthique
  court: conseilConstitutionnel
  date: 1994-07-27
  docket: 94-343/344 DC
  domain: constitutional
  minLevel: 4
  plain: La Constitution protège chaque être humain contre tout ce qui l'asservit ou le dégrade.
  principle: La sauvegarde de la dignité de la personne humaine est un principe à valeur constitutionnelle.
  facts: Les lois sur le corps humain et l'assistance médicale à la procréation sont déférées par le président de l'Assemblée nationale et par des députés.
  question: Quelles normes constitutionnelles encadrent la biomédecine ?
  solution: Le Conseil déduit le principe de dignité de la première phrase du Préambule de 1946 et juge que les lois le respectent.
  significance: Absente du texte de 1958, la dignité entre dans le bloc de constitutionnalité.
  status: standing
  terms: [dignité de la personne humaine, bloc de constitutionnalité]
- headword: Économie numérique
  otherNames: [Loi pour la confiance dans l'économie numérique]
  court: conseilConstitutionnel
  date: 2004-06-10
  docket: 2004-496 DC
  domain: constitutional
  plain: La Constitution elle-même oblige la France à faire passer les directives européennes dans ses lois.
  principle: La transposition des directives est une exigence constitutionnelle, tirée de l'article 88-1.
  facts: Des parlementaires contestent le régime de responsabilité des hébergeurs, repris de la directive sur le commerce électronique.
  question: Le Conseil contrôle-t-il une loi qui se borne à transposer une directive précise et inconditionnelle ?
  solution: Sauf disposition expresse contraire de la Constitution, ce contrôle revient au seul juge communautaire. Les griefs sont écartés.
  significance: Le droit de l'Union reçoit un statut constitutionnel distinct de celui des autres traités.
  status: qualified
  statusNote: Depuis 2006, la réserve vise les règles et principes inhérents à l'identité constitutionnelle de la France.
  terms: [directive, primauté du droit de l'Union]
- headword: DADVSI
  otherNames: [Droit d'auteur dans la société de l'information]
  court: conseilConstitutionnel
  date: 2006-07-27
  docket: 2006-540 DC
  domain: constitutional
  minLevel: 6
  plain: Une règle européenne ne peut pas s'imposer contre ce qui fait le caractère propre de la Constitution française.
  principle: La transposition d'une directive ne peut heurter une règle ou un principe inhérent à l'identité constitutionnelle de la France, sauf accord du constituant.
  facts: La loi qui transpose la directive de 2001 sur le droit d'auteur est déférée par des députés.
  question: Quelles limites rencontre l'exigence de transposition ?
  solution: Elle cède devant l'identité constitutionnelle. Le Conseil ne censure par ailleurs une loi de transposition, au regard de la directive, qu'en cas d'incompatibilité manifeste.
  significance: Un premier principe de ce type a été identifié en 2021, dans la décision Société Air France.
  status: standing
  terms: [directive, primauté du droit de l'Union, Constitution]
- headword: Rétention de sûreté
  hasRevealingName: true
  court: conseilConstitutionnel
  date: 2008-02-21
  docket: 2008-562 DC
  domain: criminal
  plain: On ne peut pas garder enfermé un condamné après sa peine en vertu d'une loi votée après son crime.
  principle: Sans être une peine, un enfermement prononcé pour dangerosité après la condamnation ne peut s'appliquer à des faits antérieurs à la loi.
  facts: Une loi permet de placer dans un centre fermé, après leur peine, des criminels jugés particulièrement dangereux, y compris ceux qui sont déjà condamnés.
  question: Une telle mesure peut-elle être rétroactive ?
  solution: La mesure est admise sous réserve. Privative de liberté et renouvelable sans limite, elle ne peut toutefois rétroagir.
  significance: La décision brouille la distinction entre peine et mesure de sûreté.
  status: standing
  terms: [peine, légalité des délits et des peines]
- headword: Hadopi
  court: conseilConstitutionnel
  date: 2009-06-10
  docket: 2009-580 DC
  domain: constitutional
  minLevel: 3
  plain: Seul un juge peut priver quelqu'un de son accès à Internet pour avoir piraté des œuvres.
  principle: La liberté de communication implique celle d'accéder à Internet, qu'une autorité administrative ne peut suspendre pour protéger le droit d'auteur.
  facts: Une loi permet à une autorité indépendante de couper la connexion des abonnés dont la ligne sert à des téléchargements illicites.
  question: Une telle sanction peut-elle être confiée à une autorité qui n'est pas une juridiction ?
  solution: Le pouvoir de sanction est censuré, ainsi que la présomption de culpabilité qui pesait sur l'abonné.
  significance: L'article 11 de la Déclaration de 1789 est adapté aux communications en ligne.
  status: standing
  terms: [liberté d'expression, présomption d'innocence]
- headword: Daniel W.
  otherNames: [QPC Garde à vue]
  court: conseilConstitutionnel
  date: 2010-07-30
  docket: 2010-14/22 QPC
  domain: procedure
  minLevel: 3
  plain: Un suspect retenu par la police doit pouvoir être aidé d'un avocat et savoir qu'il peut se taire.
  principle: Une garde à vue sans assistance effective d'un avocat ni notification du droit au silence est contraire à la Constitution.
  facts: Des personnes poursuivies contestent le régime ordinaire de la garde à vue, que le Conseil avait pourtant examiné en 1993.
  question: Ce régime offre-t-il encore des garanties suffisantes aux droits de la défense ?
  solution: La banalisation de la mesure est un changement de circonstances. Les textes sont abrogés, avec effet au 1er juillet 2011.
  significance: L'une des premières grandes QPC, elle a conduit à la loi du 14 avril 2011.
  status: codified
  statusNote: Ces garanties figurent aux articles 63-1 et suivants du Code de procédure pénale.
  terms: [garde à vue, question prioritaire de constitutionnalité, avocat]
- headword: Loi de finances pour 2013
  otherNames: [Taxe à 75 %]
  court: conseilConstitutionnel
  date: 2012-12-29
  docket: 2012-662 DC
  domain: tax
  plain: Un impôt ne doit pas être si lourd qu'il revient à confisquer un revenu.
  principle: Le caractère confiscatoire de l'impôt s'apprécie en additionnant les taux marginaux de tous les prélèvements qui frappent un même revenu.
  facts: Le budget alourdit l'imposition de plusieurs revenus et crée une contribution qui porte à 75 % la taxation des revenus d'activité au-delà d'un million d'euros.
  question: À partir de quand l'impôt rompt-il l'égalité devant les charges publiques ?
  solution: Plusieurs taux cumulés, dont celui d'environ 75 % sur les retraites chapeaux, sont jugés excessifs. La contribution nouvelle tombe pour un autre motif, l'oubli du foyer fiscal.
  significance: La décision donne une méthode au contrôle de l'impôt confiscatoire.
  status: standing
  terms: [impôt, impôt sur le revenu, loi de finances, principe d'égalité]
- headword: Cahuzac
  otherNames: [Jérôme C.]
  court: conseilConstitutionnel
  date: 2016-06-24
  docket: 2016-546 QPC
  domain: tax
  plain: Celui qui triche gravement avec l'impôt peut être puni à la fois par le fisc et par le juge pénal.
  principle: Sanctions fiscales et sanctions pénales peuvent se cumuler, mais seulement pour les fraudes les plus graves.
  facts: Poursuivi pour avoir dissimulé des avoirs à l'étranger, un ancien ministre du Budget conteste le cumul des poursuites et des majorations d'impôt.
  question: Ce cumul respecte-t-il la nécessité et la proportionnalité des peines ?
  solution: Il est admis pour les cas les plus graves, si le total ne dépasse pas le maximum le plus élevé. Une décharge définitive pour un motif de fond exclut la condamnation.
  significance: Les deux procédures sont tenues pour complémentaires, au nom de la lutte contre la fraude.
  status: standing
  terms: [fraude fiscale, peine]
- headword: Cédric H.
  otherNames: [Principe de fraternité, Herrou]
  court: conseilConstitutionnel
  date: 2018-07-06
  docket: 2018-717/718 QPC
  domain: constitutional
  minLevel: 3
  plain: Chacun est libre d'aider par humanité un étranger, même sans papiers.
  principle: La fraternité a valeur constitutionnelle et emporte la liberté d'aider autrui dans un but humanitaire, sans égard à la régularité de son séjour.
  facts: Un agriculteur de la vallée de la Roya est condamné pour avoir aidé des migrants. Il conteste l'étroitesse des exemptions pénales.
  question: L'aide désintéressée à un étranger en situation irrégulière peut-elle être punie ?
  solution: L'exemption doit couvrir toute aide humanitaire au séjour, et l'aide à la circulation qui en est l'accessoire. L'aide à l'entrée reste punissable.
  significance: Le troisième terme de la devise républicaine devient une norme invocable.
  status: standing
  terms: [bloc de constitutionnalité, question prioritaire de constitutionnalité]
- headword: Force 5
  otherNames: [Association Force 5]
  court: conseilConstitutionnel
  date: 2020-05-28
  docket: 2020-843 QPC
  domain: constitutional
  minLevel: 6
  plain: Une ordonnance que le Parlement n'a pas approuvée peut, après un certain temps, être contestée comme une loi.
  principle: Passé le délai d'habilitation, les dispositions d'une ordonnance non ratifiée qui relèvent du domaine de la loi sont regardées comme législatives.
  facts: Une association opposée à une centrale électrique dénonce l'absence de participation du public. Une ordonnance de 2013, non ratifiée, avait depuis organisé cette participation.
  question: Une ordonnance non ratifiée peut-elle tenir lieu de la loi qu'exige la Charte de l'environnement ?
  solution: Elle le peut dès l'expiration de l'habilitation. L'inconstitutionnalité a donc cessé à cette date.
  significance: Ces dispositions relèvent désormais de la QPC, le Conseil d'État gardant le contrôle des autres griefs.
  status: standing
  terms: [ordonnance, question prioritaire de constitutionnalité]
